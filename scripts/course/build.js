// Builds what the app bundles (src/content/generated) and serves (public). A chapter is redone only when it changed.
import { createHash } from 'node:crypto';
import { copyFileSync, existsSync, mkdirSync, readdirSync, readFileSync, writeFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import { join } from 'node:path';
import { GRADES } from '../../src/config/course.js';
import { buildChapter } from './buildChapter.js';
import { findChapters, GENERATED, placesOf, PUBLIC, ROOT } from './paths.js';

const { resolve } = createRequire(import.meta.url);
const COMPILER = [
  'scripts/course',
  'scripts/course/parts',
  'scripts/website',
  'src/config',
  'src/domain/answers',
  'src/domain/typed',
  'src/domain/maths',
  'src/domain/maths/speech',
  'src/domain/text',
];
const STATIC_FILES = {
  'canvaskit.wasm': resolve('canvaskit-wasm/bin/full/canvaskit.wasm'),
  'site/site.css': join(ROOT, 'scripts/website/site.css'),
  'site/theo.png': join(ROOT, 'assets/robot/explaining.png'),
  'site/regular.ttf': resolve('@expo-google-fonts/nunito/500Medium/Nunito_500Medium.ttf'),
  'site/bold.ttf': resolve('@expo-google-fonts/nunito/800ExtraBold/Nunito_800ExtraBold.ttf'),
};

function fingerprint(folders, salt = '') {
  const hash = createHash('sha1').update(salt);
  for (const folder of folders.filter(existsSync)) {
    for (const file of readdirSync(folder).filter((name) => /\.(js|json|yaml)$/.test(name))) {
      hash.update(file).update(readFileSync(join(folder, file)));
    }
  }
  return hash.digest('hex');
}

const compiler = fingerprint(COMPILER.map((folder) => join(ROOT, folder)));

function built(id) {
  const memo = join(GENERATED, `${id}.memo`);
  const stamp = fingerprint(Object.values(placesOf(id)), compiler);
  const known = existsSync(memo) && existsSync(join(PUBLIC, 'site', id)) && JSON.parse(readFileSync(memo, 'utf8'));
  if (known.stamp === stamp) return known;
  const result = { ...buildChapter(id), stamp };
  writeFileSync(memo, JSON.stringify(result));
  return result;
}

mkdirSync(GENERATED, { recursive: true });
mkdirSync(join(PUBLIC, 'site'), { recursive: true });
for (const [name, path] of Object.entries(STATIC_FILES)) copyFileSync(path, join(PUBLIC, name));

const results = findChapters(process.argv.slice(2)).map(built);
const ofGrade = ({ code }) =>
  results.flatMap(({ entry }) => (entry.gradeCode === code ? entry : [])).sort((a, b) => a.order - b.order);
const chapters = GRADES.flatMap(ofGrade);

const files = {
  'index.json': JSON.stringify({ grades: GRADES, chapters }),
  'ids.json': JSON.stringify(
    Object.fromEntries(GRADES.map((grade) => [grade.code, ofGrade(grade).map(({ id }) => id)])),
  ),
  'shapes.json': JSON.stringify(Object.assign({}, ...results.map(({ shapes }) => shapes))),
  'modules.js': `export const chapterModules = {\n${chapters.map(({ id }) => `  '${id}': () => import('./${id}.module'),\n`).join('')}};\n`,
};
for (const [name, text] of Object.entries(files)) writeFileSync(join(GENERATED, name), text);
console.log(`Built ${chapters.length} chapters and their web pages`);
