// The answers that the app and the website show are written here, from what the judge expects.
import { fieldOf } from '../../../src/domain/answers/field.js';
import { FAMILIES } from '../../../src/domain/answers/tuples.js';
import { toLatex } from '../../../src/domain/typed/index.js';

const listOf = (texts) => new Intl.ListFormat('fr').format(texts);

/** LaTeX that keeps the capitals of the author's letters, and drops the brackets that `(2/3)x` needs only when typed. */
export const answerToLatex = (tree, { answer }) =>
  toLatex(tree, ({ type, name, operand, start, end }, latex) => {
    if (type === 'letter' && name !== 'e') return answer[start];
    const isCoefficient = type === 'group' && operand.type === 'fraction' && /^ ?[a-z(√π]/i.test(answer.slice(end));
    return isCoefficient ? answerToLatex(operand, { answer }) : latex;
  }).trim();

function typedAnswer(expected) {
  const { tree, kind, answer, form, unit, round, within, also } = fieldOf(expected);
  const formula = (node) => `$${answerToLatex(node, expected)}$${unit ? (unit === '°' ? '' : '\u00a0') + unit : ''}`;
  if (kind === 'solutions' && !tree.items.length) return 'aucune solution';
  const opening =
    also || form === 'primitive' || form in FAMILIES ? 'par exemple ' : within || round !== undefined ? 'environ ' : '';
  if (kind === 'duration') return opening + answer;
  if (kind === 'list') return opening + tree.items.map(formula).join(' ; ');
  return opening + (kind === 'solutions' ? listOf(tree.items.map(formula)) : formula(tree));
}

/** A part's answer, in the course's markup. */
export function shortAnswer({ expected, right, order, criteria }) {
  if (expected) return typedAnswer(expected);
  return criteria ? criteria.join(' ') : (order ?? [right].flat()).join(' ; ');
}

/** All the answers of an exercise, a part to a line. */
export const answersOf = ({ parts }) =>
  parts
    .map(({ letter, ask, answer }) => {
      const marker = letter ? `${letter}.` : parts.length > 1 && '-';
      return [marker, ask, ask && !/([?.]|= ?\$)$/.test(ask) && ':', answer].filter(Boolean).join(' ');
    })
    .join('\n');
