import { StyleSheet, View } from 'react-native';
import { Touch } from '../../../components/ui/Touch';
import { Words } from '../../../components/ui/Words';
import { palette, radius, tints } from '../../../styles/theme';

/** One of a few short `choices`, each shown as `symbolOf` gives it. */
export function ChipChoice({ label, choices, symbolOf, value, onChange }) {
  return (
    <View style={styles.choice}>
      <Words bold size="small">
        {label}
      </Words>
      <View role="radiogroup" aria-label={label} style={styles.chips}>
        {choices.map((id) => (
          <Touch
            key={id}
            role="radio"
            aria-checked={id === value}
            onPress={() => onChange(id)}
            style={[styles.chip, id === value && styles.chosen]}
          >
            <Words bold centred size="small" color={id === value ? palette.white : tints.grey.ink}>
              {symbolOf(id)}
            </Words>
          </Touch>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  choice: { gap: 4 },
  chips: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
  chip: {
    justifyContent: 'center',
    paddingHorizontal: 3,
    borderRadius: radius.control,
    borderWidth: 1,
    borderColor: palette.line,
  },
  chosen: { borderColor: palette.teal, backgroundColor: palette.teal },
});
