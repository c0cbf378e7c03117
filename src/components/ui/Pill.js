import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { radius, row, tints } from '../../styles/theme';
import { Glyph } from './Glyph';
import { Words } from './Words';

export const Pill = memo(function Pill({ label, icon, tint = 'grey', announced, ...rest }) {
  const { ground, ink } = tints[tint];
  return (
    <View style={[styles.pill, { backgroundColor: ground }]} {...rest}>
      {icon && <Glyph name={icon} size={16} color={ink} />}
      <Words role={announced ? 'alert' : undefined} bold size="small" color={ink} style={styles.label}>
        {label}
      </Words>
    </View>
  );
});

const styles = StyleSheet.create({
  pill: {
    ...row,
    gap: 4,
    flexShrink: 1,
    maxWidth: '100%',
    borderRadius: radius.pill,
    paddingHorizontal: 10,
    paddingVertical: 3,
  },
  label: { flexShrink: 1 },
});
