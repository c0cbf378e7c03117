import { checkChapter } from './checkChapter.js';
import { findChapters, gradeFolderOf } from './paths.js';
import { formatProblem } from './readChapter.js';

const grades = {};
let failed = 0;
const ids = findChapters(process.argv.slice(2));

for (const id of ids) {
  const { problems, questions, checked } = await checkChapter(id);
  for (const problem of problems) console.error(formatProblem(id, problem));
  if (problems.length) failed += 1;
  const grade = (grades[gradeFolderOf(id)] ??= { questions: 0, checked: 0 });
  grade.questions += questions;
  grade.checked += checked;
}

for (const [grade, { questions, checked }] of Object.entries(grades)) {
  console.log(`${grade}: ${checked} of ${questions} questions have a machine check`);
}
console.log(`chapters: ${ids.length - failed} passed, ${failed} failed`);
process.exit(failed ? 1 : 0);
