import { StyleSheet, View } from 'react-native';
import { answerAt, choiceOrder } from '../../domain/quiz/attempt';
import { strings } from '../../strings';
import { Choice } from './Choice';

/** The choices of question `index`, in this attempt's order. `isMarked` keeps only the pupil's and the right one. */
export function ChoiceList({ attempt, index, question, isMarked, onAim, onPick }) {
  const answer = answerAt(attempt, index);
  const stateOf = (choice) => {
    if (isMarked && choice === question.correctIndex) return 'right';
    if (choice !== answer) return isMarked ? 'folded' : 'open';
    return isMarked ? 'wrong' : 'picked';
  };
  return (
    <View role="radiogroup" aria-label={strings.quiz.choices} style={styles.list}>
      {choiceOrder(attempt, index).map((choice) => (
        <Choice
          key={choice}
          index={choice}
          text={question.choices[choice]}
          state={stateOf(choice)}
          isPicked={choice === answer}
          onAim={onAim}
          onPick={isMarked ? undefined : onPick}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: 8 },
});
