import { setProse } from '../../domain/text/frenchSpacing';
import { refusalMessage } from '../entry';
import { toolStrings } from './index';

const LONGEST_QUOTE = 24;
const NAMES_ITS_FIELD = ['zeroA', 'zeroB', 'zeroC', 'notQuadratic'];

const shortened = (text) => (text?.length > LONGEST_QUOTE ? `${text.slice(0, LONGEST_QUOTE)}…` : text);

/** The label of a triangle's side ends with its name, taken from `sides`. */
export function fieldLabel(toolId, modeId, name, sides) {
  const labels = toolStrings.fields[toolId];
  const label = labels?.[modeId]?.[name] ?? labels?.[name] ?? name;
  return toolId === 'pythagoras' && sides[name] ? `${label} ${sides[name].name}` : label;
}

/** A refusal in words. With `label`, it names its field. One that has a place comes from the parser of typed maths. */
export function errorMessage(refusal, label) {
  if (refusal.start !== undefined) return refusalMessage(refusal);
  const { error, item, cause } = refusal;
  const { errors, inField } = toolStrings;
  const message = errors[error]({ ...refusal, item: shortened(item), reason: cause && errors[cause]({}) });
  return setProse(label && !NAMES_ITS_FIELD.includes(error) ? inField(label, message) : message);
}

export const offerLabel = ({ label, text, count }) => toolStrings.offers[label](shortened(text), count);

/** What keeps Calculate disabled without being a mistake yet, from the `pending` refusals of `fields`. */
export function whyBlocked(fields, pending) {
  const unfinished = toolStrings.unfinished[pending.text?.error];
  if (unfinished) return unfinished;
  const labels = fields.filter(({ name }) => pending[name]).map(({ label }) => label);
  return labels.length ? setProse(toolStrings.missing(labels)) : undefined;
}
