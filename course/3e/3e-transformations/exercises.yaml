- id: reconnaitre
  stars: 1
  statement: |
    Pour chacun des drapeaux 1, 2 et 3, nomme la transformation qui permet de l'obtenir à partir du drapeau orange : symétrie axiale, symétrie centrale ou translation.
  figure: e-drapeaux
  hint: |
    Le drapeau a-t-il glissé, a-t-il été plié, ou a-t-il fait un demi-tour ?
  answer: |
    1 : symétrie axiale ; 2 : translation ; 3 : symétrie centrale.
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
  answer: |
    Depuis $O$ : $A'$ est 1 carreau plus haut, $B'$ 4 plus haut, $C'$ 2 à gauche et 4 plus haut.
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
  answer: |
    $OP = 6$ cm et $OQ = 1$ cm du côté de $M$ ; $OR = 8$ cm de l'autre côté.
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
  answer: |
    a. $ODE$ ; b. $OEF$ ; c. $DOC$.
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
  answer: |
    80 cm ; $30°$ et $150°$ ; 200 cm².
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
  answer: |
    La rotation de $105°$ autour du centre de la roue ; la place de la nacelle 21.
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
  answer: |
    Le 8 ; centre $O$, $90°$, sens horaire ; centre $A$, rapport 2, aire multipliée par 4 ; 480.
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
  answer: |
    Rapport 6,5 ; 78 cm sur 52 cm ; à 26 cm de la lampe.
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
  answer: |
    $-2,5$ ; $AC = 10,5$ cm et 25 cm² ; $-0,4$.
  solution: |
    a. L'image de $[AB]$ est $[CD]$ : les longueurs sont multipliées par $10 \div 4 = 2,5$. Comme $I$ est entre $A$ et $C$, le rapport est $-2,5$.
    b. On a $IC = 2,5 \times 3 = 7,5$ cm, donc $AC = 3 + 7,5 = 10,5$ cm. L'aire de $ICD$ est $4 \times 2,5^2 = 25$ cm².
    c. Dans l'autre sens, les longueurs sont multipliées par $4 \div 10 = 0,4$. On traverse toujours $I$ : le rapport est $-0,4$.
