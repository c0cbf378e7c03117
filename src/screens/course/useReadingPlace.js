import { useCallback, useRef, useState } from 'react';
import { GUTTER } from '../../styles/theme';

/**
 * Follows the reader down a page of items: scrolls to `targetId` when it appears, and tells which item is being read.
 * Items report where they are through `onItemLayout(id, y)`.
 */
export function useReadingPlace(targetId, pageKey) {
  const scrollRef = useRef(null);
  const tops = useRef({});
  const [reading, setReading] = useState({});

  const onItemLayout = useCallback(
    (id, y) => {
      const page = (tops.current[pageKey] ??= new Map());
      if (id === targetId && !page.has(id)) scrollRef.current?.scrollTo({ y: y - GUTTER, animated: false });
      page.set(id, y);
    },
    [targetId, pageKey],
  );

  function onScroll({ nativeEvent: { contentOffset, layoutMeasurement } }) {
    const eye = contentOffset.y + layoutMeasurement.height / 2;
    const [id] = [...(tops.current[pageKey] ?? [])].findLast(([, y]) => y <= eye) ?? [];
    if (id !== reading[pageKey]) setReading({ [pageKey]: id });
  }

  return {
    targetId,
    readingId: reading[pageKey],
    onItemLayout,
    frameProps: { scrollRef, onScroll, scrollEventThrottle: 200 },
  };
}
