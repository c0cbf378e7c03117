/** Building and rewriting the trees of typed maths. */
import { toDecimal } from '../../numbers/decimals.js';
import { ratio, signOf } from '../../numbers/exact.js';
import { findNode } from '../../typed/index.js';

/** Whether the pupil divided anywhere, so that the working is in fractions. */
export const hasQuotient = (tree) => Boolean(findNode(tree, ({ type }) => type === 'fraction' || type === 'divide'));

export const hasDecimal = (tree) => Boolean(findNode(tree, ({ type, places }) => places || type === 'percent'));

/** A node with `change` applied to each of its children. */
export function mapChildren(node, change) {
  if (node.items) return { ...node, items: node.items.map(change) };
  if (node.left) return { ...node, left: change(node.left), right: change(node.right) };
  return node.operand ? { ...node, operand: change(node.operand) } : node;
}

const wholeNode = (integer) => ({ type: 'number', value: ratio(integer), places: 0 });

/** A fraction as a tree: a decimal if its digits end and `asBar` is not set. */
export function nodeOf(value, asBar) {
  if (signOf(value) < 0) return { type: 'negate', operand: nodeOf(value.neg(), asBar) };
  const decimal = (!asBar || value.d === 1n) && toDecimal(value);
  return decimal
    ? { type: 'number', value, places: decimal.places }
    : { type: 'fraction', left: wholeNode(value.n), right: wholeNode(value.d) };
}

/** The tree with `replacement` for its letter. A number gets its × back. */
export function substitute(node, replacement) {
  if (node.type === 'letter') return replacement;
  const changed = mapChildren(node, (child) => substitute(child, replacement));
  return changed.isImplicit && replacement.type !== 'letter' ? { ...changed, isImplicit: false } : changed;
}
