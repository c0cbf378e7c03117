import { addDays } from 'date-fns/addDays';
import { startOfDay } from 'date-fns/startOfDay';
import { groupBy } from '../groupBy.js';

/** How many days a missed section waits: after the miss, then after each day on which it was got right. */
const GAPS = [1, 3, 7];

/**
 * @typedef {object} Standing Where a pupil stands on a lesson section. One that is not seen has none.
 * @property {string} sectionId
 * @property {'review' | 'known'} state The fields below are for a section to review.
 * @property {number} rightDays On how many separate days it was got right since its last miss.
 * @property {number} day The start of the last of those days, or of the day of the miss.
 * @property {number} dueAt The start of the day on which it comes back.
 * @property {string[]} missedIds The questions that were missed, the next one to ask first.
 * @property {string} [exerciseId] The exercise that was missed.
 */

export const dayOf = (time) => startOfDay(time).getTime();

const KNOWN = { state: 'known' };

function learn(standing, { at, outcome, questionId, exerciseId }) {
  const missedIds = standing?.missedIds ?? [];
  const others = missedIds.filter((id) => id !== questionId);
  if (outcome === 'missed' || (outcome === 'helped' && !standing)) {
    const missed = questionId ? [questionId, ...others] : others;
    return { state: 'review', rightDays: 0, day: dayOf(at), missedIds: missed, exerciseId };
  }
  if (outcome === 'helped') return standing;
  if (standing?.state !== 'review') return KNOWN;

  const rightDays = standing.rightDays + Number(dayOf(at) > standing.day);
  if (rightDays === GAPS.length) return KNOWN;
  const rotated = missedIds.includes(questionId) ? [...others, questionId] : others;
  return { ...standing, rightDays, day: dayOf(at), missedIds: rotated };
}

/** @returns {Map<string, Standing>} by section id, from evidence that is in order. */
export function standingsOf(evidence) {
  const standings = new Map();
  for (const [sectionId, shown] of groupBy(evidence, (each) => each.sectionId)) {
    const standing = { sectionId, ...shown.reduce(learn, undefined) };
    if (standing.state === 'review') standing.dueAt = addDays(standing.day, GAPS[standing.rightDays]).getTime();
    standings.set(sectionId, standing);
  }
  return standings;
}
