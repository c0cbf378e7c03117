// The `parts` of an exercise, as authors write them. See docs/exercises.md.
import * as v from 'valibot';
import { fieldOf } from '../../../src/domain/answers/field.js';
import { FORMS } from '../../../src/domain/answers/forms.js';
import { FAMILIES } from '../../../src/domain/answers/tuples.js';
import { fields, number, slug, text } from '../fields.js';
import { shortAnswer } from './shortAnswer.js';

const WAYS = ['expected', 'right', 'order', 'criteria'];

const texts = v.pipe(
  v.union([text, v.array(text)], 'must be a text or a list of texts: quote one that holds ": "'),
  v.transform((value) => [value].flat()),
);

const part = v.pipe(
  fields({
    section: v.optional(slug),
    ask: v.optional(text),
    expected: v.optional(v.pipe(v.string('must be in quotes when it begins with [ or {'), v.trim())),
    form: v.optional(v.picklist([...Object.keys(FORMS), ...Object.keys(FAMILIES), 'primitive'])),
    unit: v.optional(text),
    round: v.optional(v.pipe(number, v.integer())),
    within: v.optional(number),
    also: v.optional(texts),
    keys: v.optional(text),
    right: v.optional(v.union([text, v.array(text)], 'must be a text or a list of texts: quote one that holds ": "')),
    order: v.optional(v.pipe(v.array(text), v.minLength(3))),
    criteria: v.optional(texts),
    wrong: v.optional(v.record(v.string(), v.pipe(v.string('must be text: quote it'), v.trim())), {}),
    nudge: text,
    check: v.optional(v.unknown()),
    unchecked: v.optional(text),
  }),
  v.check((written) => WAYS.filter((way) => way in written).length === 1, `needs exactly one of ${WAYS.join(', ')}`),
  v.rawTransform(({ dataset: { value }, addIssue, NEVER }) => {
    const { expected: answer, form, unit, round, within, also, wrong, ...rest } = value;
    const typical = Object.entries(wrong).map(([each, mistake]) => ({ answer: each, mistake }));
    if (answer === undefined) return { ...rest, typical, answer: shortAnswer(rest) };
    const expected = { answer, form, unit, round, within, also, typical };
    try {
      for (const each of [...(also ?? []), ...Object.keys(wrong)]) fieldOf(expected, each);
      return { ...rest, typical, expected, answer: shortAnswer({ expected }) };
    } catch ({ message }) {
      addIssue({ message });
      return NEVER;
    }
  }),
);

const id = v.pipe(v.string(), v.regex(/^([a-h]\d?|q\d)$/, 'is not a part id: a, b, c1, c2, or q1, q2 with no letter'));

/** Gives a list. Each part gains its `id`, the `letter` of its question, its short `answer` and its `typical` mistakes. */
export const PARTS = v.pipe(
  v.record(id, part),
  v.minEntries(1),
  v.transform((byId) =>
    Object.entries(byId).map(([key, each], index, all) => ({
      ...each,
      id: key,
      letter: key[0] === 'q' ? undefined : key[0],
      section: all.slice(0, index + 1).findLast(([, { section }]) => section)?.[1].section,
    })),
  ),
);
