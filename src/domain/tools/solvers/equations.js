/**
 * A first-degree equation is `{ a, b, c, d, unknown, relation }`, for ax + b = cx + d. A step holds it `before` and
 * `after`. The `unknown` is a letter, or its square.
 */
import { ratio, signOf } from '../../numbers/exact.js';
import { TURNED } from '../algebra/relations.js';

const ZERO = ratio(0);

/** The `steps` that leave the unknown alone on the left, or 0x there, and the equation at their `end`. */
export function isolateUnknown(start) {
  const steps = [];
  let now = start;
  const rewrite = (rule, changes) => {
    steps.push({ rule, before: now, after: { ...now, ...changes } });
    now = steps.at(-1).after;
  };

  if (!signOf(now.a) && signOf(now.c))
    rewrite('swap', { a: now.c, b: now.d, c: now.a, d: now.b, relation: TURNED[now.relation] });
  if (signOf(now.c)) rewrite('gatherUnknowns', { a: now.a.sub(now.c), c: ZERO });
  if (signOf(now.b)) rewrite('gatherNumbers', { b: ZERO, d: now.d.sub(now.b) });
  if (signOf(now.a) && !now.a.equals(1))
    rewrite('isolate', {
      a: ratio(1),
      d: now.d.div(now.a),
      relation: signOf(now.a) < 0 ? TURNED[now.relation] : now.relation,
    });
  return { steps, end: now };
}

/** What 0x = d comes to. */
export function withoutUnknown(end, steps) {
  const solutions = signOf(end.d) ? 'none' : 'all';
  return { values: { solutions }, steps: [...steps, { rule: solutions, before: end }] };
}

export function solveEquation(numbers) {
  const start = { ...numbers, unknown: 'x', relation: '=' };
  const { steps, end } = isolateUnknown(start);
  if (!signOf(end.a)) return withoutUnknown(end, steps);

  const x = end.d;
  const needsCheck = steps.some(({ rule }) => rule !== 'swap');
  steps.push({ rule: needsCheck ? 'check' : 'alreadySolved', before: start, x }, { rule: 'conclude', solutions: [x] });
  return { values: { solutions: [x] }, steps };
}
