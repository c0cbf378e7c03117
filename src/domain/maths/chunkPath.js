/** Packs a chunk as `[gap, width, ascent, depth, marks]`, the form that the course's JSON holds. */
export const packChunk = ({ gap, width, ascent, depth, marks }) => [
  ...[gap, width, ascent, depth].map(Math.round),
  marks.map(({ name, x, y }) => `${name} ${x} ${y}`).join(','),
];

/** The marks of a packed chunk as one SVG path. */
export const chunkPath = (marks, shapes) =>
  marks.replace(/([^ ,]+) ([^,]+),?/g, (_, name, position) => `M${position}${shapes[name]}`);

/** The marks of a packed chunk as `[name, x, y]`. */
export const marksOfChunk = (marks) => (marks ? marks.split(',').map((mark) => mark.split(' ')) : []);
