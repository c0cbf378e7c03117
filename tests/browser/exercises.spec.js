import AxeBuilder from '@axe-core/playwright';
import { button, cutOff, expect, shown, stored, test } from './support.js';

const field = (page) => page.getByRole('textbox', { name: 'Your answer' });
const remark = (page, moment) => page.getByTestId(`remark-${moment}`);

async function tapKeys(page, keys) {
  for (const key of keys.split(' ')) await page.getByTestId(`key-${key}`).tap();
}

const JOURNEYS = [
  {
    id: '6e-fractions.exercise.autres-ecritures',
    wrong: '5 / 4 2',
    said: 'pas le numérateur',
    right: ['erase erase erase erase 3 5 / 4 2', '3 / 4', '1 0 / 4 5'],
  },
  {
    id: 'tle-integrales.exercise.deux-parties',
    wrong: '( 2 e ^ 3 − 1 ) / 9',
    said: 'Le signe moins porte',
    right: ['erase erase erase erase erase + 1 ) / 9', '− 2'],
  },
];

test.use({ hasTouch: true });

for (const viewport of [
  { width: 320, height: 568 },
  { width: 390, height: 760 },
]) {
  for (const { id, wrong, said, right } of JOURNEYS) {
    test(`${id} at ${viewport.width} wide goes from wrong to right, and is remembered`, async ({ page }) => {
      const list = `/chapter/${id.split('.')[0]}?tab=exercises&item=${id}`;
      await page.setViewportSize(viewport);
      await page.goto(list);
      await button(page.getByTestId(id), 'Answer').tap();
      await field(page).tap();
      await tapKeys(page, wrong);
      const reading = page.getByTestId('typed-reading').getByRole('img');
      for (const each of [page.getByTestId('part-question'), reading, field(page), page.getByTestId('key-submit')])
        await expect(each).toBeInViewport({ ratio: 0.99 });
      expect(await cutOff(page)).toEqual([]);
      await tapKeys(page, 'submit');
      await expect(remark(page, 'wrong')).toContainText(said);
      await expect(remark(page, 'wrong')).toBeInViewport({ ratio: 0.99 });

      for (const [index, keys] of right.entries()) {
        await button(page, index ? 'Next question' : 'Change my answer').tap();
        if (index) await field(page).tap();
        await tapKeys(page, `${keys} submit`);
      }
      await expect(remark(page, 'finished')).toBeVisible();
      await expect.poll(async () => (await stored(page, 'exercises')).length).toBe(right.length);
      await page.goto(list);
      await expect(page.getByTestId(id)).toContainText('Done with help');
    });
  }
}

test('an unread or unfinished answer is no fault, and Reset forgets the exercise', async ({ page }) => {
  await page.goto('/exercise/6e-fractions/fraction-mystere');
  await field(page).fill('(32/24');
  await expect(page.getByTestId('key-7')).toBeVisible();
  expect((await new AxeBuilder({ page }).withTags(['wcag2a', 'wcag2aa']).analyze()).violations).toEqual([]);
  for (const [text, moment] of Object.entries({ '(32/24': 'unread', '4/3': 'unfinished', '32/24': 'finished' })) {
    await field(page).fill(text);
    await field(page).press('Enter');
    await expect(remark(page, moment)).toBeVisible();
  }
  await button(page, 'Back to the exercises').click();
  await expect(shown(page, 'Done alone')).toHaveCount(1);
  await page.goto('/profile');
  await button(page, 'Reset progress').click();
  await page
    .getByRole('dialog')
    .getByRole('button', { name: /Erase|Reset/ })
    .click();
  await expect.poll(() => stored(page, 'exercises')).toEqual([]);
});

test('options are picked or ranked, a proof is compared, and the method costs no typed text', async ({ page }) => {
  await page.goto('/exercise/6e-fractions/course-solidaire');
  for (const name of ['Jeanne', 'Ilyes', 'Lou', 'Kenzo']) await page.getByRole('checkbox', { name }).click();
  await button(page, 'Check').click();
  await expect(remark(page, 'finished')).toBeVisible();

  await page.goto('/exercise/tle-integrales/fonction-bornee');
  for (const [name, moment] of [
    [/est décroissante/, 'wrong'],
    [/est croissante/, 'solved'],
  ]) {
    await page.getByRole('radio', { name }).click();
    await button(page, 'Check').click();
    await expect(remark(page, moment)).toBeVisible();
  }
  for (const name of ['Next question', /compare/, 'Got it', 'Next question']) await button(page, name).click();
  await field(page).fill('1 − x');
  await button(page, 'Method').click();
  await expect(page.getByRole('heading', { name: 'Intégrer par parties' })).toBeInViewport();
  await button(page, 'Back').click();
  await expect(field(page)).toHaveValue('1 − x');
  await button(page, 'See the answer').click();
  const outcomes = async () => (await stored(page, 'exercises')).slice(-3).map(({ outcome }) => outcome);
  await expect.poll(outcomes).toEqual(['helped', 'alone', 'redo']);
});
