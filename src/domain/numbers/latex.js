/**
 * Numbers and calculations as a French copybook writes them. All handling of signs and brackets is here: the functions
 * that combine take LaTeX and give LaTeX, in which a leading `-` is the sign.
 */
import { digitsOf, roundForDisplay, toDecimal } from './decimals.js';
import { absolute, isWhole, numeratorOf, signOf } from './exact.js';
import { isSurd, overOneDenominator } from './surd.js';

const THIN = '\\,';
const LONGEST_HELPFUL_DECIMAL = 6;

function inThrees(digits, firstGroup) {
  let grouped = digits.slice(0, firstGroup);
  for (let start = firstGroup; start < digits.length; start += 3) grouped += THIN + digits.slice(start, start + 3);
  return grouped;
}

export function writeDecimal(decimal) {
  const [whole, places] = digitsOf(decimal);
  const tail = places && `,${places.length > 4 ? inThrees(places, 3) : places}`;
  return (decimal.scaled < 0n ? '-' : '') + inThrees(whole, whole.length % 3 || 3) + tail;
}

export const isNegative = (latex) => latex.startsWith('-');
export const hasFraction = (latex) => latex.includes('\\frac');
export const unsigned = (latex) => (isNegative(latex) ? latex.slice(1) : latex);

/** The opposite of a single term. */
export const opposite = (latex) => (isNegative(latex) || latex === '0' ? unsigned(latex) : `-${latex}`);

export const signed = (sign, latex) => (sign < 0 ? opposite(latex) : latex);

export const integer = (value) => writeDecimal({ scaled: BigInt(value), places: 0 });

/** A fraction bar, whatever its terms. */
export const stacked = (top, bottom) => `\\frac{${top}}{${bottom}}`;

/** A bar with the sign in front, and none over 1. */
export const fractionOf = (top, bottom) =>
  bottom === '1' ? top : signed(isNegative(top) ? -1 : 1, stacked(unsigned(top), bottom));

export const asFraction = (value) => fractionOf(integer(numeratorOf(value)), integer(value.d));

/** A decimal when its digits end, a fraction otherwise. */
export function asDecimal(value) {
  const decimal = toDecimal(value);
  return decimal ? writeDecimal(decimal) : asFraction(value);
}

/** What `parseNumber` read, unsimplified. */
export function asTyped({ numerator, denominator }) {
  const write = signOf(denominator) < 0 ? stacked : fractionOf;
  return write(asDecimal(numerator), asDecimal(denominator));
}

export const inBrackets = (latex) => (hasFraction(latex) ? `\\left(${latex}\\right)` : `(${latex})`);

/** A number as it is written after an operator. */
export const operand = (latex) => (isNegative(latex) ? inBrackets(latex) : latex);

const operation =
  (operator) =>
  (first, ...rest) =>
    [first, ...rest.map(operand)].join(` ${operator} `);

export const plus = operation('+');
export const minus = operation('-');
export const times = operation('\\times');
export const dividedBy = operation('\\div');

/** A quotient that never shows a division by 1 or a fraction within a fraction. */
export function over(top, bottom) {
  if (bottom === '1') return top;
  return hasFraction(top + bottom) ? dividedBy(top, bottom) : stacked(top, bottom);
}

/** A product without its factors of 1. */
export function product(factors) {
  const kept = factors.filter((factor) => factor !== '1');
  return kept.length ? times(...kept) : '1';
}

const asBase = (latex) => (/^[\d,\\]+$|^[A-Za-z]+$/.test(latex) ? latex : inBrackets(latex));

export const squared = (latex) => `${asBase(latex)}^2`;

export const raisedTo = (latex, exponent) => `${asBase(latex)}^{${exponent}}`;

export const power = (base, exponent) => (exponent === 1 ? base : `${base}^{${exponent}}`);

export const radical = (latex) => `\\sqrt{${latex}}`;

/** An algebraic sum: zeros are left out and each term's sign becomes its operator. */
export function sum(...terms) {
  const [first = '0', ...rest] = terms.filter((term) => term !== '0');
  return first + rest.map((term) => ` ${isNegative(term) ? '-' : '+'} ${unsigned(term)}`).join('');
}

/** `3x`, `-x`, or `0` for a coefficient of zero. */
export function monomial(coefficient, letters) {
  if (coefficient === '0') return '0';
  return (unsigned(coefficient) === '1' ? coefficient.slice(0, -1) : coefficient) + letters;
}

/**
 * A polynomial whose letter has been replaced by a number, not worked out. A term is `[coefficient, replacement]`, or
 * `[constant]`. A coefficient of 1 or −1 stays unwritten, as it was before the letter.
 */
export function substituted(...terms) {
  const written = terms
    .filter(([coefficient]) => coefficient !== '0')
    .map(([coefficient, value], index) => {
      const size = unsigned(coefficient);
      const sign = index ? ` ${isNegative(coefficient) ? '-' : '+'} ` : isNegative(coefficient) ? '-' : '';
      if (value === undefined) return sign + size;
      // A leading −0, or −3² for −x², would be misread.
      if (size !== '1' || (sign === '-' && /^0$|^[\d,\\]+\^2$/.test(value))) return sign + times(size, value);
      return sign + (sign ? operand(value) : value);
    });
  return written.join('') || '0';
}

/** Links joined by `=`, leaving out those that are absent or repeat an earlier one. */
export const chain = (...links) => [...new Set(links.filter(Boolean))].join(' = ');

/** The terms of a surd, ready for `sum`: two, or a single fraction. */
export function surdTerms(value) {
  const { whole, roots, r, denominator } = overOneDenominator(value);
  const terms = [integer(whole), monomial(integer(roots), radical(integer(r)))];
  if (denominator === 1n) return terms;
  return [(whole ? stacked : fractionOf)(sum(...terms), integer(denominator))];
}

export const asSurd = (value) => sum(...surdTerms(value));

export const rounded = (value, places) => writeDecimal(roundForDisplay(value, places));

/** What helps after the exact form `written`: ` = 0,75`, ` \approx 4,47` or nothing. */
export function decimalTail(value, written, unit = '', places) {
  if (!isSurd(value)) {
    if (isWhole(value) || !hasFraction(written)) return '';
    const decimal = toDecimal(value);
    const isShort = decimal && (decimal.places <= LONGEST_HELPFUL_DECIMAL || absolute(decimal.scaled) < 1000n);
    if (isShort) return ` = ${writeDecimal(decimal)}${unit}`;
  }
  return ` \\approx ${rounded(value, places)}${unit}`;
}

/** The exact form, then the decimal where that helps. */
export const exactly = (value, written, unit = '', places) =>
  written + unit + decimalTail(value, written, unit, places);

/** A number, a root or a simple fraction, as plain text. */
export const toPlain = (latex) =>
  latex
    .replace(/\\,/g, '\u00a0')
    .replace(/\\sqrt\{([^{}]*)\}/g, '√$1')
    .replace(/\\frac\{(.*)\}\{(.*)\}/, '$1/$2')
    .replace(/-/g, '−');

/** A number within a sentence of markup: text when it is only digits, else a formula. */
export const inProse = (latex) => (/^[\d,\\]+$/.test(latex) ? toPlain(latex) : `$${latex}$`);
