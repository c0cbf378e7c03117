// Runs every rule on some chapters or on all. With --sample, keys and formulas are checked on one version a question.
import { parseArgs } from 'node:util';
import { seededRandom } from '../../src/domain/random.js';
import { secondOpinions } from './answers/index.js';
import { checkChapter } from './checkChapter.js';
import { findChapters } from './paths.js';
import { formatProblem } from './readChapter.js';
import { mean } from './versions/arithmetic.js';
import { questionChances, TACTICS } from './versions/guessing.js';
import { drawableOf, questionsOf } from './walk.js';

const { values: options, positionals } = parseArgs({
  allowPositionals: true,
  options: { sample: { type: 'boolean' } },
});
const ids = findChapters(positionals);
const questions = [];
let failed = 0;

/** A template's fault shows in most of its versions, and two of them are enough to read. */
function withoutRepeats(problems) {
  const kinds = problems.map(({ file, item, cause }) =>
    [file, item.replace(/ v\d+( \(.*\))?/, ' v'), / v\d/.test(item) || cause].join(),
  );
  return problems.filter((_, index) => kinds.slice(0, index).filter((kind) => kind === kinds[index]).length < 2);
}

for (const id of ids) {
  const { source, problems } = await checkChapter(id, { random: options.sample && seededRandom(ids.indexOf(id)) });
  for (const problem of withoutRepeats(problems)) console.error(formatProblem(id, problem));
  if (problems.length) failed += 1;
  if (source) questions.push(...questionsOf(source).map(({ question }) => question));
}

const versions = questions.flatMap(drawableOf);
const checked = versions.filter(({ check }) => check !== undefined);
const chances = questions.map(questionChances);
const guessed = (tactic) => `${tactic} ${(100 * mean(chances.map((each) => each[tactic]))).toFixed(1)} %`;
console.log(`${questions.length} questions, ${versions.length} versions, ${checked.length} with a machine check`);
console.log(`second opinions: ${secondOpinions.count}; guessing: ${Object.keys(TACTICS).map(guessed).join(', ')}`);
console.log(`chapters: ${ids.length - failed} passed, ${failed} failed`);
process.exit(failed ? 1 : 0);
