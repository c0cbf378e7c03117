- id: decrire-pyramide
  stars: 1
  statement: |
    Observe cette pyramide.
    a. Nomme son sommet et sa base. Quelle est la nature de la base ?
    b. Combien a-t-elle de faces ? Et d'arêtes ?
  figure: ex-pentagone
  hint: |
    Compte à part ce qui appartient à la base et ce qui monte vers la pointe, sans oublier les pointillés.
  parts:
    a1:
      section: pyramide
      ask: Le sommet et la base
      right: $T$ et $IJKLM$
      nudge: Quel point appartient à toutes les faces latérales ?
      wrong:
        $I$ et $TJKLM$: $I$ n'est pas relié à tous les autres points.
        $T$ et $IJKL$: La base contient tous les autres sommets.
    a2:
      ask: La nature de la base
      right: Un pentagone
      nudge: Compte ses côtés, pointillés compris.
      wrong:
        Un quadrilatère: As-tu compté les côtés cachés ?
        Un hexagone: Le sommet de la pyramide n'est pas sur la base.
    b:
      ask: Le nombre de faces, puis d'arêtes
      expected: 6 ; 10
      check: (5+1 ; 2 \times 5)
      nudge: Chaque côté de la base porte une face, et de chacun de ses sommets monte une arête.
      wrong:
        5 ; 10: La base est aussi une face.
        6 ; 5: Les côtés de la base sont aussi des arêtes.
  solution: |
    a. Toutes les faces triangulaires contiennent $T$ : c'est le sommet. La base $IJKLM$ a cinq côtés : c'est un pentagone.
    b. Il y a 5 faces latérales et la base, soit 6 faces.
    Il y a 5 arêtes autour de la base et 5 arêtes latérales, soit 10 arêtes.
- id: deux-volumes
  stars: 1
  calculator: true
  statement: |
    Calcule le volume de chaque solide.
    a. Une pyramide de hauteur 9 cm, dont la base est un rectangle de 7 cm sur 4 cm.
    b. Un cône de hauteur 6 cm et de rayon 4 cm. Donne la valeur exacte, puis l'arrondi au cm³.
  hint: |
    Commence par l'aire de la base. La suite du calcul est la même pour les deux solides.
  parts:
    a:
      section: volume-pyramide
      expected: 84
      unit: cm³
      check: 7 \times 4 \times 9/3
      nudge: Commence par l'aire du rectangle de base.
      wrong:
        252: C'est le volume du pavé. La pyramide en occupe le tiers.
    b1:
      section: volume-cone
      ask: La valeur exacte
      expected: 32π
      unit: cm³
      check: \pi \times 4^2 \times 6/3
      nudge: Calcule l'aire du disque en gardant la lettre $\pi$.
      wrong:
        96π: C'est le volume du cylindre de même hauteur.
        16π: Le rayon est élevé au carré, pas doublé.
    b2:
      ask: L'arrondi
      expected: 101
      unit: cm³
      round: 0
      check: \pi \times 4^2 \times 6/3
      nudge: Utilise la touche $\pi$, puis regarde le chiffre des dixièmes.
      wrong:
        100: Tu as coupé les décimales, ou pris 3,14, trop peu précis ici. Prends la touche $\pi$ et arrondis.
  solution: |
    a. L'aire de la base est $7 \times 4 = 28$ cm². Le volume est $\frac{28 \times 9}{3} = 84$ cm³.
    b. L'aire de la base est $\pi \times 4^2 = 16\pi$ cm².
    $$V = \frac{16\pi \times 6}{3} = 32\pi \approx 101$$
    Le volume du cône est $32\pi$ cm³, soit environ 101 cm³.
- id: sommets-du-pave
  stars: 1
  statement: |
    Dans le repère de la figure, d'origine $A$, on a $B(4 ; 0 ; 0)$, $D(0 ; 3 ; 0)$ et $E(0 ; 0 ; 2)$.
    Donne les coordonnées de $C$, de $H$ et du milieu $I$ de $[EF]$.
  figure: ex-pave
  hint: |
    Pars de $A$ et suis les arêtes. Si tu ne te déplaces pas dans une direction, la coordonnée correspondante est nulle.
  parts:
    q1:
      section: lire-coordonnees
      ask: $C$
      expected: (4 ; 3 ; 0)
      check: (4+0 ; 0+3 ; 0+0)
      nudge: Va de $A$ à $C$ en passant par $B$.
      wrong:
        (4 ; 3 ; 2): C'est le point $G$, au-dessus de $C$.
    q2:
      ask: $H$
      expected: (0 ; 3 ; 2)
      check: (0+0 ; 3+0 ; 0+2)
      nudge: Au-dessus de quel sommet $H$ se trouve-t-il ?
      wrong:
        (0 ; 2 ; 3): L'altitude s'écrit en dernier.
    q3:
      ask: $I$
      expected: (2 ; 0 ; 2)
      check: (4/2 ; 0 ; 2)
      nudge: Pars de $E$ et parcours la moitié de l'arête.
      wrong:
        (2 ; 0 ; 1): L'altitude ne change pas le long de $[EF]$.
  solution: |
    Pour atteindre $C$, on avance de 4 selon l'axe $x$, puis de 3 selon l'axe $y$, sans monter : $C(4 ; 3 ; 0)$.
    Le point $H$ est 2 unités au-dessus de $D$ : $H(0 ; 3 ; 2)$.
    Le point $I$ est 2 unités au-dessus du milieu de $[AB]$ : $I(2 ; 0 ; 2)$.
- id: chapeau-de-fete
  stars: 2
  statement: |
    Célia fabrique un chapeau conique sans fond. Le rayon de sa base doit mesurer 9 cm et sa hauteur 12 cm.
    a. Calcule la longueur d'une génératrice.
    b. Donne le rayon et l'angle du secteur de disque qu'elle doit découper.
  hint: |
    La hauteur, un rayon et une génératrice forment un triangle rectangle. Compare ensuite l'arc du secteur à un cercle entier.
  parts:
    a:
      section: cone
      expected: 15
      unit: cm
      check: \sqrt{9^2+12^2}
      nudge: La hauteur, un rayon et une génératrice forment un triangle rectangle.
      wrong:
        21: Ce sont les carrés des longueurs qui s'ajoutent.
    b1:
      section: patron-cone
      ask: Le rayon du secteur
      expected: 15
      unit: cm
      check: \sqrt{9^2+12^2}
      nudge: Le centre du secteur devient la pointe du chapeau.
      wrong:
        9: C'est le rayon de la base, pas celui du patron.
    b2:
      ask: L'angle du secteur
      expected: 216
      unit: °
      check: 360 \times 9/\sqrt{9^2+12^2}
      nudge: L'arc doit faire le tour de la base. Quelle fraction du cercle entier est-ce ?
      wrong:
        144: C'est l'angle de la chute.
        270: Le rayon du secteur est la génératrice, pas la hauteur.
  solution: |
    a. La génératrice est l'hypoténuse d'un triangle rectangle. D'après le théorème de Pythagore, elle mesure $\sqrt{9^2 + 12^2} = 15$ cm.
    b. Le secteur a donc un rayon de 15 cm. Son arc a la longueur du cercle de base, soit $18\pi$ cm, alors que le cercle entier mesure $30\pi$ cm.
    L'angle est proportionnel à la longueur de l'arc :
    $$360 \times \frac{18\pi}{30\pi} = 216$$
    Le secteur a un angle de $216°$.
- id: silo
  stars: 2
  calculator: true
  statement: |
    Un silo à grains est formé d'un cylindre de 7 m de haut, posé sur un cône de 2,4 m de haut. Tous deux ont un diamètre de 4 m.
    Calcule le volume du silo, arrondi au m³.
  figure: silo
  hint: |
    Calcule séparément les deux volumes, en gardant $\pi$ jusqu'à la fin. Quel est le rayon ?
  parts:
    q1:
      section: volume-cone
      expected: 98
      unit: m³
      round: 0
      check: \pi \times 2^2 \times 7+\pi \times 2^2 \times 2,4/3
      nudge: Calcule séparément le cylindre et le cône, avec leur rayon commun.
      wrong:
        392: 4 m est le diamètre.
        118: Le volume du cône demande une division par 3.
  solution: |
    Le rayon mesure $4 \div 2 = 2$ m.
    Le volume du cylindre est $\pi \times 2^2 \times 7 = 28\pi$ m³.
    Celui du cône est $\frac{\pi \times 2^2 \times 2,4}{3} = 3,2\pi$ m³.
    Au total, le silo a un volume de $31,2\pi \approx 98$ m³.
- id: bougies
  stars: 2
  statement: |
    Adam fait fondre un pavé de cire de 15 cm sur 10 cm sur 8 cm. Il coule des bougies en forme de pyramide, de 10 cm de haut, dont la base est un carré de 6 cm de côté.
    a. Combien de bougies peut-il fabriquer ?
    b. Avec la même base, quelle hauteur faudrait-il choisir pour en obtenir exactement 25 ?
  hint: |
    Compare le volume de cire à celui d'une bougie. Pour la question b, cherche d'abord le volume d'une nouvelle bougie.
  parts:
    a:
      section: volume-pyramide
      expected: 10
      unit: bougies
      check: 15 \times 10 \times 8/(6^2 \times 10/3)
      nudge: Compare le volume de cire à celui d'une bougie.
      wrong:
        3: Une pyramide n'occupe que le tiers du pavé de même base et de même hauteur.
    b:
      section: trouver-hauteur
      expected: 4
      unit: cm
      check:
        solve: 25 \times 6^2 \times x/3=15 \times 10 \times 8
      nudge: Cherche le volume d'une bougie, puis écris une équation.
      wrong:
        48: C'est le volume d'une bougie, en cm³.
        4/3: N'oublie pas le tiers dans la formule du volume.
  solution: |
    a. Le volume de cire est $15 \times 10 \times 8 = 1200$ cm³. Celui d'une bougie est $\frac{6^2 \times 10}{3} = 120$ cm³.
    Adam peut fabriquer $1200 \div 120 = 10$ bougies.
    b. Chaque bougie aurait un volume de $1200 \div 25 = 48$ cm³. Si $h$ est sa hauteur en cm :
    $$\frac{36 \times h}{3} = 48$$
    Donc $12h = 48$ et $h = 4$. Il faudrait une hauteur de 4 cm.
- id: verriere
  stars: 3
  calculator: true
  statement: |
    Une verrière est une pyramide régulière $SABCD$. Sa base est un carré de centre $O$ et de 8 m de côté. Ses arêtes latérales mesurent 9 m.
    a. Calcule $AC^2$, puis justifie que $OA^2 = 32$.
    b. Calcule la hauteur $SO$, puis le volume de la verrière, arrondi au m³.
  figure: verriere
  hint: |
    Dessine à plat le carré $ABCD$, puis le triangle $SOA$. Dans chacun, cherche l'angle droit.
  parts:
    a1:
      section: trouver-hauteur
      ask: $AC^2$
      expected: 128
      check: 8^2+8^2
      nudge: $[AC]$ est une diagonale du carré de base.
      wrong:
        256: On additionne les carrés des côtés, on n'élève pas leur somme au carré.
    a2:
      ask: La justification
      criteria:
        - $O$ est le milieu de $[AC]$, donc $OA = \frac{AC}{2}$.
        - Ainsi $OA^2 = \frac{AC^2}{4} = \frac{128}{4} = 32$.
      nudge: Quand une longueur est divisée par 2, que devient son carré ?
    b1:
      ask: La hauteur $SO$
      expected: 7
      unit: m
      check: \sqrt{9^2-32}
      nudge: Place-toi dans le triangle $SOA$, rectangle en $O$.
      wrong:
        49: C'est $SO^2$.
    b2:
      section: volume-pyramide
      ask: Le volume
      expected: 149
      unit: m³
      round: 0
      check: 8^2 \times \sqrt{9^2-32}/3
      nudge: Il te faut l'aire du carré et la hauteur que tu viens de trouver.
      wrong:
        192: Les 9 m mesurent une arête, pas la hauteur.
        448: Il reste à prendre le tiers.
  solution: |
    a. Le triangle $ABC$ est rectangle en $B$. D'après le théorème de Pythagore, $AC^2 = 8^2 + 8^2 = 128$.
    $O$ est le milieu de $[AC]$, donc $OA^2 = \frac{AC}{2} \times \frac{AC}{2} = \frac{128}{4} = 32$.
    b. Le triangle $SOA$ est rectangle en $O$, donc $SO^2 = SA^2 - OA^2 = 81 - 32 = 49$. Ainsi $SO = 7$ m.
    $$V = \frac{8^2 \times 7}{3} \approx 149$$
    La verrière a un volume d'environ 149 m³.
- id: verre-a-moitie
  stars: 3
  calculator: true
  statement: |
    Un verre est un cône de 8 cm de diamètre et de 12 cm de hauteur, pointe en bas. Yanis y verse du jus jusqu'à mi-hauteur et annonce : « Il est à moitié plein. »
    a. Calcule la contenance du verre, arrondie au centilitre.
    b. Quelle fraction du verre est réellement remplie ?
  figure: verre
  hint: |
    Le jus forme un petit cône, qui est une réduction du verre. Son rayon a changé lui aussi.
  parts:
    a:
      section: volume-cone
      expected: 20
      unit: cL
      round: 0
      check: \pi \times 4^2 \times 12/3/10
      nudge: Calcule le volume en cm³. Un centilitre en contient 10.
      wrong:
        201: Ce sont des millilitres.
        80: Tu as pris le diamètre pour le rayon.
    b:
      expected: 1/8
      check: (2^2 \times 6)/(4^2 \times 12)
      nudge: Le jus forme un petit cône. Quels sont son rayon et sa hauteur ?
      wrong:
        1/2: Le rayon diminue en même temps que la hauteur.
        1/4: La base est 4 fois plus petite, et la hauteur diminue aussi.
  solution: |
    a. Le rayon mesure 4 cm.
    $$V = \frac{\pi \times 4^2 \times 12}{3} = 64\pi \approx 201$$
    Le verre contient environ 201 mL, soit 20 cL en arrondissant.
    b. Le jus forme une réduction du verre de rapport $\frac{1}{2}$ : un cône de hauteur 6 cm et de rayon 2 cm.
    Son volume est $\frac{\pi \times 2^2 \times 6}{3} = 8\pi$ cm³.
    La fraction remplie est $\frac{8\pi}{64\pi} = \frac{1}{8}$. Yanis se trompe : il faudrait 8 fois cette quantité pour remplir le verre.
- id: coin-de-cube
  stars: 3
  statement: |
    $ABCDEFGH$ est un cube de 6 cm d'arête, placé dans un repère d'origine $A$ et d'unité 1 cm. On a $B(6 ; 0 ; 0)$, $D(0 ; 6 ; 0)$ et $E(0 ; 0 ; 6)$.
    Les points $I$, $J$ et $K$ sont les milieux de $[FE]$, $[FG]$ et $[FB]$.
    a. Donne les coordonnées de $I$, $J$ et $K$.
    b. Calcule le volume de la pyramide $FIJK$.
    c. On coupe de la même façon les huit coins du cube. Quelle fraction du cube reste-t-il ?
  figure: coin
  hint: |
    Dans un tétraèdre, chaque face peut servir de base. Choisis-en une qui est posée sur une face du cube.
  parts:
    a1:
      section: lire-coordonnees
      ask: $I$
      expected: (3 ; 0 ; 6)
      check: (6/2 ; 0 ; 6)
      nudge: Trouve les coordonnées de $F$, puis va à mi-chemin de $E$.
      wrong:
        (3 ; 0 ; 3): $I$ reste sur la face du haut.
    a2:
      ask: $J$
      expected: (6 ; 3 ; 6)
      check: (6 ; 6/2 ; 6)
      nudge: De $F$ à $G$, une seule coordonnée change. Laquelle ?
      wrong:
        (6 ; 6 ; 6): Ce sont les coordonnées de $G$, au bout de l'arête.
    a3:
      ask: $K$
      expected: (6 ; 0 ; 3)
      check: (6 ; 0 ; 6/2)
      nudge: $K$ est à la verticale de $B$.
    b:
      section: volume-pyramide
      expected: 4,5
      unit: cm³
      check: (3 \times 3/2) \times 3/3
      nudge: Choisis pour base le triangle rectangle $FIJ$.
      wrong:
        9: La base est un triangle, pas un carré.
        13,5: C'est le volume d'un prisme.
    c:
      expected: 5/6
      check: 1-8 \times (3 \times 3/2 \times 3/3)/6^3
      nudge: Enlève les huit pyramides au volume du cube.
      wrong:
        1/6: C'est la fraction enlevée.
        47/48: Tu n'as coupé qu'un coin.
  solution: |
    a. On a $F(6 ; 0 ; 6)$. En se déplaçant de 3 cm le long de chaque arête, on obtient $I(3 ; 0 ; 6)$, $J(6 ; 3 ; 6)$ et $K(6 ; 0 ; 3)$.
    b. On prend pour base le triangle $FIJ$, rectangle en $F$, d'aire $\frac{3 \times 3}{2} = 4,5$ cm². La hauteur est alors $FK = 3$ cm.
    Le volume est $\frac{4,5 \times 3}{3} = 4,5$ cm³.
    c. Le cube a un volume de $6^3 = 216$ cm³. Il reste $216 - 8 \times 4,5 = 180$ cm³, soit $\frac{180}{216} = \frac{5}{6}$ du cube.
