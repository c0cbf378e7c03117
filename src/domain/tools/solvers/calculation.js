/**
 * A written calculation, one priority at a time. A node that is a single number is `known`: `{ value, top, bottom, isBar }`,
 * with its terms as they are written. A step holds the tree `before` and `after`, and the `operations` done between.
 */
import { toDecimal } from '../../numbers/decimals.js';
import { isWhole, numeratorOf, signOf } from '../../numbers/exact.js';
import { childrenOf, exactValue, findNode } from '../../typed/index.js';
import { summandsOf } from '../algebra/terms.js';
import { mapChildren, nodeOf } from '../algebra/trees.js';
import { reduce } from './fractions.js';
import { groupPowers } from './powers.js';

// prettier-ignore
const PRIORITY = {
  percent: 'percent', factorial: 'function', call: 'function', fraction: 'bar', power: 'power', negate: 'opposite',
  multiply: 'product', divide: 'product', add: 'sum', subtract: 'sum',
};
const ORDER = [...new Set(Object.values(PRIORITY))];

const knownOf = (value, isBar) => ({ value, top: numeratorOf(value), bottom: value.d, isBar });
const withKnown = (node, known) => ({ ...node, known });
const bare = (node) => (node.type === 'group' ? bare(node.operand) : node);

/** A typed fraction is a number, reducible or not. One that the working has produced is only if it is irreducible. */
function settleFraction(node, isTyped) {
  const [above, below] = [node.left.known, node.right.known];
  if (!above || !below || above.bottom > 1n || below.bottom > 1n || below.top < 2n) return node;
  const value = above.value.div(below.value);
  return isTyped || value.d === below.top
    ? withKnown(node, { value, top: above.top, bottom: below.top, isBar: true })
    : node;
}

/** Puts the `results` in place, marks the numbers, and drops the brackets that are left around a positive one. */
function settle(start, results) {
  if (start.known) return start;
  if (results?.has(start)) return results.get(start);
  const node = mapChildren(start, (child) => settle(child, results));
  const inner = node.operand?.known;
  const sign = inner && signOf(inner.value);
  switch (node.type) {
    case 'number':
      return withKnown(node, knownOf(node.value, false));
    case 'plus':
      return node.operand;
    case 'group':
      if (!inner) return node;
      return sign < 0 ? withKnown({ type: 'group', operand: bare(node.operand) }, inner) : node.operand;
    case 'negate':
      if (sign === 0) return node.operand;
      return sign > 0 ? withKnown(node, { ...inner, value: inner.value.neg(), top: -inner.top }) : node;
    case 'fraction':
      return settleFraction(node, !results);
    case 'power':
      return { ...node, right: bare(node.right) };
    case 'multiply':
    case 'divide': {
      const { left } = node;
      const isNewNegative = left.type === 'negate' && left.known && results?.has(start.left);
      return {
        ...node,
        isImplicit: false,
        left: isNewNegative ? withKnown({ type: 'group', operand: left }, left.known) : left,
      };
    }
    default:
      return node;
  }
}

/** What encloses the child of a node, if anything does. */
function enclosureOf(node, child) {
  if (node.type === 'group') return node.isSquare ? 'squareBrackets' : 'brackets';
  if (node.type === 'fraction') return 'bar';
  if (node.type === 'call') return 'argument';
  return node.type === 'power' && child === node.right ? 'exponent' : undefined;
}

/** The operations whose operands are all numbers, leaving out those that must wait for brackets beside them. */
function readyIn(node, scope) {
  if (node.known) return [];
  const priority = PRIORITY[node.type];
  const operands = priority === 'sum' ? summandsOf(node).map((summand) => summand.node) : childrenOf(node);
  if (operands.every(({ known }) => known)) return [{ node, priority, scope }];
  const ready = operands.flatMap((child) => {
    const within = enclosureOf(node, child);
    return readyIn(within ? bare(child) : child, within ? { within, root: bare(child) } : scope);
  });
  const enclosed = ready.filter((operation) => operation.scope !== scope);
  return enclosed.length ? enclosed : ready;
}

function nextOperations(tree) {
  const ready = readyIn(tree, { root: tree });
  const first = ORDER.find((priority) => ready.some((operation) => operation.priority === priority));
  return ready.filter(({ priority }) => priority === first);
}

/** Decimals give a decimal while the digits end. Among fractions, a quotient stays a fraction. */
function resultOf({ node, priority }, inFractions) {
  const { value } = exactValue(node);
  const divides = priority === 'bar' || node.type === 'divide' || (priority === 'power' && node.right.known.top < 0n);
  const hasBar = findNode(node, ({ known }) => known?.isBar);
  return knownOf(value, !isWhole(value) && Boolean(hasBar || (divides && inFractions) || !toDecimal(value)));
}

const isPowerOfTen = ({ type, left }) => type === 'power' && left.value?.equals(10);

/** A bar or a negative exponent asks for fractions, unless it stands among decimals or powers of ten. */
const makesFraction = (node) =>
  (node.type === 'fraction' || (node.type === 'power' && node.right.type === 'negate')) &&
  !findNode(node, (each) => each.places || isPowerOfTen(each));

export function solveCalculation({ text: result }, { text: { tree: typed, name } }) {
  const inFractions = Boolean(findNode(typed, makesFraction));
  let tree = bare(settle(typed));
  const named = (steps) => ({ values: { result }, steps: steps.map((step) => ({ ...step, name })) });
  const grouped = groupPowers(tree, result);
  if (grouped) return { ...named(grouped), method: 'powers' };

  let next = nextOperations(tree);
  const steps = [{ rule: 'copyCalculation', after: tree, next }];
  while (next.length) {
    const operations = next.map((operation) => ({ ...operation, result: resultOf(operation, inFractions) }));
    const results = operations.map(({ node, result: known }) => [
      node,
      withKnown(nodeOf(known.value, known.isBar), known),
    ]);
    const before = tree;
    tree = bare(settle(before, new Map(results)));
    next = nextOperations(tree);
    steps.push({ rule: 'operate', before, operations, after: tree, next });
  }
  if (tree.known.isBar) reduce(tree.known, steps);
  return { ...named(steps), endsOnBar: tree.known.isBar };
}
