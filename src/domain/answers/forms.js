/** How an answer is written, whatever it is worth. */
import { gcd, isWhole } from '../numbers/exact.js';
import { smallPrimes } from '../numbers/primes.js';
import { squareRoot } from '../numbers/surd.js';
import { childrenOf, findNode, withoutBrackets } from '../typed/index.js';
import { exactOf, variablesOf } from './equality.js';

const isSum = ({ type }) => type === 'add' || type === 'subtract';
const isQuotient = ({ type }) => type === 'fraction' || type === 'divide';
const isRoot = ({ name }) => name === 'sqrt';
const isNumber = ({ type }) => type === 'number';
const isNatural = (node) => isNumber(node) && isWhole(node.value);
const isRational = (node) => Boolean(exactOf(node).value);
const varies = (node) => variablesOf(node).length > 0;
const hasRepeats = (texts) => new Set(texts).size < texts.length;

const unsigned = (node) => (['negate', 'plus', 'group'].includes(node.type) ? unsigned(node.operand) : node);
const termsOf = (node) => (isSum(node) ? childrenOf(node).flatMap(termsOf) : [node]);

function factorsOf(tree) {
  const node = unsigned(tree);
  return node.type === 'multiply' ? childrenOf(node).flatMap(factorsOf) : [node];
}

/** The factors above and below the bars of a term. */
const piecesOf = (term) =>
  factorsOf(term).flatMap((node) => (isQuotient(node) ? childrenOf(node).flatMap(piecesOf) : node));

/** The same text for two writings that differ only by brackets, or by the order of their terms and factors. */
function shapeOf(tree) {
  const node = unsigned(tree);
  const shapes = (nodes) => nodes.map(shapeOf);
  if (isSum(node)) return `sum(${shapes(termsOf(node)).sort()})`;
  if (node.type === 'multiply') return `product(${shapes(factorsOf(node)).sort()})`;
  return `${node.value ?? node.name ?? (isQuotient(node) ? '/' : node.type)}(${shapes(childrenOf(node))})`;
}

const writingOf = (node) => `${node.value ?? node.name ?? node.type}(${childrenOf(node).map(writingOf)})`;

/** What is left of a term without its coefficient. */
const likenessOf = (term) =>
  factorsOf(term)
    .filter((node) => !isRational(node))
    .map((node) => (isQuotient(node) ? childrenOf(node).map(likenessOf).join('/').replace(/\/$/, '') : writingOf(node)))
    .sort()
    .join();

const isPowerOfTen = ({ type, left, right }) =>
  type === 'power' && left.value?.equals(10) && isNatural(unsigned(right));
const isFraction = (node) => node.type === 'fraction' && childrenOf(node).map(unsigned).every(isNatural);

function isPlainNumber(tree) {
  const [first, second, third] = factorsOf(tree);
  if (second) return !third && isNumber(first) && isPowerOfTen(second);
  if (isFraction(first)) return !isWhole(exactOf(first).value);
  return isNumber(first.type === 'percent' ? first.operand : first) || isPowerOfTen(first);
}

function baseOf(factor) {
  if (isRational(factor)) return 'number';
  return isRoot(factor) ? 'root' : writingOf(factor.type === 'power' ? factor.left : factor);
}

/** No operation between numbers is left, and no terms or factors that should be gathered. */
function isWorkedOut(node) {
  if (isRational(node)) return isPlainNumber(node);
  if (hasRepeats(termsOf(node).map(likenessOf)) || hasRepeats(factorsOf(node).map(baseOf))) return false;
  return childrenOf(node).every(isWorkedOut);
}

function isIrreducible(tree) {
  const node = unsigned(tree);
  if (!isFraction(node)) return isNatural(node);
  const [top, bottom] = [unsigned(node.left).value.n, withoutBrackets(node.right).value?.n];
  const hasOneSign = tree.type !== 'negate' || isNumber(node.left);
  return hasOneSign && bottom > 1n && gcd(top, bottom) === 1n;
}

function isScientific(tree) {
  const [first, second, third] = factorsOf(tree);
  if (!second) return isPowerOfTen(first);
  return !third && isNumber(first) && first.value.gte(1) && first.value.lt(10) && isPowerOfTen(second);
}

function isPrimePower(node) {
  const base = node.type === 'power' && isNatural(node.right) ? node.left : node;
  const n = isNatural(base) ? Number(base.value.n) : 0;
  const decider = smallPrimes().find((prime) => prime * prime > n || n % prime === 0);
  return n > 1 && decider * decider > n;
}

function countFactors(tree) {
  const count = ({ type, left, right }) =>
    type === 'power' && isNatural(right) ? Number(right.value.n) * countFactors(left) : 1;
  return piecesOf(tree)
    .filter(varies)
    .reduce((total, factor) => total + count(factor), 0);
}

const coefficientOf = (tree) =>
  factorsOf(tree).reduce((product, factor) => product * (exactOf(factor).value?.valueOf() ?? 1), 1);

function isFactorised(tree, model) {
  const takesOutNumber = factorsOf(model).filter(isSum).length === 1 && coefficientOf(model) > 1;
  return countFactors(tree) >= countFactors(model) && (!takesOutNumber || coefficientOf(tree) >= coefficientOf(model));
}

const isExpanded = (tree) =>
  !termsOf(withoutBrackets(tree))
    .flatMap(piecesOf)
    .some((node) => isSum(node.type === 'power' ? unsigned(node.left) : node));

const occurrencesOf = (node) => (node.type === 'letter' ? [node.name] : childrenOf(node).flatMap(occurrencesOf));
const scalesLetter = (node) => node.type === 'multiply' && childrenOf(node).some(({ type }) => type === 'letter');

const hidesSquare = (node) =>
  isRoot(node) && (!isNatural(node.operand) || squareRoot(node.operand.value).r !== node.operand.value.n);
const dividesByRoot = (node) => isQuotient(node) && findNode(node.right, isRoot);

/** Each tells whether a tree has that form. The second argument is the expected answer's tree. */
export const FORMS = {
  any: () => true,
  irreducible: isIrreducible,
  fraction: (tree) => isFraction(unsigned(tree)),
  decimal: (tree) => isNumber(unsigned(tree)),
  scientific: isScientific,
  primes: (tree) => factorsOf(tree).every(isPrimePower),
  expanded: isExpanded,
  factorised: isFactorised,
  canonical: (tree) => !hasRepeats(occurrencesOf(tree)) && !findNode(tree, scalesLetter),
  root: (tree) => isWorkedOut(tree) && !findNode(tree, (node) => hidesSquare(node) || dividesByRoot(node)),
  power(tree) {
    const { type, name, left, right, operand } = unsigned(tree);
    if (name === 'exp') return isWorkedOut(operand);
    return type === 'power' && unsigned(left).type !== 'power' && isWorkedOut(left) && isWorkedOut(right);
  },
  reduced: ({ items: [left, right] }, model) =>
    left.name === model.items[0].name &&
    !variablesOf(right).includes(left.name) &&
    isExpanded(right) &&
    isWorkedOut(right),
  same: (tree, model) => shapeOf(tree) === shapeOf(model),
};

const usesOtherFunction = (tree, model) =>
  findNode(
    tree,
    ({ name }) => ['ln', 'cos', 'sin', 'tan', 'abs'].includes(name) && !findNode(model, (node) => node.name === name),
  );

/** What remains to do on `tree`, which equals `model`: the name of a form, `reduce`, `calculate`, or undefined. */
export function leftToDo(tree, model, form) {
  if (form in FORMS) {
    if (!FORMS[form](tree, model)) return form;
    const reduced = { expanded: [tree], factorised: piecesOf(tree).filter(isSum) }[form] ?? [];
    return reduced.every((part) => isExpanded(part) && isWorkedOut(part)) ? undefined : 'reduce';
  }
  if (varies(model) || !isWorkedOut(model)) return undefined;
  const isDone = isWorkedOut(tree) && isRational(tree) === isRational(model) && !usesOtherFunction(tree, model);
  return isDone ? undefined : 'calculate';
}
