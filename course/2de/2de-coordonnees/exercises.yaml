- id: lire-trois-vecteurs
  stars: 1
  statement: |
    Lis les coordonnées de $\vec{u}$, $\vec{v}$ et $\vec{w}$, puis calcule celles de $\vec{u} + \vec{v} + \vec{w}$.
  figure: e-lire
  hint: |
    Seul compte le déplacement du début de la flèche à sa pointe, pas sa position dans le repère.
  parts:
    q1:
      section: base
      ask: $\vec{u}$
      expected: (3 ; 2)
      check: (-1 + 4 ; 3 - 1)
      nudge: Pars du début de la flèche. Compte les carreaux à l'horizontale, puis à la verticale.
      wrong:
        (-1 ; 3): C'est la position de la pointe, pas le déplacement.
    q2:
      ask: $\vec{v}$
      expected: (-2 ; 3)
      check: (2 - 4 ; 4 - 1)
      nudge: Un déplacement vers la gauche se compte négativement.
      wrong:
        (2 ; 4): Tu as lu le point d'arrivée. Compte depuis le début de la flèche.
    q3:
      ask: $\vec{w}$
      expected: (0 ; -2)
      check: (-3 + 3 ; -3 + 1)
      nudge: Cette flèche est verticale. De combien avance-t-elle vers la droite ?
      wrong:
        (-3 ; -2): Tu as lu l'abscisse de la flèche, au lieu de son déplacement horizontal.
    q4:
      section: operations
      ask: La somme
      expected: (1 ; 3)
      check: (-1 + 4 + 2 - 4 ; 3 - 1 + 4 - 1 - 3 + 1)
      nudge: Additionne les trois premières coordonnées, puis les trois secondes.
      wrong:
        (5 ; 7): Tu as additionné sans tenir compte des signes.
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
  let:
    - A = (-5 ; 7)
    - B = (3 ; -8)
  parts:
    a:
      section: vecteur-ab
      expected: (8 ; -15)
      check: \vec{AB}
      nudge: Pour chaque coordonnée, calcule arrivée moins départ.
      wrong:
        (-8 ; 15): "C'est $\\vec{BA}$ : tu as calculé départ moins arrivée."
        (-2 ; -15): Soustraire $-5$ revient à ajouter 5.
    b:
      section: distance
      expected: 17
      check: AB
      nudge: Additionne les carrés des coordonnées du vecteur, puis prends la racine carrée.
      wrong:
        289: "C'est $AB^2$ : il manque la racine carrée."
        √161: Le carré d'un nombre négatif est positif.
    c:
      section: milieu
      expected: (-1 ; -0,5)
      check: ((-5 + 3)/2 ; (7 - 8)/2)
      nudge: Fais la moyenne des abscisses, puis celle des ordonnées.
      wrong:
        (4 ; -7,5): Tu as pris les demi-différences, au lieu des demi-sommes.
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
  parts:
    a:
      section: determinant
      right: Oui
      wrong:
        Non: Vérifie le signe de $(-10) \times (-9)$, puis soustrais ce produit à l'autre.
      nudge: Compare les produits en croix $6 \times 15$ et $(-10) \times (-9)$.
    b:
      right: Non
      wrong:
        Oui: 'Une seule coordonnée a changé de signe : ces vecteurs ne sont pas opposés.'
      nudge: Peut-on passer de $\vec{a}$ à $\vec{b}$ en multipliant les deux coordonnées par un même réel ?
  solution: |
    a. Le déterminant vaut $6 \times 15 - (-10) \times (-9) = 90 - 90 = 0$. Les vecteurs sont colinéaires : $\vec{v} = -1,5\vec{u}$.
    b. Le déterminant vaut $4 \times 7 - 7 \times (-4) = 56$. Il n'est pas nul, donc les vecteurs ne sont pas colinéaires.
- id: point-combinaison
  stars: 2
  statement: |
    Dans un repère, on donne $A(2 ; -1)$, $B(5 ; 1)$ et $C(0 ; 3)$. Calcule les coordonnées du point $M$ tel que $\vec{AM} = 2\vec{AB} - \frac{1}{2}\vec{AC}$.
  hint: |
    Calcule d'abord les coordonnées du membre de droite. Ce sont celles de $\vec{AM}$, pas encore celles de $M$.
  parts:
    q1:
      section: trouver-point
      expected: (9 ; 1)
      check: (2 + 2(5 - 2) - (0 - 2)/2 ; -1 + 2(1 + 1) - (3 + 1)/2)
      nudge: Calcule $\vec{AB}$ et $\vec{AC}$, combine-les, puis reporte le résultat à partir de $A$.
      wrong:
        (7 ; 2): C'est $\vec{AM}$. Ajoute les coordonnées de $A$.
        (7 ; 5): Tu as ajouté $\frac{1}{2}\vec{AC}$ au lieu de le soustraire.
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
  let:
    - R = (-2 ; -1)
    - S = (1 ; 3)
    - T = (5 ; 0)
  parts:
    q1:
      section: nature
      ask: Sa nature
      right: Rectangle et isocèle
      wrong:
        Rectangle, non isocèle: Compare aussi $RS^2$ et $ST^2$.
        Isocèle, non rectangle: Compare aussi $RS^2 + ST^2$ à $RT^2$.
        Équilatéral: 'Calcule $RT^2$ : ce côté est plus long que les autres.'
      nudge: Parmi les carrés des côtés, cherche-en deux égaux, puis teste l'égalité de Pythagore.
    q2:
      section: distance
      ask: Son aire, en unités d'aire
      expected: 12,5
      check: RS \times ST / 2
      nudge: Choisis $[RS]$ pour base. Quelle est la hauteur correspondante ?
      wrong:
        25: Tu as oublié de diviser par 2.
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
  parts:
    q1:
      section: alignement
      ask: La démonstration
      criteria:
        - Les coordonnées de $\vec{KL}$ et de $\vec{NM}$ sont calculées.
        - Leur déterminant est nul, donc $(KL)$ et $(NM)$ sont parallèles.
      nudge: Il suffit que deux côtés opposés soient portés par des vecteurs colinéaires.
    q2:
      section: nature
      ask: Est-ce un parallélogramme ?
      right: Non
      wrong:
        Oui: "Des vecteurs colinéaires ne suffisent pas : il faudrait qu'ils soient égaux."
      nudge: Les vecteurs $\vec{KL}$ et $\vec{NM}$ ont-ils les mêmes coordonnées ?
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
  parts:
    a:
      section: distance
      expected: (5 ; 0)
      check:
        test: X_2 = 0 \land (X_1 - 1)^2 + 2^2 = (X_1 - 7)^2 + 4^2
      nudge: "Écris $AM^2 = BM^2$ et développe : les termes en $x^2$ s'éliminent."
      wrong:
        (4 ; 3): C'est le milieu de $[AB]$, qui n'est pas sur la route.
        (4 ; 0): Tu as pris l'abscisse du milieu. Mais $B$ est plus loin de la route que $A$.
    b:
      right: Oui
      wrong:
        Non: La portée se compare à $AM$, en ligne droite, et non à $AM^2$ ou à $AB$.
      nudge: Compare $AM^2$ au carré de la portée.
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
  parts:
    q1:
      section: base
      ask: Les coordonnées de $E$
      expected: (1/2 ; √3/2)
      check: (\cos(60°) ; \sin(60°))
      nudge: $E$ est à la verticale du milieu de $[AB]$.
      wrong:
        (1/2 ; 1): C'est le côté du triangle qui mesure 1, pas sa hauteur.
    q2:
      ask: Les coordonnées de $F$
      expected: (1 + √3/2 ; 1/2)
      check: (1 + \cos(30°) ; \sin(30°))
      nudge: Pars du milieu de $[BC]$ et avance de la hauteur du triangle.
      wrong:
        (√3/2 ; 1/2): "L'abscisse se compte depuis $A$ : il faut d'abord traverser le carré."
    q3:
      section: alignement
      ask: La démonstration
      criteria:
        - Les coordonnées exactes de $\vec{DE}$ et de $\vec{DF}$ sont calculées.
        - 'Les deux produits en croix valent $-\frac{1}{4}$ : le déterminant est nul, donc les points sont alignés.'
      nudge: Dans le déterminant de $\vec{DE}$ et $\vec{DF}$, reconnais un produit $(a - b)(a + b)$.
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
  parts:
    q1:
      section: parallele-inconnue
      expected: '{-3 ; 5}'
      check:
        solve: (m - 1)(m + 1 - 2) - (4 - 2)(9 - 1) = 0
      nudge: Le déterminant est une différence de deux carrés. Factorise-le.
      wrong:
        '{5}': 'Deux nombres ont pour carré 16 : $m - 1$ peut être négatif.'
        '{-4 ; 4}': Ce sont les valeurs de $m - 1$.
  solution: |
    On a $\vec{AB}(m - 1 ; 2)$ et $\vec{AC}(8 ; m - 1)$. Les points sont alignés si et seulement si le déterminant est nul :
    $$(m - 1)^2 - 16 = 0$$
    $$(m - 1 - 4)(m - 1 + 4) = 0$$
    Un produit est nul si et seulement si l'un de ses facteurs est nul : $m = 5$ ou $m = -3$.
    Vérification : pour $m = 5$, $\vec{AC} = 2\vec{AB}$ ; pour $m = -3$, $\vec{AC} = -2\vec{AB}$.
