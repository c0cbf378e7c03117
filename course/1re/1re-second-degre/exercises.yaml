- id: trois-cas
  stars: 1
  statement: |
    Résous dans $\R$ chaque équation.
    a. $x^2 - 3x - 10 = 0$
    b. $4x^2 + 12x + 9 = 0$
    c. $3x^2 - 2x + 1 = 0$
  hint: |
    Relève $a$, $b$ et $c$ avec leurs signes, puis calcule $\Delta$. Son signe t'indique la suite.
  parts:
    a:
      section: resoudre
      expected: '{-2 ; 5}'
      check:
        solve: x^2 - 3x - 10 = 0
      nudge: Calcule $\Delta$ avec $b = -3$ et $c = -10$.
      wrong:
        '{-5 ; 2}': Le numérateur des racines commence par $-b$.
    b:
      section: solutions
      expected: '{-3/2}'
      check:
        solve: 4x^2 + 12x + 9 = 0
      nudge: Calcule le discriminant, ou reconnais une identité remarquable.
      wrong:
        '{-6}': Tu as divisé par 2 au lieu de $2a$.
    c:
      expected: ∅
      check:
        solve: 3x^2 - 2x + 1 = 0
      nudge: Regarde le signe de $\Delta$ avant d'appliquer une formule.
      wrong:
        '{-1/3 ; 1}': Tu as ajouté $4ac$ au lieu de le soustraire.
  solution: |
    a. $\Delta = (-3)^2 - 4 \times 1 \times (-10) = 49$. Il y a deux solutions : $\frac{3 - 7}{2} = -2$ et $\frac{3 + 7}{2} = 5$.
    b. $\Delta = 12^2 - 4 \times 4 \times 9 = 0$. Il y a une seule solution : $\frac{-12}{2 \times 4} = -\frac{3}{2}$.
    c. $\Delta = (-2)^2 - 4 \times 3 \times 1 = -8$. Comme $\Delta < 0$, il n'y a aucune solution réelle.
- id: sans-delta
  stars: 1
  statement: |
    Factorise chaque trinôme sans calculer son discriminant.
    a. $A(x) = 6x^2 + 15x$
    b. $B(x) = 25x^2 - 4$
    c. $C(x) = 2x^2 + 9x + 7$
  hint: |
    Cherche un facteur commun, une identité remarquable, puis une racine parmi $1$ et $-1$.
  parts:
    a:
      section: raccourcis
      expected: 3x(2x + 5)
      also:
        - x(6x + 15)
      form: factorised
      check: 6x^2 + 15x
      nudge: Que retrouves-tu dans les deux termes ?
      wrong:
        3x(2x + 15): Le second terme doit lui aussi être divisé par 3.
    b:
      expected: (5x - 2)(5x + 2)
      form: factorised
      check: 25x^2 - 4
      nudge: Écris chaque terme comme un carré.
      wrong:
        (5x - 2)^2: Ce carré contiendrait un double produit.
    c:
      expected: (x + 1)(2x + 7)
      form: factorised
      check: 2x^2 + 9x + 7
      nudge: Teste $-1$, puis utilise le produit des racines.
      wrong:
        (x + 1)(x + 7/2): Les racines sont justes, mais il manque le facteur $a$.
  solution: |
    a. Le facteur $3x$ est commun aux deux termes : $A(x) = 3x(2x + 5)$.
    b. C'est une différence de deux carrés : $B(x) = (5x)^2 - 2^2 = (5x - 2)(5x + 2)$.
    c. $C(-1) = 2 - 9 + 7 = 0$, donc $-1$ est une racine. Le produit des racines vaut $\frac{7}{2}$, donc l'autre racine est $-\frac{7}{2}$.
    Ainsi, $C(x) = 2(x + 1)\left(x + \frac{7}{2}\right) = (x + 1)(2x + 7)$.
- id: deux-signes
  stars: 1
  statement: |
    Étudie le signe de chaque trinôme selon les valeurs du réel $x$.
    a. $f(x) = -2x^2 + 2x + 4$
    b. $g(x) = 2x^2 - 3x + 5$
  hint: |
    Le discriminant dit s'il y a des racines. Le coefficient $a$ donne ensuite le signe.
  parts:
    a1:
      section: signe
      ask: L'ensemble où $f(x) > 0$
      expected: ']-1 ; 2['
      check:
        solve: -2x^2 + 2x + 4 > 0
      nudge: Trouve les racines, puis regarde le signe de $a$.
      wrong:
        ']-2 ; 1[': 'Tu as trouvé les opposés des racines : vérifie $-b$ et $2a$.'
    a2:
      ask: L'ensemble où $f(x) < 0$
      expected: ']-∞ ; -1[ ∪ ]2 ; +∞['
      check:
        solve: -2x^2 + 2x + 4 < 0
      nudge: "Imagine la parabole : où passe-t-elle sous l'axe ?"
      wrong:
        ']-1 ; 2[': Entre les racines, le signe est le contraire de celui de $a$.
    b:
      ask: Le trinôme $g$…
      right: Est toujours strictement positif
      nudge: Ce trinôme a-t-il des racines ?
      wrong:
        Est toujours strictement négatif: C'est $\Delta$ qui est négatif. Calcule $g(0)$.
        Change deux fois de signe: Il faudrait pour cela $\Delta > 0$.
  solution: |
    a. $\Delta = 2^2 - 4 \times (-2) \times 4 = 36$. Les racines sont $\frac{-2 - 6}{-4} = 2$ et $\frac{-2 + 6}{-4} = -1$.
    Comme $a = -2$ est négatif, $f(x) < 0$ si $x < -1$ ou si $x > 2$, et $f(x) > 0$ si $-1 < x < 2$.
    b. $\Delta = (-3)^2 - 4 \times 2 \times 5 = -31$. Le trinôme n'a pas de racine et garde le signe de $a = 2$. Donc $g(x) > 0$ pour tout réel $x$.
- id: trois-inequations
  stars: 2
  statement: |
    Résous dans $\R$ chaque inéquation.
    a. $3x^2 < 10x - 3$
    b. $x(x - 2) \ge 2$
    c. $x^2 + 25 \le 10x$
  hint: |
    Ramène-toi chaque fois à un trinôme comparé à zéro. Un produit comparé à 2 ne donne aucun renseignement direct.
  parts:
    a:
      section: inequation
      expected: ']1/3 ; 3['
      check:
        solve: 3x^2 < 10x - 3
      nudge: Regroupe tout à gauche, puis cherche les racines.
      wrong:
        ']-∞ ; 1/3[ ∪ ]3 ; +∞[': C'est là que $3x^2 - 10x + 3$ est positif.
    b:
      expected: ']-∞ ; 1 - √3] ∪ [1 + √3 ; +∞['
      check:
        solve: x(x - 2) \ge 2
      nudge: Développe, retire 2, et garde les valeurs exactes des racines.
      wrong:
        ']-∞ ; 0] ∪ [2 ; +∞[': Tu as comparé le produit à 0, et non à 2.
    c:
      expected: '{5}'
      check:
        solve: x^2 + 25 \le 10x
      nudge: Une fois tout regroupé, reconnais un carré.
      wrong:
        ∅: "L'inégalité est large : un carré peut être nul."
  solution: |
    a. L'inéquation équivaut à $3x^2 - 10x + 3 < 0$. On a $\Delta = 100 - 36 = 64$, et les racines sont $\frac{10 - 8}{6} = \frac{1}{3}$ et $\frac{10 + 8}{6} = 3$.
    Comme $a > 0$, le trinôme est strictement négatif entre ses racines : $S = \left]\frac{1}{3} ; 3\right[$.
    b. L'inéquation équivaut à $x^2 - 2x - 2 \ge 0$. On a $\Delta = 12$ et $\sqrt{12} = 2\sqrt{3}$. Les racines sont $1 - \sqrt{3}$ et $1 + \sqrt{3}$.
    Comme $a > 0$, le trinôme est positif à l'extérieur des racines : $S = ]-\infty ; 1 - \sqrt{3}] \cup [1 + \sqrt{3} ; +\infty[$.
    c. L'inéquation équivaut à $x^2 - 10x + 25 \le 0$, soit $(x - 5)^2 \le 0$. Un carré est positif : il doit donc être nul. Ainsi, $S = \{5\}$.
- id: tournoi
  stars: 2
  statement: |
    Dans un tournoi d'échecs à $n$ participants, chacun rencontre une seule fois chacun des autres.
    a. Explique pourquoi il y a $\frac{n(n - 1)}{2}$ parties.
    b. On a joué 66 parties. Combien y avait-il de participants ? On donne $23^2 = 529$.
    c. Un tel tournoi peut-il compter exactement 25 parties ?
  hint: |
    Combien de parties chaque personne joue-t-elle ? Combien de fois comptes-tu ainsi chaque partie ? N'oublie pas que $n$ est un entier.
  parts:
    a:
      section: probleme
      criteria:
        - Chacun des $n$ participants joue $n - 1$ parties.
        - Le produit compte chaque partie deux fois, d'où la division par 2.
      nudge: Compte les adversaires d'une seule personne.
    b:
      expected: 12
      unit: participants
      check:
        solve: \frac{x(x - 1)}{2} = 66
        in: '[0 ; 100]'
      nudge: Multiplie l'équation par 2, puis ramène-la à un trinôme nul.
      wrong:
        11: "Vérifie le signe de $-b$ : une racine négative s'écarte."
    c:
      right: Non
      nudge: La solution positive de la nouvelle équation est-elle entière ?
      wrong:
        Oui: Compte les parties pour 7 participants, puis pour 8.
  solution: |
    a. Chacun des $n$ participants joue $n - 1$ parties. Le produit $n(n - 1)$ compte chaque partie deux fois, une fois par adversaire : on le divise par 2.
    b. On résout $n(n - 1) = 132$, soit $n^2 - n - 132 = 0$. On a $\Delta = 1 + 528 = 529$.
    Les racines sont $\frac{1 - 23}{2} = -11$ et $\frac{1 + 23}{2} = 12$. Comme $n$ est un entier naturel, il y avait 12 participants.
    c. L'équation $n^2 - n - 50 = 0$ a pour discriminant $201$. Sa seule solution positive est $\frac{1 + \sqrt{201}}{2}$.
    Or $14^2 < 201 < 15^2$, donc cette solution est strictement comprise entre $7,5$ et $8$. Elle n'est pas entière : c'est impossible.
- id: inequation-quotient
  stars: 2
  statement: |
    On veut résoudre l'inéquation $\frac{6}{x - 2} \le x + 3$.
    a. Montre que, pour $x \ne 2$, elle équivaut à $\frac{x^2 + x - 12}{x - 2} \ge 0$.
    b. Résous-la à l'aide d'un tableau de signes.
  hint: |
    Ne multiplie pas par $x - 2$, dont le signe varie. Calcule la différence des deux membres en les mettant au même dénominateur.
  parts:
    a:
      section: se-ramener
      criteria:
        - On se ramène à $x + 3 - \frac{6}{x - 2} \ge 0$, sans multiplier par $x - 2$.
        - Le numérateur est $(x + 3)(x - 2) - 6 = x^2 + x - 12$.
      nudge: Soustrais la fraction aux deux membres.
    b:
      section: signe
      expected: '[-4 ; 2[ ∪ [3 ; +∞['
      check:
        solve: \frac{6}{x - 2} \le x + 3
      nudge: Fais une ligne pour le numérateur et une pour le dénominateur.
      wrong:
        ']-∞ ; -4] ∪ [3 ; +∞[': Tu n'as étudié que le numérateur.
        '[-4 ; 2] ∪ [3 ; +∞[': Une valeur interdite ne peut pas être solution.
  solution: |
    a. Pour $x \ne 2$, l'inéquation équivaut à $x + 3 - \frac{6}{x - 2} \ge 0$. Au dénominateur $x - 2$, le numérateur est $(x + 3)(x - 2) - 6 = x^2 + x - 12$.
    b. Notons $N(x)$ ce numérateur et $Q(x)$ le quotient. On a $\Delta = 49$, donc $N$ a pour racines $-4$ et $3$. Comme $a = 1$, $N(x)$ est positif à l'extérieur des racines.
    ![](signe-quotient)
    On garde les racines du numérateur et on exclut la valeur interdite : $S = [-4 ; 2[ \cup [3 ; +\infty[$.
- id: drapeau
  stars: 3
  statement: |
    Un club dessine un drapeau rectangulaire de 8 dm sur 6 dm. Il porte une croix formée de deux bandes de même largeur $x$ dm, parallèles aux bords, avec $0 < x < 6$.
    a. Montre que l'aire de la croix, en dm², est $A(x) = 14x - x^2$.
    b. Pour quelle largeur la croix couvre-t-elle exactement la moitié du drapeau ?
    c. Le club veut que l'aire de la croix soit comprise entre 13 dm² et 33 dm², bornes incluses. Quelles largeurs conviennent ?
  figure: drapeau
  hint: |
    En additionnant les aires des deux bandes, tu comptes deux fois leur carré commun. La dernière question demande deux inéquations.
  parts:
    a:
      section: probleme
      criteria:
        - Les deux bandes ont pour aires $8x$ et $6x$.
        - On retire leur carré commun, d'aire $x^2$, compté deux fois.
      nudge: Calcule l'aire de chaque bande, puis regarde leur croisement.
    b:
      expected: 2
      unit: dm
      check:
        solve: 14x - x^2 = \frac{8 \times 6}{2}
        in: '[0 ; 6]'
      nudge: Égale $A(x)$ à la moitié de l'aire du drapeau.
      wrong:
        12: Cette racine dépasse la largeur du drapeau.
    c:
      section: inequation
      ask: L'intervalle des largeurs, en dm
      expected: '[1 ; 3]'
      check:
        solve: (14x - x^2 - 13)(14x - x^2 - 33) \le 0
        in: '[0 ; 6]'
      nudge: Résous $A(x) \ge 13$ et $A(x) \le 33$, puis garde les solutions communes.
      wrong:
        '[1 ; 3] ∪ [11 ; 13]': N'oublie pas la contrainte $0 < x < 6$.
  solution: |
    a. Les bandes ont pour aires $8x$ et $6x$. Leur carré commun, d'aire $x^2$, ne doit compter qu'une fois : $A(x) = 14x - x^2$.
    b. Le drapeau a une aire de 48 dm². L'équation $A(x) = 24$ équivaut à $x^2 - 14x + 24 = 0$.
    On a $\Delta = 196 - 96 = 100$, d'où les racines $2$ et $12$. Comme $0 < x < 6$, la largeur est de 2 dm.
    c. $A(x) \ge 13$ équivaut à $x^2 - 14x + 13 \le 0$. Ce trinôme a pour racine évidente $1$, et pour autre racine $13$. Il est négatif entre ses racines, donc sur $]0 ; 6[$ la condition s'écrit $x \ge 1$.
    $A(x) \le 33$ équivaut à $x^2 - 14x + 33 \ge 0$. On a $\Delta = 196 - 132 = 64$, d'où les racines $3$ et $11$. Ce trinôme est positif à l'extérieur de ses racines, donc sur $]0 ; 6[$ la condition s'écrit $x \le 3$.
    Les deux conditions sont réunies pour $x \in [1 ; 3]$.
- id: droite-pivotante
  stars: 3
  statement: |
    On considère la parabole $\mathcal{P}$ d'équation $y = x^2 - x + 3$. Pour tout réel $m$, on note $d_m$ la droite d'équation $y = mx - 1$.
    a. Calcule les coordonnées des points communs à $\mathcal{P}$ et à $d_4$.
    b. Montre que l'équation donnant les abscisses des points communs à $\mathcal{P}$ et à $d_m$ a pour discriminant $m^2 + 2m - 15$.
    c. Donne, selon les valeurs de $m$, le nombre de points communs.
    d. Lorsqu'il y a un seul point commun, calcule ses coordonnées.
  figure: droite-pivotante
  hint: |
    Dans l'équation, l'inconnue est $x$ et $m$ fait partie du coefficient $b$. Le discriminant est lui-même un trinôme en $m$ : étudie son signe.
  let:
    - f(x) = x^2 - x + 3
  parts:
    a1:
      section: resoudre
      ask: Le point le plus à gauche
      expected: (1 ; 3)
      check:
        test: f(X_1) = X_2 \land 4 \times X_1 - 1 = X_2 \land X_1 < 2
      nudge: Égale les deux expressions de $y$, avec $m = 4$.
      wrong:
        (1 ; 4): Ces deux nombres sont les abscisses de deux points différents.
    a2:
      ask: Le point le plus à droite
      expected: (4 ; 15)
      check:
        test: f(X_1) = X_2 \land 4 \times X_1 - 1 = X_2 \land X_1 > 2
      nudge: Reporte la plus grande racine dans l'équation de la droite.
    b:
      section: discriminant
      criteria:
        - L'équation s'écrit $x^2 - (m + 1)x + 4 = 0$.
        - On développe $\Delta = (m + 1)^2 - 16$.
      nudge: Regroupe les deux termes en $x$ pour lire le coefficient $b$.
    c1:
      section: solutions
      ask: Les valeurs de $m$ qui donnent un seul point
      expected: '{-5 ; 3}'
      check:
        solve: m^2 + 2m - 15 = 0
      nudge: Que vaut le discriminant quand la solution est unique ?
      wrong:
        '{-3 ; 5}': Tu as trouvé les opposés des racines.
    c2:
      ask: L'ensemble des $m$ qui donnent deux points
      expected: ']-∞ ; -5[ ∪ ]3 ; +∞['
      check:
        solve: m^2 + 2m - 15 > 0
      nudge: Étudie le signe du trinôme en $m$.
    c3:
      ask: L'ensemble des $m$ qui n'en donnent aucun
      expected: ']-5 ; 3['
      check:
        solve: m^2 + 2m - 15 < 0
      nudge: Quelles valeurs de $m$ n'as-tu pas encore classées ?
    d1:
      ask: Le point, pour la valeur positive de $m$
      expected: (2 ; 5)
      check:
        test: f(X_1) = X_2 \land 3 \times X_1 - 1 = X_2
      nudge: Son abscisse est la racine double $-\frac{b}{2a}$.
    d2:
      ask: Le point, pour la valeur négative de $m$
      expected: (-2 ; 9)
      check:
        test: f(X_1) = X_2 \land -5 \times X_1 - 1 = X_2
      nudge: "Remplace $m$ dans l'équation : tu dois reconnaître un carré."
  solution: |
    a. $x^2 - x + 3 = 4x - 1$ équivaut à $x^2 - 5x + 4 = 0$, de racines $1$ et $4$. Les points communs ont pour coordonnées $(1 ; 3)$ et $(4 ; 15)$.
    b. $x^2 - x + 3 = mx - 1$ équivaut à $x^2 - (m + 1)x + 4 = 0$.
    Son discriminant est $\Delta = (m + 1)^2 - 16 = m^2 + 2m - 15$.
    c. On factorise la différence de deux carrés : $\Delta = (m - 3)(m + 5)$. Ce trinôme en $m$ est positif à l'extérieur de ses racines.
    - Si $m < -5$ ou $m > 3$, alors $\Delta > 0$ : deux points communs.
    - Si $m = -5$ ou $m = 3$, alors $\Delta = 0$ : un seul point commun.
    - Si $-5 < m < 3$, alors $\Delta < 0$ : aucun point commun.
    d. La racine double est $\frac{m + 1}{2}$. Pour $m = 3$, on obtient le point de coordonnées $(2 ; 5)$. Pour $m = -5$, on obtient celui de coordonnées $(-2 ; 9)$.
- id: deux-baisses
  stars: 3
  statement: |
    Un vélo coûte 500 €. Son prix baisse d'un taux $t$, écrit sous forme décimale, puis d'un taux double. On suppose $0 < t < 0,5$.
    a. Montre que le prix final, en euros, est $P(t) = 1000t^2 - 1500t + 500$.
    b. Le prix final est 360 €. Montre que $50t^2 - 75t + 7 = 0$, puis trouve les deux baisses en pourcentage. On donne $75^2 = 5625$ et $65^2 = 4225$.
    c. Pour quels taux $t$ le prix final serait-il inférieur ou égal à 240 € ? On donne $55^2 = 3025$.
  hint: |
    Baisser d'un taux $t$, c'est multiplier par $1 - t$. Divise tes équations par 20 pour alléger les calculs.
  parts:
    a:
      section: probleme
      criteria:
        - Le prix final est $500(1 - t)(1 - 2t)$.
        - On développe $(1 - t)(1 - 2t) = 2t^2 - 3t + 1$, puis on multiplie par 500.
      nudge: Écris le coefficient multiplicateur de chaque baisse.
    b1:
      ask: L'équation
      criteria: $P(t) = 360$ donne $1000t^2 - 1500t + 140 = 0$, que l'on divise par 20.
      nudge: Retire 360 aux deux membres, puis simplifie.
    b2:
      ask: La première baisse
      expected: 10
      unit: '%'
      check:
        solve: 500(1 - \frac{x}{100})(1 - \frac{2x}{100}) = 360
        in: '[0 ; 50]'
      nudge: Calcule les deux racines et garde celle qui respecte la contrainte.
      wrong:
        140: Cette racine dépasse $0,5$.
    b3:
      ask: La seconde baisse
      expected: 20
      unit: '%'
      check:
        solve: 500(1 - \frac{x}{200})(1 - \frac{x}{100}) = 360
        in: '[0 ; 100]'
      nudge: Relis le lien entre les deux taux.
      wrong:
        28: C'est la baisse globale.
    c:
      section: inequation
      ask: L'intervalle des taux, sous forme décimale
      expected: '[0,2 ; 0,5['
      check:
        solve: 500(1 - t)(1 - 2t) \le 240
        in: ']0 ; 0,5['
      nudge: Ramène $P(t) \le 240$ au signe d'un trinôme.
      wrong:
        '[0,2 ; 1,3]': Tiens compte de la contrainte $t < 0,5$.
  solution: |
    a. Les coefficients multiplicateurs se multiplient : $P(t) = 500(1 - t)(1 - 2t)$.
    Or $(1 - t)(1 - 2t) = 2t^2 - 3t + 1$, donc $P(t) = 1000t^2 - 1500t + 500$.
    b. $P(t) = 360$ équivaut à $1000t^2 - 1500t + 140 = 0$, soit $50t^2 - 75t + 7 = 0$ après division par 20.
    On a $\Delta = 5625 - 1400 = 4225$. Les racines sont $\frac{75 - 65}{100} = 0,1$ et $\frac{75 + 65}{100} = 1,4$.
    Seule $0,1$ est inférieure à $0,5$ : le prix a baissé de 10 %, puis de 20 %.
    c. $P(t) \le 240$ équivaut à $50t^2 - 75t + 13 \le 0$. On a $\Delta = 5625 - 2600 = 3025$, d'où les racines $\frac{75 - 55}{100} = 0,2$ et $\frac{75 + 55}{100} = 1,3$.
    Comme $50 > 0$, le trinôme est négatif entre ses racines. Avec la contrainte de l'énoncé, on obtient $0,2 \le t < 0,5$ : la première baisse doit être d'au moins 20 %.
