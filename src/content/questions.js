import { chapterIdOf, chapterQuizId } from '../config/course';
import { isRunning } from '../domain/quiz/attempt';
import { markItems } from '../domain/quiz/marking';
import { readQuestionIndex } from '../domain/quiz/questionIndex';
import { createRecent } from '../domain/recent';
import { createMemory } from '../domain/tutor/memory';
import { findChapter } from './catalogue';
import indexes from './generated/questions.json';

const known = createRecent(Infinity);

/** A chapter's `sections` and the index of its `questions`, or undefined for an unknown id. It loads nothing. */
export function outlineOf(chapterId) {
  const chapter = findChapter(chapterId);
  if (chapter?.id !== chapterId) return undefined;
  return known(chapterId, () => ({
    sections: chapter.sections,
    questions: readQuestionIndex(chapterId, indexes[chapterId]),
  }));
}

export const findSection = (sectionId) => findChapter(sectionId).sections.find(({ id }) => id === sectionId);

/** What `useStartQuiz` needs of a practice quiz or a chapter quiz. */
export function findQuiz(id) {
  const chapterId = chapterIdOf(id);
  const questions = [...outlineOf(chapterId).questions.values()].filter(({ quizId }) => quizId === id);
  const kind = id === chapterQuizId(chapterId) ? 'chapter20' : 'practice10';
  return { id, kind, questionIds: questions.map((question) => question.id) };
}

/** The marked items of an attempt, or undefined if this course lacks any of them. */
export function markedItemsOf(attempt) {
  const outline = outlineOf(chapterIdOf(attempt.quizId));
  const items = outline ? markItems(attempt, outline.questions) : [];
  return items.length && items.length === attempt.asked.length ? items : undefined;
}

/** A selector: the running attempt at a quiz, if this course can go on with it. */
export const resumableOf = (state, quizId) =>
  state.attempts.findLast((attempt) => attempt.quizId === quizId && isRunning(attempt) && markedItemsOf(attempt));

/** A selector: what Théo remembers, by chapter id. */
export const memoryOf = createMemory(outlineOf);
