import { toDecimal } from '../../numbers/decimals.js';
import {
  asDecimal,
  asFraction,
  asSurd,
  chain,
  decimalTail,
  inProse,
  integer,
  rounded,
  toPlain,
} from '../../numbers/latex.js';
import { isSurd } from '../../numbers/surd.js';

/** Stands in the problem for a number that has not been typed yet. */
export const BLANK = '\\square';

export const sayInteger = (value) => inProse(integer(value));

/** « 2, 3 et 5 ». */
export const enumerate = (words) =>
  words.length > 1 ? `${words.slice(0, -1).join(', ')} et ${words.at(-1)}` : words[0];

export const centred = (latex) => `$$${latex}$$`;

export const resultRow = (label, ...formulas) => ({ label, text: formulas.map((latex) => `$${latex}$`).join('\n') });

export const solutionSet = (solutions) => `S = \\left\\{${solutions.join(' ; ')}\\right\\}`;

export const WELCOME =
  "Cherche d'abord de ton côté, puis compare : je te donne le résultat exact et je te montre comment le rédiger.";

/** The part of a line that a teacher underlines. */
export const marked = (latex) => `\\underline{${latex}}`;

export const ordinal = (rank) => (rank === 1n ? '1re' : `${sayInteger(rank)}e`);

/** A fraction or a surd. */
export const writeExact = (value, write) => (isSurd(value) ? asSurd(value) : write(value));

/** Whether a pupil who typed no fraction would be given one. */
const needsRounding = (value, write) => write !== asFraction && !toDecimal(value);

/** The `links` of a calculation, then its value: rounded at once where the exact form would be a fraction that nobody asked for. */
export const leadingTo = (links, value, write, unit = '', places) =>
  needsRounding(value, write)
    ? `${chain(...links)} \\approx ${rounded(value, places)}${unit}`
    : chain(...links, write(value) + unit) + decimalTail(value, write(value), unit, places);

/** A result that leads with its decimal. `suffix` is plain text, such as « % » with its space. */
export function figureRow(label, value, { suffix = '', places, sign = '', ...rest } = {}) {
  const isExact = toDecimal(value);
  const digits = toPlain(isExact ? asDecimal(value) : rounded(value, places));
  const cents = suffix.includes('€') && /,\d$/.test(digits) ? '0' : '';
  return { label, figure: `${isExact ? '' : '≈\u00a0'}${sign}${digits}${cents}${suffix}`, ...rest };
}

export const unitSuffix = (unit) => (unit ? `${unit === '°' ? '' : '\u00a0'}${unit}` : '');

/** After a `figureRow`, the fraction that it rounds. */
export const exactRows = (value) => (toDecimal(value) ? [] : [resultRow('exact', asFraction(value))]);

export const OR = ' \\text{ ou } ';

/** A line of working as markup. Equations joined by « ou » are set apart, so that the line wraps between them. */
export const lineMarkup = (latex) =>
  latex
    .split(OR)
    .map((part) => `$${part}$`)
    .join('\u00a0 ou\u00a0 ');
