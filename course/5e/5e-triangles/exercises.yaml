- id: fanion
  stars: 1
  statement: |
    Un fanion triangulaire a un angle de $27°$ et un angle de $63°$. Calcule son troisième angle et donne la nature du triangle.
  hint: |
    Additionne d'abord les deux angles connus.
  answer: |
    $90°$ : le triangle est rectangle.
  solution: |
    La somme des angles d'un triangle vaut $180°$.
    $$180° - (27° + 63°) = 90°$$
    Le troisième angle est droit : le triangle est rectangle.
- id: aire-carreaux
  stars: 1
  statement: |
    Chaque carreau a 1 cm de côté. Calcule l'aire du triangle $KLM$.
  figure: carreaux
  hint: |
    Choisis comme base le côté qui suit une ligne du quadrillage.
  answer: |
    10,5 cm².
  solution: |
    La base $[KL]$ mesure 7 cm. Le sommet $M$ est à 3 cm de $(KL)$ : c'est la hauteur associée.
    $$\frac{7 \times 3}{2} = 10,5$$
    L'aire de $KLM$ est 10,5 cm².
- id: trois-traces
  stars: 1
  statement: |
    Construis $ABC$ avec $BC = 8$ cm, $AB = 5$ cm et $AC = 6,5$ cm. Trace la hauteur issue de $A$, la médiane issue de $A$ et la médiatrice de $[BC]$. Lesquelles sont parallèles ?
  hint: |
    Place le milieu de $[BC]$ : il sert deux fois. L'équerre aussi.
  answer: |
    La hauteur et la médiatrice sont parallèles.
  solution: |
    On place le milieu $M$ de $[BC]$. La médiane est $(AM)$. La hauteur est la perpendiculaire à $(BC)$ passant par $A$, et la médiatrice celle qui passe par $M$.
    ![](trois-traces)
    La hauteur et la médiatrice sont perpendiculaires à la même droite $(BC)$ : elles sont parallèles.
- id: isocele-construire
  stars: 2
  statement: |
    Construis un triangle $PQR$ isocèle en $P$, tel que $QR = 7$ cm et $\widehat{QPR} = 104°$. Écris le calcul nécessaire.
  hint: |
    Il te faut les angles aux extrémités du côté connu.
  answer: |
    On trace $[QR]$, puis un angle de $38°$ en $Q$ et en $R$.
  solution: |
    Le triangle est isocèle en $P$, donc les angles en $Q$ et en $R$ sont égaux.
    $$(180° - 104°) \div 2 = 38°$$
    On trace $[QR]$ de 7 cm puis, du même côté, un angle de $38°$ à chaque extrémité. Les demi-droites se coupent en $P$.
- id: puits
  stars: 2
  statement: |
    Trois fermes $A$, $B$ et $C$ forment un triangle rectangle en $B$, avec $AB = 500$ m, $BC = 1200$ m et $AC = 1300$ m. On veut creuser un puits à égale distance des trois fermes. Où le placer ? À quelle distance de $B$ sera-t-il ?
  hint: |
    Quel point est à la même distance des trois sommets d'un triangle ?
  answer: |
    Au milieu de $[AC]$, à 650 m de $B$.
  solution: |
    Le puits est au centre du cercle circonscrit. Le triangle est rectangle en $B$ : ce centre est le milieu de l'hypoténuse $[AC]$.
    Le rayon vaut $1300 \div 2 = 650$ m. Le puits est à 650 m de chaque ferme, donc de $B$.
- id: orthocentre-dehors
  stars: 2
  statement: |
    Construis $EFG$ avec $EF = 5$ cm, $EG = 4$ cm et $\widehat{FEG} = 120°$. Trace ses trois hauteurs. Où se coupent-elles ?
  hint: |
    Prolonge les côtés $[FE]$ et $[GE]$ au-delà de $E$.
  answer: |
    En un même point, situé à l'extérieur du triangle.
  solution: |
    On trace la perpendiculaire à $(FG)$ passant par $E$, celle à $(EG)$ passant par $F$ et celle à $(EF)$ passant par $G$.
    ![](orthocentre)
    Elles se coupent en l'orthocentre $H$. Il est à l'extérieur, car le triangle a un angle obtus.
- id: deux-calculs
  stars: 3
  statement: |
    Le triangle $ABC$ est rectangle en $A$, et $BC = 10$ cm. Calcule son aire, puis la hauteur $AH$.
  figure: deux-calculs
  hint: |
    L'aire ne change pas quand on prend $[BC]$ pour base.
  answer: |
    L'aire est 24 cm² et $AH = 4,8$ cm.
  solution: |
    Avec les côtés de l'angle droit, l'aire vaut $\frac{6 \times 8}{2} = 24$ cm².
    Avec la base $[BC]$, le produit $10 \times AH$ est le double de l'aire, soit 48.
    Donc $AH = 48 \div 10 = 4,8$ cm.
- id: heritage
  stars: 3
  statement: |
    Un champ $ABC$ a un côté $[BC]$ de 120 m, et la hauteur associée mesure 70 m. $M$ est le milieu de $[BC]$ et $N$ celui de $[AM]$.
    Démontre que les parcelles $ABN$, $NBM$, $ACN$ et $NCM$ ont la même aire, et calcule-la.
  hint: |
    Fais un croquis. Que représente $(BN)$ pour le triangle $ABM$ ?
  answer: |
    Chaque parcelle a une aire de 1050 m².
  solution: |
    L'aire du champ est $\frac{120 \times 70}{2} = 4200$ m².
    $(AM)$ est une médiane de $ABC$. Or une médiane partage un triangle en deux triangles de même aire. Donc $ABM$ et $ACM$ ont chacun une aire de 2100 m².
    $(BN)$ est une médiane de $ABM$, et $(CN)$ une médiane de $ACM$. Chaque moitié est donc encore partagée en deux aires égales.
    Chaque parcelle mesure $2100 \div 2 = 1050$ m².
- id: demi-cercle
  stars: 3
  statement: |
    $O$ est le milieu de $[AB]$, $OC = OA$ et $\widehat{OAC} = 34°$. Démontre que le triangle $ABC$ est rectangle.
  figure: demi-cercle
  hint: |
    La figure contient deux triangles isocèles en $O$.
  answer: |
    $\widehat{ACB} = 34° + 56° = 90°$.
  solution: |
    $OAC$ est isocèle en $O$, donc $\widehat{OCA} = 34°$ et $\widehat{AOC} = 180° - 2 \times 34° = 112°$.
    $A$, $O$ et $B$ sont alignés, donc $\widehat{COB} = 180° - 112° = 68°$.
    $OBC$ est isocèle en $O$, donc $\widehat{OCB} = (180° - 68°) \div 2 = 56°$.
    Ainsi, $\widehat{ACB} = 34° + 56° = 90°$ : le triangle $ABC$ est rectangle en $C$.
