/**
 * @typedef {object} Interval
 * @property {object|null} from A fraction or a surd; null for −∞.
 * @property {object|null} to Null for +∞.
 * @property {boolean[]} closed Whether each end belongs to it.
 */

export const TURNED = { '=': '=', '<': '>', '>': '<', '≤': '≥', '≥': '≤' };

const SIGNS = { '=': [0], '<': [-1], '>': [1], '≤': [-1, 0], '≥': [0, 1] };

/** Whether a relation holds when its left side minus its right has this sign. */
export const holds = (relation, sign) => SIGNS[relation].includes(sign);

/** Where an expression stands in `relation` to 0, from its `roots` in order and its `signs` around them. */
export function intervalsWhere(relation, roots, signs) {
  const intervals = [];
  let isOpen = false;
  const extend = (isKept, from, to, isClosed) => {
    if (isKept && !isOpen) intervals.push({ from, to, closed: [isClosed, isClosed] });
    else if (isKept) Object.assign(intervals.at(-1), { to, closed: [intervals.at(-1).closed[0], isClosed] });
    isOpen = isKept;
  };
  signs.forEach((sign, index) => {
    extend(holds(relation, sign), roots[index - 1] ?? null, roots[index] ?? null, false);
    if (roots[index]) extend(holds(relation, 0), roots[index], roots[index], true);
  });
  return intervals;
}
