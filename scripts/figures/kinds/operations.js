import { Canvas } from '../core/canvas.js';
import { kind } from '../core/figure.js';
import { checked } from '../core/options.js';

const CELL = 19;
const LINE = 27;
const DIGIT = { size: 19 };
const CARRY = { size: 11, color: 'red' };

/** A decimal as its digits and how many of them follow the comma. */
function readDecimal(source) {
  const [, whole, fraction = ''] =
    String(source)
      .replace(/\s/g, '')
      .match(/^(\d+)(?:[.,](\d+))?$/) ?? [];
  if (!whole) throw new Error(`"${source}" is not a positive decimal`);
  return { digits: whole + fraction, places: fraction.length };
}

const decimalOf = (integer, places) => ({ digits: String(integer).padStart(places + 1, '0'), places });

/** Writes a number so that its last digit is in the column `last`. Its last `padding` digits are grey. */
function write(canvas, { digits, places = 0, padding = 0 }, last, row, color) {
  [...digits].forEach((digit, i) => {
    const fromEnd = digits.length - 1 - i;
    const x = (last - fromEnd) * CELL;
    canvas.text([x, row * LINE], digit, { ...DIGIT, color: fromEnd < padding ? 'grey' : color });
    if (places && fromEnd === places) canvas.text([x + CELL / 2, row * LINE], ',', { ...DIGIT, color });
  });
}

const rule = (canvas, first, last, row) =>
  canvas.stroke(
    [first - 0.5, last + 0.5].map((column) => [column * CELL, (row + 0.5) * LINE]),
    { width: 1.5, weight: 0 },
  );
const sign = (canvas, symbol, column, row) => canvas.text([column * CELL, row * LINE], symbol, DIGIT);
const digitAt = ({ digits }, fromEnd) => Number(digits.at(-1 - fromEnd) ?? 0);

function addOrSubtract(canvas, given, symbol, { result, carries }) {
  const places = Math.max(...given.map((term) => term.places));
  const terms = given.map((term) => ({
    digits: term.digits + '0'.repeat(places - term.places),
    places,
    padding: places - term.places,
  }));
  const value = terms.map(({ digits }) => BigInt(digits)).reduce((a, b) => (symbol === '+' ? a + b : a - b));
  if (value < 0n) throw new Error('operation: the difference is negative');
  const total = decimalOf(value, places);
  const length = Math.max(...[...terms, total].map(({ digits }) => digits.length));
  terms.forEach((term, row) => {
    if (result) write(canvas, term, 0, row);
    else write(canvas, given[row], -term.padding, row);
    if (row) sign(canvas, symbol, -length - 0.2, row);
  });
  rule(canvas, -length, 0, terms.length - 1);
  if (!result) return;
  write(canvas, total, 0, terms.length + 0.1, 'teal');
  for (let i = 0, carry = 0; carries && i < length - 1; i += 1) {
    const column = terms.map((term) => digitAt(term, i));
    if (symbol === '+') {
      carry = Math.floor(column.reduce((a, b) => a + b, carry) / 10);
      if (carry) canvas.text([(-i - 1) * CELL, -0.68 * LINE], carry, CARRY);
    } else {
      // Compensation, as taught in France: ten more above, one more below in the next column.
      carry = column[0] < column[1] + carry ? 1 : 0;
      if (carry) canvas.text([-i * CELL - 8.5, -6], 1, CARRY);
      if (carry) canvas.text([(-i - 1) * CELL, LINE * 0.52], '+1', { ...CARRY, size: 9 });
    }
  }
}

function multiply(canvas, [a, b], { result }) {
  const product = decimalOf(BigInt(a.digits) * BigInt(b.digits), a.places + b.places);
  const partials = [...b.digits]
    .reverse()
    .flatMap((digit, shift) =>
      digit === '0' ? [] : { digits: String(BigInt(a.digits) * BigInt(digit)) + '0'.repeat(shift), padding: shift },
    );
  const length = Math.max(...[a, b, ...(result ? [product] : [])].map(({ digits }) => digits.length));
  write(canvas, a, 0, 0);
  write(canvas, b, 0, 1);
  sign(canvas, '×', -length - 0.2, 1);
  rule(canvas, -length, 0, 1);
  if (!result) return;
  const rows = partials.length > 1 ? partials : [];
  rows.forEach((partial, i) => {
    write(canvas, partial, 0, 2.1 + i);
    if (i) sign(canvas, '+', -length - 0.2, 2.1 + i);
  });
  if (rows.length) rule(canvas, -length, 0, rows.length + 1.1);
  write(canvas, product, 0, rows.length + 2.2, 'teal');
}

export const operation = kind(
  (room, source, options) => {
    const { result = true, carries = true } = checked(options, 'result carries', 'operation');
    const normalised = source.replace(/[-–]/g, '−').replace(/[*x]/g, '×');
    const symbols = normalised.match(/[+−×]/g) ?? [];
    if (!symbols.length || (symbols.length > 1 && symbols.some((symbol) => symbol !== '+'))) {
      throw new Error(`operation: "${source}" must be a sum, one difference or one product`);
    }
    const terms = normalised.split(symbols[0]).map(readDecimal);
    const canvas = new Canvas();
    if (symbols[0] === '×') multiply(canvas, terms, { result });
    else addOrSubtract(canvas, terms, symbols[0], { result, carries });
    return canvas.finish();
  },
  { ownText: 1 },
);

/** The subtractions of a long division, each under the column of the last digit brought down, and its quotient. */
export function divisionSteps(digits, divisor) {
  const steps = [];
  let [remainder, quotient] = [0, ''];
  [...digits].forEach((digit, column) => {
    const partial = remainder * 10 + Number(digit);
    const times = Math.floor(partial / divisor);
    remainder = partial - times * divisor;
    quotient += times;
    if (times || steps.length) steps.push({ column, partial, taken: times * divisor });
  });
  return { steps, remainder, quotient: BigInt(quotient) };
}

function drawDivision(room, source, by, options) {
  const given = readDecimal(source);
  const { decimals = given.places, result = true } = checked(options, 'decimals result', 'division');
  const divisor = Number(by);
  if (!Number.isInteger(divisor) || divisor < 1) throw new Error('division: the divisor must be a positive integer');
  const padding = result ? Math.max(0, decimals - given.places) : 0;
  const dividend = { digits: given.digits + '0'.repeat(padding), places: given.places + padding, padding };
  const last = dividend.digits.length - 1;
  const { steps, remainder, quotient } = divisionSteps(dividend.digits, divisor);
  const answer = decimalOf(quotient, dividend.places);
  const canvas = new Canvas();
  write(canvas, dividend, last, 0);
  write(canvas, { digits: String(divisor) }, last + 1 + String(divisor).length, 0);
  let row = 0;
  if (result) {
    write(canvas, answer, last + 1 + answer.digits.length, 1.05, 'teal');
    steps.forEach(({ column, partial, taken }, i) => {
      const first = column - String(partial).length + 1;
      if (i) write(canvas, { digits: String(partial) }, column, row);
      write(canvas, { digits: String(taken) }, column, row + 0.9);
      sign(canvas, '−', first - 1, row + 0.9);
      rule(canvas, first, column, row + 0.85);
      row += 1.9;
    });
    if (steps.length) write(canvas, { digits: String(remainder) }, last, row, 'orange');
  }
  const bar = (last + 1) * CELL;
  canvas.stroke(
    [
      [bar, -LINE / 2],
      [bar, (Math.max(row, 1.5) + 0.5) * LINE],
    ],
    { width: 1.5 },
  );
  rule(canvas, last + 1.5, last + 1 + Math.max(String(divisor).length, result ? answer.digits.length : 2), 0);
  return canvas.finish();
}

// The dividend may be a string, so the alt is told apart by the number of arguments before the options.
export function division(...args) {
  const hasAlt = args.filter((arg) => typeof arg !== 'object').length === 3;
  return { alt: hasAlt ? args[0] : undefined, draw: (room) => drawDivision(room, ...args.slice(hasAlt ? 1 : 0)) };
}
