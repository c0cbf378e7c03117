/**
 * @typedef {object} CourseFile A file of the web app that belongs to one grade.
 * @property {string} url
 * @property {number} bytes As they travel, compressed.
 * @property {string} gradeCode
 * @property {'text' | 'figure' | 'voice'} kind
 *
 * @typedef {object} Wish
 * @property {string[]} gradeCodes The grades that the pupil uses, the one on screen first.
 * @property {boolean} hasVoice
 * @property {boolean} savesData The browser asks to spare mobile data.
 * @property {boolean} [isAsked] The pupil asked for everything, whatever it costs.
 */
import { findGrade } from '../../config/course.js';

export const bytesOf = (files) => files.reduce((sum, { bytes }) => sum + bytes, 0);

/** All that is worth storing, the most useful first: the pupil's grades, the text of the others, then their figures. */
export function wantedFiles(files, { gradeCodes, hasVoice }) {
  const order = (gradeCode) => findGrade(gradeCode)?.order ?? 0;
  function rankOf({ gradeCode, kind }) {
    const own = gradeCodes.indexOf(gradeCode);
    if (own < 0) return { text: 100, figure: 300 }[kind] + Math.abs(order(gradeCode) - order(gradeCodes[0]));
    return kind === 'voice' ? 200 + own : 2 * own + Number(kind === 'figure');
  }
  return files
    .filter(({ gradeCode, kind }) => kind !== 'voice' || (hasVoice && gradeCodes.includes(gradeCode)))
    .map((file) => [rankOf(file), file])
    .sort(([a], [b]) => a - b)
    .map(([, file]) => file);
}

/**
 * Those of the `missing` files that may be fetched unasked. The other grades come as far as the `allowance` goes, in
 * bytes, voice apart. With `savesData`, only the text and figures of the pupil's grades do.
 */
export function affordable(missing, { gradeCodes, savesData, isAsked }, allowance) {
  let left = allowance;
  return missing.filter(({ gradeCode, kind, bytes }) => {
    if (isAsked) return true;
    if (kind === 'voice') return !savesData;
    left -= bytes;
    return gradeCodes.includes(gradeCode) || (!savesData && left >= 0);
  });
}
