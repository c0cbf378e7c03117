calculator: false
questions:
  - id: somme-opposes
    section: opposes
    points: 1.5
    prompt: |
      Deux droites sécantes forment quatre angles. Les deux angles aigus mesurent $76°$ à eux deux. Combien mesure chaque angle obtus ?
    right: $142°$
    wrong:
      - choice: $104°$
        mistake: |
          Tu as pris $76°$ pour la mesure d'un seul angle aigu.
      - choice: $38°$
        mistake: |
          C'est la mesure de chaque angle aigu.
      - choice: $284°$
        mistake: |
          C'est la somme des deux angles obtus.
    explanation: |
      Les angles aigus sont opposés par le sommet : chacun mesure $76° \div 2 = 38°$. Un angle obtus mesure $180° - 38° = 142°$.
    check:
      value: 180 - 76 \div 2
  - id: quadruple
    section: adjacents
    points: 1.5
    prompt: |
      Deux angles sont supplémentaires. Le grand mesure quatre fois le petit. Combien mesure le petit ?
    right: $36°$
    wrong:
      - choice: $45°$
        mistake: |
          Tu as partagé en 4. Le petit angle compte aussi pour une part : il y en a 5.
      - choice: $18°$
        mistake: |
          Tu as partagé $90°$ au lieu de $180°$.
      - choice: $144°$
        mistake: |
          C'est la mesure du grand angle.
    explanation: |
      Une part pour le petit et quatre pour le grand font 5 parts. Le petit mesure $180° \div 5 = 36°$.
    check:
      solve: x + 4x = 180
  - id: trois-droites
    section: opposes
    points: 2
    prompt: |
      Trois droites se coupent au même point. Combien mesure l'angle marqué d'un point d'interrogation ?
    figure: etoile
    right: $61°$
    wrong:
      - choice: $48°$
        mistake: |
          Tu as recopié $48°$, mais l'angle cherché n'est pas opposé par le sommet à celui-là.
      - choice: $119°$
        mistake: |
          C'est la somme des deux angles connus.
      - choice: $71°$
        mistake: |
          Tu as recopié $71°$, mais l'angle cherché n'est pas en face de celui-là.
    explanation: |
      L'angle situé entre les deux angles connus mesure $180° - 48° - 71° = 61°$. L'angle cherché lui est opposé par le sommet.
    check:
      value: 180 - 48 - 71
  - id: parking
    section: deux-etapes
    points: 2
    prompt: |
      Sur un parking, les lignes $(d)$ et $(d')$ sont parallèles. Combien mesure l'angle marqué d'un point d'interrogation ?
    figure: parking
    right: $56°$
    wrong:
      - choice: $124°$
        mistake: |
          Tu as pris ces deux angles pour des correspondants, mais ils sont tous deux à l'extérieur.
      - choice: $34°$
        mistake: |
          Tu as retiré $90°$, mais il n'y a pas d'angle droit.
      - choice: $62°$
        mistake: |
          Tu as pris la moitié de l'angle donné, sans bissectrice.
    explanation: |
      Les lignes sont parallèles : au croisement du bas, le correspondant de l'angle donné mesure $124°$. L'angle cherché est son supplémentaire : $180° - 124° = 56°$.
    check:
      value: 180 - 124
  - id: quelles-paralleles
    section: demontrer
    points: 2.5
    prompt: |
      D'après les mesures indiquées, quelles droites sont parallèles ?
    figure: trois-lignes
    right: $(d_1)$ et $(d_3)$ seulement
    wrong:
      - choice: $(d_1)$ et $(d_2)$ seulement
        mistake: |
          Tu as négligé un degré d'écart : leurs angles correspondants mesurent $72°$ et $73°$.
      - choice: $(d_2)$ et $(d_3)$ seulement
        mistake: |
          Tu as pris $73°$ pour le supplémentaire de $108°$, qui est $72°$.
      - choice: Les trois droites
        mistake: |
          Tu as jugé à l'œil. Les angles correspondants ne sont pas tous égaux.
    explanation: |
      Sur $(d_3)$, l'angle en haut à droite mesure $180° - 108° = 72°$. Il est égal à son correspondant sur $(d_1)$, mais pas à celui de $(d_2)$.
    unchecked: the choices are names of lines
  - id: bonne-preuve
    section: demontrer
    points: 1.5
    prompt: |
      Une sécante coupe deux droites $(d)$ et $(d')$. Quelle information suffit à prouver qu'elles sont parallèles ?
    right: Deux angles correspondants sont égaux
    wrong:
      - choice: Deux angles opposés par le sommet sont égaux
        mistake: |
          C'est toujours vrai, que les droites soient parallèles ou non.
      - choice: Deux angles sont alternes-internes
        mistake: |
          Il y en a toujours. Il faudrait savoir qu'ils sont égaux.
      - choice: Elles ne se coupent pas sur le dessin
        mistake: |
          Elles peuvent se couper en dehors de la feuille.
    explanation: |
      Deux droites qui forment avec une sécante des angles correspondants de même mesure sont parallèles.
  - id: charpente
    section: calculer
    points: 2.5
    prompt: |
      Dans cette charpente, $M$ est sur $[AB]$, $N$ est sur $[AC]$ et $(MN) \parallel (BC)$. Combien mesure $\widehat{MNC}$ ?
    figure: charpente
    right: $137°$
    wrong:
      - choice: $43°$
        mistake: |
          C'est $\widehat{ANM}$, le correspondant de l'angle en $C$.
      - choice: $123°$
        mistake: |
          C'est $\widehat{BMN}$ : tu as utilisé la mauvaise sécante.
      - choice: $80°$
        mistake: |
          C'est l'angle en $A$.
    explanation: |
      Avec la sécante $(AC)$ et les deux parallèles, les angles correspondants $\widehat{ANM}$ et $\widehat{ACB}$ mesurent $43°$. Donc $\widehat{MNC} = 180° - 43° = 137°$.
    check:
      value: 180 - 43
  - id: rayon
    section: deux-etapes
    points: 2
    prompt: |
      Un rayon lumineux relie deux miroirs parallèles. Il forme avec eux deux angles alternes-internes dont la somme est $130°$. Quelle est la mesure de l'angle obtus entre le rayon et un miroir ?
    right: $115°$
    wrong:
      - choice: $65°$
        mistake: |
          C'est la mesure de chacun des deux angles aigus.
      - choice: $50°$
        mistake: |
          Tu as cherché le supplémentaire de la somme, et non d'un seul angle.
      - choice: $130°$
        mistake: |
          C'est la somme des deux angles alternes-internes.
    explanation: |
      Les miroirs sont parallèles : les deux angles sont égaux à $130° \div 2 = 65°$. L'angle obtus mesure $180° - 65° = 115°$.
    check:
      value: 180 - 130 \div 2
  - id: riviere
    section: deux-etapes
    points: 2.5
    prompt: |
      Les rives $(AB)$ et $(CD)$ sont parallèles. Un kayak va de $A$ à la bouée $M$, puis à $C$. Combien mesure $\widehat{DCM}$ ?
    figure: riviere
    right: $52°$
    wrong:
      - choice: $29°$
        mistake: |
          Tu as pris les deux angles aux rives pour des alternes-internes, mais ils n'ont pas la même sécante.
      - choice: $70°$
        mistake: |
          Tu as complété à $180°$, comme si les trois angles étaient ceux d'un triangle.
      - choice: $110°$
        mistake: |
          Tu as ajouté $29°$. C'est la mesure d'une partie de l'angle en $M$ : il faut la retirer.
    explanation: |
      La parallèle aux rives passant par $M$ partage l'angle de $81°$. Grâce aux angles alternes-internes, une part vaut $29°$ et l'autre est égale à $\widehat{DCM}$. Donc $\widehat{DCM} = 81° - 29° = 52°$.
    check:
      solve: 29 + x = 81
  - id: trapeze
    section: deux-etapes
    points: 2
    prompt: |
      Les droites $(AB)$ et $(DC)$ sont parallèles. L'angle $\widehat{ABC}$ mesure $118°$. Combien mesure $\widehat{DBC}$ ?
    figure: trapeze
    right: $83°$
    wrong:
      - choice: $35°$
        mistake: |
          C'est $\widehat{ABD}$, alterne-interne avec l'angle donné en $D$.
      - choice: $62°$
        mistake: |
          C'est le supplémentaire de $118°$, c'est-à-dire l'angle en $C$.
      - choice: $59°$
        mistake: |
          Tu as partagé $118°$ en deux, mais rien ne dit que $[BD)$ est la bissectrice de cet angle.
    explanation: |
      $\widehat{ABD}$ et $\widehat{BDC}$ sont alternes-internes entre deux parallèles : ils mesurent $35°$. Donc $\widehat{DBC} = 118° - 35° = 83°$.
    check:
      value: 118 - 35
