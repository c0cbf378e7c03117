import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { palette, radius } from '../../styles/theme';
import { Words } from './Words';

export function Toast({ message }) {
  const { top } = useSafeAreaInsets();
  return (
    <View style={[styles.place, { top: top + 68 }]}>
      <Words role="alert" bold color={palette.white} style={styles.toast}>
        {message}
      </Words>
    </View>
  );
}

const styles = StyleSheet.create({
  place: { position: 'absolute', left: 16, right: 16, alignItems: 'center', pointerEvents: 'none' },
  toast: {
    backgroundColor: palette.ink,
    borderRadius: radius.control,
    paddingVertical: 12,
    paddingHorizontal: 16,
    overflow: 'hidden',
  },
});
