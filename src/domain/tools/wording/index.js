/**
 * The French of the tools. Each tool's module gives:
 * - `problem(shown, mode, readings)`: the problem as markup, from the LaTeX of the fields that have been read;
 * - `advice`: by mode, what the robot says before (`hint`), over the steps (`idea`) and after them (`trap`);
 * - `rules`: for each rule, `(step, write) => { text, lines, drawing, after }`, where `lines` are LaTeX;
 * - `results(solution, write)`: rows of `{ label, text }`, `{ label, figure }` or `{ verdict }`, where labels and
 *   verdicts are keys of the app's strings.
 */
import { isWhole } from '../../numbers/exact.js';
import { asDecimal, asFraction, asTyped, chain } from '../../numbers/latex.js';
import * as crossMultiplication from './crossMultiplication.js';
import * as equations from './equations.js';
import * as fractions from './fractions.js';
import * as gcdLcm from './gcdLcm.js';
import * as meanMedian from './meanMedian.js';
import * as percentages from './percentages.js';
import * as primeFactors from './primeFactors.js';
import * as pythagoras from './pythagoras.js';
import * as quadratic from './quadratic.js';
import * as units from './units.js';
import { WARNINGS } from './warnings.js';

const WORDINGS = {
  'gcd-lcm': gcdLcm,
  'prime-factors': primeFactors,
  fractions,
  percentages,
  'cross-multiplication': crossMultiplication,
  'mean-median': meanMedian,
  pythagoras,
  equations,
  quadratic,
  units,
};

const numbersAmong = (readings) => Object.entries(readings).filter(([, { numerator }]) => numerator);
const hasBar = ({ denominator }) => !denominator.equals(1);

/** Working follows the pupil: in fractions if only fractions were typed, else in decimals. A typed fraction stays one. */
function writerFor(readings) {
  const typed = Object.values(readings).flatMap((reading) => reading.items ?? (reading.numerator ? [reading] : []));
  const fractions = typed.filter(hasBar);
  if (!fractions.length) return asDecimal;
  if (typed.every((reading) => hasBar(reading) || isWhole(reading.value))) return asFraction;
  return (value) => (fractions.some((reading) => reading.value.equals(value)) ? asFraction(value) : asDecimal(value));
}

function rewriteTyped(readings, write) {
  const changed = numbersAmong(readings).filter(([, reading]) => asTyped(reading) !== write(reading.value));
  const lines = [...new Set(changed.map(([, reading]) => chain(asTyped(reading), write(reading.value))))];
  return lines.length ? [{ text: "On commence par simplifier l'écriture des données.", lines }] : [];
}

/** The problem so far, as markup, from what `readInput` gave. */
export function statement(toolId, { mode, readings }) {
  const shown = Object.fromEntries(numbersAmong(readings).map(([name, reading]) => [name, asTyped(reading)]));
  return WORDINGS[toolId].problem(shown, mode.id, readings);
}

const adviceFor = (toolId, modeId) => ({ ...WORDINGS[toolId].advice, ...WORDINGS[toolId].advice[modeId] });

/** What the robot says before Calculate, as `{ mood, text }`, given the input as read and the errors on show. */
export function prompt(toolId, { mode, readings }, errors) {
  const { hint } = adviceFor(toolId, mode.id);
  const [refusal] = Object.values(errors);
  const warning = refusal ? (WARNINGS[refusal.error] ?? hint) : WORDINGS[toolId].doubt?.(readings);
  return warning ? { mood: 'warning', text: warning } : { mood: 'thinking', text: hint };
}

/** A solution in words: `{ results, idea, steps, trap }`. */
export function explain(toolId, solution) {
  const { rules, results, rewritesInput } = WORDINGS[toolId];
  const { idea, trap } = adviceFor(toolId, solution.mode);
  const write = writerFor(solution.readings);
  const steps = solution.steps.map((step) => ({ lines: [], ...rules[step.rule](step, write) }));
  const opening = rewritesInput ? [] : rewriteTyped(solution.readings, write);
  return { results: results(solution, write), idea, steps: [...opening, ...steps], trap };
}
