import { isCompleted, placeOf } from '../progress/selectors.js';
import { isFinished, isReview } from '../quiz/attempt.js';
import { isGood } from './outcome.js';
import { POINTS_A_REVIEW, questionsToReview } from './review.js';

/**
 * @typedef {object} Proposal The one thing that Théo proposes on Home.
 * @property {'review' | 'exercise' | 'reread' | 'lesson' | 'practice' | 'chapterQuiz'} kind
 * @property {string} chapterId
 * @property {string[]} [sectionIds] The sections that he names.
 * @property {string[]} [questionIds] For a review.
 * @property {string} [exerciseId] For a point that no question asks about.
 */

function whatIsDue({ points }, { questions }, today) {
  const due = points.filter(({ dueAt }) => dueAt <= today);
  const askable = due.filter((point) => questionsToReview([point], questions).length).slice(0, POINTS_A_REVIEW);
  if (askable.length) {
    const sectionIds = askable.map(({ sectionId }) => sectionId);
    return { kind: 'review', sectionIds, questionIds: questionsToReview(askable, questions) };
  }
  return due[0] && { kind: 'exercise', sectionIds: [due[0].sectionId], exerciseId: due[0].exerciseId };
}

function nextInChapter({ attempts, points }, { sections }, place) {
  const last = attempts.findLast((attempt) => isFinished(attempt) && !isReview(attempt));
  const missed = points.find(({ rightDays }) => rightDays === 0);
  if (last)
    return missed && !isGood(last) ? { kind: 'reread', sectionIds: [missed.sectionId] } : { kind: 'chapterQuiz' };
  const isMidLesson = sections.slice(0, -1).some(({ id }) => id === place?.sectionId);
  return isMidLesson ? { kind: 'lesson', sectionIds: [place.sectionId] } : { kind: 'practice' };
}

const UNTOUCHED = { attempts: [], points: [] };

/**
 * Points that are due come first, and else the next step in a chapter that is not completed. Either way, the chapter
 * last worked on is preferred.
 * @returns {Proposal | undefined}
 */
export function nextThing({ state, memory, outlineOf, today }) {
  const visits = [
    ...[...memory].map(([id, { workedAt }]) => [id, workedAt]),
    ...state.places.map(({ chapterId, readAt }) => [chapterId, Date.parse(readAt)]),
  ].filter(([id, at]) => at && outlineOf(id));
  const chapterIds = visits.sort(([, a], [, b]) => b - a).map(([id]) => id);
  const workOn = (id) => memory.get(id) ?? UNTOUCHED;

  for (const chapterId of chapterIds) {
    const due = whatIsDue(workOn(chapterId), outlineOf(chapterId), today);
    if (due) return { chapterId, ...due };
  }
  const chapterId = chapterIds.find((id) => !isCompleted(state, id));
  return (
    chapterId && { chapterId, ...nextInChapter(workOn(chapterId), outlineOf(chapterId), placeOf(state, chapterId)) }
  );
}

/** Every point to review, those that come back soonest first. */
export const allPoints = (memory) =>
  [...memory.values()].flatMap(({ points }) => points).sort((a, b) => a.dueAt - b.dueAt);

/** The points that were got right today, and will come back. */
export const pointsWonOn = (today, memory) =>
  allPoints(memory).filter(({ rightDays, day }) => rightDays > 0 && day === today);
