/**
 * @typedef {object} Term One term of a side, with its brackets still closed: coefficient × letter^degree × factors.
 * @property {import('fraction.js').default} coefficient
 * @property {number} degree
 * @property {{ terms: Term[], exponent: number }[]} factors The sums in brackets.
 * @property {boolean} [isOverBar] Typed as x/3, not as a third of x.
 */
import { lcm, ratio, signOf } from '../../numbers/exact.js';
import { addPolynomials, exactValue, findNode } from '../../typed/index.js';

const [ZERO, ONE] = [ratio(0), ratio(1)];

export const monomialOf = (coefficient, degree = 0) => ({ coefficient, degree, factors: [] });

export const scaled = (term, by) => ({ ...term, coefficient: term.coefficient.mul(by) });

export const productOf = (left, right) => ({
  coefficient: left.coefficient.mul(right.coefficient),
  degree: left.degree + right.degree,
  factors: [...left.factors, ...right.factors],
});

export const bracketed = (terms, exponent = 1) => ({ ...monomialOf(ONE), factors: [{ terms, exponent }] });

const valueOf = (node) => exactValue(node).value;

function termOf(node) {
  if (!findNode(node, ({ type }) => type === 'letter')) return monomialOf(valueOf(node));
  switch (node.type) {
    case 'letter':
      return monomialOf(ONE, 1);
    case 'group':
    case 'plus':
      return termOf(node.operand);
    case 'negate':
      return scaled(termOf(node.operand), -1);
    case 'percent':
      return scaled(termOf(node.operand), ratio(1, 100));
    case 'multiply':
      return productOf(termOf(node.left), termOf(node.right));
    case 'divide':
    case 'fraction':
      return { ...scaled(termOf(node.left), valueOf(node.right).inverse()), isOverBar: true };
    case 'power': {
      const { coefficient, degree, factors } = termOf(node.left);
      const times = Number(valueOf(node.right).n);
      const raised = factors.map(({ terms, exponent }) => ({ terms, exponent: exponent * times }));
      return times ? { coefficient: coefficient.pow(times), degree: degree * times, factors: raised } : monomialOf(ONE);
    }
    default:
      return bracketed(termsOf(node));
  }
}

/** What a tree adds and subtracts outside any bracket, as `{ sign, node }`. */
export const summandsOf = (node) =>
  node.type === 'add' || node.type === 'subtract'
    ? [...summandsOf(node.left), { sign: node.type === 'add' ? 1 : -1, node: node.right }]
    : [{ sign: 1, node }];

/** The terms of a tree that is known to be a polynomial. */
export const termsOf = (tree) =>
  summandsOf(tree).map(({ sign, node }) => (sign < 0 ? scaled(termOf(node), -1) : termOf(node)));

/** The degree that expanding passes through, before anything cancels. */
export const writtenDegree = (terms) =>
  Math.max(
    0,
    ...terms.map(({ degree, factors }) =>
      factors.reduce((total, factor) => total + factor.exponent * writtenDegree(factor.terms), degree),
    ),
  );

export const hasBrackets = (terms) => terms.some(({ factors }) => factors.length);

export const commonDenominator = (terms) => terms.reduce((common, { coefficient }) => lcm(common, coefficient.d), 1n);

/** Of terms that have no brackets. */
export const polynomialOf = (terms) =>
  terms.reduce(
    (total, { coefficient, degree }) => addPolynomials(total, [...Array(degree).fill(ZERO), coefficient]),
    [],
  );

/** From the highest degree down. */
export const monomialsOf = (polynomial) =>
  polynomial.flatMap((coefficient, degree) => (signOf(coefficient) ? monomialOf(coefficient, degree) : [])).reverse();

export const isReducible = (terms) => new Set(terms.map(({ degree }) => degree)).size < terms.length;

export const reduced = (terms) => (isReducible(terms) ? monomialsOf(polynomialOf(terms)) : terms);
