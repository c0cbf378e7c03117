/** The names of the letters, in IPA. espeak-ng would take some for words, and make liaisons with them. */
// prettier-ignore
const NAMES = {
  a: 'ˈa', b: 'bˈe', c: 'sˈe', d: 'dˈe', e: 'ˈœ', f: 'ˈɛf', g: 'ʒˈe', h: 'ˈaʃ', i: 'ˈi', j: 'ʒˈij', k: 'kˈa', l: 'ˈɛl',
  m: 'ˈɛm', n: 'ˈɛn', o: 'ˈo', p: 'pˈe', q: 'kˈy', r: 'ˈɛʁ', s: 'ˈɛs', t: 'tˈe', u: 'ˈy', v: 'vˈe', w: 'dubləvˈe',
  x: 'ˈiks', y: 'iɡʁˈɛk', z: 'zˈɛd',
};

/** Marks IPA that follows the word before it without a space. */
export const JOINED = '‿';

/** Whether a token is a letter or the letters of a name (« A B C »), and not a word such as « a », « y » or « l’ ». */
export function areLetters(token, before, after) {
  if (token === 'a') return !after || /^ ((plus|moins|fois) [a-z]\b|égale)/.test(after);
  if (token === 't' && before.endsWith('-')) return false;
  return /^([A-Z]( [A-Z])*|[b-xz])$/.test(token) && !after.startsWith('’');
}

// Run together, « O I » is heard as « oui », J as G, and the E of « R E » is swallowed.
const NEEDS_GAPS = /[ABCDEGIJKOPQTUVW] I|^[AO] J|^S [AO]$|R E$|^E(?! F)/;

/** Names that would be heard as a word or as another name: « assez », R O F, O E B C. */
const WHOLE_NAMES = { 'A C': 'ˈaːsˈeː', 'R E F': 'ˈɛʁˈəˈɛf', 'E B C': 'ˈø bˈe sˈe', 'D E F': 'dˈe, ˈøːˈɛf' };

/**
 * The voice slips a consonant into a space that comes before a vowel, so a name's letters are run together, and
 * tied to a number or an « et » before them. Where that would lose a letter, quotation marks set each apart.
 */
export function pronounceLetters(token, before, after) {
  const names = token.split(' ').map((letter) => NAMES[letter.toLowerCase()]);
  const hasGaps = !WHOLE_NAMES[token] && NEEDS_GAPS.test(token);
  const ipa = hasGaps ? names.join('” “').replaceAll('œ', 'ø') : (WHOLE_NAMES[token] ?? names.join(''));
  if (hasGaps && names.length > 1) return `“${ipa}${after ? '”' : ''}`;
  if (!ipa.startsWith('ˈ')) return ipa;
  if (/\ben $/.test(before)) return `n${ipa}`;
  // Without a break, the first letter melts into the word before it.
  if (/\ba $/.test(before) && token.startsWith('A')) return `${JOINED}, ${ipa}`;
  if (before && token.startsWith('E F')) return `${JOINED}, ${ipa.replace('œ', 'øː')}`;
  return /(\d|\bet|segment) $/.test(before) ? JOINED + ipa : ipa;
}
