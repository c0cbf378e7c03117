import { useMemo } from 'react';
import { versionsLoader } from '../content/papers';
import { useLoaded } from './useLoaded';

/** A chapter's packed versions: undefined while they load, and for an unknown id. */
export const useVersions = (chapterId) => useLoaded(useMemo(() => versionsLoader(chapterId), [chapterId]));
