import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { StyleSheet, View } from 'react-native';
import { RobotSays } from '../../components/robot/RobotSays';
import { Panel } from '../../components/ui/Panel';
import { Pill } from '../../components/ui/Pill';
import { Words } from '../../components/ui/Words';
import { chapterIdOf } from '../../config/course';
import { useProgress } from '../../context/ProgressContext';
import { formatScore } from '../../domain/numbers/figures';
import { bestOf, isCompleted, isRead } from '../../domain/progress/selectors';
import { isPass, isReview, ranOutOfTime } from '../../domain/quiz/attempt';
import { isGood, isProgress } from '../../domain/tutor/outcome';
import { useChapterMemory } from '../../hooks/useSectionStates';
import { tutorStrings } from '../../strings/tutor';
import { strings } from '../../strings';
import { palette, wrappingRow } from '../../styles/theme';

/** The mark, and what Théo makes of it. `children` are the ways on. */
export function ScorePanel({ attempt, items, way, children }) {
  const { quizId, score, maxScore } = attempt;
  const best = useProgress(bestOf, quizId);
  const hasBest = useProgress(isRead, 'bestScores') && !isReview(attempt);
  const completes = useProgress(isCompleted, chapterIdOf(quizId)) && isPass(attempt);
  const points = useChapterMemory(chapterIdOf(quizId))?.points ?? [];
  const dueDates = points.flatMap(({ sectionId, dueAt }) =>
    items.some((item) => item.sectionId === sectionId) ? dueAt : [],
  );

  const isNewBest = hasBest && isProgress(attempt, best);
  const isPerfect = score === maxScore && !isReview(attempt);
  const mood = isNewBest || isPerfect ? 'celebrating' : isGood(attempt) || isPass(attempt) ? 'right' : 'wrong';
  const words = tutorStrings.results;
  const comesBack = dueDates.length > 0 && words.comesBack(differenceInCalendarDays(Math.min(...dueDates), Date.now()));
  const advice = way.to ? words.advice[way.to](way.section?.title) : comesBack;

  return (
    <Panel>
      {ranOutOfTime(attempt) && (
        <Words bold centred role="alert" color={palette.wrong}>
          {tutorStrings.open.handedIn}
        </Words>
      )}
      <RobotSays
        mood={mood}
        from="thinking"
        badge={
          <Words bold centred role="alert" testID="score" size="display" color={palette.teal} style={styles.score}>
            {formatScore(score, maxScore)}
          </Words>
        }
      >
        <Words centred>
          {isPerfect ? words.perfect : words.cheer[mood]} {advice}
        </Words>
      </RobotSays>
      {hasBest && (
        <View style={styles.badges}>
          <Pill
            tint="blue"
            icon="trophy-outline"
            label={strings.quiz.best(formatScore(Math.max(best?.best ?? 0, score), maxScore))}
          />
          {isNewBest && <Pill tint="orange" icon="sparkles" label={words.newBest} />}
          {completes && <Pill tint="green" icon="checkmark-circle" label={words.completed} />}
        </View>
      )}
      {children}
    </Panel>
  );
}

const styles = StyleSheet.create({
  score: { flex: 1 },
  badges: { ...wrappingRow, justifyContent: 'center' },
});
