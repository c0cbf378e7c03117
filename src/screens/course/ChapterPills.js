import { View } from 'react-native';
import { Pill } from '../../components/ui/Pill';
import { CHAPTER_QUIZ, chapterQuizId, PRACTICE_QUIZ, practiceQuizId } from '../../config/course';
import { memoryOf } from '../../content/questions';
import { formatScore } from '../../domain/numbers/figures';
import { bestOf, isCompleted, placeOf } from '../../domain/progress/selectors';
import { isReview, isRunning } from '../../domain/quiz/attempt';
import { useFrontProgress } from '../../hooks/useFrontProgress';
import { strings } from '../../strings';
import { tutorStrings } from '../../strings/tutor';
import { wrappingRow } from '../../styles/theme';

function pillsOf(state, chapterId) {
  const memory = memoryOf(state).get(chapterId);
  const mark = bestOf(state, chapterQuizId(chapterId));
  const practice = !mark && bestOf(state, practiceQuizId(chapterId));
  const open = memory?.attempts.findLast((attempt) => isRunning(attempt) && !isReview(attempt));
  const { row } = tutorStrings;
  const pills = [
    isCompleted(state, chapterId) && { tint: 'green', icon: 'checkmark-circle', label: strings.grade.completed },
    mark && { tint: 'blue', icon: 'trophy-outline', label: formatScore(mark.best, CHAPTER_QUIZ.points) },
    practice && { tint: 'blue', label: row.practice(formatScore(practice.best, PRACTICE_QUIZ.points)) },
    open && { tint: 'teal', icon: 'play', label: tutorStrings.open[open.kind].title },
    memory?.points.length && { tint: 'orange', icon: 'refresh', label: row.toReview(memory.points.length) },
  ].filter(Boolean);
  const isStarted = memory?.workedAt || placeOf(state, chapterId);
  return isStarted && !pills.length ? [{ tint: 'teal', icon: 'bookmark-outline', label: row.started }] : pills;
}

/** What is done and what is under way in a chapter. */
export function ChapterPills({ chapterId }) {
  const state = useFrontProgress((whole) => whole);
  const pills = pillsOf(state, chapterId);
  return (
    pills.length > 0 && (
      <View style={wrappingRow}>
        {pills.map((pill) => (
          <Pill key={pill.label} {...pill} />
        ))}
      </View>
    )
  );
}
