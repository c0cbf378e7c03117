import { existsSync, readdirSync } from 'node:fs';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';

export const ROOT = fileURLToPath(new URL('../..', import.meta.url));

export const GENERATED = join(ROOT, 'src/content/generated');
export const PUBLIC = join(ROOT, 'public');

export const gradeFolderOf = (chapterId) => chapterId.split('-')[0];

/** Where a chapter's sources, figures and clips are, under a project root. */
export const placesOf = (id, root = ROOT) => ({
  source: join(root, 'course', gradeFolderOf(id), id),
  figures: join(root, 'assets/figures', id),
  voice: join(root, 'assets/voice', id),
});

/** The chapters that the words name (chapter ids or grade folders), or all of them. */
export function findChapters(words = []) {
  const course = join(ROOT, 'course');
  const all = readdirSync(course, { withFileTypes: true })
    .filter((entry) => entry.isDirectory())
    .flatMap((grade) => readdirSync(join(course, grade.name)))
    .filter((id) => existsSync(placesOf(id).source));
  if (!words.length) return all;
  return words.flatMap((word) => {
    const found = all.filter((id) => id === word || gradeFolderOf(id) === word.toLowerCase());
    if (!found.length) throw new Error(`There is no chapter or grade "${word}" under course/`);
    return found;
  });
}
