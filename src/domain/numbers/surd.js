/** A surd is the irrational number `{ p, q, r }` = p + q√r: two fractions and a BigInt that is not a square. */
import { floorRoot, lcm, numeratorOf, ratio } from './exact.js';
import { smallPrimes } from './primes.js';

export const isSurd = (value) => value.r !== undefined;

// Once no prime up to its cube root divides it, a number is a square or has no square factor. The primes at hand
// prove that up to 3 × 10^13; past it the root is still exact, but may keep a very large square inside.
function pullSquares(integer) {
  let [outside, inside, rest] = [1n, 1n, integer];
  for (const small of smallPrimes()) {
    if (small * small * small > rest) break;
    const prime = BigInt(small);
    while (rest % prime === 0n) {
      rest /= prime;
      if (inside % prime) inside *= prime;
      else [outside, inside] = [outside * prime, inside / prime];
    }
  }
  const root = floorRoot(rest);
  return root * root === rest ? [outside * root, inside] : [outside, inside * rest];
}

/** The exact square root of a fraction that is not negative: a fraction, or a simplified surd. */
export function squareRoot(value) {
  const [topOutside, topInside] = pullSquares(value.n);
  const [bottomOutside, bottomInside] = pullSquares(value.d);
  const q = ratio(topOutside, bottomOutside * bottomInside);
  const r = topInside * bottomInside;
  return r === 1n ? q : { p: ratio(0), q, r };
}

/** A surd over one denominator: (whole + roots × √r) / denominator, in integers. */
export function overOneDenominator({ p, q, r }) {
  const denominator = lcm(p.d, q.d);
  const scaled = (value) => numeratorOf(value) * (denominator / value.d);
  return { whole: scaled(p), roots: scaled(q), r, denominator };
}
