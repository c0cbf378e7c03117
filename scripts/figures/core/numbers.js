export const clean = (value) => Number(value.toFixed(10)) + 0;
export const sum = (values) => values.reduce((total, value) => total + value, 0);
export const clamp = (value, low, high) => Math.min(high, Math.max(low, value));

export function frenchNumber(value) {
  if (Number.isNaN(value)) throw new Error('a label is NaN');
  if (!Number.isFinite(value)) return value > 0 ? '$+\\infty$' : '$-\\infty$';
  const [whole, decimals] = String(clean(Math.abs(value))).split('.');
  const grouped = whole.length > 4 ? whole.replace(/\B(?=(\d{3})+$)/g, ' ') : whole;
  return `${clean(value) < 0 ? '−' : ''}${grouped}${decimals ? `,${decimals}` : ''}`;
}

/** From `from` to `to`, both included. */
export function range(from, to, step = 1) {
  const count = Math.floor((to - from) / step + 1e-9) + 1;
  if (!(count <= 5000)) throw new Error(`cannot count from ${from} to ${to} in steps of ${step}`);
  return Array.from({ length: Math.max(0, count) }, (_, index) => clean(from + index * step));
}

export const multiples = (from, to, step) => range(Math.ceil(from / step - 1e-9) * step, to, step);

/** The smallest of 1, 2, 5, 10, 20… (or their tenths) that is at least `least`. */
export function niceStep(least) {
  const power = 10 ** Math.floor(Math.log10(least));
  return clean(power * [1, 2, 5, 10].find((factor) => factor * power >= least - 1e-12));
}
