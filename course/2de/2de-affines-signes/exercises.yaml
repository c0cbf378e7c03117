- id: lire
  stars: 1
  statement: |
    La droite représente une fonction affine $f$. Donne son expression, son sens de variation et son signe.
  figure: e-droite
  hint: |
    Observe où la droite coupe chacun des deux axes.
  answer: |
    $f(x) = -0,5x + 2$ ; décroissante ; positive avant 4, négative après.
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
  answer: |
    $5x + 15$ : moins puis plus, zéro en $-3$. $7 - 2x$ : plus puis moins, zéro en 3,5.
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
  answer: |
    900 L au départ, 25 L perdus par minute ; vide après 36 min.
  solution: |
    a. Comme $V(0) = 900$, la citerne contient 900 L au départ. Le taux d'accroissement $-25$ indique qu'elle perd 25 L par minute.
    b. L'équation $900 - 25t = 0$ donne $t = \frac{900}{25} = 36$. Elle est vide après 36 min.
- id: deux-images
  stars: 2
  statement: |
    La fonction affine $f$ vérifie $f(-1) = 11$ et $f(3) = -1$. Détermine $f(x)$, puis résous $f(x) > 0$.
  hint: |
    Calcule le taux d'accroissement, puis utilise l'une des deux images.
  answer: |
    $f(x) = -3x + 8$ ; $S = ]-\infty ; \frac{8}{3}[$.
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
  answer: |
    $S = ]-\infty ; -5] \cup [2 ; +\infty[$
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
  answer: |
    $S = ]-\infty ; -3[ \cup [4 ; +\infty[$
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
  answer: |
    b. $x \in ]10 ; 60[$ ; c. $x \in [30 ; 40]$.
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
  answer: |
    $S = [-5 ; 2[$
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
  answer: |
    Ceux de $]-2 ; 0[ \cup ]2 ; +\infty[$.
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
