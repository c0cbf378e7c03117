import { BLANK, isChapterQuiz, isFinished } from '../quiz/attempt.js';
import { markItems } from '../quiz/marking.js';

/**
 * @typedef {object} Evidence One thing that a pupil showed about a lesson section.
 * @property {string} sectionId
 * @property {number} at
 * @property {'right' | 'helped' | 'missed'} outcome
 * @property {string} [questionId]
 * @property {string} [exerciseId]
 */

const PART_OUTCOMES = { alone: 'right', helped: 'helped', redo: 'missed' };

// An answer counts once Théo has corrected it: at once, except in a chapter quiz, where a blank is then a miss.
function evidenceOfAttempt(attempt, questions) {
  if (isChapterQuiz(attempt) && !isFinished(attempt)) return [];
  const at = Date.parse(attempt.finishedAt ?? attempt.seenAt);
  return markItems(attempt, questions)
    .filter(({ answer }) => answer !== BLANK || isChapterQuiz(attempt))
    .map(({ id, sectionId, isRight }) => ({ sectionId, at, outcome: isRight ? 'right' : 'missed', questionId: id }));
}

const evidenceOfPart = ({ sectionId, exerciseId, outcome, doneAt }) => ({
  sectionId,
  at: Date.parse(doneAt),
  outcome: PART_OUTCOMES[outcome],
  exerciseId,
});

/** @returns {Evidence[]} from a chapter's attempts and exercise results, the oldest first. */
export const evidenceOf = ({ attempts, parts }, questions) =>
  [...attempts.flatMap((attempt) => evidenceOfAttempt(attempt, questions)), ...parts.map(evidenceOfPart)].sort(
    (a, b) => a.at - b.at,
  );
