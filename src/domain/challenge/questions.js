import Fraction from 'fraction.js';
import { integerBetween, oneOf, shuffled } from '../random.js';

export const QUESTIONS_IN_A_RUN = 10;

// A question is `{ parts, answer }`. A part is text, `{ over, under }` or `{ base, exponent }`.
const signed = (value) => String(value).replace('-', '−');
const bracketed = (value) => (value < 0 ? `(${signed(value)})` : String(value));
const ask = (parts, answer) => ({ parts: [...parts, ' = ?'], answer: new Fraction(answer) });

const OPERATIONS = { '+': 'add', '−': 'sub', '×': 'mul' };
const operation = (a, sign, b) => ask([`${signed(a)} ${sign} ${bracketed(b)}`], new Fraction(a)[OPERATIONS[sign]](b));

const sum = (roll) => operation(roll(4, 12), '+', roll(4, 12));
const product = (roll) => operation(roll(2, 12), '×', roll(2, 12));
const hardProduct = (roll) => operation(roll(6, 12), '×', roll(6, 12));
const longSum = (roll) => operation(roll(13, 89), '+', roll(6, 12));

const differenceUpTo = (most) => (roll) => {
  const taken = roll(3, 12);
  return operation(taken + roll(2, most), '−', taken);
};

const relative = (sign) => (roll, pick) => {
  const [left, right] = pick([
    [-1, 1],
    [1, -1],
    [-1, -1],
  ]);
  return operation(left * roll(2, 12), sign, right * roll(2, 12));
};

function properFraction(roll, under) {
  const over = roll(1, under - 1);
  return Number(new Fraction(over, under).d) === under ? { over, under } : properFraction(roll, under);
}

const fractions = (sign, left, right) =>
  ask([left, ` ${sign} `, right], new Fraction(left.over, left.under)[OPERATIONS[sign]](right.over, right.under));

function fractionSum(roll, pick) {
  const [first, second] = pick([
    [2, 4],
    [3, 6],
    [4, 8],
    [5, 10],
    [5, 5],
    [7, 7],
    [9, 9],
    [2, 6],
  ]);
  return fractions(pick(['+', '−']), properFraction(roll, first), properFraction(roll, second));
}

const fractionProduct = (roll) => fractions('×', properFraction(roll, roll(2, 5)), properFraction(roll, roll(3, 7)));

function power(roll, pick) {
  const [base, exponent] = pick([
    [2, roll(3, 6)],
    [3, roll(2, 4)],
    [10, roll(2, 4)],
    [roll(4, 5), 3],
    [-roll(2, 9), 2],
    [-2, roll(3, 5)],
  ]);
  return ask([{ base: bracketed(base), exponent }], base ** exponent);
}

function square(roll, pick) {
  const base = pick([roll(11, 16), 10 * roll(2, 9), 25]);
  return ask([{ base: String(base), exponent: 2 }], base * base);
}

function percentage(roll, pick) {
  const rate = pick([5, 10, 20, 25, 30, 50, 75]);
  const whole = 20 * roll(2, 12);
  return ask([`${rate}\u00a0% de ${whole}`], (rate * whole) / 100);
}

function equation(roll, pick) {
  const [a, b, x] = [roll(2, 6), pick([-1, 1]) * roll(1, 9), pick([-1, 1]) * roll(1, 8)];
  return {
    parts: [`${a}x ${b < 0 ? '−' : '+'} ${Math.abs(b)} = ${signed(a * x + b)}`, '\n', 'x = ?'],
    answer: new Fraction(x),
  };
}

const SIXIEME = [sum, differenceUpTo(12), product, product, product];
const CINQUIEME = [longSum, differenceUpTo(80), product, hardProduct, hardProduct];
const BREVET = [hardProduct, relative('+'), relative('−'), relative('×'), fractionSum, fractionProduct, power];
const LYCEE = [
  relative('−'),
  relative('×'),
  fractionSum,
  fractionProduct,
  power,
  square,
  percentage,
  equation,
  percentage,
  equation,
];

const LEVELS = { '6e': SIXIEME, '5e': CINQUIEME, '4e': BREVET, '3e': BREVET, '2de': LYCEE, '1re': LYCEE, Tle: LYCEE };

/** The keys that a level needs besides the digits. */
export const symbolsOfLevel = (gradeCode) => (LEVELS[gradeCode].includes(fractionSum) ? '−,/' : '');

export const writePart = (part) =>
  typeof part === 'string' ? part : part.base ? `${part.base}^${part.exponent}` : `${part.over}/${part.under}`;

/** A question with its answer in place, on one line. */
export const writeSolved = ({ parts, answer }) =>
  parts
    .map(writePart)
    .join('')
    .replace(/\^(\d)/, (_, exponent) => '⁰¹²³⁴⁵⁶⁷⁸⁹'[exponent])
    .replace('?', signed(answer.toFraction()))
    .replaceAll(' ', '\u00a0')
    .replace('\n', ', donc ');

// 7 × 8 and 8 × 7 are one question.
const identityOf = ({ parts }) => parts.map(writePart).join('').split(' ').sort().join();

/** Ten different questions, with every kind of the level among them. */
export function drawQuestions(gradeCode, random) {
  const kinds = shuffled(random, LEVELS[gradeCode]);
  const roll = (least, most) => integerBetween(random, least, most);
  const questions = new Map();
  while (questions.size < QUESTIONS_IN_A_RUN) {
    const question = kinds[questions.size % kinds.length](roll, (items) => oneOf(random, items));
    questions.set(identityOf(question), question);
  }
  return [...questions.values()];
}
