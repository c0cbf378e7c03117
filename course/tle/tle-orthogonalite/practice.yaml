calculator: false
questions:
  - id: produit-simple
    section: coordonnees
    prompt: |
      Dans une base orthonormée, que vaut le produit scalaire de $\vec{u}\coord{3}{-2}{1}$ et $\vec{v}\coord{2}{5}{-4}$ ?
    right: $-8$
    wrong:
      - choice: $-4$
        mistake: |
          Tu as oublié le produit des cotes.
      - choice: $20$
        mistake: |
          Tu as perdu les signes : deux des trois produits sont négatifs.
      - choice: $5$
        mistake: |
          Tu as additionné les six coordonnées, sans les multiplier.
    explanation: |
      On additionne les produits ligne par ligne : $6 - 10 - 4 = -8$.
    check:
      value: (3 ; -2 ; 1) \cdot (2 ; 5 ; -4)
  - id: longueur
    section: coordonnees
    prompt: |
      Dans un repère orthonormé, quelle est la distance entre $A(1 ; -2 ; 3)$ et $B(2 ; 2 ; -5)$ ?
    right: $9$
    wrong:
      - choice: $81$
        mistake: |
          C'est $AB^2$ : il manque la racine carrée.
      - choice: $13$
        mistake: |
          Tu as ajouté les trois écarts, comme si l'on suivait les axes.
      - choice: $\sqrt{17}$
        mistake: |
          Tu as calculé comme dans le plan, sans l'écart entre les cotes.
    explanation: |
      Le vecteur $\vec{AB}$ a pour coordonnées $(1 ; 4 ; -8)$, donc $AB = \sqrt{1 + 16 + 64} = 9$.
    check:
      value: AB
      let:
        - A = (1 ; -2 ; 3)
        - B = (2 ; 2 ; -5)
  - id: parametre
    section: coordonnees
    prompt: |
      Dans une base orthonormée, pour quel réel $m$ les vecteurs $\vec{u}\coord{2}{m}{-1}$ et $\vec{v}\coord{5}{3}{4}$ sont-ils orthogonaux ?
    right: $-2$
    wrong:
      - choice: $2$
        mistake: |
          Tu as changé 6 de membre en gardant son signe : $3m + 6 = 0$ donne $3m = -6$.
      - choice: $-\frac{14}{3}$
        mistake: |
          Tu as compté $4$ pour le produit des cotes, qui vaut $-4$.
      - choice: $-\frac{5}{3}$
        mistake: |
          Tu as cherché un produit scalaire égal à $1$. Il doit être nul.
    explanation: |
      Le produit scalaire vaut $10 + 3m - 4$. Il est nul pour $m = -2$.
    check:
      solve: '2 \times 5 + 3m - 1 \times 4 = 0'
  - id: position
    section: droites
    prompt: |
      Dans le cube $ABCDEFGH$, que peut-on dire des droites $(BF)$ et $(EG)$ ?
    figure: cube
    right: Orthogonales, non sécantes
    wrong:
      - choice: Orthogonales et sécantes
        mistake: |
          Tu as supposé que deux droites orthogonales se coupent. Or $(BF)$ ne touche la face du haut qu'en $F$.
      - choice: Ni orthogonales ni sécantes
        mistake: |
          Tu as confondu orthogonales et perpendiculaires. Deux droites peuvent être orthogonales sans se rencontrer.
      - choice: Strictement parallèles
        mistake: |
          Tu as déduit le parallélisme de l'absence de point commun. Or l'une est verticale et l'autre horizontale.
    explanation: |
      La droite $(BF)$ est orthogonale au plan $(EFG)$, donc à $(EG)$. Elle coupe ce plan en $F$, qui n'est pas sur $(EG)$.
  - id: produit-cube
    section: produit
    prompt: |
      Le cube $ABCDEFGH$ a pour arête $2$. Que vaut $\vec{AC} \cdot \vec{AG}$ ?
    figure: cube
    right: $8$
    wrong:
      - choice: $4\sqrt{6}$
        mistake: |
          C'est $AC \times AG$ : le cosinus a été oublié.
      - choice: $4$
        mistake: |
          Tu as pris le carré de l'arête. Or $[AC]$ est une diagonale de face.
      - choice: $12$
        mistake: |
          C'est $AG^2$. Il faut projeter $G$ sur $(AC)$, ce qui donne $C$.
    explanation: |
      On a $\vec{AG} = \vec{AC} + \vec{CG}$ et $\vec{AC} \cdot \vec{CG} = 0$. Il reste $AC^2 = 4 + 4 = 8$.
    check:
      value: (2 ; 2 ; 0) \cdot (2 ; 2 ; 2)
  - id: choisir-normal
    section: prouver-normal
    prompt: |
      Dans un repère orthonormé, un plan est dirigé par $\vec{u}\coord{1}{0}{2}$ et $\vec{v}\coord{0}{1}{3}$. Quelles coordonnées sont celles d'un vecteur normal ?
    right: $(2 ; 3 ; -1)$
    wrong:
      - choice: $(2 ; 0 ; -1)$
        mistake: |
          Tu n'as vérifié l'orthogonalité qu'avec $\vec{u}$ : une direction ne suffit pas.
      - choice: $(0 ; 3 ; -1)$
        mistake: |
          Tu n'as testé que $\vec{v}$. Avec $\vec{u}$, le produit scalaire vaut $-2$.
      - choice: $(1 ; 1 ; 5)$
        mistake: |
          C'est $\vec{u} + \vec{v}$, un vecteur du plan.
    explanation: |
      Pour $(2 ; 3 ; -1)$, les deux produits sont nuls : $2 - 2 = 0$ et $3 - 3 = 0$.
    check:
      test: X_1 + 2X_3 = 0 \land X_2 + 3X_3 = 0
  - id: angle-vecteurs
    section: angle
    prompt: |
      Dans un repère orthonormé d'origine $O$, on donne $A(1 ; 0 ; 1)$ et $B(0 ; 1 ; -1)$. Combien mesure $\widehat{AOB}$ ?
    right: $120°$
    wrong:
      - choice: $60°$
        mistake: |
          Tu as perdu le signe du produit scalaire. Il est négatif : l'angle est obtus.
      - choice: $180°$
        mistake: |
          Tu as pris le produit scalaire pour le cosinus, sans diviser par les normes.
      - choice: $135°$
        mistake: |
          Tu n'as divisé que par une des deux normes.
    explanation: |
      Le produit scalaire vaut $-1$ et chaque norme $\sqrt{2}$. Le cosinus vaut $-\frac{1}{2}$, donc l'angle mesure $120°$.
    check:
      test: \cos(X°) = \frac{0 + 0 - 1}{\sqrt{2} \times \sqrt{2}}
  - id: norme-somme
    section: produit
    prompt: |
      On sait que $\lVert \vec{u} \rVert = 3$, $\lVert \vec{v} \rVert = 5$ et $\vec{u} \cdot \vec{v} = 1$. Que vaut $\lVert \vec{u} + \vec{v} \rVert$ ?
    right: $6$
    wrong:
      - choice: $8$
        mistake: |
          Tu as calculé $3 + 5$. Les normes ne s'ajoutent que pour des vecteurs colinéaires de même sens.
      - choice: $\sqrt{34}$
        mistake: |
          Tu as appliqué le théorème de Pythagore, qui demanderait un produit scalaire nul.
      - choice: $\sqrt{35}$
        mistake: |
          Tu n'as compté le produit scalaire qu'une fois. Il apparaît deux fois dans le développement.
    explanation: |
      Le carré de la norme vaut $9 + 2 \times 1 + 25 = 36$, donc la norme vaut $6$.
    check:
      value: \sqrt{3^2 + 2 \times 1 + 5^2}
  - id: bonne-hauteur
    section: volume
    prompt: |
      Dans un tétraèdre $SABC$, la base $ABC$ a pour aire 12 cm². Le point $H$ est le projeté orthogonal de $S$ sur $(ABC)$, avec $SA = 5$ cm et $AH = 3$ cm. Quel est le volume ?
    figure: hauteur
    right: $16$ cm³
    wrong:
      - choice: $20$ cm³
        mistake: |
          Tu as pris l'arête oblique $[SA]$ pour hauteur. Calcule d'abord $SH$.
      - choice: $48$ cm³
        mistake: |
          Il manque le facteur $\frac{1}{3}$.
      - choice: $12$ cm³
        mistake: |
          Tu as calculé avec $[AH]$, qui est dans la base. La hauteur est $[SH]$.
    explanation: |
      Le triangle $SHA$ est rectangle en $H$, donc $SH = \sqrt{25 - 9} = 4$ cm. Le volume vaut $\frac{12 \times 4}{3} = 16$ cm³.
    check:
      value: \frac{12 \times \sqrt{5^2 - 3^2}}{3}
  - id: distance-plan
    section: projete
    prompt: |
      Dans un repère orthonormé, un plan passe par $A(1 ; 1 ; 1)$ et a pour vecteur normal $\vec{n}\coord{2}{-1}{2}$. Quelle est la distance de $M(4 ; 1 ; 4)$ à ce plan ?
    right: $4$
    wrong:
      - choice: $12$
        mistake: |
          Tu as donné le produit scalaire sans le diviser par la norme de $\vec{n}$.
      - choice: $3\sqrt{2}$
        mistake: |
          C'est $AM$, mais $A$ n'est pas le projeté de $M$.
      - choice: $\frac{4}{3}$
        mistake: |
          Tu as divisé par le carré de la norme.
    explanation: |
      On a $\vec{AM} \cdot \vec{n} = 6 + 0 + 6 = 12$ et $\lVert \vec{n} \rVert = 3$. La distance vaut $\frac{12}{3} = 4$.
    check:
      value: \frac{|2 \times (4 - 1) - (1 - 1) + 2 \times (4 - 1)|}{\sqrt{4 + 1 + 4}}
