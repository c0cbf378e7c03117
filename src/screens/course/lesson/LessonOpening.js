import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { RobotSays } from '../../../components/robot/RobotSays';
import { Words } from '../../../components/ui/Words';
import { strings } from '../../../strings';
import { GUTTER } from '../../../styles/theme';
import { ChapterActions } from '../ChapterActions';

/** The top of a lesson: Théo says what it holds, and where its trap lies. */
export const LessonOpening = memo(function LessonOpening({ content: { chapter, sections }, isLive }) {
  const count = (kind) => sections.filter((section) => section.kind === kind).length;
  const trap = sections.find(({ tutor }) => tutor.mood === 'warning');
  const words = strings.lesson;
  return (
    <View style={styles.opening}>
      <ChapterActions chapter={chapter} />
      <RobotSays mood="greeting" title={words.holds(count('method'), count('example'))} live={isLive}>
        <Words>{words.trapIn(trap.title)}</Words>
      </RobotSays>
    </View>
  );
});

const styles = StyleSheet.create({
  opening: { paddingTop: GUTTER, gap: 8 },
});
