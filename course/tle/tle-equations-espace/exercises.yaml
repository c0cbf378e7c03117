- id: ecrire
  stars: 1
  statement: |
    Dans un repère, on donne $A(2 ; 0 ; -1)$ et $B(1 ; 3 ; 1)$. Écris une représentation paramétrique de $(AB)$. Le point $C(4 ; -6 ; -5)$ est-il sur cette droite ?
  hint: |
    Pars de $A$ et avance de $t$ fois $\vec{AB}$.
  let:
    - A = (2 ; 0 ; -1)
    - B = (1 ; 3 ; 1)
  parts:
    q1:
      section: ecrire-droite
      ask: Le point $(x ; y ; z)$ de la droite, en fonction de $t$
      expected: (2 - t ; 3t ; -1 + 2t)
      form: line
      check: (2 ; 0 ; -1) + t \times \vec{AB}
      nudge: 'Calcule $\vec{AB}$ : ses coordonnées seront les coefficients de $t$.'
      wrong:
        (2 + t ; 3t ; -1 + t): Tu as pris le point $B$ pour vecteur directeur.
    q2:
      ask: $C$ est-il sur $(AB)$ ?
      right: Oui
      wrong:
        Non: Le paramètre peut être négatif. Teste les trois lignes avec la même valeur.
      nudge: Trouve $t$ grâce à l'abscisse de $C$, puis vérifie les deux autres coordonnées.
  solution: |
    La droite passe par $A$ et est dirigée par $\vec{AB}(-1 ; 3 ; 2)$. Pour $t \in \R$ :
    $$\begin{cases} x = 2 - t \\ y = 3t \\ z = -1 + 2t \end{cases}$$
    L'équation $2 - t = 4$ donne $t = -2$, puis $y = -6$ et $z = -5$. Donc $C$ est sur $(AB)$.
- id: plan-point
  stars: 1
  statement: |
    Dans un repère orthonormé, trouve une équation du plan passant par $A(2 ; -1 ; 1)$, de vecteur normal $\vec{n}(3 ; 1 ; -2)$. Contient-il $B(1 ; 4 ; 2)$ ?
  hint: |
    Le vecteur donne trois coefficients, le point donne le dernier.
  parts:
    q1:
      section: ecrire-plan
      ask: Une équation du plan
      expected: 3x + y - 2z - 3 = 0
      check:
        equation: 3(x - 2) + (y + 1) - 2(z - 1) = 0
      nudge: Écris $ax + by + cz + d = 0$ avec $\vec{n}$, puis reporte les coordonnées de $A$.
      wrong:
        3x + y - 2z + 3 = 0: En isolant $d$, tu as oublié de changer le signe.
        2x - y + z - 3 = 0: Tu as échangé le point et le vecteur.
    q2:
      section: cartesienne
      ask: Contient-il $B$ ?
      right: Oui
      wrong:
        Non: Reprends le calcul avec les coordonnées de $B$, sans oublier la constante.
      nudge: Un point est dans le plan lorsqu'il vérifie son équation.
  solution: |
    L'équation s'écrit $3x + y - 2z + d = 0$. Avec $A$ : $6 - 1 - 2 + d = 0$, donc $d = -3$.
    Pour $B$, $3 + 4 - 4 - 3 = 0$ : ce point est dans le plan.
- id: traces
  stars: 1
  statement: |
    Dans un repère orthonormé, le plan d'équation $6x + 4y + 3z - 12 = 0$ coupe les trois axes en $A$, $B$ et $C$. Calcule les coordonnées de ces points, puis donne une équation du plan parallèle passant par $D(1 ; 1 ; 1)$.
  figure: trois-axes
  hint: |
    Sur un axe, deux des trois coordonnées sont nulles.
  parts:
    q1:
      section: cartesienne
      ask: $A$, sur l'axe des abscisses
      expected: (2 ; 0 ; 0)
      check:
        test: 6X_1 - 12 = 0 \land X_2 = 0 \land X_3 = 0
      nudge: Annule $y$ et $z$ dans l'équation.
      wrong:
        (6 ; 0 ; 0): Tu as lu le coefficient de $x$, au lieu de résoudre l'équation.
    q2:
      ask: $B$, sur l'axe des ordonnées
      expected: (0 ; 3 ; 0)
      check:
        test: 4X_2 - 12 = 0 \land X_1 = 0 \land X_3 = 0
      nudge: Cette fois, seule l'ordonnée reste inconnue.
      wrong:
        (0 ; 4 ; 0): 4 est le coefficient de $y$, pas sa valeur.
    q3:
      ask: $C$, sur l'axe des cotes
      expected: (0 ; 0 ; 4)
      check:
        test: 3X_3 - 12 = 0 \land X_1 = 0 \land X_2 = 0
      nudge: Que reste-t-il de l'équation sur l'axe vertical ?
    q4:
      section: ecrire-plan
      ask: Le plan parallèle passant par $D$
      expected: 6x + 4y + 3z - 13 = 0
      check:
        equation: 6(x - 1) + 4(y - 1) + 3(z - 1) = 0
      nudge: 'Garde le vecteur normal : seule la constante change.'
      wrong:
        6x + 4y + 3z + 13 = 0: 'Le point $D$ ne vérifie pas cette équation : revois le signe de la constante.'
  solution: |
    Avec $y = z = 0$, il reste $6x = 12$, d'où $A(2 ; 0 ; 0)$. De même, $4y = 12$ et $3z = 12$ donnent $B(0 ; 3 ; 0)$ et $C(0 ; 0 ; 4)$.
    Le plan parallèle a le même vecteur normal. Avec $D$ : $6 + 4 + 3 + d = 0$, donc il a pour équation $6x + 4y + 3z - 13 = 0$.
- id: trois-positions
  stars: 2
  statement: |
    Dans un repère, le plan $P$ a pour équation $x - y + 2z - 3 = 0$. Étudie son intersection avec chaque droite, où $t \in \R$.
    a. Les points $(1 + t ; t ; 1)$.
    b. Les points $(2t ; 1 ; 1 - t)$.
    c. Les points $(t ; 1 - t ; t)$.
  hint: |
    Reporte les coordonnées dans l'équation et compte les solutions.
  parts:
    a:
      section: positions
      right: Incluse dans $P$
      wrong:
        Sécante à $P$: "Les termes en $t$ s'éliminent : il n'y a pas une solution unique."
        Strictement parallèle à $P$: $t$ disparaît, mais l'égalité qui reste est vraie.
      nudge: "Remplace $x$, $y$ et $z$ : pour quels $t$ l'égalité est-elle vraie ?"
    b:
      right: Strictement parallèle à $P$
      wrong:
        Sécante à $P$: 'Développe $2(1 - t)$ : les termes en $t$ se compensent.'
        Incluse dans $P$: Teste le point obtenu pour $t = 0$.
      nudge: Après réduction, l'équation a-t-elle une solution ?
    c1:
      section: droite-plan
      ask: La position de la droite
      right: Sécante à $P$
      wrong:
        Incluse dans $P$: Le point obtenu pour $t = 0$ n'est pas dans $P$.
        Strictement parallèle à $P$: Ici, les termes en $t$ ne s'éliminent pas.
      nudge: Mets $1 - t$ entre parenthèses avant de le soustraire.
    c2:
      ask: Les coordonnées d'un point commun, s'il en existe
      expected: (1 ; 0 ; 1)
      check:
        test: X_1 - X_2 + 2X_3 = 3 \land X_2 = 1 - X_1 \land X_3 = X_1
      nudge: Résous l'équation en $t$, puis reviens aux coordonnées de la droite.
      wrong:
        (2 ; -1 ; 2): Tu as remplacé $-(1 - t)$ par $-1 - t$.
  solution: |
    a. On obtient $1 + t - t + 2 - 3 = 0$, vrai pour tout $t$ : la droite est incluse dans $P$.
    b. L'expression $2t - 1 + 2 - 2t - 3$ vaut toujours $-2$, jamais $0$ : la droite est strictement parallèle à $P$.
    c. On obtient $4t - 4 = 0$, soit $t = 1$ : la droite coupe $P$ en $(1 ; 0 ; 1)$.
- id: sous-marins
  stars: 2
  statement: |
    L'espace est muni d'un repère. À l'instant $t \ge 0$, en minutes, deux robots sous-marins sont aux points $(2t ; 1 + t ; -t)$ et $(1 + t ; 6 - t ; -5 + t)$.
    a. Leurs trajectoires se coupent-elles ?
    b. Les robots entrent-ils en collision ?
  hint: |
    Pour les trajectoires, les deux instants peuvent différer. Pour une collision, non.
  parts:
    a1:
      section: deux-droites
      ask: Se coupent-elles ?
      right: Oui
      wrong:
        Non: 'Les robots peuvent passer au même endroit à des instants différents : prends deux paramètres.'
      nudge: Nomme $s$ l'instant du second robot et égale les coordonnées.
    a2:
      ask: Le point de la première trajectoire le plus proche de la seconde
      expected: (4 ; 3 ; -2)
      check:
        test: X_1 = -2X_3 \land X_2 = 1 - X_3 \land X_1 + X_2 = 7 \land X_3 = X_1 - 6
      nudge: Reporte ta valeur de $t$ dans la position du premier robot.
      wrong:
        (6 ; 4 ; -3): Tu as donné au premier robot l'instant du second.
    b:
      right: Non
      wrong:
        Oui: 'Un même lieu ne suffit pas : compare les deux instants de passage.'
      nudge: Les positions peuvent-elles être égales pour une même valeur de $t$ ?
  solution: |
    a. On note $s$ l'instant du second robot.
    $$\begin{cases} 2t = 1 + s \\ 1 + t = 6 - s \\ -t = -5 + s \end{cases}$$
    La somme des deux premières lignes donne $3t + 1 = 7$, donc $t = 2$ et $s = 3$. La troisième est vérifiée. Les trajectoires se coupent au seul point $(4 ; 3 ; -2)$.
    b. Le premier y passe après 2 min, le second après 3 min : il n'y a pas de collision.
- id: base-systeme
  stars: 2
  statement: |
    Dans un repère, on donne $\vec{u}(1 ; 1 ; 1)$, $\vec{v}(1 ; -1 ; 0)$ et $\vec{w}(0 ; 1 ; 2)$. Montre que ces vecteurs forment une base, puis décompose $\vec{r}(3 ; 0 ; 0)$ dans cette base.
  hint: |
    Résous $a\vec{u} + b\vec{v} + c\vec{w} = \vec{0}$, puis change le second membre.
  parts:
    q1:
      section: systemes
      ask: Les vecteurs forment une base
      criteria:
        - L'égalité $a\vec{u} + b\vec{v} + c\vec{w} = \vec{0}$ donne $a + b = 0$, $a - b + c = 0$ et $a + 2c = 0$.
        - La seule solution est $a = b = c = 0$.
      nudge: Traduis une combinaison nulle par trois équations, une par coordonnée.
    q2:
      ask: Les coordonnées de $\vec{r}$ dans la base $(\vec{u}, \vec{v}, \vec{w})$
      expected: (2 ; 1 ; -1)
      check:
        test: X_1 + X_2 = 3 \land X_1 - X_2 + X_3 = 0 \land X_1 + 2X_3 = 0
      nudge: Exprime $a$ et $b$ en fonction de $c$, puis utilise l'équation restante.
      wrong:
        (3 ; 3 ; 3): Tu as calculé $3\vec{u}$. Les coefficients sont les inconnues.
  solution: |
    Le vecteur $a\vec{u} + b\vec{v} + c\vec{w}$ a pour coordonnées $(a + b ; a - b + c ; a + 2c)$.
    S'il est nul, $a = -2c$ et $b = 2c$, puis $-3c = 0$. Donc $a = b = c = 0$ : c'est une base.
    S'il vaut $\vec{r}$, $a = -2c$ et $b = 3 + 2c$, puis $-3 - 3c = 0$. Donc $c = -1$, $a = 2$ et $b = 1$.
- id: cube-projete
  stars: 3
  statement: |
    Le cube $ABCDEFGH$, d'arête $1$, est muni du repère $(A ; \vec{AB}, \vec{AD}, \vec{AE})$. Le point $I$ est le milieu de $[AB]$.
    a. Montre que $\vec{n}(2 ; 1 ; 1)$ est normal à $(IDE)$ et donne une équation de ce plan.
    b. Détermine le projeté orthogonal $L$ de $G$ sur ce plan.
    c. On admet que l'aire de $IDE$ vaut $\frac{\sqrt{6}}{4}$. Calcule le volume de $GIDE$.
  figure: cube-ide
  hint: |
    Coupe le plan par la droite issue de $G$ et dirigée par $\vec{n}$.
  parts:
    a1:
      section: ecrire-plan
      ask: Le vecteur $\vec{n}$ est normal
      criteria:
        - $\vec{ID}(-0,5 ; 1 ; 0)$ et $\vec{IE}(-0,5 ; 0 ; 1)$ ne sont pas colinéaires.
        - Leurs produits scalaires avec $\vec{n}$ sont nuls.
      nudge: Lis les coordonnées de $I$, $D$ et $E$, puis forme deux vecteurs du plan.
    a2:
      ask: Une équation de $(IDE)$
      expected: 2x + y + z - 1 = 0
      check:
        equation: 2(x - 0,5) + y + z = 0
      nudge: L'un des trois points du plan suffit à trouver la constante.
      wrong:
        2x + y + z = 0: Ce plan passe par $A$, qui n'est pas dans $(IDE)$.
    b:
      section: projete-plan
      expected: (0 ; 0,5 ; 0,5)
      check:
        test: 2X_1 + X_2 + X_3 = 1 \land X_1 - 1 = 2X_2 - 2 \land X_2 = X_3
      nudge: Pars de $G$, avance de $t\vec{n}$, et cherche quand tu atteins le plan.
      wrong:
        (2 ; 1,5 ; 1,5): "Le paramètre est négatif : tu t'éloignes du plan."
    c:
      expected: 1/4
      check: \frac{1}{3} \times \frac{\sqrt{6}}{4} \times \frac{2 + 1 + 1 - 1}{\sqrt{6}}
      nudge: La hauteur relative à $IDE$ joint $G$ à son projeté.
      wrong:
        3/4: Il manque le tiers du volume d'un tétraèdre.
  solution: |
    a. Les vecteurs $\vec{ID}(-0,5 ; 1 ; 0)$ et $\vec{IE}(-0,5 ; 0 ; 1)$ ne sont pas colinéaires, et leurs produits scalaires avec $\vec{n}$ valent $-1 + 1 = 0$. Donc $\vec{n}$ est normal. Avec $D(0 ; 1 ; 0)$, on obtient $2x + y + z - 1 = 0$.
    b. On reporte $(1 + 2t ; 1 + t ; 1 + t)$ dans l'équation : $3 + 6t = 0$, donc $t = -0,5$ et $L(0 ; 0,5 ; 0,5)$.
    c. La hauteur est $GL = \frac{\sqrt{6}}{2}$, d'où :
    $$V = \frac{1}{3} \times \frac{\sqrt{6}}{4} \times \frac{\sqrt{6}}{2} = \frac{1}{4}$$
- id: faitage
  stars: 3
  statement: |
    Dans un repère orthonormé d'unité 1 m, deux pans de toit sont dans les plans d'équations $x - y + z = 4$ et $-x + y + z = 6$.
    a. Montre que ces plans sont sécants et donne une représentation paramétrique de leur intersection $d$.
    b. Le sommet d'une antenne est en $M(4 ; 1 ; 3)$. Détermine le point $K$ de $d$ le plus proche de $M$, puis la longueur $MK$.
  hint: |
    Additionne les deux équations. Ensuite, $\vec{MK}$ doit être orthogonal à $d$.
  parts:
    a1:
      section: positions
      ask: Les plans sont sécants
      criteria: Les vecteurs normaux $(1 ; -1 ; 1)$ et $(-1 ; 1 ; 1)$ ne sont pas colinéaires.
      nudge: Lis un vecteur normal de chaque pan, puis compare-les.
    a2:
      section: systemes
      ask: Le point $(x ; y ; z)$ de $d$, en fonction de $t$
      expected: (t ; 1 + t ; 5)
      form: line
      check: (t ; t + \frac{6 - 4}{2} ; \frac{4 + 6}{2})
      nudge: Une combinaison des équations donne $z$. Pose ensuite $x = t$.
      wrong:
        (t ; t - 1 ; 5): De $x - y = -1$, on tire $y = x + 1$.
    b1:
      section: projete-droite
      ask: Le point $K$
      expected: (2 ; 3 ; 5)
      check:
        test: X_1 - X_2 + X_3 = 4 \land -X_1 + X_2 + X_3 = 6 \land X_1 - 4 + X_2 - 1 = 0
      nudge: Écris $\vec{MK}$ en fonction de $t$ et annule son produit avec un vecteur directeur.
      wrong:
        (4 ; 5 ; 5): Avoir la même abscisse que $M$ ne rend pas la distance minimale.
    b2:
      ask: $MK$, en valeur exacte
      expected: 2√3
      unit: m
      check: \sqrt{(2 - 4)^2 + (3 - 1)^2 + (5 - 3)^2}
      nudge: Calcule la norme du vecteur qui joint l'antenne au point trouvé.
      wrong:
        12: C'est $MK^2$.
  solution: |
    a. Les vecteurs normaux $(1 ; -1 ; 1)$ et $(-1 ; 1 ; 1)$ ne sont pas colinéaires : les plans sont sécants. La somme des équations donne $z = 5$, puis $y = x + 1$. La droite $d$ est formée des points $(t ; 1 + t ; 5)$, où $t \in \R$.
    b. Le point $K$ est le projeté orthogonal de $M$ sur $d$. Le vecteur $\vec{MK}(t - 4 ; t ; 2)$ est orthogonal à $(1 ; 1 ; 0)$ si et seulement si $2t - 4 = 0$.
    Donc $t = 2$, $K(2 ; 3 ; 5)$ et $MK = \sqrt{12} = 2\sqrt{3}$ m.
- id: perpendiculaire-commune
  stars: 3
  statement: |
    Dans un repère orthonormé d'unité 1 m, deux câbles suivent les droites $d$, formée des points $M(t ; t ; 0)$, et $d'$, formée des points $N(3 ; s ; 3 + s)$.
    a. Montre que ces droites ne sont pas coplanaires.
    b. Trouve $t$ et $s$ pour que $(MN)$ soit perpendiculaire aux deux droites.
    c. On admet que $MN$ est alors la plus courte distance entre les câbles. Dépasse-t-elle 3 m ?
  hint: |
    Écris deux produits scalaires nuls : tu obtiens un système en $t$ et $s$.
  parts:
    a:
      section: deux-droites
      criteria:
        - Les vecteurs directeurs $(1 ; 1 ; 0)$ et $(0 ; 1 ; 1)$ ne sont pas colinéaires.
        - "Un point commun imposerait $s = 3$ et $3 + s = 0$ : il n'y en a pas."
        - Ni parallèles ni sécantes, les droites ne sont pas coplanaires.
      nudge: 'Deux droites coplanaires sont parallèles ou sécantes : écarte les deux cas.'
    b:
      section: systemes
      ask: $t$, puis $s$
      expected: 1 ; -1
      check:
        test: (3 - X_1) + (X_2 - X_1) = 0 \land (X_2 - X_1) + (3 + X_2) = 0
      nudge: 'Exprime $\vec{MN}$ avec $t$ et $s$ : il doit être orthogonal aux deux vecteurs directeurs.'
      wrong:
        3 ; 3: "Le segment est alors vertical : il n'est perpendiculaire qu'à $d$."
    c1:
      section: projete-droite
      ask: $MN$, en valeur exacte
      expected: 2√3
      unit: m
      check: \frac{|(3 ; 0 ; 3) \cdot (1 ; -1 ; 1)|}{\sqrt{3}}
      nudge: Reporte tes deux paramètres dans $\vec{MN}$.
      wrong:
        12: Il manque la racine carrée.
    c2:
      ask: Dépasse-t-elle 3 m ?
      right: Oui
      wrong:
        Non: Compare $MN^2$ à 9.
      nudge: Deux longueurs sont rangées comme leurs carrés.
  solution: |
    a. Les vecteurs directeurs $\vec{u}(1 ; 1 ; 0)$ et $\vec{v}(0 ; 1 ; 1)$ ne sont pas colinéaires. Un point commun imposerait $t = 3$, $s = 3$ et $3 + s = 0$, ce qui est impossible. Ni parallèles ni sécantes, les droites ne sont pas coplanaires.
    b. Avec $\vec{MN}(3 - t ; s - t ; 3 + s)$, les deux produits scalaires donnent :
    $$\begin{cases} 3 + s - 2t = 0 \\ 3 + 2s - t = 0 \end{cases}$$
    On reporte $s = 2t - 3$ dans la seconde ligne : $3t - 3 = 0$. Donc $t = 1$ et $s = -1$.
    c. Alors $\vec{MN}(2 ; -2 ; 2)$ et $MN = \sqrt{12} \approx 3,46$ m, ce qui dépasse 3 m.
