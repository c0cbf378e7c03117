import { Circle, G, Path } from 'react-native-svg';
import { palette, tints } from '../../../styles/theme';
import { Sketch, SKETCH_WIDTH } from './Sketch';
import { SketchLabel } from './SketchLabel';

const HEIGHT = 170;
const CENTRE = SKETCH_WIDTH / 2;
const [HALF_WIDTH, TIPS] = [95, 10];
// For a parabola that opens upwards, by its number of roots.
const LEVELS = [
  { vertex: 105, axis: 145 },
  { vertex: 135, axis: 135 },
  { vertex: 138, axis: 88 },
];

/** The shape of a parabola against the x axis, not to scale. `marks` are the indices of its roots, from left to right. */
export function Parabola({ letter, opensUp, marks }) {
  const { vertex, axis } = LEVELS[marks.length];
  const y = (level) => (opensUp ? level : HEIGHT - level);
  const spread = marks.length === 2 ? HALF_WIDTH * Math.sqrt((vertex - axis) / (vertex - TIPS)) : 0;
  return (
    <Sketch height={HEIGHT}>
      <Path d={`M10 ${y(axis)}H290m-8 -5l8 5l-8 5`} fill="none" stroke={palette.ink} strokeWidth={1.5} />
      <SketchLabel x={284} y={y(axis) + 15} size={14}>
        {letter}
      </SketchLabel>
      <Path
        d={`M${CENTRE - HALF_WIDTH} ${y(TIPS)}Q${CENTRE} ${y(2 * vertex - TIPS)} ${CENTRE + HALF_WIDTH} ${y(TIPS)}`}
        fill="none"
        stroke={palette.teal}
        strokeWidth={3}
        strokeLinecap="round"
      />
      <Circle cx={CENTRE} cy={y(vertex)} r={4} fill={palette.teal} />
      <SketchLabel x={CENTRE} y={y(vertex + (marks.length === 1 ? -24 : 16))} size={13} color={tints.teal.ink}>
        sommet
      </SketchLabel>
      {marks.map((mark, index) => {
        const x = CENTRE + (index ? spread : -spread);
        const labelX = x + Math.sign(x - CENTRE) * 14;
        return (
          <G key={mark}>
            <Circle cx={x} cy={y(axis)} r={5} fill={tints.orange.ink} />
            <SketchLabel x={labelX} y={y(axis + 17)} anchor="end" color={tints.orange.ink}>
              {letter}
            </SketchLabel>
            <SketchLabel x={labelX} y={y(axis + 17) + 5} anchor="start" size={11} color={tints.orange.ink}>
              {mark}
            </SketchLabel>
          </G>
        );
      })}
    </Sketch>
  );
}
