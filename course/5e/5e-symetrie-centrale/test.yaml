calculator: false
questions:
  - id: bonne-image
    section: demi-tour
    points: 1.5
    prompt: |
      Sur quelle figure les deux drapeaux sont-ils symétriques par rapport au point $O$ ?
    figure: paires
    right: Figure 3
    wrong:
      - choice: Figure 1
        mistake: |
          C'est un reflet dans un miroir vertical : le drapeau n'a pas la tête en bas.
      - choice: Figure 2
        mistake: |
          Le drapeau a glissé sans tourner.
      - choice: Figure 4
        mistake: |
          Le drapeau est bien retourné, mais les pieds des mâts ne sont pas à la même distance de $O$.
    explanation: |
      Sur la figure 3 seulement, $O$ est le milieu de chaque segment joignant un point du premier drapeau au point correspondant du second.
  - id: centre-sans-axe
    section: centre
    points: 1.5
    prompt: |
      Quel motif a un centre de symétrie, mais aucun axe de symétrie ?
    figure: motifs
    right: Motif 2
    wrong:
      - choice: Motif 1
        mistake: |
          Tu as confondu centre et axe : ce triangle équilatéral a trois axes et pas de centre.
      - choice: Motif 3
        mistake: |
          Cette croix a un centre, mais aussi quatre axes.
      - choice: Motif 4
        mistake: |
          Ce L n'a pas d'axe, mais il n'a pas de centre non plus.
    explanation: |
      Le moulinet retombe sur lui-même après un demi-tour. Un pliage inverserait le sens de ses ailes : il n'a pas d'axe.
  - id: centre-gradue
    section: construire
    points: 2
    prompt: |
      Sur une demi-droite graduée, une symétrie centrale transforme le point d'abscisse 2,6 en celui d'abscisse 9. Quelle est l'abscisse du centre ?
    right: $5,8$
    wrong:
      - choice: $3,2$
        mistake: |
          C'est la distance du centre à chaque point. Il faut encore l'ajouter à 2,6.
      - choice: $4,5$
        mistake: |
          Tu as pris la moitié de 9, comme si le premier point était l'origine.
      - choice: $15,4$
        mistake: |
          Tu as pris pour centre le point d'abscisse 9.
    explanation: |
      Les points sont distants de $9 - 2,6 = 6,4$. Le centre est leur milieu, à 3,2 de chacun : $2,6 + 3,2 = 5,8$.
    check:
      solve: x - 2,6 = 9 - x
  - id: cote-manquant
    section: justifier
    points: 2
    prompt: |
      Le triangle $ABC$ a un périmètre de 19 cm, avec $AB = 5,5$ cm et $BC = 7,2$ cm. Une symétrie centrale transforme $A$ en $L$, $B$ en $M$ et $C$ en $N$. Combien mesure $[LN]$ ?
    right: 6,3 cm
    wrong:
      - choice: 5,5 cm
        mistake: |
          C'est $LM$ : ce côté est l'image de $[AB]$.
      - choice: 7,2 cm
        mistake: |
          C'est $MN$ : ce côté est l'image de $[BC]$.
      - choice: 12,7 cm
        mistake: |
          C'est la somme des deux côtés connus. Retire-la du périmètre.
    explanation: |
      $AC = 19 - 5,5 - 7,2 = 6,3$ cm. $[LN]$ est l'image de $[AC]$ et les longueurs sont conservées.
    check:
      value: 19 - 5,5 - 7,2
  - id: angle-papillon
    section: justifier
    points: 2
    prompt: |
      $C$ et $D$ sont les symétriques respectifs de $A$ et $B$ par rapport à $O$. Combien mesure l'angle $\widehat{ODC}$ ?
    figure: papillon
    right: $62°$
    wrong:
      - choice: $75°$
        mistake: |
          C'est $\widehat{OCD}$, l'image de l'angle en $A$.
      - choice: $43°$
        mistake: |
          C'est $\widehat{COD}$, dont le sommet est $O$.
      - choice: $118°$
        mistake: |
          Tu as additionné les deux angles connus : il reste à soustraire cette somme de $180°$.
    explanation: |
      Dans $OAB$, $\widehat{OBA} = 180° - 75° - 43° = 62°$. Son image est $\widehat{ODC}$, qui a la même mesure.
    check:
      value: 180 - 75 - 43
  - id: logo-aire
    section: conservation
    points: 2
    prompt: |
      Un logo est formé d'un rectangle de 6 cm sur 2,5 cm et de son symétrique par rapport à l'un de ses sommets. Quelle est l'aire du logo ?
    right: 30 cm²
    wrong:
      - choice: 15 cm²
        mistake: |
          Tu n'as compté qu'un rectangle.
      - choice: 60 cm²
        mistake: |
          Tu as doublé la longueur et la largeur, ce qui fait quatre rectangles.
      - choice: 34 cm²
        mistake: |
          Tu as additionné les deux périmètres.
    explanation: |
      Les deux rectangles n'ont qu'un sommet en commun, et ils ont la même aire. Le logo couvre $2 \times 6 \times 2,5 = 30$ cm².
    check:
      value: 2 \times 6 \times 2,5
  - id: rails
    section: droite
    points: 2
    prompt: |
      Un point $O$ est à 3,4 cm d'une droite $(d)$. On trace l'image $(d')$ de $(d)$ par la symétrie de centre $O$. Comment sont ces deux droites ?
    right: Parallèles, écartées de 6,8 cm
    wrong:
      - choice: Parallèles, écartées de 3,4 cm
        mistake: |
          C'est la distance de $O$ à chaque droite, et $O$ est entre les deux.
      - choice: Parallèles, écartées de 1,7 cm
        mistake: |
          Tu as divisé la distance par 2. Il faut la reporter de l'autre côté de $O$.
      - choice: Perpendiculaires entre elles
        mistake: |
          C'est ce que donnerait un quart de tour.
    explanation: |
      L'image d'une droite lui est parallèle. Elle passe à 3,4 cm de $O$, de l'autre côté : l'écart est $2 \times 3,4 = 6,8$ cm.
    check:
      value: 2 \times 3,4
  - id: bassins
    section: conservation
    points: 2.5
    prompt: |
      Dans un parc, deux bassins circulaires sont symétriques par rapport à une statue. L'un a un rayon de 3 m et son centre est à 8,5 m de la statue. Quelle est la plus courte distance entre les bords des deux bassins ?
    right: 11 m
    wrong:
      - choice: 17 m
        mistake: |
          C'est la distance entre les centres.
      - choice: 14 m
        mistake: |
          Tu n'as retiré qu'un rayon. Le second bassin a aussi un rayon de 3 m.
      - choice: 5,5 m
        mistake: |
          C'est la distance entre la statue et le bord d'un bassin.
    explanation: |
      Les centres sont à $2 \times 8,5 = 17$ m l'un de l'autre. Les rayons sont égaux : il reste $17 - 3 - 3 = 11$ m.
    check:
      value: 2 \times (8,5 - 3)
  - id: contour
    section: figure
    points: 2.5
    prompt: |
      $I$ est le milieu de $[BC]$ et $D$ est le symétrique de $A$ par rapport à $I$. Quel est le périmètre du quadrilatère $ABDC$ ?
    figure: contour
    right: 21 cm
    wrong:
      - choice: 35 cm
        mistake: |
          Tu as doublé le périmètre du triangle, mais $[BC]$ n'est pas sur le contour.
      - choice: 28 cm
        mistake: |
          Tu as ajouté $BC$, alors que ce segment est à l'intérieur.
      - choice: 17,5 cm
        mistake: |
          C'est le périmètre du triangle $ABC$.
    explanation: |
      La symétrie de centre $I$ échange $A$ et $D$, ainsi que $B$ et $C$. Donc $DC = AB = 6$ cm et $DB = AC = 4,5$ cm. Le périmètre est $2 \times (6 + 4,5) = 21$ cm.
    check:
      value: 2 \times (6 + 4,5)
  - id: carrelage
    section: trouver-centre
    points: 2
    prompt: |
      Combien de cases faut-il encore colorier, au minimum, pour que $O$ soit un centre de symétrie du motif colorié ?
    figure: carrelage
    right: 3 cases
    wrong:
      - choice: 5 cases
        mistake: |
          Tu as ajouté une case pour chaque case coloriée. Deux d'entre elles sont déjà symétriques l'une de l'autre.
      - choice: 8 cases
        mistake: |
          C'est le nombre de cases coloriées à la fin.
      - choice: 11 cases
        mistake: |
          Tu colories toute la grille : ce n'est pas le minimum.
    explanation: |
      Les deux cases de coin sont déjà symétriques par rapport à $O$. Chacune des trois autres a pour image une case blanche : il faut colorier ces 3 cases.
    check:
      python: s = {(0,3),(3,0),(1,3),(0,1),(2,2)}; print(len({(3-x,3-y) for x,y in s} - s))
