import assert from 'node:assert/strict';
import test from 'node:test';
import { drawPaper } from '../../src/domain/quiz/draw.js';
import { packQuestionIndex, readQuestionIndex } from '../../src/domain/quiz/questionIndex.js';
import { launch } from '../progress/pupil.js';
import { createMemoryStorage } from '../support/memoryStorage.js';

const versions = [1, 2, 3, 12].map((version) => ({ version, correctIndex: version % 4, retired: version === 1 }));
const index = packQuestionIndex('a', [{ id: 'a.test.q', sectionId: 'a.lesson.s', points: 1.5, versions }]);
const [question] = readQuestionIndex('a', index).values();

const QUIZ = { id: 'a.test', kind: 'chapter20' };
const REVIEW = { id: 'a', kind: 'review' };

async function versionsDrawn(quizzes, clockStep) {
  const app = await launch(createMemoryStorage());
  return quizzes.map((quiz) => {
    const { attempts, reviews } = app.getState();
    const drawn = drawPaper([question], [...attempts, ...reviews]);
    app.clock.now += clockStep;
    app.startQuiz(quiz, drawn);
    return drawn[0].version;
  });
}

test('the index keeps the key of every version, retired or not', () => {
  assert.deepEqual(question, {
    id: 'a.test.q',
    quizId: 'a.test',
    sectionId: 'a.lesson.s',
    points: 1.5,
    keys: { 1: 1, 2: 2, 3: 3, 12: 0 },
    drawable: [2, 3, 12],
  });
});

test('retakes go round the versions that are not retired, whichever way the clock runs', async () => {
  for (const step of [60_000, -60_000])
    assert.deepEqual(await versionsDrawn(Array(7).fill(QUIZ), step), [2, 3, 12, 2, 3, 12, 2]);
});

test('a version seen in a review run counts as seen', async () => {
  assert.deepEqual(await versionsDrawn([QUIZ, REVIEW, QUIZ, REVIEW, QUIZ], 0), [2, 3, 12, 2, 3]);
});
