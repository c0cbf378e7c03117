import assert from 'node:assert/strict';
import test from 'node:test';
import { COLLECTIONS } from '../../src/domain/progress/documents.js';
import {
  attemptOf,
  bestOf,
  isCompleted,
  isFavourite,
  recordOf,
  isRead,
  partResultOf,
  placeOf,
} from '../../src/domain/progress/selectors.js';
import { createMemoryStorage } from '../support/memoryStorage.js';
import { createApp, launch } from './pupil.js';

const relaunched = async (storage) => (await launch(createMemoryStorage(storage.disk))).getState();

test('the best score is the maximum of finished attempts, and 0 is a score', async () => {
  const storage = createMemoryStorage();
  const app = await launch(storage);
  await app.takeQuiz('a.practice', 0);
  assert.equal(bestOf(app.getState(), 'a.practice').best, 0);
  await app.takeQuiz('a.practice', 7);
  await app.takeQuiz('a.practice', 5);
  assert.equal(bestOf(await relaunched(storage), 'a.practice').best, 7);
});

test('an abandoned attempt does not count', async () => {
  const storage = createMemoryStorage();
  const app = await launch(storage);
  const id = app.start('a.test');
  for (let index = 0; index < 10; index += 1) app.answer(id, index, 0);
  await app.abandonQuiz(id);
  await app.handIn(id, 'a.test');
  const state = await relaunched(storage);
  assert.equal(attemptOf(state, id).status, 'abandoned');
  assert.deepEqual([state.bestScores, state.chapters], [[], []]);
});

test('after a kill, both kinds of quiz are still running, with their answers', async () => {
  const storage = createMemoryStorage();
  const app = await launch(storage);
  const ids = ['a.practice', 'a.test'].map(app.start);
  for (const id of ids) await app.answer(id, 3, 2);
  const state = await relaunched(storage);
  for (const id of ids)
    assert.deepEqual([attemptOf(state, id).status, attemptOf(state, id).answers[3]], ['in_progress', 2]);
});

test('each attempt has a seed of its own', async () => {
  const app = await launch(createMemoryStorage());
  for (let count = 0; count < 5; count += 1) app.start('a.practice');
  assert.equal(new Set(app.getState().attempts.map(({ seed }) => seed)).size, 5);
});

test('a tie leaves the best score at its first date, also when it is rebuilt', async () => {
  const storage = createMemoryStorage();
  const app = await launch(storage);
  await app.takeQuiz('a.practice', 7);
  const first = storage.items('bestScores');
  app.clock.now += 86_400_000;
  await app.takeQuiz('a.practice', 7);
  assert.deepEqual(storage.items('bestScores'), first);
  storage.disk.delete('maths.bestScores');
  assert.deepEqual((await relaunched(storage)).bestScores, first);
});

test('a record’s points and streak rise apart, and neither shrinks', async () => {
  const app = await launch(createMemoryStorage());
  await app.play(100, 8);
  await app.play(150, 3);
  await app.play(20, 1);
  const { bestPoints, bestStreak } = recordOf(app.getState(), '6e');
  assert.deepEqual([bestPoints, bestStreak], [150, 8]);
});

test('an exercise part keeps its latest result, and a lesson its latest place', async () => {
  const storage = createMemoryStorage();
  const app = await launch(storage);
  const part = { exerciseId: 'a.exercise.x', sectionId: 'a.lesson.one' };
  app.savePartResult({ ...part, partId: 'a', outcome: 'redo' });
  app.savePartResult({ ...part, partId: 'b', outcome: 'helped' });
  app.savePartResult({ ...part, partId: 'a', outcome: 'alone' });
  for (const sectionId of ['a.lesson.one', 'b.lesson.one', 'a.lesson.two']) await app.savePlace(sectionId);
  const state = await relaunched(storage);
  assert.deepEqual(
    ['a', 'b'].map((partId) => partResultOf(state, part.exerciseId, partId).outcome),
    ['alone', 'helped'],
  );
  assert.deepEqual(
    ['a', 'b'].map((id) => placeOf(state, id).sectionId),
    ['a.lesson.two', 'b.lesson.one'],
  );
});

test('10/20 completes a chapter, 8/20 and a practice 10/10 do not, and unmarking lasts', async () => {
  const storage = createMemoryStorage();
  const app = await launch(storage);
  await app.takeQuiz('a.test', 4);
  await app.takeQuiz('a.practice', 10);
  assert.equal(isCompleted(app.getState(), 'a'), false);
  await app.takeQuiz('a.test', 5);
  assert.equal(isCompleted(app.getState(), 'a'), true);
  await app.markChapter('a', false);
  assert.equal(isCompleted(await relaunched(storage), 'a'), false);
});

test('an attempt and a run that were written alone are applied once at the next launch', async () => {
  const storage = createMemoryStorage();
  const app = await launch(storage);
  storage.rejects = (operation, key) => operation === 'setItem' && !/attempts|runs/.test(key);
  await app.takeQuiz('a.test', 6);
  await app.play(40);
  await relaunched(storage);
  const state = await relaunched(storage);
  assert.deepEqual(
    [bestOf(state, 'a.test').best, isCompleted(state, 'a'), recordOf(state, '6e').totalPoints],
    [12, true, 40],
  );
});

test('a failed write is reported, kept in memory, and saved with the next success', async () => {
  const storage = createMemoryStorage();
  const app = await launch(storage);
  storage.rejects = (operation) => operation === 'setItem';
  await app.setFavourite('chapter', 'a', true);
  assert.deepEqual([app.troubles, isFavourite(app.getState(), 'a')], [['unsaved'], true]);
  storage.rejects = () => false;
  await app.setSetting('audioEnabled', false);
  assert.equal(isFavourite(await relaunched(storage), 'a'), true);
});

test('a key whose read failed is merged, not overwritten', async () => {
  const storage = createMemoryStorage();
  await (await launch(storage)).setFavourite('chapter', 'old', true);
  storage.rejects = (operation, key) => operation === 'getItem' && key === 'maths.favourites';
  const app = await launch(storage);
  await app.setFavourite('chapter', 'new', true);
  assert.deepEqual(app.troubles, ['unread', 'unsaved']);
  storage.rejects = () => false;
  await app.save();
  assert.deepEqual(
    storage.items('favourites').map(({ id }) => id),
    ['old', 'new'],
  );
});

test('corrupt text is set aside, each time, and Reset clears it but keeps the settings', async () => {
  const storage = createMemoryStorage();
  let app;
  for (const text of ['{"version":1,"ite', 'null']) {
    storage.disk.set('maths.favourites', text);
    app = await launch(storage);
    await app.setFavourite('chapter', 'a', true);
    assert.deepEqual(app.troubles, ['corrupt']);
  }
  assert.deepEqual(
    [0, 1].map((rank) => storage.disk.get(`maths.favourites.corrupt.${rank}`)),
    ['{"version":1,"ite', 'null'],
  );
  await app.setSetting('preferredGrade', '4e');
  await app.takeQuiz('a.test', 9);
  await app.reset();
  assert.deepEqual([...storage.disk.keys()], ['maths.settings']);
});

test('one bad item costs only itself', async () => {
  const good = { quizId: 'a.test', best: 14, achievedAt: '2027-01-01T10:00:00.000Z' };
  const storage = createMemoryStorage(
    new Map([['maths.bestScores', JSON.stringify({ version: 1, items: [{ quizId: 7 }, good] })]]),
  );
  assert.deepEqual((await relaunched(storage)).bestScores, [good]);
});

test('a document of a newer version is left alone, and the others are still saved', async () => {
  const newer = '{"version":3,"rows":{}}';
  const storage = createMemoryStorage(new Map([['maths.attempts', newer]]));
  const app = await launch(storage);
  await app.takeQuiz('a.practice', 8);
  assert.deepEqual([storage.disk.get('maths.attempts'), app.troubles], [newer, ['newer']]);
  assert.equal(storage.items('bestScores')[0].best, 8);
});

test('a write in flight does not undo Reset, wherever it has got to', async () => {
  for (let delay = 0; delay < 200; delay += 1) {
    const storage = createMemoryStorage();
    const app = await launch(storage);
    app.takeQuiz('a.test', 9);
    for (let turn = 0; turn < delay; turn += 1) await null;
    await app.reset();
    assert.deepEqual([...storage.disk.keys()], [], `after ${delay} turns`);
    assert.deepEqual(
      COLLECTIONS.flatMap((name) => app.getState()[name]),
      [],
    );
  }
});

test('two tabs keep each other’s progress', async () => {
  const storage = createMemoryStorage();
  const [left, right] = [await launch(storage), await launch(storage)];
  for (const [app, id] of [
    [left, 'a'],
    [right, 'b'],
  ]) {
    await app.takeQuiz(`${id}.test`, 8);
    await app.play(10);
  }
  const state = await relaunched(storage);
  assert.deepEqual([state.attempts.length, state.chapters.length, recordOf(state, '6e').totalPoints], [2, 2, 20]);
});

test('opening a second tab does not interrupt a practice quiz in the first', async () => {
  const storage = createMemoryStorage();
  const app = await launch(storage);
  const id = app.start('a.practice');
  await app.save();
  await launch(storage);
  await app.refresh();
  await app.answer(id, 0, 1);
  assert.equal(attemptOf(app.getState(), id).status, 'in_progress');
  assert.equal(storage.items('attempts')[0].answers[0], 1);
});

test('runs keep their latest 2,000, and totals never shrink', async () => {
  const storage = createMemoryStorage();
  const app = await launch(storage);
  for (let run = 0; run < 2005; run += 1) app.play(run === 0 ? 100 : 1);
  await app.save();
  const state = await relaunched(storage);
  assert.deepEqual(
    [state.runs.length, recordOf(state, '6e').totalPoints, recordOf(state, '6e').bestPoints],
    [2000, 2104, 100],
  );
});

test('Home opens without reading the histories', async () => {
  const storage = createMemoryStorage();
  storage.rejects = (_, key) => /attempts|runs/.test(key);
  const app = createApp(storage);
  await app.openHome();
  assert.deepEqual([app.getState().isHomeOpen, app.troubles], [true, []]);
});

test('a history that is over its limit is counted once, however many launches follow', async () => {
  const run = { gradeCode: '6e', points: 1, correct: 1, bestStreak: 1, durationMs: 1, playedAt: '2027-01-01' };
  const items = Array.from({ length: 2001 }, (_, index) => ({ ...run, id: `run${index}` }));
  const storage = createMemoryStorage(new Map([['maths.runs', JSON.stringify({ version: 2, items })]]));
  for (let count = 0; count < 3; count += 1) assert.equal(recordOf(await relaunched(storage), '6e').totalPoints, 2001);
});

test('a read that fails at launch is reported as that, and is tried again on return to the app', async () => {
  const storage = createMemoryStorage();
  await (await launch(storage)).play(130);
  storage.rejects = (operation) => operation === 'getItem';
  const app = await launch(storage);
  assert.deepEqual([[...new Set(app.troubles)], isRead(app.getState(), 'records')], [['unread'], false]);
  storage.rejects = () => false;
  await app.refresh();
  assert.deepEqual([isRead(app.getState(), 'records'), recordOf(app.getState(), '6e').bestPoints], [true, 130]);
});

test('an unsaved change is written on return to the app', async () => {
  const storage = createMemoryStorage();
  const app = await launch(storage);
  storage.rejects = (operation) => operation === 'setItem';
  await app.takeQuiz('a.test', 7);
  storage.rejects = () => false;
  await app.refresh();
  assert.deepEqual([storage.items('attempts')[0].score, storage.items('bestScores')[0].best], [14, 14]);
});

test('text that goes bad under a running app is replaced by what the app holds', async () => {
  const storage = createMemoryStorage();
  const app = await launch(storage);
  await app.setFavourite('chapter', 'a', true);
  storage.disk.set('maths.favourites', '{"vers');
  await app.refresh();
  assert.equal(isFavourite(await relaunched(storage), 'a'), true);
  assert.equal(storage.disk.get('maths.favourites.corrupt.0'), '{"vers');
});

test('a Reset that partly fails says so, does not come back, and spares what was done since', async () => {
  const storage = createMemoryStorage();
  const app = await launch(storage);
  await app.takeQuiz('a.test', 9);
  storage.rejects = (operation, key) => operation === 'removeItem' && key === 'maths.attempts';
  await app.reset();
  await app.setFavourite('chapter', 'b', true);
  assert.deepEqual(app.troubles, ['unerased']);

  const restarted = await launch(storage);
  const { attempts, bestScores, chapters } = restarted.getState();
  assert.deepEqual([attempts, bestScores, chapters, restarted.troubles[0]], [[], [], [], 'unerased']);
  await relaunched(storage);
  assert.deepEqual([...storage.disk.keys()], ['maths.favourites']);
});

test('Reset empties a device that is too full to write', async () => {
  const storage = createMemoryStorage();
  const app = await launch(storage);
  await app.takeQuiz('a.test', 9);
  storage.rejects = (operation) => operation === 'setItem';
  await app.reset();
  assert.deepEqual([storage.disk.size, app.troubles], [0, []]);
});
