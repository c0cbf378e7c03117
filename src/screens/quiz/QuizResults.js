import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';
import { GroupTitle } from '../../components/lists/GroupTitle';
import { ActionButton } from '../../components/ui/ActionButton';
import { ScreenFrame } from '../../components/ui/ScreenFrame';
import { useProgressActions } from '../../context/ProgressContext';
import { isChapterQuiz, weakestSectionId } from '../../domain/quiz/attempt';
import { useGradualCount } from '../../hooks/useGradualCount';
import { strings } from '../../strings';
import { wrappingRow } from '../../styles/theme';
import { CorrectedItem } from './CorrectedItem';
import { ScorePanel } from './ScorePanel';

export function QuizResults({ attempt, paper: { quiz, questions }, content }) {
  const navigation = useNavigation();
  const { startQuiz } = useProgressActions();
  const sectionOf = (id) => content.sections.find((section) => section.id === id);

  // A chapter quiz is corrected item by item. A practice quiz already was, so only its misses come back.
  const isTest = isChapterQuiz(attempt);
  const listed = [...questions.keys()].filter(
    (index) => isTest || attempt.answers[index] !== questions[index].correctIndex,
  );
  const count = useGradualCount(listed.length, 0);

  return (
    <ScreenFrame
      title={strings.results.title}
      footer={
        <View style={wrappingRow}>
          <ActionButton variant="outlined" label={strings.back} onPress={() => navigation.goBack()} grows />
          <ActionButton
            icon="refresh"
            label={strings.retry}
            onPress={() =>
              navigation.setParams({
                attemptId: startQuiz(
                  quiz,
                  quiz.questionIds.map((id) => ({ id, version: 1 })),
                ),
              })
            }
            grows
          />
        </View>
      }
    >
      <ScorePanel attempt={attempt} weakest={sectionOf(weakestSectionId(quiz, questions, attempt.answers))} />
      {listed.length > 0 && <GroupTitle>{isTest ? strings.results.correction : strings.results.missed}</GroupTitle>}
      {listed.slice(0, count).map((index) => (
        <CorrectedItem
          key={index}
          rank={index + 1}
          question={questions[index]}
          answer={attempt.answers[index]}
          points={quiz.points[index]}
          section={sectionOf(questions[index].sectionId)}
        />
      ))}
    </ScreenFrame>
  );
}
