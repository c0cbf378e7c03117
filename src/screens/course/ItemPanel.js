import { StyleSheet, View } from 'react-native';
import { Panel } from '../../components/ui/Panel';
import { Words } from '../../components/ui/Words';
import { wrappingRow } from '../../styles/theme';
import { FavouriteStar } from './FavouriteStar';

/** The card of a lesson section or an exercise: its `badges`, title and favourite star, then its content. */
export function ItemPanel({ id, targetType, title, badges, onItemLayout, children }) {
  return (
    <Panel testID={id} onLayout={({ nativeEvent }) => onItemLayout(id, nativeEvent.layout.y)}>
      <View>
        <View style={styles.top}>
          <View style={styles.badges}>{badges}</View>
          <FavouriteStar targetType={targetType} targetId={id} name={title} />
        </View>
        <Words level={2} size="heading">
          {title}
        </Words>
      </View>
      {children}
    </Panel>
  );
}

const styles = StyleSheet.create({
  top: { flexDirection: 'row', alignItems: 'center', marginTop: -8, marginRight: -8 },
  badges: { ...wrappingRow, flex: 1, gap: 4 },
});
