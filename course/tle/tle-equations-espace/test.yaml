calculator: false
questions:
  - id: autre-representation
    section: ecrire-droite
    points: 1.5
    prompt: |
      On donne $A(1 ; 2 ; -1)$ et $B(3 ; -2 ; 5)$. Quels points décrivent la droite $(AB)$ lorsque $t$ décrit $\R$ ?
    right: $(2 - t ; 2t ; 2 - 3t)$
    wrong:
      - choice: $(2 + t ; -4 + 2t ; 6 - t)$
        mistake: |
          Le point $A$ et le vecteur $\vec{AB}$ sont échangés.
      - choice: $(1 + 3t ; 2 - 2t ; -1 + 5t)$
        mistake: |
          Tu as pris les coordonnées de $B$ pour celles d'un vecteur directeur. Calcule $\vec{AB}$.
      - choice: $(t ; -2t ; 3t)$
        mistake: |
          Tu n'as vérifié que la direction : cette droite ne passe pas par $A$.
    explanation: |
      Dans $(2 - t ; 2t ; 2 - 3t)$, $t = 1$ donne $A$ et $t = -1$ donne $B$. Deux points distincts suffisent à identifier la droite.
    check:
      test: '2X_1(0) + X_2(0) = 4 \land 3X_1(0) - X_3(0) = 4 \land 2X_1(1) + X_2(1) = 4 \land 3X_1(1) - X_3(1) = 4'
  - id: mediateur
    section: ecrire-plan
    points: 2
    prompt: |
      Dans un repère orthonormé, on donne $A(1 ; 0 ; 3)$ et $B(3 ; 4 ; -1)$. Quelle est une équation du plan orthogonal à $(AB)$ passant par le milieu de $[AB]$ ?
    right: $x + 2y - 2z - 4 = 0$
    wrong:
      - choice: $x + 2y - 2z + 5 = 0$
        mistake: |
          Tu as calculé la constante avec $A$, au lieu du milieu.
      - choice: $2x + 2y + z - 9 = 0$
        mistake: |
          Tu as pris les coordonnées du milieu pour vecteur normal.
      - choice: $x + 2y - 2z + 4 = 0$
        mistake: |
          Tu as gardé le signe en isolant $d$ : de $4 + d = 0$, on tire $d = -4$.
    explanation: |
      Le vecteur $\frac{1}{2}\vec{AB}$, de coordonnées $(1 ; 2 ; -2)$, est normal. Le milieu $(2 ; 2 ; 1)$ donne $2 + 4 - 2 + d = 0$, donc $d = -4$.
    check:
      equation: '2(x - 2) + 4(y - 2) - 4(z - 1) = 0'
  - id: plan-cube
    section: ecrire-plan
    points: 2
    prompt: |
      Le cube d'arête $1$ est muni du repère $(A ; \vec{AB}, \vec{AD}, \vec{AE})$. Quelle est une équation du plan parallèle à $(AFH)$ passant par $C$ ?
    figure: cube-afh
    right: $x + y - z - 2 = 0$
    wrong:
      - choice: $x + y - z = 0$
        mistake: |
          C'est le plan $(AFH)$ lui-même.
      - choice: $x + y + z - 2 = 0$
        mistake: |
          Tu as vérifié le point $C$, mais pas le parallélisme. Ce plan contient $C$, $F$ et $H$ : il coupe $(AFH)$.
      - choice: $x - z - 1 = 0$
        mistake: |
          Tu n'as testé qu'une direction : ce vecteur normal est orthogonal à $\vec{AF}$, mais pas à $\vec{AH}$.
    explanation: |
      Le vecteur $(1 ; 1 ; -1)$ est orthogonal à $\vec{AF}(1 ; 0 ; 1)$ et à $\vec{AH}(0 ; 1 ; 1)$. Avec $C(1 ; 1 ; 0)$, on obtient $d = -2$.
    check:
      equation: (x - 1) + (y - 1) - z = 0
  - id: parallele-m
    section: positions
    points: 1.5
    prompt: |
      Dans un repère orthonormé, pour quel réel $m$ la droite formée des points $(1 + 2t ; mt ; 3 + 4t)$ est-elle parallèle au plan d'équation $x - 2y + 2z = 0$ ?
    right: $5$
    wrong:
      - choice: $-4$
        mistake: |
          Tu as rendu le vecteur directeur colinéaire au vecteur normal. La droite est alors orthogonale au plan.
      - choice: $-5$
        mistake: |
          Tu as compté $2m$ pour le produit des ordonnées, qui vaut $-2m$.
      - choice: $1$
        mistake: |
          Tu as oublié le produit des cotes.
    explanation: |
      Le vecteur directeur $(2 ; m ; 4)$ doit être orthogonal à $(1 ; -2 ; 2)$ : $2 - 2m + 8 = 0$, donc $m = 5$.
    check:
      solve: '2 \times 1 - 2m + 4 \times 2 = 0'
  - id: ombre
    section: droite-plan
    points: 2
    prompt: |
      Le sommet d'un mât est en $S(1 ; 2 ; 9)$. Les rayons du soleil sont dirigés par $\vec{u}(1 ; 1 ; -2)$ et le terrain est le plan d'équation $x - 2z + 2 = 0$. Où est l'ombre de $S$ ?
    right: $(4 ; 5 ; 3)$
    wrong:
      - choice: $(5,5 ; 6,5 ; 0)$
        mistake: |
          Tu as pris un sol horizontal, d'équation $z = 0$.
      - choice: $(4 ; 2 ; 3)$
        mistake: |
          C'est le projeté orthogonal. Les rayons suivent $\vec{u}$, pas le vecteur normal.
      - choice: $(-4 ; -3 ; 19)$
        mistake: |
          En développant $-2(9 - 2t)$, tu as écrit $-4t$ au lieu de $4t$.
    explanation: |
      On reporte $(1 + t ; 2 + t ; 9 - 2t)$ dans l'équation : $5t - 15 = 0$. Donc $t = 3$ et l'ombre est en $(4 ; 5 ; 3)$.
    check:
      test: X_1 - 2X_3 + 2 = 0 \land X_2 = X_1 + 1 \land X_3 = 9 - 2 \times (X_1 - 1)
  - id: galeries
    section: deux-droites
    points: 2.5
    prompt: |
      Deux galeries suivent les droites formées des points $(1 + t ; 2t ; 3 - t)$ et $(2 + t ; 5 - t ; m + 2t)$, où $t \in \R$. Pour quel réel $m$ sont-elles sécantes ?
    right: $-1$
    wrong:
      - choice: Aucune valeur
        mistake: |
          Tu as gardé le même paramètre pour les deux droites. Il en faut un pour chacune.
      - choice: $-2$
        mistake: |
          Tu as échangé les valeurs des deux paramètres dans la dernière équation.
      - choice: $3$
        mistake: |
          Dans $1 = m + 2$, tu as ajouté 2 au lieu de le soustraire.
    explanation: |
      Les équations $1 + t = 2 + s$ et $2t = 5 - s$ donnent $t = 2$ et $s = 1$. Les cotes sont égales si $3 - 2 = m + 2$, soit $m = -1$.
    check:
      python: |
        print(next(3 - t - 2*s for t in range(-9, 9) for s in range(-9, 9) if (1 + t, 2*t) == (2 + s, 5 - s)))
  - id: deux-plans
    section: systemes
    points: 2
    prompt: |
      Les plans d'équations $x + y + z = 4$ et $2x + y - z = 1$ se coupent suivant une droite. Quelles coordonnées sont celles d'un de ses vecteurs directeurs ?
    right: $(2 ; -3 ; 1)$
    wrong:
      - choice: $(-3 ; 7 ; 0)$
        mistake: |
          C'est un point de la droite, pas un vecteur directeur.
      - choice: $(1 ; -1 ; 0)$
        mistake: |
          Tu n'as testé qu'une équation. Cette direction est parallèle au premier plan seulement.
      - choice: $(3 ; 2 ; 0)$
        mistake: |
          Tu as additionné les deux triplets de coefficients, au lieu de résoudre le système.
    explanation: |
      On pose $z = t$. Par différence, $x = -3 + 2t$, puis $y = 7 - 3t$. Les coefficients de $t$ sont $2$, $-3$ et $1$.
    check:
      test: X_1 + X_2 + X_3 = 0 \land 2X_1 + X_2 - X_3 = 0
  - id: pas-une-base
    section: systemes
    points: 2
    prompt: |
      Pour quel réel $m$ les vecteurs $\vec{u}(1 ; 2 ; 1)$, $\vec{v}(2 ; 1 ; -1)$ et $\vec{w}(4 ; 5 ; m)$ ne forment-ils **pas** une base ?
    right: $1$
    wrong:
      - choice: $-1$
        mistake: |
          Tu as échangé les coefficients de $\vec{u}$ et de $\vec{v}$.
      - choice: $3$
        mistake: |
          Tu as perdu le signe de la cote de $\vec{v}$, qui vaut $-1$.
      - choice: $0$
        mistake: |
          Tu as ajouté les cotes sans leurs coefficients.
    explanation: |
      Comme $\vec{u}$ et $\vec{v}$ ne sont pas colinéaires, il faut $\vec{w} = a\vec{u} + b\vec{v}$. Les équations $a + 2b = 4$ et $2a + b = 5$ donnent $a = 2$ et $b = 1$. Alors $m = a - b = 1$.
    check:
      python: |
        print(next(a - b for a in range(-9, 9) for b in range(-9, 9) if (a + 2*b, 2*a + b) == (4, 5)))
  - id: miroir
    section: projete-plan
    points: 2.5
    prompt: |
      Dans un repère orthonormé, un miroir est dans le plan d'équation $x + 2y - z - 1 = 0$. Quel est le symétrique de $M(3 ; 5 ; 0)$ par rapport à ce plan ?
    right: $(-1 ; -3 ; 4)$
    wrong:
      - choice: $(1 ; 1 ; 2)$
        mistake: |
          C'est le projeté de $M$ : tu n'as fait que la moitié du chemin.
      - choice: $(7 ; 13 ; -4)$
        mistake: |
          Le paramètre est négatif : tu as avancé du mauvais côté.
      - choice: $(-3 ; -5 ; 0)$
        mistake: |
          C'est le symétrique par rapport à l'origine.
    explanation: |
      On reporte $(3 + t ; 5 + 2t ; -t)$ dans l'équation : $12 + 6t = 0$. Le projeté correspond à $t = -2$ et le symétrique à $t = -4$, soit $(-1 ; -3 ; 4)$.
    check:
      test: (X_1 + 3) + 2 \times (X_2 + 5) - X_3 = 2 \land X_2 - 5 = 2 \times (X_1 - 3) \land X_1 + X_3 = 3
  - id: radar
    section: projete-droite
    points: 2
    prompt: |
      Dans un repère orthonormé, un avion suit la droite formée des points $(1 + 2t ; t ; 2 + 2t)$. En quel point passe-t-il au plus près de la balise $B(8 ; 8 ; 0)$ ?
    right: $(5 ; 2 ; 6)$
    wrong:
      - choice: $(-3 ; -2 ; -2)$
        mistake: |
          Ton paramètre a le mauvais signe : $9t - 18 = 0$ donne $t = 2$.
      - choice: $(8 ; 3,5 ; 9)$
        mistake: |
          Tu as cherché le point de même abscisse que la balise. Le plus proche est son projeté orthogonal.
      - choice: $(4 ; 2 ; 4)$
        mistake: |
          Tu as oublié d'ajouter le point de départ.
    explanation: |
      Le vecteur $\vec{BK}(2t - 7 ; t - 8 ; 2t + 2)$ doit être orthogonal à $(2 ; 1 ; 2)$ : $9t - 18 = 0$. Donc $t = 2$ et $K(5 ; 2 ; 6)$.
    check:
      test: X_1 = 1 + 2X_2 \land X_3 = 2 + 2X_2 \land 2X_1 + X_2 + 2X_3 = 16 + 8
