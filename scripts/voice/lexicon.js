/** Words that espeak-ng gets wrong. A final s is optional. */
export const WORDS = {
  centième: 'sɑ̃tjˈɛm',
  ferry: 'feʁˈi',
  huitième: 'yitjˈɛm',
  jouent: 'ʒˈu',
  menthe: 'mˈɑ̃t',
  noam: 'noˈam',
  pythagore: 'pitaɡˈɔʁ',
  rejoignent: 'ʁəʒwˈaɲ',
  thalès: 'talˈɛs',
};

/** Spellings that lead espeak-ng to the right sounds where a liaison must be kept. */
export const RESPELLINGS = [
  [/additionn/g, 'addissionn'],
  [/(tient|court)-(?=il|elle|on)/g, '$1-t-'],
];

/** Nouns before which 1, 21, 31… end in « une ». */
// prettier-ignore
export const FEMININE_NOUNS = [
  'année', 'arête', 'bille', 'boîte', 'boule', 'carte', 'case', 'centaine', 'chance', 'colonne', 'crêpe', 'dizaine', 'face',
  'fille', 'graduation', 'heure', 'issue', 'ligne', 'minute', 'page', 'part', 'perle', 'personne', 'pièce', 'place',
  'rangée', 'seconde', 'semaine', 'tonne', 'unité',
];
