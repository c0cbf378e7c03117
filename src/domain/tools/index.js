import { findMode } from './descriptions.js';

export { exampleInput, findMode, TOOL_MODES } from './descriptions.js';

const mapValues = (object, change) =>
  Object.fromEntries(Object.entries(object).map(([key, value]) => [key, change(value)]));

/**
 * Reads the text of each field, without solving. Gives the `mode`, the `readings` of the fields that are right, and
 * `errors`, if there is any, as `{ [field]: { error, ...details } }`. Among the details, `offers` are ways out:
 * `{ label, input, toolId? }`, a change to the input or an input for another tool.
 */
export function readInput(toolId, input) {
  const mode = findMode(toolId, input.mode, input);
  const readings = {};
  let errors;
  for (const { name, read } of mode.fields) {
    const reading = read(String(input[name] ?? ''), input);
    if (reading.error) errors = { ...errors, [name]: reading };
    else readings[name] = reading;
  }
  const values = mapValues(readings, ({ value }) => value);
  return { mode, readings, values, errors: errors ?? mode.refuse?.(values, readings) };
}

/**
 * @typedef {object} Step One move of a solution, as data: its other fields are the numbers that its rule works on.
 * @property {string} rule Names the wording that `explain` gives it, with the help of `mode` and `readings`.
 * @property {boolean} [isFurther] It comes past the conclusion.
 */

/** As `solve`, for what `readInput` has already given. */
export const solveRead = ({ mode, readings, values, errors }) =>
  errors ? { errors } : { ...mode.solve(values, readings), mode: mode.id, readings };

/** From the text as typed to `{ errors }` or `{ values, steps }`. Values are exact: fractions, BigInts or surds. */
export const solve = (toolId, input) => solveRead(readInput(toolId, input));
