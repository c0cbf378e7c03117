import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { Glyph } from '../../components/ui/Glyph';
import { Touch } from '../../components/ui/Touch';
import { Words } from '../../components/ui/Words';
import { useTextScale } from '../../hooks/useTextScale';
import { strings } from '../../strings';
import { palette } from '../../styles/theme';

const SHORTCUTS = [
  { screen: 'Tools', icon: 'construct', label: strings.tools.title },
  { screen: 'Challenge', icon: 'flash', label: strings.challenge.title },
  { screen: 'Favourites', icon: 'star', label: strings.favourites.title },
  { screen: 'Profile', icon: 'person', label: strings.profile.title },
];

export function Shortcuts() {
  const navigation = useNavigation();
  const flexBasis = 66 * useTextScale();
  return (
    <View style={styles.row}>
      {SHORTCUTS.map(({ screen, icon, label }) => (
        <Touch key={screen} onPress={() => navigation.navigate(screen)} style={[styles.square, { flexBasis }]}>
          <Glyph name={icon} size={24} color={palette.white} />
          <Words bold size="tiny" color={palette.white}>
            {label}
          </Words>
        </Touch>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: 8 },
  square: {
    flexGrow: 1,
    alignItems: 'center',
    gap: 4,
    paddingVertical: 12,
    paddingHorizontal: 2,
    borderRadius: 10,
    backgroundColor: palette.teal,
  },
});
