- id: racines-et-signe
  stars: 1
  statement: |
    Soit $f$ la fonction définie sur $\R$ par $f(x) = 3(x - 2)(x + 5)$.
    a. Donne les racines de $f$.
    b. Détermine le signe de $f(x)$ selon les valeurs de $x$.
    c. Écris la forme développée de $f$.
  hint: |
    Cherche la valeur qui annule chaque parenthèse, puis regarde le signe du facteur placé devant.
  let:
    - f(x) = 3(x - 2)(x + 5)
  parts:
    a:
      section: racines
      expected: '{-5 ; 2}'
      check:
        solve: f(x) = 0
      nudge: Un produit est nul quand l'un de ses facteurs l'est.
      wrong:
        '{-2 ; 5}': Tu as recopié les nombres des parenthèses, au lieu de les annuler.
    b1:
      section: signe
      ask: L'ensemble où $f(x) < 0$
      expected: ']-5 ; 2['
      check:
        solve: f(x) < 0
      nudge: Place les racines dans un tableau, avec une ligne par facteur.
      wrong:
        ']-∞ ; -5[ ∪ ]2 ; +∞[': À l'extérieur des racines, $f(x)$ a le signe de $a = 3$.
    b2:
      ask: L'ensemble où $f(x) > 0$
      expected: ']-∞ ; -5[ ∪ ]2 ; +∞['
      check:
        solve: f(x) > 0
      nudge: Cherche où les deux parenthèses ont le même signe.
      wrong:
        ']2 ; +∞[': Deux facteurs négatifs donnent aussi un produit positif.
    c:
      section: definition
      expected: 3x^2 + 9x - 30
      form: expanded
      check: f(x)
      nudge: Développe les deux parenthèses, puis distribue le 3.
      wrong:
        3x^2 + 3x - 10: Le facteur 3 multiplie les trois termes.
  solution: |
    a. $f(x) = 0$ équivaut à $x - 2 = 0$ ou $x + 5 = 0$. Les racines sont $-5$ et $2$.
    b. Le coefficient $a = 3$ est positif. Donc $f(x) > 0$ si $x < -5$ ou si $x > 2$, et $f(x) < 0$ si $-5 < x < 2$.
    c. On développe d'abord les parenthèses, puis on multiplie par 3.
    $$f(x) = 3(x^2 + 3x - 10)$$
    $$f(x) = 3x^2 + 9x - 30$$
- id: lire-canonique
  stars: 1
  statement: |
    Soit $g$ la fonction définie sur $\R$ par $g(x) = -3(x + 1)^2 + 8$.
    a. Donne le sommet et l'axe de symétrie de sa parabole.
    b. Décris les variations de $g$ et précise son extremum.
    c. Sans les calculer, compare $g(0,7)$ et $g(0,8)$.
  hint: |
    Pour quelle valeur de $x$ le carré est-il nul ? Dans quel sens la parabole est-elle tournée ?
  let:
    - g(x) = -3(x + 1)^2 + 8
  parts:
    a1:
      section: sommet
      ask: Le sommet
      expected: (-1 ; 8)
      check:
        test: g'(X_1) = 0 \land g(X_1) = X_2
      nudge: Compare l'expression à $a(x - \alpha)^2 + \beta$.
      wrong:
        (1 ; 8): Le carré $(x + 1)^2$ ne s'annule pas en 1.
    a2:
      ask: L'équation de l'axe
      expected: x = -1
      check:
        equation: -6(x + 1) = 0
      nudge: L'axe est la droite verticale qui passe par le sommet.
      wrong:
        y = 8: Cette droite est horizontale.
    b1:
      section: variations
      ask: Les variations de $g$
      right: Elle croît jusqu'à un maximum, puis décroît
      nudge: Le signe de $a$ dit dans quel sens la parabole est tournée.
      wrong:
        Elle décroît jusqu'à un minimum, puis croît: Ce serait le cas avec $a > 0$.
        Elle décroît sur $\R$ tout entier: Tu as raisonné comme pour une fonction affine.
    b2:
      ask: La valeur de l'extremum
      expected: 8
      check: g(-1)
      nudge: Que vaut $g(x)$ quand le carré est nul ?
      wrong:
        -1: C'est le réel où l'extremum est atteint.
    c:
      right: $g(0,7) > g(0,8)$
      nudge: De quel côté du sommet ces deux réels se trouvent-ils ?
      wrong:
        $g(0,7) < g(0,8)$: L'ordre n'est conservé que là où $g$ croît.
        $g(0,7) = g(0,8)$: Il faudrait deux réels symétriques par rapport à l'axe.
  solution: |
    a. On écrit $g(x) = -3(x - (-1))^2 + 8$. Le sommet est $S(-1 ; 8)$ et l'axe de symétrie a pour équation $x = -1$.
    b. Comme $-3 < 0$, $g$ est strictement croissante sur $]-\infty ; -1]$ et strictement décroissante sur $[-1 ; +\infty[$. Son maximum est $8$, atteint en $-1$.
    c. Les réels $0,7$ et $0,8$ appartiennent à $[-1 ; +\infty[$, où $g$ est strictement décroissante. Comme $0,7 < 0,8$, on a $g(0,7) > g(0,8)$.
- id: seconde-racine
  stars: 1
  statement: |
    Soit $f(x) = 2x^2 + x - 10$.
    a. Vérifie que $2$ est une racine de $f$.
    b. Trouve l'autre racine, puis factorise $f(x)$.
  hint: |
    Le produit des deux racines se calcule avec les coefficients $a$ et $c$.
  parts:
    a:
      section: racines
      criteria: On calcule $f(2) = 8 + 2 - 10 = 0$.
      nudge: Une racine est un réel dont l'image est nulle.
    b1:
      section: somme-produit
      ask: L'autre racine
      expected: -5/2
      check:
        test: 2X^2 + X - 10 = 0 \land X \ne 2
      nudge: Calcule $\frac{c}{a}$, puis divise par la racine connue.
      wrong:
        -5: Il faut diviser $c$ à la fois par $a$ et par la racine connue.
    b2:
      ask: La forme factorisée
      expected: (x - 2)(2x + 5)
      form: factorised
      check: 2x^2 + x - 10
      nudge: Utilise $a(x - x_1)(x - x_2)$.
      wrong:
        (x - 2)(x + 5/2): Il manque le facteur $a$.
  solution: |
    a. $f(2) = 2 \times 4 + 2 - 10 = 0$, donc $2$ est une racine.
    b. Le produit des racines vaut $\frac{c}{a} = \frac{-10}{2} = -5$. L'autre racine vérifie $2x_2 = -5$, donc $x_2 = -\frac{5}{2}$.
    Avec $a = 2$, on obtient :
    $$f(x) = 2(x - 2)\left(x + \frac{5}{2}\right)$$
    En distribuant le facteur 2 dans la dernière parenthèse, $f(x) = (x - 2)(2x + 5)$.
- id: completer-carres
  stars: 2
  statement: |
    Écris chaque fonction sous forme canonique, puis donne son extremum sur $\R$.
    a. $f(x) = x^2 + 5x + 4$
    b. $g(x) = -3x^2 + 12x - 5$
  hint: |
    Pour $f$, la moitié de 5 est une fraction : garde-la. Pour $g$, mets d'abord $-3$ en facteur dans les deux premiers termes.
  let:
    - f(x) = x^2 + 5x + 4
    - g(x) = -3x^2 + 12x - 5
  parts:
    a1:
      section: forme-canonique
      ask: La forme canonique
      expected: (x + 5/2)^2 - 9/4
      form: canonical
      check: f(x)
      nudge: De quel carré $x^2 + 5x$ est-il le début ?
      wrong:
        (x + 5/2)^2 + 4: Tu as oublié de retirer le carré de $\frac{5}{2}$.
    a2:
      section: variations
      ask: La valeur de l'extremum
      expected: -9/4
      check: f(-\frac{5}{2})
      nudge: Annule le carré dans la forme canonique de $f$.
      wrong:
        -5/2: C'est l'abscisse du sommet.
    a3:
      ask: Sa nature
      right: Un minimum
      nudge: Regarde le signe du coefficient de $x^2$ dans $f$.
      wrong:
        Un maximum: "Le carré est ajouté : il ne peut qu'augmenter le résultat."
    b1:
      section: forme-canonique
      ask: La forme canonique
      expected: -3(x - 2)^2 + 7
      form: canonical
      check: g(x)
      nudge: Écris $-3(x^2 - 4x) - 5$, puis complète le carré.
      wrong:
        -3(x - 2)^2 - 9: En sortant de la parenthèse, $-4$ est multiplié par $-3$.
    b2:
      section: variations
      ask: La valeur de l'extremum
      expected: 7
      check: g(\frac{12}{6})
      nudge: Lis $\beta$ dans la forme canonique de $g$.
      wrong:
        2: C'est l'endroit où l'extremum est atteint, pas sa valeur.
    b3:
      ask: Sa nature
      right: Un maximum
      nudge: Quel est le signe d'un carré multiplié par $-3$ ?
      wrong:
        Un minimum: Avec $a < 0$, la parabole est tournée vers le bas.
  solution: |
    a. $x^2 + 5x$ est le début du développement de $\left(x + \frac{5}{2}\right)^2$.
    $$f(x) = \left(x + \frac{5}{2}\right)^2 - \frac{25}{4} + 4$$
    $$f(x) = \left(x + \frac{5}{2}\right)^2 - \frac{9}{4}$$
    Comme $a = 1$ est positif, $f$ admet un minimum, $-\frac{9}{4}$, atteint en $-\frac{5}{2}$.
    b. On a $g(x) = -3(x^2 - 4x) - 5$ et $x^2 - 4x = (x - 2)^2 - 4$.
    $$g(x) = -3(x - 2)^2 + 12 - 5$$
    $$g(x) = -3(x - 2)^2 + 7$$
    Comme $a = -3$ est négatif, $g$ admet un maximum, $7$, atteint en $2$.
- id: parabole-trois-points
  stars: 2
  statement: |
    La parabole tracée représente une fonction polynôme du second degré $f$. Les points $A$, $B$ et $C$ ont des coordonnées entières.
    a. Détermine la forme factorisée de $f$.
    b. Calcule les coordonnées exactes du sommet, puis écris la forme canonique de $f$.
  figure: trois-points
  hint: |
    Les points $A$ et $B$ donnent les racines ; le point $C$ donne le coefficient $a$.
  let:
    - f(x) = \frac{-4}{(0 + 2)(0 - 4)} \times (x + 2)(x - 4)
  parts:
    a:
      section: lire-parabole
      expected: 0,5(x + 2)(x - 4)
      form: factorised
      check: f(x)
      nudge: Écris $a(x - x_1)(x - x_2)$, puis utilise l'image de 0.
      wrong:
        (x + 2)(x - 4): 'Cette parabole ne passe pas par $C$ : il reste à calculer $a$.'
    b1:
      section: sommet
      ask: Le sommet
      expected: (1 ; -9/2)
      check:
        test: f'(X_1) = 0 \land f(X_1) = X_2
      nudge: Son abscisse est la moyenne des racines.
      wrong:
        (1 ; -9): Tu as oublié le facteur $a$ dans le calcul de l'image.
    b2:
      ask: La forme canonique
      expected: 0,5(x - 1)^2 - 4,5
      form: canonical
      check: f(x)
      nudge: Le coefficient $a$ est le même dans les trois formes.
      wrong:
        0,5(x + 1)^2 - 4,5: Le carré doit s'annuler à l'abscisse du sommet.
  solution: |
    a. On lit $A(-2 ; 0)$ et $B(4 ; 0)$, donc $f(x) = a(x + 2)(x - 4)$, où $a$ est un réel non nul.
    La courbe passe par $C(0 ; -4)$, donc $-8a = -4$ et $a = \frac{1}{2}$.
    $$f(x) = \frac{1}{2}(x + 2)(x - 4)$$
    b. L'abscisse du sommet est la moyenne des racines : $\alpha = \frac{-2 + 4}{2} = 1$.
    Son ordonnée est $f(1) = \frac{1}{2} \times 3 \times (-3) = -\frac{9}{2}$.
    Le sommet est $S\left(1 ; -\frac{9}{2}\right)$ et $f(x) = \frac{1}{2}(x - 1)^2 - \frac{9}{2}$.
- id: rectangle-somme-produit
  stars: 2
  statement: |
    Un tapis rectangulaire a un périmètre de 12 m et une aire de 7 m².
    a. Justifie que ses dimensions, en mètres, sont les racines de $f(x) = x^2 - 6x + 7$.
    b. Écris $f$ sous forme canonique et déduis-en ces dimensions.
    c. Un tapis rectangulaire de même périmètre peut-il avoir une aire de 10 m² ?
  hint: |
    Que valent la somme et le produit des deux dimensions ? Avec la forme canonique, l'équation se ramène à « un carré égale un nombre ».
  parts:
    a:
      section: somme-produit
      criteria:
        - Les dimensions ont pour somme 6, le demi-périmètre, et pour produit 7.
        - Deux réels de somme $s$ et de produit $p$ sont les racines de $x^2 - sx + p$.
      nudge: Traduis le périmètre par une somme et l'aire par un produit.
    b1:
      section: forme-canonique
      ask: La forme canonique
      expected: (x - 3)^2 - 2
      form: canonical
      check: x^2 - 6x + 7
      nudge: Prends la moitié de 6 pour former le carré.
      wrong:
        (x - 3)^2 + 7: Le carré apporte 9 en trop.
    b2:
      ask: Les deux dimensions exactes, en mètres
      expected: '{3 - √2 ; 3 + √2}'
      check:
        solve: x(6 - x) = 7
      nudge: Isole le carré dans $f(x) = 0$.
      wrong:
        '{1 ; 5}': Tu as oublié de prendre la racine carrée.
    c:
      section: choisir-forme
      right: Non
      nudge: Remplace 7 par 10 et reprends la forme canonique.
      wrong:
        Oui: Il faudrait que $(x - 3)^2 + 1$ s'annule.
  solution: |
    a. La somme des dimensions est le demi-périmètre, $6$, et leur produit est l'aire, $7$. Ce sont donc les racines de $x^2 - 6x + 7$.
    b. $f(x) = (x - 3)^2 - 9 + 7 = (x - 3)^2 - 2$.
    L'équation $f(x) = 0$ équivaut à $(x - 3)^2 = 2$, soit $x - 3 = -\sqrt{2}$ ou $x - 3 = \sqrt{2}$.
    Le tapis mesure $(3 - \sqrt{2})$ m sur $(3 + \sqrt{2})$ m. Ces deux nombres sont bien positifs.
    c. Ses dimensions seraient les racines de $x^2 - 6x + 10 = (x - 3)^2 + 1$. Ce trinôme est toujours supérieur ou égal à $1$ : il n'a pas de racine. Un tel tapis n'existe pas.
- id: savonnerie
  stars: 3
  statement: |
    Une savonnerie fabrique et vend chaque jour $x$ lots de savons, avec $x \in [0 ; 30]$. Un lot est vendu 60 €. Le coût de fabrication, en euros, est $C(x) = 2x^2 + 4x + 192$.
    a. Montre que le bénéfice, en euros, est $B(x) = -2x^2 + 56x - 192$.
    b. Vérifie que $4$ est une racine de $B$, puis factorise $B(x)$.
    c. Pour quels nombres entiers de lots le bénéfice est-il strictement positif ?
    d. Détermine le bénéfice maximal et écris la forme canonique de $B$.
    e. Pour quels nombres de lots le bénéfice atteint-il au moins 150 € ?
  hint: |
    Le bénéfice est la recette moins le coût. La somme des racines donne la seconde racine. Pour la dernière question, pars de la forme canonique.
  let:
    - f(x) = 60x - (2x^2 + 4x + 192)
  parts:
    a:
      section: choisir-forme
      criteria:
        - La recette est $60x$.
        - On réduit $60x - (2x^2 + 4x + 192)$, en changeant les trois signes de la parenthèse.
      nudge: Exprime d'abord ce que rapportent $x$ lots.
    b1:
      section: racines
      ask: La vérification
      criteria: On calcule $B(4) = -32 + 224 - 192 = 0$.
      nudge: Remplace $x$ par 4 dans le bénéfice.
    b2:
      section: somme-produit
      ask: La forme factorisée
      expected: -2(x - 4)(x - 24)
      form: factorised
      check: f(x)
      nudge: Les deux racines ont pour somme $-\frac{b}{a}$.
      wrong:
        (x - 4)(x - 24): Tu as oublié le coefficient de $x^2$.
    c:
      section: signe
      ask: Le plus petit nombre de lots, puis le plus grand
      expected: 5 ; 23
      check:
        python: |-
          s = [x for x in range(31) if 60*x - (2*x*x + 4*x + 192) > 0]
          print([s[0], s[-1]])
      nudge: Où un trinôme a-t-il le signe contraire de $a$ ?
      wrong:
        4 ; 24: Pour ces deux nombres, le bénéfice est nul.
    d1:
      section: sommet
      ask: Le bénéfice maximal
      expected: 200
      unit: €
      check:
        python: print(max(60*x - (2*x*x + 4*x + 192) for x in range(31)))
      nudge: Calcule l'image du milieu des racines.
      wrong:
        14: C'est le nombre de lots à vendre.
    d2:
      ask: La forme canonique
      expected: -2(x - 14)^2 + 200
      form: canonical
      check: f(x)
      nudge: Tu connais $a$ et les deux coordonnées du sommet.
    e:
      section: choisir-forme
      ask: Le plus petit nombre de lots, puis le plus grand
      expected: 9 ; 19
      check:
        python: |-
          s = [x for x in range(31) if 60*x - (2*x*x + 4*x + 192) >= 150]
          print([s[0], s[-1]])
      nudge: Isole le carré dans $B(x) \ge 150$.
      wrong:
        10 ; 18: « Au moins » inclut le cas d'égalité.
  solution: |
    a. La recette est $60x$, donc $B(x) = 60x - (2x^2 + 4x + 192) = -2x^2 + 56x - 192$.
    b. $B(4) = -32 + 224 - 192 = 0$. La somme des racines vaut $-\frac{56}{-2} = 28$, donc l'autre racine est $24$.
    $$B(x) = -2(x - 4)(x - 24)$$
    c. Comme $-2 < 0$, $B(x)$ est strictement positif entre les racines, sur $]4 ; 24[$. Il faut vendre de 5 à 23 lots.
    d. Comme $-2 < 0$, $B$ admet un maximum, atteint en $\frac{4 + 24}{2} = 14$.
    $B(14) = -2 \times 10 \times (-10) = 200$. Le bénéfice maximal est de 200 €, pour 14 lots.
    $$B(x) = -2(x - 14)^2 + 200$$
    e. $B(x) \ge 150$ équivaut à $-2(x - 14)^2 \ge -50$. En divisant par $-2$, on change le sens : $(x - 14)^2 \le 25$.
    Cela équivaut à $-5 \le x - 14 \le 5$, soit $9 \le x \le 19$. Il faut vendre de 9 à 19 lots.
- id: carre-tournant
  stars: 3
  statement: |
    $ABCD$ est un carré de côté 8 cm. On place $M$, $N$, $P$ et $Q$ sur ses côtés de sorte que $AM = BN = CP = DQ = x$ cm, avec $x \in [0 ; 8]$. On note $f(x)$ l'aire de $MNPQ$, en cm².
    a. Montre que $f(x) = 2x^2 - 16x + 64$.
    b. Écris $f$ sous forme canonique.
    c. Sacha affirme : « $MNPQ$ recouvre toujours au moins la moitié de $ABCD$. » A-t-il raison ?
    d. Pour quelles valeurs de $x$ l'aire de $MNPQ$ vaut-elle 50 cm² ?
  figure: carre-tournant
  hint: |
    Retire à l'aire du grand carré celles des quatre triangles rectangles. La forme canonique sert ensuite deux fois.
  let:
    - f(x) = 2x^2 - 16x + 64
  parts:
    a:
      section: definition
      criteria:
        - Chaque triangle a pour aire $\frac{x(8 - x)}{2}$.
        - On développe $64 - 2x(8 - x)$.
      nudge: Exprime $MB$ avec $x$, puis l'aire du triangle $MBN$.
    b:
      section: forme-canonique
      expected: 2(x - 4)^2 + 32
      form: canonical
      check: f(x)
      nudge: Mets 2 en facteur dans les deux premiers termes.
      wrong:
        2(x - 4)^2 + 48: Le terme $-16$ doit lui aussi être multiplié par 2.
    c:
      section: variations
      right: Oui
      nudge: Compare le minimum de $f$ à l'aire de $ABCD$.
      wrong:
        Non: « Au moins la moitié » autorise l'égalité. L'aire peut-elle descendre plus bas ?
    d:
      section: choisir-forme
      expected: '{1 ; 7}'
      check:
        solve: f(x) = 50
      nudge: Pars de la forme canonique pour obtenir « un carré égale un nombre ».
      wrong:
        '{7}': Deux nombres opposés ont le même carré.
  solution: |
    a. Dans chacun des quatre triangles rectangles, les côtés de l'angle droit mesurent $x$ et $8 - x$.
    $$f(x) = 64 - 4 \times \frac{x(8 - x)}{2}$$
    Donc $f(x) = 64 - 2x(8 - x) = 2x^2 - 16x + 64$.
    b. $f(x) = 2(x^2 - 8x) + 64$ et $x^2 - 8x = (x - 4)^2 - 16$.
    $$f(x) = 2(x - 4)^2 + 32$$
    c. Un carré étant positif, $f(x) \ge 32$ pour tout $x$ de $[0 ; 8]$. Or 32 cm² est la moitié de l'aire de $ABCD$ : Sacha a raison. L'égalité a lieu pour $x = 4$, quand les quatre points sont les milieux des côtés.
    d. $f(x) = 50$ équivaut à $(x - 4)^2 = 9$, soit $x - 4 = -3$ ou $x - 4 = 3$.
    On trouve $x = 1$ ou $x = 7$. Ces deux valeurs appartiennent à $[0 ; 8]$.
- id: jet-fontaine
  stars: 3
  statement: |
    Le jet d'une fontaine part du sol en $O$ et retombe au sol en $B$, 10 m plus loin. À 2 m de $O$, il passe à 3,2 m de hauteur. On modélise sa hauteur, en mètres, par une fonction polynôme du second degré $h$ de la distance horizontale $x$ à $O$.
    a. Détermine l'expression de $h(x)$.
    b. Calcule la hauteur maximale du jet, puis écris la forme canonique de $h$.
    c. On veut construire sous le jet un passage de section rectangulaire, haut de 1,8 m. Quelle largeur ne peut-il pas dépasser ?
  figure: fontaine
  hint: |
    Les points où le jet touche le sol donnent les racines. Pour le passage, cherche où le jet est exactement à 1,8 m de hauteur.
  let:
    - f(x) = \frac{3,2}{2 \times (2 - 10)} \times x \times (x - 10)
  parts:
    a:
      section: deux-racines
      expected: -0,2x(x - 10)
      check: f(x)
      nudge: Écris la forme factorisée, puis utilise $h(2) = 3,2$.
      wrong:
        0,2x(x - 10): Le facteur $2 - 10$ est négatif.
    b1:
      section: sommet
      ask: La hauteur maximale
      expected: 5
      unit: m
      check: f(\frac{10}{2})
      nudge: Le jet culmine à mi-chemin entre $O$ et $B$.
      wrong:
        8: La hauteur n'est pas proportionnelle à la distance.
    b2:
      ask: La forme canonique
      expected: -0,2(x - 5)^2 + 5
      form: canonical
      check: f(x)
      nudge: Reprends le coefficient $a$ de la première question.
      wrong:
        -(x - 5)^2 + 5: Le sommet convient, mais $a$ ne vaut pas $-1$.
    c:
      section: choisir-forme
      expected: 8
      unit: m
      check:
        test: f(5 + \frac{X}{2}) = 1,8 \land X > 0
      nudge: Trouve les deux endroits où le jet est à la hauteur du passage.
      wrong:
        4: C'est la distance du centre à un bord.
        9: C'est l'abscisse du second bord, pas la largeur.
  solution: |
    a. Les racines de $h$ sont $0$ et $10$, donc $h(x) = ax(x - 10)$, avec $a \ne 0$.
    La condition $h(2) = 3,2$ donne $-16a = 3,2$, donc $a = -0,2$.
    $$h(x) = -0,2x(x - 10)$$
    b. Comme $a < 0$, $h$ admet un maximum, atteint en $\frac{0 + 10}{2} = 5$.
    $h(5) = -0,2 \times 5 \times (-5) = 5$. Le jet monte à 5 m, et $h(x) = -0,2(x - 5)^2 + 5$.
    c. Le passage doit tenir dans la zone où $h(x) \ge 1,8$, c'est-à-dire $-0,2(x - 5)^2 \ge -3,2$.
    On divise par $-0,2$, en changeant le sens : $(x - 5)^2 \le 16$.
    Cela équivaut à $-4 \le x - 5 \le 4$, soit $1 \le x \le 9$. La largeur ne peut pas dépasser $9 - 1 = 8$ m.
