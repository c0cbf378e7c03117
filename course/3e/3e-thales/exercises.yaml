- id: premier-papillon
  stars: 1
  statement: |
    Les segments $[AC]$ et $[BD]$ se coupent en $S$, et $(AB) \parallel (CD)$. On donne $SA = 2$ cm, $SB = 3$ cm, $SC = 5$ cm et $CD = 8$ cm. Calcule $SD$ et $AB$.
  figure: e-papillon
  hint: |
    Associe les longueurs portées par une même droite.
  parts:
    q1:
      section: papillon
      ask: $SD$
      expected: 7,5
      unit: cm
      check:
        solve: 2/5 = 3/x
      nudge: Écris les trois quotients, avec les côtés de $SAB$ au numérateur. Garde les deux premiers.
      wrong:
        6: Tu as ajouté 3 cm. Les longueurs sont proportionnelles.
        1,2: "Un quotient est à l'envers : $[SD]$ est dans la grande aile."
    q2:
      ask: $AB$
      expected: 3,2
      unit: cm
      check:
        solve: 2/5 = x/8
      nudge: Le côté $[AB]$ est une réduction de $[CD]$. De quel rapport ?
      wrong:
        20: Tu as agrandi $CD$ au lieu de le réduire.
        4,8: Tu as associé $SB$ et $SC$, qui ne sont pas sur la même droite.
  solution: |
    Les droites $(AC)$ et $(BD)$ sont sécantes en $S$, et $(AB) \parallel (CD)$. D'après le théorème de Thalès :
    $$\frac{SA}{SC} = \frac{SB}{SD} = \frac{AB}{CD}$$
    Donc $SD = \frac{5 \times 3}{2} = 7,5$ cm et $AB = \frac{2 \times 8}{5} = 3,2$ cm.
- id: deux-angles
  stars: 1
  statement: |
    Dans le triangle $LAC$, l'angle en $L$ mesure $38°$ et l'angle en $A$ mesure $85°$. Dans le triangle $MER$, l'angle en $M$ mesure $57°$ et l'angle en $E$ mesure $38°$.
    Montre que ces triangles sont semblables. Quel côté est homologue à $[LA]$ ?
  hint: |
    Il manque un angle dans chaque triangle : calcule-le.
  parts:
    q1:
      section: semblables
      ask: La démonstration
      criteria:
        - La somme des angles donne $57°$ en $C$, ou $85°$ en $R$.
        - 'Les triangles ont deux angles deux à deux égaux : ils sont semblables.'
      nudge: Utilise la somme des angles d'un triangle, puis compare les deux listes de mesures.
    q2:
      section: rapport
      ask: Le côté homologue à $[LA]$
      right: $[ER]$
      nudge: Cherche dans $MER$ le sommet qui a le même angle que $L$, puis que $A$.
      wrong:
        $[ME]$: Tu as suivi l'ordre des lettres. Ce sont les angles qui décident.
        $[MR]$: L'angle en $M$ ne se retrouve ni en $L$ ni en $A$.
  solution: |
    L'angle en $C$ mesure $180° - 38° - 85° = 57°$. L'angle en $R$ mesure $180° - 57° - 38° = 85°$.
    Les angles sont deux à deux de même mesure, donc les triangles sont semblables.
    Le sommet $L$ correspond à $E$ et le sommet $A$ correspond à $R$ : $[LA]$ est homologue à $[ER]$.
- id: paralleles-ou-non
  stars: 1
  statement: |
    Dans un triangle $TUV$, $X$ est sur $[TU]$ et $Y$ est sur $[TV]$. On donne $TX = 6$ cm, $TU = 8$ cm, $TY = 9$ cm et $TV = 12$ cm. Les droites $(XY)$ et $(UV)$ sont-elles parallèles ?
  hint: |
    Calcule séparément deux quotients de longueurs qui partent de $T$.
  parts:
    q1:
      section: prouver
      ask: Les quotients $\frac{TX}{TU}$ puis $\frac{TY}{TV}$
      expected: 0,75 ; 0,75
      check: (6/8 ; 9/12)
      nudge: Sur chaque côté, divise la petite longueur par la grande.
      wrong:
        2 ; 3: Tu as calculé des différences.
    q2:
      section: reciproque
      ask: La conclusion
      right: Oui, par la réciproque du théorème de Thalès
      nudge: Compare tes quotients, vérifie l'ordre des points, puis choisis la propriété qui conclut.
      wrong:
        Oui, par le théorème de Thalès: Le théorème suppose déjà les droites parallèles.
        Non, car les longueurs $XU$ et $YV$ sont différentes: Ce sont les quotients qui doivent être égaux, pas les écarts.
  solution: |
    D'une part, $\frac{TX}{TU} = \frac{6}{8} = 0,75$. D'autre part, $\frac{TY}{TV} = \frac{9}{12} = 0,75$.
    Les quotients sont égaux, et les points $T$, $X$, $U$ et $T$, $Y$, $V$ sont alignés dans le même ordre.
    D'après la réciproque du théorème de Thalès, $(XY)$ et $(UV)$ sont parallèles.
- id: tabouret
  stars: 2
  statement: |
    Les pieds $[AC]$ et $[BD]$ d'un tabouret pliant se croisent en $O$. On donne $OA = OB = 24$ cm et $OC = OD = 32$ cm. L'assise $[AB]$ mesure 30 cm.
    a. Montre que l'assise est parallèle au sol $(CD)$.
    b. Calcule l'écartement $CD$ des pieds.
  figure: e-tabouret
  hint: |
    La réciproque sert pour la première question, le théorème pour la seconde.
  parts:
    a:
      section: prouver
      criteria:
        - Calculés séparément, $\frac{OA}{OC}$ et $\frac{OB}{OD}$ valent tous deux 0,75.
        - Les points $A$, $O$, $C$ et $B$, $O$, $D$ sont alignés dans le même ordre.
        - On conclut par la réciproque du théorème de Thalès.
      nudge: Forme un quotient sur chaque pied, à partir du croisement $O$.
    b:
      section: papillon
      expected: 40
      unit: cm
      check:
        solve: 30/x = 24/32
      nudge: Le parallélisme est acquis. Le quotient $\frac{AB}{CD}$ est donc égal aux deux autres.
      wrong:
        22,5: "Ton rapport est à l'envers : le triangle du bas est le plus grand."
        38: Tu as ajouté 8 cm au lieu de multiplier par un rapport.
  solution: |
    a. On a $\frac{OA}{OC} = \frac{24}{32} = 0,75$ et, de même, $\frac{OB}{OD} = 0,75$. Les points $A$, $O$, $C$ et $B$, $O$, $D$ sont alignés dans le même ordre. D'après la réciproque du théorème de Thalès, $(AB) \parallel (CD)$.
    b. On peut maintenant appliquer le théorème de Thalès : $\frac{AB}{CD} = \frac{OA}{OC}$. Donc $CD = \frac{30 \times 32}{24} = 40$ cm.
- id: etagere
  stars: 2
  calculator: true
  statement: |
    Une étagère triangulaire $SAB$ porte une planche $[MN]$, avec $M$ sur $[SA]$ et $N$ sur $[SB]$. Sa base $[AB]$ est horizontale. Inès mesure $SM = 50$ cm, $MA = 40$ cm, $SN = 56$ cm et $NB = 44$ cm.
    La planche est-elle parfaitement horizontale ?
  hint: |
    Calcule d'abord $SA$ et $SB$, puis compare deux quotients sans les arrondir.
  parts:
    q1:
      section: non-paralleles
      right: Non, car $50 \times 100 \ne 90 \times 56$
      nudge: Compare $\frac{SM}{SA}$ et $\frac{SN}{SB}$ de façon exacte.
      wrong:
        Oui, car $\frac{50}{90} \approx 0,56$: Deux nombres différents peuvent avoir le même arrondi.
        Non, car $50 - 40 \ne 56 - 44$: Des différences ne prouvent rien ici. Il faut des quotients.
        Oui, car les points sont dans le même ordre: L'ordre ne suffit pas sans l'égalité des quotients.
  solution: |
    On a $SA = 50 + 40 = 90$ cm et $SB = 56 + 44 = 100$ cm.
    On compare $\frac{SM}{SA} = \frac{50}{90}$ et $\frac{SN}{SB} = \frac{56}{100}$ par les produits en croix : $50 \times 100 = 5000$ et $90 \times 56 = 5040$.
    Les quotients sont différents. D'après la contraposée du théorème de Thalès, $(MN)$ n'est pas parallèle à $(AB)$ : la planche n'est pas parfaitement horizontale.
- id: voiles
  stars: 2
  calculator: true
  statement: |
    Les côtés d'une voile triangulaire mesurent 3 m, 7,2 m et 7,8 m. Son aire est de 10,8 m². Sur une maquette, les côtés de la voile mesurent 39 cm, 15 cm et 36 cm.
    a. Les deux voiles sont-elles des triangles semblables ?
    b. Déduis-en l'aire de la petite voile, en cm².
  hint: |
    Convertis en centimètres et range les côtés par ordre croissant.
  parts:
    a:
      section: cotes
      right: Oui
      nudge: Divise le plus petit côté par le plus petit, le moyen par le moyen, le grand par le grand.
      wrong:
        Non: L'énoncé ne donne pas les côtés dans le même ordre. Range-les avant de comparer.
    b:
      section: rapport
      expected: 270
      unit: cm²
      check: 10,8 \times 10000 \times (15/300)^2
      nudge: Une aire est multipliée par le carré du rapport. Pense aussi à convertir les mètres carrés.
      wrong:
        5400: Tu as multiplié l'aire par le rapport, comme une longueur.
  solution: |
    a. En centimètres, $\frac{15}{300} = 0,05$, $\frac{36}{720} = 0,05$ et $\frac{39}{780} = 0,05$. Les longueurs sont proportionnelles, donc les triangles sont semblables.
    b. L'aire est multipliée par le carré du rapport : $10,8 \times 0,05^2 = 0,027$ m², soit 270 cm².
- id: course
  stars: 3
  calculator: true
  statement: |
    Une course d'orientation suit le trajet $A$, $B$, $C$, $D$, $E$. Les segments $[AE]$ et $[BD]$ se coupent en $C$. Les droites $(AB)$ et $(DE)$ sont perpendiculaires à $(AE)$. On donne $AB = 240$ m, $AC = 320$ m et $CE = 800$ m.
    a. Calcule $BC$.
    b. Calcule $CD$ et $DE$.
    c. Malo court à 8 km/h de moyenne. Finit-il en moins de 20 minutes ?
  figure: e-course
  hint: |
    Avant d'utiliser le théorème de Thalès, justifie que deux droites sont parallèles.
  parts:
    a:
      section: papillon
      expected: 400
      unit: m
      check: \sqrt{240^2 + 320^2}
      nudge: Le triangle $ABC$ a un angle droit, et tu en connais deux côtés.
      wrong:
        560: Tu as additionné les longueurs au lieu de leurs carrés.
    b1:
      ask: $CD$
      expected: 1000
      unit: m
      check: \sqrt{240^2 + 320^2} \times 800/320
      nudge: Deux perpendiculaires à $(AE)$ sont parallèles. Trouve le rapport du papillon avec $CE$ et $CA$.
      wrong:
        160: Tu as réduit $BC$, alors que $CDE$ est la grande aile.
        640: Tu as associé $CD$ et $CA$, qui ne sont pas sur la même droite.
    b2:
      ask: $DE$
      expected: 600
      unit: m
      check:
        solve: 240/x = 320/800
      nudge: Quel côté du petit triangle est parallèle à $[DE]$ ? Applique-lui le même rapport.
      wrong:
        720: Tu as ajouté 480 m à $AB$ au lieu de multiplier.
    c:
      right: Oui
      nudge: Additionne les quatre tronçons. Compare à ce que Malo parcourt en un tiers d'heure.
      wrong:
        Non: Le trajet ne suit pas les pointillés. Et attention, 0,28 h ne fait pas 28 min.
  solution: |
    a. Le triangle $ABC$ est rectangle en $A$. D'après le théorème de Pythagore, $BC^2 = 240^2 + 320^2 = 160000$, donc $BC = 400$ m.
    b. Les droites $(AB)$ et $(DE)$ sont perpendiculaires à une même droite, donc parallèles. Comme $(AE)$ et $(BD)$ sont sécantes en $C$, le théorème de Thalès donne :
    $$\frac{CE}{CA} = \frac{CD}{CB} = \frac{DE}{AB}$$
    Or $\frac{800}{320} = 2,5$. Donc $CD = 2,5 \times 400 = 1000$ m et $DE = 2,5 \times 240 = 600$ m.
    c. Le trajet mesure $240 + 400 + 1000 + 600 = 2240$ m, soit 2,24 km. Il dure $2,24 \div 8 = 0,28$ h, soit $0,28 \times 60 = 16,8$ min. Malo finit en moins de 20 minutes.
- id: hauteur
  stars: 3
  calculator: true
  statement: |
    Le triangle $ABC$ est rectangle en $A$, avec $AB = 15$ cm et $AC = 20$ cm. La hauteur issue de $A$ coupe $[BC]$ en $H$.
    a. Calcule $BC$.
    b. Démontre que les triangles $ABC$ et $HBA$ sont semblables.
    c. Déduis-en $AH$ et $BH$.
    d. Quel pourcentage de l'aire de $ABC$ le triangle $HBA$ occupe-t-il ?
  figure: e-hauteur
  hint: |
    Les deux triangles ont un angle en commun. Pour le rapport, compare leurs hypoténuses.
  parts:
    a:
      section: cotes
      expected: 25
      unit: cm
      check: \sqrt{15^2 + 20^2}
      nudge: Le côté $[BC]$ est l'hypoténuse de $ABC$.
      wrong:
        625: C'est $BC^2$. Il reste une racine carrée à prendre.
    b:
      section: semblables
      criteria:
        - Les deux triangles ont un angle droit, l'un en $A$ et l'autre en $H$.
        - "Ils partagent l'angle en $B$ : deux angles égaux suffisent."
      nudge: Tu n'as besoin d'aucune longueur. Trouve deux paires d'angles égaux.
    c1:
      section: rapport
      ask: $AH$
      expected: 12
      unit: cm
      check: 20 \times 15/\sqrt{15^2 + 20^2}
      nudge: Le côté $[AH]$ fait face à l'angle en $B$. Quel côté de $ABC$ lui fait face aussi ?
      wrong:
        9: Tu as réduit $[AB]$, qui touche l'angle en $B$.
    c2:
      ask: $BH$
      expected: 9
      unit: cm
      check: 15 \times 15/\sqrt{15^2 + 20^2}
      nudge: Le côté $[BH]$ relie $B$ à l'angle droit. Cherche son homologue dans le grand triangle.
      wrong:
        12,5: Le pied de cette hauteur n'est pas le milieu de $[BC]$.
    d:
      expected: 36
      unit: '%'
      check: 100 \times 15^2/(15^2 + 20^2)
      nudge: Calcule les deux aires, ou sers-toi du rapport de réduction.
      wrong:
        60: C'est le rapport des longueurs, pas celui des aires.
  solution: |
    a. Dans $ABC$ rectangle en $A$, le théorème de Pythagore donne $BC^2 = 15^2 + 20^2 = 625$, donc $BC = 25$ cm.
    b. Les deux triangles ont chacun un angle droit et partagent l'angle en $B$. Ils ont deux angles deux à deux égaux, donc ils sont semblables.
    c. Les hypoténuses $[BC]$ et $[BA]$ sont homologues : le rapport est $\frac{15}{25} = 0,6$. Le côté $[AH]$, opposé à l'angle en $B$, est homologue à $[AC]$. Donc $AH = 0,6 \times 20 = 12$ cm, puis $BH = 0,6 \times 15 = 9$ cm.
    d. L'aire est multipliée par $0,6^2 = 0,36$ : le triangle $HBA$ occupe 36 % de l'aire de $ABC$.
- id: puits
  stars: 3
  calculator: true
  statement: |
    Pour mesurer un puits vide aux parois verticales, Zoé recule jusqu'à ce que le bord $B$ cache tout juste le coin opposé $F$ du fond. Son œil $O$ est à 1,50 m du sol et ses pieds $P$ sont à 0,40 m du bord. Le puits est un cylindre de diamètre $BC = 1,20$ m.
    a. Calcule sa profondeur $CF$.
    b. Peut-il contenir 5 000 L d'eau ?
  figure: e-puits
  hint: |
    Cherche un papillon de sommet $B$. Pour le volume, il faut le rayon.
  parts:
    a:
      section: papillon
      expected: 4,5
      unit: m
      check:
        solve: 0,4/1,2 = 1,5/x
      nudge: Zoé et la paroi sont verticales, donc parallèles. Compare $BC$ à $BP$.
      wrong:
        0,5: "Un quotient est à l'envers : $BCF$ est le grand triangle."
        0,32: Tu as associé $[OP]$ à $[BC]$. Les côtés verticaux vont ensemble.
    b:
      right: Oui
      nudge: Calcule le volume du cylindre. Un mètre cube contient 1 000 L.
      wrong:
        Non: C'est serré. Utilise la touche $\pi$, et vérifie ta conversion en litres.
  solution: |
    a. Les droites $(OF)$ et $(PC)$ sont sécantes en $B$. Les droites $(OP)$ et $(CF)$ sont verticales, donc parallèles. D'après le théorème de Thalès, $\frac{BP}{BC} = \frac{OP}{CF}$.
    $$CF = \frac{1,2 \times 1,5}{0,4} = 4,5 \text{ m}$$
    b. Le rayon est de 0,6 m, donc le volume est $\pi \times 0,6^2 \times 4,5 \approx 5,089$ m³. Cela fait environ 5 089 L : le puits peut contenir 5 000 L.
