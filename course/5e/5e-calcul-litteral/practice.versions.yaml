signe-cache:
  draw: { a: 3..9, b: -9..9, n: 2..9 }
  where: a * n + b > 0
  prompt: |
    Combien vaut $<<poly(a, b)>>$ pour $x = <<n>>$ ?
  right: $<<a * n + b>>$
  wrong:
    - choice: $<<a + n + b>>$
      when: a + n + b > 0
      mistake: |
        Tu as ajouté <<a>> et <<n>>, au lieu de les multiplier.
    - choice: $<<10 * a + n + b>>$
      mistake: |
        Tu as collé le <<n>> au <<a>>. Entre eux se cache une multiplication.
    - choice: $<<a * (n + b)>>$
      when: n + b > 0
      mistake: |
        Tu as <<b > 0 ? 'ajouté' : 'retiré'>> <<abs(b)>> avant de multiplier.
    - choice: $<<a * n>>$
      mistake: |
        Tu as calculé le produit, puis oublié le second terme.
    - choice: $<<a + b>>$
      when: a + b > 0
      mistake: |
        Tu as effacé $x$, au lieu de le remplacer par <<n>>.
  explanation: |
    $<<a>> \times <<n>> <<signed(b)>> = <<a * n>> <<signed(b)>> = <<a * n + b>>$.
  check:
    value: <<poly(a, b)>>
    let:
      - x = <<n>>
patinoire:
  cases:
    - { place: Au bowling, item: les chaussures }
    - { place: À la base nautique, item: la combinaison }
    - { place: Au mur d'escalade, item: le baudrier }
  draw: { a: 3..9, b: 2..6 }
  where: a != b
  prompt: |
    <<place>>, on paie <<a>> € par heure, et <<b>> € une seule fois pour <<item>>. Quelle expression donne le prix de $h$ heures, en euros ?
  right: $<<a>>h + <<b>>$
  wrong:
    - choice: $<<b>>h + <<a>>$
      mistake: |
        Tu as échangé les prix : ce sont les <<a>> € qui se répètent.
    - choice: $<<a + b>>h$
      mistake: |
        Tu as fait payer <<item>> à chaque heure.
    - choice: $h + <<a + b>>$
      mistake: |
        Tu as ajouté le nombre d'heures, au lieu de le multiplier par le prix d'une heure.
    - choice: $<<a>>(h + <<b>>)$
      mistake: |
        Tu as multiplié aussi les <<b>> € par <<a>>, comme si c'étaient des heures.
  explanation: |
    Les heures coûtent $<<a>> \times h$ euros, et on ajoute une seule fois <<b>> €.
  check: <<b>> + h \times <<a>>
addition-inverse:
  draw: { a: 3..19, b: 12..48 }
  where: b > a + 1
  prompt: |
    Quelle est la solution de l'équation $x + <<a>> = <<b>>$ ?
  right: $<<b - a>>$
  wrong:
    - choice: $<<b + a>>$
      mistake: |
        Tu as ajouté <<a>> une seconde fois, au lieu de le retirer.
    - choice: $<<b / a>>$
      when: b % a == 0
      mistake: |
        Tu as divisé, alors que <<a>> a été ajouté.
    - choice: $<<a - b>>$
      mistake: |
        Tu as calculé $<<a>> - <<b>>$. On part du résultat, <<b>>, pour revenir en arrière.
    - choice: $<<b>>$
      mistake: |
        Tu as recopié la valeur de $x + <<a>>$. On cherche celle de $x$.
  explanation: |
    On défait l'addition : $x = <<b>> - <<a>> = <<b - a>>$.
  check:
    solve: x + <<a>> = <<b>>
multiplication-inverse:
  draw: { a: 3..9, s: 2..12 }
  let:
    b: a * s
  prompt: |
    Quelle est la solution de l'équation $<<a>>x = <<b>>$ ?
  right: $<<s>>$
  wrong:
    - choice: $<<b - a>>$
      mistake: |
        Tu as retiré <<a>>, mais $<<a>>x$ est un produit.
    - choice: $<<a * b>>$
      mistake: |
        Tu as multiplié par <<a>>, au lieu de diviser.
    - choice: $<<a / b>>$
      mistake: |
        Tu as divisé <<a>> par <<b>> : la division est à l'envers.
    - choice: $<<a + b>>$
      mistake: |
        Tu as ajouté <<a>>. C'est une division qui défait une multiplication.
  explanation: |
    On défait la multiplication : $x = <<b>> \div <<a>> = <<s>>$.
  check:
    solve: <<a>>x = <<b>>
reduire-simple:
  draw: { a: 3..9, b: 2..9, c: -4..4 }
  where: a - abs(c) > 1 && b + c > 0
  prompt: |
    Réduis $<<a>>x + <<b>> <<signed(c, 'x')>>$.
  right: $<<poly(a + c, b)>>$
  wrong:
    - choice: $<<a + b + c>>x$
      mistake: |
        Tu as tout regroupé. Le nombre <<b>> n'est pas un terme en $x$ : il reste à part.
    - choice: $<<poly(a, b + c)>>$
      mistake: |
        Tu as compté $<<term(abs(c), 'x')>>$ comme le nombre <<abs(c)>>.
    - choice: $<<poly(a + c, 0, b)>>$
      mistake: |
        Tu as écrit un carré. Il n'apparaît que si on multiplie $x$ par $x$.
    - choice: $<<a + b + c>>x^2$
      mistake: |
        Tu as regroupé <<b>> avec les termes en $x$, puis multiplié les deux $x$.
  explanation: |
    On regroupe les termes en $x$ : $<<a>>x <<signed(c, 'x')>> = <<a + c>>x$. On garde le <<b>>.
  check: <<a>>x + <<b>> <<signed(c, 'x')>>
developper-six:
  draw: { a: 3..9, b: -9..9 }
  where: abs(b) > 1 && abs(b) != a
  prompt: |
    Développe $<<a>>(<<poly(1, b)>>)$.
  right: $<<poly(a, a * b)>>$
  wrong:
    - choice: $<<poly(a, b)>>$
      mistake: |
        Tu n'as multiplié que $x$. Le facteur <<a>> multiplie les deux termes.
    - choice: $<<poly(a, -a * b)>>$
      when: b < 0
      mistake: |
        Tu as changé la soustraction en addition.
    - choice: $<<poly(a, b + sign(b) * a)>>$
      mistake: |
        Tu as additionné <<a>> et <<abs(b)>>, au lieu de les multiplier.
    - choice: $<<poly(1, a * b)>>$
      mistake: |
        Tu n'as multiplié que le <<abs(b)>>, en oubliant $x$.
  explanation: |
    $<<a>> \times x <<b > 0 ? '+' : '-'>> <<a>> \times <<abs(b)>> = <<poly(a, a * b)>>$.
  check: <<a>>(<<poly(1, b)>>)
factoriser-trois:
  draw: { a: 2..9, b: -12..12 }
  let:
    c: a * b
  where: abs(b) > 2
  prompt: |
    Quel produit est égal à $<<poly(a, c)>>$ pour tout nombre $x$ ?
  right: $<<a>>(<<poly(1, b)>>)$
  wrong:
    - choice: $<<a>>(<<poly(1, c)>>)$
      mistake: |
        Tu as oublié de diviser <<abs(c)>> par <<a>>.
    - choice: $<<a>>(<<poly(1, c - sign(b) * a)>>)$
      mistake: |
        Tu as retiré <<a>> de <<abs(c)>>. Il faut le diviser par <<a>>.
    - choice: $<<a + c>>x$
      when: b > 0
      mistake: |
        Tu as regroupé un terme en $x$ et un nombre seul.
    - choice: $<<a>>(<<poly(a, c)>>)$
      mistake: |
        Tu as écrit le facteur <<a>> devant, sans diviser les deux termes par <<a>>.
  explanation: |
    $<<poly(a, c)>> = <<a>> \times x <<b > 0 ? '+' : '-'>> <<a>> \times <<abs(b)>> = <<a>>(<<poly(1, b)>>)$.
  check: <<poly(a, c)>>
tester:
  draw: { a: 3..6, b: 1..7, s: 2..8 }
  let:
    c: (a - 1) * s + b
  prompt: |
    Pour laquelle de ces valeurs de $x$ l'égalité $<<a>>x + <<b>> = x + <<c>>$ est-elle vraie ?
  right: $<<s>>$
  wrong:
    - choice: $<<c - b>>$
      mistake: |
        On trouve <<a * (c - b) + b>> à gauche et <<2 * c - b>> à droite. Tu as peut-être calculé $<<c>> - <<b>>$ et oublié les $x$.
    - choice: $<<a + b>>$
      mistake: |
        On trouve <<a * (a + b) + b>> à gauche et <<a + b + c>> à droite. Tu as peut-être additionné <<a>> et <<b>>.
    - choice: $<<s + c>>$
      mistake: |
        C'est la valeur des deux membres quand ils sont égaux, pas celle de $x$.
    - choice: $<<c>>$
      mistake: |
        Tu as recopié le dernier nombre. Avec lui, on trouve <<a * c + b>> à gauche et <<2 * c>> à droite.
  explanation: |
    Pour $x = <<s>>$, on a $<<a>> \times <<s>> + <<b>> = <<s + c>>$ et $<<s>> + <<c>> = <<s + c>>$.
  check:
    test: <<a>>X + <<b>> = X + <<c>>
mouton-noir:
  draw: { a: 2..6, b: 2..5, n: 2..5 }
  let:
    t: a + b
    u: a * n + b
    v: t * n
  where: t < 10 && distinct(a, b, n)
  prompt: |
    Zoé affirme que $<<a>>x + <<b>> = <<t>>x$ pour tout nombre $x$. Quel calcul prouve qu'elle a tort ?
  right: Pour $x = <<n>>$, on trouve <<u>> et <<v>>.
  wrong:
    - choice: Pour $x = 1$, on trouve <<t>> et <<t>>.
      mistake: |
        Ce calcul est juste, mais les résultats sont égaux : il ne contredit pas Zoé.
    - choice: Pour $x = <<n>>$, on trouve <<10 * a + n + b>> et <<10 * t + n>>.
      mistake: |
        Tu as collé les chiffres, au lieu de multiplier.
    - choice: Pour $x = 0$, on trouve <<t>> et 0.
      mistake: |
        Zéro est bien un contre-exemple, mais tu as compté <<a>> pour $<<a>> \times 0$.
  explanation: |
    $<<a>> \times <<n>> + <<b>> = <<u>>$ et $<<t>> \times <<n>> = <<v>>$. Ces résultats sont différents : c'est un contre-exemple.
  check:
    claims:
      <<u>> et <<v>>: <<a>> \times X_1 + <<b>> = X_2 \land <<t>> \times X_1 = X_3 \land X_2 \ne X_3
      <<t>> et <<t>>: <<a>> \times 1 + <<b>> \ne <<t>> \times 1
      <<10 * a + n + b>> et <<10 * t + n>>: <<a>> \times X_1 + <<b>> = X_2
      <<t>> et 0: <<a>> \times 0 + <<b>> = <<t>>
motif-triangles:
  cases:
    - { shape: maison, a: 4, b: 1 }
    - { shape: rectangle, a: 5, b: 1 }
  prompt: |
    On continue ce motif. Combien d'allumettes faut-il pour $n$ <<shape>>s ?
  drawing: motifs
  right: $<<a>>n + <<b>>$
  wrong:
    - choice: $<<a + b>>n$
      mistake: |
        Tu as compté deux fois chaque allumette commune à deux <<shape>>s.
    - choice: $n + <<a>>$
      mistake: |
        Tu n'as ajouté les <<a>> allumettes qu'une fois. On les ajoute à chaque <<shape>>.
    - choice: $<<a>>n + <<a + b>>$
      mistake: |
        Tu as ajouté <<a>> allumettes dès la première étape : ta formule donne <<2 * a + b>> pour $n = 1$.
  explanation: |
    On pose une allumette, puis chaque <<shape>> en demande <<a>> de plus. On retrouve bien <<a + b>>, <<2 * a + b>>, puis <<3 * a + b>>.
  check: <<a>> + <<b>> + <<a>>(n - 1)
