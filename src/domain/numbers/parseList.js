import { ratio, signOf } from './exact.js';
import { asDecimal, toPlain } from './latex.js';
import { listLines } from './listLines.js';
import { parseNumber } from './parseNumber.js';
import { splitList } from './splitList.js';
import { mixedUnits } from './unitNames.js';

export const MAX_VALUES = 200;
export const LONGEST_LIST = 10000;

const MARK_SCALES = [20, 10];
const ONE = ratio(1);

const listed = (texts) => texts.join(' ; ');
const isOutOf = (scale) => (item) => item.denominator.equals(scale);

/** The two columns, or the two rows, of what looks like a table. */
function halvesOf(rows, { lines, isLabelled }) {
  if (rows.length < 2 || rows[0].length < 2 || rows.some((row) => row.length !== rows[0].length)) return null;
  if (rows.length === 2 && isLabelled) return rows;
  if (rows[0].length === 2) return [0, 1].map((column) => rows.map((row) => row[column]));
  return rows.length === 2 && lines.every((line) => /[\t|]|\S;\S/.test(line)) ? rows : null;
}

/** In a table of two columns, a cell that has no neighbour. */
const loneCellOf = (rows) =>
  rows.length > 2 && rows.every((row) => row.length <= 2) && rows.find((row) => row.length === 1)?.[0];

function doubtOnTable(halves, texts) {
  const [values, counts] = halves.map((half) => listed(half.map(({ text }) => text)));
  const mayCount = halves[1].every(({ value }) => signOf(value) >= 0);
  const others = [{ values: listed(texts) }, { values }, { values: counts }];
  return { error: 'maybeCounts', readings: mayCount ? [{ values, counts }, ...others] : others };
}

/** Marks that are not all out of the same number, such as `15/20 ; 8/10 ; 12`. */
function doubtOnMarks(items) {
  const scale = MARK_SCALES.find((each) => items.some(isOutOf(each)));
  const scales = scale === 20 ? [1, 5, 10, 20, 40, 50, 100] : [1, 10];
  const isMark = (item) =>
    signOf(item.value) >= 0 &&
    item.value.lte(isOutOf(1)(item) ? scale : 1) &&
    scales.some((each) => isOutOf(each)(item));
  if (!scale || !items.every(isMark)) return null;
  const plain = (value) => toPlain(asDecimal(value));
  const asMark = (item) => `${plain(isOutOf(1)(item) ? item.value : item.value.mul(scale))}/${scale}`;
  const readings = [items.map(asMark), items.map(({ value }) => plain(value))];
  return { error: 'maybeMarks', readings: readings.map((texts) => ({ values: listed(texts) })) };
}

/**
 * A typed or pasted series. Gives `{ items, note, outOf }`: each item as `parseNumber` gives it, a note when commas
 * could have been meant otherwise, and 20 or 10 for marks. Otherwise `{ error }`; a doubt comes with its `readings`, each
 * `{ values, counts? }` in text that reads one way only.
 */
export function parseList(typed) {
  if (typed.length > LONGEST_LIST) return { error: 'listTooLong' };
  const page = listLines(typed);
  const { rows: cells, note, readings, ...doubt } = splitList(page.lines);
  if (readings) return { ...doubt, readings: readings.map((rows) => ({ values: listed(rows.flat()) })) };
  const texts = cells.flat();
  if (!texts.length) return { error: 'empty' };
  const tooMany = { error: 'tooMany', count: texts.length };
  if (texts.length > 2 * MAX_VALUES) return tooMany;

  const rows = cells.map((row) => row.map((text) => ({ text, ...parseNumber(text) })));
  const items = rows.flat();
  const bad = items.find(({ error }) => error);
  if (bad) return { error: 'badItem', item: bad.text, cause: bad.error };
  const halves = halvesOf(rows, page);
  if (halves) return doubtOnTable(/^\W*(effectif|coef)/i.test(typed) ? halves.reverse() : halves, texts);
  const lone = page.lines.some((line) => line.includes('\t')) && loneCellOf(rows);
  if (lone) return { error: 'emptyCell', item: lone.text };
  if (texts.length > MAX_VALUES) return tooMany;

  // A word is a unit only when every value has one: in `12 abs 9`, it stands for a value.
  const word = items.some(({ unit }) => !unit) && items.find(({ isCounted }) => isCounted);
  if (word) return { error: 'badItem', item: word.unit, cause: 'notANumber' };
  const outOf = MARK_SCALES.find((scale) => items.every(isOutOf(scale)));
  if (outOf)
    return { items: items.map(({ numerator }) => ({ value: numerator, numerator, denominator: ONE })), note, outOf };
  return mixedUnits(items) ?? doubtOnMarks(items) ?? { items, note };
}
