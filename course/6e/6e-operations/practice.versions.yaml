mot-produit:
  - draw: { b: [ 3, 5 ], k: [ 3, 5, 6 ] }
    let:
      a: b * k
    where: b != k
    prompt: |
      Quel est le produit de <<a>> par <<b>> ?
    right: $<<a * b>>$
    wrong:
      - choice: $<<a + b>>$
        mistake: |
          C'est la somme de <<a>> et de <<b>>, le résultat d'une addition.
      - choice: $<<a - b>>$
        mistake: |
          Tu as calculé la différence entre <<a>> et <<b>>.
      - choice: $<<k>>$
        mistake: |
          Tu as divisé, alors que le mot « produit » annonce une multiplication.
    explanation: |
      Un produit est le résultat d'une multiplication : $<<a>> \times <<b>> = <<a * b>>$.
    check: <<a>> \times <<b>>
  - draw: { b: [ 4, 6 ], k: [ 3, 5 ] }
    let:
      a: b * k
    prompt: |
      Quelle est la différence entre <<a>> et <<b>> ?
    right: $<<a - b>>$
    wrong:
      - choice: $<<k>>$
        mistake: |
          Tu as divisé, alors que le mot « différence » annonce une soustraction.
      - choice: $<<a + b>>$
        mistake: |
          C'est la somme de <<a>> et de <<b>>, le résultat d'une addition.
      - choice: $<<a * b>>$
        mistake: |
          Tu as calculé le produit de <<a>> par <<b>>.
    explanation: |
      Une différence est le résultat d'une soustraction : $<<a>> - <<b>> = <<a - b>>$.
    check: <<a>> - <<b>>
fois-cent:
  cases:
    - { k: 10, shift: d'un rang, rank: dizaines }
    - { k: 1000, shift: de trois rangs, rank: milliers }
  draw: { q: 2..9, f: [ 0.4, 0.6, 0.28, 0.35 ] }
  let:
    n: q + f
  prompt: |
    Combien font $<<n>> \times <<k>>$ ?
  right: $<<n * k>>$
  wrong:
    - choice: $<<n>><<String(k).slice(1)>>$
      mistake: |
        Tu as seulement écrit <<k == 10 ? 'un zéro' : 'trois zéros'>> à la fin : ce nombre vaut toujours <<n>>.
    - choice: $<<q * k + f>>$
      mistake: |
        Seule la partie entière a été multipliée. Tous les chiffres doivent glisser.
    - choice: $<<n * 100>>$
      mistake: |
        Les chiffres ont glissé de deux rangs : tu as multiplié par 100.
    - choice: $<<n / k>>$
      mistake: |
        Les chiffres ont glissé vers la droite : tu as divisé par <<k>>.
  explanation: |
    Chaque chiffre glisse <<shift>> vers la gauche. Les <<q>> unités deviennent <<q>> <<rank>>. Le résultat est <<n * k>>.
  check: <<n>> \times <<k>>
somme:
  draw: { p: 2..6, t: 5..9, q: 1..4, c: [ 37, 45, 64, 72 ] }
  let:
    a: p + t / 10
    b: q + c / 100
  where: 10 * t + c > 110
  prompt: |
    Calcule $<<a>> + <<b>>$.
  right: $<<a + b>>$
  wrong:
    - choice: $<<p + q + (t + c) / 100>>$
      mistake: |
        Tu as ajouté <<t>> et <<c>>. Mais <<t>> dixièmes font <<10 * t>> centièmes.
    - choice: $<<a + b - 1>>$
      mistake: |
        Tu as oublié la retenue : <<t + floor(c / 10)>> dixièmes font plus d'une unité.
    - choice: $<<a / 10 + b>>$
      mistake: |
        Tu as aligné les derniers chiffres, comme pour <<10 * a>> et <<100 * b>>. Il faut aligner les unités.
    - choice: $<<p + q + (10 * t + c) / 1000>>$
      mistake: |
        Tu as écrit <<10 * t + c>> après la virgule. Or <<10 * t + c>> centièmes font plus d'une unité.
  explanation: |
    <<10 * t>> centièmes plus <<c>> centièmes font <<10 * t + c>> centièmes. Avec les <<p + q>> unités, on obtient <<a + b>>.
  check: <<a>> + <<b>>
difference:
  cases:
    - { q: 2 }
    - { q: 3 }
  draw: { c: [ 28, 45, 64, 72 ] }
  let:
    b: c / 100
  prompt: |
    Une gourde contient <<q>> litres d'eau. Lina en boit <<b>> litre. Quelle quantité reste-t-il ?
  right: <<q - b>> L
  wrong:
    - choice: <<q + b>> L
      mistake: |
        Tu as ajouté <<b>>, ou recopié ses chiffres sans les soustraire. Il doit rester moins de <<q>> L.
    - choice: <<q - b + 0.1>> L
      mistake: |
        Il manque une retenue aux dixièmes. Vérifie : $<<q - b + 0.1>> + <<b>> = <<q + 0.1>>$.
    - choice: <<(c - q) / 100>> L
      mistake: |
        Tu as calculé $<<c>> - <<q>>$ sans tenir compte des rangs. Écris plutôt $<<fixed(q, 2)>> - <<b>>$.
    - choice: <<q - b + 1>> L
      mistake: |
        Il manque une retenue aux unités. Il doit rester moins de <<q>> L.
  explanation: |
    <<q>> unités font <<100 * q>> centièmes. On en enlève <<c>> : il reste <<100 * q - c>> centièmes, soit <<counted(q - b, 'litre')>>.
  check: <<q>> - <<b>>
fois-un-centieme:
  cases:
    - { d: 10, rank: dixième }
    - { d: 1000, rank: millième }
  draw: { n: [ 37, 45, 82, 94 ] }
  prompt: |
    Que vaut $<<n>> \times <<1 / d>>$ ?
  right: $<<n / d>>$
  wrong:
    - choice: $<<n * d>>$
      mistake: |
        Tu as multiplié par <<d>>. Multiplier par un <<rank>> rend le nombre <<d>> fois plus petit.
    - choice: $<<n / 100>>$
      mistake: |
        Tu as fait glisser les chiffres de deux rangs, comme pour multiplier par 0,01.
    - choice: $<<n / 10000>>$
      when: d == 1000
      mistake: |
        Les chiffres ont glissé d'un rang de trop : le <<n % 10>> doit arriver aux millièmes.
    - choice: $<<n + 1 / d>>$
      mistake: |
        Tu as ajouté un <<rank>> au lieu de multiplier.
  explanation: |
    On prend <<n>> fois un <<rank>>. Cela fait <<n>> <<rank>>s, c'est-à-dire <<n / d>>.
  check: <<n>> \times <<1 / d>>
estimer:
  cases:
    - { p: 50, q: 6 }
    - { p: 80, q: 5 }
    - { p: 60, q: 5 }
    - { p: 50, q: 8 }
  draw: { e: [ 0.3, 0.6 ], f: [ 0.1, 0.2 ] }
  let:
    a: p - e
    b: q - f
  prompt: |
    Sans poser l'opération, quel est le meilleur ordre de grandeur de $<<a>> \times <<b>>$ ?
  right: $<<p * q>>$
  wrong:
    - choice: $<<(p - 10) * (q - 1)>>$
      mistake: |
        Tu as pris <<p - 10>> et <<q - 1>>. Or <<a>> est bien plus proche de <<p>>, et <<b>> de <<q>>.
    - choice: $<<p + q>>$
      mistake: |
        Tu as estimé la somme des deux nombres, et non leur produit.
    - choice: $<<100 * p * q>>$
      mistake: |
        Tu as estimé $<<10 * a>> \times <<10 * b>>$, en oubliant les virgules.
    - choice: $<<p * q / 10>>$
      mistake: |
        Tu as calculé $<<p / 10>> \times <<q>>$. Or <<a>> est proche de <<p>>, et non de <<p / 10>>.
  explanation: |
    <<a>> est proche de <<p>>, et <<b>> est proche de <<q>>. Le produit est donc proche de $<<p>> \times <<q>>$, soit <<p * q>>.
  check:
    value: <<a>> \times <<b>>
    round: -2
deux-decimaux:
  cases:
    - { d: 10, rank: centièmes, count: deux }
    - { d: 100, rank: millièmes, count: trois }
  draw: { p: [ 4, 6, 7 ], q: [ 3, 8, 9 ] }
  let:
    a: p / 10
    b: q / d
  prompt: |
    Calcule de tête $<<a>> \times <<b>>$.
  right: $<<a * b>>$
  wrong:
    - choice: $<<10 * a * b>>$
      mistake: |
        Il manque un chiffre après la virgule. Les facteurs en ont <<count>> en tout : il en faut autant dans le produit.
    - choice: $<<a + b>>$
      mistake: |
        Tu as additionné les deux nombres.
    - choice: $<<p * q>>$
      mistake: |
        Tu as calculé $<<p>> \times <<q>>$, mais il reste à placer la virgule.
    - choice: $<<a * b / 10>>$
      mistake: |
        Tu as mis un zéro de trop : il faut <<count>> chiffres après la virgule, en comptant ceux de <<p * q>>.
  explanation: |
    On calcule $<<p>> \times <<q>> = <<p * q>>$. Les facteurs ont en tout <<count>> chiffres après la virgule. Le résultat est <<p * q>> <<rank>>, soit <<a * b>>.
  check: <<a>> \times <<b>>
plus-petit-que:
  - draw: { n: [ 37, 68, 82 ], k: [ 1.02, 1.04 ] }
    prompt: |
      Sans les calculer, trouve lequel de ces produits est plus grand que <<n>>.
    right: $<<n>> \times <<k>>$
    wrong:
      - choice: $<<n>> \times 0,999$
        mistake: |
          Malgré ses grands chiffres, 0,999 est inférieur à 1 : le produit n'atteint pas <<n>>.
      - choice: $<<n>> \times 1$
        mistake: |
          Multiplier par 1 ne change rien : ce produit est égal à <<n>>.
      - choice: $<<n>> \times 0,75$
        mistake: |
          Tu as pensé qu'une multiplication agrandit toujours. Ici, on prend les trois quarts de <<n>>.
    explanation: |
      Pour rendre <<n>> plus grand, il faut le multiplier par un nombre supérieur à 1. C'est le cas de <<k>>.
    check:
      test: X > <<n>>
  - draw: { n: [ 26, 43, 75 ], k: [ 0.8, 0.899 ] }
    prompt: |
      Sans les calculer, trouve lequel de ces produits est plus petit que <<n>>.
    right: $<<k>> \times <<n>>$
    wrong:
      - choice: $1,01 \times <<n>>$
        mistake: |
          Malgré son zéro, 1,01 est supérieur à 1 : le produit dépasse <<n>>.
      - choice: $1 \times <<n>>$
        mistake: |
          Multiplier par 1 ne change rien : ce produit est égal à <<n>>.
      - choice: $1,1 \times <<n>>$
        mistake: |
          Tu as confondu avec 0,1. Ici, on prend un peu plus d'une fois <<n>>.
    explanation: |
      Pour rendre <<n>> plus petit, il faut le multiplier par un nombre inférieur à 1. C'est le cas de <<k>>.
    check:
      test: X < <<n>>
prix-tomates:
  draw: { p: [ 2, 4 ], f: [ 0.2, 0.6, 0.8 ], q: 3..4 }
  let:
    a: p + f
    b: q + 0.5
  prompt: |
    Les tomates sont vendues <<price(a)>> € le kilogramme. Combien coûtent <<b>> kilogrammes de ces tomates ?
  right: <<price(a * b)>> €
  wrong:
    - choice: <<price(p * q + f / 2)>> €
      mistake: |
        Tu as multiplié <<p>> par <<q>>, puis <<f>> par 0,5. Or c'est tout le prix qu'il faut multiplier par <<b>>.
    - choice: <<price(a + b)>> €
      mistake: |
        Tu as additionné un prix et une masse. Il faut les multiplier.
    - choice: <<price(10 * a * b)>> €
      mistake: |
        La virgule est mal placée : <<q + 1>> kg coûteraient seulement <<price(a * (q + 1))>> €.
    - choice: <<price(a * q)>> €
      mistake: |
        C'est le prix de <<q>> kg. Tu as oublié le demi-kilogramme.
  explanation: |
    <<q>> kilogrammes coûtent <<price(a * q)>> €, et la moitié d'un kilogramme coûte <<price(a / 2)>> €. Le total est <<price(a * b)>> €.
  check: <<a>> \times <<b>>
bon-calcul:
  - draw: { n: [ 5, 6 ], a: [ 2.8, 3.2 ], b: [ 3.9, 4.5 ] }
    prompt: |
      Au goûter, <<n>> amis achètent chacun une crêpe à <<price(a)>> € et partagent une bouteille à <<price(b)>> €. Quel calcul donne la dépense totale ?
    right: $(<<n>> \times <<a>>) + <<b>>$
    wrong:
      - choice: $<<n>> \times (<<a>> + <<b>>)$
        mistake: |
          Tu as compté une bouteille par ami. Il n'y en a qu'une en tout.
      - choice: $<<a>> + (<<n>> \times <<b>>)$
        mistake: |
          Avec ces parenthèses, les amis ont <<n>> bouteilles et une seule crêpe.
      - choice: $<<n>> + (<<a>> + <<b>>)$
        mistake: |
          Tu as ajouté le nombre d'amis aux prix. Le prix d'une crêpe doit être multiplié par <<n>>.
    explanation: |
      On multiplie d'abord le prix d'une crêpe par <<n>>. Puis on ajoute une seule fois le prix de la bouteille.
    check: <<b>> + <<a>> \times <<n>>
  - draw: { n: [ 3, 5 ], a: [ 2.4, 3.5 ] }
    prompt: |
      Lina achète <<n>> crêpes à <<price(a)>> € chacune. Elle paie avec 20 €. Quel calcul donne la monnaie rendue ?
    right: $20 - (<<n>> \times <<a>>)$
    wrong:
      - choice: $(20 - <<a>>) \times <<n>>$
        mistake: |
          Avec ces parenthèses, Lina donne 20 € pour chaque crêpe.
      - choice: $20 - (<<n>> + <<a>>)$
        mistake: |
          Tu as ajouté le nombre de crêpes à leur prix. Il faut multiplier.
      - choice: $(20 - <<n>>) \times <<a>>$
        mistake: |
          Tu as enlevé un nombre de crêpes à des euros. Calcule d'abord la dépense.
    explanation: |
      On calcule d'abord, entre parenthèses, le prix des <<n>> crêpes. Puis on enlève cette dépense aux 20 €.
    check: 20 - <<a>> \times <<n>>
