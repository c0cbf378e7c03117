racine-64:
  draw: { n: [ 3, 5, 6, 7, 9, 10, 11, 12, 20 ] }
  prompt: |
    Combien vaut $\sqrt{<<n * n>>}$ ?
  right: $<<n>>$
  wrong:
    - choice: $<<n * n / 2>>$
      mistake: |
        Tu as pris la moitié. On cherche le nombre positif dont le carré est <<n * n>>.
    - choice: $<<-n>>$
      mistake: |
        Tu as pris le nombre négatif dont le carré vaut <<n * n>>. Une racine carrée est positive.
    - choice: $<<n * n / 4>>$
      mistake: |
        Tu as divisé par 4, comme pour passer du périmètre au côté.
    - choice: $<<n * n>>$
      mistake: |
        Tu as recopié le nombre sous le radical. C'est le carré du nombre cherché.
  explanation: |
    Le nombre <<n>> est positif, et $<<n>>^2 = <<n * n>>$.
  check:
    test: X^2 = <<n * n>> \land X > 0
exposant-negatif:
  draw: { a: 2..9, n: 2..5 }
  where: a ** n <= 125
  prompt: |
    Combien vaut $<<a>>^<<-n>>$ ?
  right: $\frac{1}{<<a ** n>>}$
  wrong:
    - choice: $<<-(a ** n)>>$
      mistake: |
        Tu as pris l'opposé de $<<a>>^<<n>>$. Le signe de l'exposant demande l'inverse.
    - choice: $<<-a * n>>$
      mistake: |
        Tu as multiplié <<a>> par l'exposant.
    - choice: $\frac{1}{<<a * n>>}$
      mistake: |
        Tu as bien pris l'inverse, mais calculé $<<a>> \times <<n>>$ au lieu de $<<a>>^<<n>>$.
    - choice: $<<a / 10 ** n>>$
      mistake: |
        Tu as calculé $<<a>> \times 10^<<-n>>$.
    - choice: $-\frac{1}{<<a ** n>>}$
      mistake: |
        Tu as pris l'inverse, mais aussi l'opposé. Une puissance de <<a>> est positive.
  explanation: |
    $<<a>>^<<-n>> = \frac{1}{<<a>>^<<n>>} = \frac{1}{<<a ** n>>}$.
  check: <<a>>^<<-n>>
produit-puissances:
  draw: { a: [ 2, 3, 5, 7 ], m: 2..6, n: 2..7 }
  where: m != n && m * n < 25
  prompt: |
    À quoi $<<a>>^<<m>> \times <<a>>^<<n>>$ est-il égal ?
  right: $<<a>>^<<m + n>>$
  wrong:
    - choice: $<<a>>^<<m * n>>$
      mistake: |
        Tu as multiplié les exposants. Or <<m>> facteurs, puis <<n>> autres, cela fait <<m + n>> facteurs.
    - choice: $<<a * a>>^<<m + n>>$
      mistake: |
        Tu as aussi multiplié <<a>> par <<a>>. Les facteurs restent des <<a>> : seul leur nombre change.
    - choice: $<<a * a>>^<<m * n>>$
      mistake: |
        Tu as multiplié les nombres entre eux, et les exposants entre eux.
    - choice: $<<pow(a, m - n)>>$
      mistake: |
        Tu as soustrait les exposants, comme pour un quotient.
  explanation: |
    On multiplie en tout $<<m>> + <<n>> = <<m + n>>$ facteurs égaux à <<a>>.
  check: <<a>>^<<m>> \times <<a>>^<<n>>
petit-nombre:
  draw: { k: 12..98, n: [ -5, -4, -3, -2, 4, 5, 6 ] }
  let:
    a: k / 10
    value: a * 10 ** n
  where: k % 10 > 0
  prompt: |
    Quelle est la notation scientifique de $<<value>>$ ?
  right: $<<a>> \times 10^<<n>>$
  wrong:
    - choice: $<<k>> \times 10^<<n - 1>>$
      mistake: |
        La valeur est juste, mais tu as gardé <<k>>, qui n'est pas entre 1 et 10.
    - choice: $<<a>> \times 10^<<-n>>$
      mistake: |
        Tu as inversé le signe de l'exposant : il est <<n < 0 ? 'négatif pour un nombre entre 0 et 1' : 'positif pour un nombre plus grand que 10'>>.
    - choice: $<<a>> \times 10^<<n - sign(n)>>$
      mistake: |
        Tu as compté les zéros<<n < 0 ? ' après la virgule' : ''>>, au lieu de chercher le rang du premier chiffre non nul.
    - choice: $<<k>> \times 10^<<1 - n>>$
      mistake: |
        Tu as gardé <<k>>, qui dépasse 10, et inversé le signe de l'exposant.
  explanation: |
    Le nombre <<a>> est entre 1 et 10, et $<<value>> = <<a>> \times <<10 ** n>> = <<a>> \times 10^<<n>>$.
  check:
    value: <<value>>
    form: scientific
encadrer-racine:
  draw: { n: 11..139 by 2 }
  let:
    r: floor(sqrt(n))
  where: r * r != n
  right: $<<r>> < \sqrt{<<n>>} < <<r + 1>>$
  wrong:
    - choice: $<<floor(n / 2)>> < \sqrt{<<n>>} < <<ceil(n / 2)>>$
      mistake: |
        Tu as encadré la moitié de <<n>>.
    - choice: $<<floor(n / 10)>> < \sqrt{<<n>>} < <<ceil(n / 10)>>$
      mistake: |
        Tu as divisé <<n>> par 10, au lieu de le comparer à des carrés.
    - choice: $<<r * r>> < \sqrt{<<n>>} < <<(r + 1) ** 2>>$
      mistake: |
        Tu as encadré le nombre sous le radical par deux carrés. Il reste à prendre leurs racines.
  explanation: |
    $<<r * r>> < <<n>> < <<(r + 1) ** 2>>$, avec $<<r * r>> = <<r>>^2$ et $<<(r + 1) ** 2>> = <<r + 1>>^2$.
  check:
    statement: true
priorite-fractions:
  cases:
    - { s: 1, op: +, done: additionné }
    - { s: -1, op: '-', done: soustrait }
  draw: { a: 1..7, b: 2..5, c: 1..3, d: 1..4, e: [ 2, 3, 5 ] }
  let:
    top: a * e + s * c * d
  where: gcd(a, b) * gcd(c, b) * gcd(d, e) == 1 && d < e && a + s * c * d > 0 && a != c
  prompt: |
    Combien vaut $\frac{<<a>>}{<<b>>} <<op>> \frac{<<c>>}{<<b>>} \times \frac{<<d>>}{<<e>>}$ ?
  right: $<<frac(top, b * e)>>$
  wrong:
    - choice: $<<frac((a + s * c) * d, b * e)>>$
      mistake: |
        Tu as <<done>> d'abord, alors que la multiplication est prioritaire.
    - choice: $<<frac(a + c * d, b + b * e)>>$
      when: s > 0
      mistake: |
        Après le produit, tu as additionné les numérateurs et les dénominateurs.
    - choice: $<<frac(a * d + s * c * e, b * d)>>$
      mistake: |
        Tu as retourné la dernière fraction, comme pour une division.
    - choice: $<<frac(c * d, b * e)>>$
      mistake: |
        Tu n'as calculé que le produit.
  explanation: |
    Le produit passe en premier : $\frac{<<a>>}{<<b>>} <<op>> \frac{<<c * d>>}{<<b * e>>} = \frac{<<a * e>> <<op>> <<c * d>>}{<<b * e>>} = <<frac(top, b * e)>>$.
  check: \frac{<<a>>}{<<b>>} <<op>> \frac{<<c>>}{<<b>>} \times \frac{<<d>>}{<<e>>}
quotient-puissances:
  draw: { a: [ 2, 3, 5, 7 ], m: 2..10, n: 2..10 }
  where: abs(m - n) > 1 && m + n < 15
  prompt: |
    À quoi $\frac{<<a>>^<<m>>}{<<a>>^<<n>>}$ est-il égal ?
  right: $<<a>>^<<m - n>>$
  wrong:
    - choice: $<<a>>^<<n - m>>$
      mistake: |
        Tu as soustrait les exposants dans le mauvais ordre. Les facteurs qui restent sont au <<m > n ? 'numérateur' : 'dénominateur'>>.
    - choice: $1^<<m - n>>$
      mistake: |
        Tu as aussi divisé <<a>> par <<a>>, alors que les facteurs restants sont toujours des <<a>>.
    - choice: $<<a>>^<<m + n>>$
      mistake: |
        Tu as additionné les exposants, comme pour un produit.
    - choice: $<<a>>^<<m / n>>$
      when: m % n == 0
      mistake: |
        Tu as divisé les exposants. On retire <<n>> facteurs sur <<m>>.
  explanation: |
    On simplifie par <<min(m, n)>> facteurs <<a>>. Il en reste <<abs(m - n)>> au <<m > n ? 'numérateur' : 'dénominateur'>>, ce qui donne $<<a>>^<<m - n>>$.
  check: \frac{<<a>>^<<m>>}{<<a>>^<<n>>}
sous-le-radical:
  cases:
    - { a: 3, b: 4, s: 1 }
    - { a: 5, b: 3, s: -1 }
    - { a: 5, b: 4, s: -1 }
    - { a: 8, b: 6, s: 1 }
    - { a: 10, b: 8, s: -1 }
    - { a: 13, b: 5, s: -1 }
    - { a: 13, b: 12, s: -1 }
    - { a: 15, b: 12, s: -1 }
    - { a: 15, b: 9, s: -1 }
    - { a: 12, b: 5, s: 1 }
  let:
    n: a * a + s * b * b
  prompt: |
    Combien vaut $\sqrt{<<a * a>> <<signed(s * b * b)>>}$ ?
  right: $<<sqrt(n)>>$
  wrong:
    - choice: $<<a + s * b>>$
      mistake: |
        Tu as pris la racine de chaque terme. Il faut d'abord <<s > 0 ? 'additionner' : 'soustraire'>>.
    - choice: $<<n / 2>>$
      mistake: |
        Tu as pris la moitié de <<n>>.
    - choice: $<<n>>$
      mistake: |
        C'est le nombre sous le radical. Il reste à prendre sa racine carrée.
  explanation: |
    $\sqrt{<<a * a>> <<signed(s * b * b)>>} = \sqrt{<<n>>} = <<sqrt(n)>>$.
  check: \sqrt{<<a * a>> <<signed(s * b * b)>>}
diviser-difference:
  draw: { a: 1..3, b: 2..5, c: 1..4, d: 2..5, e: [ 3, 5, 7 ], f: 2..12 }
  let:
    top: a * d - c * b
    m: b * d
  where: a < b && c < d && gcd(a, b) * gcd(c, d) * gcd(b, d) * gcd(e, f) == 1 && m % f == 0 && m * f <= 100
  prompt: |
    Combien vaut $\left(\frac{<<a>>}{<<b>>} - \frac{<<c>>}{<<d>>}\right) \div \frac{<<e>>}{<<f>>}$ ?
  right: $<<frac(top * f, m * e)>>$
  wrong:
    - choice: $<<frac(top * e, m * f)>>$
      mistake: |
        Tu as multiplié par $\frac{<<e>>}{<<f>>}$, et non par son inverse.
    - choice: $<<frac(-top * f, m * e)>>$
      mistake: |
        Tu as soustrait dans le mauvais ordre : la parenthèse est <<top < 0 ? 'négative' : 'positive'>>.
    - choice: $<<frac(m * e, top * f)>>$
      mistake: |
        Tu as inversé le résultat de la parenthèse, au lieu du diviseur.
    - choice: $<<frac(a * d * e - b * c * f, m * e)>>$
      mistake: |
        Tu as commencé par la division, sans tenir compte des parenthèses.
  explanation: |
    La parenthèse vaut $\frac{<<a * d>> - <<c * b>>}{<<m>>} = <<frac(top, m)>>$, et $<<frac(top, m)>> \times \frac{<<f>>}{<<e>>} = <<frac(top * f, m * e)>>$.
  check: (\frac{<<a>>}{<<b>>} - \frac{<<c>>}{<<d>>}) \div \frac{<<e>>}{<<f>>}
produit-scientifique:
  draw: { a: 3..9, b: 3..9, m: -7..8, n: -6..-2 }
  let:
    p: a * b
    e: m + n
  where: p > 10 && abs(m) > 1 && abs(e) > 2
  prompt: |
    Quelle est la notation scientifique de $<<a>> \times 10^<<m>> \times <<b>> \times 10^<<n>>$ ?
  right: $<<p / 10>> \times 10^<<e + 1>>$
  wrong:
    - choice: $<<p / 10>> \times 10^<<e - 1>>$
      mistake: |
        En passant de <<p>> à <<p / 10>>, tu as diminué l'exposant au lieu de l'augmenter.
    - choice: $<<p>> \times 10^<<e>>$
      mistake: |
        La valeur est juste, mais tu as gardé <<p>>, qui dépasse 10.
    - choice: $<<p / 10>> \times 10^<<m * n + 1>>$
      mistake: |
        Tu as multiplié les exposants <<m>> et <<n>>.
    - choice: $<<p>> \times 10^<<m * n>>$
      mistake: |
        Tu as multiplié les exposants, et gardé <<p>>, qui dépasse 10.
  explanation: |
    $<<a>> \times <<b>> \times 10^<<m>> \times 10^<<n>> = <<p>> \times 10^<<e>> = <<p / 10>> \times 10^<<e + 1>>$.
  check:
    value: <<a>> \times 10^<<m>> \times <<b>> \times 10^<<n>>
    form: scientific
