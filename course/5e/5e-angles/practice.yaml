calculator: false
questions:
  - id: supplement
    section: adjacents
    prompt: |
      Deux angles sont supplémentaires. L'un mesure $72°$. Combien mesure l'autre ?
    right: $108°$
    wrong:
      - choice: $18°$
        mistake: |
          Tu as complété à $90°$ au lieu de $180°$.
      - choice: $288°$
        mistake: |
          Tu as complété à $360°$, un tour entier.
      - choice: $118°$
        mistake: |
          Une retenue est oubliée : $72 + 118 = 190$.
    explanation: |
      La somme doit faire $180°$. L'autre angle mesure $180° - 72° = 108°$.
    check:
      value: 180 - 72
  - id: en-face
    section: opposes
    prompt: |
      Deux droites se coupent et forment un angle de $41°$. Combien mesure l'angle qui lui est opposé par le sommet ?
    right: $41°$
    wrong:
      - choice: $139°$
        mistake: |
          C'est la mesure de chacun de ses deux voisins.
      - choice: $49°$
        mistake: |
          Tu as complété à $90°$, mais il n'y a pas d'angle droit.
      - choice: $82°$
        mistake: |
          C'est la somme des deux angles opposés.
    explanation: |
      Deux angles opposés par le sommet ont toujours la même mesure : ici, $41°$.
    check:
      value: 180 - (180 - 41)
  - id: nom-paire
    section: correspondants
    prompt: |
      Comment s'appellent les deux angles marqués ?
    figure: nom-paire
    right: Correspondants
    wrong:
      - choice: Alternes-internes
        mistake: |
          Tu as confondu les deux noms. Des angles alternes-internes sont tous deux entre les droites, de part et d'autre de la sécante.
      - choice: Opposés par le sommet
        mistake: |
          Tu as donné le nom de deux angles d'un même croisement. Ceux-ci n'ont pas le même sommet.
      - choice: Adjacents
        mistake: |
          Tu les as vus tous deux contre la sécante, mais des angles adjacents ont le même sommet.
    explanation: |
      Ils sont du même côté de la sécante, un à chaque croisement, l'un entre les droites et l'autre à l'extérieur : ils sont correspondants.
  - id: trouver-alterne
    section: alternes
    prompt: |
      Quel angle forme avec l'angle marqué en orange une paire d'angles alternes-internes ?
    figure: lettres
    right: L'angle $b$
    wrong:
      - choice: L'angle $a$
        mistake: |
          Il est entre les droites, mais du même côté de la sécante que l'angle orange.
      - choice: L'angle $c$
        mistake: |
          Il est de l'autre côté de la sécante, mais pas entre les droites.
      - choice: L'angle $d$
        mistake: |
          Il occupe la même place à l'autre croisement : c'est l'angle correspondant.
    explanation: |
      On cherche, à l'autre croisement, l'angle situé entre les droites et de l'autre côté de la sécante. C'est l'angle $b$.
    unchecked: read on the figure
  - id: z-direct
    section: calculer
    prompt: |
      Les droites $(d)$ et $(d')$ sont parallèles. Combien mesure l'angle marqué d'un point d'interrogation ?
    figure: z-direct
    right: $54°$
    wrong:
      - choice: $126°$
        mistake: |
          Tu as pris le supplémentaire, alors que ces deux angles sont égaux.
      - choice: $36°$
        mistake: |
          Tu as complété à $90°$, sans angle droit sur la figure.
      - choice: $27°$
        mistake: |
          Tu as partagé $54°$ entre les deux angles, alors que chacun a cette mesure.
    explanation: |
      Les deux angles sont alternes-internes et les droites sont parallèles. Ils mesurent donc tous les deux $54°$.
    unchecked: direct use of a property, nothing to compute
  - id: sans-paralleles
    section: propriete
    prompt: |
      Deux angles sont alternes-internes. Le premier mesure $80°$. On ne sait rien d'autre. Que peut-on dire du second ?
    right: On ne peut pas savoir
    wrong:
      - choice: Il mesure forcément $80°$
        mistake: |
          Tu as supposé les droites parallèles, mais l'énoncé ne le dit pas.
      - choice: Il mesure forcément $100°$
        mistake: |
          Tu as complété à $180°$. Rien n'oblige des angles alternes-internes à être supplémentaires.
      - choice: Il mesure forcément $10°$
        mistake: |
          Tu as complété à $90°$. Rien n'indique que les deux angles font un angle droit ensemble.
    explanation: |
      Le mot « alternes-internes » décrit une position. Sans information sur les droites, il ne donne aucune mesure.
  - id: trois-adjacents
    section: adjacents
    prompt: |
      Les points $A$, $O$ et $B$ sont alignés. Combien mesure $\widehat{COD}$ ?
    figure: eventail
    right: $85°$
    wrong:
      - choice: $95°$
        mistake: |
          C'est la somme des deux angles connus.
      - choice: $145°$
        mistake: |
          Tu n'as retiré que l'angle de $35°$.
      - choice: $90°$
        mistake: |
          Tu as jugé à l'œil. Il a l'air droit, mais seul le calcul donne sa mesure.
    explanation: |
      Les trois angles forment un angle plat : $\widehat{COD} = 180° - 60° - 35° = 85°$.
    check:
      value: 180 - 60 - 35
  - id: meme-cote
    section: deux-etapes
    prompt: |
      Les droites $(EF)$ et $(GH)$ sont parallèles. Combien mesure $\widehat{FAB}$ ?
    figure: meme-cote
    right: $131°$
    wrong:
      - choice: $49°$
        mistake: |
          Tu as pris ces angles pour des alternes-internes, mais ils sont du même côté de la sécante.
      - choice: $41°$
        mistake: |
          Tu as complété à $90°$. Un angle plat mesure $180°$.
      - choice: $98°$
        mistake: |
          Tu as doublé l'angle donné au lieu de chercher son supplémentaire.
    explanation: |
      $\widehat{EAB}$ et $\widehat{ABH}$ sont alternes-internes entre deux parallèles, donc $\widehat{EAB} = 49°$. Puis $\widehat{FAB} = 180° - 49° = 131°$.
    check:
      value: 180 - 49
  - id: deux-degres
    section: pas-paralleles
    prompt: |
      Deux droites coupées par une sécante forment des angles correspondants de $89°$ et $91°$. Comment sont ces deux droites ?
    right: Sécantes, car $89 \ne 91$
    wrong:
      - choice: Parallèles, car $89 + 91 = 180$
        mistake: |
          Tu as cherché une somme de $180°$. Pour des parallèles, les angles correspondants doivent être égaux.
      - choice: Parallèles, car l'écart est petit
        mistake: |
          Tu as négligé l'écart. Le moindre écart suffit pour que les droites se coupent.
      - choice: Perpendiculaires entre elles
        mistake: |
          Tu as vu des mesures proches de $90°$. Ces angles sont formés avec la sécante, pas entre les deux droites.
    explanation: |
      Avec des parallèles, les angles correspondants seraient égaux. Ils ne le sont pas, donc les droites sont sécantes.
  - id: regler
    section: demontrer
    prompt: |
      Quelle doit être la mesure de $\widehat{GBA}$ pour que $(EF)$ et $(GH)$ soient parallèles ?
    figure: regler
    right: $113°$
    wrong:
      - choice: $67°$
        mistake: |
          C'est la mesure que doit avoir $\widehat{ABH}$, le correspondant de l'angle donné.
      - choice: $23°$
        mistake: |
          Tu as complété à $90°$ au lieu de $180°$.
      - choice: $293°$
        mistake: |
          Tu as complété à $360°$ au lieu de $180°$.
    explanation: |
      Il faut que l'angle correspondant $\widehat{ABH}$ mesure $67°$. Alors $\widehat{GBA} = 180° - 67° = 113°$.
    check:
      value: 180 - 67
