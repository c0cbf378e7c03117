import { StyleSheet, View } from 'react-native';
import { Touch } from '../../../components/ui/Touch';
import { Words } from '../../../components/ui/Words';
import { findUnit } from '../../../domain/tools/unitTable';
import { palette, radius, tints } from '../../../styles/theme';

export function UnitChoice({ label, choices, value, onChange }) {
  return (
    <View style={styles.choice}>
      <Words bold size="small">
        {label}
      </Words>
      <View role="radiogroup" aria-label={label} style={styles.units}>
        {choices.map((id) => (
          <Touch
            key={id}
            role="radio"
            aria-checked={id === value}
            onPress={() => onChange(id)}
            style={[styles.unit, id === value && styles.chosen]}
          >
            <Words bold centred size="small" color={id === value ? palette.white : tints.grey.ink}>
              {findUnit(id).symbol}
            </Words>
          </Touch>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  choice: { gap: 4 },
  units: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
  unit: {
    justifyContent: 'center',
    paddingHorizontal: 3,
    borderRadius: radius.control,
    borderWidth: 1,
    borderColor: palette.line,
  },
  chosen: { borderColor: palette.teal, backgroundColor: palette.teal },
});
