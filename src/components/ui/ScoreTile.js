import { StyleSheet } from 'react-native';
import { palette } from '../../styles/theme';
import { Panel } from './Panel';
import { TintedIcon } from './TintedIcon';
import { Words } from './Words';

/** One figure and what it counts. Tiles share a wrapping row. */
export function ScoreTile({ icon, tint, value, label }) {
  return (
    <Panel accessible role="group" aria-label={`${label} ${value}`} style={styles.tile}>
      <TintedIcon round icon={icon} tint={tint} />
      <Words bold centred size="title" color={palette.teal}>
        {value}
      </Words>
      <Words centred size="small" color={palette.muted}>
        {label}
      </Words>
    </Panel>
  );
}

const styles = StyleSheet.create({
  tile: { flexGrow: 1, flexBasis: 130, alignSelf: 'stretch', alignItems: 'center', gap: 4, padding: 12 },
});
