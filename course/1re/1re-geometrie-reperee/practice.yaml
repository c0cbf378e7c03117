calculator: false
questions:
  - id: lire-normal
    section: normal-directeur
    prompt: |
      Dans un repère orthonormé, quel vecteur est normal à la droite d'équation $5x - 2y + 3 = 0$ ?
    right: $(5 ; -2)$
    wrong:
      - choice: $(2 ; 5)$
        mistake: |
          Tu as donné un vecteur directeur. Un vecteur normal se lit sur les coefficients de $x$ et de $y$.
      - choice: $(5 ; 2)$
        mistake: |
          Tu as lu $2$ au lieu de $-2$. Le signe moins fait partie du coefficient de $y$.
      - choice: $(-2 ; 3)$
        mistake: |
          Tu as utilisé la constante. On ne lit que les coefficients de $x$ et de $y$.
    explanation: |
      Dans $ax + by + c = 0$, le vecteur $(a ; b)$ est normal. Ici, $a = 5$ et $b = -2$.
    check:
      test: 5X_2 + 2X_1 = 0
  - id: lire-centre
    section: equation-cercle
    prompt: |
      Dans un repère orthonormé, quel est le centre du cercle d'équation $(x + 5)^2 + (y - 2)^2 = 7$ ?
    right: $(-5 ; 2)$
    wrong:
      - choice: $(5 ; -2)$
        mistake: |
          Tu as recopié les signes. Le centre annule les parenthèses.
      - choice: $(5 ; 2)$
        mistake: |
          Tu as recopié le $5$ tel quel. $x + 5$ s'écrit $x - (-5)$ : l'abscisse est négative.
      - choice: $(2 ; -5)$
        mistake: |
          L'abscisse et l'ordonnée sont échangées.
    explanation: |
      $x + 5$ s'annule en $-5$, et $y - 2$ en $2$ : le centre est $(-5 ; 2)$.
    check:
      test: (X_1 + 5)^2 + (X_2 - 2)^2 = 0
  - id: lire-rayon
    section: equation-cercle
    prompt: |
      Dans un repère orthonormé, quel est le rayon du cercle d'équation $x^2 + (y - 1)^2 = 36$ ?
    right: $6$
    wrong:
      - choice: $36$
        mistake: |
          Tu as oublié la racine carrée. Le second membre est le carré du rayon.
      - choice: $18$
        mistake: |
          Tu as pris la moitié de 36, au lieu de sa racine carrée.
      - choice: $12$
        mistake: |
          C'est le diamètre du cercle.
    explanation: |
      On lit $r^2 = 36$. Un rayon est positif, donc $r = 6$.
    check: \sqrt{36}
  - id: cercle-dessine
    section: equation-cercle
    prompt: |
      Quelle est une équation de ce cercle de centre $\Omega$ ?
    figure: lire-cercle
    right: $(x + 2)^2 + (y - 1)^2 = 9$
    wrong:
      - choice: $(x - 2)^2 + (y + 1)^2 = 9$
        mistake: |
          Tu as ajouté les coordonnées du centre au lieu de les soustraire. Ce cercle-là est centré en $(2 ; -1)$.
      - choice: $(x + 2)^2 + (y - 1)^2 = 3$
        mistake: |
          Tu as écrit le rayon au second membre. Il faut son carré.
      - choice: $(x + 2)^2 + (y - 1)^2 = 36$
        mistake: |
          Tu as utilisé le diamètre à la place du rayon.
    explanation: |
      On lit le centre $\Omega(-2 ; 1)$ et le rayon $3$, dont le carré est $9$.
    check:
      equation: (x + 5)(x - 1) + (y - 1)^2 = 0
  - id: point-et-normal
    section: equation-droite
    prompt: |
      Dans un repère orthonormé, quelle droite passe par $A(2 ; 1)$ et a pour vecteur normal $\vec{n}\coord{3}{-4}$ ?
    right: $3x - 4y - 2 = 0$
    wrong:
      - choice: $4x + 3y - 11 = 0$
        mistake: |
          Tu as utilisé $\vec{n}$ comme vecteur directeur.
      - choice: $3x - 4y + 2 = 0$
        mistake: |
          Tu as isolé $c$ sans changer de signe. De $2 + c = 0$, on tire $c = -2$.
      - choice: $2x + y - 2 = 0$
        mistake: |
          Tu as échangé les rôles du point et du vecteur.
    explanation: |
      L'équation est $3x - 4y + c = 0$. Avec $A$, on obtient $6 - 4 + c = 0$, donc $c = -2$.
    check:
      equation: 3(x - 2) - 4(y - 1) = 0
  - id: normal-dessine
    section: normal-directeur
    prompt: |
      Quel vecteur est normal à la droite $d$ de la figure ?
    figure: lire-droite
    right: $(-2 ; 3)$
    wrong:
      - choice: $(3 ; 2)$
        mistake: |
          C'est $\vec{AB}$, un vecteur directeur.
      - choice: $(2 ; 3)$
        mistake: |
          Après avoir échangé les coordonnées, il faut changer un signe.
      - choice: $(3 ; -2)$
        mistake: |
          Tu as changé un signe sans échanger les coordonnées.
    explanation: |
      On lit $\vec{AB}\coord{3}{2}$. Comme $3 \times (-2) + 2 \times 3 = 0$, le vecteur $(-2 ; 3)$ est normal à $d$.
    check:
      test: (4 - 1)X_1 + (3 - 1)X_2 = 0
  - id: diametre
    section: diametre
    prompt: |
      Dans un repère orthonormé, on donne $A(0 ; -1)$ et $B(2 ; 3)$. Quelle est une équation du cercle de diamètre $[AB]$ ?
    right: $(x - 1)^2 + (y - 1)^2 = 5$
    wrong:
      - choice: $(x - 1)^2 + (y - 1)^2 = 20$
        mistake: |
          Tu as pris le carré du diamètre, $20$. Il faut celui du rayon.
      - choice: $(x - 1)^2 + (y - 1)^2 = 10$
        mistake: |
          Tu as divisé $AB^2$ par $2$. Le rayon est la moitié de $AB$, donc son carré est le quart de $AB^2$.
      - choice: $(x - 1)^2 + (y - 2)^2 = 5$
        mistake: |
          Tu as calculé le centre avec des demi-différences. Un milieu demande des demi-sommes.
    explanation: |
      Le centre est le milieu $\Omega(1 ; 1)$, et $\Omega A^2 = 1 + 4 = 5$.
    check:
      equation: x \times (x - 2) + (y + 1)(y - 3) = 0
  - id: completer
    section: centre-rayon
    prompt: |
      Dans un repère orthonormé, quel est le rayon du cercle d'équation $x^2 + y^2 - 8x + 2y + 8 = 0$ ?
    right: $3$
    wrong:
      - choice: $9$
        mistake: |
          Tu as donné le carré du rayon. Il reste à prendre la racine carrée du second membre.
      - choice: $5$
        mistake: |
          Tu as calculé $16 + 1 + 8$. En passant à droite, la constante $8$ devient $-8$.
      - choice: $\sqrt{17}$
        mistake: |
          Tu as complété les carrés, mais oublié la constante $8$.
    explanation: |
      L'équation s'écrit $(x - 4)^2 + (y + 1)^2 = 16 + 1 - 8$. Donc $r^2 = 9$ et $r = 3$.
    check:
      test: (4 + X)^2 + 1 - 8(4 + X) - 2 + 8 = 0
  - id: axe
    section: intersection
    prompt: |
      Dans un repère orthonormé, le cercle d'équation $(x - 1)^2 + (y - 3)^2 = 25$ coupe l'axe des abscisses en deux points. Quelles sont leurs abscisses ?
    right: $-3$ et $5$
    wrong:
      - choice: $-4$ et $6$
        mistake: |
          Tu as supprimé le terme $(y - 3)^2$. Pour $y = 0$, il vaut $9$.
      - choice: $-5$ et $3$
        mistake: |
          Tu as retiré $1$ à $4$ et à $-4$. Pour isoler $x$ dans $x - 1$, on ajoute $1$.
      - choice: $-15$ et $17$
        mistake: |
          Tu n'as pas pris la racine carrée. Si $(x - 1)^2 = 16$, alors $x - 1$ vaut $4$ ou $-4$.
    explanation: |
      Avec $y = 0$, on obtient $(x - 1)^2 = 16$, donc $x = -3$ ou $x = 5$.
    check:
      solve: (x - 1)^2 + (0 - 3)^2 = 25
  - id: projete
    section: projete
    prompt: |
      Dans un repère orthonormé, quel est le projeté orthogonal de $A(5 ; 3)$ sur la droite d'équation $x + y - 2 = 0$ ?
    right: $(2 ; 0)$
    wrong:
      - choice: $(5 ; -3)$
        mistake: |
          Tu as rejoint la droite verticalement, et non à angle droit.
      - choice: $(8 ; 6)$
        mistake: |
          Avec $t = 3$ au lieu de $-3$, tu t'éloignes de la droite.
      - choice: $(-1 ; -3)$
        mistake: |
          C'est le symétrique de $A$ : deux fois trop loin.
    explanation: |
      Le projeté est $(5 + t ; 3 + t)$ avec $8 + 2t - 2 = 0$. Donc $t = -3$, ce qui donne $(2 ; 0)$.
    check:
      test: X_1 + X_2 - 2 = 0 \land X_1 - 5 = X_2 - 3
