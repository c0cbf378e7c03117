// A set of reals is { has(x), ends, discrete }: membership only changes at `ends`, or at integers when `discrete`.
import { ascending, close, showNumber } from './numbers.js';

export const isSet = (value) => typeof value?.has === 'function';

export const finiteSet = (members) => ({ has: (x) => members.some((member) => close(member, x)), ends: members });

export function interval(from, to, withFrom, withTo) {
  // A bracket closed on infinity is a mistake that wrong choices make on purpose.
  const malformed = from > to || (withFrom && from === -Infinity) || (withTo && to === Infinity);
  return {
    has: (x) => (close(x, from) ? Boolean(withFrom) : close(x, to) ? Boolean(withTo) : from < x && x < to),
    ends: [from, to],
    malformed: Boolean(malformed),
  };
}

export const REALS = interval(-Infinity, Infinity, false, false);
export const INTEGERS = { has: Number.isInteger, ends: [], discrete: true };

const combine = (sets, has, discrete) => ({
  has,
  ends: sets.flatMap((set) => set.ends),
  discrete,
  malformed: sets.some((set) => set.malformed),
});

export const union = (...sets) =>
  combine(
    sets,
    (x) => sets.some((set) => set.has(x)),
    sets.some((set) => set.discrete),
  );
export const intersection = (...sets) =>
  combine(
    sets,
    (x) => sets.every((set) => set.has(x)),
    sets.some((set) => set.discrete),
  );
export const difference = (a, b) => combine([a, b], (x) => a.has(x) && !b.has(x), a.discrete);

export const NATURALS = intersection(INTEGERS, interval(0, Infinity, true, false));

/** Sorted finite points, without near duplicates. */
export const distinct = (points) =>
  ascending(points.filter(Number.isFinite)).filter((point, index, all) => index === 0 || !close(point, all[index - 1]));

/** A point strictly between two others, which may be infinite. */
export function between(from, to) {
  if (from === -Infinity) return to === Infinity ? 0.5 : to - 1 - Math.abs(to) / 8;
  return to === Infinity ? from + 1 + Math.abs(from) / 8 : (from + to) / 2;
}

/** The set as maximal intervals [from, to, withFrom, withTo], in order. For a discrete set, runs of integers. */
export function piecesOf(set) {
  const points = distinct(
    set.discrete ? set.ends.flatMap((end) => [-1, 0, 1].map((step) => Math.round(end) + step)) : set.ends,
  );
  const pieces = [];
  let open = false;
  const visit = (inside, piece) => {
    if (inside && open) Object.assign(pieces.at(-1), { 1: piece[1], 3: piece[3] });
    else if (inside) pieces.push(piece);
    open = inside;
  };
  [-Infinity, ...points].forEach((from, index) => {
    const to = points[index] ?? Infinity;
    if (index > 0) visit(set.has(from), [from, from, true, true]);
    if (!set.discrete) visit(set.has(between(from, to)), [from, to, false, false]);
    else if (to - from > 1) visit(set.has(Math.floor(between(from, to))), [from + 1, to - 1, index > 0, to < Infinity]);
  });
  return pieces;
}

export const fromPieces = (pieces, discrete) =>
  intersection(union(...pieces.map((piece) => interval(...piece))), discrete ? INTEGERS : REALS);

const isPoint = ([from, to]) => from === to;

export function sameSet(a, b) {
  if (a.malformed || b.malformed) return false;
  if (Boolean(a.discrete) !== Boolean(b.discrete)) {
    const listed = piecesOf(a.discrete ? b : a);
    if (!listed.every((piece) => isPoint(piece) && close(piece[0], Math.round(piece[0])))) return false;
    return sameSet(intersection(a, INTEGERS), intersection(b, INTEGERS));
  }
  const [first, second] = [piecesOf(a), piecesOf(b)];
  const samePiece = (piece, other) => piece.every((part, index) => close(part, other[index]));
  return first.length === second.length && first.every((piece, index) => samePiece(piece, second[index]));
}

export function showSet(set) {
  if (set.malformed) return 'a malformed interval';
  const pieces = piecesOf(set);
  if (pieces.every(isPoint)) return `{${pieces.map(([point]) => showNumber(point)).join(' ; ')}}`;
  const show = ([from, to, withFrom, withTo]) =>
    from === to
      ? `{${showNumber(from)}}`
      : `${withFrom ? '[' : ']'}${showNumber(from)} ; ${showNumber(to)}${withTo ? ']' : '['}`;
  return (set.discrete ? 'the integers of ' : '') + pieces.map(show).join(' ∪ ');
}
