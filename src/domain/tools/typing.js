import { isTaughtBy } from './grades.js';
import { cleanTyped, MAX_CHARACTERS, parseNumber } from '../numbers/parseNumber.js';
import { applyKey } from '../typed/keys.js';
import { unitOfSymbol } from './unitTable.js';

const LEADING_SIGN = /^\s*[-−+]/;
const FIRST_GRADE = { '²': '5e', '^': '5e', '×10ⁿ': '4e', '<': '2de', '>': '2de', '≤': '2de', '≥': '2de' };

/** The signs of a field's keypad, without those that this grade has not met. */
export const keysFor = ({ keys }, gradeCode) => keys.filter((key) => isTaughtBy(gradeCode, FIRST_GRADE[key]));

/** As `applyKey`, but minus changes the sign of the number wherever the caret is, except just after / or ^. */
export function editNumber(text, selection, key) {
  const { start, end } = selection;
  if (key !== '−' || start !== end || /[/^]$/.test(text.slice(0, start))) return applyKey(text, selection, key);
  const changed = (/^\s*[-−]/.test(text) ? '' : key) + text.replace(LEADING_SIGN, '');
  return { text: changed, caret: Math.max(start + changed.length - text.length, changed.startsWith(key) ? 1 : 0) };
}

/** The input after `changes`. A unit typed after a measure becomes the unit to convert from, if the mode offers it. */
export function changeInput({ fields }, input, changes) {
  const choices = fields.find(({ kind }) => kind === 'unit')?.choices;
  const typed = choices && changes.value && unitOfSymbol(parseNumber(changes.value).unit)?.id;
  return { ...input, ...changes, ...(choices?.includes(typed) && { from: typed }) };
}

/** Whether the text stops where a number cannot, such as `−` or `3/`: no mistake yet while the pupil is in the field. */
export const isUnfinished = (text) =>
  /(^|[\s;/^√])[-+]?[.,]?$/.test(cleanTyped(text.slice(-MAX_CHARACTERS)).slice(-3)) && !/;$/.test(text.trim());

/** The input that a mode starts from. It keeps the texts of `earlier`, and its units when the mode offers both. */
export function startInput({ id, fields }, earlier) {
  const keepsUnits = fields.every(({ name, choices }) => !choices || choices.includes(earlier[name]));
  const start = ({ name, choices, initial = '' }) =>
    typeof earlier[name] === 'string' && (!choices || keepsUnits) ? earlier[name] : initial;
  return { ...earlier, ...Object.fromEntries(fields.map((field) => [field.name, start(field)])), mode: id };
}
