// Evaluates a tree one operator at a time with the engine's compiled operators. Handing it the whole tree would let
// it simplify x/x to 1 and go through complex numbers, which loses the domain that school answers depend on.
import { OutOfRange, Unreadable, attempt } from '../errors.js';
import { approximate, exactly, isPrime, operation } from './engine.js';
import { limit } from './limit.js';
import { close, snapToInteger, withoutNoise } from './numbers.js';
import { INTEGERS, difference, finiteSet, intersection, interval, isSet, union } from './sets.js';
import { TRIGONOMETRY, lettersOf, operandsOf, resolveSigns, substitute } from './tree.js';
import { isDefined, sameValue } from './values.js';

const CONSTANTS = { Pi: approximate('Pi'), ExponentialE: approximate('ExponentialE') };
const ON_INTEGERS = ['Mod', 'GCD', 'LCM', 'IsPrime'];
const SNAPPED = [...ON_INTEGERS, 'Floor', 'Ceil', 'Factorial', 'Binomial', 'Ln', 'Log', 'Arccos', 'Arcsin'];
const MAX_TERMS = 20000;
// Solving throws this thousands of times, and a new error would capture a stack each time.
const OUT_OF_RANGE = new OutOfRange('a number is too large or too small to compute');

const isNumber = (value) => typeof value === 'number';

function isPole(head, [first, second]) {
  if (head === 'Divide' || head === 'Mod') return second === 0;
  return first === 0 && (head === 'Ln' || head === 'Log' || (head === 'Power' && second < 0));
}

function arithmetic(head, given) {
  if (given.some(Number.isNaN) || isPole(head, given)) return NaN;
  if (head === 'Power' && given[1] === 0) return 1;
  const operands = SNAPPED.includes(head) ? given.map(snapToInteger) : given;
  if (['GCD', 'LCM', 'Binomial'].includes(head) && !operands.every(Number.isInteger)) return NaN;
  const result = operation(head, operands.length)(...operands);
  if (!isNumber(result)) return NaN;
  if (Math.abs(result) === Infinity && operands.every(Number.isFinite)) {
    if (head === 'Tan') return NaN;
    throw OUT_OF_RANGE;
  }
  if (head === 'Add' || head === 'Subtract') return withoutNoise(result, operands);
  if (TRIGONOMETRY.includes(head)) {
    if (Math.abs(result) > 1e14) return NaN;
    return Math.abs(result) < 1e-15 * Math.abs(operands[0]) ? 0 : result;
  }
  const underflows = Math.abs(result) < 1e-300 && ['Power', 'Exp', 'Multiply', 'Divide'].includes(head);
  if (underflows && operands.every((operand) => operand !== 0 && Number.isFinite(operand))) throw OUT_OF_RANGE;
  return result;
}

function multiplyVectors(a, b) {
  if (isNumber(a)) return isNumber(b) ? apply('Multiply', [a, b]) : multiplyVectors(b, a);
  if (isNumber(b)) return a.map((item) => apply('Multiply', [item, b]));
  if (a.length !== b.length) throw new Unreadable('these vectors have different sizes');
  return apply(
    'Add',
    a.map((item, index) => apply('Multiply', [item, b[index]])),
  );
}

function apply(head, operands) {
  if (operands.every(isNumber)) return arithmetic(head === 'Norm' ? 'Abs' : head, operands);
  const [first, second] = operands;
  if (operands.every((operand) => isNumber(operand) || Array.isArray(operand))) {
    if (head === 'Multiply') return operands.reduce(multiplyVectors);
    if (head === 'Divide' && isNumber(second)) return first.map((item) => apply(head, [item, second]));
    if (head === 'Norm' || head === 'Abs') return apply('Sqrt', [multiplyVectors(first, first)]);
    if (head === 'Power' && second === 2) return multiplyVectors(first, first);
    if (['Add', 'Subtract', 'Negate'].includes(head) && operands.every((operand) => operand.length === first.length)) {
      return first.map((_, index) =>
        apply(
          head,
          operands.map((operand) => operand[index]),
        ),
      );
    }
  }
  throw new Unreadable(`${head} is applied to something that is not a number`);
}

const comparison = (test) => (a, b) => (isDefined(a) && isDefined(b) ? test(a, b) : undefined);

const ordering = (test) =>
  comparison((a, b) => {
    if (!isNumber(a) || !isNumber(b)) throw new Unreadable('only numbers can be ordered');
    return test(close(a, b) ? 0 : a - b);
  });

const taking =
  (isValid, what, action) =>
  (...operands) => {
    if (!operands.every(isValid)) throw new Unreadable(`${what} is expected`);
    return action(...operands);
  };
const onSets = (action) => taking(isSet, 'a set', action);
const onConditions = (action) =>
  taking((value) => value === undefined || typeof value === 'boolean', 'a condition', action);
const connective = (decisive) =>
  onConditions((...truths) =>
    truths.includes(decisive) ? decisive : truths.includes(undefined) ? undefined : !decisive,
  );

const STRUCTURES = {
  Equal: comparison(sameValue),
  NotEqual: comparison((a, b) => !sameValue(a, b)),
  Less: ordering((gap) => gap < 0),
  LessEqual: ordering((gap) => gap <= 0),
  Greater: ordering((gap) => gap > 0),
  GreaterEqual: ordering((gap) => gap >= 0),
  And: connective(false),
  Or: connective(true),
  Not: onConditions((truth) => (truth === undefined ? undefined : !truth)),
  Element: comparison((x, set) => onSets(() => isNumber(x) && set.has(snapToInteger(x)))(set)),
  IsPrime: (n) => Number.isInteger(snapToInteger(n)) && n > 1 && isPrime(Math.round(n)),
  Tuple: (...items) => items,
  // The solution of a system is written {(1 ; 2)}.
  Set: (...members) =>
    members.length === 1 && Array.isArray(members[0])
      ? members[0]
      : taking(isNumber, 'a set of numbers', () => finiteSet(members))(...members),
  Interval: taking(isNumber, 'a number', interval),
  Integers: () => INTEGERS,
  Union: onSets(union),
  Intersection: onSets(intersection),
  SetMinus: onSets(difference),
};

const closed = (tree, point) => substitute(tree, new Map(Object.entries(point)));

function series([head, body, letter, ...bounds]) {
  const term = compileNode(body);
  const ends = bounds.map(compileNode);
  const [operator, neutral] = head === 'Sum' ? ['Add', 0] : ['Multiply', 1];
  return (point) => {
    const [from, to] = ends.map((end) => snapToInteger(end(point)));
    if (to - from > MAX_TERMS) throw OUT_OF_RANGE;
    if (!Number.isInteger(from) || !Number.isInteger(to) || to < from - 1) return NaN;
    let total = neutral;
    for (let index = from; index <= to; index += 1)
      total = apply(operator, [total, term({ ...point, [letter]: index })]);
    return total;
  };
}

/** Limits and integrals are slow, and each of the four choices asks for the same ones. */
function remembered(node, compute) {
  const letters = lettersOf(node);
  return (point) => {
    const tree = closed(node, point);
    const key = JSON.stringify(tree, (_, part) => (isNumber(part) ? String(part) : part));
    if (letters.some((letter) => !(letter in point))) throw new Unreadable(`${letters.join(', ')} has no value`);
    if (!slowResults.has(key)) slowResults.set(key, compute(tree));
    return slowResults.get(key);
  };
}
const slowResults = new Map();

function integral(node) {
  const value = approximate(node);
  return Math.abs(value) < 1e-13 ? 0 : value;
}

function limitOf(node) {
  const [, body, letter, target] = node;
  const at = compileNode(body);
  return limit(node, evaluate(target), (x) => attempt(() => isDefined(at({ [letter]: x })), true, OutOfRange));
}

function compileNode(tree) {
  if (isNumber(tree)) return () => tree;
  if (typeof tree === 'string') {
    if (tree in CONSTANTS) return () => CONSTANTS[tree];
    return (point) => {
      if (point[tree] === undefined) throw new Unreadable(`${tree} has no value`);
      return point[tree];
    };
  }
  const [head] = tree;
  if (head === 'Sum' || head === 'Product') return series(tree);
  if (head === 'Integrate') return remembered(tree, integral);
  if (head === 'Limit') return remembered(tree, limitOf);
  const operands = operandsOf(tree).map(compileNode);
  const structure = STRUCTURES[head];
  const onIntegers = ON_INTEGERS.includes(head);
  return (point) => {
    const values = operands.map((operand) => operand(point));
    if (onIntegers && values.some((value) => Math.abs(value) > Number.MAX_SAFE_INTEGER)) {
      return head === 'IsPrime' ? isPrime(closed(tree[1], point)) : exactly(closed(tree, point));
    }
    return structure ? structure(...values) : apply(head, values);
  };
}

/** The tree as a function from { letter: number } to a value. */
export const compileTree = (tree) => compileNode(resolveSigns(tree));

/** The value of a tree without letters. */
export const evaluate = (tree) => compileTree(tree)({});
