import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { View } from 'react-native';
import { ActionButton } from '../../components/ui/ActionButton';
import { Panel } from '../../components/ui/Panel';
import { Words } from '../../components/ui/Words';
import { chapterIdOf } from '../../config/course';
import { useProgress } from '../../context/ProgressContext';
import { attemptOf } from '../../domain/progress/selectors';
import { useAttempt } from '../../hooks/useAttempt';
import { useChapter } from '../../hooks/useChapter';
import { strings } from '../../strings';
import { wrappingRow } from '../../styles/theme';
import { QuizClock } from '../quiz/QuizClock';

/** A chapter quiz that was open when the app was last closed: to resume, or handed in because time ran out. */
export function InterruptedQuiz({ attemptId }) {
  const navigation = useNavigation();
  const chapterId = chapterIdOf(useProgress(attemptOf, attemptId)?.quizId ?? '');
  const content = useChapter(chapterId);
  const { attempt, paper, usable } = useAttempt(attemptId, content);
  const [wasOpened, setOpened] = useState(() =>
    navigation.getState().routes.some(({ params }) => params?.attemptId === attemptId),
  );
  const isRunning = attempt?.status === 'in_progress';
  const ranOut =
    usable && Date.parse(attempt.finishedAt) - Date.parse(attempt.startedAt) >= paper.quiz.timeLimitSec * 1000;
  if (!usable || !(isRunning || (ranOut && !wasOpened))) return null;

  function open() {
    setOpened(true);
    navigation.navigate('Quiz', { chapterId, attemptId });
  }

  return (
    <Panel>
      <View style={wrappingRow}>
        <Words level={2} size="bar">
          {isRunning ? strings.home.resumeTitle : strings.home.handedIn}
        </Words>
        {isRunning && <QuizClock attempt={attempt} paper={paper} />}
      </View>
      <Words>{content.chapter.title}</Words>
      <ActionButton label={isRunning ? strings.home.resume : strings.home.seeMark} onPress={open} />
    </Panel>
  );
}
