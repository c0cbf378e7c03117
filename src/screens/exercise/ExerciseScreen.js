import { MathsSource } from '../../components/maths/MathsSource';
import { findChapter } from '../../content/catalogue';
import { useChapter } from '../../hooks/useChapter';
import { strings } from '../../strings';
import { exerciseStrings as words } from '../../strings/exercise';
import { MissingScreen } from '../MissingScreen';
import { WaitingScreen } from '../WaitingScreen';
import { ExerciseDesk } from './ExerciseDesk';
import { paramsOfExercise } from './paramsOfExercise';

/** `params.name` is the author's id of the exercise. `params.hint` says that its hint was read. */
export function ExerciseScreen({ route, navigation }) {
  const { chapterId, name, hint } = route.params;
  const content = useChapter(chapterId);
  if (findChapter(chapterId)?.id !== chapterId) return <MissingScreen />;
  if (!content) return <WaitingScreen />;
  const index = content.exercises.findIndex((exercise) => paramsOfExercise(exercise).name === name);
  if (index < 0) return <MissingScreen />;

  const [exercise, following] = content.exercises.slice(index);
  const wayOn = following
    ? { label: words.nextExercise, onPress: () => navigation.setParams(paramsOfExercise(following)) }
    : { label: words.toList, onPress: () => navigation.popTo('Chapter', { chapterId, tab: 'exercises' }) };
  return (
    <MathsSource value={content.maths}>
      <ExerciseDesk
        key={exercise.id}
        exercise={exercise}
        title={strings.exercises.name(index + 1)}
        hadHint={Boolean(hint)}
        wayOn={wayOn}
      />
    </MathsSource>
  );
}
