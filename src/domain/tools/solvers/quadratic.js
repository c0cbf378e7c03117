import { signOf } from '../../numbers/exact.js';
import { isSurd, squareRoot } from '../../numbers/surd.js';

/** x₁ then x₂ of the course's formulas, in which x₁ is the larger when a is negative. */
function formulaRoots(a, centre, root) {
  return [-2, 2].map((twice) => {
    const divisor = a.mul(twice);
    return isSurd(root) ? { p: centre, q: root.q.div(divisor), r: root.r } : centre.add(root.div(divisor));
  });
}

export function solveQuadratic({ a, b, c }) {
  const delta = b.mul(b).sub(a.mul(c).mul(4));
  const vertex = { x: b.div(a.mul(-2)), y: delta.div(a.mul(-4)) };
  const root = signOf(delta) > 0 ? squareRoot(delta) : null;

  let named = [];
  let rules = ['noRoot'];
  if (root) {
    named = formulaRoots(a, vertex.x, root);
    rules = ['twoRoots', 'firstRoot', 'secondRoot', isSurd(root) ? 'checkSumAndProduct' : 'check', 'factorise'];
  } else if (!signOf(delta)) {
    named = [vertex.x];
    rules = ['doubleRoot', 'check', 'factorise'];
  }
  const roots = signOf(a) > 0 ? named : [...named].reverse();
  const numbers = { a, b, c, delta, root, named, roots, vertex };
  return {
    values: { delta, roots },
    steps: ['coefficients', 'discriminant', ...rules, 'parabola', 'conclude'].map((rule) => ({ rule, ...numbers })),
  };
}
