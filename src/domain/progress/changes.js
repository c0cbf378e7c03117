// Changes to a collection's items. Each is safe to apply twice, and returns the same array when it has nothing to do.
import { chapterIdOf } from '../../config/course.js';
import { groupBy } from '../groupBy.js';
import { isPass, isRunning } from '../quiz/attempt.js';
import { HISTORY_LIMIT } from './documents.js';

/** Replaces the item whose `field` is `key` by `update(item)`, or adds `update(undefined)`. */
function upsert(items, field, key, update) {
  const found = items.findLast((item) => item[field] === key);
  const next = update(found);
  if (next === found) return items;
  return found ? items.map((item) => (item === found ? next : item)) : [...items, next];
}

const latest = (items) => (items.length > HISTORY_LIMIT ? items.slice(-HISTORY_LIMIT) : items);

/** Hands `apply` the events that an item has not counted yet, and notes their ids on it. */
function applyOnce(items, field, groups, blank, apply) {
  return [...groups].reduce(
    (current, [key, events]) =>
      upsert(current, field, key, (found) => {
        const item = found ?? { [field]: key, ...blank, appliedIds: [] };
        const applied = new Set(item.appliedIds);
        const fresh = events.filter(({ id }) => !applied.has(id));
        if (!fresh.length) return found;
        // An id must outlast its event, or the event would be counted again.
        const kept = Math.max(2 * HISTORY_LIMIT, events.length);
        return {
          ...item,
          ...apply(item, fresh),
          appliedIds: [...item.appliedIds, ...fresh.map(({ id }) => id)].slice(-kept),
        };
      }),
    items,
  );
}

/** Stores `item` in place of the one that has the same `field`. */
export const put = (field, item) => (items) => upsert(items, field, item[field], () => item);

/** Adds an attempt or a run to its history. */
export const addToHistory = (item) => (items) => latest(upsert(items, 'id', item.id, (found) => found ?? item));

/** Only a running attempt changes, and from what is stored of it: another tab may know more than this one. */
export const updateAttempt = (id, update) => (items) =>
  upsert(items, 'id', id, (found) => (isRunning(found) ? update(found) : found));

export const raiseBestScores = (attempts) => (items) =>
  [...groupBy(attempts, ({ quizId }) => quizId)].reduce((current, [quizId, group]) => {
    const top = group.reduce((best, attempt) => (attempt.score > best.score ? attempt : best));
    return upsert(current, 'quizId', quizId, (found) =>
      found?.best >= top.score ? found : { quizId, best: top.score, achievedAt: top.finishedAt ?? top.startedAt },
    );
  }, items);

export const completeChapters = (attempts) => (items) =>
  applyOnce(
    items,
    'chapterId',
    groupBy(attempts.filter(isPass), ({ quizId }) => chapterIdOf(quizId)),
    {},
    (chapter, [pass]) => ({ completed: true, completedAt: chapter.completedAt ?? pass.finishedAt }),
  );

/** What follows from finished attempts, by collection. */
export const effectsOfAttempts = (finished) => ({
  bestScores: raiseBestScores(finished),
  chapters: completeChapters(finished),
});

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
