import { ratio, signOf } from '../../numbers/exact.js';
import { isSurd, squareRoot } from '../../numbers/surd.js';
import { degreeOf, subtractPolynomials } from '../../typed/index.js';
import { intervalsWhere, TURNED } from '../algebra/relations.js';
import { factoredSide, linearFactors, squaredSide } from '../algebra/shapes.js';
import { simplify } from '../algebra/simplify.js';
import { bracketed, hasBrackets, monomialOf, monomialsOf, polynomialOf, productOf, scaled } from '../algebra/terms.js';
import { hasQuotient, substitute } from '../algebra/trees.js';
import { checkRules, discriminantRules, furtherSteps, studyTrinomial, valuesOf } from './quadratic.js';
import { equalSquare, isolateSquare, nullProduct } from './shortcuts.js';
import { stepsOf } from './stepsOf.js';

const ZERO = ratio(0);

const binomial = (a, b, exponent) => bracketed(monomialsOf([b, a]), exponent);
const trinomialOf = ([c, b, a], letter) => studyTrinomial({ a, b, c }, letter);

/** The trinomial as one `term` in factors, where a common factor or an identity shows it. */
function factorAtSight({ a, b, c, delta }) {
  if (!signOf(c)) {
    if (!signOf(b)) return undefined;
    const shared = a.d === 1n && b.d === 1n ? a.gcd(b) : ratio(1);
    return { rule: 'commonFactor', term: productOf(monomialOf(shared, 1), binomial(a.div(shared), b.div(shared))) };
  }
  const isDifference = !signOf(b) && signOf(delta) > 0;
  if (!isDifference && signOf(delta)) return undefined;
  const [u, v] = [a, c].map((value) => squareRoot(value.abs()));
  if (isSurd(u) || isSurd(v)) return undefined;
  const middle = signOf(a) * signOf(b);
  const term = isDifference ? productOf(binomial(u, v.neg()), binomial(u, v)) : binomial(u, v.mul(middle), 2);
  return { rule: 'identity', u, v, middle, term: scaled(term, signOf(a)) };
}

/** The steps that end on « trinomial, relation, 0 ». */
function toOneSide(problem) {
  const { letter } = problem;
  const simplified = simplify(problem, hasQuotient(problem.tree));
  const { steps } = simplified;
  let { sides } = simplified;
  let { relation } = problem;
  if (degreeOf(polynomialOf(sides[0])) < 2) {
    [sides, relation] = [[sides[1], sides[0]], TURNED[relation]];
    steps.push({ rule: 'swapSides', sides, relation, letter });
  }
  const [left, right] = sides.map(polynomialOf);
  const polynomial = subtractPolynomials(left, right);
  const after = { sides: [monomialsOf(polynomial), []], relation, letter };
  if (right.length) steps.push({ rule: 'oneSide', before: sides, ...after });
  else if (sides[0].some(({ degree }, index) => degree > sides[0][index - 1]?.degree))
    steps.push({ rule: 'order', ...after });
  return { steps, relation, trinomial: trinomialOf(polynomial, letter) };
}

/** Gives the `method`, the `steps` up to the roots, the `trinomial`, its `relation` to 0, and any `product` of factors. */
function findRoots(problem) {
  const { letter, sides, difference } = problem;
  const isEquation = problem.relation === '=';
  const square = isEquation && squaredSide(sides);
  const given = factoredSide(sides);
  if (square || given) {
    const isOnLeft = hasBrackets(sides[0]);
    return {
      method: square ? 'square' : 'product',
      steps: (square ? equalSquare(square, letter) : nullProduct(given, letter)).steps,
      trinomial: trinomialOf(isOnLeft ? difference : subtractPolynomials([], difference), letter),
      relation: isOnLeft ? problem.relation : TURNED[problem.relation],
      product: given,
    };
  }

  const { steps, relation, trinomial } = toOneSide(problem);
  const found = (method, more, product) => ({ method, steps: [...steps, ...more], trinomial, relation, product });
  const factored = factorAtSight(trinomial);
  if (factored) {
    const product = linearFactors(factored.term);
    return found(factored.rule, [{ ...factored, letter, relation }, ...nullProduct(product, letter).steps], product);
  }
  const seek = isEquation ? [] : stepsOf(['seekRoots'], trinomial);
  const { a, b, c } = trinomial;
  if (!signOf(b)) return found('square', [...seek, ...isolateSquare({ a, b: c, c: ZERO, d: ZERO }, letter).steps]);
  return found(undefined, [
    ...seek,
    ...stepsOf([...discriminantRules(trinomial), ...(isEquation ? checkRules(trinomial) : [])], trinomial),
  ]);
}

export function solveWrittenQuadratic({ text: typed }) {
  // The course's formulas need a, b and c for the coefficients.
  const isRenamed = 'abc'.includes(typed.letter);
  const problem = isRenamed
    ? { ...typed, letter: 'x', tree: substitute(typed.tree, { type: 'letter', name: 'x' }) }
    : typed;
  const { method, steps: working, trinomial, relation, product } = findRoots(problem);
  const steps = [{ rule: 'copy', ...problem, formerLetter: isRenamed && typed.letter }, ...working];
  const shown = product ? ['factorise'] : [];
  const values = valuesOf(trinomial);
  if (relation === '=')
    return {
      method,
      values,
      steps: [...steps, ...stepsOf(['concludeRoots'], trinomial), ...furtherSteps(trinomial, shown)],
    };

  const intervals = intervalsWhere(relation, trinomial.roots, trinomial.signs);
  const table = product && trinomial.roots.length === 2 ? 'productSigns' : 'signTable';
  return {
    method: 'inequality',
    values: { ...values, intervals },
    steps: [
      ...steps.map((step) => (step.rule === 'nullProduct' ? { ...step, isForSigns: true } : step)),
      ...stepsOf([table, 'readSigns'], { ...trinomial, product, relation, intervals }),
      ...furtherSteps(trinomial, [...shown, 'signTable']),
    ],
  };
}
