import { StyleSheet, View } from 'react-native';
import { ProgressTrack } from '../../components/ui/ProgressTrack';
import { Words } from '../../components/ui/Words';
import { chapterIdsOf } from '../../content/chapterIds';
import { useProgress } from '../../context/ProgressContext';
import { completedCount, recordOf } from '../../domain/progress/selectors';
import { strings } from '../../strings';
import { palette, wrappingRow } from '../../styles/theme';

export function GradeProgress({ grade }) {
  const ids = chapterIdsOf(grade.code);
  const done = useProgress(completedCount, ids);
  const record = useProgress(recordOf, grade.code);
  return (
    <View style={styles.grade}>
      <View style={styles.top}>
        <Words bold>{grade.label}</Words>
        <Words size="small" color={palette.muted}>
          {strings.grade.progress(done, ids.length)}
        </Words>
      </View>
      <ProgressTrack value={done} total={ids.length} />
      {record && (
        <Words size="small" color={palette.muted}>
          {strings.challenge.title} · {strings.challenge.record(record.bestPoints, record.bestStreak)}
        </Words>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  grade: { gap: 4 },
  top: { ...wrappingRow, rowGap: 0, justifyContent: 'space-between' },
});
