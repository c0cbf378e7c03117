import { useNavigation } from '@react-navigation/native';
import { ActionButton } from '../../components/ui/ActionButton';
import { chapterIdOf } from '../../config/course';
import { findSection } from '../../content/questions';
import { tutorStrings } from '../../strings/tutor';

/** Opens a lesson section over the correction, so that Back returns to it. */
export function SectionLink({ sectionId, ...look }) {
  const navigation = useNavigation();
  return (
    <ActionButton
      icon="book-outline"
      label={tutorStrings.results.review(findSection(sectionId).title)}
      onPress={() => navigation.push('Chapter', { chapterId: chapterIdOf(sectionId), item: sectionId })}
      {...look}
    />
  );
}
