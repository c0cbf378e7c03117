export const palette = {
  teal: '#00796B',
  tealPale: '#E0F2F1',
  amber: '#FFC107',
  star: '#C77700',
  homePage: '#E0F7FA',
  page: '#F8F9FA',
  white: '#FFFFFF',
  ink: '#212529',
  muted: '#5B6B80',
  line: '#DEE2E6',
  outline: '#7C8794',
  right: '#2E7D32',
  wrong: '#C62839',
  veil: 'rgba(15, 23, 42, 0.6)',
};

/** Pairs of a pale ground and an ink that is readable on it. */
export const tints = {
  teal: { ground: palette.tealPale, ink: '#00695C', edge: '#80CBC4' },
  green: { ground: '#E8F5E9', ink: palette.right, edge: '#A5D6A7' },
  blue: { ground: '#E3F2FD', ink: '#1565C0', edge: '#90CAF9' },
  orange: { ground: '#FFF3E0', ink: '#B34700', edge: '#FFCC80' },
  purple: { ground: '#F3E5F5', ink: '#6A1B9A', edge: '#CE93D8' },
  red: { ground: '#FDECEE', ink: palette.wrong, edge: '#F1AEB5' },
  grey: { ground: '#F1F3F5', ink: '#495057', edge: palette.line },
};
