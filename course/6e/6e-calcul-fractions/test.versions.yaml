bidon:
  draw: { n: 5..13, d: 2..5, k: 2..4, m: 1..7 }
  let:
    e: d * k
  where: n > m && n > d && m < e && gcd(n, d) == 1 && gcd(m, e) == 1
  prompt: |
    Un bidon contient $\frac{<<n>>}{<<d>>}$ L de peinture. Un peintre en utilise $\frac{<<m>>}{<<e>>}$ L. Quelle quantité reste-t-il ?
  right: $\frac{<<n * k - m>>}{<<e>>}$ L
  wrong:
    - choice: $\frac{<<n - m>>}{<<e - d>>}$ L
      mistake: |
        Tu as soustrait les numérateurs entre eux, puis les dénominateurs entre eux.
    - choice: $\frac{<<n - m>>}{<<e>>}$ L
      mistake: |
        Tu as multiplié le dénominateur <<d>> par <<k>>, mais pas le numérateur.
    - choice: $\frac{<<n * k + m>>}{<<e>>}$ L
      mistake: |
        Tu as ajouté la peinture utilisée au lieu de l'enlever.
    - choice: $\frac{<<n + e - d - m>>}{<<e>>}$ L
      mistake: |
        Tu as ajouté <<e - d>> en haut et en bas de $\frac{<<n>>}{<<d>>}$. Pour obtenir une fraction égale, il faut multiplier.
  explanation: |
    Comme $<<e>> = <<d>> \times <<k>>$, on écrit tout avec le dénominateur <<e>>.
    $$\frac{<<n>>}{<<d>>} - \frac{<<m>>}{<<e>>} = \frac{<<n * k>>}{<<e>>} - \frac{<<m>>}{<<e>>} = \frac{<<n * k - m>>}{<<e>>}$$
    Il reste $\frac{<<n * k - m>>}{<<e>>}$ L de peinture.
  check: \frac{<<n>>}{<<d>>} - \frac{<<m>>}{<<e>>}
tours-du-lac:
  cases:
    - { n: 2, d: 5 }
    - { n: 4, d: 5 }
    - { n: 3, d: 4 }
    - { n: 3, d: 2 }
  draw: { a: 2..6, b: 2..5 }
  let:
    t: a + b
  where: t % d > 0
  prompt: |
    Le tour d'un étang mesure $\frac{<<n>>}{<<d>>}$ km. Idriss fait <<a>> tours le matin et <<b>> tours le soir. Quelle distance parcourt-il en tout ?
  right: <<t * n / d>> km
  wrong:
    - choice: <<n / d>> km
      mistake: |
        Tu as multiplié le haut et le bas par <<t>>. Or $\frac{<<t * n>>}{<<t * d>>}$ km, c'est toujours un seul tour.
    - choice: <<t * (n + d / 10)>> km
      mistake: |
        Tu as lu $\frac{<<n>>}{<<d>>}$ comme <<n + d / 10>>. Cette fraction vaut <<n / d>>.
    - choice: <<a * n / d>> km
      when: a != b
      mistake: |
        Tu as oublié les <<b>> tours du soir.
    - choice: <<(t + n) / d>> km
      mistake: |
        Tu as ajouté <<t>> au numérateur, au lieu de le multiplier par <<t>>.
    - choice: <<t * n>> km
      mistake: |
        Tu as calculé $<<t>> \times <<n>>$, sans diviser ensuite par <<d>>.
  explanation: |
    Idriss fait <<t>> tours.
    $$<<t>> \times \frac{<<n>>}{<<d>>} = \frac{<<t * n>>}{<<d>>} = <<t * n / d>>$$
    Il parcourt <<t * n / d>> km.
  check: (<<a>> + <<b>>) \times \frac{<<n>>}{<<d>>}
jardin:
  draw: { n: 1..3, a: 3..7, m: 1..2, b: 2..4 }
  let:
    d: a * b
    s: n * b + m * a
  where: gcd(a, b) == 1 && gcd(n, a) == 1 && gcd(m, b) == 1 && s < d && a > b
  prompt: |
    Un jardin est occupé pour $\frac{<<n>>}{<<a>>}$ par des fleurs et pour $\frac{<<m>>}{<<b>>}$ par des légumes. Le reste est en pelouse. Quelle fraction du jardin la pelouse occupe-t-elle ?
  right: $\frac{<<d - s>>}{<<d>>}$
  wrong:
    - choice: $\frac{<<s>>}{<<d>>}$
      mistake: |
        C'est la part des fleurs et des légumes. Il faut l'enlever au jardin entier.
    - choice: $\frac{<<a + b - n - m>>}{<<a + b>>}$
      mistake: |
        Tu as trouvé $\frac{<<n + m>>}{<<a + b>>}$ pour les fleurs et les légumes, en additionnant les dénominateurs.
    - choice: $\frac{<<d - n - m>>}{<<d>>}$
      mistake: |
        Tu as pris <<d>> pour dénominateur sans transformer les numérateurs.
    - choice: $\frac{<<n + m>>}{<<a + b>>}$
      mistake: |
        Tu as additionné en haut et en bas, puis oublié de chercher le reste.
    - choice: $\frac{<<n + m>>}{<<d>>}$
      mistake: |
        Tu as additionné les numérateurs sans les transformer, puis oublié de chercher le reste.
  explanation: |
    Les fleurs et les légumes occupent $\frac{<<n>>}{<<a>>} + \frac{<<m>>}{<<b>>} = \frac{<<n * b>>}{<<d>>} + \frac{<<m * a>>}{<<d>>} = \frac{<<s>>}{<<d>>}$ du jardin.
    Il reste $\frac{<<d>>}{<<d>>} - \frac{<<s>>}{<<d>>} = \frac{<<d - s>>}{<<d>>}$ du jardin pour la pelouse.
  check: 1 - (\frac{<<n>>}{<<a>>} + \frac{<<m>>}{<<b>>})
terme-manquant:
  draw: { d: 3..9, r: 1..7, t: 3..5 }
  let:
    n: d + r
  where: r < d && gcd(r, d) == 1 && n > t
  prompt: |
    Quelle fraction faut-il ajouter à $\frac{<<n>>}{<<d>>}$ pour obtenir <<t>> ?
  right: $\frac{<<t * d - n>>}{<<d>>}$
  wrong:
    - choice: $\frac{<<n - t>>}{<<d>>}$
      mistake: |
        Tu as calculé $<<n>> - <<t>>$. Mais <<t>> unités font $\frac{<<t * d>>}{<<d>>}$, et non $\frac{<<t>>}{<<d>>}$.
    - choice: $\frac{<<t * d + n>>}{<<d>>}$
      mistake: |
        Tu as ajouté <<t>> à la fraction, au lieu de chercher ce qui lui manque pour atteindre <<t>>.
    - choice: $\frac{<<d - r>>}{<<d>>}$
      mistake: |
        Tu as complété jusqu'à l'entier suivant : on arrive à 2, et non à <<t>>.
    - choice: $\frac{<<t * d>>}{<<d>>}$
      mistake: |
        Tu as écrit <<t>> en fraction. Il reste à lui enlever $\frac{<<n>>}{<<d>>}$.
    - choice: $\frac{<<t * d - n>>}{<<t * d>>}$
      mistake: |
        Tu as écrit <<t * d>> au dénominateur aussi. Les parts gardent leur taille : il reste égal à <<d>>.
  explanation: |
    On écrit <<t>> avec le dénominateur <<d>>, puis on calcule l'écart.
    $$<<t>> - \frac{<<n>>}{<<d>>} = \frac{<<t * d>>}{<<d>>} - \frac{<<n>>}{<<d>>} = \frac{<<t * d - n>>}{<<d>>}$$
  check:
    solve: \frac{<<n>>}{<<d>>} + x = <<t>>
pages-restantes:
  draw: { n: 2..7, d: 5..9, k: 18..42 }
  let:
    all: k * d
  where: d - n > 1 && gcd(n, d) == 1
  prompt: |
    Un roman compte <<all>> pages. Louna en a lu les $\frac{<<n>>}{<<d>>}$. Combien de pages lui reste-t-il à lire ?
  right: <<all - k * n>> pages
  wrong:
    - choice: <<k * n>> pages
      mistake: |
        C'est le nombre de pages déjà lues.
    - choice: <<all - k>> pages
      mistake: |
        Tu n'as enlevé que $\frac{1}{<<d>>}$ du livre, au lieu de $\frac{<<n>>}{<<d>>}$.
    - choice: <<all - all / n>> pages
      when: all % n == 0
      mistake: |
        Tu as divisé <<all>> par le numérateur, <<n>>, pour trouver les pages lues. Le livre est partagé en <<d>> parts.
    - choice: <<k>> pages
      mistake: |
        Tu as calculé une seule des <<d>> parts. Il en reste <<d - n>> à lire.
  explanation: |
    Chacune des <<d>> parts du livre compte $<<all>> \div <<d>> = <<k>>$ pages. Louna a lu $<<n>> \times <<k>> = <<n * k>>$ pages.
    Il lui reste $<<all>> - <<n * k>> = <<all - n * k>>$ pages à lire.
  check: <<all>> - \frac{<<n>>}{<<d>>} \times <<all>>
carrelage:
  cases:
    - { rows: 5, columns: 6, k: 3 }
    - { rows: 6, columns: 10, k: 3 }
  draw: { filled: 9..27 by 3 }
  let:
    all: rows * columns
    t: 100 * filled / all
  drawing: carrelages
  right: <<t>> %
  wrong:
    - choice: <<filled>> %
      mistake: |
        Tu as donné le nombre de carreaux coloriés. Ils sont <<filled>> sur <<all>>, et non sur 100.
    - choice: <<100 - t>> %
      mistake: |
        C'est le pourcentage des carreaux qui ne sont pas coloriés.
    - choice: <<filled + 100 - all>> %
      mistake: |
        Tu as ajouté <<100 - all>> en haut et en bas de $\frac{<<filled>>}{<<all>>}$, ce qui change la proportion.
    - choice: <<all - filled>> %
      mistake: |
        Tu as compté les carreaux qui ne sont pas coloriés, sans calculer de proportion.
  explanation: |
    Il y a <<filled>> carreaux coloriés sur $<<rows>> \times <<columns>> = <<all>>$. On divise par <<k>> en haut et en bas, puis on multiplie par <<100 * k / all>>.
    $$\frac{<<filled>>}{<<all>>} = \frac{<<filled / k>>}{<<all / k>>} = \frac{<<t>>}{100}$$
    Cela représente <<t>> % des carreaux.
  check: \frac{<<filled>>}{<<rows>> \times <<columns>>}
cereales:
  draw: { t: [ 8, 12, 14, 15, 16, 22, 24 ], j: 4..10, m: [ 30, 40, 50, 60 ] }
  let:
    all: j * m
    s: all * t / 100
  where: all % 50 == 0 && whole(s)
  prompt: |
    Des céréales contiennent <<t>> % de sucre. Pendant <<j>> jours, Paul en mange <<m>> g chaque matin. Quelle masse de sucre ces céréales lui apportent-elles en tout ?
  right: <<s>> g
  wrong:
    - choice: <<t * j>> g
      mistake: |
        Tu as compté <<t>> g par matin. Il y a <<t>> g de sucre dans 100 g de céréales, pas dans <<m>> g.
    - choice: <<m * t / 100>> g
      mistake: |
        C'est le sucre d'un seul matin.
    - choice: <<all - s>> g
      mistake: |
        Tu as enlevé le sucre : c'est la masse des autres ingrédients.
    - choice: <<all>> g
      mistake: |
        C'est la masse de toutes les céréales mangées. Il reste à en prendre <<t>> %.
  explanation: |
    Paul mange <<all>> g de céréales, car $<<j>> \times <<m>> = <<all>>$.
    $$\frac{<<t>>}{100} \times <<all>> = <<all / 100>> \times <<t>> = <<s>>$$
    Elles lui apportent <<s>> g de sucre.
  check: \frac{<<t>>}{100} \times <<j>> \times <<m>>
meilleur-score:
  cases:
    - { n: 13, d: 20, m: 31, e: 50, a: 3, b: 5, t: 64 }
    - { n: 19, d: 25, m: 37, e: 50, a: 3, b: 4, t: 72 }
    - { n: 9, d: 10, m: 43, e: 50, a: 4, b: 5, t: 88 }
    - { n: 21, d: 25, m: 41, e: 50, a: 4, b: 5, t: 83 }
    - { n: 7, d: 10, m: 33, e: 50, a: 3, b: 5, t: 68 }
    - { n: 11, d: 20, m: 26, e: 50, a: 1, b: 2, t: 54 }
    - { n: 4, d: 5, m: 39, e: 50, a: 3, b: 4, t: 79 }
    - { n: 19, d: 20, m: 23, e: 25, a: 9, b: 10, t: 94 }
    - { n: 16, d: 25, m: 29, e: 50, a: 3, b: 5, t: 62 }
  right: $\frac{<<n>>}{<<d>>}$
  wrong:
    - choice: $\frac{<<m>>}{<<e>>}$
      mistake: |
        Tu as regardé les <<m>> flèches réussies. Mais sur <<e>> tirs, cela fait <<100 * m / e>> %.
    - choice: $\frac{<<a>>}{<<b>>}$
      mistake: |
        Cet archer a manqué peu de flèches, mais il en a tiré très peu : cela fait <<100 * a / b>> %.
    - choice: <<t>> %
      mistake: |
        <<t>> est le plus grand nombre écrit, mais il faut d'abord mettre les autres proportions sur 100.
  explanation: |
    On écrit tout sur 100 : $\frac{<<n>>}{<<d>>} = \frac{<<100 * n / d>>}{100}$, $\frac{<<m>>}{<<e>>} = \frac{<<100 * m / e>>}{100}$ et $\frac{<<a>>}{<<b>>} = \frac{<<100 * a / b>>}{100}$.
    La plus grande proportion est $\frac{<<n>>}{<<d>>}$, soit <<100 * n / d>> %, qui dépasse aussi <<t>> %.
  check:
    pick: largest
soldes:
  draw: { a: 22..48, b: 24..49, t: [ 20, 30, 40, 60 ] }
  let:
    all: a + b
    v: all * t / 100
  where: all % 10 == 0 && all > t && a != b
  prompt: |
    Jade choisit un pull à <<a>> € et un pantalon à <<b>> €. À la caisse, elle obtient <<t>> % de réduction sur le total. Combien paie-t-elle ?
  right: <<price(all - v)>> €
  wrong:
    - choice: <<price(all - t / 100)>> €
      mistake: |
        Tu as enlevé <<price(t / 100)>> €. Il fallait multiplier le total par <<price(t / 100)>> pour connaître la réduction.
    - choice: <<price(all - t)>> €
      mistake: |
        Tu as enlevé <<t>> €. La réduction est de <<t>> % de <<all>> €.
    - choice: <<price(v)>> €
      mistake: |
        C'est ce que Jade économise, pas ce qu'elle paie.
    - choice: <<price(all + v)>> €
      mistake: |
        Tu as ajouté la réduction au total, au lieu de l'enlever.
    - choice: <<price(all * 0.9)>> €
      mistake: |
        Tu n'as enlevé que 10 % du total. La réduction est <<t / 10>> fois plus grande.
  explanation: |
    Le total est de <<all>> €, car $<<a>> + <<b>> = <<all>>$. Comme 10 % de <<all>> € font <<all / 10>> €, la réduction est de <<v>> €.
    Jade paie <<all - v>> €, car $<<all>> - <<v>> = <<all - v>>$.
  check: (<<a>> + <<b>>) - \frac{<<t>>}{100} \times (<<a>> + <<b>>)
recolte:
  draw: { n: 2..5, d: [ 5, 7, 8, 9 ], k: [ 20, 30, 40 ], t: [ 20, 30, 40 ] }
  let:
    all: k * d
    sold: k * n
    left: all - sold
    gift: left * t / 100
  where: d - n > 1 && gcd(n, d) == 1
  prompt: |
    Un apiculteur récolte <<all>> kg de miel. Il en vend les $\frac{<<n>>}{<<d>>}$ au marché. Puis il offre <<t>> % **de ce qui reste** à une association. Quelle masse de miel garde-t-il ?
  right: <<left - gift>> kg
  wrong:
    - choice: <<left - all * t / 100>> kg
      when: left > all * t / 100
      mistake: |
        Tu as pris <<t>> % des <<all>> kg. Le pourcentage s'applique aux <<left>> kg restants.
    - choice: <<left - t>> kg
      when: left > t
      mistake: |
        Tu as enlevé <<t>> kg, au lieu de <<t>> % du reste.
    - choice: <<sold * (100 - t) / 100>> kg
      mistake: |
        Tu as continué avec les <<sold>> kg vendus, au lieu des <<left>> kg qui restent.
    - choice: <<gift>> kg
      mistake: |
        C'est la masse offerte à l'association, pas celle qu'il garde.
  explanation: |
    Il vend <<sold>> kg, car $(<<all>> \div <<d>>) \times <<n>> = <<sold>>$. Il reste donc <<left>> kg.
    Il offre <<t>> % de <<left>> kg, soit <<gift>> kg, car $(<<left>> \div 10) \times <<t / 10>> = <<gift>>$.
    Il garde <<left - gift>> kg, car $<<left>> - <<gift>> = <<left - gift>>$.
  check: (<<all>> - \frac{<<n>>}{<<d>>} \times <<all>>) \times (1 - \frac{<<t>>}{100})
