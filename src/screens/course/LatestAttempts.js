import { useNavigation } from '@react-navigation/native';
import { GroupTitle } from '../../components/lists/GroupTitle';
import { LinkRow } from '../../components/lists/LinkRow';
import { ShortList } from '../../components/lists/ShortList';
import { formatMoment } from '../../domain/dates';
import { formatScore } from '../../domain/numbers/figures';
import { isFinished, isPass } from '../../domain/quiz/attempt';
import { isGood } from '../../domain/tutor/outcome';
import { useFrontProgress } from '../../hooks/useFrontProgress';
import { tutorStrings } from '../../strings/tutor';

/** The finished attempts at a quiz, the latest first. Each opens its correction. */
export function LatestAttempts({ quiz }) {
  const navigation = useNavigation();
  const attempts = useFrontProgress((state) => state.attempts)
    .filter((attempt) => attempt.quizId === quiz.id && isFinished(attempt))
    .reverse();
  const words = tutorStrings.attempts;
  return (
    attempts.length > 0 && (
      <>
        <GroupTitle>{words.title}</GroupTitle>
        <ShortList items={attempts} first={5} more={words.more}>
          {(attempt) => (
            <LinkRow
              key={attempt.id}
              testID="attempt"
              icon="document-text-outline"
              tint={isGood(attempt) || isPass(attempt) ? 'green' : 'orange'}
              title={formatScore(attempt.score, attempt.maxScore)}
              detail={formatMoment(attempt.finishedAt ?? attempt.seenAt)}
              onPress={() => navigation.push('Quiz', { chapterId: quiz.chapterId, attemptId: attempt.id })}
            />
          )}
        </ShortList>
      </>
    )
  );
}
