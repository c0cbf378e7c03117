calculator: false
questions:
  - id: perpendiculaire
    section: normal-directeur
    points: 1.5
    prompt: |
      Dans un repère orthonormé, quelle droite passe par $A(-1 ; 2)$ et est perpendiculaire à la droite d'équation $2x - 5y + 1 = 0$ ?
    right: $5x + 2y + 1 = 0$
    wrong:
      - choice: $2x - 5y + 12 = 0$
        mistake: |
          En gardant le même vecteur normal, tu obtiens la parallèle.
      - choice: $5x - 2y + 9 = 0$
        mistake: |
          Tu as échangé les coordonnées et changé les deux signes au lieu d'un : $(5 ; -2)$ et $(2 ; -5)$ ne sont pas orthogonaux.
      - choice: $5x + 2y - 1 = 0$
        mistake: |
          La constante a le mauvais signe : cette droite ne passe pas par $A$.
    explanation: |
      Le vecteur $(5 ; 2)$ dirige la droite donnée, donc il est normal à la droite cherchée. Avec $A$ : $-5 + 4 + c = 0$, d'où $c = 1$.
    check:
      equation: -5(x + 1) - 2(y - 2) = 0
  - id: mediatrice
    section: equation-droite
    points: 1.5
    prompt: |
      Dans un repère orthonormé, on donne $E(-3 ; 1)$ et $F(5 ; 5)$. Quelle est une équation de la médiatrice de $[EF]$ ?
    right: $2x + y - 5 = 0$
    wrong:
      - choice: $x - 2y + 5 = 0$
        mistake: |
          C'est la droite $(EF)$ : $\vec{EF}$ doit être normal, et non directeur.
      - choice: $2x + y + 5 = 0$
        mistake: |
          Tu as fait passer la perpendiculaire par $E$. La médiatrice passe par le milieu.
      - choice: $2x + y - 10 = 0$
        mistake: |
          Tu as pris $(4 ; 2)$ pour milieu, avec des demi-différences.
    explanation: |
      Elle passe par le milieu $(1 ; 3)$ et a pour vecteur normal $\vec{EF}\coord{8}{4}$. On obtient $8x + 4y - 20 = 0$, que l'on divise par $4$.
    check:
      equation: (x + 3)^2 + (y - 1)^2 = (x - 5)^2 + (y - 5)^2
  - id: centre-coefficient
    section: centre-rayon
    points: 1.5
    prompt: |
      Dans un repère orthonormé, quel est le centre du cercle d'équation $2x^2 + 2y^2 - 12x + 8y - 6 = 0$ ?
    right: $(3 ; -2)$
    wrong:
      - choice: $(-3 ; 2)$
        mistake: |
          Les signes sont inversés : $(x - 3)^2$ donne l'abscisse $3$.
      - choice: $(6 ; -4)$
        mistake: |
          Il te manque une division par $2$ : on divise l'équation, puis on prend la moitié des coefficients.
      - choice: $(3 ; 2)$
        mistake: |
          Tu as recopié le signe de $(y + 2)^2$, qui s'annule pour $y = -2$.
    explanation: |
      On divise par $2$ : $x^2 + y^2 - 6x + 4y - 3 = 0$. Cela s'écrit $(x - 3)^2 + (y + 2)^2 = 16$.
    check:
      test: 4X_1 - 12 = 0 \land 4X_2 + 8 = 0
  - id: tangente
    section: tangente
    points: 2
    prompt: |
      Dans un repère orthonormé, le point $T(3 ; 2)$ est sur le cercle d'équation $(x - 2)^2 + (y + 1)^2 = 10$. Quelle est la tangente à ce cercle en $T$ ?
    right: $x + 3y - 9 = 0$
    wrong:
      - choice: $3x - y - 7 = 0$
        mistake: |
          C'est la droite qui porte le rayon. La tangente lui est perpendiculaire.
      - choice: $x + 3y + 1 = 0$
        mistake: |
          Tu as fait passer la droite par le centre, au lieu de $T$.
      - choice: $5x + y - 17 = 0$
        mistake: |
          Tu as pris $(-2 ; 1)$ pour centre, en inversant les signes.
    explanation: |
      Le centre est $\Omega(2 ; -1)$, donc $\vec{\Omega T}\coord{1}{3}$ est normal à la tangente. Une équation est $(x - 3) + 3(y - 2) = 0$.
    check:
      equation: (3 - 2)(x - 3) + (2 + 1)(y - 2) = 0
  - id: condition-cercle
    section: centre-rayon
    points: 2
    prompt: |
      Dans un repère orthonormé, pour quels réels $k$ l'équation $x^2 + y^2 + 4x - 6y + k = 0$ est-elle celle d'un cercle de rayon non nul ?
    right: $k < 13$
    wrong:
      - choice: $k > -13$
        mistake: |
          Tu as écrit $13 + k$ au second membre. En passant à droite, $k$ change de signe.
      - choice: $k < 0$
        mistake: |
          Tu as oublié les constantes $4$ et $9$ qui viennent des carrés.
      - choice: $k < 52$
        mistake: |
          Tu as élevé $4$ et $6$ au carré. Pour compléter les carrés, on prend leurs moitiés, $2$ et $3$.
    explanation: |
      L'équation s'écrit $(x + 2)^2 + (y - 3)^2 = 13 - k$. Le second membre doit être strictement positif.
    check:
      solve: (\frac{4}{2})^2 + (\frac{6}{2})^2 - k > 0
  - id: distance-cote
    section: projete
    points: 2
    prompt: |
      Dans un repère orthonormé d'unité 1 km, une côte suit la droite d'équation $4x - 3y - 2 = 0$. Un bateau est en $B(-3 ; 12)$. À quelle distance de la côte est-il ?
    right: 10 km
    wrong:
      - choice: 2 km
        mistake: |
          C'est la valeur de $t$. Il faut la multiplier par la norme du vecteur normal.
      - choice: 100 km
        mistake: |
          Tu as donné le carré de la distance.
      - choice: 12,5 km
        mistake: |
          Tu as mesuré parallèlement à l'axe des abscisses, et non perpendiculairement à la côte.
    explanation: |
      Le projeté est $H(-3 + 4t ; 12 - 3t)$, avec $25t - 50 = 0$. Donc $t = 2$, $H(5 ; 6)$ et $BH = \sqrt{64 + 36} = 10$.
    check: \frac{|4 \times (-3) - 3 \times 12 - 2|}{\sqrt{4^2 + 3^2}}
  - id: tunnel
    section: intersection
    points: 2
    prompt: |
      Dans un repère orthonormé d'unité 1 m, la voûte d'un tunnel suit le cercle d'équation $x^2 + y^2 - 6y - 16 = 0$. Le sol est l'axe des abscisses. Quelle est la hauteur de la voûte au-dessus du point du sol d'abscisse $3$ ?
    right: 7 m
    wrong:
      - choice: 4 m
        mistake: |
          C'est la hauteur au-dessus du centre du cercle, lui-même à 3 m du sol.
      - choice: 8 m
        mistake: |
          C'est la hauteur au milieu du tunnel, pour $x = 0$.
      - choice: 1 m
        mistake: |
          Tu as placé le centre en $(0 ; -3)$, alors qu'il est en $(0 ; 3)$.
    explanation: |
      Pour $x = 3$, on obtient $y^2 - 6y - 7 = 0$, de solutions $-1$ et $7$. La voûte est au-dessus du sol, donc à 7 m.
    check:
      solve: 3^2 + y^2 - 6y - 16 = 0
      in: '[0 ; 100]'
  - id: orthocentre
    section: equation-droite
    points: 2.5
    prompt: |
      Dans un repère orthonormé, on donne $A(-2 ; 1)$, $B(4 ; 1)$ et $C(2 ; 5)$. En quel point les hauteurs du triangle $ABC$ se coupent-elles ?
    figure: orthocentre
    right: $(2 ; 3)$
    wrong:
      - choice: $(1 ; 2)$
        mistake: |
          C'est l'intersection des médiatrices. Une hauteur passe par un sommet.
      - choice: $(2 ; 1)$
        mistake: |
          C'est le pied de la hauteur issue de $C$. Il faut couper celle-ci par une autre hauteur.
      - choice: $(2 ; -7)$
        mistake: |
          Pour la hauteur issue de $A$, tu as pris $\vec{BC}$ comme vecteur directeur.
    explanation: |
      La hauteur issue de $C$ a pour équation $x = 2$. Celle issue de $A$ a pour vecteur normal $\vec{BC}\coord{-2}{4}$, d'où l'équation $x - 2y + 4 = 0$. Pour $x = 2$, on trouve $y = 3$.
    check:
      test: 6(X_1 - 2) = 0 \land (2 - 4)(X_1 + 2) + (5 - 1)(X_2 - 1) = 0
  - id: symetrique
    section: projete
    points: 2.5
    prompt: |
      Dans un repère orthonormé, quel est le symétrique de $A(4 ; 5)$ par rapport à la droite d'équation $x + 2y - 4 = 0$ ?
    right: $(0 ; -3)$
    wrong:
      - choice: $(2 ; 1)$
        mistake: |
          C'est le projeté orthogonal, à mi-chemin du symétrique.
      - choice: $(4 ; -5)$
        mistake: |
          Tu as traversé la droite verticalement, au lieu de suivre un vecteur normal.
      - choice: $(8 ; 13)$
        mistake: |
          Avec $t = 2$ au lieu de $-2$, tu pars du mauvais côté.
    explanation: |
      Le projeté est $H(4 + t ; 5 + 2t)$, avec $5t + 10 = 0$. Donc $t = -2$ et $H(2 ; 1)$. Le symétrique $A'$ vérifie $\vec{AA'} = 2\vec{AH}$, d'où $A'(0 ; -3)$.
    check:
      test: \frac{X_1 + 4}{2} + (X_2 + 5) - 4 = 0 \land 2(X_1 - 4) = X_2 - 5
  - id: droites-tangentes
    section: intersection
    points: 2.5
    prompt: |
      Dans un repère orthonormé, pour quels réels $p$ la droite d'équation $y = x + p$ a-t-elle un seul point commun avec le cercle d'équation $x^2 + y^2 = 8$ ?
    right: $-4$ et $4$
    wrong:
      - choice: $-2\sqrt{2}$ et $2\sqrt{2}$
        mistake: |
          Tu as pris le rayon pour $p$. Ces droites passent par le bas ou le haut du cercle, mais elles le recoupent.
      - choice: $-2$ et $2$
        mistake: |
          Ce sont les abscisses des points de contact, pas les valeurs de $p$.
      - choice: $-8\sqrt{2}$ et $8\sqrt{2}$
        mistake: |
          Tu as travaillé avec un rayon de $8$, alors que $8$ est son carré.
    explanation: |
      En remplaçant $y$, on obtient $2x^2 + 2px + p^2 - 8 = 0$. Le discriminant vaut $64 - 4p^2$. Il est nul pour $p = -4$ et $p = 4$.
    check:
      solve: (2p)^2 - 4 \times 2 \times (p^2 - 8) = 0
