import assert from 'node:assert/strict';
import { test } from 'node:test';
import { judged, nudged, revealed, standingOf, startWork } from '../../src/domain/answers/work.js';
import { applyKey, layOutKeys } from '../../src/domain/typed/keys.js';

const after = (work, ...verdicts) => verdicts.reduce((each, verdict) => judged(each, { verdict }), work).outcome;
const fresh = startWork(undefined, 0, false);

test('only a wrong answer or some help keeps a part from being done alone', () => {
  assert.equal(after(fresh, 'unread', 'unfinished'), undefined);
  assert.equal(after(fresh, 'unread', 'unfinished', 'right'), 'alone');
  assert.equal(after(fresh, 'wrong'), 'redo');
  assert.equal(after(fresh, 'wrong', 'right'), 'helped');
  assert.equal(after(nudged(fresh), 'right'), 'helped');
  assert.equal(after(startWork(undefined, 0, true), 'right'), 'helped');
});

test('an answer that was seen counts as help for an hour, and undoes no success', () => {
  const seen = { outcome: revealed(fresh).outcome, doneAt: new Date(0).toISOString() };
  assert.equal(after(startWork(seen, 60_000, false), 'right'), 'helped');
  assert.equal(after(startWork(seen, 3_600_000, false), 'right'), 'alone');
  assert.equal(revealed(fresh, 'alone').outcome, undefined);
});

test('an exercise stands as its weakest part', () => {
  const standings = {
    ',': undefined,
    'alone,': 'started',
    'alone,redo': 'redo',
    'alone,helped': 'helped',
    alone: 'alone',
  };
  for (const [outcomes, standing] of Object.entries(standings)) assert.equal(standingOf(outcomes.split(',')), standing);
});

test('a keypad shows each key once, six to a row at most', () => {
  for (let count = 0; count <= 23; count += 1) {
    const signs = [...'abcdefghijklmnopqrstuvw'].slice(0, count);
    const { above, beside } = layOutKeys(signs);
    assert.deepEqual(
      [...beside, ...above].flat().filter((key) => key.length === 1),
      signs,
    );
    assert.ok(above.every((row) => row.length <= 6) && beside.every((row) => row.length <= 3));
  }
});

test('a key types at the caret, and erases a function whole', () => {
  assert.deepEqual(applyKey('2x', { start: 1, end: 1 }, 'ln'), { text: '2ln(x', caret: 4 });
  assert.deepEqual(applyKey('2ln(x', { start: 4, end: 4 }, 'erase'), { text: '2x', caret: 1 });
  assert.deepEqual(applyKey('123', { start: 0, end: 2 }, '7'), { text: '73', caret: 1 });
});
