composer:
  draw: { a: -4..5, b: -7..7, n: [ 2, 3 ], first: [ 0, 1 ] }
  let:
    outer: "first ? 'v' : 'u'"
    inner: "first ? 'u' : 'v'"
    U: poly(a, b)
    A: "'(' + U + ')^' + n"
    B: terms([a, pow('x', n)], b)
  where: abs(a) > 1 && abs(b) > 1
  prompt: |
    Pour tout réel $x$, on pose $u(x) = <<U>>$ et $v(x) = x^<<n>>$. Que vaut $(<<outer>> \circ <<inner>>)(x)$ ?
  right: '$<<first ? A : B>>$'
  wrong:
    - choice: '$<<first ? B : A>>$'
      mistake: |
        Tu as appliqué les fonctions dans l'ordre inverse. On commence par celle de droite.
    - choice: $x^<<n>>(<<U>>)$
      mistake: |
        Le rond n'est pas une multiplication : tu as calculé $v(x) \times u(x)$.
    - choice: $<<terms([a ** n, pow('x', n)], b ** n)>>$
      when: first
      mistake: |
        L'ordre est bon, mais tu as élevé chaque terme de la somme à la puissance <<n>>.
    - choice: $<<terms([a ** n, pow('x', n)], b)>>$
      when: '!first'
      mistake: |
        Tu as aussi élevé le coefficient à la puissance <<n>>. Seul $x$ est remplacé par $x^<<n>>$.
    - choice: $x^<<n>> <<signed(a, 'x')>> <<signed(b)>>$
      mistake: |
        Tu as additionné les deux fonctions, au lieu de les enchaîner.
  explanation: |
    On applique d'abord $<<inner>>$, puis $<<outer>>$ au résultat : $<<outer>>(<<inner>>(x)) = <<first ? A : B>>$.
  check:
    value: <<outer>>(<<inner>>(x))
    let:
      - u(x) = <<U>>
      - v(x) = x^<<n>>

derivee-exponentielle:
  draw: { a: -3..3, b: -6..6, n: [ 2, 3 ] }
  let:
    U: terms([a, pow('x', n)], [b, 'x'])
    D: terms([n * a, pow('x', n - 1)], b)
  prompt: |
    Soit $f(x) = \e^{<<U>>}$ sur $\R$. Que vaut $f'(x)$ ?
  right: $(<<D>>)\e^{<<U>>}$
  wrong:
    - choice: $\e^{<<D>>}$
      mistake: |
        Tu as dérivé dans l'exposant. Il ne change pas : sa dérivée vient en facteur.
    - choice: $\e^{<<U>>}$
      mistake: |
        Tu as oublié la dérivée de l'exposant : $(\e^u)' = u'\e^u$.
    - choice: $(<<D>>)\e^{<<D>>}$
      mistake: |
        Le facteur est juste, mais tu as aussi remplacé l'exposant par sa dérivée.
    - choice: $(<<U>>)\e^{<<U>>}$
      mistake: |
        Tu as multiplié par $u(x)$ au lieu de $u'(x)$.
  explanation: |
    $f = \e^u$ avec $u(x) = <<U>>$ et $u'(x) = <<D>>$. Donc $f'(x) = (<<D>>)\e^{<<U>>}$.
  check: \frac{d}{dx}(\e^{<<U>>})

derivee-puissance:
  draw: { a: -5..5, b: 1..9, n: 3..6 }
  let:
    U: "'(' + (a < 0 ? terms(b, [a, 'x']) : poly(a, b)) + ')'"
    m: n - 1
  where: abs(a) > 1 && gcd(abs(a), b) == 1
  prompt: |
    Soit $f(x) = <<U>>^<<n>>$ sur $\R$. Que vaut $f'(x)$ ?
  right: $<<n * a>><<U>>^<<m>>$
  wrong:
    - choice: $<<n>><<U>>^<<m>>$
      mistake: |
        Tu as oublié la dérivée intérieure, $u'(x) = <<a>>$.
    - choice: $<<n * a>><<U>>^<<n>>$
      mistake: |
        Tu as gardé l'exposant <<n>>. En dérivant, il diminue de 1.
    - choice: $<<n>><<U>>^<<n>>$
      mistake: |
        Tu as mis <<n>> en facteur, mais sans diminuer l'exposant ni multiplier par $u'(x)$.
    - choice: $<<a>><<U>>^<<m>>$
      mistake: |
        Tu as diminué l'exposant sans mettre <<n>> en facteur.
  explanation: |
    La parenthèse $u(x)$ a pour dérivée <<a>>. Comme $(u^<<n>>)' = <<n>>u'u^<<m>>$, on obtient $<<n * a>><<U>>^<<m>>$.
  check: \frac{d}{dx}(<<U>>^<<n>>)

allure:
  cases:
    - { order: [ 3, 2, 0, 1 ], key: 1, bent: 4, turned: 3, both: 2, way: croissante, shape: concave, otherWay: décroissante, otherShape: convexe }
    - { order: [ 2, 3, 0, 1 ], key: 4, bent: 2, turned: 1, both: 3, way: croissante, shape: convexe, otherWay: décroissante, otherShape: concave }
  prompt: |
    Laquelle de ces courbes représente une fonction <<way>> et <<shape>> ?
  drawing: allures
  right: La courbe <<key>>
  wrong:
    - choice: La courbe <<bent>>
      mistake: |
        Tu as confondu convexe et concave : cette fonction est <<otherShape>>.
    - choice: La courbe <<turned>>
      mistake: |
        Tu n'as regardé que la convexité : cette fonction est <<otherWay>>.
    - choice: La courbe <<both>>
      mistake: |
        Tu as inversé les deux critères : cette fonction est <<otherWay>> et <<otherShape>>.
  explanation: |
    Les courbes <<min(key, bent)>> et <<max(key, bent)>> montent. Parmi elles, seule la courbe <<key>> reste <<shape == 'convexe' ? 'en dessous' : 'au-dessus'>> de ses cordes : la fonction est <<shape>>.

calcul-seconde:
  draw: { n: 3..5, k: -5..5, a: 1..2 }
  let:
    E: "'\\\\e^{' + k + 'x}'"
    A: term(a * n, pow('x', n - 1))
    B: term(a * n * (n - 1), pow('x', n - 2))
  where: abs(k) > 1 && k != -3
  prompt: |
    Soit $f(x) = <<term(a, pow('x', n))>> + <<E>>$ sur $\R$. Que vaut $f''(x)$ ?
  right: $<<B>> + <<k * k>><<E>>$
  wrong:
    - choice: $<<A>> <<signed(k, E)>>$
      mistake: |
        C'est $f'(x)$ : il reste à dériver une seconde fois.
    - choice: $<<B>> <<signed(k, E)>>$
      mistake: |
        Tu n'as multiplié par <<k>> qu'une fois. Ce facteur apparaît à chaque dérivation.
    - choice: $<<B>> - <<k * k>><<E>>$
      when: k < 0
      mistake: |
        Tu as gardé un signe moins, alors que $(<<k>>) \times <<k>> = <<k * k>>$.
    - choice: $<<B>> + <<E>>$
      mistake: |
        Tu as dérivé l'exponentielle sans la multiplier par la dérivée de son exposant.
  explanation: |
    On obtient $f'(x) = <<A>> <<signed(k, E)>>$, puis $f''(x) = <<B>> + <<k * k>><<E>>$.
  check: \frac{d}{dx}(\frac{d}{dx}(<<term(a, pow('x', n))>> + <<E>>))

pente-racine:
  draw: { a: -4..4, r: 3..7, k: 1..3 }
  let:
    c: r * r - k * a * a
    U: poly(k, 0, c)
  where: c > 0 && c < 30
  prompt: |
    Soit $f(x) = \sqrt{<<U>>}$ sur $\R$. Quel est le coefficient directeur de la tangente à sa courbe au point d'abscisse <<a>> ?
  right: $<<frac(k * a, r)>>$
  wrong:
    - choice: $<<frac(1, 2 * r)>>$
      mistake: |
        Tu as calculé $\frac{1}{2\sqrt{u}}$, sans le facteur $u'(<<a>>) = <<2 * k * a>>$.
    - choice: $<<frac(2 * k * a, r)>>$
      mistake: |
        Tu as oublié le 2 du dénominateur : $(\sqrt{u})' = \frac{u'}{2\sqrt{u}}$.
    - choice: $<<r>>$
      mistake: |
        C'est $f(<<a>>)$, l'ordonnée du point. Le coefficient directeur est $f'(<<a>>)$.
    - choice: $<<frac(k * a, r * r)>>$
      mistake: |
        Tu as oublié la racine carrée au dénominateur.
  explanation: |
    $f'(x) = \frac{<<2 * k>>x}{2\sqrt{<<U>>}}$, donc $f'(<<a>>) = \frac{<<k * a>>}{\sqrt{<<r * r>>}} = <<frac(k * a, r)>>$.
  check:
    value: f'(<<a>>)
    let:
      - f(x) = \sqrt{<<U>>}

intervalle-convexe:
  draw: { a: [ -2, -1, 1, 2 ], r: -4..4, c: -7..7, s: [ 1, -1 ] }
  let:
    b: -3 * a * r
    up: a * s > 0
    I: "[r, -r].map((x) => ['[' + x + ' ; +\\\\infty[', ']-\\\\infty ; ' + x + ']'])"
    W: "s > 0 ? 'convexe' : 'concave'"
  prompt: |
    Soit $f(x) = <<poly(a, b, 0, c)>>$ sur $\R$. Quel est le plus grand intervalle sur lequel $f$ est <<W>> ?
  right: '$<<I[0][up ? 0 : 1]>>$'
  wrong:
    - choice: '$<<I[0][up ? 1 : 0]>>$'
      mistake: |
        Tu as gardé le mauvais côté de <<r>> : $f''$ y est <<s > 0 ? 'négative' : 'positive'>>.
    - choice: '$<<I[1][up ? 0 : 1]>>$'
      mistake: |
        Tu as perdu un signe en résolvant $<<poly(6 * a, 2 * b)>> = 0$ : la solution est <<r>>.
    - choice: '$<<I[1][up ? 1 : 0]>>$'
      mistake: |
        Tu as changé à la fois le signe de la borne et le sens de l'inégalité. $f''$ s'annule en <<r>>.
  explanation: |
    $f'(x) = <<poly(3 * a, 2 * b, 0)>>$ et $f''(x) = <<poly(6 * a, 2 * b)>>$. La dérivée seconde est <<s > 0 ? 'positive' : 'négative'>> si et seulement si $x <<up ? '\\ge' : '\\le'>> <<r>>$.
  check:
    solve: \frac{d}{dx}(\frac{d}{dx}(<<poly(a, b, 0, c)>>)) \times <<s>> \ge 0

courbe-derivee:
  cases:
    - { m: 2, s: 1, W: convexe, V: croissante, O: décroissante }
    - { m: -1, s: -1, W: concave, V: décroissante, O: croissante }
  prompt: |
    Voici la courbe de la **dérivée** $f'$ d'une fonction $f$ définie sur $[<<m - 3>> ; <<m + 3>>]$. Sur lequel de ces intervalles $f$ est-elle <<W>> ?
  drawing: quiz-derivees
  right: $[<<m>> ; <<m + 3>>]$
  wrong:
    - choice: $[<<m - 3>> ; <<m + 3>>]$
      mistake: |
        Tu as lu la convexité de la courbe tracée, qui est celle de $f'$ et non de $f$.
    - choice: $[<<m - 3>> ; <<m>>]$
      mistake: |
        Tu as confondu convexe et concave : sur cet intervalle, $f'$ est <<O>>.
    - choice: $[<<m - 2>> ; <<m + 2>>]$
      mistake: |
        Tu as lu le signe de $f'$. Il donne les variations de $f$, pas sa convexité.
  explanation: |
    $f$ est <<W>> là où $f'$ est <<V>>. La courbe de $f'$ <<s > 0 ? 'monte' : 'descend'>> sur $[<<m>> ; <<m + 3>>]$.

zeros-seconde:
  draw: { p: -6..6, q: -6..6, form: [ 0, 1, 2 ] }
  let:
    A: poly(1, -p)
    B: poly(1, -q)
    F: "['(' + B + ')^2(' + A + ')', '(' + A + ')^3(' + B + ')^2', '(' + B + ')^4(' + A + ')'][form]"
  where: abs(p) != abs(q)
  prompt: |
    Une fonction $f$ vérifie $f''(x) = <<F>>$ pour tout réel $x$. Pour quelle ou quelles valeurs de $x$ sa courbe a-t-elle un point d'inflexion ?
  right: $<<p>>$
  wrong:
    - choice: $<<min(p, q)>>$ et $<<max(p, q)>>$
      mistake: |
        Tu as gardé tous les zéros de $f''$. En <<q>>, elle s'annule sans changer de signe.
    - choice: $<<q>>$
      mistake: |
        Tu as gardé le facteur d'exposant pair : c'est celui qui ne change pas de signe.
    - choice: $<<-p>>$
      mistake: |
        Tu as lu la racine avec le mauvais signe : $<<A>>$ s'annule en <<p>>.
    - choice: $<<min(-p, -q)>>$ et $<<max(-p, -q)>>$
      mistake: |
        Tu as lu les racines avec le mauvais signe, sans chercher où $f''$ change de signe.
  explanation: |
    Le facteur d'exposant pair reste positif, donc $f''(x)$ a le signe de $<<A>>$. Le seul changement de signe a lieu en <<p>>.
  check:
    let:
      - g(x) = <<F>>
    value: \sum_{j=-7}^{7} j \times \frac{1}{2}(\frac{g(j + 0,5)}{|g(j + 0,5)|} - \frac{g(j - 0,5)}{|g(j - 0,5)|})

majorer-racine:
  cases:
    - N: racine carrée
      f: \sqrt{x}
      D: \frac{1}{2\sqrt{x}}
      a: 9
      v: 3
      p: 1
      q: 6
      s: -1
    - N: cube
      f: x^3
      D: 3x^2
      a: 1
      v: 1
      p: 3
      q: 1
      s: 1
    - N: carré
      f: x^2
      D: 2x
      a: 3
      v: 9
      p: 6
      q: 1
      s: 1
    - N: racine carrée
      f: \sqrt{x}
      D: \frac{1}{2\sqrt{x}}
      a: 16
      v: 4
      p: 1
      q: 8
      s: -1
    - N: inverse
      f: \frac{1}{x}
      D: -\frac{1}{x^2}
      a: 1
      v: 1
      p: -1
      q: 1
      s: 1
    - N: cube
      f: x^3
      D: 3x^2
      a: 2
      v: 8
      p: 12
      q: 1
      s: 1
    - N: racine carrée
      f: \sqrt{x}
      D: \frac{1}{2\sqrt{x}}
      a: 1
      v: 1
      p: 1
      q: 2
      s: -1
    - N: inverse
      f: \frac{1}{x}
      D: -\frac{1}{x^2}
      a: 0.5
      v: 2
      p: -4
      q: 1
      s: 1
    - N: carré
      f: x^2
      D: 2x
      a: 5
      v: 25
      p: 10
      q: 1
      s: 1
  let:
    M: frac(p, q)
    T: poly(M, frac(v * q - p * a, q))
    noShift: s * p > 0
    W: 'p < 0 ? poly(-p, v - p * a) : poly(M, noShift ? v : frac(-p * a, q))'
    G: "s > 0 ? '\\\\ge' : '\\\\le'"
    L: "s > 0 ? '\\\\le' : '\\\\ge'"
    slip: 'p < 0 ? ''changé le signe de la pente en développant'' : noShift ? "oublié de retrancher l''abscisse du point" : "oublié d''ajouter l''ordonnée du point"'
  prompt: |
    La fonction <<N>> est <<s > 0 ? 'convexe' : 'concave'>> sur $]0 ; +\infty[$. Quelle inégalité traduit la position de sa courbe par rapport à sa tangente au point d'abscisse <<a>> ?
  right: $<<f>> <<G>> <<T>>$
  wrong:
    - choice: $<<f>> <<L>> <<T>>$
      mistake: |
        Tu as placé la courbe du mauvais côté : elle est <<s > 0 ? 'au-dessus' : 'en dessous'>> de ses tangentes.
    - choice: $<<f>> <<G>> <<W>>$
      mistake: |
        Dans l'équation de la tangente, tu as <<slip>>.
    - choice: $<<f>> <<L>> <<W>>$
      mistake: |
        Cette droite n'est pas la tangente : tu as <<slip>>. Tu as aussi inversé le sens de l'inégalité.
  explanation: |
    Avec $f'(x) = <<D>>$, on a $f(<<a>>) = <<v>>$ et $f'(<<a>>) = <<M>>$. La tangente a pour équation $y = <<T>>$. Par <<s > 0 ? 'convexité, la courbe est au-dessus' : 'concavité, la courbe est en dessous'>>.
  check:
    statement: true
    in: '[0,01 ; 200]'
