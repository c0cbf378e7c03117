phrase-juste:
  - cases:
      - { a: 4, b: 9 }
    prompt: |
      Une fonction $g$ vérifie $g(<<a>>) = <<b>>$. Quelle phrase traduit cette égalité ?
    right: <<a>> est un antécédent de <<b>> par $g$
    wrong:
      - choice: <<b>> est un antécédent de <<a>> par $g$
        mistake: |
          Tu as échangé les rôles : l'antécédent est le nombre entre parenthèses.
      - choice: <<a>> est l'image de <<b>> par $g$
        mistake: |
          Tu as pris le nombre qui entre dans la fonction pour celui qui en sort.
      - choice: <<b>> est le produit de <<a>> par $g$
        mistake: |
          Tu as lu les parenthèses comme un produit. Or $g$ est le nom de la fonction.
    explanation: |
      Le nombre <<a>> entre dans la fonction et <<b>> en sort : <<a>> est un antécédent de <<b>>.
  - cases:
      - { a: 3, b: 8, phrase: 8 est l'image de 3 }
      - { a: 6, b: -1, phrase: $-1$ a pour antécédent 6 }
    prompt: |
      On sait que <<phrase>> par une fonction $h$. Quelle égalité traduit cette phrase ?
    right: $h(<<a>>) = <<b>>$
    wrong:
      - choice: $h(<<b>>) = <<a>>$
        mistake: |
          Tu as mis l'image entre les parenthèses : c'est la place de l'antécédent.
      - choice: $h \times <<a>> = <<b>>$
        mistake: |
          Tu as écrit un produit, mais $h$ n'est pas un nombre : c'est le nom de la fonction.
      - choice: $h \times <<b>> = <<a>>$
        mistake: |
          Tu as échangé l'image et l'antécédent, et traité $h$ comme un nombre.
    explanation: |
      L'antécédent, <<a>>, s'écrit entre les parenthèses. L'image, <<b>>, est le résultat : $h(<<a>>) = <<b>>$.
    unchecked: a sentence to translate
calculer-f-de-cinq:
  draw: { a: 2..9, b: -9..9, n: 2..9 }
  where: a != n
  prompt: |
    Soit $f$ la fonction définie par $f(x) = <<poly(a, b)>>$. Que vaut $f(<<n>>)$ ?
  right: $<<a * n + b>>$
  wrong:
    - choice: $<<(n - b) / a>>$
      when: whole((n - b) / a, 1)
      mistake: |
        Tu as cherché l'antécédent de <<n>>. On demande son image.
    - choice: $<<10 * a + n + b>>$
      mistake: |
        Tu as collé les chiffres : $<<a>>x$ devient $<<a>> \times <<n>>$, et non <<10 * a + n>>.
    - choice: $<<a + n + b>>$
      mistake: |
        Tu as calculé $<<a>> + <<n>>$, alors que $<<a>>x$ est un produit.
    - choice: $<<a * (n + b)>>$
      mistake: |
        Tu as calculé $<<n>> <<signed(b)>>$ d'abord. La multiplication est prioritaire.
    - choice: $<<poly(a * n, b * n)>>$
      mistake: |
        Tu as multiplié l'expression par <<n>>, au lieu de remplacer $x$ par <<n>>.
  explanation: |
    On remplace $x$ par <<n>> : $f(<<n>>) = <<a>> \times <<n>> <<signed(b)>> = <<a * n + b>>$.
  check: <<a>> \times <<n>> + <<b>>
image-tableau:
  draw: { a: -4..-1, b: 1..3, c: 4..6, d: 7..9, i: 0..3, j: 0..3, u: -6..12, v: -6..12, z: -6..12 }
  let:
    xs: '[a, b, c, d]'
    n: xs[i]
    autre: range(0, 3).find((k) => k != i && k != j)
    ys: 'xs.map((x, k) => (k == i ? u : k == j ? n : k == autre ? v : z))'
    voisin: 'i < 3 ? i + 1 : 2'
  where: i != j && voisin != j && distinct(a, b, c, d, u, v, z)
  prompt: |
    Voici un tableau de valeurs d'une fonction $g$.
    | $x$ | <<a>> | <<b>> | <<c>> | <<d>> |
    | $g(x)$ | <<ys[0]>> | <<ys[1]>> | <<ys[2]>> | <<ys[3]>> |
    Quelle est l'image de <<n>> par $g$ ?
  right: $<<u>>$
  wrong:
    - choice: $<<xs[j]>>$
      mistake: |
        Tu as cherché <<n>> dans la ligne des images : <<xs[j]>> est un antécédent de <<n>>.
    - choice: $<<xs[voisin]>>$
      mistake: |
        Tu as lu la valeur de $x$ voisine. L'image se lit juste en dessous de <<n>>.
    - choice: $<<ys[voisin]>>$
      mistake: |
        Tu as glissé d'une colonne : c'est l'image de <<xs[voisin]>>.
    - choice: $<<xs[j]>>$ et $<<u>>$
      mistake: |
        Tu as cherché <<n>> dans les deux lignes. Un nombre n'a qu'une image.
  explanation: |
    On repère <<n>> dans la ligne des $x$ et on lit en dessous : $g(<<n>>) = <<u>>$.
  check:
    python: print(dict(zip([<<a>>, <<b>>, <<c>>, <<d>>], <<ys>>))[<<n>>])
image-courbe:
  cases:
    - { nom: f, n: 3, y: -2, ante: -1, oppose: 4, allure: descend, points: [ [ -3, 4 ], [ -1, 3 ], [ 0, 2 ], [ 1, 1 ], [ 3, -2 ], [ 4, -3 ] ] }
    - { nom: f, n: -2, y: 3, ante: 4, oppose: 1, allure: descend, points: [ [ -3, 5 ], [ -2, 3 ], [ 0, 2 ], [ 2, 1 ], [ 4, -2 ] ] }
  prompt: |
    D'après ce graphique, quelle est l'image de <<n>> par la fonction $f$ ?
  drawing: courbe
  right: $<<y>>$
  wrong:
    - choice: $<<ante>>$
      mistake: |
        Tu as repéré <<n>> sur l'axe vertical : tu as lu un antécédent de <<n>>.
    - choice: $<<oppose>>$
      mistake: |
        Tu as lu l'image de <<-n>>, de l'autre côté de l'origine.
    - choice: $<<n>>$
      mistake: |
        Tu as trouvé le bon point, mais donné son abscisse. L'image est son ordonnée.
  explanation: |
    On part de <<n>> sur l'axe des abscisses et on <<y > 0 ? 'monte' : 'descend'>> jusqu'à la courbe. Le point atteint a pour ordonnée <<y>>, donc $f(<<n>>) = <<y>>$.
antecedents-courbe:
  cases:
    - { nom: g, n: 1, a: -2, b: 4, y: -3, allure: descend puis remonte, points: [ [ -3, 4 ], [ -2, 1 ], [ -1, -1 ], [ 1, -3 ], [ 3, -1 ], [ 4, 1 ], [ 5, 3 ] ] }
    - { nom: g, n: -1, a: -3, b: 2, y: 4, allure: monte puis descend, points: [ [ -4, -3 ], [ -3, -1 ], [ -2, 2 ], [ -1, 4 ], [ 1, 1 ], [ 2, -1 ], [ 3, -2 ] ] }
  prompt: |
    Lis sur ce graphique tous les antécédents de <<n>> par la fonction $g$.
  drawing: courbe
  right: $<<a>>$ et $<<b>>$
  wrong:
    - choice: $<<y>>$ seulement
      mistake: |
        Tu as lu l'image de <<n>>. Pour ses antécédents, on repère <<n>> sur l'axe vertical.
    - choice: $<<b>>$ seulement
      mistake: |
        Tu as regardé seulement à droite de l'axe vertical. La courbe passe aussi à cette hauteur à gauche.
    - choice: $(<<a>> ; <<n>>)$ et $(<<b>> ; <<n>>)$
      mistake: |
        Tu as donné les deux points. Les antécédents sont des nombres : leurs abscisses.
  explanation: |
    La droite horizontale d'ordonnée <<n>> coupe la courbe en deux points, d'abscisses <<a>> et <<b>>. Ce sont les antécédents de <<n>>.
formule-programme:
  - draw: { b: -9..9 }
    where: abs(b) > 1 && b != 3
    prompt: |
      À un nombre $x$, la fonction $h$ associe le résultat de ce programme : <<b > 0 ? 'ajouter' : 'soustraire'>> <<abs(b)>>, puis élever le résultat au carré. Quelle est l'expression de $h(x)$ ?
    right: $(x <<signed(b)>>)^2$
    wrong:
      - choice: $x^2 <<signed(b)>>$
        mistake: |
          Tu as élevé au carré d'abord : les deux étapes sont inversées.
      - choice: $2(x <<signed(b)>>)$
        mistake: |
          Tu as doublé le résultat au lieu de l'élever au carré.
      - choice: $x <<signed(b)>>^2$
        mistake: |
          Tu as oublié les parenthèses : seul le <<abs(b)>> est élevé au carré.
    explanation: |
      La première étape donne $x <<signed(b)>>$. On élève tout ce résultat au carré : $h(x) = (x <<signed(b)>>)^2$.
    check:
      test: X(1) = (1 + <<b>>)^2 \land X(11) = (11 + <<b>>)^2
  - draw: { a: 2..9, b: -9..9 }
    where: abs(b) > 1 && abs(b) != a
    prompt: |
      À un nombre $x$, la fonction $h$ associe le résultat de ce programme : élever au carré, multiplier le résultat par <<a>>, puis <<b > 0 ? 'ajouter' : 'soustraire'>> <<abs(b)>>. Quelle est l'expression de $h(x)$ ?
    right: $<<a>>x^2 <<signed(b)>>$
    wrong:
      - choice: $(<<a>>x)^2 <<signed(b)>>$
        mistake: |
          Tu as multiplié par <<a>> avant d'élever au carré.
      - choice: $<<a>>(x^2 <<signed(b)>>)$
        mistake: |
          Avec ces parenthèses, tu multiplies par <<a>> en dernier.
      - choice: $<<poly(2 * a, b)>>$
        mistake: |
          Tu as doublé $x$ au lieu de l'élever au carré.
      - choice: $(<<poly(a, b)>>)^2$
        mistake: |
          Tu as élevé au carré en dernier, alors que c'est la première étape.
    explanation: |
      On obtient $x^2$, puis $<<a>>x^2$, et enfin $h(x) = <<a>>x^2 <<signed(b)>>$.
    check:
      test: X(3) = 3^2 \times <<a>> + <<b>> \land X(5) = 5^2 \times <<a>> + <<b>>
  - draw: { a: 2..9, b: 2..9, op: [ 1, -1 ] }
    let:
      c: op * b
    where: a != b
    prompt: |
      À un nombre $x$, la fonction $h$ associe le résultat de ce programme : <<op > 0 ? 'ajouter' : 'soustraire'>> <<b>>, puis multiplier le résultat par <<a>>. Quelle est l'expression de $h(x)$ ?
    right: $<<a>>(x <<signed(c)>>)$
    wrong:
      - choice: $<<poly(a, c)>>$
        mistake: |
          Tu n'as multiplié que $x$ par <<a>>, et non tout le résultat.
      - choice: $<<b>>(x <<signed(op * a)>>)$
        mistake: |
          Tu as échangé les rôles de <<a>> et de <<b>>.
      - choice: $x <<signed(c)>> \times <<a>>$
        mistake: |
          Tu as oublié les parenthèses : seul le <<b>> est multiplié par <<a>>.
    explanation: |
      La première étape donne $x <<signed(c)>>$. On multiplie tout ce résultat par <<a>> : $h(x) = <<a>>(x <<signed(c)>>)$.
    check:
      test: X(1) = (1 + <<op>> \times <<b>>) \times <<a>> \land X(4) = (4 + <<op>> \times <<b>>) \times <<a>>
image-negatif:
  draw: { n: -9..-3, b: -7..7 }
  where: abs(b) > 1 && b != -n
  prompt: |
    Quelle est l'image de $<<n>>$ par la fonction $f : x \mapsto <<poly(1, b, 0)>>$ ?
  right: $<<n * n + b * n>>$
  wrong:
    - choice: $<<-n * n + b * n>>$
      mistake: |
        Tu as pris <<-n * n>> pour le carré de <<n>>. Avec les parenthèses, $<<n>>^2 = <<n * n>>$.
    - choice: $<<n * n - b * n>>$
      mistake: |
        Tu as donné le mauvais signe au produit $<<b>> \times <<n>>$ : il est <<b > 0 ? 'négatif' : 'positif'>>.
    - choice: $<<n * n + b + n>>$
      mistake: |
        Faute de parenthèses, $<<b>>x$ est devenu $<<b>> <<signed(n)>>$. C'est le produit $<<b>> \times <<n>>$.
    - choice: $<<2 * n + b * n>>$
      mistake: |
        Tu as doublé <<n>> au lieu de l'élever au carré.
  explanation: |
    $f(<<n>>) = <<n>>^2 <<signed(b)>> \times <<n>> = <<n * n>> <<signed(b * n)>> = <<n * n + b * n>>$.
  check: <<n>>^2 + <<b>> \times <<n>>
antecedent-calcul:
  draw: { a: 2..6, m: -5..5, s: -6..9 }
  let:
    b: a * m
    y: a * s + b
  where: abs(s) > 1 && y != 0 && abs(y) <= 40
  prompt: |
    Soit $g : x \mapsto <<poly(a, b)>>$. Quel est l'antécédent de <<y>> par $g$ ?
  right: $<<s>>$
  wrong:
    - choice: $<<a * y + b>>$
      mistake: |
        Tu as calculé l'image de <<y>>. Ici, <<y>> est le nombre qui sort de la fonction.
    - choice: $<<(y + b) / a>>$
      mistake: |
        Tu as <<b > 0 ? 'ajouté' : 'soustrait'>> <<abs(b)>> au lieu de <<b > 0 ? 'le soustraire' : "l'ajouter">>.
    - choice: $<<y / a - b>>$
      mistake: |
        Tu as commencé par diviser <<y>> par <<a>>. On défait d'abord la dernière opération.
    - choice: $<<y - b>>$
      mistake: |
        C'est la valeur de $<<a>>x$ : tu as oublié de diviser par <<a>>.
  explanation: |
    On cherche $x$ tel que $<<poly(a, b)>> = <<y>>$. On obtient $<<a>>x = <<y - b>>$, donc $x = <<s>>$.
  check:
    solve: <<poly(a, b)>> = <<y>>
point-sur-courbe:
  draw: { n: -6..6, c: -12..9 }
  let:
    y: n * n + c
  where: abs(n) > 2 && y * y + c != n && (2 * n + c) ** 2 + c != n
  prompt: |
    Quel point appartient à la courbe de la fonction $f$ définie par $f(x) = x^2 <<signed(c)>>$ ?
  right: $(<<n>> ; <<y>>)$
  wrong:
    - choice: $(<<y>> ; <<n>>)$
      mistake: |
        Tu as échangé les coordonnées : l'image se place en second.
    - choice: $(<<n>> ; <<2 * n + c>>)$
      mistake: |
        Tu as doublé <<n>> au lieu de l'élever au carré.
    - choice: $(<<2 * n + c>> ; <<n>>)$
      mistake: |
        Tu as doublé <<n>> au lieu de l'élever au carré, puis échangé les coordonnées.
    - choice: $(<<-abs(n)>> ; <<c - n * n>>)$
      mistake: |
        Tu as pris <<-n * n>> pour le carré de <<-abs(n)>>. Ce carré vaut <<n * n>>.
  explanation: |
    Un point est sur la courbe si son ordonnée est l'image de son abscisse. Or $f(<<n>>) = <<n>>^2 <<signed(c)>> = <<y>>$ : le point $(<<n>> ; <<y>>)$ convient.
  check:
    test: X_2 = (X_1)^2 + <<c>>
aire-affiche:
  - cases:
      - { connu: largeur, autre: longueur, mot: plus, s: 1 }
      - { connu: longueur, autre: largeur, mot: moins, s: -1 }
    draw: { n: [ 8, 10, 12, 15, 18, 25, 30 ] }
    let:
      b: s * n
    prompt: |
      Une affiche rectangulaire a une <<connu>> de $x$ cm. Sa <<autre>> mesure <<n>> cm de <<mot>>. Quelle expression $A(x)$ donne son aire, en cm² ?
    right: $<<poly(1, b, 0)>>$
    wrong:
      - choice: $<<poly(1, 0, b)>>$
        mistake: |
          En développant $x(x <<signed(b)>>)$, tu as oublié de multiplier <<n>> par $x$.
      - choice: $<<poly(4, 2 * b)>>$
        mistake: |
          Tu as exprimé le périmètre de l'affiche.
      - choice: $<<n>>x$
        mistake: |
          Tu as pris <<n>> pour la <<autre>>, qui vaut $x <<signed(b)>>$.
      - choice: $(x <<signed(b)>>)^2$
        mistake: |
          Tu as multiplié la <<autre>> par elle-même, comme pour un carré.
    explanation: |
      La <<autre>> est $x <<signed(b)>>$. Donc $A(x) = x(x <<signed(b)>>) = <<poly(1, b, 0)>>$.
    check: x \times (x + <<s>> \times <<n>>)
  - cases:
      - { mot: double, k: 2 }
      - { mot: triple, k: 3 }
    draw: { b: [ -10, -8, -5, 4, 6, 15 ] }
    prompt: |
      Une banderole rectangulaire a une largeur de $x$ cm. Sa longueur mesure <<abs(b)>> cm de <<b > 0 ? 'plus' : 'moins'>> que le <<mot>> de sa largeur. Quelle expression $A(x)$ donne son aire, en cm² ?
    right: $<<poly(k, b, 0)>>$
    wrong:
      - choice: $<<poly(k, 0, b)>>$
        mistake: |
          En développant, tu as oublié de multiplier <<abs(b)>> par $x$.
      - choice: $<<poly(k, k * b, 0)>>$
        mistake: |
          Tu as pris $<<k>>(x <<signed(b)>>)$ pour longueur, au lieu de $<<poly(k, b)>>$.
      - choice: $<<poly(2 * k + 2, 2 * b)>>$
        mistake: |
          Tu as exprimé le périmètre de la banderole.
      - choice: $<<poly(k, b)>>$
        mistake: |
          C'est la longueur : tu as oublié de la multiplier par la largeur.
    explanation: |
      La longueur est $<<poly(k, b)>>$. Donc $A(x) = x(<<poly(k, b)>>) = <<poly(k, b, 0)>>$.
    check: x \times (<<k>> \times x + <<b>>)
