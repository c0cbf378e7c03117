// Adds the course's present ids to course/released-ids.json. Run it for each release; ids are never taken out.
import { existsSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';
import { findChapters, ROOT } from './paths.js';
import { readSoundChapter } from './readChapter.js';
import { entriesOf } from './walk.js';

const FILE = join(ROOT, 'course/released-ids.json');

export const releasedIds = () => (existsSync(FILE) ? JSON.parse(readFileSync(FILE, 'utf8')) : {});

export const idsOf = (source) => entriesOf(source).map(({ file, entry }) => `${file.replace('.yaml', '')}.${entry.id}`);

if (process.argv[1] === fileURLToPath(import.meta.url)) {
  const released = releasedIds();
  for (const id of findChapters())
    released[id] = [...new Set([...(released[id] ?? []), ...idsOf(readSoundChapter(id))])];
  const lines = Object.entries(released).map(([id, ids]) => `  "${id}": ${JSON.stringify(ids)}`);
  writeFileSync(FILE, `{\n${lines.join(',\n')}\n}\n`);
}
