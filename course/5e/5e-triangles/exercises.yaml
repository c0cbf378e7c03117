- id: fanion
  stars: 1
  statement: |
    Un fanion triangulaire a un angle de $27°$ et un angle de $63°$. Calcule son troisième angle et donne la nature du triangle.
  hint: |
    Additionne d'abord les deux angles connus.
  parts:
    q1:
      section: somme
      ask: Le troisième angle
      expected: 90
      unit: °
      check: 180 - 27 - 63
      nudge: Que manque-t-il aux deux angles connus pour faire un angle plat ?
      wrong:
        270: Tu as pris un total de $360°$ au lieu de $180°$.
        117: Tu n'as retiré que l'angle de $63°$.
    q2:
      ask: La nature du triangle
      right: Rectangle
      nudge: Comment s'appelle un angle qui a la mesure que tu as trouvée ?
      wrong:
        Isocèle: Il faudrait deux angles égaux.
        Équilatéral: Ses trois angles mesureraient $60°$.
        Quelconque: Ses trois angles sont différents, mais l'un d'eux est particulier.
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
  parts:
    q1:
      section: aire
      expected: 10,5
      unit: cm²
      check: 7 \times 3 \div 2
      nudge: Compte les carreaux de $K$ à $L$, puis ceux qui séparent $M$ de ce côté, à la verticale.
      wrong:
        21: C'est l'aire du rectangle qui entoure le triangle.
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
  parts:
    q1:
      section: distinguer
      ask: Ta figure
      criteria:
        - La hauteur passe par $A$ et est perpendiculaire à $(BC)$.
        - La médiane joint $A$ au milieu de $[BC]$.
        - La médiatrice est perpendiculaire à $[BC]$ en son milieu, et ne passe pas par $A$.
      nudge: Trace $[BC]$, puis trouve $A$ avec deux arcs de cercle. Code le milieu et les angles droits.
    q2:
      ask: Les droites parallèles
      right: La hauteur et la médiatrice
      nudge: Cherche deux droites perpendiculaires à un même côté.
      wrong:
        La hauteur et la médiane: Elles se coupent en $A$.
        La médiane et la médiatrice: Elles se coupent au milieu de $[BC]$.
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
  parts:
    q1:
      section: calcul-angles
      ask: L'angle à tracer en $Q$
      expected: 38
      unit: °
      check: (180 - 104) \div 2
      nudge: Les angles en $Q$ et en $R$ sont égaux. Que leur reste-t-il à se partager ?
      wrong:
        76: C'est la somme des deux angles à la base.
        52: Tu as pris la moitié de l'angle en $P$, au lieu de celle du reste.
    q2:
      section: construire
      ask: Ton calcul et ta construction
      criteria:
        - Tu as écrit $(180° - 104°) \div 2 = 38°$.
        - Tu traces $[QR]$ de 7 cm puis, du même côté, cet angle en $Q$ et en $R$. Les demi-droites se coupent en $P$.
      nudge: Commence par le seul côté connu, puis pose ton rapporteur à chaque bout.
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
  parts:
    q1:
      section: mediatrices
      ask: La place du puits
      right: Au milieu de $[AC]$
      nudge: Où est le centre du cercle circonscrit à un triangle rectangle ?
      wrong:
        Au milieu de $[BC]$: Ce point est à égale distance de $B$ et de $C$, mais plus loin de $A$.
        Au point commun aux hauteurs: Ici, ce point est la ferme $B$ elle-même.
        Au point commun aux médianes: Tu as confondu médianes et médiatrices.
    q2:
      ask: Sa distance à $B$
      expected: 650
      unit: m
      check: 1300 \div 2
      nudge: Le puits est aussi loin de $B$ que de $A$ et de $C$.
      wrong:
        1300: C'est le diamètre du cercle. On cherche son rayon.
        600: Tu as pris la moitié de $[BC]$, qui n'est pas l'hypoténuse.
  solution: |
    Le puits est au centre du cercle circonscrit. Le triangle est rectangle en $B$ : ce centre est le milieu de l'hypoténuse $[AC]$.
    Le rayon vaut $1300 \div 2 = 650$ m. Le puits est à 650 m de chaque ferme, donc de $B$.
- id: orthocentre-dehors
  stars: 2
  statement: |
    Construis $EFG$ avec $EF = 5$ cm, $EG = 4$ cm et $\widehat{FEG} = 120°$. Trace ses trois hauteurs. Où se coupent-elles ?
  hint: |
    Prolonge les côtés $[FE]$ et $[GE]$ au-delà de $E$.
  parts:
    q1:
      section: hauteurs
      ask: Ta figure
      criteria:
        - Chaque hauteur passe par un sommet et est perpendiculaire à la droite qui porte le côté opposé.
        - Celles issues de $F$ et de $G$ tombent sur les prolongements des côtés, au-delà de $E$.
      nudge: Fais glisser ton équerre le long d'un côté prolongé, jusqu'à rencontrer le sommet opposé.
    q2:
      ask: Où les hauteurs se coupent-elles ?
      right: En un point extérieur au triangle
      nudge: Prolonge tes trois hauteurs jusqu'à ce qu'elles se rencontrent.
      wrong:
        En un point intérieur au triangle: Cela n'arrive que si les trois angles sont aigus.
        Au sommet $E$: Il faudrait un angle droit en $E$.
        Elles n'ont aucun point commun: 'Ce sont des droites : prolonge-les davantage.'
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
  parts:
    q1:
      section: aire
      ask: L'aire
      expected: 24
      unit: cm²
      check: 6 \times 8 \div 2
      nudge: Les deux côtés de l'angle droit peuvent servir de base et de hauteur.
      wrong:
        48: Tu as oublié de diviser par 2.
        30: Tu as associé $[AB]$ à $[BC]$, mais ces côtés ne sont pas perpendiculaires.
    q2:
      section: calcul-aire
      ask: $AH$
      expected: 4,8
      unit: cm
      check:
        solve: 10x \div 2 = 6 \times 8 \div 2
      nudge: Écris la même aire avec la base $[BC]$. Que doit valoir $10 \times AH$ ?
      wrong:
        2,4: Tu as divisé l'aire par la base sans la doubler d'abord.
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
  parts:
    q1:
      section: medianes
      ask: Ta démonstration
      criteria:
        - La médiane $(AM)$ partage $ABC$ en deux triangles de même aire.
        - '$(BN)$ est une médiane de $ABM$, et $(CN)$ une médiane de $ACM$ : chaque moitié est encore partagée en deux aires égales.'
      nudge: Chaque milieu donne une médiane. Précise à chaque fois dans quel triangle.
    q2:
      ask: L'aire d'une parcelle
      expected: 1050
      unit: m²
      check: 120 \times 70 \div 2 \div 4
      nudge: Calcule l'aire du champ entier, puis partage-la.
      wrong:
        2100: 'Il manque une division par 2 : celle de l''aire du triangle, ou le second partage.'
        4200: C'est l'aire du champ entier.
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
  parts:
    q1:
      section: calcul-angles
      ask: Pour commencer, $\widehat{AOC}$
      expected: 112
      unit: °
      check: 180 - 2 \times 34
      nudge: Dans le triangle $OAC$, quel autre angle est égal à l'angle en $A$ ?
      wrong:
        146: Tu n'as retiré qu'un des deux angles à la base.
    q2:
      ask: Puis $\widehat{OCB}$
      expected: 56
      unit: °
      check: (180 - (180 - (180 - 2 \times 34))) \div 2
      nudge: Trouve $\widehat{COB}$ grâce à l'angle plat, puis regarde le triangle isocèle $OBC$.
      wrong:
        68: C'est $\widehat{COB}$, l'angle au sommet principal.
        34: C'est $\widehat{OCA}$. Les deux triangles isocèles n'ont pas les mêmes angles.
    q3:
      ask: Ta démonstration
      criteria:
        - $OAC$ est isocèle en $O$, donc $\widehat{OCA} = 34°$ et $\widehat{AOC} = 112°$.
        - $\widehat{COB} = 68°$ et $OBC$ est isocèle en $O$, donc $\widehat{OCB} = 56°$.
        - '$\widehat{ACB} = 34° + 56° = 90°$ : le triangle est rectangle en $C$.'
      nudge: L'angle $\widehat{ACB}$ est fait de deux morceaux. Justifie la mesure de chacun.
  solution: |
    $OAC$ est isocèle en $O$, donc $\widehat{OCA} = 34°$ et $\widehat{AOC} = 180° - 2 \times 34° = 112°$.
    $A$, $O$ et $B$ sont alignés, donc $\widehat{COB} = 180° - 112° = 68°$.
    $OBC$ est isocèle en $O$, donc $\widehat{OCB} = (180° - 68°) \div 2 = 56°$.
    Ainsi, $\widehat{ACB} = 34° + 56° = 90°$ : le triangle $ABC$ est rectangle en $C$.
