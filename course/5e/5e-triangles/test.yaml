calculator: false
questions:
  - id: argument
    section: somme
    points: 1.5
    prompt: |
      Pour démontrer que la somme des angles de $ABC$ vaut $180°$, Nora trace la parallèle à $(AB)$ passant par $C$. Quelle propriété lui permet de retrouver, autour de $C$, les angles en $A$ et en $B$ ?
    right: Celle des angles alternes-internes
    wrong:
      - choice: Celle des angles opposés par le sommet
        mistake: |
          Elle compare des angles de même sommet : elle ne relie pas $A$ à $C$.
      - choice: Celle des angles d'un triangle isocèle
        mistake: |
          La preuve doit convenir à tous les triangles.
      - choice: Celle des points d'une médiatrice
        mistake: |
          Elle concerne des distances, et aucune médiatrice n'est tracée.
    explanation: |
      Les sécantes $(AC)$ et $(BC)$ forment avec les deux parallèles des angles alternes-internes égaux. Les trois angles se retrouvent en $C$, où ils forment un angle plat.
  - id: exterieur
    section: calcul-angles
    points: 2
    prompt: |
      $B$, $C$ et $D$ sont alignés, et $ABC$ est isocèle en $A$. Combien mesure $\widehat{BAC}$ ?
    figure: exterieur
    right: $64°$
    wrong:
      - choice: $58°$
        mistake: |
          C'est la mesure de chaque angle à la base.
      - choice: $61°$
        mistake: |
          Tu as fait comme si le triangle était isocèle en $C$.
      - choice: $122°$
        mistake: |
          Tu as recopié l'angle donné, ou retiré de $180°$ un seul angle à la base.
    explanation: |
      $\widehat{ACB} = 180° - 122° = 58°$, et l'angle en $B$ lui est égal. Donc $\widehat{BAC} = 180° - 2 \times 58° = 64°$.
    check:
      value: 180 - 2 \times (180 - 122)
  - id: donnees
    section: construire
    points: 1.5
    prompt: |
      Avec quelles données peut-on construire un triangle $ABC$ dont la forme et la taille sont imposées ?
    right: $AB = 5$ cm, $\widehat{A} = 50°$, $\widehat{C} = 70°$
    wrong:
      - choice: $\widehat{A} = 50°$, $\widehat{B} = 60°$, $\widehat{C} = 70°$
        mistake: |
          Sans longueur, la taille n'est pas imposée.
      - choice: $AB = 5$ cm, $\widehat{A} = 110°$, $\widehat{B} = 80°$
        mistake: |
          La somme de ces deux angles dépasse déjà $180°$.
      - choice: $AB = 9$ cm, $AC = 3$ cm, $BC = 4$ cm
        mistake: |
          $3 + 4 < 9$ : les arcs de cercle ne se coupent pas.
    explanation: |
      Avec $50°$ en $A$ et $70°$ en $C$, l'angle en $B$ vaut $180° - 50° - 70° = 60°$. On connaît alors $[AB]$ et les angles à ses extrémités.
    unchecked: the choices are sets of construction data
  - id: bonne-hauteur
    section: hauteurs
    points: 1.5
    prompt: |
      Quelle droite est la hauteur issue de $A$ dans le triangle $ABC$ ?
    figure: bonne-hauteur
    right: $(d_1)$
    wrong:
      - choice: $(d_2)$
        mistake: |
          Elle joint $A$ au milieu de $[BC]$ : c'est une médiane.
      - choice: $(d_3)$
        mistake: |
          Elle ne passe pas par $A$ : c'est la médiatrice de $[BC]$.
      - choice: $(AB)$
        mistake: |
          Tu as pris un côté pour la hauteur, mais il n'est pas perpendiculaire à $(BC)$.
    explanation: |
      La hauteur issue de $A$ passe par $A$ et est perpendiculaire à $(BC)$. Ici, elle tombe à l'extérieur du triangle.
    unchecked: read on the figure
  - id: voile-prix
    section: aire
    points: 2
    prompt: |
      Une voile triangulaire a une base de 250 cm et une hauteur associée de 4 m. Le tissu coûte 14 € le mètre carré. Quel est le prix du tissu de la voile, sans compter les chutes ?
    right: 70 €
    wrong:
      - choice: 140 €
        mistake: |
          Tu as oublié de diviser par 2 dans le calcul de l'aire.
      - choice: 7000 €
        mistake: |
          Tu as multiplié des centimètres par des mètres sans convertir.
      - choice: 91 €
        mistake: |
          Tu as additionné la base et la hauteur pour obtenir l'aire.
    explanation: |
      250 cm font 2,5 m. L'aire est $2,5 \times 4 \div 2 = 5$ m², et le prix $5 \times 14 = 70$ €.
    check:
      value: 2,5 \times 4 \div 2 \times 14
  - id: perimetre-centre
    section: mediatrices
    points: 2
    prompt: |
      Le triangle $JKL$ est rectangle en $K$, avec $JK = 10$ cm, $KL = 24$ cm et $JL = 26$ cm. $O$ est le centre de son cercle circonscrit. Quel est le périmètre du triangle $OJK$ ?
    right: 36 cm
    wrong:
      - choice: 62 cm
        mistake: |
          Tu as pris 26 cm pour rayon : c'est le diamètre.
      - choice: 60 cm
        mistake: |
          C'est le périmètre de $JKL$.
      - choice: 30 cm
        mistake: |
          Tu as pris la moitié du périmètre de $JKL$. $(KO)$ partage l'aire en deux, mais pas le périmètre.
    explanation: |
      $O$ est le milieu de l'hypoténuse, donc $OJ = OK = 26 \div 2 = 13$ cm. Le périmètre est $13 + 13 + 10 = 36$ cm.
    check:
      value: 2 \times (26 \div 2) + 10
  - id: autre-hauteur
    section: calcul-aire
    points: 2.5
    prompt: |
      Dans un triangle $ABC$, $BC = 15$ cm et la hauteur issue de $A$ mesure 8 cm. De plus, $AB = 10$ cm. Combien mesure la hauteur issue de $C$ ?
    right: 12 cm
    wrong:
      - choice: 6 cm
        mistake: |
          Tu as divisé l'aire par la base sans la doubler d'abord.
      - choice: 8 cm
        mistake: |
          Tu as gardé la même hauteur. Quand la base change, la hauteur associée change aussi.
      - choice: 24 cm
        mistake: |
          Tu as pris 120 cm² pour aire, en oubliant de diviser par 2.
    explanation: |
      L'aire est $15 \times 8 \div 2 = 60$ cm². La hauteur issue de $C$ est associée à $[AB]$ : elle mesure $2 \times 60 \div 10 = 12$ cm.
    check:
      solve: 10x \div 2 = 15 \times 8 \div 2
  - id: vitrail
    section: medianes
    points: 2.5
    prompt: |
      Le vitrail $ABC$ a une aire de 96 dm². $M$ est le milieu de $[BC]$ et $N$ celui de $[AC]$. Quelle est l'aire du quadrilatère $ABMN$ ?
    figure: vitrail
    right: 72 dm²
    wrong:
      - choice: 24 dm²
        mistake: |
          C'est l'aire du triangle $MNC$.
      - choice: 48 dm²
        mistake: |
          C'est l'aire de $ABM$. Il manque celle de $AMN$.
      - choice: 64 dm²
        mistake: |
          Tu as partagé le vitrail en trois parts égales, mais les trois morceaux n'ont pas la même aire.
    explanation: |
      La médiane $(AM)$ donne deux triangles de 48 dm². Dans $AMC$, la médiane $(MN)$ donne deux triangles de 24 dm². L'aire de $ABMN$ est $48 + 24 = 72$ dm².
    check:
      value: 96 \div 2 + 96 \div 4
  - id: encadre
    section: calcul-aire
    points: 2.5
    prompt: |
      Chaque carreau a 1 cm de côté. Quelle est l'aire du triangle vert ?
    figure: encadre
    right: 13 cm²
    wrong:
      - choice: 15 cm²
        mistake: |
          Tu as pris la moitié du rectangle, mais aucun côté du triangle n'est un côté du rectangle.
      - choice: 17 cm²
        mistake: |
          C'est l'aire des trois triangles blancs réunis.
      - choice: 30 cm²
        mistake: |
          C'est l'aire du rectangle entier.
    explanation: |
      Le rectangle mesure $6 \times 5 = 30$ cm². Les triangles blancs mesurent $6 \times 2 \div 2 = 6$, $4 \times 3 \div 2 = 6$ et $2 \times 5 \div 2 = 5$ cm². Il reste $30 - 17 = 13$ cm².
    check:
      value: 6 \times 5 - (6 \times 2 + 4 \times 3 + 2 \times 5) \div 2
  - id: angle-hauteur
    section: hauteurs
    points: 2
    prompt: |
      $(AH)$ est une hauteur du triangle $ABC$, et $\widehat{BAC} = 74°$. Combien mesure $\widehat{HAC}$ ?
    figure: angle-hauteur
    right: $49°$
    wrong:
      - choice: $37°$
        mistake: |
          Tu as partagé l'angle en deux : une hauteur n'est pas toujours une bissectrice.
      - choice: $25°$
        mistake: |
          C'est $\widehat{BAH}$, l'autre partie de l'angle en $A$.
      - choice: $41°$
        mistake: |
          C'est l'angle en $C$.
    explanation: |
      $ABH$ est rectangle en $H$, donc $\widehat{BAH} = 90° - 65° = 25°$. Il reste $\widehat{HAC} = 74° - 25° = 49°$.
    check:
      value: 74 - (90 - 65)
