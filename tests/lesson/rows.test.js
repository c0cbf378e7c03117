import assert from 'node:assert/strict';
import test from 'node:test';
import { foldRows, rowsOfSection } from '../../src/domain/lesson/rows.js';

const kindsOf = (kind, unfolded) =>
  foldRows(rowsOfSection({ id: 's', kind, body: 'Un.\nDeux.', steps: ['a', 'b'] }), unfolded)
    .map((row) => row.kind)
    .join(' ');

test('in a solved example, the robot speaks only after the last step', () => {
  assert.equal(kindsOf('example', {}), 'head block block unfold');
  assert.equal(kindsOf('example', { s: 1 }), 'head block block step unfold');
  assert.equal(kindsOf('example', { s: 2 }), 'head block block step step tutor');
});

test('a method shows whole', () => assert.equal(kindsOf('method', {}), 'head block block step step tutor'));
