tableau-valeurs:
  draw: { a: 0..2, b: 3..5, p: -4..4, q: -6..7, r: -5..6, s: -5..6, t: 1..4, w: 5..9 }
  where: abs(p) > 1 && abs(q) > 1 && distinct(p, q, r, s)
  prompt: |
    Les fonctions $u$ et $v$ sont dérivables sur $\R$. On connaît les valeurs suivantes.
    | $x$ | $u(x)$ | $u'(x)$ | $v(x)$ | $v'(x)$ |
    | $<<a>>$ | $<<w>>$ | $<<s>>$ | $<<w - 3>>$ | $<<q>>$ |
    | $<<b>>$ | $<<a>>$ | $<<p>>$ | $<<t>>$ | $<<r>>$ |
    Que vaut $(v \circ u)'(<<b>>)$ ?
  right: $<<p * q>>$
  wrong:
    - choice: $<<p * r>>$
      mistake: |
        Tu as calculé $u'(<<b>>) \times v'(<<b>>)$, alors que $v'$ s'évalue en $u(<<b>>) = <<a>>$.
    - choice: $<<q>>$
      mistake: |
        C'est $v'(u(<<b>>))$ seul : il faut encore multiplier par $u'(<<b>>)$.
    - choice: $<<p * t + a * r>>$
      mistake: |
        Tu as dérivé le produit $uv$ en <<b>>, et non la composée.
    - choice: $<<s * q>>$
      mistake: |
        Tu as lu $u'$ en <<a>>. Seule $v'$ s'évalue en $u(<<b>>)$.
  explanation: |
    $(v \circ u)'(<<b>>) = u'(<<b>>) \times v'(u(<<b>>))$. Comme $u(<<b>>) = <<a>>$ et $v'(<<a>>) = <<q>>$, on obtient $<<p>> \times <<q>> = <<p * q>>$.
  check:
    value: h'(<<b>>)
    let:
      - h(x) = <<w - 3>> + <<q>> \times ((<<a>> + <<p>> \times (x - <<b>>)) - <<a>>)

produit-compose:
  draw: { k: -4..4, c: 1..5 }
  let:
    E: "'\\\\e^{' + terms(c, [k, 'x^2']) + '}'"
  where: k != -1
  prompt: |
    Soit $f(x) = x<<E>>$ sur $\R$. Que vaut $f'(x)$ ?
  right: $(1 <<signed(2 * k, 'x^2')>>)<<E>>$
  wrong:
    - choice: $(1 + x)<<E>>$
      mistake: |
        En dérivant l'exponentielle, tu as oublié le facteur $<<2 * k>>x$.
    - choice: $<<2 * k>>x<<E>>$
      mistake: |
        Tu as multiplié les deux dérivées. Celle d'un produit est $u'v + uv'$.
    - choice: $(1 <<signed(2 * k, 'x')>>)<<E>>$
      mistake: |
        Dans le terme $uv'$, tu as oublié le facteur $u(x) = x$.
    - choice: $(1 <<signed(-2 * k, 'x^2')>>)<<E>>$
      mistake: |
        Tu as changé le signe du second terme : il vaut $x \times (<<2 * k>>x)$, multiplié par l'exponentielle.
    - choice: $(1 <<signed(c, 'x')>> <<signed(k, 'x^3')>>)<<E>>$
      mistake: |
        Tu as multiplié l'exponentielle par son exposant, au lieu de la dérivée de celui-ci.
  explanation: |
    On dérive un produit, et l'exposant a pour dérivée $<<2 * k>>x$ : $f'(x) = <<E>> <<signed(2 * k, 'x^2')>><<E>>$. Il reste à factoriser par l'exponentielle.
  check: \frac{d}{dx}(x<<E>>)

tangente-inverse:
  draw: { a: [ -1, 1 ], c: 1..3, j: -3..3 }
  let:
    u: 1 + c
    K: j * [4, 27, 16][c - 1]
    v: K / u ** 2
    m: -4 * K * a / u ** 3
  where: abs(K) < 60 && K != 8
  prompt: |
    Soit $f(x) = \frac{<<K>>}{(x^2 + <<c>>)^2}$ sur $\R$. Quelle est l'équation de la tangente à sa courbe au point d'abscisse <<a>> ?
  right: $y = <<poly(m, v - m * a)>>$
  wrong:
    - choice: $y = <<poly(-m, v + m * a)>>$
      mistake: |
        La dérivée de $\frac{1}{u^2}$ est $-\frac{2u'}{u^3}$ : tu as perdu le signe moins.
    - choice: $y = <<poly(m / 2 / a, v - m / 2)>>$
      mistake: |
        Tu as oublié la dérivée intérieure $2x$, ce qui donne une pente de <<m / 2 / a>>.
    - choice: $y = <<poly(m, v)>>$
      mistake: |
        Tu as multiplié la pente par $x$, au lieu de $<<poly(1, -a)>>$.
    - choice: $y = <<poly(-m, v)>>$
      mistake: |
        Tu as perdu un signe dans la dérivée, puis multiplié la pente par $x$ au lieu de $<<poly(1, -a)>>$.
  explanation: |
    $f'(x) = \frac{<<-4 * K>>x}{(x^2 + <<c>>)^3}$, donc $f'(<<a>>) = <<m>>$. Avec $f(<<a>>) = <<v>>$, la tangente a pour équation $y = <<term(m, '(' + poly(1, -a) + ')')>> <<signed(v)>>$, soit $y = <<poly(m, v - m * a)>>$.
  check:
    equation: y = f'(<<a>>)(x - <<a>>) + f(<<a>>)
    let:
      - f(x) = \frac{<<K>>}{(x^2 + <<c>>)^2}

courbe-seconde:
  - cases:
      - { points: [ [ -3, -3 ], [ -1, 0 ], [ 1, -2 ], [ 2, 0 ], [ 3, 3 ] ] }
    drawing: tests-seconde
    right: $f$ est concave sur $[-3 ; 2]$
    wrong:
      - choice: $f$ est convexe sur $[-3 ; -1]$
        mistake: |
          Tu as lu les variations de $f''$. C'est son signe qui compte, et elle y est négative.
      - choice: $f$ change de convexité en $-1$
        mistake: |
          Tu as pris un zéro de $f''$ pour une inflexion. En $-1$, elle ne change pas de signe.
      - choice: $f'$ a un minimum en $1$
        mistake: |
          C'est $f''$ qui a un minimum local en 1. Elle y est négative, donc $f'$ continue de décroître.
    explanation: |
      La courbe de $f''$ est sous l'axe ou sur l'axe jusqu'à 2, puis au-dessus. Donc $f$ est concave sur $[-3 ; 2]$ et convexe sur $[2 ; 3]$.
  - cases:
      - { points: [ [ -3, 2 ], [ -2, 0 ], [ -1, 2 ], [ 1, 0 ], [ 3, -3 ] ] }
    drawing: tests-seconde
    right: $f'$ a un maximum en $1$
    wrong:
      - choice: $f'$ a un minimum en $-2$
        mistake: |
          C'est $f''$ qui a un minimum local en $-2$. Elle reste positive, donc $f'$ continue de croître.
      - choice: $f$ est concave sur $[-1 ; 1]$
        mistake: |
          Tu as lu les variations de $f''$. C'est son signe qui compte, et elle y est positive.
      - choice: $f$ est convexe sur $[1 ; 3]$
        mistake: |
          Tu as confondu convexe et concave : $f''$ est négative sur cet intervalle.
    explanation: |
      La courbe de $f''$ est au-dessus de l'axe ou sur l'axe jusqu'à 1, puis en dessous. Donc $f'$ croît sur $[-3 ; 1]$, puis décroît : son maximum est en 1.

concentration:
  draw: { a: 2..9, k: [ 0.2, 0.25, 0.4, 0.5, 2 ] }
  let:
    t: 2 / k
    M: a * t * t
  where: M <= 300 && M != 48
  prompt: |
    La concentration d'un médicament dans le sang, en mg/L, $t$ heures après la prise, est $f(t) = <<a>>t^2\e^{-<<k>>t}$ pour $t \ge 0$. Quelle est la concentration maximale, en mg/L ?
  right: $<<M>>\e^{-2}$
  wrong:
    - choice: $<<t>>$
      mistake: |
        C'est l'instant du maximum, en heures. Il reste à calculer son image.
    - choice: $<<4 * a>>\e^{<<-2 * k>>}$
      mistake: |
        Tu as dérivé $\e^{-<<k>>t}$ en $-\e^{-<<k>>t}$, ce qui place à tort le maximum en 2.
    - choice: $<<2 * a * t>>\e^{-2}$
      mistake: |
        Dans le calcul de $f(<<t>>)$, tu as doublé <<t>> au lieu de l'élever au carré.
    - choice: $<<M>>\e^{2}$
      mistake: |
        Dans le calcul de $f(<<t>>)$, tu as perdu le signe de l'exposant.
    - choice: $<<M / 4>>\e^{-1}$
      when: M % 4 == 0
      mistake: |
        Tu as dérivé $t^2$ en $t$, ce qui place à tort le maximum en <<t / 2>>.
  explanation: |
    $f'(t) = (<<terms([2 * a, 't'], [-round(a * k, 2), 't^2'])>>)\e^{-<<k>>t}$ a le signe de $<<t>> - t$ pour $t > 0$. La fonction croît sur $[0 ; <<t>>]$, puis décroît. Son maximum est $f(<<t>>) = <<M>>\e^{-2}$.
  check:
    test: \left|X - \max(f(1) ; f(2) ; f(4) ; f(5) ; f(6) ; f(8) ; f(10) ; f(11))\right| < 0,001
    let:
      - f(t) = <<a>>t^2\e^{-<<k>>t}

concavite-exponentielle:
  draw: { p: -5..2, q: -2..5, s: [ 1, -1 ] }
  let:
    b: -p - q - 4
    c: p * q - 2 - 2 * b
    I: "[[p, q], [-q, -p]].map(([u, v]) => ['[' + u + ' ; ' + v + ']', ']-\\\\infty ; ' + u + '] \\\\cup [' + v + ' ; +\\\\infty['])"
    i: 's > 0 ? 1 : 0'
    G: "s > 0 ? '\\\\ge' : '\\\\le'"
    T: poly(1, -p - q, p * q)
  where: p < q && p + q != 0 && abs(c) < 16
  prompt: |
    Soit $f(x) = (<<poly(1, b, c)>>)\e^x$ sur $\R$. Pour étudier sa convexité, on résout $f''(x) <<G>> 0$. Quel est l'ensemble des solutions ?
  right: $<<I[0][i]>>$
  wrong:
    - choice: $<<I[0][1 - i]>>$
      mistake: |
        Tu as inversé la règle du signe : $<<T>>$ est négatif entre ses racines, positif à l'extérieur.
    - choice: $<<I[1][i]>>$
      mistake: |
        Tu as changé le signe des racines de $<<T>>$, qui sont <<p>> et <<q>>.
    - choice: $<<I[1][1 - i]>>$
      mistake: |
        Tu as changé le signe des racines de $<<T>>$, puis inversé la règle du signe du trinôme.
  explanation: |
    $f'(x) = (<<poly(1, b + 2, b + c)>>)\e^x$, puis $f''(x) = (<<T>>)\e^x$. Cette expression a le signe du trinôme : négatif entre <<p>> et <<q>>, positif à l'extérieur.
  check:
    solve: g(x) + 2g'(x) + 2 <<G>> 0
    let:
      - g(x) = <<poly(1, b, c)>>

inflexion-degre-cinq:
  draw: { r: [ -2, -1, 1, 2 ], m: -20..30 by 5, c: -6..9 }
  let:
    F: poly(3, -5 * r, 0, 0, m, c)
    y: -2 * r ** 5 + m * r + c
    d: -5 * r ** 4 + m
  prompt: |
    Soit $f(x) = <<F>>$ sur $\R$. Sa courbe a un seul point d'inflexion. Quelles sont ses coordonnées ?
  right: $(<<r>> ; <<y>>)$
  wrong:
    - choice: $(0 ; <<c>>)$
      mistake: |
        Tu as gardé l'autre zéro de $f''$. Le facteur $x^2$ ne change pas de signe en 0.
    - choice: $(<<r>> ; 0)$
      mistake: |
        Tu as pris $f''(<<r>>)$ pour ordonnée, au lieu de $f(<<r>>)$.
    - choice: $(<<r>> ; <<d>>)$
      mistake: |
        Tu as calculé $f'(<<r>>)$, la pente de la tangente. L'ordonnée est $f(<<r>>)$.
    - choice: $(0 ; <<m>>)$
      mistake: |
        Tu as gardé 0, où $f''$ ne change pas de signe, et pris $f'(0)$ pour ordonnée.
  explanation: |
    $f''(x) = <<poly(60, -60 * r, 0, 0)>> = 60x^2(<<poly(1, -r)>>)$ ne change de signe qu'en <<r>>. L'ordonnée est $f(<<r>>) = <<y>>$.
  check:
    test: (f'(X_1) - f'(X_1 - 0,1)) \times (f'(X_1 + 0,1) - f'(X_1)) < 0 \land X_2 = f(X_1)
    let:
      - f(x) = <<F>>

cout-marginal:
  draw: { r: [ 3, 4, 5, 6, 7, 10 ], m: 150..450 by 50, c: 200..800 by 100 }
  let:
    K: m - 3 * r * r
  where: K > 60
  prompt: |
    Le coût de production de $x$ tonnes de farine, en euros, est $C(x) = <<poly(1, -3 * r, m, c)>>$ pour $x \in [0 ; 20]$. Le coût marginal est $C'(x)$.
    Que vaut le coût marginal, en euros par tonne, à l'abscisse du point d'inflexion de la courbe de $C$ ?
  right: $<<K>>$
  wrong:
    - choice: $<<r>>$
      mistake: |
        C'est l'abscisse du point d'inflexion. On demande $C'(<<r>>)$.
    - choice: $<<m * r + c - 2 * r ** 3>>$
      mistake: |
        Tu as calculé le coût total $C(<<r>>)$, et non le coût marginal.
    - choice: $0$
      mistake: |
        Tu as calculé $C''(<<r>>)$. La tangente en un point d'inflexion n'est pas forcément horizontale.
    - choice: $<<K + c>>$
      mistake: |
        Tu as gardé la constante <<c>> dans la dérivée.
    - choice: $<<m - 5 * r * r>>$
      when: m > 5 * r * r
      mistake: |
        Dans $C'(<<r>>)$, tu as oublié le facteur 3 de $3x^2$.
  explanation: |
    $C'(x) = <<poly(3, -6 * r, m)>>$ et $C''(x) = 6x - <<6 * r>>$, qui change de signe en <<r>>. Le coût marginal y est minimal : $C'(<<r>>) = <<3 * r * r>> - <<6 * r * r>> + <<m>> = <<K>>$.
  check:
    python: print(min(3*x*x - 2*<<3 * r>>*x + <<m>> for x in range(21)))

encadrer-image:
  cases:
    - { s: -1, a: 0, v: 2, m: 3, q: -1, L: 4 }
    - { s: 1, a: 2, v: 5, m: -3, q: 1, L: 3 }
    - { s: -1, a: 1, v: 7, m: 1, q: -2, L: 3 }
    - { s: 1, a: 3, v: 1, m: -4, q: 3, L: 2 }
  let:
    b: a + L
    w: v + q * L
    x: a + 1
    T: v + m
    C: v + q
    W: "s > 0 ? 'convexe' : 'concave'"
  prompt: |
    Une fonction $f$ est dérivable et <<W>> sur $\R$. On sait que $f(<<a>>) = <<v>>$, $f'(<<a>>) = <<m>>$ et $f(<<b>>) = <<w>>$.
    En utilisant une tangente et une corde, quel encadrement de $f(<<x>>)$ peut-on garantir ?
  right: $<<min(T, C)>> \le f(<<x>>) \le <<max(T, C)>>$
  wrong:
    - choice: $<<min(v, w)>> \le f(<<x>>) \le <<max(v, w)>>$
      mistake: |
        Tu as encadré par les deux images connues, comme si $f$ était monotone.
    - choice: $<<min(C, w)>> \le f(<<x>>) \le <<max(C, w)>>$
      mistake: |
        Tu as placé la courbe du mauvais côté de la corde, qui donne ici un <<s > 0 ? 'majorant' : 'minorant'>>.
    - choice: $<<min(C, v)>> \le f(<<x>>) \le <<max(C, v)>>$
      mistake: |
        Tu as utilisé $f(<<a>>)$ à la place de la tangente, comme si sa pente était nulle.
  explanation: |
    La tangente en <<a>> a pour pente <<m>> et passe par $(<<x>> ; <<T>>)$. La corde a pour pente <<q>> et passe par $(<<x>> ; <<C>>)$. La courbe d'une fonction <<W>> est <<s > 0 ? 'au-dessus de la tangente et sous la corde' : 'sous la tangente et au-dessus de la corde'>>.

parametre:
  draw: { r: 1..6, k: [ 1, 2, 4 ], s: [ 1, -1 ] }
  let:
    c: 6 * r * r
    B: 4 * r / k
    F: term(s, 'x^4') + ' + ' + term(k, 'mx^3') + ' ' + signed(s * c, 'x^2')
  where: B > 2 && B <= 12 && r < 5
  prompt: |
    Soit $m$ un réel et $f(x) = <<F>>$. Pour quelles valeurs de $m$ la fonction $f$ est-elle <<s > 0 ? 'convexe' : 'concave'>> sur $\R$ tout entier ?
  right: $m \in [-<<B>> ; <<B>>]$
  wrong:
    - choice: $m \in ]-<<B>> ; <<B>>[$
      mistake: |
        Tu as exclu le discriminant nul. Dans ce cas, $f''$ s'annule une fois, sans changer de signe.
    - choice: $m \in ]-\infty ; <<B>>]$
      mistake: |
        Tu as oublié que $m^2 \le <<B * B>>$ impose aussi $m \ge -<<B>>$.
    - choice: $m \in ]-\infty ; <<B>>[$
      mistake: |
        Tu as exclu le discriminant nul, et oublié la borne négative de l'inéquation en $m^2$.
    - choice: $m \in [-<<B * B>> ; <<B * B>>]$
      mistake: |
        Tu as oublié la racine carrée : c'est $m^2$ qui ne doit pas dépasser <<B * B>>.
  explanation: |
    $f''(x) = 6(<<terms([2 * s, 'x^2'], [k, 'mx'], 2 * s * r * r)>>)$. Ce trinôme est <<s > 0 ? 'positif' : 'négatif'>> sur $\R$ si et seulement si le discriminant $<<terms([k * k, 'm^2'], -16 * r * r)>>$ est négatif ou nul, soit $-<<B>> \le m \le <<B>>$.
  check:
    solve: (6 \times <<k>> \times m)^2 - 4 \times 12 \times 2 \times 6 \times <<r>>^2 \le 0
