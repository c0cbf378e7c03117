polynome:
  draw: { a: -3..4, b: -5..5, n: 2..4 }
  let:
    A: a * (n + 1)
    X: pow('x', n + 1)
    F: terms([A, pow('x', n)], [2 * b, 'x'])
    K: terms([a, X], [b, 'x^2'])
  prompt: |
    Quelle expression définit une primitive sur $\R$ de $f(x) = <<F>>$ ?
  right: $<<K>>$
  wrong:
    - choice: $<<terms([A * n, pow('x', n - 1)], 2 * b)>>$
      mistake: |
        Tu as dérivé $f$. On cherche au contraire une fonction dont $f$ est la dérivée.
    - choice: $<<terms([A, X], [2 * b, 'x^2'])>>$
      mistake: |
        Tu as augmenté les exposants sans diviser chaque terme par son nouvel exposant.
    - choice: $<<terms([frac(A, n), X], [2 * b, 'x^2'])>>$
      mistake: |
        Tu as divisé par les anciens exposants, <<n>> et 1, au lieu des nouveaux.
    - choice: $<<terms([a, pow('x', n)], [b, 'x'])>>$
      mistake: |
        Tu as bien divisé les coefficients, mais sans augmenter les exposants.
  explanation: |
    Une primitive de $x^<<n>>$ est $\frac{<<X>>}{<<n + 1>>}$, et une primitive de $x$ est $\frac{x^2}{2}$. On obtient $<<K>>$, dont la dérivée est bien $f(x)$.
  check:
    test: X'(x) = <<F>>

inverse-carre:
  draw: { k: -7..7, n: 2..4 }
  let:
    c: k * (n - 1)
    Q: "[[c, n], [-k, n - 1], [k, n - 1], [-c * n, n + 1], [c * n, n + 1]].map(([a, j]) => (a < 0 ? '-' : '') + '\\\\frac{' + abs(a) + '}{' + pow('x', j) + '}')"
  where: abs(k) > 1 && c != 5
  prompt: |
    Quelle expression définit une primitive sur $]0 ; +\infty[$ de $f(x) = <<Q[0]>>$ ?
  right: $<<Q[1]>>$
  wrong:
    - choice: $<<Q[2]>>$
      mistake: |
        Tu as oublié le signe moins qui apparaît en dérivant un inverse : cette fonction a pour dérivée $-f$.
    - choice: $<<Q[3]>>$
      mistake: |
        Tu as dérivé $f$, au lieu d'en chercher une primitive.
    - choice: $<<Q[4]>>$
      mistake: |
        Tu as dérivé $f$ en perdant un signe. C'est la fonction proposée qu'il faut dériver.
    - choice: $<<c>>\ln(x^<<n>>)$
      mistake: |
        Tu as cru reconnaître $\frac{u'}{u}$. La dérivée de cette fonction est $\frac{<<c * n>>}{x}$.
  explanation: |
    La dérivée de $\frac{1}{<<pow('x', n - 1)>>}$ est $-\frac{<<n - 1>>}{x^<<n>>}$. En multipliant par <<-k>>, celle de $<<Q[1]>>$ est donc $<<Q[0]>>$.
  check:
    test: X'(x) = <<Q[0]>>

solutions-homogene:
  draw: { a: -9..9, C: 2..6 }
  where: abs(a) > 1 && abs(a) != C && a != -7
  prompt: |
    Laquelle de ces expressions définit une solution de l'équation $y' <<signed(-a, 'y')>> = 0$ ?
  right: $<<C>>\e^{<<a>>x}$
  wrong:
    - choice: $<<C>>\e^{<<-a>>x}$
      mistake: |
        Tu as lu le coefficient sans isoler $y'$ : l'équation devient $y' = <<a>>y$.
    - choice: $\e^{<<a>>x} + <<C>>$
      mistake: |
        Tu as ajouté la constante, alors qu'elle multiplie l'exponentielle.
    - choice: $\e^{<<-a>>x} + <<C>>$
      mistake: |
        Tu as lu le coefficient sans isoler $y'$, puis ajouté la constante au lieu de multiplier.
    - choice: $<<a>>\e^{<<C>>x}$
      mistake: |
        Tu as placé le coefficient <<a>> devant l'exponentielle. Il va dans l'exposant.
  explanation: |
    L'équation s'écrit $y' = <<a>>y$. Ses solutions sont les fonctions $x \mapsto C\e^{<<a>>x}$, ici avec $C = <<C>>$.
  check:
    test: X'(x) = <<a>>X(x)
    in: '[-1 ; 1]'

solution-constante:
  draw: { a: -6..6, k: -9..9 }
  let:
    b: -a * k
  where: abs(a) > 1 && abs(k) > 1
  prompt: |
    Quelle est la valeur de la solution constante de l'équation $y' = <<poly(a, b, 'y')>>$ ?
  right: $<<k>>$
  wrong:
    - choice: $<<-k>>$
      mistake: |
        Tu as pris $\frac{b}{a}$. Avec <<-k>>, le membre de droite vaut <<2 * b>>, et non 0.
    - choice: $<<frac(1, k)>>$
      mistake: |
        Tu as inversé le quotient : c'est $-\frac{b}{a}$, pas $-\frac{a}{b}$.
    - choice: $0$
      mistake: |
        C'est la dérivée d'une constante qui vaut 0, pas forcément la constante elle-même.
    - choice: $<<-b>>$
      mistake: |
        Tu as obtenu $<<a>>k = <<-b>>$, puis oublié de diviser par <<a>>.
  explanation: |
    Une fonction constante égale à $k$ a une dérivée nulle. On résout $0 = <<poly(a, b, 'k')>>$, d'où $k = <<k>>$.
  check:
    solve: 0 = <<poly(a, b, 'y')>>

primitive-fixee:
  draw: { k: -4..5, q: -3..4, v: -5..9 }
  let:
    c: k * q
    E: "'\\\\e^{' + k + 'x}'"
  where: abs(k) > 1 && v != q && c > 0
  prompt: |
    Quelle est la primitive $F$ de $f(x) = <<c>><<E>>$ sur $\R$ telle que $F(0) = <<v>>$ ?
  right: $F(x) = <<terms([q, E], v - q)>>$
  wrong:
    - choice: $F(x) = <<terms([q, E], v)>>$
      mistake: |
        Tu as pris <<v>> pour constante. Comme $\e^0 = 1$, le premier terme vaut déjà <<q>> en 0.
    - choice: $F(x) = <<terms([c * k, E], v - c * k)>>$
      mistake: |
        Tu as multiplié par <<k>>, comme pour dériver. Pour une primitive, on divise par <<k>>.
    - choice: $F(x) = <<terms([c, E], v - c)>>$
      mistake: |
        Tu as oublié de diviser par <<k>>, le facteur qui apparaît en dérivant.
    - choice: $F(x) = <<terms([c, E], v)>>$
      mistake: |
        Tu as seulement ajouté <<v>> à $f(x)$. Il faut diviser par <<k>>, puis calculer la constante.
  explanation: |
    Les primitives s'écrivent $<<term(q, E)>> + C$. La condition $F(0) = <<q>> + C = <<v>>$ donne $C = <<v - q>>$.
  check:
    test: X'(x) = <<c>><<E>> \land X(0) = <<v>>
    in: '[-1 ; 1]'

sens-primitive:
  cases:
    - { m: 2, s: -1, V: croissante, O: décroissante, S: positive }
    - { m: -1, s: 1, V: décroissante, O: croissante, S: négative }
  prompt: |
    Voici la courbe d'une fonction $f$ définie sur $[<<m - 3>> ; <<m + 3>>]$. On note $F$ une primitive de $f$. Sur lequel de ces intervalles $F$ est-elle <<O>> ?
  drawing: signes-f
  right: $[<<m + 2>> ; <<m + 3>>]$
  wrong:
    - choice: $[<<m>> ; <<m + 3>>]$
      mistake: |
        C'est $f$ qui est <<O>> sur cet intervalle. Les variations de $F$ dépendent du signe de $f$.
    - choice: $[<<m - 2>> ; <<m + 2>>]$
      mistake: |
        Tu as inversé la règle : $f$ y est <<S>>, donc $F$ y est <<V>>.
    - choice: $[<<m>> ; <<m + 2>>]$
      mistake: |
        Tu as suivi le sens de la courbe. Mais $f$ y reste <<S>> : $F$ y est <<V>>.
  explanation: |
    Comme $F' = f$, la fonction $F$ est <<O>> là où $f$ est <<s > 0 ? 'positive' : 'négative'>> : sur $[<<m - 3>> ; <<m - 2>>]$ et sur $[<<m + 2>> ; <<m + 3>>]$.

forme-logarithme:
  draw: { a: 1..4, k: 1..7, c: 1..9, n: [ 2, 4 ] }
  let:
    U: terms([a, pow('x', n)], c)
    N: term(k, pow('x', n - 1))
    L: "'\\\\ln(' + U + ')'"
    d: n * a
  where: k != d && d < 10
  prompt: |
    Quelle expression définit une primitive sur $\R$ de $f(x) = \frac{<<N>>}{<<U>>}$ ?
  right: $<<frac(k, d)>><<L>>$
  wrong:
    - choice: $<<term(k, L)>>$
      mistake: |
        Tu as oublié le facteur <<d>> de $u'(x)$ : la dérivée de cette fonction est $<<d>>f$.
    - choice: $<<k * d>><<L>>$
      mistake: |
        Tu as multiplié par le <<d>> de $u'(x)$. Pour le compenser, il faut diviser.
    - choice: $<<term(frac(k, n), pow('x', n))>><<L>>$
      mistake: |
        Tu as traité séparément le numérateur et l'inverse. Le numérateur fait partie de $u'$.
  explanation: |
    Avec $u(x) = <<U>> > 0$, on a $u'(x) = <<term(d, pow('x', n - 1))>>$ et $f = <<frac(k, d)>> \times \frac{u'}{u}$. Une primitive est $<<frac(k, d)>>\ln u$.
  check:
    test: X'(x) = \frac{<<N>>}{<<U>>}

produit:
  draw: { a: [ -4, -2, 2, 4, 6 ], b: -7..7 }
  let:
    U: poly(a, b)
  where: abs(a) != abs(b)
  prompt: |
    Laquelle de ces expressions définit une primitive sur $\R$ de $f(x) = (<<U>>)\e^x$ ?
  right: $(<<poly(a, b - a)>>)\e^x$
  wrong:
    - choice: $(<<poly(a / 2, b, 0)>>)\e^x$
      mistake: |
        Tu as pris une primitive de chaque facteur. En dérivant ce produit, il reste un terme en $x^2\e^x$.
    - choice: $(<<poly(a, b + a)>>)\e^x$
      mistake: |
        C'est $f'(x)$. Il fallait dériver les propositions, pas la fonction $f$.
    - choice: $(<<U>>)\e^x$
      mistake: |
        Tu as traité $<<U>>$ comme une constante : cette fonction n'est pas sa propre dérivée.
  explanation: |
    On dérive les propositions. La dérivée de $(<<poly(a, b - a)>>)\e^x$ est $<<a>>\e^x + (<<poly(a, b - a)>>)\e^x$, soit $f(x)$.
  check:
    test: X'(x) = (<<U>>)\e^x

cauchy:
  draw: { a: -4..4, k: -5..6, v: -4..7 }
  let:
    b: -a * k
    E: "'\\\\e^{' + a + 'x}'"
  where: abs(a) > 1 && abs(v) != abs(k) && v != b
  prompt: |
    Quelle est la solution $f$ de l'équation $y' = <<poly(a, b, 'y')>>$ telle que $f(0) = <<v>>$ ?
  right: $f(x) = <<terms([v - k, E], k)>>$
  wrong:
    - choice: $f(x) = <<terms([v + k, E], -k)>>$
      mistake: |
        Tu as pris $\frac{b}{a}$ pour solution constante, au lieu de $-\frac{b}{a} = <<k>>$.
    - choice: $f(x) = <<terms([v, E], k)>>$
      mistake: |
        Tu as pris $C = f(0)$. Il faut résoudre $C <<signed(k)>> = <<v>>$.
    - choice: $f(x) = <<terms([v, E], -k)>>$
      mistake: |
        Tu as changé le signe de la solution constante, puis pris $C = f(0)$.
    - choice: $f(x) = <<terms([v - b, E], b)>>$
      mistake: |
        Tu as pris $b$ pour solution constante. Celle-ci vérifie $0 = <<poly(a, b, 'k')>>$.
  explanation: |
    La solution constante vaut <<k>>, donc $f(x) = C<<E>> <<signed(k)>>$. Puis $f(0) = C <<signed(k)>> = <<v>>$ donne $C = <<v - k>>$.
  check:
    test: X'(x) = <<a>> \times (X(x) - <<k>>) \land X(0) = <<v>>
    in: '[-1 ; 1]'

particuliere-donnee:
  draw: { a: [ -3, -2, -1, 1, 2 ], m: 1..3, p: -4..4, v: 1..7 }
  let:
    E: "'\\\\e^{' + term(a, 'x') + '}'"
    R: terms([a, 'y'], [-a * m, 'x'], m - a * p)
    W: "'\\\\e^{' + term(-a, 'x') + '}'"
  where: v != p
  prompt: |
    La fonction $p : x \mapsto <<poly(m, p)>>$ est une solution de l'équation $y' = <<R>>$. Quelle est la solution qui vaut <<v>> en 0 ?
  right: $<<terms([v - p, E], [m, 'x'], p)>>$
  wrong:
    - choice: $<<terms([v, E], [m, 'x'], p)>>$
      mistake: |
        Tu as oublié $p(0) = <<p>>$ en calculant la constante : cette fonction vaut <<v + p>> en 0.
    - choice: $<<poly(m, v)>>$
      mistake: |
        Tu as ajouté une constante à $p$. Il faut lui ajouter une solution de $y' = <<term(a, 'y')>>$.
    - choice: $<<terms([v - p, W], [m, 'x'], p)>>$
      mistake: |
        Tu as changé le signe de l'exposant : les solutions de $y' = <<term(a, 'y')>>$ sont en $<<E>>$.
    - choice: $<<terms([v, W], [m, 'x'], p)>>$
      mistake: |
        Tu as changé le signe de l'exposant, et oublié $p(0)$ en calculant la constante.
  explanation: |
    Les solutions s'écrivent $C<<E>> + <<poly(m, p)>>$. En 0, on obtient $C <<signed(p)>> = <<v>>$, donc $C = <<v - p>>$.
  check:
    test: X'(x) = <<a>> \times (X(x) - <<m>> \times x - <<p>>) + <<m>> \land X(0) = <<v>>
    in: '[-1 ; 1]'
