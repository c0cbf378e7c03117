import { readFileSync } from 'node:fs';
import { parseMarkup, spansOf } from '../../src/domain/text/markup.js';
import {
  answerItems,
  askedOn,
  button,
  choose,
  expect,
  handIn,
  playPractice,
  shown,
  startQuiz,
  stored,
  test,
} from './support.js';

const CHAPTER = '4e-pythagore';
const HOUR = 3_600_000;
const score = (page) => page.getByTestId('score').filter({ visible: true });
const timer = (page) => page.getByRole('timer');

async function restoreFormat1(page, edit = (text) => text) {
  const texts = JSON.parse(readFileSync(new URL('../progress/format-1-running.json', import.meta.url)));
  await page.clock.install({ time: Date.UTC(2027, 0, 5, 17, 10, 30) });
  await page.goto('/site/site.css');
  await page.evaluate((all) => Object.assign(localStorage, all), {
    ...texts,
    'maths.attempts': edit(texts['maths.attempts']),
  });
}

test('after an update from format 1, running quizzes resume and an old mark keeps its correction', async ({ page }) => {
  await restoreFormat1(page);
  await page.goto('/');
  await expect(timer(page)).toHaveText(/19:\d\d/);
  await button(page, 'Resume the quiz').click();
  await expect(page.getByRole('heading', { name: 'Question 5 of 10' })).toBeVisible();

  await page.goto('/chapter/tle-integrales?tab=test');
  await expect(timer(page)).toHaveText(/1[89]:\d\d/);
  await expect(shown(page, /30\sminutes/)).toHaveCount(0);

  await page.goto(`/chapter/${CHAPTER}?tab=test`);
  await button(page, /13,5\/20.*janvier 2027/).click();
  await expect(score(page)).toHaveText('13,5/20');
  await expect(page.getByTestId('corrected-item')).toContainText([4, 7, 9, 1, 2].map((rank) => `Question ${rank}`));
  await expect(page.getByTestId('verdict')).toHaveCount(3);
});

test('a finished attempt that lacks an answer still opens its correction', async ({ page }) => {
  await restoreFormat1(page, (text) => text.replace(/,\d\]/, ']'));
  await page.goto('/chapter/6e-fractions?tab=quizzes');
  await page.getByTestId('attempt').click();
  await expect(page.getByTestId('corrected-item').filter({ hasText: 'Question 10' })).toContainText('No answer');
});

test('a second tab hands in the answers given in the first, and always asks first', async ({ page, context }) => {
  const first = await context.newPage();
  const questions = await startQuiz(first, CHAPTER, 'test');
  await page.goto('/');
  await button(page, 'Resume the chapter quiz').waitFor();
  await answerItems(first, questions, questions.length);
  await expect(shown(page, `${questions.length} of ${questions.length} answered`)).toBeVisible();
  await first.close();
  await button(page, 'Resume the chapter quiz').click();
  await button(page, 'Submit').click();
  await button(page, 'Yes, submit').click();
  await expect(score(page)).toHaveText('20,0/20');
});

test('a clock set back an hour neither refills nor stops the timer', async ({ page }) => {
  await page.clock.install();
  await startQuiz(page, CHAPTER, 'test');
  await page.clock.fastForward('10:01');
  await page.clock.setSystemTime(Date.now() - HOUR);
  await page.clock.runFor(500);
  await page.clock.fastForward('05:00');
  await expect(timer(page)).toHaveText(/14:\d\d/);
  await page.reload();
  await expect(timer(page)).toHaveText(/14:\d\d/);
});

test('at time-out the results say why, and a tap meant for Next starts nothing', async ({ page }) => {
  await page.clock.install();
  await startQuiz(page, CHAPTER, 'test');
  const { x, y, width, height } = await button(page, 'Next').boundingBox();
  await page.clock.pauseAt(Date.now() + HOUR);
  await expect(shown(page, 'Time ran out')).toBeVisible();
  await page.mouse.click(x + width / 2, y + height / 2);
  await page.clock.fastForward(3000);
  await expect(button(page, 'Retry')).toBeEnabled();
  expect(await stored(page, 'attempts')).toHaveLength(1);
});

test('Home’s time-out card goes once the mark has been seen', async ({ page }) => {
  await restoreFormat1(page);
  await page.clock.fastForward(HOUR);
  await page.goto('/');
  await button(page, 'See my mark').click();
  await score(page).waitFor();
  await button(page, 'Back').first().click();
  await button(page, 'Resume the quiz').waitFor();
  await expect(button(page, 'See my mark')).toHaveCount(0);
});

test('looking at another grade leaves the preferred one', async ({ page }) => {
  await page.goto('/');
  for (const grade of [/^4e,/, /^2de,/]) {
    await button(page, grade).click();
    await button(page, 'Back').click();
  }
  await expect(button(page, 'Continue with 2de')).toBeVisible();
  await button(page, 'Profile').click();
  await expect(page.getByRole('tab', { selected: true })).toHaveText('4e');
});

test('at 320 by 568 the choices are in view or a button leads to them, and so is each verdict', async ({ page }) => {
  await page.setViewportSize({ width: 320, height: 568 });
  const cue = button(page, 'See the choices');
  let cues = 0;
  for (const question of (await startQuiz(page, '6e-symetrie-axiale', 'practice')).slice(0, 9)) {
    await expect(async () => {
      if (await cue.isVisible()) await cue.click({ timeout: 1000 }).then(() => (cues += 1));
      await expect(page.getByRole('radio').last()).toBeInViewport({ ratio: 0.5, timeout: 1000 });
    }).toPass();
    await choose(page, question);
    await expect(page.getByRole('radio')).toHaveCount(1);
    await expect(page.getByTestId('verdict')).toBeInViewport({ ratio: 0.95 });
    await button(page, 'Next').click();
  }
  expect(cues).toBeGreaterThan(0);
});

test('a short prompt stays in view with its verdict and its working', async ({ page }) => {
  await page.setViewportSize({ width: 360, height: 740 });
  const [question] = await startQuiz(page, '3e-equations', 'practice');
  await choose(page, question, false);
  await expect(page.getByTestId('verdict')).toBeInViewport({ ratio: 1 });
  await expect(page.getByTestId('prompt').first()).toBeInViewport({ ratio: 1 });
});

test('a lesson opens without the versions of its questions', async ({ page }) => {
  const files = [];
  page.on(
    'response',
    (response) => new RegExp(`/${CHAPTER}-\\w+\\.js`).test(response.url()) && files.push(response.text()),
  );
  const versionFiles = async () => (await Promise.all(files)).filter((text) => text.includes('packs'));
  await page.goto(`/chapter/${CHAPTER}`);
  await page.getByRole('checkbox', { name: 'Mark completed' }).waitFor();
  expect(await versionFiles()).toHaveLength(0);
  await page.getByRole('tab', { name: 'Quizzes' }).click();
  await expect.poll(versionFiles).toHaveLength(1);
});

const wordsOf = (markup) =>
  spansOf(parseMarkup(markup)).flatMap(({ kind, value }) =>
    kind === 'text' ? (value.match(/[\p{L}\d]+/gu) ?? []) : [],
  );

/** The words of a prompt on screen, with its formulas and figures as they are spoken. */
const reading = (prompt) =>
  prompt.evaluate((element) =>
    [element.textContent, ...[...element.querySelectorAll('[aria-label]')].map((each) => each.ariaLabel)].join(),
  );

for (const [chapterId, kind, tab] of [
  ['6e-fractions', 'practice', 'quizzes'],
  ['tle-integrales', 'test', 'test'],
]) {
  test(`three retakes of ${chapterId}.${kind} repeat no version, and each correction shows what was asked`, async ({
    page,
  }) => {
    await startQuiz(page, chapterId, kind);
    const takes = [];
    for (let take = 0; take < 3; take += 1) {
      if (take) await button(page, 'Retry').click();
      await page.getByRole('heading', { name: 'Question 1 of' }).waitFor();
      const questions = await askedOn(page);
      takes.unshift({ questions, opening: await reading(page.getByTestId('prompt').first()) });
      if (kind === 'test') await handIn(page);
      else {
        const clip = page.waitForRequest((request) =>
          request.url().includes(questions[0].audioPromptAsset.replace('mp3', '')),
        );
        await button(page, 'Listen to the question').click();
        await clip;
        await playPractice(page, questions, 0);
      }
    }
    const asked = takes.flatMap(({ questions }) => questions.map(({ id, version }) => `${id} ${version}`));
    expect(new Set(asked).size).toBe(asked.length);

    await page.goto(`/chapter/${chapterId}?tab=${tab}`);
    for (const [rank, { questions, opening }] of takes.entries()) {
      await page.getByTestId('attempt').nth(rank).click();
      await expect(page.getByTestId('prompt')).toHaveCount(questions.length);
      const corrected = await Promise.all((await page.getByTestId('prompt').all()).map(reading));
      expect(corrected[0]).toBe(opening);
      expect(
        questions.flatMap(({ prompt }, index) => wordsOf(prompt).filter((word) => !corrected[index].includes(word))),
      ).toEqual([]);
      await button(page, 'Back').first().click();
    }
  });
}
