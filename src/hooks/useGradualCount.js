import { startTransition, useEffect, useState } from 'react';
import { afterPaint } from '../services/frames';

/** Counts from `first` up to `total` in the background, so that a long page shows at once and mounts item by item. */
export function useGradualCount(total, first = 1) {
  const [count, setCount] = useState(first);
  useEffect(
    () => (count < total ? afterPaint(() => startTransition(() => setCount(count + 1))) : undefined),
    [count, total],
  );
  return Math.min(count, total);
}
