import { useNavigation } from '@react-navigation/native';
import { memo, useState } from 'react';
import { GroupTitle } from '../../components/lists/GroupTitle';
import { LinkRow } from '../../components/lists/LinkRow';
import { ActionButton } from '../../components/ui/ActionButton';
import { findGrade } from '../../config/course';
import { allChapters } from '../../content/catalogue';
import { useSetting } from '../../context/ProgressContext';
import { toolStrings } from '../../strings/tools';
import { themeLooks } from '../../styles/looks';

const FIRST_SHOWN = 3;

/** The pupil's own grade first, then earlier grades from the nearest, then later ones. */
function byNearness(chapters, gradeCode) {
  const own = findGrade(gradeCode)?.order ?? 0;
  const distance = (chapter) => {
    const { order } = findGrade(chapter.gradeCode);
    return order <= own ? own - order : order;
  };
  return [...chapters].sort((a, b) => distance(a) - distance(b));
}

export const LessonLinks = memo(function LessonLinks({ toolId }) {
  const navigation = useNavigation();
  const [preferredGrade] = useSetting('preferredGrade');
  const [showsAll, setShowsAll] = useState(false);
  const chapters = byNearness(
    allChapters.filter(({ toolIds }) => toolIds.includes(toolId)),
    preferredGrade,
  );
  if (!chapters.length) return null;

  return (
    <>
      <GroupTitle>{toolStrings.lessons}</GroupTitle>
      {(showsAll ? chapters : chapters.slice(0, FIRST_SHOWN)).map(({ id, title, theme, gradeCode }) => (
        <LinkRow
          key={id}
          {...themeLooks[theme]}
          title={title}
          detail={findGrade(gradeCode).label}
          onPress={() => navigation.push('Chapter', { chapterId: id })}
        />
      ))}
      {!showsAll && chapters.length > FIRST_SHOWN && (
        <ActionButton variant="soft" label={toolStrings.moreLessons} onPress={() => setShowsAll(true)} />
      )}
    </>
  );
});
