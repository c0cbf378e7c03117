chronos:
  draw: { a: 11..12.4 by 0.1, b: 11..12.4 by 0.02, c: 11..12.4 by 0.1, d: 11..12.4 by 0.02, e: 11..12.4 by 0.1, f: 11..12.4 by 0.02, g: 11..12.4 by 0.1, h: 11..12.4 by 0.02 }
  let:
    serie: '[a, b, c, d, e, f, g, h]'
    s: sorted(serie)
    digits: 'serie.map((x) => 100 * floor(x) + round((x % 1) * (whole(x, 1) ? 10 : 100)))'
    misread: sorted(digits).map((x) => serie[digits.indexOf(x)])
    slip: round((misread[3] + misread[4]) / 2, 2)
  where: distinct(...serie) && distinct(...digits)
  prompt: |
    Voici les temps d'une finale de 100 m, en secondes : <<list(serie)>>. Quel est le temps médian ?
  right: <<median(serie)>> s
  wrong:
    - choice: <<(d + e) / 2>> s
      when: (d + e) / 2 < s[3] - 0.005 || (d + e) / 2 > s[4] + 0.005
      mistake: |
        Tu as pris les deux temps du milieu sans ranger la liste.
    - choice: <<slip>> s
      when: slip < s[3] - 0.005 || slip > s[4] + 0.005
      mistake: |
        Tu as rangé les parties décimales comme des entiers. Écris d'abord tous les temps avec deux décimales.
    - choice: <<round(mean(serie), 2)>> s
      when: whole(mean(serie), 2) && (mean(serie) < s[3] - 0.005 || mean(serie) > s[4] + 0.005)
      mistake: |
        Tu as calculé la moyenne des huit temps.
    - choice: <<(s[0] + s[7]) / 2>> s
      when: (s[0] + s[7]) / 2 < s[3] - 0.005 || (s[0] + s[7]) / 2 > s[4] + 0.005
      mistake: |
        Tu as pris le milieu entre le meilleur et le moins bon temps.
  explanation: |
    Une fois rangés, les quatrième et cinquième temps sont <<s[3]>> s et <<s[4]>> s. Leur moyenne est <<median(serie)>> s.
  check: \median(<<list(serie)>>)
foyers-moyenne:
  draw: { N: [ 25, 40, 50 ], a: 4..18, b: 5..16, c: 3..10, e: 1..3, z: [ 5, 6, 7 ] }
  let:
    d: N - a - b - c - e
    S: a + 2 * b + 3 * c + 4 * d + z * e
  where: d > 1 && d < 12
  prompt: |
    Voici le nombre de personnes par logement dans un immeuble. Quelle est la moyenne ?
    | Personnes | 1 | 2 | 3 | 4 | <<z>> |
    | Logements | <<a>> | <<b>> | <<c>> | <<d>> | <<e>> |
  right: $<<S / N>>$
  wrong:
    - choice: $<<(10 + z) / 5>>$
      mistake: |
        Tu as fait la moyenne de la première ligne, sans les effectifs.
    - choice: $<<N / 5>>$
      mistake: |
        Tu as fait la moyenne des effectifs.
    - choice: $<<S / 5>>$
      mistake: |
        Tu as divisé les <<S>> personnes par le nombre de colonnes.
    - choice: $<<(10 + z) / N>>$
      mistake: |
        Tu as divisé la somme de la première ligne par <<N>>, sans multiplier par les effectifs.
  explanation: |
    Il y a $<<a>> + <<2 * b>> + <<3 * c>> + <<4 * d>> + <<z * e>> = <<S>>$ personnes dans <<N>> logements : $<<S>> \div <<N>> = <<S / N>>$.
  check: \frac{<<a>> + 2 \times <<b>> + 3 \times <<c>> + 4 \times <<d>> + <<z>> \times <<e>>}{<<a>> + <<b>> + <<c>> + <<d>> + <<e>>}
mediane-pointures:
  draw: { p: 35..39, a: 3..22, b: 3..22, c: 3..16, d: 3..22, e: 3..22 }
  let:
    effectifs: '[a, b, c, d, e]'
    N: sum(effectifs)
    cumuls: effectifs.map((n, i) => sum(effectifs.slice(0, i + 1)))
    u: p + cumuls.findIndex((n) => n >= N / 2)
    v: p + cumuls.findIndex((n) => n > N / 2)
    mode: p + effectifs.indexOf(max(...effectifs))
  where: N % 2 == 0 && distinct(...effectifs) && N < 68
  prompt: |
    Une patinoire a loué <<N>> paires de patins. Quelle est la pointure médiane ?
    | Pointure | <<p>> | <<p + 1>> | <<p + 2>> | <<p + 3>> | <<p + 4>> |
    | Paires | <<a>> | <<b>> | <<c>> | <<d>> | <<e>> |
  right: $<<(u + v) / 2>>$
  wrong:
    - choice: $<<(N + 1) / 2>>$
      mistake: |
        Tu as donné un rang. Il faut lire les pointures des rangs <<N / 2>> et <<N / 2 + 1>>.
    - choice: $<<p + 2>>$
      when: p + 2 < u || p + 2 > v
      mistake: |
        Tu as pris la colonne du milieu, sans cumuler les effectifs.
    - choice: $<<mode>>$
      when: mode < u || mode > v
      mistake: |
        Tu as choisi la pointure la plus demandée.
    - choice: $<<median(effectifs)>>$
      mistake: |
        Tu as pris la médiane des effectifs, et non celle des pointures.
  explanation: |
    Les effectifs cumulés sont <<list(cumuls)>>. Les valeurs de rangs <<N / 2>> et <<N / 2 + 1>> sont <<u == v ? 'toutes deux égales à ' + u : u + ' et ' + v>> : la médiane est <<(u + v) / 2>>.
  check:
    python: |-
      s = [<<p>> + i for i, n in enumerate([<<a>>, <<b>>, <<c>>, <<d>>, <<e>>]) for _ in range(n)]
      print((s[len(s) // 2 - 1] + s[len(s) // 2]) / 2)
calibre:
  - cases:
      - { a: 4, b: 8, c: 14, d: 11, e: 3 }
    let:
      N: a + b + c + d + e
    prompt: |
      Un œuf est accepté s'il pèse au moins 60 g, mais strictement moins de 70 g. D'après l'histogramme, quel pourcentage des œufs est accepté ?
    drawing: calibres
    right: <<100 * (c + d) / N>> %
    wrong:
      - choice: <<c + d>> %
        mistake: |
          Tu as donné le nombre d'œufs acceptés, sur <<N>> et non sur 100.
      - choice: 40 %
        mistake: |
          Tu as compté deux classes sur cinq, sans leurs effectifs.
      - choice: <<100 * (c + d + e) / N>> %
        mistake: |
          Tu as aussi compté la classe qui commence à 70 g.
      - choice: <<100 * (a + b + e) / N>> %
        mistake: |
          Tu as calculé le pourcentage des œufs refusés.
    explanation: |
      Il y a $<<c>> + <<d>> = <<c + d>>$ œufs acceptés sur <<N>>, et $\frac{<<c + d>>}{<<N>>} = <<(c + d) / N>>$.
    check: \frac{<<c>> + <<d>>}{<<a>> + <<b>> + <<c>> + <<d>> + <<e>>}
  - cases:
      - { a: 12, b: 36, c: 58, d: 40, e: 14 }
    let:
      N: a + b + c + d + e
    prompt: |
      Un œuf est refusé s'il pèse strictement moins de 60 g. D'après l'histogramme, quel pourcentage des œufs est refusé ?
    drawing: calibres
    right: <<100 * (a + b) / N>> %
    wrong:
      - choice: <<a + b>> %
        mistake: |
          Tu as donné le nombre d'œufs refusés, sur <<N>> et non sur 100.
      - choice: 40 %
        mistake: |
          Tu as compté deux classes sur cinq, sans leurs effectifs.
      - choice: <<100 * (c + d + e) / N>> %
        mistake: |
          Tu as calculé le pourcentage des œufs acceptés.
      - choice: <<100 * b / N>> %
        mistake: |
          Tu n'as compté que la classe de 55 à 60 g.
    explanation: |
      Il y a $<<a>> + <<b>> = <<a + b>>$ œufs refusés sur <<N>>, et $\frac{<<a + b>>}{<<N>>} = <<(a + b) / N>>$.
    check: \frac{<<a>> + <<b>>}{<<a>> + <<b>> + <<c>> + <<d>> + <<e>>}
classe-mediane:
  - cases:
      - { effectifs: [ 28, 20, 16, 14, 10 ] }
    prompt: |
      L'histogramme donne l'âge des 88 membres d'une chorale. Dans quelle classe se trouve l'âge médian ?
    drawing: ages
    right: De 20 à 30 ans
    wrong:
      - choice: De 30 à 40 ans
        mistake: |
          Tu as pris la classe du milieu du dessin, mais 48 membres sont plus jeunes.
      - choice: De 10 à 20 ans
        mistake: |
          Tu as pris la classe la plus nombreuse, mais elle ne contient pas la moitié des membres.
      - choice: De 40 à 50 ans
        mistake: |
          Tu as pris le rang 44 pour un âge.
    explanation: |
      Les effectifs cumulés sont 28, 48, 64, 78 et 88. Les membres de rangs 44 et 45 ont entre 20 et 30 ans.
    check:
      claims:
        10 à 20: 28 > 88/2
        20 à 30: 28 < 88/2 \land 28 + 20 > 88/2
        30 à 40: 28 + 20 < 88/2 \land 28 + 20 + 16 > 88/2
        40 à 50: 28 + 20 + 16 < 88/2
  - cases:
      - { effectifs: [ 3, 4, 6, 9, 28 ] }
    prompt: |
      L'histogramme donne l'âge des 50 membres d'une chorale. Dans quelle classe se trouve l'âge médian ?
    drawing: ages
    right: De 50 à 60 ans
    wrong:
      - choice: De 30 à 40 ans
        mistake: |
          Tu as pris la classe du milieu du dessin, mais seuls 13 membres ont moins de 40 ans.
      - choice: De 40 à 50 ans
        mistake: |
          Tu as arrêté le cumul à 22, avant d'atteindre la moitié de l'effectif.
      - choice: De 20 à 30 ans
        mistake: |
          Tu as pris le rang 25 pour un âge.
    explanation: |
      Les effectifs cumulés sont 3, 7, 13, 22 et 50. Les membres de rangs 25 et 26 ont entre 50 et 60 ans.
    check:
      claims:
        20 à 30: 3 + 4 > 50/2
        30 à 40: 3 + 4 + 6 > 50/2
        40 à 50: 3 + 4 + 6 + 9 > 50/2
        50 à 60: 3 + 4 + 6 + 9 < 50/2
recopier:
  - prompt: |
      Les valeurs d'une série sont en ligne 1 et leurs effectifs en ligne 2, de la colonne B à la colonne F. Quelle formule donne la fréquence de la valeur écrite en C1 ?
    right: '`=C2/SOMME(B2:F2)`'
    wrong:
      - choice: '`=C1/SOMME(B2:F2)`'
        mistake: |
          Tu as divisé la valeur elle-même, au lieu de son effectif.
      - choice: '`=C2/SOMME(B1:F1)`'
        mistake: |
          Tu as divisé par la somme des valeurs, et non par l'effectif total.
      - choice: '`=C1/SOMME(B1:F1)`'
        mistake: |
          Tu as travaillé sur la ligne des valeurs. Une fréquence se calcule avec les effectifs.
    explanation: |
      On divise l'effectif de cette valeur, en C2, par l'effectif total, qui est la somme de la ligne 2.
  - prompt: |
      Les valeurs d'une série sont en colonne A et leurs effectifs en colonne B. Pour préparer le calcul de la moyenne, on saisit `=A2*B2` en C2, et on la recopie vers le bas. Quelle formule obtient-on en C5 ?
    right: '`=A5*B5`'
    wrong:
      - choice: '`=A2*B2`'
        mistake: |
          Tu as gardé la formule telle quelle. En la recopiant, le tableur change les numéros de ligne.
      - choice: '`=A5*B2`'
        mistake: |
          Tu n'as décalé que la première cellule : les deux descendent.
      - choice: '`=D2*E2`'
        mistake: |
          Tu as décalé les lettres, comme pour une recopie vers la droite.
    explanation: |
      La formule descend de trois lignes : A2 devient A5 et B2 devient B5.
javelot:
  draw: { N: 24..32, n: 6..14, m: 15..22, e: 2..6 }
  let:
    a: m + e
    S: N * m - n * a
    x: S / (N - n)
  where: whole(x, 1) && 2 * n != N && x > 10
  prompt: |
    Les <<N>> élèves d'une classe ont lancé le javelot à <<m>> m en moyenne. Les <<n>> élèves inscrits en athlétisme l'ont lancé à <<a>> m en moyenne. Quelle est la moyenne des autres ?
  right: <<x>> m
  wrong:
    - choice: <<m - e>> m
      mistake: |
        Tu as retiré <<e>> m à la moyenne, comme si les deux groupes avaient le même effectif.
    - choice: <<S / N>> m
      when: whole(S / N, 2)
      mistake: |
        Tu as divisé les <<S>> m par <<N>>, alors que les autres ne sont que <<N - n>>.
    - choice: <<m + e / 2>> m
      mistake: |
        Tu as fait la moyenne de <<m>> et de <<a>>, mais <<m>> m est déjà la moyenne de toute la classe.
    - choice: <<S / n>> m
      when: whole(S / n, 1)
      mistake: |
        Tu as divisé les <<S>> m par <<n>>, l'effectif du mauvais groupe.
  explanation: |
    Les autres totalisent $<<N>> \times <<m>> - <<n>> \times <<a>> = <<S>>$ m. Ils sont <<N - n>>, et $<<S>> \div <<N - n>> = <<x>>$.
  check:
    solve: \frac{<<n>> \times <<a>> + (<<N>> - <<n>>) \times x}{<<N>>} = <<m>>
valeur-ajoutee:
  cases:
    - { verbe: diminue, s: -1 }
    - { verbe: augmente, s: 1 }
  draw: { a: 7..12, b: 13..16, c: 17..20, d: 21..28, g: 2..6 }
  let:
    E: d - a + g
    x: 's < 0 ? a - g : d + g'
  prompt: |
    On ajoute un nombre à la série <<a>> ; <<b>> ; <<c>> ; <<d>>. Son étendue devient <<E>>, et sa médiane <<verbe>>. Quel est ce nombre ?
  right: $<<x>>$
  wrong:
    - choice: '$<<s < 0 ? d + g : a - g>>$'
      mistake: |
        Tu n'as vérifié que l'étendue : la médiane <<s < 0 ? 'monterait à ' + c : 'descendrait à ' + b>>.
    - choice: $<<E>>$
      mistake: |
        Tu as ajouté l'étendue elle-même à la série. C'est un écart, pas une valeur.
    - choice: $<<g>>$
      mistake: |
        Tu as donné ce que l'étendue doit gagner, et non le nombre à ajouter.
    - choice: $<<d + E>>$
      when: s > 0
      mistake: |
        Tu as ajouté l'étendue au maximum, alors qu'elle se compte depuis le minimum.
  explanation: |
    Pour faire <<s < 0 ? 'baisser' : 'monter'>> la médiane, on ajoute un nouveau <<s < 0 ? 'minimum' : 'maximum'>> : $<<s < 0 ? d : a>> <<signed(s * E)>> = <<x>>$. La médiane passe de <<(b + c) / 2>> à <<s < 0 ? b : c>>.
  check:
    test: \max(X ; <<d>>) - \min(X ; <<a>>) = <<E>> \land <<s>> \times (\median(X ; <<a>> ; <<b>> ; <<c>> ; <<d>>) - \median(<<a>> ; <<b>> ; <<c>> ; <<d>>)) > 0
deux-machines:
  draw: { m: [ 125, 200, 250, 400, 750 ], E: [ 8, 9, 10, 12 ], u: -2..2, v: -1..1, s: [ -1, 1 ], t: 1..3, ordre: 0..2 }
  let:
    bonne: '[[m + 3, m - 3, m + E - 4, m + u, m - 4], [m + u, m + E - 4, m - 4, m + 3, m - 3], [m - 4, m + u, m + 3, m - 3, m + E - 4]][ordre]'
  prompt: |
    Une machine est bien réglée si la médiane de ses paquets est comprise entre <<m - 2>> g et <<m + 2>> g inclus, et si l'étendue ne dépasse pas <<E>> g. Quelle série de masses, en grammes, vient d'une machine bien réglée ?
  right: <<list(bonne)>>
  wrong:
    - choice: <<list([m + 4 * s, m + 3 * s, m, m + 5 * s, m - t * s])>>
      mistake: |
        Tu as lu le milieu de la liste sans la ranger : la médiane est <<m + 3 * s>> g.
    - choice: <<list([m + 2, m - 5, m + v, m + E - 5 + t, m - 2])>>
      mistake: |
        Tu n'as vérifié que la médiane : l'étendue est de <<E + t>> g.
    - choice: <<list([m - 5 * s, m - 3 * s, m - 4 * s, m + 2 * s, m + 3 * s])>>
      mistake: |
        Tu as vérifié la moyenne, ou seulement l'étendue : la médiane est <<m - 3 * s>> g.
    - choice: <<list([m - 3, m + E - 4 + t, m - 4, m + u, m + 3])>>
      mistake: |
        Tu as calculé l'étendue avec la première et la dernière masse. Elle est en fait de <<E + t>> g.
  explanation: |
    Rangée, la série est <<list(sorted(bonne))>>. Sa médiane est <<m + u>> g, et son étendue <<E>> g.
  check:
    test: '|\median(X_1 ; X_2 ; X_3 ; X_4 ; X_5) - <<m>>| \le 2 \land \max(X_1 ; X_2 ; X_3 ; X_4 ; X_5) - \min(X_1 ; X_2 ; X_3 ; X_4 ; X_5) \le <<E>>'
frequences-moyenne:
  draw: { p: 10..60 by 5, q: 15..50 by 5, a: 4..7, b: 8..10, c: 11..14 }
  let:
    r: 100 - p - q
    S: p * a + q * b + r * c
  where: r >= 10 && (a + b + c) % 3 == 0
  prompt: |
    Dans un cinéma, <<p>> % des spectateurs paient <<a>> €, <<q>> % paient <<b>> €, et les autres paient <<c>> €. Quel est le prix moyen d'une place ?
  right: <<price(S / 100)>> €
  wrong:
    - choice: <<(a + b + c) / 3>> €
      mistake: |
        Tu as fait la moyenne des trois tarifs, sans tenir compte des fréquences.
    - choice: <<price((p * a + q * b) / 100)>> €
      mistake: |
        Tu as oublié ceux qui paient <<c>> €.
    - choice: <<price(S / 300)>> €
      when: S % 3 == 0
      mistake: |
        Tu as encore divisé par 3, alors que les fréquences font déjà le partage.
    - choice: <<price((p * a + q * b + (p + q) * c) / 100)>> €
      mistake: |
        Tu as compté <<p + q>> % de places à <<c>> €, sans retirer ce pourcentage de 100 %.
  explanation: |
    Sur 100 spectateurs, <<r>> paient <<c>> €. La recette est $<<p * a>> + <<q * b>> + <<r * c>> = <<S>>$ €, soit <<price(S / 100)>> € par place.
  check: (<<p>> \times <<a>> + <<q>> \times <<b>> + (100 - <<p>> - <<q>>) \times <<c>>)/100
