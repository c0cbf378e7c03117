import { createLoader } from '../domain/loader';

/** MathJax, which only the tools need while the app runs. */
export const typesetLoader = createLoader(() => import('../domain/maths/typeset'));
