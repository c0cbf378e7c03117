deux-membres:
  draw: { a: 2..9, c: 2..8, b: -12..12, s: -7..8 }
  let:
    k: a - c
    d: k * s + b
  where: abs(k) > 1 && abs(s) > 1 && d != 0 && abs(d) < 30
  prompt: |
    Quelle est la solution de $<<poly(a, b)>> = <<poly(c, d)>>$ ?
  right: $<<s>>$
  wrong:
    - choice: $<<decimalOrFrac(d + b, k)>>$
      mistake: |
        Tu as changé <<b>> de membre sans changer son signe.
    - choice: $<<decimalOrFrac(d - b, a + c)>>$
      mistake: |
        Tu as ajouté $<<c>>x$ à gauche au lieu de le soustraire.
    - choice: $<<d - b - k>>$
      mistake: |
        Dans $<<k>>x = <<d - b>>$, tu as soustrait <<k>> au lieu de diviser.
    - choice: $<<d - b>>$
      mistake: |
        C'est la valeur de $<<k>>x$ : il reste à diviser par <<k>>.
  explanation: |
    On soustrait $<<c>>x$, puis on <<b < 0 ? 'ajoute' : 'soustrait'>> <<abs(b)>> : $<<k>>x = <<d - b>>$, donc $x = <<s>>$.
  check:
    solve: <<poly(a, b)>> = <<poly(c, d)>>
carre:
  - draw: { n: [ 6, 10, 22, 26, 30, 34, 38, 42 ] }
    prompt: |
      Résous dans $\R$ l'équation $x^2 = <<n>>$.
    right: $\{-\sqrt{<<n>>} ; \sqrt{<<n>>}\}$
    wrong:
      - choice: $\{\sqrt{<<n>>}\}$
        mistake: |
          Tu as oublié la solution négative, qui a le même carré.
      - choice: $\{<<-n / 2>> ; <<n / 2>>\}$
        mistake: |
          Tu as pris la moitié de <<n>> au lieu de sa racine carrée.
      - choice: $\{-<<n>> ; <<n>>\}$
        mistake: |
          Tu as pensé aux deux signes, mais oublié la racine carrée.
      - choice: $\varnothing$
        mistake: |
          Tu n'as cherché que des entiers. On résout dans $\R$.
    explanation: |
      Comme $<<n>> > 0$, il y a deux solutions opposées : $-\sqrt{<<n>>}$ et $\sqrt{<<n>>}$.
    check:
      solve: x^2 = <<n>>
  - draw: { n: [ 3, 5, 7, 11, 13 ] }
    prompt: |
      Résous dans $\R$ l'équation $x^2 = <<-n>>$.
    right: $\varnothing$
    wrong:
      - choice: $\{-\sqrt{<<n>>} ; \sqrt{<<n>>}\}$
        mistake: |
          Tu as résolu $x^2 = <<n>>$, sans voir le signe moins.
      - choice: $\{-\sqrt{<<n>>}\}$
        mistake: |
          Tu as sorti le signe moins de la racine. Le carré de ce nombre est <<n>>.
      - choice: $\{<<-n / 2>>\}$
        mistake: |
          Tu as résolu $2x = <<-n>>$.
    explanation: |
      Le carré d'un réel est positif ou nul. Il ne vaut jamais <<-n>>.
    check:
      solve: x^2 = <<-n>>
produit:
  draw: { a: -9..9, b: -6..6, k: 2..5 }
  where: abs(a) != abs(b) && abs(a) != abs(k * b)
  prompt: |
    Résous dans $\R$ l'équation $(x <<signed(-a)>>)(<<poly(k, -k * b)>>) = 0$.
  right: $\{<<list(sorted([a, b]))>>\}$
  wrong:
    - choice: $\{<<list(sorted([-a, -b]))>>\}$
      mistake: |
        Tu as inversé les signes : $x <<signed(-a)>>$ s'annule pour $x = <<a>>$.
    - choice: $\{<<list(sorted([a, k * b]))>>\}$
      mistake: |
        Tu as oublié de diviser par <<k>> dans $<<k>>x = <<k * b>>$.
    - choice: $\{<<list(sorted([-a, -k * b]))>>\}$
      mistake: |
        Tu as recopié les termes constants, au lieu de chercher ce qui annule chaque facteur.
  explanation: |
    Le produit est nul lorsque $x <<signed(-a)>> = 0$ ou $<<poly(k, -k * b)>> = 0$, soit $x = <<a>>$ ou $x = <<b>>$.
  check:
    solve: (x <<signed(-a)>>)(<<poly(k, -k * b)>>) = 0
diviser-positif:
  cases:
    - { o: ">", g: 1, l: 0 }
    - { o: \le, g: 0, l: 1 }
    - { o: <, g: 0, l: 0 }
    - { o: \ge, g: 1, l: 1 }
  draw: { a: 2..7, b: 1..9, z: -6..-1 }
  let:
    c: a * z + b
    set1: "g ? '<<l ? \"[\" : \"]\">><<z>> ; +\\\\infty[' : ']-\\\\infty ; <<z>><<l ? \"]\" : \"[\">>'"
    set2: "!g ? '<<l ? \"[\" : \"]\">><<z>> ; +\\\\infty[' : ']-\\\\infty ; <<z>><<l ? \"]\" : \"[\">>'"
    set3: "g ? '<<!l ? \"[\" : \"]\">><<z>> ; +\\\\infty[' : ']-\\\\infty ; <<z>><<!l ? \"]\" : \"[\">>'"
    set4: "!g ? '<<!l ? \"[\" : \"]\">><<z>> ; +\\\\infty[' : ']-\\\\infty ; <<z>><<!l ? \"]\" : \"[\">>'"
  prompt: |
    Résous dans $\R$ l'inéquation $<<a>>x + <<b>> <<o>> <<c>>$.
  right: $<<set1>>$
  wrong:
    - choice: $<<set2>>$
      mistake: |
        Tu as changé le sens. Or on divise par <<a>>, qui est positif : le signe de <<a * z>> ne compte pas.
    - choice: $<<set3>>$
      mistake: |
        Tu as <<l ? 'exclu' : 'inclus'>> <<z>>, alors que l'inégalité est <<l ? 'large' : 'stricte'>>.
    - choice: $<<set4>>$
      mistake: |
        Tu as changé le sens en divisant par un positif, et mal tourné le crochet en <<z>>.
  explanation: |
    On obtient $<<a>>x <<o>> <<a * z>>$, puis $x <<o>> <<z>>$ en divisant par <<a>>.
  check:
    solve: <<a>>x + <<b>> <<o>> <<c>>
diviser-negatif:
  cases:
    - { o: ">", r: <, g: 1, l: 0 }
    - { o: \le, r: \ge, g: 0, l: 1 }
    - { o: \ge, r: \le, g: 1, l: 1 }
    - { o: <, r: ">", g: 0, l: 0 }
  draw: { a: -8..-2, z: -9..9 }
  let:
    set1: "!g ? '<<l ? \"[\" : \"]\">><<z>> ; +\\\\infty[' : ']-\\\\infty ; <<z>><<l ? \"]\" : \"[\">>'"
    set2: "g ? '<<l ? \"[\" : \"]\">><<z>> ; +\\\\infty[' : ']-\\\\infty ; <<z>><<l ? \"]\" : \"[\">>'"
    set3: "!g ? '<<l ? \"[\" : \"]\">><<-z>> ; +\\\\infty[' : ']-\\\\infty ; <<-z>><<l ? \"]\" : \"[\">>'"
    set4: "g ? '<<l ? \"[\" : \"]\">><<-z>> ; +\\\\infty[' : ']-\\\\infty ; <<-z>><<l ? \"]\" : \"[\">>'"
  prompt: |
    Résous dans $\R$ l'inéquation $<<a>>x <<o>> <<a * z>>$.
  right: $<<set1>>$
  wrong:
    - choice: $<<set2>>$
      mistake: |
        Tu as divisé par <<a>> sans changer le sens.
    - choice: $<<set3>>$
      mistake: |
        Le sens est bon, mais tu as divisé <<a * z>> par <<-a>> au lieu de <<a>>.
    - choice: $<<set4>>$
      mistake: |
        Tu as ignoré le signe moins de $<<a>>x$.
  explanation: |
    Diviser par <<a>>, qui est négatif, change le sens : $x <<r>> <<z>>$.
  check:
    solve: <<a>>x <<o>> <<a * z>>
garder-zero:
  draw: { a: [ -25, -16, -9, -7, -4, -3, 4, 5, 16, 25, 36 ] }
  prompt: |
    Résous dans $\R$ l'équation $x^2 = <<a>>x$.
  right: $\{<<list(sorted([0, a]))>>\}$
  wrong:
    - choice: $\{<<a>>\}$
      mistake: |
        En divisant par $x$, tu as perdu la solution 0.
    - choice: $\{<<list(sorted([0, -a]))>>\}$
      mistake: |
        Tu as changé $<<a>>x$ de membre sans changer son signe.
    - choice: $\{<<-a>>\}$
      mistake: |
        Tu as changé $<<a>>x$ de membre en gardant son signe, puis divisé par $x$, qui peut être nul.
    - choice: $\{<<list(sorted([sqrt(a), -sqrt(a)]))>>\}$
      when: a > 0 && whole(sqrt(a), 0)
      mistake: |
        Tu as résolu $x^2 = <<a>>$, en oubliant le $x$ de droite.
  explanation: |
    L'équation équivaut à $x(x <<signed(-a)>>) = 0$, donc à $x = 0$ ou $x = <<a>>$.
  check:
    solve: x^2 = <<a>>x
quotient-nul:
  draw: { a: 2..5, z: -7..7, v: -8..8 }
  let:
    N: poly(a, -a * z)
  where: abs(z) != abs(v)
  prompt: |
    Résous dans $\R$ l'équation $\frac{<<N>>}{x <<signed(-v)>>} = 0$.
  right: $\{<<z>>\}$
  wrong:
    - choice: $\{<<list(sorted([z, v]))>>\}$
      mistake: |
        Tu as aussi annulé le dénominateur : <<v>> est une valeur interdite.
    - choice: $\{<<-z>>\}$
      mistake: |
        Tu as écrit $<<a>>x = <<-a * z>>$ au lieu de $<<a>>x = <<a * z>>$.
    - choice: $\{<<v>>\}$
      mistake: |
        Tu as annulé le dénominateur au lieu du numérateur.
    - choice: $\{<<list(sorted([-z, -v]))>>\}$
      mistake: |
        Tu as cherché à annuler aussi le dénominateur, et tu as inversé les signes.
  explanation: |
    Pour $x \ne <<v>>$, le quotient est nul lorsque $<<N>> = 0$, soit $x = <<z>>$.
  check:
    solve: \frac{<<N>>}{x <<signed(-v)>>} = 0
encadrer:
  draw: { a: -4..4, h: 2..4, c: 1..7, k: 2..5 }
  let:
    b: a + h
  where: a + b != 0
  prompt: |
    Le réel $x$ parcourt $[<<a>> ; <<b>>]$. Quel intervalle le nombre $<<c>> - <<k>>x$ parcourt-il ?
  right: $[<<c - k * b>> ; <<c - k * a>>]$
  wrong:
    - choice: $[<<c + k * a>> ; <<c + k * b>>]$
      mistake: |
        Tu as multiplié par <<k>> au lieu de <<-k>>.
    - choice: $[<<0 - k * b>> ; <<-k * a>>]$
      mistake: |
        C'est l'intervalle de $<<-k>>x$ : il reste à ajouter <<c>>.
    - choice: $[<<k * a>> ; <<k * b>>]$
      mistake: |
        C'est l'intervalle de $<<k>>x$ : il reste à prendre l'opposé, puis à ajouter <<c>>.
    - choice: $[<<k * a - c>> ; <<k * b - c>>]$
      mistake: |
        Tu as encadré $<<k>>x - <<c>>$, l'opposé du nombre demandé.
  explanation: |
    On multiplie par <<-k>> en changeant le sens : $<<0 - k * b>> \le <<-k>>x \le <<-k * a>>$. On ajoute ensuite <<c>> à chaque membre.
  check: "[<<c>> - <<k>> \\times <<b>> ; <<c>> - <<k>> \\times <<a>>]"
budget:
  draw: { B: [ 150, 180, 240, 250, 300 ], p: [ 12, 15, 20, 25 ], f: 14..38 }
  let:
    n: floor((B - f) / p)
  where: (B - f) % p != 0 && f > p && n < 16
  prompt: |
    Un club dispose de <<B>> €. Il commande des maillots à <<p>> € pièce et paie <<f>> € de livraison en tout. Combien de maillots peut-il acheter au maximum ?
  right: $<<n>>$
  wrong:
    - choice: $<<n + 1>>$
      mistake: |
        Tu as arrondi au-dessus : <<n + 1>> maillots livrés coûtent <<(n + 1) * p + f>> €.
    - choice: $<<floor(B / p)>>$
      mistake: |
        Tu as oublié la livraison.
    - choice: $<<floor((B + f) / p)>>$
      mistake: |
        Tu as ajouté la livraison au budget au lieu de la retirer.
    - choice: $<<floor(B / (p + f))>>$
      mistake: |
        Tu as compté la livraison pour chaque maillot.
  explanation: |
    On résout $<<p>>n + <<f>> \le <<B>>$, soit $<<p>>n \le <<B - f>>$. Comme $<<p>> \times <<n>> = <<p * n>>$ et $<<p>> \times <<n + 1>> = <<p * n + p>>$, le maximum est <<n>>.
  check:
    test: <<p>>X + <<f>> \le <<B>> \land <<p>>(X + 1) + <<f>> > <<B>>
quotient-un:
  cases:
    - { N: A, D: B, q: 1.04, o: ">", r: <, s: ">" }
    - { N: B, D: A, q: 0.8, o: ">", r: <, s: < }
    - { N: B, D: A, q: 1.2, o: <, r: ">", s: ">" }
  prompt: |
    Deux réels strictement positifs $A$ et $B$ vérifient $\frac{<<N>>}{<<D>>} = <<q>>$. Que peut-on affirmer ?
  right: $A <<o>> B$
  wrong:
    - choice: $A <<r>> B$
      mistake: |
        Tu as inversé la conclusion : un quotient <<q > 1 ? 'supérieur' : 'inférieur'>> à 1 a un numérateur plus <<q > 1 ? 'grand' : 'petit'>> que son dénominateur.
    - choice: $<<N>> - <<D>> = <<q>>$
      mistake: |
        Tu as confondu le quotient et la différence.
    - choice: $<<D>> = <<q>><<N>>$
      mistake: |
        Tu as échangé les lettres : on a $<<N>> = <<q>><<D>>$.
  explanation: |
    On a $\frac{<<N>>}{<<D>>} <<s>> 1$. En multipliant par $<<D>>$, strictement positif, on obtient $<<N>> <<s>> <<D>>$.
