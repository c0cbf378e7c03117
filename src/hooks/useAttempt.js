import { useEffect, useMemo } from 'react';
import { quizOf } from '../content/chapters';
import { useProgress, useProgressActions } from '../context/ProgressContext';
import { attemptOf } from '../domain/progress/selectors';

/**
 * A stored attempt and its `paper`, `{ quiz, questions }`. If the quiz has been edited since, the answers no longer fit:
 * the attempt is not `usable`, and is abandoned if it was open.
 */
export function useAttempt(attemptId, content) {
  const { abandonQuiz } = useProgressActions();
  const attempt = useProgress(attemptOf, attemptId);
  const quizId = attempt?.quizId;
  const paper = useMemo(() => quizOf(content, quizId), [content, quizId]);
  const fits = Boolean(paper) && attempt.asked.length === paper.questions.length;
  const mustAbandon = Boolean(paper) && !fits && attempt.status === 'in_progress';

  useEffect(() => {
    if (mustAbandon) abandonQuiz(attemptId);
  }, [mustAbandon, abandonQuiz, attemptId]);

  return { attempt, paper, usable: fits && attempt.status !== 'abandoned' };
}
