import assert from 'node:assert/strict';
import test from 'node:test';
import { addDays } from 'date-fns/addDays';
import { attemptOf } from '../../src/domain/progress/selectors.js';
import { markItems } from '../../src/domain/quiz/marking.js';
import { createMemory } from '../../src/domain/tutor/memory.js';
import { allPoints, nextThing } from '../../src/domain/tutor/nextThing.js';
import { isProgress, wayOn } from '../../src/domain/tutor/outcome.js';
import { questionsToTry, reviewOf } from '../../src/domain/tutor/review.js';
import { dayOf } from '../../src/domain/tutor/standings.js';
import { launch } from '../progress/pupil.js';
import { createMemoryStorage } from '../support/memoryStorage.js';

// The three weeks cross the change to summer time.
process.env.TZ = 'Europe/Paris';
const FIRST_EVENING = new Date(2027, 2, 24, 23, 30);

// Sections s0 to s4 have two questions in each quiz, and s5 has none.
const sectionId = (rank) => `a.lesson.s${rank}`;
const sections = [0, 1, 2, 3, 4, 5].map((rank) => ({ id: sectionId(rank) }));
const quizNamed = (id, kind) => ({ id, kind, questionIds: Array.from({ length: 10 }, (_, rank) => `${id}.q${rank}`) });
const PRACTICE = quizNamed('a.practice', 'practice10');
const CHAPTER_QUIZ = quizNamed('a.test', 'chapter20');
const questions = new Map(
  [PRACTICE, CHAPTER_QUIZ].flatMap((quiz, weight) =>
    quiz.questionIds.map((id, rank) => [
      id,
      { id, quizId: quiz.id, sectionId: sectionId(Math.floor(rank / 2)), points: weight + 1, keys: { 1: 0 } },
    ]),
  ),
);
const outlineOf = (id) => (id === 'a' ? { sections, questions } : undefined);

async function newPupil() {
  const app = await launch(createMemoryStorage(), { clock: { now: FIRST_EVENING.getTime() } });
  const memoryOf = createMemory(outlineOf);
  const memory = () => memoryOf(app.getState());
  function begin(quiz, missed = []) {
    const id = app.startQuiz(
      quiz,
      quiz.questionIds.map((each) => ({ id: each, version: 1 })),
    );
    quiz.questionIds.forEach((_, index) => app.answer(id, index, Number(missed.includes(index))));
    return id;
  }
  return {
    app,
    begin,
    async take(quiz, missed) {
      const id = begin(quiz, missed);
      await app.finishQuiz(id, markItems(attemptOf(app.getState(), id), questions));
      app.clock.now += 1000;
      return attemptOf(app.getState(), id);
    },
    goToDay: (day) => (app.clock.now = addDays(FIRST_EVENING, day).getTime()),
    proposal: () => nextThing({ state: app.getState(), memory: memory(), outlineOf, today: dayOf(app.clock.now) }),
    points: () => allPoints(memory()),
    states: () => sections.map(({ id }) => memory().get('a')?.standings.get(id)?.state ?? 'unseen'),
  };
}

/** Does each review that Home proposes for three weeks, and returns the questions asked, by day. */
async function threeWeeks(pupil, missesByDay = {}) {
  const asked = {};
  for (let day = 1; day <= 21; day += 1) {
    pupil.goToDay(day);
    const questionIds = pupil.proposal()?.questionIds;
    if (!questionIds) continue;
    asked[day] = questionIds.map((id) => id.split('.').at(-1)).join(' ');
    await pupil.take(reviewOf(questionIds), missesByDay[day]);
  }
  return asked;
}

test('a weak pupil’s points come back after 1, 3 and 7 days, start again on a miss, and end up known', async () => {
  const pupil = await newPupil();
  await pupil.take(PRACTICE, [2, 3, 4, 5, 6, 7, 8]);
  assert.deepEqual(pupil.states(), ['known', 'review', 'review', 'review', 'review', 'unseen']);
  assert.deepEqual(pupil.proposal(), { chapterId: 'a', kind: 'reread', sectionIds: [sectionId(1)] });
  assert.deepEqual(await threeWeeks(pupil, { 1: [3], 5: [0] }), {
    1: 'q3 q5 q7 q8 q2',
    2: 'q8',
    4: 'q3 q4 q6 q2 q5',
    5: 'q8',
    6: 'q8',
    9: 'q8',
    11: 'q3 q4 q7 q2 q5',
    16: 'q8',
  });
  assert.deepEqual([pupil.points(), pupil.proposal().kind], [[], 'chapterQuiz']);
  assert.deepEqual(
    pupil.app.getState().bestScores.map(({ best }) => best),
    [3],
  );
});

test('a strong pupil is sent to the chapter quiz, and then sees only their one slip again', async () => {
  const pupil = await newPupil();
  await pupil.take(PRACTICE);
  assert.equal(pupil.proposal().kind, 'chapterQuiz');
  await pupil.take(CHAPTER_QUIZ, [6]);
  assert.deepEqual(await threeWeeks(pupil), { 1: 'q6', 4: 'q6', 11: 'q6' });
  assert.deepEqual([pupil.points(), pupil.proposal()], [[], undefined]);
});

test('mistakes redone on the same day still come back from midnight', async () => {
  const pupil = await newPupil();
  await pupil.take(PRACTICE, [0]);
  for (let count = 0; count < 3; count += 1) await pupil.take(reviewOf(['a.practice.q0']));
  assert.notEqual(pupil.proposal().kind, 'review');
  pupil.app.clock.now += 31 * 60_000;
  assert.deepEqual(pupil.proposal().sectionIds, [sectionId(0)]);
});

test('a chapter quiz gives nothing away before it is handed in', async () => {
  const pupil = await newPupil();
  pupil.begin(CHAPTER_QUIZ, [0]);
  assert.deepEqual(new Set(pupil.states()), new Set(['unseen']));
});

test('exercises count too, and a point that no question asks about leads back to its exercise', async () => {
  const pupil = await newPupil();
  const save = (rank, outcome) =>
    pupil.app.savePartResult({ exerciseId: 'a.exercise.x', partId: `p${rank}`, sectionId: sectionId(rank), outcome });
  await Promise.all([save(0, 'alone'), save(1, 'helped'), save(5, 'redo')]);
  assert.deepEqual(pupil.states(), ['known', 'review', 'unseen', 'unseen', 'unseen', 'review']);
  pupil.goToDay(1);
  assert.deepEqual(pupil.proposal().questionIds, ['a.practice.q2']);
  await pupil.take(reviewOf(pupil.proposal().questionIds));
  assert.equal(pupil.proposal().exerciseId, 'a.exercise.x');
  await save(5, 'alone');
  assert.equal(pupil.states()[5], 'known');
});

test('a lesson left halfway is proposed, then its quiz; an unknown chapter never is', async () => {
  const pupil = await newPupil();
  await Promise.all([pupil.app.savePlace('gone.lesson.s'), pupil.app.takeQuiz('gone.practice', 0)]);
  assert.equal(pupil.proposal(), undefined);
  await pupil.app.savePlace(sectionId(2));
  assert.deepEqual(pupil.proposal(), { chapterId: 'a', kind: 'lesson', sectionIds: [sectionId(2)] });
  await pupil.app.savePlace(sectionId(5));
  assert.equal(pupil.proposal().kind, 'practice');
});

test('a section is tried on its practice questions', () => {
  assert.deepEqual(
    [1, 5].map((rank) => questionsToTry(sectionId(rank), questions)),
    [['a.practice.q2', 'a.practice.q3'], []],
  );
});

test('a poor mark leads to the earliest weak section, and a good quiz to the chapter quiz', async () => {
  const pupil = await newPupil();
  const wayAfter = async (...taken) => {
    const attempt = await pupil.take(...taken);
    return wayOn(attempt, markItems(attempt, questions).reverse(), sections);
  };
  assert.deepEqual(await wayAfter(PRACTICE, [2, 6, 8, 9]), { to: 'section', section: sections[1] });
  assert.deepEqual(await wayAfter(PRACTICE, [2, 8, 9]), { to: 'chapterQuiz' });
  assert.deepEqual(await wayAfter(CHAPTER_QUIZ), { to: 'nextChapter' });
});

test('only real progress is celebrated', () => {
  const celebrated = ([score, maxScore, best]) =>
    isProgress(
      { score, maxScore, kind: maxScore === 20 ? 'chapter20' : 'practice10', finishedAt: 'today' },
      best && { best, achievedAt: 'before' },
    );
  assert.deepEqual(
    [
      [1.5, 20],
      [5, 10, 3],
      [8, 10, 8],
      [12, 20, 16],
    ].filter(celebrated),
    [],
  );
  assert.ok(
    [
      [7, 10],
      [9, 10, 8],
      [10, 20, 4],
    ].every(celebrated),
  );
});
