// A value is a number (NaN when undefined), a boolean (undefined likewise), an array for a tuple, or a set.
import { close, showNumber } from './numbers.js';
import { fromPieces, isSet, piecesOf, sameSet, showSet } from './sets.js';

export const isDefined = (value) =>
  Array.isArray(value) ? value.every(isDefined) : value !== undefined && !Number.isNaN(value);

export function sameValue(a, b) {
  if (Array.isArray(a) && Array.isArray(b))
    return a.length === b.length && a.every((item, index) => sameValue(item, b[index]));
  if (isSet(a) && isSet(b)) return sameSet(a, b);
  return typeof a === 'number' && typeof b === 'number' && close(a, b);
}

/** Applies `change(number, position)` to a number, to the items of a tuple, or to the ends of a set. */
export function mapNumbers(value, change, position = 0) {
  if (Array.isArray(value)) return value.map((item, index) => mapNumbers(item, change, index));
  if (!isSet(value)) return change(value, position);
  const pieces = piecesOf(value).map(([from, to, ...closed]) => [change(from, 0), change(to, 0), ...closed]);
  return fromPieces(pieces, value.discrete);
}

export function showValue(value) {
  if (Array.isArray(value)) return `(${value.map(showValue).join(' ; ')})`;
  if (isSet(value)) return showSet(value);
  return typeof value === 'number' ? showNumber(value) : String(value);
}
