import { execFileSync } from 'node:child_process';

const known = new Map();

/** A French clause in IPA, as espeak-ng reads it. Throws where it falls back on English. */
export function espeak(clause) {
  if (!known.has(clause)) {
    const ipa = execFileSync('espeak-ng', ['-v', 'fr', '-q', '--ipa', '--', clause], { encoding: 'utf8' });
    if (ipa.includes('(en)')) throw new Error(`a word of "${clause}" is read as English: add it to lexicon.js`);
    // It doubles the t of « vingt-trois » and of « reste-t-il ».
    known.set(clause, ipa.replace(/-/g, '').replace(/tt/g, 't').replace(/\s+/g, ' ').trim());
  }
  return known.get(clause);
}
