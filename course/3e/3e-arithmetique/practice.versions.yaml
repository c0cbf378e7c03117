reste:
  - draw: { d: 6..9, q: 12..19, r: 8..16 }
    let:
      n: d * q + r
    where: r > d && r < 2 * d && r < q
    prompt: |
      On sait que $<<n>> = <<d>> \times <<q>> + <<r>>$. Quel est le reste de la division euclidienne de <<n>> par <<d>> ?
    right: $<<r - d>>$
    wrong:
      - choice: $<<r>>$
        mistake: |
          Tu as recopié le nombre ajouté, mais un reste est plus petit que le diviseur. Dans <<r>>, il y a encore une fois <<d>>.
      - choice: $<<q + 1>>$
        mistake: |
          C'est le quotient de cette division.
      - choice: $<<q>>$
        mistake: |
          Tu as pris l'autre facteur du produit. Le reste doit être plus petit que <<d>>.
      - choice: $<<2 * d - r>>$
        mistake: |
          C'est ce qui manque pour atteindre le multiple de <<d>> suivant, et non ce qui reste.
    explanation: |
      Comme $<<r>> = <<d>> + <<r - d>>$, on a $<<n>> = <<d>> \times <<q + 1>> + <<r - d>>$, avec $<<r - d>> < <<d>>$.
    check: <<n>> \bmod <<d>>
  - draw: { d: 6..9, q: 12..19, r: 8..16 }
    let:
      n: d * q + r
    where: r > d && r < 2 * d && r < q
    prompt: |
      On sait que $<<n>> = <<d>> \times <<q>> + <<r>>$. Quel est le reste de la division euclidienne de <<n>> par <<q>> ?
    right: $<<r>>$
    wrong:
      - choice: $<<r - d>>$
        mistake: |
          C'est le reste de la division par <<d>>. Ici, le diviseur est <<q>>.
      - choice: $<<d>>$
        mistake: |
          C'est le quotient de cette division.
      - choice: $<<q>>$
        mistake: |
          C'est le diviseur. Le reste lui est strictement inférieur.
      - choice: $<<q - r>>$
        mistake: |
          C'est ce qui manque pour atteindre le multiple de <<q>> suivant, et non ce qui reste.
    explanation: |
      Comme $<<r>> < <<q>>$, l'égalité est bien la division euclidienne par <<q>> : le quotient est <<d>> et le reste <<r>>.
    check: <<n>> \bmod <<q>>
par-neuf:
  draw: { n: 1107..9891 by 9, a: 1019..9989 by 30, b: 1014..9888 by 18, c: 9001..9997 by 6 }
  let:
    digits: '[...String(n)].map(Number)'
    sums: '[a, b, c].map((each) => sum([...String(each)].map(Number)))'
  right: $<<n>>$
  wrong:
    - choice: $<<a>>$
      mistake: |
        Tu as regardé le dernier chiffre. C'est la somme des chiffres qui compte, et elle vaut <<sums[0]>>.
    - choice: $<<b>>$
      mistake: |
        Tu as appliqué le critère de 3 : la somme des chiffres, <<sums[1]>>, n'est pas un multiple de 9.
    - choice: $<<c>>$
      mistake: |
        Tu as regardé le premier chiffre, mais la somme des chiffres est <<sums[2]>>.
  explanation: |
    $<<list(digits, ' + ')>> = <<sum(digits)>>$, et <<sum(digits)>> est un multiple de 9.
  check:
    test: X \bmod 9 = 0
lequel-premier:
  draw: { p: [ 29, 31, 37, 41, 43, 47, 59, 61, 67, 71, 73, 79, 83, 89, 97, 101, 103 ], a: [ 39, 51, 69, 87, 93, 111 ], b: [ 49, 77, 91, 119 ], c: [ 55, 65, 85, 95 ] }
  right: $<<p>>$
  wrong:
    - choice: $<<a>>$
      mistake: |
        Tu as oublié de tester 3 : $<<a>> = 3 \times <<a / 3>>$.
    - choice: $<<b>>$
      mistake: |
        Tu as arrêté les essais avant 7 : $<<b>> = 7 \times <<b / 7>>$.
    - choice: $<<c>>$
      mistake: |
        Tu as confondu impair et premier : $<<c>> = 5 \times <<c / 5>>$.
  explanation: |
    Le nombre <<p>> n'est divisible ni par 2, ni par 3, ni par 5, ni par 7. Inutile d'aller plus loin, car $11 \times 11$ dépasse <<p>>.
  check:
    test: \isprime(X)
decomposition:
  draw: { i: 1..3, j: 1..3, p: [ 5, 7, 11 ] }
  let:
    n: 2 ** i * 3 ** j * p
  where: i + j > 2 && n < 550 && n != 180
  prompt: |
    Quelle est la décomposition de <<n>> en produit de facteurs premiers ?
  right: $<<pow(2, i)>> \times <<pow(3, j)>> \times <<p>>$
  wrong:
    - choice: $<<2 ** i>> \times <<3 ** j>> \times <<p>>$
      mistake: |
        Le produit vaut bien <<n>>, mais tu as gardé <<j > 1 ? 3 ** j : 2 ** i>>, qui n'est pas premier.
    - choice: $<<pow(2, i)>> \times <<3 ** j * p>>$
      mistake: |
        Tu as arrêté trop tôt : <<3 ** j * p>> est encore divisible par 3.
    - choice: $<<pow(2, i + 1)>> \times <<pow(3, j)>> \times <<p>>$
      mistake: |
        Tu as compté un facteur 2 de trop : ce produit vaut <<2 * n>>.
    - choice: $<<pow(2, j)>> \times <<pow(3, i)>> \times <<p>>$
      when: i != j
      mistake: |
        Tu as échangé les exposants de 2 et de 3 : ce produit vaut <<2 ** j * 3 ** i * p>>.
    - choice: $<<2 ** i>> \times <<3 ** j * p>>$
      when: i > 1
      mistake: |
        Tu as écrit un produit égal à <<n>>, sans décomposer ses deux facteurs.
  explanation: |
    $<<n>> = <<2 ** i>> \times <<3 ** j * p>> = <<list(primeFactors(n), ' \\times ')>>$.
  check:
    value: <<n>>
    form: primes
lire-diviseur:
  draw: { q: [ 5, 7, 11 ], r: [ 5, 7, 11 ], i: 1..3, p: [ 5, 7, 11 ] }
  let:
    d: 2 ** i * p
  where: q != r && (p == q || p == r) && d != 28
  prompt: |
    On donne $N = 2^3 \times <<q < r ? q : pow(r, 2)>> \times <<q < r ? pow(r, 2) : q>>$. Lequel de ces nombres est un diviseur de $N$ ?
  right: $<<d>>$
  wrong:
    - choice: $<<3 * r>>$
      mistake: |
        Tu as pris l'exposant de $2^3$ pour un facteur. Il n'y a aucun facteur 3 dans $N$.
    - choice: $16$
      mistake: |
        Tu as utilisé quatre facteurs 2, et $N$ n'en a que trois.
    - choice: $<<q * q>>$
      mistake: |
        Tu as utilisé deux facteurs <<q>>, et $N$ n'en a qu'un.
    - choice: $<<6 * q>>$
      mistake: |
        Tu as lu $2^3$ comme $2 \times 3$. Or $2^3 = 8$.
  explanation: |
    $<<d>> = <<list(primeFactors(d), ' \\times ')>>$, et tous ces facteurs se trouvent dans $N$.
  check:
    test: (2^3 \times <<q>> \times <<r>>^2) \bmod X = 0
simplifier:
  draw: { a: 2..7, b: 3..9, p: [ 2, 3 ], q: [ 3, 5, 7 ] }
  let:
    g: 2 * p * q
    top: a * g
    bottom: b * g
  where: gcd(a, b) == 1 && p != q && max(top, bottom) <= 210
  prompt: |
    Quelle est la forme irréductible de $\frac{<<top>>}{<<bottom>>}$ ?
  right: $\frac{<<a>>}{<<b>>}$
  wrong:
    - choice: $\frac{<<a * q>>}{<<b * q>>}$
      mistake: |
        Tu as simplifié par <<2 * p>>, mais il reste le facteur commun <<q>>.
    - choice: $\frac{<<a * p>>}{<<b * p>>}$
      mistake: |
        Tu as simplifié par <<2 * q>>, mais il reste le facteur commun <<p>>.
    - choice: $<<frac(a, 2 * b)>>$
      mistake: |
        Tu as barré un facteur 2 de plus en haut qu'en bas.
    - choice: $<<frac(2 * a, b)>>$
      mistake: |
        Tu as barré un facteur 2 de plus en bas qu'en haut.
    - choice: $\frac{<<b>>}{<<a>>}$
      mistake: |
        Tu as échangé le numérateur et le dénominateur en simplifiant.
  explanation: |
    $$\frac{<<top>>}{<<bottom>>} = \frac{<<list(primeFactors(top), ' \\times ')>>}{<<list(primeFactors(bottom), ' \\times ')>>} = \frac{<<a>>}{<<b>>}$$
  check:
    value: \frac{<<top>>}{<<bottom>>}
    form: irreducible
plus-grand-diviseur:
  draw: { g: [ 18, 20, 24, 28, 36, 40, 44, 45, 50, 63 ], u: 2..11, v: 3..15 }
  let:
    a: g * u
    b: g * v
    primes: divisors(g).filter(isPrime)
    once: primes[0] * primes[1]
    written: "[a, b].map(primeFactors).map((all) => list([...new Set(all)].map((p) => pow(p, all.filter((q) => q == p).length)), ' \\\\times '))"
  where: u < v && gcd(u, v) == 1 && b < 600
  prompt: |
    On donne $<<a>> = <<written[0]>>$ et $<<b>> = <<written[1]>>$. Quel est leur plus grand diviseur commun ?
  right: $<<g>>$
  wrong:
    - choice: $<<once>>$
      mistake: |
        Tu n'as pris chaque facteur commun qu'une fois, alors qu'un facteur se répète dans les deux nombres.
    - choice: $<<lcm(a, b)>>$
      mistake: |
        C'est leur plus petit multiple commun. Un diviseur de <<a>> ne dépasse pas <<a>>.
    - choice: $<<primes[1]>>$
      mistake: |
        C'est seulement leur plus grand facteur premier commun. Il faut multiplier tous les facteurs communs.
    - choice: $<<sum(primeFactors(g))>>$
      mistake: |
        Tu as additionné les facteurs communs, au lieu de les multiplier.
  explanation: |
    On multiplie les facteurs présents dans les deux nombres, autant de fois qu'ils leur sont communs : $<<list(primeFactors(g), ' \\times ')>> = <<g>>$.
  check: \gcd(<<a>> ; <<b>>)
phares:
  draw: { a: [ 4, 6, 8, 9, 10, 12, 15 ], b: [ 6, 10, 12, 14, 15, 18, 20, 21 ] }
  let:
    g: gcd(a, b)
    m: lcm(a, b)
  where: a < b && g > 1 && g < a && m <= 90
  prompt: |
    Un phare émet un éclat toutes les <<a>> s, un autre toutes les <<b>> s. Ils viennent de briller ensemble. Dans combien de temps recommenceront-ils pour la première fois ?
  right: <<m>> s
  wrong:
    - choice: <<a * b>> s
      mistake: |
        Tu as multiplié les durées. Ils brilleront bien ensemble à ce moment-là, mais pas pour la première fois.
    - choice: <<g>> s
      mistake: |
        C'est un diviseur commun. Au bout de <<g>> s, aucun phare n'a brillé de nouveau.
    - choice: <<a + b>> s
      mistake: |
        Tu as additionné les durées : <<a + b>> n'est un multiple ni de <<a>> ni de <<b>>.
    - choice: <<2 * m>> s
      when: g > 2
      mistake: |
        Tu as sauté un multiple commun : ce sera déjà la deuxième fois.
  explanation: |
    Le second phare brille à <<list(range(1, m / b).map((i) => i * b), ' s, puis à ')>> s. Seul ce dernier nombre est aussi un multiple de <<a>>.
  check: \lcm(<<a>> ; <<b>>)
rubans:
  draw: { g: [ 12, 14, 16, 18, 20, 22, 28, 30, 36 ], u: 3..7, v: 2..5 }
  let:
    a: g * u
    b: g * v
  where: u > v && gcd(u, v) == 1 && a <= 150
  prompt: |
    On découpe deux rubans, de <<a>> cm et de <<b>> cm, en morceaux tous de même longueur, sans chute. Quelle est la plus grande longueur possible pour un morceau ?
  right: <<g>> cm
  wrong:
    - choice: <<lcm(a, b)>> cm
      mistake: |
        C'est un multiple commun : un morceau ne peut pas être plus long que les rubans.
    - choice: <<g / 2>> cm
      mistake: |
        Tu as oublié un facteur commun 2 : cette longueur convient, mais on peut la doubler.
    - choice: <<a / 2>> cm
      mistake: |
        Tu as coupé le premier ruban en deux, mais cette longueur ne divise pas <<b>>.
    - choice: <<b>> cm
      mistake: |
        Tu as pris le petit ruban tout entier : il resterait une chute dans le grand.
  explanation: |
    $<<a>> = <<list(primeFactors(a), ' \\times ')>>$ et $<<b>> = <<list(primeFactors(b), ' \\times ')>>$. Leur plus grand diviseur commun est $<<list(primeFactors(g), ' \\times ')>> = <<g>>$.
  check: \gcd(<<a>> ; <<b>>)
sachets:
  cases:
    - { asked: caramels, other: nougats, first: 1 }
    - { asked: nougats, other: caramels, first: 0 }
  draw: { g: [ 6, 10, 12, 14, 15, 18, 21 ], u: 2..11, v: 2..11 }
  let:
    mine: g * u
    theirs: g * v
    p: primeFactors(g)[0]
  where: gcd(u, v) == 1 && max(mine, theirs) <= 135 && min(mine, theirs) >= 30
  prompt: |
    Avec <<first ? mine : theirs>> caramels et <<first ? theirs : mine>> nougats, un confiseur prépare le plus possible de sachets identiques, sans reste. Combien de <<asked>> met-il dans chaque sachet ?
  right: $<<u>>$
  wrong:
    - choice: $<<g>>$
      mistake: |
        C'est le nombre de sachets. Il reste à y répartir les <<asked>>.
    - choice: $<<v>>$
      mistake: |
        C'est le nombre de <<other>> dans un sachet.
    - choice: $<<u * p>>$
      mistake: |
        Tu as fait <<g / p>> sachets, en oubliant un facteur commun <<p>>.
    - choice: $<<u + v>>$
      mistake: |
        Tu as compté tous les bonbons d'un sachet, <<other>> compris.
  explanation: |
    $<<mine>> = <<list(primeFactors(mine), ' \\times ')>>$ et $<<theirs>> = <<list(primeFactors(theirs), ' \\times ')>>$. Il fait $<<list(primeFactors(g), ' \\times ')>> = <<g>>$ sachets, avec $<<mine>> \div <<g>> = <<u>>$ <<asked>> dans chacun.
  check: \frac{<<mine>>}{\gcd(<<mine>> ; <<theirs>>)}
