import { inProse, integer } from '../../numbers/latex.js';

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
