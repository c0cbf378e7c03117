import { LinkRow } from '../../components/lists/LinkRow';
import { RobotSays } from '../../components/robot/RobotSays';
import { ScreenFrame } from '../../components/ui/ScreenFrame';
import { Words } from '../../components/ui/Words';
import { GRADES } from '../../config/course';
import { useProgress } from '../../context/ProgressContext';
import { recordOf } from '../../domain/progress/selectors';
import { strings } from '../../strings';
import { tintOfGrade } from '../../styles/looks';

export function LevelPicker({ onPick }) {
  const records = useProgress((state) => state.records);
  return (
    <ScreenFrame title={strings.challenge.title}>
      <RobotSays mood="greeting" title={strings.challenge.pick}>
        <Words>{strings.challenge.rules}</Words>
      </RobotSays>
      {GRADES.map((grade) => {
        const record = recordOf({ records }, grade.code);
        return (
          <LinkRow
            key={grade.code}
            icon="flash-outline"
            tint={tintOfGrade(grade)}
            title={grade.label}
            detail={record && strings.challenge.record(record.bestPoints, record.bestStreak)}
            onPress={() => onPick(grade.code)}
          />
        );
      })}
    </ScreenFrame>
  );
}
