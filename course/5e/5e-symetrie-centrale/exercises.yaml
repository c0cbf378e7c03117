- id: segment-double
  stars: 1
  statement: |
    Place deux points $K$ et $P$ tels que $KP = 2,8$ cm. Construis le symétrique $L$ de $K$ par rapport à $P$, puis calcule $KL$.
  hint: |
    Quel point doit être le milieu du segment formé par les deux autres ?
  parts:
    q1:
      section: construire
      ask: Ta construction
      criteria: $L$ est sur la demi-droite $[KP)$, de l'autre côté de $P$, avec $PL = KP$.
      nudge: Prolonge le trait au-delà de $P$, puis pique ton compas sur $P$.
    q2:
      section: point
      ask: $KL$
      expected: 5,6
      unit: cm
      check: 2 \times 2,8
      nudge: Pour aller de $K$ à $L$, tu passes par $P$. Combien mesure chaque morceau ?
      wrong:
        2,8: C'est $PL$. Le segment $[KL]$ comprend aussi $[KP]$.
        1,4: Tu as placé $L$ au milieu de $[KP]$. Le milieu doit être $P$.
  solution: |
    On trace $[KP)$, puis on reporte au compas la longueur $KP$ de l'autre côté de $P$.
    $P$ est le milieu de $[KL]$, donc $KL = 2 \times 2,8 = 5,6$ cm.
- id: voile
  stars: 1
  statement: |
    Reproduis la figure sur un quadrillage. Construis l'image $D'E'F'$ du triangle $DEF$ par la symétrie de centre $O$.
  figure: voile
  hint: |
    Pour chaque sommet, compte les carreaux jusqu'au centre, à l'horizontale puis à la verticale.
  parts:
    q1:
      section: figure
      ask: Ta construction
      criteria:
        - $O$ est le milieu de $[DD']$, de $[EE']$ et de $[FF']$.
        - Le triangle $D'E'F'$ est à droite de $O$, pointe en bas, et superposable à $DEF$.
      nudge: 'Occupe-toi d''un sommet à la fois : va jusqu''à $O$, puis refais le même trajet.'
    q2:
      ask: La place de $F'$, depuis $O$
      right: 3 carreaux à droite, 2 vers le bas
      nudge: Décris le trajet de $F$ à $O$, à l'horizontale puis à la verticale.
      wrong:
        3 carreaux à droite, 2 vers le haut: C'est le reflet de $F$ dans un miroir vertical.
        3 carreaux à gauche, 2 vers le bas: C'est le reflet de $F$ dans un miroir horizontal.
        2 carreaux à droite, 3 vers le bas: Tu as échangé les deux déplacements.
  solution: |
    On refait à partir de $O$ le trajet qui mène de chaque sommet à $O$.
    - Pour $D'$ : 4 carreaux à droite, 1 vers le haut.
    - Pour $E'$ : 1 carreau à droite, 1 vers le haut.
    - Pour $F'$ : 3 carreaux à droite, 2 vers le bas.
    ![](voile-corrige)
- id: lettres
  stars: 1
  statement: |
    Écris en majuscules d'imprimerie bien régulières les lettres H, M, S et F. Pour chacune, dis si elle a un centre de symétrie et combien elle a d'axes.
  hint: |
    Fais deux essais par lettre : tourner la feuille tête en bas, puis la plier.
  parts:
    q1:
      section: centre
      ask: Les lettres qui ont un centre de symétrie
      right:
        - H
        - S
      nudge: Tourne ta feuille tête en bas. Quelles lettres se lisent encore pareil ?
      wrong:
        M: Après un demi-tour, le M ressemble à un W.
        F: Après un demi-tour, les barres du F sont en bas, vers la gauche.
    q2:
      ask: Le nombre d'axes de H, M, S et F, dans cet ordre
      expected: 2 ; 1 ; 0 ; 0
      unchecked: found by folding the letters
      nudge: Pour chaque lettre, essaie un pli vertical, puis un pli horizontal.
      wrong:
        2 ; 1 ; 1 ; 0: Le S se superpose à lui-même par un demi-tour, mais par aucun pliage.
        1 ; 1 ; 0 ; 0: Tu as oublié l'un des pliages du H.
  solution: |
    - La lettre H reste identique après un demi-tour. Elle a aussi un axe vertical et un axe horizontal.
    - La lettre M ressemble à un W après un demi-tour : pas de centre. Elle a un axe vertical.
    - La lettre S reste identique après un demi-tour, mais aucun pliage ne convient.
    - La lettre F n'a ni centre ni axe de symétrie.
- id: perimetre-image
  stars: 2
  statement: |
    Dans le triangle $ABC$, $AB = 3,5$ cm, $BC = 5$ cm et $AC = 6,2$ cm. Les symétriques de $A$, $B$ et $C$ par rapport à un point $O$ sont, dans l'ordre, $U$, $V$ et $W$.
    a. Quelle est la longueur $UW$ ? Justifie.
    b. Calcule le périmètre de $UVW$.
  hint: |
    Cherche de quel segment $[UW]$ est l'image.
  parts:
    a1:
      section: conservation
      ask: $UW$
      expected: 6,2
      unit: cm
      unchecked: direct use of a property, nothing to compute
      nudge: De quels points $U$ et $W$ sont-ils les images ?
      wrong:
        3,5: C'est $UV$, la longueur de l'image de $[AB]$.
        5: C'est $VW$, la longueur de l'image de $[BC]$.
    a2:
      section: justifier
      ask: Ta justification
      criteria: $[UW]$ est le symétrique de $[AC]$, et la symétrie centrale conserve les longueurs.
      nudge: Nomme les deux segments symétriques, puis cite ce que la symétrie conserve.
    b:
      section: conservation
      expected: 14,7
      unit: cm
      check: 3,5 + 5 + 6,2
      nudge: Trouve de la même façon $UV$ et $VW$, puis fais le tour.
      wrong:
        29,4: Tu as compté les deux triangles.
        10,2: Tu as ajouté 5 comme des dixièmes. Aligne les virgules.
  solution: |
    a. $[UW]$ est le symétrique de $[AC]$. Or la symétrie centrale conserve les longueurs. Donc $UW = 6,2$ cm.
    b. De même, $UV = 3,5$ cm et $VW = 5$ cm.
    $$3,5 + 5 + 6,2 = 14,7$$
    Le périmètre de $UVW$ est 14,7 cm.
- id: cercle-image
  stars: 2
  statement: |
    Trace un cercle de centre $I$ et de rayon 2 cm. Place un point $O$ à 3,5 cm de $I$.
    a. Construis l'image du cercle par la symétrie de centre $O$. Nomme son centre $J$.
    b. Les deux cercles se coupent-ils ?
  hint: |
    Un seul point est à construire. Compare ensuite $IJ$ aux deux rayons mis bout à bout.
  parts:
    a:
      section: figure
      criteria:
        - $O$ est le milieu de $[IJ]$.
        - Le cercle image a pour centre $J$ et pour rayon 2 cm.
      nudge: Construis l'image du centre. Le demi-tour change-t-il le rayon ?
    b1:
      section: point
      ask: La distance $IJ$
      expected: 7
      unit: cm
      check: 2 \times 3,5
      nudge: $J$ est aussi loin de $O$ que $I$, de l'autre côté.
      wrong:
        3,5: C'est $OJ$, la moitié du trajet.
    b2:
      section: conservation
      ask: Les cercles se coupent-ils ?
      right: Non
      nudge: Mets les deux rayons bout à bout. Couvrent-ils tout le segment $[IJ]$ ?
      wrong:
        Oui, en deux points: Il faudrait que les deux rayons, bout à bout, dépassent $IJ$.
        Oui, en $O$ seulement: '$O$ est à 3,5 cm de $I$ : il n''est pas sur le cercle.'
  solution: |
    a. On construit $J$, symétrique de $I$ par rapport à $O$. Les longueurs sont conservées : on trace le cercle de centre $J$ et de rayon 2 cm.
    b. $O$ est le milieu de $[IJ]$, donc $IJ = 2 \times 3,5 = 7$ cm. Les deux rayons n'occupent que 4 cm de ce segment. Il reste 3 cm entre les cercles : ils ne se coupent pas.
- id: centre-efface
  stars: 2
  statement: |
    Sacha a construit le symétrique $[E'F']$ d'un segment $[EF]$, puis il a gommé le centre. Les quatre points ne sont pas alignés. Explique comment retrouver le centre avec une règle non graduée.
  hint: |
    Sur quels segments le centre se trouve-t-il forcément ?
  parts:
    q1:
      section: trouver-centre
      ask: Où est le centre ?
      right: Au croisement de $[EE']$ et $[FF']$
      nudge: Fais la figure avec un centre, et regarde quels traits de construction passent par lui.
      wrong:
        Au croisement de $(EF)$ et $(E'F')$: 'Une droite et son image sont parallèles : elles ne se coupent pas.'
        Au croisement de $(EF')$ et $(FE')$: 'Tu as relié chaque point à l''image de l''autre : ces droites sont parallèles.'
        Au milieu de $[EF]$: Le centre est le milieu du segment qui joint un point à sa propre image.
    q2:
      ask: Ton explication
      criteria:
        - Le centre est le milieu de $[EE']$ et celui de $[FF']$.
        - 'Il est donc sur ces deux segments : il suffit de les tracer, sans rien mesurer.'
      nudge: Que représente le centre pour un point et son image ?
  solution: |
    $E'$ est le symétrique de $E$, donc le centre est le milieu de $[EE']$. De même, c'est le milieu de $[FF']$.
    Il appartient donc à ces deux segments. On les trace : ils se coupent au centre cherché.
- id: etang
  stars: 3
  statement: |
    Pour connaître la distance $AB$ à travers un étang, Inès plante un piquet $O$. Elle place $C$ et $D$ de sorte que $O$ soit le milieu de $[AC]$ et de $[BD]$. Elle mesure $CD = 46$ m.
    a. Démontre qu'elle connaît maintenant $AB$.
    b. Que peut-on dire des droites $(AB)$ et $(CD)$ ?
  figure: etang
  hint: |
    Traduis chaque milieu par une phrase qui contient le mot « symétrique ».
  parts:
    a1:
      section: justifier
      ask: Ta démonstration
      criteria:
        - $O$ est le milieu de $[AC]$ et de $[BD]$, donc $[CD]$ est le symétrique de $[AB]$ par rapport à $O$.
        - La symétrie centrale conserve les longueurs, donc $AB = CD$.
      nudge: Quelles sont les images de $A$ et de $B$ par le demi-tour autour du piquet ?
    a2:
      ask: $AB$
      expected: 46
      unit: m
      unchecked: direct use of a property, nothing to compute
      nudge: Compare un segment et son image par un demi-tour.
      wrong:
        92: Tu as doublé la mesure, mais $O$ n'est pas le milieu de $[AB]$.
        23: Tu as pris la moitié, mais un demi-tour ne raccourcit rien.
    b:
      section: droite
      right: Elles sont parallèles
      nudge: L'une de ces droites est l'image de l'autre par une symétrie centrale.
      wrong:
        Elles sont perpendiculaires: C'est ce que donnerait un quart de tour.
        Elles se coupent en $O$: Ce sont $(AC)$ et $(BD)$ qui passent par $O$.
  solution: |
    a. $O$ est le milieu de $[AC]$ et de $[BD]$, donc $C$ et $D$ sont les symétriques de $A$ et $B$ par rapport à $O$.
    Or la symétrie centrale conserve les longueurs. Donc $AB = CD = 46$ m.
    b. $(CD)$ est l'image de $(AB)$. Or l'image d'une droite par une symétrie centrale lui est parallèle. Donc $(AB) \parallel (CD)$.
- id: gateau
  stars: 3
  statement: |
    Un gâteau rectangulaire mesure 24 cm sur 15 cm. Malo le coupe en ligne droite, en biais, en passant par le point d'intersection $O$ des diagonales.
    Démontre que les deux parts ont la même aire et calcule cette aire.
  hint: |
    Que deviennent le rectangle et la ligne de coupe après un demi-tour autour de $O$ ?
  parts:
    q1:
      section: centre
      ask: Ta démonstration
      criteria:
        - '$O$ est le centre de symétrie du rectangle, et la coupe passe par $O$ : le demi-tour échange les deux parts.'
        - La symétrie centrale conserve les aires, donc les deux parts ont la même aire.
      nudge: Fais tourner le gâteau d'un demi-tour autour de $O$. Où arrive la première part ?
    q2:
      section: conservation
      ask: L'aire d'une part
      expected: 180
      unit: cm²
      check: 24 \times 15 \div 2
      nudge: 'Inutile de connaître la forme d''une part : commence par l''aire du gâteau.'
      wrong:
        360: C'est l'aire du gâteau entier.
        90: 'Tu as divisé par 2 la longueur et la largeur : cela fait un quart du gâteau.'
  solution: |
    $O$ est le centre de symétrie du rectangle. La ligne de coupe passe par $O$ : elle est sa propre image. Le demi-tour autour de $O$ échange donc les deux parts.
    Or la symétrie centrale conserve les aires : chaque part est la moitié du gâteau.
    $$24 \times 15 \div 2 = 180$$
    Chaque part a une aire de 180 cm².
- id: deux-demi-tours
  stars: 3
  statement: |
    Les points $M$, $I$ et $J$ sont alignés dans cet ordre, avec $MI = 2$ cm et $IJ = 5$ cm. $N$ est le symétrique de $M$ par rapport à $I$, et $P$ celui de $N$ par rapport à $J$.
    a. Calcule $MP$.
    b. Recommence avec $MI = 1,5$ cm. Que remarques-tu ?
  hint: |
    Fais un schéma, puis calcule $NJ$.
  parts:
    a:
      section: point
      expected: 10
      unit: cm
      check: 2 \times 2 + 2 \times (5 - 2)
      nudge: Place $N$ entre $I$ et $J$. Combien reste-t-il de $N$ à $J$ ?
      wrong:
        14: Tu as construit le symétrique de $M$ par rapport à $J$, au lieu de celui de $N$.
        6: C'est $NP$. Il manque le trajet de $M$ à $N$.
    b1:
      ask: La nouvelle longueur $MP$
      expected: 10
      unit: cm
      check: 2 \times 1,5 + 2 \times (5 - 1,5)
      nudge: 'Refais le schéma : $MN$ a diminué, mais $NJ$ a changé aussi.'
      wrong:
        9: Tu as gardé l'ancienne longueur $NP$. Recalcule $NJ$.
    b2:
      ask: Ta remarque
      right: $MP$ est le double de $IJ$
      nudge: Quelle longueur de l'énoncé est restée la même dans les deux cas ?
      wrong:
        $MP$ est le double de $MJ$: $J$ est le milieu de $[NP]$, et non de $[MP]$.
        $MP$ vaut cinq fois $MI$: Cela ne marche que dans le premier cas.
  solution: |
    a. $I$ est le milieu de $[MN]$, donc $IN = 2$ cm et $MN = 4$ cm. Alors $NJ = 5 - 2 = 3$ cm.
    $J$ est le milieu de $[NP]$, donc $NP = 6$ cm. Ainsi $MP = 4 + 6 = 10$ cm.
    b. Cette fois, $MN = 3$ cm, $NJ = 3,5$ cm et $NP = 7$ cm. Ainsi $MP = 3 + 7 = 10$ cm.
    Dans les deux cas, $MP$ est le double de $IJ$.
