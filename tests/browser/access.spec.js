import AxeBuilder from '@axe-core/playwright';
import { button, choice, cutOff, doubleTextSize, expect, questionsOf, test } from './support.js';
import { tour } from './tour.js';

test.describe.configure({ timeout: 300_000 });

const smallTargets = (page) =>
  page
    .locator(':is(button, a, input, textarea, [role=radio], [role=tab], [role=checkbox], [role=switch]):visible')
    .evaluateAll((targets) =>
      targets.flatMap((target) => {
        const { width, height } = target.getBoundingClientRect();
        return width < 43.9 || height < 43.9 ? (target.ariaLabel ?? target.textContent) : [];
      }),
    );

test('at 320 wide, no screen has a serious axe violation, a small target, a cut or an outside request', async ({
  page,
  context,
  baseURL,
}) => {
  const origins = new Set();
  context.on('request', (request) => /^(data|blob):/.test(request.url()) || origins.add(new URL(request.url()).origin));
  await page.setViewportSize({ width: 320, height: 640 });
  await tour(page, async (screen) => {
    const { violations } = await new AxeBuilder({ page }).options({ resultTypes: ['violations'] }).analyze();
    const serious = violations.filter(({ impact }) => /serious|critical/.test(impact));
    expect
      .soft(
        serious.map(({ id, nodes }) => `${id}: ${nodes[0].html.slice(0, 300)}`),
        screen,
      )
      .toEqual([]);
    expect.soft(await smallTargets(page), screen).toEqual([]);
    expect.soft(await cutOff(page), screen).toEqual([]);
  });
  expect([...origins]).toEqual([baseURL]);
});

test('text at 200 % loses nothing, and formulas grow along', async ({ page }) => {
  const formulaWidth = async () => {
    await page.goto('/chapter/4e-fractions');
    return (await page.getByRole('img', { name: 'a sur b', exact: true }).first().boundingBox()).width;
  };
  const usual = await formulaWidth();
  await doubleTextSize(page);
  expect([2 * usual - 1, 2 * usual]).toContain(await formulaWidth());
  await tour(page, async (screen) => expect.soft(await cutOff(page), screen).toEqual([]));
});

test('a pupil gets from Home to a marked answer by keyboard alone, and the verdict is announced in words', async ({
  page,
}) => {
  async function press(target, key = 'Enter') {
    await target.waitFor();
    for (
      let tabs = 0;
      tabs < 60 && !(await target.evaluate((element) => element === document.activeElement));
      tabs += 1
    ) {
      await page.keyboard.press('Tab');
    }
    await expect(target).toBeFocused();
    await page.keyboard.press(key);
  }
  const [question] = questionsOf('4e-fractions', 'practice');
  await page.goto('/');
  await press(button(page, /^4e,/));
  await press(button(page, 'Opérations sur les fractions'));
  await press(page.getByRole('tab', { name: 'Quizzes' }), 'Space');
  await press(button(page, 'Start the quiz'));
  await press(choice(page, question.correctIndex), 'Space');
  await expect(page.getByRole('alert')).toHaveText('Right answer!');
  await expect(choice(page, question.correctIndex)).toContainText('Right answer');
  await press(button(page, 'Next'));
  await expect(page.getByRole('heading', { name: 'Question 2 of 10' })).toBeVisible();
});
