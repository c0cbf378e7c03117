neuviemes:
  - draw: { a: 3..6, b: 2..5, d: [ 7, 11 ] }
    where: a != b && a + b < d
    prompt: |
      Calcule $\frac{<<a>>}{<<d>>} + \frac{<<b>>}{<<d>>}$.
    right: $\frac{<<a + b>>}{<<d>>}$
    wrong:
      - choice: $\frac{<<a + b>>}{<<2 * d>>}$
        mistake: |
          Tu as aussi additionné les dénominateurs. Les parts gardent pourtant la même taille.
      - choice: $\frac{<<a * b>>}{<<d>>}$
        mistake: |
          Tu as multiplié les numérateurs au lieu de les additionner.
      - choice: $\frac{<<a - b>>}{<<d>>}$
        when: a > b
        mistake: |
          C'est la différence entre les deux fractions, pas leur somme.
      - choice: $\frac{<<a * b>>}{<<d * d>>}$
        mistake: |
          Tu as multiplié en haut et en bas, alors qu'on demande une somme.
    explanation: |
      Les parts ont la même taille. On additionne <<a>> et <<b>>, et on garde le dénominateur : $\frac{<<a + b>>}{<<d>>}$.
    check: \frac{<<a>>}{<<d>>} + \frac{<<b>>}{<<d>>}
  - draw: { a: 5..9, b: 2..4, d: [ 7, 10, 11 ] }
    where: a < d
    prompt: |
      Calcule $\frac{<<a>>}{<<d>>} - \frac{<<b>>}{<<d>>}$.
    right: $\frac{<<a - b>>}{<<d>>}$
    wrong:
      - choice: $<<a - b>>$
        mistake: |
          Tu as fait disparaître le dénominateur. Il reste des parts, pas des unités entières.
      - choice: $\frac{<<a + b>>}{<<d>>}$
        mistake: |
          C'est la somme des deux fractions, pas leur différence.
      - choice: $\frac{<<a + b>>}{<<2 * d>>}$
        mistake: |
          Tu as additionné en haut et en bas. Il faut soustraire les numérateurs et garder le dénominateur.
    explanation: |
      Les parts ont la même taille. On enlève <<b>> à <<a>>, et on garde le dénominateur : $\frac{<<a - b>>}{<<d>>}$.
    check: \frac{<<a>>}{<<d>>} - \frac{<<b>>}{<<d>>}
sept-pour-cent:
  - draw: { n: [ 12, 15, 24, 35, 45 ] }
    prompt: |
      Quel nombre est égal à <<n>> % ?
    right: $<<n / 100>>$
    wrong:
      - choice: $<<n / 10>>$
        mistake: |
          Tu as divisé par 10 : ce sont <<n>> dixièmes, et non <<n>> centièmes.
      - choice: $\frac{1}{<<n>>}$
        mistake: |
          Tu as compris « une part sur <<n>> ». Or <<n>> %, c'est <<n>> parts sur 100.
      - choice: $<<n * 100>>$
        mistake: |
          Tu as multiplié par 100. « Pour cent » veut dire « divisé par 100 ».
      - choice: $<<n>>$
        mistake: |
          Tu as seulement effacé le signe %. Il faut diviser par 100.
    explanation: |
      <<n>> %, c'est la fraction $\frac{<<n>>}{100}$. Ce nombre s'écrit <<n / 100>>.
    check: \frac{<<n>>}{100}
  - draw: { n: [ 3, 4, 6, 8, 9 ] }
    prompt: |
      Quel pourcentage est égal à <<n / 10>> ?
    right: <<n * 10>> %
    wrong:
      - choice: <<n>> %
        mistake: |
          Tu as lu <<n>> centièmes. Le <<n>> est au rang des dixièmes.
      - choice: <<n / 10>> %
        mistake: |
          Tu as seulement ajouté le signe %. Il faut compter les centièmes.
      - choice: <<n * 100>> %
        mistake: |
          Tu as multiplié <<n>> par 100, en oubliant la virgule de <<n / 10>>.
      - choice: <<n / 1000>> %
        mistake: |
          Tu as divisé par 100. Cherche plutôt combien de centièmes il y a dans <<n / 10>>.
    explanation: |
      <<n>> dixièmes font <<n * 10>> centièmes, c'est-à-dire <<n * 10>> %.
    check: <<n / 10>>
reste-de-tarte:
  cases:
    - { d: 7, parts: septièmes }
    - { d: 9, parts: neuvièmes }
    - { d: 10, parts: dixièmes }
  draw: { n: 2..7 }
  where: d - n > 1 && gcd(n, d) == 1
  prompt: |
    On a mangé les $\frac{<<n>>}{<<d>>}$ d'une tarte. Quelle fraction de la tarte reste-t-il ?
  right: $\frac{<<d - n>>}{<<d>>}$
  wrong:
    - choice: $\frac{<<n - 1>>}{<<d>>}$
      mistake: |
        Tu as calculé $<<n>> - 1$. La tarte entière vaut <<d>> <<parts>>, et non un seul.
    - choice: $\frac{<<d - n>>}{<<n>>}$
      mistake: |
        Tu as comparé les parts restantes aux parts mangées. Ce sont toujours des <<parts>>.
    - choice: $\frac{<<d + n>>}{<<d>>}$
      mistake: |
        Tu as ajouté les parts mangées à la tarte, au lieu de les enlever.
    - choice: $\frac{<<n>>}{<<d>>}$
      mistake: |
        C'est la fraction mangée, pas celle qui reste.
  explanation: |
    La tarte entière vaut <<d>> <<parts>>. On en enlève <<n>> : il reste <<d - n>> <<parts>>.
  check: 1 - \frac{<<n>>}{<<d>>}
cinq-fois:
  draw: { k: [ 3, 4, 6, 7 ], n: 2..5, d: [ 3, 5, 7 ] }
  where: n < d && gcd(k, d) == 1 && k != n
  prompt: |
    Combien font $<<k>> \times \frac{<<n>>}{<<d>>}$ ?
  right: $\frac{<<k * n>>}{<<d>>}$
  wrong:
    - choice: $\frac{<<k * n>>}{<<k * d>>}$
      mistake: |
        En multipliant le haut et le bas par <<k>>, tu obtiens une fraction égale à $\frac{<<n>>}{<<d>>}$.
    - choice: $\frac{<<n>>}{<<k * d>>}$
      mistake: |
        Tu as multiplié le dénominateur : les parts sont devenues <<k>> fois plus petites.
    - choice: $\frac{<<n + k>>}{<<d>>}$
      mistake: |
        Tu as ajouté <<k>> au numérateur au lieu de le multiplier par <<k>>.
    - choice: $\frac{<<k * d + n>>}{<<d>>}$
      mistake: |
        Tu as ajouté <<k>> unités à la fraction, au lieu de la prendre <<k>> fois.
  explanation: |
    On multiplie le numérateur par <<k>> et on garde le dénominateur. On obtient $\frac{<<k * n>>}{<<d>>}$.
  check: <<k>> \times \frac{<<n>>}{<<d>>}
autocollants:
  cases:
    - { n: 3, d: 4, part: quart }
    - { n: 3, d: 8, part: huitième }
    - { n: 2, d: 7, part: septième }
  draw: { k: [ 6, 9, 12 ] }
  where: k % n == 0
  prompt: |
    Nina a <<k * d>> autocollants. Elle en donne les $\frac{<<n>>}{<<d>>}$. Combien en donne-t-elle ?
  right: $<<k * n>>$
  wrong:
    - choice: $<<k>>$
      mistake: |
        C'est un seul <<part>>. Nina donne <<n>> <<part>>s de ses autocollants.
    - choice: $<<k * d * d / n>>$
      mistake: |
        Tu as divisé par <<n>> et multiplié par <<d>>. C'est le dénominateur qui partage.
    - choice: $<<k * (d - n)>>$
      mistake: |
        C'est le nombre d'autocollants qu'elle garde.
    - choice: $<<k * d / n>>$
      mistake: |
        Tu as partagé en <<n>>. C'est le dénominateur, <<d>>, qui donne le nombre de parts.
  explanation: |
    Un <<part>> de <<k * d>>, c'est <<k>>. Nina en donne <<n>> fois plus, soit <<k * n>> autocollants.
  check: \frac{<<n>>}{<<d>>} \times <<k * d>>
tiers-et-sixiemes:
  draw: { n: 2..4, d: 3..5, k: 2..3, m: 1..7 }
  let:
    e: d * k
  where: n < d && gcd(n, d) == 1 && gcd(m, e) == 1 && e > 6
  prompt: |
    Que vaut la somme $\frac{<<n>>}{<<d>>} + \frac{<<m>>}{<<e>>}$ ?
  right: $\frac{<<n * k + m>>}{<<e>>}$
  wrong:
    - choice: $\frac{<<n + m>>}{<<d + e>>}$
      mistake: |
        Tu as additionné en haut et en bas. Il faut d'abord des parts de même taille.
    - choice: $\frac{<<n + m>>}{<<e>>}$
      mistake: |
        En passant au dénominateur <<e>>, tu as oublié de multiplier le numérateur <<n>> par <<k>>.
    - choice: $\frac{<<n + e - d + m>>}{<<e>>}$
      mistake: |
        Tu as ajouté <<e - d>> en haut et en bas de $\frac{<<n>>}{<<d>>}$. Pour obtenir une fraction égale, il faut multiplier.
    - choice: $\frac{<<n * k + m>>}{<<2 * e>>}$
      mistake: |
        Tu as bien obtenu $\frac{<<n * k>>}{<<e>>}$, mais tu as ensuite additionné les dénominateurs.
  explanation: |
    On remplace $\frac{<<n>>}{<<d>>}$ par $\frac{<<n * k>>}{<<e>>}$. Avec $\frac{<<m>>}{<<e>>}$ de plus, on obtient $\frac{<<n * k + m>>}{<<e>>}$.
  check: \frac{<<n>>}{<<d>>} + \frac{<<m>>}{<<e>>}
graines:
  cases:
    - { d: 20 }
    - { d: 25 }
  draw: { n: 11..19 }
  let:
    k: 100 / d
  prompt: |
    Sur <<d>> graines semées, <<n>> ont germé. Quel pourcentage des graines a germé ?
  right: <<n * k>> %
  wrong:
    - choice: <<n>> %
      mistake: |
        Tu as gardé le nombre <<n>>, comme s'il y avait 100 graines semées. Il n'y en a que <<d>>.
    - choice: <<n + 100 - d>> %
      mistake: |
        Tu as ajouté <<100 - d>> aux deux nombres. Il faut les multiplier par <<k>>.
    - choice: <<100 - n * k>> %
      mistake: |
        C'est le pourcentage des graines qui n'ont pas germé.
    - choice: <<d - n>> %
      mistake: |
        Tu as calculé $<<d>> - <<n>>$ : cela compte les graines qui n'ont pas germé.
  explanation: |
    On multiplie les deux nombres par <<k>>. La proportion <<n>> sur <<d>> est égale à <<n * k>> sur 100, soit <<n * k>> %.
  check: \frac{<<n>>}{<<d>>}
college-a-pied:
  draw: { c: [ 3, 4, 5, 7, 8 ], t: [ 15, 20, 40, 60 ] }
  where: 100 * c % t == 0
  prompt: |
    Dans un collège de <<100 * c>> élèves, <<t>> % viennent à pied. Combien d'élèves viennent à pied ?
  right: $<<c * t>>$
  wrong:
    - choice: $<<100 * c / t>>$
      mistake: |
        Tu as divisé <<100 * c>> par <<t>>. Il faut diviser par 100, puis multiplier par <<t>>.
    - choice: $<<t>>$
      mistake: |
        C'est <<t>> élèves pour chaque centaine, et le collège compte <<c>> centaines d'élèves.
    - choice: $<<c * (100 - t)>>$
      mistake: |
        Tu as compté les élèves qui ne viennent pas à pied.
    - choice: $<<c>>$
      mistake: |
        Tu as calculé 1 % des élèves. Il reste à multiplier par <<t>>.
  explanation: |
    Un pour cent de <<100 * c>> élèves, cela fait <<c>> élèves. On multiplie par <<t>> : <<c * t>> élèves.
  check: \frac{<<t>>}{100} \times <<100 * c>>
demi-moins-cinquieme:
  cases:
    - { a: 3, b: 5 }
    - { a: 2, b: 7 }
    - { a: 2, b: 9 }
  prompt: |
    Calcule la différence $\frac{1}{<<a>>} - \frac{1}{<<b>>}$.
  right: $\frac{<<b - a>>}{<<a * b>>}$
  wrong:
    - choice: $\frac{1}{<<b - a>>}$
      mistake: |
        Tu as soustrait les dénominateurs. Il faut d'abord obtenir des parts de même taille.
    - choice: $\frac{<<a + b>>}{<<a * b>>}$
      mistake: |
        Le dénominateur est juste, mais tu as additionné au lieu de soustraire.
    - choice: $0$
      mistake: |
        Tu as calculé $1 - 1$ en haut, alors que les deux parts n'ont pas la même taille.
  explanation: |
    On prend <<a * b>> pour dénominateur. On calcule $\frac{<<b>>}{<<a * b>>} - \frac{<<a>>}{<<a * b>>}$ : il reste $\frac{<<b - a>>}{<<a * b>>}$.
  check: \frac{1}{<<a>>} - \frac{1}{<<b>>}
casque:
  cases:
    - { t: 20, part: cinquième, s: -1, verb: baisse, change: réduction }
    - { t: 10, part: dixième, s: 1, verb: augmente, change: hausse }
  draw: { p: [ 30, 40, 70, 80, 90 ] }
  let:
    v: p * t / 100
  prompt: |
    Un casque coûte <<p>> €. Son prix <<verb>> de <<t>> %. Quel est son nouveau prix ?
  right: <<price(p + s * v)>> €
  wrong:
    - choice: <<price(p + s * t)>> €
      mistake: |
        Tu as <<s > 0 ? 'ajouté' : 'enlevé'>> <<t>> €, et non <<t>> % du prix.
    - choice: <<price(v)>> €
      mistake: |
        C'est le montant de la <<change>>, pas le nouveau prix.
    - choice: <<price(p - s * v)>> €
      mistake: |
        Tu as <<s > 0 ? 'enlevé' : 'ajouté'>> les <<v>> €, alors que le prix <<verb>>.
  explanation: |
    <<t>> %, c'est un <<part>>. Le <<part>> de <<p>> €, c'est <<v>> €. Après cette <<change>>, le casque coûte <<p + s * v>> €.
  check: <<p>> + <<s>> \times \frac{<<t>>}{100} \times <<p>>
