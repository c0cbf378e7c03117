import { solvePrimeFactors } from './primeFactors.js';
import { stepsOf } from './stepsOf.js';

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

/** The method of the 3e lesson. Each of `primes` has its `exponents` in a and in b. */
export function solveByPrimes({ a, b }) {
  const lists = [a, b].map((n) => solvePrimeFactors({ n }).values.factors);
  const primes = [...new Set(lists.flat())]
    .sort((first, second) => Number(first - second))
    .map((prime) => ({ prime, exponents: lists.map((list) => list.filter((factor) => factor === prime).length) }));
  const { values } = solveGcdLcm({ a, b });
  const rules = ['decompose', 'sharedFactors', 'coprime', 'allFactors', !values.coprime && 'check'];
  return { values, steps: stepsOf(rules, { a: a.n, b: b.n, primes, ...values }) };
}
