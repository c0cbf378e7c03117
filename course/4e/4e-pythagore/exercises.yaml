- id: racines-de-tete
  stars: 1
  statement: |
    a. Donne la valeur de $\sqrt{81}$ et celle de $\sqrt{121}$.
    b. Encadre $\sqrt{55}$ par deux entiers consécutifs.
  hint: |
    Écris la liste des carrés des entiers de 1 à 12, puis cherche où se placent ces trois nombres.
  answer: |
    a. 9 et 11 ; b. $7 < \sqrt{55} < 8$.
  solution: |
    a. On sait que $9^2 = 81$ et $11^2 = 121$. Donc $\sqrt{81} = 9$ et $\sqrt{121} = 11$.
    b. Les carrés parfaits qui entourent 55 sont $7^2 = 49$ et $8^2 = 64$. Comme $49 < 55 < 64$, on a $7 < \sqrt{55} < 8$.
- id: ecrire-egalites
  stars: 1
  statement: |
    Pour chacun de ces deux triangles rectangles, nomme l'hypoténuse, puis écris l'égalité de Pythagore.
  figure: deux-triangles
  hint: |
    Cherche le codage de l'angle droit. Quel côté ne touche pas ce sommet ?
  answer: |
    $[IK]$ et $IK^2 = IJ^2 + JK^2$ ; $[VW]$ et $VW^2 = UV^2 + UW^2$.
  solution: |
    Le triangle $IJK$ est rectangle en $J$. Son hypoténuse est le côté opposé, $[IK]$.
    $$IK^2 = IJ^2 + JK^2$$
    Le triangle $UVW$ est rectangle en $U$. Son hypoténuse est $[VW]$.
    $$VW^2 = UV^2 + UW^2$$
- id: premiere-hypotenuse
  stars: 1
  calculator: true
  statement: |
    Le triangle $LAC$ est rectangle en $A$, avec $AL = 15$ cm et $AC = 8$ cm. Calcule $LC$.
  hint: |
    Fais un croquis et code l'angle droit. Le côté cherché est-il l'hypoténuse ?
  answer: |
    $LC = 17$ cm.
  solution: |
    Le triangle $LAC$ est rectangle en $A$. D'après le théorème de Pythagore :
    $$LC^2 = AL^2 + AC^2$$
    $$LC^2 = 15^2 + 8^2 = 225 + 64 = 289$$
    $$LC = \sqrt{289} = 17$$
    Le segment $[LC]$ mesure 17 cm.
- id: cerf-volant
  stars: 2
  calculator: true
  statement: |
    Ilyes a attaché son cerf-volant $C$ à un piquet $P$, au ras d'un sol horizontal. Le fil, bien tendu, mesure 30 m. Le point $S$ du sol situé à la verticale du cerf-volant est à 22 m du piquet.
    À quelle hauteur vole le cerf-volant ? Arrondis au dixième de mètre.
  figure: cerf-volant
  hint: |
    Le fil est en face de l'angle droit. Tu cherches donc un côté plus court que lui.
  answer: |
    Environ 20,4 m.
  solution: |
    Le triangle $PSC$ est rectangle en $S$. D'après le théorème de Pythagore :
    $$PC^2 = PS^2 + SC^2$$
    $$SC^2 = 30^2 - 22^2 = 900 - 484 = 416$$
    $$SC = \sqrt{416} \approx 20,4$$
    Le cerf-volant vole à environ 20,4 m de hauteur.
- id: rectangle-ou-non
  stars: 2
  calculator: true
  statement: |
    Ces triangles sont-ils rectangles ? Si oui, précise en quel sommet.
    a. $BUS$, avec $BU = 6,5$ cm, $US = 3,3$ cm et $BS = 5,6$ cm.
    b. $CAR$, avec $CA = 5$ cm, $AR = 7$ cm et $CR = 8,5$ cm.
  hint: |
    Dans chaque triangle, repère le plus grand côté, puis mène deux calculs séparés.
  answer: |
    $BUS$ est rectangle en $S$ ; $CAR$ n'est pas rectangle.
  solution: |
    a. Le plus grand côté est $[BU]$. D'une part, $BU^2 = 6,5^2 = 42,25$. D'autre part :
    $$US^2 + BS^2 = 3,3^2 + 5,6^2 = 10,89 + 31,36 = 42,25$$
    On a $BU^2 = US^2 + BS^2$. D'après la réciproque du théorème de Pythagore, $BUS$ est rectangle en $S$.
    b. Le plus grand côté est $[CR]$. D'une part, $CR^2 = 8,5^2 = 72,25$. D'autre part :
    $$CA^2 + AR^2 = 5^2 + 7^2 = 25 + 49 = 74$$
    Comme $72,25 \ne 74$, l'égalité de Pythagore n'est pas vérifiée : $CAR$ n'est pas rectangle.
- id: flute-en-diagonale
  stars: 2
  calculator: true
  statement: |
    Le fond d'une valise est un rectangle de 60 cm sur 45 cm. Rose veut y poser à plat une flûte de 72 cm, sans la démonter. On néglige l'épaisseur de la flûte.
    Est-ce possible ?
  hint: |
    Quel est le plus long segment que l'on peut tracer dans un rectangle ?
  answer: |
    Oui, car la diagonale mesure 75 cm.
  solution: |
    La diagonale du fond est l'hypoténuse d'un triangle rectangle dont les côtés de l'angle droit mesurent 60 cm et 45 cm. Notons $d$ sa longueur en centimètres. D'après le théorème de Pythagore :
    $$d^2 = 60^2 + 45^2 = 3600 + 2025 = 5625$$
    $$d = \sqrt{5625} = 75$$
    Comme $72 < 75$, la flûte tient en diagonale.
- id: hauteur-et-angle-droit
  stars: 3
  calculator: true
  statement: |
    Dans le triangle $ABC$, le point $H$ de $[BC]$ est le pied de la hauteur issue de $A$. On donne $AB = 7,5$ cm, $BH = 4,5$ cm et $HC = 8$ cm.
    a. Calcule $AH$, puis $AC$.
    b. Le triangle $ABC$ est-il rectangle ?
  figure: hauteur
  hint: |
    La hauteur découpe deux triangles rectangles. Commence par celui dont tu connais deux côtés.
  answer: |
    a. $AH = 6$ cm et $AC = 10$ cm ; b. oui, en $A$.
  solution: |
    a. Le triangle $ABH$ est rectangle en $H$. D'après le théorème de Pythagore, $AB^2 = AH^2 + BH^2$.
    $$AH^2 = 7,5^2 - 4,5^2 = 56,25 - 20,25 = 36$$
    Donc $AH = 6$ cm. De même, dans le triangle $AHC$ rectangle en $H$ :
    $$AC^2 = AH^2 + HC^2 = 36 + 64 = 100$$
    Donc $AC = 10$ cm.
    b. Le plus grand côté est $[BC]$, avec $BC = 4,5 + 8 = 12,5$ cm.
    D'une part, $BC^2 = 12,5^2 = 156,25$. D'autre part, $AB^2 + AC^2 = 56,25 + 100 = 156,25$.
    Les résultats sont égaux. D'après la réciproque du théorème de Pythagore, $ABC$ est rectangle en $A$.
- id: armoire
  stars: 3
  calculator: true
  statement: |
    Noé a monté une armoire couchée sur le dos, dans une chambre de 2,30 m sous plafond. Vue de côté, l'armoire est un rectangle de 2,24 m sur 66 cm. Il veut la redresser en la faisant pivoter autour du coin $O$, qui reste au sol.
    Y arrivera-t-il sans toucher le plafond ?
  figure: armoire
  hint: |
    Suis le coin le plus éloigné de $O$ pendant le mouvement. Jusqu'à quelle hauteur monte-t-il ?
  answer: |
    Non : la diagonale mesure environ 2,34 m, soit plus que 2,30 m.
  solution: |
    Pendant le mouvement, la diagonale qui part de $O$ passe par la position verticale. Il faut donc comparer sa longueur $d$ à la hauteur du plafond.
    Cette diagonale est l'hypoténuse d'un triangle rectangle dont les autres côtés mesurent 2,24 m et 0,66 m. D'après le théorème de Pythagore :
    $$d^2 = 2,24^2 + 0,66^2 = 5,0176 + 0,4356 = 5,4532$$
    $$d = \sqrt{5,4532} \approx 2,34$$
    La diagonale mesure environ 2,34 m, ce qui dépasse 2,30 m. L'armoire touchera le plafond avant d'être debout.
- id: triangle-quadrillage
  stars: 3
  statement: |
    Les points $M$, $N$ et $P$ sont sur les nœuds d'un quadrillage dont les carreaux sont des carrés de 1 cm de côté.
    a. Calcule $MN^2$, $NP^2$ et $MP^2$.
    b. Quelle est la nature du triangle $MNP$ ? Démontre-le.
  figure: quadrillage
  hint: |
    Chaque côté est l'hypoténuse d'un triangle rectangle qui suit les lignes du quadrillage. Garde les carrés, sans chercher leurs racines.
  answer: |
    a. 20, 20 et 40 ; b. il est rectangle et isocèle en $N$.
  solution: |
    a. Pour aller de $M$ à $N$, on se déplace de 4 carreaux horizontalement et de 2 carreaux verticalement. Ces deux trajets sont perpendiculaires, donc d'après le théorème de Pythagore :
    $$MN^2 = 4^2 + 2^2 = 20$$
    De la même façon :
    $$NP^2 = 2^2 + 4^2 = 20$$
    $$MP^2 = 6^2 + 2^2 = 40$$
    b. On a $MN = NP = \sqrt{20}$ cm, donc le triangle est isocèle en $N$.
    De plus, $MN^2 + NP^2 = 20 + 20 = 40$ et $MP^2 = 40$. D'après la réciproque du théorème de Pythagore, il est aussi rectangle en $N$.
