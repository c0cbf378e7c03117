/** Scores, points and clocks as the screens show them: French in every language. */
import { CHAPTER_QUIZ } from '../../config/course.js';

export const formatCount = (count) => String(count).replace(/\B(?=(\d{3})+$)/g, '\u00a0');

export const formatPoints = (points) => String(points).replace('.', ',');

/** « 7/10 » for a practice quiz, « 12,5/20 » and « 14,0/20 » for a chapter quiz. */
export const formatScore = (score, outOf) =>
  `${outOf === CHAPTER_QUIZ.points ? formatPoints(score.toFixed(1)) : score}/${outOf}`;

export const formatClock = (seconds) =>
  [Math.floor(seconds / 60), seconds % 60].map((part) => String(part).padStart(2, '0')).join(':');
