import { FlatList, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Panel } from '../../components/ui/Panel';
import { ScreenChrome } from '../../components/ui/ScreenChrome';
import { Words } from '../../components/ui/Words';
import { licencesLoader } from '../../content/licencesLoader';
import { useLoaded } from '../../hooks/useLoaded';
import { strings } from '../../strings';
import { column, GUTTER } from '../../styles/theme';
import { WaitingScreen } from '../WaitingScreen';

const drawLicence = ({ item: { names, text } }) => (
  <Panel lang="en">
    <Words level={2}>{names}</Words>
    <Words size="small">{text}</Words>
  </Panel>
);

export function LicencesScreen() {
  const { bottom } = useSafeAreaInsets();
  return (
    <ScreenChrome title={strings.profile.licences}>
      <FlatList
        tabIndex={0}
        data={useLoaded(licencesLoader)?.licences}
        renderItem={drawLicence}
        initialNumToRender={2}
        ListEmptyComponent={WaitingScreen}
        contentContainerStyle={[styles.list, { paddingBottom: GUTTER + bottom }]}
      />
    </ScreenChrome>
  );
}

const styles = StyleSheet.create({
  list: { ...column, padding: GUTTER, gap: GUTTER },
});
