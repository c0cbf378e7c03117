import { createHash } from 'node:crypto';
import { existsSync, readdirSync, readFileSync } from 'node:fs';
import { basename, dirname, join } from 'node:path';
import { placesOf, ROOT } from './paths.js';

const OWN_IMPORT = /^(?:(?:import|export|\}) .*from|\} from|import) '(\.[^']+)';$/gm;

/** A script of the project, and all those that it imports. */
export function withImports(file, found = new Set()) {
  if (found.has(file)) return found;
  found.add(file);
  for (const [, path] of readFileSync(file, 'utf8').matchAll(OWN_IMPORT)) withImports(join(dirname(file), path), found);
  return found;
}

const hashOf = (files, salt = '') =>
  files
    .reduce((hash, file) => hash.update(basename(file)).update(readFileSync(file)), createHash('sha1').update(salt))
    .digest('hex');

/** Changes with the code that `script` runs, libraries included. */
export const codeFingerprint = (script) => hashOf([...withImports(script), join(ROOT, 'package-lock.json')]);

/** Changes with a chapter's sources, and with the lists of its figures and clips. */
export function chapterFingerprint(id, salt) {
  const files = Object.values(placesOf(id))
    .filter(existsSync)
    .flatMap((folder) => readdirSync(folder).map((name) => join(folder, name)));
  return hashOf(
    files.filter((file) => /\.(json|yaml)$/.test(file)),
    salt,
  );
}
