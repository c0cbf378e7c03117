import * as v from 'valibot';
import { fields, slug, text } from '../fields.js';
import { clean } from './writing.js';

const NUMBER = String.raw`-?\d+(?:\.\d+)?`;
const RANGE = new RegExp(String.raw`^(${NUMBER}) ?\.\. ?(${NUMBER})(?: by (${NUMBER}))?$`);

const typed = (value) => {
  if (Array.isArray(value)) return value.map(typed);
  return new RegExp(`^${NUMBER}$`).test(value) ? Number(value) : value.replace(/\n$/, '');
};

function numbersOf(range) {
  const [from, to, step = 1] = RANGE.exec(range).slice(1).filter(Boolean).map(Number);
  const count = Math.floor(clean((to - from) / step)) + 1;
  return Array.from({ length: count }, (_, rank) => clean(from + rank * step)).filter((n) => n !== 0 || from === 0);
}

const oneOrMore = (schema) =>
  v.pipe(
    v.unknown(),
    v.transform((value) => [value].flat()),
    v.array(schema),
  );

const name = v.pipe(v.string(), v.regex(/^[a-zA-Z]\w*$/, 'is not a name: quote a text that holds a comma'));
const datum = v.lazy((value) => (Array.isArray(value) ? v.array(datum) : v.string('must be a number, text or list')));
const value = v.pipe(datum, v.transform(typed));
const range = v.pipe(
  text,
  v.regex(RANGE, 'must be a list, or a range such as 2..9 or 1..4 by 0.5'),
  v.transform(numbersOf),
);
const pool = v.lazy((input) => (Array.isArray(input) ? value : range));

const template = fields({
  cases: v.optional(v.array(v.record(name, value)), [{}]),
  draw: v.optional(v.record(name, pool), {}),
  let: v.optional(v.record(name, text), {}),
  where: v.optional(oneOrMore(text), []),
  prompt: v.optional(text),
  figure: v.optional(text),
  drawing: v.optional(slug),
  right: text,
  wrong: v.pipe(
    v.array(fields({ choice: text, mistake: text, when: v.optional(text) })),
    v.minLength(3, 'must hold at least three choices'),
  ),
  explanation: text,
  check: v.optional(v.unknown()),
  unchecked: v.optional(text),
});

/** A quiz's templates, by question id. */
export const TEMPLATES = v.record(slug, oneOrMore(template));
