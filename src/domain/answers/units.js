import { ratio } from '../numbers/exact.js';
import { unitSymbol } from '../numbers/unitNames.js';
import { UNITS } from '../tools/unitTable.js';
import { refuse } from '../typed/index.js';
import { combine, constant } from './equality.js';

const ONE = ratio(1);
// What the bare number of « 1 h 30 » or « 1 m 50 » is a part of.
const PARTS = { h: 60, min: 60, m: 100, '€': 100 };
const KNOWN = Object.values(UNITS).flat();
// Where no unit is asked for, these are more likely unknowns than ares, days, quintals or tonnes.
const LIKELY_LETTERS = 'ajqt';

/** Any word can be a unit, such as « pizzas »: it is then a quantity of its own. */
function unitOf(text) {
  const symbol = unitSymbol(text) ?? text.toLowerCase().replace(/(?<=..)[sx]$/, '');
  return KNOWN.find((unit) => unit.symbol === symbol) ?? { symbol, quantity: symbol, size: ONE };
}

/** What a field reads as a unit. Beside an expression, whose letters could be taken for units, only its own. */
export function unitTest(unit, letters) {
  const isOwn = (text) => Boolean(unit) && unitOf(text).symbol === unitOf(unit).symbol;
  const isOther = (text) => !letters && Boolean(unitSymbol(text)) && (Boolean(unit) || !LIKELY_LETTERS.includes(text));
  return (text) => !letters.includes(text.toLowerCase()) && (isOther(text) || isOwn(text));
}

/**
 * A `measure` node as a tree that counts the field's `unit`. Undefined for another kind of quantity. A field with no
 * unit takes the number as it is written.
 */
export function convert(measure, unit) {
  const units = measure.units.map(unitOf);
  const own = unit ? unitOf(unit) : units[0];
  if (units.some(({ quantity }) => quantity !== own.quantity)) return undefined;
  const last = units.at(-1);
  if (measure.items.length > units.length && !PARTS[last.symbol]) refuse('missingUnit', measure.items.at(-1));
  return measure.items
    .map((item, index) => {
      const scale = (units[index]?.size ?? last.size.div(PARTS[last.symbol])).div(own.size);
      return scale.equals(1) ? item : combine('multiply', item, constant(scale));
    })
    .reduce((sum, item) => combine('add', sum, item));
}
