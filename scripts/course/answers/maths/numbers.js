// How floating-point results are compared, rounded and shown.

const TOLERANCE = 1e-11;

/** Equality up to rounding noise. It is relative, so 10⁻¹² and 10⁻¹³ differ. */
export function close(a, b, tolerance = TOLERANCE) {
  if (a === b) return true;
  if (!Number.isFinite(a) || !Number.isFinite(b) || (Number.isSafeInteger(a) && Number.isSafeInteger(b))) return false;
  return Math.abs(a - b) <= tolerance * Math.max(Math.abs(a), Math.abs(b));
}

/** 28.999999999999996 is 29. */
export const snapToInteger = (value) => (close(value, Math.round(value), 1e-14) ? Math.round(value) : value);

/** Rounds halves away from zero, as at school. */
export function roundTo(value, decimals) {
  if (!Number.isFinite(value)) return value;
  const scaled = Number((Math.abs(value) * 10 ** decimals).toPrecision(14));
  return (Math.sign(value) * Math.round(scaled)) / 10 ** decimals;
}

/** Removes the noise left in a sum whose terms nearly cancel: 0,1 + 0,2 - 0,3 is 0. */
export function withoutNoise(sum, terms) {
  const largest = Math.max(...terms.map(Math.abs));
  if (!(Math.abs(sum) < largest * 1e-3) || terms.every(Number.isSafeInteger)) return sum;
  if (Math.abs(sum) < largest * 1e-14) return 0;
  const short = Number(sum.toPrecision(8));
  return Math.abs(short - sum) < largest * 1e-15 ? short : sum;
}

export function showNumber(value) {
  if (Number.isNaN(value)) return 'undefined';
  if (!Number.isFinite(value)) return value > 0 ? '+∞' : '-∞';
  return String(Number.isSafeInteger(value) ? value : Number(value.toPrecision(12))).replace('.', ',');
}

export const ascending = (values) => [...new Set(values)].sort((a, b) => a - b);
