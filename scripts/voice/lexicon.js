/** Words that espeak-ng gets wrong. A final s is optional. */
export const WORDS = {
  centième: 'sˈɑ̃tjˈɛːm', // said lightly, it is heard as « centime »
  cosinus: 'kosinˈys',
  ferry: 'feʁˈi',
  huitième: 'yitjˈɛm',
  jouent: 'ʒˈu',
  menthe: 'mˈɑ̃t',
  neuvième: 'nˈœvjˈɛm',
  noam: 'noˈam',
  pythagore: 'pitaɡˈɔʁ',
  rejoignent: 'ʁəʒwˈaɲ',
  roue: 'ʁˈu',
  thalès: 'talˈɛs',
};

/** Spellings that lead espeak-ng to the right sounds where a liaison must be kept or avoided. */
export const RESPELLINGS = [
  [/additionn/g, 'addissionn'],
  [/(tient|court)-(?=il|elle|on)/g, '$1-t-'],
  // Without a break, « 7 égale » is heard as « cet égal », and « 7 vaut » as « c’est vos ».
  [/(?<=\d) égale /g, ', égale '],
  [/(?<=7) vaut /g, ', vaut '],
];

/** Nouns before which 1, 21, 31… end in « une ». */
// prettier-ignore
export const FEMININE_NOUNS = [
  'année', 'arête', 'bille', 'boîte', 'boule', 'carte', 'case', 'centaine', 'chance', 'colonne', 'crêpe', 'dizaine', 'face',
  'fille', 'graduation', 'heure', 'issue', 'ligne', 'minute', 'page', 'part', 'perle', 'personne', 'pièce', 'place',
  'rangée', 'seconde', 'semaine', 'tonne', 'unité',
];
