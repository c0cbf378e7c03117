// Draws the versions that chapters lack, into their draws.json. See docs/versions.md.
import { parseArgs } from 'node:util';
import { findChapters } from './paths.js';
import { formatProblem, readChapter } from './readChapter.js';
import { releasedVersions } from './released.js';
import { attempt } from './answers/errors.js';
import { candidateOf } from './versions/candidates.js';
import { drawChapter } from './versions/drawChapter.js';
import { readDraws, writeDraws } from './versions/draws.js';
import { questionsOf } from './walk.js';

const { values: options, positionals } = parseArgs({ allowPositionals: true, options: { again: { type: 'boolean' } } });

// Most draws are refused, and a stack for each would take most of the time.
Error.stackTraceLimit = 0;

function stillFits(template, draw) {
  const isInPool = ([name, pool]) => pool.some((value) => String(value) === String(draw.drawn[name]));
  const usable = candidateOf(template, draw).wrong.map(({ place }) => place);
  return (
    Object.keys(draw.drawn).length === Object.keys(template.draw).length &&
    Object.entries(template.draw).every(isInPool) &&
    (draw.case ?? 0) < template.cases.length &&
    draw.wrong.every((place) => usable.includes(place))
  );
}

function drawsToKeep(source) {
  const [draws, released] = [readDraws(source.places.source), releasedVersions(source)];
  return Object.fromEntries(
    questionsOf(source).map(({ quiz, question }) => {
      const id = `${quiz}.${question.id}`;
      const stays = ([version, draw]) =>
        released[id]?.[version] ||
        (!options.again && attempt(() => stillFits(question.templates[draw.template], draw), false, Error));
      return [id, Object.fromEntries(Object.entries(draws[id] ?? {}).filter(stays))];
    }),
  );
}

function fail(message) {
  console.error(message);
  process.exitCode = 1;
}

for (const id of findChapters(positionals)) {
  const { source, problems } = readChapter(id);
  if (!source) {
    problems.forEach((problem) => fail(formatProblem(id, problem)));
    continue;
  }
  const questions = drawChapter(source, drawsToKeep(source));
  for (const { id: question, error, taken, most, refusals } of questions) {
    const causes = [...refusals].sort(([, a], [, b]) => b - a).map(([cause, times]) => `${cause} (${times})`);
    if (error) fail(`${id}: ${question}: ${error.message}`);
    else if (taken.length < most && causes.length)
      console.log(`${id}: ${question}: ${taken.length} versions. Draws refused: ${causes.slice(0, 4).join('; ')}`);
  }
  writeDraws(source.places.source, Object.fromEntries(questions.map((question) => [question.id, question.draws])));
  console.log(`${id}: ${questions.flatMap(({ taken }) => taken).length} versions`);
}
