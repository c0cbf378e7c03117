// Whether a choice is written in the form that a question asks for. Each test takes tidy LaTeX.
import { isPrime } from './maths/engine.js';
import { evaluate } from './maths/evaluate.js';
import { parse } from './maths/parse.js';
import { headOf, isLetter, lettersOf, nodesOf, operandsOf, uses } from './maths/tree.js';

const SUMS = ['Add', 'Subtract'];

const unsigned = (tree) =>
  headOf(tree) === 'Negate' ? unsigned(tree[1]) : typeof tree === 'number' ? Math.abs(tree) : tree;
const flatten = (heads) =>
  function parts(tree) {
    return heads.includes(headOf(unsigned(tree))) ? operandsOf(unsigned(tree)).flatMap(parts) : [unsigned(tree)];
  };
const termsOf = flatten(SUMS);
const factorsOf = flatten(['Multiply']);
const baseOf = (tree) => (headOf(tree) === 'Power' ? tree[1] : tree);
const hasLetter = (tree) => lettersOf(tree).length > 0;
const allDifferent = (list) => new Set(list).size === list.length;
const isSumWithLetter = (tree) => SUMS.includes(headOf(tree)) && hasLetter(tree);

function isIrreducible(tree) {
  if (headOf(unsigned(tree)) !== 'Divide') return Number.isInteger(unsigned(tree));
  const [top, bottom] = operandsOf(unsigned(tree)).map(unsigned);
  const coefficient = factorsOf(top).find((factor) => typeof factor === 'number') ?? 1;
  const isPlain =
    !uses(top, [...SUMS, 'Divide']) && factorsOf(top).filter((factor) => typeof factor === 'number').length <= 1;
  return isPlain && Number.isInteger(bottom) && bottom > 1 && evaluate(['GCD', coefficient, bottom]) === 1;
}

function isFactorised(tree) {
  if (headOf(unsigned(tree)) === 'Divide') return isFactorised(unsigned(tree)[1]) || hasLetter(unsigned(tree)[2]);
  const factors = factorsOf(tree).filter((factor) => factor !== 1);
  return factors.length > 1 || headOf(factors[0]) === 'Power';
}

function isExpanded(tree) {
  const holdsSum = (node) =>
    isSumWithLetter(node) ||
    (['Multiply', 'Negate', 'Power'].includes(headOf(node)) &&
      (node[0] === 'Power' ? [node[1]] : operandsOf(node)).some(holdsSum));
  const subtractsSum = nodesOf(tree).some(
    (node) => ['Subtract', 'Negate'].includes(headOf(node)) && isSumWithLetter(node.at(-1)),
  );
  return !subtractsSum && !termsOf(tree).some(holdsSum);
}

function isReduced(tree) {
  const terms = termsOf(tree).map(factorsOf);
  const isTidy = (factors) =>
    allDifferent(factors.map((factor) => (typeof factor === 'number' ? 'number' : String(baseOf(factor)))));
  const literalPart = (factors) =>
    factors
      .filter((factor) => hasLetter(factor) || uses(factor, ['Sqrt']))
      .map(String)
      .sort()
      .join();
  return isExpanded(tree) && terms.every(isTidy) && allDifferent(terms.map(literalPart));
}

function isSquareFree(n) {
  for (let divisor = 2; divisor * divisor <= n; divisor += 1) if (n % (divisor * divisor) === 0) return false;
  return Number.isInteger(n) && n > 1;
}

function isSimplifiedRoot(tree) {
  const radicands = (node) =>
    nodesOf(node)
      .filter((part) => headOf(part) === 'Sqrt')
      .map((root) => root[1]);
  const dividesByRoot = nodesOf(tree).some((node) => headOf(node) === 'Divide' && radicands(node[2]).length);
  const multipliesRoots = nodesOf(tree).some((node) => headOf(node) === 'Multiply' && radicands(node).length > 1);
  return !dividesByRoot && !multipliesRoots && radicands(tree).every(isSquareFree) && allDifferent(radicands(tree));
}

/** a(x - α)² + β: the letter appears once, alone or shifted, under a square. */
function isCanonical(tree) {
  const terms = termsOf(tree).filter(hasLetter);
  const squares = nodesOf(terms[0]).filter((node) => headOf(node) === 'Power' && node[2] === 2 && hasLetter(node));
  return nodesOf(tree).filter(isLetter).length === 1 && squares.length === 1 && termsOf(squares[0][1]).some(isLetter);
}

const onTree = (test) => (latex) => test(parse(latex));

export const FORMS = {
  irreducible: onTree(isIrreducible),
  scientific: (latex) => /^-? *[1-9](\.\d+)? *\\(times|cdot) *10( *\^ *(\d|\{ *[-+]? *\d+ *\}))?$/.test(latex),
  decimal: (latex) => /^[-+]? *\d+(\.\d+)?$/.test(latex),
  factorised: onTree(isFactorised),
  expanded: onTree(isExpanded),
  reduced: onTree(isReduced),
  primes: onTree((tree) =>
    factorsOf(tree)
      .map(baseOf)
      .every((base) => Number.isInteger(base) && isPrime(base)),
  ),
  'simplified-root': onTree(isSimplifiedRoot),
  canonical: onTree(isCanonical),
};
