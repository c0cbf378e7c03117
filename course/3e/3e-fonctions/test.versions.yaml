image-trinome:
  draw: { a: [ -4, -3, -2, 2, 3 ], b: -5..5, c: -9..9, n: [ -2, -3, -4 ] }
  let:
    y: a * n * n + b * n + c
  where: abs(a * n) <= 12 && abs(b) > 1
  prompt: |
    La fonction $f$ est définie par $f(x) = <<poly(a, b, c)>>$. Calcule l'image de $<<n>>$ par $f$.
  right: $<<y>>$
  wrong:
    - choice: $<<y - 2 * a * n * n>>$
      mistake: |
        Tu as pris <<-n * n>> pour le carré de <<n>>. Ce carré vaut <<n * n>>.
    - choice: $<<y - 2 * b * n>>$
      mistake: |
        Tu as donné le mauvais signe au terme $<<b>>x$ : il vaut <<b * n>>.
    - choice: $<<(a * n) ** 2 + b * n + c>>$
      mistake: |
        Tu as multiplié <<a>> par <<n>> avant d'élever au carré. Le carré est prioritaire.
    - choice: $<<a * n * n + b + n + c>>$
      mistake: |
        Faute de parenthèses, $<<b>>x$ est devenu $<<b>> <<signed(n)>>$ au lieu d'un produit.
  explanation: |
    $f(<<n>>) = <<a>> \times <<n>>^2 <<signed(b)>> \times <<n>> <<signed(c)>> = <<a * n * n>> <<signed(b * n)>> <<signed(c)>> = <<y>>$.
  check: <<a>> \times <<n>>^2 + <<b>> \times <<n>> + <<c>>
formule-tableur:
  - cases:
      - { a: 3, b: 4, n: 2 }
    prompt: |
      Dans ce tableur, la ligne 2 doit donner les images des nombres de la ligne 1 par $g : x \mapsto <<a>>x^2 - <<b>>$.
      | Ligne | A | B | C | D |
      | 1 | $x$ | 2 | 3 | 4 |
      | 2 | $g(x)$ | 8 | 23 | 44 |
      Quelle formule a-t-on saisie en B2, puis étirée vers la droite ?
    right: '`=3*B1*B1-4`'
    wrong:
      - choice: '`=3*B2*B2-4`'
        mistake: |
          Tu as utilisé B2, la cellule du résultat. La valeur de $x$ est en B1.
      - choice: '`=3*B1*2-4`'
        mistake: |
          Tu as doublé au lieu d'élever au carré : en C2, on lirait 14.
      - choice: '`=3*B2*2-4`'
        mistake: |
          Tu as pris la cellule du résultat, et confondu le carré et le double.
    explanation: |
      On remplace $x$ par B1, et $x^2$ par `B1*B1`. Une fois la formule étirée, B1 devient C1, puis D1.
  - prompt: |
      Dans ce tableur, on a saisi `=B1*(B1+3)` en B2, puis étiré la formule vers la droite.
      | Ligne | A | B | C | D |
      | 1 | $x$ | 1 | 4 | 7 |
      | 2 | $g(x)$ | 4 | 28 | 70 |
      Quelle formule la cellule D2 contient-elle ?
    right: '`=D1*(D1+3)`'
    wrong:
      - choice: '`=B1*(B1+3)`'
        mistake: |
          Tu as gardé la formule telle quelle : elle afficherait encore 4.
      - choice: '`=B3*(B3+3)`'
        mistake: |
          Tu as changé le numéro de ligne, comme si on étirait vers le bas.
      - choice: '`=D2*(D2+3)`'
        mistake: |
          Tu as utilisé la cellule du résultat. La valeur de $x$ est au-dessus, en D1.
    explanation: |
      Quand on étire vers la droite, la lettre de la colonne avance et le numéro de ligne reste : B1 devient C1, puis D1.
  - prompt: |
      Dans ce tableur, la colonne B doit donner les images des nombres de la colonne A par $g : x \mapsto 5(x - 2)$.
      | Ligne | A | B |
      | 1 | $x$ | $g(x)$ |
      | 2 | 6 | 20 |
      | 3 | 9 | 35 |
      Quelle formule a-t-on saisie en B2, puis étirée vers le bas ?
    right: '`=5*(A2-2)`'
    wrong:
      - choice: '`=5*A2-2`'
        mistake: |
          Tu as oublié les parenthèses : le tableur afficherait 28.
      - choice: '`=5*(B1-2)`'
        mistake: |
          Tu as pris la cellule du dessus, qui contient un titre. Ici, $x$ est à gauche, en A2.
      - choice: '`=5*B1-2`'
        mistake: |
          Tu as oublié les parenthèses, et pris la cellule du dessus au lieu de A2.
    explanation: |
      La valeur de $x$ est en A2, et les parenthèses restent. Une fois la formule étirée, A2 devient A3.
tous-les-antecedents:
  cases:
    - { nom: f, n: 2, a: -4, b: 1, c: 3, y: 4, allure: 'descend, monte, puis redescend', points: [ [ -5, 4 ], [ -4, 2 ], [ -3, -1 ], [ -2, -2 ], [ 0, 1 ], [ 1, 2 ], [ 2, 4 ], [ 3, 2 ], [ 4, -1 ] ] }
    - { nom: f, n: 1, a: -3, b: -1, c: 4, y: -4, allure: 'monte, descend, puis remonte', points: [ [ -4, -2 ], [ -3, 1 ], [ -2, 3 ], [ -1, 1 ], [ 0, -2 ], [ 1, -4 ], [ 3, -1 ], [ 4, 1 ], [ 5, 3 ] ] }
  prompt: |
    Voici la courbe d'une fonction $f$. Quels sont tous les nombres $x$ tels que $f(x) = <<n>>$ ?
  drawing: courbe
  right: $<<a>>$ ; $<<b>>$ et $<<c>>$
  wrong:
    - choice: $<<y>>$ seulement
      mistake: |
        Tu as lu $f(<<n>>)$. Ici, <<n>> est l'image : il se repère sur l'axe vertical.
    - choice: $<<b>>$ et $<<c>>$ seulement
      mistake: |
        Tu as oublié le point le plus à gauche de la courbe à cette hauteur.
    - choice: $<<a>>$ seulement
      mistake: |
        Tu as arrêté ta lecture au premier point. Un nombre peut avoir plusieurs antécédents.
  explanation: |
    On cherche les antécédents de <<n>>. La droite horizontale d'ordonnée <<n>> coupe la courbe en trois points, d'abscisses <<a>>, <<b>> et <<c>>.
formule-du-tableau:
  - draw: { a: [ -3, -2, 2, 3, 4 ], c: -6..6, n: [ 2, 3 ] }
    let:
      y: a * n * n + c
    prompt: |
      Une seule de ces expressions de $h(x)$ s'accorde avec tout le tableau. Laquelle ?
      | $x$ | $-1$ | 0 | 1 | <<n>> |
      | $h(x)$ | <<a + c>> | <<c>> | <<a + c>> | <<y>> |
    right: $<<poly(a, 0, c)>>$
    wrong:
      - choice: $<<poly(a, c)>>$
        mistake: |
          Tu n'as testé que 0 et 1 : pour $x = <<n>>$, on obtient <<a * n + c>>.
      - choice: $<<poly(-a, c)>>$
        mistake: |
          Tu n'as testé que les deux premières colonnes : pour $x = 1$, on obtient <<c - a>>.
      - choice: $(<<a>>x)^2 <<signed(c)>>$
        mistake: |
          En testant, tu n'as élevé que $x$ au carré. Or le carré porte sur toute la parenthèse : pour $x = 1$, on obtient <<a * a + c>>.
      - choice: $<<poly(1, a - 1, c)>>$
        mistake: |
          Tu as sauté la première colonne : pour $x = -1$, on obtient <<2 - a + c>>.
    explanation: |
      L'expression $<<poly(a, 0, c)>>$ vaut <<a + c>> pour $x = -1$ et pour $x = 1$, <<c>> pour $x = 0$, et <<y>> pour $x = <<n>>$. Chacune des autres échoue sur au moins une colonne.
    check:
      test: X(-1) = <<a + c>> \land X(0) = <<c>> \land X(1) = <<a + c>> \land X(<<n>>) = <<y>>
  - draw: { a: [ -4, -3, -2, 3, 4, 5 ], c: -6..6, n: [ 2, 3, 4 ] }
    let:
      y: a * n + c
    where: abs(c) > 1 && abs(c) != abs(a)
    prompt: |
      Une seule de ces expressions de $h(x)$ s'accorde avec tout le tableau. Laquelle ?
      | $x$ | $-1$ | 0 | 1 | <<n>> |
      | $h(x)$ | <<c - a>> | <<c>> | <<a + c>> | <<y>> |
    right: $<<poly(a, c)>>$
    wrong:
      - choice: $<<poly(a, 0, c)>>$
        mistake: |
          Tu n'as testé que 0 et 1 : pour $x = -1$, on obtient <<a + c>>.
      - choice: $<<poly(-a, 0, c)>>$
        mistake: |
          Tu n'as testé que les deux premières colonnes : pour $x = 1$, on obtient <<c - a>>.
      - choice: $<<poly(c, a)>>$
        mistake: |
          Tu n'as testé que $x = 1$ : pour $x = 0$, on obtient <<a>>.
    explanation: |
      L'expression $<<poly(a, c)>>$ donne bien, dans l'ordre, <<c - a>>, <<c>>, <<a + c>> et <<y>>. Chacune des autres échoue sur au moins une colonne.
    check:
      test: X(-1) = <<c - a>> \land X(0) = <<c>> \land X(1) = <<a + c>> \land X(<<n>>) = <<y>>
duree-serre:
  cases:
    - { appareil: ventilateur, condition: dépasse, cote: au-dessus, t: 16, a: 8, b: 22, points: [ [ 0, 12 ], [ 4, 8 ], [ 8, 16 ], [ 14, 28 ], [ 22, 16 ], [ 24, 12 ] ] }
    - { appareil: chauffage, condition: est inférieur à, cote: au-dessous, t: 12, a: 2, b: 8, points: [ [ 0, 16 ], [ 2, 12 ], [ 5, 6 ], [ 8, 12 ], [ 16, 28 ], [ 24, 16 ] ] }
  prompt: |
    La fonction $T$, représentée ici, donne la température d'une serre selon l'heure. Un <<appareil>> fonctionne tant que $T(x)$ <<condition>> <<t>>. Pendant combien de temps fonctionne-t-il ce jour-là ?
  drawing: temperatures
  right: <<b - a>> h
  wrong:
    - choice: <<(b - a) / 2>> h
      mistake: |
        Tu as compté les carreaux, qui valent 2 h chacun.
    - choice: <<a>> h
      mistake: |
        Tu as donné le premier antécédent de <<t>> : c'est l'heure de la mise en marche.
    - choice: <<24 - b + a>> h
      mistake: |
        Tu as mesuré la durée pendant laquelle le <<appareil>> est arrêté.
    - choice: <<b>> h
      mistake: |
        Tu as donné le second antécédent de <<t>> : c'est l'heure de l'arrêt.
  explanation: |
    Les antécédents de <<t>> sont <<a>> et <<b>>. La courbe est <<cote>> de <<t>> entre ces deux heures : le <<appareil>> fonctionne pendant $<<b>> - <<a>> = <<b - a>>$ heures.
reconnaitre-courbe:
  cases:
    - { a: 1, c: -3, bonne: 2, droite: 4, retournee: 1, decalee: 3, courbes: [ [ -1, 0, -3 ], [ 1, 0, -3 ], [ 1, 0, 3 ], [ 0, 1, -3 ] ] }
    - { a: -1, c: -1, bonne: 4, droite: 1, retournee: 3, decalee: 2, courbes: [ [ 0, -1, -1 ], [ -1, 0, 1 ], [ 1, 0, -1 ], [ -1, 0, -1 ] ] }
  prompt: |
    Quelle courbe représente la fonction $f : x \mapsto <<poly(a, 0, c)>>$ ?
  drawing: courbes-au-choix
  right: La courbe <<bonne>>
  wrong:
    - choice: La courbe <<droite>>
      mistake: |
        Tu as oublié le carré : $f(2)$ vaut <<4 * a + c>>, et non <<2 * a + c>>.
    - choice: La courbe <<retournee>>
      mistake: |
        Tu n'as vérifié que $f(0)$, ou changé le signe devant $x^2$ : $f(1)$ vaut <<a + c>>, et non <<c - a>>.
    - choice: La courbe <<decalee>>
      mistake: |
        Tu as perdu le signe du dernier terme : $f(0)$ vaut <<c>>, et non <<-c>>.
  explanation: |
    On calcule quelques images : $f(0) = <<c>>$, $f(1) = <<a + c>>$ et $f(-1) = <<a + c>>$. Seule la courbe <<bonne>> passe par les trois points correspondants.
  check:
    python: print(*[i + 1 for i, (p, q, r) in enumerate(<<courbes>>) if all(p * x * x + q * x + r == <<a>> * x ** 2 + <<c>> for x in range(-2, 3))])
antecedent-programme:
  draw: { a: [ -5, -4, -2, 2, 4, 5 ], b: -9..9, s: -6..6 }
  let:
    y: a * s + b
  where: abs(s) > 1 && abs(b) > 1 && abs(y) < 20 && y != 0
  prompt: |
    La fonction $p$ associe à un nombre le résultat de ce programme : <<a > 0 ? 'ajouter' : 'soustraire'>> <<abs(a)>>, multiplier le résultat par le nombre de départ, puis soustraire le carré du nombre de départ et <<b > 0 ? 'ajouter' : 'retirer'>> <<abs(b)>>. Quel est l'antécédent de <<y>> par $p$ ?
  right: $<<s>>$
  wrong:
    - choice: $<<a * y + b>>$
      mistake: |
        Tu as appliqué le programme à <<y>> : c'est son image.
    - choice: $<<(y + b) / a>>$
      mistake: |
        Dans $<<poly(a, b)>> = <<y>>$, tu as changé <<b>> de membre sans changer son signe.
    - choice: $<<y - b - a>>$
      mistake: |
        À partir de $<<a>>x = <<y - b>>$, tu as <<a > 0 ? 'soustrait' : 'ajouté'>> <<abs(a)>> au lieu de diviser par <<a>>.
    - choice: $<<y - b>>$
      mistake: |
        C'est la valeur de $<<a>>x$ : tu as oublié la division.
  explanation: |
    $p(x) = (x <<signed(a)>>) \times x - x^2 <<signed(b)>> = <<poly(a, b)>>$.
    On résout $<<poly(a, b)>> = <<y>>$ : $<<a>>x = <<y - b>>$, donc $x = <<s>>$.
  check:
    solve: (x + <<a>>) \times x - x^2 + <<b>> = <<y>>
deux-antecedents:
  draw: { u: -7..7, s: -7..7 }
  let:
    b: -u - s
    y: -u * s
  where: abs(b) > 1 && abs(u) > 1 && abs(s) > 1 && u != s && abs(y) <= 20
  prompt: |
    Soit $g : x \mapsto <<poly(1, b, 0)>>$. On sait que <<u>> est un antécédent de <<y>> par $g$. Quel autre nombre est aussi un antécédent de <<y>> ?
  right: $<<s>>$
  wrong:
    - choice: $<<-u>>$
      mistake: |
        Tu as pris l'opposé de <<u>>. Le carré reste le même, mais pas le terme $<<b>>x$ : $g(<<-u>>) = <<u * u - b * u>>$.
    - choice: $<<y * y + b * y>>$
      mistake: |
        Tu as calculé l'image de <<y>>, pas l'un de ses antécédents.
    - choice: $<<-s>>$
      mistake: |
        Tu as donné le mauvais signe au terme $<<b>>x$. En fait, $g(<<-s>>) = <<s * s - b * s>>$.
  explanation: |
    On cherche, parmi les nombres proposés, celui dont l'image est <<y>> : $g(<<s>>) = <<s>>^2 <<signed(b)>> \times <<s>> = <<s * s>> <<signed(b * s)>> = <<y>>$.
  check:
    test: X^2 + <<b>> \times X = <<y>>
aire-terrasse:
  - cases:
      - { L: 12, h: 8, inconnue: AM }
    drawing: terrasse-cotee
    right: $<<L * h>> - <<h / 2>>x$
    wrong:
      - choice: $<<L * h>> - <<h>>x$
        mistake: |
          Tu as oublié de diviser par 2 dans l'aire du triangle $AMD$.
      - choice: $<<h / 2>>x$
        mistake: |
          Tu as donné l'aire du triangle $AMD$, qu'il faut retirer à celle du rectangle.
      - choice: $<<L * h / 2>> - <<h / 2>>x$
        mistake: |
          Tu as calculé l'aire d'un triangle de base $<<L>> - x$. La terrasse a quatre côtés.
    explanation: |
      Le rectangle a une aire de $<<L>> \times <<h>> = <<L * h>>$ m². Le triangle $AMD$ a pour aire $\frac{<<h>> \times x}{2} = <<h / 2>>x$. Donc $S(x) = <<L * h>> - <<h / 2>>x$.
    check: <<L>> \times <<h>> - \frac{<<h>> \times x}{2}
  - cases:
      - { L: 9, h: 4, inconnue: MB }
    prompt: |
      $ABCD$ est un rectangle et $M$ est un point de $[AB]$. On note $x$ la longueur $MB$, en mètres. La fonction $S$ associe à $x$ l'aire de la terrasse $MBCD$, en m². Quelle est l'expression de $S(x)$ ?
    drawing: terrasse-cotee
    right: $<<L * h / 2>> + <<h / 2>>x$
    wrong:
      - choice: $<<L * h>> - <<h / 2>>x$
        mistake: |
          Tu as pris $x$ pour la longueur $AM$, qui vaut $<<L>> - x$.
      - choice: $<<L * h / 2>> - <<h / 2>>x$
        mistake: |
          En retirant $<<L * h / 2>> - <<h / 2>>x$, tu as oublié de changer le signe du second terme, ou tu as gardé l'aire de $AMD$.
      - choice: $<<h>>x$
        mistake: |
          Tu as calculé l'aire d'un rectangle de côtés $x$ et <<h>>. La terrasse est plus grande.
    explanation: |
      Le triangle $AMD$ a pour aire $\frac{<<h>>(<<L>> - x)}{2} = <<L * h / 2>> - <<h / 2>>x$. On la retire des <<L * h>> m² du rectangle : $S(x) = <<L * h / 2>> + <<h / 2>>x$.
    check: <<L>> \times <<h>> - \frac{<<h>> \times (<<L>> - x)}{2}
recette-concert:
  cases:
    - { mot: baisse, effet: plus, s: -1 }
    - { mot: hausse, effet: moins, s: 1 }
  draw: { N: [ 200, 300, 400 ], p: 8..15, m: [ 10, 20, 25, 30, 50 ], n: 2..5 }
  let:
    P: p + s * n
    Q: N - s * m * n
  where: Q >= N / 2 && P > 5 && (P <= 11 || Q % 100 == 0) && Q % 10 == 0
  prompt: |
    Une salle vend <<N>> billets quand le billet coûte <<p>> €. Chaque <<mot>> de 1 € fait vendre <<m>> billets de <<effet>>. La fonction $R$ associe à une <<mot>> de $x$ euros la recette totale, en euros. Que vaut $R(<<n>>)$ ?
  right: $<<P * Q>>$
  wrong:
    - choice: $<<P * N>>$
      mistake: |
        Tu as changé le prix sans changer le nombre de billets vendus.
    - choice: $<<P * (N - s * m)>>$
      mistake: |
        Tu as compté <<m>> billets de <<effet>> une seule fois, et non <<n>> fois.
    - choice: $<<p * Q>>$
      mistake: |
        Tu as gardé le prix de <<p>> € : les <<Q>> billets sont vendus <<P>> € chacun.
    - choice: $<<n * Q>>$
      mistake: |
        Tu as pris <<n>> € pour le prix du billet : c'est seulement la <<mot>>.
  explanation: |
    Le billet coûte $<<p>> <<signed(s, 'x')>>$ euros et on en vend $<<N>> <<signed(-s * m, 'x')>>$.
    Ainsi $R(<<n>>) = <<P>> \times <<Q>> = <<P * Q>>$ : la recette est de <<P * Q>> €.
  check: (<<p>> + <<s>> \times <<n>>) \times (<<N>> - <<s>> \times <<m>> \times <<n>>)
