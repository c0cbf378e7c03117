import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { Markup } from '../../../components/maths/Markup';
import { palette, tints } from '../../../styles/theme';
import { useTextScale } from '../../../hooks/useTextScale';

const ARROW = 'M6 38L50 6M6 38l4-10M6 38h11M50 6l-4 10M50 6h-11';

/** The four `cells` of a proportion, row by row, with an arrow along the `diagonal` that is known. */
export function CrossTable({ cells, diagonal }) {
  const height = 64 * useTextScale();
  return (
    <View style={styles.table}>
      {cells.map((text, index) => (
        <View key={index} style={[styles.cell, { height }, diagonal.includes(index) && styles.known]}>
          <Markup text={`$${text}$`} size="bar" />
        </View>
      ))}
      <Svg aria-hidden width={56} height={44} style={[styles.arrow, diagonal.includes(0) && styles.mirrored]}>
        <Path d={ARROW} fill="none" stroke={tints.orange.ink} strokeWidth={2.5} strokeLinecap="round" />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  table: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignSelf: 'center',
    width: '100%',
    maxWidth: 280,
    borderWidth: 1,
    borderColor: palette.outline,
  },
  cell: { width: '50%', justifyContent: 'center', paddingHorizontal: 12, borderWidth: 1, borderColor: palette.outline },
  mirrored: { transform: [{ scaleX: -1 }] },
  known: { backgroundColor: tints.orange.ground },
  arrow: { position: 'absolute', top: '50%', left: '50%', marginTop: -22, marginLeft: -28 },
});
