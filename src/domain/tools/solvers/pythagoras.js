/** A side is the reading of its field, `{ value, square, tree? }`, with its `name` and the point `facing` it. */
import { isWhole, signOf } from '../../numbers/exact.js';
import { isSurd, squareRoot } from '../../numbers/surd.js';
import { stepsOf } from './stepsOf.js';

export const DEFAULT_POINTS = ['A', 'B', 'C'];

/** The side that each field holds, as `{ name, facing }`. In ABC with its corner at A, a, b and c are AB, AC and BC. */
export function nameSides({ points = DEFAULT_POINTS, corner = 0 }) {
  const [first, second] = points.filter((_, index) => index !== corner);
  const [a, b, c] = [second, first, points[corner]].map((facing) => ({
    name: points.filter((point) => point !== facing).join(''),
    facing,
  }));
  return { a, b, c, leg: a, hypotenuse: c };
}

function sidesOf(values, readings, fields) {
  const names = nameSides(values);
  return fields.map((field) => ({ ...readings[field], ...names[field], field }));
}

/** `sides` are the two legs then the hypotenuse, and the one without a value is sought. */
function findSide({ points }, sides, square, rules) {
  const length = squareRoot(square);
  const simplifies = isSurd(length) && isWhole(square) && !length.q.equals(1);
  const all = ['rightTriangle', 'theorem', ...rules, simplifies && 'simplifyRoot'];
  const unknown = sides.find(({ value }) => !value).name;
  const numbers = {
    triangle: points.join(''),
    sides,
    unknown,
    square,
    length,
    unit: sides.find(({ unit }) => unit)?.unit,
  };
  return { values: { square, length }, steps: stepsOf(all, numbers) };
}

export function findHypotenuse(values, readings) {
  const sides = sidesOf(values, readings, ['a', 'b', 'c']);
  return findSide(values, sides, sides[0].square.add(sides[1].square), ['addSquares', 'root', 'checkHypotenuse']);
}

export function findLeg(values, readings) {
  const sides = sidesOf(values, readings, ['leg', 'b', 'hypotenuse']);
  return findSide(values, sides, sides[2].square.sub(sides[0].square), [
    'substitute',
    'subtractSquares',
    'root',
    'checkLeg',
  ]);
}

export const refuseLeg = (_, { hypotenuse, leg }) =>
  leg.square.lt(hypotenuse.square) ? undefined : { leg: { error: 'legTooLong' } };

function rankSides(values, readings) {
  const sides = sidesOf(values, readings, ['a', 'b', 'c']);
  const longest = sides.reduce((best, side) => (side.square.gte(best.square) ? side : best));
  const others = sides.filter((side) => side !== longest);
  return { longest, others, otherSquares: others[0].square.add(others[1].square) };
}

export function refuseTriangle(values, readings) {
  const { longest, others, otherSquares } = rankSides(values, readings);
  // c against a + b, in squares alone: c² − a² − b² against 2ab.
  const gap = longest.square.sub(otherSquares);
  const excess = signOf(gap) > 0 ? gap.mul(gap).compare(others[0].square.mul(others[1].square).mul(4)) : -1;
  return excess < 0 ? undefined : { [longest.field]: { error: excess ? 'noTriangle' : 'flatTriangle' } };
}

export function testTriangle(values, readings) {
  const ranked = rankSides(values, readings);
  const rightAngled = ranked.longest.square.equals(ranked.otherSquares);
  const rules = ['longestSide', 'longestSquare', 'otherSquares', rightAngled ? 'converse' : 'contrapositive'];
  return {
    values: { rightAngled, vertex: rightAngled ? ranked.longest.facing : null },
    steps: stepsOf(rules, { ...ranked, triangle: values.points.join('') }),
  };
}
