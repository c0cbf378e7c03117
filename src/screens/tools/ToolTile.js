import { StyleSheet } from 'react-native';
import { TintedIcon } from '../../components/ui/TintedIcon';
import { Touch } from '../../components/ui/Touch';
import { Words } from '../../components/ui/Words';
import { strings } from '../../strings';
import { toolLooks } from '../../styles/looks';
import { palette, radius, softShadow } from '../../styles/theme';
import { useTextScale } from '../../hooks/useTextScale';

const NARROWEST = 136;

export function ToolTile({ toolId, onPress }) {
  const isLargeText = useTextScale() > 1.2;
  return (
    <Touch onPress={onPress} style={[styles.tile, isLargeText && styles.alone]}>
      <TintedIcon round {...toolLooks[toolId]} />
      <Words bold centred>
        {strings.tools.names[toolId]}
      </Words>
    </Touch>
  );
}

const styles = StyleSheet.create({
  tile: {
    ...softShadow,
    flexGrow: 1,
    flexBasis: '40%',
    minWidth: NARROWEST,
    alignItems: 'center',
    gap: 8,
    paddingVertical: 14,
    paddingHorizontal: 8,
    borderRadius: radius.panel,
    backgroundColor: palette.white,
  },
  alone: { flexBasis: '100%' },
});
