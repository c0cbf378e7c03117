import { createContext, use } from 'react';
import { ErrorBoundary } from 'react-error-boundary';

/** `{ SkiaPicture, isStill }` once Skia has loaded, and for the screen in front only. */
export const SkiaContext = createContext(null);

/** `children(skia)` where Skia is `wanted` and works, else the `still`. */
export function SkiaLayer({ wanted, still = null, children }) {
  const skia = wanted ? use(SkiaContext) : null;
  return skia ? <ErrorBoundary fallback={still}>{children(skia)}</ErrorBoundary> : still;
}
