import { around, clipSegment, grow } from '../core/boxes.js';
import { Canvas } from '../core/canvas.js';
import { kind } from '../core/figure.js';
import { pairs } from '../core/geometry.js';
import { range, sum } from '../core/numbers.js';
import { checked } from '../core/options.js';
import { layoutText, tallest, textWidth, widest } from '../core/text.js';

const FONT = { size: 13.5 };
const RULE = { width: 1.1 };
const BARS = ['0', '|', '||'];

function formula(cell) {
  if (cell === '' || cell === undefined || cell === null) return '';
  if (typeof cell === 'number' && !Number.isFinite(cell)) return cell > 0 ? '$+\\infty$' : '$-\\infty$';
  if (typeof cell === 'number') return `$${String(cell).replace('.', ',')}$`;
  return cell.includes('$') ? cell : `$${cell}$`;
}

/** Reads '+ 0 -' as one sign for each interval and one bar, possibly none, for each x. */
function readSigns(source, count) {
  const [signs, bars] = [[], []];
  for (const token of source.trim().split(/\s+/)) {
    if (BARS.includes(token)) bars[signs.length] = token;
    else signs.push(token);
  }
  if (signs.length !== count - 1) throw new Error(`signTable: "${source}" needs ${count - 1} signs`);
  return { signs, bars };
}

/** Reads each entry as its values: one, or one on each side (−1 or 1) of a double bar. */
function readVariations(entries, count) {
  if (entries.length !== count) throw new Error(`signTable: variations need ${count} entries, one for each x`);
  const bars = entries.map((entry) => (entry.includes('||') ? '||' : undefined));
  const values = entries.flatMap((entry, column) =>
    entry.split('||').flatMap((part, i) => {
      if (!part.trim()) return [];
      const [, level, text] = part.trim().match(/^([-+=])(?:\s+(.*))?$/) ?? [];
      if (!level) throw new Error(`signTable: "${entry}" must start with "+ ", "- " or "= "`);
      return { column, level, text: formula(text), side: bars[column] ? 2 * i - 1 : 0 };
    }),
  );
  return { bars, values };
}

function hatch(canvas, box) {
  for (const x of range(box[0] - (box[3] - box[1]), box[2], 7)) {
    const part = clipSegment([x, box[3]], [x + 1, box[3] - 1], box, 0, Infinity);
    if (part) canvas.stroke(part, { color: 'grey', width: 0.8, weight: 0 });
  }
}

function drawVariations(canvas, { values }, xs, top, bottom, hatched) {
  const placed = values.map((value) => {
    const text = layoutText(value.text, FONT);
    const x = xs[value.column] + value.side * (text.width / 2 + 6);
    const y = { '+': top + 7 + text.height / 2, '-': bottom - 7 - text.height / 2, '=': (top + bottom) / 2 }[
      value.level
    ];
    return { ...value, center: [x, y], size: text };
  });
  // A value on the way sits on the line between the extremes around it.
  placed.forEach((value, i) => {
    const [before, after] = [placed.slice(0, i).reverse(), placed.slice(i)].map((list) =>
      list.find(({ level }) => level !== '='),
    );
    if (value.level !== '=' || !before || !after) return;
    const t = (value.center[0] - before.center[0]) / (after.center[0] - before.center[0]);
    value.center[1] = before.center[1] + t * (after.center[1] - before.center[1]);
  });
  placed.forEach(({ center, text }) => canvas.text(center, text, FONT));
  for (const [a, b] of pairs(placed)) {
    if (a.column === b.column || hatched.has(a.column)) continue;
    const exit = (from, to) => clipSegment(from.center, to.center, grow(around(from.center, from.size), 4))[1];
    const ends = [exit(a, b), exit(b, a)];
    if (b.level === '=' && b !== placed.at(-1)) canvas.stroke(ends, { color: 'teal', width: 1.6 });
    else canvas.arrow(ends, { color: 'teal', width: 1.6, head: 8 });
  }
}

/** The position of each x, and the table's width, given the room that the texts of each column need on each side. */
function layOutColumns(headings, rows, start, available) {
  const reach = (column, side) => {
    const values = rows
      .flatMap((row) => row.values ?? [])
      .filter((value) => value.column === column && value.side !== -side);
    const widths = values.map((value) =>
      value.side ? textWidth(value.text, FONT) + 6 : textWidth(value.text, FONT) / 2,
    );
    return Math.max(textWidth(headings[column], FONT) / 2, ...widths);
  };
  const last = headings.length - 1;
  const margins = [reach(0, -1) + 6, reach(last, 1) + 6];
  const least = range(1, last).map((i) => Math.max(34, reach(i - 1, 1) + reach(i, -1) + 12));
  const extra = Math.max(0, Math.min(90, (available - start - sum(margins) - sum(least)) / last));
  const xs = headings.map((_, i) => start + margins[0] + sum(least.slice(0, i)) + i * extra);
  return { xs, width: xs[last] + margins[1] };
}

export const signTable = kind((room, options) => {
  const { variable = 'x' } = checked(options, 'x rows variable', 'signTable');
  const headings = options.x.map(formula);
  const rows = options.rows.map((row) => {
    const { label, signs, variations } = checked(row, 'label signs variations', 'signTable row');
    return {
      label: formula(label),
      ...(variations ? readVariations(variations, headings.length) : readSigns(signs, headings.length)),
    };
  });
  const start = Math.max(30, widest([formula(variable), ...rows.map(({ label }) => label)], FONT) + 12);
  const { xs, width } = layOutColumns(headings, rows, start, room.width);
  const hatched = new Set(
    rows.at(rows.findLastIndex((row) => row.signs)).signs?.flatMap((sign, i) => (sign === 'h' ? [i] : [])),
  );
  const canvas = new Canvas();
  let top = Math.max(28, tallest(headings, FONT) + 10);
  canvas.rect([0, 0, width, top], { fill: 'teal', opacity: 0.12, stroke: false });
  canvas.text([start / 2, top / 2], formula(variable), FONT);
  headings.forEach((heading, i) => canvas.text([xs[i], top / 2], heading, FONT));

  for (const row of rows) {
    const content = row.values
      ? 52 +
        2 *
          Math.max(
            12,
            tallest(
              row.values.map(({ text }) => text),
              FONT,
            ) * 0.8,
          )
      : 30;
    const bottom = top + Math.max(content, tallest([row.label], FONT) + 10);
    const middle = (top + bottom) / 2;
    const rule = (x, style) =>
      canvas.stroke(
        [
          [x, top],
          [x, bottom],
        ],
        { ...RULE, weight: 0, ...style },
      );
    canvas.stroke(
      [
        [0, top],
        [width, top],
      ],
      RULE,
    );
    canvas.text([start / 2, middle], row.label, FONT);
    xs.forEach((x, i) => {
      const isInner = i > 0 && i < xs.length - 1;
      if (row.bars[i] === '||') [-1.7, 1.7].forEach((shift) => rule(x + shift));
      else if (row.signs && isInner) rule(x, { color: 'grey', width: 0.8 });
      if (row.bars[i] === '0') canvas.text([x, middle], '$0$', { size: 15 });
      if (row.signs ? row.signs[i] === 'h' : hatched.has(i)) hatch(canvas, [x, top, xs[i + 1], bottom]);
      else canvas.text([(x + xs[i + 1]) / 2, middle], formula(row.signs?.[i]), { size: 15 });
    });
    if (row.values) drawVariations(canvas, row, xs, top, bottom, hatched);
    top = bottom;
  }
  canvas.stroke(
    [
      [start, 0],
      [start, top],
    ],
    RULE,
  );
  canvas.rect([0, 0, width, top], RULE);
  return canvas.finish();
});
