import { useIsFocused } from '@react-navigation/native';
import { use } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { SkiaContext } from '../components/robot/SkiaLayer';
import { NotLoaded } from '../hooks/useLoaded';
import { CrashScreen } from '../screens/CrashScreen';
import { NotLoadedScreen } from '../screens/NotLoadedScreen';

const drawFailure = ({ error, resetErrorBoundary }) =>
  error instanceof NotLoaded ? <NotLoadedScreen onRetry={resetErrorBoundary} /> : <CrashScreen />;

/** Around every screen: a way home if it throws, and a live robot only while it is in front. */
export function ScreenShell({ children }) {
  const skia = use(SkiaContext);
  const isFocused = useIsFocused();
  return (
    <SkiaContext value={isFocused ? skia : null}>
      <ErrorBoundary fallbackRender={drawFailure}>{children}</ErrorBoundary>
    </SkiaContext>
  );
}
