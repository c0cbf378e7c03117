- id: deux-cosinus
  stars: 1
  statement: |
    Le triangle $NIL$ est rectangle en $I$. Calcule $\cos \widehat{INL}$ et $\cos \widehat{ILN}$ sous forme de fractions.
  figure: ex-deux-cosinus
  hint: |
    L'hypoténuse est la même pour les deux angles. Seul le côté adjacent change.
  parts:
    q1:
      section: cosinus
      ask: $\cos \widehat{INL}$
      expected: 15/17
      form: fraction
      check: 15/\sqrt{15^2+8^2}
      nudge: Repère l'hypoténuse, puis l'autre côté qui part de $N$.
      wrong:
        8/17: $[IL]$ ne touche pas le sommet $N$.
    q2:
      ask: $\cos \widehat{ILN}$
      expected: 8/17
      form: fraction
      check: 8/\sqrt{15^2+8^2}
      nudge: L'hypoténuse reste la même, mais le côté adjacent change.
      wrong:
        8/15: On divise toujours par l'hypoténuse.
  solution: |
    Le triangle $NIL$ est rectangle en $I$ : son hypoténuse est $[NL]$.
    Le côté adjacent à $\widehat{INL}$ est $[NI]$, donc $\cos \widehat{INL} = \frac{NI}{NL} = \frac{15}{17}$.
    Le côté adjacent à $\widehat{ILN}$ est $[LI]$, donc $\cos \widehat{ILN} = \frac{LI}{NL} = \frac{8}{17}$.
- id: premier-cote
  stars: 1
  calculator: true
  statement: |
    Le triangle $MER$ est rectangle en $E$, avec $MR = 9$ cm et $\widehat{EMR} = 28°$. Calcule $ME$, arrondie au millimètre.
  hint: |
    Sur un croquis, repasse l'hypoténuse et le côté adjacent à l'angle connu, puis écris le cosinus.
  parts:
    q1:
      section: calculer-adjacent
      expected: 7,9
      unit: cm
      round: 1
      check: 9 \times \cos(28°)
      nudge: Écris le cosinus de l'angle en $M$ avec $ME$ et $MR$.
      wrong:
        10,2: "Tu as divisé par le cosinus : $ME$ dépasserait l'hypoténuse."
  solution: |
    Dans le triangle $MER$ rectangle en $E$, on a $\cos \widehat{EMR} = \frac{ME}{MR}$.
    Donc $\cos(28°) = \frac{ME}{9}$, d'où :
    $$ME = 9 \times \cos(28°) \approx 7,9$$
    Le segment $[ME]$ mesure environ 7,9 cm.
- id: premier-angle
  stars: 1
  calculator: true
  statement: |
    Le triangle $SOL$ est rectangle en $O$, avec $SO = 3$ cm et $SL = 7$ cm. Calcule la mesure de $\widehat{OSL}$, arrondie au degré.
  hint: |
    Écris d'abord le cosinus de cet angle sous forme de fraction.
  parts:
    q1:
      section: calculer-angle
      expected: 65
      unit: °
      round: 0
      check: \arccos(3/7) \times 180/\pi
      nudge: Écris le cosinus de cet angle, puis utilise la touche arccos.
      wrong:
        25: C'est l'autre angle aigu, en $L$.
  solution: |
    Dans le triangle $SOL$ rectangle en $O$ :
    $$\cos \widehat{OSL} = \frac{SO}{SL} = \frac{3}{7}$$
    En tapant `arccos(3 ÷ 7)`, on obtient $\widehat{OSL} \approx 65°$.
- id: hauban
  stars: 2
  calculator: true
  statement: |
    Le mât vertical d'un chapiteau est tenu par 4 câbles identiques. Chacun est fixé au sol horizontal à 6 m du pied du mât et fait un angle de $55°$ avec le sol.
    Une bobine de 40 m de câble suffit-elle ?
  figure: hauban
  hint: |
    Quel rôle joue le câble dans le triangle rectangle ? Calcule sa longueur avant de penser aux quatre.
  parts:
    q1:
      section: calculer-hypotenuse
      ask: La longueur totale de câble, au dixième de mètre
      expected: 41,8
      unit: m
      round: 1
      check: 4 \times 6/\cos(55°)
      nudge: Un câble est l'hypoténuse de $APS$. N'arrondis qu'à la fin.
      wrong:
        10,5: C'est la longueur d'un seul câble.
        13,8: Pour trouver l'hypoténuse, on divise par le cosinus.
    q2:
      ask: La bobine suffit-elle ?
      right: Non
      nudge: Compare la longueur nécessaire à celle de la bobine.
      wrong:
        Oui: Avec 40 m, chaque câble mesurerait au plus 10 m.
  solution: |
    Le triangle $APS$ est rectangle en $P$, donc $\cos \widehat{PAS} = \frac{AP}{AS}$.
    $$AS = \frac{6}{\cos(55°)} \approx 10,46$$
    Pour les quatre câbles :
    $$4 \times \frac{6}{\cos(55°)} \approx 41,8$$
    Il faut environ 41,8 m de câble : la bobine de 40 m ne suffit pas.
- id: echelle-sure
  stars: 2
  calculator: true
  statement: |
    La notice d'une échelle de 5 m indique qu'elle doit faire avec le sol un angle compris entre $65°$ et $75°$. Gaspard l'appuie contre un mur vertical, sur un sol horizontal. Le pied de l'échelle est à 90 cm du mur.
    Respecte-t-il la notice ? Sinon, doit-il rapprocher ou éloigner le pied du mur ?
  hint: |
    Fais un schéma et exprime les deux longueurs dans la même unité.
  parts:
    q1:
      section: calculer-angle
      ask: L'angle avec le sol, arrondi au degré
      expected: 80
      unit: °
      round: 0
      check: \arccos(0,9/5) \times 180/\pi
      nudge: Fais un croquis et mets les deux longueurs en mètres.
      wrong:
        10: C'est l'angle avec le mur.
    q2:
      ask: Respecte-t-il la notice ?
      right: Non, il doit éloigner le pied.
      nudge: Imagine le pied qui glisse sur le sol. Comment l'angle change-t-il ?
      wrong:
        Non, il doit rapprocher le pied.: L'échelle serait encore plus redressée.
        Oui, il ne doit rien changer.: L'angle ne doit pas dépasser 75°.
  solution: |
    Le mur, le sol et l'échelle forment un triangle rectangle dont l'échelle est l'hypoténuse. Le côté adjacent à l'angle cherché mesure 0,9 m.
    Le cosinus de cet angle vaut $\frac{0,9}{5} = 0,18$. La calculatrice donne un angle d'environ $80°$, supérieur à $75°$.
    L'échelle est trop redressée. Pour diminuer l'angle, Gaspard doit éloigner du mur le pied de l'échelle.
- id: teleski
  stars: 2
  calculator: true
  statement: |
    Un téléski rectiligne de 850 m de long fait un angle de $19°$ avec l'horizontale. Son départ est à 1420 m d'altitude.
    À quelle altitude se trouve l'arrivée ? Arrondis au mètre.
  hint: |
    Sur un schéma, repère le dénivelé. À quel angle aigu ce côté est-il adjacent ?
  parts:
    q1:
      section: calculer-adjacent
      expected: 1697
      unit: m
      round: 0
      check: 1420+850 \times \cos(71°)
      nudge: "Cherche l'angle entre le téléski et la verticale : le dénivelé lui est adjacent."
      wrong:
        277: C'est le dénivelé. Ajoute l'altitude du départ.
        2224: Avec 19°, tu as calculé la distance horizontale.
  solution: |
    Le téléski est l'hypoténuse d'un triangle rectangle dont le côté vertical est le dénivelé $h$, en mètres.
    L'angle entre le téléski et la verticale mesure $90° - 19° = 71°$. Le côté vertical est adjacent à cet angle, donc $\cos(71°) = \frac{h}{850}$.
    $$h = 850 \times \cos(71°) \approx 277$$
    L'arrivée est à environ $1420 + 277 = 1697$ m d'altitude.
- id: angles-du-triangle
  stars: 3
  calculator: true
  statement: |
    Un triangle $ABC$ est tel que $AB = 4,8$ cm, $AC = 5,5$ cm et $BC = 7,3$ cm.
    Détermine les mesures de ses trois angles, arrondies au degré si nécessaire. Justifie chaque étape.
  hint: |
    Que faut-il avoir démontré avant d'écrire un cosinus ?
  parts:
    q1:
      section: cote-adjacent
      ask: $\widehat{BAC}$
      expected: 90
      unit: °
      check:
        python: print(round(__import__('math').degrees(__import__('math').acos((4.8**2+5.5**2-7.3**2)/(2*4.8*5.5)))))
      nudge: Compare le carré du plus grand côté à la somme des deux autres carrés.
    q2:
      section: calculer-angle
      ask: $\widehat{ABC}$
      expected: 49
      unit: °
      round: 0
      check: \arccos(4,8/7,3) \times 180/\pi
      nudge: Quels sont les deux côtés qui partent de $B$ ?
      wrong:
        41: $[AC]$ n'est pas adjacent à l'angle en $B$.
    q3:
      ask: $\widehat{ACB}$
      expected: 41
      unit: °
      round: 0
      check: \arccos(5,5/7,3) \times 180/\pi
      nudge: La somme des angles t'évite un second cosinus.
      wrong:
        131: Enlève aussi l'angle en $A$.
    q4:
      ask: Les justifications
      criteria:
        - "$BC^2$ et $AB^2 + AC^2$ valent 53,29 : d'après la réciproque du théorème de Pythagore, $ABC$ est rectangle en $A$."
        - On peut alors écrire $\cos \widehat{ABC} = \frac{AB}{BC}$.
        - Les deux angles aigus ont pour somme 90°.
      nudge: Que faut-il avoir prouvé avant d'écrire un cosinus ?
  solution: |
    Le plus grand côté est $[BC]$. D'une part, $BC^2 = 7,3^2 = 53,29$. D'autre part, $AB^2 + AC^2 = 23,04 + 30,25 = 53,29$.
    D'après la réciproque du théorème de Pythagore, $ABC$ est rectangle en $A$ : $\widehat{BAC} = 90°$.
    On peut alors écrire :
    $$\cos \widehat{ABC} = \frac{AB}{BC} = \frac{4,8}{7,3}$$
    La calculatrice donne $\widehat{ABC} \approx 49°$.
    Les deux angles aigus ont pour somme $90°$, donc $\widehat{ACB} \approx 41°$.
- id: balancoire
  stars: 3
  calculator: true
  statement: |
    Une balançoire est accrochée en $O$ par une corde de 2,5 m. Au repos, son siège $R$ est à 45 cm du sol. En se balançant, Zoé amène le siège en $S$ : la corde, tendue, fait alors un angle de $40°$ avec la verticale.
    À quelle hauteur au-dessus du sol se trouve le siège ? Arrondis au centimètre.
  figure: balancoire
  hint: |
    Le point $H$ est à la même hauteur que $S$. Calcule $OH$, puis demande-toi de combien le siège est monté.
  parts:
    q1:
      section: calculer-adjacent
      expected: 103
      unit: cm
      round: 0
      check: 250+45-250 \times \cos(40°)
      nudge: Calcule $OH$, puis la hauteur de $O$ au-dessus du sol.
      wrong:
        192: C'est $OH$, mesurée depuis le haut.
        58: Le siège est monté de cette hauteur, mais il ne partait pas du sol.
  solution: |
    La corde garde sa longueur : $OS = OR = 250$ cm.
    Dans le triangle $OHS$ rectangle en $H$, on a $\cos \widehat{HOS} = \frac{OH}{OS}$.
    $$OH = 250 \times \cos(40°) \approx 191,5$$
    Le point $O$ est à $250 + 45 = 295$ cm du sol. La hauteur du siège est celle de $H$ :
    $$295 - 250 \times \cos(40°) \approx 103$$
    Le siège est à environ 103 cm du sol.
- id: cosinus-soixante
  stars: 3
  statement: |
    $ABC$ est un triangle équilatéral de 6 cm de côté et $H$ est le pied de sa hauteur issue de $A$.
    a. Sans calculatrice, démontre que $\cos(60°) = 0,5$.
    b. Le point $K$ de $[AB]$ est tel que $(HK)$ est perpendiculaire à $(AB)$. Calcule $BK$.
  figure: equilateral
  hint: |
    L'angle de sommet $B$ appartient à deux triangles rectangles. Attention, ils n'ont pas la même hypoténuse.
  parts:
    a:
      section: cosinus
      criteria:
        - $ABC$ est équilatéral, donc l'angle en $B$ mesure 60° et $H$ est le milieu de $[BC]$.
        - Dans $ABH$ rectangle en $H$, $\cos(60°) = \frac{BH}{BA} = \frac{3}{6}$.
      nudge: Où tombe la hauteur dans un triangle équilatéral ?
    b:
      section: calculer-adjacent
      expected: 1,5
      unit: cm
      check: 6/2 \times \cos(60°)
      nudge: Place-toi dans le triangle $BKH$. Quelle est son hypoténuse ?
      wrong:
        3: Dans ce petit triangle, l'hypoténuse est $[BH]$, pas $[BA]$.
  solution: |
    a. Dans un triangle équilatéral, les angles mesurent $60°$ et chaque hauteur passe par le milieu du côté opposé. Donc $\widehat{ABH} = 60°$ et $BH = 3$ cm.
    Dans le triangle $ABH$ rectangle en $H$ :
    $$\cos(60°) = \frac{BH}{BA} = \frac{3}{6} = 0,5$$
    b. Le triangle $BKH$ est rectangle en $K$ et son hypoténuse est $[BH]$. Donc $\cos(60°) = \frac{BK}{BH}$.
    Ainsi $BK = 3 \times 0,5 = 1,5$ cm.
