export const isOptions = (value) => typeof value === 'object' && value !== null && !Array.isArray(value);

/** Returns the options after refusing any key that is not in the space-separated list. */
export function checked(options = {}, allowed, where) {
  if (!isOptions(options)) throw new Error(`${where}: expected options, got ${JSON.stringify(options)}`);
  const keys = allowed.split(' ').filter(Boolean);
  const unknown = Object.keys(options).find((key) => !keys.includes(key));
  if (unknown) throw new Error(`${where}: unknown option "${unknown}" (use ${keys.join(', ')})`);
  return options;
}

export function finite(value, where) {
  if (!Number.isFinite(value)) throw new Error(`${where}: expected a number, got ${value}`);
  return value;
}

/** Zero is a label; null, booleans and the empty string are not. */
export const hasText = (text) => typeof text === 'number' || (typeof text === 'string' && text !== '');
