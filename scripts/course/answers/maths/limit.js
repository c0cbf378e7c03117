// Limits are read from values computed with many digits. The engine's own method is not safe:
// it finds +∞ for (3x + e^-x) / (x + 1) at +∞.
import { Unreadable } from '../errors.js';
import { precisely } from './engine.js';
import { headOf, lettersOf, nodesOf, substitute, uses } from './tree.js';

const FAR = [20, 30, 40, 50].map((power) => ['Power', 10, power]);
const FOR_EXPONENTIALS = [30, 300, 3000, 30000];
const EVENLY_SPACED = [100, 200, 300, 400];
const FOR_SUMS = [30, 120, 480, 1920];

const agree = (a, b) => a === b || Math.abs(a - b) < 1e-12 * Math.min(Math.abs(a), Math.abs(b));

function trendOf(values) {
  const [a, b, c, last] = values;
  if (values.some(Number.isNaN)) return NaN;
  if (!Number.isFinite(last)) return Math.sign(c) === Math.sign(last) ? last : NaN;
  if (Math.abs(last) < 1e-14 && Math.abs(last) <= Math.abs(c) / 100) return 0;
  if (agree(c, last)) return last;
  const keepsGoing = (c - b) / (b - a) > 0.99 && (last - c) / (c - b) > 0.99;
  return keepsGoing && Math.abs(last - c) > 0.1 ? Math.sign(last - c) * Infinity : NaN;
}

/** The limit of values that follow L + A / (k + B) for k = 1, 2, 3, 4, as 1 / ln x does along FAR, or NaN. */
function extrapolate(values) {
  const [first, second] = [values.slice(0, 3), values.slice(1)].map(([a, b, c]) => b + 2 / (1 / (c - b) - 1 / (b - a)));
  const size = Math.abs(values[3]);
  if (!(Math.abs(first - second) < 1e-11 * size)) return NaN;
  return Math.abs(second) < 1e-11 * size ? 0 : Number(second.toPrecision(12));
}

/** The limit from one side, or NaN. Even and odd distances disagree when the function oscillates. */
function oneSidedLimit([, body, letter, target], targetValue, side) {
  const valuesAlong = (ladder, shift = 0) =>
    ladder.map((rung) => {
      const far = ['Add', rung, shift];
      const point = side ? ['Add', target, ['Divide', side, far]] : ['Multiply', Math.sign(targetValue), far];
      return precisely(substitute(body, new Map([[letter, point]])));
    });
  const along = (ladder) => {
    const [even, odd] = [0, 1].map((shift) => {
      const values = valuesAlong(ladder, shift);
      const trend = trendOf(values);
      return Number.isNaN(trend) ? extrapolate(values) : trend;
    });
    return agree(even, odd) ? even : NaN;
  };
  if (!side && uses(body, ['Sum', 'Product', 'Integrate', 'Factorial'])) return along(FOR_SUMS);
  const exponents = nodesOf(body)
    .filter((node) => ['Power', 'Exp'].includes(headOf(node)))
    .map((node) => node.at(-1));
  if (!lettersOf(...exponents).includes(letter)) return along(FAR);

  const near = along(FOR_EXPONENTIALS);
  if (!Number.isNaN(near)) return near;
  // Far away an exponential overflows, so that result only counts if the nearer values head for it.
  const far = along(FAR);
  const gaps = valuesAlong(FOR_EXPONENTIALS).map((value) => Math.abs(value - far));
  return gaps[3] < gaps[1] / 2 ? far : along(EVENLY_SPACED);
}

/** The value of a Limit node without free letters. `isDefinedAt` tells which sides of the target exist. */
export function limit(node, targetValue, isDefinedAt) {
  const asked = node[4] ? [node[4]] : [1, -1].filter((side) => isDefinedAt(targetValue + side * 1e-2));
  const values = (Number.isFinite(targetValue) ? asked : [0]).map((side) => oneSidedLimit(node, targetValue, side));
  if (values.length && values.every((value) => agree(value, values[0]))) return values[0];
  throw new Unreadable('this limit does not exist or cannot be computed (for one side, write 0^+ or 0^-)');
}
