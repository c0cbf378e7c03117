/** A polynomial is the array of its Fraction coefficients, the constant first and the last never zero. Zero is `[]`. */
import { isWhole, ratio, signOf } from '../numbers/exact.js';
import { held, rationalOf } from './exact.js';
import { orRefusal, refuse } from './refusal.js';
import { findNode, lettersOf } from './tree.js';

const HIGHEST_DEGREE = 12;
const [ZERO, ONE] = [ratio(0), ratio(1)];

const trimmed = (terms) => terms.slice(0, terms.findLastIndex(signOf) + 1);

/** −1 for zero. */
export const degreeOf = (polynomial) => polynomial.length - 1;

export const coefficientOf = (polynomial, degree) => polynomial[degree] ?? ZERO;

export const scalePolynomial = (polynomial, factor) => trimmed(polynomial.map((term) => term.mul(factor)));

export const addPolynomials = (a, b) =>
  trimmed((a.length > b.length ? a : b).map((_, degree) => coefficientOf(a, degree).add(coefficientOf(b, degree))));

export const subtractPolynomials = (a, b) => addPolynomials(a, scalePolynomial(b, -1));

export const multiplyPolynomials = (a, b) =>
  a.reduceRight((higher, term) => addPolynomials([ZERO, ...higher], scalePolynomial(b, term)), []);

export const polynomialAt = (polynomial, value) =>
  polynomial.reduceRight((higher, term) => higher.mul(value).add(term), ZERO);

const hasLetter = (tree) => findNode(tree, ({ type }) => type === 'letter');

function quotient({ left, right }) {
  if (hasLetter(right)) refuse('letterInDenominator', right);
  const divisor = rationalOf(right);
  return signOf(divisor) ? scalePolynomial(expand(left), divisor.inverse()) : refuse('divisionByZero', right);
}

function power(node) {
  if (hasLetter(node.right)) refuse('notPolynomial', node);
  const exponent = rationalOf(node.right);
  if (!isWhole(exponent)) refuse('notWholePower', node.right);
  if (signOf(exponent) < 0) refuse('letterInDenominator', node);
  if (exponent.n > HIGHEST_DEGREE) refuse('degreeTooHigh', node);
  const base = expand(node.left);
  let product = [ONE];
  for (let count = 0; count < exponent.n; count += 1) product = bounded(multiplyPolynomials(product, base), node);
  return product;
}

const RULES = {
  letter: () => [ZERO, ONE],
  group: ({ operand }) => expand(operand),
  plus: ({ operand }) => expand(operand),
  negate: ({ operand }) => scalePolynomial(expand(operand), -1),
  percent: ({ operand }) => scalePolynomial(expand(operand), ratio(1, 100)),
  add: ({ left, right }) => addPolynomials(expand(left), expand(right)),
  subtract: ({ left, right }) => subtractPolynomials(expand(left), expand(right)),
  multiply: ({ left, right }) => multiplyPolynomials(expand(left), expand(right)),
  divide: quotient,
  fraction: quotient,
  power,
};

function bounded(polynomial, node) {
  if (degreeOf(polynomial) > HIGHEST_DEGREE) refuse('degreeTooHigh', node);
  return polynomial.map((term) => held(term, node));
}

function expand(node) {
  if (!hasLetter(node)) return trimmed([rationalOf(node)]);
  if (!RULES[node.type]) refuse(node.items ? 'notACalculation' : 'notPolynomial', node);
  return bounded(RULES[node.type](node), node);
}

/** An expression in one letter at most, expanded: `{ polynomial, letter }`, or a Refusal. */
export const toPolynomial = (tree) =>
  orRefusal(() => {
    const [letter] = lettersOf(tree);
    const other = findNode(tree, ({ type, name }) => type === 'letter' && name !== letter);
    return other ? refuse('severalLetters', other) : { polynomial: expand(tree), letter };
  });
