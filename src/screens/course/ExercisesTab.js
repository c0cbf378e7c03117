import { useState } from 'react';
import { ActionButton } from '../../components/ui/ActionButton';
import { Segments } from '../../components/ui/Segments';
import { strings } from '../../strings';
import { ExercisePanel } from './ExercisePanel';
import { useItemsShown } from './useItemsShown';

const FILTERS = [
  { value: 0, label: strings.exercises.all },
  ...[1, 2, 3].map((stars) => ({ value: stars, label: '★'.repeat(stars), spoken: strings.exercises.stars[stars] })),
];

export function ExercisesTab({ content: { exercises }, place, onDone }) {
  const [stars, setStars] = useState(0);
  const [hintedId, setHintedId] = useState(null);
  const { shown, isWhole } = useItemsShown(exercises, place.targetId);
  return (
    <>
      <Segments label={strings.exercises.difficulty} options={FILTERS} value={stars} onChange={setStars} />
      {shown.map(
        (exercise, index) =>
          (!stars || exercise.stars === stars) && (
            <ExercisePanel
              key={exercise.id}
              exercise={exercise}
              rank={index + 1}
              isLive={exercise.id === hintedId}
              onHint={setHintedId}
              onItemLayout={place.onItemLayout}
            />
          ),
      )}
      {isWhole && <ActionButton label={strings.exercises.toQuiz} icon="arrow-forward" onPress={onDone} />}
    </>
  );
}
