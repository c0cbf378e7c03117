/** What the written modes take, and the name of what they do not. */
import {
  childrenOf,
  degreeOf,
  exactValue,
  findNode,
  lettersOf,
  subtractPolynomials,
  toPolynomial,
} from '../typed/index.js';
import { factoredSide, squaredSide } from './algebra/shapes.js';
import { termsOf, writtenDegree } from './algebra/terms.js';

// Past these, nobody would read the working.
const MOST_NUMBERS = 30;
const LARGEST = 10n ** 60n;
const HIGHEST_WRITTEN_DEGREE = 4;

const at = (error, { start, end }) => ({ error, start, end });
const countLeaves = (node) => childrenOf(node).reduce((count, child) => count + countLeaves(child), 0) || 1;
const isHuge = (value) => value && (value.n >= LARGEST || value.d >= LARGEST);
const SIZED = ['power', 'factorial', 'number'];

function refuseSize(tree, values) {
  if (countLeaves(tree) > MOST_NUMBERS) return { error: 'tooManyNumbers', most: MOST_NUMBERS };
  const huge = values.some(isHuge)
    ? tree
    : findNode(tree, (node) => SIZED.includes(node.type) && isHuge(exactValue(node).value));
  return huge && at('tooLarge', huge);
}

const carry = (label, toolId, text) => [{ label, toolId, input: { mode: 'written', text } }];

export function studyCalculation(typed, text) {
  const isNamed = typed.type === 'labelled';
  if ((isNamed || typed.type === 'relation') && lettersOf(typed).length)
    return { error: 'isEquation', offers: carry('toEquations', 'equations', text) };
  const tree = isNamed ? typed.operand : typed;
  const name = /^[A-Za-z]$/.test(typed.label) ? typed.label : 'A';
  const { value, ...refusal } = exactValue(tree);
  return value ? (refuseSize(tree, [value]) ?? { value, tree, name }) : refusal;
}

/**
 * @typedef {object} Problem An equation or inequality in one letter.
 * @property {import('../typed/tree.js').Node} tree
 * @property {string} letter
 * @property {string} relation One of = < > ≤ ≥.
 * @property {import('./algebra/terms.js').Term[][]} sides
 * @property {import('fraction.js').default[]} difference The left side minus the right, as a polynomial.
 */

function studyProblem(tree, text) {
  if (tree.type === 'list' || tree.signs?.length > 1) return { error: 'severalRelations' };
  const [letter, other] = lettersOf(tree);
  if (!letter)
    return {
      error: 'noUnknown',
      isUnfinished: true,
      offers: tree.signs ? [] : carry('toFractions', 'fractions', text),
    };
  const [, formula = tree.signs ? undefined : text] = text.match(/^\s*[fghp]\(\w\)\s*=(.*)/is) ?? [];
  if (formula) {
    const equation = `${formula.trim()} = 0`;
    return {
      error: 'noRelation',
      isUnfinished: !tree.signs,
      offers: [{ label: 'solveThis', text: equation, input: { text: equation } }],
    };
  }
  const [relation] = tree.signs;
  if (!'=<>≤≥'.includes(relation)) return { error: 'noRelation' };
  if (other)
    return at(
      'severalLetters',
      findNode(tree, ({ type, name }) => type === 'letter' && name === other),
    );

  const expanded = tree.items.map(toPolynomial);
  const polynomials = expanded.map(({ polynomial }) => polynomial);
  const refusal = expanded.find(({ error }) => error) ?? refuseSize(tree, polynomials.flat());
  if (refusal) return refusal;
  const problem = {
    tree,
    letter,
    relation,
    sides: tree.items.map(termsOf),
    difference: subtractPolynomials(...polynomials),
  };
  const degree = Math.max(...problem.sides.map(writtenDegree));
  return degree > HIGHEST_WRITTEN_DEGREE ? { error: 'highDegree', degree } : { value: problem, tree };
}

export function studyEquation(tree, text) {
  const reading = studyProblem(tree, text);
  if (reading.error) return reading;
  const { relation, sides, difference } = reading.value;
  const degree = degreeOf(difference);
  const isEquation = relation === '=';
  if (degree < 2 || (isEquation && factoredSide(sides))) return reading;
  if (degree > 2) return { error: 'highDegree', degree };
  if (isEquation && (difference[1].equals(0) || squaredSide(sides))) return reading;
  return { error: 'secondDegree', offers: carry('toQuadratic', 'quadratic', text) };
}

export function studyQuadratic(tree, text) {
  const reading = studyProblem(tree, text);
  if (reading.error) return reading;
  const degree = degreeOf(reading.value.difference);
  if (degree === 2) return reading;
  const offers = studyEquation(tree, text).error ? [] : carry('toEquations', 'equations', text);
  return degree < 2 ? { error: 'firstDegree', offers } : { error: 'highDegree', degree, offers };
}
