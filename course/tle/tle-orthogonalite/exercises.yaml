- id: premiers-calculs
  stars: 1
  statement: |
    Dans une base orthonormée, on donne $\vec{u}\coord{2}{-3}{6}$, $\vec{v}\coord{3}{4}{1}$ et $\vec{w}\coord{1}{1}{-1}$. Calcule $\lVert \vec{u} \rVert$, $\vec{u} \cdot \vec{v}$ et $\vec{u} \cdot \vec{w}$. Lequel des vecteurs $\vec{v}$ et $\vec{w}$ est orthogonal à $\vec{u}$ ?
  hint: |
    Multiplie les coordonnées ligne par ligne, puis additionne.
  let:
    - \vec{u} = (2 ; -3 ; 6)
    - \vec{v} = (3 ; 4 ; 1)
    - \vec{w} = (1 ; 1 ; -1)
  parts:
    q1:
      section: coordonnees
      ask: $\lVert \vec{u} \rVert$
      expected: 7
      check: \lVert \vec{u} \rVert
      nudge: Commence par la somme des carrés des trois coordonnées.
      wrong:
        49: C'est le carré de la norme.
        √31: Le carré de $-3$ est positif.
    q2:
      ask: $\vec{u} \cdot \vec{v}$
      expected: 0
      check: \vec{u} \cdot \vec{v}
      nudge: Associe les abscisses, les ordonnées, puis les cotes.
      wrong:
        24: Le produit des ordonnées est négatif.
    q3:
      ask: $\vec{u} \cdot \vec{w}$
      expected: -7
      check: \vec{u} \cdot \vec{w}
      nudge: Écris les trois produits avec leurs signes avant de les additionner.
      wrong:
        -1: Tu as oublié le produit des cotes.
    q4:
      ask: Lequel est orthogonal à $\vec{u}$ ?
      right: $\vec{v}$
      wrong:
        $\vec{w}$: Un produit négatif signale un angle obtus, pas un angle droit.
      nudge: Quelle valeur du produit scalaire caractérise l'orthogonalité ?
  solution: |
    $$\lVert \vec{u} \rVert = \sqrt{4 + 9 + 36} = 7$$
    $$\vec{u} \cdot \vec{v} = 6 - 12 + 6 = 0$$
    $$\vec{u} \cdot \vec{w} = 2 - 3 - 6 = -7$$
    Seul $\vec{v}$ donne un produit nul : il est orthogonal à $\vec{u}$.
- id: nature-triangle
  stars: 1
  statement: |
    Dans un repère orthonormé, on donne $A(1 ; 2 ; 0)$, $B(2 ; 6 ; 1)$ et $C(4 ; 2 ; -3)$. Détermine la nature du triangle $ABC$ et son aire.
  hint: |
    Calcule un produit scalaire et deux longueurs à partir de $A$.
  let:
    - A = (1 ; 2 ; 0)
    - B = (2 ; 6 ; 1)
    - C = (4 ; 2 ; -3)
  parts:
    q1:
      section: coordonnees
      ask: La nature de $ABC$
      right: Rectangle et isocèle
      wrong:
        Rectangle, non isocèle: Compare aussi $AB$ et $AC$.
        Isocèle, non rectangle: Calcule aussi $\vec{AB} \cdot \vec{AC}$.
        Équilatéral: 'Deux côtés égaux ne suffisent pas : calcule $BC$.'
      nudge: 'Écris les deux vecteurs issus de $A$ : ils donnent des longueurs et un angle.'
    q2:
      ask: Son aire
      expected: 9
      check: \frac{AB \times AC}{2}
      nudge: Quels côtés peuvent servir de base et de hauteur ?
      wrong:
        18: Tu as oublié de diviser par 2.
  solution: |
    On a $\vec{AB}\coord{1}{4}{1}$ et $\vec{AC}\coord{3}{0}{-3}$, donc $\vec{AB} \cdot \vec{AC} = 3 + 0 - 3 = 0$.
    De plus, $AB = AC = \sqrt{18}$. Le triangle est rectangle isocèle en $A$.
    Son aire vaut $\frac{\sqrt{18} \times \sqrt{18}}{2} = 9$.
- id: produits-cube
  stars: 1
  statement: |
    Le cube $ABCDEFGH$ a pour arête $3$. Calcule $\vec{AB} \cdot \vec{DG}$, $\vec{AE} \cdot \vec{BD}$ et $\vec{AC} \cdot \vec{AH}$.
  figure: triangle-ach
  hint: |
    Décompose suivant les arêtes. Pour le dernier produit, observe le triangle $ACH$.
  let:
    - A = (0 ; 0 ; 0)
    - B = (3 ; 0 ; 0)
    - C = (3 ; 3 ; 0)
    - D = (0 ; 3 ; 0)
    - E = (0 ; 0 ; 3)
    - F = (3 ; 0 ; 3)
    - G = (3 ; 3 ; 3)
    - H = (0 ; 3 ; 3)
  parts:
    q1:
      section: sans-coordonnees
      ask: $\vec{AB} \cdot \vec{DG}$
      expected: 9
      check: \vec{AB} \cdot \vec{DG}
      nudge: Va de $D$ à $G$ en passant par $C$.
      wrong:
        9√2: C'est le produit des longueurs, sans le cosinus.
    q2:
      ask: $\vec{AE} \cdot \vec{BD}$
      expected: 0
      check: \vec{AE} \cdot \vec{BD}
      nudge: Comment l'arête $[AE]$ est-elle placée par rapport à la face du bas ?
    q3:
      ask: $\vec{AC} \cdot \vec{AH}$
      expected: 9
      check: \vec{AC} \cdot \vec{AH}
      nudge: 'Les trois côtés de $ACH$ sont des diagonales de faces : déduis-en son angle en $A$.'
      wrong:
        18: "C'est $AC \\times AH$ : il manque le cosinus."
        0: Les deux faces sont perpendiculaires, mais pas ces diagonales.
  solution: |
    Comme $\vec{DG} = \vec{AB} + \vec{AE}$, on a $\vec{AB} \cdot \vec{DG} = AB^2 + 0 = 9$.
    La droite $(AE)$ est orthogonale au plan $(ABC)$, qui contient $(BD)$ : $\vec{AE} \cdot \vec{BD} = 0$.
    Le triangle $ACH$ est équilatéral, de côté $3\sqrt{2}$. Le dernier produit vaut $18 \times \cos(60°) = 9$.
- id: methane
  stars: 2
  calculator: true
  statement: |
    Dans un modèle de la molécule de méthane, l'atome de carbone est à l'origine $O$ d'un repère orthonormé. Deux atomes d'hydrogène sont en $A(1 ; 1 ; 1)$ et $B(1 ; -1 ; -1)$. Calcule l'angle $\widehat{AOB}$ au dixième de degré.
  hint: |
    Exprime $\vec{OA} \cdot \vec{OB}$ de deux façons.
  parts:
    q1:
      section: angle
      expected: 109,5
      unit: °
      round: 1
      check: \frac{180}{\pi} \arccos(\frac{1 - 1 - 1}{\sqrt{3} \times \sqrt{3}})
      nudge: Divise le produit scalaire par les deux normes pour obtenir le cosinus.
      wrong:
        70,5: "Le produit scalaire est négatif : l'angle est obtus."
        1,9: Ta calculatrice est en radians.
  solution: |
    On a $\vec{OA} \cdot \vec{OB} = 1 - 1 - 1 = -1$ et $OA = OB = \sqrt{3}$.
    $$\cos \widehat{AOB} = -\frac{1}{3}$$
    Le cosinus est négatif, donc l'angle est obtus. La calculatrice donne $\widehat{AOB} \approx 109,5°$.
- id: aretes-opposees
  stars: 2
  statement: |
    Les six arêtes du tétraèdre $ABCD$ mesurent $a$.
    a. Calcule $\vec{AB} \cdot \vec{AC}$ et $\vec{AB} \cdot \vec{AD}$.
    b. Démontre que $(AB)$ et $(CD)$ sont orthogonales. Sont-elles perpendiculaires ?
  figure: regulier
  hint: |
    Chaque face est équilatérale. Fais ensuite apparaître $A$ dans $\vec{CD}$.
  parts:
    a1:
      section: produit
      ask: $\vec{AB} \cdot \vec{AC}$, en fonction de $a$
      expected: a²/2
      check: a \times a \times \cos(60°)
      nudge: Combien mesure l'angle $\widehat{BAC}$ ?
      wrong:
        a²: Tu as multiplié les longueurs sans le cosinus.
    a2:
      ask: $\vec{AB} \cdot \vec{AD}$, en fonction de $a$
      expected: a²/2
      check: a \times a \times \cos(60°)
      nudge: Place-toi cette fois dans la face $ABD$.
    b1:
      section: sans-coordonnees
      ask: Les droites sont orthogonales
      criteria:
        - On écrit $\vec{CD} = \vec{AD} - \vec{AC}$.
        - D'après a, $\vec{AB} \cdot \vec{CD} = \frac{a^2}{2} - \frac{a^2}{2} = 0$.
      nudge: La relation de Chasles ramène $\vec{AB} \cdot \vec{CD}$ aux deux produits précédents.
    b2:
      section: droites
      ask: Sont-elles perpendiculaires ?
      right: Non
      wrong:
        Oui: Il faudrait un point commun, donc quatre sommets coplanaires.
      nudge: Que faut-il de plus à des droites orthogonales pour être perpendiculaires ?
  solution: |
    a. Les angles des faces mesurent $60°$. Chaque produit vaut $a \times a \times \frac{1}{2} = \frac{a^2}{2}$.
    b. Comme $\vec{CD} = \vec{AD} - \vec{AC}$ :
    $$\vec{AB} \cdot \vec{CD} = \frac{a^2}{2} - \frac{a^2}{2} = 0$$
    Les droites sont orthogonales. Les quatre sommets n'étant pas coplanaires, elles ne sont pas sécantes, donc pas perpendiculaires.
- id: trouver-normal
  stars: 2
  statement: |
    Dans un repère orthonormé, on donne $A(1 ; 0 ; 0)$, $B(2 ; 2 ; -1)$, $C(4 ; 0 ; -1)$ et $M(3 ; 3 ; 2)$.
    a. Trouve un vecteur normal au plan $(ABC)$.
    b. Calcule la distance de $M$ à ce plan.
  hint: |
    Note $a$, $b$, $c$ les coordonnées de $\vec{n}$ et annule deux produits scalaires.
  parts:
    a:
      section: prouver-normal
      expected: (1 ; 1 ; 3)
      form: collinear
      check:
        test: X_1 + 2X_2 - X_3 = 0 \land 3X_1 - X_3 = 0
      nudge: Écris l'orthogonalité avec $\vec{AB}$ et $\vec{AC}$, puis fixe une coordonnée non nulle.
      wrong:
        (1 ; 0 ; 3): Ce vecteur n'est orthogonal qu'à $\vec{AC}$.
    b:
      section: projete
      ask: La valeur exacte
      expected: √11
      check: \frac{|(3 - 1) + 3 + 3 \times 2|}{\sqrt{1 + 1 + 9}}
      nudge: Projette $\vec{AM}$ sur la direction normale.
      wrong:
        √17: C'est $AM$, mais $A$ n'est pas le projeté de $M$.
        11: Il reste à diviser par la norme du vecteur normal.
  solution: |
    a. Les vecteurs $\vec{AB}\coord{1}{2}{-1}$ et $\vec{AC}\coord{3}{0}{-1}$ ne sont pas colinéaires. On veut $a + 2b - c = 0$ et $3a - c = 0$, soit $c = 3a$ et $b = a$. Avec $a = 1$, on obtient $\vec{n}\coord{1}{1}{3}$.
    b. On a $\vec{AM} \cdot \vec{n} = 2 + 3 + 6 = 11$ et $\lVert \vec{n} \rVert = \sqrt{11}$. La distance vaut $\frac{11}{\sqrt{11}} = \sqrt{11}$.
- id: coin-cube
  stars: 3
  statement: |
    Le cube $ABCDEFGH$ a pour arête $1$. On utilise le repère $(A ; \vec{AB}, \vec{AD}, \vec{AE})$.
    a. Démontre que $(DF)$ est orthogonale au plan $(BEG)$.
    b. Calcule le volume du tétraèdre $FBEG$ et l'aire du triangle $BEG$.
    c. Déduis-en la distance de $F$ au plan $(BEG)$.
  figure: triangle-beg
  hint: |
    Le même volume se calcule avec la base $EFG$ ou avec la base $BEG$.
  let:
    - A = (0 ; 0 ; 0)
    - B = (1 ; 0 ; 0)
    - C = (1 ; 1 ; 0)
    - D = (0 ; 1 ; 0)
    - E = (0 ; 0 ; 1)
    - F = (1 ; 0 ; 1)
    - G = (1 ; 1 ; 1)
    - H = (0 ; 1 ; 1)
  parts:
    a:
      section: prouver-normal
      criteria:
        - On a $\vec{DF}(1 ; -1 ; 1)$, $\vec{BE}(-1 ; 0 ; 1)$ et $\vec{BG}(0 ; 1 ; 1)$.
        - Les produits $\vec{DF} \cdot \vec{BE}$ et $\vec{DF} \cdot \vec{BG}$ sont nuls.
        - On précise que $\vec{BE}$ et $\vec{BG}$ ne sont pas colinéaires.
      nudge: Choisis deux directions du plan et teste chacune avec $\vec{DF}$.
    b1:
      section: volume
      ask: Le volume exact de $FBEG$
      expected: 1/6
      check: \frac{1}{3} \times \frac{EF \times FG}{2} \times BF
      nudge: 'Prends pour base une demi-face du cube : la hauteur est une arête.'
      wrong:
        1/3: La base est un triangle, moitié d'une face.
        1/2: "C'est le volume d'un prisme : il manque le tiers."
    b2:
      ask: L'aire exacte de $BEG$
      expected: √3/2
      check: \frac{BE \times BG \times \sin(60°)}{2}
      nudge: Compare les trois côtés, puis calcule une hauteur.
      wrong:
        1: Tu as traité $BEG$ comme un triangle rectangle.
    c:
      ask: La valeur exacte
      expected: √3/3
      check: \frac{|\vec{BF} \cdot \vec{DF}|}{DF}
      nudge: Écris le même volume avec la base $BEG$ et une hauteur inconnue.
      wrong:
        √3/9: Tu as divisé le volume par l'aire sans multiplier par 3.
  solution: |
    a. On a $\vec{DF}\coord{1}{-1}{1}$, $\vec{BE}\coord{-1}{0}{1}$ et $\vec{BG}\coord{0}{1}{1}$. Les produits $\vec{DF} \cdot \vec{BE}$ et $\vec{DF} \cdot \vec{BG}$ valent $-1 + 1 = 0$. Comme $\vec{BE}$ et $\vec{BG}$ ne sont pas colinéaires, $(DF)$ est orthogonale au plan.
    b. L'arête $[BF]$ est orthogonale à la base $EFG$, donc $V = \frac{1}{3} \times \frac{1}{2} \times 1 = \frac{1}{6}$.
    Le triangle $BEG$ est équilatéral de côté $\sqrt{2}$. Sa hauteur vaut $\sqrt{2} \sin(60°)$ et son aire $\frac{\sqrt{3}}{2}$.
    c. La distance $h$ vérifie $\frac{1}{3} \times \frac{\sqrt{3}}{2} \times h = \frac{1}{6}$, d'où $h = \frac{\sqrt{3}}{3}$.
- id: sculpture
  stars: 3
  statement: |
    Une sculpture est un tétraèdre de sommets $A(1 ; 0 ; 0)$, $B(3 ; 2 ; 0)$, $C(0 ; 1 ; 2)$ et $S(3 ; -1 ; 3)$, dans un repère orthonormé d'unité 1 m.
    a. Montre que $ABC$ est rectangle et calcule son aire.
    b. Montre que $\vec{n}\coord{1}{-1}{1}$ est normal à $(ABC)$.
    c. Montre que $H(1 ; 1 ; 1)$ est le projeté orthogonal de $S$ sur $(ABC)$.
    d. Calcule le volume de la sculpture.
  hint: |
    Pour c, vérifie que $H$ est dans le plan, puis compare $\vec{HS}$ et $\vec{n}$.
  let:
    - A = (1 ; 0 ; 0)
    - B = (3 ; 2 ; 0)
    - C = (0 ; 1 ; 2)
    - S = (3 ; -1 ; 3)
    - H = (1 ; 1 ; 1)
  parts:
    a1:
      section: coordonnees
      ask: Le triangle est rectangle
      criteria: "Avec $\\vec{AB}(2 ; 2 ; 0)$ et $\\vec{AC}(-1 ; 1 ; 2)$, le produit scalaire est nul : l'angle droit est en $A$."
      nudge: Cherche deux côtés dont les vecteurs sont orthogonaux.
    a2:
      ask: Son aire exacte
      expected: 2√3
      unit: m²
      check: \frac{AB \times AC}{2}
      nudge: Calcule les longueurs des côtés de l'angle droit.
      wrong:
        4√3: "C'est l'aire du rectangle : prends-en la moitié."
    b:
      section: prouver-normal
      criteria:
        - On vérifie que $\vec{n} \cdot \vec{AB} = 0$ et $\vec{n} \cdot \vec{AC} = 0$.
        - Ces deux vecteurs du plan ne sont pas colinéaires.
      nudge: Réutilise les deux vecteurs de la question a.
    c:
      section: projete
      criteria:
        - $\vec{AH} \cdot \vec{n} = 0$, donc $H$ est dans le plan.
        - $\vec{HS} = 2\vec{n}$, donc $(SH)$ est orthogonale au plan.
      nudge: "Un projeté vérifie deux conditions : l'une sur sa position, l'autre sur la direction de $(SH)$."
    d:
      section: volume
      expected: 4
      unit: m³
      check: \frac{AB \times AC \times SH}{6}
      nudge: La question c te fournit la hauteur issue de $S$.
      wrong:
        12: Tu as oublié de diviser par 3.
  solution: |
    a. Avec $\vec{AB}\coord{2}{2}{0}$ et $\vec{AC}\coord{-1}{1}{2}$, le produit scalaire vaut $-2 + 2 + 0 = 0$ : le triangle est rectangle en $A$. Son aire est $\frac{\sqrt{8} \times \sqrt{6}}{2} = 2\sqrt{3}$ m².
    b. On a $\vec{n} \cdot \vec{AB} = 2 - 2 = 0$ et $\vec{n} \cdot \vec{AC} = -1 - 1 + 2 = 0$. Orthogonal à deux vecteurs non colinéaires du plan, $\vec{n}$ lui est normal.
    c. On a $\vec{AH} \cdot \vec{n} = 0 - 1 + 1 = 0$, donc $H$ est dans le plan. De plus, $\vec{HS} = 2\vec{n}$, donc $(SH)$ est orthogonale au plan.
    d. La hauteur est $SH = 2\sqrt{3}$. Le volume vaut $\frac{1}{3} \times 2\sqrt{3} \times 2\sqrt{3} = 4$ m³.
- id: angle-maximal
  stars: 3
  statement: |
    Dans le cube $ABCDEFGH$ d'arête $1$, on définit $M$ par $\vec{AM} = t\vec{AG}$, avec $t \in [0 ; 1]$. On utilise le repère $(A ; \vec{AB}, \vec{AD}, \vec{AE})$.
    a. Montre que $MB^2 = MD^2 = 3t^2 - 2t + 1$.
    b. Exprime $\cos \widehat{BMD}$ en fonction de $t$.
    c. Pour quel $t$ l'angle est-il maximal ? Combien mesure-t-il alors ?
  figure: cube
  hint: |
    Sur $[0 ; \pi]$, plus le cosinus est petit, plus l'angle est grand.
  let:
    - f(t) = \frac{-2t \times (1 - t) + t^2}{(1 - t)^2 + 2t^2}
  parts:
    a:
      section: coordonnees
      criteria:
        - Le point $M$ a pour coordonnées $(t ; t ; t)$.
        - Les deux carrés valent $(1 - t)^2 + 2t^2$, que l'on développe.
      nudge: Déduis les coordonnées de $M$ de celles de $G$.
    b:
      section: angle
      expected: (3t² - 2t)/(3t² - 2t + 1)
      check: f(t)
      nudge: Calcule $\vec{MB} \cdot \vec{MD}$. La question a donne le produit des longueurs.
      wrong:
        3t² - 2t: "C'est le produit scalaire : divise-le par $MB \\times MD$."
    c1:
      ask: La valeur exacte de $t$
      expected: 1/3
      check:
        solve: \frac{d}{dx}(3x^2 - 2x + 1) = 0
      nudge: 'Écris le cosinus sous la forme $1 - \frac{1}{MB^2}$ : quand est-il le plus petit ?'
      wrong:
        2/3: Pour cette valeur, le cosinus est nul. Il peut descendre plus bas.
    c2:
      ask: La mesure de l'angle
      expected: 120
      unit: °
      check: \frac{180}{\pi} \arccos(f(\frac{1}{3}))
      nudge: "Reporte ta valeur de $t$ dans le cosinus : c'est une valeur remarquable."
      wrong:
        60: Le cosinus est négatif, donc l'angle est obtus.
  solution: |
    a. Comme $M(t ; t ; t)$, on a $\vec{MB}\coord{1 - t}{-t}{-t}$ et $\vec{MD}\coord{-t}{1 - t}{-t}$. Les deux carrés valent $(1 - t)^2 + 2t^2$, soit $3t^2 - 2t + 1$.
    b. Le produit scalaire vaut $3t^2 - 2t$, donc :
    $$\cos \widehat{BMD} = 1 - \frac{1}{3t^2 - 2t + 1}$$
    c. L'angle est maximal quand son cosinus est minimal, donc quand le trinôme, strictement positif, est minimal : pour $t = \frac{1}{3}$. Il vaut alors $\frac{2}{3}$, et le cosinus $1 - \frac{3}{2} = -\frac{1}{2}$. L'angle mesure $120°$.
