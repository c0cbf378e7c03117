- id: possible-ou-non
  stars: 1
  statement: |
    Peut-on construire un triangle avec ces longueurs ? Si oui, construis-le.
    a. 7 cm ; 3 cm ; 5 cm.
    b. 2 cm ; 9 cm ; 6 cm.
  hint: |
    Repère la plus grande longueur, puis additionne les deux autres.
  parts:
    a1:
      section: triangle-impossible
      ask: Le triangle existe-t-il ?
      right: Oui
      nudge: Compare le plus long côté à la somme des deux autres.
      wrong:
        Non: Bout à bout, les deux petits côtés dépassent 7 cm.
    a2:
      section: trois-longueurs
      ask: La construction, si elle est possible
      criteria:
        - Un côté mesure 7 cm.
        - Deux arcs de 3 cm et de 5 cm, tracés depuis ses extrémités, se coupent au troisième sommet.
      nudge: Trace le plus long côté, puis prends ton compas.
    b:
      section: triangle-impossible
      right: Non
      nudge: Des arcs de 2 cm et de 6 cm pourraient-ils se rejoindre ?
      wrong:
        Oui: Le plus long côté mesure 9 cm. Additionne les deux autres.
  solution: |
    a. $7 < 3 + 5$, donc le triangle existe. On trace le côté de 7 cm, puis un arc de rayon 3 cm depuis une extrémité et un arc de rayon 5 cm depuis l'autre.
    ![](possible)
    b. $9 > 2 + 6$ : les arcs ne se couperaient pas. Le triangle n'existe pas.
- id: angle-manquant
  stars: 1
  statement: |
    Calcule la mesure de $\widehat{GIH}$.
  figure: angle-manquant
  hint: |
    Que vaut la somme des trois angles ?
  parts:
    q1:
      section: troisieme-angle
      expected: 39
      unit: °
      check: 180-29-112
      nudge: Que vaut la somme des trois angles d'un triangle ?
      wrong:
        141: C'est la somme des deux angles connus.
  solution: |
    Dans le triangle $GHI$, la somme des angles vaut $180°$.
    $$29° + 112° = 141°$$
    $$\widehat{GIH} = 180° - 141° = 39°$$
- id: echelle
  stars: 1
  statement: |
    Une échelle est posée contre un mur vertical. Elle fait un angle de $74°$ avec le sol horizontal. Quel angle aigu fait-elle avec le mur ?
  hint: |
    Fais un croquis. Quelle sorte de triangle forment le mur, le sol et l'échelle ?
  parts:
    q1:
      section: particuliers
      expected: 16
      unit: °
      check: 180-90-74
      nudge: Fais un croquis. Quel angle le mur fait-il avec le sol ?
      wrong:
        106: Tu as oublié l'angle droit au pied du mur.
  solution: |
    Le mur et le sol sont perpendiculaires : avec l'échelle, ils forment un triangle rectangle.
    Ses deux angles aigus font $90°$ à eux deux, et $90° - 74° = 16°$.
    L'échelle fait un angle de $16°$ avec le mur.
- id: toit
  stars: 2
  statement: |
    Vu de face, un toit forme un triangle $TUV$ isocèle en $T$, avec $\widehat{UTV} = 116°$.
    a. Calcule ses deux autres angles.
    b. Construis un triangle de même forme, avec $TU = 5$ cm.
  hint: |
    Quels sont les deux angles égaux ? Quel autre côté mesure 5 cm ?
  parts:
    a:
      section: angles-isocele
      ask: Les angles en $U$ et en $V$, en degrés
      expected: 32 ; 32
      check: ((180-116)/2 ; (180-116)/2)
      nudge: Les deux angles à la base se partagent ce qui reste.
      wrong:
        64 ; 64: Ces 64° sont pour les deux angles ensemble.
    b:
      section: avec-angles
      criteria:
        - L'angle de sommet $T$ mesure 116°.
        - $U$ et $V$ sont sur ses côtés, à 5 cm de $T$.
      nudge: Commence par l'angle du haut du toit.
  solution: |
    a. La somme des angles vaut $180°$. Pour les angles en $U$ et en $V$, il reste $180° - 116° = 64°$.
    Ces angles à la base sont égaux : chacun mesure $64° \div 2 = 32°$.
    b. On trace un angle de $116°$ de sommet $T$. On place $U$ et $V$ sur ses côtés, à 5 cm de $T$, puis on trace $[UV]$.
    ![](toit)
- id: nature
  stars: 2
  statement: |
    Calcule le troisième angle de chaque triangle, puis donne sa nature.
    a. $ABC$ a un angle de $27°$ en $A$ et de $63°$ en $B$.
    b. $DEF$ a un angle de $44°$ en $D$ et de $68°$ en $E$.
    c. $MNP$ a un angle de $60°$ en $M$ et en $N$.
  hint: |
    Une fois les trois angles connus, cherche un angle droit ou des angles égaux.
  parts:
    a1:
      section: troisieme-angle
      ask: L'angle en $C$
      expected: 90
      unit: °
      check: 180-27-63
      nudge: Additionne les angles en $A$ et en $B$, puis complète.
    a2:
      section: particuliers
      ask: La nature de $ABC$
      right: Rectangle
      nudge: L'angle que tu as trouvé porte un nom.
      wrong:
        Isocèle: Il faudrait deux angles égaux.
        Équilatéral: Il faudrait trois angles égaux.
    b1:
      section: troisieme-angle
      ask: L'angle en $F$
      expected: 68
      unit: °
      check: 180-44-68
      nudge: Enlève à 180° les deux angles connus.
      wrong:
        112: C'est le total des angles en $D$ et en $E$.
    b2:
      section: angles-isocele
      ask: La nature de $DEF$
      right: Isocèle en $D$
      nudge: Deux des angles ont-ils la même mesure ? Lesquels ?
      wrong:
        Isocèle en $E$: Les angles égaux sont à la base, pas au sommet principal.
        Rectangle en $F$: Aucun angle ne mesure 90°.
    c1:
      section: troisieme-angle
      ask: L'angle en $P$
      expected: 60
      unit: °
      check: 180-2 \times 60
      nudge: Il y a deux angles connus à enlever.
      wrong:
        120: La mesure donnée compte deux fois, en $M$ et en $N$.
    c2:
      section: particuliers
      ask: La nature de $MNP$
      right: Équilatéral
      nudge: Compare ses trois angles.
      wrong:
        Rectangle: Ses trois angles sont aigus.
        Quelconque: Ses angles ont quelque chose de particulier.
  solution: |
    a. $180° - (27° + 63°) = 90°$. Le triangle $ABC$ est rectangle en $C$.
    b. $180° - (44° + 68°) = 68°$. Les angles en $E$ et en $F$ sont égaux : $DEF$ est isocèle en $D$.
    c. $180° - (60° + 60°) = 60°$. Les trois angles sont égaux : $MNP$ est équilatéral.
- id: antenne
  stars: 2
  statement: |
    Trois villages $A$, $B$ et $C$ vérifient $AB = 8$ km, $AC = 5$ km et $BC = 4$ km. On veut installer une antenne à la même distance des trois.
    Fais un plan où 1 cm représente 1 km et construis son emplacement. Est-elle à l'intérieur du triangle ?
  hint: |
    Où sont les points équidistants de $A$ et de $B$ ? Et ceux qui sont équidistants de $B$ et de $C$ ?
  parts:
    q1:
      section: circonscrit
      ask: Le plan
      criteria:
        - Les côtés mesurent 8 cm, 5 cm et 4 cm.
        - L'antenne est au point commun des médiatrices de deux côtés.
      nudge: Cherche d'abord les points à égale distance de deux villages.
    q2:
      section: position-centre
      ask: Est-elle à l'intérieur ?
      right: Non
      nudge: Prolonge tes médiatrices jusqu'à ce qu'elles se coupent.
      wrong:
        Oui: "Regarde l'angle en $C$ : il est obtus."
  solution: |
    On construit le triangle au compas. L'antenne est équidistante des trois sommets, donc elle est sur les médiatrices des côtés.
    On en trace deux : elles se coupent en $O$, le centre du cercle circonscrit.
    ![](antenne)
    L'angle en $C$ est obtus, et $O$ est à l'extérieur du triangle.
- id: douze-allumettes
  stars: 3
  statement: |
    Naïm forme le contour d'un triangle avec 12 allumettes identiques, sans en casser. Il les utilise toutes et ne veut pas d'un triangle aplati.
    Trouve toutes les possibilités pour les longueurs des trois côtés.
  hint: |
    Le plus long côté peut-il compter 6 allumettes ? Fais ensuite des essais dans l'ordre.
  parts:
    q1:
      section: triangle-impossible
      ask: Coche toutes les possibilités.
      right:
        - 2, 5 et 5
        - 3, 4 et 5
        - 4, 4 et 4
      nudge: Le plus long côté doit rester plus court que les deux autres réunis.
      wrong:
        3, 3 et 6: Ce triangle serait aplati.
        2, 4 et 6: '2 et 4 font juste 6 : les côtés se couchent.'
        2, 3 et 7: Les deux petits côtés ne se rejoignent pas.
        3, 4 et 4: Il reste une allumette.
  solution: |
    Si le plus long côté compte 6 allumettes ou plus, il en reste au plus 6 pour les deux autres : le triangle est aplati ou impossible.
    - Avec un plus long côté de 5, il reste 7 allumettes : 5 et 2, ou bien 4 et 3.
    - Avec un plus long côté de 4, il en reste 8 : 4 et 4.
    - Avec un plus long côté de 3 ou moins, on utilise au plus 9 allumettes.
    Il y a donc trois triangles possibles.
- id: carre-et-triangle
  stars: 3
  statement: |
    $ABCD$ est un carré et $ABE$ est un triangle équilatéral.
    a. Calcule $\widehat{DAE}$.
    b. Explique pourquoi $ADE$ est isocèle, puis calcule $\widehat{ADE}$.
    c. Calcule $\widehat{EDC}$.
  figure: carre-et-triangle
  hint: |
    Écris sur la figure les angles du carré et ceux du triangle équilatéral. Quels segments ont la même longueur que $[AB]$ ?
  parts:
    a:
      section: particuliers
      expected: 30
      unit: °
      check: 90-180/3
      nudge: En $A$, tu connais l'angle du carré et celui du triangle équilatéral.
      wrong:
        60: C'est $\widehat{EAB}$.
    b1:
      ask: Pourquoi $ADE$ est isocèle
      criteria:
        - $AD = AB$ dans le carré, et $AE = AB$ dans le triangle équilatéral.
        - Donc $AD = AE$.
      nudge: Compare $AD$ et $AE$ au côté $[AB]$.
    b2:
      section: angles-isocele
      ask: $\widehat{ADE}$
      expected: 75
      unit: °
      check: (180-(90-60))/2
      nudge: Dans $ADE$, les angles en $D$ et en $E$ sont égaux.
      wrong:
        150: Il reste à partager entre les deux angles à la base.
    c:
      expected: 15
      unit: °
      check: 90-(180-(90-60))/2
      nudge: $[DE]$ coupe en deux morceaux un coin du carré.
      wrong:
        105: $\widehat{ADC}$ est droit, pas plat.
  solution: |
    a. $\widehat{DAB}$ est droit et $\widehat{EAB} = 60°$, donc $\widehat{DAE} = 90° - 60° = 30°$.
    b. $AD = AB$ dans le carré et $AE = AB$ dans le triangle équilatéral. Donc $AD = AE$ : le triangle $ADE$ est isocèle en $A$. Ses angles à la base sont égaux.
    $$\widehat{ADE} = (180° - 30°) \div 2 = 75°$$
    c. $\widehat{ADC}$ est droit, donc $\widehat{EDC} = 90° - 75° = 15°$.
- id: demi-cercle
  stars: 3
  statement: |
    $[AB]$ est un diamètre de ce cercle de centre $O$, et $C$ est un point du cercle.
    a. Explique pourquoi les triangles $AOC$ et $BOC$ sont isocèles.
    b. Calcule $\widehat{ACO}$, puis $\widehat{OCB}$.
    c. Quelle est la nature du triangle $ABC$ ?
  figure: demi-cercle
  hint: |
    Repère trois rayons. Utilise aussi l'angle plat de sommet $O$.
  parts:
    a:
      section: particuliers
      criteria: $[OA]$, $[OB]$ et $[OC]$ sont des rayons, donc $OA = OB = OC$.
      nudge: Que sont les segments qui partent de $O$ ?
    b1:
      section: angles-isocele
      ask: $\widehat{ACO}$
      expected: 35
      unit: °
      check: (180-(180-70))/2
      nudge: Trouve d'abord $\widehat{AOC}$ grâce à l'angle plat.
      wrong:
        110: C'est l'angle en $O$ de ce triangle.
    b2:
      ask: $\widehat{OCB}$
      expected: 55
      unit: °
      check: (180-70)/2
      nudge: Dans $BOC$, tu connais l'angle au sommet principal.
      wrong:
        70: Les angles égaux sont en $B$ et en $C$.
    c:
      section: particuliers
      right: Rectangle en $C$
      nudge: Réunis les deux angles de sommet $C$.
      wrong:
        Isocèle en $C$: Les angles en $A$ et en $B$ sont différents.
        Équilatéral: Ses angles ne mesurent pas 60°.
  solution: |
    a. $[OA]$, $[OB]$ et $[OC]$ sont des rayons, donc $OA = OB = OC$. Les deux triangles sont isocèles en $O$.
    b. $\widehat{AOB}$ est plat, donc $\widehat{AOC} = 180° - 70° = 110°$. Dans chaque triangle, les angles à la base sont égaux.
    $$\widehat{ACO} = (180° - 110°) \div 2 = 35°$$
    $$\widehat{OCB} = (180° - 70°) \div 2 = 55°$$
    c. $\widehat{ACB} = 35° + 55° = 90°$. Le triangle $ABC$ est rectangle en $C$.
