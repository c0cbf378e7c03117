const standIn = (file) => ({ type: 'sourceFile', filePath: require.resolve(`./${file}`) });
const EMPTY = { type: 'empty' };

const files = (folder, names, replacement = EMPTY) =>
  names.split(' ').map((name) => [new RegExp(`${folder}.*\\b${name}\\.js$`), replacement]);

const ELEMENTS = '@react-navigation.elements.lib.module';
const STACK = '@react-navigation.stack.lib.module';

// What would slow the start of the web app and serve nothing there, as `[path, replacement]`. It animates without the
// first two libraries, draws its own headers and animates no list. A test checks that each pattern still matches.
exports.LEFT_OUT_ON_WEB = [
  [/node_modules.react-native-reanimated\b/, standIn('leftOut.cjs')],
  [/node_modules.react-native-screens\b/, standIn('leftOut.cjs')],
  ...files('react-native-web.dist', 'AnimatedFlatList AnimatedSectionList'),
  ...files(ELEMENTS, 'Badge Button Label MissingIcon PlatformPressable Screen Text'),
  ...files(ELEMENTS, 'Header HeaderBackButton HeaderBackground HeaderButton HeaderTitle'),
  ...files(STACK, 'Header HeaderSegment'),
  ...files(STACK, 'getShadowStyle', standIn('noShadow.js')),
  // Optional for the navigator, and it imports the whole of react-native-web.
  ...files(STACK, 'InteractionManager'),
];
