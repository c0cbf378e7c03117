/** Compares sets of numbers. A set is a list of pieces `{ ends, closed }`; a lone number is both ends of its piece. */
import { variablesOf } from './equality.js';
import { compareValues, sizeOf, unlabelled } from './values.js';
import { isEqual, unfinished, worstOf, wrong } from './verdicts.js';

const ABOVE_ALL = { type: 'infinity' };
const BELOW_ALL = { type: 'negate', operand: ABOVE_ALL };

const lone = (node) => ({ ends: [node, node], closed: [true, true] });
const isUnknown = (node) => node.type === 'letter' && node.name !== 'e';

/** `x ≥ 3` or `1 < x ≤ 2`. */
function pieceOfInequality({ items, signs }) {
  const isFalling = signs.every((sign) => '>≥'.includes(sign));
  if (!isFalling && !signs.every((sign) => '<≤'.includes(sign))) return undefined;
  const [sides, links] = isFalling ? [[...items].reverse(), [...signs].reverse()] : [items, signs];
  const at = sides.findIndex(isUnknown);
  if (at < 0 || at > 1 || sides.length > at + 2) return undefined;
  return {
    ends: [sides[at - 1] ?? BELOW_ALL, sides[at + 1] ?? ABOVE_ALL],
    closed: [links[at - 1], links[at]].map((sign) => sign === '≤' || sign === '≥'),
  };
}

function without(pieces, point, size) {
  return pieces.flatMap(({ ends, closed }) => {
    if (size(ends[0]) < size(point) && size(point) < size(ends[1]))
      return [
        { ends: [ends[0], point], closed: [closed[0], false] },
        { ends: [point, ends[1]], closed: [false, closed[1]] },
      ];
    return { ends, closed: closed.map((isClosed, side) => isClosed && size(ends[side]) !== size(point)) };
  });
}

/** `x > 1 et x < 3`. */
function overlap([a, b], size) {
  const [from, to] = [size(a.ends[0]) > size(b.ends[0]) ? a : b, size(a.ends[1]) < size(b.ends[1]) ? a : b];
  return { ends: [from.ends[0], to.ends[1]], closed: [from.closed[0], to.closed[1]] };
}

/** A piece is undefined where the tree describes no set. */
function piecesOf(tree, size) {
  const node = unlabelled(tree);
  if (node.type === 'reals') return [{ ends: [BELOW_ALL, ABOVE_ALL], closed: [false, false] }];
  if (node.type === 'interval') return [{ ends: node.items, closed: node.closed }];
  if (node.type === 'relation') return [pieceOfInequality(node)];
  if (node.type === 'set' || node.type === 'tuple') return node.items.map(lone);
  if (!node.signs) return [variablesOf(node).length ? undefined : lone(node)];
  const pieces = node.items.reduce((before, item, index) => {
    if (node.signs[index - 1] !== '\\') return [...before, ...piecesOf(item, size)];
    if (item.type !== 'set' || before.includes(undefined)) return [undefined];
    return item.items.reduce((rest, point) => without(rest, point, size), before);
  }, []);
  const isBoth = `${node.signs}` === 'et' && node.items.every(({ type }) => type === 'relation');
  return isBoth && pieces.every(Boolean) ? [overlap(pieces, size)] : pieces;
}

/** In order, with the pieces that touch made one. */
function tidied(pieces, size) {
  const merged = [];
  for (const piece of [...pieces].sort((a, b) => size(a.ends[0]) - size(b.ends[0]) || b.closed[0] - a.closed[0])) {
    const last = merged.at(-1);
    const gap = last ? size(piece.ends[0]) - size(last.ends[1]) : 1;
    const reach = last && size(piece.ends[1]) - size(last.ends[1]);
    if (!(gap < 0 || (gap === 0 && (last.closed[1] || piece.closed[0])))) merged.push(piece);
    else if (reach > 0 || (reach === 0 && piece.closed[1]))
      merged[merged.length - 1] = { ends: [last.ends[0], piece.ends[1]], closed: [last.closed[0], piece.closed[1]] };
  }
  return merged;
}

export function compareSets(expected, typed, field) {
  const sizes = new Map();
  const size = (node) => sizes.get(node) ?? sizes.set(node, sizeOf(node, field)).get(node);
  const pieces = piecesOf(typed, size);
  if (pieces.includes(undefined)) return wrong('kind');
  if (pieces.some(({ ends }) => size(ends[0]) > size(ends[1]))) return wrong('backwards');
  const [wanted, given] = [tidied(piecesOf(expected, size), size), tidied(pieces, size)];

  if (wanted.length !== given.length) {
    const isAmong = (others) => (piece) =>
      others.some(({ ends }) =>
        ends.every((end, side) => size(end).toPrecision(9) === size(piece.ends[side]).toPrecision(9)),
      );
    if (given.length && given.every(isAmong(wanted))) return wrong('missing');
    return wrong(wanted.length && wanted.every(isAmong(given)) ? 'extra' : undefined);
  }
  const ofEnds = wanted.flatMap(({ ends }, at) =>
    ends.map((end, side) => compareValues(end, given[at].ends[side], field)),
  );
  if (!ofEnds.every(isEqual)) {
    const reasons = new Set(ofEnds.filter((each) => !isEqual(each)).map(({ reason }) => reason));
    return wrong(reasons.size === 1 ? [...reasons][0] : undefined);
  }
  if (wanted.some(({ closed }, at) => `${closed}` !== `${given[at].closed}`)) return wrong('bounds');
  const { type } = unlabelled(typed);
  const isUnmerged = type === 'union' && given.length < pieces.length;
  return worstOf([...ofEnds, unfinished(type === 'tuple' ? 'notATuple' : isUnmerged && 'merge')]);
}
