calculator: false
questions:
  - id: total-axes
    section: axes
    points: 1.5
    prompt: |
      Lou dessine séparément un carré, un rectangle non carré et un triangle équilatéral. Elle trace tous leurs axes de symétrie. Combien en trace-t-elle en tout ?
    right: 9 axes
    wrong:
      - choice: 11 axes
        mistake: |
          Tu as compté les diagonales du rectangle, qui ne sont pas des axes.
      - choice: 7 axes
        mistake: |
          Il t'en manque deux : le carré en a 4 avec ses diagonales, et le triangle équilatéral en a 3.
      - choice: 3 axes
        mistake: |
          Tu n'as compté qu'un axe par figure. Un axe n'est pas toujours vertical.
    explanation: |
      Le carré a 4 axes, le rectangle en a 2 et le triangle équilatéral en a 3 : $4 + 2 + 3 = 9$.
    check: 4 + 2 + 3
  - id: triangle-oblique
    section: quadrillage
    points: 2
    prompt: |
      Sur quelle figure les deux triangles sont-ils symétriques par rapport à la droite oblique ?
    figure: reflets-obliques
    right: Figure 4
    wrong:
      - choice: Figure 1
        mistake: |
          Le triangle a été retourné comme si l'axe était vertical.
      - choice: Figure 2
        mistake: |
          Le triangle a glissé de l'autre côté de l'axe sans se retourner.
      - choice: Figure 3
        mistake: |
          Le triangle a été retourné comme si l'axe était horizontal.
    explanation: |
      Sur la figure 4, chaque sommet traverse l'axe à angle droit et arrive à la même distance de l'autre côté. Avec cet axe, un côté vertical devient horizontal.
  - id: fontaine
    section: egale-distance
    points: 1.5
    prompt: |
      Une fontaine $F$ est sur la médiatrice du segment qui joint deux bancs $A$ et $B$. Quelles peuvent être les distances $FA$ et $FB$ ?
    right: 4,5 m et 450 cm
    wrong:
      - choice: 45 m et 45 cm
        mistake: |
          Tu as comparé les nombres sans regarder les unités. Ces distances sont différentes.
      - choice: 4,5 m et 900 cm
        mistake: |
          L'une est le double de l'autre, alors qu'elles doivent être égales.
      - choice: 4,5 m et 405 cm
        mistake: |
          Tu as lu 4,5 m comme 4 m et 5 cm. Le 5 représente 50 cm.
    explanation: |
      Un point de la médiatrice est équidistant des extrémités, donc $FA = FB$. Or 4,5 m = 450 cm.
    check:
      test: 100 X_1 = X_2
  - id: colorier
    section: axes
    points: 2
    prompt: |
      Combien de cases faut-il colorier en plus, au minimum, pour que $(d)$ soit un axe de symétrie du dessin ?
    figure: colorier
    right: 3 cases
    wrong:
      - choice: 7 cases
        mistake: |
          Tu as compté toutes les cases coloriées. Quatre d'entre elles ont déjà leur symétrique.
      - choice: 1 case
        mistake: |
          Tu as seulement mis autant de cases de chaque côté. Elles doivent aussi se faire face.
      - choice: 2 cases
        mistake: |
          Tu n'as complété que le côté droit. Une case de droite attend aussi son symétrique.
    explanation: |
      Deux paires de cases sont déjà symétriques. Deux cases de gauche et une case de droite n'ont pas encore leur symétrique : il faut colorier 3 cases.
    check:
      python: |
        cells = {(0, 3), (2, 2), (1, 1), (2, 0), (3, 2), (4, 1), (5, 0)}
        print(len({(5 - x, y) for x, y in cells} - cells))
  - id: perimetre-isocele
    section: egale-distance
    points: 2
    prompt: |
      La médiatrice de $[GH]$ coupe ce segment en $I$ et passe par $K$. On sait que $GI = 2,5$ cm et $KG = 6,5$ cm. Quel est le périmètre du triangle $GHK$ ?
    figure: perimetre-isocele
    right: 18 cm
    wrong:
      - choice: 15,5 cm
        mistake: |
          Tu as pris 2,5 cm pour $GH$. Ce n'est que sa moitié.
      - choice: 9 cm
        mistake: |
          Tu as seulement ajouté les deux longueurs données : c'est la moitié du tour.
      - choice: 11,5 cm
        mistake: |
          Tu as oublié le côté $[KH]$.
    explanation: |
      $I$ est le milieu de $[GH]$, donc $GH = 5$ cm. $K$ est sur la médiatrice, donc $KH = 6,5$ cm.
      $$5 + 6,5 + 6,5 = 18$$
    check: 2 \times 2,5 + 2 \times 6,5
  - id: recul-miroir
    section: construire-symetrique
    points: 2
    prompt: |
      Le reflet d'une danseuse est son symétrique par rapport à un miroir. Elle est à 3 m de son reflet, puis recule de 80 cm, perpendiculairement au miroir. À quelle distance de son reflet est-elle maintenant ?
    right: 4,6 m
    wrong:
      - choice: 3,8 m
        mistake: |
          Tu n'as fait reculer que la danseuse. Son reflet recule aussi de 80 cm.
      - choice: 2,3 m
        mistake: |
          C'est sa distance au miroir. Son reflet est deux fois plus loin.
      - choice: 7,6 m
        mistake: |
          Tu as pris 3 m pour sa distance au miroir. Au départ, elle n'en est qu'à 1,5 m.
    explanation: |
      Au départ, elle est à 1,5 m du miroir. Elle recule de 0,8 m : $1,5 + 0,8 = 2,3$.
      Son reflet est aussi à 2,3 m du miroir : $2 \times 2,3 = 4,6$.
    check: 2 \times (3/2 + 0,8)
  - id: cote-manquant
    section: justifier
    points: 2
    prompt: |
      Les points $A$, $B$ et $C$ ont pour symétriques $U$, $V$ et $W$, dans cet ordre, par rapport à une droite. On sait que $AB = 4$ cm, que $VW = 6,5$ cm et que le triangle $UVW$ a un périmètre de 16 cm. Combien mesure $[AC]$ ?
    right: 5,5 cm
    wrong:
      - choice: 6,5 cm
        mistake: |
          Tu as recopié la longueur $VW$. Or $[VW]$ est le symétrique de $[BC]$, pas de $[AC]$.
      - choice: 10,5 cm
        mistake: |
          C'est la somme des deux côtés connus. Il reste à l'enlever du périmètre.
      - choice: 9,5 cm
        mistake: |
          Tu n'as enlevé qu'un côté au périmètre.
    explanation: |
      La symétrie conserve les longueurs. Donc $BC = 6,5$ cm et le périmètre de $ABC$ est 16 cm.
      $$16 - (4 + 6,5) = 5,5$$
    check: 16 - 4 - 6,5
  - id: deux-cercles
    section: mediatrice-compas
    points: 2
    prompt: |
      Ces deux cercles, de centres $A$ et $B$, ont des rayons différents. Ils se coupent en $M$ et $N$. Quelle affirmation est vraie ?
    figure: deux-cercles
    right: $(AB)$ est la médiatrice de $[MN]$.
    wrong:
      - choice: $(MN)$ est la médiatrice de $[AB]$.
        mistake: |
          Tu as pensé à la construction de la médiatrice au compas. Il faudrait $MA = MB$, donc deux cercles de même rayon.
      - choice: $(AM)$ est la médiatrice de $[BN]$.
        mistake: |
          Tu as pris $[AB]$ pour un rayon. Or $B$ n'est pas sur le cercle de centre $A$.
      - choice: $B$ est le milieu de $[MN]$.
        mistake: |
          On a bien $BM = BN$, mais $B$ n'est pas sur le segment $[MN]$.
    explanation: |
      $AM = AN$, car ce sont deux rayons d'un même cercle. De même, $BM = BN$. Les points $A$ et $B$ sont donc tous les deux sur la médiatrice de $[MN]$.
    unchecked: a deduction with no computation
  - id: pliage
    section: conservation
    points: 2.5
    prompt: |
      On plie une feuille rectangulaire $ABCD$ le long de $(AE)$. Le coin $B$ arrive en $F$, son symétrique par rapport au pli. Calcule $\widehat{FAD}$.
    figure: pliage
    right: $42°$
    wrong:
      - choice: $66°$
        mistake: |
          Tu n'as enlevé qu'un angle de $24°$ : c'est la mesure de $\widehat{EAD}$.
      - choice: $48°$
        mistake: |
          C'est la mesure de $\widehat{BAF}$. Il reste à l'enlever de l'angle droit.
      - choice: $132°$
        mistake: |
          Tu as utilisé $180°$. Le coin d'un rectangle mesure $90°$.
    explanation: |
      La symétrie conserve les angles, donc $\widehat{EAF} = 24°$. L'angle $\widehat{BAD}$ est droit.
      $$\widehat{FAD} = 90° - (2 \times 24°) = 42°$$
    check: 90° - 2 \times 24°
  - id: enclos
    section: egale-distance
    points: 2.5
    prompt: |
      Dans ce pré triangulaire, $AB = 50$ m, $AC = 80$ m et $BC = 90$ m. La médiatrice de $[BC]$ coupe $[AC]$ en $M$. Quel est le périmètre de l'enclos $ABM$ ?
    figure: enclos
    right: 130 m
    wrong:
      - choice: 220 m
        mistake: |
          C'est le périmètre du pré $ABC$ tout entier.
      - choice: 80 m
        mistake: |
          C'est la somme $AM + MB$. Il manque le côté $[AB]$.
      - choice: 110 m
        mistake: |
          Tu as pris la moitié du périmètre du pré, mais $[BM]$ ne le partage pas ainsi.
    explanation: |
      $M$ est sur la médiatrice de $[BC]$, donc $MB = MC$.
      Ainsi, $AM + MB = AM + MC = 80$ m. On ajoute $AB$ : $80 + 50 = 130$.
    check: 50 + 80
