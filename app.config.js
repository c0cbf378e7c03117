const MICROPHONE_NOTE = 'Cette application lit des sons, mais n’utilise jamais le micro et n’enregistre rien.';
const ID = 'app.mathlessonsquiz';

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
    // Apple refuses an app that links expo-av without this sentence, although the app never asks.
    ['expo-av', { microphonePermission: MICROPHONE_NOTE }],
    ['expo-splash-screen', { image: './assets/splash.png', imageWidth: 240, backgroundColor: '#E0F7FA' }],
  ],
};
