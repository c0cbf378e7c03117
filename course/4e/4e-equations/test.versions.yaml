equation-de-moins-trois:
  - draw: { x: -6..-2, a: 2..6, b: 1..9, c: 3..7, d: 1..9 }
    let:
      L: b - a * x
      R: c * x + d
    where: distinct(a, c, -x) && b != d && b + a * x != x && c + x + d != 2 * x
    prompt: |
      De quelle équation le nombre <<x>> est-il solution ?
    right: $<<b>> - <<a>>x = x <<signed(L - x)>>$
    wrong:
      - choice: $<<b>> - <<a>>x = x <<signed(b + a * x - x)>>$
        mistake: |
          Tu as perdu un signe moins : $<<b>> - <<a>> \times <<x>> = <<L>>$, et non <<b + a * x>>.
      - choice: $<<c>>x + <<d>> = x <<signed(d - c * x + x)>>$
        mistake: |
          Tu as testé <<-x>>. Avec <<x>>, on trouve <<R>> à gauche et <<d - c * x + 2 * x>> à droite.
      - choice: $<<c>>x + <<d>> = x + <<c + d>>$
        mistake: |
          Tu as remplacé $<<c>>x$ par $<<c>> - <<-x>>$. C'est un produit : $<<c>> \times <<x>> = <<c * x>>$.
      - choice: $<<c>>x + <<d>> = <<c + x + d>>$
        mistake: |
          Tu as calculé $<<c>> - <<-x>> + <<d>>$. Or $<<c>>x$ est un produit, qui vaut <<c * x>>.
      - choice: $<<d>> + <<c>>x = x <<signed((d + c) * x - x)>>$
        mistake: |
          Tu as calculé $<<d>> + <<c>>$ avant de multiplier. Le membre de gauche vaut <<R>>.
    explanation: |
      Pour $x = <<x>>$, on a $<<b>> - <<a>> \times <<x>> = <<L>>$ et $<<x>> + <<L - x>> = <<L>>$. Les deux membres de $<<b>> - <<a>>x = x + <<L - x>>$ sont donc égaux.
    check:
      let:
        - x = <<x>>
      statement: true
  - draw: { x: -6..-2, a: 2..6, b: 1..9, c: 3..7, d: 1..9 }
    let:
      L: b - a * x
      R: c * x + d
    where: distinct(a, c, -x) && b != d && b + a * x != x && R != x
    prompt: |
      De quelle équation le nombre <<x>> est-il solution ?
    right: $<<c>>x + <<d>> = x <<signed(R - x)>>$
    wrong:
      - choice: $<<c>>x + <<d>> = x <<signed(d - c * x + x)>>$
        mistake: |
          Tu as testé <<-x>>. Avec <<x>>, on trouve <<R>> à gauche et <<d - c * x + 2 * x>> à droite.
      - choice: $<<b>> - <<a>>x = x <<signed(b + a * x - x)>>$
        mistake: |
          Tu as perdu un signe moins : $<<b>> - <<a>> \times <<x>> = <<L>>$, et non <<b + a * x>>.
      - choice: $<<c>>x + <<d>> = x + <<c + d>>$
        mistake: |
          Tu as remplacé $<<c>>x$ par $<<c>> - <<-x>>$. C'est un produit : $<<c>> \times <<x>> = <<c * x>>$.
      - choice: $<<b>> - <<a>>x = x <<signed((b - a) * x - x)>>$
        when: b - a != 1
        mistake: |
          Tu as calculé $<<b>> - <<a>>$ avant de multiplier. Le membre de gauche vaut <<L>>.
    explanation: |
      Pour $x = <<x>>$, on a $<<c>> \times <<x>> + <<d>> = <<R>>$ et $<<x>> <<signed(R - x)>> = <<R>>$. Les deux membres de $<<c>>x + <<d>> = x <<signed(R - x)>>$ sont donc égaux.
    check:
      let:
        - x = <<x>>
      statement: true
solution-exacte:
  draw: { a: [3, 6, 7, 9, 11], b: 2..15, c: -12..15 }
  let:
    n: c - b
  where: abs(n) > 1 && gcd(abs(n), a) == 1 && (c + b) % a != 0
  prompt: |
    Quelle est la solution de l'équation $<<b>> - <<a>>x = <<c>>$ ?
  right: $<<frac(n, -a)>>$
  wrong:
    - choice: $<<frac(n, a)>>$
      mistake: |
        Tu as divisé par <<a>>. Le signe moins appartient au terme $-<<a>>x$ : on divise par <<-a>>.
    - choice: $<<frac(-a, n)>>$
      mistake: |
        Tu as divisé <<-a>> par <<n>>, alors qu'il faut diviser <<n>> par <<-a>>.
    - choice: $<<frac(c + b, -a)>>$
      mistake: |
        Tu as ajouté <<b>> à droite au lieu de le soustraire.
    - choice: $<<n + a>>$
      mistake: |
        Après $-<<a>>x = <<n>>$, tu as ajouté <<a>> au lieu de diviser par <<-a>>.
  explanation: |
    On soustrait <<b>> aux deux membres : $-<<a>>x = <<n>>$. On les divise par <<-a>> : $x = <<frac(n, -a)>>$.
  check:
    solve: <<b>> - <<a>>x = <<c>>
inconnue-divisee:
  draw: { a: 2..6, b: -9..9, c: -9..12 }
  let:
    n: c - b
    x: a * n
  where: n != 0 && whole(n / a)
  prompt: |
    Résous l'équation $\frac{x}{<<a>>} <<signed(b)>> = <<c>>$.
  right: $<<x>>$
  wrong:
    - choice: $<<n / a>>$
      mistake: |
        Tu as divisé <<n>> par <<a>>. Pour défaire une division par <<a>>, on multiplie par <<a>>.
    - choice: $<<a * (c + b)>>$
      mistake: |
        Tu as déplacé le terme <<b>> sans changer son signe, avant de multiplier par <<a>>.
    - choice: $<<a * c - b>>$
      mistake: |
        En multipliant tout par <<a>>, tu as oublié le terme <<b>>, qui devient <<a * b>>.
    - choice: $<<n>>$
      mistake: |
        C'est la valeur de $\frac{x}{<<a>>}$. Il reste à multiplier par <<a>>.
  explanation: |
    On <<b > 0 ? 'soustrait' : 'ajoute'>> <<abs(b)>> aux deux membres : $\frac{x}{<<a>>} = <<n>>$. On les multiplie par <<a>> : $x = <<x>>$.
    On vérifie : $\frac{<<x>>}{<<a>>} <<signed(b)>> = <<c>>$.
  check:
    solve: \frac{x}{<<a>>} <<signed(b)>> = <<c>>
termes-negatifs:
  draw: { a: 2..8, c: 2..8, b: -12..12, d: 2..19 }
  let:
    k: a + c
    x: (d - b) / k
  where: a != c && abs(b) != d && whole(x, 2) && whole((d + b) / k, 2) && whole((d - b) / (a - c), 2)
  prompt: |
    Résous l'équation $<<poly(a, b)>> = <<d>> - <<c>>x$.
  right: $<<x>>$
  wrong:
    - choice: $<<(d - b) / (a - c)>>$
      mistake: |
        Tu as obtenu $<<term(a - c, 'x')>>$ à gauche. Pour annuler $-<<c>>x$, on ajoute $<<c>>x$ aux deux membres.
    - choice: $<<(d + b) / k>>$
      mistake: |
        Tu as calculé $<<d>> <<signed(b)>>$ à droite, au lieu de $<<d>> <<signed(-b)>>$.
    - choice: $<<(d + b) / (a - c)>>$
      mistake: |
        Tu as déplacé $-<<c>>x$ et <<b>> sans changer leurs signes.
    - choice: $<<d - b - k>>$
      mistake: |
        Après $<<k>>x = <<d - b>>$, tu as soustrait <<k>> au lieu de diviser par <<k>>.
  explanation: |
    On ajoute $<<c>>x$ aux deux membres : $<<poly(k, b)>> = <<d>>$. On <<b > 0 ? 'soustrait' : 'ajoute'>> <<abs(b)>> : $<<k>>x = <<d - b>>$. Donc $x = \frac{<<d - b>>}{<<k>>} = <<x>>$.
  check:
    solve: <<poly(a, b)>> = <<d>> - <<c>>x
developper-puis-resoudre:
  draw: { a: 4..8, c: 2..5, b: -6..6, d: -6..6 }
  let:
    k: a - c
    n: c * d - a * b
    x: n / k
  where: k > 1 && b != d && whole(x) && abs(x) < 20 && whole((d - b) / k, 1)
  prompt: |
    Quelle est la solution de l'équation $<<a>>(x <<signed(b)>>) = <<c>>(x <<signed(d)>>)$ ?
  right: $<<x>>$
  wrong:
    - choice: $<<(d - b) / k>>$
      mistake: |
        Tu as développé en $<<poly(a, b)>>$ et $<<poly(c, d)>>$. Le facteur multiplie les deux termes de la parenthèse.
    - choice: $<<(c * d + a * b) / k>>$
      mistake: |
        Tu as déplacé le terme <<a * b>> sans changer son signe.
    - choice: $<<n / (a + c)>>$
      mistake: |
        Tu as écrit $<<a + c>>x = <<n>>$ : il faut soustraire $<<c>>x$ aux deux membres, et non l'ajouter à gauche.
    - choice: $<<n>>$
      mistake: |
        C'est la valeur de $<<k>>x$. Il reste à diviser par <<k>>.
  explanation: |
    On développe : $<<poly(a, a * b)>> = <<poly(c, c * d)>>$. On soustrait $<<c>>x$ et on <<b > 0 ? 'soustrait' : 'ajoute'>> <<abs(a * b)>> aux deux membres : $<<k>>x = <<n>>$. Donc $x = <<x>>$.
  check:
    solve: <<a>>(x <<signed(b)>>) = <<c>>(x <<signed(d)>>)
tarifs-escalade:
  draw: { a: 9..16, b: 5..12, x: 6..30 }
  let:
    k: a - b
    c: k * x
  where: k > 1 && c >= 30 && c <= 120 && whole(c / a)
  prompt: |
    Une salle d'escalade propose deux tarifs : <<a>> € la séance, ou bien une carte à <<c>> €, puis <<b>> € la séance. Pour combien de séances les deux tarifs reviennent-ils au même prix ?
  right: $<<x>>$
  wrong:
    - choice: $<<c / a>>$
      mistake: |
        Tu as résolu $<<a>>x = <<c>>$ : avec la carte, on paie encore <<b>> € par séance.
    - choice: $<<c / (a + b)>>$
      when: whole(c / (a + b))
      mistake: |
        Tu as écrit $<<a + b>>x = <<c>>$. Il faut soustraire $<<b>>x$ aux deux membres.
    - choice: $<<c - k>>$
      mistake: |
        Après $<<k>>x = <<c>>$, tu as soustrait <<k>> au lieu de diviser par <<k>>.
    - choice: $<<c / b>>$
      when: whole(c / b)
      mistake: |
        Tu as divisé le prix de la carte par <<b>>. Il faut le diviser par l'économie faite à chaque séance, <<k>> €.
    - choice: $<<a * x>>$
      mistake: |
        C'est le prix payé, en euros, et non le nombre de séances.
  explanation: |
    Pour $x$ séances, on résout $<<a>>x = <<c>> + <<b>>x$. On obtient $<<k>>x = <<c>>$, donc $x = <<x>>$.
    Pour <<x>> séances, on paie <<a * x>> € avec chaque tarif.
  check:
    solve: <<a>>x = <<c>> + <<b>>x
angles-triangle:
  cases:
    - { k: 3, x: 28, d: 40, multiple: triple, more: plus }
    - { k: 2, x: 48, d: -12, multiple: double, more: moins }
  prompt: |
    Dans le triangle $ABC$, l'angle en $B$ mesure le <<multiple>> de l'angle en $A$. L'angle en $C$ mesure <<abs(d)>>° de <<more>> que l'angle en $A$. Combien mesure l'angle en $B$ ?
  drawing: angles
  right: $<<k * x>>°$
  wrong:
    - choice: $<<x>>°$
      mistake: |
        C'est la valeur de $x$, donc l'angle en $A$. L'angle en $B$ en est le <<multiple>>.
    - choice: $<<k * (180 + d) / (k + 2)>>°$
      mistake: |
        Tu as écrit $<<k + 2>>x = <<180 + d>>$ : le terme <<d>> a changé de membre sans changer de signe.
    - choice: $<<k * 180 / (k + 2)>>°$
      mistake: |
        Tu as écrit $<<k + 2>>x = 180$, en effaçant le terme <<d>> à gauche seulement.
    - choice: $<<x + d>>°$
      mistake: |
        C'est l'angle en $C$, pas l'angle en $B$.
  explanation: |
    La somme des angles d'un triangle vaut 180°, donc $x + <<k>>x + x <<signed(d)>> = 180$. On obtient $<<k + 2>>x = <<180 - d>>$, puis $x = <<x>>$.
    L'angle en $B$ mesure $<<k>> \times <<x>> = <<k * x>>$ degrés.
  check:
    python: print([<<k>> * a for a in range(180) if a + <<k>> * a + a + <<d>> == 180][0])
budget-maillots:
  draw: { t: 150..300 by 10, f: 15..45, a: [8, 12, 14, 15, 16] }
  let:
    x: (t - f) / a
    n: floor(x)
  where: whole(x, 1) && x - n >= 0.5 && n < 26 && f > a + 4 && n != a
  prompt: |
    Un club dispose de <<t>> € pour faire imprimer des maillots. L'atelier facture <<f>> € de préparation, puis <<a>> € par maillot. Combien de maillots le club peut-il commander au maximum ?
  right: $<<n>>$
  wrong:
    - choice: $<<n + 1>>$
      mistake: |
        Tu as arrondi au-dessus. Or <<n + 1>> maillots coûtent <<a * (n + 1) + f>> € avec la préparation : c'est trop.
    - choice: $<<x>>$
      mistake: |
        C'est la solution de l'équation, mais le nombre de maillots doit être entier.
    - choice: $<<floor((t + f) / a)>>$
      mistake: |
        Tu as ajouté les <<f>> € au budget au lieu de les en retirer.
    - choice: $<<floor(t / a)>>$
      mistake: |
        Tu as oublié les <<f>> € de préparation.
    - choice: $<<floor(t / (a + f))>>$
      mistake: |
        Tu as compté la préparation pour chaque maillot. On ne la paie qu'une fois.
  explanation: |
    On résout $<<a>>n + <<f>> = <<t>>$ : $<<a>>n = <<t - f>>$, donc $n = <<x>>$.
    Le nombre de maillots est entier et le budget ne doit pas être dépassé. Le club peut en commander <<n>>, pour <<a * n + f>> €.
  check: \lfloor \frac{<<t>> - <<f>>}{<<a>>} \rfloor
potager:
  draw: { x: 5..9, d: [3, 4, 5, 7] }
  let:
    P: 4 * x + 2 * d
    h: (P - d) / 2
  where: x != d
  prompt: |
    La longueur d'un potager rectangulaire dépasse sa largeur de <<d>> m. Son périmètre est de <<P>> m. Quelle est son aire ?
  drawing: jardin
  right: <<x * (x + d)>> m²
  wrong:
    - choice: <<h * (h + d)>> m²
      when: whole(h)
      mistake: |
        Tu as résolu $x + x + <<d>> = <<P>>$. Le périmètre compte deux largeurs et deux longueurs.
    - choice: <<(x + d) * (x + 2 * d)>> m²
      mistake: |
        Tu as écrit $4x = <<P + 2 * d>>$ : il faut soustraire <<2 * d>> aux deux membres.
    - choice: <<x * d>> m²
      mistake: |
        Tu as pris <<d>> m pour la longueur. Elle vaut $<<x>> + <<d>>$ mètres.
    - choice: <<x * x>> m²
      mistake: |
        Tu as multiplié la largeur par elle-même, comme pour un carré.
  explanation: |
    Avec une largeur de $x$ mètres, le périmètre est $2x + 2(x + <<d>>) = 4x + <<2 * d>>$.
    On résout $4x + <<2 * d>> = <<P>>$ : $4x = <<4 * x>>$, donc $x = <<x>>$. La longueur est <<x + d>> m et l'aire vaut $<<x>> \times <<x + d>> = <<x * (x + d)>>$ m².
  check:
    python: print([x * (x + <<d>>) for x in range(40) if 2 * (x + x + <<d>>) == <<P>>][0])
cadeau-commun:
  draw: { a: 4..9, k: 2..3, m: 3..14, n: 6..14 }
  let:
    b: a + k
    t: k * n - m
    cost: a * n + m
    slip: (t - m) / k
  where: t > 2 && t < 22 && t != m
  prompt: |
    Des amis se cotisent pour un cadeau. Si chacun donne <<a>> €, il manque <<m>> €. Si chacun donne <<b>> €, il y a <<t>> € de trop. Quel est le prix du cadeau ?
  right: <<cost>> €
  wrong:
    - choice: <<n>> €
      mistake: |
        Tu as donné le nombre d'amis. Il reste à calculer le prix du cadeau.
    - choice: <<a * n>> €
      mistake: |
        C'est la somme réunie quand chacun donne <<a>> € : il manque encore <<m>> €.
    - choice: <<a * slip + m>> €
      when: whole(slip) && slip > 1
      mistake: |
        Tu as trouvé <<slip>> amis avec $<<k>>x = <<t>> - <<m>>$. L'équation donne $<<k>>x = <<t>> + <<m>>$.
    - choice: <<b * n>> €
      mistake: |
        C'est la somme réunie quand chacun donne <<b>> € : il y a <<t>> € de trop.
    - choice: <<a * n - m>> €
      mistake: |
        Tu as retiré les <<m>> € qui manquent. Il faut les ajouter à la somme réunie.
  explanation: |
    Avec $x$ amis, le prix s'écrit de deux façons : $<<a>>x + <<m>> = <<b>>x - <<t>>$. On obtient $<<k * n>> = <<k>>x$, donc $x = <<n>>$.
    Le cadeau coûte $<<a>> \times <<n>> + <<m>> = <<cost>>$ euros. On vérifie : $<<b>> \times <<n>> - <<t>> = <<cost>>$.
  check:
    python: print([<<a>> * n + <<m>> for n in range(100) if <<a>> * n + <<m>> == <<b>> * n - <<t>>][0])
