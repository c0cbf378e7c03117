import { Path } from 'react-native-svg';
import { palette, tints } from '../../../styles/theme';
import { Sketch, SKETCH_WIDTH } from './Sketch';
import { SketchLabel } from './SketchLabel';

const [CENTRE, AXIS, TO_ZERO] = [SKETCH_WIDTH / 2, 36, 100];
const LONGEST_BOUND = 16;

/** The solutions on one side of a bound, not to scale. `zeroSide` is −1 or 1 for the side where 0 lies, else 0. */
export function NumberLine({ bound, isClosed, goesRight, zeroSide }) {
  const direction = goesRight ? 1 : -1;
  const serif = (isClosed ? 8 : -8) * direction;
  const zero = CENTRE + zeroSide * TO_ZERO;
  return (
    <Sketch height={80}>
      <Path d={`M${CENTRE} ${AXIS}h${direction * 130}`} stroke={palette.teal} strokeWidth={7} />
      <Path
        d={`M10 ${AXIS}H290m-8 -5l8 5l-8 5M${zero} ${AXIS - 7}v14`}
        fill="none"
        stroke={palette.ink}
        strokeWidth={1.5}
      />
      <Path
        d={`M${CENTRE + serif} ${AXIS - 14}H${CENTRE}v28h${serif}`}
        fill="none"
        stroke={tints.orange.ink}
        strokeWidth={3}
      />
      <SketchLabel x={CENTRE + direction * 70} y={14} size={14} color={tints.teal.ink}>
        solutions
      </SketchLabel>
      <SketchLabel x={CENTRE} y={66} size={Math.min(16, (16 * LONGEST_BOUND) / bound.length)} color={tints.orange.ink}>
        {bound}
      </SketchLabel>
      {zeroSide !== 0 && (
        <SketchLabel x={zero} y={66}>
          0
        </SketchLabel>
      )}
    </Sketch>
  );
}
