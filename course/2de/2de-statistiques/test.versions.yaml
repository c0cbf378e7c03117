deux-groupes:
  draw: { a: 6..24, b: 6..24, m: 11..16, n: 17..24 }
  let:
    t: a * m + b * n
    N: a + b
  where: a != b && [20, 25, 30].includes(N) && whole(t / N, 1)
  prompt: |
    Au cross, les <<a>> élèves d'un groupe ont couru en moyenne <<m>> min, et les <<b>> élèves d'un autre groupe <<n>> min. Quel est le temps moyen des <<N>> élèves ?
  right: <<t / N>> min
  wrong:
    - choice: <<(m + n) / 2>> min
      mistake: |
        Tu as fait la moyenne des deux moyennes, alors que les groupes n'ont pas le même effectif.
    - choice: <<m + n - t / N>> min
      mistake: |
        Tu as échangé les deux effectifs.
    - choice: <<round((m + n) / N, 1)>> min
      mistake: |
        Tu as divisé $<<m>> + <<n>>$ par <<N>>, sans multiplier chaque moyenne par son effectif.
    - choice: <<t / 2>> min
      mistake: |
        Tu as divisé le temps total par le nombre de groupes, au lieu du nombre d'élèves.
  explanation: |
    Chaque moyenne est pondérée par l'effectif de son groupe. En minutes :
    $$\frac{<<a>> \times <<m>> + <<b>> \times <<n>>}{<<N>>} = <<t / N>>$$
  check: \frac{<<a>> \times <<m>> + <<b>> \times <<n>>}{<<a>> + <<b>>}
pointures:
  cases:
    - { counts: [4, 8, 11, 12, 10, 5] }
    - { counts: [13, 9, 8, 7, 8, 5] }
  let:
    totals: counts.map((_, i) => sum(counts.slice(0, i + 1)))
    s: counts.flatMap((n, i) => range(1, n).map(() => 37 + i))
  drawing: paires
  right: $<<s[37] - s[12]>>$
  wrong:
    - choice: $25$
      mistake: |
        Tu as soustrait les rangs 38 et 13, au lieu des pointures qui les occupent.
    - choice: $5$
      mistake: |
        C'est l'étendue de la série.
    - choice: $<<s[36] - s[11]>>$
      mistake: |
        Tu as arrondi les rangs 12,5 et 37,5 en dessous. Il faut prendre 13 et 38.
    - choice: $<<median(s)>>$
      mistake: |
        C'est la pointure médiane, qui ne mesure pas une dispersion.
  explanation: |
    Les effectifs cumulés sont <<list(totals)>>. Le rang 13 donne $Q_1 = <<s[12]>>$, et le rang 38 donne $Q_3 = <<s[37]>>$. L'écart vaut <<s[37] - s[12]>>.
  check:
    python: |
      s = [p for p, n in zip(range(37, 43), <<counts>>) for _ in range(n)]
      q = lambda f: min(v for v in s if sum(w <= v for w in s) >= f * len(s))
      print(q(0.75) - q(0.25))
derniere-note:
  draw: { n: 3..6, m: 8..14 by 0.5, c: [2, 3], g: [0.5, 1, 1.5, 2] }
  let:
    t: m + g
    x: t + n * g / c
  where: whole(t) && whole(2 * x) && x <= 19 && n != c
  prompt: |
    Après <<n>> devoirs de coefficient 1, Yanis a <<m>> de moyenne. Quelle note doit-il obtenir au dernier devoir, de coefficient <<c>>, pour avoir <<t>> de moyenne ?
  right: $<<x>>$
  wrong:
    - choice: $<<t + g>>$
      mistake: |
        Tu as donné le même poids à l'ancienne moyenne et à la nouvelle note.
    - choice: $<<t + n * g>>$
      when: t + n * g <= 20
      mistake: |
        Tu as compté le dernier devoir avec le coefficient 1.
    - choice: $<<(t + n * g) / c>>$
      when: whole((t + n * g) / c, 2)
      mistake: |
        Tu as divisé par <<n + 1>>, le nombre de devoirs, au lieu de <<n + c>>, la somme des coefficients.
    - choice: $<<t>>$
      mistake: |
        C'est la moyenne visée. Il faut davantage pour compenser les premières notes.
  explanation: |
    La note $x$ vérifie $\frac{<<n * m>> + <<c>>x}{<<n + c>>} = <<t>>$. Donc $<<c>>x = <<c * x>>$, et $x = <<x>>$.
  check:
    solve: \frac{<<n>> \times <<m>> + <<c>>x}{<<n>> + <<c>>} = <<t>>
salaires:
  draw: { m: 1900..2600 by 100, s: [200, 300, 400], p: [2, 3, 5, 6], b: [20, 40, 50, 60, 100] }
  let:
    c: 1 + p / 100
    M: c * m + b
  where: whole(c * b)
  prompt: |
    Dans un atelier, les salaires ont pour moyenne <<m>> € et pour écart type <<s>> €. Chaque salaire est augmenté de <<p>> %, puis de <<b>> €. Que deviennent la moyenne et l'écart type, dans cet ordre ?
  right: <<M>> € et <<c * s>> €
  wrong:
    - choice: <<M>> € et <<c * s + b>> €
      mistake: |
        Tu as ajouté les <<b>> € à l'écart type. Versés à tous, ils ne creusent aucun écart.
    - choice: <<M>> € et <<s>> €
      mistake: |
        Tu as gardé l'écart type, mais la hausse de <<p>> % agrandit les écarts.
    - choice: <<c * (m + b)>> € et <<c * s>> €
      mistake: |
        Tu as ajouté les <<b>> € avant d'appliquer les <<p>> %.
    - choice: <<c * (m + b)>> € et <<c * (s + b)>> €
      mistake: |
        Tu as ajouté les <<b>> € en premier, et à l'écart type aussi.
  explanation: |
    La moyenne devient $<<c>> \times <<m>> + <<b>> = <<M>>$ €. Seule la multiplication agit sur l'écart type : $<<c>> \times <<s>> = <<c * s>>$ €.
  check: ((1 + <<p>>/100) \times <<m>> + <<b>> ; (1 + <<p>>/100) \times <<s>>)
deux-villes:
  - cases:
      - { A: [0, 6, 12, 22, 30], B: [6, 12, 16, 20, 28] }
    drawing: climats
    right: Dans B, il fait au moins 16 °C un jour sur deux ou plus.
    wrong:
      - choice: Dans A, la température moyenne est exactement de 12 °C.
        mistake: |
          Tu as lu la médiane comme une moyenne, que ce diagramme ne donne pas.
      - choice: On a fait davantage de relevés dans A que dans B.
        mistake: |
          Tu as lu la longueur de la boîte comme un effectif. Elle montre la dispersion.
      - choice: Dans A, il fait au moins 22 °C environ trois jours sur quatre.
        mistake: |
          Tu as lu le troisième quartile à l'envers : au moins 75 % des relevés ne le dépassent pas.
    explanation: |
      Dans B, la médiane vaut 16 °C : au moins la moitié des relevés lui sont supérieurs ou égaux.
  - cases:
      - { A: [0, 12, 16, 20, 32], B: [4, 8, 16, 24, 28] }
    drawing: climats
    right: L'écart interquartile est plus petit dans A que dans B.
    wrong:
      - choice: L'écart interquartile est plus grand dans A que dans B.
        mistake: |
          Tu as comparé les étendues. L'écart interquartile est la longueur de la boîte seule.
      - choice: L'étendue est plus petite dans A que dans B.
        mistake: |
          Tu as comparé les boîtes. L'étendue va d'un bout à l'autre des moustaches.
      - choice: La température moyenne est exactement la même dans A et B.
        mistake: |
          Ce sont les médianes qui sont égales. Le diagramme ne donne pas la moyenne.
    explanation: |
      L'écart interquartile vaut $20 - 12 = 8$ °C dans A, contre $24 - 8 = 16$ °C dans B.
ecart-type-tableau:
  draw: { a: 5..11, b: 3..8, c: 2..5, v: 3..6 }
  let:
    d: 20 - a - b - c
    m: (b + 2 * c + v * d) / 20
    V: round((b + 4 * c + v * v * d) / 20 - m * m, 6)
  where: d > 0 && d < 5 && whole(m, 1) && !whole(sqrt(V), 2)
  prompt: |
    Un contrôle relève le nombre de défauts sur 20 pièces. Quel est l'écart type de la série, arrondi au centième ?
    | Défauts | 0 | 1 | 2 | <<v>> |
    | Pièces | <<a>> | <<b>> | <<c>> | <<d>> |
  right: $<<fixed(sqrt(V), 2)>>$
  wrong:
    - choice: $<<fixed(V, 2)>>$
      mistake: |
        C'est la variance, dont il faut prendre la racine carrée.
    - choice: $<<fixed(sqrt((5 + v * v) / 4 - ((3 + v) / 4) ** 2), 2)>>$
      mistake: |
        Tu as saisi les valeurs 0, 1, 2 et <<v>> sans leurs effectifs.
    - choice: $<<fixed(sqrt(V * 20 / 19), 2)>>$
      mistake: |
        Tu as lu l'autre écart type de la calculatrice, qui divise par 19. On divise par l'effectif, 20.
    - choice: $<<fixed(m, 2)>>$
      mistake: |
        C'est la moyenne de la série.
  explanation: |
    La moyenne est $\frac{<<20 * m>>}{20} = <<m>>$. Les carrés des écarts à la moyenne, multipliés par leurs effectifs, ont pour somme <<20 * V>>. Donc $V = \frac{<<20 * V>>}{20} = <<V>>$ et $\sigma = \sqrt{<<V>>} \approx <<fixed(sqrt(V), 2)>>$.
  check:
    value: \sqrt{\frac{<<b>> + 4 \times <<c>> + <<v>>^2 \times <<d>>}{20} - (\frac{<<b>> + 2 \times <<c>> + <<v>> \times <<d>>}{20})^2}
    round: 2
juge-ecarte:
  draw: { m: 5..7.5 by 0.5, a: 2..5 by 0.5, b: 8..10 by 0.5 }
  let:
    t: 7 * m - a - b
  where: t / 5 > a && t / 5 < b
  prompt: |
    Sept juges notent un plongeon : la moyenne est <<m>>. On écarte la note la plus basse, <<a>>, et la plus haute, <<b>>. Quelle est la moyenne des notes restantes ?
  right: $<<t / 5>>$
  wrong:
    - choice: $<<m>>$
      mistake: |
        Tu as gardé la moyenne. C'est la médiane qui ne change pas quand on retire les deux extrêmes.
    - choice: $<<7 * m / 5>>$
      mistake: |
        Tu as divisé par 5 sans retirer les deux notes de la somme.
    - choice: $<<round(t / 7, 1)>>$
      mistake: |
        Tu as divisé par 7, alors qu'il reste cinq notes.
    - choice: $<<(t + a) / 5>>$
      mistake: |
        Tu n'as retiré de la somme que la note la plus haute.
    - choice: $<<(a + b) / 2>>$
      mistake: |
        C'est la moyenne des deux notes écartées.
  explanation: |
    La somme des sept notes est <<7 * m>>. Il reste $<<7 * m>> - <<a>> - <<b>> = <<t>>$ pour cinq notes, soit une moyenne de <<t / 5>>.
  check: \frac{7 \times <<m>> - <<a>> - <<b>>}{7 - 2}
classes-inegales:
  draw: { a: 8..30 by 2, c: 6..20 by 2, n: [50, 60, 80, 100], top: [100, 120, 140] }
  let:
    b: n - a - c
    z: 30 + top / 2
    m: (30 * a + 50 * b + z * c) / n
  where: b > max(a, c) && whole(m, 1)
  prompt: |
    Le tableau donne la surface des <<n>> logements d'une résidence. À combien estime-t-on leur surface moyenne ?
    | Surface (m²) | Logements |
    | $[20 ; 40[$ | <<a>> |
    | $[40 ; 60[$ | <<b>> |
    | $[60 ; <<top>>[$ | <<c>> |
  right: <<m>> m²
  wrong:
    - choice: <<round((30 * a + 50 * b + 70 * c) / n, 1)>> m²
      mistake: |
        Tu as pris 70 comme centre de la dernière classe. Elle est plus large : son centre est <<z>>.
    - choice: <<round((40 * a + 60 * b + top * c) / n, 1)>> m²
      mistake: |
        Tu as utilisé les bornes de droite au lieu des centres.
    - choice: <<round((20 * a + 40 * b + 60 * c) / n, 1)>> m²
      mistake: |
        Tu as utilisé les bornes de gauche au lieu des centres.
    - choice: 50 m²
      mistake: |
        C'est le centre de la classe la plus nombreuse, sans les deux autres.
  explanation: |
    Les centres sont 30, 50 et <<z>>.
    $$\frac{<<30 * a>> + <<50 * b>> + <<z * c>>}{<<n>>} = <<m>>$$
  check: \frac{<<a>> \times \mean(20 ; 40) + <<b>> \times \mean(40 ; 60) + <<c>> \times \mean(60 ; <<top>>)}{<<n>>}
effectif-polygone:
  cases:
    - { a: 20, b: 40, c: 70, n: 240 }
    - { a: 10, b: 60, c: 80, n: 450 }
  prompt: |
    Ce polygone des fréquences cumulées porte sur la masse de <<n>> colis. Combien d'entre eux pèsent entre 2 kg et 6 kg ?
  drawing: masses
  right: $<<n * (c - a) / 100>>$
  wrong:
    - choice: $<<n * c / 100>>$
      mistake: |
        Tu as compté tous les colis de moins de 6 kg, y compris ceux de moins de 2 kg.
    - choice: $<<c - a>>$
      mistake: |
        C'est le pourcentage de colis concernés, pas leur nombre.
    - choice: $<<n * (b - a) / 100>>$
      mistake: |
        Tu n'as compté que la classe de 2 kg à 4 kg.
  explanation: |
    Le cumul vaut <<a>> % à 2 kg et <<c>> % à 6 kg. Il y a donc <<c - a>> % des colis entre les deux : $<<(c - a) / 100>> \times <<n>> = <<n * (c - a) / 100>>$.
  check: <<n>> \times (<<c>> - <<a>>)/100
mediane-interpolee:
  draw: { a: 10..60 by 10, b: 20..100 by 10, c: 30..100 by 10 }
  let:
    d: 200 - a - b - c
    from: 'a + b > 100 ? 2 : 4'
    before: 'from == 2 ? a : a + b'
    size: 'from == 2 ? b : c'
    t: (100 - before) / size
  where: d >= 10 && d <= 50 && t > 0 && t < 1 && whole(2 * t, 1)
  prompt: |
    Le tableau donne le temps d'écran quotidien de 200 lycéens. En supposant les valeurs régulièrement réparties dans chaque classe, à combien estime-t-on la médiane ?
    | Durée (h) | Lycéens |
    | $[0 ; 2[$ | <<a>> |
    | $[2 ; 4[$ | <<b>> |
    | $[4 ; 6[$ | <<c>> |
    | $[6 ; 8[$ | <<d>> |
  right: <<from + 2 * t>> h
  wrong:
    - choice: <<from + 1>> h
      mistake: |
        C'est le centre de la classe médiane. Le cumul y vaut <<before / 2 + size / 4>> %, et non 50 %.
    - choice: <<(a + 3 * b + 5 * c + 7 * d) / 200>> h
      when: a + 3 * b + 5 * c + 7 * d != 200 * from
      mistake: |
        C'est l'estimation de la moyenne.
    - choice: <<from + t>> h
      mistake: |
        Tu as trouvé la bonne fraction de la classe, mais elle mesure 2 h, et non 1 h.
    - choice: <<from + 2>> h
      mistake: |
        Tu as pris la fin de la classe médiane, où le cumul dépasse déjà 50 %.
  explanation: |
    Le cumul vaut <<before / 2>> % à <<from>> h et <<(before + size) / 2>> % à <<from + 2>> h. Pour atteindre 50 %, il faut gagner <<50 - before / 2>> points sur <<size / 2>>.
    $$<<from>> + <<frac(100 - before, size)>> \times 2 = <<from + 2 * t>>$$
  check:
    python: |
      below = lambda x: sum(n * min(20, max(0, x - 20 * i)) for i, n in enumerate([<<a>>, <<b>>, <<c>>, <<d>>])) / 20
      print(next(x for x in range(81) if below(x) == 100) / 10)
