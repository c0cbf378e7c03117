- id: trois-calculs
  stars: 1
  statement: |
    Calcule $\vec{AB} \cdot \vec{AC}$ dans chaque cas.
    a. $AB = 4$, $AC = 3$ et $\widehat{BAC} = 30°$.
    b. $AB = 5$, $AC = 2$ et $A$ appartient au segment $[BC]$.
    c. $AB = 5$, $AC = 4$ et $BC = 3$.
  hint: |
    Fais un croquis, puis choisis l'expression qui utilise les données.
  parts:
    a:
      section: cosinus
      ask: La valeur exacte
      expected: 6√3
      check: 4 \times 3 \times \cos(30°)
      nudge: "Tu connais deux longueurs et l'angle entre elles : quelle formule les réunit ?"
      wrong:
        '6': Tu as pris le sinus de $30°$.
    b:
      expected: '-10'
      check: 5 \times 2 \times \cos(180°)
      nudge: Place $A$ entre $B$ et $C$, et regarde le sens des deux vecteurs.
      wrong:
        '10': Les deux vecteurs sont de sens contraires.
    c:
      section: choisir
      expected: '16'
      check: \frac{5^2 + 4^2 - 3^2}{2}
      nudge: Utilise les carrés des trois longueurs, en repérant le côté opposé à $A$.
      wrong:
        '32': Il reste à diviser par 2.
        '0': L'angle droit est en $C$, pas en $A$.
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
  parts:
    q1:
      section: coordonnees
      ask: $\vec{EF} \cdot \vec{EG}$
      expected: '0'
      check: (3 + 1)(2 + 1) + (4 - 2)(-4 - 2)
      nudge: Calcule les coordonnées des deux vecteurs, puis $xx' + yy'$.
      wrong:
        '-30': Tu as calculé le déterminant.
        '24': L'ordonnée de $\vec{EG}$ est négative.
    q2:
      section: orthogonalite
      ask: Est-il rectangle en $E$ ?
      right: Oui
      nudge: Que dit ton produit scalaire sur l'angle en $E$ ?
      wrong:
        Non: Relis le critère d'orthogonalité de deux vecteurs.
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
  parts:
    q1:
      section: projection
      ask: $\vec{AB} \cdot \vec{AC}$
      expected: '36'
      check: (6 ; 0) \cdot (6 ; 4)
      nudge: Où $C$ se projette-t-il sur $(AB)$ ?
      wrong:
        '24': Tu as multiplié par la hauteur $BC$, au lieu de la longueur projetée.
    q2:
      ask: $\vec{AD} \cdot \vec{AO}$
      expected: '8'
      check: (0 ; 4) \cdot (3 ; 2)
      nudge: Projette le centre sur le côté $[AD]$.
      wrong:
        '16': Le centre ne se projette pas en $D$.
    q3:
      ask: $\vec{AB} \cdot \vec{BD}$
      expected: '-36'
      check: (6 ; 0) \cdot (-6 ; 4)
      nudge: Projette $B$ et $D$ sur $(AB)$, puis compare les sens.
      wrong:
        '36': Le vecteur projeté va de $B$ vers $A$.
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
  parts:
    a:
      section: bilinearite
      expected: '3'
      check: \sqrt{2^2 + 2 \times (-2) + 3^2}
      nudge: Développe le carré de la norme comme une identité remarquable.
      wrong:
        '5': Les normes ne s'ajoutent que pour des vecteurs colinéaires de même sens.
        '9': C'est le carré de la norme.
    b:
      section: orthogonalite
      expected: '2'
      check:
        solve: 2^2 + k \times (-2) = 0
      nudge: Développe le produit scalaire des deux vecteurs, puis annule-le.
      wrong:
        '1': $\vec{u} \cdot \vec{u}$ est le carré de la norme.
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
  parts:
    a:
      section: al-kashi
      expected: '7'
      unit: km
      check: \sqrt{5^2 + 3^2 - 2 \times 5 \times 3 \times \cos(120°)}
      nudge: Écris $BC^2$ avec les deux autres côtés et l'angle en $A$.
      wrong:
        √19: Le cosinus de $120°$ est négatif.
        √34: "L'angle en $A$ n'est pas droit : il manque un terme."
    b:
      section: resoudre-triangle
      expected: 13/14
      check:
        solve: 3^2 = 5^2 + 7^2 - 2 \times 5 \times 7x
      nudge: Pars du carré du côté opposé à $B$, puis isole le cosinus.
      wrong:
        13/7: Il manque le facteur 2 au dénominateur. Un cosinus ne dépasse pas 1.
  solution: |
    a. On a $\cos(120°) = -\frac{1}{2}$. D'après la formule d'Al-Kashi, $BC^2 = 25 + 9 - 30 \times \left(-\frac{1}{2}\right) = 49$. Les bateaux sont à 7 km l'un de l'autre.
    b. Le côté opposé à $\widehat{B}$ est $[AC]$, donc $9 = 25 + 49 - 70\cos\widehat{B}$. Ainsi $\cos\widehat{B} = \frac{65}{70} = \frac{13}{14}$.
- id: angle-obtus
  stars: 2
  statement: |
    Dans un repère orthonormé, on donne $A(2 ; -1)$, $B(4 ; 0)$ et $C(-1 ; 0)$. Détermine la mesure de $\widehat{BAC}$ en degrés.
  hint: |
    Écris le même produit scalaire de deux façons.
  parts:
    q1:
      section: angle
      expected: '135'
      unit: °
      check:
        test: \sqrt{2^2 + 1} \times \sqrt{3^2 + 1} \times \cos(X°) = 2 \times (-3) + 1
      nudge: Calcule le produit scalaire avec les coordonnées, puis divise par les deux longueurs.
      wrong:
        '45': "Le produit scalaire est négatif : l'angle est obtus."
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
  parts:
    a:
      section: orthogonalite
      criteria:
        - Tu obtiens $\vec{DM}\coord{t}{t - 1}$ et $\vec{PQ}\coord{1 - t}{t}$.
        - Tu montres que leur produit scalaire est nul pour tout $t$.
      nudge: Écris les coordonnées de $D$, $M$, $P$ et $Q$ à l'aide de $t$.
    b:
      section: coordonnees
      criteria: Tu montres que $DM^2$ et $PQ^2$ valent tous deux $t^2 + (1 - t)^2$, puis tu conclus, car les longueurs sont positives.
      nudge: Compare les carrés des normes des deux vecteurs.
    c:
      ask: La valeur de $t$
      expected: 1/2
      check:
        solve: \frac{d}{dx}(x^2 + (1 - x)^2) = 0
      nudge: '$PQ^2$ est un trinôme en $t$ : cherche le sommet de sa parabole.'
      wrong:
        √2/2: C'est la longueur minimale. On demande l'abscisse de $M$.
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
  parts:
    a:
      section: cercle
      criteria:
        - Tu écris $\vec{MA} = \vec{MI} + \vec{IA}$ et $\vec{MB} = \vec{MI} - \vec{IA}$.
        - Tu développes pour obtenir $MI^2 - IA^2$, avec $IA = 4$.
      nudge: Passe par $I$. Quel lien y a-t-il entre $\vec{IA}$ et $\vec{IB}$ ?
    b:
      right: Le cercle de centre $I$ et de rayon $5$
      nudge: Utilise a pour isoler $MI^2$.
      wrong:
        Le cercle de centre $I$ et de rayon $3$: Tu as oublié le terme $-16$.
        Le cercle de centre $I$ et de rayon $25$: Il reste à prendre la racine carrée.
        Le cercle de diamètre $[AB]$: Il correspond à un produit scalaire nul.
    c:
      ask: L'intervalle des valeurs de $k$
      expected: ']-∞ ; -16['
      check:
        solve: k + (\frac{8}{2})^2 < 0
      nudge: Exprime $MI^2$ avec $k$. Quand cette égalité est-elle impossible ?
      wrong:
        ']-∞ ; 0[': Un produit scalaire peut être négatif. C'est $MI^2$ qui ne le peut pas.
        ']-∞ ; -16]': Pour $k = -16$, le point $I$ convient.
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
  parts:
    a:
      section: choisir
      expected: '70'
      check: \frac{14^2 + 13^2 - 15^2}{2}
      nudge: Sans angle ni repère, prends la formule aux trois longueurs.
      wrong:
        '140': C'est le double du produit scalaire.
    b1:
      section: projection
      ask: $AH$
      expected: '5'
      check: \frac{14^2 + 13^2 - 15^2}{2 \times 14}
      nudge: Écris le même produit scalaire en projetant $C$ sur $(AB)$.
      wrong:
        '7': "Le triangle n'est pas isocèle en $C$ : $H$ n'est pas le milieu."
    b2:
      ask: L'aire
      expected: '84'
      check: \sqrt{21(21 - 14)(21 - 13)(21 - 15)}
      nudge: Trouve la hauteur dans le triangle rectangle $AHC$.
      wrong:
        '168': L'aire est la moitié du produit de la base par la hauteur.
    c1:
      section: choisir
      ask: $\vec{CA} \cdot \vec{CB}$
      expected: '99'
      check: \frac{13^2 + 15^2 - 14^2}{2}
      nudge: "Cette fois, l'origine commune est $C$ : quel côté lui fait face ?"
      wrong:
        '195': Tu as multiplié les longueurs sans tenir compte de l'angle.
    c2:
      section: cercle
      ask: $CI$, en valeur exacte
      expected: 2√37
      check: \sqrt{\frac{13^2 + 15^2}{2} - \frac{14^2}{4}}
      nudge: Exprime ce dernier produit scalaire à l'aide du milieu $I$.
      wrong:
        5√2: Pour isoler $CI^2$, on ajoute $IA^2$ au produit scalaire.
  solution: |
    a. $\vec{AB} \cdot \vec{AC} = \frac{196 + 169 - 225}{2} = 70$.
    b. Ce produit est positif, donc il vaut $AB \times AH$, et $AH = 5$. D'après le théorème de Pythagore, $CH^2 = 169 - 25 = 144$, donc $CH = 12$. L'aire est $\frac{14 \times 12}{2} = 84$.
    c. $\vec{CA} \cdot \vec{CB} = \frac{169 + 225 - 196}{2} = 99$. Ce produit vaut aussi $CI^2 - 49$. Donc $CI^2 = 148$ et $CI = 2\sqrt{37}$.
