import assert from 'node:assert/strict';
import { test } from 'node:test';
import { centerOf, grow } from '../../scripts/figures/core/boxes.js';
import { Canvas } from '../../scripts/figures/core/canvas.js';
import { toSvg } from '../../scripts/figures/core/figure.js';
import { inkUnder } from '../../scripts/figures/core/labels.js';
import { color } from '../../scripts/figures/core/palette.js';
import { kit } from '../../scripts/figures/kit.js';

const { graph, panels, pieChart, plane, space, venn } = kit;
const ALT = 'Une figure.';

/** The canvases that a figure finishes, in order. The last one is the figure itself. */
function canvasesOf(t, figure) {
  const finish = t.mock.method(Canvas.prototype, 'finish');
  toSvg(figure);
  const canvases = finish.mock.calls.map((call) => call.this);
  finish.mock.restore();
  return canvases;
}

const canvasOf = (t, figure) => canvasesOf(t, figure).at(-1);
const boxesOf = (canvas, source) => canvas.labels.filter(({ text }) => text.source === source).map(({ box }) => box);
const inkOn = (canvas, box) =>
  inkUnder(
    box,
    canvas.strokes.filter(({ layer }) => layer === 'stroke'),
  );

/** For each line of a colour, whether it is dashed. */
const dashesOf = (figure, name) =>
  toSvg(figure)
    .svg.match(/<path [^>]*fill="none"[^>]*>/g)
    .filter((path) => path.includes(`stroke="${color(name)}"`))
    .map((path) => path.includes('dasharray'));

test('a level line or a guide never gives a number a minus sign, on a wide or a tight grid', (t) => {
  for (const top of [5, 11]) {
    for (const draw of [(g) => g.hline(4), (g) => g.guide([-2, 4]), (g) => g.plot(() => 4)]) {
      const canvas = canvasOf(t, graph(ALT, { x: [-3, 3], y: [-1, top], yTicks: 1, equal: false }, draw));
      const [[left, up, right, down]] = boxesOf(canvas, '4');
      assert.equal(inkOn(canvas, [left - 10, up, right, down]), 0);
      assert.ok(right < boxesOf(canvas, '5')[0][2] + 3, 'it stays on its side');
    }
  }
});

test("a guide's label across the axis replaces the same number", (t) => {
  const figure = graph(ALT, { x: [-3, 3], y: [-1, 5] }, (g) => g.guide([-2, 4], { yLabel: 4 }));
  assert.equal(boxesOf(canvasOf(t, figure), '4').length, 1);
});

test('−1 and 0 stay apart on a small grid', (t) => {
  const canvas = canvasOf(t, graph(ALT, { x: [-5, 7], y: [0, 3], xTicks: 1 }));
  assert.ok(boxesOf(canvas, '0')[0][0] - boxesOf(canvas, '−1')[0][2] > 6.5);
});

test('numbers step aside from a line, but stay nearest to their own tick and on their side', (t) => {
  const options = { x: [-1, 6], y: [-3, 4] };
  const bare = canvasOf(t, graph(ALT, options));
  const square = centerOf(boxesOf(bare, '6')[0])[0] - centerOf(boxesOf(bare, '5')[0])[0];
  for (const f of [(x) => 3 * (x - 2), (x) => x, (x) => 2 - x / 2]) {
    const canvas = canvasOf(
      t,
      graph(ALT, options, (g) => g.plot(f)),
    );
    assert.equal(canvas.labels.length, bare.labels.length);
    canvas.labels.forEach(({ text, box, center }, i) => {
      if (!text.source.startsWith('−')) assert.equal(inkOn(canvas, box), 0, text.source);
      if (text.source !== '0') assert.ok(kit.distance(center, bare.labels[i].center) < 0.4 * square, text.source);
    });
  }
});

test('negative numbers can go across their axis', (t) => {
  const canvas = canvasOf(t, graph(ALT, { x: [-4, 4], y: [-1, 1], negativesAcross: 'x' }));
  assert.ok(boxesOf(canvas, '−3')[0][3] < boxesOf(canvas, '3')[0][1]);
});

test('a solid standing on a cylinder hides the far half of their circle', () => {
  const lower = (g) => g.cylinder(2, 3, { color: 'blue' });
  const center = [0, 0, 3];
  const alone = dashesOf(space(ALT, lower), 'blue');
  for (const upper of [(g) => g.cone(2, 2, { center }), (g) => g.sphere(2, { center, half: true })]) {
    const stack = space(ALT, (g) => [lower, upper].forEach((draw) => draw(g)));
    assert.equal(dashesOf(stack, 'blue').length, alone.length - 1);
    assert.ok(dashesOf(stack, 'ink').includes(true));
  }
});

test('an axis leaves a hidden edge dashed, and is dashed behind the solid', () => {
  const figure = space(ALT, (g) => {
    g.axes(6, 5, 4, { ticks: false });
    g.cuboid(5, 3, 3);
  });
  assert.deepEqual(dashesOf(figure, 'grey'), [false, true, false]);
});

test('a section dashes its hidden sides', () => {
  for (const solid of [(g) => g.cuboid(4, 4, 3, { origin: [-2, -2, 0] }), (g) => g.cylinder(2, 3)]) {
    const figure = space(ALT, (g) => {
      g.define({ A: [0, -2, 0], B: [0, 2, 0], C: [0, 2, 3], D: [0, -2, 3] });
      g.section('ABCD', { color: 'orange' });
      solid(g);
    });
    assert.deepEqual(dashesOf(figure, 'orange'), [true, true, false, false]);
  }
});

test("a point at a vector's tip is a dot, not a cross", () => {
  const figure = plane(ALT, (g) => {
    g.vector([0, 0], g.point('B', [3, 1], { color: 'red' }));
  });
  assert.equal(dashesOf(figure, 'red').length, 1);
});

test('set names stay off the outlines in small panels', (t) => {
  const small = venn({ sets: ['$A$', '$B$'], shade: ['AB'] });
  const [canvas] = canvasesOf(t, panels(ALT, [small, small, small]));
  canvas.labels.forEach(({ box }) => assert.equal(inkOn(canvas, grow(box, 2)), 0));
});

test('a value keeps clear of the sides of a narrow slice', (t) => {
  const labels = ['Restes', 'Papier', 'Verre', 'Plastique'];
  const canvas = canvasOf(t, pieChart(ALT, { labels, values: [18, 15, 9, 3], show: 'angle' }));
  const { box } = canvas.labels.find(({ text }) => text.source.endsWith('24°'));
  assert.equal(inkOn(canvas, grow(box, 2.5)), 0);
});
