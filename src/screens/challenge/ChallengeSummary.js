import { View } from 'react-native';
import { RobotSays } from '../../components/robot/RobotSays';
import { ActionButton } from '../../components/ui/ActionButton';
import { ScoreTile } from '../../components/ui/ScoreTile';
import { ScreenFrame } from '../../components/ui/ScreenFrame';
import { Words } from '../../components/ui/Words';
import { strings } from '../../strings';
import { wrappingRow } from '../../styles/theme';

export function ChallengeSummary({ summary: { points, correct, bestStreak, isRecord }, onRetry, onLevels }) {
  const words = strings.challenge;
  return (
    <ScreenFrame title={words.title}>
      <RobotSays centred from="thinking" mood={isRecord ? 'celebrating' : correct >= 5 ? 'right' : 'wrong'}>
        <Words bold centred role="alert" size="heading">
          {isRecord ? words.newRecord : words.over}
        </Words>
        <Words centred>{words.outcome(correct)}</Words>
      </RobotSays>
      <View style={wrappingRow}>
        <ScoreTile icon="flash" tint="blue" value={points} label={words.points} />
        <ScoreTile icon="flame" tint="orange" value={bestStreak} label={words.bestStreak} />
      </View>
      <ActionButton icon="refresh" label={strings.retry} onPress={onRetry} />
      <ActionButton variant="outlined" label={words.otherLevel} onPress={onLevels} />
    </ScreenFrame>
  );
}
