coefficient-inconnu:
  draw: { a: -4..5, b: -6..6, c: -7..7, x: [ -2, -3 ] }
  let:
    q: x * x
    y: a * q + b * x + c
  where: abs(b) > 1
  prompt: |
    La courbe de la fonction $f : x \mapsto ax^2 <<signed(b)>>x <<signed(c)>>$ passe par le point $A(<<x>> ; <<y>>)$. Que vaut le réel $a$ ?
  right: $<<a>>$
  wrong:
    - choice: $<<-a>>$
      mistake: |
        Tu as écrit $<<-q>>a$ pour $a \times <<x>>^2$.
    - choice: $<<decimalOrFrac(a * q + 2 * b * x, q)>>$
      mistake: |
        Tu as compté <<-b * x>> pour le terme $<<b>>x$, qui vaut <<b * x>>.
    - choice: $<<a * q>>$
      mistake: |
        Tu as trouvé $<<q>>a$. Il reste à diviser par <<q>>.
    - choice: $<<a * x>>$
      mistake: |
        Tu as oublié d'élever <<x>> au carré.
  explanation: |
    Le point est sur la courbe, donc $f(<<x>>) = <<y>>$. Cela s'écrit $<<q>>a <<signed(b * x)>> <<signed(c)>> = <<y>>$, d'où $a = <<a>>$.
  check:
    solve: a \times <<x>>^2 <<signed(b)>> \times <<x>> <<signed(c)>> = <<y>>
ensemble-definition:
  draw: { m: [ -5, -4, -3, -2, 2, 3, 4 ], z: -7..8 }
  let:
    u: m > 0
    N: "u ? poly(m, -m * z) : terms(-m * z, [m, 'x'])"
    set1: "u ? ']<<z>> ; +\\\\infty[' : ']-\\\\infty ; <<z>>['"
    set2: "!u ? ']<<z>> ; +\\\\infty[' : ']-\\\\infty ; <<z>>['"
    set3: "!u ? '[<<z>> ; +\\\\infty[' : ']-\\\\infty ; <<z>>]'"
    set4: "u ? '[<<z>> ; +\\\\infty[' : ']-\\\\infty ; <<z>>]'"
  prompt: |
    Quel est l'ensemble des réels $x$ pour lesquels on peut calculer $\frac{\sqrt{<<N>>}}{x <<signed(-z)>>}$ ?
  right: $<<set1>>$
  wrong:
    - choice: $<<set2>>$
      mistake: |
        Tu as <<u ? 'changé' : 'gardé'>> le sens de l'inégalité en divisant par <<m>>, qui est <<u ? 'positif' : 'négatif'>>.
    - choice: $<<set3>>$
      mistake: |
        Tu as résolu $<<N>> \le 0$, et oublié le dénominateur.
    - choice: $\R \setminus \{<<z>>\}$
      mistake: |
        Tu as pensé au dénominateur, mais pas au nombre sous la racine.
    - choice: $<<set4>>$
      mistake: |
        Tu as pensé à la racine, mais pas au dénominateur, qui est nul pour $x = <<z>>$.
  explanation: |
    Il faut $<<N>> \ge 0$, soit $x <<u ? '\\ge' : '\\le'>> <<z>>$. Il faut aussi $x <<signed(-z)>> \ne 0$, soit $x \ne <<z>>$. Les deux conditions sont vraies lorsque $x <<u ? '>' : '<'>> <<z>>$.
  check:
    solve: \frac{<<N>>}{(x <<signed(-z)>>)^2} \ge 0
inequation-graphique:
  cases:
    - { h: -1, k: 1, o: \le, A: "[-4 ; -3] \\cup [0 ; 2]", B: "[-4 ; -3[ \\cup ]0 ; 2[", C: "[-3 ; 0] \\cup [2 ; 3]", D: "]-3 ; 0[ \\cup ]2 ; 3]", e: large }
    - { h: 1, k: -1, o: <, A: "[-2 ; -1[ \\cup ]2 ; 4[", B: "[-2 ; -1] \\cup [2 ; 4]", C: "]-1 ; 2[ \\cup ]4 ; 5]", D: "[-1 ; 2] \\cup [4 ; 5]", e: stricte }
  prompt: |
    La fonction $f$ est définie sur $[<<h - 3>> ; <<h + 4>>]$. Résous graphiquement $f(x) <<o>> <<k>>$.
  drawing: vague
  right: $<<A>>$
  wrong:
    - choice: $<<C>>$
      mistake: |
        Tu as gardé les morceaux de courbe situés au-dessus de la droite horizontale.
    - choice: $<<D>>$
      mistake: |
        Tu as gardé exactement les abscisses qui ne sont pas solutions.
    - choice: $<<B>>$
      mistake: |
        Tu as <<e == 'large' ? 'exclu' : 'inclus'>> les antécédents de <<k>>, alors que l'inégalité est <<e>>.
    - choice: "$[<<k - 4>> ; <<k>><<e == 'large' ? \"]\" : \"[\">>$"
      mistake: |
        Tu as donné les ordonnées des points qui conviennent, et non leurs abscisses.
  explanation: |
    La courbe coupe la droite horizontale d'ordonnée <<k>> aux abscisses <<h - 2>>, <<h + 1>> et <<h + 3>>. Elle est en dessous avant <<h - 2>>, puis entre <<h + 1>> et <<h + 3>>. L'inégalité est <<e>> : ces trois valeurs sont <<e == 'large' ? 'incluses' : 'exclues'>>.
  check:
    solve: (x - <<h>> + 2)(x - <<h>> - 1)(x - <<h>> - 3)/6 + <<k>> <<o>> <<k>>
    in: "[<<h - 3>> ; <<h + 4>>]"
panneaux-solaires:
  cases:
    - { a: 11, b: 16, u: 5, v: 7 }
    - { a: 10, b: 14, u: 7, v: 8 }
  drawing: solaire
  right: <<a - 8 + 19 - b>> h
  wrong:
    - choice: <<19 - b>> h
      mistake: |
        Tu n'as compté qu'une période. La ferme achète avant le premier croisement, et après le second.
    - choice: <<v - u>> h
      mistake: |
        Tu as calculé l'écart entre les ordonnées des intersections, <<u>> et <<v>> : ce sont des puissances.
    - choice: <<b - a>> h
      mistake: |
        C'est la durée pendant laquelle la production dépasse la consommation.
  explanation: |
    La courbe de $P$ est sous celle de $C$ sur $[8 ; <<a>>[ \cup ]<<b>> ; 19]$. Cela dure $<<a - 8>> + <<19 - b>> = <<a + 11 - b>>$ heures.
  check: (<<a>> - 8) + (19 - <<b>>)
encadrer-image:
  cases:
    - { n: f, a: -5, b: -1, c: 2, d: 6, A: -7, B: 4, C: -2, D: 3 }
    - { n: f, a: -6, b: -2, c: 1, d: 4, A: 9, B: 2, C: 6, D: -1 }
  prompt: |
    D'après ce tableau, quel est le plus petit intervalle qui contient $f(x)$ pour tout $x$ de $[<<b>> ; <<d>>]$ ?
  drawing: variations
  right: $[<<min(B, C, D)>> ; <<max(B, C, D)>>]$
  wrong:
    - choice: $[<<min(B, D)>> ; <<max(B, D)>>]$
      mistake: |
        Tu as seulement pris les images de <<b>> et de <<d>>. Or $f$ n'est pas monotone entre les deux.
    - choice: $[<<b>> ; <<d>>]$
      mistake: |
        Tu as donné l'intervalle de $x$. Les images se lisent sur la seconde ligne.
    - choice: $[<<min(A, B, C, D)>> ; <<max(A, B, C, D)>>]$
      mistake: |
        Tu as compté la valeur <<A>>, atteinte en <<a>>, qui n'est pas dans $[<<b>> ; <<d>>]$.
  explanation: |
    Sur $[<<b>> ; <<d>>]$, la fonction va de <<B>> à <<C>>, puis de <<C>> à <<D>>. Son minimum y est <<min(B, C, D)>> et son maximum <<max(B, C, D)>>.
  check:
    test: X_1 = \min(<<B>> ; <<C>> ; <<D>>) \land X_2 = \max(<<B>> ; <<C>> ; <<D>>)
comparaison-certaine:
  cases:
    - { n: g, a: -5, b: -1, c: 3, d: 8, A: 4, B: 9, C: -6, D: 1, x: -3, y: 1, z: 5, o: ">", r: < }
    - { n: g, a: 0, b: 3, c: 6, d: 10, A: -2, B: -7, C: 5, D: 0, x: 2, y: 4, z: 7, o: <, r: ">" }
  drawing: variations
  right: $g(<<x>>) <<o>> g(<<z>>)$
  wrong:
    - choice: $g(<<y>>) <<r>> g(<<z>>)$
      mistake: |
        Tu as comparé à travers <<c>>, où le sens change. Ces images peuvent être dans n'importe quel ordre.
    - choice: $g(<<z>>) <<o>> g(<<z + 2>>)$
      mistake: |
        Tu as inversé la règle : sur $[<<c>> ; <<d>>]$, $g$ est <<C < D ? 'croissante' : 'décroissante'>>.
    - choice: $g(<<y>>) <<r>> g(<<z + 2>>)$
      mistake: |
        Tu as lu les flèches sans encadrer : ces deux images peuvent être dans n'importe quel ordre.
    - choice: $g(<<x>>) <<r>> g(<<y>>)$
      mistake: |
        Tu as prolongé la première flèche au-delà de <<b>>, où le sens change.
  explanation: |
    On encadre chaque image : $g(<<x>>)$ est entre <<min(A, B)>> et <<max(A, B)>>, alors que $g(<<z>>)$ est entre <<min(C, D)>> et <<max(C, D)>>. Ainsi $g(<<x>>) <<o>> g(<<z>>)$.
balayage:
  cases:
    - { s: a }
    - { s: f(a) }
  draw: { n: [ 4, 5, 6, 8, 9, 10 ] }
  let:
    v: range(0, n).map((k) => k * k * (n - k))
    M: max(...v)
    a: v.indexOf(M)
  prompt: |
    Qu'affiche ce programme ?
    ```python
    def f(x):
        return x * x * (<<n>> - x)

    a = 0
    for k in range(<<n + 1>>):
        if f(k) > f(a):
            a = k
    print(<<s>>)
    ```
  right: "$<<s == 'a' ? a : M>>$"
  wrong:
    - choice: "$<<s == 'a' ? M : a>>$"
      mistake: |
        Tu as confondu la plus grande image et le nombre où elle est atteinte. Le programme affiche `<<s>>`.
    - choice: $<<n>>$
      mistake: |
        C'est la dernière valeur de `k`. Or le programme affiche `<<s>>`, et `a` ne change que si la nouvelle image est plus grande.
    - choice: "$<<s == 'a' ? n - 1 : (n - 1) ** 2>>$"
      when: a != n - 1
      mistake: |
        Tu as comparé chaque image à $f(0)$, alors que `a` évolue au fil de la boucle.
    - choice: $0$
      mistake: |
        Tu n'as pas suivi la variable `a` : elle change chaque fois que l'image est plus grande, et seulement alors.
  explanation: |
    Pour $k$ allant de 0 à <<n>>, les images sont <<list(v)>>. La variable `a` garde <<a>>, qui donne la plus grande, <<M>>. Le programme affiche <<s == 'a' ? a : M>>.
  check:
    python: ""
nature-extremum:
  draw: { a: [ -3, -2, 2, 3 ], h: -3..3, m: -9..9 }
  let:
    c: a * h * h + m
    w: "a > 0 ? 'minimum' : 'maximum'"
    v: "a > 0 ? 'maximum' : 'minimum'"
  where: m != h
  prompt: |
    Soit $f$ définie sur $\R$ par $f(x) = <<poly(a, -2 * a * h, c)>>$. En factorisant $f(x) - f(<<h>>)$, que démontre-t-on ?
  right: Le <<w>> de $f$ est $<<m>>$.
  wrong:
    - choice: Le <<v>> de $f$ est $<<m>>$.
      mistake: |
        Tu as inversé la conclusion : le carré est multiplié par <<a>>, donc la différence est <<a > 0 ? 'positive' : 'négative'>>.
    - choice: Le <<w>> de $f$ est $<<h>>$.
      mistake: |
        Tu as donné le nombre où le <<w>> est atteint. Sa valeur est $f(<<h>>)$.
    - choice: Le <<v>> de $f$ est $<<h>>$.
      mistake: |
        Tu as inversé le signe de la différence, et confondu <<h>> avec son image.
  explanation: |
    On a $f(<<h>>) = <<m>>$. Alors $f(x) - f(<<h>>) = <<a>>(<<poly(1, -2 * h, h * h)>>) = <<a>>(x <<signed(-h)>>)^2$, qui est <<a > 0 ? 'positif' : 'négatif'>> ou nul. Donc $f(x) <<a > 0 ? '\\ge' : '\\le'>> <<m>>$ pour tout réel $x$ : le <<w>> est <<m>>.
boite:
  cases:
    - { c: 12 }
    - { c: 30 }
  let:
    x: c / 6
    f: c - 2 * x
  prompt: |
    Dans un carton carré de <<c>> cm de côté, on découpe à chaque coin un carré de côté $x$ cm, puis on replie pour former une boîte sans couvercle.
    ![](t-patron-<<c>>)
    La courbe donne son volume en fonction de $x$ ; le maximum est atteint pour une valeur entière. Calcule le volume maximal.
  drawing: volume
  right: <<x * f * f>> cm³
  wrong:
    - choice: <<x>> cm³
      mistake: |
        C'est la valeur de $x$ où le maximum est atteint. Il reste à calculer le volume.
    - choice: <<x * (c - x) ** 2>> cm³
      mistake: |
        Tu n'as retiré $x$ qu'à un bout de chaque côté : le fond mesure $<<c>> - 2x$.
    - choice: <<f * f>> cm³
      mistake: |
        C'est l'aire du fond. Il faut la multiplier par la hauteur.
    - choice: <<x * f>> cm³
      mistake: |
        C'est l'aire d'une paroi : tu as oublié d'élever le côté du fond au carré.
  explanation: |
    Le fond est un carré de côté $<<c>> - 2x$ et la hauteur est $x$, donc $V(x) = x(<<c>> - 2x)^2$. Le sommet de la courbe a pour abscisse <<x>>, et $V(<<x>>) = <<x>> \times <<f>>^2 = <<x * f * f>>$ cm³.
  check:
    python: print(max(x * (<<c>> - 2*x)**2 for x in range(<<c>> // 2)))
prix-billet:
  draw: { p: 9..15, x: 1..4, k: [ 10, 20, 50 ] }
  let:
    q: p - x
    n: k * (p - 2 * x)
    M: k * q * q
  where: n >= 80 && k * q <= 500
  prompt: |
    À <<p>> € la place, un cinéma accueille <<n>> spectateurs. Chaque baisse de 1 € en attire <<k>> de plus. On note $R(x)$ la recette pour une baisse de $x$ euros, avec $0 \le x \le <<p>>$. En factorisant $<<M>> - R(x)$, trouve le prix de la place qui rend la recette maximale.
  right: <<q>> €
  wrong:
    - choice: <<p + x>> €
      mistake: |
        Tu as ajouté $x$ au prix de départ, alors que c'est une baisse.
    - choice: <<x>> €
      mistake: |
        C'est la baisse à appliquer, pas le nouveau prix.
    - choice: <<M>> €
      mistake: |
        C'est la recette maximale. On demande le prix qui permet de l'atteindre.
    - choice: <<p>> €
      mistake: |
        Tu as gardé le prix le plus élevé, sans compter les spectateurs qu'une baisse attire.
  explanation: |
    On a $R(x) = (<<p>> - x)(<<n>> + <<k>>x) = <<p * n>> + <<2 * k * x>>x - <<k>>x^2$. Donc $<<M>> - R(x) = <<k>>(x - <<x>>)^2$, qui est positif et ne s'annule que pour $x = <<x>>$. Le meilleur prix est $<<p>> - <<x>> = <<q>>$ €.
  check:
    python: "print(max(range(<<p>> + 1), key=lambda p: p * (<<n>> + <<k>> * (<<p>> - p))))"
