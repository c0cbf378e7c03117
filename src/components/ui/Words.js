import { Platform, StyleSheet, Text } from 'react-native';
import { faces, palette, typeSizes } from '../../styles/theme';
import { Announcement } from './Announcement';

// A phone's Text ignores these two ARIA props.
const forPhone = ({ 'aria-hidden': isHidden, 'aria-live': accessibilityLiveRegion }) =>
  Platform.OS !== 'web' && {
    accessibilityLiveRegion,
    ...(isHidden && { accessible: false, importantForAccessibility: 'no' }),
  };

/**
 * All the app's text. `size` is a key of `typeSizes`; `level` makes it a heading. With `role="alert"` it is said aloud,
 * and again on a new `occasion`.
 */
export function Words({ size = 'body', bold, color, centred, level, occasion, style, children, ...rest }) {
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
      {...forPhone(rest)}
      {...rest}
    >
      {children}
      {rest.role === 'alert' && <Announcement occasion={occasion} text={[children].flat().join('')} />}
    </Text>
  );
}

const styles = StyleSheet.create({
  ...typeSizes,
  regular: { fontFamily: faces.regular, color: palette.ink },
  bold: { fontFamily: faces.bold, color: palette.ink },
  centred: { textAlign: 'center' },
});
