/** Equations of degree 2 or more that need no discriminant. Each gives its `steps`, and its `roots` in order. */
import { ratio, signOf } from '../../numbers/exact.js';
import { isSurd, squareRoot } from '../../numbers/surd.js';
import { monomialOf, polynomialOf } from '../algebra/terms.js';
import { isolateUnknown } from './equations.js';

const shifted = (value, by) => (isSurd(value) ? { ...value, p: value.p.add(by) } : value.add(by));
const divided = (value, by) => (isSurd(value) ? { p: value.p.div(by), q: value.q.div(by), r: value.r } : value.div(by));

/** One of the equations joined by « ou »: `terms` = `target`, then a·x = `moved`, then x = `root`. */
function caseOf(terms, target) {
  const [b, a] = polynomialOf(terms);
  const moved = shifted(target, b.neg());
  return { terms, target, a, moved, root: divided(moved, a) };
}

export function nullProduct({ constant, factors }, letter) {
  const cases = factors.map((terms) => caseOf(terms, ratio(0)));
  const sorted = cases.map(({ root }) => root).sort((a, b) => a.compare(b));
  const roots = sorted.filter((root, index) => !index || !root.equals(sorted[index - 1]));
  return { roots, steps: [{ rule: 'nullProduct', constant, cases, letter }] };
}

export function equalSquare({ terms, number }, letter) {
  if (signOf(number) < 0) return { roots: [], steps: [{ rule: 'negativeSquare', number }] };
  const root = squareRoot(number);
  const cases = (signOf(number) ? [divided(root, -1), root] : [root]).map((target) => caseOf(terms, target));
  const roots = cases.map((each) => each.root);
  return {
    roots: signOf(cases[0].a) < 0 ? roots.reverse() : roots,
    steps: [{ rule: 'equalSquare', number, cases, letter }],
  };
}

/** ax² + b = cx² + d. */
export function isolateSquare(numbers, letter) {
  const { steps, end } = isolateUnknown({ ...numbers, unknown: `${letter}^2`, relation: '=' });
  const found = equalSquare({ terms: [monomialOf(ratio(1), 1)], number: end.d }, letter);
  return { roots: found.roots, steps: [...steps, ...found.steps] };
}
