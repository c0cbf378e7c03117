import { createLoader } from '../domain/loader';
import { findChapter } from './catalogue';
import { chapterModules } from './generated/modules';
import shapes from './generated/shapes.json';

const KEPT_OPEN = 3;
const loaders = new Map();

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
  if (!loaders.has(id))
    loaders.set(
      id,
      createLoader(() => openChapter(id)),
    );
  if (loaders.size > KEPT_OPEN) loaders.delete(loaders.keys().next().value);
  return loaders.get(id);
}

export function quizOf(content, quizId) {
  const quiz = content?.quizzes.find(({ id }) => id === quizId);
  return (
    quiz && { quiz, questions: quiz.questionIds.map((id) => content.questions.find((question) => question.id === id)) }
  );
}
