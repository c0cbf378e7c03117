// Reads the `check` field of a question.
import { Unreadable } from './errors.js';
import { FORMS } from './forms.js';
import { claims, statement, test } from './kinds/conditions.js';
import { equation } from './kinds/equation.js';
import { pick } from './kinds/pick.js';
import { python } from './kinds/python.js';
import { solve } from './kinds/solve.js';
import { value } from './kinds/value.js';
import { evaluate } from './maths/evaluate.js';
import { parseCheck, scopeOf } from './maths/parse.js';
import { isSet } from './maths/sets.js';
import { requireUnit } from './units.js';

const KINDS = { value, solve, test, pick, statement, equation, python, claims };
const OPTIONS = ['let', 'in', 'round', 'unit', 'form'];

const formAlone = () => ({ computed: 'any value', judge: () => ({ agrees: true, read: 'a formula' }) });

const isText = (field) => typeof field === 'string';
const isMap = (field) => typeof field === 'object' && field !== null && !Array.isArray(field);

function textOf(check, field) {
  // YAML reads an unquoted [0 ; 10] as a list of one text, cut again at each decimal comma.
  const text = field === 'in' && Array.isArray(check.in) ? `[${check.in.join(',')}]` : (check[field] ?? '');
  if (!isText(text)) throw new Unreadable(`${field} must be a text: put it in a | block`);
  return text.trim();
}

function optionsOf(check) {
  const definitions = [check.let ?? []].flat();
  if (!definitions.every(isText)) throw new Unreadable('let must be a list of lines such as "a = 3"');
  const lines = definitions.flatMap((text) => text.trim().split('\n'));
  const options = { definitions: lines, scope: scopeOf(lines) };
  if ('in' in check) {
    options.domain = evaluate(parseCheck(textOf(check, 'in'), options.scope));
    if (!isSet(options.domain)) throw new Unreadable('in must be an interval or a set, such as [0 ; 10] or \\N');
  }
  if ('round' in check) {
    if (!/^-?\d+$/.test(textOf(check, 'round'))) throw new Unreadable('round must be a whole number of decimals');
    options.round = Number(check.round);
  }
  if ('unit' in check) options.unit = requireUnit(textOf(check, 'unit'));
  if ('form' in check) {
    options.form = textOf(check, 'form');
    if (!Object.hasOwn(FORMS, options.form))
      throw new Unreadable(`form must be one of ${Object.keys(FORMS).join(', ')}`);
  }
  return options;
}

/** Computes a check: { kind, options, computed, judge, restates }. */
export async function runCheck(field, { prompt, choices }) {
  const check = isText(field) ? { value: field } : field;
  if (!isMap(check)) throw new Unreadable('it must be a formula or a map: put a formula in a | block');
  const known = [...Object.keys(KINDS), ...OPTIONS];
  const unknown = Object.keys(check).find((name) => !known.includes(name));
  if (unknown) throw new Unreadable(`unknown check field "${unknown}" (known: ${known.join(', ')})`);
  const kinds = Object.keys(KINDS).filter((name) => name in check);
  const options = optionsOf(check);
  if (!kinds.length && options.form) return { kind: 'form', options, ...formAlone() };
  if (kinds.length !== 1) throw new Unreadable(`it needs exactly one of ${Object.keys(KINDS).join(', ')}`);
  const [kind] = kinds;
  if (kind === 'claims' && !(isMap(check.claims) && Object.values(check.claims).every(isText))) {
    throw new Unreadable('claims must map words to conditions');
  }
  const source = kind === 'claims' ? check.claims : textOf(check, kind);
  return { kind, options, ...(await KINDS[kind](source, { ...options, prompt, choices })) };
}
