absolue-isolee:
  - draw: { a: 1..12, k: 2..5, r: 2..8 }
    let:
      c: a - k * r
    where: c < 0
    prompt: |
      Quel est l'ensemble des solutions de l'équation $<<a>> - <<k>>|x| = <<c>>$ ?
    right: $\{<<-r>> ; <<r>>\}$
    wrong:
      - choice: $\{<<r>>\}$
        mistake: |
          Tu as oublié la solution négative : deux réels sont à la distance <<r>> de zéro.
      - choice: $\varnothing$
        mistake: |
          Tu as conclu d'après le signe de <<c>>, avant d'isoler la valeur absolue.
      - choice: $\{<<-k * r>> ; <<k * r>>\}$
        mistake: |
          Tu as oublié de diviser par <<k>>.
      - choice: $\{<<k * r>>\}$
        mistake: |
          C'est la valeur de $<<k>>|x|$ : il reste à trouver $x$.
    explanation: |
      L'équation équivaut à $-<<k>>|x| = <<-k * r>>$, soit $|x| = <<r>>$. Ses solutions sont <<-r>> et <<r>>.
    check:
      solve: <<a>> - <<k>>|x| = <<c>>
  - draw: { a: 1..9, k: 2..5, r: 2..6 }
    prompt: |
      Quel est l'ensemble des solutions de l'équation $<<a>> - <<k>>|x| = <<a + k * r>>$ ?
    right: $\varnothing$
    wrong:
      - choice: $\{<<-r>> ; <<r>>\}$
        mistake: |
          Tu as divisé par <<k>> au lieu de <<-k>>.
      - choice: $\{<<-r>>\}$
        mistake: |
          Tu as effacé les barres. Une valeur absolue ne peut pas valoir <<-r>>.
      - choice: $\{<<r>>\}$
        mistake: |
          Tu as pris la valeur absolue de <<-r>>, au lieu de chercher si $|x|$ peut valoir <<-r>>.
    explanation: |
      L'équation équivaut à $-<<k>>|x| = <<k * r>>$, soit $|x| = <<-r>>$. Une valeur absolue est positive ou nulle : il n'y a aucune solution.
    check:
      solve: <<a>> - <<k>>|x| = <<a + k * r>>
trois-courbes:
  - cases:
      - { end: 1, high: 3, middle: 1, low: 2 }
    drawing: trois-courbes
    right: Carré, cube, racine carrée
    wrong:
      - choice: Cube, carré, racine carrée
        mistake: |
          Tu as placé le cube au-dessus du carré. Entre 0 et 1, il est en dessous.
      - choice: Carré, racine carrée, cube
        mistake: |
          Tu as utilisé l'ordre des courbes pour $x > 1$. Entre 0 et 1, il est inversé.
      - choice: Cube, racine carrée, carré
        mistake: |
          Tu as placé le carré tout en haut. Entre 0 et 1, c'est la racine carrée qui augmente un nombre.
    explanation: |
      Pour $0 < x < 1$, on a $x^3 < x^2 < \sqrt{x}$. La plus basse, $C_2$, est donc celle du cube, et la plus haute, $C_3$, celle de la racine carrée.
  - cases:
      - { end: 2, high: 1, middle: 3, low: 2 }
    prompt: |
      On a tracé sur $[1 ; 2]$ les courbes des fonctions carré, cube et racine carrée. Quelles fonctions sont représentées par $C_1$, $C_2$ et $C_3$, dans cet ordre ?
    drawing: trois-courbes
    right: Cube, racine carrée, carré
    wrong:
      - choice: Racine carrée, cube, carré
        mistake: |
          Tu as utilisé l'ordre des courbes entre 0 et 1. Après 1, il est inversé.
      - choice: Carré, racine carrée, cube
        mistake: |
          Tu as placé le carré au-dessus du cube. Compare $2^2$ et $2^3$.
      - choice: Racine carrée, carré, cube
        mistake: |
          Tu as placé la racine carrée tout en haut. Après 1, elle diminue un nombre.
    explanation: |
      Pour $x > 1$, on a $\sqrt{x} < x^2 < x^3$. La plus haute, $C_1$, est donc celle du cube, et la plus basse, $C_2$, celle de la racine carrée.
cube-inequation:
  cases:
    - { o: ">", r: <, g: 1, l: 0 }
    - { o: \le, r: \ge, g: 0, l: 1 }
    - { o: \ge, r: \le, g: 1, l: 1 }
    - { o: <, r: ">", g: 0, l: 0 }
  draw: { a: 1..9, k: 2..4, z: [ -5, -4, -3, -2, 2, 3, 4, 5 ] }
  let:
    q: z ** 3
    c: a - k * q
    set1: "!g ? '<<l ? \"[\" : \"]\">><<z>> ; +\\\\infty[' : ']-\\\\infty ; <<z>><<l ? \"]\" : \"[\">>'"
    set2: "g ? '<<l ? \"[\" : \"]\">><<z>> ; +\\\\infty[' : ']-\\\\infty ; <<z>><<l ? \"]\" : \"[\">>'"
    set3: "!g ? '<<l ? \"[\" : \"]\">><<-z>> ; +\\\\infty[' : ']-\\\\infty ; <<-z>><<l ? \"]\" : \"[\">>'"
    set4: "g ? '<<l ? \"[\" : \"]\">><<-z>> ; +\\\\infty[' : ']-\\\\infty ; <<-z>><<l ? \"]\" : \"[\">>'"
  where: abs(c) < 260
  prompt: |
    Quel est l'ensemble des solutions de $<<a>> - <<k>>x^3 <<o>> <<c>>$ ?
  right: $<<set1>>$
  wrong:
    - choice: $<<set2>>$
      mistake: |
        Tu as divisé par <<-k>> sans changer le sens de l'inégalité.
    - choice: $<<set3>>$
      mistake: |
        Tu as perdu un signe : le nombre dont le cube vaut <<q>> est <<z>>.
    - choice: $<<set4>>$
      mistake: |
        Tu as ignoré le signe moins devant $<<k>>x^3$.
  explanation: |
    L'inéquation équivaut à $-<<k>>x^3 <<o>> <<-k * q>>$, soit $x^3 <<r>> <<q>>$. Or $<<q>> = <<z>>^3$ et la fonction cube est strictement croissante, donc $x <<r>> <<z>>$.
  check:
    solve: <<a>> - <<k>>x^3 <<o>> <<c>>
racine-inequation:
  - cases:
      - { o: \ge, p: \le, l: 1 }
      - { o: ">", p: <, l: 0 }
    draw: { k: 2..5, r: [ 2, 3, 5, 6, 7, 9 ], c: 1..6 }
    let:
      a: c + k * r
      q: r * r
    prompt: |
      Quel est l'ensemble des solutions de $<<a>> - <<k>>\sqrt{x} <<o>> <<c>>$ ?
    right: '$[<<0>> ; <<q>><<l ? "]" : "[">>$'
    wrong:
      - choice: '$]-\infty ; <<q>><<l ? "]" : "[">>$'
        mistake: |
          Tu as oublié que la racine carrée n'existe que pour $x \ge 0$.
      - choice: '$<<l ? "[" : "]">><<q>> ; +\infty[$'
        mistake: |
          Tu as divisé par <<-k>> sans retourner l'inégalité.
      - choice: '$[<<0>> ; <<r>><<l ? "]" : "[">>$'
        mistake: |
          C'est l'intervalle de $\sqrt{x}$ : il reste à élever au carré.
      - choice: '$]-\infty ; <<r>><<l ? "]" : "[">>$'
        mistake: |
          Tu as résolu l'inéquation avec $x$ à la place de $\sqrt{x}$.
    explanation: |
      Pour $x \ge 0$, l'inéquation équivaut à $-<<k>>\sqrt{x} <<o>> <<-k * r>>$, soit $\sqrt{x} <<p>> <<r>>$. Donc $0 \le x <<p>> <<q>>$.
    check:
      solve: <<a>> - <<k>>\sqrt{x} <<o>> <<c>>
  - cases:
      - { o: \le, p: \ge, l: 1 }
      - { o: <, p: ">", l: 0 }
    draw: { k: 2..5, r: [ 2, 3, 5, 6, 8 ], c: 1..6 }
    let:
      a: c + k * r
      q: r * r
    prompt: |
      Quel est l'ensemble des solutions de $<<a>> - <<k>>\sqrt{x} <<o>> <<c>>$ ?
    right: '$<<l ? "[" : "]">><<q>> ; +\infty[$'
    wrong:
      - choice: '$[<<0>> ; <<q>><<l ? "]" : "[">>$'
        mistake: |
          Tu as divisé par <<-k>> sans retourner l'inégalité.
      - choice: '$<<l ? "[" : "]">><<r>> ; +\infty[$'
        mistake: |
          C'est l'intervalle de $\sqrt{x}$ : il reste à élever au carré.
      - choice: '$[<<0>> ; <<r>><<l ? "]" : "[">>$'
        mistake: |
          Tu as gardé le sens en divisant par <<-k>>, puis oublié d'élever au carré.
    explanation: |
      Pour $x \ge 0$, l'inéquation équivaut à $-<<k>>\sqrt{x} <<o>> <<-k * r>>$, soit $\sqrt{x} <<p>> <<r>>$. Donc $x <<p>> <<q>>$.
    check:
      solve: <<a>> - <<k>>\sqrt{x} <<o>> <<c>>
inverse-inequation:
  - prompt: |
      En t'aidant de l'hyperbole, résous $\frac{1}{x} \ge \frac{1}{4}$.
    figure: t-hyperbole
    right: $]0 ; 4]$
    wrong:
      - choice: $]-\infty ; 4]$
        mistake: |
          Tu as traité la fonction comme décroissante à travers zéro. L'inverse d'un négatif est négatif.
      - choice: $[4 ; +\infty[$
        mistake: |
          Tu as gardé le sens de l'inégalité en passant aux inverses.
      - choice: $]-\infty ; 0[ \cup [4 ; +\infty[$
        mistake: |
          Tu as gardé les points de l'hyperbole situés sous la droite.
    explanation: |
      Aucun réel négatif ne convient. Sur $]0 ; +\infty[$, la fonction inverse est strictement décroissante et vaut $\frac{1}{4}$ en 4 : il faut $0 < x \le 4$.
    check:
      solve: \frac{1}{x} \ge \frac{1}{4}
  - prompt: |
      En t'aidant de l'hyperbole, résous $\frac{1}{x} < \frac{1}{2}$.
    figure: t-hyperbole
    right: $]-\infty ; 0[ \cup ]2 ; +\infty[$
    wrong:
      - choice: $]2 ; +\infty[$
        mistake: |
          Tu as oublié la branche de gauche, tout entière sous la droite.
      - choice: $]0 ; 2[$
        mistake: |
          Tu as gardé les points de l'hyperbole situés au-dessus de la droite.
      - choice: $]-\infty ; 2[$
        mistake: |
          Tu as pris les inverses des deux membres sans étudier le sens ni le signe.
    explanation: |
      Si $x < 0$, son inverse est négatif, donc il convient. Sur $]0 ; +\infty[$, la fonction inverse est strictement décroissante et vaut $\frac{1}{2}$ en 2 : il faut $x > 2$.
    check:
      solve: \frac{1}{x} < \frac{1}{2}
ordre-negatifs:
  cases:
    - { h: a < b < 0, x: -3, y: -2, R: <<k>> - a^2 < <<k>> - b^2, A: <<k>> + a^2 < <<k>> + b^2, B: <<k>> - a^3 < <<k>> - b^3, C: <<k>> + a^3 > <<k>> + b^3, u: Tu as gardé l'ordre en élevant des négatifs au carré., v: Tu as oublié que le passage à l'opposé renverse l'ordre des cubes., w: Tu as traité le cube comme le carré. Il conserve toujours l'ordre., e: "Le carré renverse l'ordre des négatifs : $a^2 > b^2$. Le passage à l'opposé le renverse encore, et ajouter <<k>> ne change rien." }
    - { h: 0 < a < b, x: 2, y: 3, R: "-\\frac{<<k>>}{a} < -\\frac{<<k>>}{b}", A: "\\frac{<<k>>}{a} < \\frac{<<k>>}{b}", B: "\\frac{<<k>>}{a^2} < \\frac{<<k>>}{b^2}", C: -<<k>>a^2 < -<<k>>b^2, u: Tu as gardé l'ordre en passant aux inverses., v: "Le carré conserve ici l'ordre, mais tu as oublié que l'inverse le renverse.", w: Tu as multiplié par un négatif sans changer le sens., e: "La fonction inverse renverse l'ordre des réels strictement positifs : $\\frac{1}{a} > \\frac{1}{b}$. Multiplier par <<-k>> le renverse encore." }
    - { h: a < b < 0, x: -3, y: -2, R: "\\frac{<<k>>}{a^3} > \\frac{<<k>>}{b^3}", A: "\\frac{<<k>>}{a^2} > \\frac{<<k>>}{b^2}", B: "\\frac{<<k>>}{a} < \\frac{<<k>>}{b}", C: "-\\frac{<<k>>}{a} > -\\frac{<<k>>}{b}", u: "Tu n'as renversé l'ordre qu'une fois. Le carré le renverse, puis l'inverse aussi.", v: Tu as gardé l'ordre en passant aux inverses de deux négatifs., w: "Tu n'as renversé l'ordre qu'une fois. L'inverse le renverse, puis l'opposé aussi.", e: "Le cube conserve l'ordre : $a^3 < b^3 < 0$. La fonction inverse le renverse sur les négatifs, et multiplier par <<k>> ne change rien." }
    - { h: 0 < a < b, x: 2, y: 3, R: "<<k>> - \\sqrt{a} > <<k>> - \\sqrt{b}", A: "<<k>> + \\sqrt{a} > <<k>> + \\sqrt{b}", B: <<k>> - a^2 < <<k>> - b^2, C: <<k>> + a^2 > <<k>> + b^2, u: "Tu as renversé l'ordre, alors que la racine carrée est croissante.", v: Tu as oublié que le passage à l'opposé renverse l'ordre des carrés., w: "Tu as renversé l'ordre, alors que le carré est croissant sur les positifs.", e: "La racine carrée conserve l'ordre : $\\sqrt{a} < \\sqrt{b}$. Le passage à l'opposé le renverse, et ajouter <<k>> ne change rien." }
    - { h: a < b < 0, x: -3, y: -2, R: <<k>>|a| > <<k>>|b|, A: -<<k>>|a| > -<<k>>|b|, B: <<k>>a^2 < <<k>>b^2, C: -<<k>>a^3 < -<<k>>b^3, u: Tu as gardé l'ordre en prenant les valeurs absolues de deux négatifs., v: Tu as gardé l'ordre en élevant des négatifs au carré., w: Tu as multiplié les cubes par un négatif sans changer le sens., e: "La valeur absolue renverse l'ordre des négatifs : $|a| > |b|$. Multiplier par <<k>> conserve l'ordre obtenu." }
  draw: { k: 4..9 }
  prompt: |
    Deux réels vérifient $<<h>>$. Quelle inégalité est alors toujours vraie ?
  right: $<<R>>$
  wrong:
    - choice: $<<A>>$
      mistake: |
        <<u>>
    - choice: $<<B>>$
      mistake: |
        <<v>>
    - choice: $<<C>>$
      mistake: |
        <<w>>
  explanation: |
    <<e>>
  check:
    statement: true
    let:
      - a = <<x>>
      - b = <<y>>
trajet:
  draw: { d: [ 30, 40, 60, 80, 90, 100, 120 ], u: [ 40, 45, 50, 60, 75, 80 ], v: [ 60, 75, 80, 90, 100 ] }
  let:
    A: 60 * d / u
    B: 60 * d / v
  where: u < v && v - u <= 30 && whole(A, 0) && whole(B, 0)
  prompt: |
    Un car parcourt <<d>> km à une vitesse moyenne comprise entre <<u>> km/h et <<v>> km/h. Quel est l'écart entre la plus longue et la plus courte durée possible du trajet ?
  right: <<duration(A - B)>>
  wrong:
    - choice: <<duration(60 * d / (v - u))>>
      mistake: |
        Tu as divisé <<d>> par l'écart des vitesses. La différence de deux inverses n'est pas l'inverse de la différence.
    - choice: <<duration(A)>>
      mistake: |
        C'est la durée la plus longue. Il reste à lui retirer la plus courte.
    - choice: <<60 * (v - u) / d>> min
      mistake: |
        Tu as divisé la vitesse par la distance, au lieu de la distance par la vitesse.
    - choice: <<duration(B)>>
      mistake: |
        C'est la durée la plus courte. Il reste à la retirer de la plus longue.
  explanation: |
    La durée, en heures, est $<<d>> \times \frac{1}{v}$ : elle décroît quand $v$ augmente. Elle va de $\frac{<<d>>}{<<v>>}$ h, soit <<B>> min, à $\frac{<<d>>}{<<u>>}$ h, soit <<A>> min. L'écart est de <<duration(A - B)>>.
  check:
    value: <<d>>/<<u>> - <<d>>/<<v>>
    unit: h
arche:
  cases:
    - { m: 9, a: 0.25, h: 5, r: 4, s: 6 }
    - { m: 6.75, a: 0.75, h: 3.75, r: 2, s: 3 }
  prompt: |
    La voûte d'un tunnel a pour équation $y = <<m>> - <<a>>x^2$, en mètres, le sol étant l'axe des abscisses. Sur quelle largeur la hauteur sous la voûte est-elle d'au moins <<h>> m ?
  drawing: tunnel
  right: <<2 * r>> m
  wrong:
    - choice: <<r>> m
      mistake: |
        Tu n'as gardé que les solutions positives, c'est-à-dire la moitié droite du tunnel.
    - choice: <<2 * r * r>> m
      mistake: |
        De $x^2 \le <<r * r>>$, tu as déduit $<<-r * r>> \le x \le <<r * r>>$, sans prendre la racine carrée.
    - choice: <<2 * s>> m
      mistake: |
        C'est la largeur au sol, là où la hauteur est positive.
  explanation: |
    L'inéquation $<<m>> - <<a>>x^2 \ge <<h>>$ équivaut à $x^2 \le <<r * r>>$, soit $<<-r>> \le x \le <<r>>$. Cet intervalle a une longueur de <<2 * r>> m.
  check: 2\sqrt{(<<m>> - <<h>>)/<<a>>}
double-inegalite:
  cases:
    - { o: \le, p: <, c: 1, d: 0, i: 1, j: -1 }
    - { o: <, p: <, c: 0, d: 0, i: -1, j: -1 }
    - { o: \le, p: \le, c: 1, d: 1, i: 1, j: 1 }
    - { o: <, p: \le, c: 0, d: 1, i: -1, j: 1 }
  draw: { a: 1..6, b: 4..10 }
  where: b > a + 1
  prompt: |
    Quel est l'ensemble des réels $x$ tels que $<<a * a>> <<o>> x^2 <<p>> <<b * b>>$ ?
  right: '$<<d ? "[" : "]">><<-b>> ; <<-a>><<c ? "]" : "[">> \cup <<c ? "[" : "]">><<a>> ; <<b>><<d ? "]" : "[">>$'
  wrong:
    - choice: '$<<c ? "[" : "]">><<a>> ; <<b>><<d ? "]" : "[">>$'
      mistake: |
        Tu as oublié les solutions négatives, comme <<-a - 1>>.
    - choice: '$<<!d ? "[" : "]">><<-b>> ; <<-a>><<!c ? "]" : "[">> \cup <<!c ? "[" : "]">><<a>> ; <<b>><<!d ? "]" : "[">>$'
      mistake: |
        Tu as inversé les crochets : une inégalité stricte exclut la borne, une inégalité large l'inclut.
    - choice: '$<<d ? "[" : "]">><<-b>> ; <<b>><<d ? "]" : "[">>$'
      mistake: |
        Tu as seulement résolu $x^2 <<p>> <<b * b>>$. Le nombre 0 ne vérifie pas l'autre condition.
  explanation: |
    La condition $x^2 <<p>> <<b * b>>$ donne $<<-b>> <<p>> x <<p>> <<b>>$. La condition $<<a * a>> <<o>> x^2$ donne $x <<o>> <<-a>>$ ou $<<a>> <<o>> x$. On garde les réels qui vérifient les deux.
  check:
    solve: (x^2 - <<a * a>>)^<<i>> \times (<<b * b>> - x^2)^<<j>> \ge 0
encadrement-compose:
  draw: { a: -4..-1, b: 1..4, c: 1..6, k: [ 10, 12, 18, 20, 24, 30, 36, 40, 60 ] }
  let:
    M: max(a * a, b * b)
    m: min(a * a, b * b)
    u: k / (M + c)
    v: k / c
    w: k / (m + c)
  where: M != m && whole(u, 0) && whole(v, 0) && whole(w, 1)
  prompt: |
    Le réel $x$ parcourt $[<<a>> ; <<b>>]$. Quel intervalle le nombre $\frac{<<k>>}{x^2 + <<c>>}$ parcourt-il ?
  right: $[<<u>> ; <<v>>]$
  wrong:
    - choice: $[<<u>> ; <<w>>]$
      mistake: |
        Tu as seulement calculé les images des bornes. Or $x^2$ passe par son minimum en 0.
    - choice: $[<<w>> ; <<v>>]$
      mistake: |
        Tu as pris <<m>> pour plus grande valeur de $x^2$, qui atteint pourtant <<M>>.
    - choice: $[<<c>> ; <<M + c>>]$
      mistake: |
        Tu as encadré le dénominateur. Il reste à encadrer le quotient.
    - choice: $[<<m + c>> ; <<M + c>>]$
      mistake: |
        Tu as seulement calculé le dénominateur aux deux bornes.
  explanation: |
    On a $0 \le x^2 \le <<M>>$, donc $<<c>> \le x^2 + <<c>> \le <<M + c>>$. La fonction inverse est décroissante sur $]0 ; +\infty[$, donc le quotient est compris entre $\frac{<<k>>}{<<M + c>>} = <<u>>$ et $\frac{<<k>>}{<<c>>} = <<v>>$.
  check:
    let:
      - f(x) = \frac{<<k>>}{x^2 + <<c>>}
    test: X_1 = \min(f(<<a>>) ; f(0) ; f(<<b>>)) \land X_2 = \max(f(<<a>>) ; f(0) ; f(<<b>>))
