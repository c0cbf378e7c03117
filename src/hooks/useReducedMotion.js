import { useEffect, useState } from 'react';
import { AccessibilityInfo } from 'react-native';

/** True until the device has said otherwise. */
export function useReducedMotion() {
  const [isReduced, setReduced] = useState(true);
  useEffect(() => {
    AccessibilityInfo.isReduceMotionEnabled().then(setReduced);
    const watcher = AccessibilityInfo.addEventListener('reduceMotionChanged', setReduced);
    return () => watcher?.remove();
  }, []);
  return isReduced;
}
