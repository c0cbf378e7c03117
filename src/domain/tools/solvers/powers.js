/** Products and quotients of powers of one number, which a teacher never works out one by one. */
import { ratio, signOf } from '../../numbers/exact.js';
import { stepsOf } from './stepsOf.js';

const isPlain = ({ known }) => known && !known.isBar && signOf(known.value);

/** Each factor as `{ value }` or `{ base, exponent }`, with `isBelow` for a divisor; null for anything else. */
function factorsOf(node, isBelow) {
  if (node.known) return [isPlain(node) ? { value: node.known.value, isBelow } : null];
  if (node.type === 'group') return factorsOf(node.operand, isBelow);
  if (['multiply', 'divide', 'fraction'].includes(node.type))
    return [...factorsOf(node.left, isBelow), ...factorsOf(node.right, isBelow === (node.type === 'multiply'))];
  const isPower = node.type === 'power' && isPlain(node.left) && node.right.known;
  return [isPower ? { base: node.left.known.value, exponent: node.right.known.value, isBelow } : null];
}

/** The steps for a tree whose numbers are `known`, if it is of this kind. */
export function groupPowers(tree, result) {
  const factors = factorsOf(tree, false);
  if (factors.includes(null)) return undefined;
  const [powers, numbers] = [factors.filter(({ base }) => base), factors.filter(({ value }) => value)];
  if (powers.length < 2 || powers.some(({ base }) => !base.equals(powers[0].base))) return undefined;
  const coefficient = numbers.reduce(
    (all, { value, isBelow }) => (isBelow ? all.div(value) : all.mul(value)),
    ratio(1),
  );
  const exponent = powers.reduce(
    (all, each) => (each.isBelow ? all.sub(each.exponent) : all.add(each.exponent)),
    ratio(0),
  );
  const rules = ['copyPowers', numbers.length && 'groupPowers', 'addExponents', 'finishPowers'];
  return stepsOf(rules, { tree, powers, numbers, base: powers[0].base, coefficient, exponent, result });
}
