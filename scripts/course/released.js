// What stored progress points to, and so must stay: content ids, and each version's choices.
import { createHash } from 'node:crypto';
import { existsSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { ROOT } from './paths.js';
import { choicesOf, entriesOf, questionsOf } from './walk.js';

const IDS = join(ROOT, 'course/released-ids.json');
const versionsFile = (source) => join(source.places.source, 'released.json');

const read = (file) => (existsSync(file) ? JSON.parse(readFileSync(file, 'utf8')) : {});

function write(file, entries) {
  const lines = Object.entries(entries).map(([key, value]) => `  "${key}": ${JSON.stringify(value)}`);
  writeFileSync(file, `{\n${lines.join(',\n')}\n}\n`);
}

export const releasedIds = () => read(IDS);

export const idsOf = (source) =>
  entriesOf(source).flatMap(({ file, entry: { id, parts = [] } }) =>
    [id, ...parts.map((part) => `${id}.${part.id}`)].map((each) => `${file.split('.')[0]}.${each}`),
  );

/** A digest of each version's choices in their order, by `<quiz>.<question id>` and then by version. */
export function versionDigests(source) {
  const digest = (version) => createHash('sha1').update(choicesOf(version).join('\n')).digest('hex').slice(0, 6);
  return Object.fromEntries(
    questionsOf(source).map(({ quiz, question }) => [
      `${quiz}.${question.id}`,
      Object.fromEntries(question.versions.map((version) => [version.version, digest(version)])),
    ]),
  );
}

export const releasedVersions = (source) => read(versionsFile(source));

/** Notes all that these chapters hold as released. Nothing is ever taken out. */
export function release(sources) {
  const ids = releasedIds();
  for (const source of sources) {
    ids[source.id] = [...new Set([...(ids[source.id] ?? []), ...idsOf(source)])];
    const versions = releasedVersions(source);
    for (const [id, digests] of Object.entries(versionDigests(source))) versions[id] = { ...versions[id], ...digests };
    write(versionsFile(source), versions);
  }
  write(IDS, ids);
}
