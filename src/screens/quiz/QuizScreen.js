import { MathsSource } from '../../components/maths/MathsSource';
import { RobotNotice } from '../../components/robot/RobotNotice';
import { ActionButton } from '../../components/ui/ActionButton';
import { ScreenFrame } from '../../components/ui/ScreenFrame';
import { findChapter } from '../../content/catalogue';
import { isChapterQuiz } from '../../domain/quiz/attempt';
import { useAttempt } from '../../hooks/useAttempt';
import { useChapter } from '../../hooks/useChapter';
import { strings } from '../../strings';
import { MissingScreen } from '../MissingScreen';
import { WaitingScreen } from '../WaitingScreen';
import { ChapterQuizRun } from './ChapterQuizRun';
import { LeaveGuard } from './LeaveGuard';
import { PracticeRun } from './PracticeRun';
import { QuizResults } from './QuizResults';

/** One attempt, from its first question to its correction. What shows follows from what is stored. */
export function QuizScreen({ route, navigation }) {
  const { chapterId, attemptId } = route.params;
  const content = useChapter(chapterId);
  const { attempt, paper, usable } = useAttempt(attemptId, content);
  if (findChapter(chapterId)?.id !== chapterId) return <MissingScreen />;
  if (!content) return <WaitingScreen />;

  if (!usable) {
    const tab = attempt && isChapterQuiz(attempt) ? 'test' : 'quizzes';
    return (
      <ScreenFrame title={content.chapter.title}>
        <RobotNotice mood="wrong" {...strings.quiz.interrupted}>
          <ActionButton
            label={strings.quiz.toChapter}
            onPress={() => navigation.popTo('Chapter', { chapterId, tab })}
          />
        </RobotNotice>
      </ScreenFrame>
    );
  }

  const isRunning = attempt.status === 'in_progress';
  const Run = isChapterQuiz(attempt) ? ChapterQuizRun : PracticeRun;
  const Stage = isRunning ? Run : QuizResults;
  return (
    <MathsSource value={content.maths}>
      <Stage key={attemptId} attempt={attempt} paper={paper} content={content} />
      {isRunning && <LeaveGuard attemptId={attemptId} />}
    </MathsSource>
  );
}
