import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { LinkRow } from '../../components/lists/LinkRow';
import { loadAhead } from '../../content/chapters';
import { themeLooks } from '../../styles/looks';
import { ChapterPills } from './ChapterPills';

export const ChapterRow = memo(function ChapterRow({ chapter }) {
  const navigation = useNavigation();
  return (
    <LinkRow
      {...themeLooks[chapter.theme]}
      title={chapter.title}
      onPressIn={() => loadAhead(chapter.id)}
      onPress={() => navigation.navigate('Chapter', { chapterId: chapter.id })}
    >
      <ChapterPills chapterId={chapter.id} />
    </LinkRow>
  );
});
