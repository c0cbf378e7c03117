import { copyFileSync, mkdirSync, rmSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { marksOfChunk, readChunk } from '../../src/domain/maths/chunkPath.js';
import { shapes } from '../../src/domain/maths/typeset.js';
import { packQuestionIndex } from '../../src/domain/quiz/questionIndex.js';
import { pagesOf } from '../website/pages.js';
import { compileChapter, figuresOf } from './compileChapter.js';
import { compileQuestions, spellOut } from './compileQuestions.js';
import { lessonModule, versionsModule, withDrawings } from './modules.js';
import { GENERATED, PUBLIC } from './paths.js';
import { readSoundChapter } from './readChapter.js';
import { searchTermsOf } from './searchTerms.js';

function writePages(source, content) {
  const folder = join(PUBLIC, 'site', source.id);
  rmSync(folder, { recursive: true, force: true });
  mkdirSync(folder, { recursive: true });
  const pages = pagesOf(source, content);
  for (const [path, html] of pages) writeFileSync(join(PUBLIC, path), html);
  for (const file of Object.keys(content.figures).map((name) => `${name}.webp`)) {
    if (pages.some(([, html]) => html.includes(`"${file}"`)))
      copyFileSync(join(source.places.figures, file), join(folder, file));
  }
}

/** Writes a chapter's JSON, modules and web pages. Returns its entries in the indexes, and the shapes that it draws. */
export function buildChapter(id) {
  const source = readSoundChapter(id);
  const content = compileChapter(source);
  const questions = withDrawings(compileQuestions(source), figuresOf(source));
  const whole = {
    ...content,
    questions: questions.map((question) => spellOut(question).find(({ retired }) => !retired)),
    versions: questions.flatMap(spellOut),
  };
  writeFileSync(join(GENERATED, `${id}.json`), JSON.stringify(whole));
  writeFileSync(join(GENERATED, `${id}.module.js`), lessonModule(content));
  writeFileSync(join(GENERATED, `${id}.versions.js`), versionsModule(content, questions));
  writePages(source, content);

  const names = [content, ...questions]
    .flatMap(({ formulas }) => Object.values(formulas))
    .flatMap(({ chunks }) => chunks.flatMap((chunk) => marksOfChunk(readChunk(chunk).marks)));
  return {
    entry: {
      ...content.chapter,
      essentials: undefined,
      sections: content.sections.map(({ id, kind, title }) => ({ id, kind, title })),
      exercises: content.exercises.map(({ id, stars }) => ({ id, stars })),
    },
    questionIndex: packQuestionIndex(id, questions),
    searchTerms: searchTermsOf(source),
    shapes: Object.fromEntries(names.map(([name]) => [name, shapes[name]])),
  };
}
