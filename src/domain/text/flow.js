// Words are laid out one box at a time, so short ones share a box: it halves the boxes and barely shows.
const BOX_LETTERS = 11;

function wordBoxes(text) {
  const boxes = [];
  for (const word of text.match(/[^ ]+ *| +/g)) {
    if (boxes.length && boxes.at(-1).trim() && (boxes.at(-1) + word).length <= BOX_LETTERS)
      boxes.push(boxes.pop() + word);
    else boxes.push(word);
  }
  return boxes;
}

function partsOf(span, formula) {
  if (span.kind === 'text') return wordBoxes(span.value).map((value) => ({ ...span, value }));
  if (span.kind === 'code') return [span];
  const { chunks, spoken } = formula(span.value);
  return chunks.map((chunk, index) => ({
    kind: 'chunk',
    chunk,
    spoken: index ? undefined : spoken,
    gapAfter: chunks[index + 1]?.[0],
  }));
}

/**
 * Cuts a line into units between which it may break. What touches a formula, such as a full stop, stays in its unit.
 * A unit is `{ parts, spaceAfter }`.
 */
export function flowUnits(spans, formula) {
  const units = [];
  let isOpen = false;
  for (const part of spans.flatMap((span) => partsOf(span, formula))) {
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
