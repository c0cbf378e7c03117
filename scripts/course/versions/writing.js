// How a template's numbers are written. The functions that authors call are listed in docs/versions.md.
import Fraction from 'fraction.js';
import { toDecimal } from '../../../src/domain/numbers/decimals.js';
import * as latex from '../../../src/domain/numbers/latex.js';
import { isSurd, squareRoot } from '../../../src/domain/numbers/surd.js';
import { roundTo } from '../answers/maths/numbers.js';

/** These parameters give a version that no teacher would set. */
export class Unfit extends Error {}

const MOST_DIGITS = 9;

/** 0.1 + 0.2 is 0.3. */
export const clean = (number) =>
  Number.isInteger(number) ? number + 0 : Math.abs(number) < 1e-14 ? 0 : Number(number.toPrecision(12));

function exact(number) {
  const value = clean(number);
  const isTidy = Number.isSafeInteger(value) || Number(value.toPrecision(MOST_DIGITS)) === value;
  if (!Number.isFinite(value) || !isTidy) throw new Unfit('a number is not a short decimal');
  const [digits, exponent] = value.toExponential().split('e');
  return new Fraction(digits).mul(new Fraction(10).pow(Number(exponent)));
}

function quotient(top, bottom) {
  if (clean(bottom) === 0) throw new Unfit('a denominator is 0');
  return exact(top).div(exact(bottom));
}

/** A number as LaTeX. Text is LaTeX already. */
export const tex = (value) =>
  typeof value === 'number' ? latex.asDecimal(exact(value)).replaceAll('\\,', ' ') : value;

export const frac = (top, bottom) => latex.asFraction(quotient(top, bottom));

export function decimalOrFrac(top, bottom) {
  const value = quotient(top, bottom);
  return toDecimal(value)?.places <= 3 ? tex(top / bottom) : latex.asFraction(value);
}

export const par = (value) => latex.operand(tex(value));

export const term = (coefficient, letters = '') =>
  letters ? latex.monomial(tex(coefficient), letters) : tex(coefficient);

export const terms = (...list) => latex.sum(...list.map((each) => term(...[each].flat())));

export function signed(coefficient, letters) {
  const written = term(coefficient, letters);
  return written === '0' ? '' : `${latex.isNegative(written) ? '-' : '+'} ${latex.unsigned(written)}`;
}

export const pow = (base, exponent) => latex.power(exponent === 1 ? tex(base) : par(base), exponent);

export function poly(...list) {
  const letter = /^[a-zA-Z]$/.test(list.at(-1)) ? list.pop() : 'x';
  const degree = list.length - 1;
  return terms(...list.map((coefficient, rank) => [coefficient, rank < degree ? pow(letter, degree - rank) : '']));
}

export function root(radicand, times = 1, over = 1) {
  if (radicand < 0) throw new Unfit('a square root of a negative number');
  if (radicand === 0 || times === 0) return '0';
  const [value, factor] = [squareRoot(exact(radicand)), quotient(times, over)];
  return isSurd(value) ? latex.asSurd({ ...value, q: value.q.mul(factor) }) : latex.asFraction(value.mul(factor));
}

export function piFrac(top, bottom = 1) {
  const { s, n, d } = quotient(top, bottom);
  return latex.fractionOf(latex.monomial(String(s * n), '\\pi'), String(d));
}

export function fixed(number, places) {
  const [whole, decimals = ''] = tex(roundTo(number, places)).split(',');
  return places > 0 ? `${whole},${decimals.replaceAll(' ', '').padEnd(places, '0')}` : whole;
}

export function price(euros) {
  if (!Number.isInteger(clean(euros * 100))) throw new Unfit('a price has a part of a cent');
  return fixed(euros, Number.isInteger(clean(euros)) ? 0 : 2);
}

const pluralOf = (word) => (/[sxz]$/.test(word) ? word : `${word}${/[ae]u$/.test(word) ? 'x' : 's'}`);

export const plural = (count, one, several = one.split(' ').map(pluralOf).join(' ')) =>
  Math.abs(count) < 2 ? one : several;

export const counted = (count, ...words) => `${tex(count)} ${plural(count, ...words)}`;

export const list = (values, separator = ' ; ') => values.map(tex).join(separator);

function hoursAndMinutes(minutes) {
  const total = clean(minutes);
  if (!Number.isInteger(total) || total < 0) throw new Unfit('a time is not a whole number of minutes');
  return [Math.floor(total / 60), total % 60];
}

export function duration(total) {
  const [hours, minutes] = hoursAndMinutes(total);
  return [hours && `${hours} h`, (minutes || !hours) && `${minutes} min`].filter(Boolean).join(' ');
}

export function clock(total) {
  const [hours, minutes] = hoursAndMinutes(total);
  return `${hours % 24} h${minutes ? ` ${String(minutes).padStart(2, '0')}` : ''}`;
}
