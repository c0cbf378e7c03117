// Finds the zeros of a real function by scanning. The function gives NaN where nothing is known.
import { ascending } from './numbers.js';

const steps = (count, at) => Array.from({ length: count + 1 }, (_, index) => at(index));
const POSITIVE = [...steps(400, (index) => index / 20), ...steps(900, (index) => 1e-12 * 1.07 ** index)];
const GRID = [...POSITIVE, ...POSITIVE.map((x) => -x)];

/** Points to scan between two bounds, denser near 0 and around the given landmarks. */
export function gridOf(from, to, landmarks) {
  const even = Number.isFinite(to - from) ? steps(500, (index) => from + ((to - from) * index) / 500) : [];
  const near = landmarks.flatMap((x) =>
    [0, 1e-10, -1e-10, 1e-4, -1e-4].map((gap) => x + gap * Math.max(1, Math.abs(x))),
  );
  const margin = (bound) => 0.01 * Math.max(1, Math.abs(bound));
  return ascending([...GRID, ...even, ...near].filter((x) => x >= from - margin(from) && x <= to + margin(to)));
}

/** The last point from `inside` towards `outside` where `holds` is true. */
function edge(holds, inside, outside) {
  let [a, b] = [inside, outside];
  for (let step = 0; step < 80; step += 1) {
    const middle = (a + b) / 2;
    if (middle === a || middle === b) break;
    if (holds(middle)) a = middle;
    else b = middle;
  }
  return a;
}

function lowestPoint(f, from, to) {
  let [a, b] = [from, to];
  for (let step = 0; step < 90; step += 1) {
    const [left, right] = [a + (b - a) / 3, b - (b - a) / 3];
    if (f(left) <= 0) return left;
    if (f(left) < f(right)) b = right;
    else a = left;
  }
  return a;
}

/** Rounding makes f vanish on a short stretch around a zero: take a known point of it, or else its middle. */
function centre(f, zero, from, to, landmarks) {
  const vanishes = (x) => f(x) === 0;
  const [left, right] = [edge(vanishes, zero, from), edge(vanishes, zero, to)];
  const middle = (left + right) / 2;
  const short = Number(middle.toPrecision(6));
  return [0, ...landmarks, short].find((x) => x >= left && x <= right) ?? middle;
}

function crossing(f, from, to, landmarks) {
  const sign = Math.sign(f(from));
  const before = edge((x) => Math.sign(f(x)) === sign, from, to);
  const after = edge((x) => Math.sign(f(x)) === -sign, to, from);
  const middle = (before + after) / 2;
  if (f(middle) === 0) return [centre(f, middle, from, to, landmarks)];
  // A pole or a jump changes the sign too. Beside a landmark, f is so small that only rounding is left of it.
  const small = Math.max(1e-6 * Math.abs(f(from)), 1e-6 * Math.abs(f(to)), 1e-14 * Math.abs(middle));
  return Math.abs(f(before)) < small ? [middle] : [];
}

/**
 * `zeros` are isolated, and `flats` are the stretches [from, to] on which f is 0 throughout.
 * A multiple zero is only located to a few digits, so it is moved to one of `landmarks` at which f vanishes too.
 */
export function findZeros(f, grid, landmarks) {
  const values = grid.map(f);
  const zeros = [];
  const flats = [];
  for (let index = 0; index < grid.length; index += 1) {
    const [before, x, after] = [grid[index - 1] ?? grid[index], grid[index], grid[index + 1]];
    const y = values[index];
    if (y === 0) {
      while (values[index + 1] === 0) index += 1;
      const [last, next] = [grid[index], grid[index + 1] ?? grid[index]];
      if (last - x < 1e-2 * Math.max(1, Math.abs(x))) zeros.push(centre(f, x, before, next, landmarks));
      else flats.push([edge((t) => f(t) === 0, x, before), edge((t) => f(t) === 0, last, next)]);
    } else if (Math.sign(y) * Math.sign(values[index + 1]) < 0) zeros.push(...crossing(f, x, after, landmarks));
    else if (values[index - 1] / y > 1 + 1e-9 && values[index + 1] / y >= 1) {
      // A dip towards 0 may hide a double zero, or two zeros close together.
      const bottom = lowestPoint((t) => f(t) * Math.sign(y), before, after);
      if (f(bottom) === 0) zeros.push(centre(f, bottom, before, after, landmarks));
      else if (f(bottom) / y < 0)
        zeros.push(...crossing(f, before, bottom, landmarks), ...crossing(f, bottom, after, landmarks));
    }
  }
  return { zeros, flats };
}
