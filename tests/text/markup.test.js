import assert from 'node:assert/strict';
import test from 'node:test';
import { chunkPath } from '../../src/domain/maths/chunkPath.js';
import { toFrenchNotation } from '../../src/domain/maths/notation.js';
import { formulaOutline, shapes, typeset } from '../../src/domain/maths/typeset.js';
import { flowUnits } from '../../src/domain/text/flow.js';
import { parseMarkup, parseSpans } from '../../src/domain/text/markup.js';
import { setProse } from '../../src/domain/text/frenchSpacing.js';
import { createHtmlWriter } from '../../scripts/website/htmlWriter.js';

test('markup is read as blocks, and listings keep their indentation', () => {
  const blocks = parseMarkup(
    'Un **mot**.\n- a\n$$x$$\n| $|x|$ | b |\n| 1 | |\n![](f)\n```python\nif a:\n    b = 2 ** 3\n```',
  );
  assert.deepEqual(
    blocks.map(({ kind }) => kind),
    ['paragraph', 'item', 'display', 'table', 'figure', 'listing'],
  );
  assert.deepEqual(
    blocks[0].spans.map(({ bold }) => bold),
    [false, true, false],
  );
  assert.deepEqual(
    blocks[3].rows.map((row) => row.map((cell) => cell[0]?.value)),
    [
      ['|x|', 'b'],
      ['1', undefined],
    ],
  );
  assert.deepEqual(blocks[5].lines, ['if a:', '    b = 2 ** 3']);
});

test('prose gets French typography', () => {
  assert.equal(
    setProse("L'aire : « 12 500 m² », 5 % et 3 mètres ?").replace(/\u00a0/g, '~'),
    'L’aire~: «~12~500~m²~», 5~% et 3 mètres~?',
  );
});

test('formulas get French notation', () => {
  assert.equal(toFrenchNotation('\\false 12 500,5 \\text{ et 1,5}'), ' 12\\,500{,}5 \\text{ et 1,5}');
  assert.equal(toFrenchNotation(']-1;2]'), '\\mathopen{]}-1\\,;\\,2\\mathclose{]}');
});

test('round brackets grow with a fraction, and only then', () => {
  assert.equal(toFrenchNotation('f(x)(1 + \\frac{(a)}{2})'), 'f(x)\\left(1 + \\frac{(a)}{2}\\right)');
  assert.equal(toFrenchNotation('\\big(\\frac12\\big) [AB)'), '\\big(\\frac12\\big) [AB)');
});

test('brackets of different sizes keep their own outlines', () => {
  const [small, large] = ['(', '\\Bigg('].map((latex) => formulaOutline(latex).d.replace(/^M[^m]+/, ''));
  assert.notEqual(small, large);
});

test('a long formula breaks into chunks that fit a phone, and every shape is known', () => {
  const { chunks } = typeset('(2x + 3)(x - 4) - (x + 1)^2 = 2x^2 - 8x + 3x - 12 - x^2 - 2x - 1 = x^2 - 7x - 13');
  assert.ok(chunks.length > 2 && chunks.every(([, width]) => width <= 11000));
  for (const chunk of chunks) assert.doesNotMatch(chunkPath(chunk[4], shapes), /undefined|NaN/);
});

test('punctuation and units stay with their formula', () => {
  const units = flowUnits(parseSpans('Donc ($x = 3$ cm), puis $y$.'), typeset);
  const written = units.map(({ parts }) =>
    parts
      .map(({ value = '■' }) => value)
      .join('')
      .replace(/\u00a0/g, '~'),
  );
  assert.ok(written.some((unit) => unit.includes('(■~cm),')) && written.at(-1).endsWith('■.'), written.join('|'));
});

test('a line may break between two quoted formulas', () => {
  const units = flowUnits(parseSpans('« $a$ », « $b$ » et « $c$ ».'), typeset);
  assert.deepEqual(
    units.map(({ parts }) => parts.filter(({ chunk }) => chunk).length),
    [1, 1, 0, 1],
  );
});

test('text written into a web page stays text', () => {
  const html = createHtmlWriter({}).markup(
    '<script>a</script> `<b>` $x < 2 \\text{"><i>}$\n```python\n<img src=x>\n```',
  );
  assert.doesNotMatch(html, /<(script|img|i|b)\b/);
});
