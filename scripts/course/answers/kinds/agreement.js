// What the kinds of check share. A kind takes (source, context) and returns { computed, judge, restates, opinion }:
// `computed` says what it found, and `judge(choice)` gives { agrees, read }, with how the choice was read.
import { isCompound, scaleOf, valueTreeOf } from '../choice.js';
import { evaluate } from '../maths/evaluate.js';
import { roundTo } from '../maths/numbers.js';
import { finiteSet, isSet } from '../maths/sets.js';
import { isCondition, lettersOf } from '../maths/tree.js';
import { mapNumbers, sameValue, showValue } from '../maths/values.js';

export const NO_NUMBER = { agrees: false, read: 'no number' };

const skeleton = (latex) => latex.replace(/[ {}]|\\(?=e(?![a-z]))/g, '');

/** Whether two pieces of tidy LaTeX are the same writing. */
export const sameWriting = (a, b) => skeleton(a) === skeleton(b);

/** Whether the LaTeX is just what the choice displays, with no conversion of unit left to do. */
export function copiesChoice(latex, { main }, { unit }) {
  if (!main.length || (unit && main.some((item) => scaleOf(item, unit) !== 1))) return false;
  const members = main.map((item) => item.member + (item.unit?.name === '%' && !unit ? '%' : '')).join(';');
  return [members, `(${members})`, `\\{${members}\\}`, `${members}°`].some((writing) => sameWriting(latex, writing));
}

/** The expected value, rounded in the unit of the choice when the check asks for it. */
export function roundedFor(expected, items, { round, unit }) {
  if (round === undefined) return expected;
  return mapNumbers(expected, (number, position) => {
    const scale = scaleOf((unit && isCompound(items) ? items.at(-1) : items[position]) ?? items[0], unit);
    return roundTo(number / scale, round) * scale;
  });
}

/** Judges a choice against a value without letters. */
export function judgeValue(expected, choice, context) {
  const items = Array.isArray(expected) && choice.items.length === expected.length ? choice.items : choice.main;
  if (!items.length) return NO_NUMBER;
  const tree = valueTreeOf(items, context);
  if (isCondition(tree)) return { agrees: false, read: 'a condition' };
  if (lettersOf(tree).length) return { agrees: false, read: `an expression in ${lettersOf(tree).join(', ')}` };
  const value = evaluate(tree);
  const isListed = isSet(expected) && [value].flat().every((item) => typeof item === 'number');
  const agrees = sameValue(roundedFor(expected, items, context), isListed ? finiteSet([value].flat()) : value);
  return { agrees, read: showValue(value) };
}
