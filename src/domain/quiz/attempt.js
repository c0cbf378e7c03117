import { integerBetween, randomId, seededRandom, shuffled } from '../random.js';

export const BLANK = -1;

export const isChapterQuiz = ({ maxScore }) => maxScore === 20;

export const maxScoreOf = (quiz) => (quiz.kind === 'chapter20' ? 20 : 10);

export const startAttempt = (quiz, now, random) => ({
  id: randomId(random),
  quizId: quiz.id,
  revision: quiz.revision,
  seed: integerBetween(random, 0, 2 ** 30),
  score: 0,
  maxScore: maxScoreOf(quiz),
  answers: quiz.questionIds.map(() => BLANK),
  startedAt: new Date(now).toISOString(),
  finishedAt: null,
  status: 'in_progress',
});

/** The order in which this attempt shows the choices of its question `index`, as indices into the content. */
export const choiceOrder = (attempt, index) => shuffled(seededRandom(attempt.seed + index * 7919), [0, 1, 2, 3]);

/** A practice answer is final; a chapter quiz answer may change. */
export function withAnswer(attempt, index, choice) {
  if (!isChapterQuiz(attempt) && attempt.answers[index] !== BLANK) return attempt;
  return { ...attempt, answers: attempt.answers.map((answer, at) => (at === index ? choice : answer)) };
}

export const scoreOf = (quiz, questions, answers) =>
  questions.reduce(
    (sum, { correctIndex }, index) => sum + (answers[index] === correctIndex ? (quiz.points[index] ?? 1) : 0),
    0,
  );

/** Whole seconds left on the wall clock, between zero and the limit whatever the clock does. */
export const secondsLeft = (startedAt, limit, now) =>
  Math.min(limit, Math.max(0, Math.ceil(limit - (now - startedAt) / 1000)));

/** The lesson section where most points were lost, or undefined if none was. */
export function weakestSectionId(quiz, questions, answers) {
  const lost = new Map();
  questions.forEach(({ sectionId, correctIndex }, index) => {
    if (answers[index] !== correctIndex) lost.set(sectionId, (lost.get(sectionId) ?? 0) + (quiz.points[index] ?? 1));
  });
  return [...lost].find(([, points]) => points === Math.max(...lost.values()))?.[0];
}
