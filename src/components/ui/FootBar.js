import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { column, GUTTER, palette } from '../../styles/theme';

/** What stays at the foot of a screen, clear of the home bar. */
export function FootBar({ style, children }) {
  const { bottom } = useSafeAreaInsets();
  return (
    <View style={[styles.foot, { paddingBottom: bottom }]}>
      <View style={[styles.inside, style]}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  foot: { backgroundColor: palette.white, borderTopWidth: 1, borderColor: palette.line },
  inside: { ...column, paddingHorizontal: GUTTER, paddingVertical: 8, gap: 8 },
});
