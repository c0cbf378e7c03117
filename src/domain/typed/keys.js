/** A key is the text on it, or one of `erase`, `back`, `forward` and `submit`. */

const DIGIT_ROWS = [[...'789'], [...'456'], [...'123'], ['0', ',', 'erase']];
const WIDEST_ROW = 6;
const BESIDE_DIGITS = 11;
const ARROWS = ['back', 'forward'];
const WRITTEN = {
  '×10ⁿ': '×10^',
  ';': ' ; ',
  ln: 'ln(',
  cos: 'cos(',
  sin: 'sin(',
  tan: 'tan(',
  min: ' min ',
  ou: ' ou ',
};

/** What a key writes. */
export const textOfKey = (key) => WRITTEN[key] ?? key;

/** The text and the caret after a key, the selection being `{ start, end }`. A word that one key wrote is erased whole. */
export function applyKey(text, { start, end }, key) {
  if (key === 'back') return { text, caret: start < end ? start : Math.max(start - 1, 0) };
  if (key === 'forward') return { text, caret: start < end ? end : Math.min(end + 1, text.length) };
  let before = text.slice(0, start);
  if (key !== 'erase') before += textOfKey(key);
  else if (start === end) {
    const last = Object.values(WRITTEN).find((word) => before.endsWith(word)) ?? [...before].at(-1) ?? '';
    before = before.slice(0, start - last.length);
  }
  return { text: before + text.slice(end), caret: before.length };
}

/**
 * Lays out the digits and `signs` in as few rows as a narrow phone allows: `{ above, digits, beside }`, each a list of
 * rows. The first signs go beside the digits, the rest above. The arrows come when they cost no row.
 */
export function layOutKeys(signs) {
  const rowsAbove = Math.ceil(Math.max(signs.length - BESIDE_DIGITS, 0) / WIDEST_ROW);
  const columns = Math.min(Math.ceil(signs.length / 3), 3);
  const hasArrows = columns === 3 && signs.length + ARROWS.length <= BESIDE_DIGITS + rowsAbove * WIDEST_ROW;
  const near = signs.slice(0, BESIDE_DIGITS - (hasArrows ? ARROWS.length : 0));
  const far = signs.slice(near.length);
  const cut = (keys, rows, width) =>
    Array.from({ length: rows }, (_, row) => keys.slice(row * width, (row + 1) * width));
  return {
    above: cut(far, rowsAbove, Math.ceil(far.length / rowsAbove)),
    digits: DIGIT_ROWS,
    beside: [...cut(near, 3, columns), [...(hasArrows ? ARROWS : near.slice(9)), 'submit']].filter((row) => row.length),
  };
}
