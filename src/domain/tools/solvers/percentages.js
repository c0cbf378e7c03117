import { signOf } from '../../numbers/exact.js';

const stepsOf = (rules, numbers) => rules.filter(Boolean).map((rule) => ({ rule, ...numbers }));

export function takePercentage({ rate, value }) {
  const multiplier = rate.div(100);
  const result = value.mul(multiplier);
  const rules = multiplier.equals(1)
    ? ['share', 'whole']
    : ['share', 'takeShare', signOf(result) && !value.equals(1) && 'checkShare'];
  return { values: { result, multiplier }, steps: stepsOf(rules, { rate, value, multiplier, result }) };
}

export function applyRate({ rate, value }) {
  const multiplier = rate.div(100).add(1);
  const result = value.mul(multiplier);
  const rules = signOf(rate) ? ['multiplier', 'apply', signOf(value) && 'checkByParts'] : ['zeroRate'];
  return { values: { result, multiplier }, steps: stepsOf(rules, { rate, value, multiplier, result }) };
}

export function findChange({ from, to }) {
  const difference = to.sub(from);
  const share = difference.div(from);
  const [result, multiplier] = [share.mul(100), share.add(1)];
  const rules = signOf(difference)
    ? ['difference', 'relativeChange', 'toPercent', 'checkChange']
    : ['difference', 'noChange'];
  return { values: { result, multiplier }, steps: stepsOf(rules, { from, to, difference, share, result, multiplier }) };
}
