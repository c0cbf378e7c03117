- id: images
  stars: 1
  statement: |
    Calcule, quand elle existe, l'image de $-4$ puis celle de $\frac{1}{9}$ par chacune des fonctions carré, inverse, valeur absolue et racine carrée.
  hint: |
    Avant chaque calcul, vérifie que le nombre est dans l'ensemble de définition.
  parts:
    q1:
      section: carre
      ask: Par la fonction carré, les deux images dans l'ordre
      expected: 16 ; 1/81
      check: ((-4)^2 ; (\frac{1}{9})^2)
      nudge: Multiplie chaque nombre par lui-même.
      wrong:
        -16 ; 1/81: Le produit de deux négatifs est positif.
    q2:
      section: inverse
      ask: Par la fonction inverse, dans le même ordre
      expected: -1/4 ; 9
      check: (\frac{1}{-4} ; \frac{1}{\frac{1}{9}})
      nudge: Par quoi faut-il multiplier chaque nombre pour obtenir 1 ?
      wrong:
        4 ; -1/9: Ce sont les opposés, pas les inverses.
    q3:
      section: valeur-absolue
      ask: Par la valeur absolue, dans le même ordre
      expected: 4 ; 1/9
      check: (|-4| ; |\frac{1}{9}|)
      nudge: Donne la distance de chaque nombre à zéro.
      wrong:
        4 ; -1/9: La valeur absolue ne change pas un nombre positif.
    q4:
      section: racine
      ask: L'image de $-4$ par la racine carrée
      right: Elle n'existe pas
      wrong:
        Elle vaut $-2$: Le carré de $-2$ est-il $-4$ ?
        Elle vaut 2: C'est la racine carrée de 4.
      nudge: Cherche un réel dont le carré vaut $-4$.
    q5:
      ask: L'image de $\frac{1}{9}$ par la racine carrée
      expected: 1/3
      check: \sqrt{\frac{1}{9}}
      nudge: Prends la racine du numérateur, puis celle du dénominateur.
      wrong:
        1/81: Tu as élevé au carré.
  solution: |
    - Carré : $(-4)^2 = 16$ et $\left(\frac{1}{9}\right)^2 = \frac{1}{81}$.
    - Inverse : celui de $-4$ est $-\frac{1}{4}$, et celui de $\frac{1}{9}$ est 9.
    - Valeur absolue : $|-4| = 4$ et $\left|\frac{1}{9}\right| = \frac{1}{9}$.
    - Racine carrée : $-4$ est strictement négatif, donc il n'a pas d'image. Enfin, $\sqrt{\frac{1}{9}} = \frac{1}{3}$.
- id: equations
  stars: 1
  statement: |
    Résous chaque équation.
    a. $x^2 = 11$
    b. $\frac{1}{x} = -5$
    c. $\sqrt{x} = 6$
    d. $x^3 = -125$
    e. $|x| = -2$
  hint: |
    Imagine la courbe et une droite horizontale pour savoir combien de solutions chercher.
  parts:
    a:
      section: resoudre-carre
      expected: '{-√11 ; √11}'
      check:
        solve: x^2 = 11
      nudge: Combien de fois la droite d'ordonnée 11 coupe-t-elle la parabole ?
      wrong:
        '{5,5}': Tu as résolu $2x = 11$.
    b:
      section: resoudre-inverse
      expected: '{-1/5}'
      check:
        solve: \frac{1}{x} = -5
      nudge: Prends l'inverse de chaque membre.
      wrong:
        '{5}': Tu as pris l'opposé au lieu de l'inverse.
    c:
      section: racine
      expected: '{36}'
      check:
        solve: \sqrt{x} = 6
      nudge: Quelle opération défait une racine carrée ?
      wrong:
        '{√6}': C'est la racine de $x$ qui vaut 6, pas son carré.
        '{12}': Tu as doublé au lieu d'élever au carré.
    d:
      section: cube
      expected: '{-5}'
      check:
        solve: x^3 = -125
      nudge: Un cube a le signe du nombre de départ. Essaie de petits entiers.
      wrong:
        ∅: Contrairement à un carré, un cube peut être négatif.
    e:
      section: valeur-absolue
      expected: ∅
      check:
        solve: '|x| = -2'
      nudge: La courbe en V descend-elle jusqu'à l'ordonnée $-2$ ?
      wrong:
        '{-2 ; 2}': Tu as résolu $|x| = 2$.
  solution: |
    a. Comme $11 > 0$, il y a deux solutions : $-\sqrt{11}$ et $\sqrt{11}$.
    b. $x$ est l'inverse de $-5$, soit $-\frac{1}{5}$.
    c. Comme 6 est positif, $x = 6^2 = 36$.
    d. $(-5)^3 = -125$, et cette équation n'a qu'une solution : $-5$.
    e. Une valeur absolue est positive : il n'y a aucune solution.
- id: sans-calcul
  stars: 1
  statement: |
    Compare sans les calculer, en justifiant :
    a. $(-2,7)^2$ et $(-2,65)^2$ ;
    b. $\frac{1}{0,98}$ et $\frac{1}{0,89}$ ;
    c. $(-1,1)^3$ et $(-1,2)^3$.
  hint: |
    Range les deux nombres de départ, puis cite le sens de variation sur un intervalle qui les contient.
  parts:
    a:
      section: comparer
      right: 'Le premier est plus grand : le carré décroît sur les négatifs'
      wrong:
        'Le premier est plus petit : le carré croît sur les négatifs': Regarde la moitié gauche de la parabole.
        'Le premier est plus petit : le carré décroît sur les négatifs': Le sens est juste, mais $-2,7 < -2,65$.
        'Le premier est plus grand : le carré croît sur les négatifs': "L'ordre est juste, pas la raison : $-2,7$ est le plus petit des deux."
      nudge: Place $-2,7$ et $-2,65$ sous la parabole.
    b:
      right: "Le premier est plus petit : l'inverse décroît sur $]0 ; +\\infty[$"
      wrong:
        "Le premier est plus grand : l'inverse croît sur $]0 ; +\\infty[$": Plus on divise par un grand nombre, plus le quotient est petit.
        "Le premier est plus grand : l'inverse décroît sur $]0 ; +\\infty[$": Une fonction décroissante renverse l'ordre.
        "Le premier est plus petit : l'inverse croît sur $]0 ; +\\infty[$": "L'ordre est juste, pas la raison : l'hyperbole monte-t-elle ?"
      nudge: Compare les dénominateurs, puis pense à la branche droite de l'hyperbole.
    c:
      right: 'Le premier est plus grand : le cube croît sur les négatifs'
      wrong:
        'Le premier est plus petit : le cube décroît sur les négatifs': Tu as raisonné comme pour le carré.
        'Le premier est plus petit : le cube croît sur les négatifs': Le sens est juste, mais $-1,1 > -1,2$.
        'Le premier est plus grand : le cube décroît sur les négatifs': "L'ordre est juste, pas la raison : revois la courbe du cube."
      nudge: La fonction cube change-t-elle de sens en zéro ?
  solution: |
    a. $-2,7 < -2,65$ et la fonction carré est strictement décroissante sur $]-\infty ; 0]$, donc $(-2,7)^2 > (-2,65)^2$.
    b. $0,98 > 0,89$ et la fonction inverse est strictement décroissante sur $]0 ; +\infty[$, donc $\frac{1}{0,98} < \frac{1}{0,89}$.
    c. $-1,1 > -1,2$ et la fonction cube est strictement croissante sur $\R$, donc $(-1,1)^3 > (-1,2)^3$.
- id: inequations
  stars: 2
  statement: |
    Résous chaque inéquation, en t'aidant d'un croquis.
    a. $2x^2 - 3 > 7$
    b. $5 - \sqrt{x} \ge 2$
    c. $\frac{1}{x} \le -\frac{1}{2}$
  hint: |
    Isole d'abord la fonction de référence, en surveillant le sens de l'inégalité.
  parts:
    a:
      section: resoudre-carre
      expected: ']-∞ ; -√5[ ∪ ]√5 ; +∞['
      check:
        solve: 2x^2 - 3 > 7
      nudge: Isole $x^2$, puis cherche où la parabole dépasse la droite horizontale.
      wrong:
        ']√5 ; +∞[': Tu as oublié la moitié gauche de la parabole.
    b:
      section: racine
      expected: '[0 ; 9]'
      check:
        solve: 5 - \sqrt{x} \ge 2
      nudge: Isole $\sqrt{x}$, sans oublier pour quels réels elle existe.
      wrong:
        ']-∞ ; 9]': Un réel strictement négatif n'a pas de racine carrée.
        '[9 ; +∞[': Multiplier par $-1$ change le sens de l'inégalité.
    c:
      section: resoudre-inverse
      expected: '[-2 ; 0['
      check:
        solve: \frac{1}{x} \le -\frac{1}{2}
      nudge: Dessine l'hyperbole et la droite. Quel morceau de courbe passe dessous ?
      wrong:
        ']-∞ ; -2]': Tu as gardé le sens en passant aux inverses.
        '[-2 ; +∞[': L'inverse d'un réel strictement positif est positif.
  solution: |
    a. L'inéquation équivaut à $x^2 > 5$. On garde les deux parties extérieures de la parabole : $S = ]-\infty ; -\sqrt{5}[ \cup ]\sqrt{5} ; +\infty[$.
    b. Pour $x \ge 0$, elle équivaut à $\sqrt{x} \le 3$, donc $S = [0 ; 9]$.
    c. Aucun réel positif ne convient. La branche de gauche coupe la droite d'ordonnée $-\frac{1}{2}$ à l'abscisse $-2$, puis passe en dessous : $S = [-2 ; 0[$.
    ![](e-inverse)
- id: encadrements
  stars: 2
  statement: |
    Donne le meilleur encadrement possible :
    a. de $x^2$, lorsque $-6 \le x \le -1$ ;
    b. de $|x|$, lorsque $-2 \le x \le 7$ ;
    c. de $\frac{1}{x}$, lorsque $0,1 \le x \le 4$.
  hint: |
    La fonction est-elle monotone sur l'intervalle donné ? Sinon, coupe-le en deux.
  parts:
    a:
      section: encadrer
      ask: Les deux bornes, la plus petite d'abord
      expected: 1 ; 36
      check: ((-1)^2 ; (-6)^2)
      nudge: Sur les négatifs, dans quel sens varie la fonction carré ?
      wrong:
        -36 ; -1: Un carré n'est jamais négatif.
    b:
      ask: Les deux bornes, la plus petite d'abord
      expected: 0 ; 7
      check:
        python: v = [abs(x) for x in range(-2, 8)]; print([min(v), max(v)])
      nudge: L'intervalle contient la pointe du V. Quelle est son ordonnée ?
      wrong:
        2 ; 7: Tu as pris les images des bornes, mais la fonction n'est pas monotone ici.
    c:
      ask: Les deux bornes, la plus petite d'abord
      expected: 0,25 ; 10
      check: (\frac{1}{4} ; \frac{1}{0,1})
      nudge: Calcule l'inverse de chaque borne, puis range les résultats.
      wrong:
        -4 ; -0,1: Tu as encadré l'opposé de $x$.
  solution: |
    a. La fonction carré est décroissante sur $[-6 ; -1]$, donc $1 \le x^2 \le 36$.
    b. Sur $[-2 ; 0]$, $|x|$ décroît de 2 à 0. Sur $[0 ; 7]$, elle croît de 0 à 7. Donc $0 \le |x| \le 7$.
    c. La fonction inverse est décroissante sur $[0,1 ; 4]$, donc $\frac{1}{4} \le \frac{1}{x} \le \frac{1}{0,1}$, soit $0,25 \le \frac{1}{x} \le 10$.
- id: horizon
  stars: 2
  statement: |
    Depuis une hauteur de $h$ mètres au-dessus de la mer, on voit l'horizon à une distance, en km, modélisée par $d = 3,6\sqrt{h}$.
    a. Jusqu'où voit-on depuis un phare de 25 m ?
    b. À quelle hauteur faut-il être pour voir à au moins 36 km ?
  hint: |
    Pour la seconde question, écris une inéquation et isole $\sqrt{h}$.
  parts:
    a:
      section: racine
      expected: '18'
      unit: km
      check: 3,6\sqrt{25}
      nudge: Calcule la racine carrée de la hauteur avant de multiplier.
      wrong:
        '90': Tu as oublié la racine carrée.
    b:
      ask: La hauteur minimale
      expected: '100'
      unit: m
      check:
        solve: 3,6\sqrt{h} = 36
      nudge: Divise les deux membres par 3,6, puis débarrasse-toi de la racine.
      wrong:
        '10': C'est la valeur de $\sqrt{h}$.
        '50': La distance n'est pas proportionnelle à la hauteur.
  solution: |
    a. $d = 3,6 \times \sqrt{25} = 18$ : on voit jusqu'à 18 km.
    b. $3,6\sqrt{h} \ge 36$ équivaut à $\sqrt{h} \ge 10$. Ces deux nombres sont positifs et la fonction carré est strictement croissante sur $[0 ; +\infty[$, donc cela équivaut à $h \ge 100$.
    Il faut être à au moins 100 m : pour voir deux fois plus loin, il faut monter quatre fois plus haut.
- id: enchainer
  stars: 3
  statement: |
    Soit $f$ définie sur $\R$ par $f(x) = \frac{10}{x^2 + 1}$.
    a. Démontre que $f$ est strictement croissante sur $]-\infty ; 0]$.
    b. Démontre que $f$ admet un maximum sur $\R$.
    c. Résous $f(x) \ge 2$.
  hint: |
    Pars de $a < b \le 0$ et construis $f(a)$ et $f(b)$ une opération à la fois.
  let:
    - f(x) = \frac{10}{x^2 + 1}
  parts:
    a:
      section: comparer
      criteria:
        - De $a < b \le 0$, on déduit $a^2 + 1 > b^2 + 1 > 0$, car le carré décroît sur les négatifs.
        - "La fonction inverse décroît sur $]0 ; +\\infty[$ : l'ordre change de nouveau."
        - On multiplie par 10 et on conclut que $f(a) < f(b)$.
      nudge: À chaque opération, note si l'ordre est gardé ou renversé, et pourquoi.
    b1:
      section: encadrer
      ask: La valeur du maximum
      expected: '10'
      check: \max(f(-1) ; f(0) ; f(1))
      nudge: Le quotient est le plus grand quand son dénominateur est le plus petit.
      wrong:
        '0': C'est le nombre où le maximum est atteint.
    b2:
      ask: La démonstration
      criteria:
        - Pour tout réel $x$, $x^2 + 1 \ge 1$, donc $f(x) \le 10$.
        - 'On vérifie que cette valeur est atteinte : $f(0) = 10$.'
      nudge: Pars de $x^2 \ge 0$ et reconstruis $f(x)$.
    c:
      section: resoudre-carre
      expected: '[-2 ; 2]'
      check:
        solve: f(x) \ge 2
      nudge: 'Le dénominateur est strictement positif : tu peux multiplier par lui.'
      wrong:
        ']-∞ ; 2]': 'Teste $-3$ : son carré est trop grand.'
        '[-4 ; 4]': Tu as oublié la racine carrée après $x^2 \le 4$.
  solution: |
    a. Soit $a < b \le 0$. La fonction carré est strictement décroissante sur $]-\infty ; 0]$, donc $a^2 > b^2$, puis $a^2 + 1 > b^2 + 1 > 0$.
    La fonction inverse est strictement décroissante sur $]0 ; +\infty[$, donc :
    $$\frac{1}{a^2 + 1} < \frac{1}{b^2 + 1}$$
    En multipliant par 10, $f(a) < f(b)$ : l'ordre est conservé.
    b. Pour tout réel $x$, $x^2 + 1 \ge 1$, donc $f(x) \le 10$. Comme $f(0) = 10$, le maximum est 10.
    c. On peut multiplier par $x^2 + 1$, qui est strictement positif : $10 \ge 2(x^2 + 1)$, soit $x^2 \le 4$. Donc $S = [-2 ; 2]$.
- id: ranger-cinq
  stars: 3
  statement: |
    Soit $x$ un réel tel que $0 < x < 1$.
    a. Range dans l'ordre croissant $x$, $x^2$, $\sqrt{x}$ et $\frac{1}{x}$, en justifiant.
    b. Déduis-en lequel est le plus grand : $\pi - 3$ ou $\sqrt{\pi - 3}$.
  hint: |
    Applique la fonction racine carrée à une inégalité du cours. Compare aussi les nombres à 1.
  parts:
    a1:
      section: positions
      ask: Du plus petit au plus grand
      order:
        - $x^2$
        - $x$
        - $\sqrt{x}$
        - $\frac{1}{x}$
      nudge: Fais-toi une idée avec $x = 0,25$.
    a2:
      ask: La justification
      criteria:
        - Comme $0 < x < 1$, on a $x^2 < x < 1$.
        - La racine carrée est strictement croissante, d'où $x < \sqrt{x} < 1$.
        - L'inverse décroît sur $]0 ; +\infty[$, d'où $\frac{1}{x} > 1$.
      nudge: Multiplie $x < 1$ par $x$, puis prends les racines carrées.
    b:
      right: $\sqrt{\pi - 3}$
      wrong:
        $\pi - 3$: La racine carrée ne diminue que les nombres supérieurs à 1.
      nudge: Entre quels entiers se trouve $\pi - 3$ ?
  solution: |
    a. Comme $0 < x < 1$, on a $0 < x^2 < x < 1$.
    La fonction racine carrée est strictement croissante, donc $\sqrt{x^2} < \sqrt{x} < 1$. Or $\sqrt{x^2} = x$, car $x$ est positif. Ainsi $x < \sqrt{x} < 1$.
    La fonction inverse est strictement décroissante sur $]0 ; +\infty[$, donc $x < 1$ donne $\frac{1}{x} > 1$. Finalement :
    $$x^2 < x < \sqrt{x} < \frac{1}{x}$$
    b. Comme $3 < \pi < 4$, le nombre $\pi - 3$ est dans $]0 ; 1[$. Donc $\sqrt{\pi - 3} > \pi - 3$.
- id: hyperbole-droite
  stars: 3
  statement: |
    On a tracé l'hyperbole d'équation $y = \frac{1}{x}$ et la courbe de la fonction $x \mapsto x$.
    a. Conjecture les réels strictement supérieurs à leur inverse.
    b. Démontre ta conjecture à l'aide d'un tableau de signes.
  figure: e-hyperbole-droite
  hint: |
    Écris $x - \frac{1}{x}$ sous la forme d'un seul quotient, puis factorise son numérateur.
  parts:
    a:
      section: positions
      expected: ']-1 ; 0[ ∪ ]1 ; +∞['
      check:
        solve: x > \frac{1}{x}
      nudge: Cherche où la droite est au-dessus de l'hyperbole, branche par branche.
      wrong:
        ']1 ; +∞[': Regarde aussi la branche de gauche.
        ']-∞ ; -1[ ∪ ]1 ; +∞[': 'Teste $-2$ : est-il supérieur à son inverse ?'
    b:
      section: resoudre-inverse
      criteria:
        - Pour $x \ne 0$, on écrit $x - \frac{1}{x} = \frac{(x - 1)(x + 1)}{x}$.
        - Le tableau a une ligne par facteur, des zéros en $-1$ et 1, et une double barre en 0.
        - Les signes moins, plus, moins, plus confirment la conjecture.
      nudge: 'Étudie le signe de la différence : il te faut trois lignes avant celle du quotient.'
  solution: |
    a. La droite semble strictement au-dessus de l'hyperbole entre $-1$ et 0, puis après 1.
    b. Pour $x \ne 0$, on note $q(x)$ la différence $x - \frac{1}{x}$.
    $$q(x) = \frac{x^2 - 1}{x} = \frac{(x - 1)(x + 1)}{x}$$
    ![](e-signes)
    La différence est strictement positive sur $]-1 ; 0[ \cup ]1 ; +\infty[$, ce qui démontre la conjecture.
