calculator: false
questions:
  - id: lire-combiner
    section: operations
    points: 1.5
    prompt: |
      Quelles sont les coordonnées de $2\vec{u} - 3\vec{v}$ ?
    figure: t-combiner
    right: $(12 ; 1)$
    wrong:
      - choice: $(0 ; -5)$
        mistake: |
          Tu as calculé $2\vec{u} + 3\vec{v}$, ou lu $\vec{v}$ à l'envers.
      - choice: $(-5 ; 1)$
        mistake: |
          Tu as utilisé les coordonnées des pointes des flèches au lieu des déplacements.
      - choice: $(8 ; -1)$
        mistake: |
          Tu as oublié de multiplier $\vec{v}$ par 3.
    explanation: |
      On lit $\vec{u}(3 ; -1)$ et $\vec{v}(-2 ; -1)$. On calcule $2 \times 3 - 3 \times (-2) = 12$ et $2 \times (-1) - 3 \times (-1) = 1$.
    check:
      value: 2\vec{AB} - 3\vec{CD}
      let: ['A = (-4 ; 3)', 'B = (-1 ; 2)', 'C = (3 ; 2)', 'D = (1 ; 1)']
  - id: diametre
    section: milieu
    points: 1.5
    prompt: |
      Dans un repère orthonormé, un cercle a pour centre $K(2 ; -1)$ et passe par $A(-4 ; 3)$. Quelles sont les coordonnées du point $B$ tel que $[AB]$ soit un diamètre ?
    right: $(8 ; -5)$
    wrong:
      - choice: $(-1 ; 1)$
        mistake: |
          C'est le milieu de $[AK]$. Ici, le milieu est connu et on cherche une extrémité.
      - choice: $(0 ; 1)$
        mistake: |
          Tu as écrit que les coordonnées de $K$ sont des demi-différences. Ce sont des demi-sommes.
      - choice: $(-10 ; 7)$
        mistake: |
          Tu as placé $A$ au milieu de $[KB]$. C'est le centre $K$ qui est le milieu du diamètre.
    explanation: |
      $K$ est le milieu de $[AB]$, donc $\frac{-4 + x}{2} = 2$ et $\frac{3 + y}{2} = -1$. On obtient $x = 8$ et $y = -5$.
    check:
      test: (-4 + X_1)/2 = 2 \land (3 + X_2)/2 = -1
  - id: sommet-manquant
    section: trouver-point
    points: 2
    prompt: |
      Quelles sont les coordonnées du point $H$ tel que $EGFH$ soit un parallélogramme ?
    figure: t-sommet
    right: $(0 ; 6)$
    wrong:
      - choice: $(-4 ; -4)$
        mistake: |
          Tu as construit le parallélogramme $EFGH$. Dans $EGFH$, $[EF]$ est une diagonale.
      - choice: $(6 ; 0)$
        mistake: |
          Tu as écrit $\vec{EG} = \vec{FH}$, ce qui donne le parallélogramme $EGHF$.
      - choice: $(2 ; 5)$
        mistake: |
          Ce sont les coordonnées de $\vec{EH}$. Il faut leur ajouter celles de $E$.
    explanation: |
      On lit $E(-2 ; 1)$, $F(3 ; 3)$ et $G(1 ; -2)$. $EGFH$ est un parallélogramme si et seulement si $\vec{EH} = \vec{GF}$. Or $\vec{GF}(2 ; 5)$, donc $x + 2 = 2$ et $y - 1 = 5$ : $H(0 ; 6)$.
    check:
      test: X_1 + 1 = -2 + 3 \land X_2 - 2 = 1 + 3
  - id: nature-triangle
    section: nature
    points: 2
    prompt: |
      Dans un repère orthonormé, on donne $A(-1 ; 2)$, $B(1 ; -2)$ et $C(5 ; 5)$. Que peut-on dire du triangle $ABC$ ?
    right: Il est rectangle en A.
    wrong:
      - choice: Il est rectangle en B.
        mistake: |
          Tu as placé l'angle droit à une extrémité du plus long côté, $[BC]$. Il se trouve en face de lui.
      - choice: Il est isocèle en C.
        mistake: |
          Tu as comparé les longueurs à vue d'œil : $CA = \sqrt{45}$ et $CB = \sqrt{65}$.
      - choice: Il n'a aucun angle droit.
        mistake: |
          Tu as sans doute comparé $AB + AC$ à $BC$, ou compté un carré négatif. Il faut comparer les carrés des longueurs.
    explanation: |
      $AB^2 = 2^2 + (-4)^2 = 20$, $AC^2 = 6^2 + 3^2 = 45$ et $BC^2 = 4^2 + 7^2 = 65$. Comme $20 + 45 = 65$, le triangle est rectangle en $A$, d'après la réciproque du théorème de Pythagore.
    check:
      let: ['A = (-1 ; 2)', 'B = (1 ; -2)', 'C = (5 ; 5)']
      claims:
        rectangle en A: (AB)^2 + (AC)^2 = (BC)^2
        rectangle en B: (AB)^2 + (BC)^2 = (AC)^2
        isocèle en C: AC = BC
        aucun angle droit: (AB)^2 + (AC)^2 \ne (BC)^2
  - id: refuge
    section: distance
    points: 2
    prompt: |
      Sur une carte munie d'un repère orthonormé, une unité représente 500 m. Un hélicoptère en $H(-4 ; -1)$ rejoint en ligne droite un randonneur situé au milieu du segment reliant les refuges $A(1 ; 8)$ et $B(7 ; 2)$. Quelle distance parcourt-il ?
    right: 5 km
    wrong:
      - choice: 10 km
        mistake: |
          Tu as trouvé 10 unités, mais une unité ne représente que 0,5 km.
      - choice: 7 km
        mistake: |
          Tu as ajouté les déplacements horizontal et vertical, au lieu d'aller en ligne droite.
      - choice: 2 km
        mistake: |
          Dans la formule de la distance, tu as additionné les coordonnées au lieu de les soustraire.
    explanation: |
      Le milieu de $[AB]$ est $M(4 ; 5)$. Alors $\vec{HM}(8 ; 6)$ et $HM = \sqrt{64 + 36} = 10$ unités, soit 5 km.
    check:
      value: 500\sqrt{((1 + 7)/2 + 4)^2 + ((8 + 2)/2 + 1)^2}
      unit: m
  - id: paralleles
    section: parallele-inconnue
    points: 2
    prompt: |
      Dans un repère, on donne $A(-1 ; 4)$, $B(3 ; -2)$, $C(2 ; 5)$ et $D(x ; -4)$. Pour quelle valeur de $x$ les droites $(AB)$ et $(CD)$ sont-elles parallèles ?
    right: $8$
    wrong:
      - choice: $-4$
        mistake: |
          Tu as mis un signe plus entre les produits en croix.
      - choice: $6$
        mistake: |
          C'est la première coordonnée de $\vec{CD}$, c'est-à-dire $x - 2$.
      - choice: $15,5$
        mistake: |
          Tu as multiplié les coordonnées ligne par ligne, et non en croix.
    explanation: |
      On a $\vec{AB}(4 ; -6)$ et $\vec{CD}(x - 2 ; -9)$. Le déterminant vaut $4 \times (-9) - (-6)(x - 2) = 6x - 48$. Il est nul pour $x = 8$.
    check:
      solve: (3 + 1)(-4 - 5) - (-2 - 4)(x - 2) = 0
  - id: billard
    section: alignement
    points: 2
    prompt: |
      Dans un jeu vidéo, une bille part de $A$, passe par $B$ et continue en ligne droite jusqu'à l'axe des abscisses. Quelle est l'abscisse exacte du point où elle l'atteint ?
    figure: t-bille
    right: $\frac{19}{3}$
    wrong:
      - choice: $\frac{25}{3}$
        mistake: |
          C'est le déplacement horizontal depuis $A$. Or l'abscisse de $A$ est $-2$.
      - choice: $-\frac{31}{3}$
        mistake: |
          Tu as additionné les produits en croix. La bille va pourtant vers la droite.
      - choice: $6$
        mistake: |
          Tu as lu l'abscisse sur le dessin. Seul un calcul donne sa valeur exacte.
    explanation: |
      On lit $A(-2 ; 5)$ et $B(3 ; 2)$. Avec $M(x ; 0)$, on a $\vec{AB}(5 ; -3)$ et $\vec{AM}(x + 2 ; -5)$. L'alignement donne $-25 + 3(x + 2) = 0$, soit $x = \frac{19}{3}$.
    check:
      solve: (3 + 2)(0 - 5) - (2 - 5)(x + 2) = 0
  - id: point-deux-vecteurs
    section: trouver-point
    points: 2
    prompt: |
      Dans un repère, on donne $A(-3 ; 5)$ et $B(5 ; 1)$. Quelles sont les coordonnées du point $M$ tel que $\vec{MA} + 3\vec{MB} = \vec{0}$ ?
    right: $(3 ; 2)$
    wrong:
      - choice: $(-1 ; 4)$
        mistake: |
          Tu as placé le coefficient 3 devant $\vec{MA}$.
      - choice: $(6 ; 4)$
        mistake: |
          Tu as développé $3(5 - x)$ en $15 - x$, et de même pour $y$. Le facteur 3 multiplie les deux termes.
      - choice: $(9 ; -1)$
        mistake: |
          Tu as calculé l'un des deux vecteurs à l'envers. Ici, tous deux partent de $M$.
    explanation: |
      Avec $M(x ; y)$, les abscisses donnent $(-3 - x) + 3(5 - x) = 0$, soit $x = 3$. Les ordonnées donnent $(5 - y) + 3(1 - y) = 0$, soit $y = 2$.
    check:
      test: (-3 - X_1) + 3(5 - X_1) = 0 \land (5 - X_2) + 3(1 - X_2) = 0
  - id: colineaires-parametre
    section: determinant
    points: 2.5
    prompt: |
      Quel est l'ensemble des réels $m$ pour lesquels $\vec{u}(m - 2 ; 3)$ et $\vec{v}(7 ; m + 2)$ sont colinéaires ?
    right: $\{-5 ; 5\}$
    wrong:
      - choice: $\{5\}$
        mistake: |
          Tu n'as gardé que la racine positive. L'équation $m^2 = 25$ a aussi une solution négative.
      - choice: $\varnothing$
        mistake: |
          Tu as additionné les produits en croix, d'où $m^2 = -17$. Dans le déterminant, ils se soustraient.
      - choice: $\{-\sqrt{17} ; \sqrt{17}\}$
        mistake: |
          Tu as développé $(m - 2)(m + 2)$ en $m^2 + 4$. Ce produit vaut $m^2 - 4$.
    explanation: |
      Le déterminant vaut $(m - 2)(m + 2) - 3 \times 7 = m^2 - 25$. Il est nul si et seulement si $m = -5$ ou $m = 5$.
    check:
      solve: (m - 2)(m + 2) - 3 \times 7 = 0
  - id: equidistant
    section: distance
    points: 2.5
    prompt: |
      Dans un repère orthonormé, on donne $A(-2 ; 1)$ et $B(4 ; 5)$. Quelle est l'ordonnée du point $M$ de l'axe des ordonnées tel que $MA = MB$ ?
    right: $4,5$
    wrong:
      - choice: $3$
        mistake: |
          C'est l'ordonnée du milieu de $[AB]$, qui n'est pas sur l'axe des ordonnées.
      - choice: $5,5$
        mistake: |
          Tu as compté $-4$ pour le carré de $-2$.
      - choice: $9$
        mistake: |
          Dans les doubles produits, tu as oublié le facteur 2.
    explanation: |
      Avec $M(0 ; y)$, l'égalité $MA^2 = MB^2$ s'écrit $4 + (y - 1)^2 = 16 + (y - 5)^2$. En développant, $5 - 2y = 41 - 10y$, donc $8y = 36$ et $y = 4,5$.
    check:
      solve: (0 + 2)^2 + (y - 1)^2 = (0 - 4)^2 + (y - 5)^2
