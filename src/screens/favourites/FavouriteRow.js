import { useNavigation } from '@react-navigation/native';
import { memo, useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import { Swipeable } from 'react-native-gesture-handler';
import { LinkRow } from '../../components/lists/LinkRow';
import { IconAction } from '../../components/ui/IconAction';
import { Words } from '../../components/ui/Words';
import { useProgressActions } from '../../context/ProgressContext';
import { strings } from '../../strings';
import { palette, radius, softShadow } from '../../styles/theme';
import { describeFavourite } from './describeFavourite';

const underside = () => (
  <View aria-hidden style={styles.underside}>
    <Words bold color={palette.white}>
      {strings.favourites.removing}
    </Words>
  </View>
);

export const FavouriteRow = memo(function FavouriteRow({ favourite }) {
  const navigation = useNavigation();
  const { setFavourite } = useProgressActions();
  // A mouse that lets go after a swipe also clicks the row.
  const wasSwiped = useRef(false);
  const { params, ...look } = describeFavourite(favourite);
  const remove = () => setFavourite(favourite.targetType, favourite.targetId, false);
  const unlessSwiped = (action) => () => wasSwiped.current || action();

  return (
    <Swipeable
      containerStyle={styles.frame}
      childrenContainerStyle={styles.face}
      renderRightActions={underside}
      rightThreshold={90}
      onSwipeableOpenStartDrag={() => (wasSwiped.current = true)}
      onSwipeableClose={() => (wasSwiped.current = false)}
      onSwipeableWillOpen={remove}
    >
      <LinkRow {...look} onPress={unlessSwiped(() => navigation.navigate('Chapter', params))} style={styles.link} />
      <IconAction
        icon="trash-outline"
        color={palette.muted}
        label={strings.favourites.remove(look.title)}
        onPress={unlessSwiped(remove)}
      />
    </Swipeable>
  );
});

const styles = StyleSheet.create({
  frame: { ...softShadow, borderRadius: radius.panel },
  face: { flexDirection: 'row', backgroundColor: palette.white },
  link: { flex: 1, paddingRight: 0, boxShadow: 'none' },
  underside: { flex: 1, alignItems: 'flex-end', justifyContent: 'center', padding: 16, backgroundColor: palette.wrong },
});
