import { StyleSheet, View } from 'react-native';
import { palette, radius, tints } from '../../styles/theme';
import { Touch } from './Touch';
import { Words } from './Words';

/** A segmented control. `options` are `{ value, label, spoken? }`; it wraps when they do not fit one line, or past `columns`. */
export function Segments({ label, options, value, onChange, columns }) {
  return (
    <View role="tablist" aria-label={label} style={styles.control}>
      {options.map((option) => {
        const selected = option.value === value;
        return (
          <Touch
            key={option.value}
            role="tab"
            aria-selected={selected}
            aria-label={option.spoken}
            onPress={() => onChange(option.value)}
            style={[styles.segment, columns && { minWidth: `${100 / columns}%` }, selected && styles.selected]}
          >
            <Words bold centred size="small" color={selected ? palette.white : tints.grey.ink}>
              {option.label}
            </Words>
          </Touch>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  control: { flexDirection: 'row', flexWrap: 'wrap', backgroundColor: '#E9ECEF', borderRadius: radius.control },
  segment: {
    flexGrow: 1,
    maxWidth: '100%',
    justifyContent: 'center',
    paddingHorizontal: 5,
    borderRadius: radius.control,
  },
  selected: { backgroundColor: palette.teal },
});
