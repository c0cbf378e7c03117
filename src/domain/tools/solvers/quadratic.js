import { signOf } from '../../numbers/exact.js';
import { isSurd, squareRoot } from '../../numbers/surd.js';
import { stepsOf } from './stepsOf.js';

/** x₁ then x₂ of the course's formulas, in which x₁ is the larger when a is negative. */
function formulaRoots(a, centre, root) {
  return [-2, 2].map((twice) => {
    const divisor = a.mul(twice);
    return isSurd(root) ? { p: centre, q: root.q.div(divisor), r: root.r } : centre.add(root.div(divisor));
  });
}

/** All that the steps say of ax² + bx + c. `roots` are in order, `named` as the formulas give them, `signs` around them. */
export function studyTrinomial({ a, b, c }, letter) {
  const delta = b.mul(b).sub(a.mul(c).mul(4));
  const vertex = { x: b.div(a.mul(-2)), y: delta.div(a.mul(-4)) };
  const root = signOf(delta) > 0 ? squareRoot(delta) : null;
  const named = root ? formulaRoots(a, vertex.x, root) : signOf(delta) ? [] : [vertex.x];
  const roots = signOf(a) > 0 ? named : [...named].reverse();
  const signs = [[1], [1, 1], [1, -1, 1]][roots.length].map((sign) => sign * signOf(a));
  return { a, b, c, delta, root, named, roots, signs, vertex, letter };
}

export const valuesOf = ({ a, delta, roots, vertex }) => ({
  delta,
  roots,
  canonical: { a, alpha: vertex.x, beta: vertex.y },
});

export const discriminantRules = ({ roots }) => [
  'coefficients',
  'discriminant',
  ...[['noRoot'], ['doubleRoot'], ['twoRoots', 'firstRoot', 'secondRoot']][roots.length],
];

export const checkRules = ({ roots }) => (roots.length ? [isSurd(roots[0]) ? 'checkSumAndProduct' : 'check'] : []);

export function solveQuadratic(coefficients) {
  const trinomial = studyTrinomial(coefficients, 'x');
  const rules = [...discriminantRules(trinomial), ...checkRules(trinomial), 'concludeRoots'];
  return { values: valuesOf(trinomial), steps: [...stepsOf(rules, trinomial), ...furtherSteps(trinomial, [])] };
}

/** What was not asked, and comes after the conclusion, leaving out what the working has `shown`. */
export function furtherSteps(trinomial, shown) {
  const rules = [...(trinomial.roots.length ? ['factorise'] : []), 'canonical', 'signTable', 'parabola'];
  return stepsOf(
    rules.filter((rule) => !shown.includes(rule)),
    { ...trinomial, isFurther: true },
  );
}
