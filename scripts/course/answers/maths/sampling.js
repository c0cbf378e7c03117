// Decides what holds "for all values" of the letters, by trying many.
import { OutOfRange, Unreadable, attempt } from '../errors.js';
import { precisely } from './engine.js';
import { compileTree } from './evaluate.js';
import { close } from './numbers.js';
import { NATURALS, REALS, between, piecesOf } from './sets.js';
import { solve } from './solve.js';
import { headOf, lettersOf, operandsOf, resolveSigns, substitute, uses } from './tree.js';

const ENOUGH = 4;
const SMALL = [0.37, -0.61, 1.73, -1.29, 2.41, 0.83, -2.87, 3.59, 0.13, -0.23, 5.27, -4.43, 7.19, -7.61, 0.59, 1.21];
const WHOLE = [0, 1, 2, 3, 4, 5, 6, 7, 9, 12, -1, -2, -3];
const LARGE = [11.3, -12.7, 17.9, 26.3, 43.1, -37.3, 61.7, 113.9, 257.3, 1031.7, 2113.1, 5003.9];

/** The letter n stands for a natural number, as everywhere at school. */
const domainOf = (letter, domain) => domain ?? (letter === 'n' ? NATURALS : REALS);

function candidates(domain) {
  const inside = piecesOf(domain).flatMap(([from, to]) => {
    const middle = between(from, to);
    return [from, between(from, middle), middle, between(middle, to), to];
  });
  const all = [...SMALL, ...WHOLE, ...LARGE, ...inside.map((x) => (domain.discrete ? Math.round(x) : x))];
  return [...new Set(all)].filter((x) => Number.isFinite(x) && domain.has(x));
}

/** The same points on every run: each candidate for one letter, and scattered combinations for several. */
export function samplePoints(letters, domain) {
  if (!letters.length) return [{}];
  const lists = letters.map((letter) => candidates(domainOf(letter, domain)));
  if (letters.length === 1) return lists[0].map((x) => ({ [letters[0]]: x }));
  let seed = 1;
  const pick = (list) => {
    seed = (seed * 48271) % 2147483647;
    return list[seed % list.length];
  };
  return Array.from({ length: 120 }, () =>
    Object.fromEntries(letters.map((letter, index) => [letter, pick(lists[index])])),
  );
}

/** Whether an equality found false is still false with many digits: (e^x - 2) + 2 loses e^x in floating point. */
function reallyFails(condition, point) {
  if (headOf(condition) === 'And') {
    return operandsOf(condition).some((part) => compileTree(part)(point) === false && reallyFails(part, point));
  }
  if (headOf(condition) !== 'Equal' || uses(condition, ['Limit', 'Integrate', 'Tuple', 'Set', 'Interval'])) return true;
  const at = (side) => precisely(substitute(resolveSigns(side), new Map(Object.entries(point))));
  const [left, right] = operandsOf(condition).map(at);
  return !close(left, right) && !(Math.abs(left - right) < 1e-100);
}

/** Whether the condition is true wherever it is defined, and is defined often enough to tell. */
export function alwaysHolds(condition, domain) {
  const letters = lettersOf(condition);
  const truth = compileTree(condition);
  if (!letters.length) return truth({}) === true;
  const points = samplePoints(letters, domain);
  const truths = points.map((point) => attempt(() => truth(point), undefined, OutOfRange));
  const fails = () => points.some((point, index) => truths[index] === false && reallyFails(condition, point));
  if (truths.filter((value) => value !== undefined).length < Math.min(ENOUGH, points.length)) {
    if (fails()) return false;
    throw new Unreadable('it is defined for too few values of its letters: give their range with in');
  }
  // An inequality may fail on a short stretch or at one point, which samples would miss.
  const isOrder = uses(condition, ['Less', 'LessEqual', 'Greater', 'GreaterEqual', 'NotEqual']);
  if (letters.length === 1 && isOrder && !uses(condition, ['Integrate', 'Limit'])) {
    const failures = attempt(() => solve(['Not', condition], letters[0], domainOf(letters[0], domain)));
    if (failures) return piecesOf(failures).length === 0;
  }
  return !fails();
}
