import { useMemo } from 'react';
import { typesetLoader } from '../content/typesetLoader';
import { createRecent } from '../domain/recent';
import { useLoaded } from './useLoaded';

const recent = createRecent(400);

const sourceOf = ({ typeset, shapes }) => ({ shapes, formula: (latex) => recent(latex, () => typeset(latex)) });

/** A value for `MathsSource` that typesets on demand and remembers the latest formulas. Null until MathJax has loaded. */
export function useLiveMaths() {
  const engine = useLoaded(typesetLoader);
  return useMemo(() => (engine ? sourceOf(engine) : null), [engine]);
}
