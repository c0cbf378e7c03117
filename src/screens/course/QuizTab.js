import { View } from 'react-native';
import { RobotSays } from '../../components/robot/RobotSays';
import { ActionButton } from '../../components/ui/ActionButton';
import { Panel } from '../../components/ui/Panel';
import { Pill } from '../../components/ui/Pill';
import { Words } from '../../components/ui/Words';
import { resumableOf } from '../../content/questions';
import { formatScore } from '../../domain/numbers/figures';
import { bestOf } from '../../domain/progress/selectors';
import { isChapterQuiz, maxScoreOf } from '../../domain/quiz/attempt';
import { useFrontProgress } from '../../hooks/useFrontProgress';
import { useStartQuiz } from '../../hooks/useStartQuiz';
import { useVersions } from '../../hooks/useVersions';
import { strings } from '../../strings';
import { wrappingRow } from '../../styles/theme';
import { Resume } from '../quiz/Resume';
import { LatestAttempts } from './LatestAttempts';

/** Presents the practice quiz or the chapter quiz, and starts or resumes it. */
export function QuizTab({ quiz }) {
  const start = useStartQuiz();
  const isReady = Boolean(useVersions(quiz.chapterId));
  const score = useFrontProgress(bestOf, quiz.id);
  const open = useFrontProgress(resumableOf, quiz.id);
  const isTimed = isChapterQuiz(quiz);
  const words = strings.quiz;
  const best = score && formatScore(score.best, maxScoreOf(quiz, quiz.questionIds));

  return (
    <>
      <Panel>
        <Words level={2} size="heading">
          {isTimed ? words.chapterQuizTitle : words.practiceTitle}
        </Words>
        <View style={wrappingRow}>
          <Pill tint="blue" icon="help-circle-outline" label={words.questions(quiz.questionIds.length)} />
          {isTimed && !open && (
            <Pill tint="orange" icon="timer-outline" label={words.minutes(quiz.timeLimitSec / 60)} />
          )}
          <Pill icon="calculator-outline" label={strings.calculator(quiz.calculator)} />
          {best && <Pill tint="green" icon="trophy-outline" label={words.best(best)} />}
        </View>
        <RobotSays centred mood={isTimed ? 'explaining' : 'greeting'}>
          <Words>{isTimed ? words.chapterQuizIntro : words.practiceIntro}</Words>
        </RobotSays>
        {open ? (
          <Resume attempt={open} />
        ) : (
          <ActionButton
            icon="play"
            label={isTimed ? words.startChapterQuiz : words.startPractice}
            disabled={!isReady}
            onPress={() => start(quiz)}
          />
        )}
      </Panel>
      <LatestAttempts quiz={quiz} />
    </>
  );
}
