import { button, expect } from './support.js';

export const lessonList = (page) => page.getByTestId('lesson').filter({ visible: true });

export const scrollOf = (scroller) => scroller.evaluate((element) => element.scrollTop);

/** Jumps to the section of this `rank`, from 1, through the outline. */
export async function jumpTo(page, rank) {
  await button(page, /^Outline/).click();
  await button(page, new RegExp(`^${rank}\\. `)).click();
  await expect(page.getByRole('dialog')).toHaveCount(0);
}

/** Scrolls down until the lesson has mounted `target`, and taps it. */
export async function tapFurtherDown(page, target) {
  await expect(async () => {
    if (!(await target.count())) await lessonList(page).evaluate((list) => (list.scrollTop += list.clientHeight));
    await target.first().waitFor({ timeout: 50 });
  }).toPass({ intervals: [0] });
  await target.first().click();
}

/** Scrolls down the whole lesson, unfolding its examples, and calls `look()` on each screenful. */
export async function readLesson(page, look) {
  const list = lessonList(page);
  await list.getByRole('heading').first().waitFor();
  const unfold = async (element) => {
    const drawn = () => new Promise((resolve) => requestAnimationFrame(() => setTimeout(resolve, 40)));
    await drawn();
    for (const each of element.querySelectorAll('button')) if (each.textContent === 'Show all') each.click();
    await drawn();
  };
  const moveOn = (element) => {
    const before = element.scrollTop;
    element.scrollTop += 0.8 * element.clientHeight;
    return element.scrollTop > before;
  };
  do {
    await list.evaluate(unfold);
    await look();
  } while (await list.evaluate(moveOn));
}
