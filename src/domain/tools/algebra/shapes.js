/** The forms that a teacher solves without expanding. */
import { ratio, signOf } from '../../numbers/exact.js';
import { hasBrackets, monomialOf, polynomialOf } from './terms.js';

const isLinear = ({ terms }) => !hasBrackets(terms) && polynomialOf(terms).length === 2;
const isNumber = (terms) => terms.length === 1 && !terms[0].degree && !hasBrackets(terms);

/** One term on one side and a number on the other. */
function againstNumber(sides) {
  const [terms, other] = isNumber(sides[1]) ? sides : [sides[1], sides[0]];
  return terms.length === 1 && signOf(terms[0].coefficient) && isNumber(other)
    ? { ...terms[0], number: other[0].coefficient }
    : undefined;
}

/** The first-degree `factors` of a term, each a list of terms, and the `constant` that is left in front. */
export function linearFactors({ coefficient, degree, factors }) {
  const bare = degree ? [[monomialOf(degree > 1 ? ratio(1) : coefficient, 1)]] : [];
  return {
    constant: degree === 1 ? ratio(1) : coefficient,
    factors: [...bare, ...factors.map(({ terms }) => terms)],
  };
}

/** For a product of first-degree factors against 0: its `linearFactors`. */
export function factoredSide(sides) {
  const term = againstNumber(sides);
  return term && !signOf(term.number) && term.factors.length && term.factors.every(isLinear)
    ? linearFactors(term)
    : undefined;
}

/** For (ax + b)² against a number: the `terms` in the brackets, and that `number`. */
export function squaredSide(sides) {
  const { coefficient, degree, factors = [], number } = againstNumber(sides) ?? {};
  const isSquare = factors.length === 1 && factors[0].exponent === 2 && !degree && coefficient.equals(1);
  return isSquare && isLinear(factors[0]) ? { terms: factors[0].terms, number } : undefined;
}
