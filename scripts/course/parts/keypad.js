// Which keys a part's keypad has. They must type its answer without giving it away.
import { fieldOf } from '../../../src/domain/answers/field.js';

// prettier-ignore
const ORDER = [
  '+', '−', '×', '÷', '/', '(', ')', ';', '[', ']', '∞', '∪', '=', '<', '>', '≤', '≥', 'letters', '²', '^', '√', 'π', 'e',
  'ln', 'cos', 'sin', 'tan', '|', '!', '%', '∅', 'ℝ', '\\', '{', '}', 'min',
];
const BY_KIND = {
  number: '− /',
  duration: 'h min',
  expression: '+ − × / ( )',
  equation: '+ − / ( ) = x y',
  point: '− / ( ) ;',
  list: '− / ;',
  solutions: '− / ; ∅',
  intervals: '+ − / ; [ ] ∞ ∪',
  inequality: '− / < > ≤ ≥',
};
// The order of the first grade that has the key unasked.
const TAUGHT_FROM = { '−': 2, '∅': 4 };
const FOUR_ROWS = 11;
export const FIVE_ROWS = 17;

const KEY = /ln\(|cos\(|sin\(|tan\(|min|\S/gu;

/** The keys that type an answer, in order. A set of solutions needs no braces. */
export function keystrokesOf(answer) {
  const plain = answer
    .replace(/^\{([^{}]+)\}$/, '$1')
    .replace(/[⁰¹²³⁴-⁹⁺⁻ⁿˣ]+/g, (run) => (run === '²' ? run : run.length > 1 ? `^(${run})` : `^${run}`))
    .replace(/\^\(?[⁰¹²³⁴-⁹⁺⁻ⁿˣ]+/g, (run) => run.normalize('NFKC'))
    .replace(/\^2(?![\d,])/g, '²')
    .replace(/(ln|cos|sin|tan) ?([\d,]+|[a-z])/g, '$1($2)')
    .replace(/-|\*|\.|pi|<=|>=/g, (sign) => ({ '-': '−', '*': '×', '.': ',', pi: 'π', '<=': '≤', '>=': '≥' })[sign]);
  return plain.match(KEY).map((key) => key.replace(/(?<=.)\($/, ''));
}

const isLetter = (key) => !ORDER.includes(key);
const rankOf = (key) => ORDER.indexOf(isLetter(key) ? 'letters' : key);
const signsIn = (answer) => keystrokesOf(answer).filter((key) => !/[\d,]/.test(key));
const familyOf = ({ expected }) => fieldOf(expected).kind.replace('intervals', 'solutions');

/** What a part needs, then what the parts of its kind need in the same exercise and chapter, as far as there is room. */
export function signsOf(part, exercise, { grade, exercises }) {
  const needsOf = ({ expected, keys }) => [
    ...BY_KIND[fieldOf(expected).kind].split(' ').filter((key) => grade.order >= (TAUGHT_FROM[key] ?? 1)),
    ...[expected.answer, ...(expected.also ?? []), ...expected.typical.map(({ answer }) => answer)].flatMap(signsIn),
    ...(keys?.split(' ') ?? []),
  ];
  const signs = new Set(needsOf(part));
  const borrow = (parts, room) => {
    for (const other of parts.filter((each) => each.expected && familyOf(each) === familyOf(part))) {
      const keys = needsOf(other).filter((key) => !isLetter(key));
      if (new Set([...signs, ...keys]).size <= room) keys.forEach((key) => signs.add(key));
    }
  };
  if (part.expected.round === undefined) {
    borrow(exercise.parts, FIVE_ROWS - 2);
    borrow(
      exercises.flatMap(({ parts }) => parts),
      signs.size > FOUR_ROWS ? FIVE_ROWS - 2 : FOUR_ROWS,
    );
  }
  if (['√', '^', 'ln', 'cos', 'sin', 'tan'].some((key) => signs.has(key))) signs.add('(').add(')');
  return [...signs].sort((a, b) => rankOf(a) - rankOf(b) || a.localeCompare(b));
}
