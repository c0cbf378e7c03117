/** From an equation as it was set to two reduced sides, one line of the copybook at a time. */
import { multiplyPolynomials } from '../../typed/index.js';
import {
  commonDenominator,
  hasBrackets,
  isReducible,
  monomialOf,
  monomialsOf,
  polynomialOf,
  productOf,
  reduced,
  scaled,
} from './terms.js';

const distributed = (first, second) => first.flatMap((left) => second.map((right) => productOf(left, right)));

/** Opens one pair of the innermost brackets of a term. Gives the `kind` of rule, and the terms `after`. */
function open(term) {
  const { coefficient, degree, factors } = term;
  const isBare = !degree && coefficient.abs().equals(1);
  const withFactors = (others) =>
    isBare && coefficient.equals(1) && others.length === 1 ? others[0].terms : [{ ...term, factors: others }];

  const raised = factors.find(({ exponent }) => exponent > 1);
  if (raised) {
    const power = Array(raised.exponent).fill(polynomialOf(raised.terms)).reduce(multiplyPolynomials);
    const [first, second, third] = raised.terms;
    const isIdentity = raised.exponent === 2 && second && !third && first.degree !== second.degree;
    const terms = isIdentity && first.degree < second.degree ? monomialsOf(power).reverse() : monomialsOf(power);
    const after = withFactors(factors.map((factor) => (factor === raised ? { terms, exponent: 1 } : factor)));
    return { kind: isIdentity ? 'identity' : 'power', after };
  }
  const [first, second, ...others] = factors;
  if (second) {
    const terms = distributed(reduced(first.terms), reduced(second.terms));
    return { kind: 'double', after: withFactors([{ terms, exponent: 1 }, ...others]) };
  }
  const after = distributed([monomialOf(coefficient, degree)], isBare ? first.terms : reduced(first.terms));
  return { kind: !isBare ? 'single' : coefficient.equals(1) ? 'plus' : 'minus', after };
}

const expandOnce = (terms, moves) =>
  terms.flatMap((term) => {
    if (!term.factors.length) return term;
    if (term.factors.some((factor) => hasBrackets(factor.terms)))
      return {
        ...term,
        factors: term.factors.map((factor) => ({ ...factor, terms: expandOnce(factor.terms, moves) })),
      };
    moves.push({ before: term, ...open(term) });
    return moves.at(-1).after;
  });

function expansions(sides) {
  if (!sides.some(hasBrackets)) return [];
  const moves = [];
  const after = sides.map((terms) => expandOnce(terms, moves));
  return [{ rule: 'expand', moves, sides: after }, ...expansions(after)];
}

/** No step when the unknown has no denominator, or when one multiplication by an inverse will do. */
function clearing(sides) {
  const terms = sides.flat();
  const unknowns = terms.filter(({ degree, factors }) => degree || factors.length);
  const isDirect = terms.length === 2 && unknowns.length === 1 && !hasBrackets(terms);
  if (commonDenominator(unknowns) === 1n || isDirect) return [];
  const by = commonDenominator(terms);
  return [
    { rule: 'clearDenominators', by, before: sides, sides: sides.map((side) => side.map((term) => scaled(term, by))) },
  ];
}

const hasInnerFraction = (terms) =>
  terms.some(({ factors }) =>
    factors.some((factor) => commonDenominator(factor.terms) > 1n || hasInnerFraction(factor.terms)),
  );

/** Gives the `steps`, and the two `sides` that they end on. Decimals stay decimals unless `inFractions`. */
export function simplify({ sides: start, letter, relation }, inFractions) {
  const steps = [];
  const sides = () => steps.at(-1)?.sides ?? start;

  // Denominators go first, unless expanding removes them or would bring others out.
  const direct = expansions(start);
  const early = inFractions && direct.length && !start.some(hasInnerFraction) && clearing(direct.at(-1).sides).length;
  if (early) steps.push(...clearing(start));
  steps.push(...(early ? expansions(sides()) : direct));
  if (inFractions) steps.push(...clearing(sides()));
  if (sides().some(isReducible)) steps.push({ rule: 'reduceSides', before: sides(), sides: sides().map(reduced) });
  return { steps: steps.map((step) => ({ ...step, letter, relation })), sides: sides() };
}
