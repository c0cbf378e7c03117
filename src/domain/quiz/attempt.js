import { CHAPTER_QUIZ } from '../../config/course.js';
import { integerBetween, randomId, seededRandom, shuffled } from '../random.js';

/**
 * @typedef {object} Attempt One go at a practice quiz, a chapter quiz or a review run, as it is stored.
 * @property {string} id
 * @property {string} quizId For a review run, the id of its chapter.
 * @property {'practice10' | 'chapter20' | 'review'} kind
 * @property {[string, number][]} asked Each question, by what follows `quizId` in its id, and its version.
 * @property {number[]} answers Indices into each version's choices, or `BLANK`.
 * @property {number} rank Orders attempts whatever the clock did.
 * @property {number} seed Gives the order of the choices on screen.
 * @property {number} score
 * @property {number} maxScore
 * @property {'in_progress' | 'finished' | 'abandoned'} status
 * @property {string} startedAt
 * @property {string} seenAt When the clock was last read for it.
 * @property {number} elapsedMs How long it had run by then.
 * @property {string | null} finishedAt
 */

export const BLANK = -1;

/** Of a quiz or an attempt. */
export const isChapterQuiz = ({ kind }) => kind === 'chapter20';

export const isReview = ({ kind }) => kind === 'review';

export const isRunning = (attempt) => attempt?.status === 'in_progress';

export const isFinished = ({ status }) => status === 'finished';

export const isPass = (attempt) => isChapterQuiz(attempt) && attempt.score >= CHAPTER_QUIZ.passMark;

export const maxScoreOf = (quiz, questions) => (isChapterQuiz(quiz) ? CHAPTER_QUIZ.points : questions.length);

/** `drawn` holds the `{ id, version }` of each question. */
export const startAttempt = (quiz, { drawn, rank, now, random }) => ({
  id: randomId(random),
  quizId: quiz.id,
  kind: quiz.kind,
  asked: drawn.map(({ id, version }) => [id.slice(quiz.id.length + 1), version]),
  answers: drawn.map(() => BLANK),
  rank,
  seed: integerBetween(random, 0, 2 ** 30),
  score: 0,
  maxScore: maxScoreOf(quiz, drawn),
  status: 'in_progress',
  startedAt: new Date(now).toISOString(),
  seenAt: new Date(now).toISOString(),
  elapsedMs: 0,
  finishedAt: null,
});

export const answerAt = (attempt, index) => attempt.answers[index] ?? BLANK;

/** What an attempt asked and was answered: `{ id, version, answer }` for each question. */
export const itemsOf = (attempt) =>
  attempt.asked.map(([name, version], index) => ({
    id: `${attempt.quizId}.${name}`,
    version,
    answer: answerAt(attempt, index),
  }));

export const blankCount = (attempt) => itemsOf(attempt).filter(({ answer }) => answer === BLANK).length;

/** Where to go on: the first question without an answer, or else the last. */
export function resumeIndex(attempt) {
  const blank = itemsOf(attempt).findIndex(({ answer }) => answer === BLANK);
  return blank < 0 ? attempt.asked.length - 1 : blank;
}

/** The order in which this attempt shows the choices of its question `index`, as indices into the content. */
export const choiceOrder = (attempt, index) => shuffled(seededRandom(attempt.seed + index * 7919), [0, 1, 2, 3]);

/** An answer is final, except in a chapter quiz. */
export function withAnswer(attempt, index, choice) {
  if (!isChapterQuiz(attempt) && answerAt(attempt, index) !== BLANK) return attempt;
  return { ...attempt, answers: attempt.asked.map((_, at) => (at === index ? choice : answerAt(attempt, at))) };
}

/** `paper` gives the `correctIndex` and the `points` of each question. */
export const scoreOf = (paper, answers) =>
  paper.reduce((sum, { correctIndex, points }, index) => sum + (answers[index] === correctIndex ? points : 0), 0);

export const ranOutOfTime = (attempt) => isChapterQuiz(attempt) && attempt.elapsedMs >= CHAPTER_QUIZ.seconds * 1000;
