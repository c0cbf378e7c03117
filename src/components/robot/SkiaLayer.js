import { createContext, use } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { useGradualCount } from '../../hooks/useGradualCount';

/** `{ SkiaPicture, isStill }` once Skia has loaded, and for the screen in front only. */
export const SkiaContext = createContext(null);

/** `children(skia)` where Skia is `wanted` and works, else the `still`. Text never waits for Skia, so `waiting` holds its place for a frame. */
export function SkiaLayer({ wanted, still = null, waiting = still, children }) {
  const skia = wanted ? use(SkiaContext) : null;
  const isItsTurn = useGradualCount(skia ? 1 : 0, 0) === 1;
  if (isItsTurn) return <ErrorBoundary fallback={still}>{children(skia)}</ErrorBoundary>;
  return skia && !skia.isStill ? waiting : still;
}
