import assert from 'node:assert/strict';
import { test } from 'node:test';
import * as v from 'valibot';
import { PARTS } from '../../scripts/course/parts/schema.js';
import * as rules from '../../scripts/course/rules/parts.js';

const SOUND = { section: 'methode', expected: '7', check: { solve: '3x = 21' }, nudge: 'Divise par 3.' };

async function causesOf(parts) {
  const exercise = { id: 'e', statement: 'a. Résous $3x = 21$.', let: [], parts: v.parse(PARTS, parts) };
  const causes = [];
  for (const rule of Object.values(rules))
    for await (const { cause } of rule({ grade: { order: 4 }, lesson: [{ id: 'methode' }], exercises: [exercise] }))
      causes.push(cause);
  return causes.join('\n');
}

test('a sound part passes', async () => assert.equal(await causesOf({ a: SOUND }), ''));

const FAULTS = [
  [{ a: { ...SOUND, expected: '8' } }, /disagrees with the check/],
  [{ a: { ...SOUND, check: undefined } }, /needs a check/],
  [{ a: { ...SOUND, form: 'fraction' } }, /is judged unfinished \(fraction\), not right/],
  [{ a: { ...SOUND, wrong: { '7,0': 'Non.' } } }, /is judged right \(equal\), not wrong/],
  [{ a: { ...SOUND, nudge: 'Tu dois trouver 7.' } }, /the nudge holds the answer/],
  [{ a: { ...SOUND, section: 'autre' } }, /no section "autre"/],
  [{ a: { ...SOUND, keys: [...'abcdfghijklmnopqr'].join(' ') } }, /more keys than the keypad holds/],
  [{ b: SOUND }, /the statement has the letters \[a\], and the parts \[b\]/],
  [{ a1: SOUND, a2: SOUND }, /needs an ask/],
  [{ a: { section: 'methode', criteria: 'On divise.', nudge: 'Isole.' } }, /85 % of the exercises/],
];

for (const [parts, cause] of FAULTS)
  test(`the check finds ${cause}`, async () => assert.match(await causesOf(parts), cause));
