import { button, choose, expect, startQuiz, test } from './support.js';

const LISTEN = 'Listen to the question';

test.beforeEach(({ page }) =>
  page.addInitScript(() => {
    window.clips = [];
    const { play } = HTMLMediaElement.prototype;
    HTMLMediaElement.prototype.play = function () {
      window.clips.push(this);
      return play.call(this);
    };
  }),
);

/** The clips that are playing and have got past their start. */
const heard = (page) =>
  page.evaluate(() =>
    window.clips.flatMap((clip) => (!clip.paused && clip.currentTime > 0.1 ? clip.src.split('/').at(-1) : [])),
  );

const expectOnly = (page, asset) =>
  expect.poll(() => heard(page), { intervals: [100] }).toEqual([expect.stringContaining(asset.replace('.mp3', ''))]);

test('acceptance 2: in 4e the speaker plays the question, and the explanation plays after the answer', async ({
  page,
}) => {
  const [question] = await startQuiz(page, '4e-pythagore', 'practice');
  await button(page, LISTEN).click();
  await expectOnly(page, question.audioPromptAsset);
  await choose(page, question);
  await expect(page.getByTestId('verdict')).toBeVisible();
  await expectOnly(page, question.audioExplanationAsset);
  await button(page, 'Next').click();
  await expect.poll(() => heard(page)).toEqual([]);
});

test('acceptance 3: a 2de practice quiz has no speaker button', async ({ page }) => {
  const [question] = await startQuiz(page, '2de-vecteurs', 'practice');
  await choose(page, question);
  await expect(page.getByTestId('verdict')).toBeVisible();
  await expect(button(page, /Listen|audio|Mute/)).toHaveCount(0);
  expect(await page.evaluate(() => window.clips.length)).toBe(0);
});

test('a whole quiz’s twenty clips play in a row, each cutting the one before', async ({ page }) => {
  for (const [index, question] of (await startQuiz(page, '6e-fractions', 'practice')).entries()) {
    await button(page, LISTEN).click();
    await expectOnly(page, question.audioPromptAsset);
    await choose(page, question);
    await expectOnly(page, question.audioExplanationAsset);
    await button(page, index < 9 ? 'Next' : 'See my score').click();
  }
  await expect(page.getByTestId('score')).toHaveText('10/10');
});

test('Théo’s mouth moves while he speaks, and the button stops him', async ({ page }) => {
  await startQuiz(page, '6e-fractions', 'practice');
  const robot = page.getByTestId('robot-thinking').locator('canvas');
  await robot.waitFor();
  await button(page, LISTEN).click();
  // A change of expression and a blink together make fewer frames than this.
  const frames = new Set();
  await expect
    .poll(async () => frames.add(await robot.evaluate((canvas) => canvas.toDataURL())).size, { intervals: [40] })
    .toBeGreaterThan(18);
  await button(page, 'Stop the audio').click();
  await expect.poll(() => heard(page)).toEqual([]);
});

test('a corrupt clip hides the speaker button silently', async ({ page }) => {
  await page.route(/\.mp3/, (route) => route.fulfill({ contentType: 'audio/mpeg', body: 'not a sound' }));
  const [question] = await startQuiz(page, '6e-fractions', 'practice');
  await button(page, LISTEN).click();
  await expect(button(page, /Listen|Stop the audio/)).toHaveCount(0);
  await expect(page.getByRole('alert')).toHaveCount(0);
  await choose(page, question);
  await expect(page.getByTestId('verdict')).toBeVisible();
});
