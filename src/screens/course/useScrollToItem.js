import { useCallback, useRef } from 'react';
import { afterPaint } from '../../services/frames';
import { GUTTER } from '../../styles/theme';

/** Scrolls a page to `targetId` when it appears. Items report where they are through `onItemLayout(id, y)`. */
export function useScrollToItem(targetId) {
  const scrollRef = useRef(null);
  const reachedId = useRef(null);

  const onItemLayout = useCallback(
    (id, y) => {
      if (id !== targetId || id === reachedId.current) return;
      reachedId.current = id;
      // Android reports a layout before it mounts it, and would clamp the scroll to the content that it had.
      afterPaint(() => scrollRef.current?.scrollTo({ y: y - GUTTER, animated: false }));
    },
    [targetId],
  );

  return { targetId, onItemLayout, scrollRef };
}
