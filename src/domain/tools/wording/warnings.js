/** The maths behind a refusal, in the robot's words. The short message under the field comes from the app's strings. */
export const WARNINGS = {
  zeroDenominator:
    "On ne peut pas diviser par 0 : partager en 0 part n'a pas de sens. Un dénominateur n'est donc jamais nul.",
  zeroDivisor:
    "Diviser, c'est multiplier par l'inverse. Or 0 n'a pas d'inverse : aucun nombre multiplié par 0 ne donne 1.",
  mixedNumber: "Un entier suivi d'une fraction se lit mal. Pour « un et demi », écris 3/2 ou 1,5.",
  notWhole: 'On ne parle de diviseurs et de multiples que pour des nombres **entiers**.',
  oneIsNotPrime:
    "Un nombre premier a exactement deux diviseurs. Le nombre 1 n'en a qu'un, et aucun nombre premier ne le divise.",
  zeroStart: "Un taux d'évolution se calcule en divisant par la valeur de départ, et on ne peut pas diviser par 0.",
  zeroA: 'Pour trouver $x$, on divise le produit $b \\times c$ par $a$, et on ne peut pas diviser par 0.',
  zeroB: 'Le nombre $b$ est un dénominateur, et on ne peut pas diviser par 0.',
  zeroC: 'Avec $c = 0$, le produit en croix donnerait $x = 0$. Or $x$ est un dénominateur : il ne peut pas être nul.',
  notALength: "La longueur d'un côté de triangle est un nombre strictement positif.",
  legTooLong:
    "L'hypoténuse est toujours le **plus long côté** d'un triangle rectangle. As-tu échangé les deux longueurs ?",
  noTriangle:
    "C'est l'**inégalité triangulaire** : même mis bout à bout, les deux petits côtés sont plus courts que le grand. Le triangle ne se ferme pas.",
  flatTriangle: 'Mis bout à bout, les deux petits côtés font exactement le grand : les trois points sont alignés.',
  zeroTerm:
    'Une fraction de numérateur nul vaut 0, quel que soit son dénominateur : elle ne permet pas de trouver $x$.',
  zeroWhole: 'Une proportion se calcule en divisant par le total, et on ne peut pas diviser par 0.',
  totalFall:
    'Après une baisse de 100 %, il reste 0, quelle que soit la valeur de départ : on ne peut plus la retrouver.',
  mixedUnits:
    'Pour calculer avec des mesures, écris-les d’abord dans la **même unité**. Le convertisseur peut t’aider.',
  maybeCounts:
    'Je vois un tableau. Une série avec ses effectifs n’a pas la même moyenne qu’une simple liste : dis-moi ce que c’est.',
  maybeMarks: 'Pour faire la moyenne de plusieurs notes, il faut qu’elles soient toutes sur le **même total**.',
  divisionByZero: 'Ce diviseur vaut 0. Or on ne peut pas diviser par 0 : ce calcul n’a pas de résultat.',
  ambiguous: 'Sur une seule ligne, on ne voit pas où s’arrête le dénominateur. Des **parenthèses** lèvent le doute.',
  secondDegree:
    'Une fois tout regroupé, il reste un terme au carré. C’est du **second degré** : un autre outil s’en charge.',
  firstDegree: 'Une fois tout regroupé, il ne reste aucun terme au carré : pas besoin de discriminant.',
  highDegree:
    'Au-delà du degré 2, je ne résous que les **produits nuls**. Essaie de factoriser, comme dans $x(x - 1)(x + 1) = 0$.',
  severalLetters:
    'Une seule équation ne suffit pas pour trouver deux inconnues. Vérifie que tu as écrit partout la même lettre.',
  letterInDenominator:
    'Cherche d’abord la **valeur interdite**, celle qui annule le dénominateur. Pour une équation, multiplie ensuite chaque membre par ce dénominateur.',
  notQuadratic:
    "Avec $a = 0$, il n'y a plus de terme en $x^2$. Il reste $bx + c = 0$, qui se résout sans discriminant.",
};
