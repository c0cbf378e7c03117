import { StyleSheet, View } from 'react-native';
import { ProgressTrack } from '../../components/ui/ProgressTrack';
import { Touch } from '../../components/ui/Touch';
import { Words } from '../../components/ui/Words';
import { chapterIdsOf } from '../../content/chapterIds';
import { useProgress } from '../../context/ProgressContext';
import { completedCount } from '../../domain/progress/selectors';
import { strings } from '../../strings';
import { tintOfGrade } from '../../styles/looks';
import { palette, radius, softShadow, tints } from '../../styles/theme';

export function GradeTile({ grade, isCurrent, onPress }) {
  const ids = chapterIdsOf(grade.code);
  const done = useProgress(completedCount, ids);
  const { ground, ink } = tints[tintOfGrade(grade)];
  return (
    <Touch
      aria-label={`${grade.code}, ${strings.grade.progress(done, ids.length)}`}
      onPress={onPress}
      style={[styles.tile, grade.order > 4 && styles.lycee, isCurrent && styles.current]}
    >
      <View style={[styles.circle, { backgroundColor: ground }]}>
        <Words bold size="bar" color={ink}>
          {grade.code}
        </Words>
      </View>
      <ProgressTrack value={done} total={ids.length} color={ink} />
      <Words size="tiny" color={palette.muted}>
        {done}/{ids.length}
      </Words>
    </Touch>
  );
}

const styles = StyleSheet.create({
  tile: {
    ...softShadow,
    flexGrow: 1,
    minWidth: '21%',
    alignItems: 'center',
    gap: 6,
    padding: 6,
    borderWidth: 2,
    borderColor: palette.white,
    borderRadius: radius.home,
    backgroundColor: palette.white,
  },
  lycee: { minWidth: '30%' },
  current: { borderColor: palette.teal },
  circle: {
    minWidth: 48,
    minHeight: 48,
    padding: 4,
    borderRadius: radius.pill,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
