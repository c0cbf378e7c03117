calculator: false
questions:
  - id: parallelogramme
    section: bases
    points: 1.5
    prompt: |
      On donne $A(2 ; 1 ; -3)$, $B(5 ; 0 ; 1)$ et $C(4 ; 4 ; 2)$. Quelles sont les coordonnées du point $D$ tel que $ABCD$ soit un parallélogramme ?
    right: $(1 ; 5 ; -2)$
    wrong:
      - choice: $(7 ; 3 ; 6)$
        mistake: |
          Tu as écrit $\vec{CD} = \vec{AB}$ : cela donne le parallélogramme $ABDC$.
      - choice: $(-1 ; 4 ; 1)$
        mistake: |
          Ce sont les coordonnées de $\vec{AD}$. Il reste à ajouter celles de $A$.
      - choice: $(3 ; -3 ; -4)$
        mistake: |
          Tu as écrit $\vec{AD} = \vec{CB}$, dans le mauvais sens.
    explanation: |
      Il faut $\vec{AD} = \vec{BC}$, de coordonnées $(-1 ; 4 ; 1)$. En ajoutant celles de $A$, on obtient $D(1 ; 5 ; -2)$.
    check:
      value: (2 ; 1 ; -3) + \vec{BC}
      let:
        - B = (5 ; 0 ; 1)
        - C = (4 ; 4 ; 2)
  - id: decomposer-jk
    section: decomposer
    points: 2
    prompt: |
      Dans le cube $ABCDEFGH$, $J$ et $K$ sont les milieux de $[CG]$ et de $[EH]$. Quelles sont les coordonnées de $\vec{JK}$ dans la base $(\vec{AB}, \vec{AC}, \vec{AE})$ ?
    figure: trois-milieux
    right: $(-0,5 ; -0,5 ; 0,5)$
    wrong:
      - choice: $(-1 ; -0,5 ; 0,5)$
        mistake: |
          Ce sont ses coordonnées dans la base $(\vec{AB}, \vec{AD}, \vec{AE})$. Ici, le deuxième vecteur est $\vec{AC}$.
      - choice: $(-1,5 ; -0,5 ; 0,5)$
        mistake: |
          Tu as remplacé $\vec{AD}$ par $\vec{AC} + \vec{AB}$, alors qu'il vaut $\vec{AC} - \vec{AB}$.
      - choice: $(0,5 ; 0,5 ; -0,5)$
        mistake: |
          Tu as décomposé $\vec{KJ}$.
    explanation: |
      En passant par $G$ et $H$, $\vec{JK} = 0,5\vec{AE} - \vec{AB} - 0,5\vec{AD}$. Or $\vec{AD} = \vec{AC} - \vec{AB}$, donc $\vec{JK} = -0,5\vec{AB} - 0,5\vec{AC} + 0,5\vec{AE}$.
    check:
      test: X_1 + X_2 = 0 - 1 \land X_2 = 0,5 - 1 \land X_3 = 1 - 0,5
  - id: drone
    section: droites
    points: 1.5
    prompt: |
      Un drone vole en ligne droite de $A(1 ; -2 ; 12)$ vers $B(3 ; 1 ; 9)$, puis continue jusqu'au sol, où la cote est nulle. En quel point se pose-t-il ?
    right: $(9 ; 10 ; 0)$
    wrong:
      - choice: $(8 ; 12 ; 0)$
        mistake: |
          Tu as oublié d'ajouter l'abscisse et l'ordonnée du point de départ.
      - choice: $(3 ; 1 ; 0)$
        mistake: |
          Tu as fait tomber le drone à la verticale de $B$. Il continue d'avancer en descendant.
      - choice: $(7 ; 7 ; 0)$
        mistake: |
          Tu as ajouté $3\vec{AB}$ à partir de $A$. Ce coefficient vaut à partir de $B$ ; depuis $A$, il faut $4\vec{AB}$.
    explanation: |
      On a $\vec{AB}\coord{2}{3}{-3}$. Avec $\vec{AM} = t\vec{AB}$, la cote $12 - 3t$ s'annule pour $t = 4$. Alors $M(9 ; 10 ; 0)$.
    check:
      value: (1 ; -2 ; 12) + \frac{12}{12 - 9}\vec{AB}
      let:
        - A = (1 ; -2 ; 12)
        - B = (3 ; 1 ; 9)
  - id: quatrieme-point
    section: coplanarite
    points: 2.5
    prompt: |
      Une verrière plane passe par $A(1 ; 1 ; 2)$, $B(2 ; 3 ; 3)$ et $C(3 ; 0 ; 5)$. Pour quelle valeur de $h$ passe-t-elle par $D(5 ; 4 ; h)$ ?
    right: $7$
    wrong:
      - choice: $5$
        mistake: |
          C'est la cote de $\vec{AD}$. Il faut encore ajouter celle de $A$.
      - choice: $9$
        mistake: |
          Tu as échangé les coefficients de $\vec{AB}$ et de $\vec{AC}$.
      - choice: $11$
        mistake: |
          Tu as combiné les cotes des points $B$ et $C$, au lieu de celles des vecteurs.
    explanation: |
      L'égalité $\vec{AD} = a\vec{AB} + b\vec{AC}$ donne $a + 2b = 4$, $2a - b = 3$ et $a + 3b = h - 2$. Les deux premières équations donnent $a = 2$ et $b = 1$, donc $h = 7$.
    check:
      python: |
        print(next(2 + a + 3*b for a in range(-9, 10) for b in range(-9, 10) if (1 + a + 2*b, 1 + 2*a - b) == (5, 4)))
  - id: completer-base
    section: bases
    points: 2
    prompt: |
      On donne $\vec{u}\coord{1}{2}{0}$ et $\vec{v}\coord{0}{1}{-1}$. Avec quelles coordonnées de $\vec{w}$ le triplet $(\vec{u}, \vec{v}, \vec{w})$ est-il une base de l'espace ?
    right: $(1 ; 1 ; -1)$
    wrong:
      - choice: $(1 ; 3 ; -1)$
        mistake: |
          Tu as seulement vérifié que ce vecteur n'est colinéaire ni à $\vec{u}$ ni à $\vec{v}$. Or il vaut $\vec{u} + \vec{v}$.
      - choice: $(2 ; 1 ; 3)$
        mistake: |
          Tu as manqué une combinaison. Il vaut $2\vec{u} - 3\vec{v}$ : les trois vecteurs sont coplanaires.
      - choice: $(1 ; 0 ; 2)$
        mistake: |
          Une coordonnée nulle à une autre place ne suffit pas : ce vecteur vaut $\vec{u} - 2\vec{v}$.
    explanation: |
      Le vecteur $a\vec{u} + b\vec{v}$ a pour coordonnées $(a ; 2a + b ; -b)$. Pour $(1 ; 1 ; -1)$, il faudrait $a = 1$ et $b = 1$, mais l'ordonnée vaudrait $3$. Ce vecteur n'est donc pas coplanaire avec $\vec{u}$ et $\vec{v}$.
    check:
      test: X_2 + X_3 \ne 2X_1
  - id: nouvelle-base
    section: changer-base
    points: 2.5
    prompt: |
      Les vecteurs $\vec{u}\coord{1}{0}{1}$, $\vec{v}\coord{1}{2}{0}$ et $\vec{w}\coord{0}{1}{-1}$ forment une base. Quelles sont les coordonnées de $\vec{t}\coord{2}{0}{1}$ dans la base $(\vec{u}, \vec{v}, \vec{w})$ ?
    right: $(3 ; -1 ; 2)$
    wrong:
      - choice: $(2 ; 1 ; 1)$
        mistake: |
          Tu as calculé $2\vec{u} + \vec{w}$. Les coefficients sont les inconnues, pas les coordonnées données.
      - choice: $(2 ; 0 ; 1)$
        mistake: |
          Tu as recopié les coordonnées de départ. Elles changent avec la base.
      - choice: $(1 ; 1 ; -2)$
        mistake: |
          Tu as arrêté la résolution trop tôt. Ce triplet vérifie les deux premières équations, mais pas la troisième.
    explanation: |
      L'égalité $\vec{t} = a\vec{u} + b\vec{v} + c\vec{w}$ donne $a + b = 2$, $2b + c = 0$ et $a - c = 1$. Avec $a = 2 - b$ et $c = -2b$, il vient $2 + b = 1$. Donc $b = -1$, $a = 3$ et $c = 2$.
    check:
      test: X_1 + X_2 = 2 \land 2X_2 + X_3 = 0 \land X_1 - X_3 = 1
  - id: cables
    section: deux-droites
    points: 2
    prompt: |
      Deux câbles suivent les droites $(AB)$ et $(CD)$, avec $A(0 ; 0 ; 1)$, $B(2 ; 2 ; 3)$, $C(2 ; 0 ; 2)$ et $D(0 ; 2 ; 4)$. Quelle est la position relative de ces droites ?
    right: Non coplanaires
    wrong:
      - choice: Sécantes en $(1 ; 1 ; 2)$
        mistake: |
          Tu n'as pas comparé les cotes. Vus de dessus, les câbles se croisent, mais $(CD)$ passe à cet endroit à la cote $3$.
      - choice: Strictement parallèles
        mistake: |
          Tu as pris l'absence de point commun pour du parallélisme. Or $\vec{AB}$ et $\vec{CD}$ ne sont pas colinéaires.
      - choice: Sécantes en $(1 ; 1 ; 3)$
        mistake: |
          Tu n'as calculé la cote que sur $(CD)$. Ce point est le milieu de $[CD]$, mais il n'est pas sur $(AB)$.
    explanation: |
      Les vecteurs $\vec{AB}$ et $\vec{AC}$ ne sont pas colinéaires. L'égalité $\vec{AD} = a\vec{AB} + b\vec{AC}$ donne $2a + 2b = 0$, $2a = 2$ et $2a + b = 3$. Avec $a = 1$ et $b = -1$, la dernière équation est fausse : les quatre points ne sont pas coplanaires.
  - id: parallele-parametre
    section: parallele-plan
    points: 2
    prompt: |
      On donne $A(0 ; 1 ; 0)$, $B(1 ; 2 ; 2)$, $C(-1 ; 2 ; 4)$, $E(2 ; 0 ; 3)$ et $F(3 ; 3 ; m)$. Pour quel réel $m$ la droite $(EF)$ est-elle parallèle au plan $(ABC)$ ?
    right: $11$
    wrong:
      - choice: $8$
        mistake: |
          C'est la cote de $\vec{EF}$, égale à $m - 3$.
      - choice: $3$
        mistake: |
          Tu as donné à $F$ la cote de $E$. La droite serait horizontale, mais le plan $(ABC)$ ne l'est pas.
      - choice: $5$
        mistake: |
          Tu as résolu $m + 3 = 8$. La cote de $\vec{EF}$ est $m - 3$.
    explanation: |
      Il faut $\vec{EF} = a\vec{AB} + b\vec{AC}$, soit $a - b = 1$, $a + b = 3$ et $2a + 4b = m - 3$. On trouve $a = 2$ et $b = 1$, puis $m = 11$.
    check:
      python: |
        print(next(3 + 2*a + 4*b for a in range(-9, 10) for b in range(-9, 10) if (a - b, a + b) == (3 - 2, 3 - 0)))
  - id: toit
    section: droites-plans
    points: 1.5
    prompt: |
      La base $ABCD$ de la pyramide $SABCD$ est un parallélogramme. Quelle est l'intersection des plans $(SAB)$ et $(SCD)$ ?
    figure: pyramide
    right: La parallèle à $(AB)$ passant par $S$
    wrong:
      - choice: La parallèle à $(BC)$ passant par $S$
        mistake: |
          Tu as pris la mauvaise paire de côtés parallèles : cette droite est l'intersection de $(SBC)$ et $(SAD)$.
      - choice: Le seul point $S$
        mistake: |
          Tu as cherché l'intersection des deux faces. Leurs plans, eux, se prolongent.
      - choice: La droite joignant $S$ au centre de $ABCD$
        mistake: |
          Tu as raisonné sur les diagonales de la base : cette droite est l'intersection de $(SAC)$ et $(SBD)$.
    explanation: |
      Les deux plans sont distincts et contiennent $S$ : ils sont sécants. Ils contiennent les droites parallèles $(AB)$ et $(CD)$. D'après le théorème du toit, leur intersection est parallèle à $(AB)$.
  - id: section-cube
    section: coplanarite
    points: 2.5
    prompt: |
      Dans le cube $ABCDEFGH$, $I$ est le milieu de $[AB]$ et $J$ celui de $[CG]$. Le plan $(EIJ)$ coupe $(BC)$ au point $M$ tel que $\vec{BM} = k\vec{BC}$. Que vaut $k$ ?
    figure: trois-milieux
    right: $\frac{2}{3}$
    wrong:
      - choice: $\frac{1}{2}$
        mistake: |
          Tu as supposé que $M$ était lui aussi un milieu. Le plan passe par deux milieux d'arêtes, mais rien ne l'oblige à passer par un troisième.
      - choice: $\frac{1}{3}$
        mistake: |
          C'est le rapport de $CM$ à $CB$ : tu as mesuré à partir de $C$.
      - choice: $2$
        mistake: |
          La cote de $\vec{IJ}$ est $0,5$ ; tu as pris $-0,5$. D'ailleurs, ce point sortirait de l'arête.
    explanation: |
      Dans le repère $(A ; \vec{AB}, \vec{AD}, \vec{AE})$, on a $M(1 ; k ; 0)$. L'égalité $\vec{IM} = a\vec{IE} + b\vec{IJ}$ donne $-0,5a + 0,5b = 0,5$, $b = k$ et $a + 0,5b = 0$. Ainsi $a = k - 1$, puis $1,5k = 1$ et $k = \frac{2}{3}$.
    check:
      solve: '-0,5 \times (-0,5k) + 0,5k = 1 - 0,5'
