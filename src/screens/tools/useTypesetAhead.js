import { use, useEffect } from 'react';
import { MathsSource } from '../../components/maths/MathsSource';
import { parseMarkup, spansOf } from '../../domain/text/markup';
import { exampleInput, solve, solveRead } from '../../domain/tools';
import { explain } from '../../domain/tools/wording';
import { lineMarkup } from '../../domain/tools/wording/phrases';

const PAUSE_IN_TYPING = 250;
// A written problem changes its formulas at every key, and the next key would wait for them.
const PAUSE_IN_WRITING = 900;
const BETWEEN_FORMULAS = 20;
const FIRST_STEPS = 2;

function openingFormulas(toolId, read) {
  const solution = read.errors ? solve(toolId, exampleInput(read.mode, 0)) : solveRead(read);
  const { results, idea, steps } = explain(toolId, solution);
  const opening = steps
    .slice(0, FIRST_STEPS)
    .flatMap(({ text, lines }) => [text, ...lines.slice(0, 3).map(lineMarkup)]);
  const markup = [...results.map(({ text = '' }) => text), idea, ...opening].join('\n');
  return spansOf(parseMarkup(markup)).flatMap(({ kind, value }) => (kind === 'formula' ? value : []));
}

/**
 * In a pause of the typing, typesets what Calculate would show first, one formula at a time, and stops at the next key.
 * Until the input is complete it works on the example, since MathJax's first formulas are by far its slowest.
 */
export function useTypesetAhead(toolId, read) {
  const maths = use(MathsSource);
  useEffect(() => {
    if (!maths) return undefined;
    let timer;
    const typesetNext = ([latex, ...rest]) => {
      if (!latex) return;
      maths.formula(latex);
      timer = setTimeout(() => typesetNext(rest), BETWEEN_FORMULAS);
    };
    timer = setTimeout(
      () => typesetNext(openingFormulas(toolId, read)),
      read.mode.id === 'written' ? PAUSE_IN_WRITING : PAUSE_IN_TYPING,
    );
    return () => clearTimeout(timer);
  }, [maths, toolId, read]);
}
