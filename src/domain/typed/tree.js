/**
 * @typedef {object} Node What was typed, nothing worked out. docs/typed-maths.md lists the types and their other fields.
 * @property {string} type
 * @property {number} start With `end`, its place in the text.
 * @property {number} end
 * @property {Node} [operand]
 * @property {Node} [left]
 * @property {Node} [right]
 * @property {Node[]} [items]
 */

export const childrenOf = (node) =>
  node.items ?? (node.left ? [node.left, node.right] : node.operand ? [node.operand] : []);

/** The first node that passes `test`, from the root down and from left to right. */
export function findNode(node, test) {
  if (test(node)) return node;
  for (const child of childrenOf(node)) {
    const found = findNode(child, test);
    if (found) return found;
  }
  return undefined;
}

/** The different letters of a tree, in the order in which they come. */
export function lettersOf(tree) {
  const letters = new Set();
  const visit = (node) => (node.type === 'letter' ? letters.add(node.name) : childrenOf(node).forEach(visit));
  visit(tree);
  return [...letters];
}

export const withoutBrackets = (node) => (node.type === 'group' ? withoutBrackets(node.operand) : node);
