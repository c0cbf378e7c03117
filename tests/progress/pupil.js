import { createProgress } from '../../src/domain/progress/progress.js';

const paperOf = (quizId) =>
  Array.from({ length: 10 }, (_, index) => ({
    id: `${quizId}.q${index}`,
    version: 1,
    correctIndex: 0,
    points: quizId.endsWith('.test') ? 2 : 1,
  }));

/** The app's progress on this storage, not yet opened, with the troubles that it reports. The first choice is right. */
export function createApp(storage, { random = Math.random, clock = { now: Date.UTC(2027, 0, 6) } } = {}) {
  const troubles = [];
  const progress = createProgress({
    storage,
    random,
    now: () => clock.now,
    onTrouble: (trouble) => troubles.push(trouble),
  });
  const start = (id) =>
    progress.startQuiz({ id, kind: id.endsWith('.test') ? 'chapter20' : 'practice10' }, paperOf(id));
  const handIn = (id, quizId) => progress.finishQuiz(id, paperOf(quizId));
  return {
    ...progress,
    troubles,
    clock,
    start,
    handIn,
    takeQuiz(quizId, rightCount) {
      const id = start(quizId);
      for (let index = 0; index < rightCount; index += 1) progress.answer(id, index, 0);
      return handIn(id, quizId);
    },
    play: (points, bestStreak = 1) =>
      progress.saveRun({ gradeCode: '6e', points, correct: 1, bestStreak, durationMs: 1000 }),
  };
}

export async function launch(storage, options) {
  const app = createApp(storage, options);
  await app.openHome();
  await app.openAll();
  return app;
}
