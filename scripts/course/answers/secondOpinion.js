// Our evaluator and solver decide a check. Here Compute Engine works out the same whole tree by itself.
// Each function gives 'agrees', a sentence that says how the two differ, or undefined when the engine has no answer.
import { attempt } from './errors.js';
import { approximate, rootsByEngine } from './maths/engine.js';
import { compileTree } from './maths/evaluate.js';
import { close, showNumber } from './maths/numbers.js';
import { samplePoints } from './maths/sampling.js';
import { REALS } from './maths/sets.js';
import { COMPARISONS, headOf, lettersOf, operandsOf, resolveSigns, substitute, uses } from './maths/tree.js';

// The engine already computes integrals, limits and remainders, and does not know our vectors and sets.
const OUT_OF_REACH = ['Integrate', 'Limit', 'Mod', 'Tuple', 'Set', 'Interval', 'Integers'];

const near = (a, b) => close(a, b, 1e-7) || Math.abs(a - b) < 1e-12;

export function opinionOnValue(tree, domain) {
  if (uses(tree, OUT_OF_REACH)) return undefined;
  const valueAt = (point) => attempt(() => compileTree(tree)(point), NaN);
  const point = samplePoints(lettersOf(tree), domain).find((each) => Number.isFinite(valueAt(each)));
  const theirs = point && approximate(substitute(resolveSigns(tree), new Map(Object.entries(point))));
  if (!Number.isFinite(theirs)) return undefined;
  return near(valueAt(point), theirs) ? 'agrees' : `it finds ${showNumber(theirs)}, not ${showNumber(valueAt(point))}`;
}

/** Each root that the engine finds for an equation must be among our solutions, or for an inequality one of their ends. */
export function opinionOnSolutions(condition, solutions, domain = REALS) {
  if (!COMPARISONS.includes(headOf(condition)) || uses(condition, OUT_OF_REACH)) return undefined;
  if (domain.discrete && headOf(condition) !== 'Equal') return undefined;
  const [letter] = lettersOf(condition);
  const equation = ['Equal', ...operandsOf(condition)];
  const isDefinedAt = (root) => attempt(() => compileTree(equation)({ [letter]: root })) !== undefined;
  const roots = rootsByEngine(resolveSigns(equation), letter).filter((root) => domain.has(root) && isDefinedAt(root));
  if (!roots.length) return undefined;
  const missed = roots.find((root) => !solutions.has(root) && !solutions.ends.some((end) => near(end, root)));
  return missed === undefined ? 'agrees' : `it finds the root ${showNumber(missed)}`;
}
