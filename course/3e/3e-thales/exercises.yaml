- id: premier-papillon
  stars: 1
  statement: |
    Les segments $[AC]$ et $[BD]$ se coupent en $S$, et $(AB) \parallel (CD)$. On donne $SA = 2$ cm, $SB = 3$ cm, $SC = 5$ cm et $CD = 8$ cm. Calcule $SD$ et $AB$.
  figure: e-papillon
  hint: |
    Associe les longueurs portées par une même droite.
  answer: |
    $SD = 7,5$ cm et $AB = 3,2$ cm.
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
  answer: |
    Leurs angles mesurent $38°$, $57°$ et $85°$ ; $[LA]$ est homologue à $[ER]$.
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
  answer: |
    Oui, les deux quotients valent 0,75.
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
  answer: |
    Les deux quotients valent 0,75 ; $CD = 40$ cm.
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
  answer: |
    Non, car $\frac{50}{90} \ne \frac{56}{100}$.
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
  answer: |
    Oui, le rapport est 0,05 ; l'aire est de 270 cm².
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
  answer: |
    $BC = 400$ m, $CD = 1000$ m, $DE = 600$ m ; oui, en 16,8 min.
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
  answer: |
    $BC = 25$ cm, $AH = 12$ cm, $BH = 9$ cm ; 36 %.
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
  answer: |
    $CF = 4,5$ m ; oui, sa contenance est d'environ 5 089 L.
  solution: |
    a. Les droites $(OF)$ et $(PC)$ sont sécantes en $B$. Les droites $(OP)$ et $(CF)$ sont verticales, donc parallèles. D'après le théorème de Thalès, $\frac{BP}{BC} = \frac{OP}{CF}$.
    $$CF = \frac{1,2 \times 1,5}{0,4} = 4,5 \text{ m}$$
    b. Le rayon est de 0,6 m, donc le volume est $\pi \times 0,6^2 \times 4,5 \approx 5,089$ m³. Cela fait environ 5 089 L : le puits peut contenir 5 000 L.
