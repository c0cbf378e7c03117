import { StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { RobotNotice } from '../../components/robot/RobotNotice';
import { ScreenFrame } from '../../components/ui/ScreenFrame';
import { useProgress } from '../../context/ProgressContext';
import { useGradualCount } from '../../hooks/useGradualCount';
import { strings } from '../../strings';
import { describeFavourite } from './describeFavourite';
import { FavouriteRow } from './FavouriteRow';

const BATCH = 8;

export function FavouritesScreen() {
  const favourites = useProgress((state) => state.favourites)
    .filter(describeFavourite)
    .reverse();
  const batches = useGradualCount(Math.ceil(favourites.length / BATCH));
  return (
    <GestureHandlerRootView style={styles.root}>
      <ScreenFrame title={strings.favourites.title}>
        {favourites.length === 0 && <RobotNotice title={strings.favourites.empty} message={strings.favourites.howTo} />}
        {favourites.slice(0, batches * BATCH).map((favourite) => (
          <FavouriteRow key={favourite.id} favourite={favourite} />
        ))}
      </ScreenFrame>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({
  root: { flex: 1 },
});
