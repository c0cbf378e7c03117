somme-puissances-dix:
  draw: { a: 1..4, b: 1..3, s: [1, -1] }
  let:
    A: 10 ** a
    B: 10 ** -b
    op: |
      s > 0 ? '+' : '-'
  prompt: |
    Donne l'écriture décimale de $10^<<a>> <<op>> 10^0 + 10^{-<<b>>}$.
  right: $<<A + s + B>>$
  wrong:
    - choice: $<<A + B>>$
      mistake: |
        Tu as pris 0 pour $10^0$, qui vaut 1.
    - choice: $<<A + s - 10 ** b>>$
      mistake: |
        Tu as pris <<-(10 ** b)>> pour $10^{-<<b>>}$. Ce nombre est positif : il vaut <<B>>.
    - choice: $<<10 ** (a - b)>>$
      when: s > 0
      mistake: |
        Tu as additionné les exposants. Dans une somme, on calcule chaque terme séparément.
    - choice: $<<A + 10 * s + B>>$
      mistake: |
        Tu as pris 10 pour $10^0$, qui vaut 1.
    - choice: $<<A + s + B / 10>>$
      mistake: |
        Tu as mis un zéro de trop dans $10^{-<<b>>}$, qui vaut <<B>>.
  explanation: |
    On écrit chaque terme sous forme décimale.
    $$<<A>> <<op>> 1 + <<B>> = <<A + s + B>>$$
  check: 10^<<a>> <<op>> 10^0 + 10^{-<<b>>}
priorites-signes:
  cases:
    - { a: 2, n: 4 }
    - { a: 3, n: 4 }
    - { a: 2, n: 6 }
    - { a: 5, n: 2 }
  draw: { k: 2..4, b: 2..6, m: 2..3 }
  let:
    A: a ** n
    B: (-b) ** m
  where: abs((k * b) ** m) <= 225 && b != m
  prompt: |
    Calcule $-<<a>>^<<n>> + <<k>> \times (-<<b>>)^<<m>>$.
  right: $<<k * B - A>>$
  wrong:
    - choice: $<<k * B + A>>$
      mistake: |
        Tu as pris <<A>> pour $-<<a>>^<<n>>$. Sans parenthèses, l'exposant ne porte pas sur le signe moins.
    - choice: $<<(-k * b) ** m - A>>$
      mistake: |
        Tu as multiplié <<k>> par <<-b>> avant d'appliquer l'exposant. La puissance est prioritaire.
    - choice: $<<-a * n - k * b * m>>$
      mistake: |
        Tu as multiplié chaque nombre par son exposant, en calculant $<<-a * n>> + <<k>> \times <<-b * m>>$.
    - choice: $<<-k * B - A>>$
      mistake: |
        Tu as pris <<-B>> pour $(-<<b>>)^<<m>>$. Avec <<m>> facteurs négatifs, ce produit vaut <<B>>.
  explanation: |
    Les puissances passent en premier : $-<<a>>^<<n>> = -<<A>>$ et $(-<<b>>)^<<m>> = <<B>>$.
    $$-<<A>> + <<k>> \times <<B>> = -<<A>> <<signed(k * B)>> = <<k * B - A>>$$
  check: -<<a>>^<<n>> + <<k>> \times (-<<b>>)^<<m>>
cadenas:
  draw: { n: 3..6, a: 2..10 }
  where: n != a && a ** n > 30 && (a ** n < 1100 || (a == 10 && n == 4))
  prompt: |
    Un cadenas a <<n>> molettes. Sur chacune, on choisit un symbole parmi <<a>>. Combien de codes différents peut-on former ?
  right: $<<a ** n>>$
  wrong:
    - choice: $<<a * n>>$
      mistake: |
        Tu as calculé $<<a>> \times <<n>>$. Chaque nouvelle molette multiplie le nombre de codes par <<a>>.
    - choice: $<<n ** a>>$
      when: n ** a < 7000
      mistake: |
        Tu as calculé $<<n>>^<<a>>$ : ce serait <<a>> molettes de <<n>> symboles.
    - choice: $<<a ** (n - 1)>>$
      mistake: |
        $<<a>>^<<n - 1>>$ est le nombre de codes avec <<n - 1>> molettes. Il en manque une.
    - choice: $<<a ** (n + 1)>>$
      mistake: |
        Tu as multiplié par <<a>> une fois de trop : il faut un facteur par molette.
  explanation: |
    Il y a <<a>> choix pour la première molette. Pour chacun, il y en a <<a>> pour la deuxième, et ainsi de suite.
    $$<<a>>^<<n>> = <<Array(n).fill(a).join(' \\times ')>> = <<a ** n>>$$
  check: <<a>>^<<n>>
reecrire:
  draw: { a: [1.08, 2.35, 3.07, 5.12, 6.04, 7.25, 8.03, 9.41], k: [2, 3, -2], n: -8..7 }
  let:
    m: a * 10 ** k
    r: n + k
  where: abs(n) > 2 && abs(r) > 1 && r != 2 && abs(n - k) > 1
  prompt: |
    Quelle est la notation scientifique de $<<m>> \times 10^<<n>>$ ?
  right: $<<a>> \times 10^<<r>>$
  wrong:
    - choice: $<<a>> \times 10^<<n - k>>$
      mistake: |
        Tu as changé l'exposant dans le mauvais sens. Le premier facteur devient <<10 ** abs(k)>> fois plus <<k > 0 ? 'petit' : 'grand'>>, donc l'exposant <<k > 0 ? 'augmente' : 'diminue'>> de <<abs(k)>>.
    - choice: $<<10 * a>> \times 10^<<r - 1>>$
      mistake: |
        Tu as gardé deux chiffres avant la virgule. La valeur est bonne, mais pas l'écriture.
    - choice: $<<a>> \times 10^<<n>>$
      mistake: |
        Tu as remplacé <<m>> par <<a>> sans changer l'exposant : ce n'est plus le même nombre.
    - choice: $<<a / 10>> \times 10^<<r + 1>>$
      mistake: |
        Tu as laissé un zéro avant la virgule. La valeur est bonne, mais pas l'écriture.
  explanation: |
    Pour passer de <<m>> à <<a>>, on <<k > 0 ? 'divise' : 'multiplie'>> par <<10 ** abs(k)>>. Pour compenser, on <<k > 0 ? 'multiplie' : 'divise'>> la puissance de 10 par <<10 ** abs(k)>> : son exposant <<k > 0 ? 'augmente' : 'diminue'>> de <<abs(k)>>.
    $$<<m>> \times 10^<<n>> = <<a>> \times 10^<<r>>$$
  check:
    value: <<m>> \times 10^<<n>>
    form: scientific
plus-fine:
  - draw: { a: 6..9, b: [1.5, 2.5, 3.5], c: 2..5, d: [1.1, 1.2, 1.4, 1.6], k: [-1, 1], n: [-6, -7] }
    right: $<<a * 10 ** k>> \times 10^<<n - k>>$ m
    wrong:
      - choice: $<<100 * b>> \times 10^<<n - 1>>$ m
        when: k < 0
        mistake: |
          Tu as comparé les exposants avant de passer en notation scientifique. Ce nombre vaut $<<b>> \times 10^<<n + 1>>$.
      - choice: $<<1000 * b>> \times 10^<<n - 2>>$ m
        when: k > 0
        mistake: |
          Tu as comparé les exposants avant de passer en notation scientifique. Ce nombre vaut $<<b>> \times 10^<<n + 1>>$.
      - choice: $<<c / 100>> \times 10^<<n + 3>>$ m
        mistake: |
          Tu as choisi le plus petit premier facteur. Or ce nombre vaut $<<c>> \times 10^<<n + 1>>$.
      - choice: $<<d>> \times 10^<<n + 2>>$ m
        mistake: |
          Tu as rangé les exposants négatifs à l'envers : <<n + 2>> est plus grand que <<n + 1>> et que <<n>>. C'est le film le plus épais.
    explanation: |
      En notation scientifique, $<<a * 10 ** k>> \times 10^<<n - k>> = <<a>> \times 10^<<n>>$. Les autres épaisseurs s'écrivent $<<b>> \times 10^<<n + 1>>$, $<<c>> \times 10^<<n + 1>>$ et $<<d>> \times 10^<<n + 2>>$.
      Le plus petit exposant, <<n>>, donne la plus petite épaisseur.
    check:
      pick: smallest
  - draw: { a: [1.2, 1.5, 1.8, 2.1, 2.4], b: [4.5, 6.5, 7.5], c: 3..8, d: [7.2, 8.5, 9], k: [1, 2], n: [-4, -5] }
    prompt: |
      Voici les épaisseurs de quatre films plastiques. Laquelle est la plus grande ?
    right: $<<a * 10 ** k>> \times 10^<<n - k>>$ m
    wrong:
      - choice: $<<c / 100>> \times 10^<<n + 1>>$ m
        mistake: |
          Tu as comparé les exposants avant de passer en notation scientifique. Ce nombre vaut $<<c>> \times 10^<<n - 1>>$.
      - choice: $<<100 * b>> \times 10^<<n - 3>>$ m
        mistake: |
          Tu as choisi le plus grand premier facteur. Or ce nombre vaut $<<b>> \times 10^<<n - 1>>$.
      - choice: $<<d>> \times 10^<<n - 2>>$ m
        mistake: |
          Tu as rangé les exposants négatifs à l'envers : <<n - 2>> est plus petit que <<n - 1>> et que <<n>>. C'est le film le plus fin.
    explanation: |
      En notation scientifique, $<<a * 10 ** k>> \times 10^<<n - k>> = <<a>> \times 10^<<n>>$. Les autres épaisseurs s'écrivent $<<b>> \times 10^<<n - 1>>$, $<<c>> \times 10^<<n - 1>>$ et $<<d>> \times 10^<<n - 2>>$.
      Le plus grand exposant, <<n>>, donne la plus grande épaisseur.
    check:
      pick: largest
poussiere:
  cases:
    - { thing: Un virus, unit: nano, n: -9, other: micro, o: -6, k: 1 }
    - { thing: Un grain de pollen, unit: micro, n: -6, other: milli, o: -3, k: 1 }
    - { thing: Un grain de sable, unit: micro, n: -6, other: nano, o: -9, k: 2 }
    - { thing: Une particule de fumée, unit: nano, n: -9, other: micro, o: -6, k: 2 }
  draw: { a: [2.4, 2.8, 3.2, 3.5, 4.5, 5.4, 7.5, 8.5] }
  let:
    m: a * 10 ** k
  prompt: |
    <<thing>> mesure <<m>> <<unit>>mètres. Quelle est sa taille en mètres, en notation scientifique ?
  right: $<<a>> \times 10^<<n + k>>$ m
  wrong:
    - choice: $<<a>> \times 10^<<o + k>>$ m
      mistake: |
        Tu as utilisé $10^<<o>>$, qui correspond à <<other>>. Le préfixe <<unit>> correspond à $10^<<n>>$.
    - choice: $<<a>> \times 10^<<n - k>>$ m
      mistake: |
        Tu as changé l'exposant dans le mauvais sens : <<m>> <<unit>>mètres, c'est plus que $10^<<n>>$ m.
    - choice: $<<m>> \times 10^<<n>>$ m
      mistake: |
        Tu t'arrêtes à la conversion. Elle est juste, mais <<m>> n'est pas compris entre 1 et 10.
    - choice: $<<m>> \times 10^<<o>>$ m
      mistake: |
        Tu as confondu <<unit>> et <<other>>, et gardé <<m>>, qui n'est pas compris entre 1 et 10.
  explanation: |
    Un <<unit>>mètre vaut $10^<<n>>$ m. De plus, $<<m>> = <<a>> \times <<10 ** k>>$ : l'exposant augmente de <<k>>.
    $$<<m>> \times 10^<<n>> = <<a>> \times 10^<<n + k>>$$
  check:
    value: <<m>> \times 10^<<n>>
    form: scientific
carte-memoire:
  cases:
    - { things: photos, unit: mégaoctets, n: 6, ratio: mille, slip: un million, z: 1 }
    - { things: vidéos, unit: mégaoctets, n: 6, ratio: mille, slip: un million, z: 10 }
    - { things: messages, unit: kilooctets, n: 3, ratio: un million, slip: mille, z: 1 }
  draw: { a: [8, 16, 64, 128], j: [2, 4, 8] }
  let:
    b: j * z
    k: 10 ** (9 - n)
  where: a > j
  prompt: |
    Une carte mémoire a une capacité de <<a>> gigaoctets. Combien de <<things>> de <<b>> <<unit>> peut-elle contenir ?
  right: $<<a * k / b>>$
  wrong:
    - choice: $<<a / b>>$
      when: whole(a / b)
      mistake: |
        Tu as divisé <<a>> par <<b>> sans convertir dans la même unité.
    - choice: $<<a * 10 ** n / b>>$
      mistake: |
        Pour convertir les gigaoctets en <<unit>>, tu as multiplié par <<slip>>. Il faut multiplier par <<ratio>>.
    - choice: $<<a * k * b>>$
      mistake: |
        La conversion est juste, mais tu as multiplié par <<b>> au lieu de diviser.
    - choice: $<<a * k>>$
      mistake: |
        C'est la capacité en <<unit>>. Il reste à la diviser par <<b>>.
  explanation: |
    On convertit tout en octets, puis on simplifie par $10^<<n>>$.
    $$\frac{<<a>> \times 10^9}{<<b>> \times 10^<<n>>} = \frac{<<a>> \times <<k>>}{<<b>>} = <<a * k / b>>$$
  check: \frac{<<a>> \times 10^9}{<<b>> \times 10^<<n>>}
bacteries:
  cases:
    - { f: 2, verb: double, t: 30, h: 3 }
    - { f: 2, verb: double, t: 15, h: 2 }
    - { f: 3, verb: triple, t: 30, h: 2 }
    - { f: 2, verb: double, t: 20, h: 2 }
  draw: { a: [200, 300, 400, 2000, 3000, 5000] }
  let:
    n: 60 * h / t
    N: |
      [f ** n, f * n, f ** h, n ** f, f ** (n + 1), f ** (n - 1)].map((k) => a * k)
    S: N.map((x) => tex(x / 10 ** (String(x).length - 1)) + ' \\times 10^{' + (String(x).length - 1) + '}')
  prompt: |
    Dans une culture, le nombre de bactéries <<verb>> toutes les <<t>> minutes. À midi, il y en a <<a>>.
    Combien y en a-t-il à <<12 + h>> h ?
  right: $<<S[0]>>$
  wrong:
    - choice: $<<S[1]>>$
      mistake: |
        Tu as multiplié par $<<f>> \times <<n>>$. Multiplier <<n>> fois de suite par <<f>>, c'est multiplier par $<<f>>^<<n>>$.
    - choice: $<<S[2]>>$
      mistake: |
        Tu as multiplié par <<f>> une fois par heure. Cela se produit <<60 / t>> fois en une heure.
    - choice: $<<S[3]>>$
      mistake: |
        Tu as multiplié par $<<n>>^<<f>>$ au lieu de $<<f>>^<<n>>$.
    - choice: $<<S[4]>>$
      mistake: |
        Tu as compté une période de trop : il y en a <<n>> entre midi et <<12 + h>> h.
  explanation: |
    En <<h>> heures, il y a <<n>> périodes de <<t>> minutes : on multiplie <<n>> fois de suite par <<f>>.
    $$<<a>> \times <<f>>^<<n>> = <<a>> \times <<f ** n>> = <<N[0]>> = <<S[0]>>$$
  check: <<a>> \times <<f>>^{<<h>> \times 60 / <<t>>}
globules:
  cases:
    - { cells: globules rouges, a: 4.5, n: 6 }
    - { cells: globules blancs, a: 7, n: 3 }
    - { cells: globules blancs, a: 8, n: 3 }
    - { cells: plaquettes, a: 3, n: 5 }
    - { cells: plaquettes, a: 4, n: 5 }
  draw: { v: 2..6 }
  let:
    m: a * v
  where: m > 10
  prompt: |
    Un millimètre cube de sang contient environ $<<a>> \times 10^<<n>>$ <<cells>>. Un litre vaut $10^6$ mm³.
    Combien de <<cells>> y a-t-il environ dans <<v>> litres de sang ? Réponds en notation scientifique.
  right: $<<m / 10>> \times 10^<<n + 7>>$
  wrong:
    - choice: $<<m>> \times 10^<<n + 6>>$
      mistake: |
        Tu t'arrêtes trop tôt. La valeur est juste, mais <<m>> dépasse 10 : ce n'est pas une notation scientifique.
    - choice: $<<m / 10>> \times 10^<<6 * n + 1>>$
      mistake: |
        Tu as multiplié les exposants. Avec <<n>> facteurs 10, puis 6 autres, cela en fait <<n + 6>>.
    - choice: $<<m / 10>> \times 10^<<n + 1>>$
      mistake: |
        C'est le nombre de <<cells>> dans <<v>> mm³. Il faut convertir les litres.
    - choice: $<<m>> \times 10^<<6 * n>>$
      mistake: |
        Tu as multiplié les exposants au lieu de compter les facteurs 10, et gardé <<m>>, qui dépasse 10.
  explanation: |
    <<v>> litres font $<<v>> \times 10^6$ mm³. Dans le produit, on regroupe les <<n + 6>> facteurs 10.
    $$<<a>> \times 10^<<n>> \times <<v>> \times 10^6 = <<m>> \times 10^<<n + 6>> = <<m / 10>> \times 10^<<n + 7>>$$
  check:
    value: <<a>> \times 10^<<n>> \times <<v>> \times 10^6
    form: scientific
atomes-alignes:
  cases:
    - { one: Un virus, many: de tels virus alignés, of: de virus, unit: nanomètres, u: -9, k: 2 }
    - { one: Une cellule, many: de telles cellules alignées, of: de cellules, unit: micromètres, u: -6, k: 1 }
    - { one: Une molécule, many: de telles molécules alignées, of: de molécules, unit: nanomètre, u: -9, k: 0 }
  draw: { a: [0.98, 1.1], b: [0.97, 1.02, 9.9], v: [-3, -2] }
  let:
    size: a * 10 ** k
    j: v + (b > 5)
    n: j - u - k
    length: |
      counted(b, v == -3 ? 'millimètre' : 'centimètre')
  prompt: |
    <<one>> a un diamètre d'environ <<size>> <<unit>>. On imagine <<many>> côte à côte sur <<length>>.
    Quel est l'ordre de grandeur du nombre <<of>> ?
  right: $10^<<n>>$
  wrong:
    - choice: |
        $10^<<u == -9 ? n - 3 : n + 3>>$
      mistake: |
        Tu as confondu le micromètre, qui vaut $10^{-6}$ m, et le nanomètre, qui vaut $10^{-9}$ m.
    - choice: $10^<<-u - k>>$
      mistake: |
        C'est le nombre <<of>> sur un mètre, et non sur <<length>>.
    - choice: $10^<<-n>>$
      mistake: |
        Tu as divisé le diamètre par la longueur. C'est la longueur que l'on partage.
    - choice: $10^<<j - u>>$
      when: k > 0
      mistake: |
        C'est la longueur en <<unit>>. Il reste à la diviser par le diamètre.
  explanation: |
    La longueur est proche de <<['1 mm', '1 cm', '10 cm'][j + 3]>>, soit $10^<<j - u>>$ <<u == -9 ? 'nanomètres' : 'micromètres'>>. On la divise par le diamètre, proche de <<10 ** k>> <<unit>>.
    $$10^<<j - u>> \div <<10 ** k>> = 10^<<n>>$$
  check:
    test: X \div 2 < \frac{<<b>> \times 10^<<v>>}{<<size>> \times 10^<<u>>} \land \frac{<<b>> \times 10^<<v>>}{<<size>> \times 10^<<u>>} < 2X
