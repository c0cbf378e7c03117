import { StyleSheet, View } from 'react-native';
import { Markup } from '../../../components/maths/Markup';
import { palette, row, tints } from '../../../styles/theme';
import { useTextScale } from '../../../hooks/useTextScale';

const INKS = [tints.teal, tints.orange];
const upTo = (count) => Array.from({ length: count }, (_, index) => index);

/** Each fraction as coloured parts of one or more wholes, all of the same length. */
export function FractionBars({ bars }) {
  const labelWidth = 36 * useTextScale();
  return (
    <View style={styles.bars}>
      {bars.map(({ label, filled, parts }, index) => (
        <View key={index} style={row}>
          <View style={{ width: labelWidth }}>
            <Markup text={`$${label}$`} size="small" />
          </View>
          <View style={styles.wholes}>
            {upTo(Math.ceil(filled / parts)).map((whole) => (
              <View
                key={whole}
                style={[styles.whole, { borderColor: INKS[index].ink, backgroundColor: INKS[index].ink }]}
              >
                {upTo(parts).map((part) => (
                  <View
                    key={part}
                    style={[styles.part, whole * parts + part < filled && { backgroundColor: INKS[index].edge }]}
                  />
                ))}
              </View>
            ))}
          </View>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  bars: { gap: 8 },
  wholes: { flex: 1, gap: 4 },
  whole: { flexDirection: 'row', gap: 1, height: 26, borderWidth: 1, borderRadius: 4, overflow: 'hidden' },
  part: { flex: 1, backgroundColor: palette.white },
});
