import * as v from 'valibot';

// YAML is read with every scalar as text, so that « 1,5 » or « Non » stays what the author typed.
export const text = v.pipe(v.string('must be text: write it as a | block'), v.trim(), v.nonEmpty('is empty'));
export const slug = v.pipe(
  v.string(),
  v.regex(/^[a-z0-9]+(-[a-z0-9]+)*$/, 'must be lower-case letters, digits and hyphens'),
);
export const number = v.pipe(v.string(), v.decimal('must be a number, with a decimal point'), v.transform(Number));
export const flag = v.optional(
  v.pipe(
    v.picklist(['true', 'false']),
    v.transform((word) => word === 'true'),
  ),
  'false',
);
export const fields = (entries) =>
  v.strictObject(entries, ({ expected, received }) => {
    if (expected === 'never') return 'is not a known field';
    return received === 'undefined' ? 'is missing' : `must be a map of fields, not ${received}`;
  });
