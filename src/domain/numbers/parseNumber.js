import Fraction from 'fraction.js';

export const MAX_CHARACTERS = 30;

const DECIMAL = /^([+-]?) ?(\d{1,3}(?: \d{3})+|\d*)(?:[.,](\d{3}(?: \d{3})* \d{1,3}|\d*))?$/;

/** Text as keyboards and clipboards give it, with one kind of digit, minus, slash and space. */
export const cleanTyped = (text) =>
  text
    .replace(/[\u200b-\u200f\u202a-\u202e\u2060\ufeff]/g, '')
    .replace(/[\uff01-\uff5e]/g, (wide) => String.fromCharCode(wide.charCodeAt(0) - 0xfee0))
    .replace(/[−‐‑‒–—]/g, '-')
    .replace(/[⁄∕]/g, '/')
    .replace(/[^\S\t\r\n]+/g, ' ')
    .trim();

function parseDecimal(text) {
  const [, sign, whole, decimals = ''] = text.trim().match(DECIMAL) ?? [];
  if (!whole && !decimals) return null;
  const places = decimals.replace(/ /g, '');
  return new Fraction(BigInt(sign + whole.replace(/ /g, '') + places), 10n ** BigInt(places.length));
}

function causeOfRefusal(text) {
  if (/^[-+]? ?\d+ \d+ ?\/ ?\d+$/.test(text)) return 'mixedNumber';
  if (/^[-+\d., /]+$/.test(text) && /\d \d/.test(text)) return 'strayedSpace';
  if (/[.,]\d*[.,]/.test(text)) return 'twoSeparators';
  return 'notANumber';
}

/**
 * The one reader of typed numbers. Gives `{ value, numerator, denominator }`, all exact fractions, the last two as
 * typed (1 when there is no slash), or `{ error }`: empty, tooLong, zeroDenominator, mixedNumber, strayedSpace,
 * twoSeparators or notANumber. With `rate`, a final % is allowed.
 */
export function parseNumber(typed, { rate = false } = {}) {
  let text = cleanTyped(typed).replace(/\s+/g, ' ');
  if (!text) return { error: 'empty' };
  if (text.length > MAX_CHARACTERS) return { error: 'tooLong' };
  if (rate) text = text.replace(/ ?%$/, '');

  const terms = text.split('/').map(parseDecimal);
  if (terms.length > 2 || terms.includes(null)) return { error: causeOfRefusal(text) };
  const [numerator, denominator = new Fraction(1)] = terms;
  if (denominator.equals(0)) return { error: 'zeroDenominator' };
  return { value: terms.length > 1 ? numerator.div(denominator) : numerator, numerator, denominator };
}
