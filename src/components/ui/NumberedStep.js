import { StyleSheet, View } from 'react-native';
import { radius, tints } from '../../styles/theme';
import { Words } from './Words';

export function NumberedStep({ number, tint = 'teal', children }) {
  return (
    <View style={styles.step}>
      <Words
        bold
        centred
        size="small"
        color={tints[tint].ink}
        style={[styles.number, { backgroundColor: tints[tint].ground }]}
      >
        {number}
      </Words>
      <View style={styles.body}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  step: { flexDirection: 'row', alignItems: 'flex-start', gap: 8 },
  number: { minWidth: 26, padding: 3, borderRadius: radius.pill, overflow: 'hidden' },
  body: { flex: 1, gap: 8 },
});
