import assert from 'node:assert/strict';
import { test } from 'node:test';
import { solve } from '../../src/domain/tools/index.js';
import { explain } from '../../src/domain/tools/wording/index.js';
import { sampleOf } from './inputs.js';
import { compileLatex, isClose, math, toDecimal, toDecimals } from './oracle.js';
import { asProblem, PROBLEMS, TEXTBOOK } from './problems.js';

const COUNT = 1000;
const TEXTBOOK_COUNT = 100;

// The unknown may cancel out of these lines.
const REWRITES = ['copy', 'expand', 'clearDenominators', 'reduceSides', 'dropShared'];

const big = math.bignumber;
const compare = (a, b) => (isClose(a, b) ? 0 : a.cmp(b));
const SIGNS = { '=': [0], '<': [-1], '>': [1], '≤': [-1, 0], '≥': [0, 1] };
const withSigns = (latex) => latex.replace(/\\le /g, '≤ ').replace(/\\ge /g, '≥ ');

/** Whether a line as displayed is true, as a function of its letters. */
function truthOf(line) {
  const cases = withSigns(line)
    .split(' \\text{ ou } ')
    .map((each) => each.split(/ ([=<>≤≥]) /).map((part, index) => (index % 2 ? part : compileLatex(part))));
  return (scope) =>
    cases.some((parts) => {
      const values = parts.map((part, index) => (index % 2 ? part : part(scope)));
      return values.every(
        (sign, index) => index % 2 === 0 || SIGNS[sign].includes(compare(values[index - 1], values[index + 1])),
      );
    });
}

function dividesByZero(source) {
  const isZero = (node) => isClose(node.evaluate(), big(0));
  return (
    math
      .parse(source)
      .filter(
        ({ op, args }) =>
          (op === '/' && isZero(args[1])) || (op === '^' && args[1].evaluate().lt(0) && isZero(args[0])),
      ).length > 0
  );
}

function checkCalculation({ source }, { errors, values }, worded) {
  if (errors) return assert.ok(errors.text.error === 'divisionByZero' && dividesByZero(source), errors.text.error);
  const A = math.evaluate(source);
  assert.ok(isClose(toDecimal(values.result), A));
  for (const line of worded().steps.flatMap(({ lines }) => lines)) assert.ok(truthOf(line)({ A }), line);
  return true;
}

/** What mathjs makes of a problem of degree 2 at most: its `roots`, and `points` on and around them with the truth at each. */
function study(source) {
  const [left, relation, right] = source.split(/([=<>≤≥])/);
  const compiled = math.compile(`${left} - (${right})`);
  const at = (x) => compiled.evaluate({ x: big(x) });
  const c = at(0);
  const b = at(1).minus(at(-1)).div(2);
  const a = at(1).minus(b).minus(c);
  const degree = [c, b, a].findLastIndex((term) => compare(term, big(0)));
  let roots = degree === 1 ? [c.div(b).neg()] : [];
  if (degree === 2) {
    const delta = b.pow(2).minus(a.times(c).times(4));
    const offsets = [() => [], () => [big(0)], () => [delta.sqrt(), delta.sqrt().neg()]][compare(delta, big(0)) + 1]();
    roots = offsets.map((offset) => offset.minus(b).div(a.times(2))).sort((x, y) => x.cmp(y));
  }
  const around = roots.flatMap((root) => [root, ...['-1e-6', '1e-6'].map((gap) => root.toDecimalPlaces(8).plus(gap))]);
  const points = [big('0.123'), ...around].map((x) => ({ x, sign: compare(at(x), big(0)) }));
  return {
    degree,
    roots,
    points: points.map(({ x, sign }) => ({ x, isRoot: !sign, holds: SIGNS[relation].includes(sign) })),
  };
}

/** Whether x is in a set as displayed, such as S = ]-∞ ; 2] ∪ {3}. */
function isIn(line, x) {
  return line
    .slice('S = '.length)
    .split(' \\cup ')
    .some((part) => {
      if (!part.startsWith('\\left')) return part === '\\R';
      const [, open, inside, close] = part.match(/^\\left\\?(.)(.*)\\right\\?(.)$/);
      const signs = inside
        .split(' ; ')
        .map((bound) => ({ '-\\infty': 1, '+\\infty': -1 })[bound] ?? compare(x, compileLatex(bound)({})));
      if (open === '{') return signs.includes(0);
      return SIGNS[open === '[' ? '≥' : '>'].includes(signs[0]) && SIGNS[close === ']' ? '≤' : '<'].includes(signs[1]);
    });
}

const isWithin =
  (x) =>
  ({ from, to, closed }) =>
    (!from || compare(x, toDecimal(from)) > -closed[0]) && (!to || compare(x, toDecimal(to)) < +closed[1]);

/** The names that the course's formulas use, from the trinomial that the working has reached. */
const lettersOf = ({ a, b, c, delta, named, vertex }) =>
  vertex && toDecimals({ a, b, c, D: delta, U: named[0], V: named[0], W: named[1], F: vertex.x, G: vertex.y });

function checkProblem({ source }, { errors, values, steps }, worded) {
  const { degree, roots, points } = study(source);
  if (errors) return assert.ok(errors.text.error === 'firstDegree' && degree < 2, errors.text.error);
  const found = values.solutions ?? values.roots;
  if (typeof found === 'string') assert.equal(found, roots.length ? undefined : degree < 0 ? 'all' : 'none');
  else if (found)
    assert.ok(found.length === roots.length && found.every((root, index) => isClose(toDecimal(root), roots[index])));
  if (values.intervals) for (const { x, holds } of points) assert.equal(values.intervals.some(isWithin(x)), holds);

  const answer = worded();
  const names = lettersOf(steps.at(-1));
  const { letter } = steps[0];
  const hasUnknown = (line) => new RegExp(`${letter}(?!_)`).test(line.replace(/\\text\{.*?\}|\\[a-zA-Z]+/g, ''));
  let seeksRoots = false;
  for (const { rule, lines } of [...answer.steps, ...answer.further]) {
    seeksRoots ||= rule === 'seekRoots' || rule === 'nullProduct';
    for (const line of lines) {
      if (line.startsWith('S = ')) {
        for (const { x, holds } of points) assert.equal(isIn(line, x), holds, line);
        continue;
      }
      const isTrue = truthOf(line.replace(/ \\approx .*/, ''));
      const isIdentity =
        (!hasUnknown(line) && !REWRITES.includes(rule)) || rule === 'factorise' || rule === 'canonical';
      for (const { x, holds, isRoot } of isIdentity ? points.slice(0, 1) : points)
        assert.equal(isTrue({ ...names, [letter]: x }), isIdentity || (seeksRoots ? isRoot : holds), line);
    }
  }

  for (const { drawing } of [...answer.steps, ...answer.further].filter((step) => step.drawing?.kind === 'signs')) {
    const between = roots.length ? [roots[0].minus(1), ...roots.map((root) => root.plus('1e-6'))] : [big(0)];
    for (const { label, signs, zeros } of drawing.rows) {
      const valueAt = compileLatex(label.startsWith('$') ? label.slice(1, -1) : `a${letter}^2 + b${letter} + c`);
      const signAt = (x) => compare(valueAt({ ...names, [letter]: x }), big(0));
      assert.deepEqual([signs, zeros], [between.map(signAt), roots.map((root) => !signAt(root))], label);
    }
  }
  return true;
}

/** Checks problems until `count` have been solved. A refusal must be one that mathjs confirms. */
function checkAll(toolId, problems, count) {
  let solved = 0;
  for (const problem of sampleOf(problems, 1.3 * count)) {
    try {
      const solution = solve(toolId, { mode: 'written', text: problem.text });
      if (
        (toolId === 'fractions' ? checkCalculation : checkProblem)(problem, solution, () => explain(toolId, solution))
      )
        solved += 1;
    } catch (cause) {
      throw new Error(problem.text, { cause });
    }
    if (solved === count) return;
  }
  assert.fail(`only ${solved} solved`);
}

for (const toolId of Object.keys(PROBLEMS)) {
  test(`${toolId}: ${COUNT} written problems agree with mathjs, line by line`, () =>
    checkAll(toolId, PROBLEMS[toolId], COUNT));

  test(`${toolId}: ${TEXTBOOK_COUNT} problems in a textbook's forms are all solved`, () =>
    checkAll(toolId, asProblem(TEXTBOOK[toolId]), TEXTBOOK_COUNT));
}
