import { startTransition, useEffect, useState } from 'react';

/** Counts from `first` up to `total` in the background, so that a long page shows at once and mounts item by item. */
export function useGradualCount(total, first = 1) {
  const [count, setCount] = useState(first);
  useEffect(() => {
    if (count >= total) return undefined;
    const frame = requestAnimationFrame(() => startTransition(() => setCount(count + 1)));
    return () => cancelAnimationFrame(frame);
  }, [count, total]);
  return Math.min(count, total);
}
