/** What a step says must be what its lines do. */
import assert from 'node:assert/strict';
import { test } from 'node:test';
import { solve } from '../../src/domain/tools/index.js';
import { explain } from '../../src/domain/tools/wording/index.js';
import { sampleOf } from './inputs.js';
import { evaluateLatex, isClose, math } from './oracle.js';
import { PROBLEMS } from './problems.js';

const OPERAND = String.raw`(\$[^$]+\$|\d(?:[\d\u00a0]|,\d)*)`;
const CLAIMS = {
  plus: new RegExp(`on ajoute ${OPERAND} à chaque membre`),
  minus: new RegExp(`on soustrait ${OPERAND} à chaque membre`),
  times: new RegExp(`n multiplie chaque membre(?:, donc chaque terme,)? par ${OPERAND}`),
  div: new RegExp(`n divise chaque membre par ${OPERAND}`),
};
const partsOf = (line) => line.split(/ (=|<|>|\\le|\\ge) /);

test('doing to both sides what the sentence says gives the next line', () => {
  const seen = new Set();
  for (const { text: typed } of sampleOf(PROBLEMS.equations, 300)) {
    const solution = solve('equations', { text: typed });
    const scope = { [solution.steps[0].letter]: math.bignumber('1.37') };
    const valueOf = (latex) => evaluateLatex(latex.replace(/[$\u00a0]/g, ''), scope);
    const { steps } = explain('equations', solution);
    steps.forEach(({ rule, text, lines }, index) => {
      const operation = Object.keys(CLAIMS).find((name) => CLAIMS[name].test(text));
      assert.equal(Boolean(operation), /^(gather|isolate|clear)/.test(rule), text);
      if (!operation) return;
      const operand = valueOf(text.match(CLAIMS[operation])[1]);
      const [before, after] = [steps[index - 1].lines, lines].map((each) => partsOf(each.at(-1)));
      for (const side of [0, 2])
        assert.ok(isClose(valueOf(before[side])[operation](operand), valueOf(after[side])), `${typed}: ${text}`);
      assert.equal(text.includes('**change le sens**'), before[1] !== after[1], `${typed}: ${text}`);
      if (text.includes('Ce nombre est')) assert.equal(text.includes('négatif'), operand.isNegative(), text);
      seen.add(operation);
    });
  }
  assert.equal(seen.size, 4);
});

// prettier-ignore
const SAID = [
  ['equations', { a: '5', b: '-3', c: '2', d: '9' }, /soustrait \$2x\$ à chaque.*ajoute 3 à chaque.*divise chaque membre par 3/],
  ['equations', { text: '−2x + 1 > 7' }, /change le sens.*strictement inférieurs à \$-3\$.*n'est pas solution.*à gauche de −3, exclu/],
  ['equations', { text: '4 ≤ 2x' }, /échange.*ne change pas.*supérieurs ou égaux à 2.*tourné vers elles.*à droite de 2, inclus/],
  ['equations', { text: '5 − (x − 3) = 2x + x' }, /change le signe.*réduit chaque membre/],
  ['equations', { text: '(x − 2)² = x² + 1 + 3' }, /\(a - b\)\^2 = a\^2 - 2ab.*membre de droite/],
  ['equations', { text: '2x + 1 < 2x' }, /fausse.*aucune solution/],
  ['equations', { text: 'x² = −9' }, /jamais négatif.*aucune solution/],
  ['quadratic', { text: '−x² + x + 6 ≥ 0' }, /négatif, à l'extérieur.*positif ou nul.*large : on garde/],
  ['quadratic', { text: 'x² − x − 6 < 0' }, /positif, à l'extérieur.*strictement négatif.*stricte : on exclut/],
  ['quadratic', { text: '3x² = 6x' }, /second membre nul.*factorise par \$3x\$.*produit est nul/],
  ['quadratic', { text: '4x² − 12x + 9 = 0' }, /\(a - b\)\^2\$, avec \$a = 2x\$ et \$b = 3\$/],
  ['fractions', { text: '2/3 − 5/3 × 1/4' }, /multiplication est prioritaire.*dénominateur, 12.*soustrait les numérateurs.*simplifie par 3/],
  ['fractions', { text: '1/2 + 3 ÷ (−2/5)' }, /division est prioritaire.*inverse.*signes contraires est négatif/],
  ['fractions', { text: '(−2) × (1 − 4)' }, /entre parenthèses.*la soustraction.*négatifs est positif/],
  ['fractions', { text: '12 ÷ 4 × 3' }, /de gauche à droite.*quotient.*produit/],
  ['fractions', { text: '−3² + 1' }, /ne porte pas sur le signe moins/],
  ['percentages', { mode: 'original', rate: '−20', value: '48' }, /baisse de.*division/],
  ['percentages', { mode: 'change', from: '59,90', to: '44,90' }, /baisse d'environ \$25,04/],
  ['percentages', { mode: 'apply', rate: '10', value: '50' }, /hausse de.*on ajoute/],
  ['mean-median', { values: '1;2;3;4;5;6;7;8;9' }, /impair.*5e valeur.*un quart.*3e valeur.*trois quarts.*7e valeur/],
  ['mean-median', { values: '15/20 ; 12/20' }, /notes sur 20/],
  ['units', { value: '72', from: 'km/h', to: 'm/s' }, /3.600 fois plus petite.*divise par 3,6/],
  ['units', { value: '20', from: 'm/s', to: 'km/h' }, /3.600 fois plus grande.*multiplie par 3,6/],
  ['units', { value: '2', from: 'm', to: 'cm' }, /100 fois plus petite : on multiplie/],
  ['pythagoras', { mode: 'hypotenuse', a: '3', b: '4', points: 'rst', corner: '2' }, /\$RST\$ est rectangle en \$S\$.*\[RT\]/],
];

for (const [toolId, input, expected] of SAID) {
  test(`the sentences of ${toolId} ${JSON.stringify(input)}`, () => {
    const { steps } = explain(toolId, solve(toolId, input));
    const said = steps.flatMap(({ text, after, caution, drawing }) => [text, after, caution, drawing?.alt]).join(' ');
    assert.match(said.replaceAll('**', ''), expected);
  });
}
