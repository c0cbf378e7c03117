import { createHash } from 'node:crypto';
import { existsSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { CHAPTER_QUIZ, chapterQuizId, practiceQuizId } from '../../src/config/course.js';
import { typeset } from '../../src/domain/maths/typeset.js';
import { setProse } from '../../src/domain/text/frenchSpacing.js';
import { answerKeyPath, worksheetPath } from '../website/addresses.js';
import { compileParts } from './parts/compile.js';
import { answersOf } from './parts/shortAnswer.js';
import { choicesOf, formulasOf, textsOf } from './walk.js';

const digest = (value) => createHash('sha1').update(JSON.stringify(value)).digest();

/** The file of a question's recorded `part`, prompt or explanation, in its chapter's voice folder. */
export const clipName = (questionId, part, version = 1) =>
  `${questionId}${version > 1 ? `.${version}` : ''}.${part}.mp3`;

function compileQuestion(source, quizId, question) {
  const id = `${quizId}.${question.id}`;
  const correctIndex = digest(id)[0] % 4;
  const placed = (wrong, right) => wrong.toSpliced(correctIndex, 0, right);
  const clip = (part) => {
    const name = clipName(question.id, part);
    return quizId === practiceQuizId(source.id) && existsSync(join(source.places.voice, name)) ? name : null;
  };
  return {
    id,
    quizId,
    sectionId: `${source.id}.lesson.${question.section}`,
    prompt: question.prompt,
    imageAsset: question.figure ?? null,
    choices: placed(
      question.wrong.map(({ choice }) => choice),
      question.right,
    ),
    correctIndex,
    mistakes: placed(
      question.wrong.map(({ mistake }) => mistake),
      null,
    ),
    explanation: question.explanation,
    audioPromptAsset: clip('prompt'),
    audioExplanationAsset: clip('explanation'),
  };
}

function compileQuiz(chapterId, id, { calculator, questions }) {
  const isTest = id === chapterQuizId(chapterId);
  return {
    id,
    chapterId,
    kind: isTest ? 'chapter20' : 'practice10',
    questionIds: questions.map((question) => `${id}.${question.id}`),
    points: isTest ? questions.map(({ points }) => points) : [],
    timeLimitSec: isTest ? CHAPTER_QUIZ.seconds : 0,
    calculator,
    // Stored answers fit only the revision that they were given to.
    revision: digest(questions.map((each) => [each.id, each.prompt, choicesOf(each), each.points])).toString(
      'hex',
      0,
      4,
    ),
  };
}

/** A chapter as the app's JSON. Worked solutions and machine checks stay out of it. */
export function compileChapter(source) {
  const { id: chapterId, chapter } = source;
  const quizzes = [
    [practiceQuizId(chapterId), source.practice],
    [chapterQuizId(chapterId), source.test],
  ].map(([id, quiz]) => [id, { ...quiz, questions: quiz.questions.map((each) => ({ ...each, ...each.versions[0] })) }]);
  const formulas = new Set(
    textsOf(source).flatMap(({ file, field, blocks }) =>
      field === 'solution' || file.includes('.versions') ? [] : formulasOf(blocks),
    ),
  );
  const figures = JSON.parse(readFileSync(join(source.places.figures, 'figures.json'), 'utf8'));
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
      answer: answersOf(exercise),
      parts: compileParts(exercise, source),
      calculator: exercise.calculator,
      imageAsset: exercise.figure ?? null,
      answerKeyUrl: answerKeyPath(chapterId, exercise.id),
    })),
    quizzes: quizzes.map(([id, quiz]) => compileQuiz(chapterId, id, quiz)),
    questions: quizzes.flatMap(([id, quiz]) => quiz.questions.map((question) => compileQuestion(source, id, question))),
    formulas: Object.fromEntries([...formulas].map((latex) => [latex, typeset(latex)])),
    figures: Object.fromEntries(
      Object.entries(figures).map(([name, { alt, width, height }]) => [name, { alt: setProse(alt), width, height }]),
    ),
  };
}
