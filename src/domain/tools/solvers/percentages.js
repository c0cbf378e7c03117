import { toDecimal } from '../../numbers/decimals.js';
import { signOf } from '../../numbers/exact.js';
import { stepsOf } from './stepsOf.js';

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

export const refuseOriginal = ({ rate }) => (rate.lte(-100) ? { rate: { error: 'totalFall' } } : undefined);

export function findOriginal({ rate, value }) {
  const multiplier = rate.div(100).add(1);
  const result = value.div(multiplier);
  const rules = signOf(rate) ? ['multiplier', 'undo', toDecimal(result) && 'checkOriginal'] : ['zeroRate'];
  return { values: { result, multiplier }, steps: stepsOf(rules, { rate, value, multiplier, result }) };
}

export function findShare({ part, whole }) {
  const multiplier = part.div(whole);
  const result = multiplier.mul(100);
  const rules = ['proportion', 'proportionInPercent', toDecimal(multiplier) && 'checkProportion'];
  return { values: { result, multiplier }, steps: stepsOf(rules, { part, whole, multiplier, result }) };
}
