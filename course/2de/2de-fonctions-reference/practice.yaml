calculator: false
questions:
  - id: reconnaitre-courbe
    section: racine
    prompt: |
      Quelle courbe représente la fonction racine carrée ?
    figure: p-courbes
    right: La courbe 2
    wrong:
      - choice: La courbe 1
        mistake: |
          Tu as choisi la courbe de la valeur absolue, faite de deux demi-droites.
      - choice: La courbe 3
        mistake: |
          Tu as choisi la courbe du cube. Celle de la racine carrée n'a aucun point d'abscisse négative.
      - choice: La courbe 4
        mistake: |
          Tu as confondu carré et racine carrée : cette courbe est la parabole.
    explanation: |
      La fonction racine carrée n'est définie que pour $x \ge 0$. Sa courbe part de l'origine et monte de moins en moins vite : c'est la courbe 2.
    unchecked: read on the figure
  - id: antecedent-inverse
    section: resoudre-inverse
    prompt: |
      Quel est l'antécédent de $-\frac{2}{7}$ par la fonction inverse ?
    right: $-\frac{7}{2}$
    wrong:
      - choice: $\frac{2}{7}$
        mistake: |
          Tu as pris l'opposé au lieu de l'inverse.
      - choice: $\frac{7}{2}$
        mistake: |
          Un nombre et son inverse ont le même signe.
      - choice: $-\frac{2}{7}$
        mistake: |
          C'est la valeur de $\frac{1}{x}$. Il reste à trouver $x$.
    explanation: |
      On résout $\frac{1}{x} = -\frac{2}{7}$. Le nombre $x$ est l'inverse de $-\frac{2}{7}$, c'est-à-dire $-\frac{7}{2}$.
    check:
      solve: \frac{1}{x} = -\frac{2}{7}
  - id: equation-racine
    section: racine
    prompt: |
      Quel est l'ensemble des solutions de $\sqrt{x} = 16$ ?
    right: $\{256\}$
    wrong:
      - choice: $\{4\}$
        mistake: |
          Tu as calculé $\sqrt{16}$. On cherche le nombre dont la racine carrée vaut 16.
      - choice: $\{32\}$
        mistake: |
          Tu as doublé 16 au lieu de l'élever au carré.
      - choice: $\{-256 ; 256\}$
        mistake: |
          Tu as ajouté une solution opposée, comme pour un carré. Or $-256$ n'a pas de racine carrée.
    explanation: |
      Comme 16 est positif, l'équation équivaut à $x = 16^2$, soit $x = 256$.
    check:
      solve: \sqrt{x} = 16
  - id: equation-cube
    section: cube
    prompt: |
      Quel est l'ensemble des solutions de $x^3 = -27$ ?
    right: $\{-3\}$
    wrong:
      - choice: $\varnothing$
        mistake: |
          Tu as raisonné comme pour un carré. Un cube, lui, peut être négatif.
      - choice: $\{-3 ; 3\}$
        mistake: |
          Tu as gardé deux solutions, comme pour un carré. Le cube de 3 est 27 : deux nombres opposés non nuls n'ont pas le même cube.
      - choice: $\{-9\}$
        mistake: |
          Tu as divisé par 3. Or $x^3$ signifie $x \times x \times x$.
    explanation: |
      On a $(-3)^3 = -27$. La fonction cube est strictement croissante sur $\R$, donc il n'y a pas d'autre solution.
    check:
      solve: x^3 = -27
  - id: plus-grand-carre
    section: carre
    prompt: |
      Sans les calculer, trouve le plus grand de ces quatre nombres.
    right: $(-4,3)^2$
    wrong:
      - choice: $(-4,1)^2$
        mistake: |
          Il est vrai que $-4,1 > -4,3$, mais le carré inverse l'ordre des négatifs.
      - choice: $4,2^2$
        mistake: |
          Tu as comparé les nombres sans tenir compte du carré. Compare leurs distances à zéro.
      - choice: $(-0,9)^2$
        mistake: |
          Parmi les négatifs, $-0,9$ est le plus grand : son carré est donc le plus petit.
    explanation: |
      Deux opposés ont le même carré : on compare donc les carrés de 4,3 ; 4,1 ; 4,2 et 0,9. La fonction carré est strictement croissante sur $[0 ; +\infty[$, donc le plus grand est $(-4,3)^2$.
    check:
      pick: largest
  - id: inequation-carre
    section: resoudre-carre
    prompt: |
      Quel est l'ensemble des solutions de $x^2 \le 36$ ?
    right: $[-6 ; 6]$
    wrong:
      - choice: $]-\infty ; 6]$
        mistake: |
          Tu as pris la racine sans penser aux négatifs : $-7$ est inférieur à 6, mais son carré dépasse 36.
      - choice: $[0 ; 6]$
        mistake: |
          Tu as oublié la moitié gauche de la parabole : $-5$ est aussi solution.
      - choice: $[-18 ; 18]$
        mistake: |
          Tu as divisé 36 par 2 au lieu de prendre sa racine carrée.
    explanation: |
      La parabole coupe la droite d'ordonnée 36 aux abscisses $-6$ et 6. Elle est en dessous entre ces deux valeurs, incluses car l'inégalité est large.
    check:
      solve: x^2 \le 36
  - id: inequation-absolue
    section: valeur-absolue
    prompt: |
      En t'aidant de la courbe de la fonction valeur absolue, résous $|x| > 3$.
    figure: p-absolue
    right: $]-\infty ; -3[ \cup ]3 ; +\infty[$
    wrong:
      - choice: $]3 ; +\infty[$
        mistake: |
          Tu as oublié les négatifs. La demi-droite de gauche dépasse aussi l'ordonnée 3 : par exemple, $|-4| = 4$.
      - choice: $]-3 ; 3[$
        mistake: |
          Tu as résolu $|x| < 3$.
      - choice: $]-\infty ; -3] \cup [3 ; +\infty[$
        mistake: |
          Tu as inclus $-3$ et 3, dont la valeur absolue est égale à 3. L'inégalité stricte les exclut.
    explanation: |
      On cherche les réels dont la distance à zéro dépasse strictement 3 : ceux qui vérifient $x < -3$ ou $x > 3$.
    check:
      solve: '|x| > 3'
  - id: comparer-inverses
    section: comparer
    prompt: |
      Laquelle de ces inégalités est vraie ?
    right: $\frac{1}{-8} > \frac{1}{-5}$
    wrong:
      - choice: $\frac{1}{8} > \frac{1}{5}$
        mistake: |
          La fonction inverse est décroissante sur $]0 ; +\infty[$ : elle ne conserve pas l'ordre.
      - choice: $\frac{1}{-5} > \frac{1}{8}$
        mistake: |
          Tu as inversé l'ordre en traversant zéro. Un négatif reste inférieur à un positif.
      - choice: $\frac{1}{-2} > \frac{1}{-3}$
        mistake: |
          Chez les négatifs aussi, la fonction inverse change l'ordre.
    explanation: |
      On a $-8 < -5$, et la fonction inverse est strictement décroissante sur $]-\infty ; 0[$. Donc $\frac{1}{-8} > \frac{1}{-5}$.
    check:
      statement: true
  - id: inferieur-carre
    section: positions
    prompt: |
      Lequel de ces nombres est strictement supérieur à son carré ?
    right: $\frac{6}{7}$
    wrong:
      - choice: $\frac{7}{6}$
        mistake: |
          Cette fraction dépasse 1 : son carré est plus grand qu'elle.
      - choice: $-\frac{1}{2}$
        mistake: |
          Tu as retenu « inférieur à 1 » sans regarder le signe. Le carré de ce nombre est positif, donc plus grand que lui.
      - choice: $1$
        mistake: |
          Tu as accepté l'égalité : le nombre 1 est égal à son carré.
    explanation: |
      On a $x^2 < x$ exactement lorsque $0 < x < 1$. C'est le cas de $\frac{6}{7}$.
    check:
      test: X > X^2
  - id: image-intervalle
    section: encadrer
    prompt: |
      Le réel $x$ parcourt l'intervalle $[-2 ; 5]$. Quel intervalle $x^2$ parcourt-il ?
    right: $[0 ; 25]$
    wrong:
      - choice: $[4 ; 25]$
        mistake: |
          Tu as élevé les bornes au carré, mais la fonction n'est pas monotone sur $[-2 ; 5]$.
      - choice: $[-4 ; 25]$
        mistake: |
          Tu as pris $-4$ pour le carré de $-2$. Un carré n'est jamais strictement négatif.
      - choice: $[0 ; 4]$
        mistake: |
          Tu n'as traité que les valeurs de $x$ entre $-2$ et 0.
    explanation: |
      Sur $[-2 ; 0]$, le carré décroît de 4 à 0. Sur $[0 ; 5]$, il croît de 0 à 25. Il parcourt donc $[0 ; 25]$.
    check:
      test: X_1 = \min((-2)^2 ; 0^2 ; 5^2) \land X_2 = \max((-2)^2 ; 0^2 ; 5^2)
