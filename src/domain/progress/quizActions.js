import { isFinished, isReview, isRunning, scoreOf, startAttempt, withAnswer } from '../quiz/attempt.js';
import { elapsedAt, withReading } from '../quiz/countdown.js';
import { addToHistory, effectsOfAttempts, updateAttempt } from './changes.js';
import { attemptOf } from './selectors.js';

// The most that a crash, followed by a change of the clock, can give back.
const UNSAVED_TIME_MS = 15_000;

const historyOf = (attempt) => (isReview(attempt) ? 'reviews' : 'attempts');

/** What a pupil does to an attempt, at a quiz or in a review run. */
export function createQuizActions({ store, now, random, painted }) {
  // The latest reading of the clock for each attempt, which is ahead of the stored one.
  const readings = new Map();

  function readClock(attempt) {
    const time = now();
    const elapsedMs = elapsedAt(withReading(attempt, readings.get(attempt.id)), time);
    readings.set(attempt.id, { elapsedMs, seenAt: new Date(time).toISOString() });
    return readings.get(attempt.id);
  }

  function update(id, change, options) {
    const attempt = attemptOf(store.getState(), id);
    if (!isRunning(attempt)) return undefined;
    const reading = readClock(attempt);
    const changeStored = updateAttempt(id, (stored) => change(withReading(stored, reading)));
    return store.change({ [historyOf(attempt)]: changeStored }, options);
  }

  const saveClock = (id) => update(id, (attempt) => attempt, { isQuiet: true });

  return {
    /** Starts `quiz`, `{ id, kind }`, on the `drawn` versions. Returns the id of the new attempt. */
    startQuiz(quiz, drawn) {
      const { attempts, reviews } = store.getState();
      const rank = [...attempts, ...reviews].reduce((next, attempt) => Math.max(next, attempt.rank + 1), 0);
      const attempt = startAttempt(quiz, { drawn, rank, now: now(), random });
      store.change({ [historyOf(attempt)]: addToHistory(attempt) }, { after: painted?.() });
      return attempt.id;
    },

    // An answer shows before a long history is written again. Going to the background saves it at once.
    answer: (id, index, choice) => update(id, (attempt) => withAnswer(attempt, index, choice), { after: painted?.() }),

    /** How many milliseconds an attempt has run. It never falls, whatever the clock does. */
    timeQuiz(shown) {
      const attempt = attemptOf(store.getState(), shown.id) ?? shown;
      const { elapsedMs, seenAt } = readClock(attempt);
      if (seenAt < attempt.seenAt || elapsedMs - attempt.elapsedMs > UNSAVED_TIME_MS) saveClock(attempt.id);
      return elapsedMs;
    },

    /** Marks the stored answers against `paper`. The mark counts once it is known that no other tab has changed them. */
    async finishQuiz(id, paper) {
      const finishedAt = new Date(now()).toISOString();
      await update(id, (attempt) => ({
        ...attempt,
        status: 'finished',
        finishedAt,
        score: scoreOf(paper, attempt.answers),
      }));
      const finished = store.getState().attempts.filter((attempt) => attempt.id === id && isFinished(attempt));
      await store.change(effectsOfAttempts(finished));
    },

    abandonQuiz: (id) => update(id, (attempt) => ({ ...attempt, status: 'abandoned' })),

    /** Saves everything, the time used included, before the app goes to the background. */
    suspend() {
      [...readings.keys()].forEach(saveClock);
      return store.save();
    },
  };
}
