// What a pupil scores from the four choices alone, without reading the prompt.
import { distance } from 'fastest-levenshtein';
import memoize from 'memoize';
import { parseMarkup, spansOf } from '../../../src/domain/text/markup.js';
import { numberOf } from '../answers/index.js';
import { choicesOf, drawableOf } from '../walk.js';
import { mean } from './arithmetic.js';

/** About what a pupil sees, one character for each symbol. */
const shown = memoize((choice) =>
  spansOf(parseMarkup(choice))
    .map(({ kind, value }) =>
      kind === 'formula'
        ? value
            .replace(/\\(left|right|text|mathrm)\b/g, '')
            .replace(/\\([a-zA-Z])[a-zA-Z]*/g, (_, initial) => initial.toUpperCase())
            .replace(/\\,|[{}\s^_\\]/g, '')
        : value,
    )
    .join(''),
);

/** The chance of taking the first choice, for a pupil who takes any of those with the best score. */
function chanceOfFirst(scores) {
  const best = Math.max(...scores);
  const isBest = (score) => score === best || Math.abs(best - score) < 1e-9 * Math.abs(best);
  return isBest(scores[0]) ? 1 / scores.filter(isBest).length : 0;
}

const likeness = (a, b) => 1 - distance(a, b) / Math.max(a.length, b.length, 1);
const negated = (scores) => scores.map((score) => -score);

/** The tactics that the course check limits. */
export const TACTICS = {
  central: 'a middle value, or else the choice most like the others',
  odd: 'an extreme value, or else the choice least like the others',
  longest: 'the longest choice',
  shortest: 'the shortest choice',
};

/** Each tactic's chance of finding the key, which is the first of `choices`. */
export function guessChances(choices) {
  const texts = choices.map(shown);
  const lengths = texts.map((text) => text.length);
  const numbers = choices.map(numberOf);
  const alike = texts.map((text) => texts.reduce((total, other) => total + likeness(text, other), 0));
  const isNumeric = numbers.every(Number.isFinite) && new Set(numbers).size > 2;
  const central = isNumeric ? numbers.map((n) => Number(n > Math.min(...numbers) && n < Math.max(...numbers))) : alike;
  return {
    central: chanceOfFirst(central),
    odd: chanceOfFirst(negated(central)),
    longest: chanceOfFirst(lengths),
    shortest: chanceOfFirst(negated(lengths)),
    alike: chanceOfFirst(alike),
    largest: isNumeric ? chanceOfFirst(numbers) : 0.25,
    smallest: isNumeric ? chanceOfFirst(negated(numbers)) : 0.25,
  };
}

/** Each tactic's chance over the versions of a question that can be drawn. */
export function questionChances(question) {
  const all = drawableOf(question).map((version) => guessChances(choicesOf(version)));
  return Object.fromEntries(Object.keys(TACTICS).map((tactic) => [tactic, mean(all.map((each) => each[tactic]))]));
}
