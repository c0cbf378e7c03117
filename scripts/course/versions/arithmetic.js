// What a template can compute with, besides JavaScript's operators.
import { gcd as wholeGcd } from '../../../src/domain/numbers/exact.js';
import { roundTo } from '../answers/maths/numbers.js';
import { clean } from './writing.js';

export const { abs, sign, sqrt, min, max, exp, log: ln, cos, sin, tan, acos, asin, atan, hypot, PI } = Math;

export const DEGREE = PI / 180;

export const floor = (number) => Math.floor(clean(number));
export const ceil = (number) => Math.ceil(clean(number));
export const round = (number, places = 0) => clean(roundTo(number, places));

/** Whether the number has at most this many decimals. */
export const whole = (number, places = 0) => Number.isInteger(clean(number * 10 ** places));

export const distinct = (...values) => new Set(values.flat()).size === values.flat().length;

export const range = (from, to) => Array.from({ length: to - from + 1 }, (_, index) => from + index);
export const sorted = (numbers) => numbers.toSorted((a, b) => a - b);
export const sum = (numbers) => clean(numbers.reduce((total, number) => total + number, 0));
export const mean = (numbers) => clean(sum(numbers) / numbers.length);
export const median = (numbers) => mean(sorted(numbers).slice((numbers.length - 1) >> 1, (numbers.length >> 1) + 1));

export const gcd = (...numbers) =>
  numbers.every((number) => whole(number)) ? Number(numbers.map((n) => BigInt(clean(n))).reduce(wholeGcd)) : NaN;
export const lcm = (a, b) => abs(a * b) / gcd(a, b);
export const divisors = (number) => range(1, number).filter((divisor) => number % divisor === 0);
export const isPrime = (number) => number > 1 && range(2, floor(sqrt(number))).every((divisor) => number % divisor);
export function primeFactors(number) {
  const [, least] = divisors(number);
  return least ? [least, ...primeFactors(number / least)] : [];
}
export const factorial = (number) => range(1, number).reduce((product, factor) => product * factor, 1);
export const binom = (n, k) => range(1, k).reduce((product, rank) => (product * (n - k + rank)) / rank, 1);
