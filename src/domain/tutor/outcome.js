import { isChapterQuiz, isPass, isReview } from '../quiz/attempt.js';

/** 7/10 or 14/20. */
export const isGood = ({ score, maxScore }) => 10 * score >= 7 * maxScore;

/** Whether a finished attempt is worth a celebration: it holds the `best` score, and is good or completes the chapter. */
export const isProgress = (attempt, best) =>
  !isReview(attempt) &&
  (isGood(attempt) || isPass(attempt)) &&
  (!best || attempt.score > best.best || best.achievedAt === attempt.finishedAt);

/**
 * Where a result leads: `{ to: 'chapterQuiz' }`, `{ to: 'section', section }`, `{ to: 'nextChapter' }`, or nowhere after
 * a faultless review. The section is the earliest that was missed, since the later ones build on it.
 */
export function wayOn(attempt, items, sections) {
  if (!isChapterQuiz(attempt) && !isReview(attempt) && isGood(attempt)) return { to: 'chapterQuiz' };
  const section = sections.find(({ id }) => items.some(({ sectionId, isRight }) => sectionId === id && !isRight));
  if (section) return { to: 'section', section };
  return { to: isReview(attempt) ? null : 'nextChapter' };
}
