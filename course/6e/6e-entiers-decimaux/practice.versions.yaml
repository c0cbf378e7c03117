chiffre-dixiemes:
  - draw: { a: 1..9, b: 1..9, u: 1..9, t: 1..9, c: 1..8, m: 1..9 }
    let:
      n: 100 * a + 10 * b + u + t / 10 + c / 100 + m / 1000
    where: distinct(a, b, u, t, c, m)
    prompt: |
      Quel est le chiffre des centièmes du nombre <<n>> ?
    right: $<<c>>$
    wrong:
      - choice: $<<a>>$
        mistake: |
          Tu as confondu centaines et centièmes. Les centièmes sont après la virgule.
      - choice: $<<m>>$
        mistake: |
          Tu as compté trois rangs, comme pour les centaines : <<m>> est le chiffre des millièmes.
      - choice: $<<t>>$
        mistake: |
          Tu as pris le chiffre des dixièmes. Les centièmes sont un rang plus loin.
    explanation: |
      Le chiffre des centièmes est le deuxième chiffre après la virgule. Ici, c'est <<c>>.
    check: \lfloor <<n>> \times 100 \rfloor \bmod 10
  - draw: { a: 1..9, b: 1..8, u: 1..9, t: 1..9, c: 1..9 }
    let:
      n: 100 * a + 10 * b + u + t / 10 + c / 100
    where: distinct(a, b, u, t, c)
    prompt: |
      Quel est le chiffre des dizaines du nombre <<n>> ?
    right: $<<b>>$
    wrong:
      - choice: $<<t>>$
        mistake: |
          Tu as confondu dizaines et dixièmes. Les dizaines sont avant la virgule.
      - choice: $<<u>>$
        mistake: |
          Tu as pris le premier chiffre avant la virgule : <<u>> est le chiffre des unités.
      - choice: $<<a>>$
        mistake: |
          Tu as compté un rang de trop : <<a>> est le chiffre des centaines.
    explanation: |
      Le chiffre des dizaines est juste à gauche de celui des unités. Ici, c'est <<b>>.
    check: \lfloor <<n>> \div 10 \rfloor \bmod 10
en-chiffres:
  cases:
    - { m: 6, k: 4, u: 30, words: six millions quatre mille trente }
    - { m: 8, k: 50, u: 7, words: huit millions cinquante mille sept }
  let:
    n: 1000000 * m + 1000 * k + u
  prompt: |
    Comment s'écrit en chiffres le nombre « <<words>> » ?
  right: <<n>>
  wrong:
    - choice: <<n + 9000 * k>>
      mistake: |
        Tu as écrit <<10 * k>> milliers. La classe des milliers doit contenir <<String(k).padStart(3, '0')>>.
    - choice: <<100000 * m + 1000 * k + u>>
      mistake: |
        Il manque un zéro devant <<k>> : sans lui, le <<m>> n'est plus dans la classe des millions.
    - choice: <<n + 9 * u>>
      mistake: |
        Tu as écrit <<10 * u>> à la fin. La dernière classe doit contenir <<String(u).padStart(3, '0')>>.
    - choice: <<n + 999000000 * m>>
      mistake: |
        Tu as écrit une classe de trop : le <<m>> se retrouve dans les milliards.
  explanation: |
    Après les <<m>> millions, chaque classe a trois chiffres. On complète <<k>> et <<u>> avec des zéros à gauche.
  check: <<m>> \times 1000000 + <<k>> \times 1000 + <<u>>
centiemes-en-decimal:
  cases:
    - { d: 1000, rank: millièmes, place: troisième, big: milliers }
    - { d: 10, rank: dixièmes, place: premier, big: dizaines }
  draw: { n: [ 4, 6, 9, 27, 53 ] }
  where: 'd == 10 ? n > 10 : n < 10'
  prompt: |
    Quelle est l'écriture décimale de <<n>> <<rank>> ?
  right: $<<n / d>>$
  wrong:
    - choice: $<<n / 100>>$
      mistake: |
        Tu as écrit <<n>> centièmes. Le <<n % 10>> doit être au <<place>> rang après la virgule.
    - choice: $<<n * d>>$
      mistake: |
        Ce sont <<n>> <<big>>. Les <<rank>> sont bien plus petits qu'une unité.
    - choice: $<<n / 10000>>$
      when: d == 1000
      mistake: |
        Tu as mis trois zéros après la virgule : le <<n>> est un rang trop loin.
    - choice: $<<n + 0.1>>$
      when: d == 10
      mistake: |
        Tu as écrit <<n>> unités et un dixième.
    - choice: $<<n / 1000>>$
      when: d == 10
      mistake: |
        Tu as mis un zéro avant <<n>>, comme dans 10 : cela donne des millièmes.
  explanation: |
    Les <<rank>> sont au <<place>> rang après la virgule. On y place le <<n % 10>> : on écrit <<n / d>>.
  check: \frac{<<n>>}{<<d>>}
abscisse-k:
  cases:
    - { q: 11, t: 4 }
    - { q: 6, t: 8 }
  drawing: points-k
  right: $<<q + t / 10>>$
  wrong:
    - choice: $<<q + (t + 1) / 10>>$
      mistake: |
        Tu as compté aussi le trait du <<q>>. Compte les intervalles, pas les traits.
    - choice: $<<q + 2 - t / 10>>$
      mistake: |
        Tu as ajouté les dixièmes au lieu de les retirer. K est <<10 - t>> dixièmes avant <<q + 1>>, et non après : son abscisse est inférieure à <<q + 1>>.
    - choice: $<<q + t / 100>>$
      mistake: |
        Tu as compté en centièmes. L'unité est partagée en 10 : les intervalles sont des dixièmes.
    - choice: $<<q + t>>$
      mistake: |
        Tu as compté une unité par intervalle. Chacun ne vaut qu'un dixième.
  explanation: |
    De <<q>> à <<q + 1>>, chaque intervalle vaut un dixième. K est <<t>> dixièmes après <<q>>, donc son abscisse est <<q + t / 10>>.
fraction-decimale:
  cases:
    - { q: 13, r: 7, d: 10, rank: dixièmes, other: 100 }
    - { q: 4, r: 125, d: 1000, rank: millièmes, other: 100 }
  let:
    n: q * d + r
    v: n / d
  prompt: |
    Quelle fraction décimale est égale à <<v>> ?
  right: $\frac{<<n>>}{<<d>>}$
  wrong:
    - choice: $\frac{<<n>>}{<<other>>}$
      mistake: |
        Tu as pris des centièmes. Dans <<v>>, le dernier chiffre est au rang des <<rank>>.
    - choice: $\frac{<<r>>}{<<d>>}$
      mistake: |
        Tu as oublié les <<q>> unités, qui valent <<q * d>> <<rank>>.
    - choice: $\frac{<<q>>}{<<r>>}$
      mistake: |
        Tu as remplacé la virgule par un trait de fraction. Or ce trait indique une division.
    - choice: $\frac{<<n>>}{<<10 ** String(n).length>>}$
      mistake: |
        Tu as compté tous les chiffres du nombre. Seuls ceux qui suivent la virgule donnent le dénominateur.
  explanation: |
    <<q>> unités font <<q * d>> <<rank>>. Avec <<r>> de plus, on obtient <<n>> <<rank>>.
  check: <<v>>
le-plus-grand:
  - draw: { q: [ 2, 3, 8, 12 ], t: [ 4, 5, 7, 8 ] }
    right: $<<q + t / 10>>$
    wrong:
      - choice: $<<q + (t - 2) / 10 + 0.076>>$
        mistake: |
          Tu as choisi le nombre le plus long. Compare plutôt les chiffres des dixièmes.
      - choice: $<<q + t / 10 - 0.02>>$
        mistake: |
          Tu as comparé <<10 * t - 2>> et <<t>>. Or <<t>> dixièmes font <<10 * t>> centièmes.
      - choice: $<<q + 0.09>>$
        mistake: |
          Le 9 est un grand chiffre, mais il est aux centièmes. Compare d'abord les dixièmes.
    explanation: |
      Les parties entières sont égales. Le plus grand chiffre des dixièmes est <<t>> : c'est <<q + t / 10>> qui l'emporte.
    check:
      pick: largest
  - draw: { q: [ 4, 6, 7 ], t: 2..4 }
    prompt: |
      Lequel de ces nombres est le plus petit ?
    right: $<<q + t / 10 + 0.08>>$
    wrong:
      - choice: $<<q + (t + 1) / 10>>$
        mistake: |
          Tu as comparé <<t + 1>> et <<10 * t + 8>>. Or <<t + 1>> dixièmes font <<10 * t + 10>> centièmes.
      - choice: $<<q + (t + 2) / 10 + 0.01>>$
        mistake: |
          Le 1 est un petit chiffre, mais il est aux centièmes. Compare d'abord les dixièmes.
      - choice: $<<q + (t + 1) / 10 + 0.005>>$
        mistake: |
          Tu l'as cru plus petit parce qu'il a des millièmes. Compare d'abord les dixièmes.
    explanation: |
      Les parties entières sont égales. Le plus petit chiffre des dixièmes est <<t>>. Le plus petit nombre est donc <<q + t / 10 + 0.08>>.
    check:
      pick: smallest
nombre-mixte:
  cases:
    - { d: 100, rank: centièmes, place: deuxième }
    - { d: 1000, rank: millièmes, place: troisième }
  draw: { q: [ 3, 5, 12 ], n: [ 4, 6, 9 ] }
  prompt: |
    Quelle est l'écriture décimale de $<<q>> + \frac{<<n>>}{<<d>>}$ ?
  right: $<<q + n / d>>$
  wrong:
    - choice: $<<q + n / 10>>$
      mistake: |
        Tu as écrit <<n>> dixièmes. Le <<n>> doit arriver au <<place>> rang après la virgule.
    - choice: $<<(q + n) / d>>$
      mistake: |
        Tu as ajouté <<q>> et <<n>>. Mais <<q>> compte des unités, pas des <<rank>>.
    - choice: $<<q + n / d / 10>>$
      mistake: |
        Tu as mis autant de zéros que dans <<d>> : le <<n>> est un rang trop loin.
  explanation: |
    Les <<rank>> sont au <<place>> rang après la virgule : on y place le <<n>>. Avec les <<q>> unités, on obtient <<q + n / d>>.
  check: <<q>> + \frac{<<n>>}{<<d>>}
entre-deux:
  cases:
    - { q: 5, t: 1 }
    - { q: 2, t: 7 }
  draw: { c: 2..8 }
  let:
    a: q + t / 10
    b: a + 0.1
  prompt: |
    Quel nombre peut-on intercaler entre <<a>> et <<b>> ?
  right: $<<a + c / 100>>$
  wrong:
    - choice: C'est impossible
      mistake: |
        Aucun dixième ne se glisse entre les deux, mais tu peux utiliser les centièmes.
    - choice: $<<q + t / 100 + 0.005>>$
      mistake: |
        Tu as glissé un zéro avant le <<t>>. Avec 0 dixième, ce nombre est plus petit que <<a>>.
    - choice: $<<b + 0.01>>$
      mistake: |
        Tu as prolongé le plus grand des deux nombres : <<b + 0.01>> dépasse <<b>> d'un centième.
  explanation: |
    Après les <<q>> unités, il faut entre <<10 * t>> et <<10 * t + 10>> centièmes. Le nombre <<a + c / 100>> convient.
  check:
    test: <<a>> < X \land X < <<b>>
arrondi-dixieme:
  cases:
    - { c: 3 }
    - { c: 7 }
  draw: { q: [ 16, 37, 42, 58 ], t: [ 2, 3, 6, 7 ] }
  let:
    a: q + t / 10
    n: a + c / 100
    v: round(n, 1)
  prompt: |
    Quel est l'arrondi au dixième de <<n>> ?
  right: $<<v>>$
  wrong:
    - choice: $<<a>>$
      when: c > 4
      mistake: |
        Tu as seulement effacé le <<c>>. Or <<n>> est plus proche de <<v>> que de <<a>>.
    - choice: $<<a + 0.1>>$
      when: c < 5
      mistake: |
        Tu as arrondi au-dessus. Or <<n>> est plus proche de <<a>> que de <<a + 0.1>>.
    - choice: $<<round(n, 0)>>$
      mistake: |
        C'est l'arrondi à l'unité. Il faut garder un chiffre après la virgule.
    - choice: $<<10 * round(n / 10, 0)>>$
      mistake: |
        Tu as arrondi à la dizaine, et non au dixième.
  explanation: |
    Le nombre est entre <<a>> et <<a + 0.1>>. Son chiffre des centièmes est <<c>>, donc on prend le plus <<c > 4 ? 'grand' : 'petit'>> : <<v>>.
  check:
    value: <<n>>
    round: 1
ordre-croissant:
  - draw: { q: [ 1, 3 ], t: [ 2, 6, 7 ], m: [ 6, 8 ] }
    let:
      a: q + t / 10 + m / 1000
      b: q + t / 10 + 0.03
      c: q + (t + 1) / 10
    right: $<<a>> < <<b>> < <<c>>$
    wrong:
      - choice: $<<c>> < <<b>> < <<a>>$
        mistake: |
          Tu as rangé <<t + 1>>, <<10 * t + 3>> et <<100 * t + m>> comme des entiers. Ils ne comptent pas des parts de même taille.
      - choice: $<<b>> < <<a>> < <<c>>$
        mistake: |
          Tu as comparé <<10 * t + 3>> et <<100 * t + m>>. Regarde les centièmes : <<a>> en a 0, et <<b>> en a 3.
      - choice: $<<a>> < <<c>> < <<b>>$
        mistake: |
          Tu as comparé <<t + 1>> et <<10 * t + 3>>. Mais <<t + 1>> dixièmes font <<10 * t + 10>> centièmes.
    explanation: |
      On compare les parties décimales en millièmes : <<100 * t + m>>, <<100 * t + 30>> et <<100 * t + 100>>. On range donc <<a>>, puis <<b>>, puis <<c>>.
    check:
      statement: true
  - draw: { t: [ 3, 6, 7 ] }
    let:
      a: t / 10 - 0.02
      b: t / 10
      c: b + 0.015
    right: $<<a>> < <<b>> < <<c>>$
    wrong:
      - choice: $<<b>> < <<a>> < <<c>>$
        mistake: |
          Tu as rangé <<t>>, <<10 * t - 2>> et <<100 * t + 15>> comme des entiers. Ils ne comptent pas des parts de même taille.
      - choice: $<<c>> < <<a>> < <<b>>$
        mistake: |
          Tu as cru que plus un nombre a de chiffres après la virgule, plus il est petit.
      - choice: $<<c>> < <<b>> < <<a>>$
        mistake: |
          Tu as rangé du plus grand au plus petit : c'est l'ordre décroissant.
    explanation: |
      En millièmes, ces nombres valent <<1000 * a>>, <<1000 * b>> et <<1000 * c>>. On range donc <<a>>, puis <<b>>, puis <<c>>.
    check:
      statement: true
