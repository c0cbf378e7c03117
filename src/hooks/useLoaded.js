import { useEffect, useState } from 'react';

export class NotLoaded extends Error {}

/**
 * A loader's value, or undefined while it loads. A failure goes to the nearest error boundary, unless the value
 * `isOptional`. Unlike Suspense, this shows no placeholder for a value that is already there, and holds none back for
 * React's 300 ms.
 */
export function useLoaded(loader, { isOptional } = {}) {
  const [outcome, setOutcome] = useState(null);
  const value = loader?.value;
  useEffect(() => {
    if (!loader || value !== undefined) return;
    loader.load().then(
      () => setOutcome({ loader }),
      (error) => setOutcome({ loader, error }),
    );
  }, [loader, value]);
  if (outcome?.error && outcome.loader === loader && !isOptional)
    throw new NotLoaded('A file of the app did not load', { cause: outcome.error });
  return value;
}
