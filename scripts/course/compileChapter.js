import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { CHAPTER_QUIZ, chapterQuizId, practiceQuizId } from '../../src/config/course.js';
import { setProse } from '../../src/domain/text/frenchSpacing.js';
import { answerKeyPath, worksheetPath } from '../website/addresses.js';
import { typesetOnce } from './typesetOnce.js';
import { compileParts } from './parts/compile.js';
import { figureUsesOf, formulasOf, textsOf } from './walk.js';

const NO_QUIZ = { questions: [] };

/** Returns the function that gives the text alternative and the size of the chapter's figures that are named. */
export function figuresOf(source) {
  const all = JSON.parse(readFileSync(join(source.places.figures, 'figures.json'), 'utf8'));
  return (names) =>
    Object.fromEntries(
      Object.entries(all)
        .filter(([name]) => names.includes(name))
        .map(([name, { alt, width, height, printedCm }]) => [name, { alt: setProse(alt), width, height, printedCm }]),
    );
}

function compileQuiz(chapterId, id, { calculator, questions }) {
  const isChapterQuiz = id === chapterQuizId(chapterId);
  return {
    id,
    chapterId,
    kind: isChapterQuiz ? 'chapter20' : 'practice10',
    questionIds: questions.map((question) => `${id}.${question.id}`),
    points: isChapterQuiz ? questions.map(({ points }) => points) : [],
    timeLimitSec: isChapterQuiz ? CHAPTER_QUIZ.seconds : 0,
    calculator,
  };
}

/** A chapter as the app's JSON, but for its questions. Worked solutions and machine checks stay out of it. */
export function compileChapter(source) {
  const { id: chapterId, chapter } = source;
  const taught = { ...source, practice: NO_QUIZ, test: NO_QUIZ };
  const formulas = new Set(
    textsOf(taught).flatMap(({ field, blocks }) => (field === 'solution' ? [] : formulasOf(blocks))),
  );
  return {
    chapter: {
      id: chapterId,
      gradeCode: source.grade.code,
      theme: chapter.theme,
      title: setProse(chapter.title),
      order: chapter.order,
      worksheetUrl: worksheetPath(chapterId),
      toolIds: chapter.tools,
      essentials: chapter.essentials,
    },
    sections: source.lesson.map(({ id, kind, title, body, steps, figure, mood, tutor }) => ({
      id: `${chapterId}.lesson.${id}`,
      chapterId,
      kind,
      title: setProse(title),
      body,
      steps,
      imageAsset: figure ?? null,
      tutor: { mood, text: tutor },
    })),
    exercises: source.exercises.map((exercise) => ({
      id: `${chapterId}.exercise.${exercise.id}`,
      chapterId,
      stars: exercise.stars,
      statement: exercise.statement,
      hint: exercise.hint,
      parts: compileParts(exercise, source),
      calculator: exercise.calculator,
      imageAsset: exercise.figure ?? null,
      answerKeyUrl: answerKeyPath(chapterId, exercise.id),
    })),
    quizzes: [
      compileQuiz(chapterId, practiceQuizId(chapterId), source.practice),
      compileQuiz(chapterId, chapterQuizId(chapterId), source.test),
    ],
    formulas: Object.fromEntries([...formulas].map((latex) => [latex, typesetOnce(latex)])),
    figures: figuresOf(source)(figureUsesOf(taught).map(({ name }) => name)),
  };
}
