import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { GroupTitle } from '../../../components/lists/GroupTitle';
import { LinkRow } from '../../../components/lists/LinkRow';
import { ActionButton } from '../../../components/ui/ActionButton';
import { strings } from '../../../strings';
import { toolLooks } from '../../../styles/looks';
import { GUTTER } from '../../../styles/theme';

export const LessonEnd = memo(function LessonEnd({ chapter }) {
  const navigation = useNavigation();
  return (
    <View style={styles.end}>
      <ActionButton
        label={strings.lesson.toExercises}
        icon="arrow-forward"
        onPress={() => navigation.setParams({ tab: 'exercises', item: undefined })}
      />
      {chapter.toolIds.length > 0 && <GroupTitle>{strings.chapter.helpfulTools}</GroupTitle>}
      {chapter.toolIds.map((toolId) => (
        <LinkRow
          key={toolId}
          {...toolLooks[toolId]}
          title={strings.tools.names[toolId]}
          onPress={() => navigation.push('Tool', { toolId })}
        />
      ))}
    </View>
  );
});

const styles = StyleSheet.create({
  end: { paddingTop: GUTTER, gap: GUTTER },
});
