import { useEffect, useMemo } from 'react';
import { chapterIdOf } from '../config/course';
import { openPaper } from '../content/papers';
import { markedItemsOf } from '../content/questions';
import { useProgress, useProgressActions } from '../context/ProgressContext';
import { attemptOf } from '../domain/progress/selectors';
import { useVersions } from './useVersions';

/**
 * A stored attempt of this chapter and, once it `isLoaded`, its `paper`. There is no paper if the course lacks a version
 * that was asked; the attempt is then abandoned if it was running.
 */
export function useAttempt(chapterId, attemptId) {
  const progress = useProgressActions();
  const attempt = useProgress(attemptOf, attemptId);
  const versions = useVersions(chapterId);
  const isHere = Boolean(attempt) && chapterIdOf(attempt.quizId) === chapterId;
  // What was asked never changes, so an answer does not open the paper again.
  const items = useMemo(
    () => isHere && markedItemsOf(attemptOf(progress.getState(), attemptId)),
    [isHere, progress, attemptId],
  );
  const paper = useMemo(() => items && versions && openPaper(versions, items), [items, versions]);

  useEffect(() => {
    if (isHere && !items) progress.abandonQuiz(attemptId);
  }, [isHere, items, progress, attemptId]);

  return { attempt, paper, isLoaded: Boolean(versions) };
}
