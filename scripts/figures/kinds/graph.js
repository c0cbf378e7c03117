import { around, grow, overlap } from '../core/boxes.js';
import { Canvas } from '../core/canvas.js';
import { kind } from '../core/figure.js';
import { pairs } from '../core/geometry.js';
import { clamp, clean, multiples, niceStep } from '../core/numbers.js';
import { checked, hasText } from '../core/options.js';
import { layoutText, widest, wrap } from '../core/text.js';
import { curveMethods } from '../pen/curves.js';
import { createPen } from '../pen/pen.js';
import { Scene, optionsAndDraw, roomFor } from '../pen/scene.js';
import { placeAxisNumbers } from './axisNumbers.js';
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

/** Returns the numbers that it writes, which `placeAxisNumbers` settles once the curves are drawn. */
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

  const [taken, numbers] = [[], []];
  const write = (point, text, style, { optional = true, ...placement } = {}) => {
    const label = canvas.text(point, text, { ...TICK_TEXT, gap: 6, ...style });
    if (!label) return;
    const box = around(label.spots[0].center, label.text);
    if (optional && taken.some((other) => overlap(grow(box, 1.5), other))) {
      canvas.labels.pop();
      return;
    }
    taken.push(box);
    numbers.push({ label, point, ...placement });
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
  const pitches = axes.map(({ ticks }, i) => {
    const gaps = pairs(ticks).map(([a, b]) => Math.abs(b[0] - a[0]));
    return scales[i] * Math.min(...gaps, options.grid === false ? Infinity : [x, y][i].step);
  });
  axes.forEach(({ name, at, sides }, axis) => {
    for (const { value, text, color, flipped, optional = false } of notes[name]) {
      // On the right of the y-axis, the end of a guide must not look like the label's minus sign.
      const style = { at: sides[flipped ? 1 : 0], gap: flipped && axis ? 10 : 6, color, size: 13.5, bold: true };
      write(at(value), text, style, { optional, axis, pitch: pitches[axis] });
    }
  });
  const sharesZero = origin.every((value) => value === 0);
  if (sharesZero && !originIsNamed) write(center, options.origin ?? 0, { at: 'sw' });
  axes.forEach(({ name, at, tangent, sides, ticks }, axis) => {
    const crossed = [y, x][axis].min < origin[1 - axis];
    const isNoted = (value, text) =>
      notes[name].some(
        (note) =>
          note.value === value && hasText(note.text) && layoutText(note.text).source === layoutText(text).source,
      );
    for (const [value, text] of ticks) {
      if (value === origin[axis] && sharesZero) continue;
      canvas.tick(at(value), tangent, 3, { width: 1.2 });
      if (hasText(text) && isNoted(value, text)) continue;
      if (value === origin[axis] && crossed) write(at(value), text, { at: 'sw' });
      else if (value < 0 && options.negativesAcross?.includes(name))
        write(at(value), text, { at: sides[1], gap: axis ? 8 : 6 }, { axis, pitch: pitches[axis] });
      else write(at(value), text, { at: sides[0] }, { axis, pitch: pitches[axis], mayFlip: crossed });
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
  return numbers;
}

export const graph = kind((given, ...args) => {
  const [options, draw] = optionsAndDraw(...args);
  checked(options, 'x y xTitle yTitle xTicks yTicks negativesAcross grid equal origin width height', 'graph');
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
    const numbers = drawAxes(canvas, px, { ...axes, originIsNamed }, options, scales);
    scene.paint(canvas, px, grow(frame, 0.01));
    placeAxisNumbers(canvas, numbers);
    const drawing = canvas.finish();
    const excess = [drawing.width - room.width, drawing.height - room.height];
    if (attempt === 3 || excess.every((value) => value <= 0)) return drawing;
    excess.forEach((value, i) => value > 0 && (size[i] = Math.max(60, frame[i + 2] - value - 1)));
  }
});
