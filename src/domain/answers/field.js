import { parseTyped } from '../typed/index.js';
import { variablesOf } from './equality.js';
import { unitTest } from './units.js';

/**
 * @typedef {object} Expected
 * @property {string} answer In the syntax that pupils type.
 * @property {string} [form] See docs/exercises.md.
 * @property {string} [unit]
 * @property {number} [round] How many decimals are asked for.
 * @property {number} [within] How far a reading or a measurement may be off.
 * @property {string[]} [also] Other right answers.
 * @property {{ answer: string, mistake: string }[]} [typical] Wrong answers, with what the robot says to each.
 */

const DURATION = /^\d+ ?(j|h|min) \d/;

function kindOf(tree) {
  if (tree.type === 'relation') return tree.signs[0] === '=' ? 'equation' : 'inequality';
  const kinds = { tuple: 'point', list: 'list', set: 'solutions', measure: 'duration' };
  if (['interval', 'union', 'reals'].includes(tree.type)) return 'intervals';
  return kinds[tree.type] ?? (variablesOf(tree).length ? 'expression' : 'number');
}

/**
 * An Expected, with its `tree`, its `kind`, its `letters`, and the `options` with which a pupil is read.
 * Given one of its other answers, right or wrong, that one takes the place of its own.
 */
export function fieldOf(expected, answer = expected.answer) {
  const duration = (expected.answer.match(DURATION) ?? answer.match(DURATION))?.[1];
  const { tree, error } = parseTyped(answer, { letters: 'x', isUnit: duration && unitTest(duration, '') });
  if (error) throw new Error(`The answer "${answer}" cannot be read: ${error}`);
  const kind = kindOf(tree);
  const letters = variablesOf(tree).join('') + (kind === 'equation' ? 'xyz' : '');
  const unit = expected.unit ?? duration;
  const options = { letters: kind === 'inequality' ? '' : letters, labels: true, isUnit: unitTest(unit, letters) };
  return { ...expected, answer, tree, kind, letters, unit, options };
}
