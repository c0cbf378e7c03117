- id: premiers-calculs
  stars: 1
  statement: |
    Dans une base orthonormée, on donne $\vec{u}\coord{2}{-3}{6}$, $\vec{v}\coord{3}{4}{1}$ et $\vec{w}\coord{1}{1}{-1}$. Calcule $\lVert \vec{u} \rVert$, $\vec{u} \cdot \vec{v}$ et $\vec{u} \cdot \vec{w}$. Lequel des vecteurs $\vec{v}$ et $\vec{w}$ est orthogonal à $\vec{u}$ ?
  hint: |
    Multiplie les coordonnées ligne par ligne, puis additionne.
  answer: |
    On trouve $7$, $0$ et $-7$ ; $\vec{v}$ est orthogonal à $\vec{u}$.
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
  answer: |
    Il est rectangle isocèle en $A$, d'aire $9$.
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
  answer: |
    $9$, $0$ et $9$.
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
  answer: |
    Environ $109,5°$.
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
  answer: |
    Les deux produits valent $\frac{a^2}{2}$ ; les droites sont orthogonales, mais pas perpendiculaires.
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
  answer: |
    $\vec{n}(1 ; 1 ; 3)$ convient ; la distance vaut $\sqrt{11}$.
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
  answer: |
    Volume $\frac{1}{6}$, aire $\frac{\sqrt{3}}{2}$, distance $\frac{\sqrt{3}}{3}$.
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
  answer: |
    L'aire vaut $2\sqrt{3}$ m² et le volume 4 m³.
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
  answer: |
    L'angle est maximal pour $t = \frac{1}{3}$ et mesure $120°$.
  solution: |
    a. Comme $M(t ; t ; t)$, on a $\vec{MB}\coord{1 - t}{-t}{-t}$ et $\vec{MD}\coord{-t}{1 - t}{-t}$. Les deux carrés valent $(1 - t)^2 + 2t^2$, soit $3t^2 - 2t + 1$.
    b. Le produit scalaire vaut $3t^2 - 2t$, donc :
    $$\cos \widehat{BMD} = 1 - \frac{1}{3t^2 - 2t + 1}$$
    c. L'angle est maximal quand son cosinus est minimal, donc quand le trinôme, strictement positif, est minimal : pour $t = \frac{1}{3}$. Il vaut alors $\frac{2}{3}$, et le cosinus $1 - \frac{3}{2} = -\frac{1}{2}$. L'angle mesure $120°$.
