/** The kinds of field. Each has a `name`, the `keys` that a number pad lacks, and `read(text)`: a reading or `{ error }`. */
import { isWhole, signOf } from '../numbers/exact.js';
import { parseList } from '../numbers/parseList.js';
import { parseNumber } from '../numbers/parseNumber.js';
import { findUnit } from './unitTable.js';

const LARGEST_INTEGER = 10n ** 9n;

/** `ifZero` and `ifNegative` are the errors for those values, where they are refused. */
export const numberField = (name, { rate, ifZero, ifNegative } = {}) => ({
  name,
  kind: 'number',
  keys: ifNegative ? [',', '/'] : ['−', ',', '/'],
  read(text) {
    const reading = parseNumber(text, { rate });
    if (reading.error) return reading;
    const error = [ifNegative, ifZero][signOf(reading.value) + 1];
    return error ? { error } : reading;
  },
});

export const lengthField = (name) => numberField(name, { ifZero: 'notALength', ifNegative: 'notALength' });

export const integerField = (name, least) => ({
  name,
  kind: 'integer',
  keys: [],
  read(text) {
    const reading = parseNumber(text);
    if (reading.error) return reading;
    if (!isWhole(reading.value)) return { error: 'notWhole' };
    if (reading.value.equals(1) && least > 1) return { error: 'oneIsNotPrime' };
    if (reading.value.lt(least)) return { error: 'tooSmall', least };
    return reading.value.n > LARGEST_INTEGER ? { error: 'tooLarge' } : reading;
  },
});

export const listField = (name) => ({ name, kind: 'list', keys: ['−', ',', '/', ';'], read: parseList });

/** `choices` are the units offered; any known unit is read. */
export const unitField = (name, choices, initial) => ({
  name,
  kind: 'unit',
  choices,
  initial,
  read: (id) => (findUnit(id) ? { value: findUnit(id) } : { error: id ? 'unknownUnit' : 'empty' }),
});
