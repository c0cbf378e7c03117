import * as v from 'valibot';
import { THEMES, TOOL_IDS } from '../../src/config/course.js';

// YAML is read with every scalar as text, so that « 1,5 » or « Non » stays what the author typed.
const text = v.pipe(v.string('must be text: write it as a | block'), v.trim(), v.nonEmpty('is empty'));
const slug = v.pipe(v.string(), v.regex(/^[a-z0-9]+(-[a-z0-9]+)*$/, 'must be lower-case letters, digits and hyphens'));
const number = v.pipe(v.string(), v.decimal('must be a number, with a decimal point'), v.transform(Number));
const flag = v.optional(
  v.pipe(
    v.picklist(['true', 'false']),
    v.transform((word) => word === 'true'),
  ),
  'false',
);
const fields = (entries) =>
  v.strictObject(entries, ({ expected, received }) => {
    if (expected === 'never') return 'is not a known field';
    return received === 'undefined' ? 'is missing' : `must be a map of fields, not ${received}`;
  });

const question = {
  id: slug,
  section: slug,
  prompt: text,
  figure: v.optional(text),
  right: text,
  wrong: v.pipe(v.array(fields({ choice: text, mistake: text })), v.length(3, 'must hold three choices')),
  explanation: text,
  check: v.optional(v.unknown()),
  unchecked: v.optional(text),
};

export const FILE_SCHEMAS = {
  chapter: fields({
    title: text,
    theme: v.picklist(THEMES),
    order: v.pipe(number, v.integer(), v.minValue(1)),
    tools: v.optional(v.array(v.picklist(TOOL_IDS)), []),
    essentials: v.optional(v.array(text), []),
  }),
  lesson: v.array(
    fields({
      id: slug,
      kind: v.picklist(['definition', 'method', 'example', 'diagram']),
      title: text,
      body: text,
      figure: v.optional(text),
      steps: v.optional(v.array(text), []),
      mood: v.optional(v.picklist(['explaining', 'thinking', 'warning']), 'explaining'),
      tutor: text,
      keywords: v.optional(v.array(text), []),
    }),
  ),
  exercises: v.array(
    fields({
      id: slug,
      stars: v.pipe(v.picklist(['1', '2', '3']), v.transform(Number)),
      calculator: flag,
      statement: text,
      figure: v.optional(text),
      hint: text,
      answer: text,
      solution: text,
    }),
  ),
  practice: fields({ calculator: flag, questions: v.array(fields(question)) }),
  test: fields({
    calculator: flag,
    questions: v.array(fields({ ...question, points: v.pipe(number, v.minValue(0.5), v.multipleOf(0.5)) })),
  }),
};
