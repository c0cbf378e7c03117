- id: conversions
  stars: 1
  statement: |
    a. Convertis $75°$ en radians.
    b. Convertis $\frac{7\pi}{9}$ rad en degrés.
    c. Calcule la longueur d'un arc de rayon 24 cm et d'angle au centre $75°$.
  hint: |
    Un angle plat mesure $180°$, ou $\pi$ rad.
  answer: |
    a. $\frac{5\pi}{12}$ rad ; b. $140°$ ; c. $10\pi$ cm.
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
  answer: |
    Dans l'ordre : $D$, $A$ et $J$.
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
  answer: |
    $A = -\frac{1}{2}$ et $B = 3$.
  solution: |
    On a $\sin\frac{\pi}{6} = \frac{1}{2}$ et $\cos\pi = -1$, donc $A = \frac{1}{2} - 1 = -\frac{1}{2}$.
    Les nombres $\cos\frac{\pi}{6}$ et $\sin\frac{\pi}{3}$ valent tous deux $\frac{\sqrt{3}}{2}$, donc $B = 4 \times \frac{3}{4} = 3$.
- id: grands-reels
  stars: 2
  statement: |
    Calcule $\cos\frac{27\pi}{4}$ et $\sin\left(-\frac{25\pi}{6}\right)$.
  hint: |
    Commence par retirer ou ajouter des tours complets.
  answer: |
    $-\frac{\sqrt{2}}{2}$ et $-\frac{1}{2}$.
  solution: |
    On a $\frac{27\pi}{4} = \frac{3\pi}{4} + 3 \times 2\pi$ et $\frac{3\pi}{4} = \pi - \frac{\pi}{4}$. Le cosinus cherché est l'opposé de $\cos\frac{\pi}{4}$ : il vaut $-\frac{\sqrt{2}}{2}$.
    De même, $-\frac{25\pi}{6} = -\frac{\pi}{6} - 2 \times 2\pi$. Le sinus cherché est l'opposé de $\sin\frac{\pi}{6}$ : il vaut $-\frac{1}{2}$.
- id: cosinus-donne
  stars: 2
  statement: |
    Un réel $x$ de $[-\frac{\pi}{2} ; 0]$ vérifie $\cos x = \frac{5}{13}$. Calcule $\sin x$, puis $\cos(\pi - x)$ et $\sin(\pi + x)$.
  hint: |
    Calcule d'abord le carré du sinus. Dans quel quart du cercle est le point image ?
  answer: |
    Dans l'ordre : $-\frac{12}{13}$, $-\frac{5}{13}$ et $\frac{12}{13}$.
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
  answer: |
    $A\left(\frac{1}{2} ; \frac{\sqrt{3}}{2}\right)$, $B\left(-\frac{1}{2} ; \frac{\sqrt{3}}{2}\right)$, $IB = \sqrt{3}$, aire $\frac{3\sqrt{3}}{2}$.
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
  answer: |
    a. $\frac{\pi t}{6}$ ; b. $\frac{70\pi}{3}$ m, à 14 m du sol ; c. 4 min.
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
  answer: |
    $x = -\frac{2\pi}{3}$ ou $x = \frac{2\pi}{3}$.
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
  answer: |
    $\sin\frac{\pi}{12} = \frac{\sqrt{2 - \sqrt{3}}}{2}$, et $\cos\frac{7\pi}{12}$ est son opposé.
  solution: |
    a. On a $I(1 ; 0)$ et $M\left(\frac{\sqrt{3}}{2} ; \frac{1}{2}\right)$.
    $$IM^2 = \left(\frac{\sqrt{3}}{2} - 1\right)^2 + \frac{1}{4} = 2 - \sqrt{3}$$
    b. Le triangle $OIM$ est isocèle en $O$, donc sa médiane $(OK)$ est aussi hauteur et bissectrice. Le triangle $OKI$ est rectangle en $K$, d'hypoténuse $1$, et son angle en $O$ mesure $\frac{\pi}{12}$. Ainsi :
    $$\sin\frac{\pi}{12} = IK = \frac{\sqrt{2 - \sqrt{3}}}{2}$$
    c. On a $\frac{7\pi}{12} = \frac{\pi}{2} + \frac{\pi}{12}$ et $\cos\left(\frac{\pi}{2} + x\right) = -\sin x$. Le cosinus cherché vaut $-\frac{\sqrt{2 - \sqrt{3}}}{2}$.
