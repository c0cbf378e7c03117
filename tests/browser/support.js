import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { test as base, expect } from '@playwright/test';
import { GENERATED } from '../../scripts/course/paths.js';

export { expect };

/** Every test fails on an uncaught error in the page. */
export const test = base.extend({
  page: async ({ page }, run) => {
    const errors = [];
    page.on('pageerror', (error) => errors.push(error.message));
    await run(page);
    expect(errors).toEqual([]);
  },
});

export const generated = (name) => JSON.parse(readFileSync(join(GENERATED, `${name}.json`), 'utf8'));

export const button = (page, name) => page.getByRole('button', { name, exact: typeof name === 'string' });

export const shown = (page, text) => page.getByText(text).filter({ visible: true });

export const stored = (page, name) =>
  page.evaluate((key) => JSON.parse(localStorage.getItem(key))?.items ?? [], `maths.${name}`);

/** Waits until a tap no longer counts as the second half of a double tap. */
export const pause = (page) => page.waitForTimeout(400);

export const questionsOf = (chapterId, kind) =>
  generated(chapterId).questions.filter(({ quizId }) => quizId.endsWith(kind));

export const choose = (page, question, isRight = true) =>
  page.getByTestId(`choice-${(question.correctIndex + Number(!isRight)) % 4}`).click();

export async function startQuiz(page, chapterId, kind) {
  await page.goto(`/chapter/${chapterId}?tab=${kind === 'test' ? 'test' : 'quizzes'}`);
  await button(page, /^Start the/).click();
  await expect(page.getByRole('heading', { name: 'Question 1 of' })).toBeVisible();
  return questionsOf(chapterId, kind);
}

/** Answers a practice quiz that has started, with the first `rightCount` answers right. */
export async function playPractice(page, questions, rightCount) {
  for (const [index, question] of questions.entries()) {
    await choose(page, question, index < rightCount);
    await button(page, index < 9 ? 'Next' : 'See my score').click();
  }
}

/** Answers the first `count` items of a chapter quiz rightly. */
export async function answerItems(page, questions, count) {
  for (const [index, question] of questions.slice(0, count).entries()) {
    await button(page, new RegExp(`^Question ${index + 1},`)).click();
    await choose(page, question);
  }
}
