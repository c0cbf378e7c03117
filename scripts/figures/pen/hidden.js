// What the solids of a drawing hide. A body is `{ contains(point), center, radius }`: convex, and within that sphere.
import { along, centroid, distance, dot, minus, pairs, step, unit } from '../core/geometry.js';
import { range } from '../core/numbers.js';

const EPSILON = 1e-6;
const STEPS = 200;
const PIECES = 120;

/** `planes` are `{ point, normal }`, with normals that point out. */
export function polyhedronBody(vertices, planes) {
  const center = centroid(vertices);
  return {
    center,
    radius: Math.max(...vertices.map((vertex) => distance(center, vertex))),
    contains: (p) => planes.every(({ point, normal }) => dot(minus(p, point), unit(normal)) < -EPSILON),
  };
}

export function revolutionBody(base, [lower, upper], height) {
  return {
    center: step(base, [0, 0, 1], height / 2),
    radius: Math.hypot(Math.max(lower, upper), height / 2),
    contains(p) {
      const [x, y, z] = minus(p, base);
      return z > EPSILON && z < height - EPSILON && Math.hypot(x, y) < lower + ((upper - lower) * z) / height - EPSILON;
    },
  };
}

/** Whether the line of sight goes through a body before it reaches the point. */
export function isHidden(point, bodies, gaze) {
  const back = unit(gaze);
  return bodies.some(({ center, radius, contains }) => {
    const reach = distance(point, center) + radius;
    // Steps are shortest near the point, which may be just behind a face.
    return range(1, STEPS).some((i) => contains(step(point, back, -reach * (i / STEPS) ** 2)));
  });
}

export const isOnSegment = (point, [a, b]) => distance(a, point) + distance(point, b) - distance(a, b) < EPSILON;

/** Splits a segment into runs `{ state, ends }` along which `stateAt(point)` does not change. */
export function splitSegment(a, b, stateAt) {
  const runs = [];
  for (const ends of pairs(range(0, PIECES).map((i) => along(a, b, i / PIECES)))) {
    const state = stateAt(centroid(ends));
    if (runs.at(-1)?.state === state) runs.at(-1).ends[1] = ends[1];
    else runs.push({ state, ends });
  }
  return runs;
}
