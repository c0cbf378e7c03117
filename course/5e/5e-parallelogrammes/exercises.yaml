- id: mesures
  stars: 1
  statement: |
    $RSTU$ est un parallélogramme tel que $RS = 6,5$ cm, $ST = 4$ cm et $\widehat{RST} = 115°$. Donne $TU$, $RU$ et $\widehat{RUT}$, en justifiant.
  hint: |
    Fais un croquis pour voir ce qui est opposé à quoi.
  answer: |
    $TU = 6,5$ cm, $RU = 4$ cm et $\widehat{RUT} = 115°$.
  solution: |
    Dans un parallélogramme, les côtés opposés ont la même longueur. Donc $TU = RS = 6,5$ cm et $RU = ST = 4$ cm.
    Les angles opposés ont la même mesure. Donc $\widehat{RUT} = \widehat{RST} = 115°$.
- id: quatrieme
  stars: 1
  statement: |
    Reproduis la figure et place le point $H$ tel que $EFGH$ soit un parallélogramme.
  figure: quatrieme
  hint: |
    Le trajet de $E$ à $H$ doit copier celui de $F$ à $G$.
  answer: |
    $H$ est 2 carreaux à droite de $E$ et 3 carreaux plus haut.
  solution: |
    Les côtés $[EH]$ et $[FG]$ doivent être parallèles et de même longueur.
    De $F$ à $G$, on avance de 2 carreaux vers la droite et de 3 vers le haut. On refait ce trajet depuis $E$ pour placer $H$.
- id: aire-perimetre
  stars: 1
  statement: |
    Calcule l'aire et le périmètre de ce parallélogramme.
  figure: aire-perimetre
  hint: |
    La hauteur ne sert que dans un des deux calculs.
  answer: |
    Aire : 30 cm². Périmètre : 25 cm.
  solution: |
    L'aire est le produit de la base par la hauteur : $7,5 \times 4 = 30$ cm².
    Les côtés opposés sont égaux, donc le périmètre est $2 \times (7,5 + 5) = 25$ cm.
- id: par-diagonales
  stars: 2
  statement: |
    Construis un parallélogramme $IJKL$ de centre $O$ tel que $IK = 9$ cm, $JL = 5$ cm et $\widehat{IOJ} = 50°$. Décris ta construction.
  hint: |
    Commence par le triangle $IOJ$.
  answer: |
    On construit $IOJ$ avec $OI = 4,5$ cm et $OJ = 2,5$ cm, puis les symétriques de $I$ et $J$ par rapport à $O$.
  solution: |
    Les diagonales se coupent en leur milieu, donc $OI = 9 \div 2 = 4,5$ cm et $OJ = 5 \div 2 = 2,5$ cm.
    On trace un angle de $50°$ de sommet $O$, et on place $I$ et $J$ sur ses côtés.
    On construit $K$ et $L$, symétriques de $I$ et $J$ par rapport à $O$, puis on trace $IJKL$.
- id: diametres
  stars: 2
  statement: |
    $[AC]$ et $[BD]$ sont deux diamètres distincts d'un cercle de centre $O$.
    a. Démontre que $ABCD$ est un rectangle.
    b. Comment choisir ces diamètres pour obtenir un carré ?
  hint: |
    Que représentent les deux diamètres pour le quadrilatère ?
  answer: |
    a. Ses diagonales ont même milieu et même longueur. b. Perpendiculaires.
  solution: |
    a. Les diagonales $[AC]$ et $[BD]$ ont le même milieu $O$, donc $ABCD$ est un parallélogramme.
    Ce sont deux diamètres du même cercle : elles ont la même longueur. Donc $ABCD$ est un rectangle.
    b. Avec des diamètres perpendiculaires, $ABCD$ est aussi un losange : c'est un carré.
- id: verger
  stars: 2
  statement: |
    Un verger a la forme d'un parallélogramme de base 0,3 km et de hauteur associée 80 m. Calcule son aire en m², puis en hectares.
  hint: |
    Écris les deux longueurs en mètres avant de multiplier.
  answer: |
    24 000 m², soit 2,4 ha.
  solution: |
    La base mesure 300 m, donc l'aire est $300 \times 80 = 24000$ m².
    Un hectare vaut 10 000 m², et $24000 \div 10000 = 2,4$. Le verger couvre 2,4 ha.
- id: deux-parallelogrammes
  stars: 3
  statement: |
    $ABCD$ et $DCEF$ sont des parallélogrammes. Démontre que le quadrilatère non croisé $ABEF$ en est un aussi.
  figure: accoles
  hint: |
    Compare $[AB]$ et $[FE]$ à un même troisième segment.
  answer: |
    $[AB]$ et $[FE]$ sont parallèles et de même longueur.
  solution: |
    $ABCD$ est un parallélogramme, donc $(AB) \parallel (DC)$ et $AB = DC$.
    $DCEF$ est un parallélogramme, donc $(FE) \parallel (DC)$ et $FE = DC$.
    Deux droites parallèles à une même troisième sont parallèles, donc $(AB) \parallel (FE)$. De plus, $AB = FE$.
    Or un quadrilatère non croisé qui a deux côtés opposés parallèles et de même longueur est un parallélogramme. Donc $ABEF$ en est un.
- id: pelouse
  stars: 3
  statement: |
    Une allée en forme de parallélogramme traverse ce jardin rectangulaire. On sème du gazon sur tout le reste. Un sac permet de semer 40 m². Combien de sacs faut-il acheter ?
  figure: pelouse
  hint: |
    La hauteur de l'allée est une dimension du jardin.
  answer: |
    5 sacs.
  solution: |
    Aire du jardin : $18 \times 11 = 198$ m².
    L'allée a une base de 2,5 m et une hauteur de 11 m. Son aire est $2,5 \times 11 = 27,5$ m².
    Il reste $198 - 27,5 = 170,5$ m² à semer.
    4 sacs couvrent 160 m², ce qui ne suffit pas. 5 sacs couvrent 200 m² : il faut 5 sacs.
- id: losange-aire
  stars: 3
  statement: |
    Le triangle $KLM$ est rectangle en $L$, avec $LK = 6$ cm et $LM = 2,5$ cm. Les points $P$ et $R$ sont les symétriques de $K$ et $M$ par rapport à $L$.
    a. Démontre que $KMPR$ est un losange.
    b. Calcule son aire en cm², puis en mm².
  hint: |
    Étudie les diagonales. En quels triangles découpent-elles la figure ?
  answer: |
    C'est un losange de 30 cm², soit 3000 mm².
  solution: |
    a. Par symétrie, $L$ est le milieu des diagonales $[KP]$ et $[MR]$ : $KMPR$ est un parallélogramme. Ses diagonales sont perpendiculaires, car l'angle en $L$ est droit. C'est donc un losange.
    b. Il est formé de quatre triangles rectangles d'aire $6 \times 2,5 \div 2 = 7,5$ cm².
    Son aire est $4 \times 7,5 = 30$ cm², soit 3000 mm².
