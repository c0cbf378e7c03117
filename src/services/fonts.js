import { useFonts } from 'expo-font';
import { Platform } from 'react-native';

// By default a browser hides text for up to three seconds while its font loads.
const swapped = (uri) => ({ uri, display: 'swap' });

const FILES = {
  NunitoMedium: swapped(require('@expo-google-fonts/nunito/500Medium/Nunito_500Medium.ttf')),
  NunitoExtraBold: swapped(require('@expo-google-fonts/nunito/800ExtraBold/Nunito_800ExtraBold.ttf')),
};

/** Whether text may be drawn. A browser swaps the font in when it arrives; a phone would keep the wrong one. */
export function useFontsSettled() {
  const [isLoaded, error] = useFonts(FILES);
  return isLoaded || Boolean(error) || Platform.OS === 'web';
}
