calculator: false
questions:
  - id: lire-vecteur
    section: base
    prompt: |
      Quelles sont les coordonnées du vecteur $\vec{u}$ ?
    figure: p-lire
    right: $(-5 ; 2)$
    wrong:
      - choice: $(5 ; -2)$
        mistake: |
          Tu as lu de la pointe vers le début de la flèche.
      - choice: $(-2 ; 3)$
        mistake: |
          Ce sont les coordonnées du point d'arrivée, pas celles du déplacement.
      - choice: $(2 ; -5)$
        mistake: |
          Tu as échangé les coordonnées : le déplacement horizontal s'écrit en premier.
    explanation: |
      Du début de la flèche à sa pointe, on va de 5 unités vers la gauche et de 2 vers le haut : $\vec{u}(-5 ; 2)$.
    check: (-2 - 3 ; 3 - 1)
  - id: calculer-vecteur
    section: vecteur-ab
    prompt: |
      Dans un repère, on donne $A(4 ; -3)$ et $B(1 ; 5)$. Quelles sont les coordonnées de $\vec{AB}$ ?
    right: $(-3 ; 8)$
    wrong:
      - choice: $(3 ; -8)$
        mistake: |
          Tu as calculé départ moins arrivée : c'est le vecteur $\vec{BA}$.
      - choice: $(5 ; 2)$
        mistake: |
          Tu as additionné les coordonnées au lieu de les soustraire.
      - choice: $(-3 ; 2)$
        mistake: |
          Tu as calculé $5 - 3$. Soustraire $-3$ revient à ajouter 3.
    explanation: |
      On retire les coordonnées de $A$ à celles de $B$ : $1 - 4 = -3$ et $5 - (-3) = 8$.
    check:
      value: \vec{AB}
      let: ['A = (4 ; -3)', 'B = (1 ; 5)']
  - id: calculer-milieu
    section: milieu
    prompt: |
      Dans un repère, quel est le milieu du segment d'extrémités $E(-3 ; 2)$ et $F(7 ; 6)$ ?
    right: $(2 ; 4)$
    wrong:
      - choice: $(5 ; 2)$
        mistake: |
          Tu as pris les demi-différences. Pour un milieu, il faut les demi-sommes.
      - choice: $(4 ; 8)$
        mistake: |
          Tu as additionné les coordonnées sans diviser par 2. Le milieu demande des demi-sommes.
      - choice: $(-0,5 ; 6,5)$
        mistake: |
          Tu as fait la moyenne des deux coordonnées de chaque point. Regroupe les abscisses ensemble.
    explanation: |
      L'abscisse du milieu est $\frac{-3 + 7}{2} = 2$ et son ordonnée est $\frac{2 + 6}{2} = 4$.
    check: ((-3 + 7)/2 ; (2 + 6)/2)
  - id: calculer-norme
    section: distance
    prompt: |
      Dans une base orthonormée, quelle est la norme de $\vec{u}(-5 ; 12)$ ?
    right: $13$
    wrong:
      - choice: $17$
        mistake: |
          Tu as ajouté 5 et 12. La racine d'une somme n'est pas la somme des racines.
      - choice: $\sqrt{119}$
        mistake: |
          Tu as calculé $144 - 25$. Le carré de $-5$ vaut 25, et non $-25$.
      - choice: $169$
        mistake: |
          C'est le carré de la norme : il manque la racine carrée.
    explanation: |
      $\lVert \vec{u} \rVert = \sqrt{(-5)^2 + 12^2} = \sqrt{169} = 13$.
    check: \sqrt{(-5)^2 + 12^2}
  - id: combinaison
    section: operations
    prompt: |
      On donne $\vec{u}(3 ; -2)$ et $\vec{v}(-1 ; 5)$. Quelles sont les coordonnées de $4\vec{u} - \vec{v}$ ?
    right: $(13 ; -13)$
    wrong:
      - choice: $(11 ; -3)$
        mistake: |
          Tu as ajouté $\vec{v}$ au lieu de le soustraire.
      - choice: $(13 ; -7)$
        mistake: |
          Seule la première coordonnée de $\vec{u}$ a été multipliée par 4.
      - choice: $(16 ; -28)$
        mistake: |
          Tu as calculé $4(\vec{u} - \vec{v})$. Le facteur 4 ne porte que sur $\vec{u}$.
    explanation: |
      Première coordonnée : $4 \times 3 - (-1) = 13$. Seconde coordonnée : $4 \times (-2) - 5 = -13$.
    check:
      value: 4\vec{u} - \vec{v}
      let: ['\vec{u} = (3 ; -2)', '\vec{v} = (-1 ; 5)']
  - id: calculer-determinant
    section: determinant
    prompt: |
      Que vaut $\det(\vec{u} ; \vec{v})$ pour $\vec{u}\coord{5}{-2}$ et $\vec{v}\coord{3}{4}$ ?
    right: $26$
    wrong:
      - choice: $14$
        mistake: |
          Tu as additionné les produits en croix, 20 et $-6$. Il faut les soustraire.
      - choice: $-26$
        mistake: |
          Tu as soustrait dans le mauvais ordre : on commence par $xy'$.
      - choice: $23$
        mistake: |
          Tu as multiplié ligne par ligne, et non en croix.
    explanation: |
      Le déterminant vaut $5 \times 4 - (-2) \times 3 = 20 + 6 = 26$.
    check: 5 \times 4 - (-2) \times 3
  - id: distance-figure
    section: distance
    prompt: |
      Le repère est orthonormé. Quelle est la distance $CD$ ?
    figure: p-distance
    right: $3\sqrt{5}$
    wrong:
      - choice: $9$
        mistake: |
          Tu as suivi le quadrillage, alors que la distance se mesure en ligne droite.
      - choice: $\sqrt{5}$
        mistake: |
          Tu as additionné les coordonnées des points avant d'élever au carré. Il faut leurs différences.
      - choice: $3\sqrt{3}$
        mistake: |
          Tu as calculé $36 - 9$ sous la racine. Le carré de $-3$ est positif.
    explanation: |
      On lit $C(-2 ; 2)$ et $D(4 ; -1)$, d'où $\vec{CD}(6 ; -3)$. Ainsi $CD = \sqrt{36 + 9} = \sqrt{45} = 3\sqrt{5}$.
    check:
      value: \sqrt{(4 + 2)^2 + (-1 - 2)^2}
  - id: reconnaitre-colineaire
    section: determinant
    prompt: |
      Lequel de ces vecteurs est colinéaire à $\vec{u}(4 ; -6)$ ?
    right: $(-6 ; 9)$
    wrong:
      - choice: $(6 ; 9)$
        mistake: |
          C'est la somme des produits en croix qui est nulle. Leur différence vaut 72.
      - choice: $(6 ; -4)$
        mistake: |
          Tu as ajouté 2 à chaque coordonnée, ce qui change la direction. Il faut multiplier par un même réel.
      - choice: $(-6 ; 4)$
        mistake: |
          Tu as échangé les coordonnées. Cela conserve la norme, mais pas la direction.
    explanation: |
      Avec $(-6 ; 9)$, le déterminant vaut $4 \times 9 - (-6) \times (-6) = 0$. Ce vecteur est $-1,5\vec{u}$.
    check:
      test: 4 X_2 - (-6) X_1 = 0
  - id: retrouver-origine
    section: trouver-point
    prompt: |
      Dans un repère, $\vec{MN}$ a pour coordonnées $(3 ; -7)$ et $N$ a pour coordonnées $(1 ; -2)$. Quelles sont celles de $M$ ?
    right: $(-2 ; 5)$
    wrong:
      - choice: $(4 ; -9)$
        mistake: |
          Tu as avancé depuis $N$ dans le sens du vecteur. Or $N$ est l'arrivée : il faut reculer.
      - choice: $(2 ; -5)$
        mistake: |
          Tu as trouvé $-x$ et $-y$ : il reste à changer les signes.
      - choice: $(-2 ; -9)$
        mistake: |
          Tu as reculé pour l'abscisse, mais pas pour l'ordonnée.
    explanation: |
      Avec $M(x ; y)$, on a $1 - x = 3$ et $-2 - y = -7$. Donc $x = -2$ et $y = 5$.
    check:
      test: 1 - X_1 = 3 \land -2 - X_2 = -7
  - id: point-aligne
    section: alignement
    prompt: |
      Dans un repère, on donne $A(1 ; 2)$ et $B(3 ; 5)$. Lequel de ces points est aligné avec $A$ et $B$ ?
    right: $(7 ; 11)$
    wrong:
      - choice: $(4 ; 6)$
        mistake: |
          Ce sont les coordonnées de $2\vec{AB}$. Il faut encore reporter ce vecteur à partir de $A$.
      - choice: $(6 ; 7)$
        mistake: |
          Depuis $B$, tu as avancé de 3 et monté de 2, alors que $\vec{AB}$ avance de 2 et monte de 3.
      - choice: $(3 ; -1)$
        mistake: |
          Tu as additionné les produits en croix. C'est leur différence qui doit être nulle.
    explanation: |
      On a $\vec{AB}(2 ; 3)$. Avec $C(7 ; 11)$, on obtient $\vec{AC}(6 ; 9)$ et $2 \times 9 - 3 \times 6 = 0$. Les vecteurs sont colinéaires, donc les points sont alignés.
    check:
      test: (3 - 1)(X_2 - 2) - (5 - 2)(X_1 - 1) = 0
