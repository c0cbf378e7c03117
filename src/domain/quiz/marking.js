import { itemsOf } from './attempt.js';

/**
 * @typedef {object} MarkedItem One question of an attempt, with its key.
 * @property {string} id
 * @property {number} version
 * @property {string} sectionId
 * @property {number} points
 * @property {number} correctIndex
 * @property {number} answer
 * @property {boolean} isRight
 */

/** @returns {MarkedItem[]} those items of an attempt that `questions`, its chapter's index, still holds. */
export const markItems = (attempt, questions) =>
  itemsOf(attempt).flatMap(({ id, version, answer }) => {
    const question = questions.get(id);
    const correctIndex = question?.keys[version];
    if (correctIndex === undefined) return [];
    const points = question.quizId === attempt.quizId ? question.points : 1;
    return {
      id,
      version,
      answer,
      correctIndex,
      points,
      sectionId: question.sectionId,
      isRight: answer === correctIndex,
    };
  });
