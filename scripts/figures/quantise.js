// A general quantiser spends its palette on the greys of smoothed edges and shifts small areas of colour. This one
// keeps every flat colour exact, and gives edges only as many shades as they need.

/** A colour is flat if this many pixels in a row have it, which a smoothed slanted edge never does. */
const FLAT_RUN = 4;
const FLAT_PIXELS = 40;
/** How far, in RGB, the pixel of an edge may move. */
const TOLERANCE = 46;

const gap = (a, b) => Math.hypot((a >> 16) - (b >> 16), ((a >> 8) & 255) - ((b >> 8) & 255), (a & 255) - (b & 255));

function runsOf(pixels) {
  const colorAt = (i) => (pixels[i] << 16) | (pixels[i + 1] << 8) | pixels[i + 2];
  const runs = [];
  for (let start = 0; start < pixels.length;) {
    const color = colorAt(start);
    let end = start + 3;
    while (end < pixels.length && colorAt(end) === color) end += 3;
    runs.push({ color, start, end });
    start = end;
  }
  return runs;
}

/** Reduces RGB pixels to a small palette, in place. */
export function quantise(pixels) {
  const runs = runsOf(pixels);
  const counts = new Map();
  const flat = new Map();
  for (const { color, start, end } of runs) {
    const run = (end - start) / 3;
    counts.set(color, (counts.get(color) ?? 0) + run);
    if (run >= FLAT_RUN) flat.set(color, (flat.get(color) ?? 0) + run);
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
  for (const { color, start, end } of runs) {
    const replacement = replacements.get(color);
    if (replacement === color) continue;
    for (let i = start; i < end; i += 3) pixels.writeUIntBE(replacement, i, 3);
  }
  return pixels;
}
