import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import test from 'node:test';
import { COLLECTIONS } from '../../src/domain/progress/documents.js';
import {
  attemptOf,
  bestOf,
  isCompleted,
  isFavourite,
  recordOf,
  settingOf,
} from '../../src/domain/progress/selectors.js';
import { createMemoryStorage } from '../support/memoryStorage.js';
import { createApp, launch, quizNamed } from './pupil.js';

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
  const quiz = quizNamed('a.test');
  const id = app.startQuiz(quiz);
  quiz.questionIds.forEach((_, index) => app.answer(id, index, 0));
  await app.abandonQuiz(id);
  await app.finishQuiz(id, quiz, []);
  const state = await relaunched(storage);
  assert.equal(attemptOf(state, id).status, 'abandoned');
  assert.deepEqual([state.bestScores, state.chapters], [[], []]);
});

test('after a kill, a practice quiz is abandoned and a chapter quiz can be resumed', async () => {
  const storage = createMemoryStorage();
  const app = await launch(storage);
  const [practice, exam] = ['a.practice', 'a.test'].map((id) => app.startQuiz(quizNamed(id)));
  await app.answer(exam, 3, 2);
  const state = await relaunched(storage);
  assert.equal(attemptOf(state, practice).status, 'abandoned');
  assert.deepEqual(state.interruptedIds, [exam]);
  assert.equal(attemptOf(state, exam).answers[3], 2);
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
  const newer = '{"version":2,"rows":{}}';
  const storage = createMemoryStorage(new Map([['maths.attempts', newer]]));
  const app = await launch(storage);
  await app.takeQuiz('a.practice', 8);
  assert.deepEqual([storage.disk.get('maths.attempts'), app.troubles], [newer, ['newer']]);
  assert.equal(storage.items('bestScores')[0].best, 8);
});

test('a write in flight does not undo Reset, wherever it has got to', async () => {
  for (let delay = 0; delay < 60; delay += 1) {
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
  const id = app.startQuiz(quizNamed('a.practice'));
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

test('a profile stored in format 1 opens whole and is not rewritten', async () => {
  const documents = JSON.parse(readFileSync(new URL('format-1.json', import.meta.url)));
  const disk = new Map(Object.entries(documents).map(([key, document]) => [key, JSON.stringify(document)]));
  const storage = createMemoryStorage(new Map(disk));
  const app = await launch(storage);
  for (const name of COLLECTIONS) assert.deepEqual(app.getState()[name], documents[`maths.${name}`].items);
  assert.deepEqual([storage.disk, app.troubles, settingOf(app.getState(), 'preferredGrade')], [disk, [], '4e']);
});
