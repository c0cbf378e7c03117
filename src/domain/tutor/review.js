// The short practice run behind « À revoir », « Refaire mes erreurs » and « Essaie ». It stays within one chapter.
import { chapterIdOf, practiceQuizId } from '../../config/course.js';

export const POINTS_A_REVIEW = 5;
const QUESTIONS_A_TRY = 3;

/** A review run on these questions, in the shape of a quiz. */
export const reviewOf = (questionIds) => ({ id: chapterIdOf(questionIds[0]), kind: 'review', questionIds });

/** The ids of the questions that try out a section. The chapter quiz's, which are harder, serve only if no other does. */
export function questionsToTry(sectionId, questions) {
  const all = [...questions.values()].filter((question) => question.sectionId === sectionId);
  const practice = all.filter(({ quizId }) => quizId === practiceQuizId(chapterIdOf(sectionId)));
  return (practice.length ? practice : all).slice(0, QUESTIONS_A_TRY).map(({ id }) => id);
}

/** One question for each point that has any, a missed one if possible; then the other missed ones, while there is room. */
export function questionsToReview(points, questions) {
  const firsts = points.flatMap(
    ({ sectionId, missedIds }) => missedIds[0] ?? questionsToTry(sectionId, questions)[0] ?? [],
  );
  return [...firsts, ...points.flatMap(({ missedIds }) => missedIds.slice(1))].slice(0, POINTS_A_REVIEW);
}
