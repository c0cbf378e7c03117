import { setProse } from '../../domain/text/frenchSpacing';
import { toolStrings } from './index';

const LONGEST_QUOTE = 24;
const NAMES_ITS_FIELD = ['zeroA', 'zeroB', 'zeroC', 'notQuadratic'];

export function fieldLabel(toolId, modeId, name) {
  const labels = toolStrings.fields[toolId];
  return labels?.[modeId]?.[name] ?? labels?.[name] ?? name;
}

/** A refusal in words. With `label`, it names its field. */
export function errorMessage({ error, item, cause, ...details }, label) {
  const { errors, inField } = toolStrings;
  const quoted = item?.length > LONGEST_QUOTE ? `${item.slice(0, LONGEST_QUOTE)}…` : item;
  const message = errors[error]({ ...details, item: quoted, reason: cause && errors[cause]() });
  return setProse(label && !NAMES_ITS_FIELD.includes(error) ? inField(label, message) : message);
}
