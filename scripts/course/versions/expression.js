import * as arithmetic from './arithmetic.js';
import * as writing from './writing.js';

const FUNCTIONS = { ...arithmetic, ...writing };
const compiled = new Map();

function compile(source, names) {
  const key = `${names}:${source}`;
  if (!compiled.has(key)) {
    const make = new Function(...Object.keys(FUNCTIONS), `'use strict'; return ({ ${names} }) => (${source});`);
    compiled.set(key, make(...Object.values(FUNCTIONS)));
  }
  return compiled.get(key);
}

/** The value of an author's JavaScript expression, given the template's `values` by name. */
export function compute(source, values) {
  try {
    if (source.replace(/(['"`]).*?\1/g, '').includes('^')) throw new Error('a power is written **');
    const result = compile(source, Object.keys(values))(values);
    if (result === undefined || typeof result === 'function') throw new Error('it has no value');
    return typeof result === 'number' ? writing.clean(result) : result;
  } catch (error) {
    throw new (error instanceof writing.Unfit ? writing.Unfit : Error)(`<<${source}>>: ${error.message}`);
  }
}
