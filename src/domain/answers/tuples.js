/** Compares coordinates, and lists whose order counts. */
import { areCollinear, variablesOf } from './equality.js';
import { estimate } from './estimate.js';
import { compareValues, unlabelled } from './values.js';
import { isEqual, RIGHT, worstOf, wrong } from './verdicts.js';

function itemsOf(tree, count) {
  const node = unlabelled(tree);
  // `3 < π < 4` gives two bounds where two are asked for, and otherwise a ranking.
  if (node.type === 'relation')
    return count === 2 && node.items.length === 3 ? [node.items[0], node.items[2]] : node.items;
  if (!['tuple', 'list', 'set', 'interval'].includes(node.type)) return [node];
  const areAxes = node.items.every(({ label }) => /^[xyz]$/i.test(label));
  return (areAxes ? [...node.items].sort((a, b) => a.label.localeCompare(b.label)) : node.items).map(unlabelled);
}

const vectorAt = (items, value) =>
  items.map((item) => estimate(item, { [items.flatMap(variablesOf)[0]]: value }).value);
const between = (from, to) => to.map((value, index) => value - from[index]);

/** Tests, on two lists of trees, for the answers that have many right values. */
export const FAMILIES = {
  collinear: (wanted, given) => vectorAt(given).some(Boolean) && areCollinear(vectorAt(wanted), vectorAt(given)),
  line(wanted, given) {
    const origin = vectorAt(wanted, 0);
    const direction = between(origin, vectorAt(wanted, 1));
    const points = [-1, 0, 1].map((value) => vectorAt(given, value));
    return (
      between(points[0], points[2]).some(Boolean) && points.every((at) => areCollinear(direction, between(origin, at)))
    );
  },
};

export function compareTuples(expected, typed, field) {
  const [wanted, given] = [expected.items, itemsOf(typed, expected.items.length)];
  if (expected.type === 'tuple' && /set|interval|relation/.test(unlabelled(typed).type)) return wrong('kind');
  if (wanted.length !== given.length) return wrong('count');
  if (field.form in FAMILIES) return FAMILIES[field.form](wanted, given) ? RIGHT : wrong();
  const judgeAll = (items) => wanted.map((item, index) => compareValues(item, items[index], field));
  const judgements = judgeAll(given);
  const faults = judgements.filter((each) => !isEqual(each));
  if (!faults.length) return worstOf(judgements);
  if (judgeAll([...given].reverse()).every(isEqual)) return wrong('order');
  if (faults.length === 1) return wrong(faults[0].reason ?? 'oneValue');
  return wrong(faults.every(({ reason }) => reason === faults[0].reason) ? faults[0].reason : undefined);
}
