calculator: false
questions:
  - id: coordonnees-vecteur
    section: bases
    prompt: |
      Dans un repère, on donne $A(3 ; -1 ; 2)$ et $B(1 ; 5 ; -4)$. Quelles sont les coordonnées de $\vec{AB}$ ?
    right: $(-2 ; 6 ; -6)$
    wrong:
      - choice: $(2 ; -6 ; 6)$
        mistake: |
          Tu as calculé $\vec{BA}$. C'est l'extrémité moins l'origine.
      - choice: $(2 ; 2 ; -1)$
        mistake: |
          Ce sont les coordonnées du milieu de $[AB]$.
      - choice: $(-2 ; 4 ; -6)$
        mistake: |
          Pour l'ordonnée, tu as calculé $5 - 1$ au lieu de $5 - (-1)$.
    explanation: |
      On retire les coordonnées de $A$ à celles de $B$ : $1 - 3 = -2$, $5 - (-1) = 6$ et $-4 - 2 = -6$.
    check:
      value: \vec{AB}
      let:
        - A = (3 ; -1 ; 2)
        - B = (1 ; 5 ; -4)
  - id: somme-aretes
    section: combinaisons
    prompt: |
      Dans le cube $ABCDEFGH$, à quel vecteur est égale la somme $\vec{DC} + \vec{FG} + \vec{HD}$ ?
    figure: cube
    right: $\vec{EC}$
    wrong:
      - choice: $\vec{AG}$
        mistake: |
          Le vecteur $\vec{HD}$ descend : tu l'as remplacé par $\vec{DH}$.
      - choice: $\vec{AC}$
        mistake: |
          Il manque le troisième déplacement, $\vec{HD}$.
      - choice: $\vec{0}$
        mistake: |
          Tu as gardé la première et la dernière lettre, $D$ et $D$. La relation de Chasles exige des vecteurs mis bout à bout.
    explanation: |
      On remplace $\vec{DC}$ par $\vec{EF}$ et $\vec{HD}$ par $\vec{GC}$. Alors $\vec{EF} + \vec{FG} + \vec{GC} = \vec{EC}$.
    check:
      value: \vec{DC} + \vec{FG} + \vec{HD}
      let:
        - A = (0 ; 0 ; 0)
        - B = (1 ; 0 ; 0)
        - C = (1 ; 1 ; 0)
        - D = (0 ; 1 ; 0)
        - E = (0 ; 0 ; 1)
        - F = (1 ; 0 ; 1)
        - G = (1 ; 1 ; 1)
        - H = (0 ; 1 ; 1)
  - id: combinaison
    section: bases
    prompt: |
      Dans une base, on donne $\vec{u}\coord{2}{-1}{3}$ et $\vec{v}\coord{1}{2}{-1}$. Quelles sont les coordonnées de $3\vec{u} - 2\vec{v}$ ?
    right: $(4 ; -7 ; 11)$
    wrong:
      - choice: $(4 ; -7 ; 7)$
        mistake: |
          Pour la cote, tu as retranché $2$. Or $-2 \times (-1) = 2$ : il faut l'ajouter.
      - choice: $(8 ; 1 ; 7)$
        mistake: |
          C'est $3\vec{u} + 2\vec{v}$ : le signe moins a disparu.
      - choice: $(5 ; -5 ; 10)$
        mistake: |
          Tu as oublié de multiplier $\vec{v}$ par $2$.
    explanation: |
      Ligne par ligne : $6 - 2 = 4$, $-3 - 4 = -7$ et $9 + 2 = 11$.
    check:
      value: '3\vec{u} - 2\vec{v}'
      let:
        - \vec{u} = (2 ; -1 ; 3)
        - \vec{v} = (1 ; 2 ; -1)
  - id: lire-milieu
    section: bases
    prompt: |
      Dans le cube $ABCDEFGH$, $K$ est le milieu de $[EH]$. Quelles sont ses coordonnées dans le repère $(A ; \vec{AB}, \vec{AD}, \vec{AE})$ ?
    figure: trois-milieux
    right: $(0 ; 0,5 ; 1)$
    wrong:
      - choice: $(0 ; 1 ; 0,5)$
        mistake: |
          Tu as échangé l'ordonnée et la cote : dans le repère, $\vec{AD}$ vient avant $\vec{AE}$.
      - choice: $(0,5 ; 0 ; 1)$
        mistake: |
          Tu as repéré le milieu de $[EF]$. L'arête $[EH]$ suit $\vec{AD}$.
      - choice: $(0 ; 0,5 ; 0)$
        mistake: |
          Ce sont les coordonnées de $\vec{EK}$. Il faut partir de l'origine $A$.
    explanation: |
      $\vec{AK} = \vec{AE} + \vec{EK}$, donc $\vec{AK} = 0\vec{AB} + 0,5\vec{AD} + 1\vec{AE}$.
    check:
      value: \vec{AE} + 0,5\vec{EH}
      let:
        - A = (0 ; 0 ; 0)
        - B = (1 ; 0 ; 0)
        - C = (1 ; 1 ; 0)
        - D = (0 ; 1 ; 0)
        - E = (0 ; 0 ; 1)
        - F = (1 ; 0 ; 1)
        - G = (1 ; 1 ; 1)
        - H = (0 ; 1 ; 1)
  - id: directeur
    section: droites
    prompt: |
      Une droite est dirigée par $\vec{u}\coord{4}{-2}{6}$. Quelles coordonnées sont celles d'un autre vecteur directeur ?
    right: $(-6 ; 3 ; -9)$
    wrong:
      - choice: $(-2 ; 1 ; 3)$
        mistake: |
          Tu n'as vérifié que deux coordonnées : le coefficient $-0,5$ ne convient pas à la troisième.
      - choice: $(5 ; -1 ; 7)$
        mistake: |
          Tu as ajouté $1$ à chaque coordonnée, ce qui change la direction. Il faut multiplier.
      - choice: $(0 ; 0 ; 0)$
        mistake: |
          Le vecteur nul est colinéaire à $\vec{u}$, mais il ne dirige aucune droite.
    explanation: |
      Il faut un multiple non nul de $\vec{u}$. Or $-1,5\vec{u}$ a pour coordonnées $(-6 ; 3 ; -9)$.
    check:
      test: X_1 + 2X_2 = 0 \land X_3 + 3X_2 = 0 \land X_1 \ne 0
  - id: croisement
    section: deux-droites
    prompt: |
      Dans le cube $ABCDEFGH$, quelle est la position relative des droites $(EF)$ et $(DH)$ ?
    figure: cube
    right: Non coplanaires
    wrong:
      - choice: Sécantes
        mistake: |
          Tu as pris un croisement du dessin pour un point commun. Or $(EF)$ est sur la face avant et $(DH)$ sur la face arrière.
      - choice: Strictement parallèles
        mistake: |
          Tu as raisonné comme dans le plan. Ces droites ne se rencontrent pas, mais $\vec{EF}$ et $\vec{DH}$ ne sont pas colinéaires.
      - choice: Confondues
        mistake: |
          Des droites confondues ont tous leurs points en commun. Or $D$ n'est pas sur $(EF)$.
    explanation: |
      Le seul plan qui contient $E$, $F$ et $H$ est celui de la face du haut, et $D$ n'y est pas. Aucun plan ne contient les deux droites.
  - id: aligner
    section: droites
    prompt: |
      Pour quelle valeur de $m$ les points $A(1 ; 2 ; -1)$, $B(3 ; 1 ; 2)$ et $C(7 ; -1 ; m)$ sont-ils alignés ?
    right: $8$
    wrong:
      - choice: $9$
        mistake: |
          C'est la cote de $\vec{AC}$, qui vaut $m + 1$, et non celle de $C$.
      - choice: $10$
        mistake: |
          Tu as écrit $m - 1$ pour la cote de $\vec{AC}$, au lieu de $m - (-1)$.
      - choice: $6$
        mistake: |
          Tu as triplé la cote du point $B$ au lieu de celle du vecteur $\vec{AB}$.
    explanation: |
      On a $\vec{AB}\coord{2}{-1}{3}$ et $\vec{AC}\coord{6}{-3}{m + 1}$. Le coefficient est $3$, donc $m + 1 = 9$ et $m = 8$.
    check:
      solve: \frac{m + 1}{2 + 1} = \frac{7 - 1}{3 - 1}
  - id: base-cube
    section: bases
    prompt: |
      Dans le cube $ABCDEFGH$, quel triplet est une base de l'espace ?
    figure: cube
    right: $(\vec{AB}, \vec{AC}, \vec{AH})$
    wrong:
      - choice: $(\vec{AB}, \vec{AE}, \vec{AF})$
        mistake: |
          Tu as seulement comparé les vecteurs deux à deux. Ils sont tous trois dans la face avant, donc coplanaires.
      - choice: $(\vec{AB}, \vec{HG}, \vec{AE})$
        mistake: |
          Tu n'as pas vu que $\vec{HG} = \vec{AB}$ : il ne reste que deux directions.
      - choice: $(\vec{AC}, \vec{AE}, \vec{AG})$
        mistake: |
          On a $\vec{AG} = \vec{AC} + \vec{AE}$ : ces vecteurs sont coplanaires.
    explanation: |
      Les vecteurs $\vec{AB}$ et $\vec{AC}$ dirigent le plan de la face du bas, qui ne contient pas $H$. Avec $\vec{AH}$, on a donc trois vecteurs non coplanaires.
    unchecked: read on the figure
  - id: rendre-coplanaires
    section: coplanarite
    prompt: |
      Pour quel réel $m$ les vecteurs $\vec{u}\coord{1}{0}{3}$, $\vec{v}\coord{0}{2}{1}$ et $\vec{w}\coord{2}{-4}{m}$ sont-ils coplanaires ?
    right: $4$
    wrong:
      - choice: $8$
        mistake: |
          Tu as pris $2$ pour coefficient de $\vec{v}$. Or $2b = -4$ donne $b = -2$.
      - choice: $2$
        mistake: |
          Tu as pris $b = -4$, sans diviser par l'ordonnée $2$ de $\vec{v}$.
      - choice: $6$
        mistake: |
          Tu n'as compté que la cote de $2\vec{u}$.
    explanation: |
      L'égalité $\vec{w} = a\vec{u} + b\vec{v}$ impose $a = 2$ et $b = -2$. Alors $m = 2 \times 3 - 2 \times 1 = 4$.
    check:
      solve: m = 3 \times 2 + 1 \times \frac{-4}{2}
  - id: plans-cube
    section: droites-plans
    prompt: |
      Dans le cube $ABCDEFGH$, quelle est l'intersection des plans $(ACG)$ et $(EFH)$ ?
    figure: cube
    right: La droite $(EG)$
    wrong:
      - choice: Le seul point $G$
        mistake: |
          Tu n'as trouvé qu'un des points communs. Deux plans qui ont un point commun partagent au moins une droite.
      - choice: Le segment $[EG]$
        mistake: |
          Tu as arrêté les plans aux faces du cube. Ils se prolongent, et leur intersection aussi.
      - choice: L'ensemble vide
        mistake: |
          Tu as cherché une lettre commune aux deux noms. Pourtant, $G$ est bien dans le plan $(EFH)$.
    explanation: |
      Comme $\vec{AE} = \vec{CG}$, le point $E$ est dans $(ACG)$. Les deux plans sont distincts et contiennent $E$ et $G$ : ils se coupent suivant $(EG)$.
