// The pupil's place is kept, and a lesson can be skimmed and found.
import { jumpTo, lessonList, scrollOf } from './lesson.js';
import { button, expect, generated, playPractice, restoreProfile, startQuiz, stored, test } from './support.js';

const CHAPTER = '4e-pythagore';
const { chapter, sections } = generated(CHAPTER);
const openTab = (page, name) => page.getByRole('tab', { name }).click();
const titleOf = (page, { id }) => page.getByTestId(id).getByRole('heading');

test.use({ viewport: { width: 320, height: 568 } });

test('each tab of a chapter is found as it was left', async ({ page }) => {
  await page.goto(`/chapter/${CHAPTER}`);
  await jumpTo(page, sections.findIndex(({ kind }) => kind === 'example') + 1);
  await button(page, 'First step').first().click();
  await button(page, 'Next step').scrollIntoViewIfNeeded();
  const place = await scrollOf(lessonList(page));

  await openTab(page, 'Exercises');
  await expect(button(page, 'Next step')).toBeHidden();
  await openTab(page, 'Difficult');
  await button(page, 'Hint').last().click();
  await openTab(page, 'Lesson');
  await expect(button(page, 'Next step')).toBeInViewport();
  expect(await scrollOf(lessonList(page))).toBe(place);

  await openTab(page, 'Exercises');
  await expect(page.getByRole('tab', { name: 'Difficult', selected: true })).toBeAttached();
  await expect(page.getByRole('button', { name: 'Hint', expanded: true })).toBeInViewport();
});

test('Back returns to the same place in the lesson and in the grade', async ({ page }) => {
  await page.goto('/grade/4e');
  await button(page, /Pythagore/).click();
  await jumpTo(page, sections.length);
  const tool = button(page, /^Pythagorean theorem/);
  await expect(async () => {
    await lessonList(page).evaluate((list) => list.scrollBy(0, 2000));
    await expect(tool).toBeInViewport({ timeout: 1000 });
  }).toPass();
  await tool.click();
  await expect(page).toHaveURL(/tools/);
  await page.goBack();
  await expect(tool).toBeInViewport();
  await page.goBack();
  await expect(button(page, /Pythagore/)).toBeInViewport();
});

test('a lesson opens on the robot, its outline jumps, and the next launch goes on from there', async ({ page }) => {
  await page.goto(`/chapter/${CHAPTER}`);
  await expect(lessonList(page).getByTestId('robot-greeting')).toBeInViewport({ ratio: 1 });
  await jumpTo(page, 6);
  await expect(titleOf(page, sections[5])).toBeInViewport();
  await expect.poll(() => stored(page, 'places')).toMatchObject([{ sectionId: sections[5].id }]);

  await page.reload();
  await expect(titleOf(page, sections[5])).toBeInViewport();
  await button(page, `Outline 6/${sections.length}`).click();
  await expect(button(page, /^6\. /)).toContainText('You are here');
  await button(page, 'Close').click();
  await button(page, 'Essentials').click();
  await expect(page.getByTestId('essential')).toHaveCount(chapter.essentials.length);
});

test('the outline marks the sections that a quiz showed to be known or shaky', async ({ page }) => {
  await playPractice(page, await startQuiz(page, CHAPTER, 'practice'), 9);
  await button(page, 'Back').first().click();
  await openTab(page, 'Lesson');
  await button(page, /^Outline/).click();
  await expect(page.getByRole('dialog').getByText('To review')).toHaveCount(1);
  await expect(page.getByRole('dialog').getByText('Known').first()).toBeVisible();
});

test('search forgives a slip, lists the pupil’s grade first, has an address and opens the section', async ({
  page,
}) => {
  const scripts = [];
  page.on('request', (request) => scripts.push(request.url()));
  await restoreProfile(page);
  await page.goto('/', { waitUntil: 'networkidle' });
  expect(scripts.join()).not.toContain('/search-');
  await button(page, 'Search').click();
  await expect(page.getByRole('searchbox')).toBeFocused();
  await page.keyboard.type('calculer hypothenuse');
  await expect(page).toHaveURL('/search?q=calculer%20hypothenuse');
  expect(scripts.join()).toContain('/search-');

  await page.reload();
  const first = page.getByTestId('finding').first();
  await expect(first).toContainText(`4e · ${chapter.title}`);
  await first.click();
  await expect(page.getByRole('heading', { name: 'Calculer l’hypoténuse' })).toBeInViewport();
  await page.goBack();
  await page.getByRole('searchbox').fill('zzzzzz');
  await expect(page.getByRole('alert')).toHaveText('I found nothing');
});
