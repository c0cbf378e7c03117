// Turns the LaTeX that authors type into LaTeX that Compute Engine reads the way a French pupil would.

const GROUP = String.raw`\{((?:[^{}]|\{(?:[^{}]|\{[^{}]*\})*\})*)\}`;
const OPENING = '({';
const CLOSING = ')}';

const rewrite = (text, rules) => rules.reduce((result, [pattern, by]) => result.replace(pattern, by), text);

const SYMBOLS = {
  '−': '-',
  '–': '-',
  '×': '\\times ',
  '÷': '\\div ',
  '≈': '\\approx ',
  '≠': '\\ne ',
  '≤': '\\le ',
  '⩽': '\\le ',
  '≥': '\\ge ',
  '⩾': '\\ge ',
  π: '\\pi ',
  '∞': '\\infty ',
  '²': '^2',
  '³': '^3',
  '’': "'",
  '*': '\\times ',
};

const interval = (_, open, from, to, close) =>
  `\\operatorname{Interval}(${from};${to};${Number(open === '[')};${Number(close === ']')})`;

const TIDY = [
  [/\\\\(\[\w+\])?/g, ' \\newline '],
  [/\^\s*(\{\s*\*\s*\}|\*|\{?\\(ast|star)\}?)/g, '^{star}'],
  [/[−–×÷≈≠≤⩽≥⩾π∞²³’*]/g, (symbol) => SYMBOLS[symbol]],
  [/\\(left|right|[bB]igg?[lr]?)(?![a-zA-Z])\.?|\\(displaystyle|textstyle|limits|nolimits)(?![a-zA-Z])/g, ''],
  [/\\[,;:! ]|[~\s]/g, ' '],
  [/\\[dt](frac|binom)/g, '\\$1'],
  [/\\leq?(slant)?(?![a-zA-Z])|<=/g, '\\le '],
  [/\\geq?(slant)?(?![a-zA-Z])|>=/g, '\\ge '],
  [/\\neq(?![a-zA-Z])|\\not *=/g, '\\ne '],
  [/\\lt(?![a-zA-Z])/g, '<'],
  [/\\gt(?![a-zA-Z])/g, '>'],
  [/\\simeq(?![a-zA-Z])/g, '\\approx '],
  [/\\[lr]?vert(?![a-zA-Z])/g, '|'],
  [/\\[lr]?Vert(?![a-zA-Z])/g, '\\|'],
  [/\\lbrack/g, '['],
  [/\\rbrack/g, ']'],
  [/\{([[\];])\}/g, '$1'],
  [/\^ *(\\circ|\{ *\\circ *\})|\\degree/g, '°'],
  [/\\?%/g, '%'],
  [/\\(mathrm|text)\{e\}/g, '\\e '],
  [/\\dd(?![a-zA-Z]) *|\\(mathrm|text)\{d\} *(?=[a-z}^])/g, ' d'],
  [/\\mathbb\{([RNZ])\}/g, '\\$1 '],
  [
    /\\(?:text|mathrm|operatorname)\{ *(pgcd|ppcm) *\}|\\?\b(pgcd|ppcm)\b/gi,
    (name) => (/gcd/i.test(name) ? '\\gcd' : '\\lcm'),
  ],
  [/(?<=\d)(\{,\}|,)(?=\d)/g, '.'],
  [/(?<=\d)(?<![\^_]\d) +(?=\d)/g, ''],
  [new RegExp(String.raw`\\boxed *${GROUP}`, 'g'), '{$1}'],
  [
    new RegExp(String.raw`\\coord *${GROUP} *${GROUP}(?: *${GROUP})?`, 'g'),
    (_, x, y, z) => `(${[x, y, z].filter(Boolean).join(';')})`,
  ],
  [/\\begin\{pmatrix\}(.*?)\\end\{pmatrix\}/g, (_, rows) => `(${rows.replaceAll('\\newline', ';')})`],
  [/\\sqrt *\[(\w+)\]/g, '\\sqrt⟦$1⟧'],
  [/([[\]])((?:[^[\];()]|\([^[\];]*\))+);((?:[^[\];()]|\([^[\];]*\))+)([[\]])/g, interval],
  [/ +/g, ' '],
];

/** One spelling for each notation: a decimal point, no spacing commands, intervals as calls. */
export const tidy = (latex) => rewrite(latex, TIDY).trim();

/** Splits at the matches of `separator` outside all brackets: [part, separator, part, …]. */
export function splitOutsideBrackets(text, separator) {
  const pattern = new RegExp(separator.source, 'y');
  const parts = [];
  let depth = 0;
  let start = 0;
  for (let index = 0; index < text.length; index += 1) {
    pattern.lastIndex = index;
    const match = depth === 0 && pattern.exec(text);
    if (match) {
      parts.push(text.slice(start, index).trim(), match[0].trim());
      start = pattern.lastIndex;
      index = start - 1;
    } else if (OPENING.includes(text[index])) depth += 1;
    else if (CLOSING.includes(text[index])) depth -= 1;
  }
  return [...parts, text.slice(start).trim()];
}

export const partsOf = (text, separator) => splitOutsideBrackets(text, separator).filter((_, index) => index % 2 === 0);

export const RELATION = /[=<>]|\\(?:approx|ne|le|ge)(?![a-zA-Z])/;

/** The engine differentiates all that follows d/dx, so `\frac{d}{dx}(x^2) + 3` needs brackets of its own. */
function fenceDerivatives(latex) {
  const start = latex.search(/\\frac *\{ *d(\^2)? *\} *\{ *d *[a-z](\^2)? *\}/);
  if (start < 0) return latex;
  const opening = latex.indexOf('}', latex.indexOf('}', start) + 1) + 1;
  const rest = latex.slice(opening).trim();
  const end = /[-+=<>;)}]|\\(?:ne|le|ge|land|lor)(?![a-zA-Z])|(?<=\) *)\\(?:times|cdot|div)/;
  if (!rest.startsWith('(')) return latex.slice(0, opening) + fenceDerivatives(rest);
  const [operand] = splitOutsideBrackets(rest, end);
  const fenced = `(${latex.slice(start, opening)}${fenceDerivatives(operand)})`;
  return latex.slice(0, start) + fenced + fenceDerivatives(rest.slice(operand.length));
}

const name = (text) => `\\operatorname{${text}}`;

/** AB and BA are one length; ABC and CBA are one angle. */
const eitherWay = (points) => [points, [...points].reverse().join('')].sort()[0];

const FOR_ENGINE = [
  [
    /(?<![a-zA-Z\\])[A-Z]{2,}(?![^{}]*\}(?<=\\(?:vec|overrightarrow|widehat|text) *\{[^{}]*\}))/g,
    (points) => (points.includes('X') ? points : name(eitherWay(points))),
  ],
  [/\\(?:vec|overrightarrow) *(?:\{ *(\w+) *\}|(\w))/g, (_, braced, bare) => name(`vec${braced ?? bare}`)],
  [/\\widehat *\{(\w+)\}/g, (_, points) => name(`angle${eitherWay(points)}`)],
  [/\\(?:overline|bar) *\{([a-zA-Z])\}/g, (_, letter) => name(`bar${letter}`)],
  [/\\mathcal *\{(\w)\}/g, '$1'],
  [/\\ell(?![a-zA-Z])/g, 'l'],
  [/\\(gamma|varphi|phi)(?![a-zA-Z])/g, (_, letter) => name(`greek${letter}`)],
  [
    /\\([RNZ]) *(?:\^\{star\} *_ *\{?([+-])\}?|[_^] *(?:\{([+-])\}|([+-])) *\^\{star\})/g,
    '(\\$1_$2$3$4\\setminus\\{0\\})',
  ],
  [/\\([RNZ]) *\^\{star\}/g, '(\\$1\\setminus\\{0\\})'],
  [/\\([RNZ]) *[_^] *(\{\+\}|\+)/g, `(\\$1\\cap${name('Interval')}(0;+\\infty;1;0))`],
  [/\\([RNZ]) *[_^] *(\{-\}|-)/g, `(\\$1\\cap${name('Interval')}(-\\infty;0;0;1))`],
  [/\\([RNZ])(?![a-zA-Z])/g, '\\mathbb{$1}'],
  [/\\backslash|(?<=\\mathbb\{R\} *)-(?= *\\\{)/g, '\\setminus '],
  [/\\varnothing|\\\{ *\\\}/g, '\\emptyset '],
  [/\\(lcm|mean|median|isprime)(?![a-zA-Z])/g, (_, operator) => name(operator)],
  // Without brackets, the engine reads \ln 2 \times 3 as ln 6.
  [
    /(\\(?:ln|log|sin|cos|tan)(?:\^\d)?) *([\d.]+°?|[a-z]|\\pi|\\e *(?:\^\w|\^\{[^{}]*\})?|\\(?:sqrt|frac\{[^{}]*\})\{[^{}]*\}) *(?=\\times|\\cdot|\\div|\\sqrt|[/(])/g,
    '$1($2)',
  ],
  // It also reads 2e-1 and 2 \times 10^{3} as single numbers, whatever comes before.
  [/\\e(?![a-zA-Z])|(?<=\d *)e/g, '\\exponentialE '],
  [/(?<=\\(?:times|cdot) *)10(?= *\^)/g, '(10)'],
  // And it takes any capital before a bracket for a function.
  [/(?<![a-zA-Z\\_^])([A-Z]) *(?=\()/g, '{$1}'],
  [/\\to *(-[^^]+?) *\^ *(\{[+-]\}|[+-])/g, '\\to($1)^$2'],
  [/°/g, name('degree')],
  [/%/g, name('percent')],
  [/:/g, '\\div '],
  [/\[/g, '('],
  [/\]/g, ')'],
  [/⟦(\w+)⟧/g, '[$1]'],
  [/;/g, ','],
];

/** From tidy LaTeX to the engine's dialect. */
export const forEngine = (latex) => rewrite(fenceDerivatives(latex), FOR_ENGINE);
