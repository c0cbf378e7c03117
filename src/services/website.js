import { Linking, Platform, TurboModuleRegistry } from 'react-native';

// A phone release cannot be built without the address: see metro.config.cjs.
function siteAddress() {
  if (process.env.EXPO_PUBLIC_SITE_URL) return process.env.EXPO_PUBLIC_SITE_URL.replace(/\/+$/, '');
  if (Platform.OS === 'web') return window.location.origin;
  return new URL(TurboModuleRegistry.get('SourceCode').getConstants().scriptURL).origin;
}

export const openSitePage = async (path) => Linking.openURL(siteAddress() + path);
