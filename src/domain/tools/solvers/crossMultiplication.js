export function solveProportion({ a, b, c }) {
  const diagonal = b.mul(c);
  const x = diagonal.div(a);
  const rules = ['table', 'crossProducts', ...(a.equals(1) ? [] : ['divide']), 'check'];
  return { values: { x }, steps: rules.map((rule) => ({ rule, a, b, c, x, diagonal })) };
}
