// The solutions of a condition in one unknown: find where its truth can change, then try each stretch.
import { OutOfRange, Unreadable, attempt } from '../errors.js';
import { compileTree, evaluate } from './evaluate.js';
import { ascending, close } from './numbers.js';
import { findZeros, gridOf } from './roots.js';
import { REALS, between, distinct, fromPieces, intersection, piecesOf } from './sets.js';
import { COMPARISONS, TRIGONOMETRY, headOf, lettersOf, nodesOf, uses } from './tree.js';

const MAX_POINTS = 200;
const MAX_INTEGERS = 1e5;
const PIECEWISE = ['Abs', 'Min', 'Max', 'Floor', 'Ceil', 'Median', 'Mod', 'Sign'];
const ONLY_ON_INTEGERS = ['Sum', 'Product', 'Factorial', 'Binomial', 'Mod', 'GCD', 'LCM', 'IsPrime'];

/** Whether one of these operators depends on the letter. For a sum, only its bounds count. */
function applies(heads, condition, letter) {
  const inputsOf = (node) => node.slice(node[0] === 'Sum' || node[0] === 'Product' ? 3 : 1);
  return nodesOf(condition).some(
    (node) => heads.includes(headOf(node)) && lettersOf(...inputsOf(node)).includes(letter),
  );
}

function functionOf(tree, letter, unknown) {
  const compiled = compileTree(tree);
  return (x) => attempt(() => compiled({ [letter]: x }), unknown, OutOfRange);
}

/** The expressions whose zeros matter at this node: an edge of its domain, a corner, or a change of order. */
function watched(node) {
  const head = headOf(node);
  if (COMPARISONS.includes(head)) return [['Subtract', node[1], node[2]]];
  if (head === 'Element')
    return evaluate(node[2])
      .ends.filter(Number.isFinite)
      .map((end) => ['Subtract', node[1], end]);
  if (head === 'Divide') return [node[2]];
  if (head === 'Tan') return [['Cos', node[1]]];
  if (head === 'Arccos' || head === 'Arcsin') return [['Subtract', ['Abs', node[1]], 1]];
  return ['Sqrt', 'Root', 'Ln', 'Log', 'Abs', 'Power'].includes(head) ? [node[1]] : [];
}

/** The points where the truth can change, and the stretches where rounding hides a difference, as in 1 + e^-50 = 1. */
function survey(condition, letter, [from, to], landmarks) {
  const points = [];
  const blind = [];
  // Inner nodes come first, so that the scan of an outer one looks closely at the edges of its domain.
  for (const tree of nodesOf(condition).reverse().flatMap(watched)) {
    if (!lettersOf(tree).includes(letter)) continue;
    const f = functionOf(tree, letter, NaN);
    const grid = gridOf(from, to, [...points, ...landmarks]);
    const { zeros, flats } = findZeros(f, grid, [...points, ...landmarks]);
    // Next to a hole, as for (x² - 1) / (x - 1) at 1, rounding makes up zeros.
    const holes = points.filter((x) => Number.isNaN(f(x)));
    points.push(...zeros.filter((zero) => !holes.some((hole) => close(zero, hole, 1e-6))));
    if (uses(tree, PIECEWISE))
      points.push(
        ...flats
          .flat()
          .filter((x) => x !== grid[0] && x !== grid.at(-1))
          .map((x) => Number(x.toFixed(9))),
      );
    else if (flats.length && !isIdentity(f, grid, points)) blind.push(...flats);
    if (points.length > MAX_POINTS) throw new Unreadable('there are too many solutions: restrict the unknown with in');
  }
  return { points, blind };
}

/** Whether f is 0 on a whole moderate stretch of its domain, which rounding alone would not explain. */
function isIdentity(f, grid, points) {
  const ends = [grid[0], ...distinct(points), grid.at(-1)];
  return ends.slice(1).some((to, index) => {
    const inside = grid.filter((x) => x > ends[index] && x < to && Math.abs(x) < 50 && Math.abs(x) > 0.01);
    return inside.length > 10 && inside.every((x) => f(x) === 0);
  });
}

function solveOverReals(truth, { points, blind }, domain) {
  const ends = distinct([...points, ...domain.ends]);
  const seen = (x) => !blind.some(([from, to]) => from <= x && x <= to);
  const has = (x) => {
    if (ends.includes(x)) return seen(x) ? truth(x) === true : false;
    const from = ends.findLast((end) => end < x) ?? -Infinity;
    const to = ends.find((end) => end > x) ?? Infinity;
    const width = Math.min(to - from, 1);
    const probes = [
      x,
      ...[0.37, 0.01].flatMap((share) => [from + share * width, to - share * width]),
      between(from, to),
    ];
    const known = probes
      .filter((probe) => Number.isFinite(probe) && seen(probe))
      .map(truth)
      .filter((value) => value !== null);
    if (!known.length) throw new Unreadable('the numbers are too large to solve this: restrict the unknown with in');
    return known[0] === true;
  };
  return { has, ends };
}

function solveOverIntegers(truth, { points, blind }, domain, [from, to], reach) {
  const near = [...points, ...domain.ends].flatMap((x) => [-1, 0, 1].map((step) => Math.round(x) + step));
  const isBounded = Number.isFinite(to - from);
  const start = isBounded ? from : Math.max(from, Math.min(to, 0) - reach);
  if (isBounded && to - from > MAX_INTEGERS) throw new Unreadable('in holds too many integers');
  const dense = Array.from({ length: isBounded ? to - from + 1 : 2 * reach }, (_, index) => start + index);
  const seen = (n) => Number.isFinite(n) && domain.has(n) && !blind.some(([a, b]) => a <= n && n <= b);
  const known = new Map(
    ascending([...dense, ...near].filter(seen))
      .map((n) => [n, truth(n)])
      .filter(([, value]) => value !== null),
  );
  const tried = [...known.keys()];
  if (!tried.length) throw new Unreadable('this cannot be computed for any integer');
  const holds = (n) => known.get(known.has(n) ? n : (tried.findLast((other) => other < n) ?? tried[0])) === true;
  const ends = tried.filter((n, index) => index > 0 && holds(n) !== holds(tried[index - 1]));
  if (ends.length > MAX_POINTS) throw new Unreadable('there are too many solutions: restrict the unknown with in');
  return { has: holds, ends };
}

/** The set of the values of `letter` in `domain` that meet the condition. `landmarks` are points worth a close look. */
export function solve(condition, letter, domain = REALS, landmarks = []) {
  const pieces = piecesOf(domain);
  if (!pieces.length || domain.malformed) throw new Unreadable('in is empty or malformed');
  const bounds = [pieces[0][0], pieces.at(-1)[1]];
  const isPeriodic = applies(TRIGONOMETRY, condition, letter);
  if (isPeriodic && !bounds.every(Number.isFinite))
    throw new Unreadable('with sin, cos or tan, bound the unknown with in');
  const needsIntegers = applies(ONLY_ON_INTEGERS, condition, letter);
  if (needsIntegers && !domain.discrete) {
    throw new Unreadable('this only makes sense for integers: add in: \\N');
  }
  const truth = functionOf(condition, letter, null);
  const marks = [...landmarks, ...domain.ends].filter(Number.isFinite);
  const found = needsIntegers ? { points: marks, blind: [] } : survey(condition, letter, bounds, marks);
  const solutions = domain.discrete
    ? solveOverIntegers(truth, found, domain, bounds, uses(condition, ['Sum', 'Product']) ? 150 : 1000)
    : solveOverReals(truth, found, domain);
  return fromPieces(piecesOf(intersection(domain, solutions)), domain.discrete);
}
