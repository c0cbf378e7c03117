import { digitsOf, toDecimal } from '../numbers/decimals.js';
import { UNITS } from './unitTable.js';

const LEAST_CELLS = 7;
const MOST_CELLS = 24;

const range = (high, low) => Array.from({ length: high - low + 1 }, (_, index) => high - index);

/** The units that head the columns, and the others that are named under them. */
function headings(from, to) {
  const uses = (family) => from.family === family || to.family === family;
  if (from.quantity === 'area') return [UNITS.area, uses('land') ? UNITS.land : []];
  if (uses('volume')) return [UNITS.volume, uses('capacity') ? UNITS.capacity : []];
  return [UNITS[from.family], []];
}

/** The digits of a measure by their power of ten in the base unit. */
function placeDigits(decimal, unit) {
  const [whole, places] = digitsOf(decimal);
  return new Map([...(whole + places)].map((digit, index) => [unit.exponent + whole.length - 1 - index, digit]));
}

/**
 * The conversion table of French classes, cut down to the columns in use so that it fits a phone. `groups` are the
 * headings, each over `span` cells; `aliases` name some cells again; the two `rows` hold the measure in each unit. Null
 * when the digits never end or would not fit.
 */
export function conversionTable(value, from, to) {
  const decimal = toDecimal(value);
  if (!decimal?.scaled) return null;
  const given = placeDigits(decimal, from);
  const found = placeDigits(toDecimal(value.mul(from.size).div(to.size)), to);
  const [units, others] = headings(from, to);
  const span = units[0].digits;

  const used = [...given.keys(), ...found.keys()];
  let [high, low] = [Math.max(...used), Math.min(...used)].map((exponent) => Math.floor(exponent / span));
  if ((high - low + 1) * span > MOST_CELLS) return null;
  while ((high - low + 1) * span < LEAST_CELLS) {
    if (high * span < units[0].exponent) high += 1;
    else if (low * span > units.at(-1).exponent) low -= 1;
    else break;
  }

  const symbolAt = (list, exponent) => list.find((unit) => unit.exponent === exponent)?.symbol ?? '';
  const exponents = range(high * span + span - 1, low * span);
  const row = (digits, unit) =>
    exponents.map((exponent) => ({
      digit: digits.get(exponent) ?? '',
      isUnits: exponent === unit.exponent,
      hasComma: exponent === unit.exponent && digits.has(exponent - 1),
      isAdded: digits.has(exponent) && !given.has(exponent),
    }));
  return {
    span,
    groups: range(high, low).map((group) => symbolAt(units, group * span)),
    aliases: others.length ? exponents.map((exponent) => symbolAt(others, exponent)) : null,
    rows: [row(given, from), row(found, to)],
  };
}
