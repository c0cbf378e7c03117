/** mathjs with decimals of 120 digits, which shares no arithmetic with the tools. */
import { all, create } from 'mathjs';

export const math = create(all, { number: 'BigNumber', precision: 120, relTol: 1e-90, absTol: 1e-90 });

export const readTyped = (text) =>
  math.evaluate(
    text
      .replace(/−/g, '-')
      .replace(/,/g, '.')
      .replace(/ /g, '')
      .replace(/√(\d+)/, ' sqrt($1)'),
  );

/** One of the tools' exact values. */
export function toDecimal(value) {
  if (typeof value === 'bigint') return math.bignumber(String(value));
  if (value.r) return toDecimal(value.q).times(toDecimal(value.r).sqrt()).plus(toDecimal(value.p));
  return toDecimal(value.s * value.n).div(toDecimal(value.d));
}

/** A scope for mathjs, from the exact values that are defined. */
export const toDecimals = (values) =>
  Object.fromEntries(Object.entries(values).flatMap(([name, value]) => (value ? [[name, toDecimal(value)]] : [])));

export const isClose = (a, b) => a.minus(b).abs().lte(a.abs().plus(1).times('1e-70'));

const MATHJS_UNITS = {
  t: 'tonne',
  q: '(100 kg)',
  ha: 'hectare',
  a: '(100 m^2)',
  d: 'day',
  j: 'day',
  h: 'hour',
  min: 'minute',
};
const unitSizes = new Map();

/** The size of a unit, such as `cm2`, in SI units. */
export function sizeOf(id) {
  if (id.includes('/')) return math.divide(...id.split('/').map(sizeOf));
  if (!unitSizes.has(id)) {
    const size = math.evaluate(`1 ${MATHJS_UNITS[id] ?? id.replace(/\d/, '^$&')}`).value;
    // mathjs keeps its prefixes as doubles.
    unitSizes.set(id, math.bignumber(size).toSignificantDigits(12));
  }
  return unitSizes.get(id);
}

const ONE_LETTER = { '\\Delta': 'D', '\\alpha': 'F', '\\beta': 'G', '\\text{étendue}': 'H', Q_1: 'J', Q_3: 'K' };

/** LaTeX as it is displayed, as a function of its letters. */
export function compileLatex(latex) {
  let text = latex
    .replace(/\\left|\\right|\\,/g, '')
    .replace(/(\d),(\d)/g, '$1.$2')
    .replace(/\\text\{(PGCD|PPCM)\}\((\d+) ; (\d+)\)/g, (_, name, a, b) =>
      math[name === 'PGCD' ? 'gcd' : 'lcm'](math.bignumber(a), math.bignumber(b)).toFixed(),
    )
    .replace(/\\text\{ ([\w/]+)\}(?:\^(\d))?/g, (_, stem, power = '') => `*${sizeOf(stem + power).toFixed()}`)
    .replace(/\\text\{m(oyenne|édiane)\}/g, (name) => (name.includes('oyenne') ? 'M' : 'N'))
    .replace(/\\mathbf\{(\d+)\}/g, '$1')
    .replace(/\\Delta|\\alpha|\\beta|\\text\{étendue\}|Q_\d/g, (name) => ONE_LETTER[name])
    .replace(/\\underline/g, '¶')
    .replace(/[a-z]_(\d)/g, (_, index) => 'UVW'[index])
    .replace(/AB|AC|BC/g, (side) => ({ AB: 'P', AC: 'Q', BC: 'R' })[side])
    .replace(/\\times/g, '*')
    .replace(/\\div/g, '/')
    .replace(/\\%/g, '/100')
    .replace(/\\ /g, '+')
    .replace(/\\sqrt/g, '√')
    .replace(/\\frac/g, '§')
    .replace(/[A-Za-z]/g, '($&)');
  for (let before; before !== text;) {
    before = text;
    text = text
      .replace(/¶\{([^{}]*)\}/g, '$1')
      .replace(/\^\{([^{}]*)\}/g, '^($1)')
      .replace(/√\{([^{}]*)\}/g, '(sqrt($1))')
      .replace(/§\{([^{}]*)\}\{([^{}]*)\}/g, '(($1)/($2))');
  }
  const compiled = math.compile(
    text
      .replace(/\[/g, '(')
      .replace(/]/g, ')')
      .replace(/([\d)])\(/g, '$1*('),
  );
  return (scope) => compiled.evaluate({ ...scope });
}

export const evaluateLatex = (latex, scope) => compileLatex(latex)(scope);
