/** An estimate is `{ value, doubt }`: a float, and how far the rounding of floats may have moved it. */

const PRECISION = 4e-15;

const factorial = (n) => (!Number.isInteger(n) || n < 0 || n > 170 ? NaN : n ? n * factorial(n - 1) : 1);

const OPERATIONS = {
  group: (a) => a,
  plus: (a) => a,
  negate: (a) => -a,
  percent: (a) => a / 100,
  factorial,
  add: (a, b) => a + b,
  subtract: (a, b) => a - b,
  multiply: (a, b) => a * b,
  divide: (a, b) => a / b,
  fraction: (a, b) => a / b,
  power: (a, b) => a ** b,
  sqrt: Math.sqrt,
  abs: Math.abs,
  ln: Math.log,
  exp: Math.exp,
  cos: Math.cos,
  sin: Math.sin,
  tan: Math.tan,
};

const about = (value, doubt = 0) => ({
  value: Number.isFinite(value) ? value : NaN,
  doubt: doubt + Math.abs(value) * PRECISION,
});

/** The estimate of a tree, with the values of its letters in `point`. Its value is NaN where it is undefined. */
export function estimate(node, point = {}) {
  if (node.type === 'number') return about(node.value.valueOf());
  if (node.type === 'pi') return about(Math.PI);
  if (node.type === 'letter') return about(node.name === 'e' ? Math.E : point[node.name]);
  const operation = OPERATIONS[node.name ?? node.type];
  if (!operation) return about(NaN);
  const a = estimate(node.left ?? node.operand, point);
  const b = node.right && estimate(node.right, point);
  const value = operation(a.value, b?.value);
  const fromFirst = Math.abs(operation(a.value + a.doubt, b?.value) - value) || 0;
  const fromSecond = (b && Math.abs(operation(a.value, b.value + b.doubt) - value)) || 0;
  return about(value, fromFirst + fromSecond);
}

export const isDefined = ({ value }) => !Number.isNaN(value);

export const agree = (a, b) => Math.abs(a.value - b.value) <= a.doubt + b.doubt;

export const isZero = ({ value, doubt }) => Math.abs(value) <= doubt;
