import assert from 'node:assert/strict';
import { test } from 'node:test';
import { solve } from '../../src/domain/tools/index.js';
import { INPUTS, sampleOf } from './inputs.js';
import { isClose, math, readTyped, sizeOf, toDecimal } from './oracle.js';

const RESULTS = 1000;

const scopeOf = (input) =>
  Object.fromEntries(
    Object.entries(input).flatMap(([name, text]) =>
      /^[-−\d,/√]+$/.test(text) ? [[name.replace('to', 'end_'), readTyped(text)]] : [],
    ),
  );
const signOf = (value) => (isClose(value, math.bignumber(0)) ? 0 : value.s);

/** For each tool, what mathjs expects of `values`: decimals, lists of them, or plain values. Null for a refusal. */
const EXPECTED = {
  'gcd-lcm': (_, { a, b }) => ({ gcd: math.gcd(a, b), lcm: math.lcm(a, b), coprime: math.gcd(a, b).eq(1) }),
  'prime-factors'(_, { n }, { factors }) {
    const found = factors.map(Number);
    assert.ok(found.every((factor, index) => math.isPrime(factor) && factor >= (found[index - 1] ?? 0)));
    assert.ok(math.prod(factors.map(toDecimal)).eq(n));
    return { isPrime: math.isPrime(n.toNumber()) };
  },
  fractions: ({ mode }, { left, right }) => ({ result: mode === 'simplify' ? left : math[mode](left, right) }),
  percentages: ({ mode }, scope) => ({
    result: math.evaluate(
      {
        of: 'rate / 100 * value',
        apply: 'value + value * rate / 100',
        change: '100 * end_ / from - 100',
        original: '100 * value / (100 + rate)',
        share: '100 * part / whole',
      }[mode],
      scope,
    ),
  }),
  'cross-multiplication': ({ mode }, scope) => ({
    x: math.evaluate(
      { main: 'c / (a / b)', findC: 'a / b * d', findB: 'a / (c / d)', findA: 'c / d * b' }[mode],
      scope,
    ),
  }),
  'mean-median'({ values, counts }) {
    const listed = values.split(';').map(readTyped);
    const weights = counts?.split(';').map(readTyped);
    if (weights?.some((weight) => !weight.isInteger()))
      return { mean: math.dot(listed, weights).div(math.sum(weights)), median: undefined };
    const series = math.sort(listed.flatMap((value, index) => Array(weights?.[index].toNumber() ?? 1).fill(value)));
    const quartile = (share) => series.find((_, index) => index + 1 >= share * series.length);
    return {
      count: math.bignumber(series.length),
      mean: math.mean(series),
      median: math.median(series),
      range: math.max(series).minus(math.min(series)),
      q1: quartile(0.25),
      q3: quartile(0.75),
    };
  },
  pythagoras({ mode }, { a, b, c, hypotenuse, leg }) {
    if (mode === 'hypotenuse') return { length: math.hypot(a, b) };
    if (mode === 'leg')
      return signOf(hypotenuse.minus(leg)) > 0 ? { length: hypotenuse.pow(2).minus(leg.pow(2)).sqrt() } : null;
    const [short, middle, long] = math.sort([a, b, c]);
    return signOf(short.plus(middle).minus(long)) > 0
      ? { rightAngled: isClose(math.hypot(short, middle), long) }
      : null;
  },
  equations(_, { a, b, c, d }) {
    if (isClose(a, c)) return { solutions: isClose(b, d) ? 'all' : 'none' };
    return { solutions: [math.evaluate('-(b - d) / (a - c)', { a, b, c, d })] };
  },
  quadratic(_, scope) {
    const delta = math.evaluate('b^2 - 4 a c', scope);
    const formulas = [[], ['-b / (2 a)'], ['(-b - sqrt(delta)) / (2 a)', '(-b + sqrt(delta)) / (2 a)']][
      signOf(delta) + 1
    ];
    return {
      delta,
      roots: formulas.map((formula) => math.evaluate(formula, { ...scope, delta })).sort((x, y) => x.cmp(y)),
    };
  },
  units: ({ from, to }, { value }) => ({ result: value.times(sizeOf(from)).div(sizeOf(to)) }),
};

function agrees(value, expected) {
  if (Array.isArray(expected))
    return value.length === expected.length && expected.every((each, index) => agrees(value[index], each));
  return math.isBigNumber(expected) ? isClose(toDecimal(value), expected) : value === expected;
}

for (const [toolId, expectedOf] of Object.entries(EXPECTED)) {
  test(`${toolId}: ${RESULTS} results agree with mathjs`, () => {
    let compared = 0;
    for (const input of sampleOf(INPUTS[toolId], toolId === 'pythagoras' ? 2 * RESULTS : RESULTS)) {
      const { errors, values } = solve(toolId, input);
      const expected = expectedOf(input, scopeOf(input), values);
      assert.equal(Boolean(errors), !expected, JSON.stringify(input));
      if (!expected) continue;
      for (const [name, value] of Object.entries(expected))
        assert.ok(agrees(values[name], value), `${name} of ${JSON.stringify(input)}`);
      compared += 1;
      if (compared === RESULTS) return;
    }
    assert.fail(`only ${compared} results`);
  });
}
