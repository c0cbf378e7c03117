import { StyleSheet, View } from 'react-native';
import { RobotSays } from '../../components/robot/RobotSays';
import { Panel } from '../../components/ui/Panel';
import { Pill } from '../../components/ui/Pill';
import { Words } from '../../components/ui/Words';
import { useProgress } from '../../context/ProgressContext';
import { formatScore } from '../../domain/numbers/figures';
import { isPass } from '../../domain/quiz/attempt';
import { bestOf } from '../../domain/progress/selectors';
import { strings } from '../../strings';
import { palette, wrappingRow } from '../../styles/theme';

export function ScorePanel({ attempt, weakest }) {
  const record = useProgress(bestOf, attempt.quizId);
  const { score, maxScore } = attempt;
  const isNewBest = record?.achievedAt === attempt.finishedAt && score > 0;
  const isGood = score >= maxScore / 2;
  const mood = isPass(attempt) || (isNewBest && isGood) || !weakest ? 'celebrating' : isGood ? 'right' : 'wrong';
  const { cheer, toReview, perfect } = strings.results;
  return (
    <Panel>
      <Words bold centred role="alert" testID="score" size="display" color={palette.teal}>
        {formatScore(score, maxScore)}
      </Words>
      <View style={styles.badges}>
        <Pill
          tint="blue"
          icon="trophy-outline"
          label={strings.quiz.best(formatScore(record?.best ?? score, maxScore))}
        />
        {isNewBest && <Pill tint="orange" icon="sparkles" label={strings.results.newBest} />}
        {isPass(attempt) && <Pill tint="green" icon="checkmark-circle" label={strings.results.completed} />}
      </View>
      <RobotSays centred mood={mood} from="thinking">
        <Words centred>{weakest ? `${cheer[mood]} ${toReview(weakest.title)}` : perfect}</Words>
      </RobotSays>
    </Panel>
  );
}

const styles = StyleSheet.create({
  badges: { ...wrappingRow, justifyContent: 'center' },
});
