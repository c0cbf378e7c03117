// Chooses each question's versions among its candidates: varied, and with keys that no tactic finds more than by chance.
import { createHash } from 'node:crypto';
import { seededRandom } from '../../../src/domain/random.js';
import { choicesOf, drawableOf, questionsOf } from '../walk.js';
import { candidatesOf, identityOf, sameText } from './candidates.js';
import { versionCounts } from './counts.js';
import { guessChances, TACTICS } from './guessing.js';

const CANDIDATES_FOR_EACH = 4;
const COSTS = { sameCase: 20, sameTemplate: 10, sameKey: 6, sameValue: 0.3, sameMistake: 0.05, chapter: 0.6 };

const count = (items, test) => items.filter(test).length;

/** Every three of a candidate's wrong choices that include the first, which is the classic mistake. */
function optionsOf({ draw, prompt, right, wrong: [first, ...others] }) {
  return others.flatMap((second, index) =>
    others.slice(index + 1).map((third) => {
      const wrong = [first, second, third];
      const chances = guessChances(choicesOf({ right, wrong }));
      return { draw: { ...draw, wrong: wrong.map(({ place }) => place) }, prompt, right, chances };
    }),
  );
}

/** How far each tactic is above chance over some versions, each counting for `weight`. */
function addExcess(excess, { chances }, weight = 1) {
  return Object.fromEntries(
    Object.entries(chances).map(([tactic, chance]) => [tactic, (excess[tactic] ?? 0) + weight * (chance - 0.25)]),
  );
}

const imbalance = (excess) =>
  Object.entries(excess).reduce((total, [tactic, value]) => total + (tactic in TACTICS ? 1 : 0.4) * value ** 2, 0);

function repetition({ draw, right }, taken) {
  const siblings = taken.flatMap((other) => (other.draw?.template === draw.template ? other.draw : []));
  const shared = (other) =>
    COSTS.sameTemplate +
    COSTS.sameCase * (other.case === draw.case) +
    COSTS.sameValue * count(Object.entries(draw.drawn), ([name, value]) => other.drawn[name] === value) +
    COSTS.sameMistake * count(draw.wrong, (place) => other.wrong.includes(place));
  const sameKeys = count(taken, (other) => sameText(other.right, right));
  return siblings.reduce((total, other) => total + shared(other), COSTS.sameKey * sameKeys);
}

function prepare(source, { quiz, question }, kept) {
  const id = `${quiz}.${question.id}`;
  const draws = { ...kept[id] };
  const { most } = versionCounts(source, { quiz, question });
  const taken = drawableOf(question)
    .filter(({ version }) => version === 1 || draws[version])
    .map((version) => ({ ...version, draw: draws[version.version], chances: guessChances(choicesOf(version)) }));
  const refusals = new Map();
  const note = (cause) => refusals.set(cause, (refusals.get(cause) ?? 0) + 1);
  const random = seededRandom(createHash('sha1').update(`${source.id}.${id}`).digest().readUInt32BE());
  const wanted = CANDIDATES_FOR_EACH * (most - taken.length);
  const entry = { id, question, most, draws, taken, refusals, options: [] };
  try {
    const candidates = question.templates.flatMap((template, place) =>
      wanted > 0 ? candidatesOf(template, place, Math.max(16, wanted / question.templates.length), random, note) : [],
    );
    return { ...entry, options: candidates.flatMap(optionsOf) };
  } catch (error) {
    return { ...entry, error };
  }
}

function isNew(option, { question, draws, taken }) {
  const { drawing, figure } = question.templates[option.draw.template];
  const repeats = (other) => sameText(other.prompt, option.prompt) && sameText(other.right, option.right);
  return (
    !Object.values(draws).some((draw) => identityOf(draw) === identityOf(option.draw)) &&
    (drawing || figure || !taken.some(repeats))
  );
}

/** Completes the `kept` draws. Returns for each question `{ id, draws, most, taken, refusals, error }`. */
export function drawChapter(source, kept) {
  const entries = questionsOf(source).map((each) => prepare(source, each, kept));
  let overall = {};
  for (const { taken, most } of entries) for (const version of taken) overall = addExcess(overall, version, 1 / most);

  // Questions take turns, so that those with room to choose make up for those without.
  const progress = ({ taken, most }) => taken.length / most;
  for (let open = entries; open.length;) {
    const [entry] = open.toSorted((a, b) => progress(a) - progress(b));
    const own = entry.taken.reduce((excess, version) => addExcess(excess, version), {});
    const costOf = (option) =>
      repetition(option, entry.taken) +
      imbalance(addExcess(own, option)) / 4 +
      COSTS.chapter * entry.most * imbalance(addExcess(overall, option, 1 / entry.most));
    const [best] = entry.options
      .filter((option) => progress(entry) < 1 && isNew(option, entry))
      .map((option) => ({ ...option, cost: costOf(option) }))
      .sort((a, b) => a.cost - b.cost);
    if (best) {
      entry.taken.push(best);
      entry.draws[Math.max(1, ...Object.keys(entry.draws).map(Number)) + 1] = best.draw;
      overall = addExcess(overall, best, 1 / entry.most);
    } else open = open.filter((other) => other !== entry);
  }
  return entries;
}
