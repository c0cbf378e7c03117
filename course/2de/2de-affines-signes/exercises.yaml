- id: lire
  stars: 1
  statement: |
    La droite représente une fonction affine $f$. Donne son expression, son sens de variation et son signe.
  figure: e-droite
  hint: |
    Observe où la droite coupe chacun des deux axes.
  parts:
    q1:
      section: affine
      ask: $f(x)$
      expected: -0,5x + 2
      check:
        test: X(0) = 2 \land X(4) = 0
      nudge: Lis $p$ sur l'axe des ordonnées, puis calcule le taux entre les deux points marqués.
      wrong:
        -2x + 2: Tu as divisé le déplacement horizontal par le déplacement vertical.
        0,5x + 2: Tu as compté la descente comme une montée.
    q2:
      section: variations
      ask: Son sens de variation
      right: Décroissante
      wrong:
        Croissante: Parcours la droite de gauche à droite.
        Constante: La droite d'une fonction constante est horizontale.
      nudge: Quel est le signe du coefficient de $x$ ?
    q3:
      section: signe
      ask: Son signe
      right: Positive avant 4, négative après
      wrong:
        Négative avant 4, positive après: C'est l'ordre des signes d'une droite qui monte.
        Positive avant 2, négative après: Le 2 se lit sur l'axe des ordonnées. Le signe change sur l'autre axe.
        Négative avant 2, positive après: 'Regarde $f(0)$ : est-il négatif ?'
      nudge: Repère la partie de la droite située au-dessus de l'axe des abscisses.
  solution: |
    On lit $f(0) = 2$ et $f(4) = 0$. Donc $p = 2$ et $m = \frac{0 - 2}{4 - 0} = -0,5$.
    Ainsi, $f(x) = -0,5x + 2$. Comme $m < 0$, $f$ est strictement décroissante.
    Elle est strictement positive pour $x < 4$, nulle en 4 et strictement négative pour $x > 4$.
- id: deux-signes
  stars: 1
  statement: |
    Étudie le signe de $5x + 15$, puis celui de $7 - 2x$.
  hint: |
    Cherche où l'expression s'annule, puis regarde le coefficient de $x$.
  parts:
    q1:
      section: dresser
      ask: La valeur qui annule $5x + 15$
      expected: '-3'
      check:
        solve: 5x + 15 = 0
      nudge: Écris l'équation $5x + 15 = 0$, puis isole $x$.
      wrong:
        '-15': C'est la valeur de $5x$. Il reste à diviser.
    q2:
      ask: Les signes de $5x + 15$, de gauche à droite
      right: Moins, puis plus
      wrong:
        Plus, puis moins: Cet ordre est celui d'une fonction décroissante.
        Toujours plus: Les coefficients sont positifs, mais essaie $x = -10$.
      nudge: La droite de $5x + 15$ monte-t-elle ou descend-elle ?
    q3:
      ask: La valeur qui annule $7 - 2x$
      expected: 3,5
      check:
        solve: 7 - 2x = 0
      nudge: Dans $7 - 2x = 0$, ajoute $2x$ aux deux membres.
      wrong:
        '5': Dans $2x = 7$, tu as soustrait 2 au lieu de diviser.
    q4:
      ask: Les signes de $7 - 2x$, de gauche à droite
      right: Plus, puis moins
      wrong:
        Moins, puis plus: Le coefficient de $x$ n'est pas le premier nombre écrit.
        Toujours moins: 'Décroissante ne veut pas dire négative : essaie $x = 0$.'
      nudge: Réécris $7 - 2x$ sous la forme $mx + p$.
  solution: |
    L'expression $5x + 15$ s'annule en $-3$. Comme $5 > 0$, elle est négative avant $-3$ et positive après.
    L'expression $7 - 2x$ s'annule en 3,5. Comme $-2 < 0$, elle est positive avant 3,5 et négative après.
- id: citerne
  stars: 1
  statement: |
    On vide une citerne. Après $t$ minutes, elle contient $V(t) = 900 - 25t$ litres.
    a. Interprète les nombres 900 et $-25$.
    b. Au bout de combien de temps est-elle vide ?
  hint: |
    Calcule le volume au départ, puis une minute plus tard.
  parts:
    a1:
      section: affine
      ask: Le nombre 900
      right: Le volume au départ, en litres
      wrong:
        La durée de la vidange, en minutes: Ce nombre est une valeur de $V$, pas de $t$.
        Le volume perdu par minute, en litres: Ce qui change à chaque minute est multiplié par $t$.
      nudge: Remplace $t$ par 0.
    a2:
      ask: Le nombre $-25$
      right: La citerne perd 25 L par minute
      wrong:
        La citerne perd 1 L en 25 min: Compare $V(0)$ et $V(1)$.
        La citerne perd 25 % par minute: On retire toujours la même quantité, pas une proportion.
      nudge: Que devient le volume quand $t$ augmente de 1 ?
    b:
      section: dresser
      expected: '36'
      unit: min
      check:
        solve: 900 - 25t = 0
      nudge: Quand la citerne est vide, que vaut $V(t)$ ?
      wrong:
        '875': C'est le volume après une minute. On cherche une durée.
  solution: |
    a. Comme $V(0) = 900$, la citerne contient 900 L au départ. Le taux d'accroissement $-25$ indique qu'elle perd 25 L par minute.
    b. L'équation $900 - 25t = 0$ donne $t = \frac{900}{25} = 36$. Elle est vide après 36 min.
- id: deux-images
  stars: 2
  statement: |
    La fonction affine $f$ vérifie $f(-1) = 11$ et $f(3) = -1$. Détermine $f(x)$, puis résous $f(x) > 0$.
  hint: |
    Calcule le taux d'accroissement, puis utilise l'une des deux images.
  parts:
    q1:
      section: determiner
      ask: $f(x)$
      expected: -3x + 8
      check:
        test: X(-1) = 11 \land X(3) = -1
      nudge: Divise la variation des images par celle de $x$. Trouve ensuite $p$ avec $f(3)$.
      wrong:
        -3x + 11: Le nombre $p$ est l'image de 0, pas celle de $-1$.
        -6x + 17: De $-1$ à 3, $x$ augmente de 4, et non de 2.
    q2:
      section: dresser
      ask: Les solutions de $f(x) > 0$
      expected: ']-∞ ; 8/3['
      check:
        solve: 11 + \frac{-1 - 11}{3 + 1}(x + 1) > 0
      nudge: Cherche la valeur exacte qui annule $f$, puis utilise son sens de variation.
      wrong:
        ']8/3 ; +∞[': Une fonction affine décroissante est positive avant son zéro.
  solution: |
    $$m = \frac{-1 - 11}{3 - (-1)} = -3$$
    Puis $f(3) = -1$ donne $-9 + p = -1$, soit $p = 8$. Donc $f(x) = -3x + 8$.
    La fonction s'annule en $\frac{8}{3}$ et elle est strictement décroissante : $S = ]-\infty ; \frac{8}{3}[$.
- id: produit
  stars: 2
  statement: |
    On pose $P(x) = (x + 5)(3x - 6)$. Dresse son tableau de signes, puis résous $P(x) \ge 0$.
  hint: |
    Prévois une ligne par facteur et une dernière pour le produit.
  parts:
    q1:
      section: produit
      ask: Le tableau de signes
      criteria:
        - La première ligne porte $-5$ et 2, dans cet ordre.
        - 'Chaque facteur a sa ligne : moins avant son zéro, plus après.'
        - La ligne de $P(x)$ donne plus, zéro, moins, zéro, plus.
      nudge: Cherche le zéro de chaque facteur, puis range ces deux valeurs.
    q2:
      section: inequation
      ask: Les solutions de $P(x) \ge 0$
      expected: ']-∞ ; -5] ∪ [2 ; +∞['
      check:
        solve: (x + 5)(3x - 6) \ge 0
      nudge: Dans la dernière ligne, garde tous les signes plus, et les zéros.
      wrong:
        '[2 ; +∞[': Le produit de deux facteurs négatifs est positif, lui aussi.
        '[-5 ; 2]': Là, les facteurs sont de signes contraires.
  solution: |
    Les facteurs s'annulent en $-5$ et en 2. Leurs coefficients de $x$ sont positifs.
    ![](e-produit)
    On garde les signes plus et les zéros : $S = ]-\infty ; -5] \cup [2 ; +\infty[$.
- id: quotient
  stars: 2
  statement: |
    On pose $Q(x) = \frac{8 - 2x}{x + 3}$. Résous $Q(x) \le 0$.
  hint: |
    Quelle valeur est interdite ? Attention au coefficient de $x$ au numérateur.
  parts:
    q1:
      section: quotient
      expected: ']-∞ ; -3[ ∪ [4 ; +∞['
      check:
        solve: \frac{8 - 2x}{x + 3} \le 0
      nudge: Fais une ligne pour $8 - 2x$, une pour $x + 3$, et place la double barre.
      wrong:
        ']-3 ; 4]': 'Revois la ligne de $8 - 2x$ : son coefficient de $x$ est négatif.'
        '[4 ; +∞[': Tu n'as étudié que le numérateur.
  solution: |
    La valeur interdite est $-3$. Le numérateur s'annule en 4 et son coefficient de $x$ est négatif.
    ![](e-quotient)
    On inclut 4 et on exclut $-3$ : $S = ]-\infty ; -3[ \cup [4 ; +\infty[$.
- id: confitures
  stars: 3
  statement: |
    Un atelier produit $x$ kilogrammes de confiture par jour, avec $0 \le x \le 80$. Son bénéfice, en euros, est $B(x) = -x^2 + 70x - 600$.
    a. Vérifie que $B(x) = (x - 10)(60 - x)$.
    b. Pour quelles productions le bénéfice est-il strictement positif ?
    c. Factorise $B(x) - 600$ par $x - 30$, puis trouve quand le bénéfice atteint au moins 600 €.
  hint: |
    Pour la fin, cherche le réel $a$ tel que $(x - 30)(a - x)$ ait le bon terme constant.
  let:
    - B(x) = -x^2 + 70x - 600
  parts:
    a:
      section: ramener
      criteria:
        - On développe $(x - 10)(60 - x)$ en $60x - x^2 - 600 + 10x$.
        - On réduit pour retrouver $B(x)$, sans partir de l'égalité à prouver.
      nudge: Pars du produit et écris ses quatre termes.
    b:
      section: inequation
      ask: L'intervalle des valeurs de $x$
      expected: ']10 ; 60['
      check:
        solve: B(x) > 0
      nudge: Dresse le tableau de signes de la forme factorisée.
      wrong:
        ']10 ; 80]': Le facteur $60 - x$ change de signe, lui aussi.
    c1:
      section: ramener
      ask: La forme factorisée de $B(x) - 600$
      expected: (x - 30)(40 - x)
      form: factorised
      check: B(x) - 600
      nudge: Réduis $B(x) - 600$. Compare son terme constant à celui de $(x - 30)(a - x)$.
      wrong:
        (x - 30)(20 - x): Tu as utilisé le terme constant de $B(x)$, sans lui retirer 600.
    c2:
      ask: L'intervalle où le bénéfice atteint au moins 600 €
      expected: '[30 ; 40]'
      check:
        solve: B(x) \ge 600
      nudge: « Au moins 600 » signifie que $B(x) - 600$ est positif ou nul.
      wrong:
        '[30 ; 80]': Tu n'as regardé que le facteur $x - 30$.
  solution: |
    a. On développe : $60x - x^2 - 600 + 10x$, ce qui est bien $B(x)$.
    b. Le facteur $x - 10$ est positif après 10, et $60 - x$ est positif avant 60. Ils ne sont jamais négatifs ensemble. Le bénéfice est donc strictement positif pour $x \in ]10 ; 60[$.
    c. On a $B(x) - 600 = -x^2 + 70x - 1200$. On cherche une forme $(x - 30)(a - x)$. Son terme constant est $-30a$, qui doit valoir $-1200$ : donc $a = 40$. En développant, on vérifie que $B(x) - 600 = (x - 30)(40 - x)$.
    Ce produit est négatif avant 30, positif entre 30 et 40, négatif ensuite. Il faut produire entre 30 kg et 40 kg, bornes incluses.
- id: quotient-et-nombre
  stars: 3
  statement: |
    Résous dans $\R$ l'inéquation $\frac{3x + 1}{x - 2} \le 2$.
  hint: |
    Soustrais 2 aux deux membres, puis réduis au même dénominateur.
  parts:
    q1:
      section: ramener
      expected: '[-5 ; 2['
      check:
        solve: \frac{3x + 1}{x - 2} \le 2
      nudge: Écris 2 avec le dénominateur $x - 2$, pour comparer un seul quotient à 0.
      wrong:
        ']-∞ ; -5]': Tu as multiplié par $x - 2$ sans connaître son signe.
        ']2 ; 3]': Dans $-2(x - 2)$, le produit de $-2$ par $-2$ est positif.
  solution: |
    Pour $x \ne 2$, l'inéquation équivaut à :
    $$\frac{3x + 1 - 2(x - 2)}{x - 2} \le 0$$
    $$\frac{x + 5}{x - 2} \le 0$$
    Avant $-5$, le numérateur et le dénominateur sont négatifs. Après 2, ils sont positifs. Entre les deux, ils sont de signes contraires.
    Le quotient est nul en $-5$ et n'existe pas en 2 : $S = [-5 ; 2[$.
- id: trois-facteurs
  stars: 3
  statement: |
    Quels réels ont un cube strictement supérieur à leur quadruple ?
  hint: |
    Écris l'inéquation, ramène-toi à 0 et factorise en trois facteurs.
  parts:
    q1:
      section: ramener
      ask: L'ensemble de ces réels
      expected: ']-2 ; 0[ ∪ ]2 ; +∞['
      check:
        solve: x^3 > 4x
      nudge: Dans $x^3 - 4x$, mets $x$ en facteur, puis reconnais une identité.
      wrong:
        ']-∞ ; -2[ ∪ ]2 ; +∞[': Tu as divisé par $x$, qui peut être négatif.
        ']2 ; +∞[': 'Il manque des réels négatifs : essaie $-1$.'
  solution: |
    L'inéquation $x^3 > 4x$ équivaut à $x(x^2 - 4) > 0$, soit :
    $$x(x - 2)(x + 2) > 0$$
    Les facteurs s'annulent en $-2$, 0 et 2. Chacun est négatif avant son zéro et positif après.
    | Intervalle | Facteurs négatifs | Produit |
    | $]-\infty ; -2[$ | 3 | négatif |
    | $]-2 ; 0[$ | 2 | positif |
    | $]0 ; 2[$ | 1 | négatif |
    | $]2 ; +\infty[$ | 0 | positif |
    Donc $S = ]-2 ; 0[ \cup ]2 ; +\infty[$.
