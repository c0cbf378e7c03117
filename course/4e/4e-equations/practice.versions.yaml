defaire-addition:
  cases:
    - { s: 1, verb: soustrait, slip: ajouté }
    - { s: -1, verb: ajoute, slip: soustrait }
  draw: { n: 4..9, b: -7..-2 }
  let:
    a: s * n
  where: n != -b
  prompt: |
    Quelle est la solution de l'équation $x <<signed(a)>> = <<b>>$ ?
  right: $<<b - a>>$
  wrong:
    - choice: $<<b + a>>$
      mistake: |
        Tu as <<slip>> <<n>> à droite, alors qu'on <<verb>> <<n>> aux deux membres.
    - choice: $<<a - b>>$
      mistake: |
        Tu as calculé $<<a>> - <<b>>$ au lieu de $<<b>> - <<a>>$.
    - choice: $<<b>>$
      mistake: |
        Tu as effacé le terme <<a>> à gauche sans rien changer à droite.
  explanation: |
    On <<verb>> <<n>> aux deux membres : $x = <<b>> <<signed(-a)>> = <<b - a>>$.
  check:
    solve: x <<signed(a)>> = <<b>>
defaire-produit:
  cases:
    - { s: 1 }
    - { s: -1 }
  draw: { a: [3, 7, 9], n: 2..10 }
  let:
    b: s * n
  where: gcd(a, n) == 1
  prompt: |
    Résous l'équation $<<a>>x = <<b>>$.
  right: $<<frac(b, a)>>$
  wrong:
    - choice: $<<frac(a, b)>>$
      mistake: |
        Ta fraction est à l'envers : on divise par <<a>>, le nombre qui multiplie $x$.
    - choice: $<<b - a>>$
      mistake: |
        Tu as soustrait <<a>>. Or $<<a>>x$ est un produit : il faut diviser.
    - choice: $<<a * b>>$
      mistake: |
        Tu as multiplié par <<a>>. Pour défaire cette multiplication, il faut diviser.
    - choice: $<<frac(-b, a)>>$
      mistake: |
        Tu as divisé par <<-a>>. Le facteur <<a>> ne change pas de signe quand on divise.
  explanation: |
    L'inconnue est multipliée par <<a>>. On divise donc les deux membres par <<a>>, ce qui donne $x = <<frac(b, a)>>$.
  check:
    solve: <<a>>x = <<b>>
valeur-des-membres:
  draw: { x: [3, 5, 6], a: 2..4, b: 2..7, c: 5..7, d: 1..4 }
  let:
    L: a * x + b
    R: c * x - d
  where: a + x + b > 9
  prompt: |
    On teste le nombre <<x>> dans l'équation $<<a>>x + <<b>> = <<c>>x - <<d>>$. Que trouve-t-on ?
  right: <<L>> à gauche, <<R>> à droite
  wrong:
    - choice: <<10 * a + x + b>> à gauche, <<10 * c + x - d>> à droite
      mistake: |
        Tu as collé les chiffres. Pour $x = <<x>>$, $<<a>>x$ vaut $<<a>> \times <<x>>$, et non <<10 * a + x>>.
    - choice: <<a + x + b>> à gauche, <<c + x - d>> à droite
      mistake: |
        Tu as lu $<<a>>x$ comme $<<a>> + x$ et $<<c>>x$ comme $<<c>> + x$. Ce sont des produits.
    - choice: <<a * (x + b)>> à gauche, <<c * (x - d)>> à droite
      mistake: |
        Tu as calculé $<<x>> + <<b>>$ et $<<x>> - <<d>>$ d'abord. Les multiplications sont prioritaires.
  explanation: |
    À gauche, $<<a>> \times <<x>> + <<b>> = <<L>>$. À droite, $<<c>> \times <<x>> - <<d>> = <<R>>$. Donc <<x>> <<L == R ? 'est' : "n'est pas">> solution.
  check:
    python: print(<<a>> * <<x>> + <<b>>, "à gauche,", <<c>> * <<x>> - <<d>>, "à droite")
premiere-etape:
  cases:
    - { s: 1, verb: soustrait, slip: ajouté }
    - { s: -1, verb: ajoute, slip: soustrait }
  draw: { a: 3..8, n: 2..8, x: 3..8 }
  let:
    b: s * n
    c: a * x + b
  where: a != n && c > 12
  prompt: |
    Quelle équation a la même solution que $<<poly(a, b)>> = <<c>>$ ?
  right: $<<a>>x = <<c - b>>$
  wrong:
    - choice: $<<a>>x = <<c + b>>$
      mistake: |
        Tu as <<slip>> <<n>> à droite, alors qu'on <<verb>> <<n>> aux deux membres.
    - choice: $<<a>>x = <<c>>$
      mistake: |
        Tu as effacé le terme <<b>> à gauche sans rien changer à droite.
    - choice: $<<a + b>>x = <<c>>$
      mistake: |
        Tu as réduit $<<poly(a, b)>>$ en $<<a + b>>x$. Or le terme <<b>> ne contient pas $x$.
    - choice: $x <<signed(b)>> = <<c - a>>$
      mistake: |
        Tu as retiré <<a>> de chaque côté. Or <<a>> multiplie $x$ : une soustraction ne l'enlève pas.
  explanation: |
    On <<verb>> <<n>> aux deux membres. Il reste $<<a>>x$ à gauche, et $<<c>> <<signed(-b)>> = <<c - b>>$ à droite.
  check:
    equation: <<poly(a, b)>> = <<c>>
deux-operations:
  cases:
    - { s: 1, verb: soustrait, slip: ajouté }
    - { s: -1, verb: ajoute, slip: soustrait }
  draw: { a: [3, 4, 6, 7], n: 2..4, x: 5..8 }
  let:
    b: s * n * a
    c: a * x + b
  prompt: |
    Quel nombre est solution de l'équation $<<poly(a, b)>> = <<c>>$ ?
  right: $<<x>>$
  wrong:
    - choice: $<<(c + b) / a>>$
      mistake: |
        Tu as <<slip>> <<n * a>> à droite, alors qu'on <<verb>> <<n * a>> aux deux membres.
    - choice: $<<c / a>>$
      mistake: |
        Tu as effacé le terme <<b>> à gauche sans rien changer à droite.
    - choice: $<<a * x - a>>$
      mistake: |
        Après $<<a>>x = <<a * x>>$, tu as soustrait <<a>> au lieu de diviser par <<a>>.
    - choice: $<<c / a - b>>$
      mistake: |
        Tu as d'abord divisé par <<a>>, mais sans diviser le terme <<b>>.
  explanation: |
    On <<verb>> <<n * a>> aux deux membres : $<<a>>x = <<a * x>>$. On les divise ensuite par <<a>> : $x = <<x>>$.
  check:
    solve: <<poly(a, b)>> = <<c>>
coefficient-negatif:
  cases:
    - { s: 1 }
    - { s: -1 }
  draw: { a: 3..5, n: 2..4, m: 2..7 }
  let:
    x: s * m
    b: n * a
    c: b - a * x
  where: c != 0
  prompt: |
    Résous l'équation $-<<a>>x + <<b>> = <<c>>$.
  right: $<<x>>$
  wrong:
    - choice: $<<-x>>$
      mistake: |
        Tu as perdu le signe moins : on divise <<c - b>> par <<-a>>, et non par <<a>>.
    - choice: $<<-(c + b) / a>>$
      mistake: |
        Tu as ajouté <<b>> à droite au lieu de le soustraire.
    - choice: $<<c - b + a>>$
      mistake: |
        Après $-<<a>>x = <<c - b>>$, tu as ajouté <<a>>. Or <<-a>> multiplie $x$ : on divise par <<-a>>.
    - choice: $<<-c / a>>$
      mistake: |
        Tu as retiré <<b>> à gauche sans le retirer à droite.
  explanation: |
    On soustrait <<b>> aux deux membres : $-<<a>>x = <<c - b>>$. On les divise par <<-a>> : $x = <<x>>$.
  check:
    solve: -<<a>>x + <<b>> = <<c>>
traduire-achat:
  - cases:
      - { n: 4, b: 3, t: 25 }
    prompt: |
      Léna achète quatre livres à $x$ euros chacun. Avec <<b>> € de remise sur le total, elle paie <<t>> €. Quelle équation convient ?
    right: $<<n>>x - <<b>> = <<t>>$
    wrong:
      - choice: $<<n>>(x - <<b>>) = <<t>>$
        mistake: |
          Tu as retiré <<b>> € à chaque livre. La remise ne compte qu'une fois.
      - choice: $<<n>>x + <<b>> = <<t>>$
        mistake: |
          Tu as ajouté la remise, alors qu'elle fait baisser le prix.
      - choice: $<<n>>(x + <<b>>) = <<t>>$
        mistake: |
          Tu as ajouté <<b>> € à chaque livre. La remise se retire, et une seule fois.
    explanation: |
      Les quatre livres coûtent $<<n>>x$ euros. Après la remise, il reste $<<n>>x - <<b>>$ euros, soit <<t>> euros.
    check:
      equation: x + x + x + x - <<b>> = <<t>>
  - cases:
      - { n: 5, b: 2, t: 45 }
    prompt: |
      Cinq amis prennent chacun une pizza à $x$ euros et un jus à <<b>> €. Le total est de <<t>> €. Quelle équation convient ?
    right: $<<n>>(x + <<b>>) = <<t>>$
    wrong:
      - choice: $<<n>>x + <<b>> = <<t>>$
        mistake: |
          Tu n'as compté qu'un jus. Chacun des cinq amis en prend un.
      - choice: $<<b>>x + <<n>> = <<t>>$
        mistake: |
          Tu as compté <<b>> pizzas et un seul jus à <<n>> €. Il y a cinq pizzas et cinq jus.
      - choice: $<<b>>(x + <<n>>) = <<t>>$
        mistake: |
          Tu as échangé le nombre d'amis et le prix d'un jus.
    explanation: |
      Chaque ami paie $x + <<b>>$ euros. On multiplie toute cette somme par <<n>> pour obtenir <<t>> euros.
    check:
      equation: 5x + 5 \times <<b>> = <<t>>
balance-sacs:
  cases:
    - { a: 4, c: 1, left: Quatre, right: un sac, x: 5, b: 6 }
    - { a: 3, c: 1, left: Trois, right: un sac, x: 4, b: 5 }
  let:
    d: (a - c) * x + b
  prompt: |
    <<left>> sacs et <<b>> kg équilibrent <<right>> et <<d>> kg. Tous les sacs sont identiques. Combien pèse un sac ?
  drawing: sacs
  right: <<x>> kg
  wrong:
    - choice: <<(d + b) / (a - c)>> kg
      mistake: |
        Tu as ajouté <<b>> kg à droite au lieu de les retirer des deux plateaux.
    - choice: <<(d - b) / (a + c)>> kg
      mistake: |
        Tu as divisé <<d - b>> par <<a + c>>, le nombre total de sacs. Il faut retirer <<right>> de chaque plateau.
    - choice: <<d - b>> kg
      mistake: |
        C'est la masse de <<a - c>> sacs. Il reste à diviser par <<a - c>>.
    - choice: <<d / (a - c)>> kg
      mistake: |
        Tu as retiré <<b>> kg du plateau de gauche seulement.
  explanation: |
    On retire <<right>> et <<b>> kg de chaque plateau. Alors <<a - c>> sacs pèsent <<d - b>> kg, donc un sac pèse <<x>> kg.
  check:
    solve: <<poly(a, b)>> = <<poly(c, d)>>
inconnue-des-deux-cotes:
  cases:
    - { s: 1 }
    - { s: -1 }
  draw: { a: 5..9, c: 2..4, n: 2..12, m: 2..8 }
  let:
    x: -s * m
    b: s * n
    k: a - c
    d: k * x + b
  where: k > 1 && d != 0 && abs(d) < 30 && whole(b / k) && whole(k * x / (a + c))
  prompt: |
    Trouve la solution de l'équation $<<poly(a, b)>> = <<poly(c, d)>>$.
  right: $<<x>>$
  wrong:
    - choice: $<<(d + b) / k>>$
      mistake: |
        Tu as déplacé le terme <<b>> sans changer son signe : il faut calculer $<<d>> <<signed(-b)>>$.
    - choice: $<<k * x / (a + c)>>$
      mistake: |
        Tu as obtenu $<<a + c>>x$ en ajoutant $<<c>>x$ à gauche. Il faut le soustraire.
    - choice: $<<d / k>>$
      mistake: |
        Tu as effacé le terme <<b>> à gauche sans rien changer à droite.
    - choice: $<<k * x>>$
      mistake: |
        C'est la valeur de $<<k>>x$. Il reste à diviser par <<k>>.
  explanation: |
    On soustrait $<<c>>x$, puis on <<s > 0 ? 'soustrait' : 'ajoute'>> <<n>> : $<<k>>x = <<k * x>>$. On divise par <<k>> : $x = <<x>>$.
  check:
    solve: <<poly(a, b)>> = <<poly(c, d)>>
partage-cartes:
  cases:
    - { s: 1, more: plus }
    - { s: -1, more: moins }
  draw: { n: [4, 6, 10], t: [30, 40, 60] }
  let:
    d: s * n
    x: (t - d) / 2
  where: x % 10 != 1
  prompt: |
    Jade a <<n>> cartes de <<more>> que Tom. À eux deux, ils ont <<t>> cartes. Combien de cartes Tom a-t-il ?
  right: $<<x>>$
  wrong:
    - choice: $<<x + d>>$
      mistake: |
        C'est le nombre de cartes de Jade, pas celui de Tom.
    - choice: $<<t - d>>$
      mistake: |
        Tu as résolu $x <<signed(d)>> = <<t>>$, en oubliant de compter les cartes de Tom.
    - choice: $<<t / 2 - d>>$
      mistake: |
        Tu as partagé <<t>> en deux, puis <<s > 0 ? 'retiré' : 'ajouté'>> <<n>>. L'écart serait alors de <<2 * n>> cartes.
    - choice: $<<t / 2>>$
      mistake: |
        Tu as partagé en deux parts égales, sans tenir compte de l'écart.
  explanation: |
    Si Tom a $x$ cartes, Jade en a $x <<signed(d)>>$. Donc $2x <<signed(d)>> = <<t>>$, puis $2x = <<t - d>>$. Tom a <<x>> cartes.
  check:
    solve: x + (x + <<s>> \times <<n>>) = <<t>>
