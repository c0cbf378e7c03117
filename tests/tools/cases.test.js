import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { test } from 'node:test';
import { solve } from '../../src/domain/tools/index.js';
import { toDecimal } from './oracle.js';

const cases = ['cases.json', 'homework.json'].flatMap((name) =>
  JSON.parse(readFileSync(new URL(name, import.meta.url), 'utf8')),
);

function spelt(value) {
  if (Array.isArray(value)) return value.map(spelt);
  if (value?.r) return `≈${toDecimal(value).toNumber().toPrecision(15)}`;
  if (value?.closed) return { ...value, from: spelt(value.from), to: spelt(value.to) };
  return typeof value === 'bigint' ? String(value) : (value?.toFraction?.() ?? value);
}

for (const { tool, input, expect } of cases) {
  test(`${tool} ${JSON.stringify(input)}`, () => {
    const { errors, values } = solve(tool, input);
    assert.equal(Boolean(errors), expect === 'error');
    if (errors) return;
    for (const [name, expected] of Object.entries(expect)) assert.deepEqual(spelt(values[name]), expected, name);
  });
}
