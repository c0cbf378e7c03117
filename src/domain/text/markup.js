import { setProse } from './frenchSpacing.js';

const SPAN = /(\$[^$]+\$|`[^`]+`|\*\*)/;
const LIST_ITEM = /^(-|\d{1,2}\.|[a-h]\.) (.+)$/;
const DISPLAY = /^\$\$([^$]+)\$\$$/;
const FIGURE = /^!\[\]\((.+)\)$/;
const CELL = /(?:\$[^$]*\$|[^|])*\|/g;

/** A line as spans: `{ kind: 'text' | 'formula' | 'code', value, bold }`. */
export function parseSpans(line) {
  const spans = [];
  let bold = false;
  line.split(SPAN).forEach((part, index) => {
    if (part === '**') bold = !bold;
    else if (index % 2) spans.push({ kind: part[0] === '$' ? 'formula' : 'code', value: part.slice(1, -1), bold });
    else if (part) spans.push({ kind: 'text', value: setProse(part), bold });
  });
  return spans;
}

const parseRow = (line) => (line.slice(1).match(CELL) ?? []).map((cell) => parseSpans(cell.slice(0, -1).trim()));

function parseLine(line) {
  const [, latex] = line.match(DISPLAY) ?? [];
  if (latex) return { kind: 'display', spans: [{ kind: 'formula', value: latex }] };
  const [, name] = line.match(FIGURE) ?? [];
  if (name) return { kind: 'figure', name };
  const [, marker, rest] = line.match(LIST_ITEM) ?? [];
  if (marker) return { kind: 'item', marker: marker === '-' ? '•' : marker, spans: parseSpans(rest) };
  return { kind: 'paragraph', spans: parseSpans(line) };
}

/** The course's limited markup as blocks: paragraph, item, display, figure, table and listing. */
export function parseMarkup(text) {
  const blocks = [];
  let listing = null;
  for (const raw of text.split('\n')) {
    const line = raw.trim();
    if (line.startsWith('```')) {
      listing = listing ? null : { kind: 'listing', language: line.slice(3), lines: [] };
      if (listing) blocks.push(listing);
    } else if (listing) {
      listing.lines.push(raw);
    } else if (line.startsWith('|')) {
      if (blocks.at(-1)?.kind !== 'table') blocks.push({ kind: 'table', rows: [] });
      blocks.at(-1).rows.push(parseRow(line));
    } else if (line) {
      blocks.push(parseLine(line));
    }
  }
  return blocks;
}

/** Every span of these blocks, in reading order. */
export const spansOf = (blocks) => blocks.flatMap((block) => block.spans ?? block.rows?.flat(2) ?? []);
