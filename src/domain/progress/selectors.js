const DEFAULT_SETTINGS = { preferredGrade: null, lastGrade: null, audioEnabled: true, hapticsEnabled: true };

export const settingOf = (state, name) =>
  state.settings.find((item) => item.name === name)?.value ?? DEFAULT_SETTINGS[name];

/** False while a collection could not be read: what it seems to lack may be on the device. */
export const isRead = (state, name) => !state.unread.includes(name);

/** A quiz attempt or a review run. */
export function attemptOf(state, id) {
  const isIt = (attempt) => attempt.id === id;
  return state.attempts.findLast(isIt) ?? state.reviews.findLast(isIt);
}

export const bestOf = (state, quizId) => state.bestScores.find((item) => item.quizId === quizId);

export const isCompleted = (state, chapterId) =>
  state.chapters.some((item) => item.chapterId === chapterId && item.completed);

export function completedCount(state, chapterIds) {
  const wanted = new Set(chapterIds);
  return state.chapters.filter(({ chapterId, completed }) => completed && wanted.has(chapterId)).length;
}

export const isFavourite = (state, targetId) => state.favourites.some((item) => item.targetId === targetId);

export const recordOf = (state, gradeCode) => state.records.find((item) => item.gradeCode === gradeCode);

export const partResultOf = (state, exerciseId, partId) =>
  state.exercises.find((item) => item.exerciseId === exerciseId && item.partId === partId);

export const placeOf = (state, chapterId) => state.places.find((item) => item.chapterId === chapterId);
