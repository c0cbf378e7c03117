import Fraction from 'fraction.js';
import { isCountedThing, unitSymbol } from './unitNames.js';

export const MAX_CHARACTERS = 30;
// Longer text is refused before it is even cleaned of its padding.
const LONGEST_PASTE = 1000;
const LARGEST_EXPONENT = 30;
const SECONDS = { j: 86400, h: 3600, min: 60, s: 1 };
const ONE = new Fraction(1);

const DECIMAL = /^([+-]?) ?(\d{1,3}(?: \d{3})+|\d*)(?:[.,](\d{3}(?: \d{3})* \d{1,3}|\d*))?$/;
const SCIENTIFIC = /^(?:(.*\d) ?[×x*·.] ?|([+-]?))10 ?\^ ?\(?([+-]?\d+)\)?$|^(.*\d)e([+-]?\d+)$/i;
const CLOCK =
  /^(?:(\d+) ?j(?:ours?)? ?)?(?:(\d+) ?h(?:eures?)? ?)?(?:(\d+) ?m(?:n|in|inutes?) ?)?(?:(\d+) ?s(?:ec|econdes?)?)?(\d\d?)?$/i;
const WITH_UNIT = /^(.*?[\d)])( ?)([a-zà-öø-ÿœ€$£%°].*)$/i;

/** Text as keyboards and clipboards give it, with one kind of digit, minus, slash and space. */
export const cleanTyped = (text) =>
  text
    .replace(/[\u200b-\u200f\u202a-\u202e\u2060\ufeff]/g, '')
    .replace(/[\uff01-\uff5e]/g, (wide) => String.fromCharCode(wide.charCodeAt(0) - 0xfee0))
    .replace(/[−‐‑‒–—]/g, '-')
    .replace(/[⁄∕]/g, '/')
    .replace(/[^\S\t\r\n]+/g, ' ')
    .trim();

const unbracketed = (text) => text.replace(/^\( ?([^()]*?) ?\)$/, '$1');

function parseDecimal(text) {
  const [, sign, whole, decimals = ''] = unbracketed(text.trim()).match(DECIMAL) ?? [];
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

const undivided = (value, more) => ({ value, numerator: value, denominator: ONE, ...more });

function readQuotient(text) {
  const terms = text.split(/[/÷:]/).map(parseDecimal);
  if (terms.length > 2 || terms.includes(null)) return null;
  const [numerator, denominator] = terms;
  if (!denominator) return undivided(numerator);
  if (/^\d\d?:[0-5]\d$/.test(text)) return { error: 'clockOrQuotient' };
  if (denominator.equals(0)) return { error: 'zeroDenominator' };
  return { value: numerator.div(denominator), numerator, denominator };
}

function readScientific(text) {
  const match = text.match(SCIENTIFIC);
  const mantissa = match && parseDecimal(match[1] ?? match[4] ?? `${match[2]}1`);
  if (!mantissa) return null;
  const exponent = Number(match[3] ?? match[5]);
  if (Math.abs(exponent) > LARGEST_EXPONENT) return { error: 'hugeExponent' };
  return undivided(mantissa.mul(new Fraction(10).pow(exponent)), { scientific: { mantissa, exponent } });
}

/** « 1 h 30 », in its largest unit. A last number with no unit is in the next one down. */
function readClock(text) {
  const [, ...counts] = text.match(CLOCK) ?? [];
  const units = Object.keys(SECONDS);
  const clock = units.flatMap((unit, index) => (counts[index] ? { count: BigInt(counts[index]), unit } : []));
  if (!clock.length) return null;
  if (counts[4]) clock.push({ count: BigInt(counts[4]), unit: units[units.indexOf(clock.at(-1).unit) + 1] });
  if (clock.length < 2 || !clock.at(-1).unit) return null;
  const seconds = clock.reduce((total, { count, unit }) => total + count * BigInt(SECONDS[unit]), 0n);
  const [{ unit }] = clock;
  return undivided(new Fraction(seconds, BigInt(SECONDS[unit])), { unit, clock });
}

const readBare = (text) => readQuotient(unbracketed(text)) ?? readScientific(unbracketed(text));

function readMeasure(text) {
  // The x of 3x10^5 and the e of 3e5 start no unit.
  const [, head = '', rest] = text.match(/^(.*\d(?: ?x ?(?=10)|e(?=[+-]?\d)))?(.*)$/i);
  const [, digits, space, name] = rest.match(WITH_UNIT) ?? [];
  const reading = name && readBare(head + digits);
  if (!reading || reading.error) return reading;
  const unit = unitSymbol(name);
  if (unit) return { ...reading, unit };
  return space && isCountedThing(name) ? { ...reading, unit: name, isCounted: true } : null;
}

/** What only print has, in the signs of a keyboard: ¾, 10⁵, a currency in front. */
const respelt = (text) =>
  text
    .replace(/(\d?) ?([¼-¾⅐-⅞])/g, (_, whole, part) => (whole && `${whole} `) + cleanTyped(part.normalize('NFKC')))
    .replace(/[⁺⁻]?[⁰¹²³⁴-⁹]+/g, (raised) => `^${cleanTyped(raised.normalize('NFKC'))}`)
    .replace(/^([€$£]) ?(.*)$/, '$2 $1')
    .replace(/^-\(([\d ,./]+)\)$/, '-$1');

/**
 * The one reader of typed numbers. Gives `{ value, numerator, denominator }`, all exact fractions, the last two as
 * typed (1 when there is no slash). Where the text has them, also its `unit`, `scientific` as `{ mantissa, exponent }`
 * or `clock` as a list of `{ count, unit }`. Otherwise `{ error }`.
 */
export function parseNumber(typed) {
  if (typed.length > LONGEST_PASTE) return { error: 'tooLong' };
  const text = /^[\d,]+$/.test(typed) ? typed : cleanTyped(typed).replace(/\s+/g, ' ');
  if (!text) return { error: 'empty' };
  if (text.length > MAX_CHARACTERS) return { error: 'tooLong' };
  const plain = readQuotient(text);
  if (plain) return plain;
  const spelt = respelt(text);
  return readBare(spelt) ?? readClock(spelt) ?? readMeasure(unbracketed(spelt)) ?? { error: causeOfRefusal(spelt) };
}
