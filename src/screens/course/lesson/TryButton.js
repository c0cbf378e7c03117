import { ActionButton } from '../../../components/ui/ActionButton';
import { outlineOf } from '../../../content/questions';
import { questionsToTry, reviewOf } from '../../../domain/tutor/review';
import { useStartQuiz } from '../../../hooks/useStartQuiz';
import { tutorStrings } from '../../../strings/tutor';

/** Starts a short run on a section's questions, if it has any. */
export function TryButton({ section }) {
  const start = useStartQuiz();
  const questionIds = questionsToTry(section.id, outlineOf(section.chapterId).questions);
  return (
    questionIds.length > 0 && (
      <ActionButton
        size="small"
        variant="outlined"
        icon="create-outline"
        label={tutorStrings.tryIt}
        aria-label={tutorStrings.tryThis(section.title)}
        onPress={() => start(reviewOf(questionIds))}
      />
    )
  );
}
