// Usage: node scripts/figures/render.js [chapter ids…]
import { existsSync, readdirSync, rmSync } from 'node:fs';
import { join, relative } from 'node:path';
import { ROOT } from '../course/paths.js';
import { readSoundChapter } from '../course/readChapter.js';
import { drawingsOf } from '../course/walk.js';
import { drawChapter, imagesDir } from './chapter.js';
import { writeContactSheet, writeImages } from './images.js';

const folders = (dir) =>
  existsSync(dir)
    ? readdirSync(dir, { withFileTypes: true })
        .filter((entry) => entry.isDirectory())
        .map(({ name }) => name)
    : [];

function findChapters() {
  const course = join(ROOT, 'course');
  return new Map(
    folders(course).flatMap((grade) => folders(join(course, grade)).map((id) => [id, join(course, grade, id)])),
  );
}

function fail(message) {
  console.error(`error: ${message}`);
  process.exitCode = 1;
}

async function renderChapter(id, chapterDir) {
  const source = relative(ROOT, join(chapterDir, 'figures.js'));
  const drawings = drawingsOf(readSoundChapter(id));
  const chapter = await drawChapter(chapterDir, drawings);
  chapter.problems.forEach(({ item, cause }) => fail(`${source}: ${item}: ${cause}`));
  if (!chapter.loaded) return;
  if (!chapter.names.length) {
    rmSync(imagesDir(id), { recursive: true, force: true });
    console.log(`${id}: no figures`);
    return;
  }
  chapter.figures.forEach(({ warnings }, name) =>
    warnings.forEach((warning) => console.warn(`warning: ${source}: ${name}: ${warning}`)),
  );
  const redrawn = await writeImages(imagesDir(id), chapter);
  console.log(`${id}: ${chapter.figures.size} figures, ${redrawn} redrawn`);
  const sheetOf = (name) => (drawings.some(({ figure }) => figure === name) ? `${id}.versions.png` : `${id}.png`);
  for (const sheet of new Set([...chapter.figures.keys()].map(sheetOf))) {
    const file = join(ROOT, '.cache', 'figures', sheet);
    await writeContactSheet(
      file,
      imagesDir(id),
      new Map([...chapter.figures].filter(([name]) => sheetOf(name) === sheet)),
    );
    console.log(`Contact sheet: ${file}`);
  }
}

const chapters = findChapters();
const asked = process.argv.slice(2);
for (const id of asked.length ? asked : chapters.keys()) {
  if (chapters.has(id)) await renderChapter(id, chapters.get(id));
  else fail(`no chapter "${id}" under course/`);
}
if (!asked.length) {
  const orphans = folders(join(ROOT, 'assets', 'figures')).filter((id) => !chapters.has(id));
  orphans.forEach((id) => rmSync(imagesDir(id), { recursive: true }));
}
