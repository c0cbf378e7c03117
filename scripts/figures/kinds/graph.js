import { around, grow, overlap } from '../core/boxes.js';
import { Canvas } from '../core/canvas.js';
import { kind } from '../core/figure.js';
import { reflect } from '../core/geometry.js';
import { clamp, clean, multiples, niceStep } from '../core/numbers.js';
import { checked, hasText } from '../core/options.js';
import { widest, wrap } from '../core/text.js';
import { curveMethods } from '../pen/curves.js';
import { createPen } from '../pen/pen.js';
import { Scene, optionsAndDraw, roomFor } from '../pen/scene.js';
import { drawGrid } from './plane.js';

const TICK_TEXT = { size: 12.5 };
const TIP = 12;

function readAxis([min, max, step] = [-5, 5], name) {
  if (!(max > min)) throw new Error(`graph: ${name} must be [min, max]`);
  const span = max - min;
  return { min, max, span, step: step ?? (span >= 3 && span <= 20 ? 1 : niceStep(span / 14)) };
}

/** The `[value, text]` pairs of an axis. By default they are as dense as `needs(values)` pixels apart allows. */
function ticksOf(axis, given, scale, needs) {
  if (given === false) return [];
  if (Array.isArray(given)) return given.map((tick) => (Array.isArray(tick) ? tick : [tick, tick]));
  const every = (step) => multiples(axis.min, axis.max, step);
  const steps = [1, 2, 4, 5, 10, 20, 50, 100].map((k) => clean(k * axis.step));
  const isRound = (step, i) => i !== 2 || /^[0.]*[125]0*$/.test(String(step));
  const step =
    typeof given === 'number' ? given : steps.filter(isRound).find((value) => value * scale >= needs(every(value)));
  return every(step ?? axis.span).map((value) => [value, value]);
}

function drawAxes(canvas, px, { x, y, origin, notes, originIsNamed }, options, scales) {
  const [left, bottom] = px([x.min, y.min]);
  const [right, top] = px([x.max, y.max]);
  const center = px(origin);
  const line = { width: 1.3, head: 8, layer: 'fill' };
  canvas.arrow(
    [
      [left, center[1]],
      [right + TIP, center[1]],
    ],
    line,
  );
  canvas.arrow(
    [
      [center[0], bottom],
      [center[0], top - TIP],
    ],
    line,
  );

  const taken = [];
  const write = (point, text, style, optional) => {
    const label = canvas.text(point, text, { ...TICK_TEXT, gap: 6, ...style });
    if (!label) return;
    const box = around(label.spots[0].center, label.text);
    if (optional && taken.some((other) => overlap(grow(box, 1.5), other))) {
      canvas.labels.pop();
      return;
    }
    taken.push(box);
    // A number that a curve runs through may cross to the other side of its axis.
    if (style.mayFlip) label.spots.push({ center: reflect(label.spots[0].center, point), cost: 22 });
  };
  const axes = [
    {
      name: 'x',
      at: (value) => px([value, origin[1]]),
      tangent: [1, 0],
      sides: ['s', 'n'],
      ticks: ticksOf(x, options.xTicks, scales[0], (values) => widest(values, TICK_TEXT) + 6),
    },
    {
      name: 'y',
      at: (value) => px([origin[0], value]),
      tangent: [0, 1],
      sides: ['w', 'e'],
      ticks: ticksOf(y, options.yTicks, scales[1], () => 17),
    },
  ];
  for (const { name, at, sides } of axes) {
    for (const { value, text, color, flipped, optional } of notes[name]) {
      write(at(value), text, { at: sides[flipped ? 1 : 0], color, size: 13.5, bold: true }, optional);
    }
  }
  const sharesZero = origin.every((value) => value === 0);
  if (sharesZero && !originIsNamed) write(center, options.origin ?? 0, { at: 'sw' }, true);
  axes.forEach(({ at, tangent, sides, ticks }, i) => {
    const crossed = [y, x][i].min < origin[1 - i];
    for (const [value, text] of ticks) {
      if (value === origin[i] && sharesZero) continue;
      canvas.tick(at(value), tangent, 3, { width: 1.2 });
      write(at(value), text, { at: value === origin[i] && crossed ? 'sw' : sides[0], mayFlip: crossed }, true);
    }
  });

  // A short title sits at the tip of its axis, and a long one along the edge of the grid.
  const isShort = (title) => hasText(title) && widest([title]) < 22;
  const title = (text) => wrap(text, right - left, { size: 13 });
  const below = Math.max(bottom + 4, ...taken.map((box) => box[3] + 3));
  if (isShort(options.xTitle)) canvas.text([right + TIP - 3, center[1]], options.xTitle, { at: 'n', gap: 7 });
  else canvas.text([right + TIP, below], title(options.xTitle), { at: 'sw', size: 13, gap: 3 });
  if (isShort(options.yTitle)) canvas.text([center[0], top - TIP + 2], options.yTitle, { at: 'e', gap: 8 });
  else if (hasText(options.yTitle)) {
    const start = Math.min(center[0] - 14, right - widest([title(options.yTitle)], { size: 13 }));
    canvas.text([start, top - TIP], title(options.yTitle), { at: 'ne', size: 13, gap: 4 });
  }
}

export const graph = kind((given, ...args) => {
  const [options, draw] = optionsAndDraw(...args);
  checked(options, 'x y xTitle yTitle xTicks yTicks grid equal origin width height', 'graph');
  const room = roomFor({ ...given, height: given.panel ? given.height : 265 }, options);
  const [x, y] = [readAxis(options.x, 'x'), readAxis(options.y, 'y')];
  const axes = {
    x,
    y,
    origin: [x, y].map(({ min, max }) => (max < 0 ? min : clamp(0, min, max))),
    notes: { x: [], y: [] },
  };
  const scene = new Scene({ mark: 'dot' });
  const pen = createPen(scene);
  draw({ ...pen, ...curveMethods(scene, pen, axes) });

  const originIsNamed = scene.names.get('O')?.every((value) => value === 0);
  const ratio = y.span / x.span;
  const equal = options.equal ?? (scene.metric ? ratio > 0.25 && ratio < 3 : ratio > 0.45 && ratio < 1.35);
  const size = [room.width - TIP - 8, room.height - TIP - 8];
  for (let attempt = 0; ; attempt += 1) {
    const free = [size[0] / x.span, Math.min(size[1], equal || options.height ? Infinity : 215) / y.span];
    const scales = equal ? free.map(() => Math.min(...free)) : free;
    const px = ([u, v]) => [(u - x.min) * scales[0], (y.max - v) * scales[1]];
    const canvas = new Canvas();
    const frame = [0, 0, ...px([x.max, y.min])];
    canvas.frame = grow(frame, 4);
    if (options.grid !== false) drawGrid(canvas, px, [x.min, y.min, x.max, y.max], [x.step, y.step]);
    drawAxes(canvas, px, { ...axes, originIsNamed }, options, scales);
    scene.paint(canvas, px, grow(frame, 0.01));
    const drawing = canvas.finish();
    const excess = [drawing.width - room.width, drawing.height - room.height];
    if (attempt === 3 || excess.every((value) => value <= 0)) return drawing;
    excess.forEach((value, i) => value > 0 && (size[i] = Math.max(60, frame[i + 2] - value - 1)));
  }
});
