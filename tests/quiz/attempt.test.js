import assert from 'node:assert/strict';
import test from 'node:test';
import { formatClock, formatScore } from '../../src/domain/numbers/figures.js';
import { choiceOrder, scoreOf, secondsLeft, weakestSectionId, withAnswer } from '../../src/domain/quiz/attempt.js';

const MINUTE = 60_000;

test('time left follows the wall clock and stays between zero and the limit', () => {
  const leftAfter = (elapsed) => secondsLeft(1e12, 1800, 1e12 + elapsed);
  assert.deepEqual(
    [0, 1, 10 * MINUTE, 30 * MINUTE - 1, 30 * MINUTE, 1e10, -60 * MINUTE].map(leftAfter),
    [1800, 1800, 1200, 1, 0, 0, 1800],
  );
});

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

test('a practice answer is final, and a chapter quiz answer may change', () => {
  const changed = (maxScore) => withAnswer(withAnswer({ maxScore, answers: [-1] }, 0, 1), 0, 2).answers;
  assert.deepEqual([changed(10), changed(20)], [[1], [2]]);
});

test('a mark adds the points of right items, and the weakest section is where most were lost', () => {
  const questions = ['x', 'y', 'y', 'z'].map((sectionId) => ({ sectionId, correctIndex: 1 }));
  const quiz = { points: [3, 2, 1.5, 2.5] };
  assert.equal(scoreOf(quiz, questions, [0, -1, 2, 1]), 2.5);
  assert.equal(scoreOf({ points: [] }, questions, [1, 1, -1, 0]), 2);
  assert.equal(weakestSectionId(quiz, questions, [0, -1, 2, 1]), 'y');
  assert.equal(weakestSectionId(quiz, questions, [1, 1, 1, 1]), undefined);
});

test('marks and clocks are written in French', () => {
  assert.deepEqual(
    [formatScore(7, 10), formatScore(14, 20), formatScore(12.5, 20), formatClock(65)],
    ['7/10', '14,0/20', '12,5/20', '01:05'],
  );
});
