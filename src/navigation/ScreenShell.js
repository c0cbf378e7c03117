import { useIsFocused } from '@react-navigation/native';
import { use } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { SkiaContext } from '../components/robot/SkiaLayer';
import { CrashScreen } from '../screens/CrashScreen';

/** Around every screen: a way home if it throws, and a live robot only while it is in front. */
export function ScreenShell({ children }) {
  const skia = use(SkiaContext);
  const isFocused = useIsFocused();
  return (
    <SkiaContext value={isFocused ? skia : null}>
      <ErrorBoundary FallbackComponent={CrashScreen}>{children}</ErrorBoundary>
    </SkiaContext>
  );
}
