import { MAX_LENGTH, orRefusal, parseTyped, refuse } from '../typed/index.js';
import { areEqual, areProportional, combine, variablesOf } from './equality.js';
import { fieldOf } from './field.js';
import { leftToDo } from './forms.js';
import { compareSets } from './sets.js';
import { compareTuples } from './tuples.js';
import { compareValues, requireValue, unlabelled } from './values.js';
import { isEqual, RIGHT, unfinished, wrong } from './verdicts.js';

const MOST_MEMBERS = 8;
const NO_SOLUTION = /^\s*(aucune?( solution)?|(il n.y a )?pas de solutions?|(ensemble )?vide)\W*$/i;
const AROUND_THE_ANSWER = /^\s*(environ|[=≈])|\.\s*$/gi;

function compareEquations(expected, tree, field) {
  const typed = unlabelled(tree);
  if (`${typed.signs}` !== '=') {
    const isOneSide = expected.items[0].type === 'letter' && areEqual(expected.items[1], typed);
    return isOneSide ? unfinished('equation') : wrong('kind');
  }
  typed.items.forEach(requireValue);
  const [wanted, given] = [expected, typed].map(({ items }) => combine('subtract', ...items));
  return areProportional(wanted, given) ? unfinished(field.form && leftToDo(typed, expected, field.form)) : wrong();
}

/** `S = {3}` gives 3, and `5/2 = 2,5` its best member, provided that they are all right. */
function compareOneValue(expected, tree, field) {
  const typed = unlabelled(tree);
  if (typed.type === 'set' && typed.items.length === 1) return compareValues(expected, typed.items[0], field);
  if (!typed.signs?.every((sign) => sign === '=' || sign === '≈')) return compareValues(expected, typed, field);
  if (typed.items.length > MOST_MEMBERS) refuse('notACalculation', typed);
  const isName = (item, index) => !index && variablesOf(item).some((letter) => !field.letters.includes(letter));
  const members = typed.items.flatMap((item, index) =>
    isName(item, index) ? [] : compareValues(expected, item, field),
  );
  const fault = !typed.signs.includes('≈') && members.findLast((member) => !isEqual(member));
  return fault || (members.includes(RIGHT) ? RIGHT : members.at(-1));
}

const COMPARERS = {
  equation: compareEquations,
  point: compareTuples,
  list: compareTuples,
  solutions: compareSets,
  intervals: compareSets,
  inequality: compareSets,
};

function compare(field, text, read = parseTyped(text, field.options)) {
  const result = read.tree
    ? orRefusal(() => (COMPARERS[field.kind] ?? compareOneValue)(field.tree, read.tree, field))
    : read;
  return result.error ? { verdict: 'unread', ...result } : result;
}

const withoutBrackets = (text) => text.replace(/[()\s]/g, '').replaceAll('−', '-');

/**
 * What the robot makes of a typed answer.
 * @param {import('./field.js').Expected} expected
 * @param {string} typed
 * @returns {import('./verdicts.js').Judgement}
 */
export function judge(expected, typed) {
  const field = fieldOf(expected);
  if (typed.length > MAX_LENGTH) return compare(field, typed);
  const text = typed.replace(NO_SOLUTION, '∅').replace(AROUND_THE_ANSWER, (found) => ' '.repeat(found.length));
  const read = parseTyped(text, field.options);
  const against = (answer) => compare(fieldOf(expected, answer), text, read);

  const judgements = [compare(field, text, read), ...(expected.also ?? []).map(against)];
  const best = judgements.includes(RIGHT) ? RIGHT : (judgements.find(isEqual) ?? judgements[0]);
  if (best.verdict !== 'wrong') return best;

  const typical = expected.typical?.find(({ answer }) => isEqual(against(answer)));
  if (typical) return { ...wrong('typical'), mistake: typical.mistake };
  const comma = text.indexOf(',');
  if (
    comma >= 0 &&
    field.kind in COMPARERS &&
    !text.includes(';') &&
    isEqual(compare(field, text.replaceAll(',', ';')))
  )
    return { verdict: 'unread', error: 'commaSeparates', start: comma, end: comma + 1 };
  return withoutBrackets(text) === withoutBrackets(expected.answer) ? wrong('brackets') : best;
}

/** For a part with `options`: `picked` holds their indices, in the order in which they were tapped. */
export function judgePicks({ options, key, mode }, picked) {
  if (mode === 'order') {
    if (`${picked}` === `${key}`) return RIGHT;
    return wrong(`${[...picked].reverse()}` === `${key}` ? 'order' : undefined);
  }
  const stray = picked.find((index) => !key.includes(index));
  if (stray !== undefined) return { ...wrong(), mistake: options[stray].mistake };
  return picked.length === key.length ? RIGHT : wrong('missing');
}
