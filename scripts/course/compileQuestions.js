import { createHash } from 'node:crypto';
import { existsSync } from 'node:fs';
import { join } from 'node:path';
import { isHeard, questionsOf } from './walk.js';

/** The file of a version's recorded `part`, prompt or explanation, in its chapter's voice folder. */
export const clipName = (questionId, part, version = 1) =>
  `${questionId}${version > 1 ? `.${version}` : ''}.${part}.mp3`;

// Stored answers are indices into the choices, so this must never change.
const placeOfKey = (id, version) =>
  createHash('sha1')
    .update(JSON.stringify(version === 1 ? id : [id, version]))
    .digest()[0] % 4;

function compileVersion(id, { version, retired, prompt, figure, right, wrong, explanation }, clip) {
  const correctIndex = placeOfKey(id, version);
  const placed = wrong.toSpliced(correctIndex, 0, { choice: right, mistake: null });
  return {
    version,
    retired,
    prompt,
    imageAsset: figure ?? null,
    choices: placed.map(({ choice }) => choice),
    correctIndex,
    mistakes: placed.map(({ mistake }) => mistake),
    explanation,
    audioPromptAsset: clip('prompt', version),
    audioExplanationAsset: clip('explanation', version),
  };
}

/** A chapter's questions, each with all its `versions`. Machine checks stay out of them. */
export const compileQuestions = (source) =>
  questionsOf(source).map(({ quiz, question }) => {
    const id = `${source.id}.${quiz}.${question.id}`;
    const clip = (part, version) => {
      const name = clipName(question.id, part, version);
      return isHeard(source, quiz) && existsSync(join(source.places.voice, name)) ? name : null;
    };
    return {
      id,
      quizId: `${source.id}.${quiz}`,
      sectionId: `${source.id}.lesson.${question.section}`,
      points: question.points ?? 1,
      calculator: source[quiz].calculator,
      versions: question.versions.map((version) => compileVersion(id, version, clip)),
    };
  });

/** A question's versions, each in the shape of the spec's QuizQuestion. */
export const spellOut = ({ id, quizId, sectionId, versions }) =>
  versions.map((version) => ({ id, quizId, sectionId, ...version }));
