import { Unreadable } from '../errors.js';
import { interval } from '../maths/sets.js';
import { hasBlanks, runPython, trimOutput } from '../python.js';
import { judgeValue } from './agreement.js';

const NUMBER = /^-?\d+(\.\d+)?(e[-+]?\d+)?$/;

function listingOf(prompt) {
  const blocks = [...prompt.matchAll(/^( *)```python *\n([\s\S]*?)^ *```/gm)];
  return blocks.map(([, indent, code]) => code.replace(new RegExp(`^${indent}`, 'gm'), '')).join('\n');
}

/** The number or the tuple that an output holds, when it holds nothing else. */
function numbersOf(output) {
  const words = output.split(/[\s,;()[\]]+/).filter(Boolean);
  if (words.length === 1 && /^-?\d+\/\d+$/.test(words[0])) return words[0].split('/').reduce((a, b) => a / b);
  if (!words.length || !words.every((word) => NUMBER.test(word))) return undefined;
  return words.length === 1 ? Number(words[0]) : words.map(Number);
}

const END = String.raw`([-+]?(?:inf|\d+(?:\.\d+)?(?:e[-+]?\d+)?))`;
const INTERVAL = new RegExp(String.raw`^([[\]]) *${END} *[;,] *${END} *([[\]])$`);

/** The interval that an output such as `]2.2 ; inf[` writes. A list of two numbers is a closed one. */
function intervalOf(output) {
  const [, opening, from, to, closing] = INTERVAL.exec(output) ?? [];
  const number = (end) => Number(end.replace('inf', 'Infinity'));
  return opening && interval(number(from), number(to), opening === '[', closing === ']');
}

const showsInterval = (choice) => choice.main.some((item) => item.member.includes('Interval'));

const plain = (text) =>
  text
    .replace(/[`$«»"]/g, '')
    .replace(/’/g, "'")
    .replace(/\s+/g, ' ')
    .replace(/, /g, ',')
    .replace(/\.$/, '')
    .trim();

export async function python(source, context) {
  const { prompt, choices } = context;
  const listing = listingOf(prompt);
  if (!source && !listing) throw new Unreadable('python is empty and the prompt has no listing');
  const { output, error } = await (source ? runPython(source, hasBlanks(listing) ? '' : listing) : runPython(listing));
  if (error) throw new Unreadable(`Python fails: ${error}`);
  const printed = trimOutput(output);
  if (!printed) throw new Unreadable('Python prints nothing');

  const numbers = numbersOf(printed);
  const range = intervalOf(printed);
  const isPrinted = (choice) => plain(choice.text) === plain(printed);
  // In code, `2` and `2.0` are different answers.
  const isLiteral = choices.some((choice) => choice.markup.includes('`') && isPrinted(choice));
  return {
    computed: JSON.stringify(printed),
    restates: /^print\(\s*(-?[\d.]+|"[^"]*"|'[^']*')\s*\)$/.test(source),
    judge(choice) {
      const expected = range && showsInterval(choice) ? range : numbers;
      if (isPrinted(choice) || isLiteral || expected === undefined) return { agrees: isPrinted(choice), read: 'text' };
      return judgeValue(expected, choice, context);
    },
  };
}
