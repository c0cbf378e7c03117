import { useState } from 'react';
import { useProgressActions } from '../context/ProgressContext';
import { secondsLeft } from '../domain/quiz/attempt';
import { useWallClock } from './useWallClock';

/** The seconds left in a chapter quiz. At zero it hands the attempt in. */
export function useQuizClock(attempt, { quiz, questions }) {
  const { finishQuiz } = useProgressActions();
  const leftAt = (now) => secondsLeft(Date.parse(attempt.startedAt), quiz.timeLimitSec, now);
  const [seconds, setSeconds] = useState(() => leftAt(Date.now()));

  useWallClock((now) => {
    setSeconds(leftAt(now));
    if (leftAt(now) === 0) finishQuiz(attempt.id, quiz, questions);
  });
  return seconds;
}
