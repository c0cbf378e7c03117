import { readChunk } from '../maths/chunkPath.js';

// Words are laid out one box at a time, so short ones share a box: it halves the boxes and barely shows.
const BOX_LETTERS = 11;

// A word that touches the next span has a box of its own, or the line could not break before it.
function wordBoxes(text, isFollowed) {
  const boxes = [];
  for (const word of text.match(/[^ ]+ *| +/g) ?? []) {
    const fits = boxes.at(-1)?.trim() && (boxes.at(-1) + word).length <= BOX_LETTERS;
    boxes.push(fits && (word.endsWith(' ') || !isFollowed) ? boxes.pop() + word : word);
  }
  return boxes;
}

function partsOf(span, formula, { isFirst, isLast }) {
  if (span.kind === 'text') {
    // So has a word that touches the span before.
    const [, touching, rest] = span.value.match(isFirst ? /^()(.*)/ : /^([^ ]* *)(.*)/);
    return [touching, ...wordBoxes(rest, !isLast)].filter(Boolean).map((value) => ({ ...span, value }));
  }
  if (span.kind === 'code') return [span];
  const { chunks, spoken } = formula(span.value);
  return chunks.map((chunk, index) => ({
    kind: 'chunk',
    chunk,
    spoken: index ? undefined : spoken,
    gapAfter: chunks[index + 1] && readChunk(chunks[index + 1]).gap,
  }));
}

/**
 * Cuts a line into units between which it may break. What touches a formula, such as a full stop, stays in its unit.
 * A unit is `{ parts, spaceAfter }`.
 */
export function flowUnits(spans, formula) {
  const units = [];
  let isOpen = false;
  const parts = spans.flatMap((span, at) => partsOf(span, formula, { isFirst: !at, isLast: at === spans.length - 1 }));
  for (const part of parts) {
    const spaceAfter = part.kind === 'text' && part.value.endsWith(' ');
    if (!isOpen) units.push({ parts: [] });
    const unit = units.at(-1);
    if (!spaceAfter) unit.parts.push(part);
    else if (/[^ ]/.test(part.value)) unit.parts.push({ ...part, value: part.value.replace(/ +$/, '\u00a0') });
    else unit.spaceAfter = true;
    isOpen = !spaceAfter && part.gapAfter === undefined;
  }
  return units;
}
