filtrer-campings:
  cases:
    - { pools: [ 1, 0, 1, 1, 0, 1, 1 ], wanted: 3 }
    - { pools: [ 0, 1, 1, 1, 1, 0, 1 ], wanted: 2 }
    - { pools: [ 1, 1, 1, 0, 1, 1, 1 ], wanted: 4 }
    - { pools: [ 1, 1, 1, 1, 0, 0, 1 ], wanted: 2 }
  draw: { limit: [ 25, 30, 35 ], a: [ 18, 27, 38 ], b: [ 19, 23, 36 ], c: [ 22, 29, 39 ], d: [ 21, 26, 37 ], e: [ 24, 32, 42 ], f: [ 17, 28, 41 ] }
  let:
    costs: '[a, b, limit, c, d, e, f]'
    names: "['Les Pins', 'Le Lac', 'La Dune', 'Le Moulin', 'Les Saules', 'La Crique', 'Le Verger']"
    kept: names.filter((_, i) => pools[i] && costs[i] < limit)
    n: kept.length
    cheap: costs.filter((cost) => cost < limit).length
    yes: "['non', 'oui']"
  where: n == wanted
  prompt: |
    Une famille cherche un camping avec piscine, à moins de <<limit>> € la nuit. Combien de ces campings conviennent ?
    | Camping | Piscine | Nuit (€) |
    | Les Pins | <<yes[pools[0]]>> | <<costs[0]>> |
    | Le Lac | <<yes[pools[1]]>> | <<costs[1]>> |
    | La Dune | <<yes[pools[2]]>> | <<costs[2]>> |
    | Le Moulin | <<yes[pools[3]]>> | <<costs[3]>> |
    | Les Saules | <<yes[pools[4]]>> | <<costs[4]>> |
    | La Crique | <<yes[pools[5]]>> | <<costs[5]>> |
    | Le Verger | <<yes[pools[6]]>> | <<costs[6]>> |
  right: $<<n>>$
  wrong:
    - choice: $<<n + 1>>$
      mistake: |
        Tu as gardé La Dune, mais <<limit>> € n'est pas « moins de <<limit>> € ».
    - choice: $<<cheap>>$
      mistake: |
        Tu as filtré sur le prix, en oubliant la piscine.
    - choice: $<<sum(pools)>>$
      mistake: |
        Tu as filtré sur la piscine, en oubliant le prix.
    - choice: $<<sum(pools) - n - 1>>$
      when: n > 2
      mistake: |
        Tu as gardé les campings avec piscine à plus de <<limit>> €. On cherche les moins chers.
    - choice: $<<sum(pools) + cheap - n>>$
      mistake: |
        Tu as gardé les campings qui remplissent au moins une condition. Il faut les deux à la fois.
  explanation: |
    <<sum(pools) == 5 ? 'Cinq' : 'Six'>> campings ont une piscine. Parmi eux, <<n>> coûtent moins de <<limit>> € : <<kept.slice(0, -1).join(', ')>> et <<kept.at(-1)>>.
  check:
    python: print(sum(pool and cost < <<limit>> for pool, cost in zip(<<pools>>, <<costs>>)))
completer-tableau:
  - draw: { a: 18..34, b: 4..14, c: 12..29, d: 6..19 }
    let:
      all: a + b + c + d
    where: all % 10 == 0 && b != d
    prompt: |
      On a interrogé <<all>> élèves de 6e et de 5e. Chacun mange soit à la cantine, soit à la maison. Deux cases du tableau sont effacées. On sait que <<a + c>> élèves mangent à la cantine. Combien d'élèves de 5e mangent à la maison ?
      | Niveau | Cantine | Maison |
      | 6e | <<a>> | <<b>> |
      | 5e | ? | ? |
    right: <<d>> élèves
    wrong:
      - choice: <<b + d>> élèves
        mistake: |
          Ce sont tous les élèves qui mangent à la maison, y compris les <<b>> élèves de 6e.
      - choice: <<c>> élèves
        mistake: |
          Ce sont les élèves de 5e qui mangent à la cantine.
      - choice: <<c + d>> élèves
        mistake: |
          Ce sont tous les élèves de 5e, y compris ceux de la cantine.
      - choice: <<b>> élèves
        mistake: |
          Tu as lu la ligne des élèves de 6e.
    explanation: |
      $<<all>> - <<a + c>> = <<b + d>>$ élèves mangent à la maison. Parmi eux, <<b>> sont en 6e. Il en reste $<<b + d>> - <<b>> = <<d>>$ en 5e.
    check: <<all>> - <<a + c>> - <<b>>
  - draw: { a: 18..34, b: 4..14, c: 12..29, d: 6..19 }
    let:
      all: a + b + c + d
    where: all % 10 == 0 && a != c && c != b + d
    prompt: |
      On a interrogé <<all>> élèves de 6e et de 5e. Chacun mange soit à la cantine, soit à la maison. Deux cases du tableau sont effacées. On sait que <<b + d>> élèves mangent à la maison. Combien d'élèves de 5e mangent à la cantine ?
      | Niveau | Cantine | Maison |
      | 6e | <<a>> | <<b>> |
      | 5e | ? | ? |
    right: <<c>> élèves
    wrong:
      - choice: <<a + c>> élèves
        mistake: |
          Ce sont tous les élèves qui mangent à la cantine, y compris les <<a>> élèves de 6e.
      - choice: <<d>> élèves
        mistake: |
          Ce sont les élèves de 5e qui mangent à la maison.
      - choice: <<c + d>> élèves
        mistake: |
          Ce sont tous les élèves de 5e, y compris ceux qui mangent à la maison.
    explanation: |
      $<<all>> - <<b + d>> = <<a + c>>$ élèves mangent à la cantine. Parmi eux, <<a>> sont en 6e. Il en reste $<<a + c>> - <<a>> = <<c>>$ en 5e.
    check: <<all>> - <<b + d>> - <<a>>
ecart-barres:
  draw: { step: [ 15, 20, 50 ], paper: 6..8, glass: 2..4, metal: 1..2 }
  let:
    n: paper - glass - metal
  where: n > 1 && glass > metal
  drawing: dechets-tries
  right: <<n * step>> kg
  wrong:
    - choice: <<n>> kg
      mistake: |
        Tu as donné l'écart en graduations. Chacune vaut <<step>> kg.
    - choice: <<(paper - glass) * step>> kg
      mistake: |
        Tu as retiré le verre, mais pas le métal.
    - choice: <<(paper + glass + metal) * step>> kg
      mistake: |
        Tu as additionné les trois masses, alors qu'on cherche un écart.
    - choice: <<(glass + metal) * step>> kg
      mistake: |
        C'est la masse du verre et du métal réunis. Il reste à la comparer à celle du papier.
  explanation: |
    Une graduation vaut $<<4 * step>> \div 4 = <<step>>$ kg. On lit <<paper * step>> kg de papier, <<glass * step>> kg de verre et <<metal * step>> kg de métal. L'écart est $<<paper * step>> - (<<glass * step>> + <<metal * step>>) = <<n * step>>$ kg.
  check: (<<paper>> - (<<glass>> + <<metal>>)) \times <<step>>
total-circulaire:
  draw: { pear: [ 25, 30 ], plum: [ 15, 20 ], cherry: [ 10, 15, 20 ], u: [ 3, 4, 7, 8 ] }
  let:
    t: 100 - pear - plum - cherry
    n: u * cherry / 5
  where: distinct(t, pear, plum, cherry)
  prompt: |
    Ce diagramme montre les arbres d'un verger. Il y a <<n>> cerisiers. Combien y a-t-il de pommiers ?
  drawing: vergers
  right: <<u * t / 5>> pommiers
  wrong:
    - choice: <<t>> pommiers
      mistake: |
        Tu as donné le pourcentage de pommiers, mais le verger ne compte pas 100 arbres.
    - choice: <<20 * u>> pommiers
      mistake: |
        C'est le nombre total d'arbres du verger.
    - choice: <<u * (100 - t) / 5>> pommiers
      mistake: |
        C'est le nombre de tous les autres arbres, qui représentent <<100 - t>> % du verger.
  explanation: |
    Les pommiers représentent $100 - (<<pear>> + <<plum>> + <<cherry>>) = <<t>>$ % des arbres.
    <<cherry>> % correspondent à <<n>> arbres, donc 5 % correspondent à <<u>> arbres. Comme <<t>> %, c'est <<t / 5>> fois 5 %, il y a $<<t / 5>> \times <<u>> = <<u * t / 5>>$ pommiers.
  check: \frac{<<n>>}{<<cherry>>} \times (100 - <<pear>> - <<plum>> - <<cherry>>)
maree:
  cases:
    - { high: 13, level: 3, need: 4, half: 2 }
    - { high: 11, level: 4, need: 3, half: 4 }
  let:
    from: high - half
    to: high + half
  prompt: |
    Cette courbe donne la hauteur d'eau dans un port. Un voilier ne peut sortir que s'il y a au moins <<need>> m d'eau. Pendant combien de temps peut-il sortir, entre 6 h et 18 h ?
  drawing: marees
  right: <<2 * half>> h
  wrong:
    - choice: <<half>> h
      mistake: |
        Tu n'as compté que la montée de l'eau<<half == 4 ? ", ou bien le temps où il en manque" : ''>>. Il y a assez d'eau de <<from>> h à <<to>> h.
    - choice: <<from>> h
      mistake: |
        C'est l'heure à laquelle l'eau atteint <<need>> m. On demande une durée.
    - choice: 12 h
      mistake: |
        C'est la durée de tout le relevé. Au début et à la fin, il y a moins de <<need>> m d'eau.
    - choice: <<to>> h
      mistake: |
        C'est l'heure à laquelle l'eau repasse sous <<need>> m. On demande une durée.
  explanation: |
    La courbe atteint <<need>> m à <<from>> h, puis reste au-dessus jusqu'à <<to>> h. Le voilier peut sortir pendant $<<to>> - <<from>> = <<2 * half>>$ heures.
  check:
    python: import math; print(sum(<<level>> + 2 * math.cos((h + 0.5 - <<high>>) * math.pi / 6) >= <<need>> for h in range(6, 18)))
plus-probable:
  - cases:
      - { n: 4, d: 5, m: 11, e: 20 }
      - { n: 3, d: 5, m: 9, e: 20 }
      - { n: 1, d: 2, m: 11, e: 25 }
      - { n: 2, d: 5, m: 7, e: 20 }
    draw: { i: [ 2, 5, 8 ] }
    let:
      t: 100 * n / d
    right: $\frac{<<n>>}{<<d>>}$
    wrong:
      - choice: $<<(t - 10) / 100>>$
        mistake: |
          Tu as cru <<(t - 10) / 100>> plus grand que $\frac{<<n>>}{<<d>>}$. Il vaut <<t - 10>> %, contre <<t>> %.
      - choice: <<t - i>> %
        mistake: |
          <<t - i>> est le plus grand nombre écrit, mais <<t - i>> % ne vaut que <<(t - i) / 100>>.
      - choice: $\frac{<<m>>}{<<e>>}$
        mistake: |
          <<m>> chances, cela semble beaucoup. Mais sur <<e>>, cela ne fait que <<100 * m / e>> %.
    explanation: |
      On écrit tout en pourcentages : $\frac{<<m>>}{<<e>>}$ vaut <<100 * m / e>> %, <<(t - 10) / 100>> vaut <<t - 10>> % et $\frac{<<n>>}{<<d>>}$ vaut <<t>> %. La plus grande probabilité est $\frac{<<n>>}{<<d>>}$.
    check:
      pick: largest
  - cases:
      - { t: 80, n: 3, d: 4, m: 13 }
      - { t: 70, n: 3, d: 5, m: 11 }
      - { t: 30, n: 1, d: 4, m: 3 }
      - { t: 90, n: 4, d: 5, m: 17 }
    draw: { i: [ 2, 4, 8 ] }
    right: $<<t / 100>>$
    wrong:
      - choice: <<t - i>> %
        mistake: |
          Tu as comparé <<t - i>> et <<t / 100>>. Mais <<t - i>> % ne vaut que <<(t - i) / 100>>.
      - choice: $\frac{<<n>>}{<<d>>}$
        mistake: |
          Tu as cru $\frac{<<n>>}{<<d>>}$ plus grand que <<t / 100>>. Cette fraction ne vaut que <<n / d>>.
      - choice: $\frac{<<m>>}{20}$
        mistake: |
          Tu as regardé ses grands nombres. Mais <<m>> chances sur 20 ne font que <<5 * m>> %.
    explanation: |
      On écrit tout en pourcentages : $\frac{<<m>>}{20}$ vaut <<5 * m>> %, $\frac{<<n>>}{<<d>>}$ vaut <<100 * n / d>> % et <<t / 100>> vaut <<t>> %. La plus grande probabilité est <<t / 100>>.
    check:
      pick: largest
  - cases:
      - { t: 78, n: 3, d: 4, m: 13, v: 0.7 }
      - { t: 55, n: 1, d: 2, m: 9, v: 0.4 }
      - { t: 85, n: 4, d: 5, m: 13, v: 0.7 }
    right: <<t>> %
    wrong:
      - choice: $\frac{<<n>>}{<<d>>}$
        mistake: |
          Tu as cru $\frac{<<n>>}{<<d>>}$ plus grand que <<t>> %. Cette fraction ne vaut que <<100 * n / d>> %.
      - choice: $<<v>>$
        mistake: |
          Tu as cru un pourcentage toujours plus petit. Or <<v>> ne vaut que <<100 * v>> %.
      - choice: $\frac{<<m>>}{20}$
        mistake: |
          <<m>> chances, cela semble beaucoup. Mais sur 20, cela ne fait que <<5 * m>> %.
    explanation: |
      On écrit tout en pourcentages : $\frac{<<m>>}{20}$ vaut <<5 * m>> %, <<v>> vaut <<100 * v>> % et $\frac{<<n>>}{<<d>>}$ vaut <<100 * n / d>> %. La plus grande probabilité est <<t>> %.
    check:
      pick: largest
de-vingt:
  cases:
    - { d: 20, action: 'On lance un dé équilibré à 20 faces, numérotées de 1 à 20' }
    - { d: 10, action: 'On lance un dé équilibré à 10 faces, numérotées de 1 à 10' }
    - { d: 25, action: 'On fait tourner une roue équilibrée à 25 secteurs identiques, numérotés de 1 à 25' }
  draw: { k: 3..9 }
  let:
    n: floor(d / k)
    faces: range(1, n).map((i) => i * k)
  where: n > 1
  prompt: |
    <<action>>. Quelle est la probabilité d'obtenir un multiple de <<k>> ?
  right: $<<n / d>>$
  wrong:
    - choice: $<<k / d>>$
      mistake: |
        Tu as calculé <<k>> sur <<d>>. Or il y a <<n>> multiples de <<k>> entre 1 et <<d>>.
    - choice: $<<1 / d>>$
      mistake: |
        Tu n'as compté que le nombre <<k>>. Il y a <<n>> issues favorables.
    - choice: $<<0.5>>$
      mistake: |
        Tu as compté deux cas, multiple ou non, comme s'ils avaient la même chance. Compte plutôt les multiples.
    - choice: $<<1 - n / d>>$
      mistake: |
        C'est la probabilité de ne pas obtenir un multiple de <<k>>.
  explanation: |
    Les issues favorables sont <<list(faces.slice(0, -1), ', ')>> et <<n * k>>. La probabilité est $\frac{<<n>>}{<<d>>} = <<n / d>>$.
  check:
    python: print(sum(n % <<k>> == 0 for n in range(1, <<d>> + 1)) / <<d>>)
chocolats:
  - draw: { a: 4..9, b: 2..7, c: 2..5 }
    let:
      all: a + b + c
    prompt: |
      Une boîte contient <<a>> chocolats noirs, <<b>> au lait et <<c>> blancs, emballés de la même façon. Nour mange un chocolat noir. Son frère en prend ensuite un au hasard. Quelle est la probabilité qu'il soit noir ?
    right: $\frac{<<a - 1>>}{<<all - 1>>}$
    wrong:
      - choice: $\frac{<<a>>}{<<all>>}$
        mistake: |
          Tu as oublié le chocolat mangé par Nour. Le contenu de la boîte a changé.
      - choice: $\frac{<<a - 1>>}{<<all>>}$
        mistake: |
          Tu as gardé l'ancien total. Il reste bien <<a - 1>> chocolats noirs, mais le total a aussi diminué de 1.
      - choice: $\frac{<<a - 1>>}{<<b + c>>}$
        mistake: |
          Au dénominateur, tu as oublié de compter les chocolats noirs avec les autres.
      - choice: $\frac{<<a>>}{<<all - 1>>}$
        mistake: |
          Tu as diminué le total, mais pas le nombre de chocolats noirs.
    explanation: |
      Il reste <<a - 1>> chocolats noirs, et $<<a - 1>> + <<b>> + <<c>> = <<all - 1>>$ chocolats en tout. La probabilité est $\frac{<<a - 1>>}{<<all - 1>>}$.
    check: \frac{<<a>> - 1}{<<a>> + <<b>> + <<c>> - 1}
  - draw: { a: 3..8, b: 2..7, c: 3..6 }
    let:
      all: a + b + c
    prompt: |
      Une boîte contient <<a>> chocolats noirs, <<b>> au lait et <<c>> blancs, emballés de la même façon. Nour mange un chocolat blanc. Son frère en prend ensuite un au hasard. Quelle est la probabilité qu'il soit noir ?
    right: $\frac{<<a>>}{<<all - 1>>}$
    wrong:
      - choice: $\frac{<<a>>}{<<all>>}$
        mistake: |
          Tu as oublié le chocolat mangé par Nour. Le contenu de la boîte a changé.
      - choice: $\frac{<<a - 1>>}{<<all - 1>>}$
        mistake: |
          Tu as enlevé un chocolat noir, alors que Nour en a mangé un blanc.
      - choice: $\frac{<<a>>}{<<b + c - 1>>}$
        mistake: |
          Au dénominateur, tu as oublié de compter les chocolats noirs avec les autres.
      - choice: $\frac{1}{3}$
        mistake: |
          Tu as compté trois sortes de chocolats, mais elles n'ont pas toutes la même chance.
    explanation: |
      Il y a toujours <<a>> chocolats noirs, et il reste $<<a>> + <<b>> + <<c - 1>> = <<all - 1>>$ chocolats en tout. La probabilité est $\frac{<<a>>}{<<all - 1>>}$.
    check: \frac{<<a>>}{<<a>> + <<b>> + <<c>> - 1}
sac-mystere:
  draw: { all: [ 20, 30, 40, 50 ], t: [ 2, 3, 4, 6, 7, 8 ], e: -7..7 }
  let:
    n: 100 * t + e
    v: all * t / 10
  prompt: |
    Un sac contient <<all>> billes, rouges ou jaunes. On tire une bille au hasard, on note sa couleur et on la remet. En 1 000 tirages, on obtient <<n>> fois une bille rouge. Quel est le nombre de billes rouges le plus vraisemblable ?
  right: <<v>> billes
  wrong:
    - choice: <<all / 2>> billes
      mistake: |
        Tu as partagé moitié-moitié entre les deux couleurs. On aurait alors obtenu environ 500 fois rouge.
    - choice: <<all - v>> billes
      mistake: |
        C'est le nombre le plus vraisemblable de billes jaunes.
    - choice: <<t>> billes
      mistake: |
        Tu as raisonné sur 10 billes. La proportion est proche de <<t>> sur 10, mais le sac contient <<all>> billes et non 10.
  explanation: |
    La proportion observée est $\frac{<<n>>}{1000} = <<n / 1000>>$, proche de <<t / 10>>. Sur tant de tirages, elle est sans doute proche de la probabilité. Or $<<t / 10>> = \frac{<<t>>}{10} = \frac{<<v>>}{<<all>>}$ : il y a vraisemblablement <<v>> billes rouges.
  check:
    value: \frac{<<n>>}{1000} \times <<all>>
    round: 0
serie-de-faces:
  cases:
    - { d: 2, thing: une pièce équilibrée, side: face, chance: deux }
    - { d: 4, thing: 'un dé équilibré à quatre faces, numérotées de 1 à 4', side: le 3, chance: quatre }
    - { d: 5, thing: 'une roue équilibrée à cinq secteurs identiques, numérotés de 1 à 5', side: le 2, chance: cinq }
    - { d: 10, thing: 'un dé équilibré à dix faces, numérotées de 1 à 10', side: le 7, chance: dix }
  draw: { all: [ 20, 25, 50 ], n: 2..32 }
  let:
    t: 100 * n / all
  where: abs(t - 100 / d) <= 16 && t <= 200 / d
  prompt: |
    Sacha lance <<all>> fois <<thing>>. Il obtient <<n>> fois <<side>>. Quelle est la probabilité d'obtenir <<side>> au lancer suivant ?
  right: <<100 / d>> %
  wrong:
    - choice: <<t>> %
      mistake: |
        C'est la proportion observée sur ces <<all>> lancers, pas la probabilité.
    - choice: <<100 - t>> %
      mistake: |
        C'est la proportion des autres résultats sur ces <<all>> lancers. Le hasard ne compense pas les lancers passés.
    - choice: 100 %
      when: t < 100 / d
      mistake: |
        Tu as pensé que ce résultat allait rattraper son retard. Il n'est jamais certain.
    - choice: 0 %
      when: t > 100 / d
      mistake: |
        Tu as pensé que ce résultat était déjà trop sorti. Il reste toujours possible.
    - choice: 50 %
      when: d > 2
      mistake: |
        Tu as compté une chance sur deux. On obtient <<side>> ou autre chose, mais ces deux cas n'ont pas la même chance.
    - choice: <<n>> %
      mistake: |
        Tu as pris le nombre de réussites pour un pourcentage. Les lancers passés ne comptent pas.
  explanation: |
    Les lancers passés ne changent rien. On a toujours une chance sur <<chance>> d'obtenir <<side>>, soit <<100 / d>> %.
  check: \frac{1}{<<d>>}
