// A running chapter quiz, against a second tab and a clock that is changed.
import assert from 'node:assert/strict';
import test from 'node:test';
import { attemptOf, bestOf, isCompleted } from '../../src/domain/progress/selectors.js';
import { secondsLeft } from '../../src/domain/quiz/countdown.js';
import { createMemoryStorage } from '../support/memoryStorage.js';
import { launch } from './pupil.js';

const MINUTE = 60_000;

/** Tab B was opened when the quiz of tab A was still blank. */
async function twoTabs() {
  const storage = createMemoryStorage();
  const a = await launch(storage);
  const id = a.start('a.test');
  await a.save();
  const answerAll = async (app, choice) => {
    for (let index = 0; index < 10; index += 1) await app.answer(id, index, choice);
  };
  return { storage, id, a, b: await launch(storage), answerAll };
}

test('a tab that holds a blank copy hands in the answers given in the other', async () => {
  const { storage, id, a, b, answerAll } = await twoTabs();
  await answerAll(a, 0);
  await b.handIn(id, 'a.test');
  assert.deepEqual(
    [storage.items('attempts')[0].score, bestOf(b.getState(), 'a.test').best, isCompleted(b.getState(), 'a')],
    [20, 20, true],
  );
});

test('answers that were since changed in another tab earn nothing', async () => {
  const { storage, id, a, b, answerAll } = await twoTabs();
  await answerAll(a, 0);
  await answerAll(b, 1);
  await a.handIn(id, 'a.test');
  assert.deepEqual([storage.items('bestScores')[0].best, storage.items('chapters')], [0, []]);
});

test('a finished attempt is final, whatever a stale tab does to it', async () => {
  for (const act of [(b, id) => b.answer(id, 0, 3), (b, id) => b.abandonQuiz(id), (b, id) => b.handIn(id, 'a.test')]) {
    const { storage, id, a, b, answerAll } = await twoTabs();
    await answerAll(a, 0);
    await a.handIn(id, 'a.test');
    const handedIn = storage.items('attempts');
    b.clock.now += MINUTE;
    await act(b, id);
    assert.deepEqual([storage.items('attempts'), b.getState().attempts], [handedIn, handedIn]);
  }
});

const minutesLeftAfter = (app, id) => (minutes) => {
  app.clock.now += minutes * MINUTE;
  return secondsLeft(1800, app.timeQuiz(attemptOf(app.getState(), id))) / 60;
};

test('a clock that is set back gives no time and does not stop the countdown, which ends at zero', async () => {
  const { a, id } = await twoTabs();
  assert.deepEqual([0, 10, -60, 5, -2, 1, 600, -600].map(minutesLeftAfter(a, id)), [30, 20, 20, 15, 15, 14, 0, 0]);
});

test('nor does it while the app is closed', async () => {
  const { storage, a, id } = await twoTabs();
  [10, 0.2].forEach(minutesLeftAfter(a, id));
  await a.suspend();
  const reopened = await launch(storage, { clock: a.clock });
  assert.deepEqual([-60, 4].map(minutesLeftAfter(reopened, id)), [19.8, 15.8]);
});
