import * as v from 'valibot';

export const FORMAT_VERSION = 2;
export const HISTORY_LIMIT = 2000;

const id = v.string();
const count = v.pipe(v.number(), v.minValue(0));
const date = v.pipe(
  v.string(),
  v.check((text) => !Number.isNaN(Date.parse(text))),
);

const attempt = v.looseObject({
  id,
  quizId: id,
  kind: v.picklist(['practice10', 'chapter20', 'review']),
  asked: v.array(v.tuple([id, count])),
  rank: count,
  seed: count,
  score: count,
  maxScore: count,
  answers: v.array(v.picklist([-1, 0, 1, 2, 3])),
  startedAt: date,
  seenAt: date,
  elapsedMs: count,
  finishedAt: v.nullable(date),
  status: v.picklist(['in_progress', 'finished', 'abandoned']),
});

/**
 * Each collection is one document, `{ version, items }`. They are saved in this order, so that an attempt or a run is
 * on disk before what follows from it.
 */
const ITEM_SCHEMAS = {
  attempts: attempt,
  reviews: attempt,
  runs: v.looseObject({
    id,
    gradeCode: id,
    points: count,
    correct: count,
    bestStreak: count,
    durationMs: count,
    playedAt: date,
  }),
  bestScores: v.looseObject({ quizId: id, best: count, achievedAt: date }),
  chapters: v.looseObject({
    chapterId: id,
    completed: v.boolean(),
    completedAt: v.nullable(date),
    appliedIds: v.array(id),
  }),
  records: v.looseObject({
    gradeCode: id,
    bestPoints: count,
    bestStreak: count,
    totalPoints: count,
    appliedIds: v.array(id),
  }),
  favourites: v.looseObject({
    id,
    targetType: v.picklist(['chapter', 'lesson_section', 'exercise']),
    targetId: id,
    createdAt: date,
  }),
  exercises: v.looseObject({
    id,
    exerciseId: id,
    partId: id,
    sectionId: id,
    outcome: v.picklist(['alone', 'helped', 'redo']),
    doneAt: date,
  }),
  places: v.looseObject({ chapterId: id, sectionId: id, readAt: date }),
  settings: v.looseObject({ name: id, value: v.union([v.string(), v.boolean()]) }),
};

export const COLLECTIONS = Object.keys(ITEM_SCHEMAS);

export const storageKeyOf = (name) => `maths.${name}`;

export const writeDocument = (items) => JSON.stringify({ version: FORMAT_VERSION, items });

const ENVELOPE = v.pipe(v.string(), v.parseJson(), v.looseObject({ version: v.pipe(v.number(), v.minValue(1)) }));

/**
 * The sound items of a stored text, in today's format. Its `trouble` says whether it is `corrupt`, in whole or in part,
 * or `newer` than this app; `isOld`, that it should be written again.
 */
export async function readDocument(name, text) {
  if (text === null) return { items: [] };
  const { success, output } = v.safeParse(ENVELOPE, text);
  if (success && output.version > FORMAT_VERSION) return { items: [], trouble: 'newer' };
  if (!success || !Array.isArray(output.items)) return { items: [], trouble: 'corrupt' };
  const isOld = output.version < FORMAT_VERSION;
  const stored =
    isOld && name === 'attempts' ? output.items.map((await import('./format1.js')).migrateAttempt) : output.items;
  const items = stored.filter((item) => v.is(ITEM_SCHEMAS[name], item));
  return { items, isOld, trouble: items.length < stored.length ? 'corrupt' : undefined };
}
