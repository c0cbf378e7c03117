import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { LinkRow } from '../../components/lists/LinkRow';
import { strings } from '../../strings';
import { sectionLooks, themeLooks, toolLooks } from '../../styles/looks';

function lookOf({ id, chapter, section }) {
  if (!chapter) return toolLooks[id];
  const look = section ? sectionLooks[section.kind] : themeLooks[chapter.theme];
  return { ...look, detail: `${chapter.gradeCode} · ${section ? chapter.title : strings.search.wholeChapter}` };
}

export const FindingRow = memo(function FindingRow({ finding }) {
  const navigation = useNavigation();
  const { id, title, chapter, section } = finding;
  const open = () =>
    chapter
      ? navigation.push('Chapter', { chapterId: chapter.id, item: section?.id })
      : navigation.push('Tool', { toolId: id });
  return <LinkRow testID="finding" {...lookOf(finding)} title={title} onPress={open} />;
});
