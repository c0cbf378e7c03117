// Opens every tab, step, hint and question of a chapter at 360 wide. `npm test` takes three chapters, and
// `npm run test:sweep` takes all of them.
import { mountedViews } from '../support/mountedViews.js';
import { lessonList, readLesson } from './lesson.js';
import {
  button,
  choose,
  cutOff,
  enlargeText,
  expect,
  generated,
  handIn,
  questionsOf,
  slidingProse,
  test,
} from './support.js';

const { chapters } = generated('index');
const isWhole = process.env.npm_lifecycle_event === 'test:sweep';
const SAMPLE = ['6e-fractions', '3e-fonctions', 'tle-integrales'];

const faultsOf = async (page) => [...(await cutOff(page)), ...(await slidingProse(page))];

async function expectLessonWhole(page, sections) {
  const titles = new Set();
  await readLesson(page, async () => {
    for (const title of await lessonList(page).locator('h2').allTextContents()) titles.add(title);
    expect.soft(await faultsOf(page), 'lesson').toEqual([]);
    expect.soft(await page.evaluate(mountedViews), 'views').toBeLessThanOrEqual(600);
  });
  expect([...titles]).toEqual(expect.arrayContaining(sections.map(({ title }) => title)));
  await expect(button(page, 'Go on to the exercises')).toBeVisible();
}

for (const { id, sections } of chapters.filter((chapter) => isWhole || chapter.id === 'tle-limites-fonctions')) {
  test(`the prose of ${id} wraps at 160 % text`, async ({ page }) => {
    await enlargeText(page, 1.6);
    await page.goto(`/chapter/${id}`);
    await expectLessonWhole(page, sections);
  });
}

for (const { id, sections } of chapters.filter((chapter) => isWhole || SAMPLE.includes(chapter.id))) {
  test(`${id} shows whole, without an error`, async ({ page }) => {
    const errors = [];
    page.on('console', (message) => message.type() === 'error' && errors.push(message.text()));
    const expectWhole = async (place) => expect.soft(await faultsOf(page), place).toEqual([]);
    const pressAll = (name) => button(page, name).evaluateAll((all) => all.forEach((each) => each.click()));
    const openTab = (name) => page.getByRole('tab', { name }).click();

    await page.emulateMedia({ reducedMotion: 'reduce' });
    await page.goto(`/chapter/${id}`);
    await expectLessonWhole(page, sections);

    await openTab('Exercises');
    await button(page, 'Go on to the quiz').waitFor();
    await pressAll('Hint');
    await expect(page.getByTestId('robot-thinking').filter({ visible: true })).toHaveCount(9);
    await expectWhole('exercises');

    for (const [rank, exercise] of generated(id)
      .exercises.slice(0, isWhole ? undefined : 1)
      .entries()) {
      await page.getByTestId(exercise.id).getByRole('button', { name: 'Answer', exact: true }).click();
      for (const [index, part] of exercise.parts.entries()) {
        if (index) await button(page, 'Next question').click();
        await button(page, part.criteria ? /compare/ : 'See the answer').click();
        if (part.criteria) await button(page, 'To redo').click();
        await expectWhole(`exercise ${rank + 1}, ${part.id}`);
      }
      await button(page, 'Back').click();
    }

    await openTab('Quizzes');
    await button(page, 'Start the quiz').click();
    for (const [index, question] of questionsOf(id, 'practice').entries()) {
      await choose(page, question, false);
      await page.getByTestId('verdict').waitFor();
      await expectWhole(question.id);
      await button(page, index < 9 ? 'Next' : 'See my score').click();
    }
    await button(page, 'Back').first().click();

    await openTab('Chapter quiz');
    await button(page, 'Start the chapter quiz').click();
    const items = questionsOf(id, 'test');
    for (const [index, item] of items.entries()) {
      await button(page, new RegExp(`^Question ${index + 1},`)).click();
      await choose(page, item, false);
      await expectWhole(item.id);
    }
    await handIn(page);
    await expect(page.getByTestId('corrected-item')).toHaveCount(items.length);
    await expectWhole('correction');
    expect(errors).toEqual([]);
  });
}
