argument:
  - prompt: |
      Pour démontrer que la somme des angles de $ABC$ vaut $180°$, Nora trace la parallèle à $(AB)$ passant par $C$. Elle obtient en $C$ trois angles côte à côte, égaux à ceux du triangle. Pourquoi peut-elle conclure ?
    right: Ensemble, ils forment un angle plat
    wrong:
      - choice: Ensemble, ils forment un angle droit
        mistake: |
          Tu as confondu l'angle droit, de $90°$, et l'angle plat.
      - choice: Ensemble, ils forment un tour entier
        mistake: |
          Tu as compté les deux côtés de la parallèle. Ces angles n'en occupent qu'un.
      - choice: Chacun des trois mesure $60°$
        mistake: |
          Tu as pensé au triangle équilatéral. La preuve doit convenir à tous les triangles.
    explanation: |
      Les trois angles remplissent tout un côté de la parallèle : ils forment un angle plat, de $180°$.
  - prompt: |
      Pour démontrer que la somme des angles de $ABC$ vaut $180°$, Sami veut retrouver autour de $A$ les angles en $B$ et en $C$. Quelle droite passant par $A$ doit-il tracer ?
    right: La parallèle au côté $[BC]$
    wrong:
      - choice: La perpendiculaire au côté $[BC]$
        mistake: |
          Tu as choisi la hauteur. Elle crée des angles droits, sans recopier ceux en $B$ et en $C$.
      - choice: La médiane issue de $A$
        mistake: |
          Tu as choisi une droite qui donne des longueurs égales, et non des angles égaux.
      - choice: La bissectrice de l'angle en $A$
        mistake: |
          Tu as partagé l'angle en $A$, sans le relier aux deux autres.
    explanation: |
      Avec la parallèle à $(BC)$, les sécantes $(AB)$ et $(AC)$ forment des angles alternes-internes égaux. Les angles en $B$ et en $C$ se retrouvent ainsi en $A$.
exterieur:
  cases:
    - { a: 112 }
    - { a: 116 }
  let:
    base: 180 - a
  drawing: angles-exterieurs
  right: $<<180 - 2 * base>>°$
  wrong:
    - choice: $<<base>>°$
      mistake: |
        C'est la mesure de chaque angle à la base.
    - choice: $<<a / 2>>°$
      mistake: |
        Tu as fait comme si le triangle était isocèle en $C$.
    - choice: $<<a>>°$
      mistake: |
        Tu as recopié l'angle donné, ou retiré de $180°$ un seul angle à la base.
  explanation: |
    $\widehat{ACB} = 180° - <<a>>° = <<base>>°$, et l'angle en $B$ lui est égal. Donc $\widehat{BAC} = 180° - 2 \times <<base>>° = <<180 - 2 * base>>°$.
  check: 180 - 2 \times (180 - <<a>>)
donnees:
  - right: $AB = 8$ cm, $AC = 5$ cm, $BC = 6$ cm
    wrong:
      - choice: $AB = 8$ cm, $\widehat{A} = 60°$, $\widehat{C} = 120°$
        mistake: |
          Tu as oublié l'angle en $B$ : les deux autres font déjà $180°$.
      - choice: $\widehat{A} = 45°$, $\widehat{B} = 55°$, $\widehat{C} = 80°$
        mistake: |
          Tu as vérifié la somme des angles, mais sans longueur, la taille n'est pas imposée.
      - choice: $AB = 8$ cm, $\widehat{A} = 95°$, $\widehat{B} = 90°$
        mistake: |
          Tu n'as pas additionné les deux angles : ils dépassent déjà $180°$.
    explanation: |
      Trois longueurs imposent le triangle, s'il existe. C'est le cas ici, car $8 < 5 + 6$.
  - right: $\widehat{A} = 110°$, $AB = 7$ cm, $AC = 4$ cm
    wrong:
      - choice: $BC = 12$ cm, $AC = 3$ cm, $AB = 6$ cm
        mistake: |
          Tu n'as pas comparé les longueurs : $3 + 6 < 12$, donc ce triangle n'existe pas.
      - choice: $\widehat{A} = 110°$, $\widehat{B} = 30°$, $\widehat{C} = 40°$
        mistake: |
          Tu as fixé la forme, mais pas la taille : il manque une longueur.
      - choice: $\widehat{A} = 110°$, $\widehat{B} = 70°$, $AB = 6$ cm
        mistake: |
          Tu as oublié le troisième angle : ces deux-là font déjà $180°$.
    explanation: |
      On trace l'angle de $110°$ en $A$, puis on reporte 7 cm et 4 cm sur ses côtés. Les points $B$ et $C$ sont alors imposés.
  - prompt: |
      Avec quelles données est-il impossible de construire un triangle $ABC$ ?
    right: $AB = 4$ cm, $AC = 11$ cm, $BC = 6$ cm
    wrong:
      - choice: $AB = 9$ cm, $AC = 2$ cm, $BC = 8$ cm
        mistake: |
          Tu as trouvé le côté de 2 cm trop court. Pourtant $2 + 8 > 9$ : les arcs se coupent.
      - choice: $AB = 4$ cm, $\widehat{A} = 130°$, $\widehat{B} = 25°$
        mistake: |
          Tu as refusé l'angle obtus. Il reste pourtant $25°$ pour l'angle en $C$.
      - choice: $AB = 9$ cm, $\widehat{A} = 40°$, $\widehat{C} = 85°$
        mistake: |
          Tu as cru qu'il manquait l'angle en $B$. On le calcule avec la somme des angles.
    explanation: |
      Les deux petits côtés doivent, ensemble, dépasser le grand. Or $4 + 6 < 11$ : les arcs de cercle ne se coupent pas.
  - prompt: |
      Avec quelles données est-il impossible de construire un triangle $ABC$ ?
    right: $BC = 6$ cm, $\widehat{B} = 98°$, $\widehat{C} = 85°$
    wrong:
      - choice: $AB = 3$ cm, $\widehat{A} = 88°$, $\widehat{C} = 79°$
        mistake: |
          Tu as trouvé ces angles trop grands. Leur somme, $167°$, laisse pourtant $13°$ au troisième.
      - choice: $AB = 3$ cm, $AC = 10$ cm, $\widehat{A} = 150°$
        mistake: |
          Tu as refusé l'angle obtus. Il suffit de le tracer, puis de reporter les deux longueurs.
      - choice: $AB = 3$ cm, $AC = 10$ cm, $BC = 8$ cm
        mistake: |
          Tu as trouvé le côté de 10 cm trop long. Pourtant $3 + 8 > 10$ : les arcs se coupent.
    explanation: |
      $98° + 85° = 183°$. Ces deux angles dépassent déjà la somme des trois angles d'un triangle.
bonne-hauteur:
  cases:
    - { foot: -1.2, altitude: 3, middle: 1, bisector: 2 }
    - { foot: -3, altitude: 2, middle: 3, bisector: 1 }
  drawing: trois-droites
  right: $(d_<<altitude>>)$
  wrong:
    - choice: $(d_<<middle>>)$
      mistake: |
        Tu as choisi la médiane : elle joint $A$ au milieu de $[BC]$.
    - choice: $(d_<<bisector>>)$
      mistake: |
        Tu as choisi la médiatrice de $[BC]$ : elle ne passe pas par $A$.
    - choice: $(AB)$
      mistake: |
        Tu as pris un côté pour la hauteur, mais il n'est pas perpendiculaire à $(BC)$.
  explanation: |
    La hauteur issue de $A$ passe par $A$ et est perpendiculaire à $(BC)$ : c'est $(d_<<altitude>>)$.
voile-prix:
  draw: { b: 150..350 by 50, h: 3..8, cost: [8, 10, 12, 15, 16, 20] }
  let:
    area: b * h / 200
  where: whole(area) && h > b / 100
  prompt: |
    Une voile triangulaire a une base de <<b>> cm et une hauteur associée de <<h>> m. Le tissu coûte <<cost>> € le mètre carré. Quel est le prix du tissu de la voile, sans compter les chutes ?
  right: <<area * cost>> €
  wrong:
    - choice: <<2 * area * cost>> €
      mistake: |
        Tu as oublié de diviser par 2 dans le calcul de l'aire.
    - choice: <<100 * area * cost>> €
      mistake: |
        Tu as multiplié des centimètres par des mètres sans convertir.
    - choice: <<price((b / 100 + h) * cost)>> €
      mistake: |
        Tu as additionné la base et la hauteur pour obtenir l'aire.
    - choice: <<area>> €
      mistake: |
        C'est l'aire de la voile en m². Il reste à la multiplier par le prix.
  explanation: |
    <<b>> cm font <<b / 100>> m. L'aire est $<<b / 100>> \times <<h>> \div 2 = <<area>>$ m², et le prix $<<area>> \times <<cost>> = <<area * cost>>$ €.
  check: <<b>> \div 100 \times <<h>> \div 2 \times <<cost>>
perimetre-centre:
  cases:
    - { u: 3, v: 4, w: 5, side: JK }
    - { u: 3, v: 4, w: 5, side: KL }
    - { u: 5, v: 12, w: 13, side: KL }
    - { u: 8, v: 15, w: 17, side: JK }
  draw: { k: 1..6 }
  let:
    a: k * u
    b: k * v
    c: k * w
    s: 'side == ''JK'' ? a : b'
  where: c < 40
  prompt: |
    Le triangle $JKL$ est rectangle en $K$, avec $<<side>> = <<s>>$ cm, $<<side == 'JK' ? 'KL' : 'JK'>> = <<a + b - s>>$ cm et $JL = <<c>>$ cm. $O$ est le centre de son cercle circonscrit. Quel est le périmètre du triangle $O<<side>>$ ?
  right: <<c + s>> cm
  wrong:
    - choice: <<2 * c + s>> cm
      mistake: |
        Tu as pris <<c>> cm pour rayon : c'est le diamètre.
    - choice: <<a + b + c>> cm
      mistake: |
        C'est le périmètre de $JKL$.
    - choice: <<(a + b + c) / 2>> cm
      mistake: |
        Tu as pris la moitié du périmètre de $JKL$. $(KO)$ partage l'aire en deux, mais pas le périmètre.
    - choice: <<a + b + c - s>> cm
      mistake: |
        C'est le périmètre de l'autre triangle de sommet $O$.
  explanation: |
    $O$ est le milieu de l'hypoténuse, donc $OJ = OK = OL = <<c>> \div 2 = <<c / 2>>$ cm. Le périmètre est $<<c / 2>> + <<c / 2>> + <<s>> = <<c + s>>$ cm.
  check: 2 \times (<<c>> \div 2) + <<s>>
autre-hauteur:
  draw: { a: 6..20, h: 3..12, c: 5..20 }
  let:
    x: a * h / c
  where: h < c && x > 2 && whole(x) && distinct(a, h, c, x) && a * h % 2 == 0 && a * h <= 144
  prompt: |
    Dans un triangle $ABC$, $BC = <<a>>$ cm et la hauteur issue de $A$ mesure <<h>> cm. De plus, $AB = <<c>>$ cm. Combien mesure la hauteur issue de $C$ ?
  right: <<x>> cm
  wrong:
    - choice: <<h>> cm
      mistake: |
        Tu as gardé la même hauteur. Quand la base change, la hauteur associée change aussi.
    - choice: <<x / 2>> cm
      mistake: |
        Tu as divisé l'aire par la base sans la doubler d'abord.
    - choice: <<2 * x>> cm
      mistake: |
        Tu as pris <<a * h>> cm² pour aire, en oubliant de diviser par 2.
    - choice: <<a * h / 2>> cm
      mistake: |
        C'est l'aire du triangle, en cm². Il reste à en déduire la hauteur.
  explanation: |
    L'aire est $<<a>> \times <<h>> \div 2 = <<a * h / 2>>$ cm². La hauteur issue de $C$ est associée à $[AB]$ : elle mesure $2 \times <<a * h / 2>> \div <<c>> = <<x>>$ cm.
  check:
    solve: <<c>>x \div 2 = <<a>> \times <<h>> \div 2
vitrail:
  - cases:
      - { a: 14 }
    prompt: |
      Dans ce vitrail, $M$ est le milieu de $[BC]$ et $N$ celui de $[AC]$. Le triangle $MNC$ a une aire de <<a>> dm². Quelle est l'aire du quadrilatère $ABMN$ ?
    figure: vitrail
    right: <<3 * a>> dm²
    wrong:
      - choice: <<2 * a>> dm²
        mistake: |
          Tu as compté deux fois l'aire de $MNC$ : cela ne fait que $ABM$.
      - choice: <<a>> dm²
        mistake: |
          C'est l'aire de $AMN$. Il manque celle de $ABM$.
      - choice: <<0.75 * a>> dm²
        mistake: |
          Tu as pris <<a>> dm² pour l'aire du vitrail entier.
      - choice: <<4 * a>> dm²
        mistake: |
          C'est l'aire du vitrail entier.
    explanation: |
      Dans $AMC$, la médiane $(MN)$ donne deux triangles de <<a>> dm². Dans $ABC$, la médiane $(AM)$ en donne donc deux de <<2 * a>> dm². L'aire de $ABMN$ est $<<2 * a>> + <<a>> = <<3 * a>>$ dm².
    check: 2 \times 2 \times <<a>> - <<a>>
  - cases:
      - { a: 60 }
    prompt: |
      Le vitrail $ABC$ a une aire de <<a>> dm². $M$ est le milieu de $[BC]$ et $N$ celui de $[AC]$. Quelle est l'aire du triangle $AMN$ ?
    figure: vitrail
    right: <<a / 4>> dm²
    wrong:
      - choice: <<a / 2>> dm²
        mistake: |
          C'est l'aire de $AMC$. Il reste à la partager.
      - choice: <<a / 3>> dm²
        mistake: |
          Tu as partagé le vitrail en trois parts égales, mais $ABM$ est plus grand que les deux autres.
      - choice: <<0.75 * a>> dm²
        mistake: |
          C'est l'aire de toute la partie colorée.
    explanation: |
      La médiane $(AM)$ donne deux triangles de <<a / 2>> dm². Dans $AMC$, la médiane $(MN)$ donne deux triangles de $<<a / 2>> \div 2 = <<a / 4>>$ dm².
    check: <<a>> \div 2 \div 2
encadre:
  cases:
    - { w: 7, h: 4, x: 3, y: 2 }
    - { w: 6, h: 6, x: 2, y: 4 }
  let:
    white: (w * y + (w - x) * (h - y) + x * h) / 2
  drawing: triangles-encadres
  right: <<w * h - white>> cm²
  wrong:
    - choice: <<w * h / 2>> cm²
      mistake: |
        Tu as pris la moitié du rectangle, mais aucun côté du triangle n'est un côté du rectangle.
    - choice: <<white>> cm²
      mistake: |
        C'est l'aire des trois triangles blancs réunis.
    - choice: <<w * h>> cm²
      mistake: |
        C'est l'aire du rectangle entier.
  explanation: |
    Le rectangle a pour aire $<<w>> \times <<h>> = <<w * h>>$ cm². Les triangles blancs ont pour aires $<<w>> \times <<y>> \div 2 = <<w * y / 2>>$, $<<w - x>> \times <<h - y>> \div 2 = <<(w - x) * (h - y) / 2>>$ et $<<x>> \times <<h>> \div 2 = <<x * h / 2>>$ cm². Il reste $<<w * h>> - <<white>> = <<w * h - white>>$ cm².
  check: <<w>> \times <<h>> - (<<w>> \times <<y>> + (<<w>> - <<x>>) \times (<<h>> - <<y>>) + <<x>> \times <<h>>) \div 2
angle-hauteur:
  cases:
    - { a: 78, b: 42 }
    - { a: 84, b: 62 }
  let:
    part: 90 - b
  prompt: |
    $(AH)$ est une hauteur du triangle $ABC$, et $\widehat{BAC} = <<a>>°$. Combien mesure $\widehat{HAC}$ ?
  drawing: angles-et-hauteurs
  right: $<<a - part>>°$
  wrong:
    - choice: $<<a / 2>>°$
      mistake: |
        Tu as partagé l'angle en deux : une hauteur n'est pas toujours une bissectrice.
    - choice: $<<part>>°$
      mistake: |
        C'est $\widehat{BAH}$, l'autre partie de l'angle en $A$.
    - choice: $<<180 - a - b>>°$
      mistake: |
        C'est l'angle en $C$.
  explanation: |
    $ABH$ est rectangle en $H$, donc $\widehat{BAH} = 90° - <<b>>° = <<part>>°$. Il reste $\widehat{HAC} = <<a>>° - <<part>>° = <<a - part>>°$.
  check: <<a>> - (90 - <<b>>)
