import { tapFurtherDown } from './lesson.js';
import {
  answerItems,
  button,
  choice,
  choose,
  expect,
  generated,
  restoreProfile,
  shown,
  startQuiz,
  stored,
  test,
} from './support.js';

const CHAPTER = '4e-pythagore';
const heading = (page, name) => page.getByRole('heading', { name });

/** How many pixels of the live robot are painted. */
const paintedPixels = (page) =>
  page.locator('[data-testid^=robot-] canvas').evaluate(
    (canvas) =>
      canvas
        .getContext('2d')
        .getImageData(0, 0, canvas.width, canvas.height)
        .data.filter((value, index) => index % 4 === 3 && value > 0).length,
  );

test('each screen has an address that survives a reload, and Back works', async ({ page }) => {
  await page.goto('/');
  await button(page, /^4e,/).click();
  await button(page, /Pythagore/).click();
  await page.getByRole('tab', { name: 'Exercises' }).click();
  await expect(page).toHaveURL(`/chapter/${CHAPTER}?tab=exercises`);
  await page.reload();
  await expect(heading(page, 'Exercise 1')).toBeVisible();
  await page.goBack();
  await expect(heading(page, 'Quatrième')).toBeVisible();
  await page.goBack();
  await expect(button(page, 'Continue with 4e')).toBeVisible();
});

for (const path of [
  '/nowhere',
  '/grade/7e',
  '/grade/constructor',
  '/chapter/4e-absent',
  '/tools/toString',
  '/quiz/none/none',
]) {
  test(`the unknown address ${path} shows a way home`, async ({ page }) => {
    await page.goto(path);
    await expect(heading(page, 'Page not found')).toBeVisible();
    await button(page, 'Go to Home').click();
    await expect(heading(page, 'Choose your grade')).toBeVisible();
  });
}

test('a reload in mid-quiz keeps the answers, their order and the time', async ({ page }) => {
  await page.clock.install();
  const questions = await startQuiz(page, CHAPTER, 'test');
  await answerItems(page, questions, 3);
  const order = () => page.getByRole('radio').evaluateAll((choices) => choices.map(({ dataset }) => dataset.testid));
  const before = await order();
  await page.clock.fastForward('10:00');
  await page.reload();
  await expect(page.getByRole('timer')).toHaveText(/19:\d\d/);
  await button(page, 'Question 3, answered').click();
  await expect(choice(page, questions[2].correctIndex)).toBeChecked();
  expect(await order()).toEqual(before);
});

test('a double click on Next moves on by one, and blanks are asked about', async ({ page }) => {
  await startQuiz(page, CHAPTER, 'test');
  await button(page, 'Next').dblclick();
  await expect(heading(page, 'Question 2 of')).toBeVisible();
  await page.waitForTimeout(400);
  await button(page, 'Submit').click();
  await expect(shown(page, /\d+\squestions still without an answer/)).toBeVisible();
  await button(page, 'Submit anyway').click();
  await expect(page.getByTestId('score')).toHaveText('0,0/20');
});

test('the browser’s Back asks before it abandons a quiz', async ({ page }) => {
  const [question] = await startQuiz(page, CHAPTER, 'practice');
  await choose(page, question);
  const address = page.url();
  await page.goBack();
  await button(page, 'Keep going').click();
  await expect(page.getByTestId('verdict')).toBeVisible();
  await expect(page).toHaveURL(address);
  await page.goBack();
  await button(page, 'Leave').click();
  await expect(button(page, 'Start the quiz')).toBeVisible();
  await expect(page).toHaveURL(/\/chapter\//);
  expect(await stored(page, 'attempts')).toMatchObject([{ status: 'abandoned' }]);
  expect(await stored(page, 'bestScores')).toEqual([]);
});

test('a favourite opens that very item, and can be removed without a swipe', async ({ page }) => {
  const { id, title } = generated(CHAPTER).sections.at(-2);
  await page.goto(`/chapter/${CHAPTER}?item=${id}`);
  await page.getByRole('checkbox', { name: `Favourite: ${title}` }).click();
  await page.goto('/favourites');
  await page.getByText(title).click();
  await expect(page.getByTestId(id).getByRole('heading')).toBeInViewport();
  await button(page, 'Back').click();
  await button(page, /^Remove from favourites/).click();
  await expect(shown(page, 'No favourites yet')).toBeVisible();
});

test('two tabs do not erase each other’s progress', async ({ page, context }) => {
  const other = await context.newPage();
  await page.goto(`/chapter/${CHAPTER}?tab=quizzes`);
  await other.goto('/chapter/6e-fractions?tab=quizzes');
  for (const tab of [page, other]) await button(tab, 'Start the quiz').waitFor();
  for (const tab of [page, other]) await tab.getByRole('checkbox', { name: 'Mark completed' }).click();
  await expect
    .poll(async () => (await stored(page, 'chapters')).map(({ chapterId }) => chapterId).sort())
    .toEqual([CHAPTER, '6e-fractions']);
});

test('the answer key and the worksheet open on the website', async ({ page, context }) => {
  await page.goto(`/chapter/${CHAPTER}?tab=exercises`);
  for (const [label, title] of [
    ['Answer key on the website', /^Corrigé de l’exercice 1 · .*Pythagore/],
    ['Worksheets', /^Fiche d’exercices · .*Pythagore/],
  ]) {
    const opened = context.waitForEvent('page');
    await button(page, label).first().click();
    await expect(await opened).toHaveTitle(title);
  }
});

test('the robot still draws after thirty screens and back', async ({ page }) => {
  test.slow();
  await restoreProfile(page);
  await page.goto('/');
  // A tool and its chapter link to each other, so the screens pile up.
  const toolThenChapter = [/^Pythagorean theorem/, /Pythagore.*Quatrième/];
  const links = ['Tools', ...Array.from({ length: 29 }, (_, step) => toolThenChapter[step % 2])];
  for (const [depth, link] of links.entries()) {
    const isInLesson = depth > 1 && link === toolThenChapter[0];
    await (isInLesson ? tapFurtherDown(page, button(page, link)) : button(page, link).click());
    // The lesson reopens at its end, where the robot does not speak.
    const isReopened = depth > 2 && link === toolThenChapter[1];
    if (isReopened) await button(page, /^Outline/).waitFor();
    else await expect.poll(() => paintedPixels(page)).toBeGreaterThan(1000);
  }
  for (let depth = links.length; depth > 0; depth -= 1) await button(page, 'Back').click();
  await expect(button(page, 'Continue with 4e')).toBeVisible();
  await expect.poll(() => paintedPixels(page)).toBeGreaterThan(3000);
});

test('without Skia, a still of the robot stands in', async ({ page }) => {
  const refused = page.waitForEvent('console', (message) => message.text().includes('Skia did not load'));
  await page.route(/canvaskit\.wasm/, (route) => route.abort());
  await page.goto('/');
  await refused;
  await expect
    .poll(() =>
      page
        .getByTestId('robot-greeting')
        .locator('img')
        .evaluate((image) => image.naturalWidth),
    )
    .toBeGreaterThan(0);
});

test('text does not wait for its font', async ({ page }) => {
  await page.route(/\.ttf$/, () => {});
  await page.goto('/', { waitUntil: 'commit' });
  await expect(heading(page, 'Choose your grade')).toBeVisible();
  const faces = await page.evaluate(() =>
    [...document.fonts].filter(({ family }) => family.includes('Nunito')).map(({ display }) => display),
  );
  expect(faces).toEqual(['swap', 'swap']);
});

test('under reduced motion the robot keeps still', async ({ page }) => {
  await page.emulateMedia({ reducedMotion: 'reduce' });
  await page.goto('/');
  const frames = await page.locator('[data-testid^=robot-] canvas').evaluate(async (canvas) => {
    const seen = new Set();
    for (let look = 0; look < 70; look += 1)
      await new Promise((resolve) => setTimeout(resolve, 40, seen.add(canvas.toDataURL())));
    return seen.size;
  });
  expect(frames).toBe(1);
});

test.describe('on a device that is not set to English', () => {
  test.use({ locale: 'de-DE' });
  test('the app is in French', async ({ page }) => {
    await page.goto('/');
    await expect(heading(page, 'Choisis ta classe')).toBeVisible();
  });
});
