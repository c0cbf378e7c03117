// Taps a control, lets the screen settle under the finger, then taps again as if 100 to 300 ms had passed: nothing may
// change. `npm test` takes the riskiest controls and a few drawn ones; `npm run test:sweep` takes every control of every
// scene. SEED changes the draws.
import { integerBetween, oneOf, seededRandom, shuffled } from '../../src/domain/random.js';
import { SCENES } from './scenes.js';
import { button, expect, restoreProfile, test } from './support.js';

const isWhole = process.env.npm_lifecycle_event === 'test:sweep';
const seed = Number(process.env.SEED ?? 1);
const DRAWN = shuffled(seededRandom(seed), Object.keys(SCENES)).slice(0, 2);
const RISKIEST = {
  home: /^Search/,
  lesson: /^Back/,
  'quiz tab': /Start the quiz/,
  'leaving a quiz': /^Keep going/,
  'chapter quiz': /^Question 1,/,
  levels: /Seconde/,
  favourites: /^Remove/,
  profile: /Reset progress/,
};

test.use({ viewport: { width: 320, height: 568 }, hasTouch: true, reducedMotion: 'reduce' });

async function settledState(page) {
  const read = async () => ({
    address: page.url(),
    screen: await page.locator('body').ariaSnapshot(),
    stored: await page.evaluate(() => ({ ...localStorage })),
    field: await page.evaluate(() => document.querySelector(':is(input, textarea):focus')?.ariaLabel),
    pagesOpened: await page.evaluate(() => window.pagesOpened),
  });
  for (let last; ; await page.waitForTimeout(300)) {
    const state = await read();
    if (JSON.stringify(state) === last && !/progressbar "Loading"|Saving on this device/.test(state.screen))
      return state;
    last = JSON.stringify(state);
  }
}

/** Sets the scene anew, and gives its controls but for the keys that type. */
async function controlsOf(page, scene) {
  await restoreProfile(page);
  for (const step of SCENES[scene]) await step(page);
  await page.getByRole('button').first().waitFor();
  await settledState(page);
  return page
    .locator('main, [role=dialog]')
    .last()
    .locator(
      ':is(button, [role=radio], [role=tab], [role=checkbox], [role=switch]):visible:not([aria-disabled=true], [data-testid^=key]:not([data-testid=key-submit]))',
    );
}

async function expectOneTap(page, control, name, random) {
  await control.evaluate((element) => element.scrollIntoView({ block: 'nearest' }));
  const box = await control.boundingBox();
  const [x, y] = [box.x + box.width * (0.2 + 0.6 * random()), box.y + box.height * (0.2 + 0.6 * random())];
  await page.touchscreen.tap(x, y);
  const afterOne = await settledState(page);
  await page.evaluate((gap) => (window.tapGap = gap), integerBetween(random, 100, 300));
  await page.touchscreen.tap(x + integerBetween(random, -8, 8), y + integerBetween(random, -8, 8));
  expect.soft(await settledState(page), name).toEqual(afterOne);
}

Object.keys(SCENES).forEach((scene, rank) => {
  if (!isWhole && !RISKIEST[scene] && !DRAWN.includes(scene)) return;
  test(`the second half of a double tap does nothing: ${scene}`, async ({ page }) => {
    test.setTimeout(isWhole ? 900_000 : 90_000);
    const random = seededRandom(seed * 100 + rank);
    // Nothing may change by itself between two looks.
    await page.clock.setFixedTime(Date.now());
    await page.route(/\.mp3$/, () => {});
    await page.addInitScript(() => (window.open = () => (window.pagesOpened = (window.pagesOpened ?? 0) + 1)));

    let controls = await controlsOf(page, scene);
    const names = await controls.evaluateAll((all) => all.map((each) => each.ariaLabel ?? each.textContent));
    const all = [...names.keys()];
    const one = RISKIEST[scene] ? names.findIndex((name) => RISKIEST[scene].test(name)) : oneOf(random, all);
    expect(all).toContain(one);
    for (const index of isWhole ? all : [one]) {
      if (isWhole && index > 0) controls = await controlsOf(page, scene);
      await expectOneTap(page, controls.nth(index), names[index], random);
    }
  });
});

test.describe(() => {
  test.use({ hasRealTapTimes: true });

  test('by the touches’ own times, a level types no digit, keys keep every tap, and a quick tap elsewhere works', async ({
    page,
    context,
  }) => {
    const session = await context.newCDPSession(page);
    await page.goto('/challenge');
    let timestamp = Date.now() / 1000;
    async function tapAfter(gap, { x, y, width, height }) {
      timestamp += gap / 1000;
      const touchPoints = [{ x: x + width / 2, y: y + height / 2 }];
      await session.send('Input.dispatchTouchEvent', { type: 'touchStart', touchPoints, timestamp: timestamp - 0.03 });
      await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [], timestamp });
    }
    const placeOf = (name) => button(page, name).boundingBox();

    await button(page, 'Sixième').waitFor();
    const zero = { x: 140, y: 520, width: 0, height: 0 };
    await tapAfter(100, zero);
    await page.getByTestId('typed').waitFor();
    await tapAfter(300, zero);
    await tapAfter(600, await placeOf('7'));
    for (const gap of [100, 100, 100]) await tapAfter(gap, zero);
    await expect(page.getByTestId('typed')).toHaveText('7000');
    await tapAfter(100, await placeOf('Back'));
    await expect(page.getByRole('dialog')).toBeVisible();
  });
});
