transporteurs:
  draw: { a: 40..70 by 10, b: 10..30 by 10, u: [ 2, 5, 10 ], v: [ 5, 10, 15, 20 ], w: [ 10, 15, 20, 25, 30 ] }
  let:
    c: 100 - a - b
    r: (a * u + b * v + c * w) / 10000
  where: c > 0 && distinct(u, v, w) && (u + v + w) % 3 == 0
  prompt: |
    Une boutique confie <<a>> % de ses colis à un transporteur, <<b>> % à un deuxième et le reste à un troisième. Leurs taux de retard sont, dans l'ordre, <<u>> %, <<v>> % et <<w>> %. Quelle est la probabilité qu'un colis pris au hasard soit en retard ?
  right: $<<r>>$
  wrong:
    - choice: $<<(u + v + w) / 300>>$
      mistake: |
        Tu as fait la moyenne simple des taux, mais les transporteurs n'ont pas tous la même part des colis.
    - choice: $<<(u + v + w) / 100>>$
      mistake: |
        Tu as additionné les trois taux sans les pondérer.
    - choice: $<<(a * u + b * v) / 10000>>$
      mistake: |
        Tu as oublié le troisième transporteur, qui livre <<c>> % des colis.
    - choice: $<<1 - r>>$
      mistake: |
        C'est la probabilité que le colis soit à l'heure.
  explanation: |
    Les transporteurs forment une partition : $<<a / 100>> \times <<u / 100>> + <<b / 100>> \times <<v / 100>> + <<c / 100>> \times <<w / 100>> = <<r>>$.
  check:
    value: \frac{<<a>> \times <<u>> + <<b>> \times <<v>> + (100 - <<a>> - <<b>>) \times <<w>>}{100^2}
deux-defauts:
  - draw: { a: [ 0.05, 0.1, 0.2 ], b: [ 0.2, 0.3, 0.4 ] }
    let:
      n: (1 - a) * (1 - b)
    prompt: |
      Un bol peut avoir un défaut de forme, avec la probabilité $<<a>>$, et un défaut de couleur, avec la probabilité $<<b>>$. Ces défauts sont indépendants. Quelle est la probabilité qu'il ait au moins un défaut ?
    right: $<<1 - n>>$
    wrong:
      - choice: $<<a + b>>$
        mistake: |
          Tu as traité les défauts comme incompatibles. Un bol peut avoir les deux.
      - choice: $<<a * b>>$
        mistake: |
          C'est la probabilité d'avoir les deux défauts.
      - choice: $<<a + b - 2 * a * b>>$
        mistake: |
          Tu as écarté les bols qui ont les deux défauts.
      - choice: $<<n>>$
        mistake: |
          C'est la probabilité de n'avoir aucun défaut.
      - choice: $<<1 - a * b>>$
        mistake: |
          Tu as pris le contraire de « deux défauts », au lieu de « aucun défaut ».
    explanation: |
      Le bol est sans défaut avec la probabilité $<<1 - a>> \times <<1 - b>> = <<n>>$. Le contraire a pour probabilité $<<1 - n>>$.
    check:
      value: <<a>> + <<b>> - <<a>> \times <<b>>
  - draw: { a: [ 0.2, 0.3, 0.4 ], b: [ 0.1, 0.2 ] }
    let:
      r: a + b - 2 * a * b
    prompt: |
      Un bol peut avoir un défaut de forme, avec la probabilité $<<a>>$, et un défaut de couleur, avec la probabilité $<<b>>$. Ces défauts sont indépendants. Quelle est la probabilité qu'il ait exactement un défaut ?
    right: $<<r>>$
    wrong:
      - choice: $<<a + b - a * b>>$
        mistake: |
          Tu as aussi compté les bols qui ont les deux défauts.
      - choice: $<<a + b>>$
        mistake: |
          Tu as traité les défauts comme incompatibles. Un bol peut avoir les deux.
      - choice: $<<a * (1 - b)>>$
        mistake: |
          Tu as oublié les bols qui n'ont que le défaut de couleur.
      - choice: $<<1 - a * b>>$
        mistake: |
          C'est la probabilité d'avoir au plus un défaut.
    explanation: |
      Il a soit le défaut de forme seul, soit celui de couleur seul : $<<a>> \times <<1 - b>> + <<1 - a>> \times <<b>> = <<r>>$.
    check:
      value: <<a>> + <<b>> - 2 \times <<a>> \times <<b>>
sans-remise:
  draw: { a: 2..7, b: 2..5 }
  let:
    n: a + b
    D: n * (n - 1)
    s: a * (a - 1) + b * (b - 1)
  where: n <= 10 && abs(a - b) != 1
  prompt: |
    Un tiroir contient <<a>> chaussettes noires et <<b>> blanches. On en tire deux au hasard, sans remise. Quelle est la probabilité qu'elles soient de la même couleur ?
  right: $<<frac(s, D)>>$
  wrong:
    - choice: $<<frac(a * (a - 1), D)>>$
      mistake: |
        Tu n'as compté que la paire noire.
    - choice: $<<frac(a * a + b * b, n * n)>>$
      mistake: |
        Tu as calculé avec remise. Au second tirage, il ne reste que <<n - 1>> chaussettes.
    - choice: $<<frac(s, n * n)>>$
      mistake: |
        Au second tirage, tu as diminué le numérateur, mais pas le dénominateur.
    - choice: $<<frac(D - s, D)>>$
      mistake: |
        C'est la probabilité d'obtenir deux couleurs différentes.
  explanation: |
    Deux noires ou deux blanches : $\frac{<<a>>}{<<n>>} \times \frac{<<a - 1>>}{<<n - 1>>} + \frac{<<b>>}{<<n>>} \times \frac{<<b - 1>>}{<<n - 1>>} = <<frac(s, D)>>$.
  check:
    value: \frac{\binom{<<a>>}{2} + \binom{<<b>>}{2}}{\binom{<<a>> + <<b>>}{2}}
branche-inconnue:
  cases:
    - { a: 0.2, b: 0.9, t: 0.66 }
    - { a: 0.6, b: 0.3, t: 0.26 }
  let:
    u: t - a * b
    x: u / (1 - a)
  prompt: |
    Dans la situation décrite par cet arbre, on sait que $P(B) = <<t>>$. Que vaut $x$ ?
  drawing: inconnues
  right: $<<x>>$
  wrong:
    - choice: $<<u>>$
      mistake: |
        C'est $P(\overline{A} \cap B)$. Il reste à diviser par $P(\overline{A})$.
    - choice: $<<1 - b>>$
      mistake: |
        Tu as complété <<b>> à 1, mais les deux branches ne partent pas du même nœud.
    - choice: $<<t / (1 - a)>>$
      mistake: |
        Tu as oublié de retirer le chemin qui passe par $A$.
    - choice: $<<t>>$
      mistake: |
        Tu as confondu $P_{\overline{A}}(B)$ et $P(B)$.
  explanation: |
    Les probabilités totales donnent $<<a * b>> + <<1 - a>>x = <<t>>$. Donc $x = \frac{<<u>>}{<<1 - a>>} = <<x>>$.
  check:
    solve: <<a>> \times <<b>> + (1 - <<a>>)x = <<t>>
depistage:
  draw: { a: 1..4, b: 7..9, c: 1..3 }
  let:
    u: a * b
    v: (10 - a) * c
  prompt: |
    Une maladie touche <<10 * a>> % des arbres d'une forêt. Un test est positif pour <<10 * b>> % des arbres malades et <<10 * c>> % des arbres sains. Un arbre pris au hasard a un test positif. Quelle est la probabilité qu'il soit malade ?
  right: $<<frac(u, u + v)>>$
  wrong:
    - choice: $<<frac(b, 10)>>$
      mistake: |
        C'est la probabilité d'un test positif sachant que l'arbre est malade.
    - choice: $<<frac(u, 100)>>$
      mistake: |
        C'est la probabilité de « malade et positif », sans tenir compte de ce que l'on sait.
    - choice: $<<frac(u, v)>>$
      when: u < v
      mistake: |
        Tu as divisé par les seuls faux positifs, au lieu de tous les positifs.
    - choice: $<<frac(v, u + v)>>$
      mistake: |
        C'est la probabilité que cet arbre positif soit sain.
    - choice: $<<frac(u + v, 100)>>$
      mistake: |
        C'est la probabilité d'un test positif.
  explanation: |
    Le test est positif avec la probabilité $<<a / 10>> \times <<b / 10>> + <<1 - a / 10>> \times <<c / 10>> = <<(u + v) / 100>>$. On obtient $\frac{<<u / 100>>}{<<(u + v) / 100>>} = <<frac(u, u + v)>>$.
  check:
    value: \frac{<<10 * a>> \times <<10 * b>>}{<<10 * a>> \times <<10 * b>> + (100 - <<10 * a>>) \times <<10 * c>>}
effectif-manquant:
  draw: { u: 1..4, v: 1..4, m: [ 4, 6, 8 ], n: [ 3, 5, 10 ] }
  let:
    a: u * m
    b: v * m
    c: u * n
    x: v * n
  where: u != v && gcd(u, v) == 1
  prompt: |
    On choisit une personne au hasard dans ce groupe. Pour quel effectif $x$ les évènements $A$ et $B$ sont-ils indépendants ?
    | Effectifs | $B$ | $\overline{B}$ |
    | $A$ | <<a>> | <<b>> |
    | $\overline{A}$ | <<c>> | $x$ |
  right: $<<x>>$
  wrong:
    - choice: $<<c + b - a>>$
      when: c + b > a
      mistake: |
        Tu as gardé le même écart entre les colonnes. Il faut garder la même proportion.
    - choice: $<<a + b - c>>$
      when: a + b > c
      mistake: |
        Tu as rendu égaux les totaux des lignes, ce que l'indépendance n'exige pas.
    - choice: $<<c + x>>$
      mistake: |
        C'est le total de la ligne $\overline{A}$ : il faut en retirer <<c>>.
    - choice: $<<a + c - b>>$
      when: a + c > b
      mistake: |
        Tu as rendu égaux les totaux des colonnes, ce que l'indépendance n'exige pas.
  explanation: |
    Il faut $P(B) = P_A(B) = <<frac(a, a + b)>>$. Ainsi $\frac{<<a + c>>}{<<a + b + c>> + x} = <<frac(a, a + b)>>$, d'où $<<a + b + c>> + x = <<a + b + c + x>>$ et $x = <<x>>$.
  check:
    solve: <<a>>(<<a>> + <<b>> + <<c>> + x) = (<<a>> + <<b>>)(<<a>> + <<c>>)
qcm:
  draw: { m: 3..5, n: 3..4 }
  cases:
    - { juste: 1, mot: fausse, autre: '\frac{1}{<<m>>}' }
    - { juste: 0, mot: juste, autre: '1 - \frac{1}{<<m>>}' }
  let:
    u: 'juste ? 1 : m - 1'
    c: u ** (n - 1) * (m - u)
    t: u ** n
    D: m ** n
  prompt: |
    Un questionnaire compte <<n>> questions. Chacune propose <<m>> réponses, dont une seule est juste. Malo répond au hasard, de façon indépendante. Quelle est la probabilité qu'il ait au plus une réponse <<mot>> ?
  right: $<<frac(n * c + t, D)>>$
  wrong:
    - choice: $<<frac(n * c, D)>>$
      mistake: |
        Tu as oublié le cas où aucune réponse n'est <<mot>>.
    - choice: $<<frac(c + t, D)>>$
      mistake: |
        Tu n'as compté qu'un chemin avec une réponse <<mot>>. Elle peut occuper <<n>> places.
    - choice: $<<frac(n + 1, 2 ** n)>>$
      mistake: |
        Tu as compté <<n + 1>> chemins sur <<2 ** n>>, mais ils ne sont pas équiprobables.
    - choice: $<<frac(t, D)>>$
      mistake: |
        Tu n'as compté que le cas où aucune réponse n'est <<mot>>.
    - choice: $<<frac(D - t, D)>>$
      mistake: |
        Tu as lu « au moins une » à la place de « au plus une ».
    - choice: $<<frac(D - n * c - t, D)>>$
      mistake: |
        C'est la probabilité de l'évènement contraire.
  explanation: |
    Il y a <<n>> chemins avec une seule réponse <<mot>>, chacun de probabilité $<<frac(c, D)>>$. Un chemin n'en a aucune, de probabilité $<<frac(t, D)>>$. Le total est $<<frac(n * c + t, D)>>$.
  check:
    value: <<n>> \times (<<autre>>)^{<<n>> - 1} \times (1 - (<<autre>>)) + (<<autre>>)^<<n>>
archers:
  draw: { a: 3..9, b: 3..9 }
  let:
    u: a * (10 - b)
    v: b * (10 - a)
  where: a != b
  prompt: |
    Jade et Karim tirent chacun une flèche, de façon indépendante. Jade touche la cible avec la probabilité $<<a / 10>>$, Karim avec la probabilité $<<b / 10>>$. Une seule flèche a touché la cible. Quelle est la probabilité que ce soit celle de Jade ?
  right: $<<frac(u, u + v)>>$
  wrong:
    - choice: $<<frac(a, a + b)>>$
      mistake: |
        Tu as divisé $<<a / 10>>$ par $<<a / 10>> + <<b / 10>>$, sans tenir compte de l'échec de l'autre archer.
    - choice: $<<frac(u, 100)>>$
      mistake: |
        C'est la probabilité que Jade touche seule, avant de connaître le résultat.
    - choice: $<<frac(10 * a, u + v + a * b)>>$
      mistake: |
        Tu as conditionné par « au moins une flèche », au lieu de « une seule ».
    - choice: $<<frac(v, u + v)>>$
      mistake: |
        C'est la probabilité que ce soit celle de Karim.
  explanation: |
    Jade touche seule avec la probabilité $<<a / 10>> \times <<1 - b / 10>> = <<u / 100>>$, et Karim seul avec $<<1 - a / 10>> \times <<b / 10>> = <<v / 100>>$. On obtient $\frac{<<u / 100>>}{<<(u + v) / 100>>} = <<frac(u, u + v)>>$.
  check:
    value: \frac{<<a / 10>> \times (1 - <<b / 10>>)}{<<a / 10>> \times (1 - <<b / 10>>) + (1 - <<a / 10>>) \times <<b / 10>>}
deux-essais:
  draw: { q: [ 0.1, 0.2, 0.3, 0.4, 0.7, 0.8, 0.9 ] }
  cases:
    - { mot: succès, deux: échecs, carre: (1 - p)^2, base: 1 - p }
    - { mot: échec, deux: succès, carre: p^2, base: p }
  let:
    t: 1 - q * q
    s: mot == 'succès'
    p: 's ? 1 - q : q'
  prompt: |
    On répète deux fois, de façon indépendante, une épreuve dont le succès a pour probabilité $p$. La probabilité d'au moins un <<mot>> est $<<t>>$. Que vaut $p$ ?
  right: $<<p>>$
  wrong:
    - choice: $<<1 - p>>$
      mistake: |
        C'est $1 - p$, la probabilité d'un échec.
    - choice: '$<<s ? t / 2 : 1 - t / 2>>$'
      mistake: |
        Tu as résolu $<<s ? '2p' : '2(1 - p)'>> = <<t>>$, en additionnant des cas qui ne sont pas incompatibles.
    - choice: $<<q * q>>$
      mistake: |
        C'est $<<carre>>$, la probabilité de deux <<deux>>.
    - choice: $<<t>>$
      when: s
      mistake: |
        Tu as pris la probabilité donnée, qui porte sur deux épreuves, pour celle d'une seule.
  explanation: |
    Deux <<deux>> ont pour probabilité $<<carre>> = 1 - <<t>> = <<q * q>>$. Comme $<<base>> \ge 0$, on a $<<base>> = \sqrt{<<q * q>>}$, donc $p = <<p>>$.
  check:
    solve: 1 - <<carre>> = <<t>>
    in: '[0 ; 1]'
piece-truquee:
  draw: { a: 2..7, b: 1..3 }
  let:
    n: a + b
  where: gcd(a, b) == 1 && n <= 8
  prompt: |
    Une boîte contient <<a>> pièces équilibrées et <<counted(b, 'pièce')>> qui <<plural(b, 'donne', 'donnent')>> toujours pile. On en prend une au hasard et on la lance deux fois. Quelle est la probabilité d'obtenir deux fois pile ?
  right: $<<frac(a + 4 * b, 4 * n)>>$
  wrong:
    - choice: $<<frac(a, 4 * n)>>$
      mistake: |
        Tu as oublié le cas où la pièce choisie est truquée.
    - choice: $<<frac((a + 2 * b) ** 2, 4 * n * n)>>$
      mistake: |
        Tu as élevé $<<frac(a + 2 * b, 2 * n)>>$ au carré, comme si l'on choisissait de nouveau la pièce avant le second lancer.
    - choice: $<<frac(a + 2 * b, 2 * n)>>$
      mistake: |
        C'est la probabilité d'obtenir pile en un seul lancer.
    - choice: $<<frac(b, n)>>$
      mistake: |
        Tu as oublié qu'une pièce équilibrée peut aussi donner deux fois pile.
    - choice: $\frac{1}{4}$
      mistake: |
        Tu as fait comme si toutes les pièces étaient équilibrées.
  explanation: |
    Deux fois pile a pour probabilité $\frac{1}{4}$ avec une pièce équilibrée, et $1$ sinon. Les probabilités totales donnent $<<frac(a, n)>> \times \frac{1}{4} + <<frac(b, n)>> \times 1 = <<frac(a + 4 * b, 4 * n)>>$.
  check:
    value: \frac{<<a>>}{<<a>> + <<b>>} \times (\frac{1}{2})^2 + \frac{<<b>>}{<<a>> + <<b>>}
