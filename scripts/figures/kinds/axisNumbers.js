// Where the numbers of a graph's axes go once its curves are drawn. A number stays by its tick, steps aside from a
// curve if that is enough, and changes sides only as a last resort.
import { around, clipSegment, grow, overlap } from '../core/boxes.js';
import { add, direction, distance, reflect, step } from '../core/geometry.js';
import { range, sum } from '../core/numbers.js';

/** The longest slide along each axis, in pixels and as a share of the distance to the next graduation. */
const SLIDE = { pixels: [11, 8], share: 0.35 };
/** The blank between two numbers, across and down, under which they read as one. */
const APART = [8, 3];
/** The blank on the left of a number within which a level stroke reads as a minus sign. */
const SIGN_ROOM = 11;
const MINUS_WIDTH = 7.5;
const COST = { slide: 0.7, back: 1, corner: 14, flip: 48, cut: 30, touch: 5, sign: 45, interrupt: 14, crowd: 4 };

const signZone = ([left, top, , bottom]) => [left - SIGN_ROOM, top + 1.5, left, bottom - 1.5];

/** The boxes that hold a number's ink: a minus sign leaves room above and below it. */
function inkOf(box, text) {
  if (!text.source.startsWith('−')) return [box];
  const [left, top, right, bottom] = box;
  const middle = (top + bottom) / 2;
  return [
    [left - 0.5, middle - 2.5, left + MINUS_WIDTH, middle + 3],
    [left + MINUS_WIDTH, top, right, bottom],
  ];
}

function lengthIn(boxes, strokes, clearance) {
  const lengths = strokes.flatMap(({ a, b, width = 0 }) =>
    boxes
      .map((box) => clipSegment(a, b, grow(box, width / 2 + clearance)))
      .map((part) => (part ? distance(...part) : 0)),
  );
  return sum(lengths);
}

/** Whether a stroke is a straight line that leaves the axis at a right angle, and so can stop short of a number. */
const isSquareTo = (axis) => (stroke) => stroke.rule && Math.abs(stroke.a[axis] - stroke.b[axis]) < 0.01;

function strokeCost(box, { text, axis }, strokes) {
  const ink = inkOf(box, text);
  const rules = axis === undefined ? [] : strokes.filter(isSquareTo(axis));
  const others = strokes.filter((stroke) => !rules.includes(stroke));
  const level = others.filter(({ a, b, layer }) => layer !== 'fill' && Math.abs(direction(a, b)[1]) < 0.3);
  const [cut, touched] = [-0.3, 1.5].map((clearance) => lengthIn(ink, others, clearance));
  return (
    (cut ? COST.cut + 1.5 * cut : 0) +
    (touched ? COST.touch + 0.5 * touched : 0) +
    (axis === 1 && lengthIn([signZone(box)], level, -1) > 4 ? COST.sign : 0) +
    (lengthIn([box], rules, 1) ? COST.interrupt : 0)
  );
}

/** The origin's label may stand in any of the four corners. */
function cornerSpots({ point, home }) {
  return [
    [1, 1, 0],
    [-1, 1, COST.corner],
    [1, -1, COST.corner + 2],
    [-1, -1, COST.corner + 8],
  ].flatMap(([across, down, cost]) =>
    range(-1, 4).flatMap((dx) =>
      range(-1, 4).map((dy) => ({
        center: add(point, [across * (home[0] - point[0] - dx), down * (home[1] - point[1] + dy)]),
        cost: cost + COST.back * Math.hypot(dx, dy),
      })),
    ),
  );
}

function tickSpots({ point, home, axis, pitch, mayFlip }) {
  const reach = Math.floor(2 * Math.min(SLIDE.pixels[axis], SLIDE.share * pitch)) / 2;
  const tangent = axis ? [0, -1] : [1, 0];
  const sides = [{ start: home, cost: 0 }];
  // On the right of the y-axis, a number keeps away from its tick, which would look like a minus sign.
  if (mayFlip) sides.push({ start: add(reflect(home, point), [axis ? 2 : 0, 0]), cost: COST.flip });
  return sides.flatMap(({ start, cost }) =>
    range(-reach, reach, 0.5).flatMap((slide) =>
      [0, -1.5, 2].map((back) => ({
        center: step(step(start, tangent, slide), direction(point, start), back),
        cost: cost + COST.slide * Math.abs(slide) + COST.back * Math.abs(back) + (slide < 0 ? 0.2 : 0),
      })),
    ),
  );
}

function crowding(box, other) {
  const short = [0, 1].map((i) => APART[i] - Math.max(box[i] - other[i + 2], other[i] - box[i + 2]));
  if (short.some((value) => value <= 0)) return 0;
  // The cost grows faster than the shortfall, so that neighbours share what room there is.
  const lack = Math.min(short[0], 2 * short[1]);
  return COST.crowd * lack * (1 + lack / 3) + (overlap(grow(box, 1), other) ? 100 : 0);
}

/** Returns the function that picks a number's cheapest spot, given the boxes of the other labels. */
function chooser(number, strokes) {
  const reach = grow(around(number.point, number.text), number.text.width + 30);
  const near = strokes.filter(({ a, b }) => clipSegment(a, b, reach));
  const spots = (number.axis === undefined ? cornerSpots(number) : tickSpots(number)).sort((a, b) => a.cost - b.cost);
  return (others) => {
    let best = { total: Infinity };
    for (const spot of spots) {
      if (spot.cost >= best.total) break;
      spot.box ??= around(spot.center, number.text);
      spot.ink ??= strokeCost(spot.box, number, near);
      const total = spot.cost + spot.ink + sum(others.map((other) => crowding(spot.box, other)));
      // With a margin, so that a tie falls the same way on every machine.
      if (total < best.total - 0.001) best = { ...spot, total };
    }
    return best;
  };
}

/**
 * Settles each number, `{ label, point, axis, pitch, mayFlip }`: `point` is its tick, `axis` is 0, 1 or, for the
 * origin, undefined, and `pitch` is the distance to the next graduation.
 */
export function placeAxisNumbers(canvas, given) {
  const numbers = given.map((number) => ({ ...number, text: number.label.text, home: number.label.spots[0].center }));
  const fixed = canvas.labels
    .filter((label) => label.spots.length === 1 && !numbers.some((number) => number.label === label))
    .map(({ spots, text }) => around(spots[0].center, text));
  const choosers = numbers.map((number) => chooser(number, canvas.strokes));
  const chosen = numbers.map(({ home, text }) => ({ box: around(home, text) }));
  for (let pass = 0; pass < 3; pass += 1) {
    choosers.forEach((choose, i) => {
      chosen[i] = choose([...fixed, ...chosen.filter((_, j) => j !== i).map(({ box }) => box)]);
    });
  }
  numbers.forEach(({ label, axis }, i) => {
    const { center, box } = chosen[i];
    label.spots = [{ center, cost: 0 }];
    if (axis === undefined) return;
    const gap = axis ? [box[0] - SIGN_ROOM, box[1] - 1, box[2] + 3, box[3] + 1] : grow(box, 3);
    const crossing = canvas.strokes.filter(isSquareTo(axis)).filter((stroke) => lengthIn([box], [stroke], 1));
    new Set(crossing.map(({ rule }) => rule)).forEach((rule) => canvas.interrupt(rule, grow(gap, 1)));
  });
}
