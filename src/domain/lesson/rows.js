import { parseMarkup } from '../text/markup.js';

/**
 * A slice of a section, small enough to be mounted within a frame or two.
 * @typedef {object} LessonRow
 * @property {string} key The section's id for its head
 * @property {object} section
 * @property {'head' | 'block' | 'step' | 'unfold' | 'tutor'} kind
 * @property {object} [block] A block of markup
 * @property {number} [rank] The step shown, or the next one to unfold, from 1
 */

/** All the rows of a section, with every step shown. */
export function rowsOfSection(section) {
  const { id, body, imageAsset, steps } = section;
  const blocks = [...parseMarkup(body), ...(imageAsset ? [{ kind: 'figure', name: imageAsset }] : [])];
  return [
    { kind: 'head' },
    ...blocks.map((block) => ({ kind: 'block', block })),
    ...steps.map((_, index) => ({ kind: 'step', rank: index + 1 })),
    { kind: 'tutor' },
  ].map((row, index) => ({ ...row, section, key: index ? `${id}/${index}` : id }));
}

/**
 * The rows on show, given how many steps of each solved example are `unfolded`, by section id. The robot's words may
 * hold the result, so they wait for the last step.
 */
export const foldRows = (rows, unfolded) =>
  rows.flatMap((row) => {
    const { section } = row;
    const count = unfolded[section.id] ?? 0;
    if (section.kind !== 'example' || count >= section.steps.length) return row;
    if (row.kind === 'tutor') return { key: `${section.id}/unfold`, section, kind: 'unfold', rank: count + 1 };
    return row.rank > count ? [] : row;
  });
