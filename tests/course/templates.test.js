import assert from 'node:assert/strict';
import test from 'node:test';
import * as v from 'valibot';
import { parse } from 'yaml';
import { candidatesOf } from '../../scripts/course/versions/candidates.js';
import { fillMarkup } from '../../scripts/course/versions/fill.js';
import { guessChances } from '../../scripts/course/versions/guessing.js';
import { TEMPLATES } from '../../scripts/course/versions/schema.js';
import { Unfit } from '../../scripts/course/versions/writing.js';
import { seededRandom } from '../../src/domain/random.js';

const VALUES = { a: -3, b: 12500.5, n: 1, k: 12, name: 'Inès', data: [1, 2.5], phrase: 'le double de <<k>>' };

for (const [text, expected] of [
  ['Il fait <<a>> degrés.', 'Il fait $-3$ degrés.'],
  ['<<b>> m et <<0.1 + 0.2>> m', '12 500,5 m et 0,3 m'],
  ['$<<a>> - <<a>> \\times <<a>>^2$', '$-3 - (-3) \\times (-3)^2$'],
  ['$$x^<<k>>$$\n<<a>>', '$$x^{12}$$\n$-3$'],
  ['$<<frac(6, -8)>>^2$', '$\\left(-\\frac{3}{4}\\right)^2$'],
  ['$<<poly(n, 0, -n, a)>>$', '$x^{3} - x - 3$'],
  ["$<<terms([frac(-1, 2), 'x'], [0, 'y'], 5)>> <<signed(n, 'z')>>$", '$-\\frac{1}{2}x + 5 + z$'],
  ['$<<root(k)>> ; <<root(9, 1, 2)>> ; <<piFrac(-2, 6)>>$', '$2\\sqrt{3} ; \\frac{3}{2} ; -\\frac{\\pi}{3}$'],
  ["<<counted(1.5, 'litre')>>, <<counted(2, 'bocal', 'bocaux')>>", '1,5 litre, 2 bocaux'],
  ["<<counted(2, 'carreau gris')>>, <<counted(3, 'bille bleue')>>", '2 carreaux gris, 3 billes bleues'],
  ["$<<poly(2, a, 'X')>>$", '$2X - 3$'],
  ['<<price(2.5)>> ; <<price(3)>> ; <<fixed(1.005, 2)>>', '2,50 ; 3 ; 1,01'],
  ['<<clock(545)>> ; <<duration(120)>> ; <<duration(135)>>', '9 h 05 ; 2 h ; 2 h 15 min'],
  ['```python\nL = <<data>>\nx = <<b>>\n```\n<<b>>', '```python\nL = [1, 2.5]\nx = 12500.5\n```\n12 500,5'],
  ['Calcule <<phrase>>.', 'Calcule le double de 12.'],
  ['$x = 1x$ et $<<k>>x$', '$x = 1x$ et $12x$'],
]) {
  test(`${JSON.stringify(text)} is filled in French`, () => assert.equal(fillMarkup(text, VALUES), expected));
}

for (const text of ['$<<n>>x$', '$2 + <<signed(a)>>$', '<<n>> pommes', "L'âge de <<name>>", '<<1 / 3>>', '<<1 / 0>>']) {
  test(`${text} is unfit with these values`, () => assert.throws(() => fillMarkup(text, VALUES), Unfit));
}

test('an author’s slip is an error that names the blank, and no mere unfit draw', () => {
  for (const blank of ['<<k ^ 2>>', '<<missing>>', '<<data>>']) {
    const isSlip = (error) => !(error instanceof Unfit) && error.message.startsWith(blank);
    assert.throws(() => fillMarkup(blank, VALUES), isSlip);
  }
});

test('a draw keeps to its conditions, and shows no mistake that gives the key or another mistake’s choice', () => {
  const source = `
    square:
      draw: { n: -4..6, name: [Nora, Lina] }
      where: n != 5
      prompt: <<name>> calcule $<<n>>^2$.
      right: $<<n * n>>$
      wrong:
        - { choice: $<<2 * n>>$, mistake: double }
        - { choice: $<<n + 3>>$, mistake: somme }
        - { choice: $<<-n * n>>$, mistake: signe }
        - { choice: $<<n + 100>>$, mistake: centaine }
        - { choice: $<<n + 200>>$, mistake: autre, when: n > 0 }
      explanation: Un carré.`;
  const [template] = v.parse(TEMPLATES, parse(source, { schema: 'failsafe' })).square;
  const candidates = candidatesOf(template, 0, 50, seededRandom(1), () => {});
  const places = (n) => candidates.find(({ draw }) => draw.drawn.n === n).wrong.map(({ place }) => place);
  const drawn = candidates.map(({ draw }) => draw.drawn.n).sort((a, b) => a - b);
  assert.deepEqual(drawn, [-4, -3, -1, 1, 3, 4, 6]);
  assert.deepEqual([3, 4, -4].map(places), [
    [2, 3, 4],
    [0, 1, 2, 3, 4],
    [0, 1, 2, 3],
  ]);
});

for (const [choices, expected] of [
  [['$\\frac{1}{2}$', '$0,2$', '$3$', '$10$'], { central: 0.5, odd: 0 }],
  [['2 m', '30 cm', '150 cm', '900 mm'], { central: 0, odd: 0.5, shortest: 1, longest: 0 }],
  [['$2x + 3$', '$2x - 3$', '$5x + 3$', '$2x + 7$'], { central: 1, odd: 0 }],
  [['$2x + 3$', '$2x - 3$', '$5x + 3$', '$5x - 3$'], { central: 0.25, odd: 0.25, longest: 0.25 }],
]) {
  test(`the chances of guessing ${choices.join(' | ')}`, () => {
    const chances = guessChances(choices);
    assert.deepEqual({ ...chances, ...expected }, chances);
  });
}
