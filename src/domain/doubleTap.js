// From one lift of the finger to the next, and how far it may drift meanwhile.
export const DOUBLE_TAP_MS = 450;
const DRIFT = 32;

/** @typedef {{ x: number, y: number, time: number, isKey?: boolean, submits?: boolean }} Tap */

/** Whether `tap` is the second half of a double tap that began with `last`. A key after one that typed never is. */
export const isSecondHalf = (last, tap) =>
  !(last.isKey && !last.submits && tap.isKey) &&
  tap.time - last.time < DOUBLE_TAP_MS &&
  Math.hypot(tap.x - last.x, tap.y - last.y) < DRIFT;
