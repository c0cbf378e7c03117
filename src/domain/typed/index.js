export { exactValue } from './exact.js';
export { signToLatex, toLatex } from './latex.js';
export { MAX_LENGTH, parseTyped } from './parse.js';
export {
  addPolynomials,
  coefficientOf,
  degreeOf,
  multiplyPolynomials,
  polynomialAt,
  scalePolynomial,
  subtractPolynomials,
  toPolynomial,
} from './polynomial.js';
export { orRefusal, refuse } from './refusal.js';
export { childrenOf, findNode, lettersOf, withoutBrackets } from './tree.js';
