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
  parts:
    a:
      section: egaux-opposes
      right: $\vec{JG}$
      wrong:
        $\vec{JF}$: Ton vecteur monte d'une rangée, sans avancer d'une case.
        $\vec{JE}$: De $E$ à $B$, on va vers la droite.
        $\vec{JD}$: Tu as fait le trajet deux fois.
      nudge: De $E$ à $B$, compte les cases et les rangées, puis repars de $J$.
    b:
      right: $\vec{DB}$
      wrong:
        $\vec{DC}$: De $I$ à $K$, il y a deux cases.
        $\vec{DA}$: Compte les cases, pas les points.
        $\vec{DL}$: Deux vecteurs opposés ont la même direction.
      nudge: Garde la direction et la longueur de $\vec{IK}$, mais change son sens.
    c:
      section: vecteur
      right: Le point $H$
      wrong:
        Le point $G$: Tu n'as avancé que d'une case.
        Le point $K$: C'est l'image de $E$. Le trajet doit partir de $B$.
        Le point $D$: Il reste à descendre d'une rangée.
      nudge: Fais glisser la flèche $\vec{EK}$ pour qu'elle parte de $B$.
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
  parts:
    a:
      section: chasles
      right: $\vec{FG}$
      wrong:
        $\vec{GF}$: Tu as barré les $E$ sans remettre les vecteurs bout à bout.
        $\vec{0}$: $G$ et $F$ ne se raccordent pas.
      nudge: Échange les deux termes, pour que le premier finisse où le second commence.
    b:
      right: $\vec{RS}$
      wrong:
        $\vec{SR}$: C'est le second vecteur qu'il faut retourner.
        $\vec{TS}$: "C'est seulement $-\\vec{ST}$ : il reste le premier terme."
      nudge: Soustraire un vecteur, c'est ajouter son opposé.
    c:
      right: $\vec{0}$
      wrong:
        $2\vec{ML}$: Tu as perdu le signe moins.
        $\vec{ML}$: Tu as oublié le dernier terme.
      nudge: Réunis d'abord les deux premiers termes, puis compare au troisième.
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
  parts:
    q1:
      section: somme
      ask: La construction
      criteria:
        - Depuis $A$, $\vec{u}$ puis $\vec{v}$ sont mis bout à bout jusqu'à $M$.
        - Depuis $A$, deux fois $\vec{u}$ puis l'opposé de $\vec{v}$ mènent à $N$.
      nudge: Chaque nouvelle flèche part de la pointe de la précédente.
    q2:
      ask: 'De $A$ à $M$ : les carreaux vers la droite, puis vers le bas'
      expected: 3 ; 1
      check: (2 + 1 ; 2 - 1)
      nudge: Fais le bilan des déplacements horizontaux, puis celui des déplacements verticaux.
      wrong:
        3 ; 3: '$\vec{u}$ monte et $\vec{v}$ descend : ils se compensent en partie.'
    q3:
      section: produit
      ask: 'De $A$ à $N$ : les carreaux vers la droite, puis vers le haut'
      expected: 3 ; 4
      check: (2 \times 2 - 1 ; 2 \times 1 + 2)
      nudge: Décris séparément les trajets de $2\vec{u}$ et de $-\vec{v}$.
      wrong:
        5 ; 0: Tu as ajouté $\vec{v}$, au lieu de son opposé.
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
  parts:
    q1:
      section: milieu
      ask: La position de $T$
      right: Au milieu de $[UV]$
      wrong:
        Au tiers de $[UV]$: Compare $UT$ et $TV$ à la longueur $RS$.
        En dehors de $[UV]$: Vérifie l'ordre des sommets de tes deux parallélogrammes.
      nudge: Construis $U$ et $V$ en respectant l'ordre des lettres.
    q2:
      section: parallelogramme
      ask: La démonstration
      criteria:
        - Les deux parallélogrammes donnent $\vec{RS} = \vec{UT}$ et $\vec{RS} = \vec{TV}$.
        - Donc $\vec{UT} = \vec{TV}$, ce qui caractérise le milieu.
      nudge: 'Une égalité de longueurs ne suffit pas : traduis chaque parallélogramme par une égalité de vecteurs.'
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
  parts:
    q1:
      section: produit
      ask: Dans $\vec{a}$, le coefficient de $\vec{u}$, puis celui de $\vec{v}$
      expected: 4 ; -6
      check: (3 + 1 ; 3 \times (-2))
      nudge: Développe comme en calcul littéral, puis regroupe les termes en $\vec{u}$.
      wrong:
        4 ; -2: Le facteur 3 multiplie aussi $-2\vec{v}$.
    q2:
      ask: Dans $\vec{b}$, le coefficient de $\vec{u}$, puis celui de $\vec{v}$
      expected: -6 ; 9
      check: (-2 \times 3 ; 5 - 2 \times (-2))
      nudge: Distribue $-2$, avec son signe, sur les deux termes.
      wrong:
        -6 ; 1: Le produit de $-2$ par $-2$ est positif.
    q3:
      section: colinearite
      ask: Sont-ils colinéaires ?
      right: Oui
      wrong:
        Non: Le multiplicateur peut être négatif, et ne pas être entier.
      nudge: Un même réel fait-il passer des coefficients de $\vec{a}$ à ceux de $\vec{b}$ ?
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
  let:
    - A = (0 ; 0)
    - B = (6 ; 0)
    - C = (6\cos(60°) ; 6\sin(60°))
  parts:
    a:
      section: chasles
      expected: 6
      check: \lVert \vec{AB} - \vec{AC} \rVert
      nudge: Remplace $-\vec{AC}$ par $\vec{CA}$, puis mets les vecteurs bout à bout.
      wrong:
        0: Tu as soustrait les normes. Ces vecteurs ne sont pas égaux.
    b:
      section: norme-somme
      expected: 6√3
      check: \lVert \vec{AB} + \vec{AC} \rVert
      nudge: Exprime la somme avec $\vec{AI}$, puis travaille dans le triangle rectangle $ABI$.
      wrong:
        12: Les normes ne s'ajoutent pas, car les directions diffèrent.
        3√3: C'est $AI$. La somme vaut $2\vec{AI}$.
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
  parts:
    a1:
      section: milieu
      ask: Le réel $k$ tel que $\vec{IJ} = k\vec{AC}$
      expected: 1/2
      check:
        solve: (4 + 9)/2 - (0 + 4)/2 = k(9 - 0)
      nudge: Écris $\vec{IJ} = \vec{IB} + \vec{BJ}$, puis utilise les milieux.
      wrong:
        2: Tu as exprimé $\vec{AC}$ en fonction de $\vec{IJ}$.
    a2:
      ask: Le réel $m$ tel que $\vec{LK} = m\vec{AC}$
      expected: 1/2
      check:
        solve: (3 + 9)/2 - (0 + 3)/2 = m(9 - 0)
      nudge: Pour aller de $L$ à $K$, passe par $D$.
      wrong:
        -1/2: C'est le coefficient de $\vec{KL}$.
    a3:
      section: parallelogramme
      ask: $IJKL$ est toujours…
      right: un parallélogramme
      wrong:
        un losange: Il faudrait en plus que $AC = BD$.
        un rectangle: Il faudrait en plus que $(AC)$ et $(BD)$ soient perpendiculaires.
      nudge: Compare $\vec{IJ}$ et $\vec{LK}$. Ne conclus que ce que cela prouve.
    b:
      section: produit
      expected: 16
      unit: cm
      check: 2(9/2 + 7/2)
      nudge: Relie $JK$ à la diagonale $[BD]$, comme tu as relié $IJ$ à $[AC]$.
      wrong:
        8: Tu n'as compté que deux côtés.
        32: Un côté ne mesure que la moitié d'une diagonale.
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
  parts:
    a1:
      section: decomposer
      ask: Dans $\vec{PQ}$, le coefficient de $\vec{AB}$, puis celui de $\vec{AC}$
      expected: -1/3 ; 1/2
      check: (0 - 1/3 ; 1/2 - 0)
      nudge: Écris $\vec{PQ} = \vec{PA} + \vec{AQ}$.
      wrong:
        1/3 ; 1/2: $\vec{PA}$ est l'opposé de $\vec{AP}$.
    a2:
      ask: Dans $\vec{PR}$, le coefficient de $\vec{AB}$, puis celui de $\vec{AC}$
      expected: -4/3 ; 2
      check: (1 + 2(0 - 1) - 1/3 ; 2(1 - 0))
      nudge: Dans $\vec{PB} + \vec{BR}$, remplace $\vec{BC}$ par $\vec{BA} + \vec{AC}$.
      wrong:
        2/3 ; 2: Tu as remplacé $\vec{BC}$ par $\vec{AC}$, en oubliant $\vec{BA}$.
    b:
      section: alignement
      criteria:
        - On remarque que $\vec{PR} = 4\vec{PQ}$.
        - Ces vecteurs de même origine sont colinéaires, donc les trois points sont alignés.
      nudge: Par quel réel passe-t-on des coefficients de $\vec{PQ}$ à ceux de $\vec{PR}$ ?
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
  parts:
    a:
      section: milieu
      ask: Le réel $k$ tel que $\vec{AG} = k\vec{AI}$
      expected: 2/3
      check:
        solve: (0 - k) + 2(1 - k) = 0
      nudge: Utilise $\vec{GB} + \vec{GC} = 2\vec{GI}$, puis décompose $\vec{GI}$ en passant par $A$.
      wrong:
        1/2: La somme $\vec{GB} + \vec{GC}$ vaut deux fois $\vec{GI}$.
    b:
      section: produit
      expected: 8
      check: \frac{2}{3}\sqrt{13^2 - (10/2)^2}
      nudge: "Le triangle est isocèle : que peux-tu dire de l'angle en $I$ dans $ABI$ ?"
      wrong:
        12: C'est $AI$. Il reste à utiliser la question a.
  solution: |
    a. $I$ est le milieu de $[BC]$, donc $\vec{GB} + \vec{GC} = 2\vec{GI}$. L'égalité devient :
    $$\vec{GA} + 2(\vec{GA} + \vec{AI}) = \vec{0}$$
    $$3\vec{GA} + 2\vec{AI} = \vec{0}$$
    Donc $3\vec{AG} = 2\vec{AI}$, soit $\vec{AG} = \frac{2}{3}\vec{AI}$.
    b. Le triangle est isocèle en $A$, donc $(AI)$ est une hauteur. Dans $ABI$, rectangle en $I$, le théorème de Pythagore donne $AI^2 = 13^2 - 5^2 = 144$, d'où $AI = 12$.
    Ainsi $AG = \frac{2}{3} \times 12 = 8$. Le point $G$ s'appelle le centre de gravité du triangle.
