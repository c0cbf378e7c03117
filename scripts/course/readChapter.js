import { existsSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import * as v from 'valibot';
import { parseDocument, visit } from 'yaml';
import { gradeOfChapter } from '../../src/config/course.js';
import { placesOf } from './paths.js';
import { FILE_SCHEMAS } from './schema.js';
import { expandQuizzes } from './versions/expand.js';

function syntaxProblems(document) {
  const problems = document.errors.slice(0, 3).map(({ message, linePos }) => ({
    item: `line ${linePos?.[0].line}`,
    cause: `${message.split(' at line')[0]} (text that holds ": " or begins with a sign needs a | block)`,
  }));
  visit(document, {
    Scalar(_, { type, comment, value }) {
      if (type === 'PLAIN' && comment && value.includes(' ')) {
        problems.push({ item: `"${value}"`, cause: 'is cut short by "#": write it as a | block' });
      }
    },
  });
  return problems;
}

const describePath = (path = []) => path.map(({ key, value }) => value?.id ?? key).join(' › ');

function readFile(path, schema) {
  if (!existsSync(path)) return { problems: [{ item: 'file', cause: 'is missing' }] };
  const document = parseDocument(readFileSync(path, 'utf8').normalize(), { schema: 'failsafe' });
  const problems = syntaxProblems(document);
  if (problems.length) return { problems };
  const { output, issues = [] } = v.safeParse(schema, document.toJS());
  return { output, problems: issues.map((issue) => ({ item: describePath(issue.path), cause: issue.message })) };
}

/** A chapter with its questions expanded into versions, and its `problems`. No `source` if a file cannot be read. */
export function readChapter(id, root) {
  const places = placesOf(id, root);
  const files = {};
  const problems = [];
  for (const [name, schema] of Object.entries(FILE_SCHEMAS)) {
    const read = readFile(join(places.source, `${name}.yaml`), schema);
    files[name] = read.output;
    problems.push(...read.problems.map((problem) => ({ file: `${name}.yaml`, ...problem })));
  }
  if (problems.length) return { problems };
  const { chapter, lesson, exercises } = files;
  const { quizzes, problems: undrawn } = expandQuizzes(files, places.source);
  return {
    source: { id, grade: gradeOfChapter(id), places, chapter, lesson, exercises, ...quizzes },
    problems: undrawn,
  };
}

export const formatProblem = (id, { file, item, cause }) => `${id}/${file}: ${item}: ${cause}`;

/** For the commands that need a sound chapter and leave the diagnosis to the course check. */
export function readSoundChapter(id) {
  const { source, problems } = readChapter(id);
  if (problems.length) throw new Error(problems.map((problem) => formatProblem(id, problem)).join('\n'));
  return source;
}
