calculator: false
questions:
  - id: reconnaitre-mediatrice
    section: mediatrice
    prompt: |
      Sur quelle figure la droite en couleur est-elle la médiatrice du segment ?
    figure: quatre-candidates
    right: Figure 3
    wrong:
      - choice: Figure 1
        mistake: |
          La droite passe par le milieu, mais elle n'est pas perpendiculaire au segment.
      - choice: Figure 2
        mistake: |
          La droite est perpendiculaire au segment, mais ne passe pas par son milieu.
      - choice: Figure 4
        mistake: |
          La droite passe par une extrémité du segment, pas par son milieu.
    explanation: |
      Il faut à la fois un angle droit et deux longueurs égales. Seule la figure 3 porte ces deux codages.
  - id: reconnaitre-reflet
    section: figures-symetriques
    prompt: |
      Sur quelle figure les deux triangles sont-ils symétriques par rapport à la droite ?
    figure: quatre-reflets
    right: Figure 2
    wrong:
      - choice: Figure 1
        mistake: |
          Le triangle a glissé sans être retourné.
      - choice: Figure 3
        mistake: |
          Le triangle est retourné, mais il n'est pas à la même distance de l'axe.
      - choice: Figure 4
        mistake: |
          Le triangle a la tête en bas : il a fait un demi-tour, ce n'est pas un pliage.
    explanation: |
      Sur la figure 2, le triangle est retourné et reste à la même distance de l'axe. En pliant, les deux triangles se superposent.
  - id: distance-au-reflet
    section: construire-symetrique
    prompt: |
      Un point est à 6 cm d'un axe. À quelle distance se trouve-t-il de son symétrique par rapport à cet axe ?
    right: 12 cm
    wrong:
      - choice: 6 cm
        mistake: |
          Tu as donné la distance jusqu'à l'axe. Il faut continuer de l'autre côté.
      - choice: 3 cm
        mistake: |
          Tu as pris la moitié, alors que 6 cm est déjà la moitié du trajet.
      - choice: 0 cm
        mistake: |
          Tu as laissé le point à sa place. Seul un point situé sur l'axe est confondu avec son symétrique.
    explanation: |
      Il y a 6 cm du point à l'axe, puis 6 cm de l'axe au symétrique. Cela fait 12 cm.
    check: 2 \times 6
  - id: axes-rectangle
    section: axes
    prompt: |
      Un rectangle mesure 8 cm sur 5 cm. Combien a-t-il d'axes de symétrie ?
    right: 2 axes
    wrong:
      - choice: 4 axes
        mistake: |
          Tu as compté les diagonales. En pliant le long d'une diagonale, les coins dépassent.
      - choice: 1 axe
        mistake: |
          Tu n'as compté qu'un pli. On peut le plier dans le sens de la longueur, mais aussi dans celui de la largeur.
      - choice: 8 axes
        mistake: |
          Tu as compté un axe par côté et par sommet. Un même axe traverse deux côtés, et aucun ne passe par un sommet.
    explanation: |
      Ses axes de symétrie sont les deux médiatrices de ses côtés. Ses diagonales n'en sont pas, car ce rectangle n'est pas un carré.
    unchecked: a property from the lesson
  - id: point-sur-mediatrice
    section: egale-distance
    prompt: |
      D'après le codage, combien mesure le segment $[CF]$ ?
    figure: point-sur-mediatrice
    right: 7 cm
    wrong:
      - choice: 4 cm
        mistake: |
          C'est la longueur $IF$, la moitié du segment $[EF]$.
      - choice: 8 cm
        mistake: |
          C'est la longueur $EF$. Rien ne dit que les trois côtés sont égaux.
      - choice: 14 cm
        mistake: |
          Tu as doublé $CE$, alors que les deux distances sont égales.
    explanation: |
      Le point $C$ est sur la médiatrice du segment $[EF]$. Il est donc à la même distance de $E$ et de $F$ : 7 cm.
    unchecked: an equal length, read on the figure
  - id: ecartement
    section: mediatrice-compas
    prompt: |
      Tu construis au compas la médiatrice d'un segment de 10 cm. Avec quel écartement les arcs se coupent-ils en deux points ?
    right: 6 cm
    wrong:
      - choice: 5 cm
        mistake: |
          Tu as pris la moitié exacte : les arcs ne se touchent qu'au milieu. Ouvre davantage le compas.
      - choice: 4 cm
        mistake: |
          C'est moins que la moitié du segment : les arcs ne se rencontrent pas.
      - choice: 2,5 cm
        mistake: |
          Tu as pris la moitié de la moitié. Les arcs restent loin l'un de l'autre.
    explanation: |
      L'écartement doit dépasser la moitié du segment, donc dépasser 5 cm. Un écartement de 6 cm convient.
    check:
      test: 2X > 10
  - id: point-oblique
    section: quadrillage
    prompt: |
      Quel point est le symétrique de $A$ par rapport à la droite $(d)$ ?
    figure: point-oblique
    right: Le point $G$
    wrong:
      - choice: Le point $E$
        mistake: |
          Tu as traversé à l'horizontale. Il faut traverser l'axe à angle droit.
      - choice: Le point $F$
        mistake: |
          Tu as traversé à la verticale, alors que l'axe est oblique.
      - choice: Le point $H$
        mistake: |
          La direction est la bonne, mais ce point est plus loin de l'axe que $A$.
    explanation: |
      On suit la diagonale des carreaux, perpendiculaire à l'axe. Une diagonale mène de $A$ à l'axe, et une autre mène à $G$.
    unchecked: read on the figure
  - id: cercle-symetrique
    section: conservation
    prompt: |
      Un cercle a un rayon de 4,5 cm. Quel est le diamètre de son symétrique par rapport à une droite ?
    right: 9 cm
    wrong:
      - choice: 4,5 cm
        mistake: |
          C'est le rayon du cercle symétrique. On demande son diamètre.
      - choice: 18 cm
        mistake: |
          Tu as doublé deux fois. La symétrie n'agrandit pas le cercle.
      - choice: 2,25 cm
        mistake: |
          Tu as divisé le rayon par 2. Le diamètre en est le double.
    explanation: |
      La symétrie conserve les longueurs, donc le rayon reste 4,5 cm. Le diamètre est le double : 9 cm.
    check: 2 \times 4,5
  - id: angle-ailes
    section: justifier
    prompt: |
      Les points $B$ et $C$ sont symétriques par rapport à la droite $(d)$, qui passe par $A$. Combien mesure l'angle $\widehat{BAC}$ ?
    figure: angle-ailes
    right: $68°$
    wrong:
      - choice: $34°$
        mistake: |
          C'est l'angle entre l'axe et un seul côté.
      - choice: $17°$
        mistake: |
          Tu as pris la moitié de $34°$, qui est déjà une moitié de l'angle.
      - choice: $146°$
        mistake: |
          Tu as calculé $180° - 34°$. Deux angles symétriques sont égaux.
    explanation: |
      La symétrie conserve les angles : il y a $34°$ de chaque côté de l'axe. En tout, cela fait $68°$.
    check: 2 \times 34°
  - id: quelle-mediatrice
    section: egale-distance
    prompt: |
      Trois points distincts $R$, $S$ et $T$ vérifient $RS = RT$. Quelle phrase est forcément vraie ?
    right: $R$ est sur la médiatrice de $[ST]$.
    wrong:
      - choice: $R$ est le milieu de $[ST]$.
        mistake: |
          Tu as pensé que deux distances égales suffisent. Rien ne dit que $R$ est sur le segment $[ST]$.
      - choice: $S$ est sur la médiatrice de $[RT]$.
        mistake: |
          Tu as échangé les rôles de $R$ et de $S$. Il faudrait savoir que $SR = ST$.
      - choice: $T$ est sur la médiatrice de $[RS]$.
        mistake: |
          Il faudrait savoir que $TR = TS$. Cherche la lettre commune aux deux longueurs égales.
    explanation: |
      Le point $R$ est à la même distance de $S$ et de $T$. Il est donc sur la médiatrice du segment qui les joint.
    unchecked: a deduction with no computation
