import { useFonts } from 'expo-font';
import { Platform } from 'react-native';

const FILES = {
  NunitoMedium: require('@expo-google-fonts/nunito/500Medium/Nunito_500Medium.ttf'),
  NunitoExtraBold: require('@expo-google-fonts/nunito/800ExtraBold/Nunito_800ExtraBold.ttf'),
};

/** Whether text may be drawn. A browser swaps the font in when it arrives; a phone would keep the wrong one. */
export function useFontsSettled() {
  const [isLoaded, error] = useFonts(FILES);
  return isLoaded || Boolean(error) || Platform.OS === 'web';
}
