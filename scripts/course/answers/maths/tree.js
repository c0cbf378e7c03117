// Expressions are plain MathJSON: a number, a symbol name, or [operator, ...operands].
// Sum, Product and Integrate are [operator, body, letter, from, to]; Limit is [operator, body, letter, target, side].

const CONSTANTS = new Set(['Pi', 'ExponentialE', 'degree', 'percent']);
const BINDERS = new Set(['Sum', 'Product', 'Integrate', 'Limit']);

export const TRIGONOMETRY = ['Sin', 'Cos', 'Tan'];
export const COMPARISONS = ['Equal', 'NotEqual', 'Less', 'LessEqual', 'Greater', 'GreaterEqual'];

export const headOf = (tree) => (Array.isArray(tree) ? tree[0] : undefined);
export const operandsOf = (tree) => (Array.isArray(tree) ? tree.slice(1) : []);
export const isLetter = (tree) => typeof tree === 'string' && !CONSTANTS.has(tree);
export const isCondition = (tree) => [...COMPARISONS, 'And', 'Or', 'Not', 'Element', 'IsPrime'].includes(headOf(tree));
export const mapOperands = (tree, change) =>
  Array.isArray(tree) ? [tree[0], ...operandsOf(tree).map((operand) => change(operand))] : tree;

/** The tree and all its subtrees. */
export const nodesOf = (tree) => [tree, ...operandsOf(tree).flatMap(nodesOf)];

export const uses = (tree, heads) => nodesOf(tree).some((node) => heads.includes(headOf(node)));

/** The free letters of some trees, sorted. */
export function lettersOf(...trees) {
  const letters = trees.flatMap((tree) => {
    if (!Array.isArray(tree)) return isLetter(tree) ? [tree] : [];
    if (!BINDERS.has(tree[0])) return lettersOf(...operandsOf(tree));
    const [, body, bound, ...rest] = tree;
    return [...lettersOf(body).filter((letter) => letter !== bound), ...lettersOf(...rest)];
  });
  return [...new Set(letters)].sort();
}

/** Replaces free symbols by the trees of a Map. */
export function substitute(tree, values) {
  if (!Array.isArray(tree)) return values.get(tree) ?? tree;
  if (!BINDERS.has(tree[0])) return mapOperands(tree, (operand) => substitute(operand, values));
  const [head, body, bound, ...rest] = tree;
  const fresh = lettersOf(...values.values()).includes(bound) ? `${bound}Bound` : bound;
  const inner = substitute(body, new Map([...values, [bound, fresh]]));
  return [head, inner, fresh, ...rest.map((operand) => substitute(operand, values))];
}

export const ONE_DEGREE = ['Divide', 'Pi', 180];

/** Gives ° and % their values. An angle is a number of degrees, except inside sin, cos and tan. */
export function resolveSigns(tree, degree = 1) {
  if (tree === 'degree') return degree;
  if (tree === 'percent') return 0.01;
  return mapOperands(tree, (operand) => resolveSigns(operand, TRIGONOMETRY.includes(tree[0]) ? ONE_DEGREE : degree));
}
