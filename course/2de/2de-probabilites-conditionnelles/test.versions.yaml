retourner-phrase:
  draw: { a: 20..70 by 5, p: [0.1, 0.2, 0.25, 0.3, 0.35, 0.45, 0.6, 0.7, 0.75, 0.8] }
  let:
    b: a * p
  where: whole(b) && a != round(100 * p)
  prompt: |
    Dans un club, <<a>> % des membres sont mineurs, et <<b>> % des membres sont des mineurs qui font de la compétition. On choisit un mineur au hasard. Quelle est la probabilité qu'il ne fasse pas de compétition ?
  right: $<<1 - p>>$
  wrong:
    - choice: $<<p>>$
      mistake: |
        C'est la probabilité qu'il fasse de la compétition.
    - choice: $<<1 - b / 100>>$
      mistake: |
        Tu as lu « <<b>> % des mineurs », alors que ce pourcentage porte sur tous les membres.
    - choice: $<<(a - b) / 100>>$
      mistake: |
        C'est la part, parmi tous les membres, des mineurs qui ne font pas de compétition. Il reste à la rapporter aux <<a>> %.
    - choice: $<<1 - a * b / 10000>>$
      mistake: |
        Tu as multiplié <<b / 100>> par <<a / 100>> au lieu de diviser, avant de passer au contraire.
  explanation: |
    Un mineur fait de la compétition avec la probabilité $\frac{<<b / 100>>}{<<a / 100>>} = <<p>>$. Le contraire a pour probabilité <<1 - p>>.
  check: \frac{<<a>> - <<b>>}{<<a>>}
trois-ateliers:
  cases:
    - { out: 1, sizes: [600, 100, 300] }
    - { out: 2, sizes: [200, 500, 300] }
    - { out: 3, sizes: [300, 500, 200] }
  draw: { a: 6..24 by 3, b: 5..30 by 5, c: 4..24 }
  let:
    bad: '[a, b, c]'
    kept: '[0, 1, 2].filter((i) => i != out - 1)'
    k: a + b + c - bad[out - 1]
    n: 1000 - sizes[out - 1]
    rates: sum(kept.map((i) => bad[i] / sizes[i]))
  where: b <= 0.15 * sizes[1] && distinct(...bad.map((count, i) => count / sizes[i])) && whole(k / n, 3) && whole(rates, 3) && whole(k / (a + b + c), 3)
  prompt: |
    Voici la production de trois ateliers. On prend au hasard une lampe qui ne vient pas de l'atelier <<out>>. Quelle est la probabilité qu'elle soit défectueuse ?
    | Atelier | 1 | 2 | 3 |
    | Conformes | <<sizes[0] - a>> | <<sizes[1] - b>> | <<sizes[2] - c>> |
    | Défectueuses | <<a>> | <<b>> | <<c>> |
  right: $<<k / n>>$
  wrong:
    - choice: $<<k / (a + b + c)>>$
      mistake: |
        C'est la probabilité de ne pas venir de l'atelier <<out>>, sachant que la lampe est défectueuse.
    - choice: $<<k / 1000>>$
      mistake: |
        Tu as divisé par les 1 000 lampes, en gardant l'atelier <<out>>.
    - choice: $<<rates>>$
      mistake: |
        Tu as additionné les taux des deux ateliers, qui ne portent pas sur le même total.
    - choice: $<<(a + b + c) / n>>$
      mistake: |
        Au numérateur, tu as gardé les lampes défectueuses de l'atelier <<out>>.
  explanation: |
    Les ateliers <<kept[0] + 1>> et <<kept[1] + 1>> produisent <<n>> lampes, dont <<k>> défectueuses : $\frac{<<k>>}{<<n>>} = <<k / n>>$.
  check:
    python: |
      good, bad = [<<sizes[0] - a>>, <<sizes[1] - b>>, <<sizes[2] - c>>], [<<a>>, <<b>>, <<c>>]
      del good[<<out>> - 1], bad[<<out>> - 1]
      print(sum(bad) / sum(good + bad))
trois-branches:
  cases:
    - { t: 0.35, c: 0.25, r: 0.15 }
    - { t: 0.3, c: 0.15, r: 0.4 }
  let:
    v: 1 - t - c
  drawing: voyage
  right: $<<v * (1 - r)>>$
  wrong:
    - choice: $<<1 - r>>$
      mistake: |
        C'est la probabilité d'être à l'heure sachant qu'on vient en voiture.
    - choice: $<<v * r>>$
      mistake: |
        C'est la probabilité de venir en voiture et d'être en retard.
    - choice: $<<(1 - t) * (1 - r)>>$
      mistake: |
        Pour $P(V)$, tu n'as retiré que le train. Il y a trois branches au premier nœud.
    - choice: $<<v>>$
      mistake: |
        C'est $P(V)$ : il manque la seconde branche du chemin.
  explanation: |
    $P(V) = 1 - <<t>> - <<c>> = <<v>>$, et $P_V(\overline{R}) = <<1 - r>>$. Le chemin a pour probabilité $<<v>> \times <<1 - r>> = <<v * (1 - r)>>$.
  check: (1 - <<t>> - <<c>>)(1 - <<r>>)
remonter-le-chemin:
  draw: { a: [20, 25, 30, 40, 60, 75, 80], p: 0.05..0.45 by 0.01 }
  let:
    i: a * p / 100
  where: whole(i, 2) && a != round(100 * p)
  prompt: |
    Sur un site, <<a>> % des visiteurs qui remplissent un panier finissent par payer. La probabilité qu'un visiteur remplisse un panier et paie est <<i>>. Quelle est la probabilité qu'un visiteur remplisse un panier ?
  right: $<<p>>$
  wrong:
    - choice: $<<a * i / 100>>$
      mistake: |
        Tu as multiplié, mais <<i>> est déjà la probabilité du chemin entier.
    - choice: $<<a / 100 - i>>$
      mistake: |
        Tu as soustrait, alors que les probabilités se multiplient le long d'un chemin.
    - choice: $<<100 * i / (100 - a)>>$
      when: whole(100 * i / (100 - a), 3)
      mistake: |
        Tu as divisé par <<1 - a / 100>>, la branche de ceux qui ne paient pas.
    - choice: $<<a / 100>>$
      mistake: |
        C'est la probabilité de payer sachant qu'on a rempli un panier.
  explanation: |
    La probabilité $p$ cherchée vérifie $p \times <<a / 100>> = <<i>>$, donc $p = <<p>>$.
  check:
    solve: \frac{<<a>>}{100}x = <<i>>
somme-sachant:
  cases:
    - { side: au moins, op: '>=', event: un double, test: a == b }
    - { side: au plus, op: '<=', event: un double, test: a == b }
    - { side: au moins, op: '>=', event: au moins un 6, test: 'max(a, b) == 6', face: 6 }
    - { side: au plus, op: '<=', event: au moins un 2, test: '2 in (a, b)', face: 2 }
    - { side: au moins, op: '>=', event: au moins un 5, test: '5 in (a, b)', face: 5 }
    - { side: au plus, op: '<=', event: au moins un 1, test: '1 in (a, b)', face: 1 }
  draw: { s: 4..10 }
  let:
    all: range(1, 6).flatMap((a) => range(1, 6).map((b) => [a, b]))
    kept: |-
      all.filter(([a, b]) => (op == '>=' ? a + b >= s : a + b <= s))
    wanted: |-
      all.filter(([a, b]) => (event == 'un double' ? a == b : [a, b].includes(face)))
    good: kept.filter((pair) => wanted.includes(pair))
    n: kept.length
    k: good.length
  where: n <= 15 && k > 1
  prompt: |
    On lance deux dés équilibrés à six faces. Sachant que la somme vaut <<side>> <<s>>, quelle est la probabilité d'avoir obtenu <<event>> ?
  right: $<<frac(k, n)>>$
  wrong:
    - choice: $<<frac(k, 36)>>$
      mistake: |
        Tu as divisé par 36 : c'est la probabilité de l'intersection.
    - choice: $<<frac(wanted.length, 36)>>$
      mistake: |
        C'est la probabilité d'obtenir <<event>> quand on ne sait rien de la somme.
    - choice: $<<frac(k, wanted.length)>>$
      when: n != wanted.length
      mistake: |
        Tu as inversé la condition, en divisant par les <<wanted.length>> couples qui donnent <<event>>.
    - choice: $<<frac(n, 36)>>$
      mistake: |
        C'est la probabilité que la somme vaille <<side>> <<s>>.
    - choice: $<<frac(n - k, n)>>$
      mistake: |
        Tu as compté les couples restants qui ne conviennent pas.
  explanation: |
    La somme vaut <<side>> <<s>> pour <<n>> couples, en tenant compte de l'ordre des dés. Parmi eux, <<k>> donnent <<event>> : la probabilité est $<<frac(k, n)>>$.
  check:
    python: |
      kept = [(a, b) for a in range(1, 7) for b in range(1, 7) if a + b <<op>> <<s>>]
      print(sum(<<test>> for a, b in kept) / len(kept))
tombola:
  draw: { n: [6, 8, 9, 10, 12, 15], k: 2..5 }
  let:
    m: n - k
    all: n * (n - 1)
    lost: m * (m - 1)
  where: 2 * k < n
  prompt: |
    Une enveloppe contient <<n>> tickets, dont <<k>> gagnants. Léon en tire deux au hasard, sans remise. Quelle est la probabilité qu'il ait au moins un ticket gagnant ?
  right: $<<frac(all - lost, all)>>$
  wrong:
    - choice: $<<frac(lost, all)>>$
      mistake: |
        C'est la probabilité de n'avoir aucun ticket gagnant.
    - choice: $<<frac(n * n - m * m, n * n)>>$
      mistake: |
        Tu as raisonné comme si le premier ticket était remis dans l'enveloppe.
    - choice: $<<frac(2 * k, n)>>$
      mistake: |
        Tu as doublé $\frac{<<k>>}{<<n>>}$ : le cas de deux tickets gagnants est compté deux fois.
    - choice: $<<frac(2 * k * m, all)>>$
      mistake: |
        Tu as compté exactement un ticket gagnant, en oubliant le cas où les deux gagnent.
  explanation: |
    Les deux tickets perdent avec la probabilité $\frac{<<m>>}{<<n>>} \times \frac{<<m - 1>>}{<<n - 1>>} = <<frac(lost, all)>>$. Le contraire a pour probabilité $<<frac(all - lost, all)>>$.
  check: 1 - \frac{\binom{<<n>> - <<k>>}{2}}{\binom{<<n>>}{2}}
faux-positifs:
  - draw: { n: [2000, 4000, 5000, 8000], p: [2, 4, 5, 10], a: [80, 85, 90, 95], b: [92, 94, 96, 98] }
    let:
      m: n * p / 100
      s: n - m
      k: s * (100 - b) / 100
    where: whole(k) && a + p != 100 && b + p != 100
    prompt: |
      On teste <<n>> vaches, dont <<p>> % sont infectées. Le test a une sensibilité de <<a>> % et une spécificité de <<b>> %. Combien de faux positifs peut-on attendre ?
    right: $<<k>>$
    wrong:
      - choice: $<<n * (100 - b) / 100>>$
        mistake: |
          Tu as pris <<100 - b>> % de tout le troupeau. Un faux positif est forcément une vache saine.
      - choice: $<<m * (100 - a) / 100>>$
        mistake: |
          Ce sont les faux négatifs : des vaches infectées que le test rate.
      - choice: $<<s * (100 - a) / 100>>$
        mistake: |
          Tu as utilisé la sensibilité, qui ne concerne que les vaches infectées.
      - choice: $<<k + m * a / 100>>$
        mistake: |
          Tu as compté tous les tests positifs, les vrais comme les faux.
    explanation: |
      Il y a <<s>> vaches saines, et le test se trompe pour <<100 - b>> % d'entre elles : $<<(100 - b) / 100>> \times <<s>> = <<k>>$.
    check: <<n>>(1 - <<p>>/100)(1 - <<b>>/100)
  - draw: { n: [2000, 4000, 5000, 8000], p: [2, 4, 5, 10], a: [80, 85, 90, 95], b: [92, 94, 96, 98] }
    let:
      m: n * p / 100
      k: m * (100 - a) / 100
    where: whole(m * b / 100) && a + p != 100
    prompt: |
      On teste <<n>> vaches, dont <<p>> % sont infectées. Le test a une sensibilité de <<a>> % et une spécificité de <<b>> %. Combien de faux négatifs peut-on attendre ?
    right: $<<k>>$
    wrong:
      - choice: $<<(n - m) * (100 - b) / 100>>$
        mistake: |
          Ce sont les faux positifs : des vaches saines que le test signale.
      - choice: $<<n * (100 - a) / 100>>$
        mistake: |
          Tu as pris <<100 - a>> % de tout le troupeau. Un faux négatif est forcément une vache infectée.
      - choice: $<<m * (100 - b) / 100>>$
        mistake: |
          Tu as utilisé la spécificité, qui ne concerne que les vaches saines.
      - choice: $<<m - k>>$
        mistake: |
          Ce sont les vaches infectées que le test repère.
    explanation: |
      Il y a <<m>> vaches infectées, et le test se trompe pour <<100 - a>> % d'entre elles : $<<(100 - a) / 100>> \times <<m>> = <<k>>$.
    check: <<n>> \times <<p>>/100 \times (1 - <<a>>/100)
correspondances:
  draw: { a: [0.7, 0.8, 0.9], b: [0.4, 0.5, 0.6, 0.75], c: [0.1, 0.2, 0.3, 0.4] }
  let:
    k: a * b * (1 - c)
  prompt: |
    Pour finir un jeu, il faut franchir trois niveaux à la suite. Ada franchit le premier avec la probabilité <<a>>. Si elle y parvient, elle franchit le deuxième avec la probabilité <<b>>, et, dans ce cas, le troisième avec la probabilité <<c>>. Quelle est la probabilité qu'elle atteigne le troisième niveau et y échoue ?
  right: $<<k>>$
  wrong:
    - choice: $<<1 - a * b * c>>$
      mistake: |
        C'est la probabilité qu'elle échoue quelque part, y compris aux deux premiers niveaux.
    - choice: $<<a * b * c>>$
      mistake: |
        C'est la probabilité qu'elle finisse le jeu.
    - choice: $<<1 - c>>$
      mistake: |
        C'est la probabilité d'échouer sachant qu'elle a atteint ce niveau.
    - choice: $<<a * b>>$
      mistake: |
        C'est la probabilité d'atteindre le troisième niveau : il manque la branche de l'échec.
  explanation: |
    Le chemin passe par deux réussites, puis un échec : $<<a>> \times <<b>> \times <<1 - c>> = <<k>>$.
  check: <<a>> \times <<b>> \times (1 - <<c>>)
filtre-photos:
  draw: { n: [1000, 2000, 4000, 5000], p: [2, 3, 4, 5, 8], a: [85, 90, 92, 95], b: [4, 5, 6, 10, 12] }
  let:
    m: n * p / 100
    k: m * a / 100
    f: (n - m) * b / 100
  where: whole(k) && whole(f) && !whole(k / (k + f), 2)
  prompt: |
    Sur <<n>> photos d'un piège photographique, <<p>> % montrent un lynx. Un logiciel signale <<a>> % des photos de lynx et, par erreur, <<b>> % des autres. Une photo est signalée. Quelle est la probabilité, arrondie au centième, qu'elle montre un lynx ?
  right: $<<fixed(k / (k + f), 2)>>$
  wrong:
    - choice: $<<fixed(a / 100, 2)>>$
      mistake: |
        C'est la probabilité d'être signalée sachant que la photo montre un lynx.
    - choice: $<<fixed(k / n, 2)>>$
      mistake: |
        Tu as divisé par les <<n>> photos, au lieu des seules photos signalées.
    - choice: $<<fixed(k / f, 2)>>$
      when: k < f
      mistake: |
        Tu as divisé par les seules fausses alertes, au lieu de toutes les photos signalées.
    - choice: $<<fixed(f / (k + f), 2)>>$
      mistake: |
        C'est la probabilité que le signalement soit une fausse alerte.
  explanation: |
    Le logiciel signale <<k>> des <<m>> photos de lynx et <<f>> des <<n - m>> autres, soit <<k + f>> photos. On obtient $\frac{<<k>>}{<<k + f>>} \approx <<fixed(k / (k + f), 2)>>$.
  check:
    value: \frac{<<p>> \times <<a>>}{<<p>> \times <<a>> + (100 - <<p>>) \times <<b>>}
    round: 2
deux-conditions:
  draw: { a: [20, 25, 30, 40, 50, 60], b: [20, 25, 30, 40], c: 15..70 by 5 }
  let:
    i: a * c / 10000
    k: 100 * i / b
  where: distinct(a, b, c) && k < 0.95 && whole(k, 2)
  prompt: |
    Dans un lycée, <<a>> % des élèves lisent des mangas et <<b>> % dessinent. Parmi les lecteurs de mangas, <<c>> % dessinent. On choisit au hasard un élève qui dessine. Quelle est la probabilité qu'il lise des mangas ?
  right: $<<k>>$
  wrong:
    - choice: $<<c / 100>>$
      mistake: |
        Tu as confondu les deux sens du conditionnement.
    - choice: $<<i>>$
      mistake: |
        C'est la probabilité de l'intersection. Il reste à la rapporter aux élèves qui dessinent.
    - choice: $<<a / 100>>$
      mistake: |
        C'est la part des lecteurs de mangas dans tout le lycée : tu as oublié que l'élève dessine.
    - choice: $<<min(a, b) / max(a, b)>>$
      when: whole(min(a, b) / max(a, b), 3)
      mistake: |
        Tu as divisé <<min(a, b) / 100>> par <<max(a, b) / 100>>, comme si un groupe était contenu dans l'autre.
  explanation: |
    Un élève lit des mangas et dessine avec la probabilité $<<a / 100>> \times <<c / 100>> = <<i>>$. Sachant qu'il dessine : $\frac{<<i>>}{<<b / 100>>} = <<k>>$.
  check:
    solve: <<b>>x = <<a>> \times <<c>>/100
