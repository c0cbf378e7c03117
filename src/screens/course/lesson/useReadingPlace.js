import { startTransition, useEffect, useRef, useState } from 'react';
import useLatestCallback from 'use-latest-callback';
import { useProgressActions } from '../../../context/ProgressContext';
import { placeOf } from '../../../domain/progress/selectors';

const IN_VIEW = { viewAreaCoveragePercentThreshold: 5 };

/**
 * Follows the reader down a lesson's rows, and stores the place. Gives the `section` at the top of the screen, the key of
 * the row whose robot is live, `goTo(sectionId)`, and the props that the list needs for these.
 */
export function useReadingPlace({ chapter, sections }, rows, targetId) {
  const progress = useProgressActions();
  const list = useRef(null);
  const indexOf = (id) => rows.findIndex(({ key }) => key === id);
  const [start] = useState(() => {
    const leftAt = placeOf(progress.getState(), chapter.id)?.sectionId;
    return Math.max(0, indexOf(targetId ?? (leftAt !== sections[0].id && leftAt)));
  });
  const [section, setSection] = useState(rows[start].section ?? sections[0]);
  const [liveKey, setLiveKey] = useState(rows[start].key);

  const goTo = useLatestCallback((key) => {
    if (indexOf(key) >= 0) list.current.scrollToKey({ key, animated: false });
  });

  const reachedId = useRef(targetId);
  useEffect(() => {
    if (targetId !== reachedId.current) goTo(targetId);
    reachedId.current = targetId;
  }, [targetId, goTo]);

  // Only moving on counts as reading: a glance at a lesson leaves no place.
  const saved = useRef(section);
  useEffect(() => {
    if (section !== saved.current) progress.savePlace(section.id);
    saved.current = section;
  }, [section, progress]);

  const onViewableItemsChanged = useLatestCallback(({ viewableItems }) => {
    const inView = viewableItems.map(({ item }) => item);
    startTransition(() => {
      setSection((last) => inView.find((row) => row.section)?.section ?? last);
      setLiveKey((last) => inView.find((row) => row.kind === 'tutor')?.key ?? last);
    });
  });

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
