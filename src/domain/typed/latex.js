import { inBrackets, operand, radical, stacked, writeDecimal } from '../numbers/latex.js';
import { withoutBrackets } from './tree.js';

// prettier-ignore
const SIGNS = {
  '≤': '\\le', '≥': '\\ge', '≈': '\\approx', '∈': '\\in', '∪': '\\cup', '\\': '\\setminus',
  et: '\\text{ et }', ou: '\\text{ ou }',
};
const RIGHT_ENDS = { true: ']', false: '[' };
const SUMS = ['add', 'subtract'];
const COMPOUND = [...SUMS, 'multiply', 'divide', 'fraction', 'negate', 'plus', 'power', 'percent'];

/** A sign that joins items, such as `≤`, in LaTeX. */
export const signToLatex = (sign) => SIGNS[sign] ?? sign;

const labelToLatex = (label) =>
  label
    .replace(/[₀-₉ₙ₊]+/, (low) => `_${low.normalize('NFKC')}`)
    .replace(/[^\w'(),+\-∩∪<>≤≥αβλσΔΩ]/g, '')
    .replace(/_(?:\(([^()]*)\)|(\d+|n\+1|[a-z]))?/gi, (_, bracketed, bare) => `{}_{${bracketed ?? bare ?? ''}}`);

const unitToLatex = (unit = '') =>
  unit
    .replace(/[^°^²³23]+/g, (word, index) => `\\text{${index ? '' : ' '}${word}}`)
    .replace(/\^?([²³23])/g, (_, power) => `^${power.normalize('NFKC')}`);

/**
 * A tree as LaTeX. Typed brackets stay, except around the terms of a fraction; those that a tree built by hand lacks
 * are added. `decorate(node, latex)` may wrap the LaTeX of any node, to mark it.
 */
export function toLatex(tree, decorate = (_node, latex) => latex) {
  const write = (node) => decorate(node, WRITERS[node.type](node));
  const guarded = (node, types) => (types.includes(node.type) ? inBrackets(write(node)) : write(node));
  const afterSign = (node, types) => operand(guarded(node, [...types, 'negate', 'plus']));
  const asBase = (node) =>
    node.type === 'call' && node.name !== 'abs' ? inBrackets(write(node)) : afterSign(node, COMPOUND);
  const listed = (items) => items.map(write).join(' ; ');
  const joined = ({ items, signs }) =>
    items.map((item, index) => (index ? ` ${signToLatex(signs[index - 1])} ` : '') + write(item)).join('');

  const WRITERS = {
    number: ({ value, places }) =>
      writeDecimal({ scaled: (value.s * value.n * 10n ** BigInt(places)) / value.d, places }),
    letter: ({ name }) => (name === 'e' ? '\\mathrm{e}' : name),
    pi: () => '\\pi ',
    infinity: () => '\\infty ',
    reals: () => '\\R ',
    hole: () => '\\square ',
    group: (node) => (node.isSquare ? `\\left[${write(node.operand)}\\right]` : inBrackets(write(node.operand))),
    negate: (node) => `-${afterSign(node.operand, SUMS)}`,
    plus: (node) => `+${afterSign(node.operand, SUMS)}`,
    percent: (node) => `${asBase(node.operand)}\\%`,
    factorial: (node) => `${asBase(node.operand)}!`,
    add: ({ left, right }) => `${write(left)} + ${afterSign(right, [])}`,
    subtract: ({ left, right }) => `${write(left)} - ${afterSign(right, SUMS)}`,
    multiply: ({ left, right, isImplicit }) =>
      guarded(left, SUMS) + (isImplicit ? '' : ' \\times ') + afterSign(right, SUMS),
    divide: ({ left, right }) => `${guarded(left, SUMS)} \\div ${afterSign(right, [...SUMS, 'multiply', 'divide'])}`,
    fraction: ({ left, right }) => stacked(write(withoutBrackets(left)), write(withoutBrackets(right))),
    power: ({ left, right }) => `${asBase(left)}^{${write(right)}}`,
    call({ name, operand: argument }) {
      if (name === 'sqrt') return radical(write(argument));
      return name === 'abs' ? `\\left|${write(argument)}\\right|` : `\\${name}${inBrackets(write(argument))}`;
    },
    tuple: ({ items }) => inBrackets(listed(items)),
    set: ({ items }) => (items.length ? `\\left\\{${listed(items)}\\right\\}` : '\\varnothing '),
    interval: ({ items, closed }) =>
      `\\left${closed[0] ? '[' : ']'}${listed(items)}\\right${RIGHT_ENDS[closed[1]] ?? '.'}`,
    measure: ({ items, units }) => items.map((item, index) => write(item) + unitToLatex(units[index])).join('\\ '),
    labelled: ({ label, sign, operand: value }) => `${labelToLatex(label)} ${signToLatex(sign ?? '')} ${write(value)}`,
    relation: joined,
    union: joined,
    list: joined,
  };
  return write(tree);
}
