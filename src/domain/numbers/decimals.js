import { absolute, floorRoot } from './exact.js';
import { isSurd, overOneDenominator } from './surd.js';

/** A decimal is `{ scaled, places }`: the BigInt `scaled` divided by 10^places. Null when the digits never end. */
export function toDecimal({ s, n, d }) {
  if (d === 1n) return { scaled: s * n, places: 0 };
  // 2^k is the smallest denominator that needs k places, so this many always suffice.
  const enough = 4 * d.toString(16).length;
  const shifted = n * 10n ** BigInt(enough);
  if (shifted % d) return null;
  const digits = String(shifted / d);
  let end = digits.length;
  while (digits[end - 1] === '0') end -= 1;
  return { scaled: s * BigInt(digits.slice(0, end)), places: enough - (digits.length - end) };
}

function scaleAndRound(value, scale) {
  if (!isSurd(value)) return value.s * ((2n * value.n * scale + value.d) / (2n * value.d));
  const { whole, roots, r, denominator } = overOneDenominator(value);
  const root = floorRoot(4n * (roots * scale) ** 2n * r);
  const top = 2n * whole * scale + denominator + (roots > 0n ? root : -root - 1n);
  const bottom = 2n * denominator;
  return top < 0n ? (top - bottom + 1n) / bottom : top / bottom;
}

/** A fraction or a surd, not zero, rounded exactly: to `least` places, or further until two digits are significant. */
export function roundForDisplay(value, least = 2) {
  for (let places = least; ; places += 1) {
    const scaled = scaleAndRound(value, 10n ** BigInt(places));
    if (absolute(scaled) >= 10n) return { scaled, places };
  }
}

/** The digits of a decimal on each side of its comma, without its sign. */
export function digitsOf({ scaled, places }) {
  const digits = String(absolute(scaled)).padStart(places + 1, '0');
  return [digits.slice(0, digits.length - places), digits.slice(digits.length - places)];
}
