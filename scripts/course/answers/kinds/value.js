import { valueTreeOf } from '../choice.js';
import { Unreadable, attempt } from '../errors.js';
import { evaluate } from '../maths/evaluate.js';
import { parse, tidyCheck } from '../maths/parse.js';
import { alwaysHolds } from '../maths/sampling.js';
import { isCondition, lettersOf } from '../maths/tree.js';
import { isDefined, showValue } from '../maths/values.js';
import { opinionOnValue } from '../secondOpinion.js';
import { NO_NUMBER, copiesChoice, judgeValue } from './agreement.js';

function expression(tree, context) {
  // Fails now, rather than on each choice, when the expression is defined nowhere.
  alwaysHolds(['Equal', tree, tree], context.domain);
  return {
    computed: `an expression in ${lettersOf(tree).join(', ')}`,
    judge(choice) {
      if (!choice.main.length) return NO_NUMBER;
      const other = valueTreeOf(choice.main, context);
      const agrees = attempt(() => alwaysHolds(['Equal', tree, other], context.domain), false);
      const letters = lettersOf(other).join(', ') || 'no letter';
      return { agrees, read: agrees ? 'the same expression' : `another expression, in ${letters}` };
    },
  };
}

function constant(tree, context) {
  const expected = evaluate(tree);
  if (!isDefined(expected)) throw new Unreadable('its value is undefined');
  return { computed: showValue(expected), judge: (choice) => judgeValue(expected, choice, context) };
}

export function value(source, context) {
  const latex = tidyCheck(source);
  const tree = parse(latex, context.scope);
  if (isCondition(tree))
    throw new Unreadable('a value cannot be an equality or a condition: use solve, test or equation');
  const definition = context.definitions
    .map((line) => tidyCheck(line).split('='))
    .find(([name]) => name.trim() === latex);
  return {
    ...(lettersOf(tree).length ? expression(tree, context) : constant(tree, context)),
    opinion: () => opinionOnValue(tree, context.domain),
    restates: copiesChoice(definition?.[1] ?? latex, context.choices[0], context),
  };
}
