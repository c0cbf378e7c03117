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

/** Unpacks the `questions` that an attempt's marked items name, with their `maths` and `assets`. */
export function openPaper({ packs, assets, shapes }, items) {
  const formulas = {};
  const figures = {};
  const questions = items.map(({ id, version, sectionId, points }) => {
    const { versions, calculator, ...drawings } = unpackVersions(packs[id]);
    Object.assign(formulas, drawings.formulas);
    Object.assign(figures, drawings.figures);
    return { ...versions.find((each) => each.version === version), id, sectionId, points, calculator };
  });
  const maths = {
    shapes,
    formula: (latex) => formulas[latex],
    figure: (name) => ({ ...figures[name], image: assets[name] }),
  };
  return { questions, maths, assets };
}
