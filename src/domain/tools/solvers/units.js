import { isWhole } from '../../numbers/exact.js';
import { conversionTable } from '../conversionTable.js';
import { unitOfSymbol, UNITS } from '../unitTable.js';
import { stepsOf } from './stepsOf.js';

export function refuseUnits({ from, to }, { value: { unit } }) {
  const typed = unitOfSymbol(unit);
  if (typed && typed !== from) {
    const mode = typed.family === 'land' ? 'area' : typed.family;
    const target = to.family === mode ? to : UNITS[mode].find(({ id }) => id !== typed.id);
    const offers = [
      { label: 'fromUnit', text: unit, input: { mode, from: typed.id, to: (target === typed ? from : target).id } },
    ];
    return { value: { error: 'otherUnit', units: [unit, from.symbol], offers } };
  }
  return from.quantity === to.quantity ? undefined : { to: { error: 'otherQuantity' } };
}

/** A duration as a clock gives it, such as 1 h 40 min, from the unit `largest` down. Null unless that takes several units. */
function clockParts(milliseconds, largest) {
  if (!isWhole(milliseconds)) return null;
  let rest = milliseconds.n;
  const parts = [];
  for (const unit of UNITS.time.filter(({ size }) => size.lte(largest.size))) {
    if (rest >= unit.size.n) parts.push({ unit, count: rest / unit.size.n });
    rest %= unit.size.n;
  }
  return parts.length > 1 ? parts : null;
}

export function convertUnits({ value, from, to }, { value: { clock } }) {
  const result = value.mul(from.size).div(to.size);
  const directly = (rules) => ({
    values: { result, parts: null },
    steps: stepsOf(rules, { value, result, from, to, clock }),
  });
  if (clock) return directly(['fromClock']);
  if (from.quantity === 'speed' && from !== to && !value.equals(0))
    return directly([
      'speedMeans',
      from.distance !== to.distance && 'speedDistance',
      from.time !== to.time && 'speedTime',
      'speed',
    ]);

  const isToSmaller = from.size.gt(to.size);
  const [large, small] = isToSmaller ? [from, to] : [to, from];
  const isTime = from.quantity === 'time';
  const parts = isTime ? clockParts(value.mul(from.size), large) : null;
  const table = isTime ? null : conversionTable(value, from, to);
  const factor = large.size.div(small.size);

  let rules = [isTime ? 'timeRelation' : 'relation', 'scale', table && 'table', parts && 'clock', 'check'];
  if (value.equals(1) && isToSmaller) rules = rules.filter((rule) => rule !== 'scale' && rule !== 'check');
  if (value.equals(0)) rules = ['zero'];
  if (factor.equals(1)) rules = [from === to ? 'sameUnit' : 'sameSize', parts && 'clock'];
  const numbers = { value, result, from, to, large, small, isToSmaller, factor, parts, table };
  return { values: { result, parts }, steps: stepsOf(rules, numbers) };
}
