// Runs every rule on some chapters or on all. With --sample, keys and formulas are checked on one version a question.
import { join } from 'node:path';
import { parseArgs } from 'node:util';
import { findChapters, ROOT } from './paths.js';
import { poolOf } from './pool.js';
import { mean, sum } from './versions/arithmetic.js';

const { values, positionals } = parseArgs({ allowPositionals: true, options: { sample: { type: 'boolean' } } });

const pool = poolOf(join(ROOT, 'scripts/course/chapterReport.js'));
const reports = await Promise.all(
  findChapters(positionals).map((id, rank) => pool.run({ id, seed: values.sample && rank + 1 })),
);
await pool.destroy();

const total = (field) => sum(reports.map((report) => report[field]));
const chances = reports.flatMap((report) => report.chances);
const guessed = Object.keys(chances[0] ?? {}).map(
  (tactic) => `${tactic} ${(100 * mean(chances.map((each) => each[tactic]))).toFixed(1)} %`,
);
const failed = reports.filter(({ faults }) => faults.length);

for (const { faults } of failed) console.error(faults.join('\n'));
console.log(`${chances.length} questions, ${total('versions')} versions, ${total('checked')} with a machine check`);
console.log(`second opinions: ${total('opinions')}; guessing: ${guessed.join(', ')}`);
console.log(`chapters: ${reports.length - failed.length} passed, ${failed.length} failed`);
process.exitCode = failed.length ? 1 : 0;
