import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import { Markup } from '../../components/maths/Markup';
import { RobotSays } from '../../components/robot/RobotSays';
import { ScreenFrame } from '../../components/ui/ScreenFrame';
import { TOOL_IDS } from '../../config/course';
import { typesetLoader } from '../../content/typesetLoader';
import { WELCOME } from '../../domain/tools/wording/phrases';
import { strings } from '../../strings';
import { toolStrings } from '../../strings/tools';
import { GUTTER } from '../../styles/theme';
import { ToolTile } from './ToolTile';

export function ToolsScreen({ navigation }) {
  useEffect(() => {
    typesetLoader.load().catch((error) => console.warn('Formulas could not load ahead:', error));
  }, []);

  return (
    <ScreenFrame title={strings.tools.title}>
      <RobotSays mood="greeting" title={toolStrings.robot.greeting}>
        <Markup text={WELCOME} size="body" />
      </RobotSays>
      <View style={styles.grid}>
        {TOOL_IDS.map((toolId) => (
          <ToolTile key={toolId} toolId={toolId} onPress={() => navigation.navigate('Tool', { toolId })} />
        ))}
      </View>
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: GUTTER },
});
