calculator: false
questions:
  - id: absolue-isolee
    section: valeur-absolue
    points: 1.5
    prompt: |
      Quel est l'ensemble des solutions de l'équation $7 - 2|x| = -3$ ?
    right: $\{-5 ; 5\}$
    wrong:
      - choice: $\varnothing$
        mistake: |
          Tu as conclu en voyant $-3$ au second membre. Isole d'abord la valeur absolue.
      - choice: $\{5\}$
        mistake: |
          Tu as oublié la solution négative. Deux réels sont à la distance 5 de zéro.
      - choice: $\{-2 ; 2\}$
        mistake: |
          Tu as obtenu $2|x| = 4$, alors que $7 + 3 = 10$.
    explanation: |
      L'équation équivaut à $-2|x| = -10$, soit $|x| = 5$. Ses solutions sont $-5$ et 5.
    check:
      solve: 7 - 2|x| = -3
  - id: trois-courbes
    section: positions
    points: 1.5
    prompt: |
      On a tracé sur $[0 ; 1]$ les courbes des fonctions carré, cube et racine carrée. Quelles fonctions sont représentées par $C_1$, $C_2$ et $C_3$, dans cet ordre ?
    figure: t-trois-courbes
    right: Racine carrée, carré, cube
    wrong:
      - choice: Cube, carré, racine carrée
        mistake: |
          C'est l'ordre des courbes, de haut en bas, pour $x > 1$. Entre 0 et 1, il est inversé.
      - choice: Racine carrée, cube, carré
        mistake: |
          Tu as échangé le carré et le cube. Multiplier $x^2$ par un nombre compris entre 0 et 1 le diminue : le cube est en dessous.
      - choice: Carré, racine carrée, cube
        mistake: |
          Tu as placé le carré au-dessus de la racine. Entre 0 et 1, le carré diminue un nombre, alors que la racine carrée l'augmente.
    explanation: |
      Pour $0 < x < 1$, on a $x^3 < x^2 < \sqrt{x}$. Par exemple, pour $x = 0,25$, la racine carrée vaut 0,5, le carré 0,0625 et le cube 0,015625.
  - id: cube-inequation
    section: cube
    points: 1.5
    prompt: |
      Quel est l'ensemble des solutions de $1 - 2x^3 < 129$ ?
    right: $]-4 ; +\infty[$
    wrong:
      - choice: $]-\infty ; -4[$
        mistake: |
          Tu n'as pas changé le sens en divisant par $-2$. Il le faut, puis le cube conserve l'ordre.
      - choice: $]-4 ; 4[$
        mistake: |
          Tu as raisonné comme avec un carré. La fonction cube est croissante sur tout $\R$.
      - choice: $]4 ; +\infty[$
        mistake: |
          Tu as perdu le signe moins. Le nombre dont le cube vaut $-64$ est négatif.
    explanation: |
      L'inéquation équivaut à $-2x^3 < 128$, soit $x^3 > -64$. Or $-64 = (-4)^3$ et la fonction cube est strictement croissante, donc $x > -4$.
    check:
      solve: 1 - 2x^3 < 129
  - id: racine-inequation
    section: racine
    points: 2
    prompt: |
      Quel est l'ensemble des solutions de $13 - 3\sqrt{x} > 1$ ?
    right: $[0 ; 16[$
    wrong:
      - choice: $]-\infty ; 16[$
        mistake: |
          Tu as gardé les négatifs. La racine carrée n'existe que pour $x \ge 0$.
      - choice: $]16 ; +\infty[$
        mistake: |
          Tu as divisé par $-3$ sans retourner l'inégalité.
      - choice: $[0 ; 2[$
        mistake: |
          Tu as pris la racine de 4. De $\sqrt{x} < 4$, on passe à $x$ en élevant au carré.
    explanation: |
      Pour $x \ge 0$, l'inéquation équivaut à $-3\sqrt{x} > -12$, soit $\sqrt{x} < 4$. Donc $0 \le x < 16$.
    check:
      solve: 13 - 3\sqrt{x} > 1
  - id: inverse-inequation
    section: resoudre-inverse
    points: 2.5
    prompt: |
      En t'aidant de l'hyperbole, résous $\frac{1}{x} \ge -\frac{1}{3}$.
    figure: t-hyperbole
    right: $]-\infty ; -3] \cup ]0 ; +\infty[$
    wrong:
      - choice: $]-\infty ; -3]$
        mistake: |
          Tu as traité la fonction comme décroissante à travers zéro. Or tous les réels strictement positifs conviennent.
      - choice: $[-3 ; 0[$
        mistake: |
          Sur cet intervalle, l'hyperbole est sous la droite : tu as résolu l'inéquation de sens contraire.
      - choice: $]-\infty ; -3] \cup [0 ; +\infty[$
        mistake: |
          Le nombre 0 n'a pas d'inverse : il doit être exclu.
    explanation: |
      Si $x > 0$, son inverse est positif, donc il convient. Sur $]-\infty ; 0[$, la fonction inverse est strictement décroissante et vaut $-\frac{1}{3}$ en $-3$ : il faut $x \le -3$.
    check:
      solve: \frac{1}{x} \ge -\frac{1}{3}
  - id: ordre-negatifs
    section: comparer
    points: 2
    prompt: |
      Deux réels vérifient $a < b < -1$. Quelle inégalité est alors toujours vraie ?
    right: $\frac{1}{a^2} < \frac{1}{b^2}$
    wrong:
      - choice: $a^2 + 1 < b^2 + 1$
        mistake: |
          La fonction carré inverse l'ordre des négatifs, et ajouter 1 n'y change rien.
      - choice: $\frac{2}{a} < \frac{2}{b}$
        mistake: |
          La fonction inverse est décroissante sur $]-\infty ; 0[$, et multiplier par 2 conserve l'ordre obtenu.
      - choice: $-a^3 < -b^3$
        mistake: |
          Tu as négligé les signes moins. Le cube conserve l'ordre, mais le passage à l'opposé le renverse.
    explanation: |
      La fonction carré est strictement décroissante sur les négatifs, donc $a^2 > b^2 > 0$. La fonction inverse est strictement décroissante sur $]0 ; +\infty[$, donc $\frac{1}{a^2} < \frac{1}{b^2}$.
    check:
      statement: true
      let: ['a = -3', 'b = -2']
  - id: trajet
    section: inverse
    points: 2
    prompt: |
      Un car parcourt 120 km à une vitesse moyenne comprise entre 75 km/h et 90 km/h. Quel est l'écart entre la plus longue et la plus courte durée possible du trajet ?
    right: 16 min
    wrong:
      - choice: 8 h
        mistake: |
          Tu as divisé 120 par l'écart des vitesses. La différence de deux inverses n'est pas l'inverse de la différence.
      - choice: 1 h 36 min
        mistake: |
          C'est la durée la plus longue. Il reste à lui retirer la plus courte.
      - choice: 7,5 min
        mistake: |
          Tu as calculé les durées en divisant la vitesse par la distance, au lieu de la distance par la vitesse.
    explanation: |
      La durée, en heures, est $120 \times \frac{1}{v}$ : elle décroît quand $v$ augmente. Elle va de $\frac{120}{90}$ h, soit 80 min, à $\frac{120}{75}$ h, soit 96 min. L'écart est de 16 min.
    check:
      value: 120/75 - 120/90
      unit: h
  - id: arche
    section: freinage
    points: 2
    prompt: |
      La voûte d'un tunnel a pour équation $y = 8 - 0,5x^2$, en mètres, le sol étant l'axe des abscisses. Sur quelle largeur la hauteur sous la voûte est-elle d'au moins 3,5 m ?
    figure: t-tunnel
    right: 6 m
    wrong:
      - choice: 3 m
        mistake: |
          Tu n'as gardé que les solutions positives, c'est-à-dire la moitié droite du tunnel.
      - choice: 18 m
        mistake: |
          De $x^2 \le 9$, tu as déduit $-9 \le x \le 9$, sans prendre la racine carrée.
      - choice: 8 m
        mistake: |
          C'est la largeur au sol, là où la hauteur est positive.
    explanation: |
      L'inéquation $8 - 0,5x^2 \ge 3,5$ équivaut à $x^2 \le 9$, soit $-3 \le x \le 3$. Cet intervalle a une longueur de 6 m.
    check: 2\sqrt{(8 - 3,5)/0,5}
  - id: double-inegalite
    section: resoudre-carre
    points: 2.5
    prompt: |
      Quel est l'ensemble des réels $x$ tels que $4 < x^2 \le 49$ ?
    right: $[-7 ; -2[ \cup ]2 ; 7]$
    wrong:
      - choice: $]2 ; 7]$
        mistake: |
          Il manque les solutions négatives, comme $-3$.
      - choice: $]-7 ; -2] \cup ]2 ; 7]$
        mistake: |
          À gauche, les crochets sont inversés : le carré de $-7$ convient, pas celui de $-2$.
      - choice: $[-7 ; 7]$
        mistake: |
          Tu as seulement résolu $x^2 \le 49$. Le nombre 0, par exemple, ne vérifie pas $x^2 > 4$.
    explanation: |
      La condition $x^2 \le 49$ donne $-7 \le x \le 7$. La condition $x^2 > 4$ donne $x < -2$ ou $x > 2$. On garde les réels qui vérifient les deux.
    check:
      solve: \frac{49 - x^2}{x^2 - 4} \ge 0
  - id: encadrement-compose
    section: encadrer
    points: 2.5
    prompt: |
      Le réel $x$ parcourt $[-2 ; 1]$. Quel intervalle le nombre $\frac{12}{x^2 + 2}$ parcourt-il ?
    right: $[2 ; 6]$
    wrong:
      - choice: $[2 ; 4]$
        mistake: |
          Tu as seulement calculé les images des bornes. Or $x^2$ passe par son minimum en 0.
      - choice: $[4 ; 6]$
        mistake: |
          Tu as pris 1 pour plus grande valeur de $x^2$, mais $(-2)^2 = 4$.
      - choice: $\left[\frac{1}{6} ; \frac{1}{2}\right]$
        mistake: |
          Tu as encadré $\frac{1}{x^2 + 2}$. Il reste à multiplier par 12.
    explanation: |
      On a $0 \le x^2 \le 4$, donc $2 \le x^2 + 2 \le 6$. La fonction inverse est décroissante sur $]0 ; +\infty[$, donc le quotient est compris entre $\frac{12}{6} = 2$ et $\frac{12}{2} = 6$.
    check:
      let: ['f(x) = \frac{12}{x^2 + 2}']
      test: X_1 = \min(f(-2) ; f(0) ; f(1)) \land X_2 = \max(f(-2) ; f(0) ; f(1))
