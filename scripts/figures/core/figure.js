import { createHash } from 'node:crypto';
import { round } from './canvas.js';

const MAX_WIDTH = 320;
/** Part of every hash: raise it to redraw all images after a change to how they are rasterised. */
const RASTER_VERSION = '2';
const ROOM = { width: 304, height: 250 };

/**
 * Turns `draw(room, ...args)` into a kind. Drawing is deferred, so that an error belongs to one figure and so that
 * `panels` can choose the room. `ownText` counts the kind's leading arguments that are strings, to tell them from an alt.
 */
export const kind =
  (draw, { ownText = 0 } = {}) =>
  (...args) => {
    const hasAlt = args.slice(0, ownText + 1).filter((arg) => typeof arg === 'string').length > ownText;
    return { alt: hasAlt ? args[0] : undefined, draw: (room) => draw(room, ...args.slice(hasAlt ? 1 : 0)) };
  };

/** Draws a figure as a whole SVG document, reduced if it is too wide for a phone. */
export function toSvg(figure) {
  if (typeof figure?.draw !== 'function') throw new Error('not a figure: call a kind such as plane(…)');
  const alt = figure.alt?.trim();
  if (!alt) throw new Error('the text alternative is missing');
  const drawing = figure.draw(ROOM);
  const zoom = Math.min(1, MAX_WIDTH / drawing.width);
  const [width, height] = [drawing.width, drawing.height].map((size) => Math.ceil(round(size * zoom)));
  const svg =
    `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}" stroke-linecap="round" stroke-linejoin="round">` +
    `<rect width="${width}" height="${height}" fill="#fff"/><g transform="scale(${zoom.toFixed(4)})">${drawing.svg}</g></svg>`;
  const warnings = [...drawing.warnings];
  if (zoom < 0.8) warnings.push(`too wide, so reduced to ${Math.round(zoom * 100)} %: shorten or split it`);
  const hash = createHash('sha256').update(RASTER_VERSION).update(svg).update(alt).digest('hex').slice(0, 16);
  const printedCm = drawing.centimetre ? Number((width / zoom / drawing.centimetre).toFixed(2)) : undefined;
  return { svg, alt, width, height, printedCm, hash, warnings };
}
