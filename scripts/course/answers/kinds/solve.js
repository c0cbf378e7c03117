import { quantitiesOf, statementOf } from '../choice.js';
import { Unreadable, attempt } from '../errors.js';
import { evaluate } from '../maths/evaluate.js';
import { partsOf } from '../maths/latex.js';
import { parse, tidyCheck } from '../maths/parse.js';
import { REALS, difference, finiteSet, intersection, interval, isSet, sameSet, showSet, union } from '../maths/sets.js';
import { solve as solutionsOf } from '../maths/solve.js';
import { isCondition, lettersOf } from '../maths/tree.js';
import { opinionOnSolutions } from '../secondOpinion.js';
import { copiesChoice, roundedFor, sameWriting } from './agreement.js';

const NONE = /aucun|pas de (solution|racine)|impossible|ensemble vide/i;
const ALL = /\btou(t|s les) (nombres?|réels?)|n.importe quel/i;
const ORDER = /[<>]|\\(le|ge|ne)(?![a-zA-Z])/;

/** The set that a choice describes, or undefined. `isRelative` when it is a condition such as x < 2. */
function readSet(choice, context) {
  if (!choice.main.length) {
    if (NONE.test(choice.text)) return { set: finiteSet([]) };
    return ALL.test(choice.text) ? { set: REALS, isRelative: true } : undefined;
  }
  if (NONE.test(choice.words[0])) return { set: finiteSet([]) };
  if (choice.main.some((item) => ORDER.test(item.latex))) {
    const condition = parse(statementOf(choice), context.scope);
    const letters = lettersOf(condition);
    return letters.length === 1 ? { set: solutionsOf(condition, letters[0]), isRelative: true } : undefined;
  }
  const trees = quantitiesOf(choice.main, context);
  if (lettersOf(...trees).length) return undefined;
  const values = trees.map(evaluate);
  if (values.some((value) => !isSet(value) && !Number.isFinite(value))) return undefined;
  if (/à partir d/i.test(choice.words[0]) && context.domain?.discrete && values.length === 1 && !isSet(values[0])) {
    return { set: interval(values[0], Infinity, true, false), isRelative: true };
  }
  const set = union(...values.map((value) => (isSet(value) ? value : finiteSet([value]))));
  return /sauf|différent/.test(choice.words[0]) ? { set: difference(REALS, set), isRelative: true } : { set };
}

export function solve(source, context) {
  const { choices, domain } = context;
  const latex = tidyCheck(source);
  const condition = parse(latex, context.scope);
  const letters = lettersOf(condition);
  if (!isCondition(condition)) throw new Unreadable('solve needs an equation or an inequality');
  if (letters.length !== 1) throw new Unreadable(`solve needs one unknown, and finds ${letters.join(', ') || 'none'}`);

  const readings = new Map(choices.map((choice) => [choice, attempt(() => readSet(choice, context))]));
  const landmarks = [...readings.values()].flatMap((reading) => reading?.set.ends ?? []);
  const solutions = solutionsOf(condition, letters[0], domain, landmarks);
  const matches = (choice, set) =>
    sameSet(choice.main.length ? roundedFor(solutions, choice.main, context) : solutions, set);
  // With in: [0 ; 10], "x < 2" means [0 ; 2[, unless another choice spells that out.
  const isSpelledOut = choices.some((choice) => readings.get(choice) && matches(choice, readings.get(choice).set));
  const [unknown, ...others] = partsOf(latex, /=/);
  const isSolved = others.length === 1 && /^[a-zA-Z]+$/.test(unknown) && copiesChoice(others[0], choices[0], context);

  return {
    computed: showSet(solutions),
    opinion: () => opinionOnSolutions(condition, solutions, domain),
    restates: isSolved || choices[0].main.some((item) => sameWriting(item.latex, latex)),
    judge(choice) {
      const reading = readings.get(choice) ?? readSet(choice, context);
      if (!reading) return { agrees: false, read: 'no set of numbers' };
      const set = domain && reading.isRelative && !isSpelledOut ? intersection(reading.set, domain) : reading.set;
      return { agrees: matches(choice, set), read: showSet(set) };
    },
  };
}
