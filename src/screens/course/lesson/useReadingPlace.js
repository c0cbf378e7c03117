import { startTransition, useCallback, useEffect, useRef, useState } from 'react';
import useLatestCallback from 'use-latest-callback';

const IN_VIEW = { viewAreaCoveragePercentThreshold: 5 };

/**
 * Follows the reader down a lesson's rows. Gives the `section` at the top of the screen, the key of the row whose robot
 * is live, `goTo(sectionId)`, and the props that the list needs for these.
 */
export function useReadingPlace(chapterId, rows, targetId) {
  const list = useRef(null);
  const indexOf = (id) => rows.findIndex(({ key }) => key === id);
  const [start] = useState(() => Math.max(0, indexOf(targetId)));
  const [section, setSection] = useState(rows[start].section);
  const [liveKey, setLiveKey] = useState(rows[start].key);

  const goTo = useLatestCallback((key) => {
    if (indexOf(key) >= 0) list.current.scrollToKey({ key, animated: false });
  });

  const reachedId = useRef(targetId);
  useEffect(() => {
    if (targetId !== reachedId.current) goTo(targetId);
    reachedId.current = targetId;
  }, [targetId, goTo]);

  const onViewableItemsChanged = useCallback(({ viewableItems }) => {
    const inView = viewableItems.map(({ item }) => item);
    startTransition(() => {
      setSection((last) => inView.find((row) => row.section)?.section ?? last);
      setLiveKey((last) => inView.find((row) => row.kind === 'tutor')?.key ?? last);
    });
  }, []);

  return {
    section,
    liveKey,
    goTo,
    listProps: {
      ref: list,
      initialScrollIndex: start || undefined,
      viewabilityConfig: IN_VIEW,
      onViewableItemsChanged,
    },
  };
}
