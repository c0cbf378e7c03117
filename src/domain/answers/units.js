import { speakUnit } from '../maths/speech/units.js';
import { ratio } from '../numbers/exact.js';
import { UNITS } from '../tools/unitTable.js';
import { refuse } from '../typed/index.js';
import { combine, constant } from './equality.js';

const ONE = ratio(1);
// What the bare number of « 1 h 30 » or « 1 m 50 » is a part of.
const PARTS = { h: 60, min: 60, m: 100, '€': 100 };
const OTHER_NAMES = { min: ['mn'], j: ['jour', 'jours'], a: ['are', 'ares'], '°C': ['°', 'degré', 'degrés'] };

function spellingsOf(symbol) {
  const names = ['1', '2']
    .map((amount) => speakUnit(symbol, amount))
    .filter((name) => name && !name.includes('undefined'));
  const powers = ['', '^'].map((caret) => symbol.replace(/[²³]/, (power) => caret + power.normalize('NFKC')));
  const singular = symbol.replace(/(?<=\w{2})[sx]$/, '');
  return [symbol, singular, ...powers, ...names, ...(OTHER_NAMES[symbol] ?? [])].map((text) => text.toLowerCase());
}

const entriesOf = (unit) => spellingsOf(unit.symbol).map((spelling) => [spelling, unit]);
const alone = (symbol) => ({ symbol, quantity: symbol, size: ONE });
const KNOWN = [...Object.values(UNITS).flat(), alone('€'), alone('°')];
const tables = new Map();

/**
 * The units that a field in `symbol` reads: `{ own, bySpelling, spellings }`. Any word can be a unit, such as « pizzas ».
 * Beside an expression, whose letters could be taken for units, only its own is read.
 */
export function unitsFor(symbol, letters) {
  const key = `${symbol} ${letters}`;
  if (!tables.has(key)) {
    const own = KNOWN.find((unit) => spellingsOf(unit.symbol).includes(symbol.toLowerCase())) ?? alone(symbol);
    const bySpelling = new Map([...(letters ? [] : KNOWN), own].flatMap(entriesOf));
    const spellings = [...bySpelling.keys()].filter((text) => !letters.includes(text));
    tables.set(key, { own, bySpelling, spellings: spellings.sort((a, b) => b.length - a.length) });
  }
  return tables.get(key);
}

/** A `measure` node as a tree that counts the field's own unit. Undefined for another kind of quantity. */
export function convert(measure, { own, bySpelling }) {
  const units = measure.units.map((text) => bySpelling.get(text.toLowerCase()));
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
