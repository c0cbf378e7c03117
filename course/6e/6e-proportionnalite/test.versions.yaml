masses-chiens:
  - draw: { a: 4..9, k: 3..6, b: 2..5 }
    where: distinct(a, k, b) && a * k < 41
    prompt: |
      Un chiot pèse <<a>> kg. Sa mère est <<k>> fois plus lourde que lui. Son père pèse <<b>> kg de plus que sa mère. Combien pèse le père ?
    right: <<a * k + b>> kg
    wrong:
      - choice: <<a + k + b>> kg
        mistake: |
          Tu as lu « <<k>> fois plus » comme « <<k>> de plus ».
      - choice: <<a * k * b>> kg
        mistake: |
          Tu as multiplié par <<b>> à la fin. Or « <<b>> kg de plus » demande d'ajouter <<b>>.
      - choice: <<a + b>> kg
        mistake: |
          Tu as sauté la masse de la mère. Le père pèse <<b>> kg de plus que la mère, et non que le chiot.
      - choice: <<a * k>> kg
        mistake: |
          C'est la masse de la mère. Il reste à ajouter <<b>> kg.
    explanation: |
      La mère pèse $<<a>> \times <<k>> = <<a * k>>$ kg. Le père pèse donc $<<a * k>> + <<b>> = <<a * k + b>>$ kg.
    check: <<a>> \times <<k>> + <<b>>
  - draw: { a: 4..9, k: 3..6, b: 2..6 }
    let:
      m: a * k
      n: m + b
    where: distinct(a, k, b) && m < 41
    prompt: |
      Un chien pèse <<n>> kg. Une chienne pèse <<b>> kg de moins que lui. Leur chiot est <<k>> fois moins lourd qu'elle. Combien pèse le chiot ?
    right: <<a>> kg
    wrong:
      - choice: <<m - k>> kg
        mistake: |
          Tu as lu « <<k>> fois moins » comme « <<k>> de moins ».
      - choice: <<m>> kg
        mistake: |
          C'est la masse de la chienne. Il reste à la diviser par <<k>>.
      - choice: <<m * k>> kg
        mistake: |
          Tu as multiplié par <<k>>, alors que le chiot est moins lourd que sa mère.
      - choice: <<n / k>> kg
        when: whole(n / k, 1)
        mistake: |
          Tu as divisé la masse du chien. Calcule d'abord celle de la chienne.
    explanation: |
      La chienne pèse $<<n>> - <<b>> = <<m>>$ kg. Le chiot pèse donc $<<m>> \div <<k>> = <<a>>$ kg.
    check: (<<n>> - <<b>>) \div <<k>>
quatre-magasins:
  cases:
    - { s: 0 }
    - { s: 1 }
    - { s: 2 }
    - { s: 3 }
  draw: { n: 2..5, k: [ 3, 5, 6 ], i: 1..4, j: 1..4 }
  let:
    names: "['Lumi', 'Cirius', 'Flamme', 'Mèche']"
    p: n + i
    q: n + j
    rows: '[[p, 2 * p, k * p], [q, n + q, k * n + j], [q, 2 * q, k * q - 1], [p + 1, 2 * p + 2, 4 * p + 4]]'
    A: rows[(4 - s) % 4]
    B: rows[(5 - s) % 4]
    C: rows[(6 - s) % 4]
    D: rows[(7 - s) % 4]
  where: i != j && q != p + 1
  prompt: |
    Voici les prix, en euros, de <<n>>, <<2 * n>> et <<k * n>> bougies dans quatre magasins. Dans quel magasin le prix est-il proportionnel au nombre de bougies ?
    | Bougies | <<n>> | <<2 * n>> | <<k * n>> |
    | Lumi | <<A[0]>> | <<A[1]>> | <<A[2]>> |
    | Cirius | <<B[0]>> | <<B[1]>> | <<B[2]>> |
    | Flamme | <<C[0]>> | <<C[1]>> | <<C[2]>> |
    | Mèche | <<D[0]>> | <<D[1]>> | <<D[2]>> |
  right: <<names[s]>>
  wrong:
    - choice: <<names[(s + 1) % 4]>>
      mistake: |
        On y ajoute toujours <<j>> au nombre de bougies. Ce n'est pas multiplier : <<2 * n>> bougies devraient coûter <<2 * q>> €.
    - choice: <<names[(s + 2) % 4]>>
      mistake: |
        Tu n'as vérifié que les deux premiers prix. Or <<k * n>> bougies devraient coûter $<<q>> \times <<k>> = <<q * k>>$ €.
    - choice: <<names[(s + 3) % 4]>>
      mistake: |
        Le prix double à chaque colonne, mais <<k * n>> n'est pas le double de <<2 * n>>. Il faudrait <<k * (p + 1)>> € pour <<k * n>> bougies.
  explanation: |
    <<2 * n>> bougies doivent coûter 2 fois le prix de <<n>> bougies, et <<k * n>> bougies <<k>> fois ce prix. Seul le magasin <<names[s]>> convient : $<<p>> \times 2 = <<2 * p>>$ et $<<p>> \times <<k>> = <<p * k>>$.
  check:
    claims:
      Lumi: <<A[0]>> \times 2 = <<A[1]>> \land <<A[0]>> \times <<k>> = <<A[2]>>
      Cirius: <<B[0]>> \times 2 = <<B[1]>> \land <<B[0]>> \times <<k>> = <<B[2]>>
      Flamme: <<C[0]>> \times 2 = <<C[1]>> \land <<C[0]>> \times <<k>> = <<C[2]>>
      Mèche: <<D[0]>> \times 2 = <<D[1]>> \land <<D[0]>> \times <<k>> = <<D[2]>>
ages:
  draw: { a: 4..9, b: 2..14, k: 2..4 }
  let:
    c: a * k
    gap: abs(b - a)
  where: gap > 1 && gap < 7
  prompt: |
    Le jour de ses <<a>> ans, Adèle fête aussi les <<b>> ans de son frère. Quel âge aura son frère le jour des <<c>> ans d'Adèle ?
  right: <<c + b - a>> ans
  wrong:
    - choice: <<b * k>> ans
      mistake: |
        Tu as multiplié les deux âges par <<k>>. Ils augmentent ensemble, mais ne sont pas proportionnels.
    - choice: <<b + c>> ans
      mistake: |
        Tu as ajouté <<c>> ans, alors qu'il ne s'écoule que <<c - a>> ans.
    - choice: <<c + a - b>> ans
      mistake: |
        Tu as reporté les <<gap>> ans d'écart dans le mauvais sens. C'est le frère qui est le plus <<b > a ? 'âgé' : 'jeune'>>.
    - choice: <<c - a>> ans
      mistake: |
        C'est le nombre d'années écoulées. Il reste à l'ajouter à l'âge du frère.
    - choice: <<gap>> ans
      mistake: |
        C'est l'écart entre leurs âges, pas l'âge du frère.
  explanation: |
    Ce n'est pas une situation de proportionnalité : le frère aura toujours <<gap>> ans de <<b > a ? 'plus' : 'moins'>> qu'Adèle. Il aura $<<c>> <<signed(b - a)>> = <<c + b - a>>$ ans.
  check: <<b>> + (<<c>> - <<a>>)
soupe:
  cases:
    - { a: 4, b: 10 }
    - { a: 6, b: 9 }
    - { a: 6, b: 14 }
    - { a: 8, b: 20 }
    - { a: 4, b: 14 }
    - { a: 8, b: 12 }
  draw: { g: [ 110, 120, 125, 140, 150, 175 ] }
  let:
    m: a * g
    c: gcd(a, b)
    k: floor(b / a)
  prompt: |
    Pour <<a>> personnes, une soupe demande <<m>> g de potiron. Quelle masse de potiron faut-il pour <<b>> personnes ?
  right: <<b * g / 1000>> kg
  wrong:
    - choice: <<(m + b - a) / 1000>> kg
      mistake: |
        Tu as ajouté <<b - a>> g pour <<b - a>> personnes de plus. Une personne mange bien plus d'un gramme de potiron.
    - choice: <<m * b / 1000>> kg
      mistake: |
        Tu as multiplié <<m>> g par <<b>>, comme si la recette était prévue pour une personne.
    - choice: <<m * k / 1000>> kg
      when: k > 1
      mistake: |
        Tu as multiplié la recette par <<k>> : elle nourrit <<a * k>> personnes. Il en reste <<b - a * k>> à servir.
    - choice: <<(b - a) * g / 1000>> kg
      mistake: |
        C'est la masse pour les <<b - a>> personnes en plus. Il manque celle des <<a>> premières.
    - choice: <<c * g / 1000>> kg
      when: c != b - a
      mistake: |
        C'est la masse pour <<c>> personnes. Il reste à la multiplier par <<b / c>>.
  explanation: |
    Pour <<c>> personnes, il faut $<<m>> \div <<a / c>> = <<c * g>>$ g. Pour <<b>> personnes, il en faut <<b / c>> fois plus : $<<c * g>> \times <<b / c>> = <<b * g>>$. Il faut <<b * g>> g, soit <<b * g / 1000>> kg.
  check:
    value: \frac{<<m>>}{<<a>>} \times <<b>>
    unit: g
cable:
  draw: { a: [ 3, 6, 7, 9, 11, 13 ], b: [ 4, 7, 8, 11 ], u: [ 35, 42, 55, 65 ] }
  let:
    c: 2 * a + b
    lo: min(a, b)
    hi: max(a, b)
  where: gcd(a, b) == 1 && c % b > 0
  prompt: |
    La masse d'un câble est proportionnelle à sa longueur. Quelle est la masse de <<c>> m de ce câble ?
    | Longueur (m) | <<lo>> | <<hi>> | <<c>> |
    | Masse (g) | <<lo * u>> | <<hi * u>> | ? |
  right: <<c * u>> g
  wrong:
    - choice: <<(a + b) * u>> g
      mistake: |
        Tu as additionné les deux masses : cela ne fait que <<a + b>> m de câble.
    - choice: <<hi * u + c - hi>> g
      mistake: |
        Tu as ajouté <<c - hi>> à la masse parce que la longueur augmente de <<c - hi>>. Mais <<c - hi>> m pèsent <<(c - hi) * u>> g.
    - choice: <<(a + 2 * b) * u>> g
      mistake: |
        Tu as compté deux fois <<b>> m et une fois <<a>> m, ce qui fait <<a + 2 * b>> m.
    - choice: <<lo * u * c>> g
      mistake: |
        Tu as compté <<lo * u>> g par mètre, mais c'est la masse de <<lo>> m.
  explanation: |
    On remarque que $<<a>> + <<a>> + <<b>> = <<c>>$. On additionne les masses correspondantes : $<<a * u>> + <<a * u>> + <<b * u>> = <<c * u>>$. Le câble pèse <<c * u>> g.
  check: \frac{<<lo * u>>}{<<lo>>} \times <<c>>
monnaie:
  draw: { a: 3..6, b: [ 5, 7, 9, 11 ], u: [ 1.2, 1.3, 1.6, 1.7, 1.8 ] }
  where: b > a + 1 && b % a > 0 && b * u < 19
  prompt: |
    Chez le boulanger, <<a>> chaussons aux pommes coûtent <<price(a * u)>> €, sans promotion. Malik en achète <<b>> et paie avec un billet de 20 €. Combien lui rend-on ?
  right: <<price(20 - b * u)>> €
  wrong:
    - choice: <<price(b * u)>> €
      mistake: |
        C'est le prix des <<b>> chaussons. La question porte sur la monnaie rendue.
    - choice: <<price(20 - a * u - b + a)>> €
      mistake: |
        Tu as ajouté <<b - a>> € pour <<b - a>> chaussons de plus, alors qu'un chausson coûte <<price(u)>> €.
    - choice: <<price(20 - 2 * a * u)>> €
      when: abs(2 * a - b) == 1 && a * u < 10
      mistake: |
        En doublant le prix, tu as fait payer <<2 * a>> chaussons au lieu de <<b>>.
    - choice: <<price(20 - a * u)>> €
      mistake: |
        Tu as enlevé le prix de <<a>> chaussons. Malik en achète <<b>>.
  explanation: |
    Un chausson coûte $<<price(a * u)>> \div <<a>> = <<price(u)>>$ €. Malik paie $<<price(u)>> \times <<b>> = <<price(b * u)>>$ €. On lui rend $20 - <<price(b * u)>> = <<price(20 - b * u)>>$ €.
  check: 20 - \frac{<<a * u>>}{<<a>>} \times <<b>>
imprimante:
  draw: { a: 2..5, b: 6..15, u: [ 6, 7, 9, 12, 15 ] }
  where: distinct(a, b, u)
  prompt: |
    Une imprimante sort <<a * u>> pages en <<a>> min, à un rythme régulier. Léna cherche la durée nécessaire pour <<b * u>> pages. Quel nombre doit-elle écrire à la place du point d'interrogation ?
    | Durée (min) | <<a>> | ? |
    | Nombre de pages | <<a * u>> | <<b * u>> |
  right: $<<b>>$
  wrong:
    - choice: $<<a + (b - a) * u>>$
      mistake: |
        Tu as ajouté <<(b - a) * u>> sur les deux lignes. Une page de plus ne demande pas une minute de plus.
    - choice: $<<b * u * u>>$
      mistake: |
        Tu as trouvé le nombre de pages imprimées en <<b * u>> min. Or <<b * u>> est sur la ligne des pages.
    - choice: $<<u>>$
      mistake: |
        C'est le nombre de pages imprimées en une minute. Il reste à diviser <<b * u>> par ce nombre.
    - choice: $<<b / a>>$
      when: b % a == 0
      mistake: |
        Tu as trouvé qu'il y a <<b / a>> fois plus de pages, sans aller plus loin. Il reste à multiplier la durée par ce nombre.
  explanation: |
    En une minute, l'imprimante sort $<<a * u>> \div <<a>> = <<u>>$ pages. Pour <<b * u>> pages, il faut $<<b * u>> \div <<u>> = <<b>>$ minutes.
  check: <<a>> \times \frac{<<b * u>>}{<<a * u>>}
tour-du-parc:
  draw: { long: [ 5, 7, 8 ], wide: 3..4, squares: 2..3, side: [ 20, 25, 40, 50 ] }
  let:
    metres: squares * side
    n: 2 * (long + wide)
  drawing: parcs
  right: <<n * side>> m
  wrong:
    - choice: <<n * metres>> m
      mistake: |
        Tu as compté <<metres>> m par côté de carreau. Le segment de l'échelle en couvre <<squares>>.
    - choice: <<n * side / 2>> m
      mistake: |
        Tu n'as compté qu'une longueur et une largeur. Cela fait la moitié du tour.
    - choice: <<long * wide * side>> m
      mistake: |
        Tu as compté les <<long * wide>> carreaux de l'intérieur, au lieu des côtés de carreau du contour.
  explanation: |
    <<squares>> côtés de carreau représentent <<metres>> m, donc un côté représente <<side>> m. Le contour suit $<<long>> + <<wide>> + <<long>> + <<wide>> = <<n>>$ côtés de carreau. Il mesure $<<n>> \times <<side>> = <<n * side>>$ m.
  check: 2 \times (<<long>> + <<wide>>) \times \frac{<<metres>>}{<<squares>>}
meilleur-lot:
  draw: { a: 1.1..1.7 by 0.1, b: 1.15..1.65 by 0.05, c: 1.15..1.6 by 0.05, d: 1.1..1.6 by 0.1 }
  let:
    each: '[a, b, c, d]'
    best: min(a, b, c, d)
    name: "['trois', 'quatre', 'six', 'huit'][each.indexOf(best)]"
  where: distinct(a, b, c, d) && 3 * a < 4 * b - 0.2 && 6 * c < 8 * d - 0.2
  prompt: |
    Un magasin vend les mêmes balles de tennis en quatre lots. Dans quel lot une balle revient-elle le moins cher ?
    | Nombre de balles | 3 | 4 | 6 | 8 |
    | Prix du lot (€) | <<price(3 * a)>> | <<price(4 * b)>> | <<price(6 * c)>> | <<price(8 * d)>> |
  right: Le lot de <<name>>
  wrong:
    - choice: Le lot de trois
      when: a > best
      mistake: |
        C'est le lot le moins cher, mais il contient peu de balles : chacune revient à <<price(a)>> €.
    - choice: Le lot de quatre
      when: b > best
      mistake: |
        As-tu comparé les quatre lots ? Ici, une balle revient à <<price(b)>> €, et un autre lot fait mieux.
    - choice: Le lot de six
      when: c > best
      mistake: |
        As-tu divisé chaque prix par son nombre de balles ? Ici, on trouve <<price(c)>> €, et ce n'est pas le moins cher.
    - choice: Le lot de huit
      when: d > best
      mistake: |
        Tu as misé sur le plus gros lot, mais ce n'est pas toujours le plus avantageux. Une balle y revient à <<price(d)>> €.
  explanation: |
    On calcule le prix d'une balle dans chaque lot.
    $$<<price(3 * a)>> \div 3 = <<price(a)>>$$
    $$<<price(4 * b)>> \div 4 = <<price(b)>>$$
    $$<<price(6 * c)>> \div 6 = <<price(c)>>$$
    $$<<price(8 * d)>> \div 8 = <<price(d)>>$$
    Le plus petit prix est <<price(best)>> €, dans le lot de <<name>>.
  check:
    claims:
      trois: \frac{<<3 * a>>}{3} < \min(\frac{<<4 * b>>}{4} ; \frac{<<6 * c>>}{6} ; \frac{<<8 * d>>}{8})
      quatre: \frac{<<4 * b>>}{4} < \min(\frac{<<3 * a>>}{3} ; \frac{<<6 * c>>}{6} ; \frac{<<8 * d>>}{8})
      six: \frac{<<6 * c>>}{6} < \min(\frac{<<3 * a>>}{3} ; \frac{<<4 * b>>}{4} ; \frac{<<8 * d>>}{8})
      huit: \frac{<<8 * d>>}{8} < \min(\frac{<<3 * a>>}{3} ; \frac{<<4 * b>>}{4} ; \frac{<<6 * c>>}{6})
maquette:
  cases:
    - { m: 2, c: 5 }
    - { m: 2, c: 7 }
    - { m: 3, c: 10 }
    - { m: 3, c: 5 }
    - { m: 2, c: 3 }
  draw: { i: 4..9, j: 5..12 }
  let:
    a: m * i
    b: m * j
  where: j > i && j < 1.45 * i && gcd(i, j) == 1 && a < 25
  prompt: |
    Un voilier mesure <<a>> m de long. Sa maquette, à l'échelle, mesure <<c * i>> cm de long. Le mât du vrai voilier mesure <<b>> m. Combien mesure le mât de la maquette ?
  right: <<c * j>> cm
  wrong:
    - choice: <<c * i + b - a>> cm
      mistake: |
        Tu as ajouté <<b - a>> cm pour <<b - a>> m de plus. Or <<b - a>> m sont représentés par <<c * (j - i)>> cm.
    - choice: <<b * m / c>> cm
      when: whole(b * m / c, 1)
      mistake: |
        Tu as utilisé l'échelle à l'envers. Le mât est plus long que le voilier : sur la maquette aussi, il doit dépasser <<c * i>> cm.
    - choice: <<b * c>> cm
      mistake: |
        Tu as compté <<c>> cm pour chaque mètre, alors que <<c>> cm représentent <<m>> m.
    - choice: <<b>> cm
      mistake: |
        Tu as compté 1 cm par mètre, alors que <<c>> cm représentent <<m>> m.
  explanation: |
    <<m>> m, c'est <<i>> fois moins que <<a>> m : ils sont représentés par $<<c * i>> \div <<i>> = <<c>>$ cm. Et <<b>> m, c'est <<j>> fois <<m>> m. Le mât de la maquette mesure $<<c>> \times <<j>> = <<c * j>>$ cm.
  check: \frac{<<c * i>>}{<<a>>} \times <<b>>
