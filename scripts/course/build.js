// Builds what the app bundles (src/content/generated) and serves (public). A chapter is redone only when it changed.
import { cpSync, existsSync, mkdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import { join } from 'node:path';
import { GRADES } from '../../src/config/course.js';
import { gatherLicences } from '../licences.js';
import { chapterFingerprint, codeFingerprint } from './fingerprint.js';
import { findChapters, GENERATED, PUBLIC, ROOT } from './paths.js';
import { poolOf } from './pool.js';

const require = createRequire(import.meta.url);
const { resolve } = require;
const skia = require('@shopify/react-native-skia/package.json');
const COMPILER = join(ROOT, 'scripts/course/buildChapter.js');
const STATIC_FILES = {
  [`skia/${skia.version}/canvaskit.wasm`]: resolve('canvaskit-wasm/bin/full/canvaskit.wasm'),
  'site/404.html': join(ROOT, 'scripts/website/404.html'),
  'site/site.css': join(ROOT, 'scripts/website/site.css'),
  'site/theo.png': join(ROOT, 'assets/robot/explaining.png'),
  'site/regular.ttf': resolve('@expo-google-fonts/nunito/500Medium/Nunito_500Medium.ttf'),
  'site/bold.ttf': resolve('@expo-google-fonts/nunito/800ExtraBold/Nunito_800ExtraBold.ttf'),
};

const compiler = codeFingerprint(COMPILER);
const pool = poolOf(COMPILER);

async function built(id) {
  const memo = join(GENERATED, `${id}.memo`);
  const stamp = chapterFingerprint(id, compiler);
  const known = existsSync(memo) && existsSync(join(PUBLIC, 'site', id)) && JSON.parse(readFileSync(memo, 'utf8'));
  if (known.stamp === stamp) return known;
  const result = { ...(await pool.run(id)), stamp };
  writeFileSync(memo, JSON.stringify(result));
  return result;
}

mkdirSync(GENERATED, { recursive: true });
rmSync(join(PUBLIC, 'skia'), { recursive: true, force: true });
for (const [name, path] of Object.entries(STATIC_FILES)) cpSync(path, join(PUBLIC, name));

const results = await Promise.all(findChapters(process.argv.slice(2)).map(built));
await pool.destroy();

const ofGrade = ({ code }) =>
  results.flatMap(({ entry }) => (entry.gradeCode === code ? entry : [])).sort((a, b) => a.order - b.order);
const chapters = GRADES.flatMap(ofGrade);

const exportLoaders = (name, ending) =>
  `export const ${name} = {\n${chapters.map(({ id }) => `  '${id}': () => import('./${id}.${ending}'),\n`).join('')}};\n`;

const files = {
  'index.json': JSON.stringify({ grades: GRADES, chapters }),
  'ids.json': JSON.stringify(
    Object.fromEntries(GRADES.map((grade) => [grade.code, ofGrade(grade).map(({ id }) => id)])),
  ),
  'searchTerms.json': JSON.stringify(Object.assign({}, ...results.map(({ searchTerms }) => searchTerms))),
  'shapes.json': JSON.stringify(Object.assign({}, ...results.map(({ shapes }) => shapes))),
  'questions.json': JSON.stringify(Object.fromEntries(results.map((each) => [each.entry.id, each.questionIndex]))),
  'licences.js': `export const licences = ${JSON.stringify(gatherLicences())};\n`,
  'modules.js': exportLoaders('chapterModules', 'module') + exportLoaders('versionModules', 'versions'),
};
for (const [name, text] of Object.entries(files)) writeFileSync(join(GENERATED, name), text);
console.log(`Built ${chapters.length} chapters and their web pages`);
