/** An equation is `{ a, b, c, d }`, for ax + b = cx + d. A step holds it `before` and `after`. */
import { ratio, signOf } from '../../numbers/exact.js';

const ZERO = ratio(0);

export function solveEquation(start) {
  const steps = [];
  let now = start;
  const rewrite = (rule, changes) => {
    steps.push({ rule, before: now, after: { ...now, ...changes } });
    now = steps.at(-1).after;
  };

  if (!signOf(now.a) && signOf(now.c)) rewrite('swap', { a: now.c, b: now.d, c: now.a, d: now.b });
  if (signOf(now.c)) rewrite('gatherUnknowns', { a: now.a.sub(now.c), c: ZERO });
  if (signOf(now.b)) rewrite('gatherNumbers', { b: ZERO, d: now.d.sub(now.b) });
  if (!signOf(now.a)) {
    const solutions = signOf(now.d) ? 'none' : 'all';
    return { values: { solutions }, steps: [...steps, { rule: solutions, before: now }] };
  }
  if (!now.a.equals(1)) rewrite('isolate', { a: ratio(1), d: now.d.div(now.a) });

  const x = now.d;
  const needsCheck = steps.some(({ rule }) => rule !== 'swap');
  steps.push({ rule: needsCheck ? 'check' : 'alreadySolved', before: start, x }, { rule: 'conclude', x });
  return { values: { solutions: [x] }, steps };
}
