/** The whole seconds that are left of `limitSec`. */
export const secondsLeft = (limitSec, elapsedMs) => Math.max(0, Math.ceil(limitSec - elapsedMs / 1000));

/**
 * How long an attempt has run at `now`. That is the time since `startedAt`, unless the clock was set back: then it goes
 * on from the last reading, `elapsedMs` at `seenAt`.
 */
export const elapsedAt = ({ startedAt, seenAt, elapsedMs }, now) =>
  Math.max(now - Date.parse(startedAt), elapsedMs + Math.max(0, now - Date.parse(seenAt)));

/** The attempt with this `{ elapsedMs, seenAt }`, unless it holds a later reading. */
export const withReading = (attempt, reading) =>
  reading?.elapsedMs >= attempt.elapsedMs ? { ...attempt, ...reading } : attempt;
