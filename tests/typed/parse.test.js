import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { all, create } from 'mathjs';
import { typeset } from '../../src/domain/maths/typeset.js';
import { exactValue, parseTyped, polynomialAt, toLatex, toPolynomial } from '../../src/domain/typed/index.js';

const ANSWER = { labels: true, isUnit: (text) => ['min', 'cm2', 'cm', 'h', '°', '€'].includes(text) };
const reading = (text, options) => toLatex(parseTyped(text, options).tree).replace(/ |\\left|\\right/g, '');

test('calculations have their exact value', () => {
  // prettier-ignore
  const cases = {
    '2/3 − 5/3 × 1/4': '1/4', '3/4 ÷ 9/8': '2/3', '3/4 / 9/8': '2/3', '5 − 2 × [3 + 4 × (−2)]': '15', '−3²': '-9',
    '12 : 4 × 3': '9', '(2)(3) + 4': '10', '7 x 8 − 6': '50', '3x(−2)': '-6', '2^−3 + 1': '9/8', '13 %': '13/100',
    '4,58×10⁻³': '229/50000', '1\u202f200,5': '2401/2', '¾ + .25': '1', '2^3^2': '512', '√(9/4)': '3/2', '|2 − 5|2!': null,
    '2|1 − 3|': '4', '5!': '120', '（１＋２）·３': '9', '(−1)^1000001': '-1', '2[1 + 2]': '6',
  };
  for (const [text, value] of Object.entries(cases)) {
    const { tree } = parseTyped(text);
    assert.equal(tree ? exactValue(tree).value.toFraction() : null, value, text);
  }
});

test('the reading is what a copybook would show', () => {
  const cases = {
    '3X+1<=10': '3x+1\\le10',
    '(x + 1)/4': '\\frac{x+1}{4}',
    '7pi/6': '\\frac{7\\pi}{6}',
    '2/3 x': '\\frac{2}{3}x',
    '2 × −3,50': '2\\times(-3,50)',
    '√3/2': '\\frac{\\sqrt{3}}{2}',
    'xlnx − cos²2x': 'x\\ln(x)-(\\cos(2x))^{2}',
    'x^2e^(−x)': 'x^{2}\\mathrm{e}^{-x}',
    '2x(3 + 1) = 8': '2x(3+1)=8',
    ']-inf;2[U[3;4]': ']-\\infty;2[\\cup[3;4]',
    'S = {}': 'S=\\varnothing',
    "f'(x) = 2x": "f'(x)=2x",
    'M(1,-2)': 'M(1;-2)',
    '1h30': '1\\text{h}\\30',
    '17cm2': '17\\text{cm}^2',
  };
  for (const [text, latex] of Object.entries(cases)) assert.equal(reading(text, ANSWER), latex);
  assert.equal(reading('√(3/', { isDraft: true }), '\\sqrt{\\frac{3}{\\square}}');
});

test('a refusal names its cause and its place', () => {
  // prettier-ignore
  const cases = [
    ['(2 + 3', 'unclosed', '('], ['2 + 3)', 'unopened', ')'], ['1 1/2', 'mixedNumber', '1 1'], ['12 00', 'strayedSpace', '12 00'],
    ['2,,5', 'twoSeparators', ','], ['2 + × 3', 'missingValue', '×'], ['2 +', 'missingValue', '+'], ['x2 + x', 'missingSign', '2'],
    ['3 @', 'unknownSign', '@'], ['trois', 'word', 'trois'], ['1 + 6/2(1+2)', 'ambiguous', '6/2(1+2)'],
    ['1 ÷ (3 − 3)', 'divisionByZero', '(3 − 3)'], ['9^9^9^9', 'tooLarge', '9^9^9'], ['2x + y', 'severalLetters', 'y'],
    ['1/(x + 1)', 'letterInDenominator', '(x + 1)'], ['1 + √x', 'notPolynomial', '√x'], ['x√2', 'notRational', '√2'],
  ];
  for (const [text, ...expected] of cases) {
    const read = parseTyped(text);
    const { error, start, end } = read.tree ? toPolynomial(read.tree) : read;
    assert.deepEqual([error, text.slice(start, end)], expected, text);
  }
  assert.equal(parseTyped('1'.repeat(1e6)).error, 'tooLong');
});

test('what is read in two ways comes with both', () => {
  assert.deepEqual(parseTyped('6/2(1+2)').readings, ['(6/2)(1+2)', '6/(2(1+2))']);
  assert.deepEqual(parseTyped('6÷2x = 1').readings, ['(6÷2)x = 1', '6÷(2x) = 1']);
  assert.deepEqual(parseTyped('1/2/3').readings, ['(1/2)/3', '1/(2/3)']);
  assert.deepEqual(parseTyped('e^-2x').readings, ['e^(-2x)', '(e^-2)x']);
});

test('polynomials agree with mathjs', () => {
  const mathjs = create(all, { number: 'Fraction' });
  const { expression } = fc.letrec((tie) => ({
    expression: fc.oneof(
      { maxDepth: 3 },
      fc.constantFrom('x', '2', '7', '0.5', '3x', '3/4', '-5'),
      fc.tuple(tie('expression'), fc.constantFrom(' + ', ' - ', ' * '), tie('expression')).map((bits) => bits.join('')),
      fc
        .tuple(tie('expression'), fc.constantFrom('', '^2', '/3', '(x-1)'))
        .map(([inside, tail]) => `(${inside})${tail}`),
    ),
  }));
  const x = mathjs.fraction(11, 7);
  const agrees = (text) =>
    polynomialAt(toPolynomial(parseTyped(text).tree).polynomial, '11/7').toFraction() ===
    mathjs.evaluate(text, { x }).toFraction();
  fc.assert(fc.property(expression, agrees), { seed: 1, numRuns: 1000 });
});

test('any text gives a tree that can be typeset, or a refusal placed within it', () => {
  const bits = [
    ...'0112359xxye+−-×÷//^²⁻()()[]{}|;,.=<≤∪∅∞√π%!½ _\\€°😀',
    'ln',
    'cos',
    ' ou ',
    'cm',
    'h',
    'AB=',
    'u_n=',
  ];
  const texts = fc.oneof(
    { weight: 9, arbitrary: fc.array(fc.constantFrom(...bits), { maxLength: 7 }).map((some) => some.join('')) },
    { weight: 1, arbitrary: fc.string({ unit: 'binary', maxLength: 30 }) },
  );
  const holds = (text, options) => {
    const { tree, error, start, end } = parseTyped(text, options);
    if (!tree) return assert.ok(error && start >= 0 && start <= end && end <= text.length);
    assert.ok(typeset(toLatex(tree)).chunks.length);
    const expanded = toPolynomial(tree);
    assert.ok(expanded.polynomial ?? expanded.error);
  };
  const examples = ['('.repeat(199) + '1', '-'.repeat(20) + '1', '9!'.padEnd(9, '!')].map((text) => [text, {}]);
  const options = fc.constantFrom({}, ANSWER, { ...ANSWER, isDraft: true });
  fc.assert(fc.property(texts, options, holds), { seed: 2, numRuns: Number(process.env.FUZZ ?? 3000), examples });
});
