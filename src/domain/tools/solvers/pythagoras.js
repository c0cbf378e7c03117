/** The triangle is ABC. When it is known to be right-angled, that is at A. */
import { isWhole } from '../../numbers/exact.js';
import { isSurd, squareRoot } from '../../numbers/surd.js';

const SIDES = [
  { field: 'a', name: 'AB', facing: 'C' },
  { field: 'b', name: 'AC', facing: 'B' },
  { field: 'c', name: 'BC', facing: 'A' },
];

const squareOf = (length) => length.mul(length);

function findSide(unknown, known, square, rules) {
  const length = squareRoot(square);
  const simplifies = isSurd(length) && isWhole(square) && !length.q.equals(1);
  const all = ['rightTriangle', 'theorem', ...rules, ...(simplifies ? ['simplifyRoot'] : [])];
  return { values: { square, length }, steps: all.map((rule) => ({ rule, unknown, known, square, length })) };
}

export const findHypotenuse = ({ a, b }) =>
  findSide('BC', { AB: a, AC: b }, squareOf(a).add(squareOf(b)), ['addSquares', 'root', 'checkHypotenuse']);

export const findLeg = ({ hypotenuse, leg }) =>
  findSide('AC', { AB: leg, BC: hypotenuse }, squareOf(hypotenuse).sub(squareOf(leg)), [
    'substitute',
    'subtractSquares',
    'root',
    'checkLeg',
  ]);

export const refuseLeg = ({ hypotenuse, leg }) => (leg.lt(hypotenuse) ? undefined : { leg: { error: 'legTooLong' } });

function rankSides(lengths) {
  const sides = SIDES.map((side) => ({ ...side, length: lengths[side.field] }));
  const longest = sides.reduce((best, side) => (side.length.gte(best.length) ? side : best));
  return { longest, others: sides.filter((side) => side !== longest) };
}

export function refuseTriangle(lengths) {
  const { longest, others } = rankSides(lengths);
  const excess = longest.length.compare(others[0].length.add(others[1].length));
  return excess < 0 ? undefined : { [longest.field]: { error: excess ? 'noTriangle' : 'flatTriangle' } };
}

export function testTriangle(lengths) {
  const { longest, others } = rankSides(lengths);
  const square = squareOf(longest.length);
  const otherSquares = squareOf(others[0].length).add(squareOf(others[1].length));
  const rightAngled = square.equals(otherSquares);
  const rules = ['longestSide', 'longestSquare', 'otherSquares', rightAngled ? 'converse' : 'contrapositive'];
  return {
    values: { rightAngled, vertex: rightAngled ? longest.facing : null },
    steps: rules.map((rule) => ({ rule, longest, others, square, otherSquares })),
  };
}
