// The kinds that ask whether a condition is true: test, claims and statement.
import { statementOf, valueTreeOf } from '../choice.js';
import { Unreadable, attempt } from '../errors.js';
import { judgeChain } from '../links.js';
import { evaluate } from '../maths/evaluate.js';
import { partsOf } from '../maths/latex.js';
import { parse, tidyCheck } from '../maths/parse.js';
import { alwaysHolds } from '../maths/sampling.js';
import { headOf, isCondition, lettersOf, operandsOf } from '../maths/tree.js';
import { showValue } from '../maths/values.js';
import { NO_NUMBER, copiesChoice } from './agreement.js';

const USES_CHOICE = /(?<![a-zA-Z{])X|\{X/;

function parseCondition(latex, scope) {
  const tree = parse(latex, scope);
  if (!isCondition(tree)) throw new Unreadable(`"${latex}" is not a condition`);
  return tree;
}

/** The members of a list, a set, an interval, or a chain such as 2 < x < 3 or 1,2 < 1,25 < 1,3. */
function listedIn(choice, context) {
  const [first] = choice.items;
  const members = choice.items.length === 1 ? partsOf(first.latex, /[<>]|\\[lg]e(?![a-zA-Z])/) : [];
  if (members.length > 1)
    return members.map((member) => parse(member, context.scope)).filter((tree) => !lettersOf(tree).length);
  const tree = valueTreeOf(choice.items, context);
  if (headOf(tree) === 'Interval') return tree.slice(1, 3);
  const listed = ['Tuple', 'Set'].includes(headOf(tree)) ? operandsOf(tree) : [tree];
  return listed.flatMap((item) => (headOf(item) === 'Tuple' ? operandsOf(item) : [item]));
}

function judgeCondition(latex, choice, context) {
  const { scope, choices, domain } = context;
  if (!choice.main.length) return NO_NUMBER;
  const tree = valueTreeOf(choice.main, context);
  const listed = /X_/.test(latex) ? listedIn(choice, context) : [];
  const needed = Math.max(0, ...[...latex.matchAll(/X_\{?(\d+)/g)].map(([, index]) => Number(index)));
  if (listed.length < needed) return { agrees: false, read: `only ${listed.length} number(s)` };

  const values = new Map([...scope.values, ['X', tree], ...listed.map((item, index) => [`X_${index + 1}`, item])]);
  const functions = new Map(scope.functions);
  // X(X + 1) is a product when the choices are numbers.
  const letters = lettersOf(...choices.map((other) => attempt(() => valueTreeOf(other.main, context), 0)));
  if (letters.length || /X *'/.test(latex)) {
    const parameter = ['x', 't', 'n'].find((letter) => letters.includes(letter)) ?? letters[0] ?? 'x';
    functions.set('X', { parameters: [parameter], body: tree });
    listed.forEach((body, index) => functions.set(`X_${index + 1}`, { parameters: [parameter], body }));
  }
  const condition = parseCondition(latex, { ...scope, values, functions });
  const shown = needed ? ['Tuple', ...listed] : tree;
  const read = lettersOf(shown).length ? `an expression in ${lettersOf(shown).join(', ')}` : showValue(evaluate(shown));
  return { agrees: alwaysHolds(condition, domain), read };
}

export function test(source, context) {
  const latex = tidyCheck(source);
  if (!USES_CHOICE.test(latex)) throw new Unreadable('a test must use the choice, as X');
  const equalities = partsOf(latex, /\\land/).map((part) => partsOf(part, /=/));
  const given = equalities.map((sides) => sides.filter((side) => !/^X(_\d)?$/.test(side)));
  const isAssignment = equalities.every((sides, index) => sides.length === 2 && given[index].length === 1);
  return {
    computed: `the condition ${latex}`,
    restates: isAssignment && copiesChoice(given.join(';'), context.choices[0], context),
    judge: (choice) => judgeCondition(latex, choice, context),
  };
}

const plain = (text) =>
  text
    .toLowerCase()
    .replace(/[$*`]/g, '')
    .replace(/_\{(\w)\}/g, '_$1')
    .replace(/’/g, "'")
    .replace(/\s+/g, ' ')
    .trim();

function holdsWords(text, words) {
  const escaped = words.replace(/[.*+?^${}()|[\]\\]/g, '\\$&');
  const start = /^[\p{L}\d]/u.test(words) ? String.raw`(?<![\p{L}\d]|\d,)` : '';
  const end = /\d$/.test(words) ? String.raw`(?!,?\d)` : /(^|\P{L})\p{L}$/u.test(words) ? String.raw`(?!\p{L})` : '';
  return new RegExp(start + escaped + end, 'u').test(text);
}

export function claims(source, context) {
  const entries = Object.entries(source).map(([key, condition]) => ({
    key,
    words: plain(key),
    latex: tidyCheck(condition),
  }));
  return {
    computed: 'the truth of each claim',
    judge(choice) {
      const held = entries.filter(({ words }) => holdsWords(plain(choice.text), words));
      // « pas rectangle » wins over « rectangle ».
      const keys = held.filter(
        (entry) => !held.some((other) => other.words !== entry.words && other.words.includes(entry.words)),
      );
      if (keys.length !== 1) {
        throw new Unreadable(
          `it must hold exactly one key of claims, and holds ${keys.map(({ key }) => `"${key}"`).join(', ') || 'none'}`,
        );
      }
      const [{ key, latex }] = keys;
      const agrees = USES_CHOICE.test(latex)
        ? judgeCondition(latex, choice, context).agrees
        : alwaysHolds(parseCondition(latex, context.scope), context.domain);
      return { agrees, read: `"${key}", which is ${agrees}` };
    },
  };
}

function isTrue(latex, { scope, domain }) {
  if (!/\\approx|\\text|€/.test(latex)) return alwaysHolds(parseCondition(latex, scope), domain);
  const { links, isComplete } = judgeChain(latex);
  if (!isComplete) throw new Unreadable('with units or ≈, each member must be one number, and the units of one kind');
  return links.every((link) => link.isExact);
}

export function statement(source, context) {
  if (source !== 'true' && source !== 'false') throw new Unreadable('statement must be true or false');
  return {
    computed: `the choice that is ${source}`,
    judge(choice) {
      const truth = String(isTrue(statementOf(choice), context));
      return { agrees: truth === source, read: truth };
    },
  };
}
