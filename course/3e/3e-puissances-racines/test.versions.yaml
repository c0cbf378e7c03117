signes-et-exposants:
  cases:
    - { a: 2, m: 2 }
    - { a: 3, m: 2 }
    - { a: 4, m: 2 }
    - { a: 5, m: 2 }
    - { a: 2, m: 4 }
    - { a: 6, m: 2 }
  draw: { b: 2..5, n: 2..3, c: 4..9 }
  let:
    p: a ** m
    q: (-b) ** n
  where: abs(q) < 30 && a != b && p != q
  prompt: |
    Combien vaut $-<<a>>^<<m>> + (-<<b>>)^<<n>> + <<c>>^0$ ?
  right: $<<q - p + 1>>$
  wrong:
    - choice: $<<q + p + 1>>$
      mistake: |
        Tu as compté <<p>> pour $-<<a>>^<<m>>$. Sans parenthèses, l'exposant ne porte pas sur le signe moins.
    - choice: $<<q - p>>$
      mistake: |
        Tu as remplacé $<<c>>^0$ par 0. Il vaut 1.
    - choice: $<<1 - q - p>>$
      mistake: |
        Tu as compté <<-q>> pour $(-<<b>>)^<<n>>$. Un produit de <<n>> facteurs négatifs est <<q > 0 ? 'positif' : 'négatif'>>.
    - choice: $<<q - p + c>>$
      mistake: |
        Tu as remplacé $<<c>>^0$ par <<c>>. Il vaut 1.
  explanation: |
    On calcule chaque puissance, puis la somme : $<<-p>> + <<q>> + 1 = <<q - p + 1>>$.
  check: -<<a>>^<<m>> + (-<<b>>)^<<n>> + <<c>>^0
fraction-etagee:
  draw: { k: 1..3, b: 3..5, a: [ 3, 5 ], d: 2..4 }
  let:
    p: k * b + 1
    q: a * b - d
  where: gcd(a, d) * gcd(b, d) == 1 && p * q < 150
  prompt: |
    Combien vaut $\left(<<k>> + \frac{1}{<<b>>}\right) \div \left(\frac{<<a>>}{<<d>>} - \frac{1}{<<b>>}\right)$ ?
  right: $<<frac(p * d, q)>>$
  wrong:
    - choice: $<<frac(p * q, b * b * d)>>$
      mistake: |
        Tu as multiplié les deux parenthèses.
    - choice: $<<frac(q, p * d)>>$
      mistake: |
        Tu as inversé la première parenthèse, au lieu de la seconde.
    - choice: $<<frac((k + 1) * d, q)>>$
      mistake: |
        Tu as trouvé $\frac{<<k + 1>>}{<<b>>}$ dans la première parenthèse. Or $<<k>> = \frac{<<k * b>>}{<<b>>}$.
  explanation: |
    $\frac{<<p>>}{<<b>>} \div \frac{<<q>>}{<<b * d>>} = \frac{<<p>>}{<<b>>} \times \frac{<<b * d>>}{<<q>>} = <<frac(p * d, q)>>$.
  check: (<<k>> + \frac{1}{<<b>>}) \div (\frac{<<a>>}{<<d>>} - \frac{1}{<<b>>})
compter-facteurs:
  draw: { a: [ 2, 3, 7 ], m: 2..4, n: 2..4, d: 4..14 }
  let:
    top: m * n + 1
    e: top - d
  where: m * n > 6 && abs(e) > 1 && abs(e) < 7
  prompt: |
    À quoi $\frac{(<<a>>^<<m>>)^<<n>> \times <<a>>}{<<a>>^<<d>>}$ est-il égal ?
  right: $<<a>>^<<e>>$
  wrong:
    - choice: $<<a>>^<<m + n + 1 - d>>$
      mistake: |
        Tu as compté $<<m>> + <<n>>$ facteurs dans $(<<a>>^<<m>>)^<<n>>$, au lieu de $<<m>> \times <<n>>$.
    - choice: $<<a>>^<<e - 1>>$
      mistake: |
        Tu as oublié le <<a>> isolé, qui compte pour un facteur.
    - choice: $<<a>>^<<-e>>$
      mistake: |
        Tu as soustrait dans le mauvais ordre : il y a plus de facteurs en <<e > 0 ? "haut qu'en bas" : "bas qu'en haut">>.
    - choice: $<<a>>^<<top + d>>$
      mistake: |
        Tu as ajouté les facteurs du dénominateur, au lieu de simplifier.
  explanation: |
    Le numérateur compte $<<n>> \times <<m>> + 1 = <<top>>$ facteurs <<a>>. Après simplification, il en reste <<abs(e)>> au <<e > 0 ? 'numérateur' : 'dénominateur'>>.
  check: \frac{(<<a>>^<<m>>)^<<n>> \times <<a>>}{<<a>>^<<d>>}
moitie-puissance:
  draw: { n: [ 20, 24, 28, 30, 32, 35, 36, 40 ], k: 2..5 }
  where: n % k == 0 && n - 2 ** k > 1
  prompt: |
    Un fichier de $2^<<n>>$ octets est découpé en <<2 ** k>> morceaux de même taille. Combien d'octets chaque morceau contient-il ?
  right: $2^<<n - k>>$
  wrong:
    - choice: $2^<<n - 2 ** k>>$
      mistake: |
        Tu as retiré <<2 ** k>> à l'exposant. Diviser par <<2 ** k>>, c'est retirer <<k>> facteurs 2.
    - choice: $2^<<n / k>>$
      mistake: |
        Tu as divisé l'exposant par <<k>>, au lieu de lui retirer <<k>>.
    - choice: $2^<<n + k>>$
      mistake: |
        Tu as multiplié la taille par <<2 ** k>>, au lieu de la diviser.
    - choice: $2^<<n - 2 ** (k - 1)>>$
      when: k > 2
      mistake: |
        Tu as écrit <<2 ** k>> comme $2^<<2 ** (k - 1)>>$, en confondant avec $2 \times <<2 ** (k - 1)>>$.
  explanation: |
    Comme $<<2 ** k>> = 2^<<k>>$, on simplifie par <<k>> facteurs 2 : il en reste <<n - k>>.
  check: \frac{2^<<n>>}{<<2 ** k>>}
somme-scientifique:
  draw: { a: 1.1..5.9 by 0.2, b: 2..8, n: 5..8 }
  where: a + b < 10
  prompt: |
    Une sonde a parcouru $<<a>> \times 10^<<n>>$ km, puis encore $<<b>> \times 10^<<n - 1>>$ km. Quelle distance a-t-elle parcourue en tout ?
  right: $<<a + b / 10>> \times 10^<<n>>$ km
  wrong:
    - choice: $<<a + b>> \times 10^<<n>>$ km
      mistake: |
        Tu as additionné <<a>> et <<b>>, alors que les puissances de 10 sont différentes.
    - choice: $<<a + b>> \times 10^<<2 * n - 1>>$ km
      mistake: |
        Tu as additionné <<a>> et <<b>>, puis ajouté les exposants comme dans un produit.
    - choice: $<<a + b / 100>> \times 10^<<n>>$ km
      mistake: |
        Tu as décalé la virgule de deux rangs au lieu d'un : $<<b>> \times 10^<<n - 1>> = <<b / 10>> \times 10^<<n>>$.
    - choice: $<<a * b>> \times 10^<<2 * n - 1>>$ km
      mistake: |
        Tu as multiplié les deux distances.
  explanation: |
    $<<b>> \times 10^<<n - 1>> = <<b / 10>> \times 10^<<n>>$. La somme vaut donc $<<a + b / 10>> \times 10^<<n>>$.
  check: <<a>> \times 10^<<n>> + <<b>> \times 10^<<n - 1>>
atomes:
  cases:
    - { element: carbone, a: 2, item: un diamant, grams: [ 0.4, 0.6, 0.8 ] }
    - { element: titane, a: 8, item: une vis, grams: [ 2, 4, 16 ] }
    - { element: magnésium, a: 4, item: un ruban, grams: [ 1, 2, 12 ] }
  draw: { i: 0..2 }
  let:
    mass: grams[i]
    q: mass / a
    k: 'q < 1 ? 10 * q : q'
    e: 'q < 1 ? 22 : 23'
  prompt: |
    Un atome de <<element>> a une masse d'environ $<<a>> \times 10^{-26}$ kg. Combien d'atomes y a-t-il dans <<item>> de <<mass>> g, en <<element>> pur ?
  right: $<<k>> \times 10^<<e>>$
  wrong:
    - choice: $<<k>> \times 10^<<e + 3>>$
      mistake: |
        Tu as oublié de convertir les grammes en kilogrammes.
    - choice: $<<mass * a>> \times 10^{-29}$
      mistake: |
        Tu as multiplié les deux masses, au lieu de les diviser.
    - choice: $<<k>> \times 10^{24}$
      when: q < 1
      mistake: |
        En passant de <<q>> à <<k>>, tu as augmenté l'exposant de 1 au lieu de le diminuer.
    - choice: $<<k>> \times 10^<<e + 6>>$
      mistake: |
        Tu as converti dans le mauvais sens : un gramme vaut $10^{-3}$ kg, et non $10^3$ kg.
  explanation: |
    Un gramme vaut $10^{-3}$ kg.
    $$\frac{<<mass>> \times 10^{-3}}{<<a>> \times 10^{-26}} = <<q>> \times 10^{23}<<q < 1 ? ' = ' + tex(k) + ' \\times 10^{22}' : ''>>$$
  check: \frac{<<mass>> \div 1000}{<<a>> \times 10^{-26}}
plus-petit:
  - draw: { a: 4..9, b: 1.1..1.9 by 0.1, c: 2..8, d: 2..8, n: [ -7, -6, -5 ] }
    where: c != d
    right: $<<10 * a>> \times 10^<<n - 2>>$
    wrong:
      - choice: $<<1000 * d>> \times 10^<<n - 3>>$
        mistake: |
          Tu as choisi le plus petit exposant, mais ce nombre vaut $<<d>> \times 10^<<n>>$.
      - choice: $<<c / 100>> \times 10^<<n + 2>>$
        mistake: |
          Tu as choisi le plus petit premier facteur, mais ce nombre vaut $<<c>> \times 10^<<n>>$.
      - choice: $<<b>> \times 10^<<n>>$
        mistake: |
          Tu as pris le seul nombre déjà en notation scientifique. Une fois converti, un autre a l'exposant <<n - 1>>.
    explanation: |
      $<<10 * a>> \times 10^<<n - 2>> = <<a>> \times 10^<<n - 1>>$. Les trois autres ont l'exposant <<n>> en notation scientifique.
    check:
      pick: smallest
  - draw: { a: 2..6, b: 7.1..9.9 by 0.2, c: 2..6, d: 2..6, n: [ -7, -6 ] }
    where: c != d
    prompt: |
      Voici la taille de quatre microbes, en mètres. Lequel est le plus grand ?
    right: $<<100 * a>> \times 10^<<n - 1>>$
    wrong:
      - choice: $<<c / 100>> \times 10^<<n + 2>>$
        mistake: |
          Tu as choisi le plus grand exposant, mais ce nombre vaut $<<c>> \times 10^<<n>>$.
      - choice: $<<1000 * d>> \times 10^<<n - 3>>$
        mistake: |
          Tu as choisi le plus grand premier facteur, mais ce nombre vaut $<<d>> \times 10^<<n>>$.
      - choice: $<<b>> \times 10^<<n>>$
        mistake: |
          Tu as pris le seul nombre déjà en notation scientifique. Une fois converti, un autre a l'exposant <<n + 1>>.
    explanation: |
      $<<100 * a>> \times 10^<<n - 1>> = <<a>> \times 10^<<n + 1>>$. Les trois autres ont l'exposant <<n>> en notation scientifique.
    check:
      pick: largest
deux-carres:
  draw: { a: 2..7, b: 3..10 }
  let:
    n: a * a + b * b
  where: a < b && !whole(sqrt(n)) && !whole(sqrt(a + b))
  prompt: |
    Un carré a pour aire la somme des aires de deux carrés, de côtés <<a>> cm et <<b>> cm. Combien mesure son côté ?
  right: $\sqrt{<<n>>}$ cm
  wrong:
    - choice: $<<a + b>>$ cm
      mistake: |
        Tu as additionné les côtés. Ce carré aurait une aire de <<(a + b) ** 2>> cm².
    - choice: $<<n / 2>>$ cm
      mistake: |
        Tu as pris la moitié de l'aire, au lieu de sa racine carrée.
    - choice: $\sqrt{<<a + b>>}$ cm
      mistake: |
        Sous le radical, tu as mis la somme des côtés au lieu de celle des aires.
    - choice: $\sqrt{<<2 * (a + b)>>}$ cm
      mistake: |
        Pour les aires, tu as doublé les côtés au lieu de les élever au carré.
  explanation: |
    Son aire est $<<a * a>> + <<b * b>> = <<n>>$ cm², donc son côté mesure $\sqrt{<<n>>}$ cm.
  check:
    test: X^2 = <<a>>^2 + <<b>>^2
tsunami:
  draw: { v: [ 30, 40, 50, 60, 70, 80, 90, 100, 110, 120 ] }
  let:
    p: v * v / 10
  prompt: |
    Au large, la vitesse d'un tsunami, en mètres par seconde, vaut environ $\sqrt{10p}$, où $p$ est la profondeur en mètres. Quelle est sa vitesse par <<p>> m de fond ?
  right: <<v>> m/s
  wrong:
    - choice: <<5 * p>> m/s
      mistake: |
        Tu as pris la moitié de <<10 * p>>.
    - choice: <<10 * v>> m/s
      mistake: |
        Tu as gardé un zéro de trop : le carré de <<10 * v>> est <<100 * v * v>>.
    - choice: <<v / 10>> m/s
      mistake: |
        Tu as perdu un zéro, ou divisé la profondeur par 10 au lieu de la multiplier.
    - choice: <<10 * p>> m/s
      mistake: |
        Tu as calculé $10p$, sans prendre la racine carrée.
  explanation: |
    $\sqrt{10 \times <<p>>} = \sqrt{<<10 * p>>} = <<v>>$, car $<<v>>^2 = <<10 * p>>$.
  check: \sqrt{10 \times <<p>>}
bouteilles:
  cases:
    - { n: 2, d: 5, k: 3, second: le tiers }
    - { n: 3, d: 5, k: 4, second: le quart }
    - { n: 3, d: 8, k: 5, second: le cinquième }
    - { n: 2, d: 5, k: 4, second: le quart }
    - { n: 3, d: 10, k: 4, second: le quart }
  draw: { volume: [ 30, 40, 48, 60, 72, 80, 90, 100, 120 ] }
  let:
    first: volume * (1 - n / d)
    left: first * (1 - 1 / k)
  where: whole(first) && whole(left / 3)
  prompt: |
    Un tonneau de <<volume>> L est plein de jus de pomme. On en vend les $\frac{<<n>>}{<<d>>}$, puis <<second>> du reste. Ce qui reste ensuite est mis en bouteilles de $\frac{3}{4}$ L. Combien de bouteilles remplit-on ?
  right: $<<left / 0.75>>$
  wrong:
    - choice: $<<(first - volume / k) / 0.75>>$
      when: whole((first - volume / k) / 3)
      mistake: |
        Tu as retiré <<second>> du tonneau plein, et non <<second>> du reste.
    - choice: $<<left>>$
      mistake: |
        C'est le nombre de litres. Une bouteille contient moins d'un litre.
    - choice: $<<first / 0.75>>$
      mistake: |
        Tu as oublié la seconde vente.
    - choice: $<<first / k / 0.75>>$
      mistake: |
        Tu as mis en bouteilles le jus de la seconde vente, au lieu de ce qui reste.
    - choice: $<<left * 0.75>>$
      when: whole(left / 4)
      mistake: |
        Tu as multiplié par $\frac{3}{4}$, au lieu de diviser.
  explanation: |
    Il reste $<<volume>> \times \frac{<<d - n>>}{<<d>>} \times \frac{<<k - 1>>}{<<k>>} = <<left>>$ L. On remplit $<<left>> \div \frac{3}{4} = <<left / 0.75>>$ bouteilles.
  check: \frac{<<volume>> \times (1 - \frac{<<n>>}{<<d>>}) \times (1 - \frac{1}{<<k>>})}{0,75}
