- id: conversions
  stars: 1
  statement: |
    a. Convertis $75°$ en radians.
    b. Convertis $\frac{7\pi}{9}$ rad en degrés.
    c. Calcule la longueur d'un arc de rayon 24 cm et d'angle au centre $75°$.
  hint: |
    Un angle plat mesure $180°$, ou $\pi$ rad.
  parts:
    a:
      section: convertir
      ask: La valeur exacte, en radians
      expected: 5π/12
      check: 75 \times \frac{\pi}{180}
      nudge: Quelle fraction d'un angle plat cet angle représente-t-il ?
      wrong:
        5π/24: $\pi$ rad correspond à $180°$, et non à $360°$.
    b:
      expected: '140'
      unit: °
      check: \frac{7 \times 180}{9}
      nudge: Remplace $\pi$ rad par sa mesure en degrés.
      wrong:
        '280': Tu as pris $\pi$ pour un tour complet.
    c:
      section: radian
      ask: La valeur exacte
      expected: 10π
      unit: cm
      check: 24 \times 75 \times \frac{\pi}{180}
      nudge: Reprends l'angle de la question a et fais intervenir le rayon.
      wrong:
        '1800': La formule demande un angle en radians.
  solution: |
    a. $75 \times \frac{\pi}{180} = \frac{5\pi}{12}$, en simplifiant par 15.
    b. $\frac{7 \times 180}{9} = 140$ : l'angle mesure $140°$.
    c. On utilise l'angle en radians : l'arc mesure $24 \times \frac{5\pi}{12} = 10\pi$ cm.
- id: points-images
  stars: 1
  statement: |
    Le cercle trigonométrique est partagé en huit arcs égaux. Donne les points images de $-\frac{\pi}{4}$, de $\frac{9\pi}{4}$ et de $-\frac{3\pi}{2}$.
  figure: huitiemes
  hint: |
    Cherche la longueur d'un arc, puis regarde le signe de chaque réel.
  parts:
    q1:
      section: placer
      ask: L'image de $-\frac{\pi}{4}$
      right: $D$
      nudge: 'Pars de $I$ : dans quel sens tourne-t-on pour un réel négatif ?'
      wrong:
        $A$: Tu as tourné dans le sens direct.
        $B$: On part de $I$, pas du point de gauche.
        $C$: Un arc de la figure mesure déjà $\frac{\pi}{4}$.
    q2:
      ask: L'image de $\frac{9\pi}{4}$
      right: $A$
      nudge: Retire un tour complet avant de compter les arcs.
      wrong:
        $D$: 'Le réel est positif : tourne dans le sens direct.'
        $J$: $\frac{\pi}{4}$ est un huitième de tour, pas un quart.
        $C$: $2\pi$ fait un tour entier et ramène en $I$.
    q3:
      ask: L'image de $-\frac{3\pi}{2}$
      right: $J$
      nudge: Combien de quarts de tour ce réel représente-t-il ?
      wrong:
        $C$: Tu as reculé de trois arcs, mais $\frac{\pi}{2}$ en vaut deux.
        $B$: Tu as avancé de trois arcs. Revois le sens et la longueur d'un arc.
        $I$: Il faudrait un nombre entier de tours.
  solution: |
    Chaque arc mesure $\frac{2\pi}{8} = \frac{\pi}{4}$.
    - Pour $-\frac{\pi}{4}$, on parcourt un arc dans le sens indirect : on arrive en $D$.
    - $\frac{9\pi}{4} = \frac{\pi}{4} + 2\pi$ : après un tour et un arc, on arrive en $A$.
    - $-\frac{3\pi}{2} + 2\pi = \frac{\pi}{2}$ : le point image est $J$.
- id: valeurs-exactes
  stars: 1
  statement: |
    Calcule $A = \sin\frac{\pi}{6} + \cos\pi$ et $B = 4\cos\frac{\pi}{6} \times \sin\frac{\pi}{3}$.
  hint: |
    Place chaque réel sur un cercle tracé à main levée.
  parts:
    q1:
      section: valeurs
      ask: $A$
      expected: -1/2
      check: \sin(\frac{\pi}{6}) + \cos(\pi)
      nudge: Lis une ordonnée pour le sinus, et une abscisse pour le cosinus.
      wrong:
        3/2: "L'image de $\\pi$ est à gauche : son cosinus est négatif."
    q2:
      ask: $B$
      expected: '3'
      check: 4\cos(\frac{\pi}{6}) \times \sin(\frac{\pi}{3})
      nudge: Remplace les deux valeurs remarquables, puis multiplie les fractions.
      wrong:
        '1': Tu as échangé les valeurs de $\frac{\pi}{6}$ et de $\frac{\pi}{3}$.
  solution: |
    On a $\sin\frac{\pi}{6} = \frac{1}{2}$ et $\cos\pi = -1$, donc $A = \frac{1}{2} - 1 = -\frac{1}{2}$.
    Les nombres $\cos\frac{\pi}{6}$ et $\sin\frac{\pi}{3}$ valent tous deux $\frac{\sqrt{3}}{2}$, donc $B = 4 \times \frac{3}{4} = 3$.
- id: grands-reels
  stars: 2
  statement: |
    Calcule $\cos\frac{27\pi}{4}$ et $\sin\left(-\frac{25\pi}{6}\right)$.
  hint: |
    Commence par retirer ou ajouter des tours complets.
  parts:
    q1:
      section: calculer
      ask: $\cos\frac{27\pi}{4}$, en valeur exacte
      expected: -√2/2
      check: \cos(\frac{27\pi}{4})
      nudge: 'Un tour vaut $\frac{8\pi}{4}$ : retires-en autant que possible.'
      wrong:
        √2/2: Le point image est à gauche de l'axe des ordonnées.
    q2:
      ask: $\sin\left(-\frac{25\pi}{6}\right)$
      expected: -1/2
      check: \sin(-\frac{25\pi}{6})
      nudge: Ajoute des tours de $\frac{12\pi}{6}$ pour te rapprocher de zéro.
      wrong:
        √3/2: Tu as lu l'abscisse du point.
  solution: |
    On a $\frac{27\pi}{4} = \frac{3\pi}{4} + 3 \times 2\pi$ et $\frac{3\pi}{4} = \pi - \frac{\pi}{4}$. Le cosinus cherché est l'opposé de $\cos\frac{\pi}{4}$ : il vaut $-\frac{\sqrt{2}}{2}$.
    De même, $-\frac{25\pi}{6} = -\frac{\pi}{6} - 2 \times 2\pi$. Le sinus cherché est l'opposé de $\sin\frac{\pi}{6}$ : il vaut $-\frac{1}{2}$.
- id: cosinus-donne
  stars: 2
  statement: |
    Un réel $x$ de $[-\frac{\pi}{2} ; 0]$ vérifie $\cos x = \frac{5}{13}$. Calcule $\sin x$, puis $\cos(\pi - x)$ et $\sin(\pi + x)$.
  hint: |
    Calcule d'abord le carré du sinus. Dans quel quart du cercle est le point image ?
  parts:
    q1:
      section: sinus-vers-cosinus
      ask: $\sin x$
      expected: -12/13
      check: -\sqrt{1 - (\frac{5}{13})^2}
      nudge: Utilise $\cos^2 x + \sin^2 x = 1$, puis choisis le signe grâce à l'intervalle.
      wrong:
        12/13: Sur cet intervalle, le point est sous l'axe des abscisses.
        8/13: Ce sont les carrés qui ont pour somme 1.
    q2:
      section: associes
      ask: $\cos(\pi - x)$
      expected: -5/13
      check: \cos(\pi + \arccos(\frac{5}{13}))
      nudge: Quelle symétrie fait passer de l'image de $x$ à celle de $\pi - x$ ?
      wrong:
        5/13: Ces deux points ont des abscisses opposées.
    q3:
      ask: $\sin(\pi + x)$
      expected: 12/13
      check: \sin(\pi - \arccos(\frac{5}{13}))
      nudge: Fais un demi-tour depuis l'image de $x$, et lis l'ordonnée.
      wrong:
        -12/13: C'est $\sin x$. Un demi-tour change son signe.
  solution: |
    $$\sin^2 x = 1 - \frac{25}{169} = \frac{144}{169}$$
    Le point image est sous l'axe des abscisses, donc $\sin x = -\frac{12}{13}$.
    Par symétrie, $\cos(\pi - x) = -\cos x = -\frac{5}{13}$ et $\sin(\pi + x) = -\sin x = \frac{12}{13}$.
- id: hexagone
  stars: 2
  statement: |
    L'hexagone régulier $IABCDE$ est inscrit dans le cercle trigonométrique.
    a. Donne les coordonnées de $A$ et de $B$.
    b. Calcule la longueur $IB$.
    c. Calcule l'aire de l'hexagone.
  figure: hexagone
  hint: |
    Les sommets partagent un tour en six arcs égaux. La hauteur du triangle $OIA$ est une ordonnée.
  parts:
    a1:
      section: valeurs
      ask: Les coordonnées exactes de $A$
      expected: (1/2 ; √3/2)
      check: (\cos(\frac{2\pi}{6}) ; \sin(\frac{2\pi}{6}))
      nudge: De quel réel $A$ est-il l'image, après un sixième de tour ?
      wrong:
        (√3/2 ; 1/2): Un sixième de tour mesure $\frac{\pi}{3}$, et l'abscisse est son cosinus.
    a2:
      section: associes
      ask: Celles de $B$
      expected: (-1/2 ; √3/2)
      check: (\cos(\frac{4\pi}{6}) ; \sin(\frac{4\pi}{6}))
      nudge: Cherche la symétrie qui échange $A$ et $B$.
      wrong:
        (1/2 ; -√3/2): "C'est le point $E$ : tu as pris l'autre axe de symétrie."
    b:
      section: cos-sin
      ask: La valeur exacte
      expected: √3
      check: 2\sin(\frac{2\pi}{6})
      nudge: Applique la formule de la distance avec $I(1 ; 0)$.
      wrong:
        '3': C'est le carré de la longueur.
    c:
      ask: La valeur exacte
      expected: 3√3/2
      check: 6 \times \frac{\sin(\frac{2\pi}{6})}{2}
      nudge: Découpe l'hexagone en triangles de sommet $O$.
      wrong:
        √3/4: C'est l'aire d'un seul triangle.
  solution: |
    a. $A$ et $B$ sont les images de $\frac{\pi}{3}$ et de $\pi - \frac{\pi}{3}$, donc $A\left(\frac{1}{2} ; \frac{\sqrt{3}}{2}\right)$ et $B\left(-\frac{1}{2} ; \frac{\sqrt{3}}{2}\right)$.
    b. $IB^2 = \left(-\frac{1}{2} - 1\right)^2 + \frac{3}{4} = 3$, donc $IB = \sqrt{3}$.
    c. Le triangle $OIA$ a pour base $1$ et pour hauteur $\frac{\sqrt{3}}{2}$ : son aire est $\frac{\sqrt{3}}{4}$. L'hexagone est formé de six triangles identiques, donc son aire est $\frac{3\sqrt{3}}{2}$.
- id: grande-roue
  stars: 3
  statement: |
    Une grande roue de rayon 20 m a son centre $O$ à 24 m du sol. Elle fait un tour en 12 min, à vitesse constante, dans le sens direct. À l'instant $0$, la nacelle d'Inès est en $D$, à la hauteur de $O$.
    a. De quel angle $x$, en radians, a-t-elle tourné après $t$ minutes ?
    b. Après 7 min, quelle distance a-t-elle parcourue, et à quelle hauteur est-elle ?
    c. Pendant combien de temps, à chaque tour, est-elle à au moins 34 m du sol ?
  figure: roue
  hint: |
    Dans un repère d'origine $O$, exprime l'ordonnée de la nacelle à l'aide de $\sin x$.
  parts:
    a:
      section: radian
      ask: $x$ en fonction de $t$
      expected: πt/6
      check: \frac{2\pi}{12} \times t
      nudge: De quel angle la roue tourne-t-elle en une minute ?
      wrong:
        πt/12: Un tour complet mesure $2\pi$ rad.
        30t: C'est l'angle en degrés.
    b1:
      ask: La distance exacte
      expected: 70π/3
      unit: m
      check: 20 \times 2\pi \times \frac{7}{12}
      nudge: La nacelle décrit un arc de cercle dont tu connais le rayon et l'angle.
      wrong:
        7π/6: "C'est l'angle : il reste à multiplier par le rayon."
    b2:
      section: calculer
      ask: La hauteur
      expected: '14'
      unit: m
      check: 24 + 20\sin(2\pi \times \frac{7}{12})
      nudge: Ajoute à la hauteur du centre l'ordonnée de la nacelle.
      wrong:
        '34': Après un peu plus d'un demi-tour, elle est sous le centre.
    c:
      expected: '4'
      unit: min
      check: \frac{12}{\pi} \times \arccos(\frac{34 - 24}{20})
      nudge: Traduis la condition sur $\sin x$, puis colorie l'arc qui convient.
      wrong:
        '1': C'est l'instant où elle atteint cette hauteur. Quand y repasse-t-elle ?
  solution: |
    a. Elle tourne de $2\pi$ rad en 12 min, donc $x = \frac{\pi t}{6}$.
    b. Ici $x = \frac{7\pi}{6}$. La distance est $20 \times \frac{7\pi}{6} = \frac{70\pi}{3}$ m. La hauteur est $24 + 20\sin x$, avec $\sin x = -\frac{1}{2}$ : elle vaut 14 m.
    c. L'inégalité $24 + 20\sin x \ge 34$ équivaut à $\sin x \ge \frac{1}{2}$. Sur le cercle, les points d'ordonnée au moins $\frac{1}{2}$ forment l'arc allant de $\frac{\pi}{6}$ à $\frac{5\pi}{6}$. Au premier tour, cela donne $1 \le t \le 5$, soit 4 min.
- id: equation-cosinus
  stars: 3
  statement: |
    On cherche les réels $x$ de $]-\pi ; \pi]$ tels que $2\sin^2 x + 5\cos x + 1 = 0$.
    a. On pose $c = \cos x$. Montre que l'équation s'écrit $2c^2 - 5c - 3 = 0$.
    b. Résous cette équation d'inconnue $c$.
    c. Conclus à l'aide du cercle trigonométrique.
  hint: |
    Exprime $\sin^2 x$ avec $c$. À la fin, demande-toi quelles valeurs un cosinus peut prendre.
  parts:
    a:
      section: sinus-vers-cosinus
      criteria:
        - Tu remplaces $\sin^2 x$ par $1 - c^2$.
        - Tu réduis en $-2c^2 + 5c + 3 = 0$, puis tu multiplies par $-1$.
      nudge: Quelle relation lie les carrés du sinus et du cosinus ?
    b:
      expected: '{-1/2 ; 3}'
      check:
        solve: 2c^2 - 5c - 3 = 0
      nudge: Calcule le discriminant, sans te soucier encore du cosinus.
      wrong:
        '{-1 ; 6}': Le dénominateur des racines est $2a$, soit 4.
    c:
      section: calculer
      ask: Les valeurs de $x$
      expected: '{-2π/3 ; 2π/3}'
      check:
        solve: 2(\sin(x))^2 + 5\cos(x) + 1 = 0
        in: '[-\pi ; \pi]'
      nudge: Écarte la valeur impossible, puis cherche les points du cercle qui ont l'autre pour abscisse.
      wrong:
        '{-π/3 ; π/3}': Ces réels ont un cosinus positif.
        '{2π/3 ; 4π/3}': L'un de ces réels sort de l'intervalle demandé.
  solution: |
    a. Comme $\sin^2 x = 1 - c^2$, l'équation devient $-2c^2 + 5c + 3 = 0$. On multiplie par $-1$ : $2c^2 - 5c - 3 = 0$.
    b. $\Delta = 25 + 24 = 49$. Les solutions sont $\frac{5 - 7}{4} = -\frac{1}{2}$ et $\frac{5 + 7}{4} = 3$.
    c. Un cosinus ne peut pas valoir $3$. Deux points du cercle ont pour abscisse $-\frac{1}{2}$. Dans $]-\pi ; \pi]$, ils correspondent à $-\frac{2\pi}{3}$ et $\frac{2\pi}{3}$.
- id: douzieme
  stars: 3
  statement: |
    Sur le cercle trigonométrique, $M$ est l'image de $\frac{\pi}{6}$. On note $K$ le milieu de $[IM]$.
    a. Montre que $IM^2 = 2 - \sqrt{3}$.
    b. Justifie que $IK = \sin\frac{\pi}{12}$ et déduis-en la valeur exacte de ce sinus.
    c. Donne la valeur exacte de $\cos\frac{7\pi}{12}$.
  figure: corde
  hint: |
    Utilise les coordonnées de $M$, puis le fait que le triangle $OIM$ est isocèle.
  parts:
    a:
      section: valeurs
      criteria:
        - Tu donnes $I(1 ; 0)$ et $M\left(\frac{\sqrt{3}}{2} ; \frac{1}{2}\right)$.
        - Tu développes $\left(\frac{\sqrt{3}}{2} - 1\right)^2 + \frac{1}{4}$ pour obtenir le résultat.
      nudge: Écris les coordonnées des deux points, puis le carré de leur distance.
    b1:
      section: triangle-rectangle
      ask: La justification
      criteria:
        - Dans $OIM$, isocèle en $O$, la médiane $(OK)$ est aussi hauteur et bissectrice.
        - Le triangle $OKI$ est donc rectangle en $K$, d'hypoténuse 1, avec un angle de $\frac{\pi}{12}$ en $O$.
      nudge: Quels rôles joue la droite $(OK)$ dans le triangle $OIM$ ?
    b2:
      ask: $\sin\frac{\pi}{12}$
      expected: √(2 - √3)/2
      check: \sin(\frac{\pi}{12})
      nudge: Passe de $IM^2$ à $IM$, puis à $IK$.
      wrong:
        √(2 - √3): C'est $IM$. Le point $K$ est à mi-chemin.
        (2 - √3)/2: Tu as pris la moitié de $IM^2$, sans racine carrée.
    c:
      section: associes
      expected: -√(2 - √3)/2
      check: \cos(\frac{7\pi}{12})
      nudge: Écris cet angle comme un quart de tour plus un angle connu.
      wrong:
        √(2 - √3)/2: "L'angle est obtus : son cosinus est négatif."
  solution: |
    a. On a $I(1 ; 0)$ et $M\left(\frac{\sqrt{3}}{2} ; \frac{1}{2}\right)$.
    $$IM^2 = \left(\frac{\sqrt{3}}{2} - 1\right)^2 + \frac{1}{4} = 2 - \sqrt{3}$$
    b. Le triangle $OIM$ est isocèle en $O$, donc sa médiane $(OK)$ est aussi hauteur et bissectrice. Le triangle $OKI$ est rectangle en $K$, d'hypoténuse $1$, et son angle en $O$ mesure $\frac{\pi}{12}$. Ainsi :
    $$\sin\frac{\pi}{12} = IK = \frac{\sqrt{2 - \sqrt{3}}}{2}$$
    c. On a $\frac{7\pi}{12} = \frac{\pi}{2} + \frac{\pi}{12}$ et $\cos\left(\frac{\pi}{2} + x\right) = -\sin x$. Le cosinus cherché vaut $-\frac{\sqrt{2 - \sqrt{3}}}{2}$.
