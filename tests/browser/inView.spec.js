// What the pupil must read is in view and true, on the smallest phone.
import { button, expect, shown, test } from './support.js';

test.use({ viewport: { width: 320, height: 568 }, hasTouch: true });

test('a figure opens whole, and zooms by a double tap or a pinch', async ({ page, context }) => {
  await page.goto('/chapter/4e-pythagore?tab=exercises');
  const figure = button(page, /Enlarge the figure/).first();
  await expect(figure).toContainText('Enlarge');
  const description = (await figure.getAttribute('aria-label')).replace(' Enlarge the figure', '');
  await figure.tap();
  const dialog = page.getByRole('dialog');
  const picture = dialog.getByRole('img', { name: description });
  const width = async () => Math.round((await picture.boundingBox()).width);
  await expect.poll(width).toBe(320);
  await expect(dialog).not.toContainText(description);

  await page.mouse.dblclick(160, 230);
  await expect.poll(width).toBe(800);
  await button(page, 'Show whole').tap();
  await expect.poll(width).toBe(320);

  const session = await context.newCDPSession(page);
  const fingers = (type, gap) =>
    session.send('Input.dispatchTouchEvent', {
      type,
      touchPoints: [-gap, gap].map((shift, id) => ({ id, x: 160 + shift, y: 230 })),
    });
  await fingers('touchStart', 20);
  for (let gap = 30; gap <= 150; gap += 10) await fingers('touchMove', gap);
  await expect.poll(width).toBeGreaterThan(640);
});

test('a toast lies clear of the screen, and can be dismissed', async ({ page }) => {
  await page.goto('/chapter/4e-pythagore?tab=quizzes');
  await page.evaluate(() => {
    Storage.prototype.setItem = () => {
      throw new Error('full');
    };
  });
  await page.getByRole('checkbox', { name: 'Mark completed' }).tap();
  await expect(page.getByRole('checkbox', { name: 'Marked completed' })).toBeChecked();
  const toast = shown(page, 'Progress could not be saved');
  const { y } = await toast.boundingBox();
  expect(y).toBeGreaterThanOrEqual((await page.getByRole('main').boundingBox()).height);
  await button(page, 'Dismiss the message').tap();
  await expect(toast).toHaveCount(0, { timeout: 2000 });
});

test('offline, the worksheet button still says what it is', async ({ page, context }) => {
  await page.goto('/chapter/4e-pythagore');
  await button(page, 'Worksheets').waitFor();
  await context.setOffline(true);
  await expect(button(page, /^Worksheets/)).toContainText(/Worksheets\sNeeds internet/);
});

test('the challenge names each sum above its keypad, asks before it is left, and tells which record fell', async ({
  page,
}) => {
  await page.clock.install();
  await page.goto('/challenge');
  await button(page, 'Sixième').waitFor();
  await page.clock.pauseAt(Date.now() + 60_000);
  await button(page, 'Sixième').tap();
  const readSum = async () => {
    const [a, sign, b] = (await page.getByTestId('mental-sum').innerText()).split(/\s/);
    return [`${a} ${sign} ${b}`, { '+': Number(a) + Number(b), '−': a - b, '×': a * b }[sign]];
  };
  const [sum, answer] = await readSum();
  await page.keyboard.type('999\n');
  await expect(page.getByRole('alert')).toContainText(`${sum} = ${answer}`);
  await expect(page.getByRole('alert')).toBeInViewport({ ratio: 1 });

  await button(page, 'Back').tap();
  await button(page, 'Keep going').tap();
  await page.keyboard.type(`${(await readSum())[1]}\n`);
  await page.clock.fastForward(8 * 15_000);
  await expect(shown(page, /^Last sum · Too late/)).toBeVisible();
  await expect(shown(page, 'Your longest streak rises to 1.')).toBeVisible();
  await expect(button(page, 'Retry')).toBeDisabled();
  await page.clock.runFor(1000);
  await expect(button(page, 'Retry')).toBeEnabled();
});
