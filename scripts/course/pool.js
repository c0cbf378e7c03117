import { availableParallelism } from 'node:os';
import { basename } from 'node:path';
import Tinypool from 'tinypool';

// Each thread holds its own MathJax.
const MOST_THREADS = 8;

/** Threads that run the function which a script is named after. */
export const poolOf = (filename) =>
  new Tinypool({
    filename,
    name: basename(filename, '.js'),
    minThreads: 0,
    maxThreads: Math.min(availableParallelism(), MOST_THREADS),
  });
