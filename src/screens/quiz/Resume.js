import { useIsFocused, useNavigation } from '@react-navigation/native';
import { View } from 'react-native';
import { ActionButton } from '../../components/ui/ActionButton';
import { Pill } from '../../components/ui/Pill';
import { chapterIdOf } from '../../config/course';
import { blankCount, isChapterQuiz } from '../../domain/quiz/attempt';
import { tutorStrings } from '../../strings/tutor';
import { wrappingRow } from '../../styles/theme';
import { QuizClock } from './QuizClock';

/** How far a running quiz has got, its time left, and the way back into it. */
export function Resume({ attempt, onTimeUp }) {
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const { length } = attempt.asked;
  const words = tutorStrings.open;
  return (
    <>
      <View style={wrappingRow}>
        <Pill tint="teal" label={words.answered(length - blankCount(attempt), length)} />
        {isChapterQuiz(attempt) && isFocused && <QuizClock attempt={attempt} onTimeUp={onTimeUp} />}
      </View>
      <ActionButton
        icon="play"
        label={words[attempt.kind].resume}
        onPress={() => navigation.push('Quiz', { chapterId: chapterIdOf(attempt.quizId), attemptId: attempt.id })}
      />
    </>
  );
}
