import { speakUnit, UNIT } from './units.js';
import { FUNCTION_LETTER, FUNCTION_NAME, namedFraction, SYMBOLS } from './words.js';

const ROWS = new Set(['math', 'mrow', 'inferredMrow', 'mstyle', 'TeXAtom', 'mpadded', 'mtd']);
const SILENT = new Set(['mspace', 'mphantom']);
const CLOSERS = { '(': ')', '[': ']', '{': '}', '|': '|', '‖': '‖' };
const UNIT_ALONE = new RegExp(`^${UNIT}$`);

const textOf = (node) => (node?.isToken ? node.getText().trim() : undefined);
const isScript = (node) => /^m(sub|sup|subsup|under|over|underover)$/.test(node?.kind);
const nucleus = (node) => (isScript(node) ? nucleus(itemsOf(node.childNodes[0])[0]) : node);
const hasGroupAsBase = (node) => isScript(node) && itemsOf(node.childNodes[0]).length > 1;
const symbolOf = (node) => (hasGroupAsBase(node) ? undefined : textOf(nucleus(node)));
const isLone = (items) => items.length === 1 || (items.length === 2 && /^[−+]$/.test(textOf(items[0])));

/** What a reader sees side by side, without the tree's grouping. */
function itemsOf(node) {
  if (!node) return [];
  if (node.kind === 'mspace' && parseFloat(node.attributes.get('width')) >= 1) return [node];
  if (SILENT.has(node.kind) || /^[\u2061\u2062]?$/.test(textOf(node))) return [];
  return ROWS.has(node.kind) ? node.childNodes.flatMap(itemsOf) : [node];
}

const speak = (node) => speakItems(itemsOf(node));

function speakToken(node, before) {
  const text = textOf(node);
  if (node.kind === 'mn') return text;
  if (node.kind === 'mtext' || node.attributes.get('mathvariant') === 'normal') {
    if (UNIT_ALONE.test(text) && before) return speakUnit(text, before);
    if (node.kind === 'mtext') return text;
  }
  const words = SYMBOLS[text] ?? (/^[A-Za-zÀ-ÿ]+$/.test(text) ? text : undefined);
  if (words !== undefined) return words;
  if ([...text].every((symbol) => symbol in SYMBOLS)) return [...text].map((symbol) => SYMBOLS[symbol]).join(' ');
  throw new Error(`Cannot say "${text}" aloud`);
}

function speakFraction(node) {
  const [top, bottom] = node.childNodes.map(itemsOf);
  const [above, below] = [top, bottom].map(speakItems);
  if (node.attributes.get('linethickness') === '0') return `${below} parmi ${above}`;
  if (isLone(top) && isLone(bottom) && ![...top, ...bottom].some((item) => item.kind === 'mfrac')) {
    return namedFraction(above, below) ?? `${above} sur ${below}`;
  }
  return `${above}${isLone(top) ? '' : ', le tout'} sur ${below},`;
}

function speakExponent(node) {
  const items = itemsOf(node);
  const text = items.length === 1 ? textOf(items[0]) : undefined;
  const named = { 2: 'au carré', 3: 'au cube', '∘': 'degrés', '+': 'plus', '−': 'moins', '∗': 'étoile' }[text];
  if (named) return named;
  return /^[′″]/.test(textOf(items[0])) ? speakItems(items) : `puissance ${speakItems(items)}${isLone(items) ? '' : ','}`;
}

function scriptsOf(node) {
  const [base, first, second] = node.childNodes;
  return /^m(sup|over)$/.test(node.kind) ? { base, upper: first ?? second } : { base, lower: first, upper: second };
}

function speakAccent(base, accent) {
  const words = speak(base);
  if (/[→⃗]/.test(accent)) return `vecteur ${words}`;
  if (/[\^ˆ̂]/.test(accent)) return `angle ${words}`;
  if (/[‾¯―ˉ̄]/.test(accent)) return `${words} barre`;
  if (/[⌢⏜]/.test(accent)) return `arc ${words}`;
  if (/[⏞⏟_]/.test(accent)) return words;
  return undefined;
}

/** `baseWords` stands for the base when that is the closing bracket of a group that has already been said. */
function speakScripts(node, before, baseWords) {
  const { base, lower, upper } = scriptsOf(node);
  const name = symbolOf(node);
  if (name === 'lim') return `limite quand ${speak(lower)} de`;
  if (name === '∫' || name === '∑') {
    return `${SYMBOLS[name]} ${upper ? `de ${speak(lower)} à ${speak(upper)}` : `sur ${speak(lower)}`} de`;
  }
  if (/^m(over|under)$/.test(node.kind)) {
    const mark = lower ?? upper;
    return speakAccent(base, textOf(itemsOf(mark)[0]) ?? '') ?? `${speak(base)}, ${speak(mark)},`;
  }
  const power = { 2: '²', 3: '³' }[textOf(itemsOf(upper)[0])];
  if (power && nucleus(node)?.kind === 'mtext' && UNIT_ALONE.test(name + power)) return speakUnit(name + power, before);
  if (lower && upper && (baseWords || hasGroupAsBase(node))) return `${baseWords ?? speak(base)}, entre ${speak(lower)} et ${speak(upper)}`;
  const index = lower && (isLone(itemsOf(lower)) ? speak(lower) : `indice ${speak(lower)},`);
  return [baseWords ?? speak(base), index, upper && speakExponent(upper)].filter(Boolean).join(' ');
}

function speakItem(node, before) {
  if (node.isToken && node.kind !== 'mspace') return speakToken(node, before);
  if (isScript(node)) return speakScripts(node, before);
  switch (node.kind) {
    case 'mspace':
      return ',';
    case 'mfrac':
      return speakFraction(node);
    case 'msqrt':
      return `racine carrée de ${speak(node.childNodes[0])}${isLone(itemsOf(node.childNodes[0])) ? '' : ','}`;
    case 'mroot':
      return `racine d’ordre ${speak(node.childNodes[1])} de ${speak(node.childNodes[0])},`;
    case 'mtable':
      return node.childNodes.map((row) => speakItems(row.childNodes.flatMap(itemsOf))).join(', ');
    default:
      throw new Error(`Cannot say a <${node.kind}> aloud`);
  }
}

/** Where the group that opens at `start` ends, or -1. French intervals open and close with either square bracket. */
function endOfGroup(items, start) {
  const open = textOf(items[start]);
  const symbols = items.map(symbolOf);
  if (open === '[' || open === ']') {
    const end = symbols.findIndex((symbol, index) => index > start && /^[[\]]$/.test(symbol));
    if (end > 0 && symbols.slice(start, end).includes(';')) return end;
    if (open === '[' && /^[A-Z][′\d]?[A-Za-z][′\d]?\)/.test(symbols.slice(start + 1).join(''))) return symbols.indexOf(')', start);
  }
  if (!CLOSERS[open]) return -1;
  let depth = 1;
  for (let index = start + 1; index < items.length; index += 1) {
    if (symbols[index] === CLOSERS[open]) depth -= 1;
    else if (symbols[index] === open) depth += 1;
    if (depth === 0) return index;
  }
  return -1;
}

function speakInterval(inner, open, close) {
  const middle = inner.findIndex((item) => textOf(item) === ';');
  const bound = (items, included) => speakItems(items) + (textOf(items.at(-1)) === '∞' ? '' : included ? ' inclus' : ' exclu');
  return `intervalle de ${bound(inner.slice(0, middle), open === '[')} à ${bound(inner.slice(middle + 1), close === ']')}`;
}

function speakGroup(inner, open, closer, previous) {
  const close = symbolOf(closer);
  const words = speakItems(inner);
  const isList = inner.some((item) => textOf(item) === ';');
  const isTwoPoints = inner.length === 2 && /^[A-Z]$/.test(symbolOf(inner[0])) && /^[A-Zxyz]$/.test(symbolOf(inner[1]));
  const name = symbolOf(previous) ?? '';
  if (open === '|') return `valeur absolue de ${words},`;
  if (open === '‖') return `norme de ${words},`;
  if (open === '{') return `ensemble ${words},`;
  if (open !== '(' && isList) return speakInterval(inner, open, close);
  if (open === '[' && isTwoPoints) return `${close === ']' ? 'segment' : 'demi-droite'} ${words}`;
  if (open === '[') return `, entre crochets ${words},`;
  if (FUNCTION_NAME.test(name)) return `${words}${isLone(inner) ? '' : ','}`;
  if (isList || inner[0]?.kind === 'mtable') return `${previous && previous.kind !== 'mo' ? 'de coordonnées' : ''} ${words},`;
  if (FUNCTION_LETTER.test(name)) return `de ${words}${isLone(inner) ? '' : ','}`;
  if (isTwoPoints) return `droite ${words}`;
  if (isLone(inner)) return isScript(closer) ? `${words} entre parenthèses,` : words;
  const isFactor = previous && (nucleus(previous)?.kind !== 'mo' || name === ')');
  return isFactor ? `facteur de, ${words},` : `, entre parenthèses ${words},`;
}

function speakItems(items) {
  const said = [];
  for (let index = 0; index < items.length; index += 1) {
    const item = items[index];
    const end = endOfGroup(items, index);
    if (item.kind === 'mn' && items[index - 1]?.kind === 'mn') {
      said.push(said.pop() + textOf(item));
    } else if (textOf(item) === '/' && textOf(items[index + 1]) === '/') {
      said.push(SYMBOLS['//']);
      index += 1;
    } else if (end < 0) {
      said.push(speakItem(item, said.at(-1)));
      if (FUNCTION_NAME.test(symbolOf(item)) && item.kind !== 'mtext' && items[index + 1]) said.push('de');
    } else {
      const words = speakGroup(items.slice(index + 1, end), textOf(item), items[end], items[index - 1]);
      said.push(isScript(items[end]) ? speakScripts(items[end], '', words) : words);
      index = end;
    }
  }
  return said.join(' ');
}

/** A MathML tree in the words of a French teacher. Throws on a symbol that has no words. */
export const speakTree = (tree) =>
  speak(tree)
    .replace(/\s*,(\s*,)*(?!\d)/g, ',')
    .replace(/\s+/g, ' ')
    .replace(/^[ ,]+|[ ,]+$/g, '');
