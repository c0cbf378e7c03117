- id: racines-de-tete
  stars: 1
  statement: |
    a. Donne la valeur de $\sqrt{81}$ et celle de $\sqrt{121}$.
    b. Encadre $\sqrt{55}$ par deux entiers consécutifs.
  hint: |
    Écris la liste des carrés des entiers de 1 à 12, puis cherche où se placent ces trois nombres.
  parts:
    a:
      section: racine-carree
      ask: Les deux valeurs, dans l'ordre
      expected: 9 ; 11
      check: (\sqrt{81} ; \sqrt{121})
      nudge: Quel nombre positif, multiplié par lui-même, donne 81 ? Et 121 ?
      wrong:
        40,5 ; 60,5: La racine carrée n'est pas la moitié.
    b:
      section: encadrer
      ask: Le plus petit entier, puis le plus grand
      expected: 7 ; 8
      also:
        - 7 ; √55 ; 8
        - 8 ; 7
      check: (\lfloor \sqrt{55} \rfloor ; \lceil \sqrt{55} \rceil)
      nudge: Entre quels carrés parfaits se trouve 55 ?
      wrong:
        49 ; 64: Ces nombres encadrent 55. Prends leurs racines carrées.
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
  parts:
    q1:
      section: hypotenuse
      ask: Coche les deux hypoténuses.
      right:
        - $[IK]$
        - $[VW]$
      nudge: L'hypoténuse fait face à l'angle droit.
      wrong:
        $[IJ]$: Ce côté touche l'angle droit en $J$.
        $[JK]$: ''
        $[UV]$: Ce côté touche l'angle droit en $U$.
        $[UW]$: ''
    q2:
      section: theoreme
      ask: L'égalité dans $IJK$
      right: $IK^2 = IJ^2 + JK^2$
      nudge: Quel côté doit être seul dans son membre ?
      wrong:
        $IJ^2 = IK^2 + JK^2$: Ce serait l'égalité d'un triangle rectangle en $K$.
        $IK = IJ + JK$: Le théorème porte sur les carrés des longueurs.
    q3:
      ask: L'égalité dans $UVW$
      right: $VW^2 = UV^2 + UW^2$
      nudge: Le sommet de l'angle droit figure dans les deux termes de la somme.
      wrong:
        $UW^2 = UV^2 + VW^2$: L'angle droit est en $U$, pas en $V$.
        $VW^2 = UV^2 - UW^2$: Les carrés des deux petits côtés s'ajoutent.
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
  parts:
    q1:
      section: calculer-hypotenuse
      expected: 17
      unit: cm
      check: \sqrt{15^2+8^2}
      nudge: "$[LC]$ est l'hypoténuse : calcule d'abord son carré."
      wrong:
        289: C'est $LC^2$. Il reste une étape.
        23: On additionne les carrés, pas les longueurs.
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
  parts:
    q1:
      section: calculer-cote
      expected: 20,4
      unit: m
      round: 1
      check: \sqrt{30^2-22^2}
      nudge: Le fil est l'hypoténuse. Écris l'égalité, puis isole $SC^2$.
      wrong:
        37,2: Le cerf-volant serait plus haut que son fil n'est long !
        8: Soustrais les carrés, pas les longueurs.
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
  parts:
    a:
      section: tester
      right: Rectangle en $S$
      nudge: Calcule à part le carré du plus grand côté, puis la somme des deux autres carrés.
      wrong:
        Rectangle en $U$: L'angle droit ferait face au plus grand côté, $[BU]$.
        Rectangle en $B$: $B$ est une extrémité du plus grand côté.
        Pas rectangle: Recalcule $3,3^2 + 5,6^2$ sans arrondir.
    b:
      right: Pas rectangle
      nudge: Compare $CR^2$ à $CA^2 + AR^2$.
      wrong:
        Rectangle en $A$: "Des résultats proches ne suffisent pas : il faut l'égalité."
        Rectangle en $C$: $[AR]$ n'est pas le plus grand côté.
        Rectangle en $R$: $[CA]$ est trop court pour être une hypoténuse.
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
  parts:
    q1:
      section: calculer-hypotenuse
      ask: La plus grande longueur qui tient à plat
      expected: 75
      unit: cm
      check: \sqrt{60^2+45^2}
      nudge: Quel est le plus long segment que l'on peut tracer dans un rectangle ?
      wrong:
        60: La flûte peut se poser en biais.
    q2:
      ask: Est-ce possible ?
      right: Oui
      nudge: Compare cette longueur à celle de la flûte.
      wrong:
        Non: Essaie d'un coin au coin opposé.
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
  parts:
    a1:
      section: calculer-cote
      ask: $AH$
      expected: 6
      unit: cm
      check: \sqrt{7,5^2-4,5^2}
      nudge: Choisis le triangle rectangle dont tu connais deux côtés.
      wrong:
        3: C'est la différence des carrés qu'il faut calculer.
        36: C'est $AH^2$.
    a2:
      section: calculer-hypotenuse
      ask: $AC$
      expected: 10
      unit: cm
      check: \sqrt{7,5^2-4,5^2+8^2}
      nudge: Passe dans le triangle $AHC$ avec la hauteur trouvée.
      wrong:
        14: Tu as ajouté les côtés sans les élever au carré.
    b:
      section: reciproque
      right: Oui, en $A$
      nudge: Calcule $BC$, puis teste l'égalité de Pythagore.
      wrong:
        Oui, en $H$: $H$ n'est pas un sommet de $ABC$.
        Non: Vérifie que tu as pris le côté $[BC]$ en entier.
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
  parts:
    q1:
      section: calculer-hypotenuse
      ask: La plus grande hauteur atteinte en pivotant, au centimètre près
      expected: 2,34
      unit: m
      round: 2
      check: \sqrt{2,24^2+0,66^2}
      nudge: Quel coin de l'armoire est le plus éloigné de $O$ ?
      wrong:
        2,24: C'est sa hauteur une fois debout. En route, sa diagonale passe à la verticale.
        2,14: "La diagonale est l'hypoténuse : les carrés s'ajoutent."
    q2:
      ask: Y arrivera-t-il ?
      right: Non
      nudge: Compare cette hauteur à celle du plafond.
      wrong:
        Oui: Elle tiendrait debout, mais il faut d'abord la faire pivoter.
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
  parts:
    a:
      section: calculer-hypotenuse
      ask: Les trois carrés, dans l'ordre
      expected: 20 ; 20 ; 40
      check: (4^2+2^2 ; 2^2+4^2 ; (4+2)^2+(4-2)^2)
      nudge: Chaque côté est l'hypoténuse d'un triangle rectangle dont l'angle droit suit le quadrillage.
      wrong:
        36 ; 36 ; 64: Élève chaque déplacement au carré avant d'additionner.
    b1:
      section: reciproque
      ask: Sa nature
      right: Rectangle et isocèle
      nudge: Tes trois résultats cachent-ils des égalités ?
      wrong:
        Isocèle, mais pas rectangle: Additionne les deux plus petits carrés.
        Rectangle, mais pas isocèle: Compare $MN^2$ et $NP^2$.
    b2:
      ask: La démonstration
      criteria:
        - '$MN^2 = NP^2$, donc $MN = NP$ : le triangle est isocèle en $N$.'
        - "$MN^2 + NP^2 = MP^2$ : d'après la réciproque du théorème de Pythagore, il est rectangle en $N$."
      nudge: Appuie chaque affirmation sur tes calculs, et nomme le théorème utilisé.
  solution: |
    a. Pour aller de $M$ à $N$, on se déplace de 4 carreaux horizontalement et de 2 carreaux verticalement. Ces deux trajets sont perpendiculaires, donc d'après le théorème de Pythagore :
    $$MN^2 = 4^2 + 2^2 = 20$$
    De la même façon :
    $$NP^2 = 2^2 + 4^2 = 20$$
    $$MP^2 = 6^2 + 2^2 = 40$$
    b. On a $MN = NP = \sqrt{20}$ cm, donc le triangle est isocèle en $N$.
    De plus, $MN^2 + NP^2 = 20 + 20 = 40$ et $MP^2 = 40$. D'après la réciproque du théorème de Pythagore, il est aussi rectangle en $N$.
