import * as v from 'valibot';
import { THEMES, TOOL_IDS } from '../../src/config/course.js';
import { fields, flag, number, slug, text } from './fields.js';
import { PARTS } from './parts/schema.js';
import { TEMPLATES } from './versions/schema.js';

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
  retired: v.optional(v.array(number), []),
};

export const FILE_SCHEMAS = {
  chapter: fields({
    title: text,
    theme: v.picklist(THEMES),
    order: v.pipe(number, v.integer(), v.minValue(1)),
    tools: v.optional(v.array(v.picklist(TOOL_IDS)), []),
    essentials: v.array(text),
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
      let: v.optional(v.array(text), []),
      parts: PARTS,
      solution: text,
    }),
  ),
  practice: fields({ calculator: flag, questions: v.array(fields(question)) }),
  test: fields({
    calculator: flag,
    questions: v.array(fields({ ...question, points: v.pipe(number, v.minValue(0.5), v.multipleOf(0.5)) })),
  }),
  'practice.versions': TEMPLATES,
  'test.versions': TEMPLATES,
};
