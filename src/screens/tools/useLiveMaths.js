import { useMemo } from 'react';
import { typesetLoader } from '../../content/typesetLoader';
import { withBreakPoints } from '../../domain/numbers/latex';
import { useLoaded } from '../../hooks/useLoaded';

const MOST_REMEMBERED = 400;
const remembered = new Map();

function sourceOf({ typeset, shapes }) {
  function formula(latex) {
    const drawn = remembered.get(latex) ?? typeset(withBreakPoints(latex));
    remembered.delete(latex);
    remembered.set(latex, drawn);
    if (remembered.size > MOST_REMEMBERED) remembered.delete(remembered.keys().next().value);
    return drawn;
  }
  return { formula, shapes };
}

/** A value for `MathsSource` that typesets on demand and remembers the latest formulas. Null until MathJax has loaded. */
export function useLiveMaths() {
  const engine = useLoaded(typesetLoader);
  return useMemo(() => (engine ? sourceOf(engine) : null), [engine]);
}
