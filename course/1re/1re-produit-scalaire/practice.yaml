calculator: false
questions:
  - id: coordonnees
    section: coordonnees
    prompt: |
      Dans un repère orthonormé, on donne $\vec{u}\coord{2}{-3}$ et $\vec{v}\coord{4}{1}$. Que vaut $\vec{u} \cdot \vec{v}$ ?
    right: $5$
    wrong:
      - choice: $(8 ; -3)$
        mistake: |
          Tu as gardé deux coordonnées. Un produit scalaire est un nombre : il faut additionner ces deux produits.
      - choice: $14$
        mistake: |
          Tu as croisé les coordonnées : c'est le déterminant.
      - choice: $11$
        mistake: |
          Le signe de $-3$ s'est perdu dans le second produit.
    explanation: |
      On multiplie ligne par ligne, puis on additionne : $2 \times 4 + (-3) \times 1 = 5$.
    check: (2 ; -3) \cdot (4 ; 1)
  - id: soixante
    section: cosinus
    prompt: |
      On donne $AB = 6$, $AC = 3$ et $\widehat{BAC} = 60°$. Que vaut $\vec{AB} \cdot \vec{AC}$ ?
    right: $9$
    wrong:
      - choice: $18$
        mistake: |
          Il manque le cosinus. Le produit des longueurs ne suffit que pour des vecteurs colinéaires de même sens.
      - choice: $9\sqrt{3}$
        mistake: |
          Tu as pris le sinus de $60°$ à la place de son cosinus.
      - choice: $4,5$
        mistake: |
          Tu as additionné les longueurs. Elles se multiplient.
    explanation: |
      $\vec{AB} \cdot \vec{AC} = 6 \times 3 \times \frac{1}{2} = 9$.
    check: 6 \times 3 \times \cos(60°)
  - id: quadrillage
    section: projection
    prompt: |
      L'unité est le côté d'un carreau. Que vaut $\vec{AB} \cdot \vec{AC}$ ?
    figure: quadrillage
    right: $-8$
    wrong:
      - choice: $8$
        mistake: |
          Tu as oublié le signe. L'angle est obtus, donc le produit scalaire est négatif.
      - choice: $12$
        mistake: |
          Tu as utilisé la hauteur de $C$, au lieu de sa projection sur $(AB)$.
      - choice: $-4\sqrt{13}$
        mistake: |
          Tu as gardé la longueur $AC$ : il faut d'abord projeter $C$.
    explanation: |
      Le projeté de $C$ sur $(AB)$ est à 2 carreaux de $A$, du côté opposé à $B$. Le produit vaut $-4 \times 2 = -8$.
    check: (4 ; 0) \cdot (-2 ; 3)
  - id: orthogonal
    section: orthogonalite
    prompt: |
      Dans un repère orthonormé, quel vecteur est orthogonal à $\vec{u}(3 ; -5)$ ?
    right: $(10 ; 6)$
    wrong:
      - choice: $(-6 ; 10)$
        mistake: |
          Tu as annulé le déterminant au lieu du produit scalaire. Ce vecteur est colinéaire à $\vec{u}$.
      - choice: $(-5 ; 3)$
        mistake: |
          Tu as échangé les coordonnées sans changer un signe. Le produit scalaire vaut alors $-30$.
      - choice: $(3 ; 5)$
        mistake: |
          Tu as changé un signe sans échanger les coordonnées. Le produit scalaire vaut alors $-16$.
    explanation: |
      $3 \times 10 + (-5) \times 6 = 0$ : ce vecteur est orthogonal à $\vec{u}$.
    check:
      test: 3X_1 - 5X_2 = 0
  - id: bilineaire
    section: bilinearite
    prompt: |
      On sait que $\lVert \vec{u} \rVert = 3$ et $\vec{u} \cdot \vec{v} = 4$. Que vaut $\vec{u} \cdot (2\vec{u} - \vec{v})$ ?
    right: $14$
    wrong:
      - choice: $2$
        mistake: |
          Tu as compté $3$ pour $\vec{u} \cdot \vec{u}$. C'est le carré de la norme, $9$.
      - choice: $32$
        mistake: |
          Tu as élevé le facteur 2 au carré. Il n'apparaît qu'une fois.
      - choice: $10$
        mistake: |
          Tu as doublé les deux termes. Le facteur 2 ne multiplie pas $\vec{v}$.
    explanation: |
      On développe : $2\lVert \vec{u} \rVert^2 - \vec{u} \cdot \vec{v} = 18 - 4 = 14$.
    check: 2 \times 3^2 - 4
  - id: isocele
    section: projection
    prompt: |
      Dans le triangle $ABC$, $AB = 6$ et $AC = BC = 5$. Que vaut $\vec{AB} \cdot \vec{AC}$ ?
    figure: isocele
    right: $18$
    wrong:
      - choice: $30$
        mistake: |
          Tu as multiplié $AB$ par $AC$, sans projeter.
      - choice: $36$
        mistake: |
          Tu as projeté $C$ en $B$. Il se projette au milieu de $[AB]$.
      - choice: $24$
        mistake: |
          Tu as multiplié $AB$ par la hauteur du triangle.
    explanation: |
      Le triangle est isocèle en $C$, donc $C$ se projette au milieu de $[AB]$. Le produit vaut $6 \times 3 = 18$.
    check: \frac{6^2 + 5^2 - 5^2}{2}
  - id: troisieme-cote
    section: al-kashi
    prompt: |
      Dans un triangle $RST$, $RS = 4$, $RT = 3$ et $\widehat{SRT} = 60°$. Que vaut $ST$ ?
    right: $\sqrt{13}$
    wrong:
      - choice: $5$
        mistake: |
          Tu as appliqué le théorème de Pythagore. Or le triangle n'est pas rectangle en $R$.
      - choice: $\sqrt{37}$
        mistake: |
          Tu as ajouté le terme qui contient le cosinus. Il se soustrait.
      - choice: $\sqrt{19}$
        mistake: |
          Il manque le facteur 2 devant le produit des longueurs.
    explanation: |
      D'après la formule d'Al-Kashi, $ST^2 = 16 + 9 - 2 \times 4 \times 3 \times \frac{1}{2} = 13$.
    check: \sqrt{4^2 + 3^2 - 2 \times 4 \times 3 \times \cos(60°)}
  - id: ensemble-nul
    section: cercle
    prompt: |
      $E$ et $F$ sont deux points distincts. Quel est l'ensemble des points $M$ tels que $\vec{ME} \cdot \vec{MF} = 0$ ?
    right: Le cercle de diamètre $[EF]$
    wrong:
      - choice: La droite $(EF)$
        mistake: |
          Tu as confondu orthogonaux et colinéaires. Sur cette droite, c'est le déterminant des deux vecteurs qui est nul.
      - choice: La médiatrice de $[EF]$
        mistake: |
          Tu as traduit $ME = MF$. Un produit scalaire nul indique un angle droit en $M$.
      - choice: Les points $E$ et $F$ seulement
        mistake: |
          Tu as appliqué la règle du produit nul. Un produit scalaire peut être nul sans qu'aucun vecteur le soit.
    explanation: |
      Avec $I$ milieu de $[EF]$, le produit vaut $MI^2 - IE^2$. Il est nul lorsque $MI = IE$ : c'est le cercle de diamètre $[EF]$.
  - id: angle
    section: angle
    prompt: |
      On donne $AB = 2$, $AC = 7$ et $\vec{AB} \cdot \vec{AC} = -7$. Combien mesure $\widehat{BAC}$ ?
    right: $120°$
    wrong:
      - choice: $60°$
        mistake: |
          Tu as perdu le signe du cosinus. Le produit scalaire est strictement négatif : l'angle ne peut pas être aigu.
      - choice: $150°$
        mistake: |
          Tu as confondu deux valeurs remarquables : le cosinus de cet angle est $-\frac{\sqrt{3}}{2}$, et non $-\frac{1}{2}$.
      - choice: $180°$
        mistake: |
          Tu as divisé par $AC$ seulement. Il faut diviser par $AB \times AC$.
    explanation: |
      $\cos\widehat{BAC} = \frac{-7}{2 \times 7} = -\frac{1}{2}$, donc l'angle mesure $120°$.
    check:
      test: 2 \times 7 \times \cos(X°) + 7 = 0
  - id: trois-longueurs
    section: choisir
    prompt: |
      Un triangle $ABC$ vérifie $AB = 3$, $AC = 5$ et $BC = 6$. Que vaut $\vec{AB} \cdot \vec{AC}$ ?
    right: $-1$
    wrong:
      - choice: $-2$
        mistake: |
          Tu as trouvé le double du produit scalaire : divise par 2.
      - choice: $1$
        mistake: |
          La soustraction est à l'envers : c'est $BC^2$ que l'on retranche.
      - choice: $10$
        mistake: |
          Tu as retranché $AC^2$. Le côté opposé au sommet $A$ est $[BC]$.
    explanation: |
      Avec les trois longueurs : $\frac{9 + 25 - 36}{2} = -1$. L'angle en $A$ est légèrement obtus.
    check:
      solve: 6^2 = 3^2 + 5^2 - 2p
