long-calcul:
  draw: { a: 40..80 by 10, q: 3..9, c: [2, 4, 5], d: [2, 4], f: 1.5..4.5 }
  let:
    b: q * c
  where: a > b
  prompt: |
    Combien vaut $<<a>> - <<b>> \div <<c>> + <<d>> \times <<f>>$ ?
  right: $<<a - q + d * f>>$
  wrong:
    - choice: $<<a - q - d * f>>$
      mistake: |
        Tu as additionné <<q>> et <<d * f>> avant de soustraire. Il faut finir de gauche à droite.
    - choice: $<<((a - b) / c + d) * f>>$
      mistake: |
        Tu as tout calculé de gauche à droite, sans priorités.
    - choice: $<<(a - q + d) * f>>$
      mistake: |
        Tu as bien commencé par la division, mais gardé la multiplication pour la fin.
    - choice: $<<(a - b) / c + d * f>>$
      mistake: |
        Tu as calculé $<<a>> - <<b>>$ avant de diviser.
  explanation: |
    On fait la division et la multiplication, puis on va de gauche à droite : $<<a>> - <<q>> + <<d * f>> = <<a - q + d * f>>$.
  check: <<a>> - <<b>> \div <<c>> + <<d>> \times <<f>>
phrase:
  draw: { a: 12..40, b: 8..30, c: 5..10, d: 2..7 }
  let:
    s: a + b
    t: c - d
  where: t > 1 && s % t == 0 && b % c == 0 && s % c == 0 && distinct(a, b, c)
  prompt: |
    Combien vaut le quotient de la somme de <<a>> et de <<b>> par la différence entre <<c>> et <<d>> ?
  right: $<<s / t>>$
  wrong:
    - choice: $<<a + b / c - d>>$
      mistake: |
        Tu as écrit le calcul sans aucune parenthèse.
    - choice: $<<s / c - d>>$
      when: s / c >= d
      mistake: |
        Tu as divisé par <<c>> seulement, puis retiré <<d>>. Il faut diviser par toute la différence.
    - choice: $<<s * t>>$
      mistake: |
        Tu as calculé un produit. Un quotient est le résultat d'une division.
    - choice: $<<a + b / t>>$
      when: b % t == 0
      mistake: |
        Tu n'as divisé que <<b>>. C'est toute la somme qui est divisée.
  explanation: |
    $(<<a>> + <<b>>) \div (<<c>> - <<d>>) = <<s>> \div <<t>> = <<s / t>>$.
  check: \frac{<<a>> + <<b>>}{<<c>> - <<d>>}
deux-niveaux:
  draw: { t: [80, 90, 100, 120], a: 2..8, b: 3..7, c: 7..12, d: 1.5..4.5 }
  let:
    u: c - 2 * d
    v: a + b * u
  where: u > 1 && (a + b) * u < t
  prompt: |
    Combien vaut $<<t>> - (<<a>> + <<b>> \times (<<c>> - <<d>> \times 2))$ ?
  right: $<<t - v>>$
  wrong:
    - choice: $<<t - (a + b) * u>>$
      mistake: |
        Tu as calculé $<<a>> + <<b>>$ avant de multiplier par <<u>>.
    - choice: $<<t - a - b * (c - d) * 2>>$
      when: t > a + b * (c - d) * 2
      mistake: |
        Dans la petite parenthèse, tu as soustrait avant de multiplier.
    - choice: $<<t - a + b * u>>$
      mistake: |
        Tu as retiré <<a>>, puis ajouté <<b * u>>. C'est toute la grande parenthèse qui est retirée.
    - choice: $<<v>>$
      mistake: |
        C'est la valeur de la grande parenthèse : il reste à la retirer de <<t>>.
  explanation: |
    La petite parenthèse vaut $<<c>> - <<2 * d>> = <<u>>$. La grande vaut $<<a>> + <<b>> \times <<u>> = <<v>>$. Enfin, $<<t>> - <<v>> = <<t - v>>$.
  check: <<t>> - (<<a>> + <<b>> \times (<<c>> - <<d>> \times 2))
placer-parentheses:
  cases:
    - { i: 0, key: '<<a>> - <<b>> \div (<<c>> + <<d>>)', step: '<<a>> - <<b>> \div <<c + d>>' }
    - { i: 1, key: '(<<a>> - <<b>>) \div <<c>> + <<d>>', step: '<<a - b>> \div <<c>> + <<d>>' }
    - { i: 2, key: '<<a>> - (<<b>> \div <<c>> + <<d>>)', step: '<<a>> - (<<b / c>> + <<d>>)' }
    - { i: 3, key: '(<<a>> - <<b>>) \div (<<c>> + <<d>>)', step: '<<a - b>> \div <<c + d>>' }
  draw: { a: 18..72, b: 6..36, c: 2..6, d: 2..6 }
  let:
    v: '[a - b / (c + d), (a - b) / c + d, a - b / c - d, (a - b) / (c + d)]'
    t: v[i]
  where: a > b && v.every((n) => whole(n) && n > 1) && distinct(...v)
  prompt: |
    Les mêmes nombres et les mêmes signes sont écrits avec des parenthèses différentes. Quel calcul donne <<t>> ?
  right: $<<key>>$
  wrong:
    - choice: $<<a>> - <<b>> \div (<<c>> + <<d>>)$
      when: i != 0
      mistake: |
        Ici, seul <<b>> est divisé par <<c + d>>, avant la soustraction : on obtient <<v[0]>>.
    - choice: $(<<a>> - <<b>>) \div <<c>> + <<d>>$
      when: i != 1
      mistake: |
        Ce calcul divise <<a - b>> par <<c>>, puis ajoute <<d>> : il donne <<v[1]>>.
    - choice: $<<a>> - (<<b>> \div <<c>> + <<d>>)$
      when: i != 2
      mistake: |
        Dans cette parenthèse, la division passe d'abord : on obtient <<v[2]>>.
    - choice: $(<<a>> - <<b>>) \div (<<c>> + <<d>>)$
      when: i != 3
      mistake: |
        Les deux parenthèses passent d'abord : on divise <<a - b>> par <<c + d>>, ce qui donne <<v[3]>>.
  explanation: |
    $<<key>> = <<step>> = <<t>>$.
  check:
    test: X = <<t>>
gite:
  - draw: { k: 4..6, n: 2..5, a: 60..120 by 10, b: 20..60 by 5 }
    where: k != n && (n * a + b) % k == 0 && a != b
    prompt: |
      Un groupe de <<k>> amis loue un gîte <<n>> nuits, à <<a>> € la nuit, et paie <<b>> € de ménage pour le séjour. Ils partagent tous les frais. Quelle expression donne la part de chacun ?
    right: $(<<b>> + <<n>> \times <<a>>) \div <<k>>$
    wrong:
      - choice: $<<b>> + <<n>> \times <<a>> \div <<k>>$
        mistake: |
          Tu as oublié les parenthèses : chacun paierait le ménage en entier.
      - choice: $(<<b>> + <<a>>) \times <<n>> \div <<k>>$
        mistake: |
          Ici, le ménage est payé chaque nuit.
      - choice: $<<b>> \div <<k>> + <<n>> \times <<a>>$
        mistake: |
          Ici, seul le ménage est partagé.
      - choice: $(<<b>> + <<a>>) \div <<k>>$
        mistake: |
          Tu n'as compté qu'une nuit.
    explanation: |
      Les frais s'élèvent à $<<b>> + <<n>> \times <<a>> = <<n * a + b>>$ €. On divise le tout par <<k>> : chacun paie <<(n * a + b) / k>> €.
    check: \frac{<<n>> \times <<a>>}{<<k>>} + \frac{<<b>>}{<<k>>}
  - draw: { k: 4..6, n: 2..5, a: 60..120 by 10, b: 8..15 }
    where: k != n && n * a % k == 0
    prompt: |
      Un groupe de <<k>> amis loue un gîte <<n>> nuits, à <<a>> € la nuit. Ils partagent la location, et chacun paie en plus <<b>> € pour ses draps. Quelle expression donne la dépense de chacun ?
    right: $<<n>> \times <<a>> \div <<k>> + <<b>>$
    wrong:
      - choice: $(<<n>> \times <<a>> + <<b>>) \div <<k>>$
        mistake: |
          Tu as partagé aussi les <<b>> €, que chacun paie en entier.
      - choice: $<<n>> \times <<a>> + <<b>> \div <<k>>$
        mistake: |
          Tu as partagé les draps, au lieu de la location.
      - choice: $<<n>> \times <<a>> \div (<<k>> + <<b>>)$
        mistake: |
          Tu as ajouté le prix des draps au nombre d'amis.
      - choice: $(<<a>> + <<b>>) \div <<k>>$
        mistake: |
          Tu n'as compté qu'une nuit, et tu as partagé les draps.
    explanation: |
      La location coûte $<<n>> \times <<a>> = <<n * a>>$ €, soit <<n * a / k>> € par personne. Avec ses draps, chacun paie <<n * a / k + b>> €.
    check: <<b>> + \frac{<<a>>}{<<k>>} \times <<n>>
programme-blocs:
  - draw: { a: 3..9, b: 3..6, n: 5..12 }
    where: distinct(a, b, n)
    prompt: |
      Un programme dit : « Choisis un nombre, ajoute <<a>>, multiplie le résultat par <<b>>, puis retire le double du nombre choisi. » Quelle expression donne le résultat quand on choisit <<n>> ?
    right: $(<<n>> + <<a>>) \times <<b>> - 2 \times <<n>>$
    wrong:
      - choice: $<<n>> + <<a>> \times <<b>> - 2 \times <<n>>$
        mistake: |
          Tu as oublié les parenthèses : seul le <<a>> est multiplié par <<b>>.
      - choice: $((<<n>> + <<a>>) \times <<b>> - 2) \times <<n>>$
        mistake: |
          Cette expression retire 2, puis multiplie le tout par <<n>>.
      - choice: $(<<n>> + <<a>>) \times <<b>> - 2$
        mistake: |
          Tu as retiré 2, et non le double de <<n>>.
      - choice: $<<n>> + <<a>> \times <<b>> - 2$
        mistake: |
          Tu as oublié les parenthèses, et retiré 2 au lieu du double de <<n>>.
    explanation: |
      L'addition doit passer en premier, d'où les parenthèses. On obtient $<<(n + a) * b>> - <<2 * n>> = <<(n + a) * b - 2 * n>>$.
    check:
      python: x = <<n>> + <<a>>; x = x * <<b>>; print(x - 2 * <<n>>)
  - draw: { a: 3..9, b: 3..6, n: 5..12, c: 2..4 }
    where: distinct(a, b, n, c) && (n * b + a) % c == 0
    prompt: |
      Un programme dit : « Choisis un nombre, multiplie-le par <<b>>, ajoute <<a>>, puis divise le résultat par <<c>>. » Quelle expression donne le résultat quand on choisit <<n>> ?
    right: $(<<n>> \times <<b>> + <<a>>) \div <<c>>$
    wrong:
      - choice: $<<n>> \times <<b>> + <<a>> \div <<c>>$
        mistake: |
          Tu as oublié les parenthèses : seul le <<a>> est divisé par <<c>>.
      - choice: $<<n>> \times (<<b>> + <<a>>) \div <<c>>$
        mistake: |
          Tu as fait passer l'addition avant la multiplication.
      - choice: $<<n>> \times (<<b>> + (<<a>> \div <<c>>))$
        mistake: |
          Tu as fait les étapes à l'envers, en commençant par la division.
    explanation: |
      La division vient en dernier, donc tout le reste est entre parenthèses. On obtient $<<n * b + a>> \div <<c>> = <<(n * b + a) / c>>$.
    check:
      python: x = <<n>> * <<b>>; x = x + <<a>>; print(x / <<c>>)
places-concert:
  draw: { t: [10, 20, 30, 40], c: [-20, -10, 10, 20], n: [12, 15, 18, 24, 25, 32, 45] }
  let:
    p: t + c / 100
    verb: 'c < 0 ? ''retiré'' : ''ajouté'''
  prompt: |
    Une place de concert coûte <<price(p)>> €. En remarquant que c'est proche de <<t>> €, calcule le prix de <<n>> places.
  right: <<price(n * p)>> €
  wrong:
    - choice: <<price(n * t + c / 100)>> €
      mistake: |
        Tu n'as <<verb>> les <<abs(c)>> centimes qu'une fois, au lieu d'une fois par place.
    - choice: <<price(n * (t + c / 10))>> €
      mistake: |
        Tu as <<verb>> <<abs(c) / 10>> € par place, au lieu de <<price(abs(c) / 100)>> €.
    - choice: <<price(n * (t - c / 100))>> €
      mistake: |
        Tu as corrigé dans le mauvais sens : une place coûte <<c < 0 ? 'moins' : 'plus'>> de <<t>> €.
    - choice: <<n * t>> €
      mistake: |
        Tu as compté <<t>> € par place, sans corriger ensuite.
  explanation: |
    $<<n>> \times (<<t>> <<signed(c / 100)>>) = <<n * t>> <<signed(n * c / 100)>> = <<n * p>>$.
  check: <<n>> \times <<p>>
deux-parcelles:
  cases:
    - { h: 14.5, a: 18.6, b: 11.4 }
    - { h: 6.5, a: 5.8, b: 4.2 }
  drawing: terrains
  right: <<h * (a + b)>> m²
  wrong:
    - choice: <<h * a + b>> m²
      mistake: |
        Tu as calculé $<<h>> \times <<a>> + <<b>>$ : la seconde longueur doit aussi être multipliée.
    - choice: <<2 * h * (a + b)>> m²
      mistake: |
        Tu as compté deux fois le côté commun, de <<h>> m.
    - choice: <<2 * (h + a + b)>> m²
      mistake: |
        Tu as calculé le périmètre du grand rectangle.
    - choice: <<h * a>> m²
      mistake: |
        C'est l'aire de la première parcelle seulement.
  explanation: |
    Elles forment un seul rectangle : $<<h>> \times (<<a>> + <<b>>) = <<h>> \times <<a + b>> = <<h * (a + b)>>$.
  check: <<h>> \times <<a>> + <<h>> \times <<b>>
prix-au-kilo:
  draw: { g: [15, 25, 35, 45, 12, 24], k: 14..32 by 2 }
  let:
    m: g / 100
    p: g * k / 100
  prompt: |
    Un morceau de fromage de <<m>> kg coûte <<price(p)>> €. Quel est le prix d'un kilogramme ?
  right: <<k>> €
  wrong:
    - choice: <<price(k / 10)>> €
      mistake: |
        Tu as multiplié <<m>> par 100, mais <<p>> par 10 seulement. Un kilogramme coûte forcément plus que le morceau.
    - choice: <<price(p * m)>> €
      mistake: |
        Tu as multiplié le prix par la masse.
    - choice: <<10 * k>> €
      mistake: |
        Tu as multiplié <<p>> par 1 000, mais <<m>> par 100 seulement.
    - choice: <<price(p + 1 - m)>> €
      mistake: |
        Tu as ajouté <<1 - m>> à la masse et au prix. Il faut diviser le prix par la masse.
    - choice: <<price(10 * p)>> €
      mistake: |
        Tu as multiplié le prix par 10, comme si le morceau pesait 0,1 kg.
  explanation: |
    $<<p>> \div <<m>> = <<g * k>> \div <<g>> = <<k>>$.
  check:
    solve: <<m>>x = <<p>>
confiture:
  draw: { t: 5..9, n: [2, 4, 6], a: [0.5, 0.75], c: [12, 15, 25] }
  let:
    b: c / 100
    r: t - n * a
    q: 100 * r / c
  where: whole(q) && r > 0 && q <= 40
  prompt: |
    Avec <<t>> kg de confiture, Odile remplit d'abord <<n>> grands pots de <<a>> kg. Elle met tout le reste dans des petits pots de <<b>> kg. Combien de petits pots remplit-elle ?
  right: $<<q>>$
  wrong:
    - choice: $<<t / b>>$
      mistake: |
        Tu as réparti les <<t>> kg, sans retirer les grands pots.
    - choice: $<<q / 10>>$
      mistake: |
        Tu as divisé <<10 * r>> par <<c>>. Il faut multiplier les deux nombres par 100.
    - choice: $<<(t - n) * a / b>>$
      when: t > n
      mistake: |
        Tu as calculé $<<t>> - <<n>>$ avant de multiplier par <<a>>.
    - choice: $<<(t - a) / b>>$
      mistake: |
        Tu n'as retiré qu'un seul grand pot.
    - choice: $<<q + n>>$
      mistake: |
        Tu as compté aussi les <<n>> grands pots.
  explanation: |
    $(<<t>> - <<n>> \times <<a>>) \div <<b>> = <<r>> \div <<b>> = <<100 * r>> \div <<c>> = <<q>>$.
  check:
    solve: <<n>> \times <<a>> + <<b>>x = <<t>>
