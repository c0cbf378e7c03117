potager:
  draw: { rows: 3..4, columns: 4..7, filled: 6..18 }
  let:
    all: rows * columns
    k: gcd(filled, all)
    n: filled / k
    d: all / k
  where: k > 1 && n > 1 && d - n > 1
  drawing: potagers
  right: $\frac{<<n>>}{<<d>>}$
  wrong:
    - choice: $\frac{<<n>>}{<<d - n>>}$
      mistake: |
        Tu as comparé les <<filled>> carrés coloriés aux <<all - filled>> autres. Il faut les comparer aux <<all>> carrés du potager.
    - choice: $\frac{<<d - n>>}{<<d>>}$
      mistake: |
        C'est la fraction du potager où il n'y a pas de fraisiers.
    - choice: $\frac{1}{<<filled>>}$
      mistake: |
        Tu as mis le nombre de carrés coloriés au dénominateur. Il va au numérateur, au-dessus du total.
    - choice: $\frac{<<d>>}{<<n>>}$
      mistake: |
        Tu as mis le nombre total de carrés au numérateur. Il va au dénominateur.
  explanation: |
    Les fraisiers occupent <<filled>> carrés sur <<all>>. On divise le numérateur et le dénominateur par <<k>>.
    $$\frac{<<filled>>}{<<all>>} = \frac{<<n>>}{<<d>>}$$
  check: \frac{<<filled>>}{<<rows>> \times <<columns>>}
dalles:
  draw: { n: 2..7, d: [ 3, 6, 7, 9 ], k: 2..5 }
  let:
    a: n * k
    b: d * k
    t: floor(100 * n / d) / 100
  where: n < d && gcd(n, d) == 1
  prompt: |
    Mises bout à bout, <<b>> dalles identiques forment une allée de <<a>> m. Quelle est la longueur exacte d'une dalle ?
  right: $\frac{<<n>>}{<<d>>}$ m
  wrong:
    - choice: $\frac{<<d>>}{<<n>>}$ m
      mistake: |
        Tu as divisé <<b>> par <<a>>. Ce sont les <<a>> m que l'on partage en <<b>>.
    - choice: $<<t>>$ m
      mistake: |
        Tu as arrêté la division en route : $<<b>> \times <<t>> = <<b * t>>$.
    - choice: $\frac{1}{<<b>>}$ m
      mistake: |
        C'est la fraction de l'allée que représente une dalle. Mais l'allée mesure <<a>> m, pas 1 m.
    - choice: $\frac{<<a>>}{<<d>>}$ m
      mistake: |
        En simplifiant $\frac{<<a>>}{<<b>>}$, tu n'as divisé que le dénominateur par <<k>>.
  explanation: |
    On cherche le nombre qui, multiplié par <<b>>, donne <<a>>. C'est le quotient de <<a>> par <<b>>.
    $$\frac{<<a>>}{<<b>>} = \frac{<<a>> \div <<k>>}{<<b>> \div <<k>>} = \frac{<<n>>}{<<d>>}$$
    Une dalle mesure $\frac{<<n>>}{<<d>>}$ m.
  check:
    solve: <<b>>x = <<a>>
sans-origine:
  draw: { q: [ 2, 4, 5, 6 ], r: 2..5, d: [ 3, 4, 5, 7 ] }
  let:
    n: q * d + r
  where: r < d && gcd(r, d) == 1
  drawing: points-p
  right: $\frac{<<n>>}{<<d>>}$
  wrong:
    - choice: $\frac{<<r>>}{<<d>>}$
      mistake: |
        Tu as oublié les <<q>> unités qui précèdent : le dessin ne commence pas à 0.
    - choice: $\frac{<<10 * q + r>>}{10}$
      mistake: |
        Tu as lu <<q + r / 10>>, comme si chaque part valait un dixième. Ici, l'unité n'a que <<d>> parts.
    - choice: $\frac{<<q + r>>}{<<d>>}$
      mistake: |
        Tu as ajouté <<q>> et <<r>>. Mais <<q>> unités font <<q * d>> parts, pas <<q>>.
    - choice: $\frac{<<n + 1>>}{<<d>>}$
      mistake: |
        Tu as compté aussi le trait du <<q>>. Compte les parts, pas les traits.
  explanation: |
    Entre <<q>> et <<q + 1>>, il y a <<d>> parts égales. P est <<r>> parts après <<q>>. Comme <<q>> unités font <<q * d>> parts :
    $$<<q>> + \frac{<<r>>}{<<d>>} = \frac{<<n>>}{<<d>>}$$
  check: <<q>> + \frac{<<r>>}{<<d>>}
intrus:
  cases:
    - { n: 2, d: 5 }
    - { n: 4, d: 5 }
    - { n: 3, d: 4 }
    - { n: 3, d: 2 }
    - { n: 6, d: 5 }
    - { n: 5, d: 4 }
    - { n: 1, d: 4 }
    - { n: 5, d: 2 }
    - { n: 7, d: 5 }
  draw: { k: 2..4, j: [ 3, 5, 7 ], s: 1..4 }
  let:
    a: n * k
    b: d * k
  where: j != k
  prompt: |
    Trois de ces écritures désignent le même nombre que $\frac{<<a>>}{<<b>>}$. Quel est l'intrus ?
  right: $\frac{<<a + s>>}{<<b + s>>}$
  wrong:
    - choice: $\frac{<<n>>}{<<d>>}$
      mistake: |
        On a aussi le droit de diviser : $\frac{<<a>> \div <<k>>}{<<b>> \div <<k>>} = \frac{<<n>>}{<<d>>}$.
    - choice: $\frac{<<n * j>>}{<<d * j>>}$
      mistake: |
        Il fallait deux étapes : diviser par <<k>> en haut et en bas, puis multiplier par <<j>>. Cette fraction est bien égale à $\frac{<<a>>}{<<b>>}$.
    - choice: $<<n / d>>$
      mistake: |
        Tu l'as écarté parce qu'il n'est pas écrit en fraction. Pourtant, $<<a>> \div <<b>> = <<n / d>>$.
  explanation: |
    On a $\frac{<<a>>}{<<b>>} = \frac{<<n>>}{<<d>>} = \frac{<<n * j>>}{<<d * j>>}$ et $\frac{<<n>>}{<<d>>} = <<n / d>>$.
    Pour obtenir $\frac{<<a + s>>}{<<b + s>>}$, on a ajouté <<s>> en haut et en bas, ce qui change la valeur.
  check:
    test: X \ne \frac{<<a>>}{<<b>>}
tirs-au-panier:
  draw: { n: 2..5, d: 3..8, k: 2..6, j: 2..7 }
  where: n < d && gcd(n, d) == 1 && j % k > 0 && k % j > 0 && d * max(j, k) <= 42
  prompt: |
    Au basket, Awa a réussi <<n * k>> tirs sur <<d * k>>. Robin a tenté <<d * j>> tirs, et il en a réussi la même fraction qu'Awa. Combien de tirs a-t-il réussis ?
  right: <<n * j>> tirs
  wrong:
    - choice: <<n * k + d * (j - k)>> tirs
      when: n * k + d * (j - k) > 1
      mistake: |
        Tu as <<j > k ? 'ajouté' : 'enlevé'>> <<d * abs(j - k)>> au numérateur et au dénominateur : les fractions obtenues ne sont pas égales.
    - choice: <<n * k>> tirs
      when: n * k <= d * j
      mistake: |
        C'est le même nombre de tirs réussis, mais pas la même fraction : Robin en a tenté <<j > k ? 'plus' : 'moins'>>.
    - choice: <<(d - n) * j>> tirs
      mistake: |
        C'est le nombre de tirs que Robin a manqués.
    - choice: <<j>> tirs
      mistake: |
        Tu as divisé <<d * j>> par <<d>>. Il reste à multiplier par <<n>>.
  explanation: |
    On divise le numérateur et le dénominateur par <<k>>, puis on les multiplie par <<j>>.
    $$\frac{<<n * k>>}{<<d * k>>} = \frac{<<n>>}{<<d>>} = \frac{<<n * j>>}{<<d * j>>}$$
    Robin a réussi <<n * j>> tirs.
  check:
    solve: \frac{x}{<<d * j>>} = \frac{<<n * k>>}{<<d * k>>}
louches:
  draw: { q: 2..7, r: 2..7, d: [ 4, 5, 6, 8 ] }
  where: r < d && gcd(r, d) == 1
  prompt: |
    Une marmite contient $<<q>> + \frac{<<r>>}{<<d>>}$ litres de soupe. Une louche contient $\frac{1}{<<d>>}$ de litre. Combien de louches pleines peut-on servir ?
  right: <<q * d + r>> louches
  wrong:
    - choice: <<q + r>> louches
      mistake: |
        Tu as ajouté <<q>> et <<r>>. Or chaque litre entier donne <<d>> louches.
    - choice: <<q * d>> louches
      mistake: |
        Tu as servi les <<q>> litres, mais il reste encore $\frac{<<r>>}{<<d>>}$ de litre.
    - choice: <<10 * q + r>> louches
      mistake: |
        Tu as compté 10 louches par litre. Un litre en donne <<d>>.
    - choice: <<q + r * d>> louches
      mistake: |
        Tu as multiplié <<r>> par <<d>>. Ce sont les <<q>> litres entiers qui donnent chacun <<d>> louches.
  explanation: |
    Les <<q>> litres donnent $<<q>> \times <<d>> = <<q * d>>$ louches. Avec <<r>> de plus, on obtient $<<q>> + \frac{<<r>>}{<<d>>} = \frac{<<q * d + r>>}{<<d>>}$.
    On peut servir <<q * d + r>> louches.
  check: (<<q>> + \frac{<<r>>}{<<d>>}) \div \frac{1}{<<d>>}
encadrement:
  draw: { q: 5..12, r: 1..7, d: [ 3, 4, 6, 7, 8 ] }
  let:
    n: q * d + r
    t: floor(n / 10)
  where: r < d && n % 10 > 0 && n < 100
  prompt: |
    Quel encadrement de $\frac{<<n>>}{<<d>>}$ est correct ?
  right: $<<q>> < \frac{<<n>>}{<<d>>} < <<q + 1>>$
  wrong:
    - choice: $<<t>> < \frac{<<n>>}{<<d>>} < <<t + 1>>$
      mistake: |
        Tu as lu <<n / 10>>, comme s'il s'agissait de dixièmes. Ici, <<d>> parts suffisent pour faire une unité.
    - choice: $<<q - 1>> < \frac{<<n>>}{<<d>>} < <<q>>$
      mistake: |
        Tu as placé le quotient <<q>> à droite. Avec le reste, la fraction dépasse <<q>>.
    - choice: $<<q * d>> < \frac{<<n>>}{<<d>>} < <<q * d + d>>$
      mistake: |
        Tu as encadré le numérateur. Il reste à diviser <<q * d>> et <<q * d + d>> par <<d>>.
    - choice: $<<r>> < \frac{<<n>>}{<<d>>} < <<r + 1>>$
      mistake: |
        Tu as pris le reste de la division. C'est le quotient qui donne les unités.
  explanation: |
    On a $<<n>> = (<<d>> \times <<q>>) + <<r>>$, donc $\frac{<<n>>}{<<d>>} = <<q>> + \frac{<<r>>}{<<d>>}$. Ce nombre est entre <<q>> et <<q + 1>>.
  check:
    statement: true
lecteurs:
  cases:
    - { n: 3, d: 4, m: 17, all: 24, a: 2, b: 3, e: 8 }
    - { n: 3, d: 4, m: 13, all: 20, a: 1, b: 2, e: 5 }
    - { n: 4, d: 5, m: 23, all: 30, a: 2, b: 3, e: 6 }
    - { n: 7, d: 9, m: 25, all: 36, a: 2, b: 3, e: 12 }
    - { n: 7, d: 8, m: 19, all: 24, a: 3, b: 4, e: 12 }
    - { n: 7, d: 10, m: 19, all: 30, a: 3, b: 5, e: 15 }
    - { n: 5, d: 6, m: 13, all: 18, a: 2, b: 3, e: 9 }
    - { n: 5, d: 8, m: 13, all: 24, a: 1, b: 2, e: 12 }
    - { n: 3, d: 5, m: 11, all: 20, a: 1, b: 2, e: 10 }
    - { n: 9, d: 10, m: 33, all: 40, a: 4, b: 5, e: 20 }
    - { n: 11, d: 12, m: 31, all: 36, a: 3, b: 4, e: 18 }
    - { n: 2, d: 3, m: 19, all: 30, a: 1, b: 2, e: 5 }
  right: $\frac{<<n>>}{<<d>>}$
  wrong:
    - choice: $\frac{<<m>>}{<<all>>}$
      mistake: |
        Elle s'écrit avec les plus grands nombres, mais ses parts sont toutes petites. Écris tout avec le dénominateur <<all>>.
    - choice: $\frac{<<a>>}{<<b>>}$
      mistake: |
        Tu as choisi le plus petit dénominateur. Il ne l'emporte à coup sûr que si les numérateurs sont égaux.
    - choice: $\frac{<<n>>}{<<e>>}$
      mistake: |
        Tu l'as crue supérieure à $\frac{<<n>>}{<<d>>}$ parce que $<<e>> > <<d>>$. Partager en <<e>> donne de plus petites parts.
  explanation: |
    On écrit tout avec le dénominateur <<all>> : $\frac{<<n>>}{<<d>>} = \frac{<<n * all / d>>}{<<all>>}$, $\frac{<<a>>}{<<b>>} = \frac{<<a * all / b>>}{<<all>>}$ et $\frac{<<n>>}{<<e>>} = \frac{<<n * all / e>>}{<<all>>}$.
    Le plus grand numérateur est <<n * all / d>>, qui dépasse aussi <<m>> : la plus grande fraction est $\frac{<<n>>}{<<d>>}$.
  check:
    pick: largest
ordre-croissant:
  - cases:
      - { a: 7, b: 4, m: 9, all: 8, d: 2 }
      - { a: 5, b: 3, m: 7, all: 6, d: 2 }
      - { a: 5, b: 3, m: 13, all: 12, d: 4 }
      - { a: 7, b: 4, m: 13, all: 12, d: 3 }
      - { a: 8, b: 5, m: 11, all: 10, d: 2 }
      - { a: 7, b: 5, m: 17, all: 15, d: 3 }
      - { a: 3, b: 2, m: 9, all: 8, d: 4 }
      - { a: 11, b: 6, m: 17, all: 12, d: 2 }
      - { a: 7, b: 5, m: 23, all: 20, d: 4 }
    prompt: |
      Trois planches mesurent, en mètres, $\frac{<<a>>}{<<b>>}$, $\frac{<<m>>}{<<all>>}$ et $1 + \frac{1}{<<d>>}$. Quel rangement de ces longueurs est correct ?
    right: $\frac{<<m>>}{<<all>>} < 1 + \frac{1}{<<d>>} < \frac{<<a>>}{<<b>>}$
    wrong:
      - choice: $1 + \frac{1}{<<d>>} < \frac{<<a>>}{<<b>>} < \frac{<<m>>}{<<all>>}$
        mistake: |
          Tu as rangé les numérateurs, alors que les parts n'ont pas la même taille.
      - choice: $\frac{<<m>>}{<<all>>} < \frac{<<a>>}{<<b>>} < 1 + \frac{1}{<<d>>}$
        mistake: |
          Tu as cru que seul le nombre mixte dépassait 1. Or $\frac{<<a>>}{<<b>>} = 1 + \frac{<<a - b>>}{<<b>>}$.
      - choice: $\frac{<<a>>}{<<b>>} < 1 + \frac{1}{<<d>>} < \frac{<<m>>}{<<all>>}$
        mistake: |
          Ces nombres vont du plus grand au plus petit. Or le signe utilisé se lit « est inférieur à ».
    explanation: |
      On écrit tout avec le dénominateur <<all>> : $\frac{<<a>>}{<<b>>} = \frac{<<a * all / b>>}{<<all>>}$ et $1 + \frac{1}{<<d>>} = \frac{<<all + all / d>>}{<<all>>}$.
      Comme $<<m>> < <<all + all / d>> < <<a * all / b>>$, on obtient $\frac{<<m>>}{<<all>>} < 1 + \frac{1}{<<d>>} < \frac{<<a>>}{<<b>>}$.
    check:
      statement: true
  - cases:
      - { a: 5, b: 4, m: 11, all: 8, d: 2 }
      - { a: 6, b: 5, m: 13, all: 10, d: 2 }
      - { a: 4, b: 3, m: 17, all: 12, d: 2 }
      - { a: 6, b: 5, m: 19, all: 15, d: 3 }
    prompt: |
      Trois planches mesurent, en mètres, $\frac{<<m>>}{<<all>>}$, $1 + \frac{1}{<<d>>}$ et $\frac{<<a>>}{<<b>>}$. Quel rangement de ces longueurs est correct ?
    right: $\frac{<<a>>}{<<b>>} < \frac{<<m>>}{<<all>>} < 1 + \frac{1}{<<d>>}$
    wrong:
      - choice: $1 + \frac{1}{<<d>>} < \frac{<<a>>}{<<b>>} < \frac{<<m>>}{<<all>>}$
        mistake: |
          Tu as rangé les numérateurs, ou les dénominateurs. Il faut d'abord des parts de même taille.
      - choice: $\frac{<<m>>}{<<all>>} < \frac{<<a>>}{<<b>>} < 1 + \frac{1}{<<d>>}$
        mistake: |
          Tu as rangé selon la taille des parts, sans regarder combien on en prend.
      - choice: $1 + \frac{1}{<<d>>} < \frac{<<m>>}{<<all>>} < \frac{<<a>>}{<<b>>}$
        mistake: |
          Ces nombres vont du plus grand au plus petit. Or le signe utilisé se lit « est inférieur à ».
    explanation: |
      On écrit tout avec le dénominateur <<all>> : $\frac{<<a>>}{<<b>>} = \frac{<<a * all / b>>}{<<all>>}$ et $1 + \frac{1}{<<d>>} = \frac{<<all + all / d>>}{<<all>>}$.
      Comme $<<a * all / b>> < <<m>> < <<all + all / d>>$, on obtient $\frac{<<a>>}{<<b>>} < \frac{<<m>>}{<<all>>} < 1 + \frac{1}{<<d>>}$.
    check:
      statement: true
meche:
  draw: { n: 1..6, d: [ 4, 5, 8, 10 ], k: 3..5, r: 1..4 }
  let:
    m: n * k + r
  where: n + 1 < d && r < k && 2 * n + 1 < n * k
  prompt: |
    Pour percer une étagère, Noé cherche une mèche dont le diamètre, en centimètres, est plus grand que $\frac{<<n>>}{<<d>>}$ et plus petit que $\frac{<<n + 1>>}{<<d>>}$. Quel diamètre convient ?
  right: $\frac{<<m>>}{<<d * k>>}$ cm
  wrong:
    - choice: $\frac{<<2 * n + 1>>}{<<d * k>>}$ cm
      mistake: |
        Tu as doublé les numérateurs pour choisir <<2 * n + 1>>, entre <<2 * n>> et <<2 * n + 2>>. Pour passer de <<d>> à <<d * k>>, il faut multiplier par <<k>>.
    - choice: $\frac{<<2 * n + 2>>}{<<2 * d>>}$ cm
      mistake: |
        Tu as pris une autre écriture de $\frac{<<n + 1>>}{<<d>>}$ : elle n'est pas plus petite.
    - choice: $\frac{<<2 * n>>}{<<2 * d>>}$ cm
      mistake: |
        Tu as pris une autre écriture de $\frac{<<n>>}{<<d>>}$ : elle n'est pas plus grande.
    - choice: $\frac{<<n>>}{<<d + 1>>}$ cm
      mistake: |
        Tu as augmenté le dénominateur de $\frac{<<n>>}{<<d>>}$. Cela rend la fraction plus petite, pas plus grande.
    - choice: $\frac{<<2 * n + 1>>}{<<d>>}$ cm
      mistake: |
        Tu as doublé les numérateurs pour choisir <<2 * n + 1>>, sans doubler le dénominateur.
    - choice: $\frac{<<n * k>>}{<<d * k>>}$ cm
      mistake: |
        Tu as multiplié par <<k>> le haut et le bas de $\frac{<<n>>}{<<d>>}$. Sa valeur n'a pas augmenté.
  explanation: |
    On coupe les parts plus finement : $\frac{<<n>>}{<<d>>} = \frac{<<n * k>>}{<<d * k>>}$ et $\frac{<<n + 1>>}{<<d>>} = \frac{<<n * k + k>>}{<<d * k>>}$.
    Comme <<m>> est entre <<n * k>> et <<n * k + k>>, la mèche de $\frac{<<m>>}{<<d * k>>}$ cm convient.
  check:
    test: \frac{<<n>>}{<<d>>} < X \land X < \frac{<<n + 1>>}{<<d>>}
