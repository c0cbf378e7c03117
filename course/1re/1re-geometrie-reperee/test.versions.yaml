perpendiculaire:
  draw: { a: 1..5, b: 1..5, x: -4..4, y: -4..4, k: 1..7 }
  let:
    c: -b * x - a * y
    d: b * y - a * x
  where: gcd(a, b) == 1 && a != b && c * d != 0 && abs(d) != k
  prompt: |
    Dans un repère orthonormé, quelle droite passe par $A(<<x>> ; <<y>>)$ et est perpendiculaire à la droite d'équation $<<terms([a, 'x'], [-b, 'y'], k)>> = 0$ ?
  right: $<<terms([b, 'x'], [a, 'y'], c)>> = 0$
  wrong:
    - choice: $<<terms([a, 'x'], [-b, 'y'], d)>> = 0$
      mistake: |
        En gardant le même vecteur normal, tu obtiens la parallèle.
    - choice: $<<terms([b, 'x'], [a, 'y'], -c)>> = 0$
      mistake: |
        Tu as inversé le signe de la constante : cette droite ne passe pas par $A$.
    - choice: $<<terms([a, 'x'], [-b, 'y'], -d)>> = 0$
      mistake: |
        Tu as gardé le même vecteur normal, et inversé le signe de la constante.
  explanation: |
    Le vecteur $(<<b>> ; <<a>>)$ dirige la droite donnée, donc il est normal à la droite cherchée. Avec $A$ : $<<b * x>> <<signed(a * y)>> + c = 0$, d'où $c = <<c>>$.
  check:
    equation: <<-b>> \times (x - <<x>>) - <<a>> \times (y - <<y>>) = 0
mediatrice:
  draw: { a: 1..4, b: -3..3, x: -4..4, y: -4..4 }
  let:
    c: -a * x - b * y
    n: a * a + b * b
    s: sign(b)
  where: gcd(a, abs(b)) == 1 && c != 0 && n > 2
  prompt: |
    Dans un repère orthonormé, on donne $E(<<x - a>> ; <<y - b>>)$ et $F(<<x + a>> ; <<y + b>>)$. Quelle est une équation de la médiatrice de $[EF]$ ?
  right: $<<terms([a, 'x'], [b, 'y'], c)>> = 0$
  wrong:
    - choice: $<<terms([s * b, 'x'], [-s * a, 'y'], s * (a * y - b * x))>> = 0$
      mistake: |
        C'est la droite $(EF)$ : $\vec{EF}$ doit être normal, et non directeur.
    - choice: $<<terms([a, 'x'], [b, 'y'], c + n)>> = 0$
      mistake: |
        Tu as fait passer la perpendiculaire par $E$, au lieu du milieu.
    - choice: $<<terms([a, 'x'], [b, 'y'], -n)>> = 0$
      mistake: |
        Tu as pris $(<<a>> ; <<b>>)$ pour milieu, avec des demi-différences.
    - choice: $<<terms([s * b, 'x'], [s * a, 'y'], -s * (b * x + a * y))>> = 0$
      mistake: |
        Tu as échangé les coordonnées de $\vec{EF}$.
  explanation: |
    Elle passe par le milieu $(<<x>> ; <<y>>)$ et a pour vecteur normal $\vec{EF}\coord{<<2 * a>>}{<<2 * b>>}$. On obtient $<<terms([2 * a, 'x'], [2 * b, 'y'], 2 * c)>> = 0$, que l'on divise par 2.
  check:
    equation: (x - <<x - a>>)^2 + (y - <<y - b>>)^2 = (x - <<x + a>>)^2 + (y - <<y + b>>)^2
centre-coefficient:
  draw: { a: -4..4, b: -4..4, k: 2..3, c: 1..6 }
  prompt: |
    Dans un repère orthonormé, quel est le centre du cercle d'équation $<<k>>x^2 + <<k>>y^2 <<signed(-2 * k * a, 'x')>> <<signed(-2 * k * b, 'y')>> - <<k * c>> = 0$ ?
  right: $(<<a>> ; <<b>>)$
  wrong:
    - choice: $(<<-a>> ; <<-b>>)$
      mistake: |
        Tu as recopié les signes des parenthèses. Le centre les annule.
    - choice: $(<<k * a>> ; <<k * b>>)$
      mistake: |
        Il te manque une division : on divise l'équation par <<k>>, puis on prend la moitié des coefficients.
    - choice: $(<<-k * a>> ; <<-k * b>>)$
      mistake: |
        Tu as oublié une division par <<k>>, et recopié les signes de l'équation.
  explanation: |
    On divise par <<k>> : $x^2 + y^2 <<signed(-2 * a, 'x')>> <<signed(-2 * b, 'y')>> - <<c>> = 0$. Cela s'écrit $(x <<signed(-a)>>)^2 + (y <<signed(-b)>>)^2 = <<a * a + b * b + c>>$.
  check:
    test: <<2 * k>>X_1 - <<2 * k * a>> = 0 \land <<2 * k>>X_2 - <<2 * k * b>> = 0
tangente:
  draw: { a: -3..3, b: -3..3, u: 1..4, v: -3..3 }
  let:
    x: a + u
    y: b + v
    s: sign(v)
  where: gcd(u, abs(v)) == 1 && u != abs(v) && u * x + v * y != 0
  prompt: |
    Dans un repère orthonormé, le point $T(<<x>> ; <<y>>)$ est sur le cercle d'équation $(x <<signed(-a)>>)^2 + (y <<signed(-b)>>)^2 = <<u * u + v * v>>$. Quelle est la tangente à ce cercle en $T$ ?
  right: $<<terms([u, 'x'], [v, 'y'], -u * x - v * y)>> = 0$
  wrong:
    - choice: $<<terms([s * v, 'x'], [-s * u, 'y'], s * (u * y - v * x))>> = 0$
      mistake: |
        C'est la droite qui porte le rayon. La tangente lui est perpendiculaire.
    - choice: $<<terms([u, 'x'], [v, 'y'], -u * a - v * b)>> = 0$
      mistake: |
        Tu as fait passer la droite par le centre, au lieu de $T$.
    - choice: $<<terms([u, 'x'], [v, 'y'], u * x + v * y)>> = 0$
      mistake: |
        Tu as inversé le signe de la constante : cette droite ne passe pas par $T$.
    - choice: $<<terms([s * v, 'x'], [s * u, 'y'], -s * (v * x + u * y))>> = 0$
      mistake: |
        Tu as échangé les coordonnées du vecteur normal.
  explanation: |
    Le centre est $\Omega(<<a>> ; <<b>>)$, donc $\vec{\Omega T}\coord{<<u>>}{<<v>>}$ est normal à la tangente. Dans $<<terms([u, 'x'], [v, 'y'])>> + c = 0$, le point $T$ donne $c = <<-u * x - v * y>>$.
  check:
    equation: (<<x>> - <<a>>)(x - <<x>>) + (<<y>> - <<b>>)(y - <<y>>) = 0
condition-cercle:
  draw: { a: -5..5, b: -4..4 }
  cases:
    - { s: 1, op: <, inverse: '>' }
    - { s: -1, op: '>', inverse: < }
  let:
    n: a * a + b * b
  prompt: |
    Dans un repère orthonormé, pour quels réels $k$ l'équation $x^2 + y^2 <<signed(2 * a, 'x')>> <<signed(2 * b, 'y')>> <<signed(s, 'k')>> = 0$ est-elle celle d'un cercle de rayon non nul ?
  right: $k <<op>> <<s * n>>$
  wrong:
    - choice: $k <<inverse>> <<-s * n>>$
      mistake: |
        Tu as fait passer $k$ à droite sans changer son signe.
    - choice: $k <<op>> <<4 * s * n>>$
      mistake: |
        Tu as complété les carrés sans prendre la moitié des coefficients.
    - choice: $k <<inverse>> <<-4 * s * n>>$
      mistake: |
        Tu n'as pas pris la moitié des coefficients, ni changé le signe de $k$ en le déplaçant.
  explanation: |
    L'équation s'écrit $(x <<signed(a)>>)^2 + (y <<signed(b)>>)^2 = <<n>> <<signed(-s, 'k')>>$. Le second membre doit être strictement positif.
  check:
    solve: (\frac{<<2 * a>>}{2})^2 + (\frac{<<2 * b>>}{2})^2 - <<s>> \times k > 0
distance-cote:
  draw: { a: [ 3, 4 ], s: [ -1, 1 ], x: -5..5, y: -5..5, t: [ -4, -3, -2, 2, 3, 4 ] }
  let:
    b: s * (7 - a)
    c: -a * x - b * y
    u: x - a * t
    v: y - b * t
    d: 5 * abs(t)
  where: u * v != 0 && abs(c) < 20 && max(abs(u), abs(v)) < 15
  prompt: |
    Dans un repère orthonormé d'unité 1 km, une côte suit la droite d'équation $<<terms([a, 'x'], [b, 'y'], c)>> = 0$. Un bateau est en $B(<<u>> ; <<v>>)$. À quelle distance de la côte est-il ?
  right: <<d>> km
  wrong:
    - choice: <<d * 5 / 4>> km
      mistake: |
        Tu as mesuré parallèlement à l'axe des <<a == 4 ? 'abscisses' : 'ordonnées'>>, et non perpendiculairement à la côte.
    - choice: <<abs(t)>> km
      mistake: |
        C'est la valeur de $|t|$. Il faut la multiplier par la norme du vecteur normal.
    - choice: <<d * d>> km
      mistake: |
        Tu as donné le carré de la distance.
    - choice: <<7 * abs(t)>> km
      mistake: |
        Tu as additionné les écarts d'abscisses et d'ordonnées entre $B$ et son projeté.
  explanation: |
    Le projeté est $H(<<u>> + <<a>>t ; <<v>> <<signed(b, 't')>>)$, avec $<<poly(25, -25 * t, 't')>> = 0$. Donc $t = <<t>>$, $H(<<x>> ; <<y>>)$ et $BH = \sqrt{<<(a * t) ** 2>> + <<(b * t) ** 2>>} = <<d>>$.
  check:
    value: \frac{|<<a>> \times <<u>> + <<b>> \times <<v>> + <<c>>|}{\sqrt{<<a>>^2 + <<b>>^2}}
tunnel:
  draw: { b: 1..3, h: 3..7, x: 2..5 }
  let:
    c: h * h + x * x - b * b
  where: h > b
  prompt: |
    Dans un repère orthonormé d'unité 1 m, la voûte d'un tunnel suit le cercle d'équation $x^2 + y^2 - <<2 * b>>y - <<c>> = 0$. Le sol est l'axe des abscisses. Quelle est la hauteur de la voûte au-dessus du point du sol d'abscisse $<<x>>$ ?
  right: <<b + h>> m
  wrong:
    - choice: <<h>> m
      mistake: |
        C'est la hauteur au-dessus du centre du cercle, lui-même à <<b>> m du sol.
    - choice: <<h - b>> m
      mistake: |
        Tu as placé le centre en $(<<0>> ; <<-b>>)$, alors qu'il est en $(<<0>> ; <<b>>)$.
    - choice: <<2 * h>> m
      mistake: |
        C'est l'écart entre les deux solutions, dont l'une est sous le sol.
    - choice: <<2 * (b + h)>> m
      mistake: |
        Tu as oublié de diviser par 2 dans la formule des racines.
    - choice: <<b>> m
      mistake: |
        C'est la hauteur du centre du cercle.
  explanation: |
    Pour $x = <<x>>$, on obtient $<<poly(1, -2 * b, b * b - h * h, 'y')>> = 0$, de solutions <<b - h>> et <<b + h>>. La voûte est au-dessus du sol, donc à <<b + h>> m.
  check:
    solve: <<x>>^2 + y^2 - <<2 * b>>y - <<c>> = 0
    in: '[0 ; 100]'
orthocentre:
  cases:
    - { a: -1, b: 4, c: 1, h: 6 }
    - { a: -3, b: 5, c: 3, h: 4 }
  let:
    y: 1 + (b - c) * (c - a) / h
  prompt: |
    Dans un repère orthonormé, on donne $A(<<a>> ; 1)$, $B(<<b>> ; 1)$ et $C(<<c>> ; <<h + 1>>)$. En quel point les hauteurs du triangle $ABC$ se coupent-elles ?
  drawing: triangles
  right: $(<<c>> ; <<y>>)$
  wrong:
    - choice: $(<<(a + b) / 2>> ; <<(3 + h - y) / 2>>)$
      mistake: |
        C'est l'intersection des médiatrices. Une hauteur passe par un sommet.
    - choice: $(<<c>> ; <<1>>)$
      mistake: |
        C'est le pied de la hauteur issue de $C$. Il faut couper celle-ci par une autre hauteur.
    - choice: $(<<c>> ; <<1 + h * (c - a) / (c - b)>>)$
      mistake: |
        Pour la hauteur issue de $A$, tu as pris $\vec{BC}$ comme vecteur directeur.
  explanation: |
    La hauteur issue de $C$ a pour équation $x = <<c>>$. Celle issue de $A$ a pour vecteur normal $\vec{BC}\coord{<<c - b>>}{<<h>>}$, d'où $<<terms([c - b, 'x'], [h, 'y'], (b - c) * a - h)>> = 0$. Pour $x = <<c>>$, on trouve $y = <<y>>$.
  check:
    test: X_1 - <<c>> = 0 \land (<<c>> - <<b>>)(X_1 - <<a>>) + <<h>>(X_2 - 1) = 0
symetrique:
  draw: { x: -4..4, y: -4..4, b: [ -2, 2 ], t: -2..2 }
  let:
    c: -x - b * y
    u: x - t
    v: y - b * t
  where: u * v != 0
  prompt: |
    Dans un repère orthonormé, quel est le symétrique de $A(<<u>> ; <<v>>)$ par rapport à la droite d'équation $<<terms([1, 'x'], [b, 'y'], c)>> = 0$ ?
  right: $(<<x + t>> ; <<y + b * t>>)$
  wrong:
    - choice: $(<<x>> ; <<y>>)$
      mistake: |
        C'est le projeté orthogonal, à mi-chemin du symétrique.
    - choice: $(<<u>> ; <<v + 10 * t / b>>)$
      mistake: |
        Tu as traversé la droite verticalement, au lieu de suivre un vecteur normal.
    - choice: $(<<u - 2 * t>> ; <<v - 2 * b * t>>)$
      mistake: |
        Tu as suivi le vecteur normal dans le mauvais sens.
    - choice: $(<<u + 10 * t>> ; <<v>>)$
      mistake: |
        Tu as traversé la droite horizontalement, au lieu de suivre un vecteur normal.
  explanation: |
    Le projeté est $H(<<u>> + t ; <<v>> <<signed(b, 't')>>)$, avec $<<poly(5, -5 * t, 't')>> = 0$. Donc $t = <<t>>$ et $H(<<x>> ; <<y>>)$. Comme $\vec{AA'} = 2\vec{AH}$, le symétrique est $A'(<<x + t>> ; <<y + b * t>>)$.
  check:
    test: X_1 + <<u>> + <<b>> \times (X_2 + <<v>>) + 2 \times <<c>> = 0 \land <<b>> \times (X_1 - <<u>>) = X_2 - <<v>>
droites-tangentes:
  draw: { m: -3..3, k: 1..5 }
  let:
    q: 1 + m * m
    n: q * k * k
  where: n <= 50
  prompt: |
    Dans un repère orthonormé, pour quels réels $p$ la droite d'équation $y = <<term(m, 'x')>> + p$ a-t-elle un seul point commun avec le cercle d'équation $x^2 + y^2 = <<n>>$ ?
  right: $<<-q * k>>$ et $<<q * k>>$
  wrong:
    - choice: $-<<root(n)>>$ et $<<root(n)>>$
      mistake: |
        Tu as pris le rayon : ces droites passent par le bas ou le haut du cercle, mais le recoupent.
    - choice: $<<-abs(m) * k>>$ et $<<abs(m) * k>>$
      mistake: |
        Ce sont les abscisses des points de contact, pas les valeurs de $p$.
    - choice: $-<<root(q * n * n)>>$ et $<<root(q * n * n)>>$
      mistake: |
        Tu as travaillé avec un rayon de <<n>>, alors que c'est son carré.
    - choice: $<<-q * n>>$ et $<<q * n>>$
      mistake: |
        Tu as oublié la racine carrée dans $p^2 = <<q * n>>$.
  explanation: |
    En remplaçant $y$, on obtient $<<q>>x^2 <<signed(2 * m)>>px + p^2 - <<n>> = 0$. Le discriminant $<<4 * q * n>> - 4p^2$ est nul pour $p = <<-q * k>>$ et $p = <<q * k>>$.
  check:
    solve: (2 \times <<m>> \times p)^2 - 4 \times (1 + <<m>>^2) \times (p^2 - <<n>>) = 0
