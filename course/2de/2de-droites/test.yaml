calculator: false
questions:
  - id: cartesienne-figure
    section: ecrire-cartesienne
    points: 1.5
    prompt: |
      Quelle est une équation cartésienne de la droite $(AB)$ ?
    figure: t-deux-points
    right: $2x + 5y - 11 = 0$
    wrong:
      - choice: $5x - 2y + 16 = 0$
        mistake: |
          Tu as utilisé les coordonnées de $\vec{AB}$ comme coefficients $a$ et $b$.
      - choice: $2x - 5y + 19 = 0$
        mistake: |
          Cette droite passe par $A$, mais elle monte : il y a une erreur de signe dans le déterminant.
      - choice: $5x + 2y + 4 = 0$
        mistake: |
          Tu as échangé les déplacements : cette droite a pour pente $-\frac{5}{2}$.
    explanation: |
      On lit $A(-2 ; 3)$ et $B(3 ; 1)$, d'où $\vec{AB}(5 ; -2)$. La condition de colinéarité s'écrit $-2(x + 2) - 5(y - 3) = 0$. En développant et en multipliant par $-1$, on obtient $2x + 5y - 11 = 0$.
    check:
      equation: (x + 2)(1 - 3) - (y - 3)(3 + 2) = 0
  - id: position-relative
    section: paralleles
    points: 1.5
    prompt: |
      Que peut-on dire des droites d'équations $6x - 4y + 10 = 0$ et $y = 1,5x + 5$ ?
    right: Elles sont strictement parallèles.
    wrong:
      - choice: Elles sont confondues.
        mistake: |
          Tu as vu les pentes égales, mais pas l'écart des ordonnées à l'origine. Pour isoler $y$, on divise aussi 10 par 4.
      - choice: Elles sont sécantes en $(0 ; 5)$.
        mistake: |
          Tu n'as testé ce point que dans la seconde équation. Dans la première, $-4 \times 5 + 10 \ne 0$.
      - choice: Elles sont sécantes en $(1 ; 4)$.
        mistake: |
          Tu n'as testé ce point que dans la première équation. Dans la seconde, $1,5 \times 1 + 5 \ne 4$.
    explanation: |
      La première équation s'écrit $4y = 6x + 10$, soit $y = 1,5x + 2,5$. Les droites ont la même pente et des ordonnées à l'origine différentes : elles n'ont aucun point commun.
  - id: descente-avion
    section: pente
    points: 2
    prompt: |
      Un avion descend en ligne droite. On note $x$ la distance horizontale parcourue, en km, et $y$ son altitude, en m. Il passe par les points $(4 ; 900)$ et $(10 ; 600)$. Pour quelle valeur de $x$ atteint-il l'altitude 0 ?
    right: $22$
    wrong:
      - choice: $18$
        mistake: |
          Tu as pris 900 pour ordonnée à l'origine, alors que c'est l'altitude pour $x = 4$.
      - choice: $12$
        mistake: |
          C'est la distance qui reste après le second point. Il faut ajouter les 10 km déjà parcourus.
      - choice: $14$
        mistake: |
          Tu as obtenu $p = 700$. Or $900 = -200 + p$ donne $p = 1100$.
    explanation: |
      La pente est $\frac{600 - 900}{10 - 4} = -50$. Avec le premier point, $900 = -50 \times 4 + p$, donc $p = 1100$. L'équation $-50x + 1100 = 0$ donne $x = 22$.
    check:
      solve: (x - 4)(600 - 900) - (0 - 900)(10 - 4) = 0
  - id: alignement-lointain
    section: alignement
    points: 1.5
    prompt: |
      Les points $A(-4 ; 7)$, $B(2 ; 3)$ et $C(20 ; y)$ sont alignés. Que vaut $y$ ?
    right: $-9$
    wrong:
      - choice: $-24$
        mistake: |
          Depuis $B$, tu as utilisé la pente $-\frac{3}{2}$ : le quotient est inversé.
      - choice: $15$
        mistake: |
          Depuis $B$, tu as utilisé une pente positive, alors que la droite descend.
      - choice: $-12$
        mistake: |
          C'est la variation d'ordonnée entre $B$ et $C$. Il reste à ajouter l'ordonnée de $B$.
    explanation: |
      La pente de $(AB)$ est $\frac{3 - 7}{2 + 4} = -\frac{2}{3}$. De $B$ à $C$, l'abscisse augmente de 18, donc $y = 3 - \frac{2}{3} \times 18 = -9$.
    check:
      solve: (2 + 4)(y - 7) - (3 - 7)(20 + 4) = 0
  - id: mediane
    section: ecrire-cartesienne
    points: 2
    prompt: |
      On donne $A(1 ; 5)$, $B(-3 ; -2)$ et $C(9 ; 0)$. Quelle est une équation de la droite passant par $A$ et par le milieu de $[BC]$ ?
    right: $3x + y - 8 = 0$
    wrong:
      - choice: $4x + 5y - 29 = 0$
        mistake: |
          Tu as pris $(6 ; 1)$ pour milieu, en calculant des demi-différences.
      - choice: $x - 3y + 14 = 0$
        mistake: |
          Tu as pris le vecteur directeur $(1 ; -3)$ pour le couple $(a ; b)$.
      - choice: $x - 6y + 29 = 0$
        mistake: |
          Tu as utilisé $\vec{BC}$ comme vecteur directeur : c'est la parallèle à $(BC)$ passant par $A$.
    explanation: |
      Le milieu de $[BC]$ est $I(3 ; -1)$, donc $\vec{AI}(2 ; -6)$. On obtient $-6(x - 1) - 2(y - 5) = 0$, soit $3x + y - 8 = 0$ après division par $-2$.
    check:
      equation: (x - 1)((-2 + 0)/2 - 5) - (y - 5)((-3 + 9)/2 - 1) = 0
  - id: parametre-parallele
    section: paralleles
    points: 2
    prompt: |
      Pour quel réel $k$ les droites d'équations $kx + 3y - 1 = 0$ et $(k + 4)x - 5y + 2 = 0$ sont-elles parallèles ?
    right: $-1,5$
    wrong:
      - choice: $6$
        mistake: |
          Tu as calculé $ab' + a'b$ au lieu de $ab' - a'b$.
      - choice: $-0,5$
        mistake: |
          Tu as écrit $3k + 4$ pour $3(k + 4)$. Le facteur 3 multiplie aussi 4.
      - choice: $1,5$
        mistake: |
          Tu as perdu un signe en route. Le signe moins devant $3(k + 4)$ porte sur les deux termes : on obtient $-3k - 12$.
    explanation: |
      La condition $ab' - a'b = 0$ s'écrit $-5k - 3(k + 4) = 0$, soit $-8k - 12 = 0$. Donc $k = -1,5$.
    check:
      solve: -\frac{k}{3} = \frac{k + 4}{5}
  - id: systeme
    section: combinaison
    points: 2
    prompt: |
      Une fleuriste vend 17 € un bouquet de 3 roses et 4 tulipes, et 21 € un bouquet de 5 roses et 3 tulipes. Chaque sorte de fleur a un prix fixe. Combien coûte un bouquet de 2 roses et 7 tulipes ?
    right: 20 €
    wrong:
      - choice: 25 €
        mistake: |
          Tu as échangé le prix de la rose et celui de la tulipe.
      - choice: 5 €
        mistake: |
          C'est le prix d'une rose et d'une tulipe. Il reste à composer le bouquet.
      - choice: 27 €
        mistake: |
          Tu as compté les neuf fleurs au prix de la rose.
    explanation: |
      Avec $x$ le prix d'une rose et $y$ celui d'une tulipe, $3x + 4y = 17$ et $5x + 3y = 21$. On en tire $9x + 12y = 51$ et $20x + 12y = 84$, donc $11x = 33$. Ainsi $x = 3$, $y = 2$, et le bouquet coûte $2 \times 3 + 7 \times 2 = 20$ €.
    check:
      python: print([2*x + 7*y for x in range(22) for y in range(22) if 3*x + 4*y == 17 and 5*x + 3*y == 21][0])
  - id: hors-cadre
    section: intersection
    points: 2.5
    prompt: |
      Les droites $d$ et $d'$ passent par les points marqués et se coupent en dehors du dessin. Quelles sont les coordonnées de leur point d'intersection ?
    figure: t-hors-cadre
    right: $(18 ; 8)$
    wrong:
      - choice: $(-3 ; -7)$
        mistake: |
          Tu as inversé les deux pentes, en prenant 3 et 2.
      - choice: $(6 ; 4)$
        mistake: |
          Tu as calculé $2 - 1$ pour l'écart des ordonnées à l'origine. Il vaut $2 - (-1) = 3$.
      - choice: $(3,6 ; 3,2)$
        mistake: |
          En regroupant les termes en $x$, tu as ajouté les pentes au lieu de les soustraire.
    explanation: |
      On lit $d : y = \frac{1}{3}x + 2$ et $d' : y = \frac{1}{2}x - 1$. L'égalité $\frac{1}{3}x + 2 = \frac{1}{2}x - 1$ donne $\frac{1}{6}x = 3$. Donc $x = 18$, puis $y = 8$.
    check:
      test: (X_2 - 2) \times 3 = X_1 (3 - 2) \land (X_2 + 1) \times 4 = X_1 (1 + 1)
  - id: aire-triangle
    section: intersection
    points: 2.5
    prompt: |
      Dans un repère orthonormé, les droites d'équations $2x - y + 2 = 0$ et $x + y - 5 = 0$ délimitent un triangle avec l'axe des abscisses. Quelle est son aire, en unités d'aire ?
    figure: t-triangle
    right: $12$
    wrong:
      - choice: $24$
        mistake: |
          Tu as multiplié la base par la hauteur sans diviser par 2.
      - choice: $3$
        mistake: |
          Tu as pris l'abscisse du point d'intersection comme hauteur. Il faut son ordonnée.
      - choice: $8$
        mistake: |
          Tu as calculé $5 - 1$ pour la base. De $-1$ à 5, la base mesure 6 unités, et non 4.
    explanation: |
      Avec $y = 0$, on trouve les sommets $(-1 ; 0)$ et $(5 ; 0)$. En additionnant les équations, $3x - 3 = 0$ : le troisième sommet est $(1 ; 4)$. L'aire vaut $\frac{6 \times 4}{2} = 12$.
    check:
      python: print([(5 - (-2/2)) * (5 - x) / 2 for x in range(-20, 20) if 2*x - (5 - x) + 2 == 0][0])
  - id: carre-intersection
    section: intersection
    points: 2.5
    prompt: |
      $ABCD$ est un carré de côté 10 et $M$ est le milieu de $[BC]$. Les droites $(AM)$ et $(BD)$ se coupent en $K$. À l'aide d'un repère d'origine $A$, calcule la distance de $K$ à la droite $(AB)$.
    figure: t-carre
    right: $\frac{10}{3}$
    wrong:
      - choice: $\frac{20}{3}$
        mistake: |
          C'est la distance de $K$ à $(AD)$ : tu as donné l'autre coordonnée.
      - choice: $\frac{5}{2}$
        mistake: |
          Tu as supposé que $K$ est le milieu de $[AM]$.
      - choice: $5$
        mistake: |
          Tu as pris le centre du carré, qui est sur $(AC)$ et non sur $(AM)$.
    explanation: |
      Avec $B(10 ; 0)$ et $D(0 ; 10)$, on a $M(10 ; 5)$. Les droites ont pour équations $y = \frac{1}{2}x$ et $y = -x + 10$. Alors $\frac{3}{2}x = 10$, donc $x = \frac{20}{3}$. La distance cherchée est l'ordonnée de $K$, soit $\frac{10}{3}$.
    check:
      solve: \frac{10}{5} y + y = 10
