import { smallPrimes } from '../../numbers/primes.js';

// Numbers up to 10^9 and their quotients are exact as doubles, which trial division runs much faster on.
export function solvePrimeFactors({ n: { n } }) {
  const primes = smallPrimes();
  const steps = [];
  const ladder = [];
  let rest = Number(n);
  for (let index = 0; primes[index] * primes[index] <= rest; index += 1) {
    const prime = primes[index];
    if (rest % prime) continue;
    const dividends = [];
    for (; rest % prime === 0; rest /= prime) dividends.push(rest);
    steps.push({ rule: 'divide', prime, dividends, isFirst: !steps.length });
    ladder.push(...dividends.map((dividend) => ({ dividend, prime })));
  }
  if (rest > 1) {
    const firstTooLarge = primes.findIndex((prime) => prime * prime > rest);
    steps.push({ rule: 'prime', prime: rest, tried: primes.slice(0, firstTooLarge), next: primes[firstTooLarge] });
    ladder.push({ dividend: rest, prime: rest });
  }

  const factors = ladder.map(({ prime }) => prime);
  const powers = [...new Set(factors)].map((prime) => ({
    prime: BigInt(prime),
    exponent: factors.filter((factor) => factor === prime).length,
  }));
  const isPrime = factors.length === 1;
  const ending = isPrime
    ? ['ownFactor']
    : ['ladder', 'product', ...(powers.length > 1 && factors.length > 2 ? ['check'] : [])];
  return {
    values: { factors: factors.map(BigInt), powers, isPrime },
    steps: [...steps, ...ending.map((rule) => ({ rule, n, ladder, powers }))],
  };
}
