avec-un-carre:
  draw: { a: 2..4, b: -5..5, n: 3..7 }
  where: abs(b) > 1
  prompt: |
    Combien vaut $<<poly(a, b, 0)>>$ pour $x = <<n>>$ ?
  right: $<<a * n * n + b * n>>$
  wrong:
    - choice: $<<2 * a * n + b * n>>$
      when: 2 * a + b >= 0
      mistake: |
        Tu as remplacé le carré de <<n>> par son double.
    - choice: $<<(a * n) ** 2 + b * n>>$
      mistake: |
        Tu as élevé $<<a>> \times <<n>>$ au carré. L'exposant ne porte que sur $x$.
    - choice: $<<a * n * n + sign(b) * (10 * abs(b) + n)>>$
      mistake: |
        Tu as lu $<<abs(b)>>x$ comme le nombre <<10 * abs(b) + n>>.
    - choice: $<<a * n + b * n>>$
      when: a + b > 0
      mistake: |
        Tu as oublié l'exposant.
    - choice: $<<a * n * n + b>>$
      mistake: |
        Tu as oublié de multiplier <<abs(b)>> par <<n>> dans le second terme.
  explanation: |
    $<<a>> \times <<n>>^2 <<signed(b)>> \times <<n>> = <<a * n * n>> <<signed(b * n)>> = <<a * n * n + b * n>>$.
  check:
    value: <<poly(a, b, 0)>>
    let:
      - x = <<n>>
solution-negative:
  draw: { a: 2.5..9.5, b: -8..8 }
  where: b < a
  prompt: |
    Quelle est la solution de l'équation $x + <<a>> = <<b>>$ ?
  right: $<<b - a>>$
  wrong:
    - choice: $<<a - b>>$
      mistake: |
        Tu as calculé $<<a>> - <<b>>$ : la soustraction est à l'envers.
    - choice: $<<a + b>>$
      mistake: |
        Tu as ajouté <<a>>, au lieu de le retirer.
    - choice: $<<-a - b>>$
      mistake: |
        Tu as changé le signe de <<b>> : avec ce nombre, la somme vaudrait <<-b>>.
  explanation: |
    $x = <<b>> - <<a>> = <<b - a>>$.
  check:
    solve: x + <<a>> = <<b>>
solution-fraction:
  draw: { a: [3, 6, 7, 9], b: 2..20 }
  where: gcd(a, b) == 1
  prompt: |
    Quelle est la solution exacte de l'équation $<<a>>x = <<b>>$ ?
  right: $\frac{<<b>>}{<<a>>}$
  wrong:
    - choice: $\frac{<<a>>}{<<b>>}$
      mistake: |
        Tu as divisé à l'envers. C'est <<b>> que l'on divise par <<a>>.
    - choice: $<<round(b / a, 2)>>$
      mistake: |
        C'est une valeur approchée : $<<a>> \times <<round(b / a, 2)>> = <<a * round(b / a, 2)>>$.
    - choice: $<<b - a>>$
      mistake: |
        Tu as retiré <<a>>, au lieu de diviser par <<a>>.
    - choice: $<<b * a>>$
      mistake: |
        Tu as multiplié par <<a>>, au lieu de diviser.
  explanation: |
    Le nombre qui, multiplié par <<a>>, donne <<b>> est le quotient $\frac{<<b>>}{<<a>>}$.
  check:
    solve: <<a>>x = <<b>>
developper-reduire:
  draw: { a: 2..5, m: 2..4, b: 2..7, c: 2..6, d: -4..4 }
  let:
    k: a * m + c
    n: a * b + c * d
  where: n > 1 && b + d > 0
  prompt: |
    Développe et réduis $<<a>>(<<m>>x + <<b>>) + <<c>>(<<poly(1, d)>>)$.
  right: $<<poly(k, n)>>$
  wrong:
    - choice: $<<poly(k, b + d)>>$
      mistake: |
        Tu n'as multiplié que le premier terme de chaque parenthèse.
    - choice: $<<poly(k, a * b - c * d)>>$
      when: d < 0
      mistake: |
        Tu as ajouté <<-c * d>>. Le second produit donne $<<poly(c, c * d)>>$.
    - choice: $<<k + n>>x$
      mistake: |
        Tu as regroupé $<<k>>x$ et <<n>>, qui doivent rester séparés.
    - choice: $<<k + b + d>>x$
      mistake: |
        Tu n'as multiplié que les termes en $x$, puis tu les as regroupés avec les nombres seuls.
  explanation: |
    $<<poly(a * m, a * b)>> + <<poly(c, c * d)>> = <<poly(k, n)>>$.
  check: <<a>>(<<m>>x + <<b>>) + <<c>>(<<poly(1, d)>>)
perimetre-rectangle:
  cases:
    - { a: 6, b: 5 }
    - { a: 2, b: 4 }
  drawing: rectangles-x
  right: $<<poly(2, 2 * a + 2 * b)>>$
  wrong:
    - choice: $<<poly(1, a + b)>>$
      mistake: |
        Tu n'as fait que la moitié du tour.
    - choice: $<<poly(b, a * b)>>$
      mistake: |
        C'est l'aire du rectangle.
    - choice: $<<poly(2, a + 2 * b)>>$
      mistake: |
        En doublant $x + <<a>>$, tu as oublié de doubler le <<a>>.
  explanation: |
    $2(x + <<a>>) + 2 \times <<b>> = 2x + <<2 * a>> + <<2 * b>> = 2x + <<2 * a + 2 * b>>$.
  check: (x + <<a>>) + <<b>> + (x + <<a>>) + <<b>>
factoriser-douze:
  draw: { k: 3..9, m: 2..7, b: -3..3 }
  let:
    u: k * m
    v: k * b
  where: gcd(m, abs(b)) == 1
  prompt: |
    Quelle est une écriture factorisée de $<<poly(u, v)>>$ ?
  right: $<<k>>(<<poly(m, b)>>)$
  wrong:
    - choice: $<<k>>(<<poly(m, v)>>)$
      mistake: |
        Tu n'as divisé que le premier terme par <<k>>.
    - choice: $<<k>> \times <<poly(m, v)>>$
      mistake: |
        Tu as fait apparaître le facteur commun sans le mettre devant des parenthèses. L'expression est égale, mais ce n'est pas un produit.
    - choice: $<<k>>(<<poly(u, b)>>)$
      mistake: |
        Tu n'as divisé que le second terme par <<k>>.
    - choice: $<<k>>(<<poly(u, v)>>)$
      mistake: |
        Tu as écrit le facteur <<k>> devant, sans diviser aucun terme par <<k>>.
  explanation: |
    $<<poly(u, v)>> = <<k>> \times <<m>>x <<b > 0 ? '+' : '-'>> <<k>> \times <<abs(b)>> = <<k>>(<<poly(m, b)>>)$.
  check:
    value: <<poly(u, v)>>
    form: factorised
programme-constant:
  cases:
    - { m: 2, word: double }
    - { m: 3, word: triple }
  draw: { a: -7..7, k: 4..8 }
  where: abs(a) > 1
  prompt: |
    On choisit un nombre $x$, on lui <<a > 0 ? 'ajoute' : 'retire'>> <<abs(a)>>, on multiplie le résultat par <<k>>, puis on retire le <<word>> de $x$. Qu'obtient-on, quel que soit $x$ ?
  right: $<<poly(k - m, k * a)>>$
  wrong:
    - choice: $<<poly(k - m, a)>>$
      mistake: |
        Tu as oublié de multiplier <<abs(a)>> par <<k>>.
    - choice: $<<poly(k, k * a - m)>>$
      mistake: |
        Tu as retiré <<m>>, et non $<<m>>x$.
    - choice: $<<poly(k, a - m)>>$
      mistake: |
        Tu n'as multiplié que $x$ par <<k>>, puis tu as retiré <<m>> au lieu de $<<m>>x$.
  explanation: |
    $<<k>>(<<poly(1, a)>>) - <<m>>x = <<poly(k, k * a)>> - <<m>>x = <<poly(k - m, k * a)>>$.
  check: (x + <<a>>) \times <<k>> - <<m>>x
croix:
  cases:
    - { arms: 3, n: 60, word: trois }
    - { arms: 2, n: 45, word: deux }
  prompt: |
    On continue ce motif. Combien de carreaux la figure de l'étape <<n>> compte-t-elle ?
  drawing: branches
  right: $<<arms * n + 1>>$
  wrong:
    - choice: $<<(3 * arms + 1) * n / 3>>$
      mistake: |
        Tu as multiplié l'étape 3 par <<n / 3>> : le carreau commun aux branches est compté <<n / 3>> fois.
    - choice: $<<arms * n>>$
      mistake: |
        Tu as compté les <<word>> branches, sans le carreau qui les relie.
    - choice: $<<(arms + 1) * n>>$
      mistake: |
        Tu as multiplié l'étape 1 par <<n>>, mais chaque étape n'ajoute que <<arms>> carreaux.
    - choice: $<<arms * n + arms + 1>>$
      mistake: |
        Tu as ajouté <<n>> fois <<arms>> carreaux à l'étape 1. Il n'y a que <<n - 1>> ajouts.
  explanation: |
    À l'étape $n$, il y a <<word>> branches de $n$ carreaux et un carreau qui les relie, soit $<<arms>>n + 1$. Pour $n = <<n>>$, cela fait <<arms * n + 1>>.
  check: <<arms>> + 1 + (<<n>> - 1) \times <<arms>>
billes:
  cases:
    - { who: Léo, i: 0 }
    - { who: Nils, i: 1 }
  draw: { a: 2..4, b: 3..6, m: 6..15 }
  let:
    t: (1 + a + b) * m
    k: 'i ? b : a'
  where: a != b && t <= 120
  prompt: |
    Léo a <<a>> fois plus de billes que Mia, et Nils <<b>> fois plus que Mia. À eux trois, ils ont <<t>> billes. Combien <<who>> en a-t-il ?
  right: $<<k * m>>$
  wrong:
    - choice: $<<m>>$
      mistake: |
        C'est le nombre de billes de Mia.
    - choice: $<<k * t / (a + b)>>$
      when: t % (a + b) == 0
      mistake: |
        Tu as résolu $<<a + b>>x = <<t>>$, en oubliant les billes de Mia.
    - choice: $<<(a + b - k) * m>>$
      mistake: |
        C'est le nombre de billes de <<i ? 'Léo' : 'Nils'>>.
    - choice: $<<t / 3>>$
      when: t % 3 == 0
      mistake: |
        Tu as partagé les billes en trois parts égales.
  explanation: |
    Si Mia a $x$ billes, $x + <<a>>x + <<b>>x = <<t>>$, soit $<<1 + a + b>>x = <<t>>$. Donc $x = <<m>>$, et <<who>> a <<k * m>> billes.
  check:
    python: print([<<a>>, <<b>>][<<i>>] * <<t>> / (1 + <<a>> + <<b>>))
toujours-vraie:
  - draw: { a: 5..9, b: -3..3, c: 2..5 }
    let:
      t: a + b
    right: $<<a>>x <<signed(b, 'x')>> = <<t>>x$
    wrong:
      - choice: $<<a>>x <<signed(b, 'x')>> = <<t>>$
        mistake: |
          Tu as fait disparaître les $x$. Pour $x = 2$, on trouve <<2 * t>> à gauche.
      - choice: $<<a>>x <<signed(b)>> = <<t>>x$
        mistake: |
          Tu as regroupé un terme en $x$ et un nombre seul. Pour $x = 2$, on trouve <<2 * a + b>> et <<2 * t>>.
      - choice: $<<a>>x <<signed(b)>> = <<t>>$
        mistake: |
          Tu as calculé sans le $x$. Pour $x = 2$, on trouve <<2 * a + b>> à gauche.
      - choice: $<<c>>x + x = <<c + 1>>x^2$
        mistake: |
          Tu as multiplié les $x$, alors qu'on additionne. Pour $x = 2$, on trouve <<2 * c + 2>> et <<4 * c + 4>>.
    explanation: |
      On factorise : $(<<a>> <<signed(b)>>)x = <<t>>x$. Ce calcul ne dépend pas de la valeur de $x$.
    check:
      statement: true
  - draw: { a: 2..6, b: 2..5 }
    right: $<<a>>(x + <<b>>) = <<a>>x + <<a * b>>$
    wrong:
      - choice: $<<a>>(x + <<b>>) = <<a + a * b>>x$
        mistake: |
          Tu as regroupé $<<a>>x$ et <<a * b>>. Pour $x = 0$, on trouve <<a * b>> et 0.
      - choice: $<<a>>(x + <<b>>) = <<a * b>>x + <<a>>$
        mistake: |
          Tu as mis le $x$ dans le mauvais terme. Pour $x = 0$, on trouve <<a * b>> et <<a>>.
      - choice: $<<a>>x \times <<b>>x = <<a * b>>x$
        mistake: |
          Tu as oublié l'un des deux facteurs $x$. Pour $x = 2$, on trouve <<4 * a * b>> et <<2 * a * b>>.
    explanation: |
      On développe : $<<a>> \times x + <<a>> \times <<b>> = <<a>>x + <<a * b>>$. Ce calcul ne dépend pas de la valeur de $x$.
    check:
      statement: true
