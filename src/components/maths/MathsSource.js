import { createContext } from 'react';

/**
 * Where the markup below finds its formulas and figures: `{ formula(latex), shapes, figure(name) }`. A chapter gives
 * those that were typeset ahead of time, a tool gives MathJax itself.
 */
export const MathsSource = createContext(null);
