// Reads the numbers and formulas that a choice displays.
import { Unreadable } from './errors.js';
import { RELATION, partsOf, splitOutsideBrackets, tidy } from './maths/latex.js';
import { parse } from './maths/parse.js';
import { MINUTE, SECOND, leadingUnit } from './units.js';

const NUMBER = String.raw`(?<![\p{L}\d^])(?:(?<![\d)] ?)[-−–+])?\d+(?: \d{3}(?!\d))*(?:[,.]\d+(?:(?<=\d{3}) \d{1,3}(?!\d))*)?(?:/\d+)?|(?<=\d ?h)\d\d`;
const TOKEN = new RegExp(String.raw`\$\$?([^$]+)\$\$?|(${NUMBER})`, 'gu');
const BETWEEN_ITEMS =
  /(?:\\(?:text|mathrm) *\{[^{}]*\}(?: *\^ *(?:\d|\{\d\}))?|\\q?quad|\\newline|\\(?:begin|end)\{\w+\}|\\l(?:or|and)|[;,€])/;
const NAME = String.raw`(?:\\(?:vec|overrightarrow|mathcal|widehat) *\{\w+\}|\\(?:Omega|Delta|alpha|ell)|[a-zA-Z]+)(?:_\w|_\{\w+\})?'*`;
const MERE_NAME = new RegExp(String.raw`^(?:[[(]?${NAME}[\])]?|${NAME} *\([a-zA-Z]\))$`);
const NAMED_POINT = new RegExp(String.raw`^${NAME} *(?=\(.*;.*\)$)`);
const PARAMETER = /^[a-zA-Z] *\\in *\\[RZN]$/;
const LABEL = new RegExp(String.raw`^\(?${NAME}\)? *:(?=.*(?:=|\\mapsto))`);

const wordsOf = (separator) =>
  separator
    .replace('\\lor', 'ou')
    .replace('\\land', 'et')
    .replace(/\\(begin|end)\{\w+\}|\\[a-z]+|[{}^]/g, '');

/** Cuts a choice into items { latex, isFormula, words }, where `words` is the prose that follows the item. */
function cut(text) {
  const opening = { words: '' };
  const items = [];
  const say = (words) => ((items.at(-1) ?? opening).words += words);
  let position = 0;
  for (const match of text.matchAll(TOKEN)) {
    say(text.slice(position, match.index));
    position = match.index + match[0].length;
    const latex = tidy(match[1] ?? match[2])
      .replace(/&/g, '')
      .replace(/\\(begin|end)\{\w+\}/g, '');
    splitOutsideBrackets(latex, BETWEEN_ITEMS).forEach((part, index) => {
      if (index % 2) say(` ${wordsOf(part)}`);
      else if (/^\^\{?[23]\}?$/.test(part)) say(wordsOf(part));
      else if (part) items.push({ latex: part.replace(LABEL, '').trim(), isFormula: Boolean(match[1]), words: '' });
    });
  }
  say(text.slice(position));
  return { opening: opening.words, items };
}

/** ±3 is two numbers. */
const bothSigns = (item) =>
  item.latex.includes('\\pm')
    ? ['-', '+'].map((sign) => ({ ...item, latex: item.latex.replace('\\pm', sign) }))
    : [item];

/** Adds `member`, the part that carries the value, with its `unit` and the words left after that. */
function describe(item) {
  const last = partsOf(item.latex, /=|\\(?:approx|mapsto|in)(?![a-zA-Z])/).at(-1);
  const [, bare, sign = ''] = /^([^%°]*?) *([%°])$/.exec(last) ?? [];
  const isSigned = bare && !/\\(sin|cos|tan)/.test(bare);
  const member = (isSigned ? bare : last).replace(NAMED_POINT, (name) =>
    /Interval|gcd|min|max/.test(name) ? name : '',
  );
  return { ...item, member, ...leadingUnit((isSigned ? sign : '') + item.words) };
}

/** "9 h 05" leaves out the minutes, and "3 min 20" the seconds. */
function completeDurations(items) {
  return items.map((item, index) => {
    const before = items[index - 1];
    const implied = before?.rest.trim() === '' && { h: MINUTE, min: SECOND }[before.unit?.name];
    return implied && !item.unit ? { ...item, unit: implied } : item;
  });
}

/**
 * `items` are all the numbers and formulas of the choice. `main` leaves out the numbers of the prose when they only
 * comment on a formula, as in « $\frac{7}{4}$ m pour 1 ruban ».
 */
export function readChoice(markup) {
  const text = markup
    .replace(/\*\*|`/g, '')
    .replace(/\s+/g, ' ')
    .trim();
  const { opening, items: found } = cut(text);
  // In « $C\e^x$ avec $C \in \R$ », the second formula only declares a letter.
  const all = completeDurations(
    found
      .filter((item, index) => index === 0 || !PARAMETER.test(item.latex))
      .flatMap(bothSigns)
      .map(describe),
  );
  const isName = (item) => MERE_NAME.test(item.latex) || !item.member;
  const dropsNames =
    all.some((item) => !isName(item)) && !all.slice(0, -1).every((item) => /^ *(et|ou|[;,]) *$/.test(item.words));
  const items = all.filter(
    (item) =>
      !(dropsNames && isName(item)) && !/^ *(seule |unique )?(solution|racine)/.test(item.isFormula ? '' : item.words),
  );
  const formulas = items.filter((item) => item.isFormula);
  const isList = items.slice(0, -1).some((item) => /^ *($|(et|ou|puis|à)\b|[;,] *$)/.test(item.rest));
  const words = [opening, ...all.map((item) => item.rest)].map((part) => part.trim());
  return { markup, text, items, main: formulas.length && !isList ? formulas : items, words };
}

/** Whether the choice is a number or a formula, with at most a unit or a word after each. */
export function isComputable({ items, words: [opening, ...rest] }) {
  const count = (words) => (words.replace(/\b(et|ou|environ)\b/gi, '').match(/\p{L}+/gu) ?? []).length;
  const allowed = items.some((item) => /\d/.test(item.latex)) ? 1 : 0;
  return items.length > 0 && count(opening) === 0 && rest.every((words) => count(words) <= allowed);
}

/** "2 h 15 min" and "1 m 50 cm" are one quantity. */
export function isCompound(items) {
  const continues = (item, before) =>
    item.unit &&
    item.unit.dimension === before.unit?.dimension &&
    item.unit.factor < before.unit.factor &&
    /^ *(et)? *$/.test(before.rest);
  return items.length > 1 && items.slice(1).every((item, index) => continues(item, items[index]));
}

/** What one of the item's own units is worth in `unit`: NaN for another kind of quantity. */
export function scaleOf(item, unit) {
  if (!unit) return item.unit?.name === '%' ? 0.01 : 1;
  if (!item.unit) return unit.name === '%' ? 100 : 1;
  return item.unit.dimension === unit.dimension ? item.unit.factor / unit.factor : NaN;
}

/** The tree of each quantity that the items hold, in the unit of the check. */
export function quantitiesOf(items, { scope, unit }) {
  const trees = items.map((item) => {
    const tree = parse(item.member, scope);
    return scaleOf(item, unit) === 1 ? tree : ['Multiply', tree, scaleOf(item, unit)];
  });
  return unit && isCompound(items) ? [['Add', ...trees]] : trees;
}

/** One tree for the items: a quantity, or a tuple of them. */
export function valueTreeOf(items, context) {
  const trees = quantitiesOf(items, context);
  return trees.length === 1 ? trees[0] : ['Tuple', ...trees];
}

/** The choice as one tidy formula, with its relations, for choices that state something. */
export function statementOf({ text }) {
  const formulas = [...text.matchAll(/\$+([^$]+)\$+/g)].map(([, latex]) => tidy(latex).replace(LABEL, ''));
  const stating = formulas.filter((latex) => RELATION.test(latex) || /\\(in|notin|subset)(?![a-z])/.test(latex));
  if (!formulas.length && RELATION.test(tidy(text)))
    return tidy(text).replace(/(?<=\d )\p{L}+(\^[23])?/gu, '\\text{ $&}');
  if (!stating.length) throw new Unreadable('it holds no equality or inequality');
  const joined = stating.join(/\$ *,? *ou /.test(text) ? ' \\lor ' : ' \\land ');
  return joined
    .replace(/\\text *\{ *(et|ou) *\}/g, (_, word) => (word === 'et' ? ' \\land ' : ' \\lor '))
    .replace(/\\q?quad/g, ' ');
}
