// Builds expression trees from the engine's raw parse, with the definitions of `let` put in.
import { Unreadable } from '../errors.js';
import { derivative, parseRaw } from './engine.js';
import { forEngine, tidy } from './latex.js';
import { COMPARISONS, headOf, isLetter, lettersOf, nodesOf, operandsOf, substitute } from './tree.js';

/** Definitions by name: `values` holds trees; `functions` and `sequences` hold { parameters, body }. */
export const emptyScope = () => ({ values: new Map(), functions: new Map(), sequences: new Map() });

const SYMBOLS = new Map([
  ['e', 'ExponentialE'],
  ['PositiveInfinity', Infinity],
  ['NegativeInfinity', -Infinity],
  ['EmptySet', ['Set']],
  ['RealNumbers', ['Interval', -Infinity, Infinity, 0, 0]],
  ['Integers', ['Integers']],
  ['NonNegativeIntegers', ['Intersection', ['Integers'], ['Interval', 0, Infinity, 1, 0]]],
]);
const NAMED_OPERATORS = new Map([
  ['isprime', 'IsPrime'],
  ['Interval', 'Interval'],
]);
const SEVERAL_ARGUMENTS = ['GCD', 'LCM', 'Min', 'Max', 'Mean', 'Median'];
const PLAIN_OPERATORS = new Set([
  ...'Add Subtract Negate Divide Power Sqrt Root Abs Norm Floor Ceil Factorial Binomial Mod Exp Ln Log Lb'.split(' '),
  ...'Sin Cos Tan Arcsin Arccos Arctan And Or Not Element Set Interval Union Intersection SetMinus Tuple'.split(' '),
]);

const product = (factors) => (factors.length === 1 ? factors[0] : ['Multiply', ...factors]);

function argumentsOf(raw) {
  if (headOf(raw) !== 'Delimiter') return [raw];
  return headOf(raw[1]) === 'Sequence' ? operandsOf(raw[1]) : [raw[1]];
}

function call({ parameters, body }, operands) {
  if (parameters.length !== operands.length) throw new Unreadable('a function has the wrong number of arguments');
  return substitute(body, new Map(parameters.map((parameter, index) => [parameter, operands[index]])));
}

function derived(name, order, scope) {
  const definition = scope.functions.get(name);
  if (!definition) throw new Unreadable(`${name} is not a function defined in let`);
  let { body } = definition;
  for (let step = 0; step < order; step += 1) body = derivative(body, definition.parameters[0]);
  return { ...definition, body };
}

function indexed(base, index, scope) {
  const name = `${base}_${JSON.stringify(index).replace(/\W/g, '')}`;
  if (scope.values.has(name)) return scope.values.get(name);
  if (scope.sequences.has(base)) return call(scope.sequences.get(base), [index]);
  const point = scope.values.get(base);
  if (headOf(point) === 'Tuple' && point[index] !== undefined) return point[index];
  return name;
}

/** With A and B defined, \vec{AB} is B - A, and AB is a distance between points or a product of numbers. */
function fromTwoLetters(name, scope) {
  const [, arrow, first, second] = /^(vec)?([A-Z])([A-Z])$/.exec(name) ?? [];
  const [from, to] = [scope.values.get(first), scope.values.get(second)];
  if (from === undefined || to === undefined) return undefined;
  if (arrow) return ['Subtract', to, from];
  return headOf(from) === 'Tuple' ? ['Norm', ['Subtract', to, from]] : ['Multiply', from, to];
}

function symbol(name, scope) {
  if (name.startsWith("'")) throw new Unreadable(`the words ${name} are not mathematics`);
  if (name === 'RationalNumbers') throw new Unreadable('membership of \\Q cannot be computed');
  if (/^(Nothing|Continuation|True|False|NaN)/.test(name)) throw new Unreadable('a part of it is missing');
  const [, base, index] = /^([a-zA-Z]+)_(\d+|[a-z])$/.exec(name) ?? [];
  if (base) return indexed(base, /\d/.test(index) ? Number(index) : symbol(index, scope), scope);
  return (
    scope.values.get(name) ??
    scope.functions.get(name)?.body ??
    SYMBOLS.get(name) ??
    fromTwoLetters(name, scope) ??
    name
  );
}

/** Factors side by side are a product, except a known function before its brackets. */
function juxtaposition(factors, scope) {
  const [whole, fraction] = factors;
  // The engine reads -f(x) as (-f)(x).
  if (headOf(whole) === 'Negate') return ['Negate', juxtaposition([whole[1], ...factors.slice(1)], scope)];
  const isMixedNumber =
    factors.length === 2 && headOf(fraction) === 'Divide' && [whole, ...operandsOf(fraction)].every(Number.isInteger);
  if (isMixedNumber) return ['Add', whole, fraction];
  const built = [];
  for (let index = 0; index < factors.length; index += 1) {
    const [factor, next] = factors.slice(index);
    const wrapped = ['Power', 'Factorial'].includes(headOf(next));
    const brackets = wrapped ? next[1] : next;
    const definition = scope.functions.get(factor) ?? scope.sequences.get(factor);
    if (headOf(brackets) === 'Delimiter' && (definition || NAMED_OPERATORS.has(factor))) {
      const operands = argumentsOf(brackets).map((operand) => build(operand, scope));
      const result = definition ? call(definition, operands) : [NAMED_OPERATORS.get(factor), ...operands];
      built.push(wrapped ? [next[0], result, ...next.slice(2).map((operand) => build(operand, scope))] : result);
      index += 1;
    } else built.push(build(factor, scope));
  }
  return product(built);
}

/** The engine nests `a < b = c`; this gives [a, 'Less', b, 'Equal', c]. */
function flattenChain(raw) {
  if (!COMPARISONS.includes(headOf(raw))) return [raw];
  return operandsOf(raw).flatMap((operand, index) => [...(index ? [raw[0]] : []), ...flattenChain(operand)]);
}

function chain(raw, scope) {
  const parts = flattenChain(raw).map((part, index) => (index % 2 ? part : build(part, scope)));
  const links = parts.flatMap((part, index) => (index % 2 ? [[part, parts[index - 1], parts[index + 1]]] : []));
  return links.length === 1 ? links[0] : ['And', ...links];
}

function withBoundLetter(scope, letter) {
  return { ...scope, values: new Map([...scope.values, [letter, letter]]) };
}

function ranged([head, body, range], scope) {
  if (range?.length !== 4) throw new Unreadable('a sum or an integral needs its letter and both bounds');
  const [, letter, from, to] = range;
  return [head, build(body, withBoundLetter(scope, letter)), letter, build(from, scope), build(to, scope)];
}

const BUILDERS = {
  InvisibleOperator: (raw, scope) => juxtaposition(operandsOf(raw), scope),
  Delimiter(raw, scope) {
    const items = argumentsOf(raw).map((item) => build(item, scope));
    return items.length === 1 ? items[0] : ['Tuple', ...items];
  },
  Sequence: (raw, scope) => build(['Delimiter', raw], scope),
  Rational: (raw, scope) => build(['Divide', ...operandsOf(raw)], scope),
  Multiply(raw, scope) {
    const last = raw.at(-1);
    // The engine reads 2 \times 7 \bmod 4 as 2 \times (7 \bmod 4).
    if (headOf(last) === 'Mod') return build(['Mod', [...raw.slice(0, -1), last[1]], last[2]], scope);
    return product(operandsOf(raw).map((factor) => build(factor, scope)));
  },
  Subscript: ([, base, index], scope) => indexed(String(base), build(index, scope), scope),
  Prime: ([, name, order = 1], scope) =>
    scope.functions.has(name) ? derived(name, order, scope).body : symbol(name + 'Prime'.repeat(order), scope),
  Apply([, operator, ...operands], scope) {
    const built = operands.map((operand) => build(operand, scope));
    if (headOf(operator) === 'InverseFunction') return [`Arc${operator[1].toLowerCase()}`, ...built];
    if (headOf(operator) === 'Derivative') return call(derived(operator[1], operator[2] ?? 1, scope), built);
    throw new Unreadable('this function is unknown');
  },
  D([, body, letter], scope) {
    const result = derivative(build(body, withBoundLetter(scope, letter)), letter);
    return substitute(result, new Map([[letter, symbol(letter, scope)]]));
  },
  Limit([, definition, target, side = 0], scope) {
    if (headOf(definition) !== 'Function') throw new Unreadable('write a limit as \\lim_{x \\to a} (…)');
    const [, body, letter] = definition;
    return ['Limit', build(body, withBoundLetter(scope, letter)), letter, build(target, scope), side];
  },
  Sum: ranged,
  Product: ranged,
  Integrate: ranged,
  Subset: (raw, scope) => build(['Equal', ['SetMinus', ...operandsOf(raw)], 'EmptySet'], scope),
  NotElement: (raw, scope) => ['Not', build(['Element', ...operandsOf(raw)], scope)],
};

function build(raw, scope) {
  if (typeof raw === 'number') return raw;
  if (typeof raw === 'string') return symbol(raw, scope);
  if (!Array.isArray(raw)) {
    if (raw?.num) return Number(raw.num);
    throw new Unreadable('a part of it is missing');
  }
  const [head, ...operands] = raw;
  if (BUILDERS[head]) return BUILDERS[head](raw, scope);
  if (COMPARISONS.includes(head)) return chain(raw, scope);
  if (SEVERAL_ARGUMENTS.includes(head)) {
    if (operands.length < 2) throw new Unreadable(`${head} needs several arguments, separated by ;`);
  } else if (!PLAIN_OPERATORS.has(head)) throw new Unreadable(`the notation ${head} is not supported`);
  return [head, ...operands.map((operand) => build(operand, scope))];
}

function rawTree(latex) {
  const raw = parseRaw(forEngine(latex));
  const error = nodesOf(raw).find((node) => headOf(node) === 'Error');
  if (!error) return raw;
  const words = nodesOf(error).filter((node) => typeof node === 'string');
  throw new Unreadable(`syntax error (${words.join(' ')})`);
}

/** The tree of some tidy LaTeX. */
export function parse(latex, scope = emptyScope()) {
  try {
    return build(rawTree(latex), scope);
  } catch (error) {
    if (!(error instanceof Unreadable)) throw error;
    throw new Unreadable(`cannot read "${latex}": ${error.message}`);
  }
}

/** Tidies a field of a check. It is never displayed, so 2^10 can only mean 2^{10}. */
export const tidyCheck = (latex) => tidy(latex.replaceAll('$', '').replace(/\^(-?\d[\d,]*\d|-\d)/g, '^{$1}'));

export const parseCheck = (latex, scope) => parse(tidyCheck(latex), scope);

function define(scope, line) {
  const [, left, right] = /^([^=]+)=(.+)$/.exec(tidyCheck(line)) ?? /^([^(]+)(\(.*;.*\))$/.exec(tidyCheck(line)) ?? [];
  if (!left) throw new Unreadable(`let needs "name = value", not "${line}"`);
  const target = rawTree(left);
  const [, sequence, index] = /^([a-zA-Z])_([nk])$/.exec(typeof target === 'string' ? target : '') ?? [];
  const isCall = headOf(target) === 'InvisibleOperator' && target.length === 3 && headOf(target[2]) === 'Delimiter';
  if (sequence || isCall) {
    const parameters = sequence ? [index] : argumentsOf(target[2]);
    if (!parameters.every(isLetter)) throw new Unreadable(`in let, "${left.trim()}" needs letters as arguments`);
    const body = parse(right, parameters.reduce(withBoundLetter, scope));
    const name = sequence ?? target[1];
    if (!lettersOf(body).some((letter) => letter.split('_')[0] === name && !/_\d+$/.test(letter))) {
      scope[sequence ? 'sequences' : 'functions'].set(name, { parameters, body });
      return;
    }
  } else if (headOf(target) !== 'Subscript') {
    const name = typeof target === 'string' ? target : parse(left);
    if (!isLetter(name)) throw new Unreadable(`let cannot define "${left.trim()}"`);
    scope.values.set(name, parse(right, scope));
    return;
  }
  throw new Unreadable(`let cannot define "${line}" by recurrence: use a python check`);
}

/** The scope of a `let` list. Each line may use the ones before it. */
export function scopeOf(lines) {
  const scope = emptyScope();
  for (const line of lines) define(scope, line);
  return scope;
}
