// Automatic label placement. A label offers spots, `{ center, cost }`, and takes the one that is cheapest once the
// strokes it would cross and the labels it would cover are counted.
import { around, clipSegment, grow, overlap, sizeOf } from './boxes.js';
import { along, direction, distance, dot, leftOf, pairs, polar, step, times, unit } from './geometry.js';
import { range, sum } from './numbers.js';

const SIDES = { n: [0, -1], ne: [1, -1], e: [1, 0], se: [1, 1], s: [0, 1], sw: [-1, 1], w: [-1, 0], nw: [-1, -1] };

export function side(name) {
  if (!SIDES[name]) throw new Error(`unknown side "${name}" (use ${Object.keys(SIDES).join(', ')})`);
  return unit(SIDES[name]);
}

/** The centre of a text whose box is `gap` away from a point, in the direction `towards`. */
export function beside(point, towards, text, gap) {
  const [x, y] = towards.map((value) => Math.abs(value) + 1e-9);
  const reach = Math.min((text.width / 2 + gap) / x, (text.height / 2 + gap) / y);
  return step(point, towards, reach - gap * 0.6 * Math.min(x, y));
}

/** The centre of a text whose box is `gap` away from the line through a point that has this normal. */
export function offLine(point, normal, text, gap) {
  return step(point, normal, gap + (Math.abs(normal[0]) * text.width + Math.abs(normal[1]) * text.height) / 2);
}

export const spotsAround =
  (point, preferred, gap = 6) =>
  (text) =>
    [0, 5, 12].flatMap((extra) =>
      range(0, 345, 15).map((degrees) => {
        const towards = polar([0, 0], 1, degrees);
        return {
          center: beside(point, towards, text, gap + extra),
          cost: extra * 1.3 + 2 * (1 - dot(towards, preferred)),
        };
      }),
    );

/** Spots on both sides of a broken line, preferring the fraction `best` of its length and low `sideCost(spot, normal)`. */
export const spotsAlong =
  (points, { best = 0.5, pull = 30, gap = 5, sideCost = () => 0 }) =>
  (text) =>
    range(0.02, 0.98, 0.04).flatMap((t) => {
      const { point, tangent } = pointAlong(points, t);
      return [1, -1].flatMap((sign) => {
        const normal = times(leftOf(tangent), sign);
        const cost = pull * Math.abs(t - best) + sideCost(step(point, normal, 6), normal);
        return [0, 6].map((extra) => ({ center: offLine(point, normal, text, gap + extra), cost: cost + extra }));
      });
    });

export function pointAlong(points, t) {
  const parts = pairs(points);
  let left = t * sum(parts.map(([a, b]) => distance(a, b)));
  for (const [a, b] of parts) {
    const length = distance(a, b);
    if (left <= length && length > 0) return { point: along(a, b, left / length), tangent: direction(a, b) };
    left -= length;
  }
  return { point: points.at(-1), tangent: [1, 0] };
}

export function inkUnder(box, strokes) {
  let length = 0;
  for (const { a, b, weight } of strokes) {
    if ((a[0] < box[0] && b[0] < box[0]) || (a[0] > box[2] && b[0] > box[2])) continue;
    if ((a[1] < box[1] && b[1] < box[1]) || (a[1] > box[3] && b[1] > box[3])) continue;
    const part = clipSegment(a, b, box);
    if (part) length += distance(...part) * weight;
  }
  return length;
}

function ownCost(box, strokes, frame) {
  const crossed = inkUnder(grow(box, 1.5), strokes);
  const [width, height] = sizeOf(box);
  const outside = frame ? 1 - overlap(box, frame) / (width * height || 1) : 0;
  return (crossed ? 12 + 1.5 * crossed : 0) + 0.08 * inkUnder(grow(box, 4.5), strokes) + 14 * outside;
}

/** Gives each label its `center` and `box`. Later passes let an early label make room for a later one. */
export function placeLabels(labels, strokes, frame) {
  const choices = labels.map(({ spots, text }) =>
    spots.map(({ center, cost }) => {
      const box = around(center, text);
      return { center, box, cost: spots.length > 1 ? cost + ownCost(box, strokes, frame) : 0 };
    }),
  );
  labels.forEach((label, i) => choices[i].length === 1 && Object.assign(label, choices[i][0]));
  for (let pass = 0; pass < 3; pass += 1) {
    labels.forEach((label, i) => {
      if (choices[i].length === 1) return;
      const others = labels.filter((other) => other !== label && other.box);
      const costs = choices[i].map(({ box, cost }) => {
        const padded = grow(box, 3);
        const covered = sum(others.map((other) => overlap(padded, grow(other.box, other.margin ?? 0))));
        return cost + (covered ? 10 + covered * 0.8 : 0);
      });
      // Rounded, so that a tie between symmetric spots falls the same way on every machine.
      const rounded = costs.map((cost) => Math.round(cost * 1000));
      Object.assign(label, choices[i][rounded.indexOf(Math.min(...rounded))]);
    });
  }
}

export function overlapWarnings(all) {
  // The box of a lone comma is as tall as a digit, though its ink is not.
  const labels = all.filter(({ text }) => text.source !== ',');
  return labels.flatMap((label, i) =>
    labels
      .slice(i + 1)
      .filter((other) => overlap(grow(label.box, -0.75), grow(other.box, -0.75)) > 2)
      .map((other) => `the labels "${label.text.source}" and "${other.text.source}" overlap`),
  );
}
