import { useEffect, useState } from 'react';

/** True for the first `ms` of something that appears unasked, under a finger that was aiming at what stood there. */
export function useJustShown(ms) {
  const [isNew, setNew] = useState(ms > 0);
  useEffect(() => {
    const timer = setTimeout(() => setNew(false), ms);
    return () => clearTimeout(timer);
  }, [ms]);
  return isNew;
}
