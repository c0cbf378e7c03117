/**
 * @typedef {object} Chunk A piece of a formula within which no line breaks. Lengths are in thousandths of an em.
 * @property {number} gap The space before it.
 * @property {number} width
 * @property {number} ascent Its height above the baseline.
 * @property {number} depth Its height below it.
 * @property {string} marks The name and the position of each shape that it draws.
 */

/** Packs a chunk as an array, the form that the course's JSON holds. */
export const packChunk = ({ gap, width, ascent, depth, marks }) => [
  ...[gap, width, ascent, depth].map(Math.round),
  marks.map(({ name, x, y }) => `${name} ${x} ${y}`).join(','),
];

/** @returns {Chunk} */
export const readChunk = ([gap, width, ascent, depth, marks]) => ({ gap, width, ascent, depth, marks });

/** The marks of a packed chunk as one SVG path. */
export const chunkPath = (marks, shapes) =>
  marks.replace(/([^ ,]+) ([^,]+),?/g, (_, name, position) => `M${position}${shapes[name]}`);

/** The marks of a packed chunk as `[name, x, y]`. */
export const marksOfChunk = (marks) => (marks ? marks.split(',').map((mark) => mark.split(' ')) : []);
