import assert from 'node:assert/strict';
import { test } from 'node:test';
import { solve } from '../../src/domain/tools/index.js';
import { explain } from '../../src/domain/tools/wording/index.js';

const short = (latex) =>
  latex
    .replace(/\\text\{([^}]*)\}/g, '$1')
    .replace(/\\left|\\right|\\mathbf|\$/g, '')
    .replace(/\\underline/g, '_')
    .replace(/\\,/g, ' ')
    .replace(
      /\\(times|div|approx|sqrt|frac|Delta)/g,
      (_, name) => ({ times: '×', div: '÷', approx: '≈', sqrt: '√', frac: '', Delta: 'Δ' })[name],
    )
    .replace(/\}\{/g, '}/{')
    .replace(/\{([^{} ]*)\}/g, '$1');

// prettier-ignore
const WORKING = [
  ['fractions', { text: 'B = 2/3 − 5/3 × 1/4 =' }, ['B = 2/3 - _{5/3 × 1/4}', 'B = 2/3 - 5/12', 'B = 8/12 - 5/12', 'B = 3/12', 'B = 1/4']],
  ['fractions', { text: '5 − 2 × [3 + 4 × (−2)]' }, ['A = 5 - 2 × [3 + _{4 × (-2)}]', 'A = 5 - _{2 × (-5)}', 'A = 5 + 10']],
  ['fractions', { text: '(3×10^5×4×10^−2)/(6×10²)' }, ['A = 2 × 10^{5 + (-2) - 2}', 'A = 20']],
  ['equations', { text: 'a) x/3 − 2 = (x + 1)/4.' }, ['4x - 24 = 3(x + 1)', '4x - 24 = 3x + 3', 'x = 27']],
  ['equations', { text: '2x(x − 1)(3x + 6) = 0' }, ['x = 0  ou  x = 1  ou  x = -2']],
  ['quadratic', { text: '4x² = 9' }, ['4x^2 - 9 = 0', '(2x)^2 - 3^2 = 0', '(2x - 3)(2x + 3) = 0']],
  ['gcd-lcm', { mode: 'primes', a: '84', b: '36' }, ['84 = _2 × _2 × _3 × 7', '36 = _2 × _2 × _3 × 3', 'PGCD(84 ; 36) = 2^2 × 3 = 12']],
  ['pythagoras', { mode: 'leg', hypotenuse: '√20 cm', leg: '2', points: 'RST', corner: '2' }, ['RT^2 = RS^2 + ST^2', '20 = 4 + ST^2', 'ST = √16 = 4 cm']],
  ['units', { value: '1h30', from: 'h', to: 'min' }, ['1 h\\ 30 min = 1 × 60 min + 30 min = 90 min']],
  ['units', { value: '3×10^5', from: 'km', to: 'm' }, ['3 × 10^5 = 300 000']],
  ['gcd-lcm', { a: '36', b: '84' }, ['84 = 36 × 2 + 12', '36 = 12 × 3 + 0', 'PGCD(36 ; 84) = 12']],
  ['gcd-lcm', { a: '999999937', b: '999999929' }, ['PPCM(999 999 937 ; 999 999 929) = 999 999 937 × 999 999 929 = 999 999 866 000 004 473']],
  ['prime-factors', { n: '360' }, ['360 = 2^3 × 3^2 × 5']],
  ['prime-factors', { n: '97' }, ['11^2 = 121 > 97']],
  ['fractions', { mode: 'add', left: '3/4', right: '1/6' }, ['3/4 = {3 × 3}/{4 × 3} = 9/12', '9/12 + 2/12 = {9 + 2}/12 = 11/12']],
  ['fractions', { mode: 'multiply', left: '14/15', right: '25/21' }, ['{2 × 7 × 5 × 5}/{3 × 5 × 3 × 7} = {2 × 5}/{3 × 3} = 10/9']],
  ['fractions', { mode: 'divide', left: '3/4', right: '9/8' }, ['3/4 ÷ 9/8 = 3/4 × 8/9']],
  ['percentages', { mode: 'apply', rate: '−30', value: '45' }, ['1 - 30/100 = 1 - 0,3 = 0,7', '45 × 0,7 = 31,5']],
  ['pythagoras', { mode: 'leg', hypotenuse: '6', leg: '4' }, ['AC = √20 ≈ 4,47', '√20 = √{4 × 5} = 2√5']],
  ['equations', { a: '5', b: '-3', c: '-2', d: '-17' }, ['5x - 3 + 2x = -2x - 17 + 2x', '7x = -14', 'x = -2']],
  ['quadratic', { a: '1', b: '-5', c: '6' }, ['Δ = (-5)^2 - 4 × 1 × 6', 'x^2 - 5x + 6 = (x - 2)(x - 3)']],
  ['quadratic', { a: '1', b: '-2', c: '-1' }, ['x_1 = {2 - 2√2}/2 = 1 - √2 ≈ -0,41']],
  ['units', { value: '4,35', from: 'm', to: 'cm' }, ['4,35 m = 435 cm']],
  ['units', { value: '100', from: 'min', to: 'h' }, ['100 min = 5/3 h ≈ 1,67 h', '100 min = 1 × 60 min + 40 min = 1 h\\ 40 min']],
  ['units', { value: '1,51', from: 'h', to: 'min' }, ['1,51 h = 5 436 s = 1 × 3 600 s + 30 × 60 s + 36 s = 1 h\\ 30 min\\ 36 s']],
  ['fractions', { mode: 'add', left: '0,5', right: '0,5' }, ['0,5 = 5/10', '1 - 5/10 = 10/10 - 5/10 = 5/10']],
  ['percentages', { mode: 'change', from: '3', to: '4' }, ['t = 1/3 ≈ 0,3333', 't ≈ 33,33 \\%']],
  ['percentages', { mode: 'apply', rate: '-10', value: '-50' }, ['-50 - (-5) = -45']],
  ['mean-median', { values: '1/2 ; -1/3 ; 2' }, ['1/2 + (-1/3) + 2 = {3 + (-2) + 12}/6 = 13/6']],
  ['equations', { a: '1', b: '2', c: '-1', d: '0' }, ['2x + 2 - 2 = 0 - 2', '-1 + 2 = 1', '-(-1) = 1']],
  ['equations', { a: '2', b: '3', c: '1', d: '3' }, ['2 × 0 + 3 = 3', '0 + 3 = 3']],
  ['quadratic', { a: '2', b: '-1', c: '-1' }, ['2 × (-0,5)^2 - (-0,5) - 1 = 0,5 + 0,5 - 1 = 0']],
  ['quadratic', { a: '1,5', b: '0,2', c: '-1' }, ['x_1 = {-1 - √151}/15 ≈ -0,89']],
  ['quadratic', { a: '1', b: '-1', c: '-1' }, ['x_1 × x_2 = {1^2 - (√5)^2}/2^2 = {1 - 5}/4 = -1 = c/a']],
];

for (const [toolId, input, expected] of WORKING) {
  test(`the working of ${toolId} ${JSON.stringify(input)}`, () => {
    const { steps, further } = explain(toolId, solve(toolId, input));
    const lines = [...steps, ...further].flatMap((step) => step.lines.map(short));
    assert.deepEqual(
      lines.filter((line) => expected.includes(line)),
      expected,
      lines.join('\n'),
    );
  });
}

// prettier-ignore
const RULES = [
  ['equations', { a: '1', b: '3', c: '0', d: '5' }, 'gatherNumbers check conclude'],
  ['equations', { a: '0', b: '6', c: '2', d: '0' }, 'swap isolate check conclude'],
  ['equations', { a: '2', b: '1', c: '2', d: '1' }, 'gatherUnknowns gatherNumbers all'],
  ['fractions', { mode: 'add', left: '2/4', right: '1/4' }, 'combine irreducible checkInverse'],
  ['fractions', { mode: 'subtract', left: '3/7', right: '6/14' }, 'reduceFirst combine wholeQuotient checkInverse'],
  ['cross-multiplication', { a: '1', b: '100', c: '1,15' }, 'table crossProducts check'],
  ['units', { value: '3', from: 'L', to: 'dm3' }, 'sameSize'],
  ['units', { value: '0', from: 'h', to: 's' }, 'zero'],
  ['units', { value: '1', from: 'm', to: 'cm' }, 'relation table'],
  ['prime-factors', { n: '6' }, 'divide prime ladder product'],
  ['fractions', { mode: 'simplify', left: '-7/-1' }, 'moveSign'],
  ['fractions', { mode: 'divide', left: '6', right: '-3' }, 'divideIntegers moveSign wholeQuotient checkInverse'],
  ['fractions', { mode: 'divide', left: '2/3', right: '-1' }, 'timesMinusOne irreducible'],
  ['mean-median', { values: '3 ; 3 ; 3' }, 'read single'],
];

for (const [toolId, input, expected] of RULES) {
  test(`no idle step in ${toolId} ${JSON.stringify(input)}`, () => {
    assert.equal(
      solve(toolId, input)
        .steps.map(({ rule }) => rule)
        .join(' '),
      expected,
    );
  });
}

const explained = (toolId, input) => explain(toolId, solve(toolId, input));

// prettier-ignore
const FIGURES = [
  ['percentages', { mode: 'change', from: '59,90', to: '44,90' }, ['≈ −25,04 %', '≈ 0,7496']],
  ['percentages', { mode: 'change', from: '300', to: '301' }, ['≈ +0,33 %', '≈ 1,0033']],
  ['percentages', { mode: 'apply', rate: '−30 %', value: '45 €' }, ['31,50 €', '0,7']],
  ['mean-median', { values: '15/20 ; 12/20 ; 13/20' }, ['≈ 13,33/20', '40/3', '13/20', '3', '3']],
];

test('a result leads with its decimal', () => {
  for (const [toolId, input, expected] of FIGURES)
    assert.deepEqual(
      explained(toolId, input).results.map(({ figure, text }) => figure?.replace(/\s/g, ' ') ?? short(text)),
      expected,
    );
});

test('the range comes in 3e and the quartiles in 2de', () => {
  const solution = solve('mean-median', { values: '9 ; 2 ; 5 ; 3' });
  const last = ({ results, steps }) => `${results.at(-1).label} ${steps.at(-1).rule}`;
  assert.deepEqual(
    ['4e', '3e', '2de'].map((grade) => last(explain('mean-median', solution, grade))),
    ['count check', 'range range', 'q3 thirdQuartile'],
  );
});

test('a fall of more than 100 % comes with a caution', () => {
  const { steps } = explained('percentages', { mode: 'change', from: '5', to: '-5' });
  assert.match(steps[2].after, /baisse.*Attention/);
});

test('a quadratic says how it clears decimals, and when the discriminant is not needed', () => {
  assert.match(explained('quadratic', { a: '0,5', b: '0,3', c: '-1' }).steps[3].text, /dénominateur par 10\./);
  assert.match(explained('quadratic', { a: '1', b: '0', c: '-4' }).steps[0].after, /isoler/);
  assert.match(explained('quadratic', { a: '3', b: '-1', c: '0' }).steps[0].after, /factoriser/);
});

test('an irrational root is given as p + q√r', () => {
  const { p, q, r } = solve('quadratic', { a: '2', b: '-2', c: '-9' }).values.roots[0];
  assert.deepEqual([p.toFraction(), q.toFraction(), r], ['1/2', '-1/2', 19n]);
});

test('the conversion table puts each digit in its column', () => {
  const { table } = solve('units', { value: '0,4', from: 'm3', to: 'L' }).steps[0];
  const read = (row) => row.map(({ digit, hasComma }) => (digit || '_') + (hasComma ? ',' : '')).join('');
  assert.deepEqual(table.groups, ['dam³', 'm³', 'dm³']);
  assert.deepEqual(table.aliases.slice(5), ['kL', 'hL', 'daL', 'L']);
  assert.deepEqual(table.rows.map(read), ['_____0,4__', '______400']);
});
