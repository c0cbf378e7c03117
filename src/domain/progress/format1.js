import { FORMAT_1_QUIZZES } from './format1Quizzes.js';

const namesByQuiz = new Map(Object.entries(FORMAT_1_QUIZZES));

/** An attempt of format 1, sound or not, in today's shape. All that it asked is now version 1 of its question. */
export function migrateAttempt(stored, rank) {
  const attempt = { ...stored };
  delete attempt.revision;
  const seenAt = attempt.finishedAt ?? attempt.startedAt;
  return {
    ...attempt,
    kind: attempt.maxScore === 20 ? 'chapter20' : 'practice10',
    asked: (namesByQuiz.get(attempt.quizId)?.split(' ') ?? []).map((name) => [name, 1]),
    rank,
    seenAt,
    elapsedMs: Math.max(0, Date.parse(seenAt) - Date.parse(attempt.startedAt)),
  };
}
