/** Random inputs for each tool. Small numbers are frequent, since 0, 1, −1 and ties are where the steps branch. */
import fc from 'fast-check';
import { TOOL_MODES } from '../../src/domain/tools/index.js';

const whole = (min, max) => fc.integer({ min, max }).map(String);
const decimal = fc.tuple(fc.nat(300), fc.stringMatching(/^\d{1,3}$/)).map((parts) => parts.join(','));
const fraction = fc.tuple(whole(0, 30), whole(1, 24)).map((parts) => parts.join('/'));
const huge = fc.bigInt({ min: 1n, max: 10n ** 13n }).map(String);
const unsigned = fc.oneof(
  { arbitrary: whole(0, 3), weight: 4 },
  { arbitrary: whole(0, 100), weight: 4 },
  { arbitrary: decimal, weight: 3 },
  { arbitrary: fraction, weight: 3 },
  { arbitrary: huge, weight: 1 },
);
const signed = (number) => fc.tuple(fc.constantFrom('', '', '-', '−'), number).map((parts) => parts.join(''));
const number = signed(unsigned);
const nonZero = (numbers) => numbers.filter((text) => /^[^/]*[1-9]/.test(text));
const length = nonZero(unsigned);
const integer = (least) => fc.oneof(whole(least, 12), whole(least, 5000), whole(least, 1e9));
const anyFraction = fc.oneof(
  number,
  signed(fraction),
  fc
    .tuple(number, nonZero(number))
    .filter((terms) => !terms.join().includes('/'))
    .map((terms) => terms.join('/'))
    .filter((text) => text.length <= 30),
);
const inMode = (modes, fields) => fc.record({ mode: fc.constantFrom(...modes), ...fields }, { noNullPrototype: true });
const main = (fields) => inMode(['main'], fields);

const notAMark = number.filter((text) => !/\/[12]0$/.test(text));
const listOf = (item) => fc.array(item, { minLength: 1, maxLength: 24, size: 'max' });
const side = fc.oneof(
  length,
  length,
  fc.tuple(fc.constantFrom('', '', '2', '3'), whole(1, 60)).map((parts) => parts.join('√')),
);

const rightTriangle = fc
  .tuple(fc.integer({ min: 1, max: 20 }), fc.integer({ min: 1, max: 9 }), fc.constantFrom('', '/10'), fc.nat(2))
  .map(([n, gap, scale, turn]) => {
    const m = n + gap;
    const sides = [m * m - n * n, 2 * m * n, m * m + n * n].map((side) => side + scale);
    return { mode: 'check', a: sides[turn], b: sides[(turn + 1) % 3], c: sides[(turn + 2) % 3] };
  });

const withRoots = fc
  .tuple(...Array(4).fill(fc.integer({ min: -5, max: 5 })))
  .filter(([p, , r]) => p * r !== 0)
  .map(([p, q, r, s]) => ({ mode: 'main', a: String(p * r), b: String(p * s + q * r), c: String(q * s) }));

export const INPUTS = {
  'gcd-lcm': inMode(['main', 'primes'], { a: integer(1), b: integer(1) }),
  'prime-factors': main({ n: integer(2) }),
  fractions: fc.oneof(
    {
      arbitrary: inMode(['simplify', 'add', 'subtract', 'multiply'], { left: anyFraction, right: anyFraction }),
      weight: 4,
    },
    { arbitrary: inMode(['divide'], { left: anyFraction, right: nonZero(anyFraction) }), weight: 1 },
  ),
  percentages: fc.oneof(
    inMode(['of', 'apply'], { rate: number, value: number }),
    inMode(['change'], { from: nonZero(number), to: number }),
    inMode(['original'], { rate: fc.oneof(unsigned, whole(-99, 0)), value: number }),
    inMode(['share'], { part: number, whole: nonZero(number) }),
  ),
  'cross-multiplication': fc.oneof(
    main({ a: nonZero(number), b: nonZero(number), c: nonZero(number) }),
    inMode(['findC'], { a: number, b: nonZero(number), d: nonZero(number) }),
    inMode(['findB'], { a: nonZero(number), c: nonZero(number), d: nonZero(number) }),
    inMode(['findA'], { b: nonZero(number), c: number, d: nonZero(number) }),
  ),
  'mean-median': fc.oneof(
    main({ values: listOf(notAMark).map((items) => items.join(' ; ')) }),
    ...[whole(0, 9), fc.constantFrom('0,5', '1', '2', '1/3')].map((count) =>
      listOf(fc.tuple(notAMark, count))
        .filter((rows) => rows.some(([, each]) => each !== '0'))
        .map((rows) => ({
          mode: 'counts',
          values: rows.map(([value]) => value).join(' ; '),
          counts: rows.map(([, each]) => each).join(' ; '),
        })),
    ),
  ),
  pythagoras: fc.oneof(
    inMode(['hypotenuse'], { a: side, b: side }),
    inMode(['leg'], { hypotenuse: side, leg: side }),
    inMode(['check'], { a: whole(1, 12), b: whole(1, 12), c: side }),
    rightTriangle,
  ),
  equations: fc.oneof(
    main({ a: number, b: number, c: number, d: number }),
    main(Object.fromEntries([...'abcd'].map((name) => [name, whole(-1, 2)]))),
  ),
  quadratic: fc.oneof(main({ a: nonZero(number), b: number, c: number }), withRoots),
  units: fc.oneof(
    ...TOOL_MODES.units.map(({ id, fields: [, { choices }] }) =>
      inMode([id], { value: unsigned, from: fc.constantFrom(...choices), to: fc.constantFrom(...choices) }),
    ),
  ),
};

/** The same inputs on every run, unless TOOLS_SEED says otherwise. */
export const sampleOf = (arbitrary, numRuns) =>
  fc.sample(arbitrary, { numRuns, seed: Number(process.env.TOOLS_SEED ?? 2026), unbiased: true });
