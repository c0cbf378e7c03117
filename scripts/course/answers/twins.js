import memoize from 'memoize';
import { isCompound, readChoice, valueTreeOf } from './choice.js';
import { attempt } from './errors.js';
import { evaluate } from './maths/evaluate.js';
import { close } from './maths/numbers.js';
import { alwaysHolds } from './maths/sampling.js';

// Without definitions, [AB] and (AB), or f(-x) and -f(x), would pass for the same product of letters.
const HAS_NAMES = /(?<!\\|\\operatorname\{)[A-Z]|(?<![a-z\\])[fghpuv]'* *\(/;

/** All that a choice says besides its values: the words, and the left sides of its equalities. */
const frameOf = ({ words, items }) =>
  JSON.stringify([
    words,
    items.map((item) => item.latex.slice(0, item.latex.lastIndexOf(item.member)).replace(/ /g, '')),
  ]);

/** Whether two choices say the same thing in two writings, such as 1/2 and 2/4, or 1 m and 100 cm. */
export function areTwins(a, b) {
  if (a.text === b.text) return true;
  const items = [...a.items, ...b.items];
  if (!a.items.length || frameOf(a) !== frameOf(b) || (a.markup + b.markup).includes('`')) return false;
  if (items.some((item) => HAS_NAMES.test(item.member))) return false;
  return a.items.every((item, index) => {
    const pair = [item, b.items[index]];
    const units = pair.map(({ unit }) => (unit?.name === '%' ? undefined : unit));
    if (units[0]?.dimension !== units[1]?.dimension) return false;
    return attempt(() => alwaysHolds(['Equal', ...pair.map((one) => valueTreeOf([one], { unit: units[0] }))]), false);
  });
}

const read = memoize(readChoice);

/** The one number that a choice's markup displays, in the base unit of its quantity, or NaN. */
export const numberOf = memoize((markup) => {
  const { main } = read(markup);
  if (main.length !== 1 && !isCompound(main)) return NaN;
  const unit = main[0].unit && main[0].unit.name !== '%' ? { ...main[0].unit, factor: 1 } : undefined;
  const value = attempt(() => evaluate(valueTreeOf(main, { unit })), NaN);
  return typeof value === 'number' ? value : NaN;
});

/** `areTwins` for markup, and quick when the numbers differ. */
export function haveOneValue(a, b) {
  const [first, second] = [a, b].map(numberOf);
  return (Object.is(first, second) || close(first, second)) && areTwins(read(a), read(b));
}
