import { useMemo } from 'react';
import { useProgress } from '../../context/ProgressContext';
import { partResultOf } from '../../domain/progress/selectors';

const joinedOutcomes = (state, { id, parts }) => parts.map((part) => partResultOf(state, id, part.id)?.outcome).join();

/** The stored outcome of each part of an exercise, empty where there is none. */
export function useOutcomes(exercise) {
  const joined = useProgress(joinedOutcomes, exercise);
  return useMemo(() => joined.split(','), [joined]);
}
