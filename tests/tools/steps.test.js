import assert from 'node:assert/strict';
import { test } from 'node:test';
import { typeset } from '../../src/domain/maths/typeset.js';
import { parseMarkup, spansOf } from '../../src/domain/text/markup.js';
import { exampleInput, readInput, solve, TOOL_MODES } from '../../src/domain/tools/index.js';
import { explain, prompt, statement } from '../../src/domain/tools/wording/index.js';
import { WARNINGS } from '../../src/domain/tools/wording/warnings.js';
import { INPUTS, sampleOf } from './inputs.js';
import { evaluateLatex, isClose, math, readTyped, toDecimal, toDecimals } from './oracle.js';
import { PROBLEMS } from './problems.js';

const WORDED = 1000;
const VERIFIED = Number(process.env.TOOLS_VERIFIED ?? 100);
const TYPESET = Number(process.env.TOOLS_TYPESET ?? 15);

const FAULTS = {
  'a leak from JavaScript': /NaN|undefined|null(?!e)|false|Infinity|\[object|\de[+-]\d/,
  'two signs in a row': /([+-]|\\times|\\div) *[+-]/,
  'a negative zero': /(^|[=({$] ?)-0(?![,\d])/,
  'a decimal point': /\d\.\d/,
  'a division by 1': /(\\div |divise (chaque membre )?par )1(?![\d\u00a0\\]|,\d)/,
  'a coefficient of 1': /(^|[ {(-])1x/,
  'a link said twice': /= ([^=]+) = \1(?: =| \\approx|$)/,
};

const formulasOf = (markup = '') =>
  spansOf(parseMarkup(markup)).flatMap(({ kind, value }) => (kind === 'formula' ? value : []));
const stepsOf = ({ steps, further }) => [...steps, ...further];
const workingOf = (answer) => [
  ...answer.results.flatMap(({ text }) => formulasOf(text)),
  ...stepsOf(answer).flatMap(({ lines, after }) => [...lines, ...formulasOf(after)]),
];
const examplesOf = (toolId) =>
  TOOL_MODES[toolId].flatMap((mode) => mode.examples.map((_, index) => exampleInput(mode, index)));

function solved(toolId, count) {
  const written = PROBLEMS[toolId]
    ? sampleOf(PROBLEMS[toolId], Math.ceil(count / 2)).map(({ text }) => ({ mode: 'written', text }))
    : [];
  return [...examplesOf(toolId), ...sampleOf(INPUTS[toolId], count), ...written].flatMap((input) => {
    const solution = solve(toolId, input);
    return solution.errors ? [] : { input, values: solution.values, answer: explain(toolId, solution) };
  });
}

/** The letters of the working, under the one-letter names that `evaluateLatex` gives them. */
function lettersOf(toolId, input, values) {
  const typed = (name) => input[name] && readTyped(input[name]);
  const [a, b, c] = ['a', 'b', 'c'].map(typed);
  switch (toolId) {
    case 'percentages':
      return {
        t: toDecimal(values.result).div(100),
        p: toDecimal(values.result).div(100),
        V: toDecimal(values.result),
      };
    case 'cross-multiplication':
      return { x: toDecimal(values.x) };
    case 'mean-median':
      return toDecimals({ M: values.mean, N: values.median, H: values.range, J: values.q1, K: values.q3 });
    case 'pythagoras':
      if (input.mode === 'leg') return { P: typed('leg'), Q: toDecimal(values.length), R: typed('hypotenuse') };
      return { P: a, Q: b, R: c ?? toDecimal(values.length) };
    case 'equations':
      return { x: Array.isArray(values.solutions) ? toDecimal(values.solutions[0]) : math.bignumber('1.234') };
    case 'quadratic': {
      const roots = values.roots.map(toDecimal);
      if (a.isNegative()) roots.reverse();
      return {
        a,
        b,
        c,
        x: math.bignumber('1.234'),
        D: toDecimal(values.delta),
        ...toDecimals({ F: values.canonical.alpha, G: values.canonical.beta }),
        U: roots[0],
        V: roots[0],
        W: roots[1],
      };
    }
    default:
      return {};
  }
}

function isRounding(exact, shown, latex) {
  const digits = latex.replace(/\\,/g, '').match(/\d+,\d+/)[0];
  const unit = shown.div(readTyped(digits)).abs();
  return exact
    .minus(shown)
    .abs()
    .lte(unit.times(`5e-${digits.split(',')[1].length + 1}`).plus('1e-100'));
}

const RELATIONS = {
  '=': isClose,
  '\\ne': (a, b) => !isClose(a, b),
  '<': (a, b) => a.lt(b),
  '>': (a, b) => a.gt(b),
  '\\le': (a, b) => a.lt(b) || isClose(a, b),
  '\\approx': isRounding,
};

for (const toolId of Object.keys(TOOL_MODES)) {
  test(`${toolId}: steps are written as in a copybook`, () => {
    for (const { input, answer } of solved(toolId, WORDED)) {
      assert.ok(answer.steps.length > 0 && answer.idea && answer.trap);
      for (const { text, lines } of stepsOf(answer)) {
        assert.match(text, /^[A-ZÀ*].*[.:]$/);
        for (const line of lines) assert.match(line, /[=<>]|\\(le|ge|ne|approx)/, JSON.stringify(input));
      }
      const texts = stepsOf(answer).flatMap(({ text, after = '', drawing }) => [text, after, drawing?.alt ?? '']);
      const problem = toolId === 'fractions' ? answer.results.flatMap(({ text }) => formulasOf(text)) : [];
      for (const text of [...texts, ...workingOf(answer)]) {
        for (const [fault, pattern] of Object.entries(FAULTS)) {
          // The pupil may have typed that very coefficient or division.
          if (fault === 'a coefficient of 1' && /1[a-z]/i.test(input.text)) continue;
          if (fault === 'a division by 1' && (input.text || pattern.test(problem[0] ?? ''))) continue;
          assert.doesNotMatch(text, pattern, `${fault} in ${text} for ${JSON.stringify(input)}`);
        }
      }
    }
  });

  test(`${toolId}: every equality shown is true`, () => {
    // Written problems and named triangles have their own tests.
    for (const { input, values, answer } of solved(toolId, VERIFIED).filter(
      (each) => !each.input.text && !each.input.points,
    )) {
      const letters = lettersOf(toolId, input, values);
      for (const line of workingOf(answer).filter((latex) => !/^S =|\\dots/.test(latex))) {
        const parts = line.split(/ (=|<|>|\\ne|\\le|\\approx) /);
        const sides = parts.map((part, index) => (index % 2 ? part : evaluateLatex(part, letters)));
        // Each rewriting of an equation without solution must be as false as the first.
        const shouldHold = !(values.solutions === 'none' && line.includes('x'));
        for (let index = 1; index < parts.length; index += 2) {
          const holds = RELATIONS[parts[index]](sides[index - 1], sides[index + 1], parts[index + 1]);
          assert.equal(holds, shouldHold, `${line} for ${JSON.stringify(input)}`);
        }
      }
    }
  });

  test(`${toolId}: every formula typesets and can be said`, () => {
    const blanks = TOOL_MODES[toolId].map(({ id }) => readInput(toolId, { mode: id, from: 'm', to: 'cm' }));
    const markup = blanks.flatMap((read) => [statement(toolId, read), prompt(toolId, read, {}).text]);
    const formulas = solved(toolId, TYPESET).flatMap(({ input, answer }) => {
      const drawn = stepsOf(answer).flatMap(({ drawing }) => [
        ...(drawing?.cells ?? drawing?.roots ?? []),
        ...(drawing?.bars ?? drawing?.rows ?? []).map(({ label }) => label),
      ]);
      markup.push(
        statement(toolId, readInput(toolId, input)),
        answer.idea,
        answer.trap,
        ...drawn,
        ...stepsOf(answer).flatMap(({ text, caution }) => [text, caution]),
      );
      return workingOf(answer);
    });
    for (const latex of new Set([...formulas, ...markup.flatMap((text) => formulasOf(text))]))
      assert.ok(typeset(latex).chunks.length, latex);
  });
}

test('the warnings typeset', () => {
  for (const latex of Object.values(WARNINGS).flatMap((text) => formulasOf(text)))
    assert.ok(typeset(latex).chunks.length, latex);
});

test('a line never wraps within a number', () => {
  const latex = '1\\,500\\,000\\,000\\,000\\,000\\,000\\,000 = -0,000\\,000\\,000\\,001\\,234\\,500\\,000\\,1';
  assert.equal(typeset(latex).chunks.length, 2);
});
