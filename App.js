import { StatusBar } from 'expo-status-bar';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { NetworkProvider } from './src/context/NetworkContext';
import { ProgressProvider } from './src/context/ProgressContext';
import { ToastProvider } from './src/context/ToastContext';
import { RootStack } from './src/navigation/RootStack';

/** Tests pass stand-ins for `storage` and `watchNetwork`. */
export function App({ storage, watchNetwork }) {
  return (
    <SafeAreaProvider initialMetrics={initialWindowMetrics}>
      <StatusBar style="dark" />
      <ToastProvider>
        <NetworkProvider watch={watchNetwork}>
          <ProgressProvider storage={storage}>
            <RootStack />
          </ProgressProvider>
        </NetworkProvider>
      </ToastProvider>
    </SafeAreaProvider>
  );
}
