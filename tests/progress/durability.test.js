// Random lives of a pupil on a bad device. What the app acknowledged, or got onto the disk, must be there at the end.
import assert from 'node:assert/strict';
import test from 'node:test';
import { COLLECTIONS, readDocument } from '../../src/domain/progress/documents.js';
import { bestOf, isCompleted, isFavourite, recordOf } from '../../src/domain/progress/selectors.js';
import { integerBetween, oneOf, seededRandom } from '../../src/domain/random.js';
import { createMemoryStorage } from '../support/memoryStorage.js';
import { createApp, launch } from './pupil.js';

const CHAPTERS = ['a', 'b', 'c'];
const STEPS = 24;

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
  const disk = new Map();
  // `undefined` is an outcome that a fault left open. Run k scores 4^k, so a total shows how often each was counted.
  const sure = { best: {}, completed: {}, favourite: {}, runs: [] };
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
    app = createApp(device.storage, random);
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

  const actions = [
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
      const onDisk = readDocument('attempts', disk.get('maths.attempts') ?? null).items;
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
  const counted = [...(recordOf(state, '6e')?.totalPoints ?? 0).toString(4)].reverse();
  assert.ok(
    counted.every((times) => times < 2),
    'a run counted twice',
  );
  assert.ok(
    sure.runs.every((rank) => counted[rank] === '1'),
    'a run is lost',
  );
}

test('1,000 random sequences with failed writes, failed reads, corruption and kills lose nothing', async () => {
  const faults = { write: 0, read: 0, kill: 0, corruption: 0 };
  for (let seed = 1; seed <= 1000; seed += 1) {
    await live(seed, faults).catch((error) => assert.fail(`seed ${seed}: ${error.message}`));
  }
  for (const [fault, count] of Object.entries(faults)) assert.ok(count > 1000, `only ${count} of ${fault}`);
});
