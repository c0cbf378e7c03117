import { readChapter } from './readChapter.js';
import * as answers from './rules/answers.js';
import * as choices from './rules/choices.js';
import * as figures from './rules/figures.js';
import * as structure from './rules/structure.js';
import * as text from './rules/text.js';
import * as voice from './rules/voice.js';
import { questionsOf } from './walk.js';

/** Each rule is a generator of `{ file, item, cause }`. */
const RULES = [structure, text, choices, figures, answers, voice].flatMap(Object.values);

export async function checkChapter(id, root) {
  const { source, problems } = readChapter(id, root);
  if (problems.length) return { problems, questions: 0, checked: 0 };
  for (const rule of RULES) {
    for await (const problem of rule(source)) problems.push(problem);
  }
  const questions = questionsOf(source);
  const checked = questions.filter(({ question }) => question.check !== undefined);
  return { problems, questions: questions.length, checked: checked.length };
}
