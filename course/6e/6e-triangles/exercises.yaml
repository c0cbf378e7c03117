- id: possible-ou-non
  stars: 1
  statement: |
    Peut-on construire un triangle avec ces longueurs ? Si oui, construis-le.
    a. 7 cm ; 3 cm ; 5 cm.
    b. 2 cm ; 9 cm ; 6 cm.
  hint: |
    Repère la plus grande longueur, puis additionne les deux autres.
  answer: |
    a. Oui ; b. non.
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
  answer: |
    $\widehat{GIH} = 39°$.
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
  answer: |
    $16°$.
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
  answer: |
    Les deux autres angles mesurent $32°$.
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
  answer: |
    a. Rectangle en $C$ ; b. isocèle en $D$ ; c. équilatéral.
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
  answer: |
    Elle est au centre du cercle circonscrit, à l'extérieur du triangle.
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
  answer: |
    Trois triangles, dont les côtés comptent 5, 5 et 2 allumettes ; 5, 4 et 3 ; ou 4, 4 et 4.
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
  answer: |
    a. $30°$ ; b. $75°$ ; c. $15°$.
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
  answer: |
    a. $OA = OB = OC$ ; b. $35°$ et $55°$ ; c. il est rectangle en $C$.
  solution: |
    a. $[OA]$, $[OB]$ et $[OC]$ sont des rayons, donc $OA = OB = OC$. Les deux triangles sont isocèles en $O$.
    b. $\widehat{AOB}$ est plat, donc $\widehat{AOC} = 180° - 70° = 110°$. Dans chaque triangle, les angles à la base sont égaux.
    $$\widehat{ACO} = (180° - 110°) \div 2 = 35°$$
    $$\widehat{OCB} = (180° - 70°) \div 2 = 55°$$
    c. $\widehat{ACB} = 35° + 55° = 90°$. Le triangle $ABC$ est rectangle en $C$.
