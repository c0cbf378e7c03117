import { StyleSheet, View } from 'react-native';
import { radius, tints } from '../../styles/theme';
import { Glyph } from './Glyph';

export function TintedIcon({ icon, tint, round }) {
  return (
    <View style={[styles.square, round && styles.round, { backgroundColor: tints[tint].ground }]}>
      <Glyph name={icon} color={tints[tint].ink} />
    </View>
  );
}

const styles = StyleSheet.create({
  square: { width: 40, height: 40, borderRadius: radius.control, alignItems: 'center', justifyContent: 'center' },
  round: { width: 45, height: 45, borderRadius: radius.pill },
});
