calculator: false
questions:
  - id: triangle-agrandi
    section: somme
    prompt: |
      On agrandit un triangle en doublant la longueur de ses trois côtés. Que vaut la somme des angles du nouveau triangle ?
    right: $180°$
    wrong:
      - choice: $360°$
        mistake: |
          Tu as doublé la somme. Les côtés doublent, mais pas les angles.
      - choice: $90°$
        mistake: |
          Les angles ne rétrécissent pas. Ensemble, ils forment un angle plat, pas un angle droit.
      - choice: $540°$
        mistake: |
          Tu as compté $180°$ pour chaque angle. C'est le total des trois.
    explanation: |
      La somme des angles vaut $180°$ dans tous les triangles, petits ou grands.
    unchecked: a property from the lesson
  - id: panneau
    section: particuliers
    prompt: |
      Un panneau routier a la forme d'un triangle équilatéral de 70 cm de côté. Combien mesure chacun de ses angles ?
    right: $60°$
    wrong:
      - choice: $70°$
        mistake: |
          Tu as pris la longueur d'un côté pour un angle. Les angles ne dépendent pas de la taille du panneau.
      - choice: $120°$
        mistake: |
          Tu as partagé $360°$ en trois. La somme des angles vaut $180°$.
      - choice: $90°$
        mistake: |
          Tu as partagé $180°$ en deux, mais il y a trois angles.
    explanation: |
      Les trois angles sont égaux et leur somme vaut $180°$. Chacun mesure donc $180° \div 3 = 60°$.
    check: 180° \div 3
  - id: dernier-angle
    section: troisieme-angle
    prompt: |
      Combien mesure le troisième angle de ce triangle ?
    figure: dernier-angle
    right: $65°$
    wrong:
      - choice: $115°$
        mistake: |
          C'est la somme des deux angles connus. Il faut l'enlever à $180°$.
      - choice: $100°$
        mistake: |
          Tu n'as enlevé que l'angle de $80°$.
      - choice: $245°$
        mistake: |
          Tu as utilisé un total de $360°$ au lieu de $180°$.
    explanation: |
      Les deux angles connus font $115°$ ensemble. Il reste $180° - 115° = 65°$.
    check: 180° - 80° - 35°
  - id: rayon-arc
    section: trois-longueurs
    prompt: |
      Pour placer le point $T$ de ce triangle, tu piques ton compas en $S$. Quel écartement choisis-tu ?
    figure: rayon-arc
    right: 4 cm
    wrong:
      - choice: 7 cm
        mistake: |
          C'est l'écartement à prendre quand on pique en $R$.
      - choice: 2 cm
        mistake: |
          Tu as pris la moitié. La longueur $ST$ est le rayon de l'arc, pas son diamètre.
      - choice: 9 cm
        mistake: |
          Tu as pris la longueur $RS$. Cet arc passerait par $R$, et non par $T$.
    explanation: |
      Le point $T$ est à 4 cm de $S$. Il est donc sur le cercle de centre $S$ et de rayon 4 cm.
    unchecked: read on the figure
  - id: angle-aigu
    section: particuliers
    prompt: |
      Un triangle rectangle a un angle de $37°$. Combien mesure son autre angle aigu ?
    right: $53°$
    wrong:
      - choice: $143°$
        mistake: |
          Tu as oublié d'enlever l'angle droit.
      - choice: $37°$
        mistake: |
          Tu as recopié l'angle connu. Les deux angles aigus ne sont égaux que si le triangle est aussi isocèle.
      - choice: $63°$
        mistake: |
          Tu as complété à 100. Les deux angles aigus font $90°$ ensemble.
    explanation: |
      L'angle droit mesure $90°$. Il reste $90°$ pour les deux angles aigus, et $90° - 37° = 53°$.
    check: 180° - 90° - 37°
  - id: baguettes
    section: triangle-impossible
    prompt: |
      Avec quelles longueurs peut-on construire un triangle qui n'est pas aplati ?
    right: 4 cm ; 6 cm ; 9 cm
    wrong:
      - choice: 3 cm ; 5 cm ; 9 cm
        mistake: |
          $3 + 5 = 8$ : les deux petits côtés sont trop courts pour se rejoindre.
      - choice: 4 cm ; 5 cm ; 9 cm
        mistake: |
          $4 + 5 = 9$ : les trois points seraient alignés.
      - choice: 2 cm ; 2 cm ; 5 cm
        mistake: |
          Deux côtés égaux ne suffisent pas : $2 + 2 < 5$.
    explanation: |
      Le plus long côté doit être plus court que les deux autres réunis. Ici, $4 + 6 = 10$, et 9 est plus petit que 10.
    check:
      test: X_1 + X_2 > X_3
  - id: base-isocele
    section: angles-isocele
    prompt: |
      Ce triangle est isocèle en $E$. Combien mesure l'angle de sommet $F$ ?
    figure: base-isocele
    right: $70°$
    wrong:
      - choice: $40°$
        mistake: |
          Tu as recopié l'angle du sommet principal. Ce sont les deux autres qui sont égaux.
      - choice: $140°$
        mistake: |
          C'est le total des deux angles à la base. Il faut le partager en deux.
      - choice: $100°$
        mistake: |
          Tu as enlevé deux fois $40°$, comme si c'était un angle à la base.
    explanation: |
      Il reste $140°$ pour les deux angles à la base. Ils sont égaux, donc chacun mesure $70°$.
    check: (180° - 40°)/2
  - id: sommet-isocele
    section: angles-isocele
    prompt: |
      Dans un triangle isocèle, un angle à la base mesure $26°$. Combien mesure l'angle au sommet principal ?
    right: $128°$
    wrong:
      - choice: $77°$
        mistake: |
          Tu as calculé comme si l'angle de $26°$ était au sommet principal.
      - choice: $154°$
        mistake: |
          Tu n'as enlevé qu'un angle à la base. Il faut enlever deux fois $26°$.
      - choice: $52°$
        mistake: |
          C'est le total des deux angles à la base.
    explanation: |
      Les deux angles à la base font $52°$ ensemble. Il reste $180° - 52° = 128°$.
    check: 180° - 2 \times 26°
  - id: diametre-circonscrit
    section: circonscrit
    prompt: |
      Les médiatrices d'un triangle se coupent à 7 cm d'un sommet. Quel est le diamètre du cercle circonscrit ?
    right: 14 cm
    wrong:
      - choice: 7 cm
        mistake: |
          Tu as donné le rayon, la distance du centre à un sommet. Double-le.
      - choice: 3,5 cm
        mistake: |
          Tu as pris la moitié du rayon au lieu de son double.
      - choice: 21 cm
        mistake: |
          Tu as ajouté les distances aux trois sommets. Un diamètre ne vaut que deux rayons.
    explanation: |
      Les médiatrices se coupent au centre du cercle, qui passe par les sommets. Le rayon mesure 7 cm, donc le diamètre mesure 14 cm.
    check: 2 \times 7
  - id: centre-dehors
    section: position-centre
    prompt: |
      Quel point est le centre du cercle circonscrit au triangle $ABC$ ?
    figure: centre-dehors
    right: Le point $P$
    wrong:
      - choice: Le point $M$
        mistake: |
          Tu as cherché le centre à l'intérieur, mais il n'y est pas toujours. Ce point est bien plus près de $C$ que de $B$.
      - choice: Le point $N$
        mistake: |
          Le milieu de $[AB]$ ne conviendrait que si le triangle était rectangle en $C$.
      - choice: Le point $R$
        mistake: |
          Ce point est dehors, mais il est beaucoup plus près de $B$ que de $A$.
    explanation: |
      Seul le point $P$ est à la même distance des trois sommets. Il est à l'extérieur, car le triangle a un angle obtus.
    unchecked: read on the figure
