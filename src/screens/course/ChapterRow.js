import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { View } from 'react-native';
import { LinkRow } from '../../components/lists/LinkRow';
import { Pill } from '../../components/ui/Pill';
import { chapterQuizId } from '../../config/course';
import { loadAhead } from '../../content/chapters';
import { useProgress } from '../../context/ProgressContext';
import { formatScore } from '../../domain/numbers/figures';
import { bestOf, isCompleted } from '../../domain/progress/selectors';
import { strings } from '../../strings';
import { themeLooks } from '../../styles/looks';
import { wrappingRow } from '../../styles/theme';

export const ChapterRow = memo(function ChapterRow({ chapter }) {
  const navigation = useNavigation();
  const completed = useProgress(isCompleted, chapter.id);
  const score = useProgress(bestOf, chapterQuizId(chapter.id));
  return (
    <LinkRow
      {...themeLooks[chapter.theme]}
      title={chapter.title}
      onPressIn={() => loadAhead(chapter.id)}
      onPress={() => navigation.navigate('Chapter', { chapterId: chapter.id })}
    >
      {(completed || score) && (
        <View style={wrappingRow}>
          {completed && <Pill tint="green" icon="checkmark-circle" label={strings.grade.completed} />}
          {score && <Pill tint="blue" icon="trophy-outline" label={formatScore(score.best, 20)} />}
        </View>
      )}
    </LinkRow>
  );
});
