import { isWhole, lcm, numeratorOf, ratio, signOf } from '../../numbers/exact.js';
import { stepsOf } from './stepsOf.js';

// Decimals never come near it. Many unrelated fractions would make a sum that nobody could read.
const LARGEST_DENOMINATOR = 10n ** 120n;
const LEAST_FOR_QUARTILES = 4n;

const commonDenominator = (items) => items.reduce((common, { value }) => lcm(common, value.d), 1n);

/** The items over one denominator, so that they add and compare as integers. */
function overOne(items) {
  const denominator = commonDenominator(items);
  return { denominator, tops: items.map(({ value }) => numeratorOf(value) * (denominator / value.d)) };
}

const total = (integers) => integers.reduce((sum, integer) => sum + integer);
const orderOf = (tops) =>
  tops.map((_, index) => index).sort((a, b) => (tops[a] < tops[b] ? -1 : tops[a] > tops[b] ? 1 : 0));

export function refuseSeries(_, readings) {
  const name = Object.keys(readings).find((each) => commonDenominator(readings[each].items) > LARGEST_DENOMINATOR);
  return name && { [name]: { error: 'hugeDenominator' } };
}

export function refuseCounts(_, readings) {
  const [values, counts] = [readings.values.items, readings.counts.items];
  if (counts.length !== values.length)
    return { counts: { error: 'unevenCounts', values: values.length, counts: counts.length } };
  if (counts.some(({ value }) => signOf(value) < 0)) return { counts: { error: 'negativeCount' } };
  return counts.some(({ value }) => signOf(value)) ? refuseSeries(_, readings) : { counts: { error: 'noCount' } };
}

/** What depends on the order of `count` values. A French quartile is the value whose rank is n/4 or 3n/4, rounded up. */
function positions(count, valueAt) {
  const ranks = count % 2n ? [(count + 1n) / 2n] : [count / 2n, count / 2n + 1n];
  const quartileRanks = [1n, 3n].map((quarters) => (quarters * count + 3n) / 4n);
  const middle = ranks.map(valueAt);
  const [least, greatest, q1, q3] = [1n, count, ...quartileRanks].map(valueAt);
  const values = { median: middle[0].add(middle.at(-1)).div(2), range: greatest.sub(least), q1, q3 };
  const rules = ['range', ...(count < LEAST_FOR_QUARTILES ? [] : ['firstQuartile', 'thirdQuartile'])];
  return { values, rules, numbers: { ranks, quartileRanks, middle, least, greatest } };
}

const solution = (rules, values, numbers) => ({ values, steps: stepsOf(rules, { ...values, ...numbers }) });

export function solveSeries(_, { values: list }) {
  const { items } = list;
  const { denominator, tops } = overOne(items);
  const order = orderOf(tops);
  const count = BigInt(items.length);
  const sum = ratio(total(tops), denominator);
  const ranked = positions(count, (rank) => items[order[rank - 1n]].value);
  const rules = signOf(ranked.values.range)
    ? ['read', 'sum', 'mean', 'sort', 'median', 'check', ...ranked.rules]
    : ['read', 'single'];
  return solution(
    rules,
    { count, sum, mean: sum.div(count), ...ranked.values },
    { ...list, ...ranked.numbers, denominator, order },
  );
}

/** Coefficients that are not whole weigh a mean, but give no rank: there is then no median. */
export function solveCounts(_, { values: list, counts: { items: counts } }) {
  const { items } = list;
  const [scaled, weights] = [items, counts].map(overOne);
  const weight = ratio(total(weights.tops), weights.denominator);
  const sum = ratio(
    total(scaled.tops.map((top, index) => top * weights.tops[index])),
    scaled.denominator * weights.denominator,
  );
  const areCounts = counts.every(({ value }) => isWhole(value));
  const numbers = { ...list, counts, weight, areCounts };
  const rules = ['totalWeight', 'weightedSum', 'weightedMean'];
  const mean = sum.div(weight);
  if (!areCounts) return solution([...rules, 'noMedian'], { count: weight, sum, mean }, numbers);

  const rows = [];
  for (const index of orderOf(scaled.tops)) {
    const [top, count, last] = [scaled.tops[index], weights.tops[index], rows.at(-1)];
    const cumulated = (last?.cumulated ?? 0n) + count;
    if (last?.top === top) Object.assign(last, { count: last.count + count, cumulated });
    else rows.push({ item: items[index], top, count, cumulated });
  }
  const ranked = positions(weight.n, (rank) => rows.find(({ cumulated }) => cumulated >= rank).item.value);
  return solution(
    [...rules, 'cumulate', 'median', ...ranked.rules],
    { count: weight.n, sum, mean, ...ranked.values },
    { ...numbers, ...ranked.numbers, rows },
  );
}
