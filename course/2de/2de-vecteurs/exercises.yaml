- id: lire-reseau
  stars: 1
  statement: |
    La figure est formée de six parallélogrammes superposables. En utilisant ses points, donne :
    a. le vecteur d'origine $J$ égal à $\vec{EB}$ ;
    b. le vecteur d'origine $D$ opposé à $\vec{IK}$ ;
    c. l'image de $B$ par la translation de vecteur $\vec{EK}$.
  figure: reseau
  hint: |
    Décris chaque vecteur par un trajet le long des lignes, puis refais ce trajet depuis le point demandé.
  answer: |
    a. $\vec{JG}$ ; b. $\vec{DB}$ ; c. $H$.
  solution: |
    a. De $E$ à $B$, on avance d'une case vers la droite et on monte d'une rangée. Depuis $J$, ce trajet mène à $G$ : $\vec{EB} = \vec{JG}$.
    b. De $I$ à $K$, on avance de deux cases vers la droite. L'opposé fait reculer de deux cases : c'est $\vec{DB}$.
    c. De $E$ à $K$, on avance de deux cases et on descend d'une rangée. Ainsi $\vec{EK} = \vec{BH}$, et l'image de $B$ est $H$.
- id: simplifier
  stars: 1
  statement: |
    Écris le plus simplement possible :
    a. $\vec{EG} + \vec{FE}$ ;
    b. $\vec{RT} - \vec{ST}$ ;
    c. $\vec{KL} + \vec{MK} - \vec{ML}$.
  hint: |
    Transforme les différences en sommes, puis change l'ordre des termes pour les mettre bout à bout.
  answer: |
    a. $\vec{FG}$ ; b. $\vec{RS}$ ; c. $\vec{0}$.
  solution: |
    On utilise la relation de Chasles.
    a. $\vec{EG} + \vec{FE} = \vec{FE} + \vec{EG} = \vec{FG}$.
    b. $\vec{RT} - \vec{ST} = \vec{RT} + \vec{TS} = \vec{RS}$.
    c. Comme $-\vec{ML} = \vec{LM}$, la somme s'écrit $\vec{KL} + \vec{LM} + \vec{MK} = \vec{KK} = \vec{0}$.
- id: construire
  stars: 1
  statement: |
    Reproduis la figure sur un quadrillage. Place les points $M$ et $N$ tels que $\vec{AM} = \vec{u} + \vec{v}$ et $\vec{AN} = 2\vec{u} - \vec{v}$.
    Décris en carreaux les trajets de $A$ à $M$ et de $A$ à $N$.
  figure: e-construire
  hint: |
    Pars de $A$ et mets les flèches bout à bout. Pour $-\vec{v}$, fais le trajet de $\vec{v}$ à l'envers.
  answer: |
    $M$ : 3 à droite, 1 en bas. $N$ : 3 à droite, 4 en haut.
  solution: |
    Le vecteur $\vec{u}$ déplace de 2 carreaux à droite et 1 en haut ; $\vec{v}$ déplace de 1 à droite et 2 en bas.
    En enchaînant $\vec{u}$ et $\vec{v}$ depuis $A$, on atteint $M$ : 3 carreaux à droite et 1 en bas.
    Le vecteur $2\vec{u}$ déplace de 4 à droite et 2 en haut, puis $-\vec{v}$ de 1 à gauche et 2 en haut. On atteint $N$ : 3 carreaux à droite et 4 en haut.
    ![](e-construire-solution)
- id: milieu-cache
  stars: 2
  statement: |
    $RST$ est un triangle. On construit $U$ tel que $RSTU$ soit un parallélogramme, et $V$ tel que $RSVT$ soit un parallélogramme.
    Que représente $T$ pour le segment $[UV]$ ? Démontre-le.
  hint: |
    Fais une figure, puis cherche dans chaque parallélogramme un vecteur égal à $\vec{RS}$.
  answer: |
    $\vec{UT} = \vec{TV}$, donc $T$ est le milieu de $[UV]$.
  solution: |
    ![](e-milieu)
    $RSTU$ est un parallélogramme, donc $\vec{RS} = \vec{UT}$.
    $RSVT$ est un parallélogramme, donc $\vec{RS} = \vec{TV}$.
    On en déduit $\vec{UT} = \vec{TV}$ : le point $T$ est le milieu de $[UV]$.
- id: reduire-colineaires
  stars: 2
  statement: |
    Les vecteurs $\vec{u}$ et $\vec{v}$ ne sont pas colinéaires. On pose :
    $$\vec{a} = 3(\vec{u} - 2\vec{v}) + \vec{u}$$
    $$\vec{b} = 5\vec{v} - 2(3\vec{u} - 2\vec{v})$$
    Réduis ces écritures. Les vecteurs $\vec{a}$ et $\vec{b}$ sont-ils colinéaires ?
  hint: |
    Après avoir réduit, compare le quotient des coefficients de $\vec{u}$ et celui des coefficients de $\vec{v}$.
  answer: |
    Oui : $\vec{b} = -\frac{3}{2}\vec{a}$.
  solution: |
    $$\vec{a} = 3\vec{u} - 6\vec{v} + \vec{u} = 4\vec{u} - 6\vec{v}$$
    $$\vec{b} = 5\vec{v} - 6\vec{u} + 4\vec{v} = -6\vec{u} + 9\vec{v}$$
    Or $-\frac{3}{2} \times 4 = -6$ et $-\frac{3}{2} \times (-6) = 9$.
    Donc $\vec{b} = -\frac{3}{2}\vec{a}$ : les vecteurs sont colinéaires, et de sens contraires.
- id: equilateral
  stars: 2
  statement: |
    $ABC$ est un triangle équilatéral de côté 6 et $I$ est le milieu de $[BC]$. Calcule les valeurs exactes de :
    a. $\lVert \vec{AB} - \vec{AC} \rVert$ ;
    b. $\lVert \vec{AB} + \vec{AC} \rVert$.
  hint: |
    Remplace chaque expression par un seul vecteur. Pour la somme, fais intervenir le point $I$.
  answer: |
    a. $6$ ; b. $6\sqrt{3}$.
  solution: |
    a. $\vec{AB} - \vec{AC} = \vec{CA} + \vec{AB} = \vec{CB}$. Sa norme est $CB = 6$.
    b. $I$ est le milieu de $[BC]$, donc $\vec{AB} + \vec{AC} = 2\vec{AI}$.
    Dans un triangle équilatéral, la médiane $(AI)$ est aussi une hauteur : $ABI$ est rectangle en $I$. D'après le théorème de Pythagore :
    $$AI^2 = 6^2 - 3^2 = 27$$
    Donc $AI = \sqrt{27} = 3\sqrt{3}$, et la norme cherchée vaut $2 \times 3\sqrt{3} = 6\sqrt{3}$.
- id: varignon
  stars: 3
  statement: |
    $ABCD$ est un quadrilatère quelconque. Les points $I$, $J$, $K$ et $L$ sont les milieux respectifs de $[AB]$, $[BC]$, $[CD]$ et $[DA]$.
    a. Exprime $\vec{IJ}$, puis $\vec{LK}$, en fonction de $\vec{AC}$. Qu'en déduis-tu pour $IJKL$ ?
    b. On donne $AC = 9$ cm et $BD = 7$ cm. Calcule le périmètre de $IJKL$.
  figure: e-varignon
  hint: |
    Pour aller de $I$ à $J$, passe par $B$. Chaque morceau du trajet est la moitié d'un côté.
  answer: |
    a. $\vec{IJ} = \vec{LK} = \frac{1}{2}\vec{AC}$ : c'est un parallélogramme. b. 16 cm.
  solution: |
    a. $I$ et $J$ sont des milieux, donc $\vec{IB} = \frac{1}{2}\vec{AB}$ et $\vec{BJ} = \frac{1}{2}\vec{BC}$. Par la relation de Chasles :
    $$\vec{IJ} = \frac{1}{2}(\vec{AB} + \vec{BC}) = \frac{1}{2}\vec{AC}$$
    De même, en passant par $D$ :
    $$\vec{LK} = \frac{1}{2}(\vec{AD} + \vec{DC}) = \frac{1}{2}\vec{AC}$$
    Ainsi $\vec{IJ} = \vec{LK}$, donc $IJKL$ est un parallélogramme.
    b. On a $IJ = \frac{1}{2}AC = 4,5$ cm. Le même raisonnement donne $\vec{JK} = \frac{1}{2}\vec{BD}$, donc $JK = 3,5$ cm.
    Le périmètre vaut $2 \times (4,5 + 3,5) = 16$ cm.
- id: trois-points
  stars: 3
  statement: |
    $ABC$ est un triangle. On définit $P$, $Q$ et $R$ par $\vec{AP} = \frac{1}{3}\vec{AB}$, $\vec{AQ} = \frac{1}{2}\vec{AC}$ et $\vec{BR} = 2\vec{BC}$.
    a. Exprime $\vec{PQ}$ et $\vec{PR}$ en fonction de $\vec{AB}$ et $\vec{AC}$.
    b. Démontre que $P$, $Q$ et $R$ sont alignés.
  hint: |
    Pour $\vec{PQ}$, passe par $A$. Pour $\vec{PR}$, passe par $B$, puis décompose $\vec{BC}$.
  answer: |
    $\vec{PQ} = -\frac{1}{3}\vec{AB} + \frac{1}{2}\vec{AC}$ et $\vec{PR} = 4\vec{PQ}$.
  solution: |
    a. Par la relation de Chasles :
    $$\vec{PQ} = \vec{PA} + \vec{AQ} = -\frac{1}{3}\vec{AB} + \frac{1}{2}\vec{AC}$$
    Ensuite $\vec{PR} = \vec{PB} + \vec{BR}$, avec $\vec{PB} = \frac{2}{3}\vec{AB}$ et $\vec{BR} = 2(\vec{BA} + \vec{AC})$.
    $$\vec{PR} = \frac{2}{3}\vec{AB} - 2\vec{AB} + 2\vec{AC}$$
    $$\vec{PR} = -\frac{4}{3}\vec{AB} + 2\vec{AC}$$
    b. Les deux coefficients sont multipliés par 4 : $\vec{PR} = 4\vec{PQ}$. Ces vecteurs sont colinéaires, donc $P$, $Q$ et $R$ sont alignés.
- id: centre-gravite
  stars: 3
  statement: |
    $ABC$ est un triangle, $I$ est le milieu de $[BC]$ et $G$ est le point tel que $\vec{GA} + \vec{GB} + \vec{GC} = \vec{0}$.
    a. Exprime $\vec{AG}$ en fonction de $\vec{AI}$.
    b. On suppose que $AB = AC = 13$ et $BC = 10$. Calcule $AG$.
  hint: |
    Remplace $\vec{GB} + \vec{GC}$ grâce au milieu $I$, puis fais apparaître $A$ avec la relation de Chasles.
  answer: |
    a. $\vec{AG} = \frac{2}{3}\vec{AI}$ ; b. $AG = 8$.
  solution: |
    a. $I$ est le milieu de $[BC]$, donc $\vec{GB} + \vec{GC} = 2\vec{GI}$. L'égalité devient :
    $$\vec{GA} + 2(\vec{GA} + \vec{AI}) = \vec{0}$$
    $$3\vec{GA} + 2\vec{AI} = \vec{0}$$
    Donc $3\vec{AG} = 2\vec{AI}$, soit $\vec{AG} = \frac{2}{3}\vec{AI}$.
    b. Le triangle est isocèle en $A$, donc $(AI)$ est une hauteur. Dans $ABI$, rectangle en $I$, le théorème de Pythagore donne $AI^2 = 13^2 - 5^2 = 144$, d'où $AI = 12$.
    Ainsi $AG = \frac{2}{3} \times 12 = 8$. Le point $G$ s'appelle le centre de gravité du triangle.
