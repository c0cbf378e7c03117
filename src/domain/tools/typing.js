import { cleanTyped } from '../numbers/parseNumber.js';

const LEADING_SIGN = /^\s*[-−+]/;

/**
 * The text and caret after one of the keys that complete the number pad. Within a single number, minus changes its sign
 * wherever the caret is, as on a calculator, except just after a slash.
 */
export function pressKey({ kind }, text, { start, end }, key) {
  const before = text.slice(0, start);
  if (key === '−' && kind === 'number' && start === end && !before.endsWith('/')) {
    const changed = (/^\s*[-−]/.test(text) ? '' : key) + text.replace(LEADING_SIGN, '');
    return { text: changed, caret: Math.max(start + changed.length - text.length, changed.startsWith(key) ? 1 : 0) };
  }
  const inserted = key === ';' ? ' ; ' : key;
  return { text: before + inserted + text.slice(end), caret: start + inserted.length };
}

/** Whether the text stops where a number cannot, such as `−` or `3/`: no mistake yet while the pupil is in the field. */
export const isUnfinished = (text) =>
  /(^|[\s;/])[-+]?[.,]?$/.test(cleanTyped(text).slice(-3)) && !/;$/.test(text.trim());

/** The input that a mode starts from. It keeps the texts of `earlier`, and its units when the mode offers both. */
export function startInput({ id, fields }, earlier) {
  const keepsUnits = fields.every(({ name, choices }) => !choices || choices.includes(earlier[name]));
  const start = ({ name, choices, initial = '' }) =>
    typeof earlier[name] === 'string' && (!choices || keepsUnits) ? earlier[name] : initial;
  return { ...earlier, ...Object.fromEntries(fields.map((field) => [field.name, start(field)])), mode: id };
}
