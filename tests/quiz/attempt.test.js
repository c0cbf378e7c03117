import assert from 'node:assert/strict';
import test from 'node:test';
import { formatClock, formatScore } from '../../src/domain/numbers/figures.js';
import { choiceOrder, scoreOf, withAnswer } from '../../src/domain/quiz/attempt.js';

test('the order of choices depends only on the seed, and favours no position', () => {
  assert.deepEqual(choiceOrder({ seed: 9 }, 4), choiceOrder({ seed: 9 }, 4));
  const counts = [0, 0, 0, 0];
  const orders = new Set();
  for (let draw = 0; draw < 4000; draw += 1) {
    const order = choiceOrder({ seed: Math.floor(draw / 10) }, draw % 10);
    counts[order.indexOf(0)] += 1;
    orders.add(order.join());
  }
  assert.equal(orders.size, 24);
  assert.ok(
    counts.every((count) => Math.abs(count - 1000) < 100),
    String(counts),
  );
});

test('the questions of one attempt do not share one order', () => {
  const orders = Array.from({ length: 10 }, (_, index) => choiceOrder({ seed: 9 }, index).join());
  assert.ok(new Set(orders).size >= 5);
});

test('a practice answer is final, and a chapter quiz answer may change', () => {
  const changed = (kind) => withAnswer(withAnswer({ kind, asked: [['q', 1]], answers: [-1] }, 0, 1), 0, 2).answers;
  assert.deepEqual(['practice10', 'review', 'chapter20'].map(changed), [[1], [1], [2]]);
});

test('a mark adds the points of right items, and a missing answer is a blank', () => {
  const paper = [3, 2, 1.5, 2.5].map((points) => ({ points, correctIndex: 1 }));
  assert.deepEqual([scoreOf(paper, [0, -1, 2, 1]), scoreOf(paper, [1, 1])], [2.5, 5]);
});

test('marks and clocks are written in French', () => {
  assert.deepEqual(
    [formatScore(7, 10), formatScore(14, 20), formatScore(12.5, 20), formatClock(65)],
    ['7/10', '14,0/20', '12,5/20', '01:05'],
  );
});
