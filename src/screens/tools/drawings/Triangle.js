import { Polygon, Polyline } from 'react-native-svg';
import { palette, tints } from '../../../styles/theme';
import { Sketch, SKETCH_WIDTH } from './Sketch';
import { SketchLabel } from './SketchLabel';

const [ROOM_ACROSS, ROOM_UP, MARGIN, MARK] = [230, 115, 30, 12];
// A thinner triangle is drawn at these proportions of its longest side, or its labels would collide.
const [LEAST_HEIGHT, LEAST_FOOT] = [0.25, 0.1];

const clamp = (value, least) => Math.min(Math.max(value, least), 1 - least);
const toPoints = (...points) => points.map(({ x, y }) => `${x},${y}`).join(' ');

function toward(from, to) {
  const length = Math.hypot(to.x - from.x, to.y - from.y);
  return { x: (MARK * (to.x - from.x)) / length, y: (MARK * (to.y - from.y)) / length };
}

function place([first, second, longest], isRight) {
  const [left, right] = [first.size / longest.size, second.size / longest.size];
  const foot = clamp((1 + left ** 2 - right ** 2) / 2, LEAST_FOOT);
  const rise = isRight
    ? Math.sqrt(foot * (1 - foot))
    : Math.max(Math.sqrt(Math.max(left ** 2 - foot ** 2, 0)), LEAST_HEIGHT);
  const base = Math.min(ROOM_ACROSS, ROOM_UP / rise);
  const start = { x: (SKETCH_WIDTH - base) / 2, y: MARGIN + rise * base };
  return { start, end: { x: start.x + base, y: start.y }, top: { x: start.x + foot * base, y: MARGIN } };
}

/** The triangle lies on its longest side, the last of `sides`, with `corner` at the top. */
export function Triangle({ sides, corner, isRight }) {
  const { start, end, top } = place(sides, isRight);
  const [down, across] = [toward(top, start), toward(top, end)];
  const fromTop = (...moves) => moves.reduce((at, move) => ({ x: at.x + move.x, y: at.y + move.y }), top);
  const middle = (top.y + start.y) / 2;
  const labelWidth = ({ label }) => 9.6 * label.length;
  const places = [
    { x: Math.max((start.x + top.x) / 2 - 8, labelWidth(sides[0])), y: middle - 10, anchor: 'end' },
    { x: Math.min((end.x + top.x) / 2 + 8, SKETCH_WIDTH - labelWidth(sides[1])), y: middle - 10, anchor: 'start' },
    { x: SKETCH_WIDTH / 2, y: start.y + 16 },
  ];
  return (
    <Sketch height={start.y + MARGIN}>
      <Polygon
        points={toPoints(start, top, end)}
        fill={tints.teal.ground}
        stroke={palette.teal}
        strokeWidth={2.5}
        strokeLinejoin="round"
      />
      {isRight && (
        <Polyline
          points={toPoints(fromTop(down), fromTop(down, across), fromTop(across))}
          fill="none"
          stroke={tints.orange.ink}
          strokeWidth={2}
        />
      )}
      <SketchLabel x={top.x} y={top.y - 15}>
        {corner}
      </SketchLabel>
      {[start.x - 12, end.x + 12].map((x, index) => (
        <SketchLabel key={index} x={x} y={start.y + 8}>
          {sides[index].name.replace(corner, '')}
        </SketchLabel>
      ))}
      {sides.map(({ name, label }, index) => (
        <SketchLabel key={name} {...places[index]} color={label === '?' ? tints.orange.ink : tints.teal.ink}>
          {label}
        </SketchLabel>
      ))}
    </Sketch>
  );
}
