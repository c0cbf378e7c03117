calculator: true
questions:
  - id: pave
    section: coordonnees
    points: 1.5
    prompt: |
      Dans le pavé droit $ABCDEFGH$, $AB = 4$ et $AD = AE = 2$. Que vaut $\vec{AG} \cdot \vec{BH}$ ?
    figure: pave
    right: $-8$
    wrong:
      - choice: $1$
        mistake: |
          Tu as calculé dans le repère $(A ; \vec{AB}, \vec{AD}, \vec{AE})$. Il n'est pas orthonormé : la formule ne s'y applique pas.
      - choice: $24$
        mistake: |
          Pour aller de $B$ à $H$, tu as suivi $\vec{AB}$ au lieu de $-\vec{AB}$.
      - choice: $0$
        mistake: |
          Tu as raisonné comme dans un carré. Les diagonales se coupent, mais pas à angle droit.
    explanation: |
      Dans un repère orthonormé porté par les arêtes, les vecteurs ont pour coordonnées $(4 ; 2 ; 2)$ et $(-4 ; 2 ; 2)$. Le produit vaut $-16 + 4 + 4 = -8$.
    check:
      value: \vec{AG} \cdot \vec{BH}
      let:
        - A = (0 ; 0 ; 0)
        - B = (4 ; 0 ; 0)
        - G = (4 ; 2 ; 2)
        - H = (0 ; 2 ; 2)
  - id: haubans
    section: angle
    points: 2
    prompt: |
      Dans un repère orthonormé, deux haubans relient le sommet $S(1 ; 1 ; 6)$ d'un mât aux points $A(3 ; 4 ; 0)$ et $B(-2 ; 3 ; 0)$. Combien mesure $\widehat{ASB}$, au degré près ?
    right: $43°$
    wrong:
      - choice: $137°$
        mistake: |
          Un de tes vecteurs arrive en $S$ au lieu d'en partir.
      - choice: $90°$
        mistake: |
          C'est l'angle vu de dessus : tu as oublié les cotes.
      - choice: $47°$
        mistake: |
          Tu as utilisé le sinus à la place du cosinus.
    explanation: |
      Avec $\vec{SA}(2 ; 3 ; -6)$ et $\vec{SB}(-3 ; 2 ; -6)$, le produit vaut $36$ et chaque norme $7$. Le cosinus vaut $\frac{36}{49}$, d'où environ $43°$.
    check:
      value: \frac{180}{\pi} \arccos(\frac{-6 + 6 + 36}{\sqrt{4 + 9 + 36} \times \sqrt{9 + 4 + 36}})
      round: 0
  - id: polarisation
    section: produit
    points: 1.5
    prompt: |
      Dans un tétraèdre $ABCD$, $AB = 4$, $AC = 5$, $AD = 6$, $BC = 3$ et $BD = 4$. Que vaut $\vec{AB} \cdot \vec{CD}$ ?
    right: $2$
    wrong:
      - choice: $-2$
        mistake: |
          Tu as décomposé $\vec{DC}$ au lieu de $\vec{CD}$.
      - choice: $34$
        mistake: |
          Tu as ajouté les deux produits scalaires. Comme $\vec{CD} = \vec{AD} - \vec{AC}$, ils se soustraient.
      - choice: $4$
        mistake: |
          Il manque la division par $2$ dans la formule de polarisation.
    explanation: |
      Par polarisation, $\vec{AB} \cdot \vec{AD} = \frac{16 + 36 - 16}{2} = 18$ et $\vec{AB} \cdot \vec{AC} = \frac{16 + 25 - 9}{2} = 16$. Leur différence vaut $2$.
    check:
      value: \frac{4^2 + 6^2 - 4^2}{2} - \frac{4^2 + 5^2 - 3^2}{2}
  - id: normal-trois-points
    section: prouver-normal
    points: 2
    prompt: |
      Dans un repère orthonormé, on donne $A(2 ; 1 ; 0)$, $B(3 ; 3 ; 1)$ et $C(4 ; 0 ; -3)$. Quelles coordonnées sont celles d'un vecteur normal au plan $(ABC)$ ?
    right: $(1 ; -1 ; 1)$
    wrong:
      - choice: $(2 ; -1 ; 0)$
        mistake: |
          Tu as conclu après un seul produit scalaire. Ce vecteur est orthogonal à $\vec{AB}$, mais pas à $\vec{AC}$.
      - choice: $(1 ; 2 ; 0)$
        mistake: |
          Tu n'as testé que $\vec{AC}$ ; il faut l'orthogonalité à deux directions.
      - choice: $(1 ; -2 ; 3)$
        mistake: |
          Tu as testé les coordonnées du point $A$ à la place de celles de $\vec{AC}$.
    explanation: |
      Avec $\vec{AB}(1 ; 2 ; 1)$ et $\vec{AC}(2 ; -1 ; -3)$, non colinéaires, le vecteur $(1 ; -1 ; 1)$ donne $1 - 2 + 1 = 0$ et $2 + 1 - 3 = 0$.
    check:
      test: X_1 + 2X_2 + X_3 = 0 \land 2X_1 - X_2 - 3X_3 = 0
  - id: droite-orthogonale
    section: normal
    points: 2
    prompt: |
      Dans le cube $ABCDEFGH$, quelle droite est orthogonale au plan $(BDH)$ ?
    figure: cube
    right: $(EG)$
    wrong:
      - choice: $(AB)$
        mistake: |
          Tu n'as testé qu'une direction. Elle est orthogonale à $(DH)$, mais pas à $(BD)$.
      - choice: $(AG)$
        mistake: |
          Tu as oublié la direction verticale du plan. Elle est orthogonale à $(BD)$, mais pas à $(DH)$.
      - choice: $(AE)$
        mistake: |
          Tu as conclu de la seule orthogonalité à $(BD)$. Cette droite est parallèle à $(DH)$, donc au plan.
    explanation: |
      Dans le repère $(A ; \vec{AB}, \vec{AD}, \vec{AE})$, l'arête servant d'unité, $\vec{EG}(1 ; 1 ; 0)$ est orthogonal à $\vec{BD}(-1 ; 1 ; 0)$ et à $\vec{DH}(0 ; 0 ; 1)$, deux vecteurs non colinéaires du plan.
    unchecked: the choices are lines of the figure
  - id: rectangle-mobile
    section: coordonnees
    points: 2
    prompt: |
      Dans un repère orthonormé, on donne $A(1 ; 2 ; 1)$, $B(2 ; -2 ; 5)$ et $M(0 ; 0 ; t)$. Pour quelles valeurs de $t$ le triangle $AMB$ est-il rectangle en $M$ ?
    right: $3 - \sqrt{6}$ et $3 + \sqrt{6}$
    wrong:
      - choice: $1$ et $5$
        mistake: |
          Tu n'as annulé que le produit des cotes.
      - choice: $-3 - \sqrt{6}$ et $-3 + \sqrt{6}$
        mistake: |
          Dans la formule des racines, tu as écrit $b$ au lieu de $-b$, qui vaut ici $6$.
      - choice: $-\frac{3}{4}$
        mistake: |
          Tu as placé l'angle droit en $A$. Il faut annuler $\vec{MA} \cdot \vec{MB}$.
    explanation: |
      $\vec{MA} \cdot \vec{MB} = 2 - 4 + (1 - t)(5 - t)$, soit $t^2 - 6t + 3$. Le discriminant vaut $24$ et les racines sont $3 - \sqrt{6}$ et $3 + \sqrt{6}$.
    check:
      solve: '1 \times 2 + 2 \times (-2) + (1 - t)(5 - t) = 0'
  - id: distance-rail
    section: distance-droite
    points: 2.5
    prompt: |
      Dans un repère orthonormé, un rail suit la droite $(AB)$, avec $A(1 ; 0 ; 0)$ et $B(3 ; 1 ; 2)$. Quelle est la distance du capteur $M(5 ; 4 ; 3)$ à cette droite ?
    right: $\sqrt{5}$
    wrong:
      - choice: $\sqrt{41}$
        mistake: |
          C'est $AM$, l'hypoténuse. Le point $A$ n'est pas le projeté de $M$.
      - choice: $6$
        mistake: |
          C'est la distance de $A$ au projeté, mesurée le long du rail.
      - choice: $\sqrt{14}$
        mistake: |
          C'est $BM$, mais $(BM)$ n'est pas orthogonale au rail.
    explanation: |
      Soit $K$ le projeté de $M$. On a $\vec{AM} \cdot \vec{AB} = 8 + 4 + 6 = 18$ et $AB = 3$, donc $AK = 6$. Par le théorème de Pythagore, $MK^2 = 41 - 36 = 5$.
    check:
      value: \sqrt{4^2 + 4^2 + 3^2 - \frac{(4 \times 2 + 4 \times 1 + 3 \times 2)^2}{4 + 1 + 4}}
  - id: aire-cube
    section: distance-droite
    points: 2
    prompt: |
      Le cube $ABCDEFGH$ a pour arête $2$. Les points $I$ et $J$ sont les milieux de $[EF]$ et de $[BC]$. Quelle est l'aire du triangle $IBJ$ ?
    figure: milieux
    right: $\frac{\sqrt{5}}{2}$
    wrong:
      - choice: $\sqrt{5}$
        mistake: |
          Tu as multiplié les côtés de l'angle droit sans diviser par $2$.
      - choice: $1$
        mistake: |
          Tu as pris $BF$ pour hauteur, alors que la hauteur issue de $I$ est $IB$.
      - choice: $\frac{\sqrt{6}}{2}$
        mistake: |
          Tu as pris l'hypoténuse $[IJ]$ pour une hauteur. L'angle droit est en $B$.
    explanation: |
      La droite $(BC)$ est orthogonale au plan $(ABF)$, donc à $(BI)$. Le triangle est rectangle en $B$, avec $BJ = 1$ et $BI = \sqrt{5}$. Son aire vaut $\frac{\sqrt{5}}{2}$.
    check:
      value: \frac{BI \times BJ}{2}
      let:
        - B = (2 ; 0 ; 0)
        - I = (1 ; 0 ; 2)
        - J = (2 ; 1 ; 0)
  - id: volume-tetraedre
    section: volume
    points: 2
    prompt: |
      Dans un repère orthonormé, le triangle $ABC$ a pour aire $6$, avec $A(1 ; 0 ; 2)$. Le vecteur $\vec{n}\coord{0}{3}{4}$ est normal à $(ABC)$. Quel est le volume du tétraèdre $SABC$, avec $S(13 ; 3 ; 6)$ ?
    right: $10$
    wrong:
      - choice: $26$
        mistake: |
          Tu as pris l'arête $SA = 13$ pour hauteur ; $\vec{AS}$ n'est pas colinéaire à $\vec{n}$.
      - choice: $50$
        mistake: |
          Tu as pris $\vec{AS} \cdot \vec{n}$ pour hauteur, sans diviser par la norme de $\vec{n}$.
      - choice: $30$
        mistake: |
          C'est le volume d'un prisme : il manque le tiers.
    explanation: |
      On a $\vec{AS} \cdot \vec{n} = 0 + 9 + 16 = 25$ et $\lVert \vec{n} \rVert = 5$, donc la hauteur vaut $5$. Le volume est $\frac{6 \times 5}{3} = 10$.
    check:
      value: \frac{6}{3} \times \frac{3 \times 3 + 4 \times (6 - 2)}{\sqrt{9 + 16}}
  - id: deux-bases
    section: volume
    points: 2.5
    prompt: |
      Dans un repère orthonormé d'origine $O$, on donne $A(2 ; 0 ; 0)$, $B(0 ; 3 ; 0)$ et $C(0 ; 0 ; 1)$. L'aire de $ABC$ vaut $3,5$. Quelle est la distance de $O$ au plan $(ABC)$ ?
    right: $\frac{6}{7}$
    wrong:
      - choice: $\frac{2}{7}$
        mistake: |
          Tu as divisé le volume par l'aire, sans multiplier par $3$.
      - choice: $\frac{12}{7}$
        mistake: |
          Tu as oublié de diviser par 2 dans l'aire de $OAB$ : elle vaut $3$, et non $6$.
      - choice: $1$
        mistake: |
          Tu as donné $OC$, la hauteur relative à $OAB$. On cherche celle qui est relative à $ABC$.
    explanation: |
      Avec la base $OAB$, le volume de $OABC$ vaut $\frac{1}{3} \times 3 \times 1 = 1$. Avec la base $ABC$, $\frac{1}{3} \times 3,5 \times h = 1$, d'où $h = \frac{6}{7}$.
    check:
      value: \frac{1}{\sqrt{\frac{1}{4} + \frac{1}{9} + 1}}
