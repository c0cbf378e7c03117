import { useMemo } from 'react';
import { chapterLoader } from '../content/chapters';
import { useLoaded } from './useLoaded';

/** A chapter's content: undefined while it loads, and for an unknown id. */
export const useChapter = (id) => useLoaded(useMemo(() => chapterLoader(id), [id]));
