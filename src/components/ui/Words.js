import { StyleSheet, Text } from 'react-native';
import { faces, palette, typeSizes } from '../../styles/theme';

/** All the app's text. `size` is a key of `typeSizes`; `level` makes it a heading. */
export function Words({ size = 'body', bold, color, centred, level, style, ...rest }) {
  return (
    <Text
      role={level ? 'heading' : undefined}
      aria-level={level}
      style={[
        styles[size],
        bold || level ? styles.bold : styles.regular,
        centred && styles.centred,
        color && { color },
        style,
      ]}
      {...rest}
    />
  );
}

const styles = StyleSheet.create({
  ...typeSizes,
  regular: { fontFamily: faces.regular, color: palette.ink },
  bold: { fontFamily: faces.bold, color: palette.ink },
  centred: { textAlign: 'center' },
});
