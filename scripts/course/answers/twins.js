import { valueTreeOf } from './choice.js';
import { attempt } from './errors.js';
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
