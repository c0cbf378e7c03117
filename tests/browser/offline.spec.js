import { startHost } from './host.js';
import { button, expect, generated, shown, test as base } from './support.js';

const test = base.extend({
  host: async ({ baseURL }, run) => {
    const host = await startHost(baseURL);
    await run(host);
    host.close();
  },
});
test.use({ serviceWorkers: 'allow' });

const saveData = (page) =>
  page.addInitScript(() => Object.defineProperty(navigator.connection, 'saveData', { value: true }));
const pathsSent = ({ sent }, pattern) => sent.map(({ path }) => path).filter((path) => pattern.test(path));
const settled = (page) => expect(page.getByTestId(/offline-(ready|partial)/)).toBeVisible({ timeout: 200_000 });

test('a first visit takes 20 MB at most and resumes by itself; a voice comes with its grade, and plays offline', async ({
  page,
  host,
}) => {
  test.setTimeout(240_000);
  await page.goto(`${host.origin}/profile`);
  await expect.poll(() => pathsSent(host, /6e-/).length, { timeout: 60_000 }).toBeGreaterThan(0);
  host.isDown = true;
  await expect(page.getByTestId('offline-interrupted')).toContainText(/Not complete yet: .*Tle/);
  host.isDown = false;
  await settled(page);
  expect(host.sent.reduce((sum, { bytes }) => sum + bytes, 0)).toBeLessThan(20e6);
  expect(pathsSent(host, /wasm/)).toHaveLength(1);
  expect(pathsSent(host, /mp3/)).toEqual([]);

  await page.goto(`${host.origin}/grade/4e`);
  await expect.poll(() => pathsSent(host, /voice\/4e-/).length, { timeout: 60_000 }).toBeGreaterThan(8);
  expect(pathsSent(host, /voice\/6e-/)).toEqual([]);
  host.isDown = true;
  const lengthOf = (url) =>
    new Promise((resolve, onerror) =>
      Object.assign(new Audio(url), { onerror, oncanplay: ({ target }) => resolve(target.duration) }),
    );
  expect(await page.evaluate(lengthOf, pathsSent(host, /mp3/)[0])).toBeGreaterThan(0.5);
});

test('with Save-Data no other grade comes; a missing chapter says so, then opens by itself', async ({ page, host }) => {
  await saveData(page);
  await page.addInitScript(() => (navigator.storage.persist = async () => (window.askedToPersist = true)));
  await page.goto(`${host.origin}/profile`);
  await settled(page);
  expect(pathsSent(host, /\/(\de|2de|1re|tle)-/)).toEqual([]);
  const session = await page.context().newCDPSession(page);
  const { errors, data } = await session.send('Page.getAppManifest');
  expect(errors).toEqual([]);
  for (const { src } of JSON.parse(data).icons) await expect(await page.request.get(src)).toBeOK();

  host.isDown = true;
  await page.goto(`${host.origin}/chapter/6e-angles`);
  await expect(shown(page, 'This page is not on your device yet')).toBeVisible();
  host.isDown = false;
  await expect(page.getByRole('tab', { name: 'Exercises' })).toBeVisible();

  expect(await page.evaluate(() => window.askedToPersist)).toBeUndefined();
  await page
    .getByRole('checkbox', { name: /favourite/i })
    .first()
    .click();
  await page.waitForFunction(() => window.askedToPersist);
});

/** The same files under a new listing, and without the chapters that the old build asks for. */
function deploy(host, baseURL) {
  const fetchText = async (path) => (await fetch(baseURL + path)).text();
  host.instead = async (path) => {
    if (/^\/(index\.html|sw\.js|latest\.json)/.test(path))
      return (await fetchText(path)).replaceAll('/listing-', '/listing-new').replaceAll('revision:"', 'revision:"new');
    return path.includes('/web/6e-angles')
      ? 404
      : path.startsWith('/listing-new') && fetchText(path.replace('new', ''));
  };
}
const expectNewBuild = (page) =>
  expect(page.locator('meta[name=listing]')).toHaveAttribute('content', /new/, { timeout: 40_000 });

test('a new build is offered outside a quiz', async ({ page, host, baseURL }) => {
  await saveData(page);
  await page.goto(`${host.origin}/profile`);
  await settled(page);
  deploy(host, baseURL);
  await page.goto(`${host.origin}/grade/4e`);
  await expect(button(page, 'Update')).toBeVisible();
  await button(page, new RegExp(generated('4e-thales').chapter.title)).click();
  await page.getByRole('tab', { name: 'Quizzes' }).click();
  await button(page, /^Start the/).click();
  await expect(page.getByRole('heading', { name: 'Question 1 of' })).toBeVisible();
  await expect(button(page, 'Update')).toHaveCount(0);
  await page.goto(host.origin);
  await button(page, 'Update').click();
  await expectNewBuild(page);
});

test('a tab that needs a file which a deployment removed updates by itself', async ({ page, host, baseURL }) => {
  await saveData(page);
  await page.goto(`${host.origin}/profile`);
  await settled(page);
  deploy(host, baseURL);
  await page.goto(`${host.origin}/chapter/6e-angles`);
  await expectNewBuild(page);
});

test('a grid that is said to be of 1 cm prints at its true width', async ({ page }) => {
  const grids = generated('index').chapters.flatMap(({ id }) => {
    const { chapter, exercises, figures } = generated(id);
    return exercises
      .filter(({ statement, imageAsset }) => imageAsset && /carreau[^.]* 1\scm/.test(statement))
      .map(({ imageAsset }) => ({ address: chapter.worksheetUrl, name: imageAsset, ...figures[imageAsset] }));
  });
  expect(grids.length).toBeGreaterThan(0);
  await page.emulateMedia({ media: 'print' });
  for (const { address, name, printedCm } of grids) {
    await page.goto(address);
    const { width } = await page.locator(`img[src="${name}.webp"]`).boundingBox();
    expect((width / 96) * 2.54, name).toBeCloseTo(printedCm, 1);
  }
});
