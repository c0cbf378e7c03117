import { View } from 'react-native';
import { ConversionTable } from './ConversionTable';
import { CountsTable } from './CountsTable';
import { CrossTable } from './CrossTable';
import { FractionBars } from './FractionBars';
import { Ladder } from './Ladder';
import { NumberLine } from './NumberLine';
import { Parabola } from './Parabola';
import { Series } from './Series';
import { SignTable } from './SignTable';
import { Triangle } from './Triangle';

const PICTURES = {
  bars: FractionBars,
  conversion: ConversionTable,
  cross: CrossTable,
  ladder: Ladder,
  line: NumberLine,
  parabola: Parabola,
  signs: SignTable,
  triangle: Triangle,
};
const LISTINGS = { counts: CountsTable, series: Series };

/** A screen reader hears a picture as its `alt`, and a series value by value. */
export function StepDrawing({ kind, alt, ...drawing }) {
  const Picture = PICTURES[kind];
  const Drawn = Picture ?? LISTINGS[kind];
  return (
    <View
      lang="fr"
      accessibilityLanguage="fr"
      testID={`drawing-${kind}`}
      accessible={Boolean(Picture)}
      role={Picture ? 'figure' : 'group'}
      aria-label={alt}
    >
      <Drawn {...drawing} />
    </View>
  );
}
