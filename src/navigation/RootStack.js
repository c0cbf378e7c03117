import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createStackNavigator } from '@react-navigation/stack';
import { Platform } from 'react-native';
import { SkiaContext } from '../components/robot/SkiaLayer';
import { useProgress } from '../context/ProgressContext';
import { HomeScreen } from '../screens/home/HomeScreen';
import { useFontsSettled } from '../services/fonts';
import { palette } from '../styles/theme';
import { InnerScreen } from './InnerScreen';
import { linking } from './linking';
import { ScreenShell } from './ScreenShell';
import { useWarmUp } from './useWarmUp';

const Stack = createStackNavigator();
const THEME = { ...DefaultTheme, colors: { ...DefaultTheme.colors, background: palette.page } };
const OPTIONS = { headerShown: false, cardStyle: { flex: 1 } };
const PAGE_TITLE = { enabled: false };

const shell = ({ children }) => <ScreenShell>{children}</ScreenShell>;

export function RootStack() {
  const hasFonts = useFontsSettled();
  const isReady = useProgress((state) => state.isHomeOpen) && hasFonts;
  const { skia, OfflineKeeper } = useWarmUp(isReady);
  if (!isReady) return null;

  return (
    <SkiaContext value={skia}>
      <NavigationContainer
        theme={THEME}
        linking={Platform.OS === 'web' ? linking : undefined}
        documentTitle={PAGE_TITLE}
      >
        <Stack.Navigator screenOptions={OPTIONS} screenLayout={shell}>
          {Object.keys(linking.config.screens).map((name) => (
            <Stack.Screen key={name} name={name} component={name === 'Home' ? HomeScreen : InnerScreen} />
          ))}
        </Stack.Navigator>
        {OfflineKeeper && <OfflineKeeper />}
      </NavigationContainer>
    </SkiaContext>
  );
}
