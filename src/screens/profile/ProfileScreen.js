import { View } from 'react-native';
import { GroupTitle } from '../../components/lists/GroupTitle';
import { ActionButton } from '../../components/ui/ActionButton';
import { Panel } from '../../components/ui/Panel';
import { ScoreTile } from '../../components/ui/ScoreTile';
import { ScreenFrame } from '../../components/ui/ScreenFrame';
import { Words } from '../../components/ui/Words';
import { GRADES } from '../../config/course';
import { chapterIdsOf } from '../../content/chapterIds';
import { useProgress } from '../../context/ProgressContext';
import { formatCount } from '../../domain/numbers/figures';
import { completedCount, recordOf } from '../../domain/progress/selectors';
import { strings } from '../../strings';
import { wrappingRow } from '../../styles/theme';
import { keeper } from '../offline/keeper';
import { OfflinePanel } from '../offline/OfflinePanel';
import { BestScores } from './BestScores';
import { GradeProgress } from './GradeProgress';
import { PointsToReview } from './PointsToReview';
import { SettingsPanel } from './SettingsPanel';

const ALL_CHAPTER_IDS = GRADES.flatMap(({ code }) => chapterIdsOf(code));
const totalPoints = (state) => GRADES.reduce((sum, { code }) => sum + (recordOf(state, code)?.totalPoints ?? 0), 0);

export function ProfileScreen({ navigation }) {
  const completed = useProgress(completedCount, ALL_CHAPTER_IDS);
  const points = useProgress(totalPoints);
  const words = strings.profile;
  return (
    <ScreenFrame title={words.title}>
      <View style={wrappingRow}>
        <ScoreTile icon="checkmark-done" tint="green" value={completed} label={words.chaptersCompleted} />
        <ScoreTile icon="flash" tint="orange" value={formatCount(points)} label={words.challengePoints} />
      </View>
      <PointsToReview />
      <GroupTitle>{words.byGrade}</GroupTitle>
      <Panel>
        {GRADES.map((grade) => (
          <GradeProgress key={grade.code} grade={grade} />
        ))}
      </Panel>
      <GroupTitle>{words.bestScores}</GroupTitle>
      <BestScores />
      <GroupTitle>{words.settings}</GroupTitle>
      <SettingsPanel />
      {keeper && <OfflinePanel />}
      <ActionButton
        size="small"
        variant="soft"
        label={words.licences}
        onPress={() => navigation.navigate('Licences')}
      />
      <Words centred size="tiny">
        {words.voiceCredit}
      </Words>
    </ScreenFrame>
  );
}
