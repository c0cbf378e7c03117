- id: cosinus
  kind: definition
  title: Définition avec le cosinus
  keywords: [carré scalaire, vecteurs orthogonaux]
  body: |
    Soit $\vec{u} = \vec{AB}$ et $\vec{v} = \vec{AC}$ deux vecteurs non nuls. Leur **produit scalaire** est le **nombre réel** :
    $$\vec{u} \cdot \vec{v} = AB \times AC \times \cos\widehat{BAC}$$
    Par exemple, avec $AB = 5$, $AC = 4$ et $\widehat{BAC} = 45°$ :
    $$\vec{AB} \cdot \vec{AC} = 5 \times 4 \times \frac{\sqrt{2}}{2} = 10\sqrt{2}$$
    Avec un angle de $120°$, de cosinus $-\frac{1}{2}$, on trouverait $-10$.
    Si l'un des vecteurs est nul, le produit scalaire vaut $0$.
    - Pour des vecteurs colinéaires, c'est le produit des normes s'ils sont de même sens, et son opposé sinon.
    - En particulier, le **carré scalaire** $\vec{u} \cdot \vec{u}$, noté $\vec{u}^2$, vaut $\lVert \vec{u} \rVert^2$.
    - Deux vecteurs sont **orthogonaux** lorsque leur produit scalaire est nul. Pour $A \ne B$ et $C \ne D$, les droites $(AB)$ et $(CD)$ sont perpendiculaires si et seulement si $\vec{AB} \cdot \vec{CD} = 0$.
  figure: signes
  mood: warning
  tutor: |
    Deux flèches entrent, un nombre sort ! « Scalaire » veut dire « nombre ». Si ton résultat porte une flèche ou a deux coordonnées, reprends ton calcul.
- id: projection
  kind: diagram
  title: Calculer par projection
  keywords: [projeté orthogonal]
  body: |
    Soit $A$ et $B$ deux points distincts, et $H$ le **projeté orthogonal** de $C$ sur $(AB)$. Alors $\vec{AB} \cdot \vec{AC} = \vec{AB} \cdot \vec{AH}$. Ce nombre vaut :
    - $AB \times AH$ si $\vec{AB}$ et $\vec{AH}$ sont de même sens ;
    - $-AB \times AH$ s'ils sont de sens contraires ;
    - $0$ si $H$ est en $A$.
    **Preuve.** Si l'angle en $A$ est aigu, le triangle rectangle $AHC$ donne $AC \times \cos\widehat{BAC} = AH$. S'il est obtus, $\widehat{HAC}$ est son supplémentaire, de cosinus opposé : on obtient $-AH$. S'il est droit, on obtient $0$. Il reste à multiplier par $AB$. Enfin, si $C$ est sur $(AB)$, alors $H = C$.
    Avec $AB = 7$ et $AH = 3$, on trouve $21$ si les sens sont les mêmes, et $-21$ sinon. Inversement, si $AB = 7$ et $\vec{AB} \cdot \vec{AC} = 35$, alors $AH = \frac{35}{7} = 5$.
    Dans un triangle isocèle en $C$, $H$ est le milieu de $[AB]$ : pour $AB = 10$, le produit vaut $10 \times 5 = 50$.
  figure: projection
  mood: warning
  tutor: |
    Seule compte l'ombre de $\vec{AC}$ sur la droite $(AB)$. Quand l'angle est obtus, l'ombre part vers l'arrière : n'oublie pas le signe moins. Prévois le signe avant de calculer.
- id: coordonnees
  kind: definition
  title: Dans un repère orthonormé
  keywords: [expression analytique, produit scalaire et coordonnées]
  body: |
    **Propriété (admise).** Dans un repère **orthonormé**, si $\vec{u}\coord{x}{y}$ et $\vec{v}\coord{x'}{y'}$, alors :
    $$\vec{u} \cdot \vec{v} = xx' + yy'$$
    On retrouve $\lVert \vec{u} \rVert = \sqrt{x^2 + y^2}$. Les deux vecteurs sont orthogonaux si et seulement si $xx' + yy' = 0$.
    Par exemple, avec $\vec{u}\coord{5}{-2}$ et $\vec{v}\coord{3}{4}$ :
    $$\vec{u} \cdot \vec{v} = 5 \times 3 + (-2) \times 4 = 7$$
    Avec des points, calcule d'abord les vecteurs. Pour $E(1 ; 2)$, $F(4 ; 0)$ et $G(-1 ; 5)$, on a $\vec{EF}(3 ; -2)$ et $\vec{EG}(-2 ; 3)$, donc $\vec{EF} \cdot \vec{EG} = -6 - 6 = -12$.
    Les vecteurs de la base, $\vec{i}(1 ; 0)$ et $\vec{j}(0 ; 1)$, redonnent les coordonnées : $\vec{u} \cdot \vec{i} = x$ et $\vec{u} \cdot \vec{j} = y$.
  mood: warning
  tutor: |
    Ne confonds pas avec le déterminant $xy' - yx'$. Lui croise et soustrait : il détecte les vecteurs colinéaires. Le produit scalaire multiplie ligne par ligne et additionne : il détecte les angles droits.
- id: bilinearite
  kind: definition
  title: Règles de calcul et normes
  keywords: [bilinéarité, identités remarquables, formule de polarisation]
  body: |
    Le produit scalaire est **symétrique** et **bilinéaire**. Pour tous vecteurs et tout réel $k$ :
    $$\vec{u} \cdot \vec{v} = \vec{v} \cdot \vec{u}$$
    $$\vec{u} \cdot (\vec{v} + \vec{w}) = \vec{u} \cdot \vec{v} + \vec{u} \cdot \vec{w}$$
    $$(k\vec{u}) \cdot \vec{v} = k(\vec{u} \cdot \vec{v})$$
    **Preuve.** Dans un repère orthonormé, ce sont des calculs sur les coordonnées. Pour la deuxième règle, avec $\vec{u}(x ; y)$, $\vec{v}(a ; b)$ et $\vec{w}(c ; d)$, on a bien $x(a + c) + y(b + d) = (xa + yb) + (xc + yd)$. Les deux autres se vérifient de même.
    En développant, on obtient trois identités :
    - $\lVert \vec{u} + \vec{v} \rVert^2 = \lVert \vec{u} \rVert^2 + 2\vec{u} \cdot \vec{v} + \lVert \vec{v} \rVert^2$
    - $\lVert \vec{u} - \vec{v} \rVert^2 = \lVert \vec{u} \rVert^2 - 2\vec{u} \cdot \vec{v} + \lVert \vec{v} \rVert^2$
    - $(\vec{u} + \vec{v}) \cdot (\vec{u} - \vec{v}) = \lVert \vec{u} \rVert^2 - \lVert \vec{v} \rVert^2$
    Comme $\vec{AC} - \vec{AB} = \vec{BC}$, la deuxième donne un produit scalaire à partir de trois longueurs :
    $$\vec{AB} \cdot \vec{AC} = \frac{AB^2 + AC^2 - BC^2}{2}$$
    **Exemple.** Si $\lVert \vec{u} \rVert = 4$, $\lVert \vec{v} \rVert = 1$ et $\vec{u} \cdot \vec{v} = 3$, alors $\vec{u} \cdot (\vec{u} + 5\vec{v}) = 16 + 5 \times 3 = 31$. De même, $\lVert \vec{u} - 2\vec{v} \rVert^2 = 16 - 4 \times 3 + 4 \times 1 = 8$, donc cette norme vaut $2\sqrt{2}$.
  tutor: |
    Tu développes comme avec des nombres. Mais tu ne divises jamais par un vecteur, et un produit peut être nul sans qu'aucun des deux vecteurs le soit.
- id: choisir
  kind: method
  title: Choisir la bonne expression
  body: |
    Fais la liste de ce que l'énoncé te donne.
  steps:
    - |
      Des coordonnées dans un repère orthonormé : calcule $xx' + yy'$.
    - |
      Deux longueurs et un angle : ramène les vecteurs à la **même origine**, puis utilise le cosinus. Par exemple, $\vec{AB} \cdot \vec{BC} = -\vec{BA} \cdot \vec{BC}$. Si $BA = 2$, $BC = 5$ et $\widehat{ABC} = 60°$, cela fait $-2 \times 5 \times \frac{1}{2} = -5$.
    - |
      Un angle droit, une hauteur : projette un vecteur sur la direction de l'autre, ou décompose avec la relation de Chasles. Dans un rectangle $ABCD$ où $AB = 5$ et $AD = 2$, on a $\vec{AC} = \vec{AB} + \vec{AD}$ et $\vec{DB} = \vec{AB} - \vec{AD}$, donc $\vec{AC} \cdot \vec{DB} = 25 - 4 = 21$.
    - |
      Trois longueurs : utilise les normes. Si $AB = 4$, $AC = 6$ et $BC = 8$, alors $\vec{AB} \cdot \vec{AC} = \frac{16 + 36 - 64}{2} = -6$. L'angle en $A$ est donc obtus.
  mood: thinking
  tutor: |
    Quatre chemins, un seul nombre. C'est toute la force de l'outil : je le calcule d'une façon, je l'écris d'une autre, et l'égalité me livre ce que je cherche.
- id: orthogonalite
  kind: method
  title: Prouver que deux droites sont perpendiculaires
  keywords: [orthogonalité, vecteurs orthogonaux]
  body: |
    $ABCD$ est un carré de côté $2$. Les points $I$ et $J$ sont les milieux de $[AB]$ et de $[BC]$. Montrons que $(AJ)$ et $(DI)$ sont perpendiculaires.
  figure: carre
  steps:
    - |
      Choisis un repère **orthonormé** adapté : celui où $A(0 ; 0)$, $B(2 ; 0)$ et $D(0 ; 2)$. Alors $I(1 ; 0)$ et $J(2 ; 1)$.
    - |
      Calcule un vecteur directeur de chaque droite : $\vec{AJ}\coord{2}{1}$ et $\vec{DI}\coord{1}{-2}$.
    - |
      Calcule leur produit scalaire : $2 \times 1 + 1 \times (-2) = 0$.
    - |
      Conclus : « Les vecteurs $\vec{AJ}$ et $\vec{DI}$ sont orthogonaux, donc les droites $(AJ)$ et $(DI)$ sont perpendiculaires. »
    - |
      Avec une inconnue, tu obtiens une équation. Les vecteurs $\vec{u}(m ; 4)$ et $\vec{v}(m + 3 ; -1)$ sont orthogonaux lorsque $m^2 + 3m - 4 = 0$, soit pour $m = 1$ ou $m = -4$.
  tutor: |
    Pas de repère dans l'énoncé ? Pose le tien dans un coin de la figure. Garde la même unité sur les deux axes, même dans un rectangle.
- id: angle
  kind: example
  title: Calculer un angle
  body: |
    Dans un repère orthonormé, on donne $A(1 ; 1)$, $B(4 ; 2)$ et $C(2 ; 3)$. Cherchons l'angle $\widehat{BAC}$.
  figure: angle-repere
  steps:
    - |
      On a $\vec{AB}\coord{3}{1}$ et $\vec{AC}\coord{1}{2}$, donc $\vec{AB} \cdot \vec{AC} = 3 + 2 = 5$.
    - |
      Les longueurs sont $AB = \sqrt{10}$ et $AC = \sqrt{5}$. Leur produit vaut $\sqrt{50} = 5\sqrt{2}$.
    - |
      On isole le cosinus dans la définition.
      $$\cos\widehat{BAC} = \frac{5}{5\sqrt{2}} = \frac{\sqrt{2}}{2}$$
    - |
      On reconnaît une valeur remarquable : l'angle mesure $\frac{\pi}{4}$ rad, soit $45°$.
  tutor: |
    La lettre du milieu de l'angle est le point de départ de mes deux vecteurs. Si j'en retourne un seul, je trouve l'angle supplémentaire.
- id: al-kashi
  kind: definition
  title: La formule d'Al-Kashi
  keywords: [loi des cosinus, Pythagore généralisé]
  body: |
    Dans tout triangle $ABC$, en notant $a = BC$, $b = AC$ et $c = AB$ :
    $$a^2 = b^2 + c^2 - 2bc\cos\widehat{A}$$
    **Preuve.** On a $\vec{BC} = \vec{AC} - \vec{AB}$. En développant le carré scalaire, $BC^2 = AC^2 + AB^2 - 2\vec{AB} \cdot \vec{AC}$. Il reste à remplacer le produit scalaire par $bc\cos\widehat{A}$.
    La formule s'écrit de même pour les deux autres sommets.
    Avec $b = 2$, $c = 3$ et $\widehat{A} = 120°$, le cosinus vaut $-\frac{1}{2}$ : $a^2 = 4 + 9 + 6 = 19$, donc $a = \sqrt{19}$. C'est aussi la grande diagonale d'un parallélogramme de côtés $2$ et $3$ dont les angles mesurent $60°$ et $120°$.
  figure: al-kashi
  tutor: |
    C'est Pythagore avec un terme correcteur. Angle droit : il disparaît. Angle aigu : le côté d'en face raccourcit. Angle obtus : il s'allonge.
- id: resoudre-triangle
  kind: example
  title: Une longueur, puis un angle
  body: |
    On donne $AB = 8$, $AC = 5$ et $\widehat{A} = 60°$. Calculons $BC$, puis $\cos\widehat{C}$.
  figure: huit-cinq
  steps:
    - |
      D'après la formule d'Al-Kashi :
      $$BC^2 = 64 + 25 - 2 \times 8 \times 5 \times \frac{1}{2}$$
      Ainsi $BC^2 = 49$, donc $BC = 7$.
    - |
      Le côté opposé à $\widehat{C}$ est $[AB]$. On écrit donc $AB^2 = CA^2 + CB^2 - 2 \times CA \times CB \times \cos\widehat{C}$.
    - |
      Cela donne $64 = 74 - 70\cos\widehat{C}$, d'où $\cos\widehat{C} = \frac{1}{7}$. Ce cosinus est strictement positif : l'angle est aigu.
  mood: warning
  tutor: |
    Dans $74 - 70\cos\widehat{C}$, ne calcule surtout pas $74 - 70$. Le $70$ est attaché au cosinus par une multiplication.
- id: cercle
  kind: definition
  title: Produit scalaire et cercle
  keywords: [ensemble de points, ligne de niveau]
  body: |
    Soit $A$ et $B$ deux points distincts et $I$ le milieu de $[AB]$. Pour tout point $M$ :
    $$\vec{MA} \cdot \vec{MB} = MI^2 - \frac{AB^2}{4}$$
    **Preuve.** On a $\vec{MA} = \vec{MI} + \vec{IA}$ et $\vec{MB} = \vec{MI} - \vec{IA}$. Leur produit scalaire vaut $MI^2 - IA^2$, et $IA = \frac{AB}{2}$.
    Ce produit est nul si et seulement si $MI = \frac{AB}{2}$. L'ensemble des points $M$ tels que $\vec{MA} \cdot \vec{MB} = 0$ est donc le **cercle de diamètre** $[AB]$.
    De même, avec $AB = 2$, l'égalité $\vec{MA} \cdot \vec{MB} = 8$ équivaut à $MI^2 = 9$ : c'est le cercle de centre $I$ et de rayon $3$.
  figure: diametre
  mood: thinking
  tutor: |
    Ce produit te dit où tu es : négatif à l'intérieur du cercle de diamètre $[AB]$, nul dessus, positif à l'extérieur.
