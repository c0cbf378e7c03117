import { Canvas } from '../core/canvas.js';
import { kind } from '../core/figure.js';
import { along } from '../core/geometry.js';
import { clean, niceStep, range } from '../core/numbers.js';
import { checked, finite, hasText } from '../core/options.js';
import { SERIES } from '../core/palette.js';
import { tallest, widest } from '../core/text.js';

function fractionText(value, denominator) {
  if (Number.isInteger(value)) return value;
  return `$${value < 0 ? '-' : ''}\\frac{${Math.round(Math.abs(value) * denominator)}}{${denominator}}$`;
}

function readLabels(labels, { majors, minors, denominator, spacing }) {
  if (labels === false) return [];
  if (labels === 'fractions') return minors.map((value) => [value, fractionText(value, denominator)]);
  if (Array.isArray(labels)) return labels.map((label) => (Array.isArray(label) ? label : [label, label]));
  const every = [1, 2, 5, 10, 20].find((k) => k * spacing >= widest(majors) + 4) ?? 50;
  const anchor = Math.max(0, majors.indexOf(0));
  return majors.filter((_, i) => (i - anchor) % every === 0).map((value) => [value, value]);
}

/** Spots above a point, rising for as long as they are crowded. */
const above = (x, y) => (text) =>
  range(0, 48, 4).flatMap((rise) =>
    [0, -8, 8].map((shift) => ({
      center: [x + shift, y - text.height / 2 - rise],
      cost: rise * 0.6 + Math.abs(shift),
    })),
  );

function drawInterval(canvas, x, limits, y, interval) {
  const { from, to, brackets = '[]', color, label } = interval;
  const ends = [from, to].map((value, i) => (Number.isFinite(value) ? x(value) : limits[i]));
  canvas.stroke(
    ends.map((end) => [end, y]),
    { color, width: 3.6 },
  );
  [from, to].forEach((value, i) => {
    if (!Number.isFinite(value)) return;
    if (!'[]'.includes(brackets[i])) throw new Error(`numberLine: brackets must be two of [ and ], not "${brackets}"`);
    const tip = ends[i] + (brackets[i] === '[' ? 5.5 : -5.5);
    canvas.stroke(
      [
        [tip, y - 9],
        [ends[i], y - 9],
        [ends[i], y + 9],
        [tip, y + 9],
      ],
      { color, width: 2.3, layer: 'mark' },
    );
    if (y)
      canvas.stroke(
        [
          [ends[i], y + 9],
          [ends[i], 0],
        ],
        { color, width: 0.9, dashed: true, weight: 0.2 },
      );
  });
  canvas.label(label, { color }, above((ends[0] + ends[1]) / 2, y - 7));
}

function drawJump(canvas, [start, end], label, color, rise) {
  const [a, b, control] = [
    [start, -7],
    [end, -7],
    [(start + end) / 2, -7 - 2 * rise],
  ];
  canvas.arrow(
    range(0, 1, 0.04).map((t) => along(along(a, control, t), along(control, b, t), t)),
    { color, head: 8 },
  );
  canvas.label(label, { color }, above(control[0], -11 - rise));
}

export const numberLine = kind((room, options) => {
  checked(options, 'from to step sub labels points jumps intervals width', 'numberLine');
  const [from, to] = [finite(options.from ?? 0, 'from'), finite(options.to, 'to')];
  const {
    step = to - from >= 2 && to - from <= 24 ? 1 : niceStep((to - from) / 10),
    sub = 1,
    jumps = [],
    intervals = [],
  } = options;
  const length = Math.min(options.width ?? Infinity, room.width) - Math.max(42, widest([from, to]) + 10);
  const x = (value) => {
    if (!(value >= from - step && value <= to + step))
      throw new Error(`numberLine: ${value} is outside ${from} to ${to}`);
    return ((value - from) / (to - from)) * length;
  };
  const canvas = new Canvas();
  const startsAtZero = from === 0 && !intervals.some((interval) => interval.from < 0);
  canvas.arrow(
    [
      [startsAtZero ? 0 : -12, 0],
      [length + 22, 0],
    ],
    { width: 1.5 },
  );

  const [majors, minors] = [range(from, to, step), range(from, to, step / sub)];
  minors.forEach((value, i) =>
    canvas.tick([x(value), 0], [1, 0], i % sub ? 3.8 : 6.5, { width: i % sub ? 1 : 1.5, layer: 'stroke' }),
  );
  const labels = readLabels(options.labels, {
    majors,
    minors,
    denominator: clean(sub / step),
    spacing: x(from + step),
  });
  const row = 12 + tallest(labels.map(([, text]) => text).filter(hasText)) / 2;
  labels.forEach(([value, text]) => {
    canvas.tick([x(value), 0], [1, 0], 3.8, { width: 1, layer: 'stroke' });
    canvas.text([x(value), row], text);
  });

  // Intervals that meet are stacked above the line, so that each stays whole.
  const meet = intervals.some((a, i) => intervals.slice(i + 1).some((b) => a.from < b.to && b.from < a.to));
  intervals.forEach((interval, i) => {
    checked(interval, 'from to brackets color label', 'interval');
    const color = meet ? SERIES[i] : 'teal';
    drawInterval(canvas, x, [-12, length + 12], meet ? -22 - 30 * i : 0, {
      color,
      from: -Infinity,
      to: Infinity,
      ...interval,
    });
  });

  jumps.forEach(([start, end, label, color = end < start ? 'orange' : 'blue'], i) => {
    const [low, high] = [Math.min(start, end), Math.max(start, end)];
    const shares = ([a, b]) => Math.min(a, b) < high && Math.max(a, b) > low;
    const isShorter = ([a, b], j) => Math.abs(b - a) < high - low || (Math.abs(b - a) === high - low && j < i);
    const covered = jumps.filter((jump, j) => shares(jump) && isShorter(jump, j)).length;
    drawJump(canvas, [x(start), x(end)], label, color, Math.min(20, 6 + (x(high) - x(low)) / 5) + (covered ? 24 : 0));
  });

  const points = Array.isArray(options.points)
    ? options.points
    : Object.entries(options.points ?? {}).map(([name, value]) => [value, name]);
  for (const [value, name, color = 'red'] of points.map((point) => [point].flat())) {
    canvas.dot([x(value), 0], color, { radius: 3.8 });
    canvas.label(name, { color, size: 15 }, above(x(value), -11));
  }
  return canvas.finish();
});
