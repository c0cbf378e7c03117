import { seededRandom } from '../../src/domain/random.js';
import { secondOpinions } from './answers/index.js';
import { checkChapter } from './checkChapter.js';
import { formatProblem } from './readChapter.js';
import { questionChances } from './versions/guessing.js';
import { drawableOf, questionsOf } from './walk.js';

/** A template's fault shows in most of its versions, and two of them are enough to read. */
function withoutRepeats(problems) {
  const kinds = problems.map(({ file, item, cause }) =>
    [file, item.replace(/ v\d+( \(.*\))?/, ' v'), / v\d/.test(item) || cause].join(),
  );
  return problems.filter((_, index) => kinds.slice(0, index).filter((kind) => kind === kinds[index]).length < 2);
}

/** What the course check prints of one chapter. With a `seed`, it samples the versions. */
export async function chapterReport({ id, seed }) {
  const before = secondOpinions.count;
  const { source, problems } = await checkChapter(id, { random: seed && seededRandom(seed) });
  const questions = source ? questionsOf(source).map(({ question }) => question) : [];
  const versions = questions.flatMap(drawableOf);
  return {
    faults: withoutRepeats(problems).map((problem) => formatProblem(id, problem)),
    chances: questions.map(questionChances),
    versions: versions.length,
    checked: versions.filter(({ check }) => check !== undefined).length,
    opinions: secondOpinions.count - before,
  };
}
