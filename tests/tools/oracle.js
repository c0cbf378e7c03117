/** mathjs with decimals of 120 digits, which shares no arithmetic with the tools. */
import { all, create } from 'mathjs';

export const math = create(all, { number: 'BigNumber', precision: 120, relTol: 1e-90, absTol: 1e-90 });

export const readTyped = (text) => math.evaluate(text.replace(/−/g, '-').replace(/,/g, '.').replace(/ /g, ''));

/** One of the tools' exact values. */
export function toDecimal(value) {
  if (typeof value === 'bigint') return math.bignumber(String(value));
  if (value.r) return toDecimal(value.q).times(toDecimal(value.r).sqrt()).plus(toDecimal(value.p));
  return toDecimal(value.s * value.n).div(toDecimal(value.d));
}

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
  if (!unitSizes.has(id)) {
    const size = math.evaluate(`1 ${MATHJS_UNITS[id] ?? id.replace(/\d/, '^$&')}`).value;
    // mathjs keeps its prefixes as doubles.
    unitSizes.set(id, math.bignumber(size).toSignificantDigits(12));
  }
  return unitSizes.get(id);
}

/** The value of LaTeX as it is displayed, with the letters of `scope`. */
export function evaluateLatex(latex, scope) {
  let text = latex
    .replace(/\\left|\\right|\\,/g, '')
    .replace(/(\d),(\d)/g, '$1.$2')
    .replace(/\\text\{(PGCD|PPCM)\}\((\d+) ; (\d+)\)/g, (_, name, a, b) =>
      math[name === 'PGCD' ? 'gcd' : 'lcm'](math.bignumber(a), math.bignumber(b)).toFixed(),
    )
    .replace(/\\text\{ (\w+)\}(?:\^(\d))?/g, (_, stem, power = '') => `*${sizeOf(stem + power).toFixed()}`)
    .replace(/\\text\{m(oyenne|édiane)\}/g, (name) => (name.includes('oyenne') ? 'M' : 'N'))
    .replace(/\\mathbf\{(\d+)\}/g, '$1')
    .replace(/\\Delta/g, 'D')
    .replace(/x_(\d)/g, (_, index) => 'UVW'[index])
    .replace(/AB|AC|BC/g, (side) => ({ AB: 'P', AC: 'Q', BC: 'R' })[side])
    .replace(/\\times/g, '*')
    .replace(/\\div/g, '/')
    .replace(/\\%/g, '/100')
    .replace(/\\ /g, '+')
    .replace(/\\sqrt/g, '√')
    .replace(/\\frac/g, '§')
    .replace(/[A-Za-z]/g, '($&)')
    .replace(/\^\{(\d+)\}/g, '^$1');
  for (let before; before !== text;) {
    before = text;
    text = text.replace(/√\{([^{}]*)\}/g, '(sqrt($1))').replace(/§\{([^{}]*)\}\{([^{}]*)\}/g, '(($1)/($2))');
  }
  return math.evaluate(text.replace(/([\d)])\(/g, '$1*('), { ...scope });
}
