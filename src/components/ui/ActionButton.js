import { StyleSheet } from 'react-native';
import { palette, radius, row, tints } from '../../styles/theme';
import { Glyph } from './Glyph';
import { Touch } from './Touch';
import { Words } from './Words';

const VARIANTS = {
  filled: { ground: palette.teal, ink: palette.white },
  outlined: { ground: palette.white, ink: palette.teal, edge: palette.teal },
  soft: { ground: tints.teal.ground, ink: tints.teal.ink },
  amber: { ground: palette.amber, ink: palette.ink, borderRadius: radius.pill },
  danger: { ground: palette.wrong, ink: palette.white },
  off: { ground: '#E9ECEF', ink: tints.grey.ink },
};

/**
 * `variant`: filled, outlined, soft, amber or danger. `size`: regular or small. With `grows`, it shares its row. A `note`
 * goes under the label.
 */
export function ActionButton({
  label,
  note,
  icon,
  variant = 'filled',
  size = 'regular',
  grows,
  disabled,
  style,
  ...rest
}) {
  const { ground, ink, edge = ground, borderRadius = radius.control } = VARIANTS[disabled ? 'off' : variant];
  return (
    <Touch
      disabled={disabled}
      style={[
        styles.button,
        styles[size],
        grows && styles.grows,
        { backgroundColor: ground, borderColor: edge, borderRadius },
        style,
      ]}
      {...rest}
    >
      {icon && <Glyph name={icon} size={size === 'small' ? 18 : 20} color={ink} />}
      <Words bold centred size={size === 'small' ? 'small' : 'body'} color={ink} style={styles.label}>
        {label}
        {note && '\n'}
        {note && (
          <Words size="small" color={ink}>
            {note}
          </Words>
        )}
      </Words>
    </Touch>
  );
}

const styles = StyleSheet.create({
  button: { ...row, gap: 6, justifyContent: 'center', borderWidth: 1, paddingVertical: 6, maxWidth: '100%' },
  regular: { minHeight: 48, paddingHorizontal: 16 },
  small: { paddingHorizontal: 12 },
  grows: { flexGrow: 1 },
  label: { flexShrink: 1 },
});
