import Fraction from 'fraction.js';

export const ratio = (numerator, denominator = 1n) => new Fraction(BigInt(numerator), BigInt(denominator));

export const absolute = (integer) => (integer < 0n ? -integer : integer);

export const numeratorOf = (value) => value.s * value.n;

/** −1, 0 or 1. */
export const signOf = (value) => (value.n === 0n ? 0 : Number(value.s));

export const isWhole = (value) => value.d === 1n;

export function gcd(first, second) {
  let [a, b] = [absolute(first), absolute(second)];
  while (b) [a, b] = [b, a % b];
  return a;
}

export const lcm = (a, b) => (a / gcd(a, b)) * b;

/** The largest integer whose square does not exceed `integer`, by Newton's method from above. */
export function floorRoot(integer) {
  if (integer < 2n) return integer;
  let root = 1n << BigInt(2 * integer.toString(16).length);
  for (;;) {
    const next = (root + integer / root) >> 1n;
    if (next >= root) return root;
    root = next;
  }
}
