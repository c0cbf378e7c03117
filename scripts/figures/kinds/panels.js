import { Canvas, round } from '../core/canvas.js';
import { kind } from '../core/figure.js';
import { range } from '../core/numbers.js';
import { checked } from '../core/options.js';
import { tallest, wrap } from '../core/text.js';

const GAP = 10;
const CAPTION = { size: 13.5, bold: true };

export const panels = kind((room, figures, options) => {
  const entries = Array.isArray(figures) ? figures.map((figure) => ['', figure]) : Object.entries(figures);
  const { columns = entries.length === 3 ? 3 : Math.min(2, entries.length), sameScale } = checked(
    options,
    'columns sameScale',
    'panels',
  );
  const width = Math.floor((room.width + 12 - GAP * (columns - 1)) / columns);
  const cell = { width, height: columns === 1 ? 160 : Math.min(150, Math.max(120, width)), panel: true };
  const drawAll = (limits) => entries.map(([, figure]) => figure.draw(limits));
  let drawings = drawAll(cell);
  if (sameScale) drawings = drawAll({ ...cell, scale: Math.min(...drawings.map(({ scale = Infinity }) => scale)) });

  const canvas = new Canvas();
  const warnings = [];
  let top = 0;
  for (const first of range(0, entries.length - 1, columns)) {
    const row = drawings.slice(first, first + columns).map((drawing, i) => ({
      ...drawing,
      zoom: Math.min(1, width / drawing.width),
      caption: wrap(entries[first + i][0], width, CAPTION),
    }));
    const height = Math.max(...row.map((drawing) => drawing.height * drawing.zoom));
    const captions = row.some(({ caption }) => caption)
      ? Math.max(
          16,
          tallest(
            row.map(({ caption }) => caption),
            CAPTION,
          ),
        ) + 4
      : 0;
    row.forEach(({ svg, zoom, caption, ...drawing }, i) => {
      const middle = (i + (columns - row.length) / 2) * (width + GAP) + width / 2;
      const [w, h] = [drawing.width * zoom, drawing.height * zoom];
      const [x, y] = [middle - w / 2, top + (height - h) / 2];
      canvas.raw(`<g transform="translate(${round(x)} ${round(y)}) scale(${zoom.toFixed(4)})">${svg}</g>`, [
        x + 2,
        y + 2,
        x + w - 2,
        y + h - 2,
      ]);
      canvas.text([middle, top + height + 2 + captions / 2], caption, CAPTION);
      warnings.push(...drawing.warnings);
      if (zoom < 0.7)
        warnings.push(`panel ${first + i + 1} is reduced to ${Math.round(zoom * 100)} %: use fewer columns`);
    });
    top += height + captions + 14;
  }
  const drawing = canvas.finish();
  return { ...drawing, warnings: [...warnings, ...drawing.warnings] };
});
