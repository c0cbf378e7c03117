bonne-image:
  cases:
    - { key: 1, mirror: 4, slid: 3, far: 2, turn: 90 }
    - { key: 4, mirror: 2, slid: 1, far: 3, turn: 180 }
  drawing: drapeaux
  right: Figure <<key>>
  wrong:
    - choice: Figure <<mirror>>
      mistake: |
        Tu as choisi un reflet dans un miroir : c'est une symétrie axiale.
    - choice: Figure <<slid>>
      mistake: |
        Tu as choisi un drapeau qui a glissé sans tourner.
    - choice: Figure <<far>>
      mistake: |
        Tu as vu le demi-tour, mais les pieds des mâts ne sont pas à la même distance de $O$.
  explanation: |
    Sur la figure <<key>> seulement, $O$ est le milieu de chaque segment joignant un point du premier drapeau au point correspondant du second.
centre-sans-axe:
  - cases:
      - { kinds: [rectangle, kite, zed, ell] }
    drawing: series-de-motifs
    right: Motif 3
    wrong:
      - choice: Motif 1
        mistake: |
          Tu as trouvé le centre de ce rectangle, mais oublié ses deux axes.
      - choice: Motif 2
        mistake: |
          Tu as confondu centre et axe : ce cerf-volant a un axe et pas de centre.
      - choice: Motif 4
        mistake: |
          Tu as vu que ce L n'a pas d'axe, mais il n'a pas de centre non plus.
    explanation: |
      Le motif en Z retombe sur lui-même après un demi-tour, mais aucun pliage ne superpose ses deux moitiés.
  - cases:
      - { kinds: [parallelogram, zed, rectangle, kite] }
    prompt: |
      Quel motif a un axe de symétrie, mais pas de centre de symétrie ?
    drawing: series-de-motifs
    right: Motif 4
    wrong:
      - choice: Motif 1
        mistake: |
          Tu as sans doute pris une diagonale pour un axe. Ce motif a un centre, et pas d'axe.
      - choice: Motif 2
        mistake: |
          Tu as confondu centre et axe : ce Z a un centre, mais aucun pliage ne convient.
      - choice: Motif 3
        mistake: |
          Tu as vu les axes de ce rectangle, mais il a aussi un centre.
    explanation: |
      Le cerf-volant se plie en deux le long de sa grande diagonale. Après un demi-tour, sa longue pointe change de côté : il n'a pas de centre.
centre-gradue:
  draw: { a: 1.2..5.8 by 0.2, b: 7..14 }
  let:
    half: (b - a) / 2
  where: '!whole(a) && half > 1'
  prompt: |
    Sur une demi-droite graduée, une symétrie centrale transforme le point d'abscisse <<a>> en celui d'abscisse <<b>>. Quelle est l'abscisse du centre ?
  right: $<<a + half>>$
  wrong:
    - choice: $<<half>>$
      mistake: |
        C'est la distance du centre à chaque point. Il faut encore l'ajouter à <<a>>.
    - choice: $<<b / 2>>$
      mistake: |
        Tu as pris la moitié de <<b>>, comme si le premier point était l'origine.
    - choice: $<<2 * b - a>>$
      mistake: |
        Tu as pris pour centre le point d'abscisse <<b>>.
    - choice: $<<b - a>>$
      mistake: |
        C'est la distance entre les deux points.
  explanation: |
    Les points sont distants de $<<b>> - <<a>> = <<b - a>>$. Le centre est leur milieu, à <<half>> de chacun : $<<a>> + <<half>> = <<a + half>>$.
  check:
    solve: x - <<a>> = <<b>> - x
cote-manquant:
  draw: { p: 16..24, a: 4.5..8.5 by 1, b: 4.2..8.8 by 0.2 }
  let:
    x: p - a - b
  where: '!whole(b) && 2 * max(a, b, x) < p - 1'
  prompt: |
    Le triangle $ABC$ a un périmètre de <<p>> cm, avec $AB = <<a>>$ cm et $BC = <<b>>$ cm. Une symétrie centrale transforme $A$ en $L$, $B$ en $M$ et $C$ en $N$. Combien mesure $[LN]$ ?
  right: <<x>> cm
  wrong:
    - choice: <<a>> cm
      mistake: |
        C'est $LM$ : ce côté est l'image de $[AB]$.
    - choice: <<b>> cm
      mistake: |
        C'est $MN$ : ce côté est l'image de $[BC]$.
    - choice: <<a + b>> cm
      mistake: |
        C'est la somme des deux côtés connus. Retire-la du périmètre.
  explanation: |
    $AC = <<p>> - <<a>> - <<b>> = <<x>>$ cm. $[LN]$ est l'image de $[AC]$ et les longueurs sont conservées.
  check: <<p>> - <<a>> - <<b>>
angle-papillon:
  cases:
    - { a: 84, o: 57 }
    - { a: 58, o: 48 }
  drawing: papillons
  right: $<<180 - a - o>>°$
  wrong:
    - choice: $<<a>>°$
      mistake: |
        C'est $\widehat{OCD}$, l'image de l'angle en $A$.
    - choice: $<<o>>°$
      mistake: |
        C'est $\widehat{COD}$, dont le sommet est $O$.
    - choice: $<<a + o>>°$
      mistake: |
        Tu as additionné les deux angles connus : il reste à soustraire cette somme de $180°$.
  explanation: |
    Dans $OAB$, $\widehat{OBA} = 180° - <<a>>° - <<o>>° = <<180 - a - o>>°$. Son image est $\widehat{ODC}$, qui a la même mesure.
  check: 180 - <<a>> - <<o>>
logo-aire:
  draw: { a: 4..12, b: 1.5..5.5 by 1 }
  where: a > b
  prompt: |
    Un logo est formé d'un rectangle de <<a>> cm sur <<b>> cm et de son symétrique par rapport à l'un de ses sommets. Quelle est l'aire du logo ?
  right: <<2 * a * b>> cm²
  wrong:
    - choice: <<a * b>> cm²
      mistake: |
        Tu n'as compté qu'un rectangle.
    - choice: <<4 * a * b>> cm²
      mistake: |
        Tu as doublé la longueur et la largeur, ce qui fait quatre rectangles.
    - choice: <<4 * (a + b)>> cm²
      mistake: |
        Tu as additionné les deux périmètres.
    - choice: <<2 * (a + b)>> cm²
      mistake: |
        Tu as calculé le périmètre d'un rectangle.
  explanation: |
    Les deux rectangles n'ont qu'un sommet en commun, et ils ont la même aire. Le logo couvre $2 \times <<a>> \times <<b>> = <<2 * a * b>>$ cm².
  check: 2 \times <<a>> \times <<b>>
rails:
  - draw: { a: 1.2..6.8 by 0.2 }
    where: '!whole(a) && a != 3.4'
    prompt: |
      Un point $O$ est à <<a>> cm d'une droite $(d)$. On trace l'image $(d')$ de $(d)$ par la symétrie de centre $O$. Comment sont ces deux droites ?
    right: Parallèles, écartées de <<2 * a>> cm
    wrong:
      - choice: Parallèles, écartées de <<a>> cm
        mistake: |
          C'est la distance de $O$ à chaque droite, et $O$ est entre les deux.
      - choice: Parallèles, écartées de <<a / 2>> cm
        mistake: |
          Tu as partagé la distance, au lieu de la reporter de l'autre côté de $O$.
      - choice: Perpendiculaires entre elles
        mistake: |
          Tu as fait un quart de tour, au lieu d'un demi-tour.
    explanation: |
      L'image d'une droite lui est parallèle. Elle passe à <<a>> cm de $O$, de l'autre côté : l'écart est $2 \times <<a>> = <<2 * a>>$ cm.
    check: 2 \times <<a>>
  - draw: { a: 3.2..11.6 by 0.4 }
    prompt: |
      Deux droites symétriques par rapport à un point $O$ sont écartées de <<a>> cm. À quelle distance de chacune se trouve $O$ ?
    right: <<a / 2>> cm
    wrong:
      - choice: <<a>> cm
        mistake: |
          C'est l'écart entre les droites, et $O$ est entre les deux.
      - choice: <<2 * a>> cm
        mistake: |
          Tu as doublé l'écart, au lieu de le partager.
      - choice: 0 cm
        mistake: |
          Tu as imaginé deux droites qui se coupent en $O$, alors qu'elles sont parallèles.
    explanation: |
      Les deux droites sont parallèles, et $O$ est à mi-chemin : à $<<a>> \div 2 = <<a / 2>>$ cm de chacune.
    check: <<a>> \div 2
bassins:
  draw: { r: 2..5, d: 5.5..12.5 by 1 }
  where: d > r + 1
  prompt: |
    Dans un parc, deux bassins circulaires sont symétriques par rapport à une statue. L'un a un rayon de <<r>> m et son centre est à <<d>> m de la statue. Quelle est la plus courte distance entre les bords des deux bassins ?
  right: <<2 * (d - r)>> m
  wrong:
    - choice: <<2 * d>> m
      mistake: |
        C'est la distance entre les centres.
    - choice: <<2 * d - r>> m
      mistake: |
        Tu n'as retiré qu'un rayon. Le second bassin a aussi un rayon de <<r>> m.
    - choice: <<d - r>> m
      mistake: |
        C'est la distance entre la statue et le bord d'un bassin.
    - choice: <<2 * (d + r)>> m
      mistake: |
        Tu as ajouté les rayons : c'est la distance entre les bords les plus éloignés.
  explanation: |
    Les centres sont à $2 \times <<d>> = <<2 * d>>$ m l'un de l'autre. Les rayons sont égaux : il reste $<<2 * d>> - <<r>> - <<r>> = <<2 * (d - r)>>$ m.
  check: 2 \times (<<d>> - <<r>>)
contour:
  cases:
    - { a: 7.5, b: 5, c: 8 }
    - { a: 6.5, b: 3.5, c: 6 }
  drawing: contours
  right: <<2 * (a + b)>> cm
  wrong:
    - choice: <<2 * (a + b + c)>> cm
      mistake: |
        Tu as doublé le périmètre du triangle, mais $[BC]$ n'est pas sur le contour.
    - choice: <<2 * (a + b) + c>> cm
      mistake: |
        Tu as ajouté $BC$, alors que ce segment est à l'intérieur.
    - choice: <<a + b + c>> cm
      mistake: |
        C'est le périmètre du triangle $ABC$.
    - choice: <<a + b>> cm
      mistake: |
        Tu n'as compté que $[AB]$ et $[AC]$, sans leurs images.
  explanation: |
    La symétrie de centre $I$ échange $A$ et $D$, ainsi que $B$ et $C$. Donc $DC = AB = <<a>>$ cm et $DB = AC = <<b>>$ cm. Le périmètre est $2 \times (<<a>> + <<b>>) = <<2 * (a + b)>>$ cm.
  check: 2 \times (<<a>> + <<b>>)
carrelage:
  cases:
    - { cells: [[1, 3], [0, 2], [2, 2], [1, 1], [2, 0], [3, 0]], paired: 4 }
    - { cells: [[0, 3], [2, 3], [0, 2], [1, 2], [3, 1], [0, 0], [1, 1]], paired: 2 }
  let:
    n: cells.length - paired
  drawing: carrelages
  right: <<n>> cases
  wrong:
    - choice: <<cells.length>> cases
      mistake: |
        Tu as ajouté une image pour chaque case, mais <<paired>> cases ont déjà la leur.
    - choice: <<cells.length + n>> cases
      mistake: |
        C'est le nombre de cases coloriées à la fin.
    - choice: <<16 - cells.length>> cases
      mistake: |
        Tu as colorié toute la grille : ce n'est pas le minimum.
    - choice: <<paired>> cases
      mistake: |
        Tu as compté les cases dont l'image est déjà coloriée.
  explanation: |
    Parmi les <<cells.length>> cases coloriées, <<paired>> ont déjà leur symétrique colorié. Les <<n>> autres ont pour image une case blanche : il faut colorier ces <<n>> cases.
  check:
    python: s = {(x, y) for x, y in <<cells>>}; print(len({(3-x, 3-y) for x, y in s} - s))
