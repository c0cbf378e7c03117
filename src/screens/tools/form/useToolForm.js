import { useMemo, useState } from 'react';
import { exampleInput, findMode, readInput, solve } from '../../../domain/tools';
import { isUnfinished, startInput } from '../../../domain/tools/typing';
import { explain, prompt, statement } from '../../../domain/tools/wording';
import { useSettled } from './useSettled';

// MathJax waits for a gap between keys. An error waits longer: « 0 » may be on its way to « 0,5 ».
const TYPESET_DELAY = 120;
const ERROR_DELAY = 450;

/** The state of a tool. The answer belongs to the input it was calculated from, so any change removes it. */
export function useToolForm(toolId, preset) {
  const [input, setInput] = useState(() => startInput(findMode(toolId, preset.mode), preset));
  const [focused, setFocused] = useState(null);
  const [outcome, setOutcome] = useState(null);
  const [example, setExample] = useState(null);

  const read = useMemo(() => readInput(toolId, input), [toolId, input]);
  const typeset = useSettled(read, TYPESET_DELAY);
  const judged = useSettled(read, ERROR_DELAY);
  const { mode } = read;

  const isDue = ([name, { error }]) =>
    error !== 'empty' && judged.errors?.[name]?.error === error && !(name === focused && isUnfinished(input[name]));
  const errors = Object.fromEntries(Object.entries(read.errors ?? {}).filter(isDue));
  const showsExample = example?.input === input;

  return {
    mode,
    input,
    errors,
    focused,
    setFocused,
    showsExample,
    isValid: !read.errors,
    isBlank: mode.fields.every(({ name, kind }) => kind === 'unit' || !input[name]),
    problem: statement(toolId, typeset),
    prompt: prompt(toolId, { mode, readings: judged.readings }, errors),
    answer: outcome?.input === input ? outcome.answer : null,
    change: (changes) => setInput((now) => ({ ...now, ...changes })),
    chooseMode: (modeId) => modeId !== mode.id && setInput(startInput(findMode(toolId, modeId), input)),
    clear: () => setInput(startInput(mode, {})),
    calculate: () => setOutcome({ input, answer: explain(toolId, solve(toolId, input)) }),
    fillExample() {
      const index = showsExample ? example.index + 1 : 0;
      const filled = exampleInput(mode, index);
      setExample({ index, input: filled });
      setInput(filled);
    },
  };
}
