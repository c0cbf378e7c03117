import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { test } from 'node:test';
import { solve } from '../../src/domain/tools/index.js';

const cases = JSON.parse(readFileSync(new URL('cases.json', import.meta.url), 'utf8'));

function spelt(value) {
  if (Array.isArray(value)) return value.map(spelt);
  return typeof value === 'bigint' ? String(value) : (value.toFraction?.() ?? value);
}

for (const { tool, input, expect } of cases) {
  test(`${tool} ${JSON.stringify(input)}`, () => {
    const { errors, values } = solve(tool, input);
    assert.equal(Boolean(errors), expect === 'error');
    if (errors) return;
    for (const [name, expected] of Object.entries(expect)) assert.deepEqual(spelt(values[name]), expected, name);
  });
}
