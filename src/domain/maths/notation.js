export const MACROS = {
  R: '\\mathbb{R}',
  N: '\\mathbb{N}',
  Z: '\\mathbb{Z}',
  Q: '\\mathbb{Q}',
  D: '\\mathbb{D}',
  e: '\\mathrm{e}',
  dd: '\\mathrm{d}',
  le: '\\leqslant',
  leq: '\\leqslant',
  ge: '\\geqslant',
  geq: '\\geqslant',
  emptyset: '\\varnothing',
  parallel: '\\mathrel{/\\!/}',
};

const GROUP = String.raw`\{(?:[^{}]|\{(?:[^{}]|\{(?:[^{}]|\{[^{}]*\})*\})*\})*\}`;
const COORDINATES = new RegExp(String.raw`\\coord(${GROUP})(${GROUP})(${GROUP})?`, 'g');
const INTERVAL = /(\\left\s*)?([[\]])([^[\];]+);([^[\];]+?)(\\right\s*)?([[\]])/g;
const TEXT = /(\\text\{[^{}]*\})/;

function interval(whole, left, open, from, to, right, close) {
  if (left || right) return whole;
  return /\\d?frac/.test(whole)
    ? `\\left${open}${from};${to}\\right${close}`
    : `\\mathopen{${open}}${from};${to}\\mathclose{${close}}`;
}

const TALL = /\\(d?frac|binom|int|sum)(?![a-z])/;
const hasWholeGroups = (latex) => latex.split('{').length === latex.split('}').length;

/** Round brackets grow with a fraction that they hold, unless the author has sized them. */
function growBrackets(latex) {
  const open = [];
  const grown = [];
  for (const { 0: bracket, index } of latex.matchAll(/(?<!\\(?:left|right|[bB]igg?[lr]?)\s*)[()]/g)) {
    if (bracket === '(') open.push(index);
    else if (open.length) {
      const start = open.pop();
      const inside = latex.slice(start, index);
      if (TALL.test(inside) && !/&|\\\\/.test(inside) && hasWholeGroups(inside)) grown.push(start, index);
    }
  }
  return latex.replace(/[()]/g, (bracket, index) =>
    grown.includes(index) ? `\\${bracket === '(' ? 'left' : 'right'}${bracket}` : bracket,
  );
}

const frenchNumbers = (latex) =>
  latex
    .replace(/(\d),(?=\d)/g, '$1{,}')
    .replace(/(\d)[ \u00a0\u202f](?=\d{3}(?!\d))/g, '$1\\,')
    .replace(/°/g, '^{\\circ}');

/** Turns LaTeX as a French author types it into LaTeX that is set as a French textbook prints it. */
export function toFrenchNotation(latex) {
  return latex
    .replace(/^\s*\\false\b/, '')
    .split(TEXT)
    .map((part, index) => (index % 2 ? part : growBrackets(frenchNumbers(part))))
    .join('')
    .replace(/\\;/g, '\\ ')
    .replace(/\\vec\s*\{([A-Z][^{}]+)\}/g, '\\overrightarrow{$1}')
    .replace(/\\vec\s*\{([ij])\}/g, '\\vec{\\$1math}')
    .replace(
      COORDINATES,
      (_, ...rows) => `\\begin{pmatrix}${rows.slice(0, rows[2] ? 3 : 2).join('\\\\')}\\end{pmatrix}`,
    )
    .replace(INTERVAL, interval)
    .replace(/\\right\)\\left\(/g, '\\right)\\allowbreak\\left(')
    .replace(/(\\[, ]\s*)?;(\s*\\[, ])?/g, '\\,;\\,')
    .replace(/([\d}])\s*\\%/g, '$1\\,\\%');
}
