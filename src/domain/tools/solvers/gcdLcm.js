function euclid(larger, smaller) {
  const divisions = [];
  for (let [dividend, divisor] = [larger, smaller]; divisor; [dividend, divisor] = [divisor, dividend % divisor]) {
    const [quotient, remainder] = [dividend / divisor, dividend % divisor];
    divisions.push({ rule: 'divide', rank: divisions.length, dividend, divisor, quotient, remainder });
  }
  return divisions;
}

export function solveGcdLcm({ a: { n: a }, b: { n: b } }) {
  const [larger, smaller] = a > b ? [a, b] : [b, a];
  const divisions = euclid(larger, smaller);
  const gcd = divisions.at(-1).divisor;
  const values = { gcd, lcm: (a * b) / gcd, coprime: gcd === 1n };
  const step = (rule) => ({ rule, a, b, larger, smaller, ...values });

  if (a === b) return { values, steps: ['sameNumber', 'coprime'].map(step) };
  if (smaller === 1n) return { values, steps: ['gcdWithOne', 'coprime', 'lcmIsLarger'].map(step) };
  if (gcd === smaller)
    return { values, steps: [...divisions, ...['gcdIsSmaller', 'coprime', 'lcmIsLarger'].map(step)] };
  const ending = values.coprime ? ['lcmIsProduct'] : ['lcm', 'check'];
  return { values, steps: [...divisions, ...['lastRemainder', 'coprime', ...ending].map(step)] };
}
