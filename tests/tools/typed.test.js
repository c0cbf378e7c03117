import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { TOOL_IDS } from '../../src/config/course.js';
import { parseList } from '../../src/domain/numbers/parseList.js';
import { parseNumber } from '../../src/domain/numbers/parseNumber.js';
import { exampleInput, findMode, readInput, solve, TOOL_MODES } from '../../src/domain/tools/index.js';
import { changeInput, editNumber, isUnfinished, keysFor, startInput } from '../../src/domain/tools/typing.js';
import { explain, statement } from '../../src/domain/tools/wording/index.js';
import { en as entryStrings } from '../../src/strings/entry/en.js';
import { en } from '../../src/strings/tools/en.js';
import { fr } from '../../src/strings/tools/fr.js';
import { sampleOf } from './inputs.js';

// prettier-ignore
const NUMBERS = {
  '12,5': '25/2', '12.5': '25/2', ',5': '1/2', '+3': '3', '−0': '0', '– 4': '-4', '1\u202f200,5': '2401/2', '１２': '12',
  '\ufeff7\u00a0': '7', '18/−24': '-3/4', '1,5 / 2': '3/4', '': 'empty', '1 1/2': 'mixedNumber', '12 50': 'strayedSpace',
  '1.200,5': 'twoSeparators', '3/0': 'zeroDenominator', '1/2/3': 'notANumber',
  '(−3)/4': '-3/4', '−(3/4)': '-3/4', '(3/4)': '3/4', '80 : 40': '2', '¾': '3/4', '−½': '-1/2', '1½': 'mixedNumber', '1:30': 'clockOrQuotient',
  '1e3': '1000', '2,5E-03': '1/400', '3 × 10^5': '300000', '3x10⁻²': '3/100', '3,2.10^2': '320', '−10³': '-1000', '10^31': 'hugeExponent',
  '5 %': '5 %', '45€': '45 €', '$12': '12 $', '2,5 cm2': '5/2 cm²', '3 mètres cubes': '3 m³', '33 cl': '33 cL', '3x10^5 km/s': '300000 km/s',
  '5 m.s⁻¹': '5 m/s', '28 élèves': '28 élèves', '2 millions': 'notANumber', '3 quarts': 'notANumber', '3x': 'notANumber', '12€50': 'notANumber',
  '1h30': '3/2 h', '1 h 05 min': '13/12 h', '2 min 30 s': '5/2 min', '1 m 50': 'notANumber',
  ['1'.repeat(31)]: 'tooLong',
};

test('numbers as they are typed', () => {
  for (const [text, expected] of Object.entries(NUMBERS)) {
    const { value, unit, error } = parseNumber(text);
    assert.equal(error ?? [value.toFraction(), unit].join(' ').trim(), expected, text);
  }
});

// prettier-ignore
const LISTS = {
  '12,5 ; 14': '12.5 14', '\ufeff12,5\r\n14\r\n\r\n': '12.5 14', '1\u00a0200\t1\u00a0350': '1200 1350', ';;3;;4;': '3 4',
  '12,5, 14, 9': '12.5 14 9', '12,5 14 9': '12.5 14 9', '120 150 180': '120 150 180', '12,5 120': '12.5 120',
  '12,15,9': '12 15 9 commasSeparate', '12.5,14': '12.5 14 commasSeparate', '12,5': '12.5 commaIsDecimal',
  '1 200 1 350': 'maybeThousands 1 200', '12; abs; 9': 'badItem abs', ' ; ': 'empty', ['1;'.repeat(201)]: 'tooMany',
  '15/20 ; 12/20 ; 13/20': '15 12 13 /20', '7 sur 10, 8,5/10': '7 8.5 /10', '15/20 ; 8/10': 'maybeMarks', '1/2 ; 3/10': '0.5 0.3',
  '12 ,14 ,9': '12 14 9', '12, 14, 9,\n15, 8': '12 14 9 15 8', '12 – 14 – 9': '12 14 9', '12, 15 et 9.': '12 15 9', '3 ; - 4': '3 -4',
  '- 12\n- 14\n- 9': '12 14 9', '-12\n-14': '-12 -14', '− 12\n− 14': '-12 -14', '• 12\n• -3': '12 -3', '1. 12\n2. 14': '12 14', '- 3 - 5': 'maybeMinus',
  '{3 ; 4}': '3 4', '[12, 14, 9]': '12 14 9', '(−3) ; (−4)': '-3 -4', '"12,5","14"': '12.5 14', 'Notes : 12 ; 14': '12 14',
  'Notes de 3e B\n\nTrimestre 1\n12\n14': '12 14', 'Nom\tNote\nLéa\t12\nTom\t14\nZoé\t9': '12 14 9', 'abs ; 12\n9': 'badItem abs', '12 abs 9': 'badItem abs',
  '12 cm 14 cm': '12 14', '3 élèves ; 1 élève': '3 1', '1,2 m ; 80 cm': 'mixedUnits', '1 h 30 2 h 15': '1.5 2.25', '1 1/2 ; 2': 'badItem 1 1/2',
  '150 160 170\n155 165 175': '150 160 170 155 165 175', '1 200\n1 350': '1200 1350', '125 500 ; 230 750': '125500 230750',
  '1 000 2 000': '1000 2000', '150 160\n155 165': 'maybeThousands 150 160', '95 100 105\n110 115 120': '95 100 105 110 115 120',
  '12,5\n1.400': 'maybeGrouped 1.400', '12.5\n1,400': 'maybeGrouped 1,400', '1.125 ; 2.5': '1.125 2.5', 'Note\nenviron 12,5\n9': 'badItem environ',
  '8\t2\n10\t\n14\t3': 'emptyCell 10', 'abs\t2\n10\t5': 'badItem abs',
  '12,14, 9': 'maybeDecimal 12,14', '12,15,9\n8,11': 'maybeDecimal 8,11', '1.200,5 ; 3': 'badItem 1.200,5',
  '8\t2\n10\t5\n14\t3': 'maybeCounts', 'Note;8;10;14\nEffectif;2;5;3': 'maybeCounts',
};

test('series as they are typed or pasted', () => {
  for (const [text, expected] of Object.entries(LISTS)) {
    const { items = [], note, outOf, error, item } = parseList(text);
    assert.equal(
      [...items.map(({ value }) => value.toString()), note, outOf && `/${outOf}`, error, item]
        .filter(Boolean)
        .join(' '),
      expected,
      text,
    );
  }
});

test('every offer for a doubtful list gives a result', () => {
  for (const values of Object.keys(LISTS).filter((text) => LISTS[text].startsWith('maybe'))) {
    const { offers } = solve('mean-median', { values }).errors.values;
    assert.ok(offers.length > 1);
    for (const { input } of offers) assert.equal(solve('mean-median', input).errors, undefined, values);
  }
  const [table] = solve('mean-median', { values: 'Note\tEffectif\n8\t2\n10\t5' }).errors.values.offers;
  assert.deepEqual(table.input, { mode: 'counts', values: '8 ; 10', counts: '2 ; 5' });
});

// prettier-ignore
const REFUSED = [
  ['equations', { text: '2x + y = 3' }, 'severalLetters'], ['equations', { text: 'x³ + x = 1' }, 'highDegree'],
  ['equations', { text: '1/x = 2' }, 'letterInDenominator'], ['equations', { text: '1 < x < 3' }, 'severalRelations'],
  ['equations', { text: '√2 x = 1' }, 'notRational'], ['equations', { text: 'x² = 3x + 4' }, 'secondDegree', 'quadratic'],
  ['equations', { text: 'x² < 4' }, 'secondDegree', 'quadratic'], ['quadratic', { text: 'x² + x = x² + 1' }, 'firstDegree', 'equations'],
  ['quadratic', { text: 'x(x − 1)(x + 1) = 0' }, 'highDegree', 'equations'], ['quadratic', { text: 'f(x) = x² − 1' }, 'noRelation', 'quadratic'],
  ['fractions', { text: 'x = 2x + 1' }, 'isEquation', 'equations'], ['fractions', { text: `${'1+'.repeat(30)}1` }, 'tooManyNumbers'],
  ['fractions', { mode: 'simplify', left: '25 %' }, 'unwantedUnit'], ['equations', { a: '2', b: '3t', c: '0', d: '1' }, 'unwantedUnit'],
  ['pythagoras', { mode: 'hypotenuse', a: '3 cm', b: '4 m' }, 'mixedUnits'], ['pythagoras', { mode: 'hypotenuse', a: '1 + √2', b: '4' }, 'badRoot'],
  ['pythagoras', { mode: 'check', a: '√2', b: '√8', c: '√18' }, 'flatTriangle'], ['percentages', { mode: 'original', rate: '−100', value: '4' }, 'totalFall'],
  ['cross-multiplication', { a: '2 kg', b: '6 €', c: '500 g' }, 'mixedUnits'], ['units', { value: '5 kg', from: 'cm', to: 'm' }, 'otherUnit', 'units'],
  ['mean-median', { mode: 'counts', values: '1 ; 2', counts: '3' }, 'unevenCounts'],
];

test('what is out of reach is named, and its offer leads to a result', () => {
  for (const [toolId, input, expected, nextTool] of REFUSED) {
    const [{ error, offers: [offer] = [] }] = Object.values(solve(toolId, input).errors);
    assert.deepEqual([error, offer && (offer.toolId ?? toolId)], [expected, nextTool], JSON.stringify(input));
    if (offer) assert.equal(solve(nextTool, { ...input, ...offer.input }).errors, undefined);
  }
});

test('a megabyte is refused for its length in every typed field', () => {
  const paste = '1 ; '.repeat(250000);
  for (const { kind, choices, read } of Object.values(TOOL_MODES)
    .flat()
    .flatMap(({ fields }) => fields))
    if (!choices) assert.equal(read(paste).error, { list: 'listTooLong', points: 'badPoints' }[kind] ?? 'tooLong');
});

test('a message suggests only what its field accepts', () => {
  for (const { read } of [findMode('gcd-lcm'), findMode('pythagoras'), findMode('percentages')].map(
    ({ fields }) => fields[0],
  )) {
    const examples = fr.errors
      .notANumber(read('?'))
      .match(/exemple (.*)\./)[1]
      .split(/ ; | ou /);
    for (const example of examples) assert.equal(read(example).error, undefined, example);
  }
});

test('minus changes the sign of a number, wherever the caret is', () => {
  const press = (marked, key) => {
    const start = marked.indexOf('|');
    const { text, caret } = editNumber(marked.replace('|', ''), { start, end: start }, key);
    return `${text.slice(0, caret)}|${text.slice(caret)}`;
  };
  assert.equal(press('|', '−'), '−|');
  assert.equal(press('12|', '−'), '−12|');
  assert.equal(press('-12|', '−'), '12|');
  assert.equal(press('3/|', '−'), '3/−|');
  assert.equal(press('3×10^|', '−'), '3×10^−|');
  assert.equal(press('1|5', ','), '1,|5');
});

test('the keypad has inequalities from 2de', () => {
  const [field] = findMode('equations', 'written').fields;
  assert.deepEqual(
    ['3e', '2de', null].map((grade) => keysFor(field, grade).includes('≤')),
    [false, true, true],
  );
});

test('a typed unit becomes the unit to convert from', () => {
  const changed = (value) => changeInput(findMode('units', 'time'), { from: 'min', to: 's' }, { value }).from;
  assert.deepEqual(['1 h 30', '90', '5 kg'].map(changed), ['h', 'min', 'min']);
});

test('a number cut short is not a mistake yet', () => {
  assert.deepEqual(['−', '3/', '3/-', ',', '4 ; −', '3/0', 'abs', 'abs ;', 'x,'].filter(isUnfinished), [
    '−',
    '3/',
    '3/-',
    ',',
    '4 ; −',
  ]);
});

test('another mode keeps the number, and takes its own units', () => {
  const input = startInput(findMode('units', 'mass'), { mode: 'length', value: '3', from: 'm', to: 'cm' });
  assert.deepEqual(input, { mode: 'mass', value: '3', from: 'kg', to: 'g' });
});

const keysOf = (object) =>
  Object.entries(object).flatMap(([key, value]) =>
    typeof value === 'object' ? keysOf(value).map((inner) => `${key}.${inner}`) : key,
  );

test('French and English have the same strings', () => assert.deepEqual(keysOf(fr), keysOf(en)));

test('every tool has a description', () => assert.deepEqual(Object.keys(TOOL_MODES), TOOL_IDS));

const ANY_TEXT = fc.oneof(
  fc.string({ unit: 'binary' }),
  fc.string({ unit: fc.constantFrom(...'0011259,./-−+ ;%e\n$\\'), maxLength: 8 }),
  fc.string({ unit: fc.constantFrom(...'01239xx+-×÷/()²^=<√%!'), maxLength: 9 }),
  fc.stringMatching(/^-?(0,0{0,20})?\d{1,14}([,/]\d{1,14})?$/),
  fc.constantFrom('__proto__', 'constructor', '9'.repeat(30), `0,${'0'.repeat(27)}1`, '9'.repeat(10000), 'kg', 'h'),
);

for (const toolId of TOOL_IDS) {
  test(`${toolId}: any text gives a result or a named error`, () => {
    for (const mode of TOOL_MODES[toolId]) {
      const changes = fc.record(Object.fromEntries(mode.fields.map(({ name }) => [name, ANY_TEXT])), {
        requiredKeys: [],
      });
      for (const change of sampleOf(changes, 400)) {
        const input = { ...exampleInput(mode, 0), ...change };
        const solution = solve(toolId, input);
        assert.equal(typeof statement(toolId, readInput(toolId, input)), 'string');
        for (const { error, start } of Object.values(solution.errors ?? {}))
          assert.ok(error === 'empty' || (start === undefined ? en : entryStrings).errors[error], error);
        if (solution.errors) continue;
        for (const { label, verdict } of explain(toolId, solution).results)
          assert.ok(en.labels[label] ?? en.verdicts[verdict]);
      }
    }
  });
}
