import { copyFileSync, mkdirSync, rmSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { marksOfChunk } from '../../src/domain/maths/chunkPath.js';
import { shapes } from '../../src/domain/maths/typeset.js';
import { pagesOf } from '../website/pages.js';
import { compileChapter } from './compileChapter.js';
import { GENERATED, PUBLIC } from './paths.js';
import { readSoundChapter } from './readChapter.js';

// Hermes and V8 keep an all-ASCII string at one byte a character.
const asciiJson = (value) =>
  JSON.stringify(value).replace(/[^ -~]/g, (letter) => `\\u${letter.charCodeAt(0).toString(16).padStart(4, '0')}`);

function moduleOf(content) {
  const { id } = content.chapter;
  const clips = content.questions
    .flatMap((each) => [each.audioPromptAsset, each.audioExplanationAsset])
    .filter(Boolean);
  const assets = [
    ...Object.keys(content.figures).map((name) => [name, `figures/${id}/${name}.webp`]),
    ...clips.map((name) => [name, `voice/${id}/${name}`]),
  ].map(([name, path]) => `  ${JSON.stringify(name)}: require(${JSON.stringify(`../../../assets/${path}`)}),\n`);
  return `export const json = ${JSON.stringify(asciiJson(content))};\nexport const assets = {\n${assets.join('')}};\n`;
}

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

/** Writes a chapter's JSON, module and web pages. Returns its entry in the index, and the shapes that it draws. */
export function buildChapter(id) {
  const source = readSoundChapter(id);
  const content = compileChapter(source);
  writeFileSync(join(GENERATED, `${id}.json`), JSON.stringify(content));
  writeFileSync(join(GENERATED, `${id}.module.js`), moduleOf(content));
  writePages(source, content);

  const names = Object.values(content.formulas).flatMap(({ chunks }) =>
    chunks.flatMap((chunk) => marksOfChunk(chunk[4])),
  );
  return {
    entry: {
      ...content.chapter,
      essentials: undefined,
      sections: content.sections.map(({ id, kind, title }) => ({ id, kind, title })),
      exercises: content.exercises.map(({ id, stars }) => ({ id, stars })),
    },
    shapes: Object.fromEntries(names.map(([name]) => [name, shapes[name]])),
  };
}
