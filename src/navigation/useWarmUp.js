import { useEffect, useMemo, useState } from 'react';
import { skiaLoader } from '../components/robot/skiaLoader';
import { useProgressActions } from '../context/ProgressContext';
import { useReducedMotion } from '../hooks/useReducedMotion';
import { innerLoader } from '../screens/innerLoader';
import { painted } from '../services/frames';
import { keepForOffline } from '../services/offline';

/** Once the first screen is drawn, loads the rest in the order it will be wanted. Returns the value of `SkiaContext`. */
export function useWarmUp(isDrawn) {
  const progress = useProgressActions();
  const [skia, setSkia] = useState(null);
  const isStill = useReducedMotion();

  useEffect(() => {
    if (!isDrawn) return;
    painted()
      .then(() => Promise.all([innerLoader.load(), progress.openAll()]))
      .then(painted)
      .then(skiaLoader.load)
      .then((SkiaPicture) => setSkia(SkiaPicture && { SkiaPicture }))
      .then(keepForOffline)
      .catch((error) => console.warn('The app could not load ahead:', error));
  }, [isDrawn, progress]);

  return useMemo(() => skia && { ...skia, isStill }, [skia, isStill]);
}
