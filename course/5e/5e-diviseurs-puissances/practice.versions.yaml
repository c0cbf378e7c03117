un-multiple:
  draw: { a: [6, 8, 12, 14, 16, 18, 22, 24], k: 3..9, j: 2..8 }
  let:
    h: a * j + a / 2
  where: a * k <= 130 && h < 130
  prompt: |
    Lequel de ces nombres est un multiple de <<a>> ?
  right: $<<a * k>>$
  wrong:
    - choice: $<<a / 2>>$
      mistake: |
        C'est un diviseur de <<a>>. Un multiple de <<a>> est dans la table de <<a>>.
    - choice: '$<<(a < 10 ? 20 : 100) + a>>$'
      mistake: |
        Tu as regardé la fin du nombre. Se terminer par <<a>> ne suffit pas pour être dans sa table.
    - choice: $<<h>>$
      mistake: |
        Il est dans la table de <<a / 2>>, mais tombe entre <<a * j>> et <<a * j + a>> dans celle de <<a>>.
    - choice: $<<a + 10>>$
      mistake: |
        Tu as ajouté 10 à <<a>>. Les multiples de <<a>> vont de <<a>> en <<a>>.
  explanation: |
    $<<a * k>> = <<a>> \times <<k>>$, donc <<a * k>> est un multiple de <<a>>.
  check:
    test: X \bmod <<a>> = 0
sept-au-carre:
  draw: { a: [3, 4, 5, 6, 8, 9, 10, 11, 12, 20] }
  prompt: |
    Combien vaut $<<a>>^2$ ?
  right: $<<a * a>>$
  wrong:
    - choice: $<<2 * a>>$
      mistake: |
        Tu as calculé le double de <<a>>.
    - choice: $<<a + 2>>$
      mistake: |
        Tu as ajouté l'exposant, qui sert seulement à compter les facteurs.
    - choice: $<<11 * a>>$
      when: a < 10
      mistake: |
        Tu as écrit deux fois <<a>> côte à côte, mais il faut les multiplier.
    - choice: $<<10 * a + 2>>$
      mistake: |
        Tu as lu l'exposant comme un chiffre des unités.
    - choice: $<<a / 2>>$
      when: a % 2 == 0
      mistake: |
        Tu as divisé par 2. L'exposant compte les facteurs d'un produit.
  explanation: |
    $<<a>>^2 = <<a>> \times <<a>> = <<a * a>>$.
  check: <<a>> \times <<a>>
par-trois:
  cases:
    - { m: 3 }
    - { m: 9 }
  draw: { k: 14..320, a: 11..98, b: 11..98, c: 11..98 }
  let:
    n: m * k
    u: 10 * a + m
    v: 100 * m + b
    z: '10 * c + (m == 3 ? 6 : 3)'
    digits: '[floor(n / 100), floor(n / 10) % 10, n % 10]'
  where: n > 110 && n < 999 && n % 10 % 3 > 0 && u % m > 0 && v % m > 0 && z % m > 0 && (m == 3 || z % 3 == 0)
  prompt: |
    Lequel de ces nombres est divisible par <<m>> ?
  right: $<<n>>$
  wrong:
    - choice: $<<u>>$
      mistake: |
        Tu as regardé le dernier chiffre. C'est la somme des chiffres qui compte.
    - choice: $<<v>>$
      mistake: |
        Il commence par <<m>>, mais la somme de ses chiffres est <<floor(b / 10) + b % 10 + m>>.
    - choice: $<<z>>$
      when: m == 3
      mistake: |
        Tu as regardé le dernier chiffre. C'est la somme des chiffres qui compte.
    - choice: $<<z>>$
      when: m == 9
      mistake: |
        Tu as utilisé le critère de 3. La somme de ses chiffres, <<floor(c / 10) + c % 10 + 3>>, n'est pas dans la table de 9.
  explanation: |
    $<<list(digits, ' + ')>> = <<sum(digits)>>$, et <<sum(digits)>> est divisible par <<m>>.
  check:
    test: X \bmod <<m>> = 0
deux-au-cube:
  draw: { a: [2, 3, 5, 6, 10, 20, 30, 40, 50, 100] }
  prompt: |
    Combien vaut $<<a>>^3$ ?
  right: $<<a ** 3>>$
  wrong:
    - choice: $<<3 * a>>$
      mistake: |
        Tu as calculé $<<a>> + <<a>> + <<a>>$. Les trois <<a>> se multiplient.
    - choice: $<<a * a>>$
      mistake: |
        C'est le carré de <<a>> : il manque un facteur.
    - choice: $<<3 ** a>>$
      when: a < 7 && a != 3
      mistake: |
        Tu as multiplié <<a>> facteurs égaux à 3. C'est <<a>> que l'on répète : l'exposant 3 compte les facteurs.
    - choice: $<<a + 3>>$
      mistake: |
        Tu as ajouté l'exposant, au lieu de t'en servir pour compter les facteurs.
    - choice: $<<a ** 4>>$
      mistake: |
        Tu as fait trois multiplications, donc écrit quatre facteurs. Il n'en faut que trois.
    - choice: $<<a * 1000>>$
      when: a > 10
      mistake: |
        Tu as écrit trois zéros de plus, ce qui multiplie par 1 000.
  explanation: |
    $<<a>>^3 = <<a>> \times <<a>> \times <<a>> = <<a * a>> \times <<a>> = <<a ** 3>>$.
  check: <<a>> \times <<a>> \times <<a>>
reste-cartes:
  draw: { n: [32, 40, 44, 52, 54, 60, 78], j: 5..9 }
  let:
    q: floor(n / j)
    r: n % j
  where: r > 0
  prompt: |
    On distribue <<n>> cartes à <<j>> joueurs. Chacun en reçoit le même nombre, le plus grand possible. Combien de cartes reste-t-il ?
  right: $<<r>>$
  wrong:
    - choice: $<<q>>$
      mistake: |
        C'est le quotient : le nombre de cartes de chaque joueur.
    - choice: $<<r + j>>$
      mistake: |
        Tu as arrêté trop tôt : avec <<r + j>> cartes, on peut encore faire un tour de distribution.
    - choice: $<<j - r>>$
      mistake: |
        C'est le nombre de cartes qui manquent pour faire un tour de plus.
    - choice: $<<n - r>>$
      mistake: |
        C'est le nombre de cartes distribuées.
  explanation: |
    $<<n>> = <<j>> \times <<q>> + <<r>>$, et <<r>> est plus petit que <<j>>.
  check: <<n>> \bmod <<j>>
compter-diviseurs:
  draw: { n: [12, 15, 16, 18, 21, 24, 28, 30, 32, 36, 40, 42, 45] }
  let:
    t: divisors(n).length
  prompt: |
    Combien le nombre <<n>> a-t-il de diviseurs ?
  right: $<<t>>$
  wrong:
    - choice: $<<t - 2>>$
      mistake: |
        Tu as sans doute oublié 1 et <<n>>.
    - choice: $<<ceil(t / 2)>>$
      mistake: |
        Tu as compté les produits égaux à <<n>>. Il faut compter leurs facteurs.
    - choice: $<<t - 1>>$
      mistake: |
        Il t'en manque un. As-tu pensé à 1, et à <<n>> lui-même ?
    - choice: $<<t + 1>>$
      when: t % 2 == 1
      mistake: |
        Tu as compté deux fois le diviseur <<sqrt(n)>>.
    - choice: $<<2 * t>>$
      mistake: |
        Tu as écrit chaque produit dans les deux sens, et compté deux fois ses facteurs.
  explanation: |
    On les cherche deux par deux, à partir de $1 \times <<n>>$. On en trouve <<t>> : <<list(divisors(n))>>.
  check:
    python: print(sum(<<n>> % d == 0 for d in range(1, <<n>> + 1)))
deux-et-neuf:
  cases:
    - { m: 2 }
    - { m: 5 }
  draw: { k: 30..420, a: 121..999, b: 80..999, c: 10..99 }
  let:
    n: 9 * m * k
    u: 9 * a
    v: 3 * m * b
    z: '100 * c + 90 + (m == 2 ? 2 : 5)'
    digits: '[floor(n / 1000), floor(n / 100) % 10, floor(n / 10) % 10, n % 10]'
  where: min(n, v) > 1000 && max(n, v) < 9999 && a % m > 0 && b % 3 > 0 && z % 3 > 0
  prompt: |
    Lequel de ces nombres est divisible à la fois par <<m>> et par 9 ?
  right: $<<n>>$
  wrong:
    - choice: $<<u>>$
      mistake: |
        Tu n'as testé que 9. Il se termine par <<u % 10>> : il n'est pas divisible par <<m>>.
    - choice: $<<v>>$
      mistake: |
        Tu as confondu deux critères : la somme de ses chiffres est divisible par 3, pas par 9.
    - choice: $<<z>>$
      mistake: |
        Il est divisible par <<m>> et contient un 9, mais la somme de ses chiffres est <<floor(c / 10) + c % 10 + 9 + m>>.
  explanation: |
    Il se termine par <<n % 10>>, et la somme de ses chiffres est $<<list(digits, ' + ')>> = <<sum(digits)>>$.
  check:
    test: X \bmod <<m>> = 0 \land X \bmod 9 = 0
cote-du-carre:
  draw: { a: [3, 5, 6, 7, 8, 9, 10, 11, 20, 30] }
  let:
    s: a * a
  prompt: |
    Un carré a une aire de <<s>> cm². Combien mesure son côté ?
  right: <<a>> cm
  wrong:
    - choice: <<s / 2>> cm
      mistake: |
        Tu as pris la moitié. On cherche le nombre qui, multiplié par lui-même, donne <<s>>.
    - choice: <<s / 4>> cm
      mistake: |
        Tu as divisé par 4, comme si <<s>> était le périmètre.
    - choice: <<4 * a>> cm
      mistake: |
        C'est le périmètre de ce carré. On ne demande qu'un côté.
    - choice: <<s * s>> cm
      when: a < 6 || a == 10
      mistake: |
        Tu as élevé l'aire au carré. C'est le carré du côté qui vaut <<s>>.
  explanation: |
    $<<a>>^2 = <<s>>$, donc le côté mesure <<a>> cm.
  check:
    test: X^2 = <<s>>
produit-et-carre:
  draw: { a: 2..5, b: 3..10 }
  where: a != b && a * b * b <= 300
  prompt: |
    Combien vaut $<<a>> \times <<b>>^2$ ?
  right: $<<a * b * b>>$
  wrong:
    - choice: $<<2 * a * b>>$
      mistake: |
        Tu as remplacé le carré de <<b>> par son double.
    - choice: $<<(a * b) ** 2>>$
      mistake: |
        Tu as multiplié avant d'élever au carré. L'exposant ne porte que sur <<b>>.
    - choice: $<<a + b * b>>$
      mistake: |
        Ton carré est juste, mais tu lui as ajouté <<a>>. Il faut le multiplier par <<a>>.
    - choice: $<<a * b>>$
      mistake: |
        Tu as oublié l'exposant.
  explanation: |
    Le carré passe d'abord : $<<a>> \times <<b * b>> = <<a * b * b>>$.
  check: <<a>> \times <<b>> \times <<b>>
parenthese-au-carre:
  draw: { c: [4, 5, 10], a: 2..7, b: 2..7 }
  let:
    t: c ** 3
    s: a + b
  where: s * s < t && s <= 12
  prompt: |
    Combien vaut $<<c>>^3 - (<<a>> + <<b>>)^2$ ?
  right: $<<t - s * s>>$
  wrong:
    - choice: $<<t - a * a - b * b>>$
      mistake: |
        Tu as élevé <<a>> et <<b>> au carré séparément. Il faut d'abord calculer la parenthèse.
    - choice: $<<3 * c - 2 * s>>$
      when: 3 * c > 2 * s
      mistake: |
        Tu as multiplié par les exposants, et calculé $<<3 * c>> - <<2 * s>>$.
    - choice: $<<t - a - b * b>>$
      mistake: |
        Tu n'as élevé que le dernier nombre au carré. L'exposant porte sur toute la parenthèse.
    - choice: $<<t - 2 * s>>$
      mistake: |
        Tu as doublé la parenthèse, au lieu de l'élever au carré.
  explanation: |
    $<<c>>^3 - <<s>>^2 = <<t>> - <<s * s>> = <<t - s * s>>$.
  check: <<c>>^3 - (<<a>> + <<b>>)^2
