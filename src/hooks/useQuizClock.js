import { useState } from 'react';
import { CHAPTER_QUIZ } from '../config/course';
import { markedItemsOf } from '../content/questions';
import { useProgressActions } from '../context/ProgressContext';
import { elapsedAt, secondsLeft } from '../domain/quiz/countdown';
import { useWallClock } from './useWallClock';

/** The seconds left in a chapter quiz. At zero it hands the attempt in, and calls `onTimeUp`. */
export function useQuizClock(attempt, onTimeUp) {
  const { finishQuiz, timeQuiz } = useProgressActions();
  const [seconds, setSeconds] = useState(() => secondsLeft(CHAPTER_QUIZ.seconds, elapsedAt(attempt, Date.now())));

  useWallClock(() => {
    const left = secondsLeft(CHAPTER_QUIZ.seconds, timeQuiz(attempt));
    setSeconds(left);
    if (left > 0) return;
    onTimeUp?.();
    finishQuiz(attempt.id, markedItemsOf(attempt));
  });
  return seconds;
}
