import { StyleSheet, View } from 'react-native';
import { palette } from '../../styles/theme';

/** Decorative: the words beside it give the figure. */
export function ProgressTrack({ value, total, color = palette.teal }) {
  return (
    <View aria-hidden style={styles.track}>
      <View style={[styles.fill, { width: `${total ? (100 * value) / total : 0}%`, backgroundColor: color }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  track: { alignSelf: 'stretch', height: 8, borderRadius: 4, backgroundColor: '#E2E8F0', overflow: 'hidden' },
  fill: { height: 8, borderRadius: 4 },
});
