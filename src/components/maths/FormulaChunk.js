import { use } from 'react';
import Svg, { Path } from 'react-native-svg';
import { chunkPath } from '../../domain/maths/chunkPath';
import { MathsSource } from './MathsSource';

// The middle of a line of Nunito lies this far above its baseline, in thousandths of the formula's em.
const MIDDLE = 300;
const BLEED = 60;
const LEADING = 110;

/**
 * One unbreakable piece of a formula, `em` pixels to the em. Its box is symmetric about the middle of the text line,
 * so centring it among words puts both on one baseline, on every platform.
 */
export function FormulaChunk({ chunk: [, width, ascent, depth, marks], spoken, gapAfter = 0, em, color, style }) {
  const { shapes } = use(MathsSource);
  const half = Math.max(ascent - MIDDLE, depth + MIDDLE) + LEADING;
  const across = width + BLEED + Math.max(gapAfter - BLEED, BLEED / 2);
  // A phone cuts an Svg's size down to whole numbers, which would shrink the drawing, so the box is rounded up here.
  const unit = 1000 / em;
  const [boxWidth, boxHeight] = [across, 2 * half].map((length) => Math.ceil(length / unit));
  return (
    <Svg
      width={boxWidth}
      height={boxHeight}
      viewBox={`${-BLEED} ${-MIDDLE - (boxHeight * unit) / 2} ${boxWidth * unit} ${boxHeight * unit}`}
      style={style}
      {...(spoken ? { role: 'img', 'aria-label': spoken } : { 'aria-hidden': true })}
    >
      <Path d={chunkPath(marks, shapes)} fill={color} stroke={color} strokeWidth={12} />
    </Svg>
  );
}
