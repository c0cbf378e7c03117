import { useNavigation } from '@react-navigation/native';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { GroupTitle } from '../../components/lists/GroupTitle';
import { LinkRow } from '../../components/lists/LinkRow';
import { ShortList } from '../../components/lists/ShortList';
import { Words } from '../../components/ui/Words';
import { findChapter } from '../../content/catalogue';
import { findSection, memoryOf } from '../../content/questions';
import { allPoints } from '../../domain/tutor/nextThing';
import { useFrontProgress } from '../../hooks/useFrontProgress';
import { useToday } from '../../hooks/useToday';
import { tutorStrings } from '../../strings/tutor';
import { tints } from '../../styles/theme';

export function PointsToReview() {
  const navigation = useNavigation();
  const points = allPoints(useFrontProgress(memoryOf));
  const today = useToday();
  const words = tutorStrings.points;

  function drawPoint({ sectionId, rightDays, dueAt }) {
    const chapter = findChapter(sectionId);
    const tint = rightDays ? 'green' : 'orange';
    const due = words.due(differenceInCalendarDays(dueAt, today));
    return (
      <LinkRow
        key={sectionId}
        testID="point"
        icon={rightDays ? 'trending-up' : 'refresh'}
        tint={tint}
        title={findSection(sectionId).title}
        detail={`${chapter.gradeCode} · ${chapter.title}`}
        onPress={() => navigation.navigate('Chapter', { chapterId: chapter.id, item: sectionId })}
      >
        <Words bold size="small" color={tints[tint].ink}>
          {rightDays ? `${words.rightDays(rightDays)} · ${due}` : due}
        </Words>
      </LinkRow>
    );
  }

  return (
    <>
      <GroupTitle>{points.length ? `${words.title} (${points.length})` : words.title}</GroupTitle>
      <ShortList items={points} first={5} none={words.none} more={words.more}>
        {drawPoint}
      </ShortList>
    </>
  );
}
