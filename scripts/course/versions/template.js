/**
 * @typedef {object} Draw What `draws.json` keeps of a version.
 * @property {number} template Its template's place among those of the question.
 * @property {number} [case] Its row among the template's cases.
 * @property {object} drawn The parameters drawn, by name.
 * @property {number[]} wrong The places of its three wrong choices among the template's.
 */
import { compute } from './expression.js';
import { fill, fillMarkup } from './fill.js';
import { Unfit } from './writing.js';

/** The case, the drawn parameters and all that `let` derives from them. */
export function valuesOf(template, draw) {
  const values = { ...template.cases[draw.case ?? 0], ...draw.drawn };
  for (const [name, source] of Object.entries(template.let)) values[name] = compute(source, values);
  const broken = template.where.find((condition) => !compute(condition, values));
  if (broken) throw new Unfit(`where: ${broken}`);
  return values;
}

export function wrongChoiceOf({ choice, mistake, when }, values) {
  if (when && !compute(when, values)) throw new Unfit(`when: ${when}`);
  return { choice: fillMarkup(choice, values), mistake: fillMarkup(mistake, values) };
}

function fillCheck(check, values, place = 'formula') {
  if (typeof check === 'string') return fill(check, values, place);
  if (Array.isArray(check)) return check.map((each) => fillCheck(each, values, place));
  return Object.fromEntries(
    Object.entries(check).map(([name, each]) => [
      fill(name, values),
      fillCheck(each, values, name === 'python' ? 'code' : place),
    ]),
  );
}

/** All of a version but its wrong choices. */
export const stemOf = (template, values) => ({
  prompt: fillMarkup(template.prompt, values),
  figure: template.figure && fill(template.figure, values, 'code'),
  right: fillMarkup(template.right, values),
  explanation: fillMarkup(template.explanation, values),
  check: template.check && fillCheck(template.check, values),
  unchecked: template.unchecked,
});

export function versionOf(template, draw) {
  if (!template?.cases[draw.case ?? 0] || !draw.wrong.every((place) => template.wrong[place]))
    throw new Unfit('its template, case or wrong choice has gone');
  const values = valuesOf(template, draw);
  return {
    ...stemOf(template, values),
    wrong: draw.wrong.map((place) => wrongChoiceOf(template.wrong[place], values)),
    drawing: template.drawing && { name: template.drawing, values },
  };
}
