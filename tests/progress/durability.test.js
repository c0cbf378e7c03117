// Random lives of a pupil on a bad device. What the app acknowledged, or got onto the disk, must be there at the end.
import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import test from 'node:test';
import { COLLECTIONS, readDocument } from '../../src/domain/progress/documents.js';
import { attemptOf, bestOf, isCompleted, isFavourite, recordOf } from '../../src/domain/progress/selectors.js';
import { integerBetween, oneOf, seededRandom } from '../../src/domain/random.js';
import { createMemoryStorage } from '../support/memoryStorage.js';
import { createApp, launch } from './pupil.js';

const CHAPTERS = ['a', 'b', 'c'];
const STEPS = 20;
const MINUTE = 60_000;
const FORMAT_1 = JSON.parse(readFileSync(new URL('format-1-running.json', import.meta.url)));

/** Storage that fails reads, fails writes before or after they land, and dies for good at some write. */
function badDevice(disk, random, faults) {
  const sound = createMemoryStorage(disk);
  const device = { isDead: false };
  const died = new Promise((resolve) => (device.kill = resolve)).then(() => (device.isDead = true));
  const fail = (fault) => {
    faults[fault] += 1;
    throw new Error(fault);
  };
  const write = (operation) => async (key, value) => {
    const luck = random();
    if (luck < 0.04) {
      faults.kill += 1;
      device.kill();
      return new Promise(() => {});
    }
    if (luck < 0.09) fail('write');
    await sound[operation](key, value);
    if (luck < 0.11) fail('write');
  };
  const getItem = async (key) => (random() < 0.02 ? fail('read') : sound.getItem(key));
  return Object.assign(device, {
    died,
    storage: { getItem, setItem: write('setItem'), removeItem: write('removeItem') },
  });
}

async function live(seed, faults) {
  const random = seededRandom(seed);
  const isMigrated = seed % 2 === 0;
  const disk = new Map(isMigrated ? Object.entries(FORMAT_1) : []);
  const clock = { now: Date.UTC(2027, 0, 6) };
  // `undefined` is an outcome that a fault left open. Run k scores 4^k, so a total shows how often each was counted.
  const sure = { best: {}, scores: {}, completed: {}, favourite: {}, runs: [] };
  const unsettled = new Set();
  let runCount = 0;
  let app, device;

  async function acknowledged(promise) {
    app.troubles.length = 0;
    await Promise.race([promise, device.died]);
    return !device.isDead && !app.troubles.some((trouble) => trouble === 'unsaved' || trouble === 'unread');
  }

  async function boot() {
    device = badDevice(disk, random, faults);
    app = createApp(device.storage, { random, clock });
    await app.openHome();
    assert.ok(app.getState().isHomeOpen);
    if (await acknowledged(app.openAll())) unsettled.clear();
    assert.ok(app.getState().isOpen);
  }

  const toggle = (field, act) => async (id) => {
    const value = random() < 0.6;
    const isSure = (await acknowledged(act(id, value))) && (value || field !== 'completed' || !unsettled.has(id));
    sure[field][id] = isSure ? value : undefined;
  };

  /** Two tabs answer one chapter quiz in turn while the clock jumps about, and either hands it in. */
  async function shareQuiz(chapterId) {
    const quizId = `${chapterId}.test`;
    const id = app.start(quizId);
    if (!(await acknowledged(app.save()))) return;
    const other = await launch(createMemoryStorage(disk), { random, clock });
    const right = integerBetween(random, 0, 4);
    let elapsed = 0;
    for (let index = 0; index < right; index += 1) {
      const jump = integerBetween(random, -60, 5) * MINUTE;
      clock.now += jump;
      faults.clock += 1;
      const timed = app.timeQuiz(attemptOf(app.getState(), id));
      assert.ok(timed >= elapsed + Math.max(0, jump), 'time was given back');
      elapsed = timed;
      if (!(await acknowledged(app.save()))) return;
      if (!(await acknowledged(oneOf(random, [app, other]).answer(id, index, 0)))) return;
    }
    faults.secondTab += 1;
    if (!(await acknowledged(oneOf(random, [app, other]).handIn(id, quizId)))) return;
    sure.scores[id] = 2 * right;
  }

  const actions = [
    shareQuiz,
    toggle('favourite', (id, value) => app.setFavourite('chapter', id, value)),
    toggle('completed', (id, value) => app.markChapter(id, value)),
    async (id) => {
      const right = integerBetween(random, 0, 10);
      const isSaved = await acknowledged(app.takeQuiz(`${id}.test`, right));
      if (isSaved) sure.best[id] = Math.max(sure.best[id] ?? 0, 2 * right);
      if (right >= 5) sure.completed[id] = isSaved || undefined;
      if (right >= 5 && !isSaved) unsettled.add(id);
    },
    async () => {
      const rank = runCount++;
      if (await acknowledged(app.play(4 ** rank))) sure.runs.push(rank);
    },
    async () => {
      // One item goes bad; or, in a document that the histories can rebuild, the whole text does.
      const key = `maths.${oneOf(random, COLLECTIONS)}`;
      const text = disk.get(key);
      if (!text) return;
      const { items: onDisk } = await readDocument('attempts', disk.get('maths.attempts') ?? null);
      const canRebuild =
        key === 'maths.bestScores' &&
        Object.entries(sure.best).every(([id, best]) =>
          onDisk.some((each) => each.quizId === `${id}.test` && each.score >= best),
        );
      disk.set(key, canRebuild ? text.slice(0, -9) : text.replace('"items":[{', '"items":[{"id":0},{'));
      faults.corruption += 1;
      await boot();
    },
  ];

  await boot();
  for (let step = 0; step < STEPS; step += 1) {
    while (device.isDead) await boot();
    await oneOf(random, actions)(oneOf(random, CHAPTERS));
  }

  const state = (await launch(createMemoryStorage(disk))).getState();
  for (const id of CHAPTERS) {
    const finished = state.attempts.filter(({ quizId, status }) => quizId === `${id}.test` && status === 'finished');
    const least = Math.max(sure.best[id] ?? -1, ...finished.map(({ score }) => score));
    assert.ok((bestOf(state, `${id}.test`)?.best ?? -1) >= least, 'a score is lost');
    if (sure.completed[id] !== undefined)
      assert.equal(isCompleted(state, id), sure.completed[id], 'a completion changed');
    if (sure.favourite[id] !== undefined)
      assert.equal(isFavourite(state, id), sure.favourite[id], 'a favourite changed');
  }
  for (const [id, score] of Object.entries(sure.scores))
    assert.equal(attemptOf(state, id).score, score, 'an answer is lost');
  for (const { id, answers, status, score } of isMigrated ? JSON.parse(FORMAT_1['maths.attempts']).items : []) {
    const kept = attemptOf(state, id);
    assert.deepEqual(
      [kept.answers, kept.asked.length, kept.status, kept.score],
      [answers, answers.length, status, score],
    );
  }
  const earned = (recordOf(state, '6e')?.totalPoints ?? 0) - (isMigrated ? 130 : 0);
  const counted = [...earned.toString(4)].reverse();
  assert.ok(
    counted.every((times) => times < 2),
    'a run counted twice',
  );
  assert.ok(
    sure.runs.every((rank) => counted[rank] === '1'),
    'a run is lost',
  );
}

test('1,000 random sequences with failed writes, failed reads, corruption, kills, two tabs, clock changes and the migration lose nothing', async () => {
  const faults = { write: 0, read: 0, kill: 0, corruption: 0, secondTab: 0, clock: 0 };
  for (let seed = 1; seed <= 1000; seed += 1) {
    await live(seed, faults).catch((error) => assert.fail(`seed ${seed}: ${error.message}`));
  }
  for (const [fault, count] of Object.entries(faults)) assert.ok(count > 1000, `only ${count} of ${fault}`);
});
