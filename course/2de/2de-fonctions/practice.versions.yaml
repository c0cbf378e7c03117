image-negatif:
  draw: { a: 2..4, b: -7..7, x: -4..-2 }
  let:
    q: a * x * x
    l: b * x
  where: abs(b) > 1
  prompt: |
    Soit $f(x) = <<poly(a, b, 0)>>$. Quelle est l'image de <<x>> par $f$ ?
  right: $<<q + l>>$
  wrong:
    - choice: $<<l - q>>$
      mistake: |
        Tu as compté <<-x * x>> pour le carré de <<x>>. Un carré est positif.
    - choice: $<<q - l>>$
      mistake: |
        Tu as compté <<-l>> pour $<<b>> \times <<x>>$, qui vaut <<l>>.
    - choice: $<<a * q + l>>$
      mistake: |
        Tu as élevé $<<a>>x$ au carré. Dans $<<a>>x^2$, le carré ne porte que sur $x$.
    - choice: $<<a * x + l>>$
      mistake: |
        Tu as oublié d'élever <<x>> au carré.
  explanation: |
    $f(<<x>>) = <<a>> \times <<x>>^2 <<signed(b)>> \times <<x>> = <<q>> <<signed(l)>> = <<q + l>>$.
  check:
    value: f(<<x>>)
    let:
      - f(x) = <<poly(a, b, 0)>>
valeur-interdite:
  draw: { a: 2..5, z: -7..7, c: -9..9 }
  let:
    D: poly(a, -a * z)
  where: abs(c) != abs(z)
  prompt: |
    Quel réel n'a pas d'image par la fonction $x \mapsto \frac{x <<signed(c)>>}{<<D>>}$ ?
  right: $<<z>>$
  wrong:
    - choice: $<<-c>>$
      mistake: |
        Tu as annulé le numérateur, qui a le droit d'être nul : l'image de <<-c>> est 0.
    - choice: $0$
      mistake: |
        Tu as interdit $x = 0$. C'est le dénominateur qui ne doit pas être nul, et il vaut alors <<-a * z>>.
    - choice: $<<-z>>$
      mistake: |
        Tu as oublié de changer le signe : $<<D>> = 0$ donne $<<a>>x = <<a * z>>$.
    - choice: $<<a * z>>$
      mistake: |
        Dans $<<a>>x = <<a * z>>$, tu as oublié de diviser par <<a>>.
  explanation: |
    On ne peut pas diviser par zéro. Or $<<D>> = 0$ équivaut à $x = <<z>>$ : la fonction est définie sur $\R \setminus \{<<z>>\}$.
  check:
    solve: <<D>> = 0
point-sur-courbe:
  draw: { b: -6..6, c: -7..7, x: -4..-1 }
  let:
    y: x * x + b * x + c
    w: y - 2 * x * x
  where: abs(b) > 1 && y * y + b * y + c != x && w * w + b * w + c != x
  prompt: |
    Soit $f$ définie sur $\R$ par $f(x) = <<poly(1, b, c)>>$. Quel point appartient à sa courbe ?
  right: $(<<x>> ; <<y>>)$
  wrong:
    - choice: $(<<y>> ; <<x>>)$
      mistake: |
        Tu as inversé les coordonnées : l'image est l'ordonnée du point.
    - choice: $(<<x>> ; <<w>>)$
      mistake: |
        Tu as compté <<-x * x>> pour le carré de <<x>>.
    - choice: $(<<w>> ; <<x>>)$
      mistake: |
        Tu as compté <<-x * x>> pour le carré de <<x>>, puis inversé les coordonnées.
    - choice: $(<<x>> ; <<y - 2 * b * x>>)$
      mistake: |
        Tu as compté <<-b * x>> pour le terme $<<b>>x$, qui vaut <<b * x>>.
  explanation: |
    $f(<<x>>) = <<x * x>> <<signed(b * x)>> <<signed(c)>> = <<y>>$. Le point d'abscisse <<x>> de la courbe a donc pour ordonnée <<y>>.
  check:
    test: X_2 = (X_1)^2 + <<b>> \times X_1 + <<c>>
lire-equation:
  cases:
    - { s: 1, h: -1, m: -5, k: -1, a: -3, b: 1 }
    - { s: -1, h: 2, m: 5, k: 4, a: 1, b: 3 }
  prompt: |
    Voici la courbe d'une fonction $f$ définie sur $[<<h - 3>> ; <<h + 3>>]$. Quel est l'ensemble des solutions de $f(x) = <<k>>$ ?
  drawing: parabole
  right: $\{<<a>> ; <<b>>\}$
  wrong:
    - choice: $\{<<s * (k - h) ** 2 + m>>\}$
      mistake: |
        Tu as lu l'image de <<k>> au lieu de ses antécédents<<s > 0 ? '' : ', ou bien oublié le point de droite'>>.
    - choice: $\{<<k>>\}$
      mistake: |
        Tu as lu sur l'axe vertical. Les solutions sont des abscisses.
    - choice: $\{<<b>>\}$
      mistake: |
        Tu as oublié le point d'intersection de gauche.
    - choice: $[<<a>> ; <<b>>]$
      mistake: |
        Tu as résolu l'inéquation $f(x) <<s > 0 ? '\\le' : '\\ge'>> <<k>>$.
  explanation: |
    La droite horizontale d'ordonnée <<k>> coupe la courbe en deux points, d'abscisses <<a>> et <<b>>.
  check:
    solve: <<m>> + <<s>> \times (x <<signed(-h)>>)^2 = <<k>>
lire-croissance:
  cases:
    - { s: 1, h: -1, m: -4, w: croissante, v: monte, t: descend }
    - { s: -1, h: 2, m: 4, w: décroissante, v: descend, t: monte }
  prompt: |
    Sur lequel de ces intervalles la fonction $f$ représentée ici est-elle <<w>> ?
  drawing: parabole
  right: $[<<h>> ; <<h + 3>>]$
  wrong:
    - choice: $[<<h - 2>> ; <<h + 2>>]$
      mistake: |
        Tu as lu un signe : sur cet intervalle, $f$ est <<s > 0 ? 'négative' : 'positive'>>, mais elle change de sens.
    - choice: $[<<list(sorted([m, m + 9 * s]))>>]$
      mistake: |
        Tu as lu les ordonnées du morceau qui <<v>>. L'intervalle se lit sur l'axe des abscisses.
    - choice: $[<<h - 3>> ; <<h>>]$
      mistake: |
        Tu as lu la courbe de droite à gauche. De gauche à droite, ce morceau <<t>>.
  explanation: |
    De gauche à droite, la courbe <<v>> depuis le point d'abscisse <<h>> jusqu'à celui d'abscisse <<h + 3>>.
maximum-tableau:
  cases:
    - { n: f, a: -6, b: -2, c: 1, d: 5, A: 2, B: -4, C: 7, D: -1, w: minimum, M: -4, z: -2, o: -1, e: -6 }
    - { n: f, a: -4, b: 0, c: 3, d: 5, A: 8, B: -2, C: 6, D: 1, w: maximum, M: 8, z: -4, o: 6, e: 5 }
  prompt: |
    D'après ce tableau, quel est le <<w>> de $f$ sur $[<<a>> ; <<d>>]$ ?
  drawing: variations
  right: $<<M>>$
  wrong:
    - choice: $<<z>>$
      mistake: |
        C'est le nombre où le <<w>> est atteint, pas sa valeur.
    - choice: $<<e>>$
      mistake: |
        C'est la plus <<M > 0 ? 'grande' : 'petite'>> valeur de $x$. Le <<w>> est une image.
    - choice: $<<o>>$
      mistake: |
        Tu n'as regardé que la dernière flèche. La fonction a déjà pris une valeur plus <<M > 0 ? 'grande' : 'petite'>>.
  explanation: |
    On compare les images situées en <<M > 0 ? 'haut' : 'bas'>> des flèches, <<M>> et <<o>>. Le <<w>> est <<M>>, atteint en <<z>>.
  check: "<<w == 'maximum' ? '\\\\max' : '\\\\min'>>(<<A>> ; <<B>> ; <<C>> ; <<D>>)"
antecedents:
  draw: { r: 2..7, k: -9..12 }
  let:
    c: k - r * r
  where: c != 0 && abs(k) > 1
  prompt: |
    Soit $g$ définie sur $\R$ par $g(x) = x^2 <<signed(c)>>$. Quel est l'ensemble des antécédents de <<k>> ?
  right: $\{<<-r>> ; <<r>>\}$
  wrong:
    - choice: $\{<<k * k + c>>\}$
      mistake: |
        Tu as calculé l'image de <<k>>, au lieu de résoudre $g(x) = <<k>>$.
    - choice: $\{<<r>>\}$
      mistake: |
        Tu as oublié le nombre négatif dont le carré vaut <<r * r>>.
    - choice: $\{<<-r * r>> ; <<r * r>>\}$
      mistake: |
        Tu as pensé aux deux signes, mais oublié la racine carrée.
    - choice: $\{<<r * r>>\}$
      mistake: |
        C'est la valeur de $x^2$ : il reste à trouver $x$.
  explanation: |
    On résout $x^2 <<signed(c)>> = <<k>>$, soit $x^2 = <<r * r>>$. Les solutions sont <<-r>> et <<r>>.
  check:
    solve: x^2 <<signed(c)>> = <<k>>
associer-courbe:
  cases:
    - { t: p-tableau-bosse, r: 1, u: 2, v: 3, w: 4, a: -1, b: 1, c: 2, d: 0, m: maximum }
    - { t: p-tableau-creux, r: 4, u: 1, v: 2, w: 3, a: 2, b: -1, c: 0, d: 3, m: minimum }
  prompt: |
    Quelle courbe correspond à ce tableau de variations ?
    ![](<<t>>)
  drawing: candidates
  right: La courbe <<r>>
  wrong:
    - choice: La courbe <<u>>
      mistake: |
        Tu as échangé les deux lignes : le <<m>> vaut <<c>> et il est atteint en <<b>>.
    - choice: La courbe <<v>>
      mistake: |
        Tu as lu les flèches à l'envers : cette courbe varie dans l'autre sens.
    - choice: La courbe <<w>>
      mistake: |
        Tu n'as vérifié que le <<m>> : les images de $-2$ et de 3 sont échangées.
  explanation: |
    La courbe doit partir de $(-2 ; <<a>>)$, <<c > a ? 'monter' : 'descendre'>> jusqu'à $(<<b>> ; <<c>>)$, puis <<c > a ? 'redescendre' : 'remonter'>> jusqu'à $(3 ; <<d>>)$. C'est la courbe <<r>>.
lire-comparaison:
  cases:
    - { a: -2, b: 1, s: 1, p: 3, o: \ge, l: 1, i: 0 }
    - { a: -2, b: 1, s: -1, p: 3, o: ">", l: 0, i: 1 }
  let:
    u: a - 1
    v: b + 1
    A: "l ? '[<<u>> ; <<a>>] \\\\cup [<<b>> ; <<v>>]' : ']<<a>> ; <<b>>['"
    B: "l ? '[<<u>> ; <<a>>[ \\\\cup ]<<b>> ; <<v>>]' : '[<<a>> ; <<b>>]'"
    D: "l ? ']<<a>> ; <<b>>[' : '[<<u>> ; <<a>>] \\\\cup [<<b>> ; <<v>>]'"
    C: "l ? '[<<a>> ; <<b>>]' : '[<<u>> ; <<a>>[ \\\\cup ]<<b>> ; <<v>>]'"
  prompt: |
    Les fonctions $f$ et $g$ sont définies sur $[<<u>> ; <<v>>]$. Quel est l'ensemble des solutions de $f(x) <<o>> g(x)$ ?
  drawing: croisement
  right: $<<A>>$
  wrong:
    - choice: $<<D>>$
      mistake: |
        Tu as gardé exactement les abscisses qui ne sont pas solutions.
    - choice: '$<<l ? "[" : "]">><<a + p>> ; <<b + p>><<l ? "]" : "[">>$'
      mistake: |
        Tu as relevé les ordonnées des points d'intersection, au lieu de leurs abscisses.
    - choice: $<<B>>$
      mistake: |
        Tu as <<l ? 'exclu' : 'inclus'>> <<a>> et <<b>>, où les images sont égales. Or l'inégalité est <<l ? 'large' : 'stricte'>>.
    - choice: $<<C>>$
      mistake: |
        Tu as gardé les abscisses où la courbe de $f$ est en dessous.
  explanation: |
    Les courbes se coupent aux points d'abscisses <<a>> et <<b>>. $\mathcal{C}_f$ est au-dessus de $\mathcal{C}_g$ <<i ? 'entre' : "à l'extérieur de">> ces deux valeurs, que l'on <<l ? 'inclut' : 'exclut'>>.
  check:
    solve: x + <<p>> + <<s>> \times (x <<signed(-a)>>)(x <<signed(-b)>>) <<o>> x + <<p>>
    in: "[<<u>> ; <<v>>]"
comparer-images:
  cases:
    - { n: f, a: -6, b: -2, c: 1, d: 5, A: 2, B: -4, C: 7, D: -1, o: <, r: ">", v: croissante, w: décroissante }
    - { n: f, a: -7, b: -3, c: 0, d: 4, A: -2, B: 5, C: -1, D: 6, o: ">", r: <, v: décroissante, w: croissante }
  drawing: variations
  right: $f(<<c + 1>>) <<r>> f(<<c + 3>>)$
  wrong:
    - choice: $f(<<a + 1>>) <<o>> f(<<a + 3>>)$
      mistake: |
        Tu as inversé la règle : sur $[<<a>> ; <<b>>]$, $f$ est <<w>>.
    - choice: $f(<<b + 1>>) <<r>> f(<<b + 2>>)$
      mistake: |
        Tu as raisonné comme si $f$ était <<w>> sur $[<<b>> ; <<c>>]$. Elle y est <<v>>.
    - choice: $f(<<b + 2>>) <<o>> f(<<c + 3>>)$
      mistake: |
        Tu as comparé à travers <<c>>, où le sens change. Le tableau ne permet pas de conclure.
  explanation: |
    Les nombres <<c + 1>> et <<c + 3>> sont dans $[<<c>> ; <<d>>]$, où $f$ est strictement <<w>>. Donc $f(<<c + 1>>) <<r>> f(<<c + 3>>)$.
