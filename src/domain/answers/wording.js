const LEFT_TO_DO = {
  calculate: 'C’est la bonne valeur, mais il reste un calcul à terminer.',
  reduce: 'C’est égal, mais tu peux encore réduire : regroupe ce qui va ensemble.',
  irreducible: 'C’est la bonne valeur. Écris-la en fraction irréductible, avec un dénominateur positif.',
  fraction: 'C’est la bonne valeur. Écris-la sous la forme d’une seule fraction.',
  decimal: 'C’est la bonne valeur. Donne maintenant son écriture décimale.',
  scientific:
    'C’est la bonne valeur. En notation scientifique, il faut un seul chiffre, non nul, avant la virgule, puis une puissance de 10.',
  primes: 'Le produit est bon, mais chaque facteur doit être un nombre premier.',
  expanded: 'C’est égal, mais il reste à développer.',
  factorised: 'C’est égal, mais tu peux encore factoriser.',
  canonical:
    'C’est égal, mais ce n’est pas la forme canonique : chaque lettre doit apparaître une seule fois, dans un carré.',
  root: 'C’est la bonne valeur. Simplifie encore : le plus petit entier possible sous la racine, et pas de racine au dénominateur.',
  power: 'C’est la bonne valeur. Écris-la sous la forme d’une seule puissance.',
  reduced: 'C’est une équation juste. Donne maintenant l’équation réduite.',
  same: 'C’est la bonne valeur, mais pas l’écriture demandée. Relis la question.',
  round: 'Tu y es presque : il reste à arrondir comme le demande l’énoncé.',
  convert: 'C’est la bonne mesure. Convertis-la dans l’unité demandée.',
  equation: 'Tu y es presque : écris l’équation entière, avec le signe =.',
  merge: 'C’est le bon ensemble, mais certains intervalles se rejoignent : réunis-les.',
  notATuple: 'Ce sont les bons nombres. Enlève les parenthèses : elles désignent des coordonnées.',
};

const MISTAKES = {
  sign: 'Il y a une erreur de signe.',
  unit: 'Regarde l’unité : ce n’est pas la bonne.',
  percent: 'On attend un pourcentage : combien cela fait-il pour 100 ?',
  powerOfTen: 'Les chiffres sont les bons, mais pas l’ordre de grandeur. Vérifie la virgule, les zéros et les unités.',
  rounding: 'Tu es tout près. Vérifie l’arrondi demandé, et n’arrondis qu’à la fin du calcul.',
  approximate: 'C’est une valeur approchée. Donne la valeur exacte.',
  inverted: 'Ta fraction est à l’envers : vérifie ce qui va au numérateur.',
  missing: 'Ce que tu donnes convient, mais ta réponse est incomplète.',
  extra: 'Tout y est, mais tu en donnes trop. Vérifie chaque valeur.',
  bounds: 'Les bornes sont les bonnes. Pour chacune, demande-toi si elle est comprise ou exclue.',
  backwards: 'Dans un intervalle, la plus petite borne s’écrit en premier.',
  brackets: 'Vérifie tes parenthèses : regarde comment je lis ta réponse.',
  order: 'Tout y est, mais dans l’ordre inverse.',
  count: 'Ce n’est pas le bon nombre de valeurs. Sépare-les par des points-virgules.',
  oneValue: 'Une seule de tes valeurs est fausse.',
  letter: 'Ta réponse contient une lettre que la question n’attend pas.',
  kind: 'Ce n’est pas le genre de réponse attendu. Relis la question.',
};

/** What the robot says of an unfinished or wrong answer. Undefined when he does not know the mistake. */
export const remarkOn = ({ verdict, reason, mistake }) =>
  mistake || (verdict === 'wrong' ? MISTAKES : LEFT_TO_DO)[reason];

const HOW_TO_ANSWER = {
  criteria: 'Fais cette question sur ton cahier. Ensuite, je te dirai ce qu’une bonne réponse contient.',
  one: 'Cherche d’abord, puis choisis ta réponse.',
  several: 'Coche tout ce qui convient.',
  order: 'Touche les réponses dans l’ordre demandé.',
  number: 'Cherche sur ton brouillon, puis écris ton résultat.',
  duration: 'Écris ton résultat avec ses unités.',
  expression: 'Cherche sur ton brouillon, puis écris ton expression.',
  equation: 'Écris l’équation entière, avec le signe =.',
  point: 'Écris les coordonnées entre parenthèses, séparées par des points-virgules.',
  list: 'Écris les valeurs dans l’ordre, séparées par des points-virgules.',
  solutions: 'S’il y a plusieurs valeurs, sépare-les par des points-virgules.',
  intervals: 'Écris l’ensemble demandé. Attention au sens des crochets.',
  inequality: 'Réponds par une inégalité.',
};
const ROUNDINGS = {
  '-2': 'à la centaine',
  '-1': 'à la dizaine',
  0: 'à l’unité',
  1: 'au dixième',
  2: 'au centième',
  3: 'au millième',
};

/** What the robot says before a part is answered. `kind` is that of its field, if it has one. */
export function howToAnswer({ mode, signs, expected }, kind) {
  // The keypad does not tell an interval from an empty set, and neither may he.
  const way = kind === 'solutions' && signs.includes('[') ? 'intervals' : (kind ?? mode ?? 'criteria');
  const rounding = ROUNDINGS[expected?.round];
  const hasNone = way === 'solutions' && signs.includes('∅');
  return [
    HOW_TO_ANSWER[way],
    hasNone && 'S’il n’y en a aucune, touche le rond barré.',
    rounding && `Arrondis ${rounding}.`,
  ]
    .filter(Boolean)
    .join(' ');
}
