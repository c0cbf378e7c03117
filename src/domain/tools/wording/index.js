/**
 * The French of the tools. Each tool's module gives:
 * - `problem(shown, mode, readings)`: the problem as markup, from the LaTeX of the fields that have been read;
 * - `advice`: by mode or by method, what the robot says before (`hint`), over the steps (`idea`) and after them (`trap`);
 * - `rules`: for each rule, `(step, write) => { text, lines, drawing, after, caution }`, where `lines` are LaTeX and
 *   the robot says `caution`;
 * - `results(solution, write)`: rows of `{ label, text }`, `{ label, figure }` or `{ verdict }`, where labels and
 *   verdicts are keys of the app's strings. A step or a row with a `grade` is for that grade and later ones.
 */
import { isTaughtBy } from '../grades.js';
import { isWhole } from '../../numbers/exact.js';
import { asDecimal, asFraction, asTyped, chain, power, product } from '../../numbers/latex.js';
import { hasDecimal, hasQuotient } from '../algebra/trees.js';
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
  const tree = readings.text?.tree;
  if (tree) return hasQuotient(tree) || !hasDecimal(tree) ? asFraction : asDecimal;
  const typed = Object.values(readings).flatMap((reading) => reading.items ?? (reading.numerator ? [reading] : []));
  const fractions = typed.filter(hasBar);
  if (!fractions.length) return asDecimal;
  if (typed.every((reading) => hasBar(reading) || isWhole(reading.value))) return asFraction;
  return (value) => (fractions.some((reading) => reading.value.equals(value)) ? asFraction(value) : asDecimal(value));
}

function asOnThePage(reading) {
  const { mantissa, exponent } = reading.scientific ?? {};
  return mantissa ? product([asDecimal(mantissa), power('10', String(exponent))]) : asTyped(reading);
}

function rewriteTyped(readings, write, showsClocks) {
  const rewritten = numbersAmong(readings).map(([, reading]) =>
    reading.clock && !showsClocks
      ? units.clockLine(reading.clock, write)
      : chain(asOnThePage(reading), write(reading.value)),
  );
  const lines = [...new Set(rewritten)].filter((line) => line.includes('='));
  return lines.length ? [{ text: "On commence par simplifier l'écriture des données.", lines }] : [];
}

/** The problem so far, as markup, from what `readInput` gave. */
export function statement(toolId, { mode, readings }) {
  if (mode.id === 'written') return '';
  const shown = Object.fromEntries(numbersAmong(readings).map(([name, reading]) => [name, asTyped(reading)]));
  return WORDINGS[toolId].problem(shown, mode.id, readings);
}

function adviceFor(toolId, modeId, method) {
  const { advice } = WORDINGS[toolId];
  return { ...advice, ...advice[modeId], ...advice[method] };
}

/** What the robot says before Calculate, as `{ mood, text }`, given the input as read and the errors on show. */
export function prompt(toolId, { mode, readings }, errors) {
  const { hint } = adviceFor(toolId, mode.id);
  const [refusal] = Object.values(errors);
  const warning = refusal ? (WARNINGS[refusal.error] ?? hint) : WORDINGS[toolId].doubt?.(readings);
  return warning ? { mood: 'warning', text: warning } : { mood: 'thinking', text: hint };
}

/**
 * A solution in words: `{ results, idea, steps, further, trap }`, where `further` are steps past the conclusion. With a
 * `gradeCode`, what only a later grade teaches is left out.
 */
export function explain(toolId, solution, gradeCode) {
  const { rules, results, rewritesInput, showsClocks } = WORDINGS[toolId];
  const { idea, trap } = adviceFor(toolId, solution.mode, solution.method);
  const write = writerFor(solution.readings);
  const isTaught = ({ grade }) => isTaughtBy(gradeCode, grade);
  const worded = (isFurther) =>
    solution.steps
      .filter((step) => Boolean(step.isFurther) === isFurther)
      .map((step) => ({ rule: step.rule, lines: [], ...rules[step.rule](step, write) }))
      .filter(isTaught);
  const opening = rewritesInput ? [] : rewriteTyped(solution.readings, write, showsClocks);
  return {
    results: results(solution, write).filter(isTaught),
    idea,
    steps: [...opening, ...worded(false)],
    further: worded(true),
    trap,
  };
}
