import { espeak } from './espeak.js';
import { areLetters, JOINED, pronounceLetters } from './letters.js';
import { RESPELLINGS, WORDS } from './lexicon.js';
import { pronounceNumber, pronounceNumberWord } from './numbers.js';

// espeak-ng reads each clause with this word in place of those that it would get wrong, so that the rest keeps
// its liaisons and its stress.
const STAND_IN = { word: 'zouglou', ipa: /z[ˈˌ]?uɡl[ˈˌ]?u/g };

const TOKEN = /\d+(?:,\d+)?|[A-Z](?: [A-Z])+(?![\p{L}’])|\p{L}+/gu;
const PUNCTUATION = /((?:\s*(?:[.?!…:;()—]|,(?!\d)))+\s*)/;
const TERM = String.raw`\d|\p{L}(?![\p{L}’])|(une?|deux|trois|quatre|cinq|six|sept|huit|neuf|dix|moins|pi|racine|cosinus)\b`;
const AFTER_SOUNDED_PLUS = new RegExp(String.raw`^\s*$|^ (${TERM}|qu[e’])`, 'u');

const VOWEL_NEXT = /^ [aeiouyàâéèêîôh]/;
const LINKS =
  /^([ldcsmt]es|aux|leurs|[nv]o(u?s)|ils|(qu)?elles|quels|deux|trois|six|dix|autres|mêmes|petits|grands|dans|sans|sous|plus|très|pas)$/;

/** espeak-ng makes every optional liaison, as in « degrés‿égale » or « un‿au hasard », which nobody does in class. */
function overLinks(token, before, after) {
  if (/^(chac)?un$/.test(token)) return /^ (au|et|a|à) /.test(after);
  return (
    /(s|x|ent|[^c]et|[ae]in|^prend)$/i.test(token) &&
    (!LINKS.test(token.toLowerCase()) || before.endsWith('-')) &&
    VOWEL_NEXT.test(after)
  );
}

/** The s is heard in a sum and in « 3 fois plus », but not in « le plus grand » or « il n’y en a plus ». */
function soundsItsS(before, after) {
  if (/\b(ne |n’)(\S+ ){1,3}$/.test(before)) return false;
  return (
    AFTER_SOUNDED_PLUS.test(after) || /\b(de|en) $/i.test(before) || (/fois $/.test(before) && /^ d[e’]/.test(after))
  );
}

/** The IPA of a number or a word, or undefined where espeak-ng can be trusted. */
function correct(token, before, after) {
  const word = token.toLowerCase();
  if (/^\d/.test(token)) return pronounceNumber(token, before, after);
  if (areLetters(token, before, after)) return pronounceLetters(token, before, after);
  if (word === 'plus') return soundsItsS(before, after) ? 'plˈys' : undefined;
  if (word === 'pi' && before.endsWith('pour ')) return '“pˈi”';
  // Before « cent », « moins » is heard as « mois ».
  if (word === 'moins' && /^ 1\d\d\b/.test(after)) return '“mwˈɛ̃”';
  if (word === 'son' && /^ [aeioué]/.test(after)) return 'sɔ̃n';
  const listed = [word, word.replace(/s$/, '')].find((form) => Object.hasOwn(WORDS, form));
  return listed ? WORDS[listed] : pronounceNumberWord(word, before, after);
}

function pronounceClause(clause) {
  const corrections = [];
  const masked = clause.replace(TOKEN, (token, at) => {
    const [before, after] = [clause.slice(0, at), clause.slice(at + token.length)];
    const ipa = correct(token, before, after);
    if (!ipa && !overLinks(token, before, after)) return token;
    corrections.push(ipa ?? '');
    return ipa ? ` ${STAND_IN.word} ` : `${token} ${STAND_IN.word}`;
  });
  const ipa = espeak(masked).replace(STAND_IN.ipa, () => corrections.shift());
  if (corrections.length) throw new Error(`espeak-ng lost a word of "${clause}"`);
  return ipa.replace(/ +/g, ' ').replaceAll(` ${JOINED}`, '');
}

const respell = (text) => RESPELLINGS.reduce((spelt, change) => spelt.replace(...change), text);

const pause = (marks) => `${marks.match(/[.?!…:;]/)?.[0] ?? ','} `;

/** Spoken French as the IPA and punctuation that the voice reads. */
export const pronounce = (text) =>
  respell(text)
    .replace(/[«»]/g, '')
    .replace(/\s+/g, ' ')
    .split(PUNCTUATION)
    .map((part, index) => (index % 2 ? pause(part) : part.trim() && pronounceClause(part.trim())))
    .join('')
    .trim();
