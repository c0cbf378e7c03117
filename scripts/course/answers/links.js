// Judges the links of a chain such as `3^2 + 4^2 = 25 \approx 5 \times 5`, between its purely numeric members.
import { attempt } from './errors.js';
import { evaluate } from './maths/evaluate.js';
import { RELATION, splitOutsideBrackets } from './maths/latex.js';
import { close, showNumber } from './maths/numbers.js';
import { parse } from './maths/parse.js';
import { ONE_DEGREE, TRIGONOMETRY, headOf, lettersOf, mapOperands, resolveSigns, substitute } from './maths/tree.js';
import { splitClosingWords, unitNamed } from './units.js';

const LITERAL = /^[-+]? *(\d+)(?:\.(\d+))? *(?:\\times *10 *\^ *\{? *(-?\d+) *\}?)? *([%°])?$/;
const DURATION = /^(?:[\d.]+ *\\text *\{ *(?:j|h|min|s) *\} *){2,}$|^\d+ *\\text *\{ *h *\} *\d+$/;

// A whole number beside a fraction may be a sum or a product.
const MIXED_NUMBER = /(?<![\^_])\d *\\frac *\{\d+\} *\{\d+\}/;
// Members that look numeric and are not: an angle modulo 2π, a ratio a : b : c, the letter e for a range.
const MISLEADING = /[[(] *2 *\\pi *[\])]$(?<=[\d}i] *[[(][^[(]*)|:.*:|^[\d. ]*e$|\\infty|\\overline|\\[lc]?dots|\.\.|…/;

function inDegrees(tree) {
  const node = mapOperands(tree, inDegrees);
  if (TRIGONOMETRY.includes(headOf(node))) return [node[0], ['Multiply', node[1], ONE_DEGREE]];
  return headOf(node)?.startsWith('Arc') ? ['Divide', node, ONE_DEGREE] : node;
}

// The strict reading first, then those of usual shorthands: π = 180°, cos⁻¹(0,5) = 60°, 0,25 × 100 = 25 %.
const READINGS = [
  (tree) => tree,
  (tree) => resolveSigns(tree, ONE_DEGREE),
  (tree) => inDegrees(substitute(tree, new Map([['degree', 1]]))),
  (tree) => substitute(tree, new Map([['percent', 1]])),
];

function readDuration(latex) {
  const parts = [...latex.matchAll(/([\d.]+) *(?:\\text *\{ *(\w+) *\})?/g)];
  const terms = parts.map(([, amount, name = 'min']) => ['Multiply', Number(amount), unitNamed(name).factor]);
  const step = unitNamed(parts.at(-1)[2] ?? 'min').factor;
  return { latex, tree: ['Add', ...terms], unit: unitNamed('s'), step, needsUnit: true };
}

/** The last place that a written number shows: 0,01 for 3,14 and 100 for 1 200. */
function stepOf(formula) {
  const [, whole, decimals, exponent = 0] = LITERAL.exec(formula) ?? [];
  if (!whole) return undefined;
  const place = decimals ? -decimals.length : whole.length - whole.replace(/(?<=\d)0+$/, '').length;
  return 10 ** (place + Number(exponent));
}

/** A purely numeric member { latex, tree, unit, step }, or undefined. */
function readMember(latex) {
  if (DURATION.test(latex)) return readDuration(latex);
  const { formula, words } = splitClosingWords(latex);
  const unit = words ? unitNamed(words) : undefined;
  if (!/\d|\\pi|\\e/.test(formula) || (words && !unit) || MISLEADING.test(formula) || MIXED_NUMBER.test(formula))
    return undefined;
  return attempt(() => {
    const tree = parse(formula);
    if (lettersOf(tree).length || !Number.isFinite(evaluate(tree))) return undefined;
    return { latex, tree, unit, step: stepOf(formula), sign: { '%': 'percent', '°': 'degree' }[formula.at(-1)] ?? 1 };
  });
}

/** The relation that follows from several in a row, if any. */
function compose(relations) {
  const kinds = [...new Set(relations.filter((relation) => relation !== '='))];
  if (kinds.length === 0) return '=';
  if (kinds.every((kind) => kind === '<' || kind === '\\le')) return kinds.includes('<') ? '<' : '\\le';
  if (kinds.every((kind) => kind === '>' || kind === '\\ge')) return kinds.includes('>') ? '>' : '\\ge';
  return relations.filter((relation) => relation !== '=').length === 1 ? kinds[0] : undefined;
}

function holds(relation, a, b) {
  if (relation === '\\approx') {
    const rounds = ({ step }) => step !== undefined && Math.abs(a.value - b.value) <= step * (0.5 + 1e-9);
    return rounds(a) || rounds(b);
  }
  const gap = close(a.value, b.value) ? 0 : a.value - b.value;
  return { '=': gap === 0, '\\ne': gap !== 0, '<': gap < 0, '>': gap > 0, '\\le': gap <= 0, '\\ge': gap >= 0 }[
    relation
  ];
}

function judge(left, relation, right) {
  const converts = left.unit && right.unit;
  if (converts ? left.unit.dimension !== right.unit.dimension : left.needsUnit || right.needsUnit) return undefined;
  // In 2 km = 2 × 1000 = 2000 m, the middle member is already in the next unit.
  if (left.unit && !right.unit) return undefined;
  // An estimate such as 19,8 × 5,1 ≈ 20 × 5 is no rounding.
  if (relation === '\\approx' && left.step === undefined && right.step === undefined) return undefined;
  const measure = (member, reading) => {
    const factor = converts ? member.unit.factor / right.unit.factor : 1;
    const step = member.step && member.step * factor * evaluate(reading(member.sign ?? 1));
    return { value: attempt(() => evaluate(reading(member.tree)), NaN) * factor, step };
  };
  const holdsAs = (reading) => holds(relation, measure(left, reading), measure(right, reading));
  const isEquality = relation === '=' || relation === '\\approx';
  const isExact = holdsAs(READINGS[0]);
  const [a, b] = [left, right].map((member) => showNumber(measure(member, READINGS[0]).value));
  return {
    isExact,
    isAcceptable: isExact || READINGS.slice(1, isEquality ? undefined : -1).some(holdsAs),
    text: `${left.latex} ${relation} ${right.latex}`,
    values: `the left side is ${a} and the right side ${b}`,
  };
}

/** The `links` that can be judged in a chain of tidy LaTeX, and whether they are the whole of it. */
export function judgeChain(latex) {
  const parts = splitOutsideBrackets(latex, RELATION);
  if (parts.length === 1) return { links: [], isComplete: true };
  const members = parts.map((part, index) => (index % 2 ? undefined : readMember(part)));
  const hasOthers = members.some((member, index) => index % 2 === 0 && !member);
  const links = [];
  let previous;
  for (let index = 0; index < parts.length; index += 2) {
    // In "n = 0 : 2^0 = 1" the colon is punctuation, and nothing carries over words or a missing member.
    const breaksChain =
      (hasOthers && parts[index].includes(':')) ||
      (!members[index] && /\\text|^$|\\(to|in|mapsto)\b|arrow/.test(parts[index]));
    if (breaksChain) previous = undefined;
    if (breaksChain || !members[index]) continue;
    const relation = previous !== undefined && compose(parts.slice(previous, index).filter((_, offset) => offset % 2));
    const link = relation && judge(members[previous], relation, members[index]);
    if (link) links.push(link);
    previous = index;
  }
  return { links, isComplete: !hasOthers && links.length === (parts.length - 1) / 2 };
}
