import { oneOf } from '../../src/domain/random.js';
import { readChapter } from './readChapter.js';
import * as answers from './rules/answers.js';
import * as choices from './rules/choices.js';
import * as essentials from './rules/essentials.js';
import * as figures from './rules/figures.js';
import * as guessing from './rules/guessing.js';
import * as parts from './rules/parts.js';
import * as structure from './rules/structure.js';
import * as text from './rules/text.js';
import * as versions from './rules/versions.js';
import * as voice from './rules/voice.js';

/** Each rule is a generator of `{ file, item, cause }`. */
const RULES = [structure, essentials, versions, guessing, choices, parts, figures, voice].flatMap(Object.values);
const SLOW_RULES = [text, answers].flatMap(Object.values);

function sampled(source, random) {
  const thin = (quiz) => ({
    ...quiz,
    questions: quiz.questions.map((question) => ({ ...question, versions: [oneOf(random, question.versions)] })),
  });
  return { ...source, practice: thin(source.practice), test: thin(source.test) };
}

/** A chapter and its `problems`. Given a `random` source, the slow rules see one version of each question. */
export async function checkChapter(id, { root, random } = {}) {
  const { source, problems } = readChapter(id, root);
  if (problems.length) return { problems };
  const sample = random ? sampled(source, random) : source;
  for (const found of [...RULES.map((rule) => rule(source)), ...SLOW_RULES.map((rule) => rule(sample))]) {
    for await (const problem of found) problems.push(problem);
  }
  return { source, problems };
}
