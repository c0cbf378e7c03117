// A general quantiser spends its palette on the greys of smoothed edges and shifts small areas of colour. This one
// keeps every flat colour exact, and gives edges only as many shades as they need.

/** A colour is flat if this many pixels in a row have it, which a smoothed slanted edge never does. */
const FLAT_RUN = 4;
const FLAT_PIXELS = 40;
/** How far, in RGB, the pixel of an edge may move. */
const TOLERANCE = 46;

const gap = (a, b) => Math.hypot((a >> 16) - (b >> 16), ((a >> 8) & 255) - ((b >> 8) & 255), (a & 255) - (b & 255));

/** Reduces RGB pixels to a small palette, in place. */
export function quantise(pixels) {
  const counts = new Map();
  const flat = new Map();
  for (let start = 0; start < pixels.length;) {
    const color = pixels.readUIntBE(start, 3);
    let end = start + 3;
    while (end < pixels.length && pixels.readUIntBE(end, 3) === color) end += 3;
    const run = (end - start) / 3;
    counts.set(color, (counts.get(color) ?? 0) + run);
    if (run >= FLAT_RUN) flat.set(color, (flat.get(color) ?? 0) + run);
    start = end;
  }

  const palette = [];
  const nearest = (color) => palette.reduce((best, other) => (gap(color, other) < gap(color, best) ? other : best));
  const commonestFirst = (map) => [...map].sort((a, b) => b[1] - a[1] || a[0] - b[0]);
  for (const [color, count] of commonestFirst(flat)) {
    // The larger an area, the smaller the shift that shows.
    const tolerance = count > 3000 ? 4 : count > 600 ? 14 : 30;
    if (!palette.length || (count >= FLAT_PIXELS && gap(color, nearest(color)) > tolerance)) palette.push(color);
  }
  for (const [color] of commonestFirst(counts)) {
    if (gap(color, nearest(color)) > TOLERANCE) palette.push(color);
  }

  const replacements = new Map([...counts.keys()].map((color) => [color, nearest(color)]));
  for (let i = 0; i < pixels.length; i += 3) pixels.writeUIntBE(replacements.get(pixels.readUIntBE(i, 3)), i, 3);
  return pixels;
}
