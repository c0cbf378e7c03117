import { useEffect, useRef } from 'react';
import useLatestCallback from 'use-latest-callback';
import { afterPaint } from '../../services/frames';

const MARGIN = 4;

/**
 * Scrolls so that the view in `target` ends at the foot of the page, or starts at its top if it is too tall: whenever
 * `occasion` changes, and whenever the page changes size. Returns the props of the `ScreenFrame`.
 */
export function useKeepInView(target, occasion) {
  const scrollRef = useRef(null);
  const room = useRef(0);

  const show = useLatestCallback(() =>
    target?.current?.measureLayout(scrollRef.current.getInnerViewRef(), (_left, top, _width, height) => {
      const y = Math.min(top - MARGIN, top + height + MARGIN - room.current);
      scrollRef.current?.scrollTo({ y: Math.max(y, 0), animated: false });
    }),
  );
  useEffect(() => afterPaint(show), [show, target, occasion]);

  function onLayout({ nativeEvent }) {
    room.current = nativeEvent.layout.height;
    show();
  }

  return { scrollRef, onLayout };
}
