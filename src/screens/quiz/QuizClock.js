import { useEffect } from 'react';
import { Pill } from '../../components/ui/Pill';
import { formatClock } from '../../domain/numbers/figures';
import { useQuizClock } from '../../hooks/useQuizClock';
import { strings } from '../../strings';

const LAST_MINUTES = 5 * 60;

/** The countdown of a chapter quiz, which hands it in at zero. Only this pill redraws each second. */
export function QuizClock({ attempt, onLastMinutes, onTimeUp }) {
  const seconds = useQuizClock(attempt, onTimeUp);
  const isLate = seconds < LAST_MINUTES;
  useEffect(() => {
    onLastMinutes?.(isLate);
  }, [isLate, onLastMinutes]);
  return (
    <Pill
      accessible
      role="timer"
      aria-label={strings.quiz.timeLeft(formatClock(seconds))}
      tint={isLate ? 'red' : 'teal'}
      icon="timer-outline"
      label={formatClock(seconds)}
    />
  );
}
