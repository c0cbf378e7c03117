import { useMemo, useState } from 'react';
import useLatestCallback from 'use-latest-callback';
import { useSetting } from '../../../context/ProgressContext';
import { exampleInput, findMode, readInput, solveRead } from '../../../domain/tools';
import { DEFAULT_POINTS, nameSides } from '../../../domain/tools/solvers/pythagoras';
import { changeInput, isUnfinished, startInput } from '../../../domain/tools/typing';
import { explain, prompt, statement } from '../../../domain/tools/wording';
import { fieldLabel } from '../../../strings/tools/messages';
import { useSettled } from './useSettled';

// MathJax waits for a gap between keys. An error waits longer: « 0 » may be on its way to « 0,5 ».
const TYPESET_DELAY = 120;
const ERROR_DELAY = 450;

/** The state of a tool. The answer belongs to the input it was calculated from, so any change removes it. */
export function useToolForm(toolId, preset) {
  const [input, setInput] = useState(() => startInput(findMode(toolId, preset.mode, preset), preset));
  const [gradeCode] = useSetting('preferredGrade');
  const [focused, setFocused] = useState(null);
  const [outcome, setOutcome] = useState(null);
  const [example, setExample] = useState(null);

  const read = useMemo(() => readInput(toolId, input), [toolId, input]);
  const typeset = useSettled(read, TYPESET_DELAY);
  const judged = useSettled(read, ERROR_DELAY);
  const { mode } = read;
  const problem = useMemo(() => statement(toolId, typeset), [toolId, typeset]);
  const chooseMode = useLatestCallback(
    (modeId) => modeId !== mode.id && setInput(startInput(findMode(toolId, modeId), input)),
  );

  const refusals = Object.entries(read.errors ?? {});
  const isPending = ([name, refusal]) =>
    refusal.error === 'empty' ||
    (name === focused && (refusal.isUnfinished ?? (!refusal.offers && isUnfinished(input[name]))));
  const isDue = ([name, refusal]) => !isPending([name, refusal]) && judged.errors?.[name]?.error === refusal.error;
  const errors = Object.fromEntries(refusals.filter(isDue));
  const { points = DEFAULT_POINTS, corner } = read.values;
  const sides = nameSides({ points, corner });
  const showsExample = example?.input === input;

  return {
    mode,
    input,
    read,
    errors,
    gradeCode,
    points,
    fields: mode.fields.map((field) => ({ ...field, label: fieldLabel(toolId, mode.id, field.name, sides) })),
    pending: Object.fromEntries(refusals.filter(isPending)),
    setFocused,
    showsExample,
    isValid: !read.errors,
    isBlank: mode.fields.every(({ name, choices }) => choices || !input[name]),
    problem,
    prompt: prompt(toolId, { mode, readings: judged.readings }, errors),
    answer: outcome?.input === input ? outcome.answer : null,
    change: (changes) => setInput((now) => changeInput(mode, now, changes)),
    chooseMode,
    clear: () => setInput(startInput(mode, {})),
    calculate: () => setOutcome({ input, answer: explain(toolId, solveRead(read), gradeCode) }),
    fillExample() {
      const index = showsExample ? example.index + 1 : 0;
      const filled = exampleInput(mode, index);
      setExample({ index, input: filled });
      setInput(filled);
    },
  };
}
