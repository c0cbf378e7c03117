figures-cartes:
  cases:
    - { event: un roi ou une dame, kinds: 2 }
    - { event: 'un as, un roi ou un valet', kinds: 3 }
    - { event: 'un 7, un 8, un 9, un 10 ou un as', kinds: 5 }
    - { event: 'un as, un roi, une dame ou un valet', kinds: 4 }
    - { event: 'un 7, un 8, un 9, un 10, un valet ou une dame', kinds: 6 }
  draw: { n: [ 32, 52 ] }
  where: n != 32 || kinds != 3
  prompt: |
    Un jeu de <<n>> cartes contient 4 cartes de chaque sorte : 4 as, 4 rois, etc. On tire une carte au hasard. Quelle est la probabilité d'obtenir <<event>> ?
  right: $<<frac(4 * kinds, n)>>$
  wrong:
    - choice: $<<frac(kinds, n)>>$
      mistake: |
        Tu as compté <<kinds>> cartes, alors qu'il y en a quatre de chaque sorte.
    - choice: $<<frac(4 * kinds, n - 4 * kinds)>>$
      when: 8 * kinds < n
      mistake: |
        Tu as divisé par les <<n - 4 * kinds>> autres cartes, et non par le total.
    - choice: $<<frac(4, n)>>$
      when: kinds != 4
      mistake: |
        Tu n'as compté que les quatre cartes d'une seule sorte.
    - choice: $<<frac(n - 4 * kinds, n)>>$
      when: 8 * kinds != n
      mistake: |
        C'est la probabilité d'obtenir l'une des autres cartes.
    - choice: $<<frac(1, 4 * kinds)>>$
      mistake: |
        Tu as mis les <<4 * kinds>> cartes favorables au dénominateur, à la place du total.
    - choice: $<<frac(1, n)>>$
      mistake: |
        C'est la probabilité de tirer une seule carte précise.
  explanation: |
    Il y a $<<kinds>> \times 4 = <<4 * kinds>>$ cartes favorables : $\frac{<<4 * kinds>>}{<<n>>} = <<frac(4 * kinds, n)>>$.
  check: \frac{4 \times <<kinds>>}{<<n>>}
train:
  - draw: { p: [ 0.02, 0.03, 0.04, 0.06, 0.07, 0.09 ] }
    prompt: |
      La probabilité qu'un train soit en retard est <<p>>. Quelle est la probabilité qu'il ne le soit pas ?
    right: $<<1 - p>>$
    wrong:
      - choice: $<<1 - 10 * p>>$
        mistake: |
          Tu as retiré <<10 * p>>, et non <<p>>.
      - choice: $<<0.1 - p>>$
        mistake: |
          Tu as complété à 0,1. Le total doit faire 1.
      - choice: $<<-p>>$
        mistake: |
          Tu as pris l'opposé, mais une probabilité n'est jamais négative.
      - choice: $<<100 - p>>$
        mistake: |
          Tu as complété à 100, comme pour un pourcentage. Une probabilité ne dépasse pas 1.
    explanation: |
      Les deux évènements sont contraires : $1 - <<p>> = <<1 - p>>$.
    check:
      solve: x + <<p>> = 1
  - draw: { p: [ 0.73, 0.78, 0.82, 0.84, 0.87, 0.89 ] }
    prompt: |
      La probabilité qu'un train soit à l'heure est <<p>>. Quelle est la probabilité qu'il ne le soit pas ?
    right: $<<1 - p>>$
    wrong:
      - choice: $<<1.1 - p>>$
        mistake: |
          Tu as oublié la retenue : avec ce nombre, le total ferait 1,1.
      - choice: $0,5$
        mistake: |
          Tu as supposé les deux évènements équiprobables.
      - choice: $<<-p>>$
        mistake: |
          Tu as pris l'opposé, mais une probabilité n'est jamais négative.
      - choice: $<<p>>$
        mistake: |
          C'est la probabilité qu'il soit à l'heure. On demande celle du contraire.
    explanation: |
      Les deux évènements sont contraires : $1 - <<p>> = <<1 - p>>$.
    check:
      solve: x + <<p>> = 1
menus:
  draw: { a: 3..8, b: 2..6 }
  where: a != b && a * b != 12
  prompt: |
    Un menu se compose d'un plat parmi <<a>> et d'un dessert parmi <<b>>. Combien y a-t-il de menus différents ?
  right: $<<a * b>>$
  wrong:
    - choice: $<<a + b>>$
      mistake: |
        Tu as additionné, mais chaque plat peut aller avec chaque dessert.
    - choice: $<<min(a, b)>>$
      mistake: |
        Tu as associé chaque <<a > b ? 'dessert à un seul plat' : 'plat à un seul dessert'>>.
    - choice: $<<2 * a * b>>$
      mistake: |
        Tu as compté chaque menu deux fois, dans les deux ordres.
    - choice: $<<max(a, b)>>$
      mistake: |
        Tu n'as compté que le choix du <<a > b ? 'plat' : 'dessert'>>.
  explanation: |
    L'arbre a <<a>> branches, qui se divisent chacune en <<b>> : $<<a>> \times <<b>> = <<a * b>>$.
  check:
    python: print(len([(a, b) for a in range(<<a>>) for b in range(<<b>>)]))
deux-carrefours:
  - cases:
      - { event: deux fois à gauche, rule: a == b == 'G', good: 1, paths: GG }
      - { event: au moins une fois à droite, rule: "'D' in (a, b)", good: 3, paths: 'GD, DG et DD' }
    prompt: |
      À deux carrefours de suite, un robot tourne au hasard à gauche ou à droite. Quelle est la probabilité qu'il tourne <<event>> ?
    right: $<<frac(good, 4)>>$
    wrong:
      - choice: $<<frac(ceil(good / 2), 3)>>$
        mistake: |
          Tu as compté « gauche puis droite » et « droite puis gauche » comme une seule issue.
      - choice: $\frac{1}{2}$
        mistake: |
          Tu as raisonné sur un seul carrefour<<good > 1 ? ', ou oublié le chemin DD' : ''>>.
      - choice: $<<frac(4 - good, 4)>>$
        mistake: |
          C'est la probabilité de l'évènement contraire.
    explanation: |
      Les issues sont GG, GD, DG et DD. On garde <<paths>>, soit <<counted(good, 'issue')>> sur 4.
    check:
      python: print(sum(<<rule>> for a in 'GD' for b in 'GD') / 4)
  - cases:
      - { event: aille deux fois tout droit, rule: a == b == 'T', good: 1, paths: TT }
      - { event: tourne une fois de chaque côté, rule: "{a, b} == {'G', 'D'}", good: 2, paths: GD et DG }
      - { event: fasse deux fois le même choix, rule: a == b, good: 3, paths: 'GG, TT et DD' }
      - { event: n'aille jamais tout droit, rule: "'T' not in (a, b)", good: 4, paths: 'GG, GD, DG et DD' }
      - { event: tourne au moins une fois à gauche, rule: "'G' in (a, b)", good: 5, paths: 'GG, GT, GD, TG et DG' }
      - { event: tourne à droite exactement une fois, rule: (a == 'D') != (b == 'D'), good: 4, paths: 'DG, DT, GD et TD' }
      - { event: "aille d'abord tout droit, puis tourne", rule: a == 'T' != b, good: 2, paths: TG et TD }
    prompt: |
      À deux carrefours de suite, un robot va au hasard à gauche (G), tout droit (T) ou à droite (D). Quelle est la probabilité qu'il <<event>> ?
    right: $<<frac(good, 9)>>$
    wrong:
      - choice: $<<frac(good, 6)>>$
        mistake: |
          Tu as compté 6 issues en tout, alors qu'il y en a $3 \times 3$.
      - choice: $<<frac(9 - good, 9)>>$
        mistake: |
          C'est la probabilité de l'évènement contraire.
      - choice: $\frac{1}{3}$
        when: good != 3 && good != 2
        mistake: |
          C'est la probabilité d'un choix à un seul carrefour.
      - choice: $\frac{1}{9}$
        when: good > 1
        mistake: |
          Tu n'as compté qu'un des chemins qui conviennent.
    explanation: |
      L'arbre a $3 \times 3 = 9$ chemins équiprobables. On garde <<paths>>, soit <<counted(good, 'chemin')>> sur 9.
    check:
      python: print(sum(<<rule>> for a in 'GTD' for b in 'GTD') / 9)
piece-et-de:
  cases:
    - { event: un nombre pair, rule: d % 2 == 0, faces: [ 2, 4, 6 ], n: 6 }
    - { event: au moins 3, rule: d >= 3, faces: [ 3, 4, 5, 6 ], n: 6 }
    - { event: au plus 5, rule: d <= 5, faces: [ 1, 2, 3, 4, 5 ], n: 6 }
    - { event: un multiple de 3, rule: d % 3 == 0, faces: [ 3, 6 ], n: 8 }
    - { event: au moins 6, rule: d >= 6, faces: [ 6, 7, 8 ], n: 8 }
    - { event: un multiple de 3, rule: d % 3 == 0, faces: [ 3, 6, 9 ], n: 10 }
    - { event: un diviseur de 10, rule: 10 % d == 0, faces: [ 1, 2, 5, 10 ], n: 10 }
    - { event: un multiple de 4, rule: d % 4 == 0, faces: [ 4, 8 ], n: 10 }
    - { event: un multiple de 5, rule: d % 5 == 0, faces: [ 5, 10 ], n: 12 }
  let:
    k: faces.length
  prompt: |
    On lance une pièce et un dé dont les faces sont numérotées de 1 à <<n>>, tous deux équilibrés. Quelle est la probabilité d'obtenir pile et <<event>> ?
  right: $<<frac(k, 2 * n)>>$
  wrong:
    - choice: $<<frac(k, n)>>$
      mistake: |
        Tu n'as regardé que le dé. Il faut aussi obtenir pile.
    - choice: $<<frac(1, 2 * n)>>$
      mistake: |
        Tu n'as compté qu'une face du dé, alors que <<k>> conviennent.
    - choice: $<<frac(k + 1, n + 2)>>$
      when: 2 * k != n
      mistake: |
        Tu as additionné les faces. Il y a $2 \times <<n>>$ issues, et non $2 + <<n>>$.
    - choice: $<<frac(n + 2 * k, 2 * n)>>$
      when: 2 * k <= n
      mistake: |
        Tu as additionné deux probabilités. Exiger les deux résultats rend l'évènement plus rare.
  explanation: |
    Sur <<2 * n>> issues équiprobables, <<k>> conviennent : pile avec <<list(faces.slice(0, -1), ', ')>> ou <<faces.at(-1)>>. La probabilité est $\frac{<<k>>}{<<2 * n>>}<<gcd(k, 2 * n) > 1 ? ' = ' + frac(k, 2 * n) : ''>>$.
  check:
    python: print(sum(c == 'P' and <<rule>> for c in 'PF' for d in range(1, <<n>> + 1)) / (2 * <<n>>))
somme-cinq:
  draw: { n: [ 4, 6 ], s: 3..11 }
  let:
    firsts: range(1, n).filter((a) => s - a >= 1 && s - a <= n)
    k: firsts.length
  where: k > 1 && (n != 6 || s != 5)
  prompt: |
    On lance deux dés équilibrés, aux faces numérotées de 1 à <<n>>. Quelle est la probabilité que la somme vaille <<s>> ?
  right: $<<frac(k, n * n)>>$
  wrong:
    - choice: $<<frac(1, 2 * n - 1)>>$
      mistake: |
        Tu as compté une somme sur <<2 * n - 1>>, mais elles ne sont pas équiprobables.
    - choice: $<<frac(ceil(k / 2), n * n)>>$
      mistake: |
        Tu n'as compté qu'un ordre : $(<<firsts[0]>> ; <<s - firsts[0]>>)$ et $(<<s - firsts[0]>> ; <<firsts[0]>>)$ sont deux issues différentes.
    - choice: $<<frac(k, 2 * n)>>$
      mistake: |
        Tu as divisé par <<2 * n>>, alors qu'il y a <<n * n>> couples.
    - choice: $<<frac(s, n * n)>>$
      mistake: |
        Tu as pris la somme, <<s>>, pour le nombre de couples favorables.
  explanation: |
    Le premier dé peut donner <<list(firsts.slice(0, -1), ', ')>> ou <<firsts.at(-1)>>, et le second doit compléter à <<s>>. Cela fait <<k>> couples sur <<n * n>> : la probabilité est $\frac{<<k>>}{<<n * n>>}<<gcd(k, n * n) > 1 ? ' = ' + frac(k, n * n) : ''>>$.
  check:
    python: print(sum(a + b == <<s>> for a in range(1, <<n>> + 1) for b in range(1, <<n>> + 1)) / <<n>> ** 2)
dix-lancers:
  - draw: { n: [ 4, 8, 10, 20 ], throws: [ 10, 20, 25 ], k: 2..8 }
    where: n != throws && k / throws < 3.5 / n
    prompt: |
      On lance <<throws>> fois un dé équilibré à <<n>> faces, et le 1 sort <<k>> fois. Quelle est la probabilité d'obtenir 1 au lancer suivant ?
    right: $<<1 / n>>$
    wrong:
      - choice: $<<k / throws>>$
        mistake: |
          C'est la fréquence observée sur <<throws>> lancers. Elle ne change pas le dé.
      - choice: $<<1 - k / throws>>$
        mistake: |
          C'est la fréquence observée des autres faces. Le dé ne compense pas les lancers précédents.
      - choice: $<<1 / throws>>$
        when: k > 1
        mistake: |
          Tu as divisé par le nombre de lancers, au lieu du nombre de faces.
      - choice: $0,5$
        mistake: |
          Tu as compté deux issues, « 1 » et « pas 1 », qui ne sont pas équiprobables.
    explanation: |
      Le dé est équilibré : chacune de ses <<n>> faces garde la probabilité $\frac{1}{<<n>>} = <<1 / n>>$.
    check:
      solve: <<n>>x = 1
  - draw: { n: [ 4, 5, 10 ], throws: [ 10, 20, 25 ], k: 2..8 }
    where: n != throws && k / throws < 3.5 / n
    prompt: |
      Une roue équilibrée a <<n>> secteurs égaux, dont un seul est rouge. En <<throws>> essais, le rouge sort <<k>> fois. Quelle est la probabilité de ne **pas** obtenir le rouge à l'essai suivant ?
    right: $<<1 - 1 / n>>$
    wrong:
      - choice: $<<1 - k / throws>>$
        mistake: |
          C'est la fréquence observée sur <<throws>> essais. Elle ne change pas la roue.
      - choice: $<<k / throws>>$
        mistake: |
          C'est la fréquence observée du rouge. La roue ne compense pas les essais précédents.
      - choice: $<<1 / n>>$
        mistake: |
          C'est la probabilité d'obtenir le rouge.
    explanation: |
      Les essais passés ne changent rien : <<n - 1>> secteurs sur <<n>> ne sont pas rouges, et $\frac{<<n - 1>>}{<<n>>} = <<1 - 1 / n>>$.
    check: \frac{<<n>> - 1}{<<n>>}
prevoir:
  draw: { a: 2..9, b: [ 5, 8, 10, 20, 25 ], games: [ 1000, 2000, 3000, 4000, 5000, 6000 ] }
  let:
    wins: games * a / b
  where: a < b && gcd(a, b) == 1 && whole(games / b / 10)
  prompt: |
    Une roue fait gagner avec la probabilité $\frac{<<a>>}{<<b>>}$. Sur <<games>> parties, combien environ peut-on s'attendre à en gagner ?
  right: $<<wins>>$
  wrong:
    - choice: $<<games / b>>$
      mistake: |
        Tu as divisé par <<b>>, sans multiplier par <<a>>.
    - choice: $<<games * a / 100>>$
      mistake: |
        Tu as pris <<a>> %, alors que cette fraction vaut <<100 * a / b>> %.
    - choice: $<<games - wins>>$
      mistake: |
        C'est à peu près le nombre de parties perdues.
    - choice: $<<games / 2>>$
      mistake: |
        Tu as compté une partie sur deux, comme si gagner et perdre étaient équiprobables.
  explanation: |
    La fréquence sera sans doute proche de la probabilité : $<<games>> \times \frac{<<a>>}{<<b>>} = <<wins>>$.
  check: <<games>> \times \frac{<<a>>}{<<b>>}
deux-bonbons:
  draw: { a: 2..4, b: 1..4 }
  let:
    n: a + b
    good: a * (a - 1)
    all: n * (n - 1)
  where: n <= 7 && (a != 2 || b != 2)
  prompt: |
    Une boîte contient <<a>> caramels et <<counted(b, 'nougat')>>. On mange un bonbon au hasard, puis un autre. Quelle est la probabilité de manger deux caramels ?
  right: $<<frac(good, all)>>$
  wrong:
    - choice: $<<frac(a * a, n * n)>>$
      mistake: |
        Tu as fait comme si le premier bonbon était remis dans la boîte.
    - choice: $<<frac(a, n)>>$
      mistake: |
        C'est la probabilité pour le premier bonbon seulement.
    - choice: $<<frac(good / 2, all)>>$
      mistake: |
        Tu n'as compté qu'un ordre pour chaque paire de caramels.
    - choice: $<<frac(a - 1, n - 1)>>$
      mistake: |
        C'est la probabilité pour le second bonbon seulement, une fois un caramel mangé.
  explanation: |
    Il y a $<<n>> \times <<n - 1>> = <<all>>$ issues, dont $<<a>> \times <<a - 1>> = <<good>>$ favorables : $\frac{<<good>>}{<<all>>}<<gcd(good, all) > 1 ? ' = ' + frac(good, all) : ''>>$.
  check: \frac{\binom{<<a>>}{2}}{\binom{<<a>> + <<b>>}{2}}
deux-questions:
  draw: { a: 2..6, b: 2..6 }
  let:
    all: a * b
    none: (a - 1) * (b - 1)
  where: a <= b && all != 16
  prompt: |
    Un candidat répond au hasard à deux questions. La première propose <<a>> réponses et la seconde <<b>>, avec une seule bonne à chaque fois. Quelle est la probabilité qu'il ait au moins une bonne réponse ?
  right: $<<frac(all - none, all)>>$
  wrong:
    - choice: $<<frac(a + b, all)>>$
      mistake: |
        Tu as additionné deux probabilités, ce qui compte deux fois le cas où les deux réponses sont bonnes.
    - choice: $<<frac(none, all)>>$
      mistake: |
        C'est la probabilité de n'en avoir aucune.
    - choice: $<<frac(all - 1, all)>>$
      mistake: |
        Tu as pris « deux bonnes » pour l'évènement contraire, alors que c'est « aucune bonne ».
    - choice: $<<frac(a + b - 2, all)>>$
      mistake: |
        Tu as oublié le cas où les deux réponses sont bonnes.
  explanation: |
    Sur <<all>> issues, $<<a - 1>> \times <<b - 1>> = <<none>>$ n'ont aucune bonne réponse. Il reste $\frac{<<all - none>>}{<<all>>}<<gcd(all - none, all) > 1 ? ' = ' + frac(all - none, all) : ''>>$.
  check:
    python: print(sum(a == 0 or b == 0 for a in range(<<a>>) for b in range(<<b>>)) / (<<a>> * <<b>>))
