sonde:
  - draw: { g: 2..9, m: 2..6, u: 2..9 }
    let:
      units: "['', '', 'deux', 'trois', 'quatre', 'cinq', 'six', 'sept', 'huit', 'neuf']"
      tens: "['', '', 'vingt', 'trente', 'quarante', 'cinquante', 'soixante']"
      n: g * 10 ** 9 + m * 10 ** 7 + 100 * u
    where: distinct(g, m, u)
    prompt: |
      Une sonde spatiale a parcouru <<units[g]>> milliards <<tens[m]>> millions <<units[u]>> cents kilomètres. Comment s'écrit cette distance en chiffres ?
    right: <<n>> km
    wrong:
      - choice: <<g * 10 ** 6 + m * 10 ** 4 + 100 * u>> km
        mistake: |
          Tu as sauté la classe des milliers. Même vide, elle doit être écrite, avec trois zéros.
      - choice: <<n + 9 * m * 10 ** 7>> km
        mistake: |
          Tu as écrit <<units[m]>> cents millions. Pour <<tens[m]>> millions, on écrit 0<<m>>0.
      - choice: <<n + 99900 * u>> km
        mistake: |
          Tu as placé <<100 * u>> dans la classe des milliers, alors que le mot « mille » n'est pas dans l'énoncé.
      - choice: <<n - 9 * g * 10 ** 8>> km
        mistake: |
          Il manque un zéro devant <<10 * m>> : sans lui, le <<g>> n'est plus dans la classe des milliards.
      - choice: <<n - m * 9990000>> km
        mistake: |
          Tu as placé <<10 * m>> dans la classe des milliers, au lieu de celle des millions.
    explanation: |
      On remplit les quatre classes : <<g>> pour les milliards, 0<<m>>0 pour les millions, 000 pour les milliers et <<100 * u>> pour les unités.
    check: <<g>> \times 1000000000 + <<m>> \times 10000000 + <<u>> \times 100
  - draw: { g: 2..9, m: 2..6, u: 2..9 }
    let:
      units: "['', '', 'deux', 'trois', 'quatre', 'cinq', 'six', 'sept', 'huit', 'neuf']"
      tens: "['', '', 'vingt', 'trente', 'quarante', 'cinquante', 'soixante']"
      n: g * 10 ** 9 + u * 10 ** 6 + m * 10 ** 4
    where: distinct(g, m, u)
    prompt: |
      Une sonde spatiale a parcouru <<units[g]>> milliards <<units[u]>> millions <<tens[m]>> mille kilomètres. Comment s'écrit cette distance en chiffres ?
    right: <<n>> km
    wrong:
      - choice: <<n + 99 * u * 10 ** 6>> km
        mistake: |
          Tu as écrit <<units[u]>> cents millions. Pour <<units[u]>> millions, on écrit 00<<u>>.
      - choice: <<n / 1000>> km
        mistake: |
          Tu as oublié la classe des unités. Même vide, elle doit être écrite, avec trois zéros.
      - choice: <<n + 90000 * m>> km
        mistake: |
          Tu as écrit <<units[m]>> cent mille. Pour <<tens[m]>> mille, on écrit 0<<m>>0.
      - choice: <<n + 99 * u * 10 ** 6 + 90000 * m>> km
        mistake: |
          Tu as complété les classes avec des zéros à droite. Ils se placent à gauche.
    explanation: |
      On remplit les quatre classes : <<g>> pour les milliards, 00<<u>> pour les millions, 0<<m>>0 pour les milliers et 000 pour les unités.
    check: <<g>> \times 1000000000 + <<u>> \times 1000000 + <<m>> \times 10000
boites-de-cent:
  cases:
    - { d: 100, rank: centaines, e: 1000, other: milliers }
    - { d: 1000, rank: milliers, e: 100, other: centaines }
    - { d: 10, rank: dizaines, e: 100, other: centaines }
  draw: { a: 1012..4987 by 53, b: 123..987 by 7 }
  let:
    n: 1000 * a + b
    q: floor(n / d)
  where: n % 10 > 1 && q % 10 > 1
  prompt: |
    Une usine a fabriqué <<n>> trombones. Elle les range par boîtes de <<d>>. Combien de boîtes pleines obtient-elle ?
  right: <<q>> boîtes
  wrong:
    - choice: <<q % 10>> boîtes
      mistake: |
        C'est le chiffre des <<rank>>. Les rangs plus à gauche contiennent aussi des <<rank>>.
    - choice: <<floor(n / e)>> boîtes
      mistake: |
        C'est le nombre de <<other>> : il conviendrait pour des boîtes de <<e>>.
    - choice: <<q + 1>> boîtes
      mistake: |
        Tu as compté une boîte pour les <<n % d>> derniers trombones, mais ils ne la remplissent pas.
    - choice: <<n % d>> boîtes
      mistake: |
        C'est le nombre de trombones qui restent, une fois les boîtes remplies.
    - choice: <<q * d>> boîtes
      mistake: |
        C'est le nombre de trombones rangés, pas le nombre de boîtes.
  explanation: |
    On cherche le nombre de <<rank>>. On lit tous les chiffres jusqu'à celui des <<rank>>.
    $$<<n>> = (<<q>> \times <<d>>) + <<n % d>>$$
    L'usine obtient <<q>> boîtes pleines.
  check: \lfloor <<n>> \div <<d>> \rfloor
recomposer:
  cases:
    - { k: 10, big: dizaines, d: 100, mid: centièmes, e: 1000, small: millièmes }
    - { k: 100, big: centaines, d: 10, mid: dixièmes, e: 1000, small: millièmes }
    - { k: 100, big: centaines, d: 100, mid: centièmes, e: 1000, small: millièmes }
    - { k: 10, big: dizaines, d: 10, mid: dixièmes, e: 1000, small: millièmes }
  draw: { a: 2..9, b: 2..9, c: 2..9 }
  let:
    n: a * k + b / d + c / e
  where: distinct(a, b, c)
  prompt: |
    Un nombre est formé de <<a>> <<big>>, de <<b>> <<mid>> et de <<c>> <<small>>. Quel est ce nombre ?
  right: $<<n>>$
  wrong:
    - choice: $<<a * k + b / 10 + c / 100>>$
      mistake: |
        Tu as écrit <<b>> et <<c>> juste après la virgule. Sans zéro au rang vide, le <<c>> n'est plus aux millièmes.
    - choice: $<<a + b / d + c / e>>$
      mistake: |
        Tu as mis le <<a>> aux unités : <<a>> <<big>> font <<a * k>>.
    - choice: $<<b * k + a / d + c / e>>$
      mistake: |
        Tu as échangé les <<big>> et les <<mid>>.
    - choice: $<<a * k + b * d + c / e>>$
      mistake: |
        Tu as lu « <<d == 10 ? 'dizaines' : 'centaines'>> » à la place de « <<mid>> ».
  explanation: |
    On place chaque chiffre à son rang, et on écrit 0 aux rangs vides.
    $$<<a * k>> + \frac{<<b>>}{<<d>>} + \frac{<<c>>}{<<e>>} = <<n>>$$
  check: <<a>> \times <<k>> + \frac{<<b>>}{<<d>>} + \frac{<<c>>}{<<e>>}
zoom:
  draw: { q: [ 1, 3, 5, 7 ], c: [ 3, 4, 7 ], t: [ 3, 4, 7, 8 ] }
  let:
    from: q + c / 100
    to: from + 0.01
  where: c != t
  drawing: points-n
  right: $<<from + t / 1000>>$
  wrong:
    - choice: $<<from + t / 100>>$
      mistake: |
        Tu as avancé de <<t>> centièmes. Ce nombre dépasse <<to>>, alors que N est avant <<to>>.
    - choice: $<<q + c / 10 + t / 100>>$
      mistake: |
        Le zéro des dixièmes a disparu. Il est indispensable.
    - choice: $<<to + (10 - t) / 1000>>$
      mistake: |
        Tu as ajouté les millièmes en reculant. N est <<10 - t>> millièmes avant <<to>>, et non après.
    - choice: $<<from + (10 - t) / 1000>>$
      mistake: |
        Tu as compté les intervalles à partir de <<to>>. Il faut partir de <<from>>.
  explanation: |
    De <<from>> à <<to>>, il y a un centième, partagé en 10 : chaque intervalle vaut un millième.
    N est <<t>> millièmes après <<fixed(from, 3)>>. Son abscisse est <<from + t / 1000>>.
  check: <<from>> + <<t>> \times \frac{<<to>> - <<from>>}{10}
intrus:
  - draw: { q: [ 12, 20, 25, 40, 53, 70 ], t: 2..9 }
    let:
      n: q + t / 10
    prompt: |
      Une seule de ces écritures n'est **pas** égale à <<n>>. Laquelle ?
    right: $\frac{<<10 * q + t>>}{100}$
    wrong:
      - choice: $\frac{<<100 * q + 10 * t>>}{100}$
        mistake: |
          Cette fraction vaut <<fixed(n, 2)>>. Le zéro final ne change pas le nombre.
      - choice: $<<q>> + \frac{<<100 * t>>}{1000}$
        mistake: |
          Ne te fie pas aux zéros : <<100 * t>> millièmes font bien <<t>> dixièmes.
      - choice: $<<q>> + \frac{<<10 * t>>}{100}$
        mistake: |
          Tu as écarté les centièmes. Pourtant, <<10 * t>> centièmes font bien <<t>> dixièmes.
      - choice: $\frac{<<10 * q + t>>}{10}$
        mistake: |
          Tu as oublié que <<q>> unités font <<10 * q>> dixièmes. Avec <<t>> de plus, on a bien <<10 * q + t>> dixièmes.
    explanation: |
      Le nombre <<n>> vaut <<10 * q + t>> dixièmes. Or $\frac{<<10 * q + t>>}{100} = <<n / 10>>$ : c'est un nombre dix fois plus petit.
    check:
      test: X \ne <<n>>
  - draw: { q: [ 4, 7, 15, 20, 60 ], t: 2..9 }
    let:
      n: q + t / 100
    prompt: |
      Une seule de ces écritures n'est **pas** égale à <<n>>. Laquelle ?
    right: $<<q>> + \frac{<<t>>}{10}$
    wrong:
      - choice: $\frac{<<100 * q + t>>}{100}$
        mistake: |
          Tu as oublié que <<q>> unités font <<100 * q>> centièmes. Avec <<t>> de plus, on a bien <<100 * q + t>> centièmes.
      - choice: $<<q>> + \frac{<<10 * t>>}{1000}$
        mistake: |
          Ne te fie pas aux zéros : <<10 * t>> millièmes font bien <<t>> centièmes.
      - choice: $\frac{<<1000 * q + 10 * t>>}{1000}$
        mistake: |
          Cette fraction vaut <<fixed(n, 3)>>. Le zéro final ne change pas le nombre.
    explanation: |
      Dans <<n>>, le dernier chiffre compte des centièmes. Or $<<q>> + \frac{<<t>>}{10} = <<q + t / 10>>$ : c'est un autre nombre.
    check:
      test: X \ne <<n>>
echanges:
  draw: { a: 2..8, b: 12..38, c: 12..39 }
  let:
    n: a + b / 10 + c / 100
  where: b % 10 > 0 && c % 10 > 0 && b != c
  prompt: |
    Dans un jeu, Maya gagne <<a>> jetons d'un point, <<b>> jetons d'un dixième de point et <<c>> jetons d'un centième de point. Quel est son score ?
  right: $<<n>>$
  wrong:
    - choice: $<<a + b / 100 + c / 10000>>$
      mistake: |
        Tu as écrit les nombres à la suite. Un rang ne contient qu'un chiffre : il faut faire des échanges.
    - choice: $<<a + (b + c) / 100>>$
      mistake: |
        Tu as compté les <<b>> dixièmes comme des centièmes.
    - choice: $<<a + (b + c) / 10>>$
      mistake: |
        Tu as compté les <<c>> centièmes comme des dixièmes.
    - choice: $<<a + b / 10 + c / 1000>>$
      mistake: |
        Tu as écrit <<c / 1000>> pour <<c>> centièmes. Ils font <<c / 100>>.
  explanation: |
    <<b>> dixièmes font <<b / 10>> et <<c>> centièmes font <<c / 100>>.
    Le score de Maya est $<<a>> + <<b / 10>> + <<c / 100>> = <<n>>$.
  check: <<a>> + \frac{<<b>>}{10} + \frac{<<c>>}{100}
podium:
  cases:
    - { place: 1, word: deuxième }
    - { place: 2, word: troisième }
    - { place: 3, word: quatrième }
  draw: { q: 36..48, a: 0.03..0.09 by 0.01, b: [ 0.1, 0.2 ], c: 0.23..0.37 by 0.02, d: [ 0.4, 0.5, 0.6 ], e: [ 0.02, 0.06, 0.15 ] }
  let:
    times: '[q + c, q + d, q + a, q - e, q + b].map((t) => round(t, 2))'
    order: sorted(times)
    naive: times.toSorted((x, y) => floor(x) - floor(y) || String(x).split('.')[1] - String(y).split('.')[1])
  where: round(100 * a, 0) != round(10 * d, 0)
  prompt: |
    Voici les temps de cinq nageuses sur 50 m, en secondes : <<list(times)>>. Quel est le temps de la nageuse arrivée <<word>> ?
  right: <<order[place]>> s
  wrong:
    - choice: <<naive[place]>> s
      mistake: |
        Tu as rangé les parties décimales comme des entiers. Écris-les toutes en centièmes.
    - choice: <<order[4 - place]>> s
      when: place != 2
      mistake: |
        C'est le <<word>> plus grand temps. Dans une course, c'est le plus petit temps qui gagne.
    - choice: <<times[place]>> s
      mistake: |
        Tu as pris le <<word>> temps de la liste, sans la ranger.
    - choice: <<order[place + 1]>> s
      when: order[place + 1] != naive[place]
      mistake: |
        Tu as oublié la gagnante : <<order[0]>> a la plus petite partie entière.
    - choice: <<order[0]>> s
      when: place != 3
      mistake: |
        C'est le temps de la gagnante : sa partie entière est la plus petite.
  explanation: |
    On range les temps dans l'ordre croissant.
    $<<list(order, ' < ')>>$
    La <<word>> a nagé en <<order[place]>> s.
  check:
    python: print(sorted(<<times>>)[<<place>>])
bille:
  draw: { q: [ 4, 5, 6, 9, 12, 15 ], k: 1..3, s: -8..8 }
  let:
    a: q - k / 100
    b: q + k / 100
    v: q + s / 1000
  prompt: |
    Une bille d'acier est acceptée si son diamètre est compris entre <<a>> mm et <<b>> mm. Quelle bille est acceptée ?
  right: <<v>> mm
  wrong:
    - choice: <<q - 0.1 + (10 - k) / 1000>> mm
      mistake: |
        Tu as comparé <<910 - k>> et <<100 - k>>. En millièmes, il faut comparer <<910 - k>> et <<1000 - 10 * k>> : cette bille est trop petite.
    - choice: <<q + k / 10>> mm
      mistake: |
        Tu as confondu <<q + k / 10>> et <<b>> : un dixième vaut dix centièmes. Cette bille est trop grosse.
    - choice: <<q - 1>>,100 mm
      when: k == 1
      mistake: |
        Tu as compté 99, puis 100, après la virgule. Or 100 centièmes font une unité de plus.
    - choice: <<q - 1 + (100 - k) / 1000>> mm
      mistake: |
        Tu as confondu ce nombre avec <<a>>. Il a 0 dixième : cette bille est trop petite.
    - choice: <<b + 0.005>> mm
      mistake: |
        Tu as ignoré son dernier chiffre. Cette bille dépasse <<b>> mm de 5 millièmes.
  explanation: |
    On écrit les deux limites avec trois chiffres après la virgule : <<fixed(a, 3)>> et <<fixed(b, 3)>>.
    Comme $<<fixed(a, 3)>> < <<v>> < <<fixed(b, 3)>>$, la bille de <<v>> mm est acceptée.
  check:
    test: <<a>> < X \land X < <<b>>
prix-carburant:
  draw: { t: 15..21, c: [ 4, 6, 9 ], m: [ 2, 3, 6, 7, 8 ] }
  let:
    n: 100 * t + 10 * c + m
    cut: (10 * t + c) / 100
    v: round(n / 1000, 2)
  where: c == 9 || m < 5
  prompt: |
    Un litre de carburant coûte $\frac{<<n>>}{1000}$ €. Quel est ce prix, arrondi au centième d'euro ?
  right: <<fixed(v, 2)>> €
  wrong:
    - choice: <<fixed(cut, 2)>> €
      when: m > 4
      mistake: |
        Tu as coupé le nombre sans regarder son chiffre des millièmes, qui est <<m>>.
    - choice: <<fixed(cut + 0.01, 2)>> €
      when: m < 5
      mistake: |
        Tu as arrondi au-dessus, alors que le chiffre des millièmes n'est que <<m>>.
    - choice: <<fixed(t / 10, 2)>> €
      when: m > 4
      mistake: |
        Tu as oublié la retenue. Le 9 devient bien 0, mais les 10 centièmes obtenus donnent un dixième de plus.
    - choice: <<fixed(round(n / 1000, 1), 2)>> €
      when: m < 5
      mistake: |
        C'est l'arrondi au dixième d'euro.
    - choice: <<fixed(n / 100, 2)>> €
      mistake: |
        Tu as transformé les millièmes en centièmes. Commence par écrire $\frac{<<n>>}{1000} = <<n / 1000>>$.
  explanation: |
    On a $\frac{<<n>>}{1000} = <<n / 1000>>$ et $<<fixed(cut, 2)>> < <<n / 1000>> < <<fixed(cut + 0.01, 2)>>$.
    Le chiffre des millièmes est <<m>>, donc l'arrondi au centième est <<fixed(v, 2)>> €.
  check:
    value: \frac{<<n>>}{1000}
    round: 2
deux-arrondis:
  - draw: { q: 6..39, c: 5..9, e: 1..4 }
    let:
      v: q + 0.4 + c / 100
    prompt: |
      L'arrondi à l'unité d'un nombre est <<q>>. Son arrondi au dixième est <<q + 0.5>>. Quel peut être ce nombre ?
    right: $<<v>>$
    wrong:
      - choice: $<<q + 0.5 + e / 100>>$
        mistake: |
          Son arrondi au dixième convient, mais il est plus proche de <<q + 1>> que de <<q>>.
      - choice: $<<q + 0.4 + e / 100>>$
        mistake: |
          Son arrondi à l'unité convient, mais son arrondi au dixième est <<q + 0.4>>.
      - choice: $<<v + 0.1>>$
        mistake: |
          Tu as coupé le nombre au lieu de l'arrondir. Ses arrondis sont <<q + 1>> et <<q + 0.6>>.
      - choice: $<<q - 0.5 + e / 100>>$
        mistake: |
          Son arrondi à l'unité convient, mais son arrondi au dixième est <<q - 0.5>>.
      - choice: $<<q + 0.5>>$
        mistake: |
          Tu as recopié l'arrondi au dixième. Avec 5 dixièmes, son arrondi à l'unité est <<q + 1>>.
    explanation: |
      Le chiffre des dixièmes de <<v>> est 4, donc son arrondi à l'unité est <<q>>.
      Son chiffre des centièmes est <<c>>, donc son arrondi au dixième est <<q + 0.5>>. Les deux conditions sont remplies.
    check:
      test: \lfloor X + 0,5 \rfloor = <<q>> \land \lfloor 10 \times X + 0,5 \rfloor = 10 \times <<q + 0.5>>
  - draw: { q: 6..39, c: 1..4, e: 6..9 }
    let:
      v: q + 0.5 + c / 100
    prompt: |
      L'arrondi à l'unité d'un nombre est <<q + 1>>. Son arrondi au dixième est <<q + 0.5>>. Quel peut être ce nombre ?
    right: $<<v>>$
    wrong:
      - choice: $<<q + 0.4 + e / 100>>$
        mistake: |
          Tu as arrondi deux fois de suite. Ce nombre est plus proche de <<q>> que de <<q + 1>>.
      - choice: $<<q + 0.5 + e / 100>>$
        mistake: |
          Tu as coupé le nombre après les dixièmes. Son arrondi au dixième est <<q + 0.6>>.
      - choice: $<<q + 1.4 + e / 100>>$
        mistake: |
          Son arrondi à l'unité convient, mais son arrondi au dixième est <<q + 1.5>>.
      - choice: $<<q + 0.4 + c / 100>>$
        mistake: |
          Tu as toujours arrondi au-dessus. Ses arrondis sont <<q>> et <<q + 0.4>>.
    explanation: |
      Le chiffre des dixièmes de <<v>> est 5, donc son arrondi à l'unité est <<q + 1>>.
      Son chiffre des centièmes est <<c>>, donc son arrondi au dixième est <<q + 0.5>>. Les deux conditions sont remplies.
    check:
      test: \lfloor X + 0,5 \rfloor = <<q + 1>> \land \lfloor 10 \times X + 0,5 \rfloor = 10 \times <<q + 0.5>>
