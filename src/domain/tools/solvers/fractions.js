/** Fractions are kept here as the pupil would write them, `{ top, bottom }` in BigInts, and reduced only by a step. */
import { toDecimal } from '../../numbers/decimals.js';
import { absolute, gcd, lcm, numeratorOf, ratio } from '../../numbers/exact.js';

const valueOf = ({ top, bottom }) => ratio(top, bottom);
export const pairOf = (value) => ({ top: numeratorOf(value), bottom: value.d });
const reduced = (pair) => pairOf(valueOf(pair));
const negated = ({ top, bottom }) => ({ top: -top, bottom });
export const inverseOf = ({ top, bottom }) => ({ top: top < 0n ? -bottom : bottom, bottom: absolute(top) });
export const positive = ({ top, bottom }) => ({ top: absolute(top), bottom });
const isMinusOne = ({ top, bottom }) => top === -bottom;
const isOne = ({ top, bottom }) => top === bottom;

function withPositiveBottom(before, steps) {
  if (before.bottom > 0n) return before;
  const after = { top: -before.top, bottom: -before.bottom };
  steps.push({ rule: before.top ? 'moveSign' : 'dropSign', before, after });
  return after;
}

function tidy(reading, steps) {
  const { numerator, denominator } = reading;
  const scale = 10n ** BigInt(Math.max(toDecimal(numerator).places, toDecimal(denominator).places));
  const whole = { top: numeratorOf(numerator.mul(scale)), bottom: numeratorOf(denominator.mul(scale)) };
  if (scale > 1n) steps.push({ rule: 'clearDecimals', reading, scale, after: whole });
  return withPositiveBottom(whole, steps);
}

export function reduce(before, steps) {
  if (before.bottom === 1n) return;
  const after = reduced(before);
  if (after.bottom === 1n) steps.push({ rule: 'wholeQuotient', before, after });
  else if (after.bottom === before.bottom) steps.push({ rule: 'irreducible', after });
  else steps.push({ rule: 'reduce', before, after });
}

function addOrSubtract(operation, left, right, steps) {
  if (operation === 'subtract' && right.top < 0n) {
    steps.push({ rule: 'addOpposite', left, right, opposite: negated(right) });
    return addOrSubtract('add', left, negated(right), steps);
  }
  const bottom = lcm(left.bottom, right.bottom);
  if (left.bottom !== right.bottom && lcm(reduced(left).bottom, reduced(right).bottom) < bottom) {
    const changes = [left, right].map((before) => ({ before, after: reduced(before) }));
    steps.push({ rule: 'reduceFirst', changes: changes.filter(({ before, after }) => before.bottom !== after.bottom) });
    return addOrSubtract(operation, reduced(left), reduced(right), steps);
  }
  const [first, second] = [left, right].map((pair) => ({ top: (pair.top * bottom) / pair.bottom, bottom }));
  if (left.bottom !== right.bottom)
    steps.push({ rule: 'commonDenominator', before: [left, right], after: [first, second] });
  const result = { top: operation === 'add' ? first.top + second.top : first.top - second.top, bottom };
  steps.push({ rule: 'combine', operation, left: first, right: second, result });
  return result;
}

// prettier-ignore
const CANCELLING_ORDER = [[0, 1], [1, 0], [0, 0], [1, 1]];

/** Splits each term into the factors that cancel and the `rest`. */
export function cancel(pairs) {
  const [tops, bottoms] = ['top', 'bottom'].map((side) => pairs.map((pair) => ({ rest: pair[side], shared: [] })));
  for (const [above, below] of CANCELLING_ORDER) {
    const factor = gcd(tops[above].rest, bottoms[below].rest);
    if (factor === 1n) continue;
    for (const term of [tops[above], bottoms[below]]) {
      term.rest /= factor;
      term.shared.push(factor);
    }
  }
  return { tops, bottoms };
}

function multiply(left, right, steps) {
  const result = reduced({ top: left.top * right.top, bottom: left.bottom * right.bottom });
  if (left.bottom === 1n && right.bottom === 1n) {
    steps.push({ rule: 'multiplyIntegers', left, right, result });
    return result;
  }
  const sign = result.top < 0n ? -1 : 1;
  const factors = [left, right].map(positive);
  if (left.top < 0n || right.top < 0n) steps.push({ rule: 'productSign', left, right, factors, sign });
  const { tops, bottoms } = cancel(factors);
  const cancels = tops.some(({ shared }) => shared.length);
  steps.push({ rule: 'multiply', factors, sign, result: cancels ? undefined : result });
  if (cancels) steps.push({ rule: 'cancel', tops, bottoms, sign, result });
  return result;
}

function divide(left, right, steps) {
  if (left.bottom === 1n && right.bottom === 1n) {
    const quotient = { top: left.top, bottom: right.top };
    steps.push({ rule: 'divideIntegers', left, right, result: quotient });
    return withPositiveBottom(quotient, steps);
  }
  const inverse = inverseOf(right);
  steps.push({ rule: 'invert', left, right, inverse });
  if (!isOne(left)) return multiply(left, inverse, steps);
  steps.push({ rule: 'timesOne', operation: 'multiply', left, right: inverse, result: inverse });
  return inverse;
}

/** The operations that need no working, such as adding 0. */
function shortcut(operation, left, right) {
  if (operation === 'add' || operation === 'subtract') {
    if (!right.top) return { rule: 'plusZero', result: left };
    if (left.top) return null;
    return operation === 'add' ? { rule: 'plusZero', result: right } : { rule: 'fromZero', result: negated(right) };
  }
  if (!left.top || !right.top) return { rule: 'timesZero', result: { top: 0n, bottom: 1n } };
  if (isOne(right)) return { rule: 'timesOne', result: left };
  if (operation === 'multiply' && isOne(left)) return { rule: 'timesOne', result: right };
  if (isMinusOne(right)) return { rule: 'timesMinusOne', result: negated(left) };
  return operation === 'multiply' && isMinusOne(left) ? { rule: 'timesMinusOne', result: negated(right) } : null;
}

function operate(operation, left, right, steps) {
  if (operation === 'multiply') return multiply(left, right, steps);
  return operation === 'divide' ? divide(left, right, steps) : addOrSubtract(operation, left, right, steps);
}

export function solveFractions(operation, readings) {
  const steps = [];
  const left = tidy(readings.left, steps);
  if (operation === 'simplify') {
    reduce(left, steps);
    const after = reduced(left);
    if (!steps.length) steps.push({ rule: 'alreadyWhole', after });
    else if (left.top && after.bottom !== left.bottom) steps.push({ rule: 'checkEqual', before: left, after });
    return { values: { result: valueOf(left) }, steps };
  }

  const isSameWriting = ['numerator', 'denominator'].every((term) => readings.left[term].equals(readings.right[term]));
  const right = isSameWriting ? left : tidy(readings.right, steps);
  const quick = shortcut(operation, left, right);
  if (quick) steps.push({ ...quick, operation, left, right });
  const result = quick?.result ?? operate(operation, left, right, steps);
  reduce(result, steps);
  if (!quick) steps.push({ rule: 'checkInverse', operation, left, right, result: reduced(result) });
  return { values: { result: valueOf(result) }, steps };
}
