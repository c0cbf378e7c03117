import { existsSync, readFileSync } from 'node:fs';
import { join, resolve } from 'node:path';
import { pathToFileURL } from 'node:url';
import { placesOf } from '../course/paths.js';
import { tex } from '../course/versions/writing.js';
import { toSvg } from './core/figure.js';
import { kit } from './kit.js';

export const imagesDir = (chapterId) => placesOf(chapterId).figures;

export function readManifest(dir) {
  const file = join(dir, 'figures.json');
  return existsSync(file) ? JSON.parse(readFileSync(file, 'utf8')) : {};
}

function causeOf(error) {
  const line = error.stack?.match(/figures\.js:(\d+)/)?.[1];
  return line ? `${error.message} (line ${line})` : error.message;
}

/** Draws a chapter's figures and its versions' `drawings` as SVG. `names` includes those that fail; `loaded` is false if the whole file does. */
export async function drawChapter(chapterDir, drawings = []) {
  const file = resolve(chapterDir, 'figures.js');
  const result = { loaded: true, names: [], figures: new Map(), problems: [] };
  if (!existsSync(file)) return result;
  let sources;
  try {
    sources = (await import(pathToFileURL(file))).default({ ...kit, tex });
  } catch (error) {
    return { ...result, loaded: false, problems: [{ item: 'figures.js', cause: causeOf(error) }] };
  }
  const fixed = Object.entries(sources).flatMap(([name, source]) =>
    typeof source === 'function' ? [] : [[name, () => source]],
  );
  const drawn = drawings.map(({ figure, name, values }) => [
    figure,
    () => {
      if (typeof sources[name] !== 'function') throw new Error(`figures.js has no function "${name}"`);
      return sources[name](values);
    },
  ]);
  for (const [name, make] of [...fixed, ...drawn]) {
    result.names.push(name);
    try {
      if (!/^[a-z0-9-]+$/.test(name)) throw new Error('a name holds only a-z, digits and -');
      result.figures.set(name, toSvg(make()));
    } catch (error) {
      result.problems.push({ item: name, cause: causeOf(error) });
    }
  }
  return result;
}
