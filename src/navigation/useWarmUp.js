import { useEffect, useMemo, useState } from 'react';
import { skiaLoader } from '../components/robot/skiaLoader';
import { useIsOnline } from '../context/NetworkContext';
import { useProgressActions } from '../context/ProgressContext';
import { useReducedMotion } from '../hooks/useReducedMotion';
import { innerLoader } from '../screens/innerLoader';
import { painted } from '../services/frames';

/**
 * Once the first screen is drawn, loads the rest in the order it will be wanted, and goes on when the network is back.
 * Returns `skia`, the value of `SkiaContext`, and at the end `OfflineKeeper`.
 */
export function useWarmUp(isDrawn) {
  const progress = useProgressActions();
  const [skia, setSkia] = useState(null);
  const [isWarm, setWarm] = useState(false);
  const isOnline = useIsOnline();
  const isStill = useReducedMotion();

  useEffect(() => {
    if (!isDrawn || isWarm) return;
    painted()
      .then(() => Promise.all([innerLoader.load(), progress.openAll()]))
      .then(painted)
      .then(skiaLoader.load)
      .then((SkiaPicture) => setSkia(SkiaPicture && { SkiaPicture }))
      .then(() => setWarm(true))
      .catch((error) => console.warn('The app could not load ahead:', error));
  }, [isDrawn, isWarm, isOnline, progress]);

  return {
    skia: useMemo(() => skia && { ...skia, isStill }, [skia, isStill]),
    OfflineKeeper: isWarm && innerLoader.value.OfflineKeeper,
  };
}
