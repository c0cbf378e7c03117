import { View } from 'react-native';
import { RobotSays } from '../../components/robot/RobotSays';
import { ActionButton } from '../../components/ui/ActionButton';
import { ScoreTile } from '../../components/ui/ScoreTile';
import { ScreenFrame } from '../../components/ui/ScreenFrame';
import { Words } from '../../components/ui/Words';
import { summaryOf } from '../../domain/challenge/run';
import { useJustShown } from '../../hooks/useJustShown';
import { strings } from '../../strings';
import { wrappingRow } from '../../styles/theme';
import { lastVerdict } from './lastVerdict';

const LATE_KEYS_MS = 1000;

/** A finished `run`. `beaten` is `{ points, streak }`: whether each of the level's records fell. */
export function ChallengeSummary({ run, beaten, onRetry, onLevels }) {
  // After a time-out, the buttons appear under a thumb that is still typing.
  const isEarly = useJustShown(LATE_KEYS_MS) && run.results.at(-1).isLate;

  const { points, correct, bestStreak } = summaryOf(run);
  const isRecord = beaten.points || beaten.streak;
  const last = lastVerdict(run);
  const words = strings.challenge;
  return (
    <ScreenFrame title={words.title}>
      <Words bold centred role="alert" color={last.color}>
        {words.lastSum(last.text)}
      </Words>
      <RobotSays centred from="thinking" mood={isRecord ? 'celebrating' : correct >= 5 ? 'right' : 'wrong'}>
        <Words bold centred role="alert" size="heading">
          {isRecord ? words.newRecord : words.over}
        </Words>
        {beaten.points && <Words centred>{words.pointsRecord(points)}</Words>}
        {beaten.streak && <Words centred>{words.streakRecord(bestStreak)}</Words>}
        <Words centred>{words.outcome(correct)}</Words>
      </RobotSays>
      <View style={wrappingRow}>
        <ScoreTile icon="flash" tint="blue" value={points} label={words.points} />
        <ScoreTile icon="flame" tint="orange" value={bestStreak} label={words.bestStreak} />
      </View>
      <ActionButton icon="refresh" label={strings.retry} disabled={isEarly} onPress={onRetry} />
      <ActionButton variant="outlined" label={words.otherLevel} disabled={isEarly} onPress={onLevels} />
    </ScreenFrame>
  );
}
