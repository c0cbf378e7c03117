import { existsSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';

const FILE = 'draws.json';

/** A chapter's draws, by `<quiz>.<question id>` and then by version. */
export const readDraws = (folder) =>
  existsSync(join(folder, FILE)) ? JSON.parse(readFileSync(join(folder, FILE), 'utf8')) : {};

/** Writes one line for each version. */
export function writeDraws(folder, draws) {
  const linesOf = (versions) => Object.entries(versions).map(([key, draw]) => `    "${key}": ${JSON.stringify(draw)}`);
  const blocks = Object.entries(draws).map(([id, versions]) => `  "${id}": {\n${linesOf(versions).join(',\n')}\n  }`);
  writeFileSync(join(folder, FILE), `{\n${blocks.join(',\n')}\n}\n`);
}
