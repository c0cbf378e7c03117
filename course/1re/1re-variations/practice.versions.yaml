point-symetrique:
  cases:
    - { s: 1, kind: paire }
    - { s: -1, kind: impaire }
  draw: { a: -6..6, b: -9..9 }
  where: abs(a) != abs(b)
  prompt: |
    La courbe d'une fonction <<kind>> passe par le point de coordonnées $(<<a>> ; <<b>>)$. Par quel autre point passe-t-elle forcément ?
  right: $(<<-a>> ; <<s * b>>)$
  wrong:
    - choice: $(<<-a>> ; <<-s * b>>)$
      mistake: |
        Tu as utilisé la symétrie d'une fonction <<s > 0 ? "impaire, par rapport à l'origine" : "paire, par rapport à l'axe des ordonnées">>.
    - choice: $(<<a>> ; <<-b>>)$
      mistake: |
        Tu n'as changé que le signe de l'ordonnée. Le réel $<<a>>$ ne peut pas avoir deux images.
    - choice: $(<<b>> ; <<a>>)$
      mistake: |
        Tu as échangé les coordonnées. La parité ne joue que sur leurs signes.
  explanation: |
    La fonction $f$ est <<kind>>, donc $f(<<-a>>) = <<s > 0 ? '' : '-'>>f(<<a>>) = <<s * b>>$. Sa courbe passe par le point $(<<-a>> ; <<s * b>>)$.
  check:
    test: X_1 + <<a>> = 0 \land X_2 - <<s>> \times <<b>> = 0
reconnaitre-paire:
  - draw: { a: [ -3, -1, 1, 5 ], n: [ 2, 4 ], b: [ -7, -5, -3, 3, 5 ], k: [ 2, 4, 6 ] }
    let:
      f: terms([a, pow('x', n)], b)
    right: $<<f>>$
    wrong:
      - choice: $<<poly(k, k + 2)>>$
        mistake: |
          Tu as choisi des coefficients pairs. Pourtant, $1$ a pour image $<<2 * k + 2>>$, et $-1$ a pour image $2$.
      - choice: $(x <<signed(b)>>)^2$
        mistake: |
          Tu as vu un carré, mais l'axe de cette parabole est la droite $x = <<-b>>$, pas l'axe des ordonnées.
      - choice: $<<poly(a, 0, b, 0)>>$
        mistake: |
          Tu as choisi une fonction impaire : en remplaçant $x$ par $-x$, on obtient l'opposé.
      - choice: $<<terms([a, pow('x', n)], [b, 'x'])>>$
        mistake: |
          Tu n'as regardé que le plus grand exposant. Le terme $<<b>>x$ change de signe avec $x$.
    explanation: |
      Pour tout réel $x$, $(-x)^<<n>> = x^<<n>>$. Avec $<<f>>$, deux réels opposés ont donc toujours la même image.
    check:
      test: X(-1) = X(1) \land X(-3) = X(3)
  - draw: { a: [ -2, 1, 2, 4 ], b: [ -6, -5, 3, 7 ] }
    prompt: |
      Laquelle de ces expressions définit une fonction impaire sur $\R$ ?
    right: $<<poly(a, 0, b, 0)>>$
    wrong:
      - choice: $<<poly(a, 0, 0, b)>>$
        mistake: |
          Tu n'as regardé que le cube. La constante $<<b>>$ ne change pas de signe avec $x$.
      - choice: $<<poly(a, 0, b)>>$
        mistake: |
          Tu as choisi une fonction paire : deux réels opposés ont la même image.
      - choice: $<<poly(a, b, 0)>>$
        mistake: |
          Tu n'as regardé que le terme en $x$. Le carré ne change pas de signe avec $x$.
      - choice: $<<poly(a, b, 0, 0)>>$
        mistake: |
          Tu n'as regardé que le plus grand exposant. Le terme $<<b>>x^2$ ne change pas de signe avec $x$.
    explanation: |
      En remplaçant $x$ par $-x$ dans $<<poly(a, 0, b, 0)>>$, on obtient $<<poly(-a, 0, -b, 0)>>$, son opposé. La fonction est impaire.
    check:
      test: X(-1) + X(1) = 0 \land X(-3) + X(3) = 0
cube-decale:
  cases:
    - f: x^3 - 4x
      g: -x^3 + 4x = -f(x)
      kind: impaire
      other: paire
      slip: Tu as regardé le coefficient 4, ou oublié que $(-x)^3 = -x^3$
    - f: x^4 - 3x^2 + 5
      g: x^4 - 3x^2 + 5 = f(x)
      kind: paire
      other: impaire
      slip: Tu as regardé les coefficients, qui sont impairs. Il faut comparer $f(-x)$ et $f(x)$
    - f: x(x^2 + 6)
      g: -x(x^2 + 6) = -f(x)
      kind: impaire
      other: paire
      slip: Tu n'as regardé que la parenthèse. Le facteur $x$ change de signe
    - f: x(x^3 + x)
      g: -x(-x^3 - x) = f(x)
      kind: paire
      other: impaire
      slip: Tu n'as compté qu'un changement de signe. Les deux facteurs en changent
  prompt: |
    Que peut-on dire de la fonction $f$ définie sur $\R$ par $f(x) = <<f>>$ ?
  right: Elle est <<kind>>
  wrong:
    - choice: Elle est <<other>>
      mistake: |
        <<slip>>.
    - choice: Elle n'est ni paire ni impaire
      mistake: |
        Tu as sans doute perdu un signe dans $f(-x)$. Seules les puissances impaires de $x$ changent de signe.
    - choice: Elle est à la fois paire et impaire
      mistake: |
        Tu as confondu $f(x)$ et $-f(x)$. Seule la fonction nulle a les deux symétries.
  explanation: |
    Pour tout réel $x$, $f(-x) = <<g>>$. La fonction est donc <<kind>>.
  check:
    let:
      - f(x) = <<f>>
    claims:
      ni paire ni impaire: f(-1) \ne f(1) \land f(-1) + f(1) \ne 0
      est impaire: f(-1) + f(1) = 0 \land f(-3) + f(3) = 0
      est paire: f(-1) = f(1) \land f(-3) = f(3)
      à la fois: f(-1) = f(1) \land f(-1) + f(1) = 0
signe-lu:
  cases:
    - { s: 1, op: \ge, p: -1, q: 2, low: -2, high: 3, zero: 0, points: [ [ -3, -1 ], [ -1, -2, 0 ], [ 0, 0 ], [ 2, 3, 0 ], [ 4, 1 ] ] }
    - { s: -1, op: \le, p: -1, q: 3, low: -2, high: 3, zero: 1, points: [ [ -3, 1 ], [ -1, 3, 0 ], [ 1, 0 ], [ 3, -2, 0 ], [ 4, -1 ] ] }
  prompt: |
    Voici la courbe d'une fonction $f$ dérivable sur $[-3 ; 4]$. Quel est l'ensemble des réels $x$ tels que $f'(x) <<op>> 0$ ?
  drawing: courbes-f
  right: $[<<p>> ; <<q>>]$
  wrong:
    - choice: $[<<zero>> ; 4]$
      mistake: |
        Tu as lu le signe de $f$. Celui de $f'$ dépend du sens de variation.
    - choice: $[-3 ; <<p>>] \cup [<<q>> ; 4]$
      mistake: |
        Tu as inversé la règle. Là, la courbe <<s > 0 ? 'descend' : 'monte'>> : la dérivée y est <<s > 0 ? 'négative' : 'positive'>>.
    - choice: $[<<low>> ; <<high>>]$
      mistake: |
        Tu as lu les ordonnées du creux et du sommet. Les valeurs de $x$ se lisent en abscisse.
  explanation: |
    La dérivée est <<s > 0 ? 'positive' : 'négative'>> là où $f$ est <<s > 0 ? 'croissante' : 'décroissante'>>. La courbe <<s > 0 ? 'monte' : 'descend'>> du point d'abscisse $<<p>>$ au point d'abscisse $<<q>>$.
derivee-factorisee:
  cases:
    - { s: 1, way: croissante, op: \ge }
    - { s: -1, way: décroissante, op: \le }
  draw: { p: -7..4, q: 1..8 }
  let:
    F: '`(${poly(1, -p)})(${s > 0 ? `${q} - x` : `x - ${q}`})`'
  where: p < q && p != -q
  prompt: |
    Une fonction $f$ a pour dérivée $f'(x) = <<F>>$ sur $\R$. Quel est le plus grand intervalle sur lequel $f$ est <<way>> ?
  right: $[<<p>> ; <<q>>]$
  wrong:
    - choice: $\left]-\infty ; <<frac(p + q, 2)>>\right]$
      mistake: |
        C'est l'intervalle où $f'$ est <<way>>. Il faut étudier le signe de $f'$.
    - choice: $[<<q>> ; +\infty[$
      mistake: |
        Tu as inversé le signe de $f'$. Pour $x > <<q>>$, elle est <<s > 0 ? 'négative' : 'positive'>>.
    - choice: $[<<-q>> ; <<-p>>]$
      mistake: |
        Les facteurs s'annulent en $<<p>>$ et en $<<q>>$ : tu as inversé les signes.
    - choice: $]-\infty ; <<q>>]$
      mistake: |
        Tu n'as étudié que le second facteur. Le premier change de signe en $<<p>>$.
  explanation: |
    Le trinôme $f'(x)$ a pour racines $<<p>>$ et $<<q>>$, et son coefficient de $x^2$ vaut $<<-s>>$. Il est <<s > 0 ? 'positif' : 'négatif'>> entre ses racines, donc $f$ est <<way>> sur $[<<p>> ; <<q>>]$.
  check:
    solve: <<F>> <<op>> 0
cubique-decroit:
  draw: { a: [ -2, -1, 1, 2 ], r: 2..6 }
  let:
    f: poly(a, 0, -3 * a * r * r, 0)
    way: "a > 0 ? 'décroissante' : 'croissante'"
  where: abs(a) * r * r <= 50 && (a != 1 || r != 3)
  prompt: |
    Soit $f(x) = <<f>>$. Quel est le plus grand intervalle sur lequel $f$ est <<way>> ?
  right: $[<<-r>> ; <<r>>]$
  wrong:
    - choice: $[<<-r * r>> ; <<r * r>>]$
      mistake: |
        Tu as obtenu $x^2 = <<r * r>>$, sans prendre ensuite la racine carrée.
    - choice: $[0 ; <<r>>\sqrt{3}]$
      mistake: |
        Tu as étudié le signe de $f(x)$. C'est celui de $f'(x)$ qui donne les variations.
    - choice: $]-\infty ; <<-r>>]$
      mistake: |
        Tu as inversé le signe de $f'$ : elle est <<a > 0 ? 'positive' : 'négative'>> à l'extérieur de ses racines.
    - choice: $[0 ; <<r>>]$
      mistake: |
        Tu n'as regardé que les réels positifs. La dérivée s'annule aussi en $<<-r>>$.
  explanation: |
    On a $f'(x) = <<poly(3 * a, 0, -3 * a * r * r)>> = <<3 * a>>(x - <<r>>)(x + <<r>>)$. Ce trinôme est <<a > 0 ? 'négatif' : 'positif'>> entre ses racines, donc $f$ est <<way>> sur $[<<-r>> ; <<r>>]$.
  check:
    let:
      - f(x) = <<f>>
    solve: <<a>> \times f'(x) \le 0
vrai-extremum:
  - draw: { p: -6..6, q: -6..6 }
    where: abs(p) != abs(q)
    prompt: |
      Une fonction $f$ a pour dérivée $f'(x) = (<<poly(1, -q)>>)(<<poly(1, -p)>>)^2$ sur $\R$. Où admet-elle un extremum local ?
    right: En $<<q>>$ seulement
    wrong:
      - choice: En $<<min(p, q)>>$ et en $<<max(p, q)>>$
        mistake: |
          Tu as gardé tous les zéros de $f'$. En $<<p>>$, elle s'annule sans changer de signe.
      - choice: En $<<p>>$ seulement
        mistake: |
          Tu as donné le réel où le carré est minimal. La dérivée n'y change pas de signe.
      - choice: En $<<-q>>$ seulement
        mistake: |
          Tu as repéré le bon facteur, mais $<<poly(1, -q)>>$ s'annule en $<<q>>$.
      - choice: En $<<min(-p, -q)>>$ et en $<<max(-p, -q)>>$
        mistake: |
          Tu as recopié les nombres des parenthèses, sans étudier le signe de $f'$.
    explanation: |
      Le carré $(<<poly(1, -p)>>)^2$ est positif, donc $f'(x)$ a le signe de $<<poly(1, -q)>>$. La dérivée ne change de signe qu'en $<<q>>$, où $f$ admet un minimum.
  - draw: { r: 2..6 }
    prompt: |
      Une fonction $f$ a pour dérivée $f'(x) = x^2(x^2 - <<r * r>>)$ sur $\R$. Où admet-elle un extremum local ?
    right: En $<<-r>>$ et en $<<r>>$
    wrong:
      - choice: En $<<-r>>$, en $0$ et en $<<r>>$
        mistake: |
          Tu as gardé tous les zéros de $f'$. En $0$, elle s'annule sans changer de signe.
      - choice: En $<<r>>$ seulement
        mistake: |
          Tu as oublié la solution négative de $x^2 = <<r * r>>$.
      - choice: En $0$ et en $<<r>>$
        mistake: |
          Tu as oublié $<<-r>>$, et gardé $0$, où $f'$ ne change pas de signe.
    explanation: |
      Le facteur $x^2$ est positif, donc $f'(x)$ a le signe de $x^2 - <<r * r>>$. La dérivée change de signe en $<<-r>>$ et en $<<r>>$, mais pas en $0$.
minimum-positif:
  - cases:
      - { s: 2, t: -3, top: 1 }
    drawing: tableaux-ecart
    right: Pour tout réel $x$, $f(x) < g(x)$
    wrong:
      - choice: Pour tout réel $x$, $f(x) > g(x)$
        mistake: |
          Tu as inversé la conclusion : $f(x) - g(x) < 0$ signifie que $f(x)$ est le plus petit.
      - choice: Pour tout $x < <<s>>$, $f(x) > g(x)$
        mistake: |
          Tu as confondu « croissante » et « positive ». Ici, $d$ croît en restant négative.
      - choice: Les deux courbes se coupent en $x = <<s>>$
        mistake: |
          Tu as pris le maximum de $d$ pour un zéro. Or $d(<<s>>) = <<t>>$.
    explanation: |
      Le maximum de $d$ est $<<t>>$. Pour tout réel $x$, on a donc $f(x) - g(x) \le <<t>>$, d'où $f(x) < g(x)$.
  - cases:
      - { s: 3, t: 0, top: 0 }
    drawing: tableaux-ecart
    right: Les courbes ont un seul point commun
    wrong:
      - choice: Pour tout réel $x$, $f(x) > g(x)$
        mistake: |
          Tu as oublié le cas d'égalité : $d(<<s>>) = 0$, donc $f(<<s>>) = g(<<s>>)$.
      - choice: Pour tout $x < <<s>>$, $f(x) < g(x)$
        mistake: |
          Tu as confondu « décroissante » et « négative ». Ici, $d$ décroît en restant positive.
      - choice: Les courbes n'ont aucun point commun
        mistake: |
          Tu as vu que $d$ ne change pas de signe. Elle s'annule pourtant en $<<s>>$.
    explanation: |
      La fonction $d$ s'annule en $<<s>>$ et elle est strictement positive ailleurs. Donc $f(x) = g(x)$ seulement pour $x = <<s>>$.
minimum-somme:
  draw: { a: [ 1, 2, 3, 4 ], r: 2..8 }
  let:
    k: a * r * r
  where: k <= 100 && k != 25
  prompt: |
    Quel est le minimum de $f(x) = <<term(a, 'x')>> + \frac{<<k>>}{x}$ sur $]0 ; +\infty[$ ?
  right: $<<2 * a * r>>$
  wrong:
    - choice: $<<r>>$
      mistake: |
        C'est le réel où le minimum est atteint. Sa valeur est $f(<<r>>)$.
    - choice: $<<k + a>>$
      mistake: |
        Tu as calculé $f(1)$ ou $f(<<r * r>>)$. La dérivée s'annule pour $x^2 = <<r * r>>$, donc en $<<r>>$.
    - choice: $0$
      mistake: |
        Tu as remplacé $x$ par $<<r>>$ dans $f'$. Les extremums se calculent avec $f$.
    - choice: $<<-2 * a * r>>$
      mistake: |
        Tu as calculé l'image de $<<-r>>$, qui n'est pas dans l'intervalle.
  explanation: |
    On a $f'(x) = <<a>> - \frac{<<k>>}{x^2} = \frac{<<poly(a, 0, -k)>>}{x^2}$. Cette dérivée est négative sur $]0 ; <<r>>]$ et positive ensuite. Le minimum est $f(<<r>>) = <<a * r>> + <<a * r>> = <<2 * a * r>>$.
  check:
    python: print(min(<<a>>*k/10 + <<k>>*10/k for k in range(1, 1001)))
maximum-a-la-borne:
  cases:
    - { kind: maximum, extreme: max, s: 1 }
    - { kind: minimum, extreme: min, s: -1 }
  draw: { r: [ 2, 4 ], c: -9..12, a: -3..-1, b: 3..7 }
  let:
    k: 3 * r / 2
    xs: '[a, 0, r, b]'
    ys: xs.map((x) => x ** 3 - k * x * x + c)
    pair: 's > 0 ? [1, 3] : [0, 2]'
    best: 's * ys[pair[0]] > s * ys[pair[1]] ? pair[0] : pair[1]'
    next: sum(pair) - best
  where: b > r && b <= k + 2
  prompt: |
    Quel est le <<kind>> de $f(x) = <<poly(1, -k, 0, c)>>$ sur $[<<a>> ; <<b>>]$ ?
  right: $<<ys[best]>>$
  wrong:
    - choice: $<<ys[next]>>$
      mistake: |
        Tu as gardé $f(<<xs[next]>>)$, sans le comparer à $f(<<xs[best]>>)$.
    - choice: $<<xs[best]>>$
      mistake: |
        C'est le réel en lequel le <<kind>> est atteint, pas sa valeur.
    - choice: '$<<ys[s > 0 ? 2 : 1]>>$'
      mistake: |
        Tu as inversé le signe de la dérivée : $f(<<s > 0 ? r : 0>>)$ est un <<s > 0 ? 'minimum' : 'maximum'>> local.
    - choice: '$<<s > 0 ? b : a>>$'
      when: best == 1 || best == 2
      mistake: |
        Tu as donné la plus <<s > 0 ? 'grande' : 'petite'>> valeur de $x$, et non celle de $f(x)$.
  explanation: |
    On a $f'(x) = 3x(x - <<r>>)$. Donc $f$ croît sur $[<<a>> ; 0]$, décroît sur $[0 ; <<r>>]$ et croît sur $[<<r>> ; <<b>>]$.
    On compare $f(<<xs[pair[0]]>>) = <<ys[pair[0]]>>$ et $f(<<xs[pair[1]]>>) = <<ys[pair[1]]>>$. Le <<kind>> est $<<ys[best]>>$.
  check:
    python: print(<<extreme>>((k/10)**3 - <<k>>*(k/10)**2 + <<c>> for k in range(<<a>>*10, <<b>>*10 + 1)))
