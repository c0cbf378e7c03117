import { espeak } from './espeak.js';
import { JOINED } from './letters.js';
import { FEMININE_NOUNS } from './lexicon.js';

const FEMININE = new RegExp(`^(${FEMININE_NOUNS.join('|')})s?$`);
const SINGULAR_NOUN = /^(an|angle|élève|étage|euro|hect\p{L}+)$/u;
const PLURAL_NOUN = /^(?!(plus|moins|puis|dans|sans|mais|alors|après|vers|les|des|ces|ses|aux|tous)$)\p{L}+[sx]$/u;
const MEASURE = /^(fois|tiers|degrés|minutes|.*mètres|.*litres|.*grammes)$/;
const NUMBER_WORDS = { deux: '2', six: '6', sept: '7', dix: '10' };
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

/** Numbers that the voice blurs into their neighbours, and what is heard. Each pattern is matched on « … [number] … ». */
const BLURRED = [
  /(moins|égale) \[2\] /, // « moins de x »
  /\[2\] (sont|font)/, // « de fond »
  /\] puissance/, // « dispuissance », « cette puissance »
  /\[1\] (moins|plus|fois)/, // the 1 is lost
  /\[7\] (fois|et|du|au|est)\b/, // « cette fois », « c’est et », « cette eau »
  /\[6\] virages/, // « sivirage »
  /\[17\]$/, // « dix et »
];

/** In « partage 2 brioches » or « a 7 parts », the number could be « de » or « cette ». Not so in « les 2 » or « 2 mètres ». */
function passesForAWord(place) {
  const noun = place.match(/(?<!\b([ldcs]es|aux) )\[[27]\] (?<noun>\p{L}+)/iu)?.groups.noun ?? '';
  return PLURAL_NOUN.test(noun) && !TAKES_LIAISON.test(noun) && !MEASURE.test(noun);
}

const isBlurred = (place) => passesForAWord(place) || BLURRED.some((pattern) => pattern.test(place));

const setApart = (ipa) => `“${ipa === 'dˈø' ? 'dˈøː' : ipa}”`;

function sharpen(ipa, place) {
  if (/égale \[2\] moins|(?<!moins) \[2\] (cinqu|neuv)ièmes/.test(place)) return `${JOINED}, ${setApart(ipa)}`;
  // The two s would merge, and leave « puissant 6 ».
  if (/puissance \[[567]\]/.test(place)) return `${JOINED}, ${ipa}`;
  if (isBlurred(place)) return setApart(ipa);
  // In two words, 180 is heard as « son 80 ».
  if (place.includes('[180]')) return ipa.replace(' ', '');
  // Said lightly, 200 is heard as « de 100 », 57 as « 50 c’est », and 10 as « dit ».
  if (/\[2\d\d\]/.test(place)) return ipa.replace(/^døs/, 'dˈøːs');
  if (/\[[2-68]7\]($| est)|fois \[7\]$/.test(place)) return `${ipa}t`;
  if (place.includes('[10] carreaux')) return `${ipa}ː`;
  // Said lightly, the 1 of « fois 1 demi », « 1 sixième » or « 1,2 » is heard as « en ».
  if (/fois \[1\] |\[1\] (cinqu|six|sept)ième|\[1,|\S \[1\]$/.test(place)) return ipa.replace(/^ˈœ̃(?!n)/, 'ˈɛ̃');
  // Without its last e, the 15 of « 15 centimètres » is heard as « qu’un ».
  return /\] (s|c[ei])/.test(place) ? ipa.replace(/z$/, 'zə') : ipa;
}

/** A number such as 7,031 in IPA. Its ending changes only before a noun: « six mètres », but « six plus deux ». */
export function pronounceNumber(number, before, after) {
  const [whole, decimals] = number.split(',');
  const groups = decimals ? [whole, 'virgule', ...decimals.match(/0|[1-9]\d*/g)] : [whole];
  const ipa = groups.map((group) => espeak(group)).join(' ');
  const nextWord = after.match(/^ (\p{L}+)/u)?.[1] ?? '';
  const isExponent = before.endsWith('puissance ');
  const isCount = !isExponent && [FEMININE, SINGULAR_NOUN, PLURAL_NOUN].some((pattern) => pattern.test(nextWord));
  return sharpen(isCount ? beforeNoun(ipa, nextWord) : ipa, `${before}[${number}]${after}`);
}

/** A number written as a word, where it would be blurred. Elsewhere espeak-ng can be trusted with it. */
export function pronounceNumberWord(word, before, after) {
  const number = Object.hasOwn(NUMBER_WORDS, word) && NUMBER_WORDS[word];
  return number && isBlurred(`${before}[${number}]${after}`) ? pronounceNumber(number, before, after) : undefined;
}
