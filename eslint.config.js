import js from '@eslint/js';
import react from 'eslint-plugin-react';
import hooks from 'eslint-plugin-react-hooks';
import globals from 'globals';
import { constantExports } from './scripts/constantExports.js';

// Each device library has one file of services/. Skia draws, so its one file sits with the robot.
const DEVICE_LIBRARIES = {
  '@react-native-async-storage/async-storage': 'src/services/deviceStore.js',
  '@react-native-community/netinfo': 'src/services/network.js',
  'expo-av': 'src/services/audio.js',
  'expo-font': 'src/services/fonts.js',
  'expo-haptics': 'src/services/haptics.js',
  'expo-localization': 'src/services/language.js',
  '@shopify/react-native-skia': 'src/components/robot/SkiaPicture*.js',
};

// From the top layer down. A layer may not import one above it.
const LAYERS = [
  ['navigation'],
  ['screens'],
  ['components', 'hooks', 'context'],
  ['strings', 'styles'],
  ['services', 'content'],
  ['domain'],
];

function importRule(folder, allowedLibrary) {
  const above = LAYERS.slice(
    0,
    LAYERS.findIndex((layer) => layer.includes(folder)),
  ).flat();
  const patterns = Object.entries(DEVICE_LIBRARIES)
    .filter(([library]) => library !== allowedLibrary)
    .map(([library, file]) => ({ group: [library, `${library}/*`], message: `Only ${file} imports it.` }));
  if (above.length)
    patterns.push({ regex: `^(\\.\\./)+(${above.join('|')})(/|$)`, message: 'Imports run one way, downwards.' });
  if (folder === 'domain')
    patterns.push({ regex: '^(react|expo|@react|@expo)', message: 'domain/ knows neither React nor the device.' });
  else patterns.push({ regex: 'maths/typeset(\\.js)?$', message: 'MathJax is heavy: reach it through typesetLoader.' });
  return { 'no-restricted-imports': ['error', { patterns }] };
}

export default [
  { ignores: ['dist', 'public', '.cache', '.expo', 'test-results', 'src/content/generated', '**/node_modules'] },
  js.configs.recommended,
  {
    rules: {
      eqeqeq: 'error',
      'prefer-const': 'error',
      'no-irregular-whitespace': ['error', { skipTemplates: true, skipRegExps: true }],
    },
  },
  { files: ['*.config.{js,cjs}', 'bin/**', 'scripts/**', 'tests/**'], languageOptions: { globals: globals.node } },
  { files: ['tests/browser/**', 'scripts/bench/**'], languageOptions: { globals: globals.browser } },
  { files: ['tests/screens/**'], languageOptions: { globals: globals.jest } },
  { files: ['src/**/*.web.js', 'src/services/website.js'], languageOptions: { globals: globals.browser } },
  {
    files: ['App.js', 'src/**', 'tests/screens/**'],
    plugins: { react, 'react-hooks': hooks, own: { rules: { 'constant-exports': constantExports } } },
    languageOptions: {
      parserOptions: { ecmaFeatures: { jsx: true } },
      globals: {
        ...globals['shared-node-browser'],
        __DEV__: false,
        process: false,
        require: false,
        requestAnimationFrame: false,
        cancelAnimationFrame: false,
      },
    },
    rules: {
      'own/constant-exports': 'error',
      'react/jsx-uses-vars': 'error',
      'react/jsx-no-undef': 'error',
      'react/jsx-key': 'error',
      'react-hooks/rules-of-hooks': 'error',
      'react-hooks/exhaustive-deps': 'error',
      'no-console': ['error', { allow: ['warn', 'error'] }],
    },
  },
  ...LAYERS.flat().map((folder) => ({ files: [`src/${folder}/**`], rules: importRule(folder) })),
  ...Object.entries(DEVICE_LIBRARIES).map(([library, file]) => ({
    files: [file],
    rules: importRule(file.split('/')[1], library),
  })),
  {
    files: ['src/domain/**'],
    rules: {
      'no-restricted-properties': [
        'error',
        { object: 'Date', property: 'now', message: 'Take the clock as an argument.' },
        { object: 'Math', property: 'random', message: 'Take the random source as an argument.' },
      ],
    },
  },
  {
    files: ['src/screens/**'],
    rules: {
      'no-restricted-syntax': [
        'error',
        { selector: 'Literal[value=/^#[0-9a-fA-F]{3,8}$/]', message: 'Take colours from the theme.' },
      ],
    },
  },
];
