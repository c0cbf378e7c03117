import { choicesOf, drawableOf } from '../walk.js';
import { mean, median } from './arithmetic.js';

/** How a version looks: its length, its signs and commas, and its smallest and largest numbers. */
function traitsOf(version) {
  const text = [version.prompt, version.explanation, ...choicesOf(version)].join(' ');
  const sizes = (text.match(/\d+(?: \d{3})*/g) ?? ['0']).map((digits) =>
    Math.log(1 + Number(digits.replaceAll(' ', ''))),
  );
  const countOf = (pattern) => text.split(pattern).length;
  return [text.length, countOf(/-/), countOf(/\d,\d/), countOf(/\b[01]\b/), Math.min(...sizes), Math.max(...sizes)];
}

/** A question's drawn versions, from the one least like the others to the most ordinary. */
export function oddestFirst(question) {
  const versions = drawableOf(question).filter(({ version }) => version > 1);
  const traits = versions.map(traitsOf);
  const oddness = (own) =>
    mean(
      own.map((value, index) => {
        const all = traits.map((other) => other[index]);
        return Math.abs(value - median(all)) / (Math.max(...all) - Math.min(...all) || 1);
      }),
    );
  return versions
    .map((version, index) => ({ ...version, oddness: oddness(traits[index]) }))
    .sort((a, b) => b.oddness - a.oddness);
}
