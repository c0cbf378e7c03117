import { parseNumber } from '../numbers/parseNumber.js';
import { secondsLeft } from '../quiz/countdown.js';
import { drawQuestions } from './questions.js';

export const SECONDS_A_QUESTION = 15;
export const DOUBLING_STREAK = 5;
const BASE_POINTS = 10;
const MAX_TYPED = 8;

export const startRun = (gradeCode, now, random) => ({
  gradeCode,
  questions: drawQuestions(gradeCode, random),
  startedAt: now,
  askedAt: now,
  seenAt: now,
  secondsLeft: SECONDS_A_QUESTION,
  typed: '',
  isUnread: false,
  results: [],
  points: 0,
  streak: 0,
  bestStreak: 0,
});

export const isOver = (run) => run.results.length === run.questions.length;

// In the first second after a time-out, a key was meant for the question that has just gone.
const hasJustTimedOut = (run) => run.results.at(-1)?.isLate && run.secondsLeft === SECONDS_A_QUESTION;

function settle(run, isRight, at) {
  const earned = isRight ? (BASE_POINTS + run.secondsLeft) * (run.streak >= DOUBLING_STREAK ? 2 : 1) : 0;
  const streak = isRight ? run.streak + 1 : 0;
  return {
    ...run,
    results: [...run.results, { isRight, earned, isLate: run.secondsLeft === 0 }],
    points: run.points + earned,
    streak,
    bestStreak: Math.max(run.bestStreak, streak),
    askedAt: at,
    secondsLeft: SECONDS_A_QUESTION,
    typed: '',
    isUnread: false,
  };
}

/** Lets the wall clock run: every question whose time has passed, in the background too, is lost. */
function tick(run, now) {
  if (isOver(run)) return run;
  const left = Math.min(run.secondsLeft, secondsLeft(SECONDS_A_QUESTION, now - run.askedAt));
  if (left > 0) return left === run.secondsLeft ? run : { ...run, secondsLeft: left };
  return tick(settle({ ...run, secondsLeft: 0 }, false, run.askedAt + SECONDS_A_QUESTION * 1000), now);
}

function play(run, { key, now }) {
  const timed = tick(run, now);
  if (!key || isOver(run) || timed.results !== run.results || hasJustTimedOut(timed)) return timed;
  if (key === 'erase') return { ...timed, isUnread: false, typed: run.typed.slice(0, -1) };
  if (key !== 'submit') return { ...timed, isUnread: false, typed: (run.typed + key).slice(0, MAX_TYPED) };
  const { value, error } = parseNumber(run.typed);
  if (error) return { ...timed, isUnread: run.typed !== '' };
  // Points count the seconds that the pupil saw.
  return settle(run, value.equals(run.questions[run.results.length].answer), now);
}

/** A clock that was set back takes the run's dates with it, so that the countdown goes on from where it was. */
function followClock(run, now) {
  const setBack = run.seenAt - now;
  return setBack > 0 ? { ...run, startedAt: run.startedAt - setBack, askedAt: run.askedAt - setBack } : run;
}

/** The run after an event at time `now`: a `key` (a character, 'erase' or 'submit'), or only the clock. */
export function advance(run, event) {
  const next = play(followClock(run, event.now), event);
  return next === run ? run : { ...next, seenAt: event.now };
}

export const summaryOf = (run) => ({
  gradeCode: run.gradeCode,
  points: run.points,
  correct: run.results.filter(({ isRight }) => isRight).length,
  bestStreak: run.bestStreak,
  durationMs: Math.max(0, run.askedAt - run.startedAt),
});
