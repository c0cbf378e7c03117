import { runCheck } from './check.js';
import { isComputable, readChoice } from './choice.js';
import { emptyClaim, followsTheKey } from './circular.js';
import { Unreadable } from './errors.js';
import { FORMS } from './forms.js';
import { areTwins } from './twins.js';

const NEEDS_READING = ['statement', 'claims', 'test', 'equation'];

/** How many checks Compute Engine has worked out again so far. */
export const secondOpinions = { count: 0 };

function verdictOn(choice, { kind, judge, options: { form } }) {
  try {
    const verdict = judge(choice);
    if (!form || !verdict.agrees) return verdict;
    const agrees = choice.main.length > 0 && choice.main.every((item) => FORMS[form](item.member));
    return { agrees, read: `${verdict.read}, ${agrees ? 'in' : 'not in'} the form ${form}` };
  } catch (error) {
    if (!(error instanceof Unreadable)) throw error;
    // A choice that cannot be read might be right too, unless it has no number to be right with.
    return { agrees: false, read: error.message, isFault: NEEDS_READING.includes(kind) || /\d/.test(choice.text) };
  }
}

function hintFor(choices, { kind, options }) {
  if (!['value', 'solve', 'python'].includes(kind)) return '';
  const units = new Set(choices.map((choice) => choice.main[0]?.unit?.name).filter(Boolean));
  if (!options.unit && units.size > 1) return ' Units are ignored without the option unit.';
  if (!options.unit && units.has('%')) return ' 25 % is read as 0,25.';
  return options.round === undefined && /≈|approx|environ/i.test(choices[0].text)
    ? ' A rounded answer needs round.'
    : '';
}

function faultsOf(choices, check) {
  const verdicts = choices.map((choice) => verdictOn(choice, check));
  const unread = choices.flatMap((choice, index) =>
    verdicts[index].isFault ? [`the choice "${choice.text}" is unreadable: ${verdicts[index].read}`] : [],
  );
  if (unread.length) return unread;
  const faults = choices.flatMap((choice, index) => {
    if (index === 0) return verdicts[0].agrees ? [] : [`the key "${choice.text}" disagrees with the check`];
    return verdicts[index].agrees ? [`the wrong choice "${choice.text}" agrees with the check`] : [];
  });
  if (faults.length) {
    const readings = choices.map((choice, index) => `"${choice.text}" as ${verdicts[index].read}`).join('; ');
    return [`${faults.join(', and ')}. Computed: ${check.computed}. Read: ${readings}.${hintFor(choices, check)}`];
  }
  return [];
}

/** The faults of a check that agrees with the key: it cannot fail, or Compute Engine works it out otherwise. */
async function doubtsAbout(field, check, context) {
  const claim = emptyClaim(field, context);
  if (claim) return [`the claim "${claim}" holds none of the data of the statement`];
  if (check.restates || (await followsTheKey(field, context)))
    return ['the check only restates the answer: write it from the data of the statement'];
  const opinion = check.opinion?.();
  if (opinion) secondOpinions.count += 1;
  return opinion && opinion !== 'agrees' ? [`Compute Engine disagrees with the check: ${opinion}`] : [];
}

function faultsWithoutCheck(choices, unchecked) {
  const [right, ...wrong] = choices;
  const faults = wrong
    .filter((choice) => areTwins(right, choice))
    .map((choice) => `the wrong choice "${choice.text}" has the same value as the key: change it, or check the form`);
  if (!unchecked?.trim() && choices.every(isComputable)) {
    faults.push('all choices are numbers or formulas: add a check, or unchecked with the reason');
  }
  return faults;
}

/** The faults of a question's answer key, as sentences for its author. See docs/answer-checks.md. */
export async function checkAnswerKey({ prompt = '', right, wrong, check, unchecked }) {
  const choices = [right, ...wrong].map(readChoice);
  if (check === undefined || check === null || check === '') return faultsWithoutCheck(choices, unchecked);
  try {
    const computed = await runCheck(check, { prompt, choices });
    const faults = faultsOf(choices, computed);
    return faults.length ? faults : await doubtsAbout(check, computed, { prompt, choices });
  } catch (error) {
    if (!(error instanceof Unreadable)) throw error;
    return [`the check is unreadable: ${error.message}`];
  }
}
