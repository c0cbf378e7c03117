import { orRefusal, refuse } from './refusal.js';
import { tokenise } from './tokens.js';
import { withoutBrackets } from './tree.js';

export const MAX_LENGTH = 200;

const RELATIONS = ['=', '<', '>', '≤', '≥', '≈', '∈'];
const STARTS_FACTOR = ['letter', 'π', '√', 'function', '(', '[', '|'];
const CLOSING = [')', ']', '}'];
const OPERATIONS = { '+': 'add', '-': 'subtract', '×': 'multiply', '÷': 'divide', '/': 'divide' };
const ALONE = { π: { type: 'pi' }, '∞': { type: 'infinity' }, ℝ: { type: 'reals' }, '∅': { type: 'set', items: [] } };

const span = (first, last) => ({ start: first.start, end: last.end });
const pair = (type, left, right) => ({ type, left, right, ...span(left, right) });
const sideBySide = (left, right) => ({ ...pair('multiply', left, right), isImplicit: true });

/** Recursive descent, from what binds the least to what binds the most. */
function readTree(text, options) {
  const tokens = tokenise(text, options);
  let at = 0;
  // `[` and `|` can open a factor or close what is open: this is the one that would close.
  let closer = null;

  const next = () => tokens[at];
  const sees = (...kinds) => kinds.includes(tokens[at].kind);
  const take = (...kinds) => (sees(...kinds) ? tokens[at++] : null);
  const seesFactor = () => STARTS_FACTOR.includes(next().kind) && !sees(closer);

  function refuseTwoReadings(whole, ...meanings) {
    const bracketed = ({ start, end }) => `${text.slice(0, start)}(${text.slice(start, end)})${text.slice(end)}`;
    refuse('ambiguous', whole, { readings: meanings.map(bracketed) });
  }

  function refuseNext() {
    const [previous, token, after] = [tokens[at - 1], next(), tokens[at + 1]];
    if (sees('number') && previous.kind === 'number')
      refuse(after.kind === '/' ? 'mixedNumber' : 'strayedSpace', span(previous, token));
    refuse(sees(...CLOSING) ? 'unopened' : sees('number') ? 'missingSign' : 'misplaced', token);
  }

  function close(opening, ...kinds) {
    if (!sees('end')) return take(...kinds) ?? refuseNext();
    return options.isDraft ? next() : refuse('unclosed', opening, { isUnfinished: true });
  }

  function closedBy(kind, read) {
    const outer = closer;
    closer = kind;
    const inside = read();
    closer = outer;
    return inside;
  }

  function joined(type, kinds, read) {
    const [items, signs] = [[read()], []];
    while (sees(...kinds)) {
      signs.push(tokens[at++].kind);
      items.push(read());
    }
    return signs.length ? { type, items, signs, ...span(items[0], items.at(-1)) } : items[0];
  }

  const list = () => joined('list', [';', 'et', 'ou'], labelled);
  const relation = () => joined('relation', RELATIONS, () => joined('union', ['∪', '\\'], measure));

  function labelled() {
    const label = take('label');
    if (!label) return relation();
    const sign = take('=', '≈', '∈')?.kind;
    const operand = relation();
    return { type: 'labelled', label: label.text, sign, operand, ...span(label, operand) };
  }

  function measure() {
    const [items, units] = [[sum()], []];
    while (units.length < items.length && sees('unit')) {
      units.push(take('unit').text);
      if (sees('number')) items.push(atom());
    }
    return units.length ? { type: 'measure', items, units, ...span(items[0], tokens[at - 1]) } : items[0];
  }

  function sum() {
    let left = product();
    while (sees('+', '-')) left = pair(OPERATIONS[tokens[at++].kind], left, product());
    return left;
  }

  function product() {
    let left = signed(fraction);
    while (sees('×', '÷', '/')) {
      const type = OPERATIONS[tokens[at++].kind];
      const right = signed(fraction);
      let first = right.type === 'negate' ? right.operand : right;
      if (type === 'divide' && first.isImplicit) {
        while (first.isImplicit) first = first.left;
        refuseTwoReadings(span(left, right), span(left, first), right);
      }
      left = pair(type, left, right);
    }
    return left;
  }

  function signed(read) {
    const sign = take('+', '-');
    if (!sign) return read();
    const operand = signed(read);
    return { type: sign.kind === '-' ? 'negate' : 'plus', operand, ...span(sign, operand) };
  }

  function fraction(top = factors()) {
    if (!take('/')) return top;
    const whole = pair('fraction', top, signed(power));
    // A space settles it: `3/4 / 9/8` divides two fractions, and `2/3 x` is two thirds of x.
    if (sees('/') && !next().isSpaced) {
      take('/');
      const last = signed(power);
      refuseTwoReadings(span(whole, last), whole, span(whole.right, last));
    }
    if (!seesFactor()) return whole;
    if (next().isSpaced && !sees('(', '[')) return fraction(factors(whole));
    const last = factors();
    return refuseTwoReadings(span(whole, last), whole, span(whole.right, last));
  }

  function factors(first = power()) {
    let left = first;
    while (seesFactor()) left = sideBySide(left, power());
    return left;
  }

  function power() {
    let base = atom();
    while (sees('%', '!'))
      base = { type: sees('%') ? 'percent' : 'factorial', operand: base, ...span(base, tokens[at++]) };
    if (!take('^')) return base;
    const exponent = signed(power);
    const isOpen = tokens[at - 1].kind === 'number' && sees('letter') && !next().isSpaced;
    if (isOpen && (base.type === 'number' || base.name === 'e')) {
      const last = power();
      refuseTwoReadings(span(base, last), span(exponent, last), span(base, exponent));
    }
    return { ...pair('power', base, exponent), right: withoutBrackets(exponent) };
  }

  const call = (name, token, argument) => ({
    type: 'call',
    name,
    operand: withoutBrackets(argument),
    ...span(token, argument),
  });

  /** `ln(x)`, `cos 2x` or `cos²x`. */
  function namedFunction(token) {
    const exponent = take('^') && withoutBrackets(atom());
    const isBracketed = sees('(');
    let argument = isBracketed ? atom() : signed(power);
    while (!isBracketed && sees('letter', 'π') && !next().isSpaced) argument = sideBySide(argument, power());
    const value = call(token.name, token, argument);
    return exponent ? { ...pair('power', value, value), right: exponent } : value;
  }

  function interval(opening, from) {
    close(opening, ';');
    const to = closedBy('[', sum);
    const closing = close(opening, '[', ']');
    const closed = [opening.kind === '[', closing.kind === 'end' ? undefined : closing.kind === ']'];
    return { type: 'interval', items: [from, to], closed, ...span(opening, closing) };
  }

  function separated() {
    const items = [sum()];
    while (take(';')) items.push(sum());
    return items;
  }

  function bracketed(opening) {
    if (opening.kind === '{') {
      const items = sees('}') ? [] : closedBy(null, separated);
      return { type: 'set', items, ...span(opening, close(opening, '}')) };
    }
    if (opening.kind === '(') {
      const items = closedBy(null, separated);
      const place = span(opening, close(opening, ')'));
      return items.length > 1 ? { type: 'tuple', items, ...place } : { type: 'group', operand: items[0], ...place };
    }
    const operand = closedBy(null, sum);
    if (opening.kind === ']' || sees(';')) return interval(opening, operand);
    return { type: 'group', operand, isSquare: true, ...span(opening, close(opening, ']')) };
  }

  function atom() {
    const token = next();
    const place = span(token, token);
    if (take('number')) return { type: 'number', value: token.value, places: token.places, ...place };
    if (take('letter')) return { type: 'letter', name: token.name, ...place };
    if (take('π', '∞', 'ℝ', '∅')) return { ...ALONE[token.kind], ...place };
    if (take('√')) return call('sqrt', token, sees('(') ? atom() : signed(power));
    if (take('function')) return namedFunction(token);
    if (take('|')) return { ...call('abs', token, closedBy('|', sum)), end: close(token, '|').end };
    const mayOpenInterval = !(tokens[at - 1]?.kind in OPERATIONS);
    if (take('(', '[', '{') || (mayOpenInterval && take(']'))) return bracketed(token);
    if (!sees('end')) refuse('missingValue', token);
    return options.isDraft
      ? { type: 'hole', ...place }
      : refuse('missingValue', tokens[at - 1], { isUnfinished: true });
  }

  if (sees('end')) refuse('empty', next(), { isUnfinished: true });
  const tree = list();
  return sees('end') ? tree : refuseNext();
}

/**
 * The one reader of typed maths.
 * @param {string} text
 * @param {object} [options]
 * @param {string} [options.letters] Letters known to stand for numbers: x among them never multiplies.
 * @param {(text: string) => boolean} [options.isUnit] Whether this may follow a value as its unit.
 * @param {boolean} [options.labels] Reads `AB =`, `f'(x) =` and the M of `M(1 ; 2)` as labels.
 * @param {boolean} [options.isDraft] Closes what is open at the end, and puts a `hole` for a missing last value.
 * @returns {{ tree: import('./tree.js').Node } | import('./refusal.js').Refusal}
 */
export function parseTyped(text, options = {}) {
  if (text.length > MAX_LENGTH) return { error: 'tooLong', start: MAX_LENGTH, end: text.length };
  return orRefusal(() => ({ tree: readTree(text, options) }));
}
