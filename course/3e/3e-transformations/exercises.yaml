- id: reconnaitre
  stars: 1
  statement: |
    Pour chacun des drapeaux 1, 2 et 3, nomme la transformation qui permet de l'obtenir à partir du drapeau orange : symétrie axiale, symétrie centrale ou translation.
  figure: e-drapeaux
  hint: |
    Le drapeau a-t-il glissé, a-t-il été plié, ou a-t-il fait un demi-tour ?
  parts:
    q1:
      section: rappels
      ask: Le drapeau 1
      right: Symétrie axiale
      nudge: Compare le côté vers lequel pointent les deux drapeaux, puis leur haut et leur bas.
      wrong:
        Symétrie centrale: Un demi-tour l'aurait mis tête en bas.
        Translation: En glissant, il pointerait toujours à droite.
    q2:
      ask: Le drapeau 2
      right: Translation
      nudge: Relie chaque sommet orange au sommet correspondant. Que remarques-tu sur ces trajets ?
      wrong:
        Symétrie axiale: Un pliage aurait retourné le drapeau.
        Symétrie centrale: Ce drapeau n'a pas tourné.
    q3:
      ask: Le drapeau 3
      right: Symétrie centrale
      nudge: Imagine un calque du drapeau orange. Quel geste l'amène sur celui-ci ?
      wrong:
        Symétrie axiale: Le haut et le bas sont échangés, mais la gauche et la droite aussi.
        Translation: Un glissement ne met pas tête en bas.
  solution: |
    Le drapeau 1 est le reflet du drapeau orange dans un miroir vertical : c'est une symétrie axiale.
    Le drapeau 2 a seulement glissé de 4 carreaux vers le bas : c'est une translation.
    Le drapeau 3 a fait un demi-tour : c'est une symétrie centrale.
- id: quart-de-tour
  stars: 1
  statement: |
    Reproduis la figure, puis construis l'image du triangle $ABC$ par la rotation de centre $O$ et d'angle $90°$, dans le sens antihoraire.
  figure: e-quart
  hint: |
    Fais tourner le trajet qui va de $O$ à chaque sommet. Que devient « vers la droite » ?
  parts:
    q1:
      section: construire-rotation
      ask: La construction
      criteria:
        - Les points $A'$ et $B'$ sont à 1 et à 4 carreaux au-dessus de $O$.
        - Le point $C'$ est à 2 carreaux à gauche de $B'$.
      nudge: Commence par $A$ et $B$. Où va la demi-droite $[OB)$ après un quart de tour antihoraire ?
    q2:
      ask: Le trajet de $O$ à l'image de $C$, en carreaux
      right: 2 à gauche et 4 en haut
      nudge: Décris le trajet de $O$ à $C$, puis fais pivoter chacun de ses deux morceaux.
      wrong:
        2 à droite et 4 en bas: Tu as tourné dans le sens des aiguilles d'une montre.
        4 à gauche et 2 en haut: C'est le reflet de $C$ dans un miroir vertical.
        4 à gauche et 2 en bas: Tu as fait un demi-tour.
  solution: |
    Dans ce quart de tour, « à droite » devient « en haut », et « en haut » devient « à gauche ».
    Les points $A$ et $B$ sont à 1 et 4 carreaux à droite de $O$ : leurs images sont à 1 et 4 carreaux au-dessus de $O$.
    Le point $C$ est à 4 carreaux à droite et 2 en haut : $C'$ est à 4 carreaux en haut et 2 à gauche.
    ![](e-quart-solution)
- id: trois-images
  stars: 1
  statement: |
    Place deux points $O$ et $M$ distants de 4 cm. Construis les images $P$, $Q$ et $R$ de $M$ par les homothéties de centre $O$ et de rapports respectifs 1,5, puis 0,25, puis $-2$.
  hint: |
    Le signe donne le côté ; la distance à zéro multiplie $OM$.
  parts:
    q1:
      section: construire-homothetie
      ask: Les longueurs $OP$, $OQ$ et $OR$, en centimètres
      expected: 6 ; 1 ; 8
      check: (1,5 \times 4 ; 0,25 \times 4 ; |-2| \times 4)
      nudge: Multiplie $OM$ par la distance à zéro de chaque rapport.
      wrong:
        6 ; 1 ; -8: Une longueur est positive. Le signe moins indique seulement le côté.
        6 ; 1 ; 2: Un rapport négatif ne réduit pas forcément.
    q2:
      section: negatif
      ask: La construction
      criteria:
        - Les points $P$ et $Q$ sont sur $[OM)$, à 6 cm et à 1 cm de $O$.
        - Le point $R$ est sur $(OM)$, de l'autre côté de $O$, à 8 cm de $O$.
      nudge: Trace la droite $(OM)$ des deux côtés du centre, et mesure toujours depuis $O$.
  solution: |
    Les rapports 1,5 et 0,25 sont positifs : $P$ et $Q$ sont sur $[OM)$, avec $OP = 1,5 \times 4 = 6$ cm et $OQ = 0,25 \times 4 = 1$ cm.
    Le rapport $-2$ est négatif : $R$ est sur $(OM)$, de l'autre côté de $O$, avec $OR = 2 \times 4 = 8$ cm.
- id: hexagone
  stars: 2
  statement: |
    $ABCDEF$ est un hexagone régulier de centre $O$. Donne l'image du triangle $OAB$ :
    a. par la symétrie de centre $O$ ;
    b. par la rotation de centre $O$ et d'angle $120°$, dans le sens horaire ;
    c. par la translation qui transforme $A$ en $O$.
  figure: hexagone
  hint: |
    Cherche l'image de chaque sommet. Les six triangles sont équilatéraux.
  parts:
    a:
      section: rappels
      right: Le triangle $ODE$
      nudge: Prolonge $[AO]$ et $[BO]$ au-delà du centre.
      wrong:
        Le triangle $OCD$: Le point $O$ n'est pas le milieu de $[BC]$.
        Le triangle $OAF$: Tu as plié le long de $(AD)$.
        Le triangle $OEF$: Un demi-tour fait avancer de trois crans.
    b:
      section: rotation
      right: Le triangle $OEF$
      nudge: Combien de crans font $120°$ ? Depuis $A$, le sens horaire part vers le bas.
      wrong:
        Le triangle $OCD$: Tu as tourné dans le sens antihoraire.
        Le triangle $OAF$: Tu n'as tourné que de $60°$.
        Le triangle $ODE$: Tu as tourné de $180°$.
    c:
      section: rappels
      right: Le triangle $OCD$
      nudge: Fais glisser $O$ et $B$ comme $A$, dans le même sens et de la même longueur.
      wrong:
        Le triangle $OBC$: Il a la pointe en bas. Un glissement ne retourne pas le triangle.
        Le triangle $ODE$: "Le point $B$ glisse à l'horizontale : il reste en haut."
        Le triangle $OEF$: Tu as suivi le glissement de $B$ vers $O$.
  solution: |
    a. Le point $O$ est le milieu de $[AD]$ et de $[BE]$ : l'image est $ODE$.
    b. Chaque angle au centre mesure $60°$. On tourne de deux crans dans le sens horaire : $A$ va en $E$ et $B$ en $F$. L'image est $OEF$.
    c. Le glissement de $A$ vers $O$ envoie $O$ en $D$ et $B$ en $C$. L'image est $DOC$.
- id: losange
  stars: 2
  statement: |
    Un losange a des côtés de 5 cm, un angle de $30°$ et une aire de 12,5 cm². Donne le périmètre, les angles et l'aire de son image par une homothétie de rapport $-4$.
  hint: |
    Les longueurs, les angles et les aires suivent trois règles différentes.
  parts:
    q1:
      section: effets
      ask: Le périmètre
      expected: 80
      unit: cm
      check: 4 \times 5 \times |-4|
      nudge: Cherche la longueur d'un côté de l'image, puis fais-en le tour.
      wrong:
        20: C'est le périmètre de départ, ou un seul côté de l'image.
        5: Tu as divisé par 4. Ce rapport négatif agrandit.
    q2:
      ask: L'angle aigu puis l'angle obtus, en degrés
      expected: 30 ; 150
      check: (30 ; 180 - 30)
      nudge: Trouve d'abord les angles du losange de départ. L'homothétie change-t-elle sa forme ?
      wrong:
        60 ; 120: Tu as multiplié un angle par 4, comme une longueur.
    q3:
      ask: L'aire
      expected: 200
      unit: cm²
      check: 12,5 \times (-4)^2
      nudge: La base et la hauteur sont toutes deux agrandies. Que devient leur produit ?
      wrong:
        50: Tu as multiplié l'aire par 4, et non par le carré du rapport.
        100: Le carré de 4 n'est pas 8.
  solution: |
    Les longueurs sont multipliées par 4 : le périmètre devient $4 \times 20 = 80$ cm.
    Les angles sont conservés : deux mesurent $30°$ et les deux autres $180° - 30° = 150°$.
    L'aire est multipliée par $4^2 = 16$ : elle devient $12,5 \times 16 = 200$ cm².
- id: grande-roue
  stars: 2
  statement: |
    Une grande roue porte 24 nacelles régulièrement espacées, numérotées de 1 à 24 dans le sens horaire.
    a. Quelle rotation de sens horaire amène la nacelle 2 à la place de la nacelle 9 ?
    b. La roue tourne plutôt de $75°$ dans le sens antihoraire. Quelle place la nacelle 2 prend-elle ?
  hint: |
    Calcule l'angle entre deux nacelles voisines.
  parts:
    a:
      section: rosace
      ask: L'angle de cette rotation autour du centre de la roue
      expected: 105
      unit: °
      check: (9 - 2) \times 360/24
      nudge: Partage le tour complet entre les nacelles, puis compte les pas de la 2 à la 9.
      wrong:
        120: Tu as compté les nacelles, et non les intervalles entre elles.
        255: C'est l'angle dans l'autre sens.
    b:
      section: rotation
      ask: Le numéro de la nacelle dont elle prend la place
      expected: 21
      check: 2 - 75/(360/24) + 24
      nudge: Convertis $75°$ en pas, puis recule dans les numéros. Avant la première nacelle vient la dernière.
      wrong:
        7: Tu as tourné dans le sens horaire.
        22: 'Recompte les pas : celui qui part de la nacelle 1 arrive à la 24.'
  solution: |
    Entre deux nacelles voisines, l'angle est de $360° \div 24 = 15°$.
    a. Il y a $9 - 2 = 7$ pas : c'est la rotation autour du centre de la roue, d'angle $7 \times 15° = 105°$.
    b. On recule de $75 \div 15 = 5$ places : 1, 24, 23, 22, 21. Elle prend la place de la nacelle 21.
- id: carrelage
  stars: 3
  statement: |
    Ce pavage est formé de triangles rectangles isocèles superposables. Le carré $ABCD$, de centre $O$, a 40 cm de côté.
    a. Quelle est l'image du triangle 1 par la symétrie d'axe $(AC)$ ?
    b. Décris une rotation qui transforme le triangle 1 en triangle 3.
    c. Quelle homothétie transforme le triangle 1 en $ABC$ ? Déduis-en le quotient de leurs aires.
    d. Combien de petits triangles faut-il pour paver un sol de 4 m sur 2,4 m ?
  figure: carrelage
  hint: |
    Suis les sommets un par un. Le centre d'une homothétie ne bouge pas.
  parts:
    a:
      section: rappels
      ask: Le numéro du triangle
      expected: 8
      unchecked: read on the figure
      nudge: Plie le carré le long de la diagonale $(AC)$. Le côté $[AO]$ ne bouge pas.
      wrong:
        4: Tu as plié le long de $(BD)$.
        5: Tu as fait un demi-tour autour de $O$.
    b:
      section: rotation
      right: Centre $O$, $90°$, sens horaire
      nudge: Suis le sommet $A$ du triangle 1. Où doit-il arriver ?
      wrong:
        Centre $O$, $90°$, sens antihoraire: Dans ce sens, on arrive au triangle 7.
        Centre $O$, $45°$, sens horaire: C'est l'angle d'un seul triangle. Regarde $\widehat{AOB}$.
        Centre $O$, $135°$, sens horaire: Tu as compté trois triangles, alors qu'on avance de deux.
    c1:
      section: retrouver
      ask: Le centre de l'homothétie
      right: Le point $A$
      nudge: Quel sommet du petit triangle reste à sa place dans le grand ?
      wrong:
        Le point $O$: C'est le centre du carré, mais il doit aller sur un sommet de $ABC$.
        Le point $B$: "Il est l'image du milieu de $[AB]$ : il ne peut pas être le centre."
    c2:
      ask: Son rapport
      expected: 2
      check: 40/20
      nudge: Compare $AC$ à $AO$.
      wrong:
        0,5: Ce rapport ramène le grand triangle sur le petit.
    c3:
      section: effets
      ask: L'aire de $ABC$ divisée par celle du triangle 1
      expected: 4
      check: (40/20)^2
      nudge: Applique la règle des aires, puis vérifie en comptant les triangles dans $ABC$.
      wrong:
        2: C'est le quotient des longueurs.
    d:
      section: rosace
      expected: 480
      unit: triangles
      check: 8 \times (400/40) \times (240/40)
      nudge: Combien de carrés comme $ABCD$ tiennent dans la longueur ? Et dans la largeur ?
      wrong:
        60: C'est le nombre de carrés. Chacun contient plusieurs triangles.
  solution: |
    a. Les triangles 1 et 8 se superposent par pliage le long de $(AC)$ : l'image est le triangle 8.
    b. La rotation de centre $O$ et d'angle $90°$ dans le sens horaire envoie $A$ en $B$, et le milieu de $[AB]$ sur celui de $[BC]$. Elle convient.
    c. L'homothétie de centre $A$ et de rapport 2 envoie le milieu de $[AB]$ en $B$, et $O$ en $C$. L'aire de $ABC$ vaut $2^2 = 4$ fois celle du triangle 1.
    d. Il faut $400 \div 40 = 10$ carrés en longueur et $240 \div 40 = 6$ en largeur, soit $10 \times 6 \times 8 = 480$ triangles.
- id: projecteur
  stars: 3
  calculator: true
  statement: |
    Une lampe $L$ projette sur un mur l'ombre d'un carton rectangulaire de 12 cm sur 8 cm, parallèle au mur. L'ombre est l'image du carton par une homothétie de centre $L$. Le carton est à 40 cm de la lampe, et le mur à 2,60 m de la lampe.
    a. Calcule le rapport, puis les dimensions de l'ombre.
    b. On déplace le carton pour obtenir une ombre de 9 600 cm². À quelle distance de la lampe se trouve-t-il ?
  hint: |
    Pour la seconde question, le quotient des aires donne le carré du rapport.
  parts:
    a1:
      section: retrouver
      ask: Le rapport
      expected: 6,5
      check: 260/40
      nudge: Mets les deux distances à la lampe dans la même unité, puis divise.
      wrong:
        5,5: Tu as pris la distance du carton au mur. Tout se mesure depuis la lampe.
    a2:
      section: effets
      ask: La longueur puis la largeur de l'ombre, en centimètres
      expected: 78 ; 52
      check: (12 \times 260/40 ; 8 \times 260/40)
      nudge: Chaque côté du carton est agrandi dans le même rapport.
      wrong:
        18,5 ; 14,5: Tu as ajouté le rapport au lieu de multiplier.
    b:
      section: retrouver
      expected: 26
      unit: cm
      check: 260/\sqrt{9600/(12 \times 8)}
      nudge: Déduis le nouveau rapport des deux aires. Le mur, lui, n'a pas bougé.
      wrong:
        2,6: Tu as divisé par le quotient des aires, qui est le carré du rapport.
        400: Le carton serait derrière le mur. C'est la distance du mur qu'il faut diviser.
  solution: |
    a. Le carton et l'ombre sont du même côté de $L$ : le rapport est $260 \div 40 = 6,5$. L'ombre mesure $12 \times 6,5 = 78$ cm sur $8 \times 6,5 = 52$ cm.
    b. L'aire du carton est de 96 cm². Le nouveau rapport $k$ vérifie $k^2 = 9600 \div 96 = 100$. Il est positif, donc $k = 10$.
    Le carton est à $260 \div 10 = 26$ cm de la lampe.
- id: trapeze
  stars: 3
  calculator: true
  statement: |
    Les diagonales du trapèze $ABCD$ se coupent en $I$, et $(AB) \parallel (CD)$. On donne $AB = 4$ cm, $CD = 10$ cm et $IA = 3$ cm. L'aire de $IAB$ est de 4 cm².
    a. Une homothétie de centre $I$ transforme $A$ en $C$ et $B$ en $D$. Quel est son rapport ?
    b. Calcule $AC$, puis l'aire de $ICD$.
    c. Quel est le rapport de l'homothétie de centre $I$ qui transforme $ICD$ en $IAB$ ?
  hint: |
    Fais un croquis : de quel côté de $I$ se trouvent un point et son image ?
  parts:
    a:
      section: negatif
      expected: -2,5
      check: -10/4
      nudge: Compare les deux bases, puis regarde où est $I$ par rapport à $A$ et $C$.
      wrong:
        2,5: Le centre est entre un point et son image.
        -0,4: "On part de la petite base : l'homothétie agrandit."
    b1:
      section: effets
      ask: $AC$
      expected: 10,5
      unit: cm
      check: 3 + 3 \times 10/4
      nudge: Le rapport s'applique aux distances mesurées depuis $I$. Commence par $IC$.
      wrong:
        7,5: C'est $IC$. La diagonale commence en $A$.
    b2:
      ask: L'aire de $ICD$
      expected: 25
      unit: cm²
      check: 4 \times (10/4)^2
      nudge: Le triangle $ICD$ est l'image de $IAB$. Par combien les aires sont-elles multipliées ?
      wrong:
        10: Tu as oublié d'élever le rapport au carré.
    c:
      section: retrouver
      expected: -0,4
      check: -4/10
      nudge: Cette fois, $[CD]$ est le segment de départ et $[AB]$ son image.
      wrong:
        2,5: Pour revenir en arrière, on prend l'inverse du rapport, pas son opposé.
        0,4: Au retour aussi, on traverse le centre.
  solution: |
    a. L'image de $[AB]$ est $[CD]$ : les longueurs sont multipliées par $10 \div 4 = 2,5$. Comme $I$ est entre $A$ et $C$, le rapport est $-2,5$.
    b. On a $IC = 2,5 \times 3 = 7,5$ cm, donc $AC = 3 + 7,5 = 10,5$ cm. L'aire de $ICD$ est $4 \times 2,5^2 = 25$ cm².
    c. Dans l'autre sens, les longueurs sont multipliées par $4 \div 10 = 0,4$. On traverse toujours $I$ : le rapport est $-0,4$.
