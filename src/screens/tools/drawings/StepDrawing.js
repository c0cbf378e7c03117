import { View } from 'react-native';
import { ConversionTable } from './ConversionTable';
import { CrossTable } from './CrossTable';
import { FractionBars } from './FractionBars';
import { Ladder } from './Ladder';
import { Parabola } from './Parabola';
import { Series } from './Series';
import { Triangle } from './Triangle';

const PICTURES = {
  bars: FractionBars,
  conversion: ConversionTable,
  cross: CrossTable,
  ladder: Ladder,
  parabola: Parabola,
  triangle: Triangle,
};

/** A screen reader hears a picture as its `alt`, and a series value by value. */
export function StepDrawing({ kind, alt, ...drawing }) {
  const Picture = PICTURES[kind];
  return (
    <View
      lang="fr"
      accessibilityLanguage="fr"
      testID={`drawing-${kind}`}
      accessible={Boolean(Picture)}
      role={Picture ? 'figure' : 'group'}
      aria-label={alt}
    >
      {Picture ? <Picture {...drawing} /> : <Series {...drawing} />}
    </View>
  );
}
