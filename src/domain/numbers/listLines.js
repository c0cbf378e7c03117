/** The lines of a pasted list that hold values, without what surrounds them on a page or in a spreadsheet. */
import { cleanTyped, parseNumber } from './parseNumber.js';

const WORDS = /^(?:[#a-zà-öø-ÿœ]|\d(?:e|re|de|[èe]me|[èe]re|nde)(?![\d+-]))/i;
const LABEL = /^[^;\t:=]*[;\t:=]\s*|^[^\d;\t:=,]*,\s*/;
const ENCLOSED = /^[([{«] ?([^()[\]{}]*?) ?[)\]}»]$/;
// Neither the rank of a term nor a year.
const ENDS_ON_VALUE = / (?!\d$|(?:19|20)\d\d$)-?[\d.,]+$/;
const BULLET = /^[•·*▪◦●>]\s*/;
const DASH = /^-\s+/;

const isNumber = (text) => !parseNumber(text).error;

/** Words, with at most one number among them and none in a cell of its own: « Notes du trimestre 1 ». */
const isTitle = (line) =>
  WORDS.test(line) &&
  !ENDS_ON_VALUE.test(line.replace(/ (sur|\/) \d+$/, '')) &&
  !line.split(/[;\t:=,]/).some((cell) => /^[-+([{]?\d/.test(cell.trim()) && !WORDS.test(cell.trim())) &&
  line.split(' ').filter(isNumber).length < 2;

function withoutBullets(lines) {
  if (lines.length > 1) {
    const numbered = (index) => new RegExp(`^(?:${index + 1}|[a-z])[.)]\\s+`);
    if (lines.every((line, index) => numbered(index).test(line)))
      return lines.map((line, index) => line.replace(numbered(index), ''));
    if (lines.every((line) => DASH.test(line))) return lines.map((line) => line.replace(DASH, ''));
  }
  return lines.map((line) => line.replace(BULLET, ''));
}

/** Gives `{ lines, isLabelled }`, where `isLabelled` says that each line began with a name, as the rows of a table do. */
export function listLines(typed) {
  // A true minus sign is no bullet, and the commas between quoted cells are not decimal.
  const text = cleanTyped(typed.replace(/^ *− +/gm, '−'))
    .replace(/^.*".*$/gm, (line) => line.replace(/"([^"]*)"|,/g, (_, cell) => cell ?? ';'))
    .replace(/([^.])\.$/, '$1');
  const all = text
    .split(/[\r\n]+/)
    .map((line) => line.replace(/^[\s;]+/, '').trim())
    .filter((line) => /[^\s;,]/.test(line));
  const start = Math.max(
    all.findIndex((line) => !isTitle(line) || /^a[.)]\s/.test(line)),
    0,
  );
  let lines = withoutBullets(all.slice(start));

  // A lone word before a semicolon may be a mistyped value, so it takes a colon, a tab or several lines to make a label.
  const hasLabel = (line) => WORDS.test(line) && LABEL.test(line);
  const isLabelled = lines.length > 1 && lines.every(hasLabel);
  const endOfLabel = lines.length > 1 ? /^[^;,\t]*[:=]/ : /^[^;,]*[\t:=]/;
  lines = lines.map((line) =>
    isLabelled || (hasLabel(line) && endOfLabel.test(line)) ? line.replace(LABEL, '') : line,
  );
  return { lines: lines.join('\n').replace(ENCLOSED, '$1').split('\n'), isLabelled };
}
