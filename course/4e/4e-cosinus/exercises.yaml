- id: deux-cosinus
  stars: 1
  statement: |
    Le triangle $NIL$ est rectangle en $I$. Calcule $\cos \widehat{INL}$ et $\cos \widehat{ILN}$ sous forme de fractions.
  figure: ex-deux-cosinus
  hint: |
    L'hypoténuse est la même pour les deux angles. Seul le côté adjacent change.
  answer: |
    $\cos \widehat{INL} = \frac{15}{17}$ et $\cos \widehat{ILN} = \frac{8}{17}$.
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
  answer: |
    $ME \approx 7,9$ cm.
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
  answer: |
    $\widehat{OSL} \approx 65°$.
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
  answer: |
    Non : il faut environ 41,8 m de câble.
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
  answer: |
    Non, l'angle mesure environ $80°$ : il doit éloigner le pied du mur.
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
  answer: |
    Environ 1697 m.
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
  answer: |
    $\widehat{BAC} = 90°$, $\widehat{ABC} \approx 49°$ et $\widehat{ACB} \approx 41°$.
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
  answer: |
    Environ 103 cm.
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
  answer: |
    a. $\cos(60°) = \frac{BH}{BA} = \frac{3}{6}$ ; b. $BK = 1,5$ cm.
  solution: |
    a. Dans un triangle équilatéral, les angles mesurent $60°$ et chaque hauteur passe par le milieu du côté opposé. Donc $\widehat{ABH} = 60°$ et $BH = 3$ cm.
    Dans le triangle $ABH$ rectangle en $H$ :
    $$\cos(60°) = \frac{BH}{BA} = \frac{3}{6} = 0,5$$
    b. Le triangle $BKH$ est rectangle en $K$ et son hypoténuse est $[BH]$. Donc $\cos(60°) = \frac{BK}{BH}$.
    Ainsi $BK = 3 \times 0,5 = 1,5$ cm.
