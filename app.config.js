import { AndroidConfig, withAndroidStyles } from 'expo/config-plugins';

const MICROPHONE_NOTE = 'Cette application lit des sons, mais n’utilise jamais le micro et n’enregistre rien.';
const ID = 'app.mathlessonsquiz';

// Android 15 wraps text by its ink while React Native measures it by its advance, which can hide a box's last word.
const withTextWrappedAsMeasured = (config) =>
  withAndroidStyles(config, (styles) => ({
    ...styles,
    modResults: AndroidConfig.Styles.assignStylesValue(styles.modResults, {
      add: true,
      parent: AndroidConfig.Styles.getAppThemeGroup(),
      name: 'android:useBoundsForWidth',
      value: 'false',
      targetApi: '35',
    }),
  }));

export default {
  name: 'Maths avec Théo',
  slug: 'math-lessons-quiz',
  version: '1.0.0',
  orientation: 'portrait',
  userInterfaceStyle: 'light',
  icon: './assets/icon.png',
  updates: { enabled: false },
  ios: {
    bundleIdentifier: ID,
    supportsTablet: true,
    requireFullScreen: true,
    infoPlist: { CFBundleDevelopmentRegion: 'fr', CFBundleLocalizations: ['fr', 'en'] },
  },
  android: {
    package: ID,
    allowBackup: false,
    adaptiveIcon: { foregroundImage: './assets/adaptive-icon.png', backgroundColor: '#E0F7FA' },
    blockedPermissions: ['RECORD_AUDIO', 'SYSTEM_ALERT_WINDOW', 'READ_EXTERNAL_STORAGE', 'WRITE_EXTERNAL_STORAGE'].map(
      (name) => `android.permission.${name}`,
    ),
  },
  web: { lang: 'fr', favicon: './assets/robot/greeting.png', themeColor: '#00796B', output: 'single' },
  plugins: [
    withTextWrappedAsMeasured,
    // Apple refuses an app that links expo-av without this sentence, although the app never asks.
    ['expo-av', { microphonePermission: MICROPHONE_NOTE }],
    ['expo-splash-screen', { image: './assets/splash.png', imageWidth: 240, backgroundColor: '#E0F7FA' }],
  ],
};
