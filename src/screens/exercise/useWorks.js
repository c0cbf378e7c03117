import { useState } from 'react';
import { useProgressActions } from '../../context/ProgressContext';
import { startWork } from '../../domain/answers/work';
import { partResultOf } from '../../domain/progress/selectors';

/** The Work of each part of an exercise, and the function that replaces one and stores its outcome. */
export function useWorks({ id: exerciseId, parts }, hadHint) {
  const { getState, savePartResult } = useProgressActions();
  const [works, setWorks] = useState(() =>
    parts.map(({ id }) => startWork(partResultOf(getState(), exerciseId, id), Date.now(), hadHint)),
  );

  function setWork(index, work) {
    const { id: partId, sectionId } = parts[index];
    setWorks((all) => all.map((each, at) => (at === index ? work : each)));
    if (work.outcome !== works[index].outcome) savePartResult({ exerciseId, partId, sectionId, outcome: work.outcome });
  }

  return [works, setWork];
}
