import { StyleSheet, View } from 'react-native';
import { Words } from '../../components/ui/Words';
import { wrappingRow } from '../../styles/theme';
import { FavouriteStar } from './FavouriteStar';

/** The head of a lesson section or an exercise: its `badges`, favourite star and title. */
export function ItemHead({ id, targetType, title, badges, style }) {
  return (
    <View style={style}>
      <View style={styles.top}>
        <View style={styles.badges}>{badges}</View>
        <FavouriteStar targetType={targetType} targetId={id} name={title} />
      </View>
      <Words level={2} size="heading">
        {title}
      </Words>
    </View>
  );
}

const styles = StyleSheet.create({
  top: { flexDirection: 'row', alignItems: 'center', marginTop: -8, marginRight: -8 },
  badges: { ...wrappingRow, flex: 1, gap: 4 },
});
