const COLORS = {
  ink: '#212529',
  teal: '#00796B',
  blue: '#1565C0',
  orange: '#C75300',
  purple: '#6A1B9A',
  red: '#C62828',
  green: '#2E7D32',
  amber: '#FFC107',
  grey: '#6C757D',
  white: '#FFFFFF',
  grid: '#C2CBD3',
};

// Brighter than the strokes, since a thin wash of a dark colour looks muddy.
const TINTS = {
  teal: '#00B39B',
  blue: '#2B8CFF',
  orange: '#FF8A1F',
  purple: '#A64DE0',
  red: '#FF4545',
  green: '#43B649',
};

/** The order in which series, slices and sets take their colours. */
export const SERIES = ['teal', 'orange', 'blue', 'purple', 'amber', 'red', 'green', 'grey'];

export function color(name) {
  if (/^#[0-9a-f]{6}$/i.test(name)) return name;
  if (!COLORS[name]) throw new Error(`unknown colour "${name}" (use ${Object.keys(COLORS).join(', ')})`);
  return COLORS[name];
}

export const tint = (name) => TINTS[name] ?? color(name);

/** Amber is too light to read, so its text is darkened. */
export const textColor = (name) => (name === 'amber' ? '#8A6500' : color(name));
