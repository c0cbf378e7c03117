import { useEffect, useRef } from 'react';
import { AppState } from 'react-native';

/** Calls `onTime(now)` four times a second while `isRunning`, and at once on return from the background. */
export function useWallClock(onTime, isRunning = true) {
  const latest = useRef(onTime);
  useEffect(() => {
    latest.current = onTime;
  });
  useEffect(() => {
    if (!isRunning) return undefined;
    const tell = () => latest.current(Date.now());
    tell();
    const timer = setInterval(tell, 250);
    const watcher = AppState.addEventListener('change', tell);
    return () => {
      clearInterval(timer);
      watcher.remove();
    };
  }, [isRunning]);
}
