/** Something an author wrote cannot be read or computed. The message is shown to the author. */
export class Unreadable extends Error {}

/** A result is too large or too small for floating point, so nothing is known at that point. */
export class OutOfRange extends Unreadable {}

/** The result of `action`, or `fallback` when it throws an error of the class `expected`. */
export function attempt(action, fallback, expected = Unreadable) {
  try {
    return action();
  } catch (error) {
    if (error instanceof expected) return fallback;
    throw error;
  }
}
