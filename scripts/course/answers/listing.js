import { compilePython, hasBlanks, runPython, trimOutput } from './python.js';

/** The faults of a Python listing: it must print `expectedOutput` or, without one, at least be valid. */
export async function checkListing(code, expectedOutput) {
  if (expectedOutput === undefined) {
    const { error } = hasBlanks(code) ? {} : await compilePython(code);
    return error ? [`the listing is not valid Python: ${error}`] : [];
  }
  const { output, error } = await runPython(code);
  if (error) return [`the listing fails: ${error}`];
  const [printed, expected] = [output, expectedOutput].map((text) => JSON.stringify(trimOutput(text)));
  return printed === expected ? [] : [`the listing prints ${printed}, not ${expected}`];
}
