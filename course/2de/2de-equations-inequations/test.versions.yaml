denominateurs:
  draw: { a: 2..4, c: -7..7, d: -3..3 }
  let:
    b: a + 1
    m: a * b
    s: m * d + a * c
  prompt: |
    Quelle est la solution de $\frac{x}{<<a>>} - \frac{x <<signed(c)>>}{<<b>>} = <<d>>$ ?
  right: $<<s>>$
  wrong:
    - choice: $<<m * d - a * c>>$
      mistake: |
        Tu n'as appliqué le signe moins qu'à $x$. Or $-<<a>>(x <<signed(c)>>) = <<poly(-a, -a * c)>>$.
    - choice: $<<d + a * c>>$
      mistake: |
        Tu as multiplié le membre de gauche par <<m>>, mais pas celui de droite.
    - choice: $<<m * d + c>>$
      mistake: |
        Dans $<<a>>(x <<signed(c)>>)$, tu as oublié de multiplier <<abs(c)>> par <<a>>.
    - choice: $<<d + c>>$
      mistake: |
        Tu as retiré les dénominateurs sans multiplier les termes constants.
  explanation: |
    On multiplie par <<m>> : $<<b>>x - <<a>>(x <<signed(c)>>) = <<m * d>>$. Donc $x <<signed(-a * c)>> = <<m * d>>$, soit $x = <<s>>$.
  check:
    solve: \frac{x}{<<a>>} - \frac{x <<signed(c)>>}{<<b>>} = <<d>>
carre-compose:
  draw: { b: [ -9, -7, -5, -3, -1, 1, 3, 5, 7 ], r: [ 3, 5, 7, 9, 11 ] }
  let:
    u: (r - b) / 2
    v: (-r - b) / 2
  where: r != abs(b)
  prompt: |
    Résous dans $\R$ l'équation $(2x <<signed(b)>>)^2 - <<r * r>> = 0$.
  right: $\{<<list(sorted([u, v]))>>\}$
  wrong:
    - choice: $\{<<list(sorted([u, -u]))>>\}$
      mistake: |
        Tu as trouvé <<u>>, puis pris son opposé. Ce sont les valeurs de $2x <<signed(b)>>$ qui sont opposées.
    - choice: $\{<<u>>\}$
      mistake: |
        Tu as oublié le cas $2x <<signed(b)>> = <<-r>>$.
    - choice: $\{<<list(sorted([-u, -v]))>>\}$
      mistake: |
        Tu as changé <<b>> de membre sans changer son signe.
    - choice: $\{<<list(sorted([2 * u, 2 * v]))>>\}$
      mistake: |
        Ce sont les valeurs de $2x$ : il reste à diviser par 2.
  explanation: |
    L'équation équivaut à $2x <<signed(b)>> = <<-r>>$ ou $2x <<signed(b)>> = <<r>>$, soit $x = <<v>>$ ou $x = <<u>>$.
  check:
    solve: (2x <<signed(b)>>)^2 - <<r * r>> = 0
facteur-commun:
  draw: { a: 3..6, b: -7..7, s: -6..6 }
  let:
    c: b + (a - 1) * s
    w: -(b + c) / (a - 1)
  where: c != 0 && abs(c) < 16 && w != 0 && whole(w, 1)
  prompt: |
    Résous dans $\R$ l'équation $x(<<a>>x <<signed(b)>>) = x(x <<signed(c)>>)$.
  right: $\{<<list(sorted([0, s]))>>\}$
  wrong:
    - choice: $\{<<s>>\}$
      mistake: |
        Tu as simplifié par $x$, qui peut être nul.
    - choice: $\{<<list(sorted([0, w]))>>\}$
      mistake: |
        En soustrayant $x <<signed(c)>>$, tu n'as changé que le signe de $x$.
    - choice: $\{<<w>>\}$
      mistake: |
        Tu as simplifié par $x$, puis changé <<c>> de membre sans changer son signe.
  explanation: |
    On regroupe et on factorise : $x(<<a>>x <<signed(b)>> - x <<signed(-c)>>) = 0$, soit $x(<<poly(a - 1, b - c)>>) = 0$. Donc $x = 0$ ou $x = <<s>>$.
  check:
    solve: x(<<a>>x <<signed(b)>>) = x(x <<signed(c)>>)
valeur-interdite:
  - draw: { a: [ -10, -9, -7, -5, -4, -3, 3, 5, 8 ] }
    prompt: |
      Résous dans $\R$ l'équation $\frac{x^2}{x <<signed(a)>>} = \frac{<<a * a>>}{x <<signed(a)>>}$.
    right: $\{<<a>>\}$
    wrong:
      - choice: $\{<<list(sorted([a, -a]))>>\}$
        mistake: |
          Tu as gardé <<-a>>, qui annule les dénominateurs.
      - choice: $\{<<-a>>\}$
        mistake: |
          Tu as écarté la mauvaise valeur : $x <<signed(a)>>$ s'annule en <<-a>>.
      - choice: $\{<<a * a / 2>>\}$
        mistake: |
          Tu as confondu $x^2$ et $2x$.
      - choice: $\varnothing$
        mistake: |
          Tu as écarté les deux valeurs. Une seule annule les dénominateurs.
    explanation: |
      Pour $x \ne <<-a>>$, l'équation équivaut à $x^2 = <<a * a>>$. Parmi <<-a>> et <<a>>, seul <<a>> est autorisé.
    check:
      solve: \frac{x^2}{x <<signed(a)>>} = \frac{<<a * a>>}{x <<signed(a)>>}
  - cases:
      - { a: 4, b: 16 }
      - { a: 3, b: -9 }
    prompt: |
      Résous dans $\R$ l'équation $\frac{x^2}{x <<signed(b)>>} = \frac{<<a * a>>}{x <<signed(b)>>}$.
    right: $\{<<-a>> ; <<a>>\}$
    wrong:
      - choice: $\{<<a>>\}$
        mistake: |
          Tu as oublié ou écarté <<-a>>, qui n'annule pourtant pas les dénominateurs.
      - choice: $\{<<list(sorted([a, -a, -b]))>>\}$
        mistake: |
          Tu as compté la valeur interdite parmi les solutions.
      - choice: $\{<<a * a / 2>>\}$
        mistake: |
          Tu as confondu $x^2$ et $2x$.
    explanation: |
      Pour $x \ne <<-b>>$, l'équation équivaut à $x^2 = <<a * a>>$. Les deux valeurs <<-a>> et <<a>> sont autorisées.
    check:
      solve: \frac{x^2}{x <<signed(b)>>} = \frac{<<a * a>>}{x <<signed(b)>>}
lancers:
  draw: { n: [ 10, 12, 15, 16, 20, 24, 25, 30 ], a: 4..20, p: [ 50, 60, 75, 80 ] }
  let:
    s: (p * n - 100 * a) / (100 - p)
    q: p / 100
    m: p * n / 100
  where: whole(s, 0) && whole(m, 0) && s > 3 && s < 21
  prompt: |
    Une basketteuse a réussi <<a>> tirs sur <<n>>. Combien de tirs doit-elle maintenant réussir d'affilée pour que sa proportion de réussite soit de <<p>> % ?
  right: $<<s>>$
  wrong:
    - choice: $<<m - a>>$
      mistake: |
        Tu as gardé <<n>> au dénominateur. Chaque nouveau tir augmente aussi le total.
    - choice: $<<m>>$
      mistake: |
        Tu as seulement calculé <<p>> % de <<n>>.
    - choice: $<<n + s>>$
      mistake: |
        C'est le nombre total de tirs à la fin, pas le nombre de nouveaux tirs.
    - choice: $<<n - a>>$
      mistake: |
        C'est le nombre de tirs manqués jusqu'ici.
    - choice: $<<a + s>>$
      mistake: |
        C'est le nombre total de réussites à la fin, anciennes comprises.
  explanation: |
    Après $x$ réussites de plus, $\frac{<<a>> + x}{<<n>> + x} = <<q>>$. Donc $<<a>> + x = <<m>> + <<q>>x$, soit $<<(100 - p) / 100>>x = <<m - a>>$ et $x = <<s>>$.
  check:
    solve: \frac{<<a>> + x}{<<n>> + x} = \frac{<<p>>}{100}
inequation-parentheses:
  cases:
    - { o: <, r: ">", g: 0, l: 0 }
    - { o: \le, r: \ge, g: 0, l: 1 }
    - { o: \ge, r: \le, g: 1, l: 1 }
    - { o: ">", r: <, g: 1, l: 0 }
  draw: { a: 1..9, k: 2..4, b: 1..5, c: 2..6, z: -4..5 }
  let:
    m: k + c
    d: a + k * b - m * z
    w: round((a - k * b - d) / m, 6)
    set1: "!g ? '<<l ? \"[\" : \"]\">><<z>> ; +\\\\infty[' : ']-\\\\infty ; <<z>><<l ? \"]\" : \"[\">>'"
    set2: "g ? '<<l ? \"[\" : \"]\">><<z>> ; +\\\\infty[' : ']-\\\\infty ; <<z>><<l ? \"]\" : \"[\">>'"
    set3: "!g ? '<<l ? \"[\" : \"]\">><<w>> ; +\\\\infty[' : ']-\\\\infty ; <<w>><<l ? \"]\" : \"[\">>'"
    set4: "g ? '<<l ? \"[\" : \"]\">><<w>> ; +\\\\infty[' : ']-\\\\infty ; <<w>><<l ? \"]\" : \"[\">>'"
  where: d != 0 && abs(d) < 20 && whole(w, 1)
  prompt: |
    Résous dans $\R$ l'inéquation $<<a>> - <<k>>(x - <<b>>) <<o>> <<c>>x <<signed(d)>>$.
  right: $<<set1>>$
  wrong:
    - choice: $<<set2>>$
      mistake: |
        Tu as divisé par <<-m>> sans changer le sens.
    - choice: $<<set3>>$
      mistake: |
        Tu as compté <<-k * b>> pour le produit de <<-k>> par <<-b>>.
    - choice: $<<set4>>$
      mistake: |
        Tu as compté <<-k * b>> pour $<<-k>> \times <<-b>>$, puis divisé par <<-m>> sans changer le sens.
  explanation: |
    On développe : $<<a + k * b>> - <<k>>x <<o>> <<c>>x <<signed(d)>>$. Donc $<<-m>>x <<o>> <<-m * z>>$, puis $x <<r>> <<z>>$ en divisant par <<-m>>.
  check:
    solve: <<a>> - <<k>>(x - <<b>>) <<o>> <<c>>x <<signed(d)>>
benefice:
  cases:
    - { n: 3, w: trois }
    - { n: 2, w: deux }
    - { n: 4, w: quatre }
  draw: { a: 1000..1600 by 100, h: [ 300, 400, 500 ], c: [ 100, 120, 150 ], e: [ 30, 50 ] }
  let:
    b: a + h
    d: c + e
  prompt: |
    Un traiteur prévoit une recette entre <<a>> € et <<b>> €. Il paiera <<w>> serveurs, chacun entre <<c>> € et <<d>> €. Quel intervalle décrit exactement les sommes qui peuvent lui rester, en euros ?
  right: $[<<a - n * d>> ; <<b - n * c>>]$
  wrong:
    - choice: $[<<a - n * c>> ; <<b - n * d>>]$
      mistake: |
        Tu as soustrait les encadrements membre à membre. Le pire cas associe la plus petite recette et les plus gros salaires.
    - choice: $[<<a - d>> ; <<b - c>>]$
      mistake: |
        Tu n'as payé qu'un seul serveur.
    - choice: $[<<a + n * c>> ; <<b + n * d>>]$
      mistake: |
        Tu as ajouté les salaires au lieu de les retirer.
    - choice: $[<<n * c>> ; <<n * d>>]$
      mistake: |
        C'est l'encadrement des salaires. Il reste à les retirer de la recette.
  explanation: |
    Le total $s$ des salaires vérifie $<<n * c>> \le s \le <<n * d>>$, donc $<<-n * d>> \le -s \le <<-n * c>>$. On ajoute l'encadrement de la recette : il reste entre <<a - n * d>> € et <<b - n * c>> €.
  check: "[<<a>> - <<n>> \\times <<d>> ; <<b>> - <<n>> \\times <<c>>]"
imprimantes:
  draw: { a: 40..90 by 10, h: 40..120 by 20, c: 2..4, e: [ 2, 4, 5 ] }
  let:
    b: a + h
    n: 100 * h / e
    p: (c + e) / 100
    q: c / 100
  prompt: |
    Une imprimante coûte <<a>> €, puis <<p>> € par page. Une autre coûte <<b>> €, puis <<q>> € par page. À partir de combien de pages la seconde revient-elle **strictement** moins cher ?
  right: $<<n + 1>>$
  wrong:
    - choice: $<<n>>$
      mistake: |
        Tu as donné le cas d'égalité : pour <<n>> pages, les deux coûts sont les mêmes.
    - choice: $<<n / 10 + 1>>$
      mistake: |
        Tu as divisé par <<e / 10>>. L'écart par page est de <<e / 100>> €.
    - choice: $<<100 * (a + b) / e + 1>>$
      mistake: |
        Tu as additionné les prix d'achat au lieu de les soustraire.
    - choice: $<<floor(100 * h / (2 * c + e)) + 1>>$
      mistake: |
        Tu as additionné les prix par page au lieu de les soustraire.
  explanation: |
    On résout $<<b>> + <<q>>n < <<a>> + <<p>>n$, soit $<<h>> < <<e / 100>>n$, donc $n > <<n>>$. Le premier entier qui convient est <<n + 1>>.
  check:
    python: print(next(n for n in range(9999) if 100*<<b>> + <<c>>*n < 100*<<a>> + (<<c>> + <<e>>)*n))
comparer-aires:
  - draw: { a: 2..8, k: [ 2, 3, 4, 5 ] }
    let:
      b: a + k
      z: a * b / k
    where: whole(z, 1)
    prompt: |
      Soit $x > <<a>>$. Un carré a pour côté $x$ et un rectangle a pour côtés $x - <<a>>$ et $x + <<b>>$. Pour quelles valeurs de $x$ l'aire du carré est-elle strictement supérieure à celle du rectangle ?
    right: $]<<a>> ; <<z>>[$
    wrong:
      - choice: $]<<z>> ; +\infty[$
        mistake: |
          Tu as divisé par <<-k>> sans changer le sens.
      - choice: $]0 ; <<z>>[$
        mistake: |
          Tu as oublié la condition $x > <<a>>$, sans laquelle le rectangle n'existe pas.
      - choice: $]<<a>> ; +\infty[$
        mistake: |
          Tu as développé le produit en $x^2 - <<a * b>>$ : il manque $<<k>>x$.
    explanation: |
      La différence des aires vaut $x^2 - (<<poly(1, k, -a * b)>>) = <<a * b>> - <<k>>x$. Elle est strictement positive pour $x < <<z>>$. Avec $x > <<a>>$, on obtient $]<<a>> ; <<z>>[$.
    check:
      solve: x^2 > (x - <<a>>)(x + <<b>>)
      in: "]<<a>> ; +\\infty["
  - draw: { a: 2..8, k: [ 2, 3, 4, 5 ] }
    let:
      b: a + k
      z: a * b / k
    where: whole(z, 1)
    prompt: |
      Soit $x > <<a>>$. Un carré a pour côté $x$ et un rectangle a pour côtés $x - <<a>>$ et $x + <<b>>$. Pour quelles valeurs de $x$ l'aire du carré est-elle strictement inférieure à celle du rectangle ?
    right: $]<<z>> ; +\infty[$
    wrong:
      - choice: $]<<a>> ; <<z>>[$
        mistake: |
          Tu as divisé par <<-k>> sans changer le sens.
      - choice: $[<<z>> ; +\infty[$
        mistake: |
          Tu as inclus <<z>>, valeur pour laquelle les aires sont égales.
      - choice: $]<<a>> ; <<z>>]$
        mistake: |
          Tu as divisé par <<-k>> sans changer le sens, et gardé le cas d'égalité.
    explanation: |
      La différence des aires vaut $x^2 - (<<poly(1, k, -a * b)>>) = <<a * b>> - <<k>>x$. Elle est strictement négative pour $x > <<z>>$, ce qui respecte la condition $x > <<a>>$.
    check:
      solve: x^2 < (x - <<a>>)(x + <<b>>)
      in: "]<<a>> ; +\\infty["
comparer-puissances:
  cases:
    - { i: 2, j: 1, q: 0.8, v: 1.25, o: <, r: ">", F: "\\frac{2^2}{5}" }
    - { i: 4, j: 1, q: 3.2, v: 0.3125, o: ">", r: <, F: "\\frac{2^4}{5}" }
    - { i: 3, j: 2, q: 0.32, v: 3.125, o: <, r: ">", F: "\\frac{2^3}{5^2}" }
  draw: { m: 7..15, n: 7..15 }
  prompt: |
    On pose $A = 2^<<m + i>> \times 5^<<n>>$ et $B = 2^<<m>> \times 5^<<n + j>>$. Quelle comparaison est juste ?
  right: $A <<o>> B$, car le quotient de $A$ par $B$ vaut <<q>>.
  wrong:
    - choice: $A <<r>> B$, car le quotient de $A$ par $B$ vaut <<v>>.
      mistake: |
        Tu as calculé le quotient de $B$ par $A$.
    - choice: $A <<r>> B$, car le quotient de $A$ par $B$ vaut <<q>>.
      mistake: |
        Le quotient est juste, mais tu as inversé la conclusion. Compare-le à 1.
    - choice: $A <<o>> B$, car le quotient de $A$ par $B$ vaut <<v>>.
      mistake: |
        L'ordre est juste, mais tu as divisé $B$ par $A$.
  explanation: |
    Les deux nombres sont strictement positifs et $\frac{A}{B} = <<F>> = <<q>>$. Ce quotient est <<q > 1 ? 'supérieur' : 'inférieur'>> à 1, donc $A <<o>> B$.
