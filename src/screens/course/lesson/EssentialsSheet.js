import { StyleSheet, View } from 'react-native';
import { Markup } from '../../../components/maths/Markup';
import { RobotSays } from '../../../components/robot/RobotSays';
import { Sheet } from '../../../components/ui/Sheet';
import { strings } from '../../../strings';
import { tints } from '../../../styles/theme';

export function EssentialsSheet({ essentials, onClose }) {
  return (
    <Sheet title={strings.lesson.essentials} onClose={onClose}>
      <RobotSays mood="explaining" title={strings.lesson.byHeart} live={false}>
        {essentials.map((text, index) => (
          <View key={index} testID="essential" style={index > 0 && styles.ruled}>
            <Markup text={text} size="body" />
          </View>
        ))}
      </RobotSays>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  ruled: { paddingTop: 10, borderTopWidth: 1, borderColor: tints.teal.edge },
});
