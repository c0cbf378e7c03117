/** Whether two trees are worth the same: exactly for fractions, and otherwise by their values at a series of points. */
import { ratio } from '../numbers/exact.js';
import { exactValue, findNode, lettersOf } from '../typed/index.js';
import { agree, estimate, isDefined, isZero } from './estimate.js';

const REALS = [0.37, -1.73, 2.19, 0.81, -0.59, 5.3, -7.9, 1.41, 0.13, 23.7, -3.1, 3.67, 131.3];
const NATURALS = [3, 1, 6, 2, 9, 4, 7, 12, 5, 8, 11, 10, 17];
const ENOUGH_POINTS = 3;
const MANY_DIGITS = 10n ** 10n;

export const combine = (type, left, right) => ({ type, left, right, start: left.start, end: left.end });
export const constant = (value) => ({ type: 'number', value });
export const opposite = (operand) => combine('multiply', operand, constant(ratio(-1)));

function onceForEachTree(work) {
  const results = new WeakMap();
  return (tree) => results.get(tree) ?? results.set(tree, work(tree)).get(tree);
}

export const exactOf = onceForEachTree(exactValue);

/** The letters that vary: e is Euler's number. */
export const variablesOf = onceForEachTree((tree) => lettersOf(tree).filter((letter) => letter !== 'e'));

function pointsFor(...trees) {
  const letters = [...new Set(trees.flatMap(variablesOf))];
  const valueOf = (letter, index) => (letter === 'n' ? NATURALS : REALS)[index % REALS.length];
  const pointAt = (_, index) =>
    Object.fromEntries(letters.map((letter, rank) => [letter, valueOf(letter, index * (rank + 1) + 5 * rank)]));
  return letters.length ? REALS.map(pointAt) : [{}];
}

export const isDefinedSomewhere = (tree) => pointsFor(tree).some((point) => isDefined(estimate(tree, point)));

// Floats cannot tell such a number from the irrational that it approaches.
const hasLongNumber = (tree) =>
  Boolean(findNode(tree, ({ value }) => value && value.n * value.d > MANY_DIGITS && value.n > 1e6));

/** Expressions are compared where both are defined. */
export function areEqual(expected, typed) {
  const [exact, given] = [exactOf(expected).value, exactOf(typed).value];
  if (exact && given) return exact.equals(given);
  if ((given && given.n * given.d > MANY_DIGITS) || (hasLongNumber(typed) && !hasLongNumber(expected))) return false;
  let [defined, shared] = [0, 0];
  for (const point of pointsFor(expected, typed)) {
    const [a, b] = [estimate(expected, point), estimate(typed, point)];
    if (isDefined(a)) defined += 1;
    if (!isDefined(a) || !isDefined(b)) continue;
    if (!agree(a, b)) return false;
    shared += 1;
  }
  return shared > 0 && shared >= Math.min(defined, ENOUGH_POINTS);
}

/** The estimate of a tree whose value does not depend on its letters, or undefined. */
export function steadyValue(tree) {
  const values = pointsFor(tree)
    .map((point) => estimate(tree, point))
    .filter(isDefined);
  return values.every((value) => agree(value, values[0])) ? values[0] : undefined;
}

/** Whether one tree is the other times a number that is not zero. */
export function areProportional(expected, typed) {
  const factor = steadyValue(combine('fraction', typed, expected));
  return Boolean(factor) && !isZero(factor);
}

const COLLINEAR_WITHIN = 1e-9;

/** For two vectors of floats. The null vector is collinear with all. */
export const areCollinear = (u, v) =>
  u.every((_, i) => u.every((__, j) => Math.abs(u[i] * v[j] - u[j] * v[i]) < COLLINEAR_WITHIN));
