import { Platform } from 'react-native';
import { OWN_TEXT_SCALE } from './textScale';

export { palette, tints } from './palette.js';

const family = (name) => (Platform.OS === 'web' ? `${name}, system-ui, sans-serif` : name);

export const faces = {
  regular: family('NunitoMedium'),
  bold: family('NunitoExtraBold'),
  code: Platform.select({ ios: 'Menlo', android: 'monospace', default: 'ui-monospace, Menlo, Consolas, monospace' }),
};

const size = (fontSize, lineHeight) => ({
  fontSize: fontSize * OWN_TEXT_SCALE,
  lineHeight: lineHeight * OWN_TEXT_SCALE,
});

export const typeSizes = {
  display: size(32, 42),
  title: size(24, 32),
  heading: size(20, 27),
  bar: size(18, 24),
  prose: size(17, 26),
  body: size(16, 22),
  small: size(14, 20),
  tiny: size(12, 16),
};

export const radius = { control: 8, panel: 12, home: 15, pill: 999 };
export const TARGET = 44;
export const GUTTER = 12;

export const softShadow = { boxShadow: '0 2px 6px rgba(15, 23, 42, 0.09)' };
export const column = { width: '100%', maxWidth: 640, alignSelf: 'center' };
export const row = { flexDirection: 'row', alignItems: 'center', gap: 8 };
export const wrappingRow = { ...row, flexWrap: 'wrap' };
