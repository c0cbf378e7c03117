import { floorRoot, isWhole, ratio, signOf } from '../numbers/exact.js';
import { orRefusal, refuse } from './refusal.js';

const MOST_DIGITS = 400;
const LARGEST = 10n ** BigInt(MOST_DIGITS);
const LARGEST_FACTORIAL = 170n;

/** The fraction, unless one of its terms is too large to hold. */
export const held = (value, node) => (value.n < LARGEST && value.d < LARGEST ? value : refuse('tooLarge', node));

function quotient({ left, right }) {
  const [top, bottom] = [rationalOf(left), rationalOf(right)];
  return signOf(bottom) ? top.div(bottom) : refuse('divisionByZero', right);
}

function power(node) {
  const [base, exponent] = [rationalOf(node.left), rationalOf(node.right)];
  if (!isWhole(exponent)) refuse('notWholePower', node.right);
  if (!signOf(base))
    return signOf(exponent) > 0 ? base : refuse(signOf(exponent) ? 'divisionByZero' : 'undefined', node);
  if (base.n === base.d) return exponent.n % 2n ? base : ratio(1);
  const leastBits = (base.n > base.d ? base.n : base.d).toString(2).length - 1;
  if (leastBits * Number(exponent.n) > 4 * MOST_DIGITS) refuse('tooLarge', node);
  return base.pow(exponent);
}

function call(node) {
  if (node.name !== 'abs' && node.name !== 'sqrt') refuse('notRational', node);
  const value = rationalOf(node.operand);
  if (node.name === 'abs') return value.abs();
  if (signOf(value) < 0) refuse('undefined', node);
  const root = ratio(floorRoot(value.n), floorRoot(value.d));
  return root.mul(root).equals(value) ? root : refuse('notRational', node);
}

function factorial(node) {
  const value = rationalOf(node.operand);
  if (!isWhole(value) || signOf(value) < 0) refuse('undefined', node);
  if (value.n > LARGEST_FACTORIAL) refuse('tooLarge', node);
  let product = 1n;
  for (let factor = 2n; factor <= value.n; factor += 1n) product *= factor;
  return ratio(product);
}

const RULES = {
  number: ({ value }) => value,
  letter: (node) => refuse('hasLetter', node),
  pi: (node) => refuse('notRational', node),
  group: ({ operand }) => rationalOf(operand),
  plus: ({ operand }) => rationalOf(operand),
  negate: ({ operand }) => rationalOf(operand).neg(),
  percent: ({ operand }) => rationalOf(operand).div(100),
  add: ({ left, right }) => rationalOf(left).add(rationalOf(right)),
  subtract: ({ left, right }) => rationalOf(left).sub(rationalOf(right)),
  multiply: ({ left, right }) => rationalOf(left).mul(rationalOf(right)),
  divide: quotient,
  fraction: quotient,
  power,
  call,
  factorial,
};

/** The Fraction that a tree is worth. It refuses, so call it within `orRefusal`. */
export const rationalOf = (node) =>
  RULES[node.type] ? held(RULES[node.type](node), node) : refuse('notACalculation', node);

/** `{ value }`, an exact Fraction, or a Refusal. */
export const exactValue = (tree) => orRefusal(() => ({ value: rationalOf(tree) }));
