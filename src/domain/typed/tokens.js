import { ratio } from '../numbers/exact.js';
import { refuse } from './refusal.js';

// prettier-ignore
const SIGNS = {
  '<=': '≤', '=<': '≤', '⩽': '≤', '>=': '≥', '⩾': '≥', '≃': '≈', '**': '^',
  '*': '×', '·': '×', '•': '×', '⋅': '×', '∗': '×', '✕': '×', ':': '÷', ',': ';', '∖': '\\', Ø: '∅', ø: '∅', '⌀': '∅', Π: 'π',
  ...Object.fromEntries([...'+-×÷/^()[]{}|;=<>≤≥≈∈∪\\∅∞ℝ√π%!'].map((sign) => [sign, sign])),
};
const WORDS = { sqrt: '√', racine: '√', pi: 'π', infini: '∞', inf: '∞' };
const WORD = /^(?:(ln|exp|cos|sin|tan)|sqrt|racine|pi|infini|inf)/;
const JOINER = /^(et|ou)(?= |$)/;
const NUMBER = /^(\d{1,3}(?: \d{3})+(?!\d)|\d*)(?:[.,](\d{3}(?: \d{3})* \d{1,3}(?!\d)|\d+))?/;
const LABEL = /^([a-zα-ωΔΩ]{1,4})(?:_?\d+|_\(?n(?:\+1)?\)?|[₀-₉ₙ₊]+)?'*(?:\([^();=]*\))?(?= ?[=≈∈])/i;
const POINT_NAME = /^([a-zΩ]{1,2})'*(?= ?\([^()]*(?:;|,[ -]))/i;
const [RAISED, LOWERED] = ['⁰¹²³⁴⁵⁶⁷⁸⁹⁺⁻⁽⁾ⁿˣ', '0123456789+-()nx'];
const RAISED_RUN = new RegExp(`^[${RAISED}]+`);
// prettier-ignore
const SMALL_FRACTIONS = {
  '½': '12', '⅓': '13', '⅔': '23', '¼': '14', '¾': '34', '⅕': '15', '⅖': '25', '⅗': '35', '⅘': '45',
  '⅙': '16', '⅚': '56', '⅛': '18', '⅜': '38', '⅝': '58', '⅞': '78',
};
const ENDS_VALUE = ['number', ')', ']', '%', 'π'];
const BEFORE_ITEM = [undefined, ';', 'et', 'ou'];

/** One kind of digit, minus, slash, prime and space. Each character keeps its position. */
const plain = (text) =>
  text
    .replace(/[\uff01-\uff5e]/g, (wide) => String.fromCharCode(wide.charCodeAt(0) - 0xfee0))
    .replace(/[−‐‑‒–—]/g, '-')
    .replace(/[⁄∕]/g, '/')
    .replace(/[’′]/g, "'")
    .replace(/[\s\u200b-\u200f\u202a-\u202e\u2060]/g, ' ');

function numberToken(whole, decimals = '') {
  const value = ratio(whole + decimals, 10n ** BigInt(decimals.length));
  return { kind: 'number', value, places: decimals.length };
}

function readNumber(rest, start) {
  const [written, whole, decimals] = rest.match(NUMBER);
  const after = rest.slice(written.length);
  const next = { start: start + written.length, end: start + written.length + 1 };
  if (/^[.,][.,\d]/.test(after)) refuse('twoSeparators', next);
  if (/^[.,]$/.test(after) && !decimals) refuse('missingValue', next, { isUnfinished: true });
  return [written.length, numberToken(whole.replaceAll(' ', ''), decimals?.replaceAll(' ', ''))];
}

/** A label such as `AB` or `f'(x)` before `=`, or a point's name. Letters that the field calculates with are not one. */
function readLabel(rest, letters) {
  const [label, stem] = rest.match(LABEL) ?? [];
  const isCalculated = label && (WORD.test(stem) || [...stem.toLowerCase()].every((one) => letters.includes(one)));
  const text = label && !isCalculated ? label : rest.match(POINT_NAME)?.[0];
  return text && [text.length, { kind: 'label', text }];
}

/** The longest unit that ends where a word does. */
function readUnit(rest, isUnit) {
  const [run = ''] = rest.match(/^[a-zà-öù-ÿœ°€][a-zà-öù-ÿœ°€²³^23/. -]{0,24}/i) ?? [];
  for (let length = run.length; length > 0; length -= 1) {
    const text = run.slice(0, length);
    const goesOn = (/\d$/.test(text) ? /[a-z\d]/i : /[a-zà-öù-ÿ]/i).test(rest.charAt(length));
    if (!goesOn && !text.endsWith(' ') && isUnit(text)) return [length, { kind: 'unit', text }];
  }
  return undefined;
}

/** How many characters the next token takes, and the token. */
function readToken(text, start, previous, { letters = '', isUnit, labels }) {
  const rest = text.slice(start);
  const lower = rest.toLowerCase();
  const followsValue = ENDS_VALUE.includes(previous) || previous === 'letter';
  if (/^\d/.test(rest) || (!followsValue && /^[.,]\d/.test(rest))) return readNumber(rest, start);

  const named =
    (labels && BEFORE_ITEM.includes(previous) && readLabel(rest, letters)) ||
    (isUnit && followsValue && readUnit(rest, isUnit));
  if (named) return named;
  if (previous && text[start - 1] === ' ' && JOINER.test(lower)) return [2, { kind: lower.slice(0, 2) }];
  const [word, name] = lower.match(WORD) ?? [];
  if (word) return [word.length, name ? { kind: 'function', name } : { kind: WORDS[word] }];
  if (/^u ?[[\]{]/.test(lower) && ['[', ']', '}'].includes(previous)) return [1, { kind: '∪' }];
  if (labels && /^R ?($|\\)/.test(rest) && !letters.includes('r')) return [1, { kind: 'ℝ' }];
  const [prose] = lower.match(/^(?:(?!ln|exp|cos|sin|tan|pi|sqrt)[a-zà-öù-ÿ]){4,}/) ?? [];
  if (prose) refuse('word', { start, end: start + prose.length });
  if (/^[a-z]/.test(lower)) return [1, { kind: 'letter', name: lower[0] }];
  const sign = [rest.slice(0, 2), rest[0]].find((candidate) => SIGNS[candidate]);
  if (!sign) refuse('unknownSign', { start, end: start + [...rest][0].length });
  return [sign.length, { kind: SIGNS[sign] }];
}

function scan(text, options) {
  const tokens = [];
  const addBracketed = (inside, start, end) =>
    tokens.push(...[{ kind: '(' }, ...inside, { kind: ')' }].map((token) => ({ start, end, ...token })));

  for (let start = 0; start < text.length;) {
    const previous = tokens.at(-1);
    const [raised] = text.slice(start).match(RAISED_RUN) ?? [];
    const small = SMALL_FRACTIONS[text[start]];
    let end = start + (raised?.length ?? 1);
    if (raised) {
      const lowered = [...raised].map((sign) => LOWERED[RAISED.indexOf(sign)]).join('');
      tokens.push({ kind: '^', start, end });
      addBracketed(scan(' '.repeat(start) + lowered, {}), start, end);
    } else if (small) {
      if (previous?.kind === 'number') refuse('mixedNumber', { start: previous.start, end });
      addBracketed([numberToken(small[0]), { kind: '/' }, numberToken(small[1])], start, end);
    } else if (text[start] !== ' ') {
      const [length, token] = readToken(text, start, previous?.kind, options);
      end = start + length;
      tokens.push({ ...token, start, end, isSpaced: text[start - 1] === ' ' });
    }
    start = end;
  }
  return tokens;
}

/** `7 x 8`: where every x stands between two numbers, it is the multiplication sign. */
function withCrosses(tokens, { letters = '' }) {
  const isX = ({ kind, name }) => kind === 'letter' && name === 'x';
  const hasRelation = tokens.some(({ kind }, index) => '=<>≤≥'.includes(kind) && tokens[index - 1]?.kind !== 'label');
  const startsValue = hasRelation ? ['number'] : ['number', '(', '[', '√', 'π'];
  const multiplies = (token, index) =>
    !isX(token) || (ENDS_VALUE.includes(tokens[index - 1]?.kind) && startsValue.includes(tokens[index + 1]?.kind));
  if (letters.includes('x') || !tokens.every(multiplies)) return tokens;
  return tokens.map((token) => (isX(token) ? { ...token, kind: '×' } : token));
}

/** The tokens `{ kind, start, end }` of a text, closed by one of kind `end`. A sign is its own kind. */
export const tokenise = (text, options) => [
  ...withCrosses(scan(plain(text), options), options),
  { kind: 'end', start: text.length, end: text.length },
];
