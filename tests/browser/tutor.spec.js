import { tapFurtherDown } from './lesson.js';
import { askedOn, button, expect, generated, playPractice, shown, startQuiz, stored, test } from './support.js';

const CHAPTER = '6e-fractions';
const DAY = 86_400_000;
const score = (page) => page.getByTestId('score').filter({ visible: true });
const idsOf = (questions) => questions.map(({ id }) => id).sort();
const isRepeat = (earlier) => (question) =>
  earlier.some(({ id, version }) => id === question.id && version === question.version);

test('a failed quiz comes back the next day with new numbers, Home and Profile follow, and Reset clears it', async ({
  page,
}) => {
  await page.clock.install({ time: new Date(2027, 0, 6, 18) });
  const questions = await startQuiz(page, CHAPTER, 'practice');
  const missed = questions.slice(5);
  const weak = generated(CHAPTER).sections.filter(({ id }) => missed.some(({ sectionId }) => sectionId === id));
  await playPractice(page, questions, 5);
  await expect(button(page, /^Go over/).first()).toContainText(weak[0].title);
  await expect(shown(page, 'New best score')).toHaveCount(0);
  await page.goto('/grade/6e');
  await expect(button(page, /Quiz\s5\/10/)).toContainText(`${weak.length} points to review`);
  await button(page, 'Back').click();
  await expect(button(page, 'Read it again')).toBeVisible();

  await page.clock.fastForward(DAY);
  await page.reload();
  await expect(shown(page, weak[0].title)).toBeVisible();
  await button(page, /^To review/).click();
  const review = await askedOn(page);
  expect(idsOf(review)).toEqual(idsOf(missed));
  expect(review.filter(isRepeat(questions))).toEqual([]);
  await playPractice(page, review, review.length);
  await expect(shown(page, /ask you again in 3\sdays/)).toBeVisible();
  await button(page, 'Back').last().click();
  await expect(shown(page, `${weak.length} points got right today`)).toBeVisible();
  expect(await stored(page, 'bestScores')).toMatchObject([{ best: 5 }]);

  await button(page, 'Profile').click();
  await expect(page.getByTestId('point')).toContainText(weak.map(({ title }) => title));
  await expect(shown(page, /Got right once · To review in 3\sdays/)).toHaveCount(weak.length);
  await button(page, 'Reset progress').click();
  await button(page, 'Erase everything').click();
  await expect(shown(page, 'Nothing to review')).toBeVisible();
  await button(page, 'Back').click();
  await expect(shown(page, 'Which grade are you in?')).toBeVisible();
  await expect(shown(page, /got right today/)).toHaveCount(0);
});

test('a good quiz leads to its mistakes again, then to the chapter quiz', async ({ page }) => {
  const questions = await startQuiz(page, CHAPTER, 'practice');
  await playPractice(page, questions, 8);
  await button(page, 'Redo my mistakes').click();
  const review = await askedOn(page);
  expect([idsOf(review), review.filter(isRepeat(questions))]).toEqual([idsOf(questions.slice(8)), []]);
  await playPractice(page, review, 2);
  await expect(score(page)).toHaveText('2/2');
  await button(page, 'Back').last().click();
  await expect(shown(page, 'Best score: 8/10')).toBeVisible();
  await button(page, 'Go on to the chapter quiz').click();
  await expect(button(page, 'Start the chapter quiz')).toBeVisible();
});

test('a lesson section is tried on its own questions, and Back returns to it', async ({ page }) => {
  const { questions, sections } = generated(CHAPTER);
  const section = sections.find(({ id }) => id === questions[0].sectionId);
  await page.goto(`/chapter/${CHAPTER}?item=${section.id}`);
  const tryIt = button(page, `Try it: ${section.title}`);
  await tapFurtherDown(page, tryIt);
  const tried = await askedOn(page);
  expect(new Set(tried.map(({ sectionId }) => sectionId))).toEqual(new Set([section.id]));
  await playPractice(page, tried, tried.length);
  await score(page).waitFor();
  await button(page, 'Back').last().click();
  await expect(tryIt).toBeInViewport();
  expect(await stored(page, 'bestScores')).toEqual([]);
});
