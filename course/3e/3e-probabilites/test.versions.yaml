diviseurs:
  draw: { n: [ 25, 30, 35, 50 ], d: [ 12, 16, 18, 20, 24, 28, 30, 42, 45, 48 ] }
  let:
    k: divisors(d).length
  where: d < n
  prompt: |
    On tire au hasard un jeton parmi <<n>>, numérotés de 1 à <<n>>. Quelle est la probabilité que son numéro ne soit pas un diviseur de <<d>> ?
  right: $<<frac(n - k, n)>>$
  wrong:
    - choice: $<<frac(k, n)>>$
      mistake: |
        C'est la probabilité d'obtenir un diviseur de <<d>>.
    - choice: $<<frac(n - k + 2, n)>>$
      mistake: |
        Tu as oublié deux diviseurs, peut-être 1 et <<d>>.
    - choice: $<<frac(n - floor(n / d), n)>>$
      mistake: |
        Tu as écarté les multiples de <<d>>, au lieu de ses diviseurs.
    - choice: $<<frac(d - k, d)>>$
      mistake: |
        Tu n'as compté que les jetons de 1 à <<d>>, alors qu'il y en a <<n>>.
    - choice: $<<frac(n - d, n)>>$
      mistake: |
        Tu as écarté tous les numéros de 1 à <<d>>, même ceux qui ne divisent pas <<d>>.
  explanation: |
    Le nombre <<d>> a <<k>> diviseurs : <<list(divisors(d).slice(0, -1), ', ')>> et <<d>>. Il reste <<n - k>> jetons : la probabilité est $\frac{<<n - k>>}{<<n>>}<<gcd(n - k, n) > 1 ? ' = ' + frac(n - k, n) : ''>>$.
  check:
    python: print(sum(<<d>> % n > 0 for n in range(1, <<n>> + 1)) / <<n>>)
montres:
  cases:
    - { shape: ronde, strap: cuir, i: 0 }
    - { shape: ronde, strap: métal, i: 1 }
    - { shape: carrée, strap: cuir, i: 2 }
    - { shape: carrée, strap: métal, i: 3 }
  draw: { a: 20..70 by 2, b: 20..70 by 2, c: 20..70 by 2 }
  let:
    d: 200 - a - b - c
    cell: '[a, b, c, d][i]'
    row: 'i < 2 ? a + b : c + d'
  where: d >= 10 && distinct(a, b, c, d) && whole(cell / row, 2)
  prompt: |
    On choisit au hasard l'une de ces 200 montres. Quelle est la probabilité que ce ne soit pas une montre <<shape>> à bracelet de <<strap>> ?
    | | Cuir | Métal |
    | Ronde | <<a>> | <<b>> |
    | Carrée | <<c>> | <<d>> |
  right: $<<1 - cell / 200>>$
  wrong:
    - choice: $<<[d, c, b, a][i] / 200>>$
      mistake: |
        Tu n'as gardé que les <<i < 2 ? 'carrées' : 'rondes'>> à bracelet de <<i % 2 ? 'cuir' : 'métal'>>. Il suffit qu'une des deux qualités manque.
    - choice: $<<cell / 200>>$
      mistake: |
        C'est la probabilité d'obtenir une montre <<shape>> à bracelet de <<strap>>.
    - choice: $<<1 - cell / row>>$
      mistake: |
        Tu n'as regardé que la ligne des montres <<shape>>s.
  explanation: |
    On passe par l'évènement contraire : $1 - \frac{<<cell>>}{200} = <<1 - cell / 200>>$.
  check:
    python: print(sum(n for k, n in enumerate([<<a>>, <<b>>, <<c>>, <<d>>]) if k != <<i>>) / 200)
digicode:
  cases:
    - { clue: est pair, rule: n % 2 == 0, k: 5 }
    - { clue: n'est pas 0, rule: n > 0, k: 9 }
    - { clue: est strictement supérieur à 5, rule: n > 5, k: 4 }
    - { clue: est strictement inférieur à 7, rule: n < 7, k: 7 }
  draw: { n: 2..5 }
  let:
    letters: "[...'ABCDE'].slice(0, n)"
  where: n != k && n * k != 15
  prompt: |
    Un code est formé d'une lettre parmi <<list(letters.slice(0, -1), ', ')>> et <<letters.at(-1)>>, suivie d'un chiffre de 0 à 9. Maud se rappelle seulement que le chiffre <<clue>>. Elle tape au hasard l'un des codes qui correspondent à ce souvenir. Quelle est la probabilité qu'il soit bon ?
  right: $\frac{1}{<<n * k>>}$
  wrong:
    - choice: $\frac{1}{<<n + k>>}$
      mistake: |
        Tu as additionné <<n>> lettres et <<k>> chiffres, au lieu de les multiplier.
    - choice: $\frac{1}{<<10 * n>>}$
      mistake: |
        Tu n'as pas utilisé son souvenir, qui ne laisse que <<k>> chiffres.
    - choice: $\frac{1}{<<k>>}$
      mistake: |
        Tu n'as compté que les chiffres. Il faut aussi deviner la lettre.
    - choice: $\frac{1}{<<n>>}$
      mistake: |
        Tu n'as compté que les lettres. Il faut aussi deviner le chiffre.
  explanation: |
    Avec <<n>> lettres et <<k>> chiffres possibles, il reste $<<n>> \times <<k>> = <<n * k>>$ codes, dont un seul est bon.
  check:
    python: print(1 / len([(a, n) for a in range(<<n>>) for n in range(10) if <<rule>>]))
somme-neuf:
  cases:
    - { bound: au moins, relation: '>=' }
    - { bound: au plus, relation: <= }
  draw: { n: [ 4, 6 ], s: 3..11 }
  let:
    sums: "bound == 'au moins' ? range(s, 2 * n) : range(2, s)"
    cells: sums.map((each) => n - abs(n + 1 - each))
    good: sum(cells)
    own: n - abs(n + 1 - s)
  where: s < 2 * n && sums.length <= n && (n != 6 || s != 9)
  prompt: |
    Pour gagner une partie, Éli doit obtenir <<bound>> <<s>> en additionnant deux dés équilibrés, aux faces numérotées de 1 à <<n>>. Quelle est la probabilité qu'il gagne ?
  right: $<<frac(good, n * n)>>$
  wrong:
    - choice: $\frac{<<sums.length>>}{<<2 * n - 1>>}$
      mistake: |
        Tu as compté <<sums.length>> sommes sur <<2 * n - 1>>, mais elles ne sont pas équiprobables.
    - choice: $<<frac(good - own, n * n)>>$
      mistake: |
        Tu as oublié la somme <<s>> elle-même.
    - choice: $<<frac(own, n * n)>>$
      mistake: |
        Tu n'as compté que la somme <<s>>.
    - choice: $<<frac(n * n - good, n * n)>>$
      when: s != n + 1
      mistake: |
        C'est la probabilité qu'il perde.
  explanation: |
    Dans le tableau des deux dés, les sommes <<list(sums.slice(0, -1), ', ')>> et <<sums.at(-1)>> occupent $<<list(cells, ' + ')>> = <<good>>$ cases : $\frac{<<good>>}{<<n * n>>}<<gcd(good, n * n) > 1 ? ' = ' + frac(good, n * n) : ''>>$.
  check:
    python: print(sum(a + b <<relation>> <<s>> for a in range(1, <<n>> + 1) for b in range(1, <<n>> + 1)) / <<n>> ** 2)
roues-relatifs:
  cases:
    - { first: [ -4, -2, 3 ], second: [ -1, 6, -5, -3 ], plus: 1, minus: 6 }
    - { first: [ -2, 0, 5 ], second: [ 3, -1, 2, 4 ], plus: 3, minus: 1 }
  drawing: roues-signes
  right: $<<frac(plus + minus, 12)>>$
  wrong:
    - choice: $<<frac(plus, 12)>>$
      mistake: |
        Tu as oublié que deux facteurs négatifs donnent un produit positif.
    - choice: $\frac{1}{2}$
      mistake: |
        Tu as supposé une chance sur deux, sans compter les cases du tableau.
    - choice: $<<frac(12 - plus - minus, 12)>>$
      mistake: |
        <<first.includes(0) ? "Tu as aussi compté les produits nuls, ou pris l'évènement contraire" : "C'est la probabilité d'un produit négatif">>.
  explanation: |
    Sur 12 couples, on en compte <<plus>> avec deux nombres strictement positifs, et <<minus>> avec deux nombres strictement négatifs. La probabilité est $\frac{<<plus + minus>>}{12}<<gcd(plus + minus, 12) > 1 ? ' = ' + frac(plus + minus, 12) : ''>>$.
  check:
    python: print(sum(a * b > 0 for a in <<first>> for b in <<second>>) / 12)
avec-remise:
  - draw: { a: 2..5, b: 1..4 }
    let:
      n: a + b
      good: 2 * a * b
    where: gcd(a, b) == 1 && n <= 7 && n != 4
    prompt: |
      Un sac contient <<a>> boules noires et <<counted(b, 'blanche')>>. On tire une boule au hasard, on la remet, puis on en tire une seconde. Quelle est la probabilité d'obtenir deux couleurs différentes ?
    right: $<<frac(good, n * n)>>$
    wrong:
      - choice: $<<frac(a * b, n * n)>>$
        mistake: |
          Tu n'as compté qu'un ordre : la couleur blanche peut sortir en premier ou en second.
      - choice: $<<frac(good, n * (n - 1))>>$
        mistake: |
          Tu as oublié que la première boule est remise dans le sac.
      - choice: $<<frac(n * n - good, n * n)>>$
        mistake: |
          C'est la probabilité d'obtenir deux fois la même couleur.
    explanation: |
      Sur <<n * n>> issues, <<a * b>> donnent noire puis blanche, et <<a * b>> donnent blanche puis noire : $\frac{<<good>>}{<<n * n>>}<<gcd(good, n * n) > 1 ? ' = ' + frac(good, n * n) : ''>>$.
    check:
      python: |-
        bag = 'N' * <<a>> + 'B' * <<b>>
        print(sum(a != b for a in bag for b in bag) / len(bag) ** 2)
  - draw: { a: 2..5, b: 1..4 }
    let:
      n: a + b
      good: a * a + b * b
    where: gcd(a, b) == 1 && n <= 7 && n != 4
    prompt: |
      Un sac contient <<a>> boules noires et <<counted(b, 'blanche')>>. On tire une boule au hasard, on la remet, puis on en tire une seconde. Quelle est la probabilité d'obtenir deux fois la même couleur ?
    right: $<<frac(good, n * n)>>$
    wrong:
      - choice: $<<frac(a * a, n * n)>>$
        mistake: |
          Tu n'as compté que « noire puis noire ». Il y a aussi « blanche puis blanche ».
      - choice: $<<frac(good - n, n * (n - 1))>>$
        mistake: |
          Tu as oublié que la première boule est remise dans le sac.
      - choice: $<<frac(2 * a * b, n * n)>>$
        mistake: |
          C'est la probabilité d'obtenir deux couleurs différentes.
      - choice: $\frac{1}{2}$
        mistake: |
          Tu as raisonné comme si les deux couleurs étaient équiprobables.
    explanation: |
      Sur <<n * n>> issues, on en compte <<a * a>> pour « noire puis noire » et <<b * b>> pour « blanche puis blanche » : $\frac{<<good>>}{<<n * n>>}<<gcd(good, n * n) > 1 ? ' = ' + frac(good, n * n) : ''>>$.
    check:
      python: |-
        bag = 'N' * <<a>> + 'B' * <<b>>
        print(sum(a == b for a in bag for b in bag) / len(bag) ** 2)
enveloppes:
  draw: { n: 4..8, k: 2..4 }
  let:
    all: n * (n - 1)
    none: (n - k) * (n - k - 1)
  where: n - k > 1 && (n != 5 || k != 2)
  prompt: |
    Parmi <<n>> enveloppes, <<k>> contiennent un lot. Anouk en choisit deux différentes, au hasard. Quelle est la probabilité qu'elle gagne au moins un lot ?
  right: $<<frac(all - none, all)>>$
  wrong:
    - choice: $<<frac(n * n - (n - k) ** 2, n * n)>>$
      mistake: |
        Tu as fait comme si elle pouvait choisir deux fois la même enveloppe.
    - choice: $<<frac(2 * k, n)>>$
      when: 2 * k <= n
      mistake: |
        Tu as doublé $\frac{<<k>>}{<<n>>}$, ce qui compte deux fois le cas où elle gagne deux lots.
    - choice: $<<frac(none, all)>>$
      mistake: |
        C'est la probabilité de ne rien gagner.
    - choice: $<<frac(k, n)>>$
      mistake: |
        Tu n'as compté que la première enveloppe choisie.
  explanation: |
    Il y a $<<n>> \times <<n - 1>> = <<all>>$ issues, dont $<<n - k>> \times <<n - k - 1>> = <<none>>$ sans lot. La probabilité est $1 - \frac{<<none>>}{<<all>>} = <<frac(all - none, all)>>$.
  check: 1 - \frac{\binom{<<n>> - <<k>>}{2}}{\binom{<<n>>}{2}}
composition:
  draw: { a: 3..5, b: 2..3, c: [ 3, 5, 7, 8 ], k: 2..4 }
  let:
    m: a * c
    share: m - c - a * b
    green: k * share
  where: gcd(a, c) * gcd(b, c) == 1 && share > 1 && m * k <= 100
  prompt: |
    Un sac contient des jetons rouges, des bleus et <<green>> verts. La probabilité de tirer un rouge est $\frac{1}{<<a>>}$, celle de tirer un bleu est $\frac{<<b>>}{<<c>>}$. Combien y a-t-il de jetons bleus ?
  right: $<<a * b * k>>$
  wrong:
    - choice: $<<a * b>>$
      mistake: |
        Tu as pris le dénominateur commun, <<m>>, pour le nombre de jetons.
    - choice: $<<m * k>>$
      mistake: |
        C'est le nombre total de jetons.
    - choice: $<<c * k>>$
      mistake: |
        C'est le nombre de jetons rouges.
    - choice: $<<b>>$
      mistake: |
        Tu as pris le numérateur de la probabilité pour un nombre de jetons.
  explanation: |
    La probabilité d'un vert est $1 - \frac{<<c>>}{<<m>>} - \frac{<<a * b>>}{<<m>>} = \frac{<<share>>}{<<m>>}$. Donc $\frac{1}{<<m>>}$ du sac fait <<k>> jetons, et il y a $<<a * b>> \times <<k>> = <<a * b * k>>$ bleus.
  check: \frac{<<b>>}{<<c>>} \times \frac{<<green>>}{1 - \frac{1}{<<a>>} - \frac{<<b>>}{<<c>>}}
etang:
  draw: { marked: 30..120 by 10, n: 200..600 by 100, seen: [ 12, 15, 16, 20, 24, 25, 30, 36, 50 ] }
  let:
    total: marked * n / seen
  where: whole(total / 10) && whole(seen / n, 2) && seen / n < 0.1 && total < 2500 && marked != seen
  prompt: |
    On marque <<marked>> poissons d'un étang. Ensuite, on pêche au hasard <<n>> fois un poisson, que l'on relâche aussitôt : il est marqué <<seen>> fois. À combien peut-on estimer le nombre de poissons de l'étang ?
  right: $<<total>>$
  wrong:
    - choice: $<<n + marked - seen>>$
      mistake: |
        Tu as ajouté les <<n - seen>> prises non marquées aux <<marked>> poissons marqués. Un poisson peut être pêché plusieurs fois, ou jamais.
    - choice: $<<round(seen * n / marked)>>$
      mistake: |
        Tu as échangé <<seen>> et <<marked>> dans le produit en croix. La proportion de poissons marqués est proche de $\frac{<<seen>>}{<<n>>}$.
    - choice: $<<10 * total>>$
      mistake: |
        Tu as décalé la virgule : la fréquence est <<seen / n>>, et non <<seen / n / 10>>.
    - choice: $<<n>>$
      mistake: |
        C'est le nombre de prises, pas le nombre de poissons de l'étang.
  explanation: |
    La fréquence $\frac{<<seen>>}{<<n>>} = <<seen / n>>$ estime la proportion de poissons marqués. Il y a environ $<<marked>> \div <<seen / n>> = <<total>>$ poissons.
  check:
    solve: \frac{<<marked>>}{x} = \frac{<<seen>>}{<<n>>}
simulation:
  cases:
    - { games: 5600, n: 4, s: 5, good: 4 }
    - { games: 4500, n: 5, s: 3, good: 2 }
  prompt: |
    Ce programme simule <<games>> parties. De quel nombre la variable « gagnées » sera-t-elle sans doute proche à la fin ?
  drawing: simulations
  right: $<<games * good / n / n>>$
  wrong:
    - choice: $<<games / (2 * n - 1)>>$
      mistake: |
        Tu as pris les <<2 * n - 1>> sommes possibles pour équiprobables.
    - choice: $<<games * good / 2 / n / n>>$
      mistake: |
        Tu n'as compté qu'un ordre : $(1 ; <<s - 1>>)$ et $(<<s - 1>> ; 1)$ sont deux issues différentes.
    - choice: $<<games / 2>>$
      mistake: |
        Tu as compté une partie sur deux. Gagner et perdre ne sont pas équiprobables.
    - choice: $<<games * good / 2 / n>>$
      when: good != n
      mistake: |
        Tu as compté $<<n>> + <<n>>$ couples, au lieu de $<<n>> \times <<n>>$.
  explanation: |
    Sur <<n * n>> couples, <<good>> ont pour somme <<s>>. La fréquence sera proche de $<<frac(good, n * n)>>$, soit environ <<games * good / n / n>> parties.
  check:
    python: print(<<games>> * sum(a + b == <<s>> for a in range(1, <<n>> + 1) for b in range(1, <<n>> + 1)) / <<n>> ** 2)
