import { ratio, signOf } from '../../numbers/exact.js';
import { isSurd } from '../../numbers/surd.js';
import { coefficientOf, degreeOf } from '../../typed/index.js';
import { holds, intervalsWhere } from '../algebra/relations.js';
import { factoredSide, squaredSide } from '../algebra/shapes.js';
import { simplify } from '../algebra/simplify.js';
import { monomialsOf, polynomialOf } from '../algebra/terms.js';
import { hasQuotient } from '../algebra/trees.js';
import { isolateUnknown, withoutUnknown } from './equations.js';
import { equalSquare, isolateSquare, nullProduct } from './shortcuts.js';

/** The a, b, c and d of two polynomials, for the unknown raised to `degree`. */
function coefficients([left, right], degree) {
  const [a, b, c, d] = [left, right].flatMap((side) => [coefficientOf(side, degree), coefficientOf(side, 0)]);
  return { a, b, c, d };
}

function concluded(problem, method, opening, { roots, steps }) {
  const checks = roots.length === 1 && !isSurd(roots[0]) ? [{ rule: 'checkWritten', ...problem, x: roots[0] }] : [];
  return {
    method,
    values: { solutions: roots.length ? roots : 'none' },
    steps: [...opening, ...steps, ...checks, { rule: 'conclude', solutions: roots }],
  };
}

function inequality(problem, end, steps) {
  const method = 'inequality';
  if (!signOf(end.a)) {
    const intervals = intervalsWhere(end.relation, [], [signOf(end.d.neg())]);
    return { method, values: { intervals }, steps: [...steps, { rule: 'alwaysOrNever', end, intervals }] };
  }
  const intervals = intervalsWhere(end.relation, [end.d], [-1, 1]);
  const isAbove = holds(end.relation, 1);
  const nearest = isAbove ? end.d.floor().add(1) : end.d.ceil().sub(1);
  const x = signOf(end.d) === (isAbove ? -1 : 1) ? ratio(0) : nearest;
  const checks = steps.length > 1 ? [{ rule: 'checkWritten', ...problem, x }] : [];
  return { method, values: { intervals }, steps: [...steps, ...checks, { rule: 'halfLine', end, intervals }] };
}

export function solveWrittenEquation({ text: problem }) {
  const { tree, letter, relation, difference } = problem;
  const steps = [{ rule: 'copy', ...problem }];
  if (degreeOf(difference) > 1) {
    const [square, product] = [squaredSide(problem.sides), factoredSide(problem.sides)];
    if (square) return concluded(problem, 'square', steps, equalSquare(square, letter));
    if (product) return concluded(problem, 'product', steps, nullProduct(product, letter));
  }

  const simplified = simplify(problem, hasQuotient(tree));
  steps.push(...simplified.steps);
  const polynomials = simplified.sides.map(polynomialOf);
  const degree = Math.max(degreeOf(difference), 1);
  const shared = monomialsOf(polynomials[0]).filter((term) => term.degree > degree);
  if (shared.length) {
    const sides = simplified.sides.map((terms) => terms.filter((term) => term.degree <= degree));
    steps.push({ rule: 'dropShared', shared, sides, letter, relation });
  }
  if (degree === 2) return concluded(problem, 'square', steps, isolateSquare(coefficients(polynomials, 2), letter));

  const isolated = isolateUnknown({ ...coefficients(polynomials, 1), unknown: letter, relation });
  const { end } = isolated;
  steps.push(...isolated.steps);
  if (relation !== '=') return inequality(problem, end, steps);
  const method = ['clearDenominators', 'expand'].find((name) => steps.some(({ rule }) => rule === name));
  if (!signOf(end.a)) return { method, ...withoutUnknown(end, steps) };
  if (steps.length > 1) return concluded(problem, method, steps, { roots: [end.d], steps: [] });
  return { values: { solutions: [end.d] }, steps: [...steps, { rule: 'conclude', solutions: [end.d] }] };
}
