import { valueTreeOf } from '../choice.js';
import { Unreadable } from '../errors.js';
import { evaluate } from '../maths/evaluate.js';
import { close, showNumber } from '../maths/numbers.js';

const EXTREMES = new Map([
  ['largest', Math.max],
  ['smallest', Math.min],
]);

export function pick(source, context) {
  if (!EXTREMES.has(source)) throw new Unreadable('pick must be largest or smallest');
  const { choices } = context;
  const unit =
    context.unit ?? choices.map((choice) => choice.main[0]?.unit).find((found) => found && found.name !== '%');
  const values = choices.map((choice) => {
    const value = choice.main.length ? evaluate(valueTreeOf(choice.main, { ...context, unit })) : NaN;
    if (typeof value !== 'number' || Number.isNaN(value))
      throw new Unreadable(`"${choice.text}" is not one number to compare`);
    return value;
  });
  const extreme = EXTREMES.get(source)(...values);
  return {
    computed: `${showNumber(extreme)} as the ${source}`,
    judge(choice) {
      const value = values[choices.indexOf(choice)];
      return { agrees: close(value, extreme), read: showNumber(value) };
    },
  };
}
