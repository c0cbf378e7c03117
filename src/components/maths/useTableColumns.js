import { use } from 'react';
import { useWindowDimensions } from 'react-native';
import { typeSizes } from '../../styles/theme';
import { MathsSource } from './MathsSource';

const CELL_PADDING = 12;
const letterEms = (letter) => {
  if (/[ijltfrI’.,:;()\s]/.test(letter)) return 0.36;
  return /[mwMW%]/.test(letter) ? 0.95 : /[A-ZÉ]/.test(letter) ? 0.74 : 0.61;
};

/** For each column, the width below which a word would be cut, and the width at which nothing wraps. */
export function useTableColumns(rows) {
  const source = use(MathsSource);
  const em = typeSizes.small.fontSize * useWindowDimensions().fontScale;

  const measure = (spans) => {
    const words = [0];
    for (const { kind, value } of spans) {
      const pieces =
        kind === 'formula'
          ? source.formula(value).chunks.map(([, width]) => (width * 1.1 + 400) / 1000)
          : (kind === 'code' ? [value] : value.split(' ')).map((word) =>
              [...word].reduce((sum, letter) => sum + (kind === 'code' ? 0.62 : letterEms(letter)), 0),
            );
      words.push(words.pop() + pieces[0], ...pieces.slice(1));
    }
    return { least: Math.max(...words), ideal: words.reduce((sum, word) => sum + word + 0.3, 0) };
  };

  return rows[0].map((_, index) => {
    const cells = rows.map((cells) => measure(cells[index]));
    const widest = (key) => Math.ceil(Math.max(...cells.map((cell) => cell[key])) * em) + CELL_PADDING;
    return { least: Math.max(widest('least'), Math.min(widest('ideal') / 3, 8 * em)), ideal: widest('ideal') };
  });
}
