// What the draw, the marking and the tutor need of a chapter's questions, as one short text: none of their wording.

/**
 * @typedef {object} Question A skill at a place in a quiz.
 * @property {string} id
 * @property {string} quizId
 * @property {string} sectionId The lesson section that teaches it.
 * @property {number} points 1 in a practice quiz.
 * @property {Record<number, number>} keys The index of the right choice, by version.
 * @property {number[]} drawable The versions that are not retired.
 */

const RETIRED = '-';

/** One line for each question. A version is written as its key, then its number. */
export const packQuestionIndex = (chapterId, questions) =>
  questions
    .map(({ id, sectionId, points, versions }) =>
      [
        id.slice(chapterId.length),
        sectionId.split('.').at(-1),
        points,
        ...versions.map(({ correctIndex, retired, version }) => `${correctIndex}${retired ? RETIRED : ''}${version}`),
      ].join(' '),
    )
    .join('\n');

function readLine(chapterId, line) {
  const [name, section, points, ...versions] = line.split(' ');
  const numberOf = (version) => Number(version.slice(1).replace(RETIRED, ''));
  return {
    id: chapterId + name,
    quizId: chapterId + name.slice(0, name.lastIndexOf('.')),
    sectionId: `${chapterId}.lesson.${section}`,
    points: Number(points),
    keys: Object.fromEntries(versions.map((version) => [numberOf(version), Number(version[0])])),
    drawable: versions.filter((version) => !version.includes(RETIRED)).map(numberOf),
  };
}

/** @returns {Map<string, Question>} by id, in the order of the quizzes. */
export function readQuestionIndex(chapterId, text) {
  const questions = text.split('\n').map((line) => readLine(chapterId, line));
  return new Map(questions.map((question) => [question.id, question]));
}
