import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { WindowedList } from '../../components/lists/WindowedList';
import { RobotNotice } from '../../components/robot/RobotNotice';
import { ScreenChrome } from '../../components/ui/ScreenChrome';
import { useProgress } from '../../context/ProgressContext';
import { strings } from '../../strings';
import { GUTTER } from '../../styles/theme';
import { describeFavourite } from './describeFavourite';
import { FavouriteRow } from './FavouriteRow';

const idOf = (favourite) => favourite.id;
const drawRow = ({ item }) => (
  <View style={styles.apart}>
    <FavouriteRow favourite={item} />
  </View>
);

export function FavouritesScreen() {
  const stored = useProgress((state) => state.favourites);
  const favourites = useMemo(() => stored.filter(describeFavourite).reverse(), [stored]);
  return (
    <GestureHandlerRootView style={styles.root}>
      <ScreenChrome title={strings.favourites.title}>
        <WindowedList
          testID="favourites"
          data={favourites}
          keyExtractor={idOf}
          renderItem={drawRow}
          ListEmptyComponent={<RobotNotice title={strings.favourites.empty} message={strings.favourites.howTo} />}
        />
      </ScreenChrome>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({
  root: { flex: 1 },
  apart: { paddingTop: GUTTER },
});
