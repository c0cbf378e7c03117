aiguille:
  draw: { r: [ 6, 8, 9, 10, 12, 15 ], t: [ 10, 20, 35, 40, 45, 50 ] }
  prompt: |
    L'aiguille des minutes d'une horloge mesure <<r>> cm. Quelle distance, en cm, sa pointe parcourt-elle en <<t>> minutes ?
  right: $<<piFrac(r * t, 30)>>$
  wrong:
    - choice: $<<piFrac(r * t, 60)>>$
      mistake: |
        Tu as compté $\pi$ rad pour une heure, au lieu de $2\pi$ rad.
    - choice: $<<piFrac(t, 30)>>$
      mistake: |
        C'est l'angle en radians. Il reste à multiplier par le rayon.
    - choice: $<<piFrac(r * t, 50)>>$
      mistake: |
        Tu as compté 100 minutes dans une heure, au lieu de 60.
    - choice: $<<piFrac(r * t, 15)>>$
      mistake: |
        Tu as multiplié l'angle par le diamètre, au lieu du rayon.
  explanation: |
    L'angle vaut $\frac{<<t>>}{60} \times 2\pi = <<piFrac(t, 30)>>$ rad, donc l'arc mesure $<<r>> \times <<piFrac(t, 30)>> = <<piFrac(r * t, 30)>>$ cm.
  check:
    value: <<r>> \times 2\pi \times \frac{<<t>>}{60}
image-lointaine:
  cases:
    - { a: -1, k: 5, bon: K, oppose: E, demi: F, deux: H }
    - { a: -2, k: -3, bon: H, oppose: F, demi: E, deux: K }
  let:
    x: piFrac(a + 6 * k, 3)
  prompt: |
    Le cercle trigonométrique est partagé en douze arcs égaux. Quel est le point image de $<<x>>$ ?
  figure: douziemes
  right: Le point $<<bon>>$
  wrong:
    - choice: Le point $<<oppose>>$
      mistake: |
        C'est l'image de $<<piFrac(-a - 6 * k, 3)>>$ : tu as tourné dans le mauvais sens.
    - choice: Le point $<<demi>>$
      mistake: |
        Tu as <<k > 0 ? 'retiré' : 'ajouté'>> un multiple impair de $\pi$, ce qui décale le point d'un demi-tour.
    - choice: Le point $<<deux>>$
      mistake: |
        Tu as tourné dans le mauvais sens, avec un demi-tour de trop.
  explanation: |
    On <<k > 0 ? 'retire' : 'ajoute'>> <<abs(k)>> tours : $<<x>> <<signed(-2 * k)>>\pi = <<piFrac(a, 3)>>$. Cela fait <<-2 * a>> arcs de $\frac{\pi}{6}$ dans le sens indirect : on arrive en $<<bon>>$.
reel-du-point:
  draw: { d: [ 3, 4, 6 ], u: [ -1, 1 ], v: [ -1, 1 ] }
  let:
    n: 'd == 3 ? 1 : d == 4 ? 2 : 3'
    a: 'u > 0 ? 1 : d - 1'
  where: u < 0 || v < 0 || d == 3
  prompt: |
    Lequel de ces réels $x$ vérifie à la fois $\cos x = <<root(n, u, 2)>>$ et $\sin x = <<root(4 - n, v, 2)>>$ ?
  right: $<<piFrac(v * a, d)>>$
  wrong:
    - choice: $<<piFrac(-v * a, d)>>$
      mistake: |
        Tu n'as vérifié que le cosinus. Ce réel a un sinus <<v > 0 ? 'négatif' : 'positif'>>.
    - choice: $<<piFrac(v * (d - a), d)>>$
      mistake: |
        Tu n'as vérifié que le sinus. Ce réel a un cosinus <<u > 0 ? 'négatif' : 'positif'>>.
    - choice: $<<piFrac(-v * (d - a), d)>>$
      mistake: |
        Tu as pris le point diamétralement opposé : les deux signes sont inversés.
    - choice: '$<<piFrac(v * (u > 0 ? 1 : 8 - d), 9 - d)>>$'
      when: d != 4
      mistake: |
        Le quart de cercle est le bon, mais tu as échangé les valeurs de $\frac{\pi}{3}$ et de $\frac{\pi}{6}$.
  explanation: |
    Au signe près, ce sont les valeurs de $<<piFrac(1, d)>>$. Les signes placent le point en <<v > 0 ? 'haut' : 'bas'>> à <<u > 0 ? 'droite' : 'gauche'>> : c'est l'image de $<<piFrac(v * a, d)>>$.
  check:
    test: \cos(X) = <<root(n, u, 2)>> \land \sin(X) = <<root(4 - n, v, 2)>>
somme:
  draw: { a: [ -1, -2, 2, 4 ], b: [ 5, 7, 11, 13 ], k: [ 3, 5 ], n: 3..8 }
  let:
    u: round(2 * cos(a * PI / 3), 0)
    v: round(2 * sin(b * PI / 6), 0)
    w: 'n % 2 ? -1 : 1'
    r: (u + k * v) / 2 + w
  prompt: |
    Calcule $\cos\left(<<piFrac(a, 3)>>\right) + <<k>>\sin<<piFrac(b, 6)>> + \cos(<<n>>\pi)$.
  right: $<<r>>$
  wrong:
    - choice: $<<r - u>>$
      mistake: |
        Tu as inversé le signe du premier terme, qui vaut $<<frac(u, 2)>>$.
    - choice: $<<r - 2 * w>>$
      mistake: |
        Tu as pris <<-w>> pour $\cos(<<n>>\pi)$. Comme <<n>> est <<w > 0 ? 'pair' : 'impair'>>, il vaut <<w>>.
    - choice: $<<r - k * v>>$
      mistake: |
        Tu as inversé le signe du sinus : l'image de $<<piFrac(b, 6)>>$ est <<v > 0 ? 'au-dessus' : 'en dessous'>> de l'axe des abscisses.
  explanation: |
    Sur le cercle, on lit $\cos\left(<<piFrac(a, 3)>>\right) = <<frac(u, 2)>>$, $\sin<<piFrac(b, 6)>> = <<frac(v, 2)>>$ et $\cos(<<n>>\pi) = <<w>>$. La somme vaut $<<frac(u, 2)>> <<signed(frac(k * v, 2))>> <<signed(w)>> = <<r>>$.
  check:
    value: \cos(<<piFrac(a, 3)>>) + <<k>>\sin(<<piFrac(b, 6)>>) + \cos(<<n>>\pi)
simplifier:
  draw: { a: 2..5, b: -3..3 }
  cases:
    - { f: \sin, g: \cos, u: -1, v: 1, op: '-' }
    - { f: \cos, g: \sin, u: 1, v: -1, op: + }
    - { f: \sin, g: \cos, u: -1, v: -1, op: + }
  let:
    r: a * u + b * v + 1
    F: f + '(x)'
  where: r != 0
  prompt: |
    Pour tout réel $x$, à quoi est égal $<<a>><<f>>(-x) <<signed(b, f)>>(\pi <<op>> x) + <<g>>\left(\frac{\pi}{2} - x\right)$ ?
  right: $<<term(r, F)>>$
  wrong:
    - choice: $<<term(r - 2 * a * u, F)>>$
      when: r != 2 * a * u
      mistake: |
        Tu as inversé le signe du premier terme : $<<f>>(-x) = <<term(u, F)>>$.
    - choice: $<<term(r - 2 * b * v, F)>>$
      when: r != 2 * b * v
      mistake: |
        Tu as inversé le signe du deuxième terme : $<<f>>(\pi <<op>> x) = <<term(v, F)>>$.
    - choice: $<<term(r - 2, F)>>$
      when: r != 2
      mistake: |
        Tu as inversé le signe du dernier terme, qui vaut $<<F>>$.
    - choice: $<<terms([r - 1, F], [1, g + '(x)'])>>$
      mistake: |
        Tu as oublié que passer de $x$ à $\frac{\pi}{2} - x$ échange le cosinus et le sinus.
  explanation: |
    Terme à terme, on obtient $<<terms([a * u, F], [b * v, F], [1, F])>>$, soit $<<term(r, F)>>$.
  check:
    value: <<a>><<f>>(-x) <<signed(b, f)>>(\pi <<op>> x) + <<g>>(\frac{\pi}{2} - x)
equation-sinus:
  draw: { n: 1..3 }
  cases:
    - { f: \cos, c: 1, s: 1, debut: 0, fin: 24, sens: 1 }
    - { f: \cos, c: 1, s: -1, debut: 12, fin: 12, sens: -1 }
    - { f: \sin, c: 0, s: 1, debut: 0, fin: 12, sens: 1 }
    - { f: \sin, c: 0, s: -1, debut: 12, fin: 24, sens: 1 }
  let:
    a: 'c ? 5 - n : n + 1'
    b: 'a == 3 ? 2 : 6 - a'
  prompt: |
    Quels sont les réels $x$ de $[0 ; 2\pi]$ tels que $2<<f>> x <<s > 0 ? '-' : '+'>> <<root(n)>> = 0$ ?
  right: $<<piFrac(debut + sens * a, 12)>>$ et $<<piFrac(fin - sens * a, 12)>>$
  wrong:
    - choice: '$<<piFrac(12 - debut + (c ? -sens : 1) * a, 12)>>$ et $<<piFrac(36 - fin - (c ? -sens : 1) * a, 12)>>$'
      mistake: |
        En isolant $<<f>> x$, tu as fait une erreur de signe.
    - choice: $<<piFrac(debut + sens * b, 12)>>$ et $<<piFrac(fin - sens * b, 12)>>$
      mistake: |
        Tu as confondu les valeurs de $<<piFrac(a, 12)>>$ et de $<<piFrac(b, 12)>>$.
    - choice: '$<<piFrac(12 - debut + (c ? -sens : 1) * b, 12)>>$ et $<<piFrac(36 - fin - (c ? -sens : 1) * b, 12)>>$'
      mistake: |
        Tu as inversé le signe, et confondu les valeurs de $<<piFrac(a, 12)>>$ et de $<<piFrac(b, 12)>>$.
  explanation: |
    On cherche les deux points du cercle d'<<c ? 'abscisse' : 'ordonnée'>> $<<root(n, s, 2)>>$. Comme $<<f>><<piFrac(a, 12)>> = <<root(n, 1, 2)>>$, les symétries donnent $<<piFrac(debut + sens * a, 12)>>$ et $<<piFrac(fin - sens * a, 12)>>$.
  check:
    solve: "2<<f>>(x) <<s > 0 ? '-' : '+'>> <<root(n)>> = 0"
    in: '[0 ; 2\pi]'
cinquieme:
  draw: { k: 1..4, j: [ -1, 1 ] }
  cases:
    - { f: \sin, d: 10, A: '\sqrt{5}', B: 1, b: -1, c: 0 }
    - { f: \cos, d: 12, A: '\sqrt{6}', B: '\sqrt{2}', b: 1, c: 1 }
    - { f: \sin, d: 12, A: '\sqrt{6}', B: '\sqrt{2}', b: -1, c: 0 }
  let:
    s: '(k % 2 ? -1 : 1) * (c ? 1 : j)'
    x: piFrac(k * d + j, d)
    t: piFrac(1, d)
  where: k % 2 == 1 || j < 0
  prompt: |
    On admet que $<<f>><<t>> = \frac{<<A>> <<b > 0 ? '+' : '-'>> <<B>>}{4}$. Que vaut $<<f>><<x>>$ ?
  right: "$\\frac{<<term(s, A)>> <<s * b > 0 ? '+' : '-'>> <<B>>}{4}$"
  wrong:
    - choice: "$\\frac{<<term(-s, A)>> <<s * b > 0 ? '-' : '+'>> <<B>>}{4}$"
      mistake: |
        Tu as <<s > 0 ? 'changé' : 'gardé'>> le signe, mais les deux points images ont des <<c ? 'abscisses' : 'ordonnées'>> <<s > 0 ? 'égales' : 'opposées'>>.
    - choice: "$\\frac{-<<A>> <<b > 0 ? '+' : '-'>> <<B>>}{4}$"
      mistake: |
        Tu as changé le signe du premier terme seulement. Ces symétries donnent la même valeur ou son opposé.
    - choice: "$\\frac{<<A>> <<b > 0 ? '-' : '+'>> <<B>>}{4}$"
      mistake: |
        Tu as changé le signe du second terme seulement : ce n'est ni la valeur donnée ni son opposé.
  explanation: |
    On écrit $<<x>> = <<piFrac(k, 1)>> <<j > 0 ? '+' : '-'>> <<t>>$. Son image est symétrique de celle de $<<t>>$ par rapport à <<k % 2 == 0 ? "l'axe des abscisses" : j > 0 ? "l'origine" : "l'axe des ordonnées">>. La valeur cherchée est donc <<s > 0 ? 'égale' : 'opposée'>> à $<<f>><<t>>$.
  check:
    value: <<f>>(<<x>>)
sinus-associe:
  draw: { a: -3..3, b: 3..7 }
  cases:
    - { I: '[0 ; \pi]', s: 1, arg: \pi + x, u: -1, w: -1 }
    - { I: '[-\pi ; 0]', s: -1, arg: \pi - x, u: 1, w: -1 }
    - { I: '[-\pi ; 0]', s: -1, arg: -x, u: -1, w: 1 }
    - { I: '[0 ; \pi]', s: 1, arg: \pi - x, u: 1, w: -1 }
  let:
    n: b * b - a * a
  where: gcd(abs(a), b) == 1
  prompt: |
    Un réel $x$ de $<<I>>$ vérifie $\cos x = <<frac(a, b)>>$. Que vaut $\sin(<<arg>>)$ ?
  right: $<<root(n, s * u, b)>>$
  wrong:
    - choice: $<<root(n, -s * u, b)>>$
      mistake: |
        Tu as inversé un signe : ici, $\sin x$ est <<s > 0 ? 'positif' : 'négatif'>> et $\sin(<<arg>>) = <<u > 0 ? '' : '-'>>\sin x$.
    - choice: $<<frac(s * u * n, b * b)>>$
      mistake: |
        Tu as oublié la racine carrée : $<<frac(n, b * b)>>$ est le carré du sinus.
    - choice: $<<frac(w * a, b)>>$
      mistake: |
        Tu as calculé $\cos(<<arg>>)$.
    - choice: $<<root(b * b + a * a, s * u, b)>>$
      mistake: |
        Tu as ajouté $\cos^2 x$ à 1, au lieu de le retirer.
  explanation: |
    $\sin^2 x = 1 - <<frac(a * a, b * b)>> = <<frac(n, b * b)>>$. Sur $<<I>>$, le sinus est <<s > 0 ? 'positif' : 'négatif'>>, donc $\sin x = <<root(n, s, b)>>$. Enfin, $\sin(<<arg>>) = <<u > 0 ? '' : '-'>>\sin x$.
  check:
    let:
      - x = <<s>> \times \arccos(<<frac(a, b)>>)
    value: \sin(<<arg>>)
nacelle:
  draw: { r: [ 8, 12, 16, 20 ], e: 2..3, t: [ 13, 14, 16, 17, 19, 20, 22, 23 ] }
  let:
    h: r + e
    v: sin(t * PI / 6)
    s: sign(v)
    n: round(4 * v * v, 0)
    op: "s > 0 ? '+' : '-'"
    bon: "n == 1 ? h + s * r / 2 : h + ' ' + op + ' ' + root(3, r, 2)"
  prompt: |
    Une roue de rayon <<r>> m a son centre $O$ à <<h>> m du sol. Elle fait un tour en 12 min, à vitesse constante, dans le sens direct. Une nacelle part de $D$, à la hauteur de $O$. À quelle hauteur, en mètres, se trouve-t-elle <<t>> min plus tard ?
  figure: roue
  right: $<<bon>>$
  wrong:
    - choice: "$<<n == 1 ? h - s * r / 2 : h + (s > 0 ? ' - ' : ' + ') + root(3, r, 2)>>$"
      mistake: |
        Tu as inversé le signe du sinus : la nacelle est plus <<s > 0 ? 'haut' : 'bas'>> que le centre.
    - choice: "$<<n == 3 ? h + s * r / 2 : h + ' ' + op + ' ' + root(3, r, 2)>>$"
      mistake: |
        Tu as échangé les sinus de $\frac{\pi}{6}$ et de $\frac{\pi}{3}$.
    - choice: "$<<n == 1 ? r + s * r / 2 : r + ' ' + op + ' ' + root(3, r, 2)>>$"
      mistake: |
        Tu as mesuré depuis le bas de la roue, qui est à <<e>> m du sol.
  explanation: |
    L'angle vaut $\frac{<<t>>}{12} \times 2\pi = 2\pi + <<piFrac(t - 12, 6)>>$. Son sinus est $<<root(n, s, 2)>>$, donc la hauteur est $<<h>> <<op>> <<r>> \times <<root(n, 1, 2)>> = <<bon>>$.
  check:
    value: <<h>> + <<r>>\sin(\frac{<<t>>}{12} \times 2\pi)
produit:
  draw: { a: -6..7, b: 2..5 }
  cases:
    - { op: '-', s: -1 }
    - { op: +, s: 1 }
  let:
    n: s * (a * a - b * b)
  where: gcd(abs(a), b) == 1 && a * a < 2 * b * b
  prompt: |
    Un réel $x$ vérifie $\cos x <<op>> \sin x = <<frac(a, b)>>$. Que vaut $\cos x \times \sin x$ ?
  right: $<<frac(n, 2 * b * b)>>$
  wrong:
    - choice: $<<frac(s * a * a, 2 * b * b)>>$
      mistake: |
        Tu as oublié $\cos^2 x + \sin^2 x$, qui vaut 1, dans le développement.
    - choice: $<<frac(n, b * b)>>$
      mistake: |
        C'est le double produit : il reste à diviser par 2.
    - choice: $<<frac(s * (a - b), 2 * b)>>$
      mistake: |
        Tu as élevé au carré le premier membre, mais pas le second.
    - choice: $<<frac(-n, 2 * b * b)>>$
      mistake: |
        Tu as inversé un signe en isolant le produit.
  explanation: |
    On élève au carré. Comme $\cos^2 x + \sin^2 x = 1$, on obtient $1 <<op>> 2\cos x \sin x = <<frac(a * a, b * b)>>$. Le produit vaut donc $<<frac(n, 2 * b * b)>>$.
  check:
    solve: 1 <<op>> 2p = (<<frac(a, b)>>)^2
