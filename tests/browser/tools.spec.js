import AxeBuilder from '@axe-core/playwright';
import { TOOL_IDS } from '../../src/config/course.js';
import { button, expect, shown, test } from './support.js';

const field = (page, name) => page.getByRole('textbox', { name, exact: true });
const result = (page) => page.getByRole('region', { name: 'Result' });
const formula = (within, spoken) => within.getByRole('img', { name: spoken, exact: true });
const tab = (page, name) => page.getByRole('tab', { name, exact: true });
const steps = (page) => page.getByTestId('steps');

async function fill(page, texts) {
  for (const [name, text] of Object.entries(texts)) await field(page, name).fill(text);
}

async function calculate(page, texts = {}) {
  await fill(page, texts);
  await button(page, 'Calculate').click();
  await expect(shown(page, 'The classic trap')).toBeVisible();
}

test('acceptance 6: 84 and 36 give GCD 12 and LCM 252, with the Euclid steps', async ({ page }) => {
  await page.goto('/tools');
  await button(page, 'GCD and LCM').click();
  await calculate(page, { 'First number': '84', 'Second number': '36' });
  await expect(result(page)).toContainText(/GCD\s*12\s*LCM\s*252/);
  await expect(result(page)).toBeInViewport();
  await expect(formula(steps(page), '84 égale 36 fois 2 plus 12')).toBeVisible();
  await expect(formula(steps(page), '36 égale 12 fois 3 plus 0')).toBeVisible();
});

test('acceptance 7: Δ = 1 with roots 2 and 3, and a = 0 leads to Equations', async ({ page }) => {
  await page.goto('/tools/quadratic');
  await tab(page, 'a, b, c').click();
  await calculate(page, { a: '1', b: '−5', c: '6' });
  for (const spoken of ['delta égale 1', 'x 1 égale 2', 'x 2 égale 3'])
    await expect(formula(result(page), spoken)).toBeVisible();

  await fill(page, { a: '0' });
  await expect(page.getByRole('alert')).toContainText('Use the Equations tool');
  await expect(button(page, 'Calculate')).toBeDisabled();
  await button(page, 'Solve it in Equations').click();
  await expect(field(page, 'd')).toHaveValue('0');
  await expect(field(page, 'a')).toHaveValue('−5');
  await expect(field(page, 'b')).toHaveValue('6');
  await calculate(page);
  await expect(formula(result(page), 'x égale 1,2')).toBeVisible();
});

test('acceptance 8: 3/0 shows an inline error and disables Calculate', async ({ page }) => {
  await page.goto('/tools/fractions');
  await tab(page, 'Simplify').click();
  await fill(page, { Fraction: '3/0' });
  await expect(button(page, 'Calculate')).toBeDisabled();
  await expect(page.getByRole('alert')).toHaveText('The denominator cannot be zero.');
  await expect(field(page, 'Fraction')).toHaveAccessibleDescription('The denominator cannot be zero.');
  await expect(page.getByTestId('robot-warning')).toBeVisible();
});

test('an empty field blocks Calculate without an error, and a change removes the result', async ({ page }) => {
  await page.goto('/tools/equations?a=2&c=2');
  await expect(page.getByTestId('why-blocked')).toHaveText('Still to fill in: b, d');
  await expect(button(page, 'Calculate')).toBeDisabled();
  await expect(page.getByRole('alert')).toHaveCount(0);
  await calculate(page, { a: '2', b: '1', c: '2', d: '3' });
  await expect(result(page)).toContainText('no solution');
  await fill(page, { d: '1' });
  await expect(result(page)).toHaveCount(0);
  await field(page, 'd').press('Enter');
  await expect(result(page)).toContainText('all reals');
});

test('the keypad types into the field, which stays in view above it', async ({ page }) => {
  await page.goto('/tools/fractions');
  await tab(page, 'Simplify').click();
  const fraction = field(page, 'Fraction');
  await fraction.pressSequentially('15');
  await page.setViewportSize({ width: 320, height: 460 });
  await expect(fraction).toBeInViewport({ ratio: 1 });
  await expect(button(page, 'Calculate')).toBeInViewport({ ratio: 1 });
  await fraction.press('ArrowLeft');
  await button(page, 'Decimal comma').click();
  await page.keyboard.type('2');
  await fraction.press('End');
  await button(page, 'Fraction bar').click();
  await page.keyboard.type('4');
  await button(page, 'Minus sign').click();
  await expect(fraction).toHaveValue('−1,25/4');
  await expect(fraction).toBeFocused();
  await expect(formula(page.getByTestId('problem'), 'moins 1,25 sur 4')).toBeVisible();
});

test('a series is read back, and 200 values keep their middle marked', async ({ page }) => {
  await page.goto('/tools/mean-median');
  const values = page.getByRole('textbox');
  await values.fill('12,15,9');
  await expect(page.getByTestId('problem')).toHaveText('3 valeurs : 12 ; 15 ; 9');
  await expect(shown(page, 'comme des séparations')).toBeVisible();
  await values.fill('12; abs; 9');
  await expect(page.getByRole('alert')).toContainText('“abs”');
  await values.fill(Array.from({ length: 200 }, (_, index) => 200 - index).join('\n'));
  await calculate(page);
  await expect(page.getByRole('img', { name: /^10[01], in the middle/ })).toHaveCount(2);
});

test('an inequality is typed on the keypad alone, read as it grows, and turned round', async ({ page }) => {
  await page.goto('/tools/equations');
  await field(page, 'Equation or inequality').click();
  const press = async (keys) => {
    for (const key of keys) await page.getByTestId(`key-${key}`).click();
  };
  await press('−2(x+1');
  await expect(page.getByTestId('why-blocked')).toHaveText('A bracket is still open.');
  await press(')>4');
  await expect(page.getByTestId('typed-reading').getByRole('img').first()).toHaveAccessibleName(/supérieur à 4/);
  await calculate(page);
  await expect(page.getByTestId('key-submit')).toHaveCount(0);
  await expect(result(page).getByRole('img', { name: /moins l’infini à moins 3 exclu/ })).toBeInViewport();
  await expect(steps(page).getByTestId('robot-warning')).toBeVisible();
  await expect(page.getByTestId('drawing-line')).toHaveAccessibleName(/à gauche de −3, exclu/);
});

test('a true quadratic is carried over, and gets its sign table', async ({ page }) => {
  await page.goto('/tools/equations');
  await fill(page, { 'Equation or inequality': '2x² − 3x > 2' });
  await button(page, 'Solve it in Quadratic equations').click();
  await expect(page).toHaveURL(/quadratic/);
  await calculate(page);
  await expect(page.getByTestId('drawing-signs')).toHaveAccessibleName(/plus, zéro, moins, zéro, plus/);
});

test('an error points at its place, and an ambiguous bar offers both readings', async ({ page }) => {
  await page.goto('/tools/fractions');
  await fill(page, { Calculation: '1 ÷ (3 − 3) + 2' });
  await expect(page.getByTestId('error-place').getByText('(3 − 3)', { exact: true })).toBeVisible();
  await fill(page, { Calculation: '6/2(1+2)' });
  await button(page, '(6/2)(1+2)').click();
  await calculate(page);
  await expect(formula(result(page), 'A égale 9')).toBeVisible();
});

test('two pasted columns are offered as values and counts, and a megabyte is refused', async ({ page }) => {
  await page.goto('/tools/mean-median');
  await fill(page, { Values: '1 ; '.repeat(250000) });
  await expect(page.getByRole('alert')).toContainText('too long');
  await fill(page, { Values: 'Note\tEffectif\n8\t2\n10\t5\n14\t3' });
  await button(page, 'Values with their counts').click();
  await expect(field(page, 'Counts or weights')).toHaveValue('2 ; 5 ; 3');
  await calculate(page);
  await expect(result(page)).toContainText(/Mean\s*10,8/);
  await expect(page.getByRole('row').last()).toHaveText('14310');
  expect((await new AxeBuilder({ page }).analyze()).violations).toEqual([]);
});

test('100 min are 1 h 40 min', async ({ page }) => {
  await page.goto('/tools/units');
  await page.getByRole('tab', { name: 'Time' }).click();
  await calculate(page, { Measure: '100' });
  await expect(formula(result(page), '1 heure 40 minutes')).toBeVisible();
});

test('a tool links back to its lessons, and an unknown one leads home', async ({ page }) => {
  await page.goto('/tools/pythagoras');
  await button(page, /^Théorème de Pythagore/).click();
  await expect(page).toHaveURL(/chapter\/4e-pythagore/);
  await page.goto('/tools/constructor');
  await expect(button(page, /home/i)).toBeVisible();
});

for (const toolId of TOOL_IDS) {
  test(`${toolId}: its example is explained, accessible and whole at 320 wide`, async ({ page }) => {
    await page.setViewportSize({ width: 320, height: 568 });
    await page.goto(`/tools/${toolId}`);
    await button(page, 'Try an example').click();
    await calculate(page);
    await expect(page.getByTestId('robot-explaining')).toBeVisible();
    expect((await new AxeBuilder({ page }).analyze()).violations).toEqual([]);
    const overflows = (element) => element.scrollWidth > element.clientWidth;
    expect(await steps(page).evaluate(overflows)).toBe(false);
    expect(await result(page).evaluate(overflows)).toBe(false);
  });
}
