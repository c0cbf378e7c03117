// Widths in thousandths of an em. A phone's narrowest column, the robot's bubble, is about 12 em wide.
const WHOLE_FORMULA = 8000;
const WHOLE_GROUP = 11000;

// MathJax's break sizes, as the space that each stands for. The fourth is the one before a relation.
const GAPS = [0, 111, 167, 222, 278, 333];
const THIN_SPACE = 300;
const OPERATOR_GAP = GAPS[3];
const RELATION_GAP = GAPS[4];
const NESTING = { 28: 1, 29: -1 };

function join(pieces) {
  const joined = { gap: pieces[0].gap, width: 0, ascent: 0, depth: 0, marks: [] };
  pieces.forEach((piece, index) => {
    const start = joined.width + (index ? piece.gap : 0);
    joined.marks.push(...piece.marks.map((mark) => ({ ...mark, x: Math.round(mark.x + start) })));
    joined.width = start + piece.width;
    joined.ascent = Math.max(joined.ascent, piece.ascent);
    joined.depth = Math.max(joined.depth, piece.depth);
  });
  return joined;
}

const widthOf = (pieces) => pieces.reduce((sum, piece) => sum + piece.gap + piece.width, -pieces[0].gap);

// MathJax also offers a break at each thin space, as within 12 500, and between = and a minus sign.
function clingsTo(previous, piece) {
  const followsThinSpace = piece.gap === 0 && piece.marks[0].x > 0 && piece.marks[0].x < THIN_SPACE;
  return followsThinSpace || (previous.gap >= OPERATOR_GAP && previous.marks.length === 1);
}

function splitBefore(pieces, mayBreak) {
  const groups = [];
  let nesting = 0;
  for (const piece of pieces) {
    const previous = groups.at(-1)?.at(-1);
    if (!previous || (piece.marks.length && !clingsTo(previous, piece) && mayBreak(piece, nesting))) groups.push([]);
    groups.at(-1).push(piece);
    nesting += piece.marks.reduce((sum, { name }) => sum + (NESTING[name.split('.')[0]] ?? 0), 0);
  }
  return groups;
}

// From the best place to break a line to the worst.
const BREAKS = [
  (piece, nesting) => piece.gap >= RELATION_GAP && nesting === 0,
  (piece, nesting) => nesting === 0,
  () => true,
];

function group(pieces, level) {
  if (level === BREAKS.length || widthOf(pieces) <= (level ? WHOLE_GROUP : WHOLE_FORMULA)) return [pieces];
  const packed = [];
  for (const part of splitBefore(pieces, BREAKS[level]).flatMap((each) => group(each, level + 1))) {
    const last = packed.at(-1);
    if (last && widthOf([...last, ...part]) <= WHOLE_FORMULA * 0.7) last.push(...part);
    else packed.push(part);
  }
  return packed;
}

/** The space that an `mjx-break` of this size stands for. */
export const gapOfBreak = (size) => GAPS[size] ?? 0;

/** Joins MathJax's many small pieces into few chunks, between which a line may break. */
export const chunkPieces = (pieces) => group(pieces, 0).map(join);

export const joinPieces = join;
