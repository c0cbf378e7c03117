import assert from 'node:assert/strict';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { test } from 'node:test';
import { clipsFollowTheirTexts } from '../../scripts/course/rules/voice.js';
import { clipsOf, hashOf, writeManifest } from '../../scripts/voice/clips.js';

function recordedChapter(context) {
  const voice = mkdtempSync(join(tmpdir(), 'voice-'));
  context.after(() => rmSync(voice, { recursive: true }));
  const question = { version: 1, label: 'somme', prompt: 'Calcule $2 + 3$.', explanation: 'On trouve 5.' };
  const versions = [question, { ...question, version: 2, retired: true }];
  const practice = { questions: [{ id: 'somme', versions }] };
  const source = { grade: { hasAudio: true }, places: { voice }, practice, test: { questions: [] } };
  const clips = clipsOf(source);
  for (const { name } of clips) writeFileSync(join(voice, name), '');
  writeManifest(voice, Object.fromEntries(clips.map(({ name, speak }) => [name, { text: hashOf(speak()) }])));
  return { source, question, versions, voice };
}

const CASES = [
  ['nothing changed', () => {}, []],
  ['a change that is not heard', ({ question }) => (question.prompt = '**Calcule** $2+3$.'), []],
  ['a changed number', ({ question }) => (question.prompt = 'Calcule $2 + 4$.'), [/somme › prompt .* older/]],
  ['a missing clip', ({ voice }) => rmSync(join(voice, 'somme.explanation.mp3')), [/somme › explanation .* missing/]],
  [
    'a clip left over',
    ({ voice }) => writeFileSync(join(voice, 'old.prompt.mp3'), ''),
    [/old.prompt.mp3 .* no question/],
  ],
  ['a version with no clips', ({ versions }) => (versions[1].retired = false), [/missing/, /missing/]],
  ['a missing voice.json', ({ voice }) => rmSync(join(voice, 'voice.json')), [/older/, /older/]],
  ['clips in a grade without audio', ({ source }) => (source.grade.hasAudio = false), [/no question/, /no question/]],
];

for (const [name, change, expected] of CASES) {
  test(`the voice rule, given ${name}`, (context) => {
    const chapter = recordedChapter(context);
    change(chapter);
    const problems = [...clipsFollowTheirTexts(chapter.source)].map(({ item, cause }) => `${item} ${cause}`);
    assert.equal(problems.length, expected.length, problems.join('\n'));
    expected.forEach((pattern, index) => assert.match(problems[index], pattern));
  });
}
