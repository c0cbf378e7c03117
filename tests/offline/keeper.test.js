import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createKeeper } from '../../src/domain/offline/keeper.js';

const MEGABYTES = { text: 1, figure: 4, voice: 20 };
const FILES = ['6e', '4e', '3e'].flatMap((gradeCode) =>
  Object.entries(MEGABYTES).map(([kind, size]) => ({
    url: `${gradeCode} ${kind}`,
    gradeCode,
    kind,
    bytes: size * 1e6,
  })),
);
const WISH = { gradeCodes: ['4e'], hasVoice: true, savesData: false };

function browser() {
  const device = {
    fetched: [],
    storeShell: async () => true,
    takeStock: async () => ({ files: FILES, shellBytes: 4e6, stored: new Set(device.fetched) }),
    async store(url) {
      if (device.failure && device.fetched.length) throw device.failure;
      device.fetched.push(url);
    },
  };
  return { device, keeper: createKeeper(device) };
}

test('the pupil’s grade comes first, and what a visit cannot afford comes at the next', async () => {
  const { device, keeper } = browser();
  await keeper.keep(WISH);
  await keeper.keep();
  assert.deepEqual(device.fetched, ['4e text', '4e figure', '3e text', '6e text', '4e voice', '3e figure']);
  assert.deepEqual([keeper.getState().phase, keeper.getState().missingGrades], ['partial', ['6e']]);
  const next = createKeeper(device);
  await next.keep(WISH);
  assert.deepEqual([next.getState().phase, device.fetched.slice(6)], ['ready', ['6e figure']]);
});

test('with Save-Data, the voice and the other grades wait to be asked for', async () => {
  const { device, keeper } = browser();
  await keeper.keep({ ...WISH, savesData: true });
  assert.deepEqual(device.fetched, ['4e text', '4e figure']);
  await keeper.keep({ isAsked: true });
  assert.deepEqual([keeper.getState().phase, device.fetched.length], ['ready', 7]);
});

test('a failure is named, and storing resumes without fetching anything twice', async () => {
  for (const [name, phase] of Object.entries({ TypeError: 'interrupted', QuotaExceededError: 'full' })) {
    const { device, keeper } = browser();
    device.failure = { name };
    await keeper.keep({ ...WISH, hasVoice: false, isAsked: true });
    assert.equal(keeper.getState().phase, phase);
    device.failure = undefined;
    await keeper.keep();
    assert.deepEqual([keeper.getState().phase, device.fetched.length], ['ready', 6]);
  }
});
