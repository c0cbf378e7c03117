// Finds the checks that cannot fail, because they hold the key and not the statement's data.
import { runCheck } from './check.js';
import { readChoice } from './choice.js';
import { Unreadable } from './errors.js';

const NUMBER = /(?<![\d_])\d+(?: \d{3}(?!\d))*(?:[,.]\d+)?/g;
const SHIFT = 1009;

const valueOf = (digits) => Number(digits.replaceAll(' ', '').replace(',', '.'));
const numbersIn = (text) => (text.replaceAll('\\,', ' ').match(NUMBER) ?? []).map(valueOf);

function mapTexts(field, change) {
  if (typeof field === 'string') return change(field);
  if (Array.isArray(field)) return field.map((each) => mapTexts(each, change));
  const changed = ([name, each]) => [name, /^(round|unit|in)$/.test(name) ? each : mapTexts(each, change)];
  return Object.fromEntries(Object.entries(field).map(changed));
}

/** Whether the check still agrees once the key's own numbers, which the statement lacks, are changed in both. */
export async function followsTheKey(check, { prompt, choices: [key, ...wrong] }) {
  const given = numbersIn(prompt);
  const own = numbersIn(key.text);
  const written = JSON.stringify(check);
  const isBorrowed = (number) => numbersIn(written).includes(number) && !given.includes(number);
  // The largest of the choices is rightly found among them.
  if (!own.length || !own.every(isBorrowed) || /max|min/.test(written)) return false;
  const shifted = (digits) => digits.replace(/^[\d ]+/, (whole) => valueOf(whole) + SHIFT);
  const shift = (text) => text.replace(NUMBER, (digits) => (own.includes(valueOf(digits)) ? shifted(digits) : digits));
  const other = mapTexts(check, shift);
  const otherKey = readChoice(shift(key.markup));
  try {
    const { judge } = await runCheck(other, { prompt, choices: [otherKey, ...wrong] });
    return judge(otherKey).agrees;
  } catch (error) {
    if (error instanceof Unreadable) return false;
    throw error;
  }
}

/** The first claim that says nothing of the question: `1 = 1`, or `2 < 1` with numbers that appear nowhere in it. */
export function emptyClaim({ claims = {} }, { prompt, choices }) {
  const given = numbersIn([prompt, ...choices.map(({ text }) => text)].join('\n'));
  return Object.values(claims).find(
    (claim) =>
      /^[-\d, ()]+(=|<|>|\\[lgn]e)[-\d, ()]+$/.test(claim.trim()) &&
      !numbersIn(claim).some((number) => given.includes(number)),
  );
}
