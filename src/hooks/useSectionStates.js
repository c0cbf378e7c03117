import { useCallback } from 'react';
import { memoryOf } from '../content/questions';
import { useFrontProgress } from './useFrontProgress';

/** What Théo remembers of a chapter, or undefined if no question or exercise of it was tried. */
export const useChapterMemory = (chapterId) => useFrontProgress((state) => memoryOf(state).get(chapterId));

/** Returns `stateOf(sectionId)`, which gives 'unseen', 'review' or 'known'. */
export function useSectionStates(chapterId) {
  const standings = useChapterMemory(chapterId)?.standings;
  return useCallback((sectionId) => standings?.get(sectionId)?.state ?? 'unseen', [standings]);
}
