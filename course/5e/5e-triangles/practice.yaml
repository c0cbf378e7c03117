calculator: false
questions:
  - id: troisieme
    section: somme
    prompt: |
      Un triangle a un angle de $52°$ et un angle de $79°$. Combien mesure le troisième ?
    right: $49°$
    wrong:
      - choice: $131°$
        mistake: |
          C'est la somme des deux angles connus.
      - choice: $229°$
        mistake: |
          Tu as pris un total de $360°$ au lieu de $180°$.
      - choice: $101°$
        mistake: |
          Tu n'as retiré que l'angle de $79°$.
    explanation: |
      La somme des angles vaut $180°$. Il reste $180° - 52° - 79° = 49°$.
    check:
      value: 180 - 52 - 79
  - id: reconnaitre
    section: distinguer
    prompt: |
      D'après le codage, que représente la droite rouge pour ce triangle ?
    figure: reconnaitre
    right: Une médiane
    wrong:
      - choice: Une hauteur
        mistake: |
          Tu as vu qu'elle part d'un sommet, mais il faudrait un angle droit avec le côté opposé.
      - choice: Une médiatrice
        mistake: |
          Elle passe bien par un milieu, mais sans être perpendiculaire au côté.
      - choice: Une bissectrice
        mistake: |
          Le codage indique deux longueurs égales, et non deux angles égaux.
    explanation: |
      La droite passe par un sommet et par le milieu du côté opposé : c'est une médiane.
  - id: aire-directe
    section: aire
    prompt: |
      Un triangle a une base de 12 cm et une hauteur associée de 5 cm. Quelle est son aire ?
    right: 30 cm²
    wrong:
      - choice: 60 cm²
        mistake: |
          Tu as oublié de diviser par 2.
      - choice: 17 cm²
        mistake: |
          Tu as additionné la base et la hauteur.
      - choice: 15 cm²
        mistake: |
          Tu as divisé par 2 la base et aussi la hauteur. Une seule division suffit.
    explanation: |
      On multiplie la base par la hauteur, puis on divise par 2 : $12 \times 5 \div 2 = 30$ cm².
    check:
      value: 12 \times 5 \div 2
  - id: concours
    section: hauteurs
    prompt: |
      Quelles droites d'un triangle quelconque se coupent en son orthocentre ?
    right: Les hauteurs
    wrong:
      - choice: Les médiatrices
        mistake: |
          Tu as confondu l'orthocentre et le centre du cercle circonscrit.
      - choice: Les médianes
        mistake: |
          Tu as pris d'autres droites issues des sommets. « Ortho » signifie « droit » : pense aux angles droits.
      - choice: Les bissectrices
        mistake: |
          Elles partagent les angles et ne définissent pas l'orthocentre.
    explanation: |
      Les trois hauteurs passent par un même point, appelé orthocentre.
  - id: sommet-isocele
    section: calcul-angles
    prompt: |
      Le triangle $LMN$ est isocèle en $L$, et son angle en $M$ mesure $72°$. Combien mesure son angle en $L$ ?
    right: $36°$
    wrong:
      - choice: $54°$
        mistake: |
          Tu as fait comme si le triangle était isocèle en $M$.
      - choice: $108°$
        mistake: |
          Tu n'as retiré qu'un des deux angles à la base.
      - choice: $72°$
        mistake: |
          C'est l'angle en $N$ qui est égal à l'angle en $M$.
    explanation: |
      Les angles en $M$ et en $N$ mesurent $72°$. Il reste $180° - 2 \times 72° = 36°$.
    check:
      value: 180 - 2 \times 72
  - id: rayon
    section: mediatrices
    prompt: |
      Un triangle rectangle a pour côtés 8 cm, 15 cm et 17 cm. Quel est le rayon de son cercle circonscrit ?
    right: 8,5 cm
    wrong:
      - choice: 17 cm
        mistake: |
          Tu as donné l'hypoténuse, qui est un diamètre. Le rayon en est la moitié.
      - choice: 7,5 cm
        mistake: |
          Tu as pris la moitié d'un côté de l'angle droit.
      - choice: 4 cm
        mistake: |
          Tu as pris la moitié du plus petit côté, au lieu de celle de l'hypoténuse.
    explanation: |
      Le centre est le milieu de l'hypoténuse, le plus long côté. Le rayon vaut $17 \div 2 = 8,5$ cm.
    check:
      value: \max(8 ; 15 ; 17) \div 2
  - id: moitie
    section: medianes
    prompt: |
      $I$ est le milieu du côté $[FG]$ d'un triangle $EFG$. L'aire de $EFI$ est 18 cm². Quelle est l'aire de $EFG$ ?
    right: 36 cm²
    wrong:
      - choice: 9 cm²
        mistake: |
          Tu as divisé par 2. Or $EFI$ est déjà la moitié de $EFG$ : il faut doubler.
      - choice: 18 cm²
        mistake: |
          C'est l'aire de l'autre morceau, $EIG$.
      - choice: 72 cm²
        mistake: |
          Tu as multiplié l'aire par 4. Seule la base double : la hauteur reste la même.
    explanation: |
      La médiane $(EI)$ partage $EFG$ en deux triangles de même aire : $2 \times 18 = 36$ cm².
    check:
      solve: x \div 2 = 18
  - id: angle-a-tracer
    section: construire
    prompt: |
      On veut construire $UVW$, rectangle en $W$, avec $UV = 9$ cm et un angle de $24°$ en $U$. On a tracé $[UV]$. Quel angle faut-il tracer en $V$ ?
    right: $66°$
    wrong:
      - choice: $90°$
        mistake: |
          Tu as placé l'angle droit en $V$. Il est en $W$.
      - choice: $156°$
        mistake: |
          Tu as oublié de retirer l'angle droit.
      - choice: $78°$
        mistake: |
          Tu as partagé le reste en deux, comme pour un triangle isocèle en $U$.
    explanation: |
      La somme des angles vaut $180°$. L'angle en $V$ mesure $180° - 90° - 24° = 66°$.
    check:
      value: 180 - 90 - 24
  - id: aire-obtus
    section: calcul-aire
    prompt: |
      Quelle est l'aire du triangle $RST$ ?
    figure: aire-obtus
    right: 15 cm²
    wrong:
      - choice: 30 cm²
        mistake: |
          Tu as multiplié la base par la hauteur sans diviser par 2.
      - choice: 24 cm²
        mistake: |
          Tu as pris $HT$ pour base. Le côté du triangle est $[ST]$.
      - choice: 9 cm²
        mistake: |
          C'est l'aire du triangle $RHS$.
    explanation: |
      La base $[ST]$ mesure 5 cm. La hauteur associée, à l'extérieur, mesure 6 cm. L'aire est $5 \times 6 \div 2 = 15$ cm².
    check:
      value: 5 \times 6 \div 2
  - id: hauteur-inconnue
    section: aire
    prompt: |
      Un triangle a une aire de 40 cm² et un côté de 10 cm. Combien mesure la hauteur associée à ce côté ?
    right: 8 cm
    wrong:
      - choice: 4 cm
        mistake: |
          Tu as divisé l'aire par la base, comme pour un rectangle. Il faut d'abord la doubler.
      - choice: 2 cm
        mistake: |
          Tu as divisé l'aire par 2, alors qu'il faut la doubler.
      - choice: 30 cm
        mistake: |
          Tu as soustrait la base de l'aire.
    explanation: |
      Le produit de la base par la hauteur est le double de l'aire, soit 80. La hauteur mesure $80 \div 10 = 8$ cm.
    check:
      solve: 10x \div 2 = 40
