// The versions of a question are much alike, so they are deflated together, with their formulas and figures.
import { deflateSync, inflateSync, strFromU8, strToU8 } from 'fflate/browser';

/**
 * @typedef {object} Version What is really asked: the spec's QuizQuestion, whose `id` is that of its question.
 * @property {number} version
 * @property {string} prompt
 * @property {string | null} imageAsset
 * @property {string[]} choices
 * @property {number} correctIndex
 * @property {(string | null)[]} mistakes What leads to each choice; null for the right one.
 * @property {string} explanation
 * @property {string | null} audioPromptAsset
 * @property {string | null} audioExplanationAsset
 */

/** `question` is `{ versions, calculator, formulas, figures }`. Returns ASCII text. */
export const packVersions = (question) =>
  btoa(strFromU8(deflateSync(strToU8(JSON.stringify(question)), { level: 9 }), true));

export const unpackVersions = (text) => JSON.parse(strFromU8(inflateSync(strToU8(atob(text), true))));
