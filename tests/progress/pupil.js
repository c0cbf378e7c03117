import { createProgress } from '../../src/domain/progress/progress.js';

const QUESTIONS = Array.from({ length: 10 }, () => ({ correctIndex: 0 }));

export const quizNamed = (id) => ({
  id,
  revision: 'r1',
  kind: id.endsWith('.test') ? 'chapter20' : 'practice10',
  questionIds: QUESTIONS.map((_, index) => `${id}.q${index}`),
  points: id.endsWith('.test') ? QUESTIONS.map(() => 2) : [],
});

/** The app's progress on this storage, not yet opened, with the troubles that it reports. */
export function createApp(storage, random = Math.random) {
  const troubles = [];
  const progress = createProgress({
    storage,
    random,
    now: () => Date.UTC(2027, 0, 6),
    onTrouble: (trouble) => troubles.push(trouble),
  });
  return {
    ...progress,
    troubles,
    takeQuiz(quizId, rightCount) {
      const quiz = quizNamed(quizId);
      const id = progress.startQuiz(quiz);
      for (let index = 0; index < rightCount; index += 1) progress.answer(id, index, 0);
      return progress.finishQuiz(id, quiz, QUESTIONS);
    },
    play: (points) => progress.saveRun({ gradeCode: '6e', points, correct: 1, bestStreak: 1, durationMs: 1000 }),
  };
}

export async function launch(storage) {
  const app = createApp(storage);
  await app.openHome();
  await app.openAll();
  return app;
}
