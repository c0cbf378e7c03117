import memoize from 'memoize';
import { typeset } from '../../src/domain/maths/typeset.js';

/** Typesetting is most of a build, and a formula comes back across versions, chapters and web pages. */
export const typesetOnce = memoize(typeset);
