import { useRef } from 'react';

const DOUBLE_TAP_MS = 350;

/**
 * Wraps actions so that a double tap acts once. With `armed`, a tap just after mounting is ignored too: it is the second
 * half of the tap that brought this screen.
 */
export function useSingleTap({ armed = false } = {}) {
  const lastTap = useRef(armed ? Date.now() : -Infinity);
  return (action) => () => {
    const now = Date.now();
    if (Math.abs(now - lastTap.current) < DOUBLE_TAP_MS) return;
    lastTap.current = now;
    action();
  };
}
