import { espeak } from './espeak.js';
import { JOINED } from './letters.js';
import { FEMININE_NOUNS } from './lexicon.js';

const FEMININE = new RegExp(`^(${FEMININE_NOUNS.join('|')})s?$`);
const SINGULAR_NOUN = /^(an|angle|élève|étage|euro|hect\p{L}+)$/u;
const PLURAL_NOUN = /^(?!(plus|moins|puis|dans|sans|mais|alors|après|vers|les|des|ces|ses|aux|tous)$)\p{L}+[sx]$/u;
const TAKES_LIAISON = /^(?!onz)([aeiouâéèêîô]|heure|habitant|hect)/;

/** What a number's last sound becomes before a noun that begins with a vowel: « six euros », « vingt ans ». */
const LIAISONS = [
  [/([sd]ˈ?i)s$/, '$1z'],
  [/(dˈ?ø|tʁwˈ?a|katʁəvˈ?ɛ̃|\Ssˈ?ɑ̃)$/, '$1z'],
  [/(vˈ?ɛ̃|sˈ?ɑ̃)$/, '$1t'],
  [/œ̃$/, 'œ̃n'],
];

function beforeNoun(ipa, noun) {
  if (FEMININE.test(noun) && ipa.endsWith('œ̃')) return ipa.replace(/œ̃$/, 'yn');
  if (/^(an|heure)s?$/.test(noun) && ipa.endsWith('œf')) return ipa.replace(/f$/, 'v');
  // Unless it is set apart with its s, the 6 of « 6 cinquièmes » is heard as « si ».
  if (/ièmes$/.test(noun) && /sˈ?is$/.test(ipa)) return `“${ipa}”`;
  if (!TAKES_LIAISON.test(noun)) return ipa.replace(/(?<=[sd]ˈ?i)s$|(?<=yˈ?i)t$/, '');
  const liaison = LIAISONS.find(([ending]) => ending.test(ipa));
  return liaison ? ipa.replace(...liaison) : ipa;
}

/** Said lightly, the 2 of « moins 2 x » is heard as « de », and the 1 of « fois 1 demi » as « en ». */
function sharpen(ipa, before, nextWord) {
  if (ipa === 'dˈø' && nextWord === 'moins' && before.endsWith('égale ')) return `${JOINED}, “dˈøː”`;
  if (ipa === 'dˈø' && nextWord && (/(moins|égale) $/.test(before) || nextWord === 'puissance')) return '“dˈøː”';
  return ipa === 'ˈœ̃' && nextWord && before.endsWith('fois ') ? 'ˈɛ̃' : ipa;
}

/** A number such as 7,031 in IPA. Its ending changes only before a noun: « six mètres », but « six plus deux ». */
export function pronounceNumber(number, before, nextWord = '') {
  const [whole, decimals] = number.split(',');
  const groups = decimals ? [whole, 'virgule', ...decimals.match(/0|[1-9]\d*/g)] : [whole];
  const ipa = groups.map((group) => espeak(group)).join(' ');
  const isNoun = [FEMININE, SINGULAR_NOUN, PLURAL_NOUN].some((pattern) => pattern.test(nextWord));
  return sharpen(isNoun ? beforeNoun(ipa, nextWord) : ipa, before, nextWord);
}
