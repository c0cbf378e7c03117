/** What pupils call each tool, or ask of it, besides its name. */
export const TOOL_KEYWORDS = {
  'gcd-lcm': 'PGCD, PPCM, plus grand commun diviseur, plus petit commun multiple, algorithme d’Euclide',
  'prime-factors': 'décomposer, décomposition en produit de facteurs premiers, nombre premier, diviseurs',
  fractions:
    'simplifier, irréductible, additionner, soustraire, multiplier, diviser, même dénominateur, numérateur, priorités',
  percentages: 'pourcentage, pour cent, réduction, soldes, remise, augmentation, hausse, baisse, taux d’évolution, TVA',
  'cross-multiplication': 'produit en croix, règle de trois, règle de 3, quatrième proportionnelle, proportionnalité',
  'mean-median': 'moyenne de notes, médiane, étendue, statistiques, série',
  pythagoras: 'théorème de Pythagore, hypoténuse, triangle rectangle, réciproque, longueur d’un côté',
  equations: 'équation du premier degré, résoudre, trouver x, inconnue',
  quadratic: 'équation du second degré, 2nd degré, résoudre, delta, discriminant, trinôme, polynôme, racines, parabole',
  units:
    'convertir, conversion, unités, longueur, masse, aire, volume, durée, mètres, km, cm, litres, grammes, heures, minutes',
};
