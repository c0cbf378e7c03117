calculator: false
questions:
  - id: lire-directeur
    section: parametrique
    prompt: |
      Une droite a pour représentation $x = 3 - t$, $y = 2t + 5$, $z = 4$, où $t \in \R$. Quelles coordonnées sont celles d'un vecteur directeur ?
    right: $(-1 ; 2 ; 0)$
    wrong:
      - choice: $(3 ; 5 ; 4)$
        mistake: |
          Ce sont les coordonnées d'un point, obtenu pour $t = 0$.
      - choice: $(-1 ; 2 ; 4)$
        mistake: |
          Tu as pris la constante 4 pour un coefficient de $t$. La cote ne dépend pas de $t$ : son coefficient est $0$.
      - choice: $(-1 ; 5 ; 0)$
        mistake: |
          Dans $2t + 5$, tu as relevé la constante. Le coefficient de $t$ est ici écrit en premier.
    explanation: |
      On lit les coefficients de $t$ : $-1$, $2$ et $0$.
    check:
      value: (3 - 1 ; 2 + 5 ; 4) - (3 ; 5 ; 4)
  - id: lire-normal
    section: cartesienne
    prompt: |
      Dans un repère orthonormé, quelles coordonnées sont celles d'un vecteur normal au plan d'équation $4x - z + 7 = 0$ ?
    right: $(4 ; 0 ; -1)$
    wrong:
      - choice: $(4 ; -1 ; 7)$
        mistake: |
          Tu as recopié les trois nombres dans l'ordre. La constante ne fait pas partie du vecteur, et $y$ a pour coefficient $0$.
      - choice: $(4 ; 0 ; 1)$
        mistake: |
          Tu as perdu le signe moins, qui appartient au coefficient de $z$.
      - choice: $(4 ; 1 ; -1)$
        mistake: |
          Tu as donné à $y$ le coefficient $1$. Une lettre absente a pour coefficient $0$.
    explanation: |
      L'équation s'écrit $4x + 0y - 1z + 7 = 0$ : on lit les trois premiers coefficients.
    check:
      test: X_2 = 0 \land X_1 + 4X_3 = 0
  - id: point-plan
    section: cartesienne
    prompt: |
      Quel point appartient au plan d'équation $2x + 3y - z - 5 = 0$ ?
    right: $(1 ; 2 ; 3)$
    wrong:
      - choice: $(2 ; 3 ; -1)$
        mistake: |
          Tu as lu les coefficients : ils ne donnent pas un point du plan.
      - choice: $(1 ; 1 ; 5)$
        mistake: |
          Tu as oublié la constante $-5$.
      - choice: $(1 ; 2 ; -3)$
        mistake: |
          Tu as compté $-3$ pour le terme $-z$. Avec $z = -3$, il vaut $3$.
    explanation: |
      On remplace les lettres par les coordonnées : $2 + 6 - 3 - 5 = 0$.
    check:
      test: '2X_1 + 3X_2 - X_3 - 5 = 0'
  - id: point-droite
    section: ecrire-droite
    prompt: |
      Quel point appartient à la droite de représentation $x = 1 + 2t$, $y = 3 - t$, $z = -2 + 3t$, où $t \in \R$ ?
    right: $(5 ; 1 ; 4)$
    wrong:
      - choice: $(2 ; -1 ; 3)$
        mistake: |
          Ce sont les coordonnées d'un vecteur directeur.
      - choice: $(3 ; 2 ; 4)$
        mistake: |
          Tu n'as pas vérifié la cote avec le même paramètre : il faudrait $t = 1$ pour $x$ et $y$, mais $t = 2$ pour $z$.
      - choice: $(3 ; 4 ; 1)$
        mistake: |
          Pour $t = 1$, tu as calculé l'ordonnée $3 + 1$ au lieu de $3 - 1$.
    explanation: |
      La même valeur $t = 2$ donne $x = 5$, $y = 1$ et $z = 4$.
    check:
      test: X_1 = 1 + 2 \times (3 - X_2) \land X_3 + 2 = 3 \times (3 - X_2)
  - id: equation
    section: ecrire-plan
    prompt: |
      Dans un repère orthonormé, quelle est une équation du plan passant par $A(3 ; 1 ; -2)$, de vecteur normal $\vec{n}(1 ; 4 ; 2)$ ?
    right: $x + 4y + 2z - 3 = 0$
    wrong:
      - choice: $x + 4y + 2z + 3 = 0$
        mistake: |
          Tu as oublié de changer le signe : de $3 + d = 0$, on tire $d = -3$.
      - choice: $3x + y - 2z - 3 = 0$
        mistake: |
          Tu as échangé les rôles du point et du vecteur.
      - choice: $x + 4y + 2z - 11 = 0$
        mistake: |
          Tu as remplacé $z$ par $2$, alors que la cote de $A$ est $-2$.
    explanation: |
      L'équation s'écrit $x + 4y + 2z + d = 0$. Avec $A$, $3 + 4 - 4 + d = 0$, donc $d = -3$.
    check:
      equation: (x - 3) + 4(y - 1) + 2(z + 2) = 0
  - id: diagonale
    section: ecrire-droite
    prompt: |
      Dans le repère $(A ; \vec{AB}, \vec{AD}, \vec{AE})$ du cube, quels points décrivent la droite $(BH)$ lorsque $t$ décrit $\R$ ?
    figure: cube-bh
    right: $(1 - t ; t ; t)$
    wrong:
      - choice: $(-1 + t ; 1 ; 1)$
        mistake: |
          Tu as échangé le point $B$ et le vecteur $\vec{BH}$.
      - choice: $(1 ; t ; t)$
        mistake: |
          Tu as pris les coordonnées du point $H$ pour vecteur directeur.
      - choice: $(1 + t ; t ; t)$
        mistake: |
          Tu as fait croître l'abscisse. De $B$ à $H$, elle diminue de $1$.
    explanation: |
      On part de $B(1 ; 0 ; 0)$. Comme $H(0 ; 1 ; 1)$, le vecteur $\vec{BH}$ a pour coordonnées $(-1 ; 1 ; 1)$.
    check:
      value: (1 + t \times (0 - 1) ; t \times (1 - 0) ; t \times (1 - 0))
  - id: position
    section: positions
    prompt: |
      Dans un repère orthonormé, une droite passe par $A(1 ; 1 ; 1)$ et est dirigée par $\vec{u}(1 ; 2 ; -1)$. Quelle est sa position par rapport au plan d'équation $3x - y + z = 0$ ?
    right: Strictement parallèle
    wrong:
      - choice: Orthogonale au plan
        mistake: |
          Tu as conclu trop vite du produit scalaire nul. Le vecteur $\vec{u}$ est orthogonal au vecteur normal ; il faudrait qu'il lui soit colinéaire.
      - choice: Incluse dans le plan
        mistake: |
          Tu as conclu avec le seul produit scalaire. Le point $A$ ne vérifie pas l'équation.
      - choice: Sécante, non orthogonale
        mistake: |
          Tu as sans doute trouvé un produit scalaire non nul. Vérifie les signes : $3 - 2 - 1 = 0$.
    explanation: |
      Avec $\vec{n}(3 ; -1 ; 1)$, $\vec{u} \cdot \vec{n} = 3 - 2 - 1 = 0$ : la droite est parallèle au plan. Pour $A$, $3 - 1 + 1 \ne 0$ : elle n'y est pas incluse.
  - id: percer
    section: droite-plan
    prompt: |
      Où la droite formée des points $(2 + t ; 1 - t ; 3t)$ coupe-t-elle le plan d'équation $x + y + z - 9 = 0$ ?
    right: $(4 ; -1 ; 6)$
    wrong:
      - choice: $(0 ; 3 ; -6)$
        mistake: |
          Tu as pris $t = -2$, alors que $3t - 6 = 0$ donne $t = 2$.
      - choice: $(5 ; -2 ; 9)$
        mistake: |
          Tu as résolu $3t = 9$, sans les constantes de la droite.
      - choice: $(2 ; -2 ; 6)$
        mistake: |
          C'est le déplacement $2\vec{u}$ : il faut ajouter le point de départ.
    explanation: |
      En reportant, $3 + 3t - 9 = 0$, donc $t = 2$. Le point est $(4 ; -1 ; 6)$.
    check:
      test: X_1 + X_2 + X_3 = 9 \land X_1 + X_2 = 3 \land X_3 = 3 \times (X_1 - 2)
  - id: croiser
    section: deux-droites
    prompt: |
      Une droite est formée des points $(t ; 2t ; 1 + t)$, une autre des points $(3 - t ; 2 ; t)$, où $t \in \R$. Quelle est leur intersection ?
    right: $(1 ; 2 ; 2)$
    wrong:
      - choice: L'ensemble vide
        mistake: |
          Tu as gardé le même paramètre pour les deux droites.
      - choice: $(2 ; 4 ; 3)$
        mistake: |
          Tu as reporté le paramètre de la seconde droite dans la première.
      - choice: $(2 ; 2 ; 1)$
        mistake: |
          Tu as reporté $t = 1$ dans la seconde droite. Ce paramètre est celui de la première.
    explanation: |
      On résout $t = 3 - s$, $2t = 2$ et $1 + t = s$. Les valeurs $t = 1$ et $s = 2$ conviennent et donnent $(1 ; 2 ; 2)$.
    check:
      test: X_2 = 2X_1 \land X_3 = 1 + X_1 \land X_2 = 2 \land X_1 + X_3 = 3
  - id: projeter
    section: projete-plan
    prompt: |
      Dans un repère orthonormé, quel est le projeté orthogonal de $M(4 ; 2 ; 3)$ sur le plan d'équation $x + y + z - 3 = 0$ ?
    right: $(2 ; 0 ; 1)$
    wrong:
      - choice: $(6 ; 4 ; 5)$
        mistake: |
          Tu as pris $t = 2$, ce qui t'éloigne du plan.
      - choice: $(4 ; 2 ; -3)$
        mistake: |
          Ce point est dans le plan, mais tu as suivi la verticale, pas le vecteur normal.
      - choice: $(0 ; -2 ; -1)$
        mistake: |
          C'est le symétrique de $M$ : tu as fait deux fois le trajet.
    explanation: |
      On reporte $(4 + t ; 2 + t ; 3 + t)$ dans l'équation : $6 + 3t = 0$, donc $t = -2$. Le projeté est $(2 ; 0 ; 1)$.
    check:
      test: X_1 + X_2 + X_3 = 3 \land X_1 - 4 = X_2 - 2 \land X_1 - 4 = X_3 - 3
