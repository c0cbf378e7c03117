- id: lire-trois-vecteurs
  stars: 1
  statement: |
    Lis les coordonnées de $\vec{u}$, $\vec{v}$ et $\vec{w}$, puis calcule celles de $\vec{u} + \vec{v} + \vec{w}$.
  figure: e-lire
  hint: |
    Seul compte le déplacement du début de la flèche à sa pointe, pas sa position dans le repère.
  answer: |
    $\vec{u}(3 ; 2)$, $\vec{v}(-2 ; 3)$, $\vec{w}(0 ; -2)$ ; somme : $(1 ; 3)$.
  solution: |
    - $\vec{u}$ : 3 unités à droite et 2 en haut, donc $\vec{u}(3 ; 2)$.
    - $\vec{v}$ : 2 unités à gauche et 3 en haut, donc $\vec{v}(-2 ; 3)$.
    - $\vec{w}$ : 2 unités en bas, sans déplacement horizontal, donc $\vec{w}(0 ; -2)$.
    La somme a pour première coordonnée $3 - 2 + 0 = 1$ et pour seconde coordonnée $2 + 3 - 2 = 3$.
- id: trois-formules
  stars: 1
  statement: |
    Dans un repère orthonormé, on donne $A(-5 ; 7)$ et $B(3 ; -8)$. Calcule :
    a. les coordonnées de $\vec{AB}$ ;
    b. la distance $AB$ ;
    c. les coordonnées du milieu $M$ de $[AB]$.
  hint: |
    Le résultat de la question a sert pour la question b. Pour le milieu, repars des points.
  answer: |
    a. $(8 ; -15)$ ; b. $17$ ; c. $(-1 ; -0,5)$.
  solution: |
    a. $3 - (-5) = 8$ et $-8 - 7 = -15$, donc $\vec{AB}(8 ; -15)$.
    b. $AB = \sqrt{8^2 + (-15)^2} = \sqrt{289} = 17$.
    c. $x_M = \frac{-5 + 3}{2} = -1$ et $y_M = \frac{7 - 8}{2} = -0,5$.
- id: deux-determinants
  stars: 1
  statement: |
    Dans chaque cas, les vecteurs sont-ils colinéaires ?
    a. $\vec{u}(6 ; -10)$ et $\vec{v}(-9 ; 15)$.
    b. $\vec{a}(4 ; 7)$ et $\vec{b}(-4 ; 7)$.
  hint: |
    Écris les coordonnées en colonnes et calcule la différence des produits en croix.
  answer: |
    a. Oui ; b. non.
  solution: |
    a. Le déterminant vaut $6 \times 15 - (-10) \times (-9) = 90 - 90 = 0$. Les vecteurs sont colinéaires : $\vec{v} = -1,5\vec{u}$.
    b. Le déterminant vaut $4 \times 7 - 7 \times (-4) = 56$. Il n'est pas nul, donc les vecteurs ne sont pas colinéaires.
- id: point-combinaison
  stars: 2
  statement: |
    Dans un repère, on donne $A(2 ; -1)$, $B(5 ; 1)$ et $C(0 ; 3)$. Calcule les coordonnées du point $M$ tel que $\vec{AM} = 2\vec{AB} - \frac{1}{2}\vec{AC}$.
  hint: |
    Calcule d'abord les coordonnées du membre de droite. Ce sont celles de $\vec{AM}$, pas encore celles de $M$.
  answer: |
    $M(9 ; 1)$.
  solution: |
    On a $\vec{AB}(3 ; 2)$ et $\vec{AC}(-2 ; 4)$.
    Le membre de droite a pour coordonnées $2 \times 3 - \frac{1}{2} \times (-2) = 7$ et $2 \times 2 - \frac{1}{2} \times 4 = 2$.
    Avec $M(x ; y)$, on a $\vec{AM}(x - 2 ; y + 1)$. Donc $x - 2 = 7$ et $y + 1 = 2$, d'où $M(9 ; 1)$.
- id: triangle-aire
  stars: 2
  statement: |
    Dans un repère orthonormé, on donne $R(-2 ; -1)$, $S(1 ; 3)$ et $T(5 ; 0)$. Détermine la nature du triangle $RST$, puis calcule son aire.
  figure: e-triangle
  hint: |
    Calcule les carrés des trois longueurs et compare-les.
  answer: |
    Rectangle et isocèle en $S$ ; aire : 12,5 unités d'aire.
  solution: |
    On a $\vec{RS}(3 ; 4)$, $\vec{ST}(4 ; -3)$ et $\vec{RT}(7 ; 1)$.
    $$RS^2 = 9 + 16 = 25$$
    $$ST^2 = 16 + 9 = 25$$
    $$RT^2 = 49 + 1 = 50$$
    Ainsi $RS = ST = 5$ : le triangle est isocèle en $S$. De plus, $RS^2 + ST^2 = RT^2$ : d'après la réciproque du théorème de Pythagore, il est rectangle en $S$.
    Son aire vaut $\frac{5 \times 5}{2} = 12,5$ unités d'aire.
- id: trapeze
  stars: 2
  statement: |
    Dans un repère, on donne $K(-4 ; -2)$, $L(5 ; 1)$, $M(2 ; 4)$ et $N(-1 ; 3)$.
    Démontre que $KLMN$ est un trapèze. Est-ce un parallélogramme ?
  figure: e-trapeze
  hint: |
    Repère sur la figure les côtés qui semblent parallèles, puis calcule un déterminant.
  answer: |
    $(KL) \parallel (NM)$, mais ce n'est pas un parallélogramme.
  solution: |
    On a $\vec{KL}(9 ; 3)$ et $\vec{NM}(3 ; 1)$. Leur déterminant vaut $9 \times 1 - 3 \times 3 = 0$.
    Ces vecteurs sont colinéaires, donc $(KL)$ et $(NM)$ sont parallèles : $KLMN$ est un trapèze.
    Comme $\vec{KL} \ne \vec{NM}$, ce n'est pas un parallélogramme.
- id: antenne
  stars: 3
  statement: |
    Sur une carte munie d'un repère orthonormé (unité : 1 km), deux villages sont en $A(1 ; 2)$ et $B(7 ; 4)$. Une route suit l'axe des abscisses. On veut y installer une antenne $M$ à égale distance des deux villages.
    a. Détermine les coordonnées de $M$.
    b. Une portée de 4,5 km suffit-elle pour couvrir les deux villages ?
  figure: e-antenne
  hint: |
    Pose $M(x ; 0)$ et compare les carrés des distances, pour éviter les racines.
  answer: |
    a. $M(5 ; 0)$. b. Oui, car $\sqrt{20} < 4,5$.
  solution: |
    a. Une distance est positive, donc $AM = BM$ équivaut à $AM^2 = BM^2$. Avec $M(x ; 0)$ :
    $$(x - 1)^2 + 4 = (x - 7)^2 + 16$$
    $$x^2 - 2x + 5 = x^2 - 14x + 65$$
    Il reste $12x = 60$, soit $x = 5$. L'antenne est en $M(5 ; 0)$.
    b. $AM^2 = 4^2 + (-2)^2 = 20$ et $4,5^2 = 20,25$. Donc $AM < 4,5$ : la portée suffit, de justesse.
- id: carre-repere
  stars: 3
  statement: |
    $ABCD$ est un carré de côté 1. Le triangle équilatéral $ABE$ est à l'intérieur du carré ; le triangle équilatéral $BCF$ est à l'extérieur. On admet que leur hauteur vaut $\frac{\sqrt{3}}{2}$.
    En utilisant le repère orthonormé $(A ; \vec{AB} ; \vec{AD})$, démontre que $D$, $E$ et $F$ sont alignés.
  figure: e-carre
  hint: |
    Dans ce repère, $B(1 ; 0)$ et $D(0 ; 1)$. La hauteur d'un triangle équilatéral tombe au milieu d'un côté.
  answer: |
    $\det(\vec{DE} ; \vec{DF}) = 0$, donc les points sont alignés.
  solution: |
    On a $D(0 ; 1)$, $E\left(\frac{1}{2} ; \frac{\sqrt{3}}{2}\right)$ et $F\left(1 + \frac{\sqrt{3}}{2} ; \frac{1}{2}\right)$.
    Donc $\vec{DE}\left(\frac{1}{2} ; \frac{\sqrt{3}}{2} - 1\right)$ et $\vec{DF}\left(\frac{\sqrt{3}}{2} + 1 ; -\frac{1}{2}\right)$.
    Le premier produit en croix vaut $\frac{1}{2} \times \left(-\frac{1}{2}\right) = -\frac{1}{4}$. Le second se calcule avec une identité remarquable :
    $$\left(\frac{\sqrt{3}}{2} - 1\right)\left(\frac{\sqrt{3}}{2} + 1\right) = \frac{3}{4} - 1 = -\frac{1}{4}$$
    Leur différence est nulle. Les vecteurs $\vec{DE}$ et $\vec{DF}$ sont colinéaires, donc $D$, $E$ et $F$ sont alignés.
- id: parametre
  stars: 3
  statement: |
    Soit $m$ un réel. Dans un repère, on donne $A(1 ; 2)$, $B(m ; 4)$ et $C(9 ; m + 1)$.
    Pour quelles valeurs de $m$ ces trois points sont-ils alignés ?
  hint: |
    Exprime le déterminant de $\vec{AB}$ et $\vec{AC}$ en fonction de $m$, sans le développer.
  answer: |
    $m = -3$ ou $m = 5$.
  solution: |
    On a $\vec{AB}(m - 1 ; 2)$ et $\vec{AC}(8 ; m - 1)$. Les points sont alignés si et seulement si le déterminant est nul :
    $$(m - 1)^2 - 16 = 0$$
    $$(m - 1 - 4)(m - 1 + 4) = 0$$
    Un produit est nul si et seulement si l'un de ses facteurs est nul : $m = 5$ ou $m = -3$.
    Vérification : pour $m = 5$, $\vec{AC} = 2\vec{AB}$ ; pour $m = -3$, $\vec{AC} = -2\vec{AB}$.
