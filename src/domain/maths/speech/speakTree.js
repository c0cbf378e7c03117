import {
  endOfGroup,
  endsOpen,
  isBinomial,
  isScript,
  isSign,
  isTerm,
  itemsOf,
  nucleus,
  partsOf,
  rowsOf,
  scriptsOf,
  signsOf,
  symbolOf,
  textOf,
} from './items.js';
import { speakUnit, UNIT } from './units.js';
import { contract, FUNCTION_LETTER, FUNCTION_NAME, listOf, namedFraction, SYMBOLS } from './words.js';

const UNIT_ALONE = new RegExp(`^${UNIT}$`);
const RELATION = /^[=≠≈<>⩽⩾↦⟼⇒⟹⇔⟺:;,]$/;
const EXPONENTS = { 2: 'au carré', 3: 'au cube', '∘': 'degrés', '+': 'plus', '−': 'moins', '∗': 'étoile' };

const speak = (node) => speakItems(itemsOf(node));

/** What follows « sur » or « racine carrée de ». A sum is announced, so that 1/(x + 1) differs from 1/x + 1. */
function speakOperand(items) {
  const signs = signsOf(items).join('');
  if (!signs) return `${speakItems(items)}${isTerm(items) ? '' : ','}`;
  const name = /^\++$/.test(signs) ? 'somme' : signs === '−' ? 'différence' : 'quantité';
  return `la ${name} ${speakItems(items)},`;
}

/** What stands under a root or in an exponent. A fraction is announced too, so that √(x/2) differs from √x/2. */
function speakEnclosed(items) {
  const words = speakOperand(items);
  return items.length === 1 && items[0].kind === 'mfrac' && words.includes(' sur ') ? `la fraction ${words}` : words;
}

function speakToken(node, before) {
  const text = textOf(node);
  if (node.kind === 'mn') return text;
  if (node.kind === 'mtext' || node.attributes.get('mathvariant') === 'normal') {
    if (UNIT_ALONE.test(text) && before) return speakUnit(text, before);
    if (node.kind === 'mtext') return text;
  }
  if (text === '≈' && !before) return 'environ';
  const words = SYMBOLS[text] ?? (/^[A-Za-zÀ-ÿ]+$/.test(text) ? text : undefined);
  if (words !== undefined) return words;
  if ([...text].every((symbol) => symbol in SYMBOLS)) return [...text].map((symbol) => SYMBOLS[symbol]).join(' ');
  throw new Error(`Cannot say "${text}" aloud`);
}

function speakFraction(node) {
  const [top, bottom] = node.childNodes.map(itemsOf);
  const [above, below] = [top, bottom].map(speakItems);
  if (isBinomial(node)) return `${below} parmi ${above}`;
  if ([...top, ...bottom].some((item) => item.kind === 'mfrac'))
    return `${above}, le tout divisé par ${speakOperand(bottom)},`;
  const isSingle = isTerm(top) || (!signsOf(top).length && !top.some((item) => textOf(item) === '×'));
  return namedFraction(above, below) ?? `${above}${isSingle ? '' : ', le tout'} sur ${speakOperand(bottom)}`;
}

function speakExponent(node, base) {
  const items = itemsOf(node);
  const text = items.length === 1 ? textOf(items[0]) : undefined;
  if (text === '∘' && /^[01](,\d+)?$/.test(base)) return 'degré';
  if (EXPONENTS[text] && !(base === '10' && text === '3')) return EXPONENTS[text];
  if (/^[′″‴]/.test(textOf(items[0]))) return speakItems(items);
  return `puissance ${speakEnclosed(items)}`;
}

function speakAccent(base, accent) {
  const words = speak(base);
  if (/→|\u20d7/.test(accent)) return words === '0' ? 'vecteur nul' : `vecteur ${words}`;
  if (/[\^ˆ]|\u0302/.test(accent)) return `l’angle ${words}`;
  if (/[‾¯―ˉ]|\u0304/.test(accent)) return isTerm(itemsOf(base)) ? `${words} barre` : `${words}, le tout barre,`;
  if (/[⌢⏜]/.test(accent)) return `l’arc ${words}`;
  if (/[⏞⏟_]/.test(accent)) return words;
  return undefined;
}

const isOrdinalEnding = (node) =>
  itemsOf(node).some((item) => item.kind === 'mtext' && /^(e|er|re|ème)$/.test(textOf(item)));

/** `baseWords` stands for the base when that is the closing bracket of a group that has already been said. */
function speakScripts(node, before, baseWords) {
  const { base, lower, upper } = scriptsOf(node);
  const name = symbolOf(node);
  if (name === 'lim') return `limite, quand ${speak(lower)}, de`;
  if (name === '∫' || name === '∑') {
    return `${SYMBOLS[name]} ${upper ? `de ${speak(lower)} à ${speak(upper)}` : `sur ${speak(lower)}`} de`;
  }
  if (/^m(over|under)$/.test(node.kind)) {
    const mark = lower ?? upper;
    if (lower && /[‾¯―]/.test(textOf(itemsOf(lower)[0]))) return speak(base);
    return speakAccent(base, textOf(itemsOf(mark)[0]) ?? '') ?? `${speak(base)}, ${speak(mark)},`;
  }
  const power = { 2: '²', 3: '³' }[textOf(itemsOf(upper)[0])];
  if (power && nucleus(node)?.kind === 'mtext' && UNIT_ALONE.test(name + power)) return speakUnit(name + power, before);
  const words = baseWords ?? speak(base);
  if (lower && upper && baseWords) return `${words}, entre ${speak(lower)} et ${speak(upper)},`;
  const index = lower && (isTerm(itemsOf(lower)) ? speak(lower) : `indice ${speak(lower)},`);
  if (isOrdinalEnding(upper)) return /\d$/.test(words) ? words + speak(upper) : `${words}-ième`;
  return [words, index, upper && speakExponent(upper, words)].filter(Boolean).join(' ');
}

/** The equations of a system are joined by « et ». A row that begins with = goes on from the one above. */
const speakRows = (rows) =>
  rows.map((row, index) => `${index && !RELATION.test(textOf(row[0])) ? 'et ' : ''}${speakItems(row)},`).join(' ');

function speakItem(node, before) {
  if (node.isToken && node.kind !== 'mspace') return speakToken(node, before);
  if (isScript(node)) return speakScripts(node, before);
  switch (node.kind) {
    case 'mspace':
      return ',';
    case 'mfrac':
      return speakFraction(node);
    case 'msqrt':
      return `racine carrée de ${speakEnclosed(itemsOf(node.childNodes[0]))}`;
    case 'mroot': {
      const order = speak(node.childNodes[1]);
      return `racine ${order === '3' ? 'cubique' : `d’ordre ${order}`} de ${speakEnclosed(itemsOf(node.childNodes[0]))}`;
    }
    case 'mtable':
      return speakRows(rowsOf(node));
    default:
      throw new Error(`Cannot say a <${node.kind}> aloud`);
  }
}

function speakInterval([from, to], open, close) {
  const bound = (items, included) =>
    speakItems(items) + (textOf(items.at(-1)) === '∞' ? '' : included ? ' inclus' : ' exclu');
  return `l’intervalle de ${bound(from, open === '[')} à ${bound(to, close === ']')}`;
}

/** Brackets that only group: (−3), 2(x + 3), (x + 3)², 10 − (x − 4). */
function speakBrackets(inner, { closer, previous, next }) {
  const words = speakItems(inner);
  const isFirst = !previous || RELATION.test(textOf(previous));
  const isFactor = previous && (nucleus(previous)?.kind !== 'mo' || /^[)\]]$/.test(symbolOf(previous)));
  if (isScript(closer) && isFirst) return `${words}, le tout`;
  if (isTerm(inner) && !isScript(closer)) {
    if (isFactor) return `fois ${words}`;
    return isSign(previous) && isSign(inner[0]) ? `, ${words}` : words;
  }
  if (isFirst && textOf(next) === '(' && !signsOf(inner).length) return `${words},`;
  // Without these words, 2(x + 3)² would be heard as 2(x + 3²).
  const end = isScript(closer) && !isTerm(inner) ? ' parenthèse fermée,' : '';
  return `${isFactor ? 'facteur de,' : ', entre parenthèses'} ${words},${end}`;
}

const isBinomialLaw = (node) => textOf(node) === 'B' && /calligraphic|script/.test(node.attributes.get('mathvariant'));

/** The A of P_A(B). */
const conditionOf = (node) =>
  node?.kind === 'msub' &&
  /^[Pp]$/.test(symbolOf(node)) &&
  /^[A-Z(]/.test(symbolOf(itemsOf(node.childNodes[1])[0])) &&
  node.childNodes[1];

/** Brackets hold an argument in f(x + 1) and (v ∘ u)(x), but a factor in k(x + 1) and p(1 − p). */
function isArgument(inner, previous) {
  const name = symbolOf(previous) ?? '';
  if (name === ')') return inner.length === 1;
  return (
    FUNCTION_LETTER.test(name) &&
    !inner.some((item, index) => textOf(item) === name && textOf(inner[index + 1]) !== '(')
  );
}

function speakGroup(inner, around) {
  const { open, closer, previous } = around;
  const close = symbolOf(closer);
  const name = symbolOf(previous) ?? '';
  const parts = inner[0]?.kind === 'mtable' && inner.length === 1 ? rowsOf(inner[0]) : partsOf(inner);
  const list = () => listOf(parts.map(speakItems));
  const isExpression = parts.length === 1 && !inner.some((item) => RELATION.test(textOf(item)));
  const argument = () => (isExpression ? speakOperand(parts[0]) : `${list()},`);
  const isTwoPoints = inner.length === 2 && /^[A-Z]$/.test(symbolOf(inner[0])) && /^[A-Zxyz]$/.test(symbolOf(inner[1]));
  if (open === '|') return `valeur absolue de ${speakOperand(inner)},`;
  if (open === '‖') return `norme de ${speakOperand(inner)},`;
  if (open === '{' && !inner.length) return SYMBOLS['∅'];
  if (open === '{') return `l’ensemble ${list()},`;
  if (open !== '(' && parts.length === 2) return speakInterval(parts, open, close);
  if (open === '[' && isTwoPoints) return `${close === ']' ? 'le segment' : 'la demi-droite'} ${list()}`;
  if (open === '[') return `, entre crochets ${list()},`;
  if (inner.length === 1 && isBinomial(inner[0])) return list();
  if (FUNCTION_NAME.test(name)) return argument();
  if (isBinomialLaw(previous) && parts.length === 2) return `de paramètres ${list()},`;
  if (parts.length > 1) return `${previous && previous.kind !== 'mo' ? 'de coordonnées' : ''} ${list()},`;
  if (conditionOf(previous)) return `de ${list()} sachant ${speak(conditionOf(previous))},`;
  if (isArgument(inner, previous)) return `de ${argument()}`;
  if (isTwoPoints && !isScript(closer)) return `la droite ${list()}`;
  return speakBrackets(inner, around);
}

/** Whether « fois » must be said between two neighbours, because the second could be heard as part of the first. */
function needsTimes(previous, item) {
  const factor = nucleus(item);
  const isDifferential = textOf(factor) === 'd' && factor.attributes.get('mathvariant') === 'normal';
  if (!/^(mi|mn|msqrt|mfrac)$/.test(factor?.kind) || isDifferential || !previous) return false;
  if (previous.kind === 'mfrac') return speakFraction(previous).includes(' sur ');
  return symbolOf(previous) === ')' || (previous.kind !== 'msub' && endsOpen(previous));
}

/** A colon is a ratio in 2 : 3, names a function in f : x ↦ 2x, and a line in d : y = 2x. */
function speakColon(items, index) {
  const rest = items.slice(index + 1).map(textOf);
  if (items[index - 1]?.kind === 'mn' && items[index + 1]?.kind === 'mn') return 'pour';
  if (/^[↦⟼]$/.test(rest[1])) return 'qui à';
  return rest.includes('=') && /^[dDΔ]$/.test(symbolOf(items[0])) ? 'd’équation' : ',';
}

/** An item that opens no group, with the words that tie it to its neighbours. */
function speakInRow(items, index, before) {
  const [previous, item, next] = [items[index - 1], items[index], items[index + 1]];
  if (textOf(item) === ':') return speakColon(items, index);
  if (/^[↦⟼]$/.test(textOf(item)) && textOf(items[index - 2]) === ':') return 'associe';
  if (textOf(next) === '(' && isBinomialLaw(item)) return 'la loi binomiale';
  if (textOf(next) === '(' && conditionOf(item)) return 'P';
  const words = speakItem(item, before);
  if (isSign(item) && endsOpen(previous)) return `, ${words}`;
  const takesArgument = FUNCTION_NAME.test(symbolOf(item)) && (item.kind === 'mtext' ? textOf(next) === '(' : next);
  return `${needsTimes(previous, item) ? 'fois ' : ''}${words}${takesArgument ? ' de' : ''}`;
}

function speakItems(items) {
  const said = [];
  for (let index = 0; index < items.length; index += 1) {
    const [previous, item, next] = [items[index - 1], items[index], items[index + 1]];
    const end = endOfGroup(items, index);
    if (item.kind === 'mn' && previous?.kind === 'mn') {
      said.push(said.pop() + textOf(item));
    } else if (textOf(item) === '/' && textOf(next) === '/') {
      said.push(SYMBOLS['//']);
      index += 1;
    } else if (end < 0) {
      said.push(speakInRow(items, index, said.at(-1)));
    } else {
      const around = { open: textOf(item), closer: items[end], previous, next: items[end + 1] };
      const words = speakGroup(items.slice(index + 1, end), around);
      said.push(isScript(items[end]) ? speakScripts(items[end], '', words) : words);
      index = end;
    }
  }
  return said.join(' ');
}

/** A MathML tree in the words of a French teacher. Throws on a symbol that has no words. */
export const speakTree = (tree) =>
  contract(
    speak(tree)
      .replace(/\s*,(\s*,)*(?!\d)/g, ',')
      .replace(/\s+/g, ' ')
      .replace(/^[ ,]+|[ ,]+$/g, ''),
  );
