import { useNavigation } from '@react-navigation/native';
import { ActionButton } from '../../components/ui/ActionButton';
import { chaptersOfGrade } from '../../content/catalogue';
import { isReview } from '../../domain/quiz/attempt';
import { reviewOf } from '../../domain/tutor/review';
import { useStartQuiz } from '../../hooks/useStartQuiz';
import { tutorStrings } from '../../strings/tutor';
import { SectionLink } from './SectionLink';

/** The buttons under a mark: the `way` that Théo advises, and a short run on the `missed` questions. */
export function WaysOn({ attempt, missed, way, chapter, disabled }) {
  const navigation = useNavigation();
  const start = useStartQuiz();
  const next = chaptersOfGrade(chapter.gradeCode).find(({ order }) => order > chapter.order);
  const words = tutorStrings.results;
  const forward = (label, params) => (
    <ActionButton
      icon="arrow-forward"
      label={label}
      disabled={disabled}
      onPress={() => navigation.popTo('Chapter', params)}
    />
  );
  return (
    <>
      {way.to === 'section' && <SectionLink sectionId={way.section.id} disabled={disabled} />}
      {way.to === 'chapterQuiz' && forward(words.toChapterQuiz, { chapterId: chapter.id, tab: 'test' })}
      {way.to === 'nextChapter' && next && forward(words.toChapter(next.title), { chapterId: next.id })}
      {missed.length > 0 && (
        <ActionButton
          variant="outlined"
          icon="create-outline"
          label={words.redo}
          disabled={disabled}
          onPress={() => start(reviewOf(missed.map(({ id }) => id)), { inPlace: isReview(attempt) })}
        />
      )}
    </>
  );
}
