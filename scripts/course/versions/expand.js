/**
 * @typedef {object} SourceVersion One wording of a question, with no blank left.
 * @property {number} version 1 for the one written out in the quiz's file.
 * @property {string} label Names it in a message, with its parameters.
 * @property {boolean} retired
 * @property {{ name: string, values: object }} [drawing] The function of figures.js that draws its `figure`.
 */
import { readDraws } from './draws.js';
import { versionOf } from './template.js';

export const QUIZZES = ['practice', 'test'];

const describe = (draw) =>
  Object.entries({ case: draw.case === undefined ? undefined : draw.case + 1, ...draw.drawn })
    .flatMap(([name, value]) => (value === undefined ? [] : `${name} = ${value}`))
    .join(', ');

function expandQuestion(quiz, written, authored, draws, report) {
  const { id, section, points, retired, ...first } = written;
  const templates = authored.map((template) => ({ prompt: first.prompt, unchecked: first.unchecked, ...template }));
  const drawn = Object.entries(draws).flatMap(([number, draw]) => {
    const label = `${id} v${number}${describe(draw) && ` (${describe(draw)})`}`;
    try {
      const version = versionOf(templates[draw.template], draw);
      const figure = version.drawing ? `${quiz}-${id}-${number}` : version.figure;
      return { ...version, figure, version: Number(number), label, draw };
    } catch (error) {
      report(label, `${error.message}: mend it, or run npm run course:draw`);
      return [];
    }
  });
  const versions = [{ ...first, version: 1, label: id }, ...drawn];
  return {
    id,
    section,
    points,
    templates,
    versions: versions.map((each) => ({ ...each, retired: retired.includes(each.version) })),
  };
}

/** A chapter's two quizzes with every version of each question, and the `problems` of the draws that give none. */
export function expandQuizzes(files, folder) {
  const draws = readDraws(folder);
  const problems = [];
  const quizzes = QUIZZES.map((quiz) => {
    const report = (item, cause) => problems.push({ file: `${quiz}.versions.yaml`, item, cause });
    const templates = files[`${quiz}.versions`];
    const questions = files[quiz].questions.map((question) =>
      expandQuestion(quiz, question, templates[question.id] ?? [], draws[`${quiz}.${question.id}`] ?? {}, report),
    );
    for (const id of Object.keys(templates))
      if (!questions.some((question) => question.id === id)) report(id, `${quiz}.yaml has no such question`);
    return [quiz, { ...files[quiz], questions }];
  });
  return { quizzes: Object.fromEntries(quizzes), problems };
}
