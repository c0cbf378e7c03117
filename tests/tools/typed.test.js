import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { TOOL_IDS } from '../../src/config/course.js';
import { parseList } from '../../src/domain/numbers/parseList.js';
import { parseNumber } from '../../src/domain/numbers/parseNumber.js';
import { exampleInput, findMode, readInput, solve, TOOL_MODES } from '../../src/domain/tools/index.js';
import { isUnfinished, pressKey, startInput } from '../../src/domain/tools/typing.js';
import { explain, statement } from '../../src/domain/tools/wording/index.js';
import { en } from '../../src/strings/tools/en.js';
import { fr } from '../../src/strings/tools/fr.js';
import { sampleOf } from './inputs.js';

// prettier-ignore
const NUMBERS = {
  '12,5': '25/2', '12.5': '25/2', ',5': '1/2', '+3': '3', '−0': '0', '– 4': '-4', '1\u202f200,5': '2401/2', '１２': '12',
  '\ufeff7\u00a0': '7', '18/−24': '-3/4', '1,5 / 2': '3/4', '': 'empty', '1 1/2': 'mixedNumber', '12 50': 'strayedSpace',
  '1.200,5': 'twoSeparators', '3/0': 'zeroDenominator', '1e3': 'notANumber', '5 %': 'notANumber', '1/2/3': 'notANumber',
  ['1'.repeat(31)]: 'tooLong',
};

test('numbers as they are typed', () => {
  for (const [text, expected] of Object.entries(NUMBERS)) {
    const { value, error } = parseNumber(text);
    assert.equal(error ?? value.toFraction(), expected, text);
  }
});

// prettier-ignore
const LISTS = {
  '12,5 ; 14': '12.5 14', '\ufeff12,5\r\n14\r\n\r\n': '12.5 14', '1\u00a0200\t1\u00a0350': '1200 1350', ';;3;;4;': '3 4',
  '12,5, 14, 9': '12.5 14 9', '12,5 14 9': '12.5 14 9', '120 150 180': '120 150 180', '12,5 120': '12.5 120',
  '12,15,9': '12 15 9 commasSeparate', '12.5,14': '12.5 14 commasSeparate', '12,5': '12.5 commaIsDecimal',
  '1 200 1 350': 'maybeThousands 1 200', '12; abs; 9': 'badItem abs', ' ; ': 'empty', ['1;'.repeat(201)]: 'tooMany',
};

test('series as they are typed or pasted', () => {
  for (const [text, expected] of Object.entries(LISTS)) {
    const { items = [], note, error, item } = parseList(text);
    assert.equal(
      [...items.map(({ value }) => value.toString()), note, error, item].filter(Boolean).join(' '),
      expected,
      text,
    );
  }
});

test('the key row types at the caret, and minus changes the sign of a number', () => {
  const press = (kind, marked, key) => {
    const start = marked.indexOf('|');
    const { text, caret } = pressKey({ kind }, marked.replace('|', ''), { start, end: start }, key);
    return `${text.slice(0, caret)}|${text.slice(caret)}`;
  };
  assert.equal(press('number', '|', '−'), '−|');
  assert.equal(press('number', '12|', '−'), '−12|');
  assert.equal(press('number', '-12|', '−'), '12|');
  assert.equal(press('number', '3/|', '−'), '3/−|');
  assert.equal(press('number', '1|5', ','), '1,|5');
  assert.equal(press('list', '12|', ';'), '12 ; |');
  assert.equal(press('list', '12 ; |', '−'), '12 ; −|');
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
        for (const { error } of Object.values(solution.errors ?? {}))
          assert.ok(error === 'empty' || en.errors[error], error);
        if (solution.errors) continue;
        for (const { label, verdict } of explain(toolId, solution).results)
          assert.ok(en.labels[label] ?? en.verdicts[verdict]);
      }
    }
  });
}
