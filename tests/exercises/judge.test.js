import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { test } from 'node:test';
import fc from 'fast-check';
import { derivative, evaluate, fraction, parse } from 'mathjs';
import { judge, judgePicks } from '../../src/domain/answers/index.js';
import { remarkOn } from '../../src/domain/answers/wording.js';
import { fr } from '../../src/strings/entry/fr.js';

const cases = JSON.parse(readFileSync(new URL('cases.json', import.meta.url), 'utf8'));

test('the reference cases', () => {
  for (const { expected, typed, verdict } of cases)
    assert.equal(judge(expected, typed).verdict, verdict, `${typed} for ${JSON.stringify(expected)}`);
});

// After each expected answer, what is typed and its outcome: right, or else the reason or the error.
// prettier-ignore
const OUTCOMES = [
  [{ answer: '3' }, { 'S = {3}': 'right', 'AB = 3.': 'right', '12/4 = 3': 'right', '12/5 = 3': undefined, '12/4': 'calculate', '√9': 'calculate', 'ln(e³)': 'calculate', '-3': 'sign', 300: 'powerOfTen', '1/3': 'inverted', '1/0': 'divisionByZero', 'ln(-1)': 'undefined', '3 ; 4': 'kind', '3y': 'letter' }],
  [{ answer: '2√5' }, { '√5 + √5': 'calculate', '4,47213595499958': 'approximate', '10/√5': 'right', '√20 ≈ 4,47': 'right' }],
  [{ answer: '2√5', form: 'root' }, { '√20': 'root', '10/√5': 'root', '√5×2': 'right' }],
  [{ answer: '√2/2' }, { 'cos(π/4)': 'calculate', '1/√2': 'right', '0,5√2': 'right' }],
  [{ answer: '25π/3' }, { '(25/3)π': 'right', 'π×5²/3': 'calculate' }],
  [{ answer: 'ln(3/2)/2' }, { '(ln3 - ln2)/2': 'right', '0,5ln(1,5)': 'right' }],
  [{ answer: '(2e³ + 1)/9' }, { '2e^3/9 + 1/9': 'right', '2e³ + 1/9': 'brackets' }],
  [{ answer: 'e^(−40)' }, { 0: undefined, 'exp(-40)': 'right', 'e^-41': undefined }],
  [{ answer: '36^6' }, { '2 176 782 336': 'right', '6^12': 'right' }],
  [{ answer: '0,25' }, { '25 %': 'right', 'P(A) = 1/4': 'right' }],
  [{ answer: '−4', unit: '%' }, { '-4%': 'right', '-0,04': 'percent' }],
  [{ answer: '15', unit: 'pizzas' }, { '15 pizzas': 'right', '15 kg': 'unit', '15 millions': 'word' }],
  [{ answer: '1,8', unit: 'dm³' }, { '1,8 l': 'right', '1800cm3': 'right', '1,8 litres': 'right', '1,8 cm^3': 'unit' }],
  [{ answer: '520', unit: 'cm', form: 'decimal' }, { '5,2 m': 'convert', '520 cm': 'right' }],
  [{ answer: '1 h 33 min' }, { '93 min': 'right', '1H33': 'right', '1,33': 'missingUnit' }],
  [{ answer: '1 h 33 min', form: 'same' }, { '93 min': 'same', '1 h 33': 'right' }],
  [{ answer: '2 h 05', typical: [{ answer: '205 min', mistake: 'Non.' }] }, { '3h25': 'typical' }],
  [{ answer: '72', unit: 'km/h' }, { '20 m/s': 'right' }],
  [{ answer: '30 ; 150' }, { '30° ; 150°': 'right', '30 cm et 150 cm': 'right', '30 € ; 15 €': 'powerOfTen' }],
  [{ answer: '27 ; 28' }, { '27<27,964<28': 'right' }],
  [{ answer: '700', unit: 'années' }, { '700 ans': 'right' }],
  [{ answer: '20,4', round: 1 }, { 'environ 20,4': 'right', '√416': 'round', '20,396': 'round', '20,3': 'rounding' }],
  [{ answer: '−1,25', round: 1 }, { '-1,3': 'right' }],
  [{ answer: '6,4', within: 0.1 }, { '6,5': 'right', '6,6': undefined }],
  [{ answer: '35/42', form: 'same' }, { '5/6': 'same' }],
  [{ answer: '4 + 5/6', form: 'same' }, { '5/6+4': 'right', '3 + 11/6': 'same' }],
  [{ answer: 'e^(4x − 2)', form: 'power' }, { 'e^(4x)/e²': 'power', 'e^(3x+x-2)': 'power', 'exp(-2+4x)': 'right' }],
  [{ answer: '6x(x + 2)', form: 'factorised' }, { '3x(2x+4)': 'factorised', '6(x²+2x)': 'factorised', '(2+x)×6x': 'right', '6x(x+1+1)': 'reduce' }],
  [{ answer: '(x − 3)²', form: 'factorised' }, { '(3-x)(3-x)': 'right', 'A = (x-3)^2': 'right' }],
  [{ answer: 'x²/2 − x + 1/x', form: 'expanded' }, { '0,5x² + 1/x − x': 'right' }],
  [{ answer: '2(x − 1)² + 3', form: 'canonical' }, { '2x²-4x+5': 'canonical', '3+2(x-1)^2': 'right' }],
  [{ answer: 'x' }, { '√(x²)': undefined }],
  [{ answer: 'x/3' }, { '0,33333333333333333x': undefined }],
  [{ answer: '3 × (−2)^n' }, { 'u_n = -6(-2)^(n-1)': 'right', 'un = 3×(-2)ⁿ': 'right', '3×2^n': undefined }],
  [{ answer: 'x ln(x) − x', form: 'primitive' }, { 'F(x) = x(lnx - 1) + 7': 'right', xlnx: undefined }],
  [{ answer: '(−5 ; 4)', form: 'collinear' }, { '(10;-8)': 'right', '(0;0)': undefined, '(4;5)': undefined }],
  [{ answer: '(2 − t ; 3t ; 1)', form: 'line' }, { 'x=1+2k ; y=3-6k ; z=1': 'right', '(2-t;3t;2)': undefined }],
  [{ answer: '(1 ; 2)' }, { 'y = 2 et x = 1': 'right', 'M(1, 2)': 'right', '(1,2)': 'commaSeparates', '(2;1)': 'order', '(1;3)': 'oneValue' }],
  [{ answer: '3 ; 3,1' }, { '3 < a < 3,1': 'right', 3: 'count' }],
  [{ answer: '{−√6 ; √6}' }, { '√6': 'missing', '0;√6;-√6': 'extra', '-2,45 ; 2,45': 'approximate' }],
  [{ answer: '∅' }, { 'Pas de solution': 'right' }],
  [{ answer: 'ℝ \\ {2}' }, { 'x<2 ou x>2': 'right', R: undefined }],
  [{ answer: ']1 ; 3]' }, { '3 ≥ x > 1': 'right', 'x>1 et x<=3': 'right', 'x ∈ ]1;3]': 'right', ']1;2]∪[2;3]': 'merge', '[1;3]': 'bounds', '[3;1[': 'backwards' }],
  [{ answer: 'y = 2x − 1', form: 'reduced' }, { 'y = 2(x-1)+1': 'reduced', '2x - 1': 'equation', '0 = 0': undefined }],
  [{ answer: '2x + y + z − 1 = 0' }, { '-4x-2y-2z = -2': 'right', '2x+y+z=0': undefined }],
  [{ answer: 'x = 3' }, { 'y = 3': undefined }],
  [{ answer: '4', also: ['6'], typical: [{ answer: '1/2', mistake: 'Non.' }] }, { 6: 'right', '0,5': 'typical' }],
];

test('the robot knows what is left to do, and names the mistake', () => {
  const faults = OUTCOMES.flatMap(([expected, outcomes]) =>
    Object.entries(outcomes).flatMap(([typed, outcome]) => {
      const judgement = judge(expected, typed);
      if (judgement.reason) assert.ok(remarkOn(judgement), judgement.reason);
      const found = judgement.verdict === 'right' ? 'right' : (judgement.reason ?? judgement.error);
      return found === outcome ? [] : `${typed} for ${expected.answer}: ${found}`;
    }),
  );
  assert.deepEqual(faults, []);
});

const small = fc.integer({ min: -9, max: 9 }).filter(Boolean);
const seeded = (arbitraries, holds) => fc.assert(fc.property(...arbitraries, holds), { seed: 3, numRuns: 150 });

test('a derivative is right as mathjs writes it, simplified or not, and a near miss is wrong', () => {
  const shapes = ['(Ax + B) * exp(Cx)', '(Ax^2 + B) / (x^2 + 11)', 'A * cos(Bx + C) * x', 'x * sqrt(x^2 + 5) * A'];
  seeded([fc.constantFrom(...shapes), small, small, small], (shape, ...values) => {
    const source = shape.replace(/[ABC]/g, (name) => `(${values['ABC'.indexOf(name)]})`);
    const [answer, raw] = [true, false].map((simplify) =>
      derivative(source, 'x', { simplify }).toString({ implicit: 'show' }),
    );
    assert.equal(judge({ answer }, raw).verdict, 'right', `${raw} for ${answer}`);
    const miss = answer.replace(/\d+/, (digits) => Number(digits) + 1);
    const differs = [0.3, 1.1].some((x) => Math.abs(evaluate(`(${miss}) - (${answer})`, { x })) > 1e-9);
    assert.equal(judge({ answer }, miss).verdict, differs ? 'wrong' : 'right', `${miss} for ${answer}`);
  });
});

test('fractions and products are equal exactly when mathjs finds them so', () => {
  seeded([small, small, small, fc.constantFrom(0, 0, 1, -1)], (a, b, k, slip) => {
    const typed = `${a * k + slip}/(${b * k})`;
    assert.equal(
      judge({ answer: `${a}/(${b})` }, typed).verdict !== 'wrong',
      fraction(a, b).equals(fraction(a * k + slip, b * k)),
    );
    const [product, sum] = [`(${a}x + ${b})(x + ${k})`, `${b * k} + ${a}x^2 + ${a * k + b + slip} x`];
    const isSame = [1, 2, 3].every((x) => parse(product).evaluate({ x }) === parse(sum).evaluate({ x }));
    assert.equal(judge({ answer: product }, sum).verdict, isSame ? 'right' : 'wrong');
  });
});

test('whatever is typed gets a verdict that the robot can word', () => {
  const bits = [
    ...'01123xxye+−×/^²()[]{};;,=<≥∪\\∅∞ℝ√π%!',
    'ln',
    ' ou ',
    ' et ',
    'cm',
    'h',
    '10^300',
    ']1;2[',
    '{1}',
    'x=',
  ];
  const texts = fc.array(fc.constantFrom(...bits), { maxLength: 5 }).map((some) => some.join(''));
  const holds = (expected, typed) => {
    const judgement = judge(expected, typed);
    if (judgement.verdict === 'unread') assert.ok(fr.errors[judgement.error] && judgement.end <= typed.length);
    else if (judgement.reason) assert.ok(remarkOn(judgement));
  };
  const fields = fc.constantFrom(...OUTCOMES.map(([expected]) => expected), ...cases.map(({ expected }) => expected));
  fc.assert(fc.property(fields, texts, holds), { seed: 4, numRuns: Number(process.env.FUZZ ?? 10000) });
});

test('options are picked or put in order', () => {
  const options = [{}, { mistake: 'Non.' }, {}];
  const outcome = (mode, key, picked) => judgePicks({ options, key, mode }, picked);
  assert.equal(outcome('several', [0, 2], [2, 0]).verdict, 'right');
  assert.equal(outcome('several', [0, 2], [2]).reason, 'missing');
  assert.equal(outcome('one', [0], [1]).mistake, 'Non.');
  assert.equal(outcome('order', [1, 0, 2], [1, 0, 2]).verdict, 'right');
  assert.equal(outcome('order', [1, 0, 2], [2, 0, 1]).reason, 'order');
});
