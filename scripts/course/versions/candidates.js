// Finds the draws of a question's templates that give a version fit to be set.
import { integerBetween, oneOf } from '../../../src/domain/random.js';
import { haveOneValue } from '../answers/index.js';
import { stemOf, valuesOf, wrongChoiceOf } from './template.js';
import { Unfit } from './writing.js';

const TRIES = 30_000;

export const sameText = (a, b) => a.replace(/[\s$]/g, '') === b.replace(/[\s$]/g, '');

/** Draws that differ only in words, such as a first name, are one version. */
export const identityOf = (draw) =>
  JSON.stringify([
    draw.template,
    draw.case,
    Object.values(draw.drawn).filter((value) => !/^\p{L}{2}[\p{L} '’-]*$/u.test(value)),
  ]);

function unlessUnfit(action, note) {
  try {
    return [action()];
  } catch (error) {
    if (!(error instanceof Unfit)) throw error;
    note(error.message);
    return [];
  }
}

/** A draw with its key and the wrong choices that it may show. One that two mistakes lead to could name neither. */
export function candidateOf(template, draw, note = () => {}) {
  const values = valuesOf(template, draw);
  const { prompt, right, check } = stemOf(template, values);
  const wrong = template.wrong.flatMap((each, place) =>
    unlessUnfit(
      () => ({ place, ...wrongChoiceOf(each, values) }),
      (cause) => note(`wrong choice ${place + 1}: ${cause}`),
    ),
  );
  const isAboutWriting = ['form', 'statement', 'claims'].some((kind) => check?.[kind]);
  const isKey = ({ choice }) => sameText(choice, right) || (!isAboutWriting && haveOneValue(choice, right));
  if (wrong.some(isKey)) throw new Unfit(`wrong choice ${wrong.find(isKey).place + 1} gives the key`);
  const collide = (a, b) => sameText(a, b) || (!isAboutWriting && !check?.test && haveOneValue(a, b));
  const usable = wrong.filter((each) => !wrong.some((other) => other !== each && collide(each.choice, other.choice)));
  if (usable.length < 3) throw new Unfit('fewer than three different wrong choices');
  return { draw, prompt, right, wrong: usable };
}

/** Up to `wanted` candidates of one template, spread evenly over its cases. `note` hears why draws are refused. */
export function candidatesOf(template, place, wanted, random, note) {
  const pools = Object.entries(template.draw);
  const { length: cases } = template.cases;
  const possible = pools.reduce((count, [, pool]) => count * pool.length, cases);
  const found = new Map();
  const tried = new Set();
  const room = Array(cases).fill(Math.ceil(wanted / cases));
  for (let left = Math.min(TRIES, 20 * possible); left > 0 && room.some(Boolean); left -= 1) {
    const row = integerBetween(random, 0, cases - 1);
    const drawn = Object.fromEntries(pools.map(([name, pool]) => [name, oneOf(random, pool)]));
    const draw = { template: place, case: cases > 1 ? row : undefined, drawn };
    if (!room[row] || tried.has(JSON.stringify(draw)) || found.has(identityOf(draw))) continue;
    tried.add(JSON.stringify(draw));
    for (const candidate of unlessUnfit(() => candidateOf(template, draw, note), note)) {
      found.set(identityOf(draw), candidate);
      room[row] -= 1;
    }
  }
  return [...found.values()];
}
