// Changes to a collection's items. Each is safe to apply twice, and returns the same array when it has nothing to do.
import { CHAPTER_QUIZ, chapterIdOf } from '../../config/course.js';
import { isChapterQuiz } from '../quiz/attempt.js';
import { HISTORY_LIMIT } from './documents.js';

/** Replaces the item whose `field` is `key` by `update(item)`, or adds `update(undefined)`. */
function upsert(items, field, key, update) {
  const found = items.findLast((item) => item[field] === key);
  const next = update(found);
  if (next === found) return items;
  return found ? items.map((item) => (item === found ? next : item)) : [...items, next];
}

const latest = (items) => (items.length > HISTORY_LIMIT ? items.slice(-HISTORY_LIMIT) : items);

function groupBy(items, keyOf) {
  const groups = new Map();
  for (const item of items) {
    if (!groups.has(keyOf(item))) groups.set(keyOf(item), []);
    groups.get(keyOf(item)).push(item);
  }
  return [...groups];
}

/** Hands `apply` the events that an item has not counted yet, and notes their ids on it. */
function applyOnce(items, field, groups, blank, apply) {
  return groups.reduce(
    (current, [key, events]) =>
      upsert(current, field, key, (found) => {
        const item = found ?? { [field]: key, ...blank, appliedIds: [] };
        const applied = new Set(item.appliedIds);
        const fresh = events.filter(({ id }) => !applied.has(id));
        if (!fresh.length) return found;
        return {
          ...item,
          ...apply(item, fresh),
          appliedIds: latest([...item.appliedIds, ...fresh.map(({ id }) => id)]),
        };
      }),
    items,
  );
}

export const putSetting = (name, value) => (items) => upsert(items, 'name', name, () => ({ name, value }));

/** A finished attempt is final. */
export const putAttempt = (attempt) => (items) =>
  latest(upsert(items, 'id', attempt.id, (found) => (found?.status === 'finished' ? found : attempt)));

export const abandonAttempts = (ids) => (items) => {
  const isOpen = ({ id, status }) => status === 'in_progress' && ids.includes(id);
  return items.some(isOpen) ? items.map((item) => (isOpen(item) ? { ...item, status: 'abandoned' } : item)) : items;
};

export const putRun = (run) => (items) => latest(upsert(items, 'id', run.id, (found) => found ?? run));

export const raiseBestScores = (attempts) => (items) =>
  groupBy(attempts, ({ quizId }) => quizId).reduce((current, [quizId, group]) => {
    const top = group.reduce((best, attempt) => (attempt.score > best.score ? attempt : best));
    return upsert(current, 'quizId', quizId, (found) =>
      found?.best >= top.score ? found : { quizId, best: top.score, achievedAt: top.finishedAt ?? top.startedAt },
    );
  }, items);

export const isPass = (attempt) => isChapterQuiz(attempt) && attempt.score >= CHAPTER_QUIZ.passMark;

export const completeChapters = (attempts) => (items) =>
  applyOnce(
    items,
    'chapterId',
    groupBy(attempts.filter(isPass), ({ quizId }) => chapterIdOf(quizId)),
    {},
    (chapter, [pass]) => ({ completed: true, completedAt: chapter.completedAt ?? pass.finishedAt }),
  );

export const markChapter = (chapterId, completedAt) => (items) =>
  upsert(items, 'chapterId', chapterId, (found) => ({
    chapterId,
    appliedIds: [],
    ...found,
    completed: completedAt !== null,
    completedAt,
  }));

export const addRunsToRecords = (runs) => (items) =>
  applyOnce(
    items,
    'gradeCode',
    groupBy(runs, ({ gradeCode }) => gradeCode),
    { bestPoints: 0, bestStreak: 0, totalPoints: 0 },
    (record, fresh) => ({
      bestPoints: Math.max(record.bestPoints, ...fresh.map(({ points }) => points)),
      bestStreak: Math.max(record.bestStreak, ...fresh.map(({ bestStreak }) => bestStreak)),
      totalPoints: fresh.reduce((sum, { points }) => sum + points, record.totalPoints),
    }),
  );

export const addFavourite = (favourite) => (items) => upsert(items, 'id', favourite.id, (found) => found ?? favourite);

export const removeFavourite = (id) => (items) => items.filter((item) => item.id !== id);
