import { useEffect } from 'react';
import { AppState } from 'react-native';
import useLatestCallback from 'use-latest-callback';

/** Calls `onTime(now)` four times a second, and at once on return from the background. */
export function useWallClock(onTime) {
  const tell = useLatestCallback(() => onTime(Date.now()));
  useEffect(() => {
    tell();
    const timer = setInterval(tell, 250);
    const watcher = AppState.addEventListener('change', tell);
    return () => {
      clearInterval(timer);
      watcher.remove();
    };
  }, [tell]);
}
