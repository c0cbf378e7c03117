import { StyleSheet, View } from 'react-native';
import { ActionButton } from '../../components/ui/ActionButton';
import { useProgress, useProgressActions } from '../../context/ProgressContext';
import { isCompleted } from '../../domain/progress/selectors';
import { strings } from '../../strings';
import { wrappingRow } from '../../styles/theme';
import { SiteButton } from './SiteButton';

export function ChapterActions({ chapter }) {
  const { markChapter } = useProgressActions();
  const completed = useProgress(isCompleted, chapter.id);
  return (
    <View style={styles.actions}>
      <ActionButton
        role="checkbox"
        aria-checked={completed}
        size="small"
        variant={completed ? 'filled' : 'outlined'}
        icon={completed ? 'checkmark-circle' : 'ellipse-outline'}
        label={completed ? strings.chapter.completed : strings.chapter.markCompleted}
        onPress={() => markChapter(chapter.id, !completed)}
        style={styles.action}
      />
      <SiteButton
        path={chapter.worksheetUrl}
        icon="print-outline"
        label={strings.website.worksheets}
        style={styles.action}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  actions: { ...wrappingRow, alignItems: 'stretch' },
  action: { flexGrow: 1, flexBasis: 140, minWidth: 'auto' },
});
