import { createHash } from 'node:crypto';
import { signsOf } from './keypad.js';

const digest = (text) => createHash('sha1').update(text).digest('hex');
const sortKey = (text) => text.replace(/^(oui|vraie?)\b/i, ' ');

/** In an order that says nothing of the key: alphabetical, or for a ranking shuffled. */
function optionsOf({ right, order, typical }) {
  if (!order) {
    const options = [
      ...[right].flat().map((text) => ({ text })),
      ...typical.map(({ answer, mistake }) => ({ text: answer, mistake })),
    ];
    return options.sort((a, b) => sortKey(a.text).localeCompare(sortKey(b.text), 'fr', { numeric: true }));
  }
  for (let salt = 0; ; salt += 1) {
    const places = [...order.keys()].sort((a, b) =>
      digest(`${salt}${a}${order}`).localeCompare(digest(`${salt}${b}${order}`)),
    );
    if (places.some((place, index) => index && Math.abs(place - places[index - 1]) > 1))
      return places.map((place) => ({ text: order[place] }));
  }
}

function wayToAnswer(part, exercise, source) {
  const { expected, right, order, criteria } = part;
  if (criteria) return { criteria };
  if (expected) return { expected, signs: signsOf(part, exercise, source) };
  const options = optionsOf(part);
  const key = (order ?? [right].flat()).map((wanted) => options.findIndex(({ text }) => text === wanted));
  return { options, key, mode: order ? 'order' : Array.isArray(right) ? 'several' : 'one' };
}

/**
 * @typedef {object} Part One thing that an exercise asks. It has `expected`, `options` or `criteria`.
 * @property {string} id
 * @property {string} [letter] That of its question in the statement.
 * @property {string} [ask] What it asks, where the statement asks more than this.
 * @property {string} answer
 * @property {string} nudge
 * @property {string} sectionId
 * @property {import('../../../src/domain/answers/field.js').Expected} [expected] With the `signs` of its keypad.
 * @property {{ text: string, mistake?: string }[]} [options] With `key`, their right indices, and `mode`: one, several or order.
 * @property {string[]} [criteria] What a good proof or drawing holds.
 */

/** @returns {Part[]} */
export const compileParts = (exercise, source) =>
  exercise.parts.map((part) => ({
    id: part.id,
    letter: part.letter,
    ask: part.ask,
    answer: part.answer,
    nudge: part.nudge,
    sectionId: `${source.id}.lesson.${part.section}`,
    ...wayToAnswer(part, exercise, source),
  }));
