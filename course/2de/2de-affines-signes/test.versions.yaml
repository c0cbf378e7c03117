expression:
  draw: { a: -4..-1, b: 2..5, m: -4..4, p: -7..7 }
  let:
    u: m * a + p
    v: m * b + p
  where: abs(m) > 1 && u != 0
  prompt: |
    La fonction affine $f$ vérifie $f(<<a>>) = <<u>>$ et $f(<<b>>) = <<v>>$. Quelle est son expression ?
  right: $f(x) = <<poly(m, p)>>$
  wrong:
    - choice: $f(x) = <<poly(m, u)>>$
      mistake: |
        Tu as pris l'image de <<a>> pour $p$, qui est l'image de 0.
    - choice: $f(x) = <<poly(-m, u + m * a)>>$
      mistake: |
        Pour $m$, tu n'as pas soustrait dans le même ordre en haut et en bas.
    - choice: $f(x) = <<poly(-m, u)>>$
      mistake: |
        Tu as pris l'opposé du taux, puis l'image de <<a>> pour $p$.
    - choice: $f(x) = <<poly(m, v)>>$
      mistake: |
        Tu as pris l'image de <<b>> pour $p$, qui est l'image de 0.
  explanation: |
    On calcule $m = \frac{<<v>> - <<u>>}{<<b>> - <<a>>} = <<m>>$. Puis $<<m * b>> + p = <<v>>$ donne $p = <<p>>$.
  check:
    test: X(<<a>>) = <<u>> \land X(<<b>>) = <<v>>
altitude:
  draw: { a: 200..1000 by 200, h: [ 400, 600, 800, 1000 ], v: 2..7 }
  let:
    d: h / 200
    u: v + d
    b: a + h
    z: b + 200 * v
  prompt: |
    Sur une montagne, on modélise la température par une fonction affine de l'altitude. Il fait <<u>> °C à <<a>> m et <<v>> °C à <<b>> m. À partir de quelle altitude la température devient-elle négative ?
  right: <<z>> m
  wrong:
    - choice: <<200 * u>> m
      mistake: |
        Tu as pris <<u>> °C pour la température à l'altitude 0.
    - choice: <<b + h>> m
      mistake: |
        Tu as ajouté encore <<h>> m, ce qui fait perdre <<d>> °C. Il faut en perdre <<v>>.
    - choice: <<u * b / d>> m
      when: whole(u * b / d, 0)
      mistake: |
        Tu as divisé la baisse de <<d>> °C par <<b>>, comme si le premier relevé était à l'altitude 0.
    - choice: <<200 * v>> m
      mistake: |
        C'est ce qu'il reste à monter depuis le second relevé, pas l'altitude.
  explanation: |
    Le taux vaut $\frac{<<v>> - <<u>>}{<<b>> - <<a>>} = -0,005$. La température à l'altitude $x$ est $-0,005x + <<z / 200>>$. Elle décroît et s'annule pour $x = <<z>>$.
  check:
    solve: <<u>> + \frac{<<v>> - <<u>>}{<<b>> - <<a>>}(x - <<a>>) = 0
parametre:
  cases:
    - { g: 0, w: décroissante, o: < }
    - { g: 1, w: croissante, o: ">" }
  draw: { m: [ -5, -4, -3, -2, 2, 3 ], z: -6..7, p: -9..9 }
  let:
    u: (m > 0) == (g == 1)
    c: terms(-m * z, [m, 'k'])
    set1: "u ? ']<<z>> ; +\\\\infty[' : ']-\\\\infty ; <<z>>['"
    set2: "!u ? ']<<z>> ; +\\\\infty[' : ']-\\\\infty ; <<z>>['"
    set3: "u ? '[<<z>> ; +\\\\infty[' : ']-\\\\infty ; <<z>>]'"
    set4: "!u ? '[<<z>> ; +\\\\infty[' : ']-\\\\infty ; <<z>>]'"
  prompt: |
    Pour quels réels $k$ la fonction $f$ définie par $f(x) = (<<c>>)x <<signed(p)>>$ est-elle strictement <<w>> ?
  right: $<<set1>>$
  wrong:
    - choice: $<<set2>>$
      mistake: |
        Tu as gardé les valeurs qui rendent $<<c>>$ <<g ? 'négatif' : 'positif'>>.
    - choice: $<<set3>>$
      mistake: |
        Tu as inclus $k = <<z>>$, qui rend la fonction constante.
    - choice: $<<set4>>$
      mistake: |
        Tu as inversé le signe de $<<c>>$, et gardé la valeur qui rend la fonction constante.
  explanation: |
    Il faut et il suffit que le coefficient de $x$ soit strictement <<g ? 'positif' : 'négatif'>> : $<<c>> <<o>> 0$, soit $k <<u ? '>' : '<'>> <<z>>$.
  check:
    solve: <<c>> <<o>> 0
produit:
  cases:
    - { o: ">", g: 1, l: 0 }
    - { o: \le, g: 0, l: 1 }
    - { o: <, g: 0, l: 0 }
    - { o: \ge, g: 1, l: 1 }
  draw: { m: [ 2, 4, 6 ], a: [ -2.5, -1.5, -0.5, 0.5, 1.5 ], n: 2..5, b: 2..6 }
  let:
    set1: "g ? '<<l ? \"[\" : \"]\">><<a>> ; <<b>><<l ? \"]\" : \"[\">>' : ']-\\\\infty ; <<a>><<l ? \"]\" : \"[\">> \\\\cup <<l ? \"[\" : \"]\">><<b>> ; +\\\\infty['"
    set2: "!g ? '<<l ? \"[\" : \"]\">><<a>> ; <<b>><<l ? \"]\" : \"[\">>' : ']-\\\\infty ; <<a>><<l ? \"]\" : \"[\">> \\\\cup <<l ? \"[\" : \"]\">><<b>> ; +\\\\infty['"
    set3: "g ? '<<l ? \"[\" : \"]\">><<-b>> ; <<-a>><<l ? \"]\" : \"[\">>' : ']-\\\\infty ; <<-b>><<l ? \"]\" : \"[\">> \\\\cup <<l ? \"[\" : \"]\">><<-a>> ; +\\\\infty['"
    set4: "!g ? '<<l ? \"[\" : \"]\">><<-b>> ; <<-a>><<l ? \"]\" : \"[\">>' : ']-\\\\infty ; <<-b>><<l ? \"]\" : \"[\">> \\\\cup <<l ? \"[\" : \"]\">><<-a>> ; +\\\\infty['"
  prompt: |
    Résous dans $\R$ l'inéquation $(<<poly(m, -m * a)>>)(<<n * b>> - <<n>>x) <<o>> 0$.
  right: $<<set1>>$
  wrong:
    - choice: $<<set2>>$
      mistake: |
        Tu as écrit « moins, puis plus » pour $<<n * b>> - <<n>>x$, dont le coefficient est négatif.
    - choice: $<<set3>>$
      mistake: |
        Tu as placé les zéros en $\frac{p}{m}$ au lieu de $-\frac{p}{m}$.
    - choice: $<<set4>>$
      mistake: |
        Tu as pris les opposés des zéros, et inversé les signes du second facteur.
  explanation: |
    Les facteurs s'annulent en <<a>> et en <<b>>. Les signes du produit sont moins, plus, moins. On garde <<g ? "l'intervalle central" : 'les deux intervalles extérieurs'>>, <<l ? 'avec' : 'sans'>> les zéros.
  check:
    solve: (<<poly(m, -m * a)>>)(<<n * b>> - <<n>>x) <<o>> 0
retrouver:
  cases:
    - { z: -3, v: 4, s: -1, n: f, N: x + 3, D: x - 4, M: 4 - x }
    - { z: -1, v: 6, s: 1, n: f, N: x + 1, D: 6 - x, M: x - 6 }
  drawing: signes-quotient
  right: $\frac{<<N>>}{<<D>>}$
  wrong:
    - choice: $\frac{<<N>>}{<<M>>}$
      mistake: |
        Tu as bien placé les valeurs, sans contrôler le signe : essaie $x = 0$.
    - choice: $\frac{<<D>>}{<<N>>}$
      mistake: |
        Tu as échangé le zéro et la valeur interdite.
    - choice: $\frac{<<M>>}{<<N>>}$
      mistake: |
        Tu as échangé le zéro et la valeur interdite, sans contrôler le signe en 0.
  explanation: |
    Le dénominateur s'annule en <<v>> et le numérateur en <<z>>. Enfin, $f(0)$ doit être <<s > 0 ? 'positif' : 'négatif'>>, ce qui est le cas de $<<frac(-s * z, v)>>$.
deux-droites:
  cases:
    - { a: -2, b: 2, m: 0.5, n: 1, o: \ge, i: 0 }
    - { a: 1, b: 4, m: -1, n: -0.5, o: \le, i: 1 }
  let:
    set1: "i ? '[<<a>> ; <<b>>]' : ']-\\\\infty ; <<a>>] \\\\cup [<<b>> ; +\\\\infty['"
    set2: "!i ? '[<<a>> ; <<b>>]' : ']-\\\\infty ; <<a>>] \\\\cup [<<b>> ; +\\\\infty['"
  prompt: |
    Les droites représentent deux fonctions affines $f$ et $g$. Résous $f(x) \times g(x) <<o>> 0$.
  drawing: deux-droites
  right: $<<set1>>$
  wrong:
    - choice: $<<set2>>$
      mistake: |
        Tu as inversé la règle des signes : le produit est positif quand les droites sont du même côté de l'axe.
    - choice: $[<<a>> ; +\infty[$
      mistake: |
        Tu n'as tenu compte que du signe de $f$.
    - choice: $[<<b>> ; +\infty[$
      mistake: |
        Tu as cherché où les deux fonctions sont <<i ? 'négatives' : 'positives'>> à la fois. Or le produit de deux négatifs est positif.
  explanation: |
    Les fonctions s'annulent en <<a>> et en <<b>>. Entre ces valeurs, elles sont de signes contraires : le produit est négatif. Ailleurs, il est positif.
  check:
    solve: <<m * n>>(x <<signed(-a)>>)(x <<signed(-b)>>) <<o>> 0
factoriser:
  cases:
    - { o: ">", g: 1, l: 0 }
    - { o: \le, g: 0, l: 1 }
    - { o: <, g: 0, l: 0 }
    - { o: \ge, g: 1, l: 1 }
  draw: { a: -7..7, k: 2..8 }
  let:
    b: a + k
    set1: "!g ? '<<l ? \"[\" : \"]\">><<a>> ; <<b>><<l ? \"]\" : \"[\">>' : ']-\\\\infty ; <<a>><<l ? \"]\" : \"[\">> \\\\cup <<l ? \"[\" : \"]\">><<b>> ; +\\\\infty['"
    set2: "!g ? '<<l ? \"[\" : \"]\">><<a - k>> ; <<a>><<l ? \"]\" : \"[\">>' : ']-\\\\infty ; <<a - k>><<l ? \"]\" : \"[\">> \\\\cup <<l ? \"[\" : \"]\">><<a>> ; +\\\\infty['"
    set3: "g ? '<<l ? \"[\" : \"]\">><<b>> ; +\\\\infty[' : ']-\\\\infty ; <<b>><<l ? \"]\" : \"[\">>'"
    set4: "g ? '<<l ? \"[\" : \"]\">><<a>> ; <<b>><<l ? \"]\" : \"[\">>' : ']-\\\\infty ; <<a>><<l ? \"]\" : \"[\">> \\\\cup <<l ? \"[\" : \"]\">><<b>> ; +\\\\infty['"
    set5: "g ? '<<l ? \"[\" : \"]\">><<a - k>> ; <<a>><<l ? \"]\" : \"[\">>' : ']-\\\\infty ; <<a - k>><<l ? \"]\" : \"[\">> \\\\cup <<l ? \"[\" : \"]\">><<a>> ; +\\\\infty['"
  where: b != 0
  prompt: |
    Résous dans $\R$ l'inéquation $(x <<signed(-a)>>)^2 <<o>> <<k>>(x <<signed(-a)>>)$.
  right: $<<set1>>$
  wrong:
    - choice: $<<set2>>$
      mistake: |
        En regroupant, tu as ajouté $<<k>>(x <<signed(-a)>>)$ au lieu de le soustraire.
    - choice: $<<set3>>$
      mistake: |
        Tu as divisé par $x <<signed(-a)>>$ sans connaître son signe.
    - choice: $<<set4>>$
      mistake: |
        Tu as gardé les réels pour lesquels le produit est <<g ? 'négatif' : 'positif'>>.
    - choice: $<<set5>>$
      mistake: |
        Tu as ajouté $<<k>>(x <<signed(-a)>>)$ au lieu de le soustraire, puis gardé le mauvais signe.
  explanation: |
    On regroupe et on factorise : $(x <<signed(-a)>>)(x <<signed(-b)>>) <<o>> 0$. Les signes sont plus, moins, plus. On garde le signe <<g ? 'plus' : 'moins'>>, <<l ? 'avec' : 'sans'>> les zéros.
  check:
    solve: (x <<signed(-a)>>)^2 <<o>> <<k>>(x <<signed(-a)>>)
quotient-un:
  draw: { v: -6..6, k: 2..9 }
  let:
    z: v + k
    y: k - v
  where: z != 0 && y > v
  prompt: |
    Résous dans $\R$ l'inéquation $\frac{<<k>>}{x <<signed(-v)>>} \ge 1$.
  right: $]<<v>> ; <<z>>]$
  wrong:
    - choice: $]-\infty ; <<z>>]$
      mistake: |
        Tu as multiplié par $x <<signed(-v)>>$, qui peut être négatif.
    - choice: $[<<v>> ; <<z>>]$
      mistake: |
        Tu as inclus <<v>>, qui annule le dénominateur.
    - choice: $]<<v>> ; <<y>>]$
      mistake: |
        Tu as oublié les parenthèses dans le numérateur $<<k>> - (x <<signed(-v)>>)$.
    - choice: $[<<v>> ; <<y>>]$
      mistake: |
        Tu as oublié les parenthèses dans $<<k>> - (x <<signed(-v)>>)$, et gardé la valeur interdite.
  explanation: |
    Pour $x \ne <<v>>$, on se ramène à $\frac{<<z>> - x}{x <<signed(-v)>>} \ge 0$. Les signes sont moins, plus, moins, avec une double barre en <<v>> et un zéro en <<z>>.
  check:
    solve: \frac{<<k>>}{x <<signed(-v)>>} \ge 1
trois-lignes:
  cases:
    - { o: \le, A: "[<<-a>> ; <<v>>[ \\cup [<<a>> ; +\\infty[", B: "]-\\infty ; <<-a>>] \\cup ]<<v>> ; <<a>>]", C: "[<<-a>> ; <<v>>] \\cup [<<a>> ; +\\infty[", D: "]-\\infty ; <<-a>>] \\cup [<<v>> ; <<a>>]" }
    - { o: \ge, A: "]-\\infty ; <<-a>>] \\cup ]<<v>> ; <<a>>]", B: "[<<-a>> ; <<v>>[ \\cup [<<a>> ; +\\infty[", C: "]-\\infty ; <<-a>>] \\cup [<<v>> ; <<a>>]", D: "[<<-a>> ; <<v>>] \\cup [<<a>> ; +\\infty[" }
  draw: { a: 2..9, v: 1..6 }
  where: v < a
  prompt: |
    Résous dans $\R$ l'inéquation $\frac{x^2 - <<a * a>>}{<<v>> - x} <<o>> 0$.
  right: $<<A>>$
  wrong:
    - choice: $<<B>>$
      mistake: |
        Tu as donné à $<<v>> - x$ les signes de $x - <<v>>$.
    - choice: $<<C>>$
      mistake: |
        Tu as inclus <<v>>, où le quotient n'existe pas.
    - choice: $<<D>>$
      mistake: |
        Tu as inversé les signes de $<<v>> - x$, et gardé la valeur interdite.
  explanation: |
    Le numérateur est $(x + <<a>>)(x - <<a>>)$. Avec les valeurs <<-a>>, <<v>> et <<a>>, les signes du quotient sont plus, moins, plus, moins. On inclut <<-a>> et <<a>>, mais pas <<v>>.
  check:
    solve: \frac{x^2 - <<a * a>>}{<<v>> - x} <<o>> 0
spectacle:
  draw: { c: 3..9, b: [ 20, 24, 25, 32, 35, 40 ], k: [ 5, 10, 20 ] }
  prompt: |
    Une troupe fixe le prix du billet à $x$ euros, avec $0 \le x \le <<b>>$. Elle attend $<<k * b>> - <<k>>x$ spectateurs, et chacun lui coûte <<c>> €. Pour quels prix son bénéfice est-il strictement positif ?
  right: $]<<c>> ; <<b>>[$
  wrong:
    - choice: $]<<c>> ; <<b>>]$
      mistake: |
        Tu as inclus <<b>> : à ce prix, la salle est vide et le bénéfice est nul.
    - choice: $]0 ; <<b>>[$
      mistake: |
        Tu as étudié la recette, sans retirer le coût par spectateur.
    - choice: $]0 ; <<b>>]$
      mistake: |
        Tu as seulement demandé que le prix soit strictement positif.
  explanation: |
    Le bénéfice est $(x - <<c>>)(<<k * b>> - <<k>>x)$. Le premier facteur est strictement positif après <<c>>, le second avant <<b>>. Le produit est nul en ces deux valeurs.
  check:
    solve: x(<<k * b>> - <<k>>x) - <<c>>(<<k * b>> - <<k>>x) > 0
    in: "[0 ; <<b>>]"
