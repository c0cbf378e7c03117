import { parseMarkup, spansOf } from '../../../src/domain/text/markup.js';

const POINTS = { least: 4, most: 7 };
const CHARACTERS = { least: 350, most: 950 };

// A command such as \times shows as one sign.
const shownLength = ({ kind, value }) =>
  (kind === 'formula' ? value.replace(/\\[a-zA-Z]+/g, '#').replace(/[\s{}^_]/g, '') : value).length;

export function* essentialsFitOneScreen({ chapter: { essentials } }) {
  const fault = (cause) => ({ file: 'chapter.yaml', item: 'essentials', cause });
  const blocks = essentials.flatMap((text) => parseMarkup(text));
  const length = spansOf(blocks).reduce((sum, span) => sum + shownLength(span), 0);
  for (const [count, what, { least, most }] of [
    [essentials.length, 'points', POINTS],
    [length, 'characters', CHARACTERS],
  ]) {
    if (count < least || count > most) yield fault(`has ${count} ${what}, not ${least} to ${most}`);
  }
  for (const { kind } of blocks) if (/table|figure|listing/.test(kind)) yield fault(`cannot hold a ${kind}`);
}
