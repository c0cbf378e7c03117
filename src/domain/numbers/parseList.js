import { cleanTyped, parseNumber } from './parseNumber.js';

export const MAX_VALUES = 200;

const MAYBE_THOUSANDS = /(?:^| )([+-]?\d{1,2} \d{3})(?!\d)/;

function separate(text) {
  if (/[;\t\r\n]/.test(text)) return { items: text.split(/[;\t\r\n]/) };
  if (text.includes(', ')) return { items: text.split(', ') };
  if (text.includes(' ')) {
    const [, item] = text.match(MAYBE_THOUSANDS) ?? [];
    return item ? { error: 'maybeThousands', item } : { items: text.split(' ') };
  }
  const items = text.split(',');
  if (items.length === 1) return { items };
  if (items.length > 2 || text.includes('.')) return { items, note: 'commasSeparate' };
  return { items: [text], note: items.every(Boolean) ? 'commaIsDecimal' : undefined };
}

/**
 * A typed or pasted series. Gives `{ items, note }`, each item as `parseNumber` gives it, with a note when commas could
 * have been meant otherwise; or `{ error }`: empty, tooMany with `count`, maybeThousands with `item`, or badItem with
 * `item` and its `cause`.
 */
export function parseList(typed) {
  const { items: pieces, note, ...refusal } = separate(cleanTyped(typed));
  if (!pieces) return refusal;
  const texts = pieces.map((piece) => piece.trim()).filter(Boolean);
  if (!texts.length) return { error: 'empty' };
  if (texts.length > MAX_VALUES) return { error: 'tooMany', count: texts.length };
  const items = texts.map((text) => parseNumber(text));
  const bad = items.findIndex(({ error }) => error);
  return bad < 0 ? { items, note } : { error: 'badItem', item: texts[bad], cause: items[bad].error };
}
