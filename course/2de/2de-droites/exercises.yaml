- id: lire-equations
  stars: 1
  statement: |
    Lis une équation de chacune des droites $d_1$, $d_2$ et $d_3$.
  figure: e-lire
  hint: |
    Pour la droite oblique, repère deux nœuds du quadrillage. Pour les autres, cherche la coordonnée qui ne change pas.
  parts:
    q1:
      section: reduite
      ask: $d_1$
      expected: y = -(1/3)x + 2
      check:
        equation: x(1 - 2) - 3(y - 2) = 0
      nudge: Lis l'ordonnée à l'origine, puis le déplacement d'un point marqué à l'autre.
      wrong:
        y = -3x + 2: La pente est le déplacement vertical divisé par l'horizontal, pas l'inverse.
    q2:
      ask: $d_2$
      expected: x = -2
      unchecked: read on the figure
      nudge: Prends deux points de cette droite verticale. Quelle coordonnée ont-ils en commun ?
      wrong:
        y = -2: Cette équation décrit une droite horizontale.
    q3:
      ask: $d_3$
      expected: y = -2
      unchecked: read on the figure
      nudge: À quelle hauteur sont tous les points de cette droite ?
      wrong:
        y = -2x: Cette droite serait oblique. Une droite horizontale a une pente nulle.
  solution: |
    La droite $d_1$ passe par $(0 ; 2)$ et $(3 ; 1)$. Son ordonnée à l'origine est 2 et sa pente est $\frac{1 - 2}{3 - 0} = -\frac{1}{3}$. Son équation réduite est $y = -\frac{1}{3}x + 2$.
    Tous les points de $d_2$ ont pour abscisse $-2$ : elle a pour équation $x = -2$.
    Tous les points de $d_3$ ont pour ordonnée $-2$ : elle a pour équation $y = -2$.
- id: exploiter-equation
  stars: 1
  statement: |
    La droite $d$ a pour équation $3x + 2y - 6 = 0$.
    a. Donne un vecteur directeur de $d$ et son équation réduite.
    b. Le point $P(4 ; -3)$ appartient-il à $d$ ?
    c. Trace $d$.
  hint: |
    Identifie $a$ et $b$, puis isole $y$. Pour le tracé, cherche les points situés sur les axes.
  parts:
    a1:
      section: cartesienne
      ask: Un vecteur directeur
      expected: (-2 ; 3)
      form: collinear
      check:
        test: 3X_1 + 2X_2 = 0
      nudge: Pour $ax + by + c = 0$, le vecteur $(-b ; a)$ convient.
      wrong:
        (3 ; 2): Tu as recopié $(a ; b)$. Il faut les échanger et changer un signe.
    a2:
      section: reduite
      ask: L'équation réduite
      expected: y = -1,5x + 3
      form: reduced
      check:
        equation: 3x + 2y - 6 = 0
      nudge: Isole $2y$, puis divise tous les termes par 2.
      wrong:
        y = -1,5x + 6: La constante aussi se divise par 2.
        y = 1,5x + 3: En changeant de membre, $3x$ change de signe.
    b:
      section: cartesienne
      right: Oui
      wrong:
        Non: 'Reprends le calcul : 4 remplace $x$, et $-3$ remplace $y$.'
      nudge: Les coordonnées de $P$ vérifient-elles l'équation ?
    c:
      section: tracer
      criteria: La droite, tracée à la règle, passe par $(0 ; 3)$ et $(2 ; 0)$.
      nudge: 'Deux points suffisent : essaie $x = 0$, puis $y = 0$.'
  solution: |
    a. Ici $a = 3$ et $b = 2$, donc $\vec{u}(-2 ; 3)$ dirige $d$. L'équation s'écrit $2y = -3x + 6$, soit $y = -1,5x + 3$.
    b. $3 \times 4 + 2 \times (-3) - 6 = 0$, donc $P$ appartient à $d$.
    c. Pour $x = 0$, on a $y = 3$. Pour $y = 0$, on a $x = 2$. On trace la droite passant par $(0 ; 3)$ et $(2 ; 0)$.
    ![](e-tracer)
- id: deux-points
  stars: 1
  statement: |
    On donne $A(-2 ; 7)$, $B(3 ; -3)$ et $C(3 ; 8)$. Détermine une équation de $(AB)$, puis une équation de $(BC)$.
  hint: |
    Avant de calculer une pente, compare les abscisses des deux points.
  parts:
    q1:
      section: pente
      ask: Une équation de $(AB)$
      expected: y = -2x + 3
      check:
        equation: (x + 2)(-3 - 7) - (y - 7)(3 + 2) = 0
      nudge: Calcule la pente, puis trouve $p$ avec les coordonnées d'un des points.
      wrong:
        y = -2x + 7: 7 est l'ordonnée de $A$, qui n'est pas sur l'axe des ordonnées.
    q2:
      section: reduite
      ask: Une équation de $(BC)$
      expected: x = 3
      check:
        equation: (x - 3)(8 + 3) - (y + 3)(3 - 3) = 0
      nudge: Place $B$ et $C$ sur un croquis. Cette droite a-t-elle une pente ?
      wrong:
        y = 3: C'est l'abscisse que $B$ et $C$ ont en commun, pas l'ordonnée.
  solution: |
    $A$ et $B$ ont des abscisses différentes. La pente de $(AB)$ est $\frac{-3 - 7}{3 - (-2)} = -2$.
    Avec $B$, on a $-3 = -2 \times 3 + p$, donc $p = 3$. Ainsi $(AB)$ a pour équation $y = -2x + 3$.
    $B$ et $C$ ont la même abscisse : $(BC)$ est parallèle à l'axe des ordonnées et a pour équation $x = 3$.
- id: parallele-point
  stars: 2
  statement: |
    On donne $R(-1 ; 2)$, $S(4 ; 5)$ et $T(2 ; -3)$. Détermine une équation cartésienne de la parallèle à $(RS)$ passant par $T$.
  hint: |
    Deux droites parallèles ont les mêmes vecteurs directeurs.
  parts:
    q1:
      section: ecrire-cartesienne
      expected: 3x - 5y - 21 = 0
      check:
        equation: (x - 2)(5 - 2) - (y + 3)(4 + 1) = 0
      nudge: Avec $M(x ; y)$, écris que $\vec{TM}$ et $\vec{RS}$ sont colinéaires.
      wrong:
        3x - 5y + 13 = 0: C'est la droite $(RS)$ elle-même. La tienne doit passer par $T$.
        5x + 3y - 1 = 0: Tu as pris les coordonnées de $\vec{RS}$ pour $a$ et $b$.
  solution: |
    La droite cherchée est dirigée par $\vec{RS}(5 ; 3)$. Pour $M(x ; y)$, on a $\vec{TM}(x - 2 ; y + 3)$.
    $M$ est sur cette droite si et seulement si $\det(\vec{TM} ; \vec{RS}) = 0$ :
    $$3(x - 2) - 5(y + 3) = 0$$
    $$3x - 5y - 21 = 0$$
    Vérification avec $T$ : $3 \times 2 - 5 \times (-3) - 21 = 0$.
- id: trois-positions
  stars: 2
  statement: |
    On considère trois droites :
    - $d_1 : 4x - 6y + 2 = 0$ ;
    - $d_2 : -6x + 9y + 5 = 0$ ;
    - $d_3 : x + y - 7 = 0$.
    Étudie la position de $d_1$ et $d_2$, puis celle de $d_1$ et $d_3$. Calcule les points d'intersection éventuels.
  hint: |
    Calcule $ab' - a'b$. S'il est nul, teste un point de l'une des droites dans l'équation de l'autre.
  parts:
    q1:
      section: paralleles
      ask: $d_1$ et $d_2$
      right: Strictement parallèles
      wrong:
        Confondues: Le point $(1 ; 1)$ est sur $d_1$. Est-il sur $d_2$ ?
        Sécantes: Reprends $ab' - a'b$, en surveillant les signes.
      nudge: Compare leurs directions, puis teste un point.
    q2:
      ask: $d_1$ et $d_3$
      right: Sécantes
      wrong:
        Confondues: Ces équations ne sont pas multiples l'une de l'autre.
        Strictement parallèles: L'une de ces droites monte, et l'autre descend.
      nudge: Dans l'équation de $d_3$, les deux coefficients valent 1. Calcule $ab' - a'b$.
    q3:
      section: intersection
      ask: Le point d'intersection trouvé
      expected: (4 ; 3)
      check:
        test: 4X_1 - 6X_2 + 2 = 0 \land X_1 + X_2 - 7 = 0
      nudge: Isole $y$ dans l'équation la plus simple, puis remplace-le dans celle de $d_1$.
      wrong:
        (-20 ; 27): En développant $-6(7 - x)$, on obtient $+6x$.
  solution: |
    Pour $d_1$ et $d_2$ : $4 \times 9 - (-6) \times (-6) = 0$, donc elles sont parallèles. Le point $(1 ; 1)$ est sur $d_1$, mais pas sur $d_2$ car $-6 + 9 + 5 \ne 0$. Elles sont strictement parallèles.
    Pour $d_1$ et $d_3$ : $4 \times 1 - 1 \times (-6) = 10$, donc elles sont sécantes. On remplace $y$ par $7 - x$ dans l'équation de $d_1$ :
    $$4x - 6(7 - x) + 2 = 0$$
    On obtient $10x = 40$, donc $x = 4$, puis $y = 3$.
- id: billetterie
  stars: 2
  statement: |
    Pour un concert, 120 billets ont été vendus : certains à 8 €, les autres à 5 €. La recette est de 825 €.
    Traduis la situation par deux équations de droites, puis trouve le nombre de billets de chaque sorte.
  hint: |
    Une équation compte les billets, l'autre compte les euros.
  parts:
    q1:
      section: intersection
      ask: L'équation du nombre de billets, avec $x$ billets à 8 € et $y$ à 5 €
      expected: x + y = 120
      unchecked: a translation of the statement
      nudge: Comment obtient-on le nombre total de billets à partir de $x$ et de $y$ ?
      wrong:
        8x + 5y = 120: Ton membre de gauche compte des euros, pas des billets.
    q2:
      ask: L'équation de la recette
      expected: 8x + 5y = 825
      unchecked: a translation of the statement
      nudge: Combien rapportent les billets de chaque sorte ?
      wrong:
        5x + 8y = 825: 'Tu as échangé les tarifs : $x$ compte les billets à 8 €.'
    q3:
      ask: Le nombre de billets à 8 €, puis à 5 €
      expected: 75 ; 45
      check:
        test: X_1 + X_2 = 120 \land 8X_1 + 5X_2 = 825
      nudge: Remplace $y$ par $120 - x$ dans l'équation de la recette.
      wrong:
        45 ; 75: Donne d'abord le nombre de billets à 8 €.
  solution: |
    Soit $x$ le nombre de billets à 8 € et $y$ le nombre de billets à 5 €.
    $$\begin{cases} x + y = 120 \\ 8x + 5y = 825 \end{cases}$$
    La première équation donne $y = 120 - x$. La seconde devient $8x + 600 - 5x = 825$, soit $3x = 225$.
    Donc $x = 75$ et $y = 45$. Vérification : $8 \times 75 + 5 \times 45 = 825$.
    On a vendu 75 billets à 8 € et 45 billets à 5 €.
- id: medianes
  stars: 3
  statement: |
    On donne $A(-3 ; -1)$, $B(5 ; 1)$ et $C(1 ; 6)$. Une médiane d'un triangle passe par un sommet et par le milieu du côté opposé.
    a. Détermine une équation des médianes issues de $C$ et de $A$.
    b. Calcule les coordonnées de leur point d'intersection $G$.
    c. Démontre que la troisième médiane passe par $G$.
  figure: e-medianes
  hint: |
    Commence par les trois milieux. L'une des médianes a une direction particulière.
  parts:
    a1:
      section: ecrire-cartesienne
      ask: La médiane issue de $C$
      expected: x = 1
      check:
        equation: (x - 1)((-1 + 1)/2 - 6) - (y - 6)((-3 + 5)/2 - 1) = 0
      nudge: Calcule le milieu de $[AB]$, et compare ses coordonnées à celles de $C$.
      wrong:
        y = 1: "Cette médiane est verticale : c'est l'abscisse qui est constante."
    a2:
      ask: La médiane issue de $A$
      expected: 3x - 4y + 5 = 0
      check:
        equation: (x + 3)((1 + 6)/2 + 1) - (y + 1)((5 + 1)/2 + 3) = 0
      nudge: Si $I$ est le milieu de $[BC]$, le vecteur $\vec{AI}$ dirige cette droite.
      wrong:
        4x + 3y + 15 = 0: Tu as pris le vecteur directeur pour le couple $(a ; b)$.
    b:
      section: intersection
      expected: (1 ; 2)
      check: ((-3 + 5 + 1)/3 ; (-1 + 1 + 6)/3)
      nudge: Une des équations donne l'abscisse. Reporte-la dans l'autre.
    c:
      section: alignement
      criteria:
        - Le milieu de $[AC]$ est $J(-1 ; 2,5)$.
        - $\vec{BJ}$ et $\vec{BG}$ sont colinéaires, ou $G$ vérifie une équation de $(BJ)$.
      nudge: Montre que $B$, $G$ et le milieu de $[AC]$ sont alignés.
  solution: |
    a. Le milieu de $[AB]$ est $K(1 ; 0)$. Il a la même abscisse que $C$, donc $(CK)$ a pour équation $x = 1$.
    Le milieu de $[BC]$ est $I(3 ; 3,5)$, et $\vec{AI}(6 ; 4,5)$ est colinéaire à $(4 ; 3)$. Une équation de $(AI)$ est $3(x + 3) - 4(y + 1) = 0$, soit $3x - 4y + 5 = 0$.
    b. Avec $x = 1$, on obtient $8 - 4y = 0$, donc $G(1 ; 2)$.
    c. Le milieu de $[AC]$ est $J(-1 ; 2,5)$. On a $\vec{BJ}(-6 ; 1,5)$ et $\vec{BG}(-4 ; 1)$. Leur déterminant vaut $-6 \times 1 - 1,5 \times (-4) = 0$, donc $G$ appartient à $(BJ)$.
- id: haubans
  stars: 3
  statement: |
    Deux mâts verticaux, de 6 m et 3 m, sont plantés à 12 m l'un de l'autre sur un sol horizontal. Deux câbles tendus relient le sommet de chacun au pied de l'autre.
    a. À quelle hauteur les câbles se croisent-ils ?
    b. Cette hauteur change-t-elle si l'écart entre les mâts est un autre nombre $L > 0$ ?
  figure: e-mats
  hint: |
    Choisis un repère dont l'origine est le pied du grand mât, puis écris l'équation réduite de chaque câble.
  parts:
    a:
      section: intersection
      expected: 2
      unit: m
      check:
        solve: \frac{12}{3}y = 12 - \frac{12}{6}y
      nudge: Au croisement, les deux équations donnent la même ordonnée.
      wrong:
        8: C'est l'abscisse du croisement. Sa hauteur est son ordonnée.
        4,5: Tu as fait la moyenne des hauteurs. Le croisement est plus bas que le petit mât.
    b:
      right: Non
      wrong:
        Oui: L'abscisse du croisement dépend de $L$. Reporte-la dans une équation et simplifie.
      nudge: Refais le calcul avec les pentes $\frac{3}{L}$ et $-\frac{6}{L}$.
  solution: |
    On place l'origine au pied du grand mât, l'axe des abscisses sur le sol, avec le mètre pour unité.
    a. Un câble relie $(0 ; 0)$ à $(12 ; 3)$ : son équation est $y = 0,25x$. L'autre relie $(0 ; 6)$ à $(12 ; 0)$ : son équation est $y = -0,5x + 6$.
    Au croisement, $0,25x = -0,5x + 6$, donc $x = 8$ et $y = 2$. Les câbles se croisent à 2 m du sol.
    b. Les équations deviennent $y = \frac{3}{L}x$ et $y = -\frac{6}{L}x + 6$. Au croisement, $\frac{9}{L}x = 6$, donc $x = \frac{2L}{3}$.
    Alors $y = \frac{3}{L} \times \frac{2L}{3} = 2$ : la hauteur ne dépend pas de l'écart.
- id: famille
  stars: 3
  statement: |
    Pour tout réel $k$, on note $d_k$ la droite d'équation $kx + (k - 1)y - 2 = 0$.
    a. Pour quelle valeur de $k$ est-elle parallèle à l'axe des ordonnées ?
    b. Pour quelle valeur est-elle parallèle à la droite d'équation $3x + 2y = 0$ ?
    c. Démontre que toutes les droites $d_k$ passent par un même point.
  hint: |
    Pour la question c, cherche l'intersection de $d_0$ et $d_1$, puis teste ce point avec $k$ quelconque.
  parts:
    a:
      section: paralleles
      expected: 1
      check:
        solve: k - 1 = 0
      nudge: Quelle lettre est absente de l'équation d'une droite verticale ?
      wrong:
        0: 'Tu as fait disparaître $x$ : la droite est alors horizontale.'
    b:
      expected: 3
      check:
        solve: 2k - 3(k - 1) = 0
      nudge: Écris la condition $ab' - a'b = 0$, puis résous l'équation en $k$.
      wrong:
        0,6: Les produits en croix se soustraient.
    c1:
      section: intersection
      ask: Les coordonnées de ce point
      expected: (2 ; -2)
      check:
        test: 5X_1 + (5 - 1)X_2 - 2 = 0 \land 7X_1 + (7 - 1)X_2 - 2 = 0
      nudge: Choisis deux valeurs simples de $k$, et cherche où ces deux droites se coupent.
      wrong:
        (2 ; 2): Pour $k = 0$, le coefficient de $y$ vaut $-1$.
    c2:
      section: cartesienne
      ask: La démonstration
      criteria: Le point vérifie l'équation pour tout réel $k$, car $2k - 2(k - 1) - 2 = 0$.
      nudge: 'Deux droites ne suffisent pas : teste ton point en gardant la lettre $k$.'
  solution: |
    a. Le coefficient de $y$ doit être nul, donc $k = 1$. La droite $d_1$ a pour équation $x = 2$.
    b. La condition de parallélisme s'écrit $2k - 3(k - 1) = 0$, soit $k = 3$.
    c. La droite $d_0$ a pour équation $y = -2$. Elle coupe $d_1$ en $P(2 ; -2)$, seul candidat possible. Pour tout réel $k$ :
    $$2k - 2(k - 1) - 2 = 0$$
    Donc $P$ appartient à toutes les droites $d_k$.
