/**
 * @typedef {object} Work Where a pupil is in one part of an exercise, during one visit.
 * @property {string} text
 * @property {number[]} picked
 * @property {'asked' | 'nudged' | 'judged' | 'comparing' | 'solved' | 'revealed'} stage
 * @property {import('./verdicts.js').Judgement} [judgement] That of the last answer handed in.
 * @property {boolean} hadHelp A hint, a nudge, the method, or the remark on a wrong answer.
 * @property {'alone' | 'helped' | 'redo'} [outcome]
 */

const HELP_LASTS_MS = 60 * 60 * 1000;

export const isSuccess = (outcome) => outcome === 'alone' || outcome === 'helped';

export const isClosed = ({ stage }) => stage === 'solved' || stage === 'revealed';

/** Leaving and coming back does not undo the help that the stored `result` tells of, until an hour has passed. */
export const startWork = (result, now, hadHint) => ({
  text: '',
  picked: [],
  stage: 'asked',
  hadHelp:
    hadHint || (Boolean(result) && result.outcome !== 'alone' && now - Date.parse(result.doneAt) < HELP_LASTS_MS),
});

export const helped = (work) => ({ ...work, hadHelp: true });

export const nudged = (work) => ({ ...helped(work), stage: 'nudged' });

export const solved = (work) => ({ ...work, stage: 'solved', outcome: work.hadHelp ? 'helped' : 'alone' });

export const givenUp = (work) => ({ ...work, stage: 'revealed', outcome: 'redo' });

/** Looking again at an answer that one had found takes nothing away. */
export const revealed = (work, storedOutcome) =>
  isSuccess(storedOutcome) ? { ...work, stage: 'revealed' } : givenUp(work);

export function judged(work, judgement) {
  if (judgement.verdict === 'right') return solved(work);
  const next = { ...work, stage: 'judged', judgement };
  return judgement.verdict === 'wrong' ? { ...helped(next), outcome: 'redo' } : next;
}

/** A refusal points into the text, so it does not outlive it. */
export const withText = (work, text) => ({
  ...work,
  text,
  stage: work.judgement?.error && work.stage === 'judged' ? 'asked' : work.stage,
});

export function withPick(work, { mode }, index) {
  const others = work.picked.filter((each) => each !== index);
  return {
    ...work,
    picked: mode === 'one' ? [index] : others.length < work.picked.length ? others : [...others, index],
  };
}

/** From the outcomes of an exercise's parts: `redo`, `started`, `helped`, `alone`, or undefined while it is untouched. */
export function standingOf(outcomes) {
  if (outcomes.includes('redo')) return 'redo';
  if (!outcomes.every(isSuccess)) return outcomes.some(isSuccess) ? 'started' : undefined;
  return outcomes.includes('helped') ? 'helped' : 'alone';
}

/** The lines of the statement that a part answers, for when the rest is out of sight. */
export function questionOf({ statement, imageAsset }, { letter, ask }) {
  const [lettered] = (letter && statement.match(new RegExp(`^${letter}\\. .*(\\n\\$\\$.*)*`, 'm'))) || [];
  const isUnderSomething = !letter && !ask && (imageAsset || /(\||```)$/.test(statement));
  const sentences = statement.replace(/```[^]*?```/g, '').match(/^[^|!$\n-].*[.?]$/gm);
  return [lettered, isUnderSomething && sentences?.at(-1), ask && `**${ask}**`].filter(Boolean).join('\n');
}
