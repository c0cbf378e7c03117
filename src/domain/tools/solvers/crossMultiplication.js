/** The proportion is a/b = c/d, and one of the four is the unknown x. */
import { unitOfSymbol } from '../unitTable.js';
import { mixedUnits } from '../../numbers/unitNames.js';
import { stepsOf } from './stepsOf.js';

/** For each unknown cell: the one that it is multiplied by, then the full diagonal. */
export const ROLES = { d: ['a', 'b', 'c'], c: ['b', 'a', 'd'], b: ['c', 'a', 'd'], a: ['d', 'b', 'c'] };

const unknownOf = (given) => Object.keys(ROLES).find((name) => !given[name]);

/** The divisor's unit must cancel: 2 kg for 6 € says nothing of 500 g until that is converted. */
export function refuseProportion(given, readings) {
  const [name, ...diagonal] = ROLES[unknownOf(given)];
  const divisor = readings[name];
  const others = diagonal.map((other) => readings[other]).filter(({ unit }) => unit);
  if (others.some((other) => !mixedUnits([divisor, other]))) return undefined;
  const quantity = unitOfSymbol(divisor.unit)?.quantity;
  const alike = quantity && others.find(({ unit }) => unitOfSymbol(unit)?.quantity === quantity);
  return alike ? { [name]: mixedUnits([divisor, alike]) } : undefined;
}

export function solveProportion(given) {
  const unknown = unknownOf(given);
  const [divisor, first, second] = ROLES[unknown].map((name) => given[name]);
  const diagonal = first.mul(second);
  const x = diagonal.div(divisor);
  const rules = ['table', 'crossProducts', !divisor.equals(1) && 'divide', 'check'];
  const numbers = { cells: { ...given, [unknown]: x }, unknown, divisor, first, second, x, diagonal };
  return { values: { x }, steps: stepsOf(rules, numbers) };
}
