import { Canvas, STRONG } from '../core/canvas.js';
import { kind } from '../core/figure.js';
import { arcPoints } from '../core/geometry.js';
import { range, sum } from '../core/numbers.js';
import { checked, finite, hasText } from '../core/options.js';
import { SERIES } from '../core/palette.js';
import { tallest, textWidth, widest } from '../core/text.js';

/** The colour of each filled part, in order. */
const fillsOf = (filled = 0, color = 'teal') =>
  (Array.isArray(filled) ? filled : [[filled, color]]).flatMap(([count, name]) => Array(count).fill(name));

function readFractions(list) {
  return (typeof list[0] === 'number' || !Array.isArray(list) ? [list] : list).map((item) => {
    const { filled, parts, label, color } = Array.isArray(item)
      ? { filled: item[0], parts: item[1], label: item[2], color: item[3] }
      : checked(item, 'parts filled label color', 'fraction');
    const fills = fillsOf(filled, color);
    return { parts, fills, label, wholes: Math.max(1, Math.ceil(fills.length / finite(parts, 'parts'))) };
  });
}

const part = (fill) => ({ fill, opacity: STRONG, width: 1.2 });

export const fractionBars = kind((room, list) => {
  const fractions = readFractions(list);
  const labels = fractions.map(({ label }) => label).filter(hasText);
  const wholes = Math.max(...fractions.map((fraction) => fraction.wholes));
  const width = (room.width - 8 - (labels.length ? widest(labels) + 12 : 0) - 8 * (wholes - 1)) / wholes;
  const pitch = Math.max(44, tallest(labels) + 8);
  const canvas = new Canvas();
  fractions.forEach(({ parts, fills, label, wholes: count }, row) => {
    const top = row * pitch;
    canvas.text([0, top + 16], label, { at: 'w', gap: 12 });
    for (const i of range(0, count * parts - 1)) {
      const left = (i * width) / parts + 8 * Math.floor(i / parts);
      canvas.rect([left, top, left + width / parts, top + 32], part(fills[i]));
    }
  });
  return canvas.finish();
});

export const fractionDiscs = kind((room, list) => {
  const fractions = readFractions(list);
  const total = sum(fractions.map(({ wholes }) => wholes));
  const perRow = Math.max(total <= 4 ? total : 3, ...fractions.map(({ wholes }) => wholes));
  const size = Math.min(120, (room.width - 8 - 18 * (perRow - 1)) / perRow);
  const pitch = size + 24 + tallest(fractions.map(({ label }) => label).filter(hasText));
  const canvas = new Canvas();
  let [left, top] = [0, 0];
  for (const { parts, fills, label, wholes } of fractions) {
    const width = wholes * (size + 6) - 6;
    if (left && left + width > room.width) [left, top] = [0, top + pitch];
    for (const i of range(0, wholes * parts - 1)) {
      const center = [left + size / 2 + Math.floor(i / parts) * (size + 6), top + size / 2];
      const rim = arcPoints(center, size / 2, (360 * i) / parts - 90, (360 * (i + 1)) / parts - 90);
      canvas.shape(parts > 1 ? [center, ...rim] : rim, part(fills[i]));
    }
    canvas.text([left + width / 2, top + size], label, { at: 's', gap: 9 });
    left += width + 18;
  }
  return canvas.finish();
});

export const fractionGrid = kind((room, options) => {
  const { rows, columns, filled, color, label } = checked(options, 'rows columns filled color label', 'fractionGrid');
  const size = Math.min(
    40,
    (room.width - 8) / finite(columns, 'columns'),
    Math.min(200, room.height) / finite(rows, 'rows'),
  );
  const fills = fillsOf(filled, color);
  const canvas = new Canvas();
  for (const i of range(0, rows * columns - 1)) {
    const [left, top] = [(i % columns) * size, Math.floor(i / columns) * size];
    canvas.rect([left, top, left + size, top + size], { ...part(fills[i]), width: 0.9 });
  }
  canvas.rect([0, 0, columns * size, rows * size]);
  canvas.text([(columns * size) / 2, rows * size], label, { at: 's', gap: 9 });
  return canvas.finish();
});

/** A curly brace. `place(along, out)` turns a position along it and a height above it into pixels. */
function brace(canvas, length, place) {
  const r = Math.min(5, length / 4);
  const half = [...arcPoints([r, 0], r, 180, 90), ...arcPoints([length / 2 - r, 2 * r], r, -90, 0)];
  const whole = [...half, ...half.toReversed().map(([u, v]) => [length - u, v])];
  canvas.stroke(
    whole.map(([u, v]) => place(u, v)),
    { width: 1.3 },
  );
}

export const barModel = kind((room, options) => {
  const { total } = checked(options, 'total rows', 'barModel');
  const rows = options.rows.map((row) => ({
    ...checked(row, 'label parts total color', 'row'),
    parts: row.parts.map((item) => [item].flat()),
  }));
  const sizeOf = (row) => sum(row.parts.map(([size]) => size));
  const hasSideBrace = hasText(total) && rows.length > 1;
  const margins =
    widest(rows.map(({ label }) => label).filter(hasText)) + 18 + (hasSideBrace ? textWidth(total) + 22 : 0);
  const width = room.width - margins;
  const scale = width / Math.max(...rows.map(sizeOf));
  const height = Math.max(32, tallest(rows.flatMap((row) => row.parts.map(([, text]) => text)).filter(hasText)) + 8);
  const canvas = new Canvas();
  const tops = [];
  for (const row of rows) {
    const braced = row.total ?? (hasSideBrace ? undefined : total);
    const top = tops.length ? tops.at(-1) + height + (hasText(braced) ? 28 + tallest([braced]) : 10) : 0;
    tops.push(top);
    canvas.text([0, top + height / 2], row.label, { at: 'w', gap: 9 });
    let left = 0;
    for (const [size, text, fill = row.color ?? SERIES[0]] of row.parts) {
      const right = left + finite(size, 'part') * scale;
      canvas.rect([left, top, right, top + height], { fill, opacity: 0.3, width: 1.3 });
      canvas.text([(left + right) / 2, top + height / 2], text);
      left = right;
    }
    if (hasText(braced)) {
      brace(canvas, left, (u, v) => [u, top - 4 - v]);
      canvas.text([left / 2, top - 14], braced, { at: 'n' });
    }
  }
  if (hasSideBrace) {
    const length = tops.at(-1) + height;
    brace(canvas, length, (u, v) => [width + 6 + v, u]);
    canvas.text([width + 16, length / 2], total, { at: 'e' });
  }
  return canvas.finish();
});
