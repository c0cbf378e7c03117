// The spec's acceptance checks. Checks 2 and 3 are in voice.spec.js, and 6 to 8 in tools.spec.js.
import {
  answerItems,
  askedOn,
  button,
  expect,
  generated,
  pause,
  playPractice,
  restoreProfile,
  shown,
  startQuiz,
  stored,
  test,
} from './support.js';

const CHAPTER = '4e-pythagore';
const tile = (page, name) => page.getByRole('group', { name, exact: true });

test('acceptance 1: a fresh install asks for a grade, and the profile is empty', async ({ page }) => {
  await page.goto('/');
  await expect(shown(page, 'Which grade are you in?')).toBeVisible();
  await button(page, 'Profile').click();
  await expect(tile(page, 'Chapters completed 0')).toBeVisible();
  await expect(tile(page, 'Challenge points 0')).toBeVisible();
});

test('acceptance 4: 7/10 is the best score, and a later 5/10 leaves it at 7', async ({ page }) => {
  const questions = await startQuiz(page, CHAPTER, 'practice');
  await playPractice(page, questions, 7);
  await expect(page.getByTestId('score')).toHaveText('7/10');
  await expect(shown(page, 'Best score: 7/10')).toBeVisible();
  await pause(page);
  await button(page, 'Retry').click();
  await playPractice(page, await askedOn(page), 5);
  await expect(page.getByTestId('score')).toHaveText('5/10');
  await page.reload();
  await expect(shown(page, 'Best score: 7/10')).toBeVisible();
});

test('acceptance 5: the chapter quiz submits itself after 30 minutes, and 10/20 completes the chapter', async ({
  page,
}) => {
  await page.clock.install();
  const questions = await startQuiz(page, CHAPTER, 'test');
  await answerItems(page, questions, 7);
  const mark = questions.slice(0, 7).reduce((sum, { points }) => sum + points, 0);
  const written = `${mark.toFixed(1).replace('.', ',')}/20`;
  expect(mark).toBeGreaterThanOrEqual(10);

  await page.clock.fastForward('30:00');
  await expect(page.getByTestId('score')).toHaveText(written);
  await expect(page.getByTestId('corrected-item')).toHaveCount(questions.length);
  await page.goto('/grade/4e');
  await expect(button(page, /Pythagore/)).toContainText(new RegExp(`Completed.*${written}`));
});

test('acceptance 9: six right answers with 5 seconds left earn 105 points and a streak of 6', async ({ page }) => {
  await page.clock.install();
  await page.goto('/challenge');
  await button(page, 'Sixième').waitFor();
  await page.clock.pauseAt(Date.now() + 60_000);
  await button(page, 'Sixième').click();
  for (let count = 0; count < 6; count += 1) {
    const [a, sign, b] = (await page.getByTestId('mental-sum').innerText()).split(/\s/);
    await page.clock.fastForward(10_000);
    await expect(page.getByRole('timer')).toHaveText(/5\ss/);
    for (const digit of String({ '+': Number(a) + Number(b), '−': a - b, '×': a * b }[sign]))
      await button(page, digit).click();
    await button(page, 'Confirm').click();
  }
  await expect(shown(page, 'Points 105')).toBeVisible();
  await expect(shown(page, 'Streak 6')).toBeVisible();
  await page.clock.fastForward(60_000);
  await expect(shown(page, 'New record!')).toBeVisible();
  expect(await stored(page, 'records')).toMatchObject([
    { gradeCode: '6e', bestPoints: 105, bestStreak: 6, totalPoints: 105 },
  ]);
});

test('acceptance 10: a favourite exercise is removed by a swipe, and the empty state appears', async ({ page }) => {
  await page.goto(`/chapter/${CHAPTER}?tab=exercises`);
  await page.getByRole('checkbox', { name: 'Favourite: Exercise 2' }).click();
  await button(page, 'Back').click();
  await button(page, 'Favourites').click();
  const { x, y, width, height } = await button(page, /^Exercise 2/).boundingBox();
  await page.mouse.move(x + width - 10, y + height / 2);
  await page.mouse.down();
  await page.mouse.move(x + 10, y + height / 2, { steps: 12 });
  await page.mouse.up();
  await expect(shown(page, 'No favourites yet')).toBeVisible();
  expect(await stored(page, 'favourites')).toEqual([]);
});

test.describe(() => {
  test.use({ serviceWorkers: 'allow' });

  test('acceptance 11: offline, the answer key needs internet, and any lesson, quiz or tool still opens', async ({
    page,
    context,
  }) => {
    test.setTimeout(240_000);
    await page.goto('/profile');
    await page.addLocatorHandler(button(page, /^Save the rest/), (rest) => rest.click());
    await expect(page.getByTestId('offline-ready')).toBeVisible({ timeout: 200_000 });
    await page.goto(`/chapter/${CHAPTER}?tab=exercises`);
    await context.setOffline(true);
    const answerKey = button(page, /^Answer key on the website/).first();
    await expect(answerKey).toBeDisabled();
    await expect(answerKey).toContainText('Needs internet');
    await context.setOffline(false);
    await expect(answerKey).toBeEnabled();

    await context.setOffline(true);
    await page.goto(
      `/chapter/6e-angles?item=${generated('6e-angles').sections.find(({ imageAsset }) => imageAsset).id}`,
    );
    const figure = button(page, /Enlarge the figure/)
      .first()
      .locator('img');
    await expect.poll(() => figure.evaluate((image) => image.naturalWidth)).toBeGreaterThan(0);
    await startQuiz(page, '4e-thales', 'practice');
    await page.goto('/tools/gcd-lcm');
    await page.getByRole('textbox').nth(0).fill('84');
    await page.getByRole('textbox').nth(1).fill('36');
    await button(page, 'Calculate').click();
    await expect(page.getByRole('img', { name: /252/ }).first()).toBeVisible();
  });
});

test('acceptance 12: Reset progress clears everything but the settings, and chapters still load', async ({ page }) => {
  await restoreProfile(page);
  await page.goto('/profile');
  await expect(tile(page, 'Chapters completed 1')).toBeVisible();
  await expect(shown(page, '5 janvier 2027')).toBeVisible();
  await button(page, 'Reset progress').click();
  await button(page, 'Cancel').click();
  await expect(tile(page, 'Challenge points 105')).toBeVisible();
  await button(page, 'Reset progress').click();
  await button(page, 'Erase everything').click();
  await expect(tile(page, 'Chapters completed 0')).toBeVisible();
  await expect(tile(page, 'Challenge points 0')).toBeVisible();
  await expect.poll(() => page.evaluate(() => Object.keys(localStorage))).toEqual(['maths.settings']);
  await page.goto(`/chapter/${CHAPTER}`);
  await expect(page.getByRole('heading', { name: generated(CHAPTER).sections[0].title })).toBeVisible();
});
