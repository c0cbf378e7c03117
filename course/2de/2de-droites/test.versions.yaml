cartesienne-figure:
  cases:
    - { a: -1, b: 1, c: 3, d: 4 }
    - { a: -3, b: 4, c: 4, d: 2 }
  let:
    u: c - a
    v: d - b
    s: sign(v)
    key: terms([s * v, 'x'], [-s * u, 'y'], s * (u * b - v * a))
  drawing: droite
  right: $<<key>> = 0$
  wrong:
    - choice: $<<terms([u, 'x'], [v, 'y'], -u * a - v * b)>> = 0$
      mistake: |
        Tu as utilisé les coordonnées de $\vec{AB}$ comme coefficients $a$ et $b$.
    - choice: $<<terms([s * v, 'x'], [s * u, 'y'], -s * (u * b + v * a))>> = 0$
      mistake: |
        Tu as additionné les produits en croix : cette droite passe par $A$, mais elle <<v > 0 ? 'descend' : 'monte'>>.
    - choice: $<<terms([u, 'x'], [-v, 'y'], v * b - u * a)>> = 0$
      mistake: |
        Tu as échangé les déplacements : cette droite a pour pente $<<frac(u, v)>>$.
  explanation: |
    On lit $A(<<a>> ; <<b>>)$ et $B(<<c>> ; <<d>>)$, d'où $\vec{AB}(<<u>> ; <<v>>)$. La condition de colinéarité s'écrit $<<v>>(x + <<-a>>) - <<u>>(y - <<b>>) = 0$, ce qui équivaut à $<<key>> = 0$.
  check:
    equation: (x - <<a>>)(<<d>> - <<b>>) - (y - <<b>>)(<<c>> - <<a>>) = 0
position-relative:
  - draw: { m: [-2.5, -1.5, 0.5, 2.5], p: [-3, -2, 2, 3], k: [2, 4] }
    prompt: |
      Que peut-on dire des droites d'équations $<<terms([k * m, 'x'], [-k, 'y'], k * p)>> = 0$ et $y = <<poly(m, p)>>$ ?
    right: Elles sont confondues.
    wrong:
      - choice: Elles sont strictement parallèles.
        mistake: |
          Tu as comparé <<k * p>> et <<p>>, sans diviser la constante par <<k>>.
      - choice: Leur seul point commun est $(0 ; <<p>>)$.
        mistake: |
          Tu as trouvé un point commun, sans comparer les pentes : elles sont égales.
      - choice: Leur seul point commun est $(2 ; <<2 * m + p>>)$.
        mistake: |
          Tu n'as testé que ce point. Le point $(0 ; <<p>>)$ est lui aussi sur les deux droites.
    explanation: |
      La première équation s'écrit $<<k>>y = <<poly(k * m, k * p)>>$, soit $y = <<poly(m, p)>>$. Même pente, même ordonnée à l'origine : c'est la même droite.
  - draw: { m: [1.5, 2, 2.5, 3], p: [-4, -2, 1, 3], k: [2, 4] }
    prompt: |
      Que peut-on dire des droites d'équations $<<terms([k * m, 'x'], [k, 'y'], -k * p)>> = 0$ et $y = <<poly(m, p)>>$ ?
    right: Elles sont sécantes en $(0 ; <<p>>)$.
    wrong:
      - choice: Elles sont confondues.
        mistake: |
          Tu as changé $<<k * m>>x$ de membre sans changer son signe : la première pente est <<-m>>.
      - choice: Elles sont strictement parallèles.
        mistake: |
          Tu as isolé $y$ sans changer les signes. Les pentes sont opposées, pas égales.
      - choice: Elles sont sécantes en $(2 ; <<2 * m + p>>)$.
        mistake: |
          Tu n'as testé ce point que dans la seconde équation.
    explanation: |
      La première équation s'écrit $y = <<poly(-m, p)>>$. Les pentes diffèrent, donc les droites sont sécantes. Elles ont la même ordonnée à l'origine : elles se coupent en $(0 ; <<p>>)$.
  - draw: { m: [-1.5, -0.5, 2, 2.5], p: [-2, -1, 1, 3], k: [2, 4] }
    prompt: |
      Que peut-on dire des droites d'équations $<<terms([k * m, 'x'], [-k, 'y'], k * p)>> = 0$ et $y = <<poly(m, k * p)>>$ ?
    right: Elles sont strictement parallèles.
    wrong:
      - choice: Elles sont confondues.
        mistake: |
          En isolant $y$, tu as oublié de diviser la constante par <<k>>.
      - choice: Elles sont sécantes en $(0 ; <<k * p>>)$.
        mistake: |
          Tu n'as testé ce point que dans la seconde équation.
      - choice: Elles sont sécantes en $(2 ; <<2 * m + p>>)$.
        mistake: |
          Tu n'as testé ce point que dans la première équation.
    explanation: |
      La première équation s'écrit $y = <<poly(m, p)>>$. Les droites ont la même pente et des ordonnées à l'origine différentes : elles n'ont aucun point commun.
descente-avion:
  draw: { a: 2..6, b: 7..12, s: 15..28, m: [40, 50, 60] }
  let:
    h: m * (s - a)
    k: m * (s - b)
  where: b - a > 2
  prompt: |
    Un avion descend en ligne droite. On note $x$ la distance horizontale parcourue, en km, et $y$ son altitude, en m. Il passe par les points $(<<a>> ; <<h>>)$ et $(<<b>> ; <<k>>)$. Pour quelle valeur de $x$ atteint-il l'altitude 0 ?
  right: $<<s>>$
  wrong:
    - choice: $<<s - a>>$
      mistake: |
        Tu as pris <<h>> pour ordonnée à l'origine, alors que c'est l'altitude pour $x = <<a>>$.
    - choice: $<<s - b>>$
      mistake: |
        C'est la distance qui reste après le second point. Il faut ajouter les <<b>> km déjà parcourus.
    - choice: $<<s - 2 * a>>$
      mistake: |
        Tu as obtenu $p = <<h - m * a>>$. Or $<<h>> = <<-m * a>> + p$ donne $p = <<m * s>>$.
    - choice: $<<s - a + b>>$
      mistake: |
        Pour trouver $p$, tu as associé l'abscisse du second point à l'altitude du premier.
  explanation: |
    La pente est $\frac{<<k>> - <<h>>}{<<b>> - <<a>>} = <<-m>>$. Avec le premier point, $<<h>> = <<-m>> \times <<a>> + p$, donc $p = <<m * s>>$. L'équation $<<-m>>x + <<m * s>> = 0$ donne $x = <<s>>$.
  check:
    solve: (x - <<a>>)(<<k>> - <<h>>) - (0 - <<h>>)(<<b>> - <<a>>) = 0
alignement-lointain:
  cases:
    - { u: 3, v: 2 }
    - { u: 2, v: -3 }
    - { u: 2, v: 1 }
    - { u: 3, v: -1 }
    - { u: 2, v: 3 }
  draw: { a: -5..-1, b: -5..8, k: [6, 8, 9, 12] }
  let:
    c: a + 2 * u
    d: b + 2 * v
    e: c + k * u
  where: whole(k * u * u / v) && d != 0 && c != 0
  prompt: |
    Les points $A(<<a>> ; <<b>>)$, $B(<<c>> ; <<d>>)$ et $C(<<e>> ; y)$ sont alignés. Que vaut $y$ ?
  right: $<<d + k * v>>$
  wrong:
    - choice: $<<k * v>>$
      mistake: |
        C'est la variation d'ordonnée entre $B$ et $C$. Il reste à ajouter l'ordonnée de $B$.
    - choice: $<<d + k * u * u / v>>$
      mistake: |
        Depuis $B$, tu as utilisé la pente $<<frac(u, v)>>$ : le quotient est inversé.
    - choice: $<<d - k * v>>$
      mistake: |
        Depuis $B$, tu as utilisé la pente opposée, alors que la droite <<v > 0 ? 'monte' : 'descend'>>.
    - choice: $<<b + k * v>>$
      mistake: |
        Tu as calculé la variation depuis $B$, puis tu l'as ajoutée à l'ordonnée de $A$.
  explanation: |
    La pente de $(AB)$ est $\frac{<<d>> - <<b>>}{<<c>> + <<-a>>} = <<frac(v, u)>>$. De $B$ à $C$, l'abscisse augmente de <<k * u>>, donc $y = <<d>> <<signed(frac(v, u))>> \times <<k * u>> = <<d + k * v>>$.
  check:
    solve: (<<c>> - <<a>>)(y - <<b>>) - (<<d>> - <<b>>)(<<e>> - <<a>>) = 0
mediane:
  draw: { a: -3..3, b: -3..5, u: [-3, -2, 2, 3, 4], v: 2..5, i: 2..5, j: 1..3 }
  let:
    m: a + u
    n: b + v
    key: terms([v, 'x'], [-u, 'y'], u * b - v * a)
  where: gcd(abs(u), v) == 1 && i * v != j * u
  prompt: |
    On donne $A(<<a>> ; <<b>>)$, $B(<<m - i>> ; <<n - j>>)$ et $C(<<m + i>> ; <<n + j>>)$. Quelle est une équation de la droite passant par $A$ et par le milieu de $[BC]$ ?
  right: $<<key>> = 0$
  wrong:
    - choice: $<<terms([u, 'x'], [v, 'y'], -u * a - v * b)>> = 0$
      mistake: |
        Tu as pris le vecteur directeur $(<<u>> ; <<v>>)$ pour le couple $(a ; b)$.
    - choice: $<<terms([j, 'x'], [-i, 'y'], i * b - j * a)>> = 0$
      when: i * u + j * v != 0 && i * v != -j * u
      mistake: |
        Tu as utilisé $\vec{BC}$ comme vecteur directeur : c'est la parallèle à $(BC)$ passant par $A$.
    - choice: $<<terms([v, 'x'], [u, 'y'], -u * b - v * a)>> = 0$
      mistake: |
        Tu as mis un signe plus entre les produits en croix du déterminant.
    - choice: $<<terms([u, 'x'], [-v, 'y'], v * b - u * a)>> = 0$
      when: i * u != j * v
      mistake: |
        Tu as échangé les deux coordonnées du vecteur directeur.
  explanation: |
    Le milieu de $[BC]$ est $I(<<m>> ; <<n>>)$, donc $\vec{AI}(<<u>> ; <<v>>)$. On obtient $<<v>>(x <<signed(-a)>>) <<signed(-u)>>(y <<signed(-b)>>) = 0$, soit $<<key>> = 0$.
  check:
    equation: (x - <<a>>)((<<n - j>> + <<n + j>>)/2 - <<b>>) - (y - <<b>>)((<<m - i>> + <<m + i>>)/2 - <<a>>) = 0
parametre-parallele:
  draw: { b: 2..6, d: -7..7, h: -6..6, c: -5..5, e: 1..7 }
  let:
    s: b * h / (d - b || 1)
  where: abs(d) != b && whole(2 * s) && whole(b * h / (d + b), 2) && whole(h / (d - b), 2)
  prompt: |
    Pour quel réel $k$ les droites d'équations $kx + <<b>>y <<signed(c)>> = 0$ et $(k <<signed(h)>>)x <<signed(d, 'y')>> + <<e>> = 0$ sont-elles parallèles ?
  right: $<<s>>$
  wrong:
    - choice: $<<decimalOrFrac(-b * h, d + b)>>$
      mistake: |
        Tu as calculé $ab' + a'b$ au lieu de $ab' - a'b$.
    - choice: $<<decimalOrFrac(h, d - b)>>$
      mistake: |
        Dans $<<b>>(k <<signed(h)>>)$, tu n'as multiplié que $k$ par <<b>>.
    - choice: $<<-s>>$
      mistake: |
        Tu n'as appliqué qu'au premier terme le signe moins devant $<<b>>(k <<signed(h)>>)$.
    - choice: $<<decimalOrFrac(d * h, b - d)>>$
      mistake: |
        Tu as calculé $ab - a'b'$, sans croiser les coefficients.
  explanation: |
    La condition $ab' - a'b = 0$ s'écrit $<<term(d, 'k')>> - <<b>>(k <<signed(h)>>) = 0$, soit $<<poly(d - b, -b * h, 'k')>> = 0$. Donc $k = <<s>>$.
  check:
    solve: \frac{k}{<<b>>} = \frac{k + <<h>>}{<<d>>}
systeme:
  draw: { x: 3..5, y: 1..3, a: 2..4, b: 3..5, c: 3..6, d: 2..4, m: 2..8, n: 2..8 }
  let:
    p: a * x + b * y
    q: c * x + d * y
    k: c * b - a * d
  where: x > y && b != d && a != c && k > 1 && m != n && m != a && m != c
  prompt: |
    Une fleuriste vend <<p>> € un bouquet de <<a>> roses et <<b>> tulipes, et <<q>> € un bouquet de <<c>> roses et <<d>> tulipes. Chaque sorte de fleur a un prix fixe. Combien coûte un bouquet de <<m>> roses et <<n>> tulipes ?
  right: <<m * x + n * y>> €
  wrong:
    - choice: <<m * y + n * x>> €
      mistake: |
        Tu as échangé le prix de la rose et celui de la tulipe.
    - choice: <<x + y>> €
      mistake: |
        C'est le prix d'une rose et d'une tulipe. Il reste à composer le bouquet.
    - choice: <<(m + n) * x>> €
      mistake: |
        Tu as compté les <<m + n>> fleurs au prix de la rose.
    - choice: <<m * x>> €
      mistake: |
        C'est le prix des roses seules : il manque les tulipes.
  explanation: |
    Avec $x$ le prix d'une rose et $y$ celui d'une tulipe, $<<a>>x + <<b>>y = <<p>>$ et $<<c>>x + <<d>>y = <<q>>$. On en tire $<<a * d>>x + <<b * d>>y = <<p * d>>$ et $<<c * b>>x + <<b * d>>y = <<q * b>>$, donc $<<k>>x = <<k * x>>$. Ainsi $x = <<x>>$, $y = <<y>>$, et le bouquet coûte $<<m>> \times <<x>> + <<n>> \times <<y>> = <<m * x + n * y>>$ €.
  check:
    python: print([<<m>>*x + <<n>>*y for x in range(30) for y in range(30) if <<a>>*x + <<b>>*y == <<p>> and <<c>>*x + <<d>>*y == <<q>>][0])
hors-cadre:
  cases:
    - { p: 3, a: 4, b: 4, q: -1, c: 2, d: 0 }
    - { p: 1, a: 2, b: 2, q: -1, c: 3, d: 1 }
  let:
    m: (b - p) / a
    n: (d - q) / c
    M: frac(b - p, a)
    N: frac(d - q, c)
    k: (d - q) * a - (b - p) * c
    x: (p - q) * a * c / k
    t: (p + q) * a * c / k
    s: (p - q) / (c / (d - q) - a / (b - p))
  drawing: secantes
  right: $(<<x>> ; <<m * x + p>>)$
  wrong:
    - choice: $(<<s>> ; <<s / m + p>>)$
      mistake: |
        Tu as inversé les deux pentes, en divisant le déplacement horizontal par le déplacement vertical.
    - choice: $(<<t>> ; <<m * t + p>>)$
      mistake: |
        Tu as calculé $<<p>> - 1$ pour l'écart des ordonnées à l'origine. Il vaut $<<p>> - (-1) = <<p - q>>$.
    - choice: $(<<-x>> ; <<p - m * x>>)$
      mistake: |
        Tu as perdu un signe en regroupant les termes. Les droites se rapprochent vers la droite.
    - choice: $(<<x>> ; <<m * x>>)$
      mistake: |
        L'abscisse est juste, mais tu as oublié l'ordonnée à l'origine de $d$ en calculant $y$.
  explanation: |
    On lit $d : y = <<poly(M, p)>>$ et $d' : y = <<poly(N, q)>>$. L'égalité des ordonnées donne $<<frac(k, a * c)>>x = <<p - q>>$. Donc $x = <<x>>$, puis $y = <<m * x + p>>$.
  check:
    test: (X_2 - <<p>>) \times <<a>> = X_1 \times (<<b>> - <<p>>) \land (X_2 - <<q>>) \times <<c>> = X_1 \times (<<d>> - <<q>>)
aire-triangle:
  cases:
    - { m: 2, p: 4, right: 7 }
    - { m: 3, p: 3, right: 7 }
  let:
    left: -p / m
    x: (right - p) / (m + 1)
    y: right - x
    base: right - left
  prompt: |
    Dans un repère orthonormé, les droites d'équations $<<term(m, 'x')>> - y + <<p>> = 0$ et $x + y - <<right>> = 0$ délimitent un triangle avec l'axe des abscisses. Quelle est son aire, en unités d'aire ?
  drawing: aire
  right: $<<base * y / 2>>$
  wrong:
    - choice: $<<(right + left) * y / 2>>$
      mistake: |
        Tu as perdu un signe : de <<left>> à <<right>>, la base mesure <<base>> unités, et non <<right + left>>.
    - choice: $<<base * y>>$
      mistake: |
        Tu as multiplié la base par la hauteur sans diviser par 2.
    - choice: $<<base * x / 2>>$
      mistake: |
        Tu as pris pour hauteur l'abscisse du point d'intersection, au lieu de son ordonnée.
    - choice: $<<base * p / 2>>$
      mistake: |
        Tu as pris pour hauteur l'ordonnée à l'origine de la première droite.
  explanation: |
    Avec $y = 0$, on trouve les sommets $(<<left>> ; 0)$ et $(<<right>> ; 0)$. En additionnant les équations, $<<poly(m + 1, p - right)>> = 0$ : le troisième sommet est $(<<x>> ; <<y>>)$. L'aire vaut $\frac{<<base>> \times <<y>>}{2} = <<base * y / 2>>$.
  check:
    python: print([(<<right>> + <<p>>/<<m>>) * (<<right>> - x) / 2 for x in range(-20, 20) if <<m>>*x - (<<right>> - x) + <<p>> == 0][0])
carre-intersection:
  cases:
    - { c: 9, h: 3, side: AB }
    - { c: 8, h: 2, side: AD }
  let:
    n: c / h
    k: |-
      side == 'AB' ? 1 : n
  prompt: |
    $ABCD$ est un carré de côté <<c>> et $M$ est le point de $[BC]$ tel que $BM = <<h>>$. Les droites $(AM)$ et $(BD)$ se coupent en $K$. À l'aide d'un repère d'origine $A$, calcule la distance de $K$ à la droite $(<<side>>)$.
  drawing: carre
  right: $<<frac(c * k, n + 1)>>$
  wrong:
    - choice: $<<frac(c * n / k, n + 1)>>$
      mistake: |
        C'est la distance de $K$ à $(<<side == 'AB' ? 'AD' : 'AB'>>)$ : tu as donné l'autre coordonnée.
    - choice: $<<frac(h * k, 2)>>$
      mistake: |
        Tu as placé $K$ au milieu de $[AM]$, sans calculer l'intersection.
    - choice: $<<frac(c * k, n - 1)>>$
      mistake: |
        En regroupant les termes en $x$, tu as calculé $1 - \frac{1}{<<n>>}$ au lieu de $1 + \frac{1}{<<n>>}$.
  explanation: |
    Avec $B(<<c>> ; 0)$ et $D(0 ; <<c>>)$, on a $M(<<c>> ; <<h>>)$. Les droites ont pour équations $y = \frac{1}{<<n>>}x$ et $y = -x + <<c>>$. Alors $<<frac(n + 1, n)>>x = <<c>>$, donc $x = <<frac(c * n, n + 1)>>$. La distance cherchée est <<side == 'AB' ? "l'ordonnée" : "l'abscisse">> de $K$, soit $<<frac(c * k, n + 1)>>$.
  check:
    python: |
      x = <<c>> / (1 + <<h>> / <<c>>)
      print({'AD': x, 'AB': <<c>> - x}['<<side>>'])
