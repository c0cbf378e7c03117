import { lcm, numeratorOf, ratio } from '../../numbers/exact.js';

// Decimals never come near it. Many unrelated fractions would make a sum that nobody could read.
const LARGEST_DENOMINATOR = 10n ** 120n;

const commonDenominator = (items) => items.reduce((common, { value }) => lcm(common, value.d), 1n);

export const refuseSeries = (_, { values: { items } }) =>
  commonDenominator(items) > LARGEST_DENOMINATOR ? { values: { error: 'hugeDenominator' } } : undefined;

export function solveSeries(_, { values: { items, note } }) {
  const denominator = commonDenominator(items);
  const scaled = items.map(({ value }) => numeratorOf(value) * (denominator / value.d));
  const order = items
    .map((_item, index) => index)
    .sort((a, b) => (scaled[a] < scaled[b] ? -1 : scaled[a] > scaled[b] ? 1 : 0));

  const count = items.length;
  const sum = ratio(
    scaled.reduce((total, value) => total + value),
    denominator,
  );
  const ranks = count % 2 ? [(count + 1) / 2] : [count / 2, count / 2 + 1];
  const middle = ranks.map((rank) => items[order[rank - 1]].value);
  const values = { count: BigInt(count), sum, mean: sum.div(count), median: middle[0].add(middle.at(-1)).div(2) };

  const [least, greatest] = [order[0], order.at(-1)].map((index) => items[index].value);
  const rules = least.equals(greatest) ? ['read', 'single'] : ['read', 'sum', 'mean', 'sort', 'median', 'check'];
  return {
    values,
    steps: rules.map((rule) => ({
      ...values,
      rule,
      count,
      denominator,
      items,
      note,
      order,
      ranks,
      middle,
      least,
      greatest,
    })),
  };
}
