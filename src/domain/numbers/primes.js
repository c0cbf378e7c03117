// The first prime whose square exceeds 10^9.
const LAST_PRIME = 31627;

let primes;

/** Every prime that trial division needs up to 10^9, in order. */
export function smallPrimes() {
  if (primes) return primes;
  primes = [2];
  const isCrossed = new Uint8Array(LAST_PRIME + 1);
  for (let odd = 3; odd <= LAST_PRIME; odd += 2) {
    if (isCrossed[odd]) continue;
    primes.push(odd);
    for (let multiple = odd * odd; multiple <= LAST_PRIME; multiple += 2 * odd) isCrossed[multiple] = 1;
  }
  return primes;
}
