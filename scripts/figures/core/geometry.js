import { range } from './numbers.js';

export const add = (a, b) => a.map((value, i) => value + (b[i] ?? 0));
export const minus = (a, b) => a.map((value, i) => value - (b[i] ?? 0));
export const times = (a, k) => a.map((value) => value * k);
export const dot = (a, b) => a.reduce((total, value, i) => total + value * (b[i] ?? 0), 0);
export const det = (a, b) => a[0] * b[1] - a[1] * b[0];
export const cross = (a, b) => [a[1] * b[2] - a[2] * b[1], a[2] * b[0] - a[0] * b[2], det(a, b)];
export const unit = (a) => times(a, 1 / (Math.hypot(...a) || 1));
export const direction = (a, b) => unit(minus(b, a));
export const step = (a, towards, length) => add(a, times(towards, length));
/** The left of a direction on the page, where y points down. */
export const leftOf = ([x, y]) => [y, -x];
export const radians = (degrees) => (degrees * Math.PI) / 180;
export const heading = (a, b) => (Math.atan2(b[1] - a[1], b[0] - a[0]) * 180) / Math.PI;
export const centroid = (points) => times(points.reduce(add), 1 / points.length);
export const pairs = (points) => points.slice(1).map((point, i) => [points[i], point]);

export const distance = (a, b) => Math.hypot(...minus(a, b));
export const along = (a, b, t) => step(a, minus(b, a), t);
export const midpoint = (a, b) => along(a, b, 0.5);
export const polar = (o, r, degrees) => add(o, [r * Math.cos(radians(degrees)), r * Math.sin(radians(degrees))]);

export function arcPoints(center, r, from, to) {
  const count = Math.max(2, Math.ceil(Math.abs(to - from) / 3));
  return range(0, count).map((i) => polar(center, r, from + ((to - from) * i) / count));
}

export function projection(m, a, b) {
  const u = direction(a, b);
  return step(a, u, dot(minus(m, a), u));
}

export function intersection(a, b, c, d) {
  const [u, v, w] = [direction(a, b), direction(c, d), minus(c, a)];
  const sineSquared = 1 - dot(u, v) ** 2;
  if (sineSquared < 1e-12) throw new Error('intersection: the lines are parallel');
  return step(a, u, (dot(w, u) - dot(w, v) * dot(u, v)) / sineSquared);
}

const mapsLists =
  (transform) =>
  (m, ...rest) =>
    Array.isArray(m[0]) ? m.map((point) => transform(point, ...rest)) : transform(m, ...rest);

export const reflect = mapsLists((m, a, b) => along(m, b ? projection(m, a, b) : a, 2));
export const rotate = mapsLists((m, o, degrees) => polar(o, distance(o, m), heading(o, m) + degrees));
export const translate = mapsLists((m, a, b) => add(m, b ? minus(b, a) : a));
export const scale = mapsLists((m, o, k) => along(o, m, k));

export function circumcenter(a, b, c) {
  const [i, j] = [midpoint(a, b), midpoint(a, c)];
  return intersection(i, rotate(a, i, 90), j, rotate(a, j, 90));
}

export function apex(a, b, ac, bc) {
  const ab = distance(a, b);
  const cosine = (ab ** 2 + ac ** 2 - bc ** 2) / (2 * ab * ac);
  if (!(Math.abs(cosine) <= 1 + 1e-9)) throw new Error(`no triangle has the sides ${ab}, ${ac} and ${bc}`);
  return polar(a, ac, heading(a, b) + (Math.acos(Math.max(-1, Math.min(1, cosine))) * 180) / Math.PI);
}

export const triangle = (ab, ac, bc) => [[0, 0], [ab, 0], apex([0, 0], [ab, 0], ac, bc)];

/** Anticlockwise, starting from the left end of a horizontal bottom side. */
export const regular = (o, r, n) => range(0, n - 1).map((i) => polar(o, r, -90 + ((2 * i - 1) * 180) / n));

export const HELPERS = {
  midpoint,
  along,
  polar,
  distance,
  intersection,
  projection,
  reflect,
  rotate,
  translate,
  scale,
  circumcenter,
  apex,
  triangle,
  regular,
  range,
};
