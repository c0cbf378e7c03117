/** Compares one number, quantity or expression. */
import { ratio } from '../numbers/exact.js';
import { findNode, refuse, withoutBrackets } from '../typed/index.js';
import {
  areEqual,
  combine,
  constant,
  isDefinedSomewhere,
  opposite,
  steadyValue,
  exactOf,
  variablesOf,
} from './equality.js';
import { estimate } from './estimate.js';
import { FORMS, leftToDo } from './forms.js';
import { convert } from './units.js';
import { RIGHT, unfinished, wrong } from './verdicts.js';

const NO_VALUE = ['divisionByZero', 'undefined', 'tooLarge'];

/** 1 for +∞, −1 for −∞, and 0 for anything else. */
export function infinitySign({ type, operand }) {
  if (type === 'negate') return -infinitySign(operand) || 0;
  return type === 'plus' || type === 'group' ? infinitySign(operand) : Number(type === 'infinity');
}

export const unlabelled = (node) => (node.type === 'labelled' ? node.operand : node);

/** The tree that counts the field's unit, or undefined for another quantity. */
function amountOf(node, { unit }) {
  if (node.type === 'measure') return convert(node, unit);
  if (unit !== '%' || !findNode(node, ({ type }) => type === 'percent')) return node;
  return combine('multiply', node, constant(ratio(100)));
}

/** As a float, to sort by. */
export const sizeOf = (node, field) => infinitySign(node) * Infinity || estimate(amountOf(node, field) ?? node).value;

export function requireValue(tree) {
  const exact = exactOf(tree);
  if (NO_VALUE.includes(exact.error)) refuse(exact.error, exact);
  if (!exact.value && !isDefinedSomewhere(tree)) refuse('undefined', tree);
}

/** The Fraction with `places` decimals that is nearest to a tree's value. A half goes away from zero. */
export function roundedValue(tree, places) {
  const scale = ratio(10).pow(places);
  const value = exactOf(tree).value?.mul(scale) ?? ratio(Math.round(estimate(tree).value * 10 ** places));
  return value.abs().round().mul(value.s).div(scale);
}

const placesOf = (tree) => findNode(tree, ({ places }) => places)?.places ?? 0;
const isNear = (a, b, distance) => Math.abs(estimate(a).value - estimate(b).value) <= distance * (1 + 1e-9);

function slipBetween(model, amount, field) {
  if (variablesOf(amount).some((letter) => !field.letters.includes(letter))) return 'letter';
  if (areEqual(opposite(model), amount)) return 'sign';
  if (variablesOf(model).length) return undefined;
  const [wanted, given] = [estimate(model).value, estimate(amount).value];
  const hasBar = findNode(amount, ({ type }) => type === 'fraction');
  if (hasBar && Math.abs(wanted * given - 1) < 1e-12) return 'inverted';
  const shift = Number(Math.log10(given / wanted).toFixed(9));
  if (shift === -2 && field.unit === '%') return 'percent';
  if (shift && Number.isInteger(shift)) return 'powerOfTen';
  const places = placesOf(amount);
  const isApproached = places && !FORMS.decimal(model) && isNear(model, amount, 10 ** -places);
  return isApproached ? 'approximate' : undefined;
}

function compareRounded(model, amount, field) {
  const target = constant(roundedValue(model, field.round));
  if (areEqual(target, amount)) return RIGHT;
  if (variablesOf(amount).length) return wrong('letter');
  const places = placesOf(amount);
  const mayBeFiner = areEqual(model, target) || areEqual(model, amount) || isNear(model, amount, 10 ** -places);
  if (mayBeFiner && roundedValue(amount, field.round).equals(target.value)) return unfinished('round');
  const isCoarser =
    places < field.round && areEqual(constant(roundedValue(model, places)), amount) && estimate(amount).value;
  return wrong(
    isCoarser || isNear(target, amount, 10 ** -field.round) ? 'rounding' : slipBetween(target, amount, field),
  );
}

export function compareValues(expected, node, field) {
  const typed = unlabelled(node);
  const [wantedEnd, givenEnd] = [infinitySign(expected), infinitySign(typed)];
  if (wantedEnd || givenEnd)
    return wantedEnd === givenEnd ? RIGHT : wrong(wantedEnd === -givenEnd ? 'sign' : undefined);
  if (withoutBrackets(typed).items && typed.type !== 'measure') return wrong('kind');
  const [model, amount] = [amountOf(expected, field), amountOf(typed, field)];
  if (!amount) return wrong('unit');
  requireValue(amount);
  if (expected.type === 'measure' && typed.type !== 'measure') refuse('missingUnit', typed);

  const { form, round, within } = field;
  const written = typed.type === 'measure' && expected.type !== 'measure' ? typed.items[0] : typed;
  if (within && isNear(model, amount, within)) return RIGHT;
  if (form === 'primitive' && steadyValue(combine('subtract', model, amount))) return RIGHT;
  if (round !== undefined) return compareRounded(model, amount, field);
  if (!areEqual(model, amount))
    return wrong(written !== typed && areEqual(model, written) ? 'unit' : slipBetween(model, amount, field));
  if (expected.type === 'measure') return !form || FORMS.same(typed, expected) ? RIGHT : unfinished('same');
  if (form && form !== 'any' && written !== typed && amount !== written) return unfinished('convert');
  return unfinished(
    leftToDo(field.unit === '%' && written.type === 'percent' ? written.operand : written, expected, form),
  );
}
