import { useState } from 'react';
import { useProgressActions } from '../context/ProgressContext';
import { elapsedAt, secondsLeft } from '../domain/quiz/countdown';
import { useWallClock } from './useWallClock';

/** The seconds left in a chapter quiz. At zero it hands the attempt in. */
export function useQuizClock(attempt, { quiz, questions }) {
  const { finishQuiz, timeQuiz } = useProgressActions();
  const [seconds, setSeconds] = useState(() => secondsLeft(quiz.timeLimitSec, elapsedAt(attempt, Date.now())));

  useWallClock(() => {
    const left = secondsLeft(quiz.timeLimitSec, timeQuiz(attempt));
    setSeconds(left);
    if (left === 0) finishQuiz(attempt.id, questions);
  });
  return seconds;
}
