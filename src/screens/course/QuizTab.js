import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';
import { RobotSays } from '../../components/robot/RobotSays';
import { ActionButton } from '../../components/ui/ActionButton';
import { Panel } from '../../components/ui/Panel';
import { Pill } from '../../components/ui/Pill';
import { Words } from '../../components/ui/Words';
import { useProgress, useProgressActions } from '../../context/ProgressContext';
import { formatScore } from '../../domain/numbers/figures';
import { bestOf, openAttemptOf } from '../../domain/progress/selectors';
import { strings } from '../../strings';
import { wrappingRow } from '../../styles/theme';

/** Presents the practice quiz or the chapter quiz, and starts it. */
export function QuizTab({ quiz }) {
  const navigation = useNavigation();
  const { startQuiz } = useProgressActions();
  const isTest = quiz.kind === 'chapter20';
  const score = useProgress(bestOf, quiz.id);
  const openId = useProgress((state) => openAttemptOf(state, quiz.id)?.id);
  const words = strings.quiz;

  const start = () =>
    navigation.push('Quiz', {
      chapterId: quiz.chapterId,
      attemptId:
        openId ??
        startQuiz(
          quiz,
          quiz.questionIds.map((id) => ({ id, version: 1 })),
        ),
    });
  const startLabel = isTest ? words.startTest : words.startPractice;

  return (
    <Panel>
      <Words level={2} size="heading">
        {isTest ? words.testTitle : words.practiceTitle}
      </Words>
      <View style={wrappingRow}>
        <Pill tint="blue" icon="help-circle-outline" label={words.questions(quiz.questionIds.length)} />
        {isTest && <Pill tint="orange" icon="timer-outline" label={words.minutes(quiz.timeLimitSec / 60)} />}
        <Pill icon="calculator-outline" label={strings.calculator(quiz.calculator)} />
        {score && (
          <Pill tint="green" icon="trophy-outline" label={words.best(formatScore(score.best, isTest ? 20 : 10))} />
        )}
      </View>
      <RobotSays centred mood={isTest ? 'explaining' : 'greeting'}>
        <Words>{isTest ? words.testIntro : words.practiceIntro}</Words>
      </RobotSays>
      <ActionButton icon="play" label={openId ? strings.home.resume : startLabel} onPress={start} />
    </Panel>
  );
}
