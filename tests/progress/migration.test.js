// format-1-running.json holds the very texts that the last release of format 1 wrote, killed during two quizzes.
import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import test from 'node:test';
import { fullHistory } from '../../scripts/bench/fullHistory.js';
import { FORMAT_1_QUIZZES } from '../../src/domain/progress/format1Quizzes.js';
import { isFinished, scoreOf } from '../../src/domain/quiz/attempt.js';
import { generated, paperOf } from '../support/generated.js';
import { createMemoryStorage } from '../support/memoryStorage.js';
import { launch } from './pupil.js';

const fixture = (name) => Object.entries(JSON.parse(readFileSync(new URL(`${name}.json`, import.meta.url))));
const RUNNING = fixture('format-1-running');
const SETTLED = fixture('format-1').map(([key, document]) => [key, JSON.stringify(document)]);

async function opened(texts) {
  const storage = createMemoryStorage(new Map(texts));
  return { storage, app: await launch(storage) };
}

test('a profile of format 1 opens whole, and is written back in format 2', async () => {
  for (const texts of [RUNNING, SETTLED]) {
    const { storage, app } = await opened(texts);
    assert.deepEqual(app.troubles, []);
    for (const [key, text] of texts) {
      const before = JSON.parse(text, (field, value) => (field === 'revision' ? undefined : value)).items;
      const { version, items } = JSON.parse(storage.disk.get(key));
      assert.deepEqual([version, items], [2, before.map((item, index) => ({ ...items[index], ...item }))]);
    }
  }
});

test('a migrated attempt names the questions that give its mark', async () => {
  const finished = (await opened(RUNNING)).storage.items('attempts').filter(isFinished);
  assert.deepEqual(
    finished.map(({ kind }) => kind),
    ['practice10', 'chapter20', 'chapter20'],
  );
  for (const attempt of finished) assert.equal(scoreOf(paperOf(attempt), attempt.answers), attempt.score);
});

test('every question that format 1 could ask is still in the course', () => {
  for (const [quizId, names] of Object.entries(FORMAT_1_QUIZZES)) {
    const asked = names.split(' ').map((name) => [name, 1]);
    assert.ok(
      paperOf({ quizId, asked, answers: [] }).every((question) => question?.prompt),
      quizId,
    );
  }
});

test('a kill after any write of the migration changes nothing', async () => {
  const whole = (await opened(RUNNING)).storage.disk;
  for (let allowed = 0; allowed < RUNNING.length; allowed += 1) {
    const dying = createMemoryStorage(new Map(RUNNING));
    let writes = 0;
    dying.rejects = (operation) => operation === 'setItem' && writes++ >= allowed;
    await launch(dying);
    assert.notDeepEqual(dying.disk, whole);
    assert.deepEqual((await opened(dying.disk)).storage.disk, whole);
  }
});

test('a damaged attempt of format 1 costs only itself', async () => {
  const texts = RUNNING.map(([key, text]) => [
    key,
    text.replace('"items":[', '"items":[null,{"quizId":"constructor"},'),
  ]);
  assert.equal((await opened(texts)).app.getState().attempts.length, 6);
});

test('full histories stay well under Android’s 2 MB a key', () => {
  const history = fullHistory(generated('index').chapters.map(({ id }) => generated(id)));
  for (const { name, value } of history) assert.ok(Buffer.byteLength(value) < 1.2e6, `${name}: ${value.length}`);
});
