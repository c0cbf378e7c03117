// A box is [left, top, right, bottom].
import { along, distance, pairs } from './geometry.js';

export const EMPTY = [Infinity, Infinity, -Infinity, -Infinity];
export const union = (a, b) => [Math.min(a[0], b[0]), Math.min(a[1], b[1]), Math.max(a[2], b[2]), Math.max(a[3], b[3])];
export const boxOf = (points) => points.reduce((box, [x, y]) => union(box, [x, y, x, y]), EMPTY);
export const grow = (box, by) => [box[0] - by, box[1] - by, box[2] + by, box[3] + by];
export const sizeOf = (box) => [box[2] - box[0], box[3] - box[1]];
export const centerOf = (box) => [(box[0] + box[2]) / 2, (box[1] + box[3]) / 2];
export const around = ([x, y], { width, height }) => [x - width / 2, y - height / 2, x + width / 2, y + height / 2];
export const holds = (box, [x, y]) => x >= box[0] && x <= box[2] && y >= box[1] && y <= box[3];
export const corners = ([left, top, right, bottom]) => [
  [left, top],
  [right, top],
  [right, bottom],
  [left, bottom],
];

export function overlap(a, b) {
  const width = Math.min(a[2], b[2]) - Math.max(a[0], b[0]);
  const height = Math.min(a[3], b[3]) - Math.max(a[1], b[1]);
  return width > 0 && height > 0 ? width * height : 0;
}

/** The part of a + t·(b − a), for t between `from` and `to`, that is in the box (Liang–Barsky), or null. */
export function clipSegment(a, b, box, from = 0, to = 1) {
  for (let axis = 0; axis < 2; axis += 1) {
    const delta = b[axis] - a[axis];
    if (Math.abs(delta) < 1e-9) {
      if (a[axis] < box[axis] || a[axis] > box[axis + 2]) return null;
    } else {
      const [s, t] = [(box[axis] - a[axis]) / delta, (box[axis + 2] - a[axis]) / delta];
      from = Math.max(from, Math.min(s, t));
      to = Math.min(to, Math.max(s, t));
      if (from > to) return null;
    }
  }
  return [along(a, b, from), along(a, b, to)];
}

/** The runs of a broken line that are in the box. */
export function clipPath(points, box) {
  const runs = [];
  for (const [a, b] of pairs(points)) {
    const part = clipSegment(a, b, box);
    if (!part) continue;
    const run = runs.at(-1);
    if (run && distance(run.at(-1), part[0]) < 1e-6) run.push(part[1]);
    else runs.push(part);
  }
  return runs;
}

export function inPolygon([x, y], polygon) {
  const crossings = pairs([...polygon, polygon[0]]).filter(
    ([a, b]) => a[1] > y !== b[1] > y && x < a[0] + ((y - a[1]) * (b[0] - a[0])) / (b[1] - a[1]),
  );
  return crossings.length % 2 === 1;
}
