import { useMemo, useRef, useState } from 'react';
import { GUTTER } from '../../styles/theme';

// With less than this cut off, the last choice can still be read.
const SLACK = 20;

/**
 * Keeps what matters of a question in view. `hasMore` says that its page goes on below the screen, and `showRest` scrolls
 * there. A verdict is brought in by scrolling no more than it takes, so that the prompt stays wherever both fit.
 */
export function useQuestionView() {
  const scrollRef = useRef(null);
  const [hasMore, setHasMore] = useState(false);
  const handlers = useMemo(() => {
    const sizes = { room: Infinity, offset: 0, page: 0 };
    function measure(name, value) {
      sizes[name] = value;
      setHasMore(GUTTER + sizes.page - SLACK > sizes.offset + sizes.room);
    }
    // A hidden page or screen has no height.
    const onHeight =
      (name) =>
      ({ nativeEvent: { layout } }) =>
        layout.height && measure(name, layout.height);

    return {
      frameProps: {
        scrollRef,
        scrollEventThrottle: 100,
        onLayout: onHeight('room'),
        onScroll: ({ nativeEvent }) => measure('offset', nativeEvent.contentOffset.y),
      },
      onPageLayout: onHeight('page'),
      onVerdictLayout({ nativeEvent: { layout } }) {
        const end = layout.y + layout.height + 2 * GUTTER;
        if (layout.height)
          scrollRef.current.scrollTo({ y: Math.max(0, Math.min(layout.y + GUTTER, end - sizes.room)) });
      },
      showRest: () => scrollRef.current.scrollTo({ y: sizes.page + 2 * GUTTER - sizes.room }),
    };
  }, []);
  return { hasMore, ...handlers };
}
