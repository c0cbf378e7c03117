import assert from 'node:assert/strict';
import { mkdtempSync, readdirSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { test } from 'node:test';
import { fileURLToPath } from 'node:url';
import sharp from 'sharp';
import { auditFigures } from '../../scripts/figures/audit.js';
import { drawChapter } from '../../scripts/figures/chapter.js';
import { Canvas } from '../../scripts/figures/core/canvas.js';
import { toSvg } from '../../scripts/figures/core/figure.js';
import { inkUnder, spotsAround } from '../../scripts/figures/core/labels.js';
import { frenchNumber } from '../../scripts/figures/core/numbers.js';
import { writeImages } from '../../scripts/figures/images.js';
import { divisionSteps } from '../../scripts/figures/kinds/operations.js';
import { kit } from '../../scripts/figures/kit.js';
import { monotoneSpline, sample } from '../../scripts/figures/pen/curves.js';

const GALLERY = fileURLToPath(new URL('gallery', import.meta.url));
const close = (actual, expected) => assert.ok(Math.abs(actual - expected) < 1e-6, `${actual} is not ${expected}`);

function temporaryDir(t) {
  const dir = mkdtempSync(join(tmpdir(), 'figures-'));
  t.after(() => rmSync(dir, { recursive: true }));
  return dir;
}

function chapterWith(t, figures) {
  const dir = temporaryDir(t);
  writeFileSync(join(dir, 'package.json'), '{ "type": "module" }');
  writeFileSync(join(dir, 'figures.js'), `export default ({ clock }) => ({ ${figures} });`);
  return dir;
}

test('every kind fits a phone, has no overlapping labels and draws the same twice', async () => {
  const [first, second] = [await drawChapter(GALLERY), await drawChapter(GALLERY)];
  assert.deepEqual(first.problems, []);
  for (const [name, { width, warnings, hash, svg }] of first.figures) {
    assert.ok(width <= 320, name);
    assert.deepEqual(warnings, [], name);
    assert.equal(hash, second.figures.get(name).hash, name);
    assert.doesNotMatch(svg, /NaN|undefined|<text/, name);
  }
});

test('numbers are written the French way', () => {
  assert.deepEqual([-2.5, 0.1 + 0.2, 12500, 2026, -0].map(frenchNumber), ['−2,5', '0,3', '12 500', '2026', '0']);
});

test('constructions have the lengths they promise', () => {
  const [a, b, c] = kit.triangle(6, 4, 5);
  close(kit.distance(a, c), 4);
  close(kit.distance(b, c), 5);
  const center = kit.circumcenter(a, b, c);
  [b, c].forEach((vertex) => close(kit.distance(center, vertex), kit.distance(center, a)));
  close(kit.distance(kit.reflect([2, 0], [0, 0], [1, 1]), [0, 2]), 0);
  assert.throws(() => kit.triangle(1, 2, 5), /no triangle/);
});

test('a curve breaks at poles and jumps, but not where it is only steep', () => {
  assert.equal(sample((x) => 1 / (x - 0.123), -5, 5, 10).length, 2);
  assert.equal(sample(Math.floor, 0.5, 3.5, 4).length, 4);
  assert.equal(sample((x) => Math.exp(3 * x), -5, 5, 10).length, 1);
  close(sample(Math.sqrt, -1.01, 4, 4)[0][0][0], 0);
});

test('a spline goes through its points and never past them', () => {
  const points = [
    [0, 0],
    [1, 5],
    [6, 5.5],
    [7, -2],
  ];
  const f = monotoneSpline(points);
  points.forEach(([x, y]) => close(f(x), y));
  assert.ok(kit.range(0, 7, 0.01).every((x) => f(x) <= 5.5 + 1e-9 && f(x) >= -2 - 1e-9));
});

test('a long division keeps the zeros of its quotient', () => {
  const { quotient, remainder, steps } = divisionSteps('1249', 12);
  assert.deepEqual([quotient, remainder, steps.map(({ taken }) => taken)], [104n, 1, [12, 0, 48]]);
});

test('a label leaves its preferred side when a stroke is there', () => {
  const canvas = new Canvas();
  canvas.stroke([
    [0, 0],
    [0, -50],
  ]);
  const label = canvas.label('A', {}, spotsAround([0, 0], [0, -1]));
  canvas.finish();
  assert.equal(inkUnder(label.box, canvas.strokes), 0);
});

test('mistakes in a source are named', () => {
  const drawing = (draw) => () => toSvg(kit.plane('Une figure.', draw));
  assert.throws(
    drawing((g) => g.point('A', [0, NaN])),
    /NaN/,
  );
  assert.throws(
    drawing((g) => g.segment('AB')),
    /"A" is not declared/,
  );
  assert.throws(
    drawing((g) => g.circle([0, 0], 1, { colour: 'red' })),
    /unknown option "colour"/,
  );
  assert.throws(
    drawing((g) => g.text([0, 0], '猫')),
    /no glyph/,
  );
  assert.throws(() => toSvg(kit.scratch('Un programme.', 'danser la java')), /unknown block/);
  assert.throws(() => toSvg(kit.clock({ time: '3:00' })), /text alternative/);
});

test('the audit follows images from missing to current to stale', async (t) => {
  const images = temporaryDir(t);
  const causes = async (dir) =>
    (await auditFigures({ source: dir, figures: images })).problems.map(({ cause }) => cause).join();
  const before = chapterWith(t, "one: clock('Midi.', { time: '12:00' }), two: clock('Vide.', {})");
  assert.match(await causes(before), /missing/);

  const chapter = await drawChapter(before);
  assert.equal(await writeImages(images, chapter), 2);
  assert.equal(await writeImages(images, chapter), 0);
  assert.equal(await causes(before), '');
  assert.equal((await sharp(join(images, 'one.webp')).metadata()).width, 3 * chapter.figures.get('one').width);

  const after = chapterWith(t, "one: clock('Midi.', { time: '12:05' })");
  assert.match(await causes(after), /older than its source/);
  await writeImages(images, await drawChapter(after));
  assert.deepEqual(readdirSync(images), ['figures.json', 'one.webp']);
});
