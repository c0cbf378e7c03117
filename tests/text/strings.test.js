import assert from 'node:assert/strict';
import { readdirSync } from 'node:fs';
import test from 'node:test';

const STRINGS = new URL('../../src/strings/', import.meta.url);

const shapeOf = (value) =>
  typeof value === 'object'
    ? Object.fromEntries(Object.entries(value).map(([key, each]) => [key, shapeOf(each)]))
    : typeof value;

for (const file of readdirSync(STRINGS, { recursive: true }).filter((name) => name.endsWith('fr.js'))) {
  test(`${file} and its English twin have the same labels`, async () => {
    const { fr } = await import(new URL(file, STRINGS));
    const { en } = await import(new URL(file.replace('fr.js', 'en.js'), STRINGS));
    assert.deepEqual(shapeOf(en), shapeOf(fr));
  });
}
