- id: deux-ordres
  stars: 1
  statement: |
    Les fonctions $u$ et $v$ sont définies sur $\R$ par $u(x) = 3 - x^2$ et $v(x) = \e^x$.
    a. Exprime $f(x) = (v \circ u)(x)$ et $g(x) = (u \circ v)(x)$.
    b. Calcule $f'(x)$ et $g'(x)$.
  hint: |
    Pour obtenir $v(u(x))$, remplace $x$ par $u(x)$ dans l'expression de $v$.
  let:
    - u(x) = 3 - x^2
    - v(x) = \e^x
  parts:
    a1:
      section: composee
      ask: $f(x)$
      expected: e^(3 - x^2)
      check: v(u(x))
      nudge: Dans $v \circ u$, c'est $u$ qui agit en premier.
      wrong:
        3 - e^(2x): Tu as composé dans l'autre ordre.
        (3 - x^2)e^x: Tu as multiplié les deux fonctions, au lieu de les enchaîner.
    a2:
      ask: $g(x)$
      expected: 3 - e^(2x)
      check: u(v(x))
      nudge: Dans l'expression de $u$, remplace $x$ par $\e^x$, entre parenthèses.
      wrong:
        3 - e^(x^2): Le carré porte sur $\e^x$ tout entier, pas sur son exposant.
    b1:
      section: derivee-composee
      ask: $f'(x)$
      expected: -2x e^(3 - x^2)
      check: \frac{d}{dx}(\e^{3 - x^2})
      nudge: Applique $(\e^u)' = u'\e^u$.
      wrong:
        e^(-2x): Tu as dérivé dans l'exposant. Il reste tel quel, et sa dérivée vient en facteur.
    b2:
      ask: $g'(x)$
      expected: -2e^(2x)
      check: \frac{d}{dx}(3 - (\e^x)^2)
      nudge: Écris d'abord $(\e^x)^2$ comme une seule exponentielle.
      wrong:
        -e^(2x): Il manque la dérivée de l'exposant.
  solution: |
    a. On a $f(x) = v(3 - x^2) = \e^{3 - x^2}$ et $g(x) = 3 - (\e^x)^2 = 3 - \e^{2x}$.
    b. Ces fonctions sont dérivables sur $\R$, comme composées de fonctions dérivables sur $\R$.
    $f = \e^u$ avec $u'(x) = -2x$, donc $f'(x) = -2x\e^{3 - x^2}$.
    La dérivée de $x \mapsto \e^{2x}$ est $x \mapsto 2\e^{2x}$, donc $g'(x) = -2\e^{2x}$.
- id: trois-derivees
  stars: 1
  statement: |
    Calcule la dérivée de chaque fonction sur l'intervalle indiqué.
    a. $f(x) = (x^2 + 3x)^4$ sur $\R$.
    b. $g(x) = \sqrt{10 - 4x}$ sur $]-\infty ; 2,5[$.
    c. $h(x) = \frac{1}{(5x + 1)^2}$ sur $[0 ; +\infty[$.
  hint: |
    Dans chaque cas, écris $u(x)$ et $u'(x)$ avant de choisir la formule.
  parts:
    a:
      section: deriver
      expected: 4(2x + 3)(x^2 + 3x)^3
      check: \frac{d}{dx}((x^2 + 3x)^4)
      nudge: Reconnais $u^n$, dont la dérivée est $nu'u^{n-1}$.
      wrong:
        4(x^2 + 3x)^3: Tu as oublié de multiplier par la dérivée de la parenthèse.
    b:
      expected: -2/√(10 - 4x)
      check: \frac{d}{dx}(\sqrt{10 - 4x})
      nudge: Dérive ce qui est sous la racine, puis divise par le double de la racine.
      wrong:
        -4/√(10 - 4x): Il manque le 2 du dénominateur de $\frac{u'}{2\sqrt{u}}$.
        1/(2√(10 - 4x)): Le numérateur doit être $u'(x)$, et non 1.
    c:
      expected: -10/(5x + 1)^3
      check: \frac{d}{dx}(\frac{1}{(5x + 1)^2})
      nudge: Écris $h$ sous la forme $u^{-2}$.
      wrong:
        -2/(5x + 1)^3: Tu as oublié la dérivée de $5x + 1$.
  solution: |
    a. $f = u^4$ avec $u(x) = x^2 + 3x$ et $u'(x) = 2x + 3$.
    $$f'(x) = 4(2x + 3)(x^2 + 3x)^3$$
    b. $g = \sqrt{u}$ avec $u(x) = 10 - 4x$, strictement positif sur l'intervalle, et $u'(x) = -4$.
    $$g'(x) = \frac{-4}{2\sqrt{10 - 4x}} = -\frac{2}{\sqrt{10 - 4x}}$$
    c. $h = \frac{1}{u^2}$ avec $u(x) = 5x + 1$, qui ne s'annule pas sur l'intervalle, et $u'(x) = 5$.
    $$h'(x) = -\frac{2 \times 5}{(5x + 1)^3} = -\frac{10}{(5x + 1)^3}$$
- id: cubique
  stars: 1
  statement: |
    Soit $f$ la fonction définie sur $\R$ par $f(x) = -x^3 + 6x^2 - 5x + 1$.
    Étudie la convexité de $f$ et donne les coordonnées du point d'inflexion de sa courbe.
  hint: |
    Dérive deux fois, puis étudie le signe de l'expression obtenue.
  let:
    - f(x) = -x^3 + 6x^2 - 5x + 1
  parts:
    q1:
      section: derivee-seconde
      ask: $f''(x)$
      expected: -6x + 12
      check: \frac{d}{dx}(\frac{d}{dx}(-x^3 + 6x^2 - 5x + 1))
      nudge: Dérive terme à terme, puis recommence.
      wrong:
        -3x^2 + 12x - 5: "C'est $f'(x)$ : dérive encore une fois."
    q2:
      section: etudier-convexite
      ask: Le plus grand intervalle où $f$ est convexe
      expected: ']-∞ ; 2]'
      also:
        - ']-∞ ; 2['
      check:
        solve: \frac{d}{dx}(\frac{d}{dx}(-x^3 + 6x^2 - 5x + 1)) \ge 0
      nudge: Résous $f''(x) \ge 0$, en surveillant le signe du coefficient de $x$.
      wrong:
        '[2 ; +∞[': C'est là que $f$ est concave. Diviser par un nombre négatif retourne l'inégalité.
    q3:
      section: inflexion
      ask: Le point d'inflexion
      expected: (2 ; 7)
      check: (\frac{12}{6} ; f(\frac{12}{6}))
      nudge: Son abscisse est celle où la convexité change, et il est sur la courbe de $f$.
      wrong:
        (2 ; 0): L'ordonnée se calcule avec $f$, pas avec $f''$.
  solution: |
    La fonction $f$ est un polynôme, donc elle est deux fois dérivable sur $\R$.
    $$f'(x) = -3x^2 + 12x - 5$$
    $$f''(x) = -6x + 12$$
    On a $f''(x) \ge 0$ si et seulement si $x \le 2$. Donc $f$ est convexe sur $]-\infty ; 2]$ et concave sur $[2 ; +\infty[$.
    $f''$ s'annule en 2 en changeant de signe, et $f(2) = -8 + 24 - 10 + 1 = 7$. Le point d'inflexion a pour coordonnées $(2 ; 7)$.
- id: lire-f-prime
  stars: 2
  statement: |
    Une fonction $f$ est deux fois dérivable sur $[-2 ; 5]$. Voici la courbe de sa **dérivée** $f'$.
    a. Donne les variations de $f$.
    b. Étudie la convexité de $f$ et donne les abscisses des points d'inflexion de sa courbe.
    c. On sait que $f(1) = 2$. Justifie que $f(2) \le 3$.
  figure: exercice-derivee
  hint: |
    Le signe de $f'$ et ses variations ne répondent pas à la même question. En c, pense à la tangente au point d'abscisse 1.
  parts:
    a:
      section: lire-derivees
      right: $f$ croît sur $[-2 ; 2]$, puis décroît
      wrong:
        $f$ décroît sur $[0 ; 4]$ seulement: Ce sont les variations de $f'$. Celles de $f$ viennent du signe de $f'$.
        $f$ décroît sur $[-2 ; 2]$, puis croît: 'Tu as inversé la règle : une dérivée positive donne une fonction croissante.'
      nudge: Regarde où la courbe tracée est au-dessus de l'axe des abscisses.
    b1:
      ask: Le plus grand intervalle où $f$ est concave
      expected: '[0 ; 4]'
      also:
        - ']0 ; 4['
      unchecked: read on the figure
      nudge: La convexité de $f$ se lit sur le sens de variation de $f'$.
      wrong:
        '[2 ; 5]': Là, $f'$ est négative, donc $f$ décroît. Cherche plutôt où $f'$ descend.
    b2:
      section: inflexion
      ask: Les abscisses des points d'inflexion
      expected: '{0 ; 4}'
      unchecked: read on the figure
      nudge: Repère les endroits où $f'$ change de sens de variation.
      wrong:
        '{2}': "En 2, $f'$ change de signe : $f$ y a un maximum, pas une inflexion."
    c1:
      section: inegalites
      ask: L'équation de la tangente à la courbe de $f$ au point d'abscisse 1
      expected: y = x + 1
      check:
        equation: y = 1 \times (x - 1) + 2
      nudge: "Lis $f'(1)$ sur le graphique : c'est le coefficient directeur."
      wrong:
        y = x + 2: La pente multiplie $x - 1$, et non $x$.
    c2:
      ask: La justification
      criteria: "Sur $[0 ; 4]$, qui contient 1 et 2, $f$ est concave : sa courbe est sous la tangente, dont l'ordonnée en 2 vaut 3."
      nudge: Entre 1 et 2, de quel côté de ses tangentes la courbe de $f$ se trouve-t-elle ?
  solution: |
    a. $f'$ est positive sur $[-2 ; 2]$ et négative sur $[2 ; 5]$. Donc $f$ est croissante sur $[-2 ; 2]$ et décroissante sur $[2 ; 5]$.
    b. $f'$ est croissante sur $[-2 ; 0]$ et sur $[4 ; 5]$ : $f$ est convexe sur chacun de ces intervalles. $f'$ est décroissante sur $[0 ; 4]$ : $f$ y est concave.
    La convexité change en 0 et en 4 : ce sont les abscisses des points d'inflexion.
    c. On lit $f'(1) = 1$. La tangente au point d'abscisse 1 a pour équation $y = 1 \times (x - 1) + 2$, soit $y = x + 1$.
    Sur $[0 ; 4]$, $f$ est concave, donc sa courbe est en dessous de cette tangente : $f(x) \le x + 1$. Pour $x = 2$, on obtient $f(2) \le 3$.
- id: racine-trinome
  stars: 2
  statement: |
    Soit $f$ la fonction définie sur $\R$ par $f(x) = \sqrt{x^2 - 6x + 13}$.
    a. Justifie que $f$ est dérivable sur $\R$ et calcule $f'(x)$.
    b. Détermine les limites de $f$ en $-\infty$ et en $+\infty$, puis dresse son tableau de variations.
  hint: |
    Commence par le signe du trinôme placé sous la racine.
  parts:
    a1:
      section: deriver
      ask: La dérivabilité
      criteria: Le trinôme est dérivable et strictement positif sur $\R$ (il vaut $(x - 3)^2 + 4$), donc sa racine carrée est dérivable.
      nudge: "La racine carrée n'est pas dérivable en 0 : le trinôme peut-il s'annuler ?"
    a2:
      ask: $f'(x)$
      expected: (x - 3)/√(x^2 - 6x + 13)
      check: \frac{d}{dx}(\sqrt{x^2 - 6x + 13})
      nudge: Applique $(\sqrt{u})' = \frac{u'}{2\sqrt{u}}$ au trinôme.
      wrong:
        (2x - 6)/√(x^2 - 6x + 13): Tu as oublié le 2 du dénominateur.
    b1:
      section: etude
      ask: La limite en $-\infty$
      expected: +∞
      check: \lim_{x \to -\infty} \sqrt{x^2 - 6x + 13}
      nudge: Cherche d'abord la limite du trinôme, puis compose.
      wrong:
        -∞: Une racine carrée n'est jamais négative.
    b2:
      ask: La limite en $+\infty$
      expected: +∞
      check: \lim_{x \to +\infty} \sqrt{x^2 - 6x + 13}
      nudge: Sous la racine, lève l'indétermination en factorisant par $x^2$.
    b3:
      ask: Le minimum de $f$
      expected: 2
      check:
        python: print(min((x * x - 6 * x + 13) ** 0.5 for x in range(-20, 20)))
      nudge: Calcule l'image du réel où $f'$ change de signe.
      wrong:
        3: "C'est l'abscisse du minimum : calcule son image."
        4: C'est le minimum du trinôme. Il reste la racine carrée.
    b4:
      ask: Le tableau de variations
      criteria:
        - $f'(x)$ est négatif avant 3, positif après.
        - Une flèche descend de $+\infty$ à 2, puis une autre remonte vers $+\infty$.
      nudge: "Le dénominateur de $f'(x)$ est positif : seul le numérateur décide du signe."
  solution: |
    a. Posons $u(x) = x^2 - 6x + 13 = (x - 3)^2 + 4$. La fonction $u$ est dérivable et strictement positive sur $\R$, donc $f = \sqrt{u}$ est dérivable sur $\R$.
    $$f'(x) = \frac{2x - 6}{2\sqrt{u(x)}} = \frac{x - 3}{\sqrt{u(x)}}$$
    b. En $-\infty$ comme en $+\infty$, $u(x)$ tend vers $+\infty$. Or $\sqrt{t}$ tend vers $+\infty$ quand $t$ tend vers $+\infty$. Par composition, les deux limites de $f$ valent $+\infty$.
    Le dénominateur de $f'(x)$ est strictement positif, donc $f'(x)$ a le signe de $x - 3$. Le minimum est $f(3) = \sqrt{4} = 2$.
    ![](tableau-racine)
- id: bernoulli
  stars: 2
  statement: |
    Soit $n$ un entier supérieur ou égal à 3, et $f$ la fonction définie sur $[-1 ; +\infty[$ par $f(x) = (1 + x)^n$.
    a. Montre que $f$ est convexe.
    b. Déduis-en que $(1 + x)^n \ge 1 + nx$ pour tout $x \ge -1$.
    c. Un capital augmente de 2 % par an. Justifie sans calculatrice qu'il a au moins doublé au bout de 50 ans.
  hint: |
    Détermine l'équation de la tangente au point d'abscisse 0.
  parts:
    a:
      section: derivee-seconde
      criteria: $f''(x) = n(n - 1)(1 + x)^{n-2}$, positif puisque $1 + x \ge 0$.
      nudge: Dérive deux fois la puissance, puis donne le signe de chaque facteur.
    b:
      section: inegalites
      criteria:
        - "$f(0) = 1$ et $f'(0) = n$ : la tangente en 0 a pour équation $y = 1 + nx$."
        - La courbe d'une fonction convexe est au-dessus de ses tangentes.
      nudge: 'Le second membre est affine : quelle droite représente-t-il pour la courbe de $f$ ?'
    c1:
      ask: Les valeurs à donner à $x$, puis à $n$
      expected: 0,02 ; 50
      check:
        test: 1 + X_1 = \frac{102}{100} \land 1 + X_2 \times X_1 = 2
      nudge: Écris le coefficient multiplicateur global sous la forme $(1 + x)^n$.
      wrong:
        1,02 ; 50: C'est $1 + x$ qui vaut 1,02.
        2 ; 50: Écris le taux de 2 % sous forme décimale.
    c2:
      ask: La conclusion
      criteria: Le capital est multiplié par $1,02^{50}$, qui vaut au moins $1 + 50 \times 0,02 = 2$.
      nudge: Calcule le second membre de l'inégalité avec ces deux valeurs.
  solution: |
    a. On a $f'(x) = n(1 + x)^{n-1}$, puis $f''(x) = n(n - 1)(1 + x)^{n-2}$.
    Pour $x \ge -1$, $1 + x \ge 0$, donc $f''(x) \ge 0$ : $f$ est convexe sur $[-1 ; +\infty[$.
    b. Comme $f(0) = 1$ et $f'(0) = n$, la tangente au point d'abscisse 0 a pour équation $y = nx + 1$. La courbe d'une fonction convexe est au-dessus de ses tangentes, donc $(1 + x)^n \ge 1 + nx$.
    c. En 50 ans, le capital est multiplié par $1,02^{50}$. Avec $x = 0,02$ et $n = 50$ :
    $$1,02^{50} \ge 1 + 50 \times 0,02$$
    Le membre de droite vaut 2 : le capital a au moins doublé.
- id: toboggan
  stars: 3
  calculator: true
  statement: |
    Le profil d'un toboggan est la courbe de la fonction $f$ définie sur $[0 ; 6]$ par $f(x) = 3\e^{-\frac{x^2}{8}}$. Les longueurs sont en mètres.
    a. Calcule $f'(x)$. Justifie que le départ est horizontal et que le toboggan descend toujours.
    b. Montre que $f''(x) = \frac{3}{16}(x^2 - 4)\e^{-\frac{x^2}{8}}$.
    c. Étudie la convexité de $f$ et précise le point d'inflexion.
    d. Le cahier des charges impose qu'aucune tangente ne fasse un angle de plus de $45°$ avec l'horizontale. Est-il respecté ?
  figure: toboggan
  hint: |
    Un angle de $45°$ en descente correspond à un coefficient directeur égal à $-1$. Le signe de $f''$ donne les variations de $f'$.
  let:
    - f(x) = 3\e^{-\frac{x^2}{8}}
  parts:
    a1:
      section: deriver
      ask: $f'(x)$
      expected: -(3x/4)e^(-x^2/8)
      check: \frac{d}{dx}(3\e^{-\frac{x^2}{8}})
      nudge: Commence par dériver l'exposant seul.
      wrong:
        -(x/4)e^(-x^2/8): Le facteur 3 de $f$ a disparu.
    a2:
      ask: Le départ et la descente
      criteria:
        - $f'(0) = 0$, donc la tangente au départ est horizontale.
        - $f'(x) < 0$ pour $x > 0$, donc $f$ est strictement décroissante.
      nudge: Traduis « horizontal » et « descend » à l'aide de la dérivée.
    b:
      section: derivee-seconde
      criteria: La dérivée du produit donne $\left(-\frac{3}{4} + \frac{3x^2}{16}\right)\e^{-\frac{x^2}{8}}$, que l'on factorise par $\frac{3}{16}$.
      nudge: "$f'$ est un produit de deux fonctions : applique $u'v + uv'$."
    c1:
      section: etudier-convexite
      ask: La convexité
      right: Concave, puis convexe
      wrong:
        Convexe, puis concave: Quel est le signe de $x^2 - 4$ près de 0 ?
        Convexe sur tout l'intervalle: L'exponentielle est positive, mais l'autre facteur change de signe.
      nudge: Étudie le signe de $x^2 - 4$ sur $[0 ; 6]$.
    c2:
      section: inflexion
      ask: Les coordonnées exactes du point d'inflexion
      expected: (2 ; 3e^(-0,5))
      check: (\sqrt{4} ; f(\sqrt{4}))
      nudge: Garde la racine de $f''$ qui est dans l'intervalle, et calcule son image par $f$.
      wrong:
        (2 ; 0): Tu as calculé l'ordonnée avec $f''$.
    d1:
      section: etude
      ask: Le plus petit coefficient directeur d'une tangente, arrondi au centième
      expected: -0,91
      round: 2
      check: f'(2)
      nudge: Dresse le tableau de variations de $f'$ grâce au signe de $f''$.
      wrong:
        1,82: C'est la hauteur du point. La pente se calcule avec $f'$.
    d2:
      ask: Le cahier des charges
      right: Il est respecté
      wrong:
        Il n'est pas respecté: Une descente dépasse $45°$ quand son coefficient directeur est inférieur à $-1$. Est-ce le cas ?
      nudge: Compare la pente la plus raide à celle d'une droite inclinée à $45°$.
  solution: |
    a. $f = 3\e^u$ avec $u(x) = -\frac{x^2}{8}$ et $u'(x) = -\frac{x}{4}$.
    $$f'(x) = -\frac{3x}{4}\e^{-\frac{x^2}{8}}$$
    On a $f'(0) = 0$ : la tangente au départ est horizontale. Pour $x > 0$, $f'(x) < 0$ : $f$ est strictement décroissante sur $[0 ; 6]$.
    b. On dérive le produit, puis on factorise par $\frac{3}{16}$.
    $$f''(x) = \left(-\frac{3}{4} + \frac{3x^2}{16}\right)\e^{-\frac{x^2}{8}}$$
    $$f''(x) = \frac{3}{16}(x^2 - 4)\e^{-\frac{x^2}{8}}$$
    c. $f''(x)$ a le signe de $x^2 - 4$. Donc $f$ est concave sur $[0 ; 2]$ et convexe sur $[2 ; 6]$. Le point d'inflexion a pour coordonnées $(2 ; 3\e^{-0,5})$.
    d. La fonction $f'$ décroît sur $[0 ; 2]$ puis croît : son minimum est $f'(2) = -1,5\e^{-0,5} \approx -0,91$.
    Tous les coefficients directeurs des tangentes sont donc compris entre $-1$ et 0. L'angle ne dépasse jamais $45°$ : le cahier des charges est respecté.
- id: etude-bac
  stars: 3
  statement: |
    Soit $f$ la fonction définie sur $\R$ par $f(x) = (x^2 + 1)\e^{-x}$, de courbe $\mathcal{C}$.
    a. Détermine les limites de $f$ en $-\infty$ et en $+\infty$.
    b. Montre que $f'(x) = -(x - 1)^2\e^{-x}$. La fonction $f$ admet-elle un extremum ?
    c. Étudie la convexité de $f$ et donne les points d'inflexion de $\mathcal{C}$.
    d. Démontre que, pour tout $x \le 1$, on a $x^2 + 1 \ge (1 - x)\e^x$.
  hint: |
    Pour la dernière question, divise les deux membres par $\e^x$ et cherche une tangente à $\mathcal{C}$.
  let:
    - f(x) = (x^2 + 1)\e^{-x}
  parts:
    a1:
      section: etude
      ask: La limite en $-\infty$
      expected: +∞
      check: \lim_{x \to -\infty} ((x^2 + 1)\e^{-x})
      nudge: Que devient l'exposant $-x$ de ce côté ?
      wrong:
        0: C'est $\e^x$ qui tend vers 0 en $-\infty$, pas $\e^{-x}$.
    a2:
      ask: La limite en $+\infty$
      expected: 0
      keys: + ∞
      check: \lim_{x \to +\infty} ((x^2 + 1)\e^{-x})
      nudge: Développe pour faire apparaître $\frac{x^2}{\e^x}$.
      wrong:
        +∞: Tu as suivi le polynôme, mais l'exponentielle l'emporte.
    b1:
      ask: Le calcul de $f'(x)$
      criteria: La dérivée du produit vaut $(2x - x^2 - 1)\e^{-x}$, et la parenthèse est l'opposé de $(x - 1)^2$.
      nudge: Mets $\e^{-x}$ en facteur, puis cherche une identité remarquable.
    b2:
      ask: Un extremum ?
      right: Aucun extremum
      wrong:
        Un maximum en 1: $f'$ s'annule en 1, mais est-elle positive avant ?
        Un minimum en 1: $f'$ s'annule en 1, mais devient-elle positive après ?
      nudge: "Une dérivée qui s'annule ne suffit pas : regarde si elle change de signe."
    c1:
      section: etudier-convexite
      ask: Le plus grand intervalle où $f$ est concave
      expected: '[1 ; 3]'
      also:
        - ']1 ; 3['
      check:
        solve: \frac{d}{dx}(-(x - 1)^2\e^{-x}) \le 0
        in: '[-10 ; 20]'
      nudge: Dérive $f'$, puis factorise par $(x - 1)\e^{-x}$.
    c2:
      section: inflexion
      ask: Le point d'inflexion le plus à gauche, en valeurs exactes
      expected: (1 ; 2e^(-1))
      check: (1 ; f(1))
      nudge: Prends le premier réel où $f''$ change de signe, et calcule son image.
      wrong:
        (1 ; 0): L'ordonnée est une valeur de $f$, pas de ses dérivées.
    c3:
      ask: Le plus à droite
      expected: (3 ; 10e^(-3))
      check: (3 ; f(3))
      nudge: Où la courbe redevient-elle convexe ? Reporte cette abscisse dans $f$.
    d:
      section: inegalites
      criteria:
        - La tangente en 0 a pour équation $y = 1 - x$.
        - '$f$ est convexe sur $]-\infty ; 1]$, qui contient 0 : on y a $f(x) \ge 1 - x$.'
        - On multiplie par $\e^x$, strictement positif.
      nudge: "Calcule $f(0)$ et $f'(0)$ : quelle droite obtiens-tu ?"
  solution: |
    a. En $-\infty$, les deux facteurs tendent vers $+\infty$, donc $f(x)$ aussi.
    En $+\infty$, $f(x) = \frac{x^2}{\e^x} + \e^{-x}$. Par croissance comparée, le premier terme tend vers 0 ; le second aussi. La limite est 0.
    b. On dérive le produit.
    $$f'(x) = (2x - x^2 - 1)\e^{-x} = -(x - 1)^2\e^{-x}$$
    $f'$ est négative et ne s'annule qu'en 1 : $f$ est strictement décroissante sur $\R$ et n'a pas d'extremum.
    c. On dérive à nouveau.
    $$f''(x) = -2(x - 1)\e^{-x} + (x - 1)^2\e^{-x}$$
    $$f''(x) = (x - 1)(x - 3)\e^{-x}$$
    $f$ est donc convexe sur $]-\infty ; 1]$, concave sur $[1 ; 3]$ et convexe sur $[3 ; +\infty[$. Comme $f''$ change de signe en 1 et en 3, les points d'inflexion sont $(1 ; 2\e^{-1})$ et $(3 ; 10\e^{-3})$.
    d. On a $f(0) = 1$ et $f'(0) = -1$ : la tangente au point d'abscisse 0 a pour équation $y = 1 - x$.
    Sur $]-\infty ; 1]$, qui contient 0, $f$ est convexe, donc $(x^2 + 1)\e^{-x} \ge 1 - x$. En multipliant par $\e^x > 0$, on obtient $x^2 + 1 \ge (1 - x)\e^x$.
- id: abonnes
  stars: 3
  calculator: true
  statement: |
    Le nombre d'abonnés d'un podcast, en milliers, $t$ mois après son lancement, est modélisé sur $[0 ; +\infty[$ par :
    $$f(t) = \frac{20}{1 + \e^{3 - 0,5t}}$$
    a. Détermine la limite de $f$ en $+\infty$ et interprète-la.
    b. Calcule $f'(t)$ et donne le sens de variation de $f$.
    c. Montre que $f''(t)$ a le signe de $\e^{3 - 0,5t} - 1$.
    d. À quel moment la croissance commence-t-elle à ralentir ? Donne alors le nombre d'abonnés et la vitesse de croissance.
  hint: |
    Pose $w(t) = \e^{3 - 0,5t}$ et remarque que $w' = -0,5w$ : les calculs seront bien plus courts.
  let:
    - f(t) = \frac{20}{1 + \e^{3 - 0,5t}}
  parts:
    a1:
      section: etude
      ask: La limite de $f$
      expected: 20
      keys: + ∞
      check: \lim_{x \to +\infty} \frac{20}{1 + \e^{3 - 0,5x}}
      nudge: Pars de l'exposant, puis remonte jusqu'au dénominateur.
      wrong:
        0: "L'exposant tend vers $-\\infty$ : le dénominateur ne devient pas infini."
        10: Tu as fait tendre l'exponentielle vers 1.
    a2:
      ask: L'interprétation
      criteria: À long terme, le nombre d'abonnés se rapproche de 20 000.
      nudge: Dis ce que devient le podcast à long terme, sans oublier l'unité de $f$.
    b1:
      section: deriver
      ask: $f'(t)$
      expected: 10e^(3 - 0,5t)/(1 + e^(3 - 0,5t))^2
      check: f'(t)
      nudge: La dérivée de $\frac{1}{u}$ est $-\frac{u'}{u^2}$.
      wrong:
        -20e^(3 - 0,5t)/(1 + e^(3 - 0,5t))^2: Tu as oublié la dérivée de l'exposant, $-0,5$.
    b2:
      ask: Le sens de variation
      right: Strictement croissante
      wrong:
        Strictement décroissante: Deux signes moins se compensent dans la dérivée.
        Croissante, puis décroissante: L'exposant change de signe, mais pas l'exponentielle.
      nudge: Quel est le signe d'une exponentielle ? Et celui d'un carré ?
    c:
      section: derivee-seconde
      criteria:
        - Avec $w(t) = \e^{3 - 0,5t}$, on obtient $f'' = \frac{5w(w - 1)}{(1 + w)^3}$.
        - Comme $w > 0$, seul le facteur $w - 1$ peut changer de signe.
      nudge: Écris $f'$ à l'aide de $w(t) = \e^{3 - 0,5t}$, dérive le quotient et simplifie par $1 + w$.
    d1:
      section: inflexion
      ask: Le moment où la croissance ralentit
      expected: 6
      unit: mois
      check:
        solve: \e^{3 - 0,5x} - 1 = 0
      nudge: Cherche quand la dérivée seconde devient négative.
      wrong:
        4: Une exponentielle vaut 1 quand son exposant vaut 0, et non 1.
    d2:
      ask: Le nombre d'abonnés
      expected: 10000
      unit: abonnés
      check: 1000 \times f(6)
      nudge: Calcule l'image de cet instant, puis convertis.
      wrong:
        10: $f$ compte les abonnés en milliers.
    d3:
      ask: La vitesse de croissance, en abonnés par mois
      expected: 2500
      check: 1000 \times f'(6)
      nudge: La vitesse est donnée par $f'$, au même instant.
      wrong:
        2,5: "Ce sont des milliers d'abonnés par mois : convertis."
  solution: |
    Posons $w(t) = \e^{3 - 0,5t}$. On a $w > 0$ et $w' = -0,5w$.
    a. En $+\infty$, $3 - 0,5t$ tend vers $-\infty$, donc $w(t)$ tend vers 0 et $f(t)$ vers 20. À long terme, le nombre d'abonnés se rapproche de 20 000.
    b. On dérive $f = \frac{20}{1 + w}$.
    $$f' = -\frac{20w'}{(1 + w)^2} = \frac{10w}{(1 + w)^2}$$
    Ainsi $f'(t) = \frac{10\e^{3 - 0,5t}}{(1 + \e^{3 - 0,5t})^2} > 0$ : $f$ est strictement croissante.
    c. La dérivée de $(1 + w)^2$ est $2w'(1 + w)$. On dérive le quotient et on simplifie par $1 + w$.
    $$f'' = \frac{10w'(1 + w) - 20ww'}{(1 + w)^3}$$
    $$f'' = \frac{10w'(1 - w)}{(1 + w)^3} = \frac{5w(w - 1)}{(1 + w)^3}$$
    Comme $w > 0$, $f''(t)$ a le signe de $w(t) - 1$.
    d. $\e^{3 - 0,5t} \ge 1$ équivaut à $3 - 0,5t \ge 0$, soit $t \le 6$. La fonction $f$ est convexe sur $[0 ; 6]$, puis concave : la croissance ralentit à partir de 6 mois.
    Comme $w(6) = 1$, on a $f(6) = 10$ et $f'(6) = 2,5$ : il y a 10 000 abonnés, et leur nombre croît à la vitesse de 2 500 par mois.
