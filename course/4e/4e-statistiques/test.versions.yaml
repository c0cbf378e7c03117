frequence-buts:
  cases:
    - { words: au moins, other: au plus, goals: 2 }
    - { words: au plus, other: au moins, goals: 1 }
    - { words: au moins, other: au plus, goals: 1 }
    - { words: au plus, other: au moins, goals: 2 }
  draw: { a: 2..9, b: 4..14, c: 3..12, d: 2..8 }
  let:
    n: a + b + c + d
    exact: 'goals == 1 ? b : c'
    kept: "words == 'au moins' ? [a, b, c, d].slice(goals) : [a, b, c, d].slice(0, goals + 1)"
    k: sum(kept)
  where: '[20, 25].includes(n)'
  prompt: |
    Voici le nombre de buts marqués par une équipe lors de ses matchs.
    | Buts | 0 | 1 | 2 | 3 |
    | Matchs | <<a>> | <<b>> | <<c>> | <<d>> |
    Dans quel pourcentage des matchs a-t-elle marqué <<words>> <<counted(goals, 'but')>> ?
  right: <<100 * k / n>> %
  wrong:
    - choice: <<100 * (k - exact) / n>> %
      mistake: |
        Tu as écarté les matchs à <<counted(goals, 'but')>>, alors que « <<words>> <<goals>> » les comprend.
    - choice: <<100 * (n - k + exact) / n>> %
      mistake: |
        Tu as compté les matchs avec <<other>> <<counted(goals, 'but')>>.
    - choice: <<k>> %
      mistake: |
        Tu as donné le nombre de matchs. Il faut le diviser par l'effectif total.
    - choice: <<100 * exact / n>> %
      mistake: |
        Tu n'as compté que les matchs à exactement <<counted(goals, 'but')>>.
  explanation: |
    L'équipe a joué $<<a>> + <<b>> + <<c>> + <<d>> = <<n>>$ matchs, dont $<<list(kept, ' + ')>> = <<k>>$ avec <<words>> <<counted(goals, 'but')>>. Or $\frac{<<k>>}{<<n>>} = <<k / n>>$, soit <<100 * k / n>> %.
  check:
    python: |
      buts = [0] * <<a>> + [1] * <<b>> + [2] * <<c>> + [3] * <<d>>
      print(sum(n >= <<goals>> if '<<words>>' == 'au moins' else n <= <<goals>> for n in buts) / len(buts))
moyenne-notes:
  cases:
    - { notes: [6, 9, 11, 14, 16] }
    - { notes: [7, 10, 12, 13, 17] }
  draw: { a: 2..5, b: 2..8, c: 2..8, d: 2..8, e: 2..6 }
  let:
    counts: '[a, b, c, d, e]'
    n: sum(counts)
    all: notes.flatMap((note, i) => Array(counts[i]).fill(note))
    products: notes.map((note, i) => note + ' \\times ' + counts[i]).join(' + ')
  where: '[20, 25].includes(n) && whole(mean(all), 1)'
  drawing: devoirs
  right: $<<mean(all)>>$
  wrong:
    - choice: $<<mean(notes)>>$
      mistake: |
        Tu as fait la moyenne des cinq notes obtenues, sans leurs effectifs.
    - choice: $<<sum(all) / 5>>$
      mistake: |
        Tu as divisé par le nombre de barres, au lieu du nombre d'élèves.
    - choice: $<<median(all)>>$
      mistake: |
        C'est la médiane des notes, pas leur moyenne.
    - choice: $<<n / 5>>$
      mistake: |
        Tu as fait la moyenne des effectifs, au lieu de celle des notes.
  explanation: |
    La somme des notes est $<<products>> = <<sum(all)>>$.
    Il y a <<n>> élèves, donc la moyenne est $\frac{<<sum(all)>>}{<<n>>} = <<mean(all)>>$.
  check: \frac{<<products>>}{<<list(counts, ' + ')>>}
mediane-temperatures:
  draw: { a: -9..-1, b: 1..9, c: -9..-1, d: -9..9, e: -9..9, f: -9..-1, g: 0..9, h: -9..9 }
  let:
    all: '[a, b, c, d, e, f, g, h]'
    s: sorted(all)
    reversed: '[...s.filter((t) => t < 0).reverse(), ...s.filter((t) => t >= 0)]'
    slip: (reversed[3] + reversed[4]) / 2
    middle: (s[0] + s[7]) / 2
  where:
    - distinct(all) && whole(mean(all), 2) && s[3] < 0
    - '[(d + e) / 2, mean(all)].every((t) => t < s[3] || t > s[4])'
  prompt: |
    Voici huit températures, en degrés Celsius : $<<a>>$ ; $<<b>>$ ; $<<c>>$ ; $<<d>>$ ; $<<e>>$ ; $<<f>>$ ; $<<g>>$ ; $<<h>>$. Quelle est leur médiane ?
  right: $<<median(all)>>$
  wrong:
    - choice: $<<(d + e) / 2>>$
      mistake: |
        Tu as utilisé <<d>> et <<e>>, au milieu de la liste non rangée.
    - choice: $<<mean(all)>>$
      mistake: |
        Tu as calculé la moyenne des huit températures.
    - choice: $<<slip>>$
      when: slip < s[3] || slip > s[4]
      mistake: |
        Tu as rangé les négatifs à l'envers : c'est <<s[0]>> qui est le plus petit.
    - choice: $<<middle>>$
      when: middle < s[3] || middle > s[4]
      mistake: |
        Tu as pris le milieu entre les deux températures extrêmes.
  explanation: |
    On range la série : $<<list(s, '$ ; $')>>$.
    La médiane est la moyenne des 4e et 5e valeurs : $\frac{<<s[3]>> + <<s[4]>>}{2} = <<median(all)>>$.
  check: \median(<<a>> ; <<b>> ; <<c>> ; <<d>> ; <<e>> ; <<f>> ; <<g>> ; <<h>>)
mediane-pointures:
  draw: { p: 35..37, q: 36..39, r: 38..41, s: 40..42, a: 1..8, b: 1..6, c: 1..6, d: 1..8 }
  let:
    sizes: '[p, q, r, s]'
    counts: '[a, b, c, d]'
    n: sum(counts)
    all: sizes.flatMap((size, i) => Array(counts[i]).fill(size))
    m: median(all)
    rank: (n + 1) / 2
  where:
    - p < q && q < r && r < s && n % 2 == 1 && n > 10
    - counts.filter((count) => count == max(...counts)).length == 1 && counts[sizes.indexOf(m)] > 1
  prompt: |
    Voici les pointures des joueuses d'une équipe. Quelle est la pointure médiane ?
    | Pointure | <<p>> | <<q>> | <<r>> | <<s>> |
    | Effectif | <<a>> | <<b>> | <<c>> | <<d>> |
  right: $<<m>>$
  wrong:
    - choice: $<<(q + r) / 2>>$
      mistake: |
        Tu as pris le milieu des quatre pointures, sans les répéter selon leurs effectifs.
    - choice: $<<sizes[counts.indexOf(max(...counts))]>>$
      mistake: |
        C'est la pointure la plus fréquente, pas celle du milieu.
    - choice: $<<(p + s) / 2>>$
      mistake: |
        Tu as pris le nombre à mi-chemin entre <<p>> et <<s>>. La médiane, elle, partage les joueuses en deux groupes.
    - choice: $<<rank>>$
      mistake: |
        C'est le rang de la médiane. Il faut la pointure qui occupe ce rang.
  explanation: |
    Il y a <<n>> joueuses, donc la médiane est la <<rank>>e pointure dans l'ordre croissant.
    En cumulant les effectifs, on voit que la pointure <<m>> occupe les rangs <<all.indexOf(m) + 1>> <<counts[sizes.indexOf(m)] == 2 ? 'et' : 'à'>> <<all.lastIndexOf(m) + 1>>. La médiane est <<m>>.
  check:
    python: |
      from statistics import median
      print(median([<<p>>] * <<a>> + [<<q>>] * <<b>> + [<<r>>] * <<c>> + [<<s>>] * <<d>>))
secteur-inconnu:
  cases:
    - { a: 84, b: 105, c: 75, k: 3 }
    - { a: 100, b: 80, c: 68, k: 4 }
  let:
    rest: 360 - a - b - c
    count: a / k
  prompt: |
    Ce diagramme donne l'activité choisie par chaque jeune d'un centre de vacances. On sait que <<count>> jeunes ont choisi la voile. Combien ont choisi le surf ?
  drawing: centres
  right: $<<rest / k>>$
  wrong:
    - choice: $<<rest>>$
      mistake: |
        Ton calcul s'arrête à l'angle du secteur. Il reste à le convertir en effectif.
    - choice: $<<rest * k>>$
      mistake: |
        Tu as multiplié l'angle par <<k>>. Un jeune correspond à <<k>>° : il faut diviser.
    - choice: $<<360 / k>>$
      mistake: |
        C'est le nombre total de jeunes du centre.
    - choice: $<<b / k>>$
      mistake: |
        Tu as utilisé le secteur du kayak, au lieu de celui du surf.
  explanation: |
    Le secteur du surf mesure $360 - <<a>> - <<b>> - <<c>> = <<rest>>$ degrés.
    <<count>> jeunes correspondent à <<a>>°, donc un jeune correspond à <<k>>°. Ainsi, $<<rest>> \div <<k>> = <<rest / k>>$ jeunes ont choisi le surf.
  check: (360 - <<a>> - <<b>> - <<c>>) \times \frac{<<count>>}{<<a>>}
angle-dechets:
  cases:
    - { what: plastique, other: verre }
    - { what: verre, other: métal }
  draw: { a: 12..70, b: 15..60, c: 15..80 }
  let:
    n: a + b + c
    angle: 360 * a / n
  where: '[60, 80, 120, 150, 200].includes(n) && whole(angle) && whole(100 * a / n) && distinct(a, b, c)'
  prompt: |
    Sur une plage, on a ramassé <<b>> kg de <<other>>, <<a>> kg de <<what>> et <<c>> kg d'autres déchets. Dans le diagramme circulaire de ces masses, quel est l'angle du <<what>> ?
  right: $<<angle>>°$
  wrong:
    - choice: $<<100 * a / n>>°$
      mistake: |
        Tu as donné le pourcentage au lieu de l'angle. Il faut prendre <<100 * a / n>> % de 360°.
    - choice: $<<3.6 * a>>°$
      mistake: |
        Tu as pris <<a>> % du disque, alors que le total est de <<n>> kg, et non de 100 kg.
    - choice: $<<angle / 2>>°$
      mistake: |
        Tu as multiplié la fréquence par 180° au lieu de 360°.
    - choice: $<<a>>°$
      mistake: |
        Tu as pris la masse pour l'angle. Il lui est seulement proportionnel.
    - choice: $<<360 - angle>>°$
      mistake: |
        C'est l'angle de tous les déchets qui ne sont pas du <<what>>.
  explanation: |
    La masse totale est $<<b>> + <<a>> + <<c>> = <<n>>$ kg. L'angle du <<what>> mesure $\frac{<<a>>}{<<n>>} \times 360 = <<angle>>$ degrés.
  check: \frac{<<a>>}{<<a>> + <<b>> + <<c>>} \times 360
formule-moyenne:
  - prompt: |
      Cette feuille récapitule les billets vendus pour un concert. Quelle formule donne la fréquence des billets à 8 € parmi les billets vendus ?
    figure: feuille-billets
    right: '`=B3/B5`'
    wrong:
      - choice: '`=B5/B3`'
        mistake: |
          Tu as renversé le quotient : l'effectif total va au dénominateur.
      - choice: '`=C3/C5`'
        mistake: |
          Tu as utilisé les recettes. Une fréquence se calcule avec les nombres de billets.
      - choice: '`=C5/C3`'
        mistake: |
          Tu as utilisé les recettes au lieu des nombres de billets, et renversé le quotient.
    explanation: |
      La fréquence est le nombre de billets à 8 €, en `B3`, divisé par le nombre total de billets, en `B5`.
      On saisit `=B3/B5`, ce qui donne $\frac{20}{100} = 0,2$.
  - prompt: |
      Cette feuille récapitule les billets vendus pour un concert. Quelle formule a-t-on pu saisir en `C5` pour obtenir la recette totale ?
    figure: feuille-billets
    right: '`=SOMME(C2:C4)`'
    wrong:
      - choice: '`=SOMME(B2:B4)`'
        mistake: |
          Tu as additionné les nombres de billets, au lieu des recettes.
      - choice: '`=MOYENNE(C2:C4)`'
        mistake: |
          Tu as fait la moyenne des trois recettes, au lieu de leur somme.
      - choice: '`=C2+C4`'
        mistake: |
          Tu n'as additionné que la première et la dernière recette : il manque `C3`.
    explanation: |
      La recette totale est la somme des recettes des trois tarifs, de `C2` à `C4`.
      On saisit `=SOMME(C2:C4)`, ce qui donne $300 + 160 + 300 = 760$.
serie-sur-mesure:
  draw: { m: 8..15, gap: [-3, -2, -1, 1, 2, 3], u: 1..3, v: 4..7, w: 1..4 }
  let:
    avg: m + gap
    way: sign(gap)
    key: '[m + way * w, m - way * v, m + 5 * gap + way * (u + v - w), m, m - way * u]'
    swapped: '[avg + way * u, avg, avg - way * w, avg + way * v, avg - 5 * gap - way * (u + v - w)]'
    unsorted: '[avg + u, avg - u, m, avg + gap, avg]'
    centred: '[m + v, m, m - w, m + w, m - v]'
  where:
    - '[key, swapped, unsorted, centred].every((series) => distinct(series) && min(...series) > 0)'
    - median(key) == m && median(swapped) == avg && !(m == 8 && avg == 10)
  prompt: |
    Quelle série a pour moyenne <<avg>> et pour médiane <<m>> ?
  right: <<list(key)>>
  wrong:
    - choice: <<list(unsorted)>>
      mistake: |
        Tu as vu <<m>> au milieu de la liste non rangée. La médiane de cette série est <<avg>>.
    - choice: <<list(swapped)>>
      mistake: |
        Tu as échangé les deux nombres : ici, la moyenne est <<m>> et la médiane est <<avg>>.
    - choice: <<list(centred)>>
      mistake: |
        Tu n'as vérifié que la médiane. La somme vaut <<5 * m>> : la moyenne est <<m>>.
  explanation: |
    La série cherchée, une fois rangée, est <<list(sorted(key))>>. Sa médiane est <<m>> et sa moyenne est $\frac{<<list(sorted(key), ' + ')>>}{5} = <<avg>>$.
  check:
    test: \mean(X_1 ; X_2 ; X_3 ; X_4 ; X_5) = <<avg>> \land \median(X_1 ; X_2 ; X_3 ; X_4 ; X_5) = <<m>>
derniere-etape:
  cases:
    - { n: 3, days: trois, next: quatrième }
    - { n: 4, days: quatre, next: cinquième }
    - { n: 6, days: six, next: septième }
  draw: { before: 14..22, gap: [-1.5, -1, -0.5, 0.5, 1, 1.5, 2] }
  let:
    after: before + gap
    x: before + (n + 1) * gap
  where: x > 7 && x < 33
  prompt: |
    Pendant les <<days>> premiers jours d'une randonnée, Salomé a marché en moyenne <<before>> km par jour. Quelle distance doit-elle parcourir le <<next>> jour pour que sa moyenne passe à <<after>> km par jour ?
  right: <<x>> km
  wrong:
    - choice: <<before + 2 * gap>> km
      mistake: |
        Tu as compté les <<before>> km une seule fois, alors qu'ils valent pour <<days>> jours.
    - choice: <<before + n * gap>> km
      mistake: |
        Tu as compté l'écart de <<abs(gap)>> km sur <<days>> jours seulement, en oubliant le <<next>>.
    - choice: <<(n + 1) * abs(gap)>> km
      mistake: |
        C'est ce qu'elle doit parcourir <<gap > 0 ? 'de plus' : 'de moins'>> que ses <<before>> km habituels.
    - choice: <<(n + 1) * after>> km
      mistake: |
        C'est la longueur de toute la randonnée. Retire ce qu'elle a déjà parcouru.
  explanation: |
    Elle a déjà parcouru $<<n>> \times <<before>> = <<n * before>>$ km. En <<n + 1>> jours, il lui faut $<<n + 1>> \times <<after>> = <<(n + 1) * after>>$ km.
    Elle doit donc parcourir $<<(n + 1) * after>> - <<n * before>> = <<x>>$ km.
  check:
    solve: \frac{<<n>> \times <<before>> + x}{<<n>> + 1} = <<after>>
reunir-deux-groupes:
  draw: { p: 8..21, q: 5..18, a: 18..35, b: 6..15 }
  let:
    n: p + q
    total: p * a + q * b
  where: n > 22 && n < 31 && p != q && whole(total / n)
  prompt: |
    Dans une classe, les <<p>> demi-pensionnaires ont un trajet moyen de <<a>> min et les <<q>> externes un trajet moyen de <<b>> min. Quelle est la durée moyenne du trajet pour ces <<n>> élèves ?
  right: <<total / n>> min
  wrong:
    - choice: <<(a + b) / 2>> min
      mistake: |
        Tu as fait la moyenne des deux moyennes, alors que les groupes n'ont pas le même effectif.
    - choice: <<(q * a + p * b) / n>> min
      mistake: |
        Tu as échangé les effectifs : ce sont les <<a>> min qui comptent <<p>> fois.
    - choice: <<a + b>> min
      mistake: |
        Tu as additionné les moyennes. Le résultat doit être entre <<b>> et <<a>> min.
    - choice: <<p * a / n>> min
      when: whole(p * a / n, 1)
      mistake: |
        Tu as oublié les trajets des externes dans la somme.
  explanation: |
    La somme de toutes les durées est $<<p>> \times <<a>> + <<q>> \times <<b>> = <<total>>$ minutes.
    La moyenne est $\frac{<<total>>}{<<n>>} = <<total / n>>$ minutes.
  check: \frac{<<p>> \times <<a>> + <<q>> \times <<b>>}{<<p>> + <<q>>}
