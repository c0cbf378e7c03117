const ROWS = new Set(['math', 'mrow', 'inferredMrow', 'mstyle', 'TeXAtom', 'mpadded', 'mtd']);
const SILENT = new Set(['mspace', 'mphantom']);
const CLOSERS = { '(': ')', '[': ']', '{': '}', '|': '|', '‖': '‖' };

export const textOf = (node) => (node?.isToken ? node.getText().trim() : undefined);

/** What a reader sees side by side, without the tree's grouping. */
export function itemsOf(node) {
  if (!node) return [];
  if (node.kind === 'mspace' && parseFloat(node.attributes.get('width')) >= 1) return [node];
  if (SILENT.has(node.kind) || /^[\u2061\u2062]?$/.test(textOf(node))) return [];
  if (isScript(node)) return moveScriptsToCloser(node);
  return ROWS.has(node.kind) ? node.childNodes.flatMap(itemsOf) : [node];
}

/** TeX hangs the exponent of \left(x\right)^2 on the whole group, and that of (x)^2 on its bracket. Both read alike. */
function moveScriptsToCloser(node) {
  const [base, ...scripts] = node.childNodes;
  const items = itemsOf(base);
  if (!/^msu/.test(node.kind) || items.length < 2 || !/^[)\]|‖]$/.test(textOf(items.at(-1)))) return [node];
  return [...items.slice(0, -1), { kind: node.kind, childNodes: [items.at(-1), ...scripts] }];
}

export const isScript = (node) => /^m(sub|sup|subsup|under|over|underover)$/.test(node?.kind);

export const nucleus = (node) => (isScript(node) ? nucleus(itemsOf(node.childNodes[0])[0]) : node);

const hasGroupAsBase = (node) => isScript(node) && itemsOf(node.childNodes[0]).length > 1;

/** The symbol that an item shows, without its index, exponent or accent. */
export const symbolOf = (node) => (hasGroupAsBase(node) ? undefined : textOf(nucleus(node)));

export function scriptsOf(node) {
  const [base, first, second] = node.childNodes;
  return /^m(sup|over)$/.test(node.kind) ? { base, upper: first ?? second } : { base, lower: first, upper: second };
}

export const isSign = (node) => /^[−+±]$/.test(textOf(node));

/** Whether the items hold no operator but a leading sign, as in −3, 2x, AB or 12 500. */
export const isTerm = (items) =>
  items.every(
    (item, index) => nucleus(item)?.kind !== 'mo' || /^[∞!]$/.test(textOf(item)) || (index === 0 && isSign(item)),
  );

/** Where the group that opens at `start` ends, or -1. French intervals open and close with either square bracket. */
export function endOfGroup(items, start) {
  const open = textOf(items[start]);
  if (!CLOSERS[open] && open !== ']') return -1;
  const symbols = items.map(symbolOf);
  if (open === '[' || open === ']') {
    const end = symbols.findIndex((symbol, index) => index > start && /^[[\]]$/.test(symbol));
    if (end > 0 && symbols.slice(start, end).includes(';')) return end;
    if (open === ']') return -1;
    if (/^[A-Z][A-Za-z]\)/.test(symbols.slice(start + 1).join(''))) return symbols.indexOf(')', start);
  }
  let depth = 1;
  for (let index = start + 1; index < items.length; index += 1) {
    if (symbols[index] === CLOSERS[open]) depth -= 1;
    else if (symbols[index] === open) depth += 1;
    if (depth === 0) return index;
  }
  return -1;
}

/** The items that stand in no bracket. */
function outerItems(items) {
  const outer = [];
  for (let index = 0; index < items.length; index += 1) {
    const end = endOfGroup(items, index);
    outer.push(items[index]);
    if (end > 0) index = end;
  }
  return outer;
}

/** The signs that add or subtract the terms of a row, outside its brackets. */
export const signsOf = (items) =>
  outerItems(items)
    .filter((item, index) => index > 0 && isSign(item))
    .map(textOf);

/** The parts of a list such as the coordinates 2 ; −1. */
export function partsOf(items) {
  const cuts = outerItems(items)
    .filter((item) => textOf(item) === ';')
    .map((item) => items.indexOf(item));
  return [-1, ...cuts].map((cut, index) => items.slice(cut + 1, cuts[index]));
}

export const rowsOf = (table) => table.childNodes.map((row) => row.childNodes.flatMap(itemsOf));

export const isBinomial = (node) => node.kind === 'mfrac' && node.attributes.get('linethickness') === '0';

/** Whether what follows could be heard as part of this item, as in 2ⁿ + 1 against 2ⁿ⁺¹. */
export function endsOpen(item) {
  if (item?.kind === 'msqrt') return true;
  const { lower, upper } = /^msu[bp]$/.test(item?.kind) ? scriptsOf(item) : {};
  return itemsOf(lower ?? upper).some((each) => each.kind === 'mfrac' || /^[a-z]$/.test(symbolOf(each)));
}
