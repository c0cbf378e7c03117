calculator: false
questions:
  - id: nom-angle
    section: nommer
    prompt: |
      Quel est le nom de l'angle colorié ?
    figure: nom-angle
    right: $\widehat{RTS}$
    wrong:
      - choice: $\widehat{TRS}$
        mistake: |
          Tu as écrit le sommet en premier. Il doit être au milieu.
      - choice: $\widehat{RST}$
        mistake: |
          Tu as suivi l'ordre alphabétique. Ce nom désigne l'angle de sommet $S$.
      - choice: $\widehat{RTU}$
        mistake: |
          Le sommet est le bon, mais $[TU)$ n'est pas un côté de l'angle colorié.
    explanation: |
      Le sommet est $T$ : on l'écrit au milieu. Un côté passe par $R$ et l'autre par $S$.
    unchecked: read on the figure
  - id: mesure-obtus
    section: natures
    prompt: |
      Quelle mesure est celle d'un angle obtus ?
    right: $97°$
    wrong:
      - choice: $79°$
        mistake: |
          Cet angle est plus petit qu'un angle droit : il est aigu.
      - choice: $90°$
        mistake: |
          Cet angle est droit. Un angle obtus est plus ouvert.
      - choice: $180°$
        mistake: |
          Cet angle est plat. Un angle obtus est moins ouvert.
    explanation: |
      Un angle obtus est plus grand qu'un angle droit et plus petit qu'un angle plat. C'est le cas d'un angle de $97°$.
    check:
      test: 90° < X \land X < 180°
  - id: loupe
    section: degre
    prompt: |
      Samia regarde un angle de $20°$ avec une loupe qui rend les traits trois fois plus longs. Combien mesure l'angle qu'elle voit ?
    right: $20°$
    wrong:
      - choice: $60°$
        mistake: |
          Tu as multiplié l'angle par 3. Les côtés s'allongent, mais l'ouverture ne change pas.
      - choice: $23°$
        mistake: |
          Tu as ajouté 3 degrés. Allonger les côtés n'ajoute rien à l'angle.
      - choice: $120°$
        mistake: |
          Tu as multiplié par 3 pour chacun des deux côtés. Leur longueur ne compte pas.
    explanation: |
      Un angle mesure une ouverture. La loupe allonge les traits sans les écarter davantage : l'angle mesure toujours $20°$.
    unchecked: the measure is unchanged, nothing to compute
  - id: lecture-rapporteur
    section: mesurer
    prompt: |
      Quelle est la mesure de l'angle $\widehat{EOF}$ ?
    figure: lecture-rapporteur
    right: $140°$
    wrong:
      - choice: $40°$
        mistake: |
          Tu as lu la mauvaise graduation : cet angle est obtus.
      - choice: $180°$
        mistake: |
          Tu as lu le nombre placé sur le premier côté, au lieu de suivre la graduation jusqu'au second.
      - choice: $50°$
        mistake: |
          Tu as compté à partir du 90. On part du zéro.
    explanation: |
      On part du zéro placé sur le côté qui passe par $E$. On arrive à 140 sur l'autre côté. L'angle est bien obtus.
    unchecked: read on the figure
  - id: moitie-angle
    section: bissectrice
    prompt: |
      On trace la bissectrice d'un angle de $84°$. Combien mesure chacun des deux angles obtenus ?
    right: $42°$
    wrong:
      - choice: $168°$
        mistake: |
          Tu as doublé l'angle, alors que la bissectrice le partage.
      - choice: $45°$
        mistake: |
          Tu as pris la moitié d'un angle droit. Ici, l'angle à partager mesure $84°$.
      - choice: $96°$
        mistake: |
          Tu as calculé l'angle supplémentaire, et non la moitié.
    explanation: |
      La bissectrice partage l'angle en deux angles égaux. La moitié de $84°$ est $42°$.
    check: 84° \div 2
  - id: supplementaire
    section: adjacents
    prompt: |
      Deux angles sont supplémentaires. L'un mesure $65°$. Combien mesure l'autre ?
    right: $115°$
    wrong:
      - choice: $25°$
        mistake: |
          Tu as complété à $90°$. Il faut atteindre un angle plat.
      - choice: $295°$
        mistake: |
          Tu as complété à $360°$ : c'est l'angle plein, pas l'angle plat.
      - choice: $125°$
        mistake: |
          Tu as oublié la retenue : $125 + 65 = 190$.
    explanation: |
      La somme de deux angles supplémentaires vaut $180°$. On calcule $180° - 65° = 115°$.
    check: 180° - 65°
  - id: en-face
    section: opposes
    prompt: |
      Ces deux droites sont sécantes. Combien mesure l'angle marqué d'un point d'interrogation ?
    figure: en-face
    right: $54°$
    wrong:
      - choice: $126°$
        mistake: |
          C'est la mesure de l'angle voisin. L'angle cherché est en face.
      - choice: $36°$
        mistake: |
          Tu as complété à $90°$, mais il n'y a pas d'angle droit ici.
      - choice: $108°$
        mistake: |
          C'est la somme des deux angles marqués. On n'en demande qu'un.
    explanation: |
      Les deux angles marqués sont opposés par le sommet. Ils ont donc la même mesure : $54°$.
    check: 180° - (180° - 54°)
  - id: dans-angle-droit
    section: adjacents
    prompt: |
      L'angle $\widehat{AOC}$ est droit. Combien mesure l'angle $\widehat{BOC}$ ?
    figure: dans-angle-droit
    right: $62°$
    wrong:
      - choice: $152°$
        mistake: |
          Tu as complété à $180°$. Ces deux angles forment un angle droit, pas un angle plat.
      - choice: $118°$
        mistake: |
          Tu as ajouté $28°$, alors que l'angle cherché est une partie de l'angle droit.
      - choice: $72°$
        mistake: |
          Tu as complété à 100. Un angle droit mesure $90°$.
    explanation: |
      Les deux angles adjacents forment un angle droit. On calcule $90° - 28° = 62°$.
    check: 90° - 28°
  - id: angle-entier
    section: utiliser-bissectrice
    prompt: |
      La demi-droite $[SV)$ est la bissectrice de l'angle $\widehat{USW}$. Combien mesure cet angle ?
    figure: angle-entier
    right: $72°$
    wrong:
      - choice: $18°$
        mistake: |
          Tu as partagé en deux un angle qui est déjà une moitié.
      - choice: $36°$
        mistake: |
          C'est la mesure d'une seule moitié de l'angle.
      - choice: $144°$
        mistake: |
          Tu as calculé $180° - 36°$, mais il n'y a pas d'angle plat ici.
    explanation: |
      La bissectrice forme deux angles de $36°$. L'angle entier mesure le double, soit $72°$.
    check: 2 \times 36°
  - id: trois-dans-plat
    section: calculer
    prompt: |
      Les points $G$, $O$ et $K$ sont alignés. Combien mesure l'angle $\widehat{HOJ}$ ?
    figure: trois-dans-plat
    right: $85°$
    wrong:
      - choice: $95°$
        mistake: |
          C'est la somme des deux angles connus. Il faut encore l'enlever à $180°$.
      - choice: $90°$
        mistake: |
          Tu as jugé à l'œil. L'angle ressemble à un angle droit, mais aucun codage ne le dit.
      - choice: $140°$
        mistake: |
          Tu n'as enlevé que l'angle de $40°$.
    explanation: |
      Les trois angles forment un angle plat. Les deux angles connus font $95°$ ensemble. On calcule $180° - 95° = 85°$.
    check: 180° - 40° - 55°
