// The only door to Compute Engine.
import { ComputeEngine, compile } from '@cortex-js/compute-engine';
import memoize from 'memoize';
import { Unreadable } from '../errors.js';
import { isLetter, mapOperands, operandsOf, resolveSigns } from './tree.js';

const engine = new ComputeEngine();
const DIGITS = 120;

// Letters are renamed on the way in, because the engine gives a meaning to i, D, N and others.
const PREFIX = 'letter';
const ENGINE_NUMBERS = { PositiveInfinity: Infinity, NegativeInfinity: -Infinity, Half: 0.5 };

function toEngine(tree) {
  if (!Array.isArray(tree)) return isLetter(tree) ? PREFIX + tree : tree;
  const [head, ...operands] = mapOperands(tree, toEngine);
  if (['Sum', 'Product', 'Integrate'].includes(head)) return [head, operands[0], ['Tuple', ...operands.slice(1)]];
  if (head !== 'Limit') return [head, ...operands];
  const [body, letter, target, side] = operands;
  return [head, ['Function', body, letter], target, ...(side ? [side] : [])];
}

function fromEngine(json) {
  if (typeof json === 'string') return ENGINE_NUMBERS[json] ?? json.replace(PREFIX, '');
  if (json.num) return Number(json.num);
  return json[0] === 'Rational' ? ['Divide', ...operandsOf(json).map(fromEngine)] : mapOperands(json, fromEngine);
}

function realOf(compute) {
  try {
    const result = compute();
    const value = result.operator === 'Measurement' ? result.op1 : result;
    return value.im === 0 ? value.re : NaN;
  } catch {
    // The engine throws on numbers with billions of digits.
    return NaN;
  }
}

/** LaTeX to MathJSON as written, with nothing simplified. */
export const parseRaw = memoize((latex) => engine.parse(latex, { form: 'raw' }).json);

const operations = new Map();

/** The engine's real-valued implementation of one operator, as a function of numbers. */
export function operation(head, arity) {
  const key = `${head}/${arity}`;
  if (!operations.has(key)) {
    const names = Array.from({ length: arity }, (_, index) => `${head}Operand${index}`);
    const call = engine.box([head, ...names]);
    if (!call.isValid) throw new Unreadable(`${head} cannot take ${arity} argument(s)`);
    const compiled = compile(engine.box(['Function', call.json, ...names]), { mode: 'strict', entryChecks: false });
    if (!compiled.success) throw new Unreadable(`${head} cannot be computed`);
    operations.set(key, compiled.run);
  }
  return operations.get(key);
}

export const isPrime = (tree) => engine.box(['IsPrime', toEngine(tree)]).evaluate().symbol === 'True';

/** The value of a tree without letters by numeric methods, or NaN. */
export const approximate = (tree) => realOf(() => engine.box(toEngine(tree)).N());

/** The same by exact arithmetic, for integers too large for floating point. */
export const exactly = (tree) => realOf(() => engine.box(toEngine(tree)).evaluate());

/** Like `approximate`, with enough digits to survive the cancellations of a limit. */
export function precisely(tree) {
  const usual = engine.precision;
  engine.precision = DIGITS;
  try {
    return approximate(tree);
  } finally {
    engine.precision = usual;
  }
}

/** The real roots that the engine's own solver finds for an equation. It may miss some, or find none. */
export function rootsByEngine(equation, letter) {
  const roots = engine.box(toEngine(equation)).solve(PREFIX + letter) ?? [];
  return roots.map((root) => realOf(() => root.N())).filter(Number.isFinite);
}

export function derivative(tree, letter) {
  if (tree[0] === 'Integrate' && tree[4] === letter && typeof tree[3] === 'number') {
    return fromEngine(engine.box(toEngine(tree[1])).subs({ [PREFIX + tree[2]]: PREFIX + letter }).json);
  }
  const result = engine.box(['D', toEngine(resolveSigns(tree)), toEngine(letter)]).evaluate();
  if (!result.isValid || result.has(['D', 'Derivative'])) throw new Unreadable('this derivative cannot be computed');
  return fromEngine(result.json);
}
