/**
 * @typedef {object} Refusal Why a text has no reading or no value, and where.
 * @property {string} error A name, worded in src/strings/entry.
 * @property {number} start
 * @property {number} end
 * @property {boolean} [isUnfinished] More typing at the end could mend it.
 * @property {string[]} [readings] For `ambiguous`: the whole text, rewritten in each of its two meanings.
 */

class Refused {
  constructor(refusal) {
    this.refusal = refusal;
  }
}

/** Leaves the enclosing `orRefusal` at once. The second argument is a token or a node. */
export function refuse(error, { start, end }, details) {
  throw new Refused({ error, start, end, ...details });
}

/** What `work` returns, or the Refusal that stopped it. */
export function orRefusal(work) {
  try {
    return work();
  } catch (thrown) {
    if (thrown instanceof Refused) return thrown.refusal;
    throw thrown;
  }
}
