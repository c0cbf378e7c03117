import { existsSync } from 'node:fs';
import { basename, join } from 'node:path';
import { drawChapter, readManifest } from './chapter.js';

/** Checks, without rasterising, that every figure of a chapter draws and that its image is up to date. */
export async function auditFigures({ source, figures: dir }, drawings) {
  const { names, figures, problems } = await drawChapter(source, drawings);
  const manifest = readManifest(dir);
  const remedy = `run npm run course:figures -- ${basename(source)}`;
  for (const [item, { hash }] of figures) {
    if (!manifest[item] || !existsSync(join(dir, `${item}.webp`)))
      problems.push({ item, cause: `the image is missing: ${remedy}` });
    else if (manifest[item].hash !== hash)
      problems.push({ item, cause: `the image is older than its source: ${remedy}` });
  }
  return { names, problems };
}
