import { useProgress } from '../../context/ProgressContext';
import { partResultOf } from '../../domain/progress/selectors';

const joinedOutcomes = (state, { id, parts }) => parts.map((part) => partResultOf(state, id, part.id)?.outcome).join();

/** The stored outcome of each part of an exercise, empty where there is none. */
export const useOutcomes = (exercise) => useProgress(joinedOutcomes, exercise).split(',');
