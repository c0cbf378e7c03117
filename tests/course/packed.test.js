// Reads what `npm run course:build` wrote of the questions.
import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { readFileSync } from 'node:fs';
import { join, relative } from 'node:path';
import test from 'node:test';
import { withImports } from '../../scripts/course/fingerprint.js';
import { GENERATED, ROOT } from '../../scripts/course/paths.js';
import { formulasOf } from '../../scripts/course/walk.js';
import { unpackVersions } from '../../src/domain/quiz/packedVersions.js';
import { readQuestionIndex } from '../../src/domain/quiz/questionIndex.js';
import { parseMarkup } from '../../src/domain/text/markup.js';
import { generated } from '../support/generated.js';

const CHAPTER = '6e-fractions';
const moduleText = (name) => readFileSync(join(GENERATED, `${name}.js`), 'utf8');

test('every version unpacks with its key, its formulas, its figure and its clips', () => {
  for (const [chapterId, indexText] of Object.entries(generated('questions'))) {
    const text = moduleText(`${chapterId}.versions`);
    const required = new Set((text + moduleText(`${chapterId}.module`)).match(/(?<=^ {2}")[^"]+/gm));
    const packs = JSON.parse(text.match(/packs = (.*);/)[1]);
    const { versions } = generated(chapterId);
    for (const { id, quizId, sectionId, keys } of readQuestionIndex(chapterId, indexText).values()) {
      const unpacked = unpackVersions(packs[id]);
      assert.deepEqual(
        unpacked.versions.map((version) => ({
          id,
          quizId,
          sectionId,
          ...version,
          correctIndex: keys[version.version],
        })),
        versions.filter((version) => version.id === id),
      );
      for (const version of unpacked.versions) {
        const texts = [version.prompt, version.explanation, ...version.choices, ...version.mistakes].filter(Boolean);
        const assets = [version.imageAsset, version.audioPromptAsset, version.audioExplanationAsset].filter(Boolean);
        assert.ok(
          formulasOf(texts.flatMap((each) => parseMarkup(each))).every((latex) => unpacked.formulas[latex]),
          id,
        );
        assert.ok(
          assets.every((name) => required.has(name)),
          id,
        );
      }
    }
  }
});

test('course:questions prints every version that can be drawn', () => {
  const printed = JSON.parse(execFileSync(process.execPath, [join(ROOT, 'scripts/course/questions.js'), CHAPTER]));
  assert.deepEqual(
    printed,
    generated(CHAPTER).versions.flatMap(({ retired, ...version }) => (retired ? [] : version)),
  );
});

test('the build’s cache follows the compiler, and not the rules of the check', () => {
  const files = [...withImports(join(ROOT, 'scripts/course/buildChapter.js'))].map((file) => relative(ROOT, file));
  for (const file of [
    'src/domain/maths/hostShim.js',
    'src/domain/maths/speech/words.js',
    'scripts/course/versions/fill.js',
  ])
    assert.ok(files.includes(file), file);
  assert.deepEqual(
    files.filter((file) => file.includes('/rules/')),
    [],
  );
});
