droite-verticale:
  cases:
    - { A: [-3, 0], B: [-3, 2], axis: x, other: y, n: -3, name: abscisse, otherName: ordonnée }
    - { A: [0, 2], B: [3, 2], axis: y, other: x, n: 2, name: ordonnée, otherName: abscisse }
  drawing: parallele
  right: $<<axis>> = <<n>>$
  wrong:
    - choice: $<<other>> = <<n>>$
      mistake: |
        Tu as échangé les axes : cette équation décrit une droite <<axis == 'x' ? 'horizontale' : 'verticale'>>.
    - choice: $y = <<n>>x$
      mistake: |
        Tu as pris <<n>> pour une pente. Cette droite serait oblique et passerait par l'origine.
    - choice: $<<axis>> <<signed(n)>> = 0$
      mistake: |
        Tu as changé <<n>> de membre sans changer son signe : cela donne $<<axis>> = <<-n>>$.
  explanation: |
    Tous les points de la droite ont pour <<name>> <<n>>, quelle que soit leur <<otherName>> : son équation est $<<axis>> = <<n>>$.
  check:
    equation: (x - <<A[0]>>)(<<B[1]>> - <<A[1]>>) - (y - <<A[1]>>)(<<B[0]>> - <<A[0]>>) = 0
point-sur-droite:
  draw: { a: 2..5, x: -3..4, c: -6..6 }
  let:
    y: a * x + c
  where: abs(y) < 13 && y != 0 && a * y - x + c != 0 && a * a + 1 + c != 0
  prompt: |
    Lequel de ces points appartient à la droite d'équation $<<a>>x - y <<signed(c)>> = 0$ ?
  right: $(<<x>> ; <<y>>)$
  wrong:
    - choice: $(<<y>> ; <<x>>)$
      mistake: |
        Tu as échangé abscisse et ordonnée : la première coordonnée remplace $x$.
    - choice: $(<<a>> ; -1)$
      mistake: |
        Ce sont les coefficients de l'équation, pas les coordonnées d'un de ses points.
    - choice: $(0 ; <<-c>>)$
      mistake: |
        Tu as oublié le signe moins devant $y$ : on obtient <<2 * c>>, et non 0.
    - choice: $(<<x>> ; <<a * x>>)$
      mistake: |
        Tu as oublié la constante : on obtient <<c>>, et non 0.
  explanation: |
    On remplace $x$ par <<x>> et $y$ par <<y>> : $<<a>> \times <<x>> - <<y>> <<signed(c)>> = 0$. L'équation est vérifiée.
  check:
    test: <<a>>X_1 - X_2 <<signed(c)>> = 0
pente-deux-points:
  draw: { a: -4..-1, b: -6..8, c: 1..5, m: [-4, -3, -2, 2, 3, 4, 0.5, -0.5] }
  let:
    u: c - a
    v: m * u
    d: b + v
  where: whole(v) && abs(d) < 20 && a + c != 0
  prompt: |
    Quelle est la pente de la droite passant par $A(<<a>> ; <<b>>)$ et $B(<<c>> ; <<d>>)$ ?
  right: $<<frac(v, u)>>$
  wrong:
    - choice: $<<frac(u, v)>>$
      mistake: |
        Tu as divisé l'écart des abscisses par celui des ordonnées. C'est l'inverse.
    - choice: $<<frac(v, a + c)>>$
      mistake: |
        Tu as perdu un signe : l'écart des abscisses est $<<c>> - <<a>> = <<u>>$, et non <<a + c>>.
    - choice: $<<frac(-v, u)>>$
      mistake: |
        Tu n'as pas fait les deux soustractions dans le même ordre.
    - choice: $<<v>>$
      mistake: |
        C'est l'écart des ordonnées. Il reste à le diviser par celui des abscisses.
  explanation: |
    On divise l'écart des ordonnées par celui des abscisses : $\frac{<<d>> - <<b>>}{<<c>> - <<a>>} = <<frac(v, u)>>$.
  check: \frac{<<d>> - <<b>>}{<<c>> - <<a>>}
lire-directeur:
  draw: { a: -7..9, b: -9..9, c: -9..9 }
  where: abs(a) != abs(b) && gcd(abs(a), abs(b)) == 1
  prompt: |
    Quel vecteur dirige la droite d'équation $<<terms([a, 'x'], [b, 'y'], c)>> = 0$ ?
  right: $(<<-b>> ; <<a>>)$
  wrong:
    - choice: $(<<a>> ; <<b>>)$
      mistake: |
        Tu as recopié $(a ; b)$, alors qu'il faut $(-b ; a)$.
    - choice: $(<<b>> ; <<a>>)$
      mistake: |
        Tu as bien échangé les nombres, mais sans changer un signe.
    - choice: $(<<-a>> ; <<b>>)$
      mistake: |
        Tu as changé un signe sans échanger les deux nombres.
  explanation: |
    Ici $a = <<a>>$ et $b = <<b>>$. Un vecteur directeur est $(-b ; a)$, soit $(<<-b>> ; <<a>>)$.
  check:
    test: <<a>>X_1 + <<b>>X_2 = 0
lire-reduite:
  cases:
    - { p: 2, u: 4, v: -3 }
    - { p: -2, u: 5, v: 4 }
  drawing: oblique
  right: $y = <<poly(frac(v, u), p)>>$
  wrong:
    - choice: $y = <<poly(frac(u, v), p)>>$
      mistake: |
        Tu as divisé le déplacement horizontal par le déplacement vertical.
    - choice: $y = <<poly(frac(-v, u), p)>>$
      mistake: |
        Tu as changé le signe de la pente : de gauche à droite, la droite <<v > 0 ? 'monte' : 'descend'>>.
    - choice: $y = <<poly(frac(-u, v), p)>>$
      mistake: |
        Tu as inversé le quotient et changé son signe. La pente est le déplacement vertical divisé par l'horizontal.
  explanation: |
    La droite coupe l'axe des ordonnées en $(0 ; <<p>>)$, donc $p = <<p>>$. Pour rejoindre $(<<u>> ; <<p + v>>)$, on avance de <<u>> et on <<v > 0 ? 'monte' : 'descend'>> de <<abs(v)>>, donc $m = <<frac(v, u)>>$.
  check:
    equation: <<v>>(x - 0) - <<u>>(y - <<p>>) = 0
point-et-pente:
  draw: { m: [-5, -3, -2, 2, 3, 4, 5], a: -4..4, b: -6..7 }
  let:
    p: b - m * a
  where: p != 0
  prompt: |
    Quelle est l'équation réduite de la droite de pente <<m>> qui passe par $A(<<a>> ; <<b>>)$ ?
  right: $y = <<poly(m, p)>>$
  wrong:
    - choice: $y = <<poly(m, b)>>$
      mistake: |
        Tu as pris l'ordonnée de $A$ pour l'ordonnée à l'origine, mais $A$ n'a pas pour abscisse 0.
    - choice: $y = <<poly(m, b + m * a)>>$
      mistake: |
        Dans $<<b>> = <<m * a>> + p$, tu as changé <<m * a>> de membre sans changer son signe.
    - choice: $y = <<poly(m, a - m * b)>>$
      mistake: |
        Tu as remplacé $x$ par <<b>> et $y$ par <<a>>.
    - choice: $y = <<poly(m, -p)>>$
      mistake: |
        Tu as calculé $<<m * a>> - <<b>>$ pour trouver $p$ : la soustraction est à l'envers.
  explanation: |
    L'équation est de la forme $y = <<m>>x + p$. Avec $A$, on obtient $<<b>> = <<m>> \times <<a>> + p$, donc $p = <<p>>$.
  check:
    equation: y - <<b>> = <<m>>(x - <<a>>)
reconnaitre-trace:
  cases:
    - { lines: [[3, -1], [-1, 3], [-3, 1], [3, 1]], a: 1, b: -3, c: -3, n: [1, 2, 3, 4] }
    - { lines: [[2, -3], [-2, -3], [3, -2], [-2, 3]], a: 3, b: -2, c: 6, n: [4, 3, 1, 2] }
  prompt: |
    Quelle droite de la figure a pour équation $<<terms([a, 'x'], [b, 'y'], c)>> = 0$ ?
  drawing: quatre
  right: La droite $d_<<n[0]>>$
  wrong:
    - choice: La droite $d_<<n[1]>>$
      mistake: |
        Tu as échangé $x$ et $y$ : cette droite a pour équation $<<terms([b, 'x'], [a, 'y'], c)>> = 0$.
    - choice: La droite $d_<<n[2]>>$
      mistake: |
        Tu as changé la constante de membre sans changer son signe.
    - choice: La droite $d_<<n[3]>>$
      mistake: |
        Tu as perdu le signe moins devant $<<-b>>y$ : l'ordonnée à l'origine est <<-c / b>>, et non <<c / b>>.
  explanation: |
    Pour $x = 0$, on trouve $y = <<-c / b>>$. Pour $y = 0$, on trouve $x = <<-c / a>>$. La droite qui passe par $(0 ; <<-c / b>>)$ et $(<<-c / a>> ; 0)$ est $d_<<n[0]>>$.
  unchecked: read on the figure
point-et-vecteur:
  draw: { a: -4..4, b: -4..4, u: [-5, -3, -2, 2, 3, 4], v: 2..7 }
  let:
    c: u * b - v * a
  where: c != 0 && gcd(abs(u), v) == 1
  prompt: |
    Quelle est une équation de la droite passant par $A(<<a>> ; <<b>>)$ et de vecteur directeur $\vec{u}(<<u>> ; <<v>>)$ ?
  right: $<<terms([v, 'x'], [-u, 'y'], c)>> = 0$
  wrong:
    - choice: $<<terms([u, 'x'], [v, 'y'], -u * a - v * b)>> = 0$
      mistake: |
        Tu as pris les coordonnées de $\vec{u}$ pour $a$ et $b$.
    - choice: $<<terms([v, 'x'], [u, 'y'], -v * a - u * b)>> = 0$
      mistake: |
        Tu as additionné les produits en croix du déterminant, au lieu de les soustraire.
    - choice: $<<terms([v, 'x'], [-u, 'y'], -c)>> = 0$
      mistake: |
        Tu as ajouté les coordonnées de $A$ à $x$ et à $y$, au lieu de les soustraire.
    - choice: $<<terms([u, 'x'], [-v, 'y'], v * b - u * a)>> = 0$
      mistake: |
        Dans le déterminant, tu as multiplié ligne par ligne, et non en croix.
  explanation: |
    Le point $M(x ; y)$ est sur la droite si et seulement si $<<v>>(x <<signed(-a)>>) <<signed(-u)>>(y <<signed(-b)>>) = 0$, c'est-à-dire $<<terms([v, 'x'], [-u, 'y'], c)>> = 0$.
  check:
    equation: <<v>>(x - <<a>>) - <<u>>(y - <<b>>) = 0
pente-parallele:
  draw: { a: 2..12, b: [-5, -4, -3, -2, 2, 3, 4], c: -7..7 }
  where: a != abs(b) && b != -c && whole(2 * a / b) && gcd(a, abs(c)) == 1
  prompt: |
    Pour quelle valeur de $m$ la droite d'équation $y = mx + 1$ est-elle parallèle à celle d'équation $<<terms([a, 'x'], [b, 'y'], c)>> = 0$ ?
  right: $<<frac(-a, b)>>$
  wrong:
    - choice: $<<frac(a, b)>>$
      mistake: |
        Tu as perdu un signe en isolant $y$ : on divise $<<-a>>x$ par <<b>>.
    - choice: $<<a>>$
      mistake: |
        Tu as lu le coefficient de $x$. Il n'est la pente qu'une fois $y$ isolé.
    - choice: $<<frac(-b, a)>>$
      mistake: |
        Avec le vecteur directeur $(<<-b>> ; <<a>>)$, tu as divisé l'abscisse par l'ordonnée.
    - choice: $<<-a>>$
      mistake: |
        Tu as isolé $<<b>>y$, sans diviser ensuite par <<b>>.
  explanation: |
    La seconde équation s'écrit $<<b>>y = <<poly(-a, -c)>>$, soit $y = <<poly(frac(-a, b), frac(-c, b))>>$. Les droites sont parallèles lorsque leurs pentes sont égales : $m = <<frac(-a, b)>>$.
  check:
    solve: <<a>> + <<b>>m = 0
intersection-reduites:
  draw: { m: 2..5, n: -3..-1, x: -4..4, p: -7..7 }
  let:
    k: m - n
    q: k * x + p
    y: m * x + p
    s: (q - p) / (m + n || 1)
    t: (q + p) / k
  where: m + n != 0 && q != 0 && abs(q) < 20 && whole(2 * s) && whole(2 * t)
  prompt: |
    En quel point les droites d'équations $y = <<poly(m, p)>>$ et $y = <<poly(n, q)>>$ se coupent-elles ?
  right: $(<<x>> ; <<y>>)$
  wrong:
    - choice: $(<<s>> ; <<m * s + p>>)$
      mistake: |
        Tu as obtenu $<<term(m + n, 'x')>> = <<q - p>>$. Pour éliminer $<<term(n, 'x')>>$, il faut ajouter $<<term(-n, 'x')>>$ aux deux membres.
    - choice: $(<<y>> ; <<x>>)$
      mistake: |
        Tu as écrit l'ordonnée avant l'abscisse.
    - choice: $(<<t>> ; <<m * t + p>>)$
      mistake: |
        Tu as obtenu $<<k>>x = <<q + p>>$, en changeant <<p>> de membre sans changer son signe.
    - choice: $(<<p>> ; <<q>>)$
      mistake: |
        Tu as recopié les deux ordonnées à l'origine.
  explanation: |
    On résout $<<poly(m, p)>> = <<poly(n, q)>>$, soit $<<k>>x = <<q - p>>$ et $x = <<x>>$. Puis $y = <<m>> \times <<x>> <<signed(p)>> = <<y>>$.
  check:
    test: X_2 = <<m>>X_1 + <<p>> \land X_2 = g(X_1)
    let:
      - g(x) = <<poly(n, q)>>
