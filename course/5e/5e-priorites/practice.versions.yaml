produit-d-abord:
  - draw: { a: 2..12, b: 3..9, c: 3..9 }
    where: distinct(a, b, c)
    prompt: |
      Combien vaut $<<a>> + <<b>> \times <<c>>$ ?
    right: $<<a + b * c>>$
    wrong:
      - choice: $<<(a + b) * c>>$
        mistake: |
          Tu as calculé de gauche à droite, mais la multiplication passe avant l'addition.
      - choice: $<<b * c>>$
        mistake: |
          C'est le produit seul : il reste à ajouter <<a>>.
      - choice: $<<a + b + c>>$
        mistake: |
          Tu as tout additionné. Le second signe est une multiplication.
      - choice: $<<a * b + c>>$
        mistake: |
          Tu as multiplié les deux premiers nombres. Le produit est $<<b>> \times <<c>>$.
    explanation: |
      $<<a>> + <<b>> \times <<c>> = <<a>> + <<b * c>> = <<a + b * c>>$.
    check: <<a>> + <<b>> \times <<c>>
  - draw: { a: 20..50 by 5, b: 3..9, c: 2..6 }
    where: a > b * c
    prompt: |
      Combien vaut $<<a>> - <<b>> \times <<c>>$ ?
    right: $<<a - b * c>>$
    wrong:
      - choice: $<<(a - b) * c>>$
        mistake: |
          Tu as calculé de gauche à droite, mais la multiplication passe avant la soustraction.
      - choice: $<<b * c>>$
        mistake: |
          C'est le produit seul : il reste à le retirer de <<a>>.
      - choice: $<<a - b - c>>$
        mistake: |
          Tu as fait deux soustractions. Le second signe est une multiplication.
    explanation: |
      $<<a>> - <<b>> \times <<c>> = <<a>> - <<b * c>> = <<a - b * c>>$.
    check: <<a>> - <<b>> \times <<c>>
moins-puis-plus:
  draw: { a: 14..35, b: 4..12, c: 2..9 }
  where: a > b + c
  prompt: |
    Combien vaut $<<a>> - <<b>> + <<c>>$ ?
  right: $<<a - b + c>>$
  wrong:
    - choice: $<<a - b - c>>$
      mistake: |
        Tu as commencé par $<<b>> + <<c>>$. L'addition n'est pas prioritaire sur la soustraction.
    - choice: $<<a - b>>$
      mistake: |
        Tu n'as fait que la soustraction.
    - choice: $<<a + b - c>>$
      mistake: |
        Tu as échangé les deux signes : chacun reste devant son nombre.
    - choice: $<<a + b + c>>$
      mistake: |
        Tu as tout additionné, alors que <<b>> est retiré.
  explanation: |
    De gauche à droite : $<<a>> - <<b>> = <<a - b>>$, puis $<<a - b>> + <<c>> = <<a - b + c>>$.
  check: <<a>> - <<b>> + <<c>>
divise-puis-fois:
  draw: { b: 2..9, c: 2..6, k: 2..6 }
  let:
    a: b * c * k
  where: a <= 90 && b != c
  prompt: |
    Combien vaut $<<a>> \div <<b>> \times <<c>>$ ?
  right: $<<k * c * c>>$
  wrong:
    - choice: $<<k>>$
      mistake: |
        Tu as commencé par $<<b>> \times <<c>>$. La multiplication n'est pas prioritaire sur la division.
    - choice: $<<k * c>>$
      mistake: |
        Tu n'as fait que la division : il reste à multiplier par <<c>>.
    - choice: $<<k * b * b>>$
      mistake: |
        Tu as multiplié par <<b>> et divisé par <<c>> : les signes sont échangés.
    - choice: $<<k * c + c>>$
      mistake: |
        Tu as ajouté <<c>>, au lieu de multiplier par <<c>>.
  explanation: |
    De gauche à droite : $<<a>> \div <<b>> = <<k * c>>$, puis $<<k * c>> \times <<c>> = <<k * c * c>>$.
  check: (<<a>> \div <<b>>) \times <<c>>
avec-parentheses:
  draw: { a: 30..70 by 10, b: 2..6, c: 2..7, d: 2..8 }
  let:
    s: c + d
  where: a > b * s && s <= 11 && c != d && b != c
  prompt: |
    Combien vaut $<<a>> - <<b>> \times (<<c>> + <<d>>)$ ?
  right: $<<a - b * s>>$
  wrong:
    - choice: $<<(a - b) * s>>$
      mistake: |
        Tu as calculé $<<a>> - <<b>>$ avant de multiplier. Après les parenthèses, c'est la multiplication qui passe.
    - choice: $<<a - b * c + d>>$
      mistake: |
        Tu as calculé comme s'il n'y avait pas de parenthèses.
    - choice: $<<a - b * c - d>>$
      mistake: |
        Tu n'as multiplié que le <<c>>. C'est toute la parenthèse qui est multipliée par <<b>>.
    - choice: $<<b * s>>$
      mistake: |
        C'est le produit : il reste à le retirer de <<a>>.
  explanation: |
    $<<a>> - <<b>> \times <<s>> = <<a>> - <<b * s>> = <<a - b * s>>$.
  check: <<a>> - <<b>> \times (<<c>> + <<d>>)
reconnaitre-somme:
  cases:
    - { i: 1, e: ['(12 - 5) \times 3', '12 - 5 \times 3', '12 \times 5 + 3', '(12 \times 5) \div 3'], kinds: [1, 2, 0, 3] }
    - { i: 2, e: ['30 - (4 + 6)', '(30 - 4) + 6', '(30 - 4) \times 6', '30 \div (6 - 4)'], kinds: [2, 0, 1, 3] }
    - { i: 3, e: ['(18 + 6) \div 3', '18 + 6 \div 3', '(18 \div 6) \times 3', '(18 \div 6) - 3'], kinds: [3, 0, 1, 2] }
    - { i: 2, e: ['8 \times 7 - 2', '8 \times (7 - 2)', '8 - 7 + 2', '(8 - 2) \div 3'], kinds: [2, 1, 0, 3] }
    - { i: 0, e: ['16 + 8 \div 4', '(16 + 8) \div 4', '(16 + 8) \times 4', '16 - (8 + 4)'], kinds: [0, 3, 1, 2] }
  let:
    names: '[''une somme'', ''un produit'', ''une différence'', ''un quotient'']'
    steps: '["l''addition", ''la multiplication'', ''la soustraction'', ''la division'']'
  prompt: |
    Laquelle de ces expressions est <<names[i]>> ?
  right: $<<e[0]>>$
  wrong:
    - choice: $<<e[1]>>$
      mistake: |
        Tu as vu <<steps[i]>>, mais on termine par <<steps[kinds[1]]>> : c'est <<names[kinds[1]]>>.
    - choice: $<<e[2]>>$
      mistake: |
        Ici, <<steps[i]>> est faite en premier. La dernière opération en fait <<names[kinds[2]]>>.
    - choice: $<<e[3]>>$
      mistake: |
        Tu as nommé la première opération. La dernière est <<steps[kinds[3]]>> : c'est <<names[kinds[3]]>>.
  explanation: |
    Dans $<<e[0]>>$, on fait <<steps[i]>> en dernier. C'est elle qui donne son nom à l'expression.
monnaie:
  - draw: { n: 3..7, a: 2..5, b: 2..6, t: [30, 40, 50] }
    where: distinct(n, a, b) && n * a + b < t && (t == 50 || n * a + b > t - 20)
    prompt: |
      Lila achète <<n>> cahiers à <<a>> € et un stylo à <<b>> €. Elle paie avec <<t>> €. Quelle expression donne la monnaie rendue ?
    right: $<<t>> - <<n>> \times <<a>> - <<b>>$
    wrong:
      - choice: $<<t>> - <<n>> \times <<a>> + <<b>>$
        mistake: |
          Tu as ajouté le prix du stylo : il lui serait rendu au lieu d'être payé.
      - choice: $<<t>> - <<n>> \times (<<a>> + <<b>>)$
        mistake: |
          Avec ces parenthèses, elle achèterait <<n>> stylos.
      - choice: $(<<t>> - <<n>>) \times <<a>> - <<b>>$
        mistake: |
          Tu retires un nombre de cahiers à des euros.
      - choice: $<<t>> - (<<n>> + <<a>> + <<b>>)$
        mistake: |
          Tu as ajouté le nombre de cahiers à leur prix, au lieu de multiplier.
    explanation: |
      On retire de <<t>> € le prix des cahiers, $<<n>> \times <<a>> = <<n * a>>$ €, puis celui du stylo. Il reste <<t - n * a - b>> €.
    check: <<t>> - (<<b>> + <<a>> \times <<n>>)
  - draw: { n: 3..6, a: 2..5, b: 2..6 }
    where: distinct(n, a, b) && n * (a + b) < 50
    prompt: |
      Lila achète <<n>> cahiers à <<a>> € et <<n>> stylos à <<b>> €. Elle paie avec 50 €. Quelle expression donne la monnaie rendue ?
    right: $50 - <<n>> \times (<<a>> + <<b>>)$
    wrong:
      - choice: $50 - (<<n>> \times <<a>> + <<b>>)$
        mistake: |
          Tu n'as compté qu'un stylo, alors qu'elle en achète <<n>>.
      - choice: $50 - <<n>> \times <<a>> + <<b>>$
        mistake: |
          Tu as oublié les parenthèses : le prix d'un stylo lui serait rendu.
      - choice: $(50 - <<n>>) \times (<<a>> + <<b>>)$
        mistake: |
          Tu retires un nombre de cahiers à des euros.
      - choice: $50 - <<n>> \times <<a>> + <<n>> \times <<b>>$
        mistake: |
          Tu as ajouté le prix des stylos, au lieu de le retirer.
    explanation: |
      Elle dépense $<<n>> \times (<<a>> + <<b>>) = <<n * (a + b)>>$ €. On retire cette dépense de 50 € : il reste <<50 - n * (a + b)>> €.
    check: 50 - <<n>> \times <<a>> - <<n>> \times <<b>>
distribuer:
  draw: { k: 3..9, t: 20..70 by 10, u: -2..7 }
  let:
    n: t + u
    s: 'u > 0 ? ''+'' : ''-'''
    v: abs(u)
  where: v > 1 && v != k
  prompt: |
    Quel calcul donne le même résultat que $<<k>> \times <<n>>$ ?
  right: $<<k>> \times <<t>> <<s>> <<k>> \times <<v>>$
  wrong:
    - choice: $<<k>> \times <<t>> <<s>> <<v>>$
      mistake: |
        Tu as oublié de multiplier <<v>> par <<k>>.
    - choice: $<<k>> \times <<t / 10>> <<s>> <<k>> \times <<v>>$
      mistake: |
        Tu as pris <<t / 10>> au lieu de <<t>> : ce sont des dizaines.
    - choice: $<<k>> \times <<t>> \times <<k>> \times <<v>>$
      mistake: |
        Tu as multiplié les deux produits entre eux, alors que $<<n>> = <<t>> <<s>> <<v>>$.
    - choice: $<<k>> \times <<t>> \times <<v>>$
      mistake: |
        Tu as remplacé <<n>> par $<<t>> \times <<v>>$, au lieu de $<<t>> <<s>> <<v>>$.
  explanation: |
    $<<k>> \times (<<t>> <<s>> <<v>>) = <<k * t>> <<s>> <<k * v>> = <<k * n>>$.
  check: <<k>> \times <<n>>
facteur-commun:
  draw: { k: 13..48, b: -7..4 }
  let:
    a: 10 - b
    s: 'b > 0 ? ''+'' : ''-'''
    v: abs(b)
  where: v > 1 && k % 10 > 0 && k != a
  prompt: |
    Calcule de tête $<<k>> \times <<a>> <<s>> <<k>> \times <<v>>$.
  right: $<<10 * k>>$
  wrong:
    - choice: $<<k * a + b>>$
      mistake: |
        Tu as oublié de multiplier <<v>> par <<k>>.
    - choice: $<<20 * k>>$
      when: b > 0
      mistake: |
        Tu as compté deux fois le facteur <<k>>. Il y a en tout 10 paquets de <<k>>.
    - choice: $<<k * a * v>>$
      when: b > 0
      mistake: |
        Tu as multiplié <<a>> par <<v>>, au lieu de les additionner.
    - choice: $<<k * (a + sign(b)) * v>>$
      mistake: |
        Tu as calculé de gauche à droite, sans faire d'abord la seconde multiplication.
    - choice: $<<k * (a + v)>>$
      when: b < 0
      mistake: |
        Tu as additionné <<a>> et <<v>>, au lieu de les soustraire.
  explanation: |
    $<<k>> \times (<<a>> <<s>> <<v>>) = <<k>> \times 10 = <<10 * k>>$.
  check: <<k>> \times <<a>> <<s>> <<k>> \times <<v>>
par-zero-trois:
  draw: { b: 2..9, q: 3..9, m: [10, 100] }
  let:
    a: b * q
    d: b / m
  prompt: |
    Combien vaut $<<a>> \div <<d>>$ ?
  right: $<<q * m>>$
  wrong:
    - choice: $<<q>>$
      mistake: |
        Tu as multiplié le diviseur par <<m>>, mais pas le dividende.
    - choice: $<<q / m>>$
      mistake: |
        Tu as calculé $<<a>> \div <<b>>$, puis divisé par <<m>>. Or le résultat doit dépasser <<a>>.
    - choice: $<<a * d>>$
      mistake: |
        Tu as multiplié <<a>> par <<d>>.
    - choice: $<<q * m * 10>>$
      mistake: |
        Tu as multiplié le dividende par <<10 * m>>, mais le diviseur par <<m>> seulement.
  explanation: |
    On multiplie les deux nombres par <<m>> : $<<a>> \div <<d>> = <<a * m>> \div <<b>> = <<q * m>>$.
  check: <<a>> \div <<d>>
emboitees:
  draw: { k: 2..4, a: 12..30, b: 2..9, c: 2..9, d: 2..4 }
  let:
    s: b + c
    t: a - s / d
  where: s % d == 0 && a % d == 0 && a > s && s > d && b != c
  prompt: |
    Combien vaut $<<k>> \times (<<a>> - (<<b>> + <<c>>) \div <<d>>)$ ?
  right: $<<k * t>>$
  wrong:
    - choice: $<<k * (a - s) / d>>$
      mistake: |
        Dans la grande parenthèse, tu as soustrait avant de diviser.
    - choice: $<<k * a - s / d>>$
      mistake: |
        Tu as multiplié <<a>> par <<k>> avant d'avoir fini la grande parenthèse.
    - choice: $<<t>>$
      mistake: |
        C'est la valeur de la grande parenthèse. Il reste à la multiplier par <<k>>.
    - choice: $<<k * (a - s)>>$
      mistake: |
        Tu as oublié la division par <<d>>.
  explanation: |
    $<<k>> \times (<<a>> - <<s>> \div <<d>>) = <<k>> \times <<t>> = <<k * t>>$.
  check: <<k>> \times (<<a>> - (<<b>> + <<c>>) \div <<d>>)
