import { MathsSource } from '../../components/maths/MathsSource';
import { RobotNotice } from '../../components/robot/RobotNotice';
import { ActionButton } from '../../components/ui/ActionButton';
import { ScreenFrame } from '../../components/ui/ScreenFrame';
import { findChapter } from '../../content/catalogue';
import { formatScore } from '../../domain/numbers/figures';
import { isChapterQuiz, isFinished, isRunning } from '../../domain/quiz/attempt';
import { useAttempt } from '../../hooks/useAttempt';
import { strings } from '../../strings';
import { tutorStrings } from '../../strings/tutor';
import { MissingScreen } from '../MissingScreen';
import { WaitingScreen } from '../WaitingScreen';
import { ChapterQuizRun } from './ChapterQuizRun';
import { LeaveGuard } from './LeaveGuard';
import { PracticeRun } from './PracticeRun';
import { QuizResults } from './QuizResults';

const noticeFor = (attempt) =>
  attempt && isFinished(attempt)
    ? { title: formatScore(attempt.score, attempt.maxScore), message: tutorStrings.attempts.noCorrection }
    : strings.quiz.interrupted;

/** One attempt, from its first question to its correction. What shows follows from what is stored. */
export function QuizScreen({ route, navigation }) {
  const { chapterId, attemptId } = route.params;
  const { attempt, paper, isLoaded } = useAttempt(chapterId, attemptId);
  const chapter = findChapter(chapterId);
  if (chapter?.id !== chapterId) return <MissingScreen />;
  if (!isLoaded) return <WaitingScreen />;

  if (!paper || attempt.status === 'abandoned') {
    const tab = attempt && isChapterQuiz(attempt) ? 'test' : 'quizzes';
    return (
      <ScreenFrame title={chapter.title}>
        <RobotNotice mood="wrong" {...noticeFor(attempt)}>
          <ActionButton
            label={strings.quiz.toChapter}
            onPress={() => navigation.popTo('Chapter', { chapterId, tab })}
          />
        </RobotNotice>
      </ScreenFrame>
    );
  }

  const Run = isChapterQuiz(attempt) ? ChapterQuizRun : PracticeRun;
  const Stage = isRunning(attempt) ? Run : QuizResults;
  return (
    <MathsSource value={paper.maths}>
      <Stage key={attemptId} attempt={attempt} paper={paper} chapter={chapter} />
      {isRunning(attempt) && <LeaveGuard attempt={attempt} />}
    </MathsSource>
  );
}
