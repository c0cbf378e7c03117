import assert from 'node:assert/strict';
import test from 'node:test';
import { isSecondHalf } from '../../src/domain/doubleTap.js';

const KEY = { isKey: true };
const SUBMIT = { isKey: true, submits: true };

for (const [name, first, second, isDropped] of [
  ['a quick tap at the same place', {}, {}, true],
  ['a quick tap elsewhere', {}, { x: 44 }, false],
  ['a later tap at the same place', {}, { time: 500 }, false],
  ['a key that a button brought', {}, KEY, true],
  ['a button that a key brought', KEY, {}, true],
  ['a key after a key', KEY, KEY, false],
  ['✓ after a key', KEY, SUBMIT, false],
  ['✓ after ✓', SUBMIT, SUBMIT, true],
]) {
  test(`${name} ${isDropped ? 'does nothing' : 'counts'}`, () =>
    assert.equal(isSecondHalf({ x: 0, y: 0, time: 0, ...first }, { x: 8, y: 8, time: 300, ...second }), isDropped));
}
