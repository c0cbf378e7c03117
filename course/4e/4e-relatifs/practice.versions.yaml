somme-negatifs:
  - draw: { a: 3..9, b: 3..9 }
    where: a != b && a + b != 12
    prompt: |
      Calcule la somme de <<-a>> et de <<-b>>.
    right: $<<-a - b>>$
    wrong:
      - choice: $<<a + b>>$
        mistake: |
          Tu as appliqué la règle des signes à une somme. Deux pertes ne font pas un gain.
      - choice: $<<-abs(a - b)>>$
        mistake: |
          Tu as soustrait les distances à zéro. On ne le fait que si les signes sont contraires.
      - choice: $<<a * b>>$
        mistake: |
          C'est le produit des deux nombres. Une somme est le résultat d'une addition.
    explanation: |
      Les deux termes sont négatifs, donc leur somme aussi. On additionne <<a>> et <<b>> : la somme vaut <<-a - b>>.
    check: -<<a>> + (-<<b>>)
  - draw: { a: 8..12, b: 3..6 }
    prompt: |
      Calcule la somme de <<-a>> et de <<b>>.
    right: $<<b - a>>$
    wrong:
      - choice: $<<-a - b>>$
        mistake: |
          Tu as additionné les distances à zéro. Avec des signes contraires, on les soustrait.
      - choice: $<<a - b>>$
        mistake: |
          Tu as pris le signe de <<b>>. C'est <<-a>>, le plus éloigné de zéro, qui donne son signe.
      - choice: $<<-a * b>>$
        mistake: |
          C'est le produit des deux nombres. Une somme est le résultat d'une addition.
    explanation: |
      Les signes sont contraires : on calcule $<<a>> - <<b>>$. Le terme négatif l'emporte, donc la somme vaut <<b - a>>.
    check: -<<a>> + <<b>>
difference:
  cases:
    - { s: 1 }
    - { s: -1 }
  draw: { n: 2..9, b: 4..9 }
  let:
    a: s * n
  where: n != b
  prompt: |
    Combien vaut $<<a>> - (-<<b>>)$ ?
  right: $<<a + b>>$
  wrong:
    - choice: $<<a - b>>$
      mistake: |
        Tu as soustrait <<b>>, alors qu'il faut soustraire <<-b>>.
    - choice: $<<-b - a>>$
      mistake: |
        Tu as changé l'ordre des termes et calculé $-<<b>> - <<a>>$.
    - choice: $<<b - a>>$
      mistake: |
        Tu as changé le signe des deux nombres. Seul celui que l'on soustrait est remplacé par son opposé.
    - choice: $<<a * b>>$
      mistake: |
        Tu as multiplié <<a>> par <<b>>. Ces parenthèses entourent un nombre négatif : elles n'indiquent pas un produit.
  explanation: |
    Soustraire un nombre, c'est ajouter son opposé. L'opposé de <<-b>> est <<b>>, et $<<a>> + <<b>> = <<a + b>>$.
  check: <<a>> - (-<<b>>)
produit-negatifs:
  cases:
    - { s: 1, signs: des signes contraires, result: négatif }
    - { s: -1, signs: le même signe, result: positif }
  draw: { a: -9..-4, n: 3..9 }
  let:
    b: s * n
  where: n != -a
  prompt: |
    Quel est le produit de <<a>> par <<b>> ?
  right: $<<a * b>>$
  wrong:
    - choice: $<<-a * b>>$
      mistake: |
        Tu as <<s > 0 ? 'oublié' : 'gardé'>> le signe moins. Les facteurs ont <<signs>> : le produit est <<result>>.
    - choice: $<<a + b>>$
      mistake: |
        Tu as additionné. Un produit est le résultat d'une multiplication.
    - choice: $<<s * (a - n)>>$
      mistake: |
        Le signe est bon, mais les distances à zéro se multiplient : tu les as additionnées.
  explanation: |
    Les deux facteurs ont <<signs>>, donc le produit est <<result>>. Il vaut <<a * b>>.
  check: (<<a>>) \times <<b>>
quotient:
  cases:
    - { s: -1, signs: contraires, result: négatif }
    - { s: 1, signs: les mêmes, result: positif }
  draw: { q: 4..9, n: 3..9 }
  let:
    a: -s * q * n
    b: -n
  where: q != n
  prompt: |
    Calcule le quotient de <<a>> par <<b>>.
  right: $<<a / b>>$
  wrong:
    - choice: $<<-a / b>>$
      mistake: |
        Tu as gardé le signe de <<a>>. Les signes sont <<signs>> : le quotient est <<result>>.
    - choice: $<<a + b>>$
      mistake: |
        Tu as ajouté <<b>> au lieu de diviser par <<b>>.
    - choice: $<<a * b>>$
      mistake: |
        Tu as multiplié par <<b>> au lieu de diviser.
    - choice: $<<a - b>>$
      mistake: |
        C'est la différence des deux nombres. Un quotient est le résultat d'une division.
  explanation: |
    Les signes sont <<signs>>, donc le quotient est <<result>>. Comme $<<q * n>> \div <<n>> = <<q>>$, il vaut <<a / b>>.
  check: <<a>> \div <<b>>
somme-quatre-termes:
  cases:
    - { s: 1 }
    - { s: -1 }
  draw: { a: 2..9, b: 2..9, c: 2..9, d: 2..9 }
  let:
    r: b + d - a - c
  where: distinct(a, b, c, d) && s * r > 1
  prompt: |
    Calcule $-<<a>> + <<b>> - <<c>> + <<d>>$.
  right: $<<r>>$
  wrong:
    - choice: $<<r - 2 * d>>$
      mistake: |
        Tu as soustrait $<<c>> + <<d>>$. Ce signe moins ne concerne que <<c>>.
    - choice: $<<-a - b - c - d>>$
      mistake: |
        Tu as compté tous les termes comme négatifs. Or <<b>> et <<d>> sont positifs.
    - choice: $<<-r>>$
      mistake: |
        Tu as calculé $<<a + c>> - <<b + d>>$ au lieu de $<<b + d>> - <<a + c>>$.
    - choice: $<<r + 2 * a>>$
      mistake: |
        Tu as oublié le signe moins du premier terme.
  explanation: |
    Les termes positifs donnent <<b + d>>. Les termes négatifs donnent <<-a - c>>. Il reste à calculer $<<b + d>> - <<a + c>> = <<r>>$.
  check: -<<a>> + <<b>> - <<c>> + <<d>>
produit-abscisses:
  cases:
    - { a: -5, b: -3, signs: les mêmes, result: positif }
    - { a: 4, b: -2, signs: contraires, result: négatif }
  drawing: abscisses
  right: $<<a * b>>$
  wrong:
    - choice: $<<-a * b>>$
      mistake: |
        Tu as gardé le signe de l'abscisse de A. Les signes sont <<signs>>, donc le produit est <<result>>.
    - choice: $<<a + b>>$
      mistake: |
        Tu as calculé la somme des abscisses.
    - choice: $<<abs(a - b)>>$
      mistake: |
        C'est la distance entre A et B, pas le produit de leurs abscisses.
  explanation: |
    L'abscisse du point A est <<a>> et celle du point B est <<b>>. Les signes sont <<signs>>, donc le produit vaut <<a * b>>.
  check: <<a>> \times <<b>>
trois-facteurs:
  cases:
    - { s: 1, count: deux, parity: pair, result: positif }
    - { s: -1, count: trois, parity: impair, result: négatif }
  draw: { a: 2..5, n: 2..7, c: 2..5 }
  let:
    b: s * n
    r: a * b * c
  where: distinct(a, n, c) && abs(r) < 80 && abs(r) != 30
  prompt: |
    Quel est le produit des trois nombres <<-a>>, puis <<b>> et <<-c>> ?
  right: $<<r>>$
  wrong:
    - choice: $<<-r>>$
      mistake: |
        Tu as oublié l'effet d'un signe moins. Avec <<count>> facteurs négatifs, le produit est <<result>>.
    - choice: $<<b - a - c>>$
      mistake: |
        Tu as additionné les trois nombres.
    - choice: $<<-a * b - c>>$
      mistake: |
        Tu as multiplié les deux premiers nombres, puis ajouté le dernier au lieu de multiplier.
  explanation: |
    Il y a <<count>> facteurs négatifs. C'est un nombre <<parity>>, donc le produit est <<result>>. Comme $<<a>> \times <<n>> \times <<c>> = <<abs(r)>>$, il vaut <<r>>.
  check: (-<<a>>) \times <<b>> \times (-<<c>>)
priorite-produit:
  cases:
    - { s: 1, op: + }
    - { s: -1, op: '-' }
  draw: { a: 2..9, b: 2..6, c: -7..-3 }
  let:
    r: a + s * b * c
  where: distinct(a, b, -c) && a < -b * c
  prompt: |
    Que vaut $<<a>> <<op>> <<b>> \times <<c>>$ ?
  right: $<<r>>$
  wrong:
    - choice: $<<(a + s * b) * c>>$
      mistake: |
        Tu as commencé par $<<a>> <<op>> <<b>>$. La multiplication est prioritaire.
    - choice: $<<a - s * b * c>>$
      mistake: |
        Tu as perdu un signe moins : le produit de <<b>> par <<c>> vaut <<b * c>>, et non <<-b * c>>.
    - choice: $<<a + s * b + c>>$
      mistake: |
        Tu as ajouté <<c>> au lieu de multiplier par <<c>>.
    - choice: $<<b * c - a>>$
      when: s > 0
      mistake: |
        Tu as additionné les distances à zéro de <<a>> et de <<b * c>>. Leurs signes sont contraires : elles se soustraient.
  explanation: |
    La multiplication est prioritaire : $<<b>> \times <<c>> = <<b * c>>$. Ensuite, $<<a>> <<signed(s * b * c)>> = <<r>>$.
  check: <<a>> <<op>> <<b>> \times <<c>>
oppose-carre:
  - draw: { a: [4, 6, 8, 9] }
    prompt: |
      Combien vaut le carré du nombre <<-a>> ?
    right: $<<a * a>>$
    wrong:
      - choice: $<<-a * a>>$
        mistake: |
          Tu as calculé $-<<a>>^2$. Le carré du nombre <<-a>> s'écrit $(-<<a>>)^2$ : il porte aussi sur le signe.
      - choice: $<<-2 * a>>$
        mistake: |
          C'est le double de <<-a>>, pas son carré.
      - choice: $<<2 * a>>$
        mistake: |
          Le signe est bon, mais tu as doublé <<a>> au lieu de le multiplier par lui-même.
    explanation: |
      On multiplie <<-a>> par lui-même. Les deux facteurs sont négatifs, donc le carré est positif : <<a * a>>.
    check: (-<<a>>)^2
  - draw: { a: [5, 10] }
    prompt: |
      Combien vaut $-<<a>>^2$, écrit sans parenthèses ?
    right: $<<-a * a>>$
    wrong:
      - choice: $<<a * a>>$
        mistake: |
          Tu as calculé $(-<<a>>)^2$. Sans parenthèses, le carré ne porte pas sur le signe moins.
      - choice: $<<-2 * a>>$
        mistake: |
          Tu as doublé <<a>>. Son carré est $<<a>> \times <<a>>$.
      - choice: $<<2 * a>>$
        mistake: |
          Tu as doublé <<a>> au lieu de le multiplier par lui-même, et le signe moins a disparu.
    explanation: |
      Sans parenthèses, le carré ne porte que sur <<a>>. Il vaut <<a * a>>, puis on prend l'opposé : <<-a * a>>.
    check: -(<<a>> \times <<a>>)
remplacer:
  cases:
    - { s: 1, op: +, verb: Ajouter, same: soustraire }
    - { s: -1, op: '-', verb: Soustraire, same: ajouter }
  draw: { a: 5..12, b: 2..7, x: -6..-2 }
  let:
    r: a + s * b * x
  where: distinct(a, b, -x) && a < -b * x
  prompt: |
    Calcule $<<a>> <<op>> <<b>>x$ lorsque $x$ vaut <<x>>.
  right: $<<r>>$
  wrong:
    - choice: $<<a - s * b * x>>$
      mistake: |
        Tu as compté <<-b * x>> pour $<<b>>x$, qui vaut <<b * x>>.
    - choice: $<<(a + s * b) * x>>$
      mistake: |
        Tu as calculé $<<a>> <<op>> <<b>>$ en premier, alors que le produit est prioritaire.
    - choice: $<<a + s * b + x>>$
      mistake: |
        Tu as calculé $<<a>> <<op>> <<b>> - <<-x>>$. L'écriture $<<b>>x$ cache une multiplication.
  explanation: |
    Le produit de <<b>> par <<x>> vaut <<b * x>>. <<verb>> <<b * x>>, c'est <<same>> <<-b * x>>. On obtient $<<a>> <<signed(s * b * x)>> = <<r>>$.
  check: <<a>> <<op>> <<b>> \times <<x>>
