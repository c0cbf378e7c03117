const DEFAULT_SETTINGS = { preferredGrade: null, audioEnabled: true, hapticsEnabled: true };

export const settingOf = (state, name) =>
  state.settings.find((item) => item.name === name)?.value ?? DEFAULT_SETTINGS[name];

export const attemptOf = (state, id) => state.attempts.findLast((attempt) => attempt.id === id);

export const openAttemptOf = (state, quizId) =>
  state.attempts.findLast((attempt) => attempt.quizId === quizId && attempt.status === 'in_progress');

export const bestOf = (state, quizId) => state.bestScores.find((item) => item.quizId === quizId);

export const isCompleted = (state, chapterId) =>
  state.chapters.some((item) => item.chapterId === chapterId && item.completed);

export function completedCount(state, chapterIds) {
  const wanted = new Set(chapterIds);
  return state.chapters.filter(({ chapterId, completed }) => completed && wanted.has(chapterId)).length;
}

export const isFavourite = (state, targetId) => state.favourites.some((item) => item.targetId === targetId);

export const recordOf = (state, gradeCode) => state.records.find((item) => item.gradeCode === gradeCode);
