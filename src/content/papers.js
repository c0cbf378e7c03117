import { createLoader } from '../domain/loader';
import { unpackVersions } from '../domain/quiz/packedVersions';
import { createRecent } from '../domain/recent';
import { chapterLoader } from './chapters';
import { versionModules } from './generated/modules';

const recent = createRecent(3);

// The chapter's own module holds the figures that its lesson shows too.
async function openVersions(chapterId) {
  const [{ packs, assets }, content] = await Promise.all([
    versionModules[chapterId](),
    chapterLoader(chapterId).load(),
  ]);
  return { packs, assets: { ...content.assets, ...assets }, shapes: content.maths.shapes };
}

/** The loader of a chapter's packed versions, or undefined for an unknown id. */
export const versionsLoader = (chapterId) =>
  chapterLoader(chapterId) && recent(chapterId, () => createLoader(() => openVersions(chapterId)));

/**
 * An attempt's paper: its marked `items`, and `questionAt(index)`, the version asked, which is inflated when it is first
 * wanted. Its formulas and figures are then in `maths`.
 */
export function openPaper({ packs, assets, shapes }, items) {
  const formulas = {};
  const figures = {};
  const questions = [];
  function unpack({ id, version, points }) {
    const { versions, calculator, ...drawings } = unpackVersions(packs[id]);
    Object.assign(formulas, drawings.formulas);
    Object.assign(figures, drawings.figures);
    return { ...versions.find((each) => each.version === version), points, calculator };
  }
  const questionAt = (index) => (questions[index] ??= unpack(items[index]));
  const maths = {
    shapes,
    formula: (latex) => formulas[latex],
    figure: (name) => ({ ...figures[name], image: assets[name] }),
  };
  return { items, questionAt, maths, assets };
}
