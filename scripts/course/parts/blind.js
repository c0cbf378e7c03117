// Prints a chapter's exercises without their answers, or judges a second solver's. See docs/exercises.md.
import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { fieldOf } from '../../../src/domain/answers/field.js';
import { judge, judgePicks } from '../../../src/domain/answers/index.js';
import { readSoundChapter } from '../readChapter.js';
import { compileParts } from './compile.js';

const [id, answersFile] = process.argv.slice(2);
const source = readSoundChapter(id);
const figures = JSON.parse(readFileSync(join(source.places.figures, 'figures.json'), 'utf8'));
const LETTERS = 'ABCDEFGHIJKL';
const MODES = { one: 'pick one', several: 'pick all that fit', order: 'put in order' };

const checkedParts = (exercise) =>
  compileParts(exercise, source).flatMap((part) =>
    part.criteria ? [] : { ...part, name: `${exercise.id}.${part.id}` },
  );
const describeFigure = (name) => `[figure ${name}: ${figures[name].alt}]`;

function describeField({ expected, signs, options, mode }) {
  if (options) return `${MODES[mode]}: ${options.map(({ text }, index) => `${LETTERS[index]}) ${text}`).join('  ')}`;
  return `${fieldOf(expected).kind}${expected.unit ? ` in ${expected.unit}` : ''}, keys ${signs.join(' ')}`;
}

function printExercise(exercise) {
  console.log(`\n# ${exercise.statement.replace(/!\[\]\((.+)\)/g, (_, name) => describeFigure(name))}`);
  if (exercise.figure) console.log(describeFigure(exercise.figure));
  for (const part of checkedParts(exercise))
    console.log(`${part.name}: ${part.ask ? `${part.ask} ` : ''}(${describeField(part)})`);
}

function mark(text) {
  const given = new Map([...text.matchAll(/^\s*([\w.-]+): *(.*)$/gm)].map(([, name, typed]) => [name, typed]));
  const counts = { right: 0, unfinished: 0, wrong: 0, unread: 0 };
  for (const part of source.exercises.flatMap(checkedParts)) {
    const typed = given.get(part.name) ?? '';
    const picked = [...typed].map((letter) => LETTERS.indexOf(letter)).filter((index) => index >= 0);
    const { verdict, reason, error } = part.options ? judgePicks(part, picked) : judge(part.expected, typed);
    counts[verdict] += 1;
    if (verdict !== 'right')
      console.log(
        `${part.name}: "${typed}" is ${verdict} (${reason ?? error ?? 'differs'}); the key is ${part.answer}`,
      );
  }
  console.log(
    `${id}: ${Object.entries(counts)
      .map(([verdict, count]) => `${count} ${verdict}`)
      .join(', ')}`,
  );
}

if (answersFile) mark(readFileSync(answersFile === '-' ? 0 : answersFile, 'utf8'));
else source.exercises.forEach(printExercise);
