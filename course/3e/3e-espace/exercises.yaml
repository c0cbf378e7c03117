- id: dedans-dehors
  stars: 1
  statement: |
    On considère la sphère et la boule de centre $O$ et de diamètre 14 cm. On a $OA = 7$ cm, $OB = 4$ cm et $OC = 10$ cm. Quels points appartiennent à la sphère ? À la boule ?
  hint: |
    Compare chaque distance au rayon.
  parts:
    q1:
      section: sphere-boule
      ask: Sur la sphère
      right: Le point $A$
      nudge: Déduis le rayon du diamètre, puis cherche qui est exactement à cette distance de $O$.
      wrong:
        Le point $B$: Il est à l'intérieur. La sphère, c'est seulement la surface.
        Le point $C$: Compare 10 cm au rayon, et non au diamètre.
        Le point $O$: Le centre n'est pas sur la surface.
    q2:
      ask: Dans la boule
      right:
        - Le point $A$
        - Le point $B$
        - Le point $O$
      nudge: La boule est pleine. Elle contient sa surface et tout son intérieur.
      wrong:
        Le point $C$: Sa distance au centre dépasse le rayon.
  solution: |
    Le rayon mesure 7 cm.
    Comme $OA = 7$ cm, $A$ est sur la sphère, donc aussi dans la boule.
    Comme $4 < 7$, $B$ appartient à la boule, mais pas à la sphère. Il en est de même pour $O$.
    Comme $10 > 7$, $C$ n'appartient ni à l'une ni à l'autre.
- id: ballon
  stars: 1
  calculator: true
  statement: |
    Un ballon est assimilé à une boule de 22 cm de diamètre. Calcule son volume au centimètre cube près, puis en litres au dixième près.
  hint: |
    La formule utilise le rayon.
  parts:
    q1:
      section: volume-boule
      ask: Le volume en centimètres cubes
      expected: 5575
      unit: cm³
      round: 0
      check: \frac{4}{3}\pi \times (22/2)^3
      nudge: Trouve le rayon du ballon, puis élève-le au cube dans la formule de la boule.
      wrong:
        44602: Tu as mis le diamètre dans la formule, à la place du rayon.
        507: Tu as élevé le rayon au carré. Pour un volume, il faut son cube.
    q2:
      section: formulaire
      ask: Le volume en litres
      expected: 5,6
      unit: L
      round: 1
      check: \frac{4}{3}\pi \times (22/2)^3/1000
      nudge: Un litre remplit un cube de 10 cm d'arête. Combien cela fait-il de centimètres cubes ?
  solution: |
    Le rayon mesure 11 cm.
    $$V = \frac{4}{3} \times \pi \times 11^3 \approx 5575$$
    Le volume est d'environ 5 575 cm³. Un litre vaut 1 000 cm³ : cela fait environ 5,6 L.
- id: lire-carte
  stars: 1
  statement: |
    Sur ce planisphère simplifié, donne la latitude et la longitude des points $A$, $B$ et $C$.
  figure: carte
  hint: |
    L'équateur est la ligne horizontale marquée $0°$.
  parts:
    q1:
      section: reperage
      ask: Le point $A$
      right: $60°$ N et $30°$ E
      nudge: Depuis $A$, suis la ligne horizontale jusqu'au bord gauche, puis la verticale jusqu'en bas.
      wrong:
        $30°$ N et $60°$ E: Tu as échangé les deux mesures. La latitude se lit sur le bord gauche.
        $60°$ N et $30°$ O: L'ouest est à gauche du méridien de Greenwich.
        $30°$ N et $60°$ O: Tu as échangé les mesures, et confondu l'est et l'ouest.
    q2:
      ask: Le point $B$
      right: $30°$ S et $60°$ O
      nudge: Situe d'abord $B$ par rapport aux deux lignes bleues, puis compte les lignes.
      wrong:
        $60°$ S et $30°$ O: La latitude se compte depuis l'équateur, la longitude depuis Greenwich.
        $30°$ N et $60°$ O: Ce point est sous l'équateur.
        $60°$ N et $30°$ O: Tu as interverti les mesures et changé d'hémisphère.
    q3:
      ask: Le point $C$
      right: Latitude $0°$, longitude $60°$ E
      nudge: Le point $C$ est sur une ligne bleue. Est-ce l'équateur ou le méridien de Greenwich ?
      wrong:
        Latitude $60°$ N, longitude $0°$: Ce serait un point du méridien de Greenwich, la ligne bleue verticale.
        Latitude $0°$, longitude $60°$ O: Regarde de quel côté de Greenwich se trouve $C$.
  solution: |
    La latitude se lit sur le bord gauche et la longitude sur le bord inférieur.
    Le point $A$ est à $60°$ au nord de l'équateur et à $30°$ à l'est de Greenwich.
    Le point $B$ est à $30°$ au sud et à $60°$ à l'ouest.
    Le point $C$ est sur l'équateur : sa latitude est $0°$. Sa longitude est $60°$ E.
- id: pave-coupe
  stars: 2
  statement: |
    Le pavé droit $ABCDEFGH$ est tel que $AB = 8$ cm, $BC = 6$ cm et $AE = 5$ cm. On le coupe par le plan qui contient $[AE]$ et $[CG]$. Donne la nature de la section, puis calcule son aire.
  figure: pave
  hint: |
    Calcule $AC$ dans la face du dessous.
  parts:
    q1:
      section: sections
      ask: La nature de la section
      right: Un rectangle non carré
      nudge: L'arête $[AE]$ est perpendiculaire à la face du dessous. Que dire de l'angle en $A$ de la section ?
      wrong:
        Un carré: Compare $AE$ à la diagonale $AC$.
        Un parallélogramme non rectangle: La perspective déforme les angles. Imagine la coupe vue de face.
        Un triangle rectangle: C'est la moitié de la face du dessous. La section a quatre sommets.
    q2:
      ask: Son aire
      expected: 50
      unit: cm²
      check: 5\sqrt{8^2 + 6^2}
      nudge: Il te manque $AC$. Le triangle $ABC$ est rectangle en $B$.
      wrong:
        70: Tu as pris $8 + 6$ pour $AC$. Ce sont les carrés qui s'additionnent.
        40: C'est l'aire de la face avant. La section suit la diagonale $[AC]$.
  solution: |
    Le plan est parallèle à l'arête $[BF]$ : la section $ACGE$ est un rectangle.
    Dans $ABC$ rectangle en $B$, le théorème de Pythagore donne $AC^2 = 8^2 + 6^2 = 100$, donc $AC = 10$ cm.
    L'aire de la section est $10 \times 5 = 50$ cm².
- id: toupie
  stars: 2
  calculator: true
  statement: |
    Une toupie est formée d'un cône de rayon 3 cm et de hauteur 7 cm, surmonté d'une demi-boule de même rayon. Son bois pèse 0,7 g par centimètre cube. Calcule son volume exact, puis sa masse au gramme près.
  figure: toupie
  hint: |
    Calcule chaque volume en gardant $\pi$.
  parts:
    q1:
      section: assemblage
      ask: Le volume exact
      expected: 39π
      unit: cm³
      check: \pi \times 3^2 \times 7/3 + \frac{2}{3}\pi \times 3^3
      nudge: Calcule à part le cône et la demi-boule, puis additionne les deux multiples de $\pi$.
      wrong:
        57π: Tu as compté une boule entière.
        81π: Tu as oublié de diviser par 3 pour le cône.
    q2:
      ask: La masse
      expected: 86
      unit: g
      round: 0
      check: 0,7 \times (\pi \times 3^2 \times 7/3 + \frac{2}{3}\pi \times 3^3)
      nudge: Chaque centimètre cube pèse 0,7 g. Repars du volume exact, et n'arrondis qu'à la fin.
      wrong:
        175: Tu as divisé le volume par 0,7 au lieu de le multiplier.
        27: Tu as perdu le facteur $\pi$ en route.
  solution: |
    Le cône a pour volume $\frac{\pi \times 3^2 \times 7}{3} = 21\pi$ cm³.
    La demi-boule a pour volume $\frac{2}{3} \times \pi \times 3^3 = 18\pi$ cm³.
    Le volume total est $39\pi$ cm³, et la masse $0,7 \times 39\pi \approx 86$ g.
- id: maquette
  stars: 2
  calculator: true
  statement: |
    Un château d'eau haut de 30 m contient 750 m³. Sa maquette mesure 60 cm de haut. Combien de litres contient-elle ?
  hint: |
    Calcule le rapport avec deux hauteurs dans la même unité.
  parts:
    q1:
      section: agrandir
      expected: 6
      unit: L
      check: 750 \times 1000 \times (0,6/30)^3
      nudge: Trouve le rapport de réduction. Un volume est multiplié par son cube.
      wrong:
        15000: Tu as multiplié le volume par le rapport, comme une longueur.
        300: Le carré du rapport sert pour les aires.
  solution: |
    Le rapport de réduction est $k = \frac{0,6}{30} = 0,02$.
    Les volumes sont multipliés par $k^3$ : $750 \times 0,02^3 = 0,006$ m³.
    Comme un mètre cube vaut 1 000 L, la maquette contient 6 L.
- id: verre
  stars: 3
  calculator: true
  statement: |
    Un verre a la forme d'un cône, pointe en bas, de hauteur 12 cm et de diamètre 8 cm.
    a. Calcule sa contenance, au centilitre près.
    b. Yanis le remplit jusqu'à mi-hauteur et le croit à moitié plein. A-t-il raison ?
    c. On remplit des verres jusqu'à 9 cm de hauteur. Combien peut-on en servir avec 1,5 L de jus ?
  hint: |
    Le liquide forme un petit cône, réduction du verre.
  parts:
    a:
      section: formulaire
      expected: 20
      unit: cL
      round: 0
      check: \pi \times (8/2)^2 \times 12/3/10
      nudge: Calcule le volume du cône en centimètres cubes. Chacun vaut un millilitre.
      wrong:
        60: C'est la contenance d'un cylindre. Pour un cône, on divise par 3.
        80: Tu as pris 8 cm pour le rayon.
    b:
      section: section-cone
      right: Non, il est plein au huitième
      nudge: Toutes les dimensions du cône de liquide sont divisées par 2. Et son volume ?
      wrong:
        Oui, il est plein à moitié: La hauteur est divisée par 2, mais le rayon aussi.
        Non, il est plein au quart: Tu as élevé le rapport au carré, comme pour une aire.
        Non, il est plein au sixième: Tu as calculé $2 \times 3$ au lieu de $2^3$.
    c:
      expected: 17
      unit: verres
      check: \lfloor 1500/(\pi \times 4^2 \times 12/3 \times (9/12)^3) \rfloor
      nudge: Compare 9 cm à la hauteur du verre pour trouver le volume servi. Convertis ensuite 1,5 L.
      wrong:
        18: Le dernier verre ne serait pas rempli jusqu'à 9 cm.
        9: Tu as multiplié la contenance par le rapport, et non par son cube.
  solution: |
    a. Le rayon mesure 4 cm : $V = \frac{\pi \times 4^2 \times 12}{3} = 64\pi \approx 201$ cm³, soit environ 20 cL.
    b. Le liquide est une réduction du verre de rapport $\frac{1}{2}$. Le volume est multiplié par $\left(\frac{1}{2}\right)^3 = \frac{1}{8}$ : Yanis a tort.
    c. Le rapport est $9 \div 12 = 0,75$. Un verre reçoit $0,75^3 \times 64\pi = 27\pi$ cm³. Or $\frac{1500}{27\pi} \approx 17,7$ : on peut servir 17 verres.
- id: parallele
  stars: 3
  calculator: true
  statement: |
    On assimile la Terre à une boule de centre $O$ et de rayon 6 370 km. Deux stations sont sur le parallèle de latitude $60°$ N, aux longitudes $10°$ E et $30°$ E. Le point $M$ est sur ce parallèle, de centre $H$.
    a. Justifie que $\widehat{HOM} = 30°$, puis calcule $HM$.
    b. Calcule la longueur du parallèle, au kilomètre près.
    c. Quelle distance sépare les stations le long de ce parallèle, au kilomètre près ?
  figure: parallele
  hint: |
    L'axe des pôles est perpendiculaire au plan de l'équateur. Un tour complet correspond à $360°$ de longitude.
  parts:
    a1:
      section: reperage
      ask: La justification de l'angle
      criteria:
        - L'axe $(OH)$ est perpendiculaire au plan de l'équateur.
        - 'On retire la latitude de cet angle droit : $90° - 60° = 30°$.'
      nudge: Sur la figure, quel angle forment ensemble $\widehat{HOM}$ et l'angle marqué ?
    a2:
      section: section-sphere
      ask: La longueur $HM$
      expected: 3185
      unit: km
      check: 6370 \sin(30°)
      nudge: Dans $OHM$, l'hypoténuse est un rayon de la Terre. Où est $[HM]$ par rapport à l'angle en $O$ ?
      wrong:
        5517: Avec le cosinus de $30°$, tu as calculé $OH$.
    b:
      expected: 20012
      unit: km
      round: 0
      check: 2\pi \times 6370 \sin(30°)
      nudge: Ce parallèle est le cercle de centre $H$ qui passe par $M$.
      wrong:
        40024: C'est la longueur de l'équateur. Le parallèle a un rayon plus petit.
        10006: Tu as calculé $\pi r$, soit un demi-cercle.
    c:
      section: reperage
      expected: 1112
      unit: km
      round: 0
      check: 2\pi \times 6370 \sin(30°) \times (30 - 10)/360
      nudge: Quelle fraction d'un tour complet l'écart de longitude représente-t-il ?
      wrong:
        2224: Tu as additionné les longitudes, mais les deux stations sont à l'est.
  solution: |
    a. L'axe $(OH)$ est perpendiculaire au plan de l'équateur, donc $\widehat{HOM} = 90° - 60° = 30°$. Dans $OHM$ rectangle en $H$, $HM = 6370 \times \sin(30°) = 3185$ km.
    b. Le parallèle mesure $2 \times \pi \times 3185 \approx 20012$ km.
    c. L'écart de longitude est de $20°$. La distance est d'environ $20012 \times \frac{20}{360} \approx 1112$ km.
- id: billes
  stars: 3
  calculator: true
  statement: |
    Un vase est un pavé droit de dimensions intérieures 10 cm, 10 cm et 20 cm de haut. On y dépose 120 billes de 2 cm de diamètre.
    a. Calcule le volume des billes, au centimètre cube près.
    b. Peut-on ajouter 1,5 L d'eau sans déborder ?
    c. On verse 1 L d'eau, qui recouvre les billes. Quelle hauteur atteint-elle, au millimètre près ?
  hint: |
    L'eau et les billes occupent ensemble un pavé droit de même base que le vase.
  parts:
    a:
      section: volume-boule
      expected: 503
      unit: cm³
      round: 0
      check: 120 \times \frac{4}{3}\pi \times (2/2)^3
      nudge: Commence par une seule bille, sans arrondir son volume.
      wrong:
        4021: Les 2 cm sont le diamètre d'une bille.
        480: Tu as arrondi le volume d'une bille avant de multiplier par 120.
    b:
      section: assemblage
      right: Non
      nudge: Retire le volume des billes de celui du vase, puis convertis ce qui reste en litres.
      wrong:
        Oui: As-tu compté les billes ? Compare la place libre à 1 500 cm³, sans trop arrondir.
    c:
      expected: 15,0
      unit: cm
      round: 1
      check: (1000 + 120 \times \frac{4}{3}\pi)/(10 \times 10)
      nudge: Additionne les volumes de l'eau et des billes. Tu connais aussi l'aire du fond.
      wrong:
        10: C'est la hauteur de l'eau seule. Les billes font monter le niveau.
  solution: |
    a. Le rayon d'une bille est de 1 cm. Leur volume total est $120 \times \frac{4}{3} \times \pi \times 1^3 = 160\pi \approx 503$ cm³.
    b. Le vase contient $10 \times 10 \times 20 = 2000$ cm³. Il reste environ 1 497 cm³, soit un peu moins de 1,5 L : l'eau déborderait.
    c. L'eau et les billes occupent environ 1 503 cm³, sur une base de 100 cm². La hauteur est d'environ $1503 \div 100 \approx 15,0$ cm.
