// Puts values into the <<…>> blanks of a template's text.
import { inBrackets } from '../../../src/domain/numbers/latex.js';
import { compute } from './expression.js';
import { tex, Unfit } from './writing.js';

const BLANK = /<<(?!<)(.+?)>>/g;
const AFTER_OPERATOR = /([-+]|\\(times|div|cdot))\s*$/;
const BEFORE_POWER = /^\s*\^(?![-+]|\{[-+]\})/;

const CLUMSY = [
  [
    /(?<![\d,_^\p{L}\\]|\d )[01] ?(?:[a-gi-kn-rt-z](?![\p{L}'’])|\\(?:sqrt|pi|e|ln|cos|sin|vec)\b|\()/gu,
    'a factor 0 or 1',
  ],
  [/[-+]\s*[-+](?!\s*\\infty)/g, 'two signs in a row'],
];
const CLUMSY_PROSE = [
  [
    /(?<![\d,]|\d )[01](,\d+)? (?!(fois|mois|dans|sans|sous|vers|plus|moins|puis|mais|alors|pas|après|les|des|tiers|prix|choix|aux|est)\b)\p{Ll}{2,}[sx](?![\p{L}-])/gu,
    'a plural after a number under 2',
  ],
  [/(?<![\p{L}-])([Dd]e|[Qq]ue|[Ll]e|[Ll]a) (?!onz|oui)[AEIOUÉÈaeiouéè]\p{Ll}+/gu, 'a missing elision'],
];

export const blanksOf = (text) => [...text.matchAll(BLANK)].map(([, source]) => source.trim());

/** Whether the end of this markup is within code, a formula or prose. */
function placeAfter(markup) {
  const rest = markup.replace(/```[^]*?```|(?<!`)`[^`\n]+`|\$\$[^$]+\$\$|(?<!\$)\$[^$]+\$/g, '');
  return rest.includes('`') ? 'code' : rest.includes('$') ? 'formula' : 'prose';
}

const WRITERS = {
  code: (value) => (Array.isArray(value) ? `[${value.map(WRITERS.code).join(', ')}]` : String(value)),
  prose: (value) => (/^-\d[\d ,]*$/.test(tex(value)) ? `$${tex(value)}$` : tex(value)),
  formula(value, before, after) {
    const written = tex(value);
    if (/[\^_]$/.test(before)) return `{${written}}`;
    const isOneTerm = !/ [-+] /.test(written);
    const needsBrackets = BEFORE_POWER.test(after)
      ? /^(-\S|\\frac)/.test(written)
      : /^-\S/.test(written) && AFTER_OPERATOR.test(before);
    return isOneTerm && needsBrackets ? inBrackets(written) : written;
  },
};

/** The text with its blanks filled. `place` is where the whole text stands, unless it is markup. */
export function fill(text, values, place) {
  const [blank] = text.matchAll(BLANK);
  if (!blank) return text;
  const [before, after] = [text.slice(0, blank.index), text.slice(blank.index + blank[0].length)];
  const value = compute(blank[1], values);
  const here = place ?? placeAfter(before);
  if (here !== 'code' && !/number|string/.test(typeof value))
    throw new Error(`${blank[0]} is neither a number nor a text`);
  // A text from a case may hold blanks of its own.
  return fill(before + WRITERS[here](value, before, after) + after, values, place);
}

function clumsinessOf(markup) {
  const parts = markup.replace(/```[^]*?```|`[^`]+`/g, '§').split(/\$+/);
  const count = (patterns, parity) => {
    const text = parts.filter((_, index) => index % 2 === parity).join('§');
    return patterns.map(([pattern, cause]) => ({ cause, found: text.match(pattern) ?? [] }));
  };
  return [...count(CLUMSY, 1), ...count(CLUMSY_PROSE, 0)];
}

/** Fills markup that a pupil will read. Values that make it clumsy, as in `1x` or « 1 pommes », are unfit. */
export function fillMarkup(text, values) {
  const filled = fill(text, values);
  if (filled === text) return text;
  const intended = clumsinessOf(text.replace(BLANK, '§'));
  const added = clumsinessOf(filled).find(({ found }, index) => found.length > intended[index].found.length);
  if (added) throw new Unfit(`${added.cause} (« ${added.found.at(-1)} »)`);
  return filled;
}
