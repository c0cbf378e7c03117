calculator: false
questions:
  - id: droite-verticale
    section: reduite
    prompt: |
      Quelle est une équation de la droite $d$ ?
    figure: p-verticale
    right: $x = 3$
    wrong:
      - choice: $y = 3$
        mistake: |
          Tu as échangé les axes. Cette équation décrit les points d'ordonnée 3 : une droite horizontale.
      - choice: $y = 3x$
        mistake: |
          Tu as pris 3 pour une pente. Une droite verticale n'en a pas.
      - choice: $x + 3 = 0$
        mistake: |
          Tu as fait passer 3 à gauche sans changer son signe. Cette équation équivaut à $x = -3$.
    explanation: |
      La droite passe par $(3 ; 0)$ et $(3 ; 2)$. Tous ses points ont pour abscisse 3, quelle que soit leur ordonnée : son équation est $x = 3$.
    check:
      equation: (x - 3)(2 - 0) - (y - 0)(3 - 3) = 0
  - id: point-sur-droite
    section: cartesienne
    prompt: |
      Lequel de ces points appartient à la droite d'équation $3x - y + 2 = 0$ ?
    right: $(1 ; 5)$
    wrong:
      - choice: $(5 ; 1)$
        mistake: |
          Tu as échangé abscisse et ordonnée : la première coordonnée remplace $x$.
      - choice: $(3 ; -1)$
        mistake: |
          Ce sont les coefficients de l'équation, pas les coordonnées d'un de ses points.
      - choice: $(0 ; -2)$
        mistake: |
          Tu as oublié le signe moins devant $y$. Pour $y = -2$, le terme $-y$ vaut 2 : on obtient 4, et non 0.
    explanation: |
      On remplace $x$ par 1 et $y$ par 5 : $3 \times 1 - 5 + 2 = 0$. L'équation est vérifiée.
    check:
      test: 3X_1 - X_2 + 2 = 0
  - id: pente-deux-points
    section: pente
    prompt: |
      Quelle est la pente de la droite passant par $A(-1 ; 2)$ et $B(3 ; 14)$ ?
    right: $3$
    wrong:
      - choice: $\frac{1}{3}$
        mistake: |
          Tu as divisé l'écart des abscisses par celui des ordonnées. C'est l'inverse.
      - choice: $6$
        mistake: |
          Tu as perdu le signe de $-1$. L'écart des abscisses est $3 - (-1) = 4$, et non 2.
      - choice: $-3$
        mistake: |
          Tu as inversé l'ordre d'une seule soustraction. Garde le même pour les deux.
    explanation: |
      On divise l'écart des ordonnées par celui des abscisses : $\frac{14 - 2}{3 - (-1)} = \frac{12}{4} = 3$.
    check: \frac{14 - 2}{3 - (-1)}
  - id: lire-directeur
    section: cartesienne
    prompt: |
      Quel vecteur dirige la droite d'équation $4x + 7y - 5 = 0$ ?
    right: $(-7 ; 4)$
    wrong:
      - choice: $(4 ; 7)$
        mistake: |
          Tu as recopié $(a ; b)$, alors qu'il faut $(-b ; a)$.
      - choice: $(7 ; 4)$
        mistake: |
          Les nombres sont bien échangés, mais il faut aussi changer un signe.
      - choice: $(-4 ; 7)$
        mistake: |
          Tu as changé un signe sans échanger les deux nombres.
    explanation: |
      Ici $a = 4$ et $b = 7$. Un vecteur directeur est $(-b ; a)$, soit $(-7 ; 4)$.
    check:
      test: 4X_1 + 7X_2 = 0
  - id: lire-reduite
    section: reduite
    prompt: |
      Quelle est l'équation réduite de la droite $d$, qui passe par les deux points marqués ?
    figure: p-reduite
    right: $y = \frac{2}{3}x - 1$
    wrong:
      - choice: $y = \frac{3}{2}x - 1$
        mistake: |
          Tu as divisé le déplacement horizontal par le déplacement vertical.
      - choice: $y = -x + \frac{2}{3}$
        mistake: |
          Tu as échangé la pente et l'ordonnée à l'origine.
      - choice: $y = \frac{2}{3}x + 1,5$
        mistake: |
          Tu as relevé le point où $d$ coupe l'axe des abscisses. L'ordonnée à l'origine se lit sur l'axe vertical, pas sur l'axe horizontal.
    explanation: |
      La droite coupe l'axe des ordonnées en $(0 ; -1)$, donc $p = -1$. Pour rejoindre $(3 ; 1)$, on avance de 3 et on monte de 2, donc $m = \frac{2}{3}$.
    check:
      equation: (x - 0)(1 + 1) - (y + 1)(3 - 0) = 0
  - id: point-et-pente
    section: pente
    prompt: |
      Quelle est l'équation réduite de la droite de pente $-4$ qui passe par $A(2 ; 3)$ ?
    right: $y = -4x + 11$
    wrong:
      - choice: $y = -4x + 3$
        mistake: |
          Tu as pris l'ordonnée de $A$ pour l'ordonnée à l'origine. Or $A$ n'a pas pour abscisse 0.
      - choice: $y = -4x - 5$
        mistake: |
          Tu as calculé $3 - 8$. Pour résoudre $3 = -8 + p$, il faut ajouter 8 aux deux membres.
      - choice: $y = -4x + 14$
        mistake: |
          Tu as remplacé $x$ par 3 et $y$ par 2.
    explanation: |
      L'équation est de la forme $y = -4x + p$. Avec $A$, on obtient $3 = -4 \times 2 + p$, donc $p = 11$.
    check:
      equation: y - 3 = -4(x - 2)
  - id: reconnaitre-trace
    section: tracer
    prompt: |
      Quelle droite de la figure a pour équation $x + 2y - 4 = 0$ ?
    figure: p-quatre
    right: La droite $d_3$
    wrong:
      - choice: La droite $d_1$
        mistake: |
          Tu as échangé $x$ et $y$ : cette droite a pour équation $2x + y - 4 = 0$.
      - choice: La droite $d_2$
        mistake: |
          Tu as pris $(1 ; 2)$ pour vecteur directeur, au lieu de $(-2 ; 1)$.
      - choice: La droite $d_4$
        mistake: |
          Tu as changé la constante de membre sans changer son signe. Pour $x = 0$, on obtient $2y = 4$ : l'ordonnée à l'origine est 2, et non $-2$.
    explanation: |
      Pour $x = 0$, on trouve $y = 2$. Pour $y = 0$, on trouve $x = 4$. La droite qui passe par $(0 ; 2)$ et $(4 ; 0)$ est $d_3$.
    unchecked: read on the figure
  - id: point-et-vecteur
    section: ecrire-cartesienne
    prompt: |
      Quelle est une équation de la droite passant par $A(2 ; 1)$ et de vecteur directeur $\vec{u}(3 ; 5)$ ?
    right: $5x - 3y - 7 = 0$
    wrong:
      - choice: $3x + 5y - 11 = 0$
        mistake: |
          Tu as pris les coordonnées de $\vec{u}$ pour $a$ et $b$.
      - choice: $5x + 3y - 13 = 0$
        mistake: |
          Tu as additionné les produits en croix. Dans le déterminant, ils se soustraient.
      - choice: $5x - 3y + 7 = 0$
        mistake: |
          La direction est correcte, mais la constante a le mauvais signe : $A$ ne vérifie pas cette équation.
    explanation: |
      Le point $M(x ; y)$ est sur la droite si et seulement si $5(x - 2) - 3(y - 1) = 0$, c'est-à-dire $5x - 3y - 7 = 0$.
    check:
      equation: 5(x - 2) - 3(y - 1) = 0
  - id: pente-parallele
    section: paralleles
    prompt: |
      Pour quelle valeur de $m$ la droite d'équation $y = mx + 1$ est-elle parallèle à celle d'équation $6x + 3y - 5 = 0$ ?
    right: $-2$
    wrong:
      - choice: $6$
        mistake: |
          Tu as pris 6 pour la pente. Isole d'abord $y$.
      - choice: $2$
        mistake: |
          Tu as perdu un signe en isolant $y$. En retirant $6x$ aux deux membres, on obtient $-6x$ à droite.
      - choice: $-\frac{1}{2}$
        mistake: |
          Avec le vecteur directeur $(-3 ; 6)$, tu as divisé l'abscisse par l'ordonnée.
    explanation: |
      La seconde équation s'écrit $3y = -6x + 5$, soit $y = -2x + \frac{5}{3}$. Les droites sont parallèles lorsque leurs pentes sont égales : $m = -2$.
    check:
      solve: 6 \times 1 + 3m = 0
  - id: intersection-reduites
    section: intersection
    prompt: |
      En quel point les droites d'équations $y = 3x - 5$ et $y = -x + 7$ se coupent-elles ?
    right: $(3 ; 4)$
    wrong:
      - choice: $(4 ; 3)$
        mistake: |
          Tu as échangé les coordonnées : l'abscisse s'écrit en premier.
      - choice: $(6 ; 13)$
        mistake: |
          Tu as obtenu $2x = 12$. Pour éliminer $-x$, il faut ajouter $x$ aux deux membres.
      - choice: $(0,5 ; -3,5)$
        mistake: |
          Tu as obtenu $4x = 2$. Pour éliminer $-5$, il faut ajouter 5 aux deux membres.
    explanation: |
      On résout $3x - 5 = -x + 7$, soit $4x = 12$ et $x = 3$. Puis $y = 3 \times 3 - 5 = 4$.
    check:
      test: X_2 = 3X_1 - 5 \land X_2 = -X_1 + 7
