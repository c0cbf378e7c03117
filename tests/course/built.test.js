// Reads what `npm run course:build` wrote.
import assert from 'node:assert/strict';
import { existsSync, readFileSync } from 'node:fs';
import { dirname, join } from 'node:path';
import test from 'node:test';
import { escapeUTF8 } from 'entities';
import { PUBLIC } from '../../scripts/course/paths.js';
import { releasedIds } from '../../scripts/course/released.js';
import { GRADES } from '../../src/config/course.js';
import { parseMarkup, spansOf } from '../../src/domain/text/markup.js';
import { generated } from '../support/generated.js';

const chapters = generated('index').chapters.map(({ id }) => generated(id));
const proseOf = (text) => spansOf(parseMarkup(text)).flatMap(({ kind, value }) => (kind === 'text' ? value : []));

function pageAt(path) {
  const html = readFileSync(join(PUBLIC, path), 'utf8');
  assert.doesNotMatch(html, /<script|(src|href)="(https?:)?\/\//, path);
  for (const [, file] of html.matchAll(/(?:src|href)="([^"#]+)"/g))
    assert.ok(existsSync(join(PUBLIC, dirname(path), file)), `${path}: ${file}`);
  const text = html.replace(/<[^>]+>/g, '');
  return { text, holds: (markup) => proseOf(markup).every((words) => text.includes(escapeUTF8(words))) };
}

test('each grade has its fifteen chapters, in order', () => {
  for (const { code } of GRADES) {
    const orders = chapters.filter(({ chapter }) => chapter.gradeCode === code).map(({ chapter }) => chapter.order);
    assert.deepEqual(
      orders,
      Array.from({ length: 15 }, (_, index) => index + 1),
      code,
    );
  }
});

test('no released chapter has disappeared', () => {
  const released = Object.keys(releasedIds());
  assert.ok(released.length > 0);
  assert.deepEqual(
    released.filter((id) => !chapters.some(({ chapter }) => chapter.id === id)),
    [],
  );
});

test('only 6e and 4e practice questions have audio, and all that can be drawn do', () => {
  for (const { chapter, versions } of chapters) {
    for (const { id, quizId, retired, audioPromptAsset, audioExplanationAsset } of versions) {
      const isHeard = !retired && ['6e', '4e'].includes(chapter.gradeCode) && quizId.endsWith('.practice');
      assert.deepEqual([audioPromptAsset, audioExplanationAsset].map(Boolean), [isHeard, isHeard], id);
    }
  }
});

test('the right choice is the one with no mistake, and solutions and checks stay out of the app', () => {
  for (const { versions, exercises } of chapters) {
    for (const { id, mistakes, correctIndex } of versions)
      assert.deepEqual(
        mistakes.flatMap((text, index) => (text ? [] : index)),
        [correctIndex],
        id,
      );
    assert.ok([...versions, ...exercises].every((item) => !('solution' in item || 'check' in item)));
  }
});

test('every answer-key link leads to its exercise, solved', () => {
  for (const { chapter, exercises } of chapters) {
    exercises.forEach(({ answerKeyUrl, statement, parts }, index) => {
      const page = pageAt(answerKeyUrl);
      assert.ok(
        [chapter.title, `Corrigé de l’exercice ${index + 1}`, statement, ...parts.map(({ answer }) => answer)].every(
          page.holds,
        ),
        answerKeyUrl,
      );
    });
  }
});

test('every worksheet link leads to its chapter’s exercises, without answers', () => {
  for (const { chapter, exercises } of chapters) {
    const page = pageAt(chapter.worksheetUrl);
    assert.ok([chapter.title, ...exercises.map(({ statement }) => statement)].every(page.holds), chapter.worksheetUrl);
    assert.doesNotMatch(page.text, /Solution rédigée/);
  }
});
