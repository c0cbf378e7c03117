import { around, clipPath, grow } from '../core/boxes.js';
import { Canvas, STRONG } from '../core/canvas.js';
import { kind } from '../core/figure.js';
import { arcPoints, pairs, polar } from '../core/geometry.js';
import { beside, spotsAround } from '../core/labels.js';
import { clamp, frenchNumber, multiples, niceStep, range, sum } from '../core/numbers.js';
import { checked, finite, hasText } from '../core/options.js';
import { SERIES } from '../core/palette.js';
import { layoutText, tallest, textWidth, widest, wrap } from '../core/text.js';

const SMALL = { size: 13 };
const GRID = { color: 'grid', width: 1, layer: 'grid' };
const AXIS = { width: 1.3, head: 8 };
const FRAME_OPTIONS = 'xTitle yTitle step min max showValues color height';

/** Draws the value axis and its grid, with the base at y = 0. Returns the plot's width and the height of a value. */
function valueAxis(canvas, room, values, options) {
  values.forEach((value) => finite(value, 'values'));
  const [low, high] = [options.min ?? Math.min(0, ...values), options.max ?? Math.max(...values)];
  const step = options.step ?? Math.max(values.every(Number.isInteger) ? 1 : 0, niceStep((high - low) / 8));
  const [min, max] = [
    options.min ?? Math.floor(low / step) * step,
    options.max ?? Math.ceil(high / step - 1e-9) * step,
  ];
  const height = (options.height ?? Math.min(room.height, 240)) - 70;
  const y = (value) => (-(value - min) / (max - min)) * height;
  const ticks = multiples(min, max, step);
  const width = room.width - widest(ticks, SMALL) - 24;
  const every = [1, 2, 5, 10].find((k) => (k * step * height) / (max - min) >= 14) ?? 20;
  for (const value of ticks) {
    canvas.stroke(
      [
        [0, y(value)],
        [width, y(value)],
      ],
      GRID,
    );
    if (Math.round(value / step) % every) continue;
    canvas.stroke(
      [
        [-3, y(value)],
        [0, y(value)],
      ],
      { width: 1.2 },
    );
    canvas.text([0, y(value)], value, { ...SMALL, at: 'w', gap: 7 });
  }
  const base = y(clamp(0, min, max));
  canvas.arrow(
    [
      [0, 0],
      [0, -height - 16],
    ],
    AXIS,
  );
  canvas.stroke(
    [
      [0, base],
      [width, base],
    ],
    AXIS,
  );
  canvas.text([-20, -height - 17], wrap(options.yTitle, width, SMALL), { ...SMALL, at: 'ne' });
  return { width, y, base };
}

function legend(canvas, entries, top, width) {
  let left = 0;
  for (const { name, color } of entries) {
    const size = textWidth(name, SMALL) + 32;
    if (left && left + size - 14 > width) [left, top] = [0, top + 20];
    canvas.rect([left, top, left + 12, top + 12], { fill: color, opacity: STRONG, color, width: 1.2 });
    canvas.text([left + 12, top + 6], name, { ...SMALL, at: 'e' });
    left += size;
  }
}

/** Writes the categories, staggered on two rows if they do not fit side by side, and returns the y below them. */
function categories(canvas, labels, x, slot) {
  const style = [13, 12, 11]
    .map((size) => ({ size }))
    .find(
      (font) =>
        widest(
          labels.map((label) => wrap(label, slot - 3, font)),
          font,
        ) <=
        slot - 2,
    );
  const texts = labels.map((label) => wrap(label, style ? slot - 3 : 2 * slot - 6, style ?? SMALL));
  const font = style ?? { size: 12 };
  const row = Math.max(14, tallest(texts, font) + 2);
  texts.forEach((text, i) => {
    const { height, source } = layoutText(text, font);
    const middle = source.includes('\n') ? height / 2 : Math.max(font.size * 0.6, source.includes('$') ? row / 2 : 0);
    canvas.text([x(i), 6 + middle + (style || i % 2 === 0 ? 0 : row)], text, font);
  });
  return 6 + row * (style ? 1 : 2);
}

function categoryChart(room, options, drawSeries) {
  const { labels } = options;
  const entries = options.series ? Object.entries(options.series) : [[undefined, options.values]];
  const series = entries.map(([name, values], i) => ({
    name,
    values,
    color: (!options.series && options.color) || SERIES[i],
  }));
  if (series.some(({ values }) => values?.length !== labels.length)) throw new Error('give one value for each label');
  const canvas = new Canvas();
  const axis = valueAxis(
    canvas,
    room,
    series.flatMap(({ values }) => values),
    options,
  );
  const slot = axis.width / labels.length;
  const x = (i) => (i + 0.5) * slot;
  series.forEach((one, index) => drawSeries(canvas, { ...one, ...axis, index, count: series.length, x, slot }));
  const bottom = categories(canvas, labels, x, slot);
  canvas.text([axis.width / 2, bottom], options.xTitle, { ...SMALL, at: 's' });
  if (options.series) legend(canvas, series, bottom + (options.xTitle ? 28 : 8), axis.width);
  return canvas.finish();
}

function bar(canvas, box, color) {
  canvas.rect(box, { color, fill: color, opacity: STRONG, width: 1.3 });
}

export const barChart = kind((room, options) => {
  checked(options, `labels values series thin highlight ${FRAME_OPTIONS}`, 'barChart');
  return categoryChart(room, options, (canvas, { values, color, index, count, x, y, base, slot }) => {
    const width = options.thin ? 7 : Math.min(44, (slot * 0.68) / count);
    values.forEach((value, i) => {
      const middle = x(i) + (index - (count - 1) / 2) * width;
      const paint = options.highlight?.includes(i) ? 'orange' : color;
      if (options.thin && value)
        canvas.solid(
          [
            [-2, base],
            [-2, y(value)],
            [2, y(value)],
            [2, base],
          ].map(([u, v]) => [middle + u, v]),
          paint,
        );
      else if (value) bar(canvas, [middle - width / 2, y(value), middle + width / 2, base], paint);
      if (options.showValues) canvas.text([middle, y(value)], value, { ...SMALL, at: value < 0 ? 's' : 'n' });
    });
  });
});

export const lineChart = kind((room, options) => {
  checked(options, `labels values series ${FRAME_OPTIONS}`, 'lineChart');
  return categoryChart(room, options, (canvas, { values, color, x, y }) => {
    const points = values.map((value, i) => [x(i), y(value)]);
    canvas.stroke(points, { color, width: 2.2 });
    points.forEach((point, i) => {
      canvas.stroke([point, [point[0], 0]], GRID);
      canvas.dot(point, color);
      if (options.showValues) canvas.label(values[i], { ...SMALL, color }, spotsAround(point, [0, -1]));
    });
  });
});

/** Draws the squared paper and the key of a histogram that is read by areas. */
function areaAxis(canvas, room, bounds, heights, { unit, color = 'teal' }) {
  const width = room.width - 24;
  const across = (width * unit.width) / (bounds.at(-1) - bounds[0]);
  const rows = Math.ceil(Math.max(...heights));
  const up = Math.min(across, 170 / rows);
  range(0, rows).forEach((row) =>
    canvas.stroke(
      [
        [0, -row * up],
        [width, -row * up],
      ],
      GRID,
    ),
  );
  range(0, width, across).forEach((left) =>
    canvas.stroke(
      [
        [left, 0],
        [left, -rows * up],
      ],
      GRID,
    ),
  );
  const top = -(rows + 1) * up - 12;
  bar(canvas, [0, top, across, top + up], color);
  canvas.text([across, top + up / 2], unit.label ?? unit.count, { ...SMALL, at: 'e' });
  canvas.stroke(
    [
      [0, 0],
      [width, 0],
    ],
    AXIS,
  );
  return { width, y: (value) => -value * up };
}

export const histogram = kind((room, options) => {
  const { bounds, values, unit, color = 'teal' } = checked(options, `bounds values unit ${FRAME_OPTIONS}`, 'histogram');
  if (bounds.length !== values.length + 1) throw new Error('histogram: give one more bound than values');
  const classes = pairs(bounds);
  const heights = unit ? classes.map(([a, b], i) => (values[i] / unit.count) * (unit.width / (b - a))) : values;
  const canvas = new Canvas();
  const { width, y } = unit
    ? areaAxis(canvas, room, bounds, heights, options)
    : valueAxis(canvas, room, values, options);
  const inset = unit ? 0 : 12;
  const x = (value) => inset + ((value - bounds[0]) / (bounds.at(-1) - bounds[0])) * (width - 2 * inset);
  classes.forEach(([a, b], i) => {
    bar(canvas, [x(a), y(heights[i]), x(b), 0], color);
    if (options.showValues) canvas.text([x((a + b) / 2), y(heights[i])], values[i], { ...SMALL, at: 'n' });
  });
  bounds.forEach((bound) => {
    canvas.stroke(
      [
        [x(bound), 0],
        [x(bound), 4],
      ],
      { width: 1.2 },
    );
    canvas.text([x(bound), 13], bound, SMALL);
  });
  canvas.text([width / 2, 22], options.xTitle, { ...SMALL, at: 's' });
  return canvas.finish();
});

export const pieChart = kind((room, options) => {
  const {
    labels = [],
    values,
    show,
    half,
    colors = SERIES,
  } = checked(options, 'labels values show half colors', 'pieChart');
  const [total, turn] = [sum(values), half ? 180 : 360];
  const formats = {
    percent: (value) => `${frenchNumber(Math.round((1000 * value) / total) / 10)} %`,
    angle: (value) => `${frenchNumber(Math.round((10 * turn * value) / total) / 10)}°`,
    value: frenchNumber,
  };
  if (show && !Array.isArray(show) && !formats[show]) throw new Error(`pieChart: unknown show "${show}"`);
  const names = values.map((_, i) => wrap(labels[i] ?? '', 74, SMALL));
  const radius = clamp(room.width / 2 - widest(names, SMALL) - 12, Math.min(66, room.width / 3), 92);
  const canvas = new Canvas();
  let from = half ? -180 : -90;
  values.forEach((value, i) => {
    const sweep = (turn * value) / total;
    const outline = [[0, 0], ...arcPoints([0, 0], radius, from, from + sweep)];
    canvas.shape(outline, {
      fill: colors[i % colors.length],
      opacity: 0.45,
      width: 1.3,
    });
    const middle = from + sweep / 2;
    const detail = Array.isArray(show) ? show[i] : show && formats[show](value);
    const isWide = hasText(detail) && (sweep * radius) / 85 > Math.min(textWidth(detail, SMALL), 34);
    // In a narrow slice, the value moves towards the rim, or else joins the name outside.
    const isClear = (center) =>
      !clipPath([...outline, [0, 0]], grow(around(center, layoutText(detail, SMALL)), 3)).length;
    const spots = [sweep > 70 ? 0.6 : 0.7, 0.75, 0.8].map((k) => polar([0, 0], radius * k, middle));
    const inside = isWide && spots.find(isClear);
    if (inside) canvas.text(inside, detail, SMALL);
    const outside = [names[i], !inside && detail].filter(hasText).join('\n');
    canvas.label(outside, SMALL, (text) =>
      [0, 4, -4, 8, -8, 14, -14].map((shift) => ({
        center: beside(polar([0, 0], radius, middle + shift), polar([0, 0], 1, middle + shift), text, 9),
        cost: Math.abs(shift),
      })),
    );
    from += sweep;
  });
  return canvas.finish();
});

export const boxPlot = kind((room, options) => {
  const { from, to, series, title, showValues } = checked(options, 'from to step title showValues series', 'boxPlot');
  const step = options.step ?? niceStep((to - from) / 10);
  const width = room.width - 26 - widest([to], SMALL) / 2;
  const x = (value) => ((value - from) / (to - from)) * width;
  const pitch = 42 + (showValues ? 18 : 0) + (series.some(({ label }) => hasText(label)) ? 18 : 0);
  const bottom = pitch * series.length;
  const ticks = range(from, to, step);
  const every = [1, 2, 5, 10].find((k) => x(from + k * step) > widest(ticks, SMALL) + 6) ?? 20;
  const canvas = new Canvas();
  canvas.arrow(
    [
      [-6, bottom],
      [width + 14, bottom],
    ],
    AXIS,
  );
  ticks.forEach((value, i) => {
    canvas.stroke(
      [
        [x(value), 0],
        [x(value), bottom],
      ],
      GRID,
    );
    canvas.tick([x(value), bottom], [1, 0], 3, { width: 1.2 });
    if (i % every === 0) canvas.text([x(value), bottom + 13], value, SMALL);
  });
  canvas.text([width / 2, bottom + 22], title, { ...SMALL, at: 's' });
  series.forEach((one, i) => {
    const { label, values, color = SERIES[i] } = checked(one, 'label values color', 'series');
    if (values.length !== 5) throw new Error('boxPlot: values are the minimum, Q1, the median, Q3 and the maximum');
    const [min, q1, median, q3, max] = values.map(x);
    const y = pitch * (i + 1) - 23;
    canvas.rect([q1, y - 12, q3, y + 12], { fill: color, color });
    canvas.tick([median, y], [1, 0], 11.5, { color, width: 2.8 });
    for (const [end, edge] of [
      [min, q1],
      [max, q3],
    ]) {
      canvas.stroke(
        [
          [end, y],
          [edge, y],
        ],
        { color },
      );
      canvas.tick([end, y], [1, 0], 6, { color });
    }
    if (showValues) new Set(values).forEach((value) => canvas.text([x(value), y - 22], value, { ...SMALL, color }));
    canvas.text([0, pitch * i + 11], label, { ...SMALL, at: 'e', gap: 2, color, bold: true });
  });
  return canvas.finish();
});
