/** The kinds of field. Each has a `name`, its `keys` besides the digits and the comma, and `read(text, input)`: a reading or `{ error }`. */
import { isWhole, signOf } from '../numbers/exact.js';
import { parseList } from '../numbers/parseList.js';
import { MAX_CHARACTERS, parseNumber } from '../numbers/parseNumber.js';
import { squareRoot } from '../numbers/surd.js';
import { unitSymbol } from '../numbers/unitNames.js';
import { exactValue, MAX_LENGTH, parseTyped } from '../typed/index.js';
import { findUnit, unitOfSymbol } from './unitTable.js';

const LARGEST_INTEGER = 10n ** 9n;
const MATHS_KEYS = { calculation: [...'()/+−×÷²^'], equation: [...'()/+−×x²=<>≤≥tn'] };

export const ANY_UNIT = () => true;
export const NO_UNIT = () => false;
const BUT_PERCENT = (unit) => unit !== '%';
const isLengthUnit = (unit) => unitOfSymbol(unit)?.quantity === 'length';

/** `expected` names the kind of example that the message may suggest. */
function readNumber(text, expected, takes) {
  const reading = parseNumber(text);
  if (reading.error) return { ...reading, expected };
  return !reading.unit || takes(reading.unit) ? reading : { error: 'unwantedUnit', unit: reading.unit };
}

/** `ifZero` and `ifNegative` are the errors for those values, where they are refused. `takes` says which units may follow. */
export const numberField = (name, { ifZero, ifNegative, takes = BUT_PERCENT } = {}) => ({
  name,
  kind: 'number',
  keys: ifNegative ? ['/'] : ['−', '/'],
  read(text) {
    const reading = readNumber(text, ifNegative ? 'positive' : 'any', takes);
    if (reading.error) return reading;
    const error = [ifNegative, ifZero][signOf(reading.value) + 1];
    return error ? { error } : reading;
  },
});

/** The square of a product or quotient of positive numbers and square roots. */
function squareOf(node) {
  if (node.type === 'group') return squareOf(node.operand);
  if (['multiply', 'divide', 'fraction'].includes(node.type)) {
    const [left, right] = [node.left, node.right].map(squareOf);
    return left && right && (node.type === 'multiply' ? left.mul(right) : left.div(right));
  }
  const isRoot = node.name === 'sqrt';
  const { value } = exactValue(isRoot ? node.operand : node);
  if (!value || signOf(value) <= 0 || String(value.n * value.d).length > MAX_CHARACTERS) return undefined;
  return isRoot ? value : value.mul(value);
}

function readRoot(text) {
  const [, written, name] = text.trim().match(/^([^]*?)([a-zè]*)$/i);
  const { tree } = parseTyped(written);
  const [square, unit] = [tree && squareOf(tree), unitSymbol(name)];
  return square && (!name || isLengthUnit(unit))
    ? { value: squareRoot(square), square, tree, unit }
    : { error: 'badRoot' };
}

/** Its reading also has the `square`, which is a fraction even for √20, and then the `tree` as typed. */
export function lengthField(name) {
  const field = numberField(name, { ifZero: 'notALength', ifNegative: 'notALength', takes: isLengthUnit });
  return {
    ...field,
    keys: [...field.keys, '√'],
    read(text) {
      if (text.length <= MAX_CHARACTERS && /√|sqrt|racine/i.test(text)) return readRoot(text);
      const reading = field.read(text);
      return reading.error ? reading : { ...reading, square: reading.value.mul(reading.value) };
    },
  };
}

export const integerField = (name, least) => ({
  name,
  kind: 'integer',
  keys: [],
  read(text) {
    const reading = readNumber(text, 'whole', BUT_PERCENT);
    if (['mixedNumber', 'twoSeparators', 'clockOrQuotient'].includes(reading.error)) return { error: 'notWhole' };
    if (reading.error) return reading;
    if (!isWhole(reading.value)) return { error: 'notWhole' };
    if (reading.value.equals(1) && least > 1) return { error: 'oneIsNotPrime' };
    if (reading.value.lt(least)) return { error: 'tooSmall', least };
    return reading.value.n > LARGEST_INTEGER ? { error: 'tooLarge' } : reading;
  },
});

/** Each reading of a doubtful list becomes an offer. */
export const listField = (name) => ({
  name,
  kind: 'list',
  keys: [';', '−', '/'],
  read(text) {
    const { readings, ...list } = parseList(text);
    const offerOf = ({ values, counts }) =>
      counts
        ? { label: 'asCounts', input: { mode: 'counts', values, counts } }
        : { label: 'asSeries', text: values, count: values.split(';').length, input: { [name]: values } };
    return readings ? { ...list, offers: readings.map(offerOf) } : list;
  },
});

/** The three points of a triangle, ABC unless the pupil names them. */
export const pointsField = (name) => ({
  name,
  kind: 'points',
  read(text) {
    const letters =
      text
        .slice(0, MAX_CHARACTERS)
        .replace(/[\s,;]/g, '')
        .toUpperCase() || 'ABC';
    return /^[A-Z]{3}$/.test(letters) && new Set(letters).size === 3 ? { value: [...letters] } : { error: 'badPoints' };
  },
});

/** Which of the three points has the right angle. Its value is an index. */
export const cornerField = (name) => ({
  name,
  kind: 'corner',
  choices: ['1', '2', '3'],
  initial: '1',
  read: (rank) => ({ value: /^[23]$/.test(rank) ? rank - 1 : 0 }),
});

/** `choices` are the units offered; any known unit is read. */
export const unitField = (name, choices, initial) => ({
  name,
  kind: 'unit',
  choices,
  initial,
  read: (id) => (findUnit(id) ? { value: findUnit(id) } : { error: id ? 'unknownUnit' : 'empty' }),
});

/** The text without the « a) » before it or the « = ? » after it. What is left keeps its place. */
const unframed = (text) =>
  text.length > MAX_LENGTH
    ? text
    : text.replace(/^\s*(?:[a-z]|\d\d?)[.)]\s/i, (number) => ' '.repeat(number.length)).replace(/(\S)\s*\.\s*$/, '$1');

/**
 * Typed maths, a calculation or else an equation. `source(text)` is what the parser reads, with `options`.
 * `study(tree, source)` gives the reading, or says why the tool cannot take it.
 */
export function mathsField(name, pad, study) {
  const isCalculation = pad === 'calculation';
  const options = { labels: isCalculation };
  const source = (text) =>
    isCalculation && text.length <= MAX_LENGTH ? unframed(text.replace(/=[\s?.…]*$/, '')) : unframed(text);
  function read(typed) {
    const text = source(typed);
    const { tree, ...refusal } = parseTyped(text, options);
    return tree ? study(tree, text) : refusal;
  }
  return { name, kind: 'maths', keys: MATHS_KEYS[pad], options, source, read };
}
