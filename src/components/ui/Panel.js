import { StyleSheet, View } from 'react-native';
import { palette, radius, softShadow } from '../../styles/theme';

export function Panel({ style, ...rest }) {
  return <View style={[styles.panel, style]} {...rest} />;
}

const styles = StyleSheet.create({
  panel: { ...softShadow, backgroundColor: palette.white, borderRadius: radius.panel, padding: 16, gap: 12 },
});
