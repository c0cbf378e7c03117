import { createHash } from 'node:crypto';
import { existsSync, readdirSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { typeset } from '../../src/domain/maths/typeset.js';
import { parseMarkup } from '../../src/domain/text/markup.js';
import { speakSpans } from '../../src/domain/text/spokenText.js';
import { clipName } from '../course/compileQuestions.js';
import { isHeard, versionsOf } from '../course/walk.js';

// The course check imports this file, so it must need none of the voice's packages.

const PARTS = ['prompt', 'explanation'];
const MANIFEST = 'voice.json';

export const hashOf = (value) => createHash('sha1').update(JSON.stringify(value)).digest('hex').slice(0, 12);

const speakMarkup = (text) =>
  parseMarkup(text)
    .flatMap(({ spans }) => (spans ? speakSpans(spans, (latex) => typeset(latex).spoken).trim() : []))
    .map((line) => (/[.?!…:;,»]$/.test(line) ? line : `${line}.`))
    .join(' ');

/** The clips that a chapter needs. `speak` gives a clip's words, and throws on a formula that cannot be said. */
export const clipsOf = (source) =>
  versionsOf(source)
    .filter(({ quiz, version }) => isHeard(source, quiz) && !version.retired)
    .flatMap(({ question, version }) =>
      PARTS.map((part) => ({
        name: clipName(question.id, part, version.version),
        item: `${version.label} › ${part}`,
        speak: () => speakMarkup(version[part]),
      })),
    );

export const recordedNames = (folder) =>
  existsSync(folder) ? readdirSync(folder).filter((name) => name.endsWith('.mp3')) : [];

/** For each clip of a folder, the hashes of its spoken `text` and of its `sound` (phonemes and settings). */
export function readManifest(folder) {
  const path = join(folder, MANIFEST);
  return existsSync(path) ? JSON.parse(readFileSync(path, 'utf8')) : {};
}

export function writeManifest(folder, manifest) {
  const entries = Object.entries(manifest).sort(([a], [b]) => (a < b ? -1 : 1));
  writeFileSync(join(folder, MANIFEST), `${JSON.stringify(Object.fromEntries(entries), null, 2)}\n`);
}
