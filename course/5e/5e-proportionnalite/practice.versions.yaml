situation:
  - right: Le côté d'un carré et son périmètre
    wrong:
      - choice: L'arête d'un cube et son volume
        mistake: |
          Ils augmentent ensemble, mais quand l'arête double, le volume est multiplié par 8.
      - choice: L'âge d'une personne et sa taille
        mistake: |
          On grandit avec l'âge, mais on n'est pas deux fois plus grand à 20 ans qu'à 10 ans.
      - choice: Le nombre de peintres et la durée d'un chantier
        mistake: |
          Les deux sont liés, mais avec deux fois plus de peintres, la durée ne double pas : elle diminue.
    explanation: |
      Pour obtenir le périmètre d'un carré, on multiplie toujours son côté par 4.
  - prompt: |
      Dans quel cas les deux grandeurs ne sont-elles pas proportionnelles ?
    right: L'âge d'un chat et sa masse
    wrong:
      - choice: Le rayon d'un cercle et son diamètre
        mistake: |
          Tu n'as pas vu le coefficient : le diamètre est toujours le double du rayon.
      - choice: Un volume d'eau pure et sa masse
        mistake: |
          Les unités sont différentes, mais deux fois plus d'eau pèse bien deux fois plus.
      - choice: Un nombre de pièces de 2 € et leur valeur
        mistake: |
          Ces nombres ne sont pas égaux, mais on passe toujours de l'un à l'autre en multipliant par 2.
    explanation: |
      Un chat de 10 ans ne pèse pas deux fois plus qu'à 5 ans : il n'y a pas de coefficient.
trouver-coefficient:
  draw: { a: [2, 4, 6, 8], b: [10, 12, 14, 20], k: [1.5, 2.5, 3.5, 4.5, 1.25, 4] }
  let:
    u: a * k
    v: b * k
  where: whole(u) && whole(v)
  prompt: |
    Par quel nombre multiplie-t-on la première ligne de ce tableau pour obtenir la seconde ?
    | Briques | <<a>> | <<b>> |
    | Masse (kg) | <<u>> | <<v>> |
  right: $<<k>>$
  wrong:
    - choice: $<<u - a>>$
      mistake: |
        Tu as soustrait. Un coefficient se trouve par une division.
    - choice: $<<decimalOrFrac(a, u)>>$
      mistake: |
        Tu as divisé dans le mauvais sens. Ce nombre fait passer de la seconde ligne à la première.
    - choice: $<<a * u>>$
      mistake: |
        Tu as multiplié les deux nombres d'une colonne.
    - choice: $<<b / a>>$
      mistake: |
        Tu as comparé les deux colonnes. On cherche à passer d'une ligne à l'autre.
  explanation: |
    $<<u>> \div <<a>> = <<k>>$. Une brique pèse <<k>> kg.
  check:
    test: <<a>>X = <<u>> \land <<b>>X = <<v>>
croissants:
  draw: { a: 3..6, b: 2..9, u: [1.1, 1.2, 1.3, 1.4, 1.5] }
  let:
    p: a * u
  where: abs(a - b) > 1 && b % a > 0
  prompt: |
    On paie <<price(p)>> € pour <<a>> croissants. Au même prix l'unité, combien coûtent <<b>> croissants ?
  right: <<price(b * u)>> €
  wrong:
    - choice: <<price(p + b - a)>> €
      mistake: |
        Tu as <<b > a ? 'ajouté' : 'retiré'>> <<abs(b - a)>> € pour <<abs(b - a)>> croissants, mais un croissant coûte plus de 1 €.
    - choice: <<price(p * b)>> €
      mistake: |
        Tu as compté <<price(p)>> € par croissant.
    - choice: <<price(u)>> €
      mistake: |
        C'est le prix d'un seul croissant.
    - choice: <<price((b - a) * u)>> €
      when: b > a
      mistake: |
        C'est seulement le prix des <<b - a>> croissants en plus.
  explanation: |
    Un croissant coûte $<<price(p)>> \div <<a>> = <<price(u)>>$ €, donc <<b>> croissants coûtent $<<b>> \times <<price(u)>> = <<price(b * u)>>$ €.
  check:
    solve: \frac{x}{<<b>>} = \frac{<<p>>}{<<a>>}
intrus:
  cases:
    - { i: 0 }
    - { i: 1 }
    - { i: 2 }
    - { i: 3 }
  draw: { k: 3..8, a: 2..3, b: 4..6, c: 7..9, d: 10..12, gap: [-2, -1, 1, 2] }
  let:
    top: '[a, b, c, d]'
    low: 'top.map((n, j) => n * k + (j == i ? gap : 0))'
  prompt: |
    Une seule valeur de la seconde ligne empêche ce tableau d'être un tableau de proportionnalité. Laquelle ?
    | <<a>> | <<b>> | <<c>> | <<d>> |
    | <<low[0]>> | <<low[1]>> | <<low[2]>> | <<low[3]>> |
  right: $<<low[i]>>$
  wrong:
    - choice: $<<low[0]>>$
      when: i != 0
      mistake: |
        Cette colonne donne le quotient <<k>>, comme deux autres.
    - choice: $<<low[1]>>$
      when: i != 1
      mistake: |
        On n'ajoute pas le même nombre qu'ailleurs, mais on multiplie bien par <<k>>.
    - choice: $<<low[2]>>$
      when: i != 2
      mistake: |
        C'est bien $<<c>> \times <<k>>$. Il faut calculer le quotient de chaque colonne.
    - choice: $<<low[3]>>$
      when: i != 3
      mistake: |
        C'est la plus grande valeur, mais elle suit la règle : $<<d>> \times <<k>> = <<d * k>>$.
  explanation: |
    Trois colonnes ont le coefficient <<k>>. Dans l'autre, il faudrait $<<top[i]>> \times <<k>> = <<top[i] * k>>$.
  check:
    python: low = [<<low[0]>>, <<low[1]>>, <<low[2]>>, <<low[3]>>]; q = [y / x for x, y in zip([<<a>>, <<b>>, <<c>>, <<d>>], low)]; print(*[y for y, r in zip(low, q) if q.count(r) == 1])
quel-graphique:
  cases:
    - { good: 1, shifted: 4, curved: 3, broken: 2 }
    - { good: 4, shifted: 2, curved: 1, broken: 3 }
  drawing: graphiques
  right: Le graphique <<good>>
  wrong:
    - choice: Le graphique <<shifted>>
      mistake: |
        Les points sont alignés, mais pas avec l'origine.
    - choice: Le graphique <<curved>>
      mistake: |
        La ligne part de l'origine, mais elle est courbe.
    - choice: Le graphique <<broken>>
      mistake: |
        La ligne part de l'origine, mais elle change de direction.
  explanation: |
    Seul le graphique <<good>> remplit les deux conditions : une ligne droite, qui passe par l'origine.
trente-pour-cent:
  draw: { n: [30, 40, 50, 70, 80, 90, 120, 150, 240], p: [20, 30, 40, 60, 70, 80] }
  where: n != p
  prompt: |
    Dans un verger de <<n>> arbres, <<p>> % sont des poiriers. Combien y a-t-il de poiriers ?
  right: $<<n * p / 100>>$
  wrong:
    - choice: $<<p>>$
      mistake: |
        Tu as recopié le pourcentage. Il y en aurait <<p>> dans un verger de 100 arbres.
    - choice: $<<n / p>>$
      when: n % p == 0
      mistake: |
        Tu as divisé <<n>> par <<p>>. Cela ne marche que pour 10 %.
    - choice: $<<n - n * p / 100>>$
      mistake: |
        Ce sont les autres arbres.
    - choice: $<<n / 10>>$
      mistake: |
        C'est seulement 10 % des arbres.
  explanation: |
    10 % de <<n>> font <<n / 10>>, donc <<p>> % font $<<p / 10>> \times <<n / 10>> = <<n * p / 100>>$.
  check: <<n>> \times \frac{<<p>>}{100}
penaltys:
  draw: { n: [10, 20, 25, 50], a: 3..19 }
  let:
    k: 100 / n
  where: a < 0.8 * n
  prompt: |
    Une gardienne arrête <<a>> tirs sur <<n>>. Quel pourcentage des tirs arrête-t-elle ?
  right: <<a * k>> %
  wrong:
    - choice: <<a>> %
      mistake: |
        Ce serait <<a>> tirs sur 100.
    - choice: <<100 - a * k>> %
      mistake: |
        C'est le pourcentage des tirs qu'elle n'arrête pas.
    - choice: <<a + 100 - n>> %
      mistake: |
        Tu as ajouté <<100 - n>> aux deux nombres, au lieu de les multiplier par <<k>>.
    - choice: <<n - a>> %
      mistake: |
        Tu as calculé $<<n>> - <<a>>$ : c'est le nombre de tirs qu'elle n'arrête pas.
  explanation: |
    $\frac{<<a>>}{<<n>>} = \frac{<<a>> \times <<k>>}{<<n>> \times <<k>>} = \frac{<<a * k>>}{<<100>>}$.
  check: <<a>> \div <<n>>
train:
  draw: { v: [80, 100, 120, 160, 200, 240], h: 1..2, m: [15, 30, 45] }
  let:
    t: h + m / 60
  prompt: |
    Un train roule à <<v>> km/h de moyenne. Quelle distance parcourt-il en <<h>> h <<m>> min ?
  right: <<v * t>> km
  wrong:
    - choice: <<v * (h + m / 100)>> km
      mistake: |
        Tu as écrit <<h + m / 100>> h. Or <<h>> h <<m>> min font <<t>> h.
    - choice: <<v * h + m>> km
      mistake: |
        Tu as ajouté <<m>> km pour <<m>> min. Pendant ce temps, il en fait <<v * m / 60>>.
    - choice: <<v / t>> km
      mistake: |
        Tu as divisé par la durée. En plus d'une heure, il fait plus de <<v>> km.
    - choice: <<v * h>> km
      mistake: |
        Tu as oublié les <<m>> min.
    - choice: <<v * t * 60>> km
      mistake: |
        Tu as multiplié par <<60 * t>> minutes, alors que la vitesse est donnée par heure.
  explanation: |
    La durée est <<t>> h, et $<<v>> \times <<t>> = <<v * t>>$ km.
  check: <<v>> \times (<<h>> + \frac{<<m>>}{60})
casque:
  draw: { n: [30, 40, 50, 70, 80, 90, 120], p: [10, 20, 25, 30, 40, 60] }
  let:
    r: n * p / 100
  where: whole(r) && n > p
  prompt: |
    Un casque à <<n>> € est soldé avec une remise de <<p>> %. Quel est son nouveau prix ?
  right: <<n - r>> €
  wrong:
    - choice: <<n - p>> €
      mistake: |
        Tu as retiré <<p>> €, et non <<p>> % du prix.
    - choice: <<r>> €
      mistake: |
        C'est le montant de la remise.
    - choice: <<n + r>> €
      mistake: |
        Tu as ajouté la remise.
    - choice: <<price(n - p / 100)>> €
      mistake: |
        Tu as retiré <<p / 100>>, sans le multiplier par le prix.
  explanation: |
    La remise est $<<n>> \times <<p / 100>> = <<r>>$ €. Le casque coûte $<<n>> - <<r>> = <<n - r>>$ €.
  check: <<n>> - \frac{<<p>>}{100} \times <<n>>
carte:
  draw: { s: [25000, 50000, 200000], c: 3..12 }
  let:
    t: s * c / 100000
  where: whole(t, 1)
  prompt: |
    Sur une carte à l'échelle $\frac{<<1>>}{<<s>>}$, deux villages sont à <<c>> cm l'un de l'autre. Quelle est la distance réelle ?
  right: <<t>> km
  wrong:
    - choice: <<100 * t>> km
      mistake: |
        Tu as pris les <<s * c>> cm pour des mètres.
    - choice: <<t / 10>> km
      mistake: |
        Tu as compté 1 000 cm dans un mètre, au lieu de 100.
    - choice: <<10 * t>> km
      mistake: |
        Il manque une division par 10 : un kilomètre contient 100 000 cm.
    - choice: <<s / 100000>> km
      mistake: |
        C'est la distance que représente un seul centimètre.
    - choice: <<c>> km
      mistake: |
        Tu as compté 1 km par centimètre, sans utiliser l'échelle.
  explanation: |
    $<<c>> \times <<s>> = <<c * s>>$ cm, soit <<1000 * t>> m, ou <<t>> km.
  check:
    value: <<c>> \times <<s>>
    unit: cm
