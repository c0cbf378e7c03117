/**
 * @typedef {object} Judgement An `unread` one is also a Refusal of the parser.
 * @property {'right' | 'unfinished' | 'wrong' | 'unread'} verdict
 * @property {string} [reason] What is left to do, or the kind of mistake when it is known. See wording.js.
 * @property {string} [mistake] The author's words for this very answer.
 */

export const RIGHT = { verdict: 'right' };

/** Right when nothing is left to do. */
export const unfinished = (reason) => (reason ? { verdict: 'unfinished', reason } : RIGHT);

export const wrong = (reason) => ({ verdict: 'wrong', reason });

export const isEqual = ({ verdict }) => verdict === 'right' || verdict === 'unfinished';

export const worstOf = (judgements) =>
  judgements.find((each) => !isEqual(each)) ?? judgements.find((each) => each !== RIGHT) ?? RIGHT;
