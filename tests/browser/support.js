import { readFileSync } from 'node:fs';
import { test as base, expect } from '@playwright/test';
import { generated, paperOf } from '../support/generated.js';
import { spaceTaps } from '../support/spaceTaps.js';

export { expect, generated };

/**
 * Every test fails on an uncaught error in the page. Its taps count as deliberate however fast they come, except
 * `dblclick()`; `test.use({ hasRealTapTimes: true })` leaves them their real times.
 */
export const test = base.extend({
  hasRealTapTimes: [false, { option: true }],
  context: async ({ context, hasRealTapTimes }, run) => {
    if (!hasRealTapTimes) await context.addInitScript(spaceTaps);
    await run(context);
  },
  page: async ({ page }, run) => {
    const errors = [];
    page.on('pageerror', (error) => errors.push(error.message));
    await run(page);
    expect(errors).toEqual([]);
  },
});

export const button = (page, name) => page.getByRole('button', { name, exact: typeof name === 'string' });

export const shown = (page, text) => page.getByText(text).filter({ visible: true });

export const stored = (page, name) =>
  page.evaluate((key) => JSON.parse(localStorage.getItem(key))?.items ?? [], `maths.${name}`);

/** Waits until a tap no longer counts as the second half of a double tap. */
export const pause = (page) => page.waitForTimeout(400);

/** The versions that the quiz on screen asks. */
export async function askedOn(page) {
  let attempt;
  await expect(async () => {
    const all = [...(await stored(page, 'attempts')), ...(await stored(page, 'reviews'))];
    attempt = all.find(({ id }) => page.url().endsWith(id));
    expect(attempt?.status).toBe('in_progress');
  }).toPass({ intervals: [50] });
  return paperOf(attempt);
}

/** The versions that a first attempt asks. */
export const questionsOf = (chapterId, kind) =>
  generated(chapterId).questions.filter(({ quizId }) => quizId.endsWith(kind));

// The next question waits, hidden, after the one on screen.
export const choice = (page, index) => page.getByTestId(`choice-${index}`).filter({ visible: true }).first();

export const choose = (page, question, isRight = true) =>
  choice(page, (question.correctIndex + Number(!isRight)) % 4).click();

export async function startQuiz(page, chapterId, kind) {
  await page.goto(`/chapter/${chapterId}?tab=${kind === 'test' ? 'test' : 'quizzes'}`);
  await button(page, /^Start the/).click();
  await expect(page.getByRole('heading', { name: 'Question 1 of' })).toBeVisible();
  return askedOn(page);
}

/** Answers a practice quiz that has started, with the first `rightCount` answers right. */
export async function playPractice(page, questions, rightCount) {
  for (const [index, question] of questions.entries()) {
    await choose(page, question, index < rightCount);
    await button(page, index < questions.length - 1 ? 'Next' : 'See my score').click();
  }
}

/** Answers the first `count` items of a chapter quiz rightly. */
export async function answerItems(page, questions, count) {
  for (const [index, question] of questions.slice(0, count).entries()) {
    await button(page, new RegExp(`^Question ${index + 1},`)).click();
    await choose(page, question);
  }
}

export async function handIn(page) {
  await button(page, 'Submit').click();
  await button(page, /^(Submit anyway|Yes, submit)$/).click();
}

/** Stores the profile of format 1 that the project keeps as a fixture. */
export async function restoreProfile(page) {
  const documents = JSON.parse(readFileSync(new URL('../progress/format-1.json', import.meta.url)));
  await page.goto('/site/site.css');
  await page.evaluate(() => localStorage.clear());
  await page.evaluate(
    (all) => Object.entries(all).forEach(([key, value]) => localStorage.setItem(key, JSON.stringify(value))),
    documents,
  );
}

/** Multiplies the browser's text size, as a pupil's setting would. */
export async function enlargeText(page, factor) {
  const session = await page.context().newCDPSession(page);
  await session.send('Page.setFontSizes', {
    fontSizes: { standard: Math.round(16 * factor), fixed: Math.round(13 * factor) },
  });
}

export const doubleTextSize = (page) => enlargeText(page, 2);

/** Whatever sticks out of the screen or of its card without being in something that scrolls, and images that failed. */
export const cutOff = (page) =>
  page.evaluate(() => {
    const faults = [];
    for (const element of document.querySelectorAll('[role=main] :is(svg, img, [dir]), main :is(svg, img, [dir])')) {
      const box = element.getBoundingClientRect();
      // The underside of a favourite waits far off screen until it is swiped.
      if (!box.width || box.right < -1000 || !element.checkVisibility({ visibilityProperty: true })) continue;
      const name = element.getAttribute('aria-label') ?? element.src ?? element.textContent;
      if (element.src && element.complete && !element.naturalWidth) faults.push(`not loaded: ${name}`);
      for (let parent = element.parentElement; parent; parent = parent.parentElement) {
        if (/auto|scroll/.test(getComputedStyle(parent).overflowX)) break;
        const room = parent.getBoundingClientRect();
        if (box.right > room.right + 9 || box.left < room.left - 9) {
          faults.push(`sticks out: ${name}`);
          break;
        }
      }
    }
    return faults;
  });

/** The words that have to be scrolled sideways to be read, outside tables and listings. */
export const slidingProse = (page) =>
  page.locator('div[lang=fr] div[tabindex]').evaluateAll((scrollers) =>
    scrollers
      .filter(
        (each) => each.scrollWidth > each.clientWidth + 3 && !each.querySelector('[role=table], [data-testid=listing]'),
      )
      .map((each) => each.textContent)
      .filter((text) => /\p{L}{2}|,\s*«/u.test(text)),
  );
