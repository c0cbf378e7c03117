- id: segment-double
  stars: 1
  statement: |
    Place deux points $K$ et $P$ tels que $KP = 2,8$ cm. Construis le symétrique $L$ de $K$ par rapport à $P$, puis calcule $KL$.
  hint: |
    Quel point doit être le milieu du segment formé par les deux autres ?
  answer: |
    $KL = 5,6$ cm.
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
  answer: |
    Depuis $O$, vers la droite : $D'$ à 4 carreaux et 1 plus haut, $E'$ à 1 carreau et 1 plus haut, $F'$ à 3 carreaux et 2 plus bas.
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
  answer: |
    H : un centre, 2 axes. M : 1 axe seul. S : un centre seul. F : ni centre ni axe.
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
  answer: |
    a. 6,2 cm. b. 14,7 cm.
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
  answer: |
    Le cercle image a pour rayon 2 cm et $IJ = 7$ cm : ils ne se coupent pas.
  solution: |
    a. On construit $J$, symétrique de $I$ par rapport à $O$. Les longueurs sont conservées : on trace le cercle de centre $J$ et de rayon 2 cm.
    b. $O$ est le milieu de $[IJ]$, donc $IJ = 2 \times 3,5 = 7$ cm. Les deux rayons n'occupent que 4 cm de ce segment. Il reste 3 cm entre les cercles : ils ne se coupent pas.
- id: centre-efface
  stars: 2
  statement: |
    Sacha a construit le symétrique $[E'F']$ d'un segment $[EF]$, puis il a gommé le centre. Les quatre points ne sont pas alignés. Explique comment retrouver le centre avec une règle non graduée.
  hint: |
    Sur quels segments le centre se trouve-t-il forcément ?
  answer: |
    Le centre est le point d'intersection de $[EE']$ et $[FF']$.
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
  answer: |
    $AB = 46$ m et $(AB) \parallel (CD)$.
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
  answer: |
    Les parts sont symétriques par rapport à $O$ ; chacune a une aire de 180 cm².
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
  answer: |
    $MP = 10$ cm dans les deux cas : c'est le double de $IJ$.
  solution: |
    a. $I$ est le milieu de $[MN]$, donc $IN = 2$ cm et $MN = 4$ cm. Alors $NJ = 5 - 2 = 3$ cm.
    $J$ est le milieu de $[NP]$, donc $NP = 6$ cm. Ainsi $MP = 4 + 6 = 10$ cm.
    b. Cette fois, $MN = 3$ cm, $NJ = 3,5$ cm et $NP = 7$ cm. Ainsi $MP = 3 + 7 = 10$ cm.
    Dans les deux cas, $MP$ est le double de $IJ$.
