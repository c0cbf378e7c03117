import { StyleSheet } from 'react-native';
import { palette } from '../../styles/theme';
import { Glyph } from './Glyph';
import { Touch } from './Touch';

/** A button that shows only an icon. `label` is what a screen reader says. */
export function IconAction({ icon, label, color = palette.ink, style, ...rest }) {
  return (
    <Touch aria-label={label} style={[styles.action, style]} {...rest}>
      <Glyph name={icon} size={24} color={color} />
    </Touch>
  );
}

const styles = StyleSheet.create({
  action: { alignItems: 'center', justifyContent: 'center' },
});
