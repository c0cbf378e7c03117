en-radians:
  draw: { t: [ 15, 18, 20, 36, 40, 54, 72, 100, 105, 135, 150, 160 ] }
  prompt: |
    Quelle est la mesure en radians d'un angle de $<<t>>°$ ?
  right: $<<piFrac(t, 180)>>$
  wrong:
    - choice: $<<piFrac(t, 360)>>$
      mistake: |
        Tu as pris $\pi$ pour un tour complet. Il correspond à $180°$.
    - choice: $<<piFrac(180, t)>>$
      mistake: |
        Tu as renversé la fraction : on divise <<t>> par 180.
    - choice: $<<frac(t, 180)>>$
      mistake: |
        Tu as oublié le facteur $\pi$.
    - choice: $<<frac(t, 360)>>$
      mistake: |
        C'est la fraction de tour : il reste à la multiplier par $2\pi$.
  explanation: |
    On multiplie par $\frac{\pi}{180}$ : $\frac{<<t>>\pi}{180} = <<piFrac(t, 180)>>$.
  check:
    value: <<t>> \times \frac{\pi}{180}
en-degres:
  draw: { a: 2..9, b: [ 4, 5, 6, 9, 10, 12 ] }
  let:
    t: 180 * a / b
  where: a < b && gcd(a, b) == 1
  prompt: |
    Un angle mesure $<<piFrac(a, b)>>$ rad. Combien mesure-t-il en degrés ?
  right: $<<t>>°$
  wrong:
    - choice: $<<2 * t>>°$
      mistake: |
        Tu as remplacé $\pi$ rad par $360°$, au lieu de $180°$.
    - choice: $<<180 / b>>°$
      mistake: |
        C'est la mesure de $<<piFrac(1, b)>>$ rad : il reste à multiplier par <<a>>.
    - choice: $<<180 * b / a>>°$
      mistake: |
        Tu as divisé 180 par $<<frac(a, b)>>$ au lieu de multiplier.
    - choice: $<<180 * a>>°$
      mistake: |
        Tu as oublié de diviser par <<b>>.
  explanation: |
    On remplace $\pi$ rad par $180°$ : $\frac{<<a>> \times 180}{<<b>>} = <<t>>$.
  check:
    value: <<piFrac(a, b)>> \times \frac{180}{\pi}
cos-sixieme:
  - cases:
      - { f: \sin, d: 6, n: 1 }
      - { f: \sin, d: 3, n: 3 }
      - { f: \cos, d: 3, n: 1 }
      - { f: \cos, d: 4, n: 2 }
      - { f: \sin, d: 4, n: 2 }
      - { f: \cos, d: 2, n: 0 }
      - { f: \sin, d: 2, n: 4 }
    let:
      c: f == '\\cos'
      V: "['0', '\\\\frac{1}{2}', root(2, 1, 2), root(3, 1, 2), '1']"
      nom: "c ? 'cosinus' : 'sinus'"
    prompt: |
      Que vaut $<<f>><<piFrac(1, d)>>$ ?
    right: $<<V[n]>>$
    wrong:
      - choice: $<<V[4 - n]>>$
        when: n != 2
        mistake: |
          Tu as échangé le cosinus et le sinus.
      - choice: $<<V[2]>>$
        when: n != 2
        mistake: |
          Tu as pris le <<nom>> de $\frac{\pi}{4}$.
      - choice: $<<V[1]>>$
        when: n % 2 == 0
        mistake: |
          Tu as pris le <<nom>> de $<<piFrac(1, c ? 3 : 6)>>$.
      - choice: $<<V[3]>>$
        when: n % 2 == 0
        mistake: |
          Tu as pris le <<nom>> de $<<piFrac(1, c ? 6 : 3)>>$.
      - choice: $1$
        when: d != 2
        mistake: |
          Tu as pris le <<nom>> de $<<c ? '0' : piFrac(1, 2)>>$.
      - choice: $-1$
        when: d == 2
        mistake: |
          Tu as pris le <<nom>> de $<<c ? piFrac(1, 1) : piFrac(-1, 2)>>$.
    explanation: |
      Le point image de $<<piFrac(1, d)>>$ a pour coordonnées $\left(<<V[c ? n : 4 - n]>> ; <<V[c ? 4 - n : n]>>\right)$. Le <<nom>> est son <<c ? 'abscisse' : 'ordonnée'>>.
    check:
      value: <<f>>(<<piFrac(1, d)>>)
  - cases:
      - { f: \cos, v: -1, autre: 0, coordonnee: abscisse, confusion: un tour complet }
      - { f: \sin, v: 0, autre: -1, coordonnee: ordonnée, confusion: un quart de tour }
    prompt: |
      Que vaut $<<f>>\pi$ ?
    right: $<<v>>$
    wrong:
      - choice: $<<autre>>$
        mistake: |
          Tu as échangé le cosinus et le sinus.
      - choice: $1$
        mistake: |
          Tu as pris $\pi$ pour <<confusion>>. C'est un demi-tour.
      - choice: $\pi$
        mistake: |
          C'est la longueur de l'arc, pas une coordonnée du point.
    explanation: |
      Après un demi-tour, on arrive au point $(-1 ; 0)$. On lit son <<coordonnee>>.
    check:
      value: <<f>>(\pi)
image-negative:
  cases:
    - { k: 5, bon: B, oppose: C, gauche: D, deux: A }
    - { k: 7, bon: A, oppose: D, gauche: C, deux: B }
  prompt: |
    Le cercle trigonométrique est partagé en huit arcs égaux. Quel est le point image de $<<piFrac(-k, 4)>>$ ?
  figure: huitiemes
  right: Le point $<<bon>>$
  wrong:
    - choice: Le point $<<oppose>>$
      mistake: |
        Tu as tourné dans le sens direct, alors que le réel est négatif.
    - choice: Le point $<<gauche>>$
      mistake: |
        Tu as compté les arcs depuis le point de gauche. On part toujours de $I$.
    - choice: Le point $<<deux>>$
      mistake: |
        Tu as compté depuis le point de gauche, et dans le sens direct.
  explanation: |
    Chaque arc mesure $\frac{\pi}{4}$. Depuis $I$, <<k>> arcs dans le sens indirect mènent en $<<bon>>$.
arc:
  draw: { r: [ 3, 4, 6, 9, 10, 12, 15 ], a: 1..5, b: 3..6 }
  where: a < b && gcd(a, b) == 1 && gcd(r, b) > 1
  prompt: |
    Sur un cercle de rayon <<r>> cm, un angle au centre mesure $<<piFrac(a, b)>>$ rad. Quelle est la longueur, en cm, de l'arc intercepté ?
  right: $<<piFrac(r * a, b)>>$
  wrong:
    - choice: $<<piFrac(2 * r * a, b)>>$
      mistake: |
        Tu as multiplié l'angle par le diamètre, au lieu du rayon.
    - choice: $<<piFrac(a, b)>>$
      mistake: |
        Tu as oublié le rayon : ce serait la longueur sur un cercle de rayon 1.
    - choice: $<<r * 180 * a / b>>$
      mistake: |
        Tu as multiplié le rayon par <<180 * a / b>>. La formule demande des radians, pas des degrés.
    - choice: $<<piFrac(r * r * a, 2 * b)>>$
      mistake: |
        C'est l'aire du secteur, pas la longueur de l'arc.
    - choice: $<<piFrac(a, b * r)>>$
      mistake: |
        Tu as divisé l'angle par le rayon, au lieu de multiplier.
  explanation: |
    La longueur est le produit du rayon par l'angle en radians : $<<r>> \times <<piFrac(a, b)>> = <<piFrac(r * a, b)>>$.
  check:
    value: <<r>> \times <<piFrac(a, b)>>
oppose:
  draw: { d: [ 3, 4, 6 ], tour: 0..1 }
  cases:
    - { u: -1, v: 1, symetrie: l'axe des ordonnées }
    - { u: -1, v: -1, symetrie: l'origine }
    - { u: 1, v: -1, symetrie: l'axe des abscisses }
  let:
    n: 'd == 3 ? 1 : d == 4 ? 2 : 3'
    x: 'piFrac((u > 0 ? -1 : d - v) + 2 * d * u * tour, d)'
  prompt: |
    Quelles sont les coordonnées du point image de $<<x>>$ sur le cercle trigonométrique ?
  right: $\left(<<root(n, u, 2)>> ; <<root(4 - n, v, 2)>>\right)$
  wrong:
    - choice: $\left(<<root(n, -u, 2)>> ; <<root(4 - n, v, 2)>>\right)$
      mistake: |
        Tu as inversé le signe du cosinus : le point est à <<u > 0 ? 'droite' : 'gauche'>> de l'axe des ordonnées.
    - choice: $\left(<<root(n, u, 2)>> ; <<root(4 - n, -v, 2)>>\right)$
      mistake: |
        Tu as inversé le signe du sinus : le point est <<v > 0 ? 'au-dessus' : 'en dessous'>> de l'axe des abscisses.
    - choice: $\left(<<root(n, -u, 2)>> ; <<root(4 - n, -v, 2)>>\right)$
      mistake: |
        Tu as pris le point diamétralement opposé.
    - choice: $\left(<<root(4 - n, u, 2)>> ; <<root(n, v, 2)>>\right)$
      when: d != 4
      mistake: |
        Tu as utilisé les valeurs de $<<piFrac(1, 9 - d)>>$.
  explanation: |
    Ce point est le symétrique de l'image de $<<piFrac(1, d)>>$ par rapport à <<symetrie>> : <<u > 0 ? 'même cosinus' : 'cosinus opposé'>>, <<v > 0 ? 'même sinus' : 'sinus opposé'>>.
  check:
    value: (\cos(<<x>>) ; \sin(<<x>>))
meme-point:
  draw: { a: -4..4, b: [ 3, 5, 7, 8 ], s: [ -1, 1 ] }
  where: abs(a) < b && gcd(abs(a), b) == 1
  prompt: |
    Lequel de ces réels a le même point image que $<<piFrac(a, b)>>$ ?
  right: $<<piFrac(a + 2 * s * b, b)>>$
  wrong:
    - choice: $<<piFrac(a + s * b, b)>>$
      mistake: |
        Tu as <<s > 0 ? 'ajouté' : 'retiré'>> $\pi$, ce qui ne fait qu'un demi-tour.
    - choice: $<<piFrac(-a, b)>>$
      mistake: |
        Tu as pris l'opposé : son image est de l'autre côté de l'axe des abscisses.
    - choice: $<<piFrac(a + 2 * s, b)>>$
      when: a + 2 * s != 0
      mistake: |
        Tu as <<s > 0 ? 'ajouté' : 'retiré'>> $2\pi$ au numérateur. Un tour vaut $\frac{<<2 * b>>\pi}{<<b>>}$.
    - choice: $<<piFrac(a + 3 * s * b, b)>>$
      mistake: |
        Tu as <<s > 0 ? 'ajouté' : 'retiré'>> $3\pi$, ce qui fait un tour et demi.
  explanation: |
    On <<s > 0 ? 'avance' : 'recule'>> d'un tour : $<<piFrac(a, b)>> <<s > 0 ? '+' : '-'>> \frac{<<2 * b>>\pi}{<<b>>} = <<piFrac(a + 2 * s * b, b)>>$.
  check:
    test: \cos(X - (<<piFrac(a, b)>>)) = 1
echelle:
  draw: { L: [ 2, 3, 4, 5, 8 ] }
  cases:
    - question: À quelle distance du mur, en mètres, est son pied
      f: \cos
      n: 1
      cote: adjacent
      autre: la hauteur atteinte, donnée par le sinus
    - question: À quelle hauteur, en mètres, touche-t-elle le mur
      f: \sin
      n: 3
      cote: opposé
      autre: la distance du pied au mur, donnée par le cosinus
  prompt: |
    Une échelle de <<L>> m, appuyée sur un mur vertical, fait un angle de $\frac{\pi}{3}$ rad avec le sol horizontal. <<question>> ?
  right: $<<root(n, L, 2)>>$
  wrong:
    - choice: $<<root(4 - n, L, 2)>>$
      mistake: |
        C'est <<autre>>.
    - choice: $<<root(n, 2 * L, n)>>$
      mistake: |
        Tu as divisé par $<<f>>\frac{\pi}{3}$ : ce côté serait plus long que l'échelle.
    - choice: $<<piFrac(L, 3)>>$
      mistake: |
        Tu as multiplié par l'angle, ce qui donne la longueur d'un arc.
    - choice: $<<root(n, 1, 2)>>$
      mistake: |
        Tu as oublié de multiplier par la longueur de l'échelle.
    - choice: $<<root(2, L, 2)>>$
      mistake: |
        Tu as utilisé la valeur remarquable de $\frac{\pi}{4}$.
  explanation: |
    On cherche le côté <<cote>> à l'angle : $<<L>><<f>>\frac{\pi}{3} = <<root(n, L, 2)>>$.
  check:
    value: <<L>><<f>>(\frac{\pi}{3})
dix-sept-sixiemes:
  draw: { d: [ 3, 6 ], a: -5..5, k: [ 1, 2 ] }
  cases:
    - { f: \cos, nom: cosinus, c: 1 }
    - { f: \sin, nom: sinus, c: 0 }
  let:
    v: 'c ? cos(a * PI / d) : sin(a * PI / d)'
    n: round(4 * v * v, 0)
    s: sign(v)
    x: piFrac(a + 2 * k * d, d)
  where: abs(a) < d && gcd(abs(a), d) == 1
  prompt: |
    Que vaut $<<f>><<x>>$ ?
  right: $<<root(n, s, 2)>>$
  wrong:
    - choice: $<<root(n, -s, 2)>>$
      mistake: |
        Tu as placé le point du mauvais côté de l'axe : son <<c ? 'abscisse' : 'ordonnée'>> est <<s > 0 ? 'positive' : 'négative'>>.
    - choice: $<<root(4 - n, s, 2)>>$
      mistake: |
        Le signe est bon, mais tu as échangé les valeurs de $\frac{\pi}{3}$ et de $\frac{\pi}{6}$.
    - choice: $<<root(4 - n, -s, 2)>>$
      mistake: |
        Tu as pris l'autre valeur remarquable, avec le mauvais signe. Le <<nom>> se lit en <<c ? 'abscisse' : 'ordonnée'>>.
  explanation: |
    On retire <<k == 1 ? 'un tour' : 'deux tours'>> : $<<x>> - <<2 * k>>\pi = <<piFrac(a, d)>>$. Le <<nom>> de ce réel vaut $<<root(n, s, 2)>>$.
  check:
    value: <<f>>(<<x>>)
cosinus-manquant:
  draw: { a: [ 0.6, 0.8 ] }
  cases:
    - { I: '[\frac{\pi}{2} ; \pi]', f: \cos, g: \sin, nom: sinus, u: -1, s: 1 }
    - { I: '[-\frac{\pi}{2} ; 0]', f: \cos, g: \sin, nom: sinus, u: 1, s: -1 }
    - { I: '[-\frac{\pi}{2} ; 0]', f: \sin, g: \cos, nom: cosinus, u: -1, s: 1 }
    - { I: '[-\pi ; -\frac{\pi}{2}]', f: \sin, g: \cos, nom: cosinus, u: -1, s: -1 }
    - { I: '[\pi ; \frac{3\pi}{2}]', f: \cos, g: \sin, nom: sinus, u: -1, s: -1 }
  let:
    b: 1.4 - a
  prompt: |
    Un réel $x$ de $<<I>>$ vérifie $<<f>> x = <<u * a>>$. Que vaut $<<g>> x$ ?
  right: $<<s * b>>$
  wrong:
    - choice: $<<-s * b>>$
      mistake: |
        Tu as choisi le mauvais signe : sur cet intervalle, le <<nom>> est <<s > 0 ? 'positif' : 'négatif'>>.
    - choice: $<<1 - u * a>>$
      mistake: |
        Tu as oublié les carrés dans $\cos^2 x + \sin^2 x = 1$.
    - choice: $<<s * b * b>>$
      mistake: |
        Tu as oublié la racine carrée : <<b * b>> est le carré du <<nom>>.
  explanation: |
    $<<g>>^2 x = 1 - <<a * a>> = <<b * b>>$. Sur cet intervalle, le <<nom>> est <<s > 0 ? 'positif' : 'négatif'>> : il vaut $<<s * b>>$.
  check:
    test: X^2 + <<u * a>>^2 = 1 \land <<s>> \times X > 0
