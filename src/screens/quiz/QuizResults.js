import { useNavigation } from '@react-navigation/native';
import { useMemo } from 'react';
import { View } from 'react-native';
import { GroupTitle } from '../../components/lists/GroupTitle';
import { ActionButton } from '../../components/ui/ActionButton';
import { ScreenFrame } from '../../components/ui/ScreenFrame';
import { findQuiz, markedItemsOf } from '../../content/questions';
import { isChapterQuiz, isReview, ranOutOfTime } from '../../domain/quiz/attempt';
import { wayOn } from '../../domain/tutor/outcome';
import { reviewOf } from '../../domain/tutor/review';
import { useGradualCount } from '../../hooks/useGradualCount';
import { useJustShown } from '../../hooks/useJustShown';
import { useStartQuiz } from '../../hooks/useStartQuiz';
import { strings } from '../../strings';
import { tutorStrings } from '../../strings/tutor';
import { wrappingRow } from '../../styles/theme';
import { CorrectedItem } from './CorrectedItem';
import { ScorePanel } from './ScorePanel';
import { WaysOn } from './WaysOn';

// When time runs out the results come unasked, and the next tap may still be meant for the quiz.
const SURPRISE_MS = 2500;

const hasJustRunOut = (attempt) =>
  ranOutOfTime(attempt) && Math.abs(Date.now() - Date.parse(attempt.finishedAt)) < SURPRISE_MS;

/** The mark, what to do next, then the correction: the missed items, and the right ones folded. */
export function QuizResults({ attempt, paper: { questionAt }, chapter }) {
  const navigation = useNavigation();
  const start = useStartQuiz();
  const isSurprise = useJustShown(hasJustRunOut(attempt) ? SURPRISE_MS : 0);
  const items = useMemo(() => markedItemsOf(attempt), [attempt]);
  const missed = items.filter(({ isRight }) => !isRight);
  const count = useGradualCount(missed.length + 1, 0);
  const way = wayOn(attempt, items, chapter.sections);
  const words = tutorStrings.results;

  const retry = () =>
    start(isReview(attempt) ? reviewOf(items.map(({ id }) => id)) : findQuiz(attempt.quizId), { inPlace: true });

  const drawGroup = (title, group) =>
    group.length > 0 && (
      <>
        <GroupTitle>{title}</GroupTitle>
        {group.map((item) => {
          const index = items.indexOf(item);
          return (
            <CorrectedItem
              key={index}
              rank={index + 1}
              item={item}
              question={questionAt(index)}
              showsPoints={isChapterQuiz(attempt)}
            />
          );
        })}
      </>
    );

  return (
    <ScreenFrame
      title={words.title}
      footer={
        <View style={wrappingRow}>
          <ActionButton
            variant="outlined"
            label={strings.back}
            disabled={isSurprise}
            onPress={navigation.goBack}
            grows
          />
          <ActionButton
            variant="soft"
            icon="refresh"
            label={strings.retry}
            disabled={isSurprise}
            onPress={retry}
            grows
          />
        </View>
      }
    >
      <ScorePanel attempt={attempt} items={items} way={way}>
        <WaysOn attempt={attempt} missed={missed} way={way} chapter={chapter} disabled={isSurprise} />
      </ScorePanel>
      {drawGroup(words.missed, missed.slice(0, count))}
      {count > missed.length &&
        drawGroup(
          words.right,
          items.filter(({ isRight }) => isRight),
        )}
    </ScreenFrame>
  );
}
