// Prints every version that can be drawn as one JSON array. Name chapters or grades to get only theirs.
import { compileQuestions, spellOut } from './compileQuestions.js';
import { findChapters } from './paths.js';
import { readSoundChapter } from './readChapter.js';

const drawable = findChapters(process.argv.slice(2))
  .flatMap((id) => compileQuestions(readSoundChapter(id)))
  .flatMap(spellOut)
  .flatMap(({ retired, ...version }) => (retired ? [] : JSON.stringify(version)));

console.log(`[\n${drawable.join(',\n')}\n]`);
