- id: trois-calculs
  stars: 1
  statement: |
    Calcule $\vec{AB} \cdot \vec{AC}$ dans chaque cas.
    a. $AB = 4$, $AC = 3$ et $\widehat{BAC} = 30°$.
    b. $AB = 5$, $AC = 2$ et $A$ appartient au segment $[BC]$.
    c. $AB = 5$, $AC = 4$ et $BC = 3$.
  hint: |
    Fais un croquis, puis choisis l'expression qui utilise les données.
  answer: |
    a. $6\sqrt{3}$ ; b. $-10$ ; c. $16$.
  solution: |
    a. Avec le cosinus : $4 \times 3 \times \frac{\sqrt{3}}{2} = 6\sqrt{3}$.
    b. Les vecteurs sont colinéaires et de sens contraires : $-5 \times 2 = -10$.
    c. Avec les trois longueurs : $\frac{25 + 16 - 9}{2} = 16$.
- id: triangle-rectangle
  stars: 1
  statement: |
    Dans un repère orthonormé, on donne $E(-1 ; 2)$, $F(3 ; 4)$ et $G(2 ; -4)$. Le triangle $EFG$ est-il rectangle en $E$ ?
  hint: |
    Utilise deux vecteurs d'origine $E$.
  answer: |
    Oui, car $\vec{EF} \cdot \vec{EG} = 0$.
  solution: |
    On a $\vec{EF}\coord{4}{2}$ et $\vec{EG}\coord{3}{-6}$.
    $$\vec{EF} \cdot \vec{EG} = 4 \times 3 + 2 \times (-6) = 0$$
    Ces vecteurs non nuls sont orthogonaux, donc le triangle est rectangle en $E$.
- id: projeter
  stars: 1
  statement: |
    $ABCD$ est un rectangle de centre $O$, avec $AB = 6$ et $AD = 4$. Calcule $\vec{AB} \cdot \vec{AC}$, $\vec{AD} \cdot \vec{AO}$ et $\vec{AB} \cdot \vec{BD}$.
  figure: rectangle
  hint: |
    Projette le second vecteur sur la droite qui porte le premier, et surveille le sens.
  answer: |
    Dans l'ordre : $36$, $8$ et $-36$.
  solution: |
    - $C$ se projette en $B$ sur $(AB)$, donc $\vec{AB} \cdot \vec{AC} = 6 \times 6 = 36$.
    - $O$ se projette au milieu de $[AD]$, donc $\vec{AD} \cdot \vec{AO} = 4 \times 2 = 8$.
    - $D$ se projette en $A$ sur $(AB)$, donc $\vec{AB} \cdot \vec{BD} = \vec{AB} \cdot \vec{BA} = -36$.
- id: developper
  stars: 2
  statement: |
    On sait que $\lVert \vec{u} \rVert = 2$, $\lVert \vec{v} \rVert = 3$ et $\vec{u} \cdot \vec{v} = -2$.
    a. Calcule $\lVert \vec{u} + \vec{v} \rVert$.
    b. Pour quel réel $k$ les vecteurs $\vec{u}$ et $\vec{u} + k\vec{v}$ sont-ils orthogonaux ?
  hint: |
    Pour trouver une norme, développe d'abord son carré.
  answer: |
    a. $3$ ; b. $k = 2$.
  solution: |
    a. $\lVert \vec{u} + \vec{v} \rVert^2 = 4 + 2 \times (-2) + 9 = 9$, donc la norme vaut $3$.
    b. Par bilinéarité, $\vec{u} \cdot (\vec{u} + k\vec{v}) = 4 - 2k$. Ce produit est nul si et seulement si $k = 2$.
- id: phare
  stars: 2
  statement: |
    Depuis un phare $A$, Maëlle voit un voilier $B$ à 5 km et un cargo $C$ à 3 km, avec $\widehat{BAC} = 120°$.
    a. Quelle distance sépare les bateaux ?
    b. Calcule la valeur exacte de $\cos\widehat{ABC}$.
  figure: phare
  hint: |
    Applique deux fois la formule d'Al-Kashi. Quel est le signe du cosinus d'un angle obtus ?
  answer: |
    a. 7 km ; b. $\frac{13}{14}$.
  solution: |
    a. On a $\cos(120°) = -\frac{1}{2}$. D'après la formule d'Al-Kashi, $BC^2 = 25 + 9 - 30 \times \left(-\frac{1}{2}\right) = 49$. Les bateaux sont à 7 km l'un de l'autre.
    b. Le côté opposé à $\widehat{B}$ est $[AC]$, donc $9 = 25 + 49 - 70\cos\widehat{B}$. Ainsi $\cos\widehat{B} = \frac{65}{70} = \frac{13}{14}$.
- id: angle-obtus
  stars: 2
  statement: |
    Dans un repère orthonormé, on donne $A(2 ; -1)$, $B(4 ; 0)$ et $C(-1 ; 0)$. Détermine la mesure de $\widehat{BAC}$ en degrés.
  hint: |
    Écris le même produit scalaire de deux façons.
  answer: |
    $135°$.
  solution: |
    On a $\vec{AB}\coord{2}{1}$ et $\vec{AC}\coord{-3}{1}$, donc $\vec{AB} \cdot \vec{AC} = -6 + 1 = -5$.
    De plus, $AB = \sqrt{5}$ et $AC = \sqrt{10}$.
    $$\cos\widehat{BAC} = \frac{-5}{\sqrt{50}} = -\frac{\sqrt{2}}{2}$$
    L'angle mesure donc $135°$.
- id: point-mobile
  stars: 3
  statement: |
    $ABCD$ est un carré de côté $1$ et $M$ un point de $[AC]$. On note $P$ et $Q$ ses projetés orthogonaux sur $(AB)$ et $(BC)$. Dans le repère $(A ; \vec{AB}, \vec{AD})$, on note $t$ l'abscisse de $M$.
    a. Montre que $(DM)$ et $(PQ)$ sont perpendiculaires.
    b. Montre que $DM = PQ$.
    c. Pour quelle position de $M$ la longueur $PQ$ est-elle minimale ?
  figure: carre-mobile
  hint: |
    Sur la diagonale $[AC]$, l'ordonnée est égale à l'abscisse.
  answer: |
    $PQ$ est minimale lorsque $M$ est le centre du carré.
  solution: |
    Le repère est orthonormé, avec $D(0 ; 1)$, $M(t ; t)$, $P(t ; 0)$ et $Q(1 ; t)$.
    a. On a $\vec{DM}\coord{t}{t - 1}$ et $\vec{PQ}\coord{1 - t}{t}$. Leur produit scalaire vaut $t(1 - t) + (t - 1)t = 0$ : les droites sont perpendiculaires.
    b. $DM^2$ et $PQ^2$ valent tous deux $t^2 + (1 - t)^2$, donc $DM = PQ$.
    c. $PQ^2 = 2t^2 - 2t + 1$. Le coefficient de $t^2$ est positif, donc ce trinôme est minimal en $t = \frac{1}{2}$. Le point $M$ est alors le centre du carré, et $PQ = \frac{\sqrt{2}}{2}$.
- id: ensembles
  stars: 3
  statement: |
    On donne deux points $A$ et $B$ tels que $AB = 8$, et le milieu $I$ de $[AB]$.
    a. Démontre que, pour tout point $M$, $\vec{MA} \cdot \vec{MB} = MI^2 - 16$.
    b. Détermine l'ensemble des points $M$ tels que $\vec{MA} \cdot \vec{MB} = 9$.
    c. Pour quels réels $k$ n'existe-t-il aucun point $M$ tel que $\vec{MA} \cdot \vec{MB} = k$ ?
  hint: |
    Introduis $I$ dans chaque vecteur avec la relation de Chasles.
  answer: |
    b. Le cercle de centre $I$ et de rayon $5$ ; c. $k < -16$.
  solution: |
    a. Comme $\vec{IB} = -\vec{IA}$, le produit s'écrit $(\vec{MI} + \vec{IA}) \cdot (\vec{MI} - \vec{IA}) = MI^2 - IA^2$. Or $IA = 4$, d'où le résultat.
    b. L'égalité équivaut à $MI^2 = 25$, soit $MI = 5$. C'est le cercle de centre $I$ et de rayon $5$.
    c. L'égalité équivaut à $MI^2 = k + 16$. Si $k > -16$, on obtient un cercle. Si $k = -16$, on obtient le seul point $I$. Si $k < -16$, il n'y a aucun point, car un carré est positif.
- id: hauteur-aire
  stars: 3
  statement: |
    Un triangle $ABC$ vérifie $AB = 14$, $AC = 13$ et $BC = 15$. On note $H$ le pied de la hauteur issue de $C$, et $I$ le milieu de $[AB]$.
    a. Calcule $\vec{AB} \cdot \vec{AC}$.
    b. Déduis-en $AH$, puis l'aire du triangle.
    c. Calcule $\vec{CA} \cdot \vec{CB}$, puis la longueur $CI$.
  hint: |
    Trois longueurs donnent un produit scalaire. Relis-le ensuite par projection.
  answer: |
    a. $70$ ; b. $AH = 5$, aire $84$ ; c. $99$ et $CI = 2\sqrt{37}$.
  solution: |
    a. $\vec{AB} \cdot \vec{AC} = \frac{196 + 169 - 225}{2} = 70$.
    b. Ce produit est positif, donc il vaut $AB \times AH$, et $AH = 5$. D'après le théorème de Pythagore, $CH^2 = 169 - 25 = 144$, donc $CH = 12$. L'aire est $\frac{14 \times 12}{2} = 84$.
    c. $\vec{CA} \cdot \vec{CB} = \frac{169 + 225 - 196}{2} = 99$. Ce produit vaut aussi $CI^2 - 49$. Donc $CI^2 = 148$ et $CI = 2\sqrt{37}$.
