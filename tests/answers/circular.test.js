import assert from 'node:assert/strict';
import test from 'node:test';
import { checkAnswerKey } from '../../scripts/course/answers/index.js';
import { parseCheck } from '../../scripts/course/answers/maths/parse.js';
import { finiteSet } from '../../scripts/course/answers/maths/sets.js';
import { opinionOnSolutions, opinionOnValue } from '../../scripts/course/answers/secondOpinion.js';

const MISKEYED = { prompt: 'Calcule $2 + 3$.', right: '$7$', wrong: ['$5$', '$6$', '$8$'] };

for (const check of [
  '7 + 0',
  '7 + 2 + 3 - 5',
  { value: 'a \\times 1', let: ['a = 7'] },
  { solve: 'x - 7 = 0' },
  { test: 'X - 7 = 0' },
  { python: 'n = 7\nprint(n)' },
  { claims: { 7: '1=1', 5: '1=0', 6: '1=0', 8: '1=0' } },
]) {
  test(`${JSON.stringify(check)} cannot fail, so it is refused`, async () =>
    assert.match(String(await checkAnswerKey({ ...MISKEYED, check })), /data of the statement/));
}

test('a check may hold the key’s number when the statement leads to it', async () => {
  const half = { prompt: 'Quelle est la moitié de 4 ?', right: '$2$', wrong: ['$8$', '$6$', '$1$'] };
  assert.deepEqual(await checkAnswerKey({ ...half, check: '4 \\div 2' }), []);
});

test('Compute Engine gives its own opinion where it has one', () => {
  const equation = parseCheck('x^2 - 5x + 6 = 0');
  assert.equal(opinionOnSolutions(equation, finiteSet([2, 3])), 'agrees');
  assert.equal(opinionOnSolutions(equation, finiteSet([2])), 'it finds the root 3');
  assert.equal(opinionOnValue(parseCheck('\\frac{3}{4} + \\sqrt{x}')), 'agrees');
  assert.equal(opinionOnValue(parseCheck('(1 ; 2)')), undefined);
});
