import { StyleSheet, View } from 'react-native';
import { palette, radius, row, softShadow } from '../../styles/theme';
import { Glyph } from '../ui/Glyph';
import { TintedIcon } from '../ui/TintedIcon';
import { Touch } from '../ui/Touch';
import { Words } from '../ui/Words';

/** A list row that opens something. `children` go under its title. */
export function LinkRow({ icon, tint, title, detail, children, style, ...rest }) {
  return (
    <Touch style={[styles.row, style]} {...rest}>
      <TintedIcon icon={icon} tint={tint} />
      <View style={styles.body}>
        <Words bold>{title}</Words>
        {detail && (
          <Words size="small" color={palette.muted}>
            {detail}
          </Words>
        )}
        {children}
      </View>
      <Glyph name="chevron-forward" size={18} color={palette.muted} />
    </Touch>
  );
}

const styles = StyleSheet.create({
  row: { ...row, ...softShadow, gap: 12, padding: 12, borderRadius: radius.panel, backgroundColor: palette.white },
  body: { flex: 1, gap: 4 },
});
