import { createLoader } from '../domain/loader';
import { createRecent } from '../domain/recent';
import { findChapter } from './catalogue';
import { chapterModules } from './generated/modules';
import shapes from './generated/shapes.json';

const recent = createRecent(3);

// A module holds its chapter as JSON text, which costs little to keep, and is parsed when the chapter is opened.
async function openChapter(id) {
  const { json, assets } = await chapterModules[id]();
  const content = JSON.parse(json);
  const maths = {
    shapes,
    formula: (latex) => content.formulas[latex],
    figure: (name) => ({ ...content.figures[name], image: assets[name] }),
  };
  return { ...content, assets, maths };
}

/** The loader of a chapter's content, or undefined for an unknown id. */
export function chapterLoader(id) {
  if (findChapter(id)?.id !== id) return undefined;
  return recent(id, () => createLoader(() => openChapter(id)));
}

/** Starts loading a chapter that is about to be opened. Its screen tries again, and reports, if this fails. */
export const loadAhead = (id) =>
  chapterLoader(id)
    .load()
    .catch((error) => console.warn(`${id} did not load ahead:`, error));
