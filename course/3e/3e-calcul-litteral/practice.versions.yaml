carre-produit:
  draw: { a: -9..12 }
  where: abs(a) > 2
  prompt: |
    Écris $(<<a>>x)^2$ sans parenthèses.
  right: $<<a * a>>x^2$
  wrong:
    - choice: $<<a>>x^2$
      mistake: |
        Tu n'as élevé que $x$ au carré. Le carré porte aussi sur <<a>>.
    - choice: $<<2 * a>>x$
      mistake: |
        Tu as doublé $<<a>>x$ au lieu de le multiplier par lui-même.
    - choice: $<<a * a>>x$
      mistake: |
        Tu n'as élevé que <<a>> au carré : il manque $x \times x = x^2$.
    - choice: $<<2 * a>>x^2$
      mistake: |
        Tu as doublé <<a>> au lieu de l'élever au carré.
    - choice: $<<-a * a>>x^2$
      when: a < 0
      mistake: |
        Tu as gardé le signe moins. Le produit de deux nombres négatifs est positif.
  explanation: |
    $(<<a>>x)^2 = <<a>> \times <<a>> \times x \times x = <<a * a>>x^2$.
  check: (<<a>>x)^2
oppose-difference:
  draw: { a: -9..9, b: -12..12 }
  where: abs(a) > 1 && abs(a) != abs(b)
  prompt: |
    Quel est l'opposé de $<<poly(a, b)>>$ ?
  right: $<<poly(-a, -b)>>$
  wrong:
    - choice: $<<poly(-a, b)>>$
      mistake: |
        Tu n'as changé que le signe du premier terme. L'opposé de <<b>> est <<-b>>.
    - choice: $<<poly(a, -b)>>$
      mistake: |
        Tu n'as changé que le signe du second terme. Il faut aussi l'opposé de $<<a>>x$.
    - choice: $<<terms(b, [a, 'x'])>>$
      mistake: |
        Tu as échangé les deux termes sans changer leurs signes : c'est toujours la même expression.
    - choice: $\frac{1}{<<poly(a, b)>>}$
      mistake: |
        Tu as confondu l'opposé et l'inverse.
  explanation: |
    On change le signe de chaque terme : $-(<<poly(a, b)>>) = <<poly(-a, -b)>>$. La somme des deux expressions vaut bien 0.
  check: -(<<poly(a, b)>>)
facteur-negatif:
  draw: { a: -7..-2, b: -9..9 }
  where: abs(b) > 1
  prompt: |
    Développe $<<a>>x(<<poly(1, b)>>)$.
  right: $<<poly(a, a * b, 0)>>$
  wrong:
    - choice: $<<poly(a, -a * b, 0)>>$
      mistake: |
        Tu as gardé le signe écrit dans la parenthèse, alors que le facteur $<<a>>x$ porte un signe moins.
    - choice: $<<poly(a, 0, b)>>$
      mistake: |
        Tu n'as multiplié que le premier terme par $<<a>>x$.
    - choice: $<<poly(a, 0, a * b)>>$
      mistake: |
        Tu as multiplié <<b>> par <<a>>, et non par $<<a>>x$.
    - choice: $<<poly(a, 0, -a * b)>>$
      mistake: |
        Tu as multiplié <<b>> par <<-a>> : le signe moins et la lettre de $<<a>>x$ se sont perdus.
  explanation: |
    On calcule deux produits : $<<a>>x \times x = <<a>>x^2$ et $<<a>>x \times <<b>> = <<a * b>>x$. Leur somme est $<<poly(a, a * b, 0)>>$.
  check: <<a>>x \times (<<poly(1, b)>>)
aire-parcelle:
  cases:
    - { a: 5, b: 3 }
    - { a: 7, b: 2 }
  drawing: parcelles
  right: $<<poly(1, a + b, a * b)>>$
  wrong:
    - choice: $<<poly(1, 0, a * b)>>$
      mistake: |
        Tu as oublié les deux morceaux orange, d'aires $<<a>>x$ et $<<b>>x$.
    - choice: $<<poly(1, a + b, a + b)>>$
      mistake: |
        Pour le morceau de côtés <<a>> et <<b>>, tu as additionné au lieu de multiplier.
    - choice: $<<poly(1, 0, a + b)>>$
      mistake: |
        Tu as oublié les morceaux orange, et additionné <<a>> et <<b>> au lieu de les multiplier.
    - choice: $<<poly(4, 2 * (a + b))>>$
      mistake: |
        Tu as calculé le périmètre. Pour l'aire, multiplie la longueur par la largeur.
  explanation: |
    Les côtés mesurent $x + <<a>>$ et $x + <<b>>$. L'aire vaut $(x + <<a>>)(x + <<b>>) = x^2 + <<b>>x + <<a>>x + <<a * b>> = <<poly(1, a + b, a * b)>>$.
  check: (x + <<a>>)(x + <<b>>)
sortir-facteur:
  draw: { k: 3..9, a: 2..5, b: -7..7 }
  where: abs(b) > 1 && gcd(a, abs(b)) == 1
  prompt: |
    Quelle est une forme factorisée de $<<poly(k * a, k * b, 0)>>$ ?
  right: $<<k>>x(<<poly(a, b)>>)$
  wrong:
    - choice: $<<k>>x(<<poly(a, k * b)>>)$
      mistake: |
        Tu n'as pas divisé le second terme par <<k>> : $<<k * b>>x = <<k>>x \times <<b>>$.
    - choice: $<<k>>(<<poly(a, b)>>)$
      mistake: |
        Tu as divisé les deux termes par $<<k>>x$, mais tu n'as écrit que <<k>> devant la parenthèse.
    - choice: $<<k>>x(<<poly(k * a - k, k * b - k * sign(b))>>)$
      mistake: |
        Tu as soustrait <<k>> à <<k * a>> et à <<k * abs(b)>>, au lieu de les diviser par <<k>>.
    - choice: $<<k>>(<<poly(a, k * b)>>)$
      mistake: |
        Tu as perdu le facteur $x$, et oublié de diviser le second terme par <<k>>.
  explanation: |
    Le facteur commun est $<<k>>x$ : $<<poly(k * a, k * b, 0)>> = <<k>>x \times <<a>>x <<signed(k * sign(b), 'x')>> \times <<abs(b)>> = <<k>>x(<<poly(a, b)>>)$.
  check: <<poly(k * a, k * b, 0)>>
raccourci:
  - draw: { a: -12..12 }
    where: abs(a) > 2
    prompt: |
      Développe et réduis $(<<poly(1, a)>>)(<<poly(1, -a)>>)$.
    right: $x^2 - <<a * a>>$
    wrong:
      - choice: $x^2 + <<a * a>>$
        mistake: |
          Tu as additionné les deux carrés. Le produit de <<a>> par <<-a>> est négatif.
      - choice: $x^2 - <<2 * abs(a)>>$
        mistake: |
          Tu as doublé <<abs(a)>> au lieu de l'élever au carré.
      - choice: $x^2 + <<2 * abs(a)>>$
        mistake: |
          Tu as ajouté le double de <<abs(a)>>, alors qu'il faut soustraire son carré.
      - choice: $x^2 - <<2 * abs(a)>>x - <<a * a>>$
        mistake: |
          Tu as compté deux fois $-<<abs(a)>>x$. Les termes du milieu sont opposés : ils s'annulent.
    explanation: |
      On applique $(a - b)(a + b) = a^2 - b^2$ avec $a = x$ et $b = <<abs(a)>>$ : on obtient $x^2 - <<a * a>>$.
    check: (<<poly(1, a)>>)(<<poly(1, -a)>>)
  - draw: { a: 3..12 }
    prompt: |
      Développe et réduis $(<<a>> - x)(<<a>> + x)$.
    right: $<<a * a>> - x^2$
    wrong:
      - choice: $x^2 - <<a * a>>$
        mistake: |
          Tu as inversé les deux carrés. Ici, c'est $x$ qui est soustrait.
      - choice: $<<2 * a>> - x^2$
        mistake: |
          Tu as doublé <<a>> au lieu de l'élever au carré.
      - choice: $x^2 - <<2 * a>>$
        mistake: |
          Tu as doublé <<a>>, et inversé l'ordre de la soustraction.
      - choice: $<<a * a>> - <<2 * a>>x - x^2$
        mistake: |
          Tu as compté deux fois $-<<a>>x$. Les termes du milieu sont opposés : ils s'annulent.
    explanation: |
      On applique $(a - b)(a + b) = a^2 - b^2$ avec $a = <<a>>$ et $b = x$ : on obtient $<<a * a>> - x^2$.
    check: (<<a>> - x)(<<a>> + x)
quatre-produits:
  draw: { a: 2..5, b: -7..7, c: -6..6 }
  let:
    m: a * c + b
  where: abs(b) > 1 && abs(c) > 1 && min(b, c) < 0 && b + c != 0
  prompt: |
    Quelle est la forme développée et réduite de $(<<poly(a, b)>>)(<<poly(1, c)>>)$ ?
  right: $<<poly(a, m, b * c)>>$
  wrong:
    - choice: $<<poly(a, 0, b * c)>>$
      mistake: |
        Tu n'as calculé que deux produits sur quatre. Il manque $<<a>>x \times <<c>>$ et $<<b>> \times x$.
    - choice: $<<poly(a, a * abs(c) + abs(b), abs(b * c))>>$
      mistake: |
        Tu as développé comme s'il n'y avait que des signes plus. Chaque terme garde son signe.
    - choice: $<<poly(a, m, b + c)>>$
      mistake: |
        Pour le dernier terme, tu as additionné <<b>> et <<c>> au lieu de les multiplier.
    - choice: $<<poly(a, 0, b + c)>>$
      mistake: |
        Tu as oublié les deux termes en $x$, et additionné <<b>> et <<c>> au lieu de les multiplier.
  explanation: |
    $(<<poly(a, b)>>)(<<poly(1, c)>>) = <<terms([a, 'x^2'], [a * c, 'x'], [b, 'x'], b * c)>> = <<poly(a, m, b * c)>>$.
  check: (<<poly(a, b)>>)(<<poly(1, c)>>)
carre-somme:
  draw: { a: -9..11 }
  where: abs(a) > 2
  prompt: |
    Un carré a pour côté $<<poly(1, a)>>$, avec $x > <<max(0, -a)>>$. Quelle expression donne son aire ?
  right: $<<poly(1, 2 * a, a * a)>>$
  wrong:
    - choice: $<<poly(1, 0, a * a)>>$
      mistake: |
        Tu as élevé chaque terme au carré séparément : il manque deux produits égaux à $<<a>>x$.
    - choice: $<<poly(1, a, a * a)>>$
      mistake: |
        Tu n'as compté qu'un produit $<<a>>x$. Il apparaît deux fois dans le développement.
    - choice: $<<poly(1, 2 * a, 2 * a)>>$
      mistake: |
        Pour le dernier terme, tu as doublé <<a>> au lieu de l'élever au carré.
    - choice: $<<poly(1, 0, 2 * a)>>$
      mistake: |
        Tu as oublié les termes en $x$, et doublé <<a>> au lieu de l'élever au carré.
  explanation: |
    L'aire vaut $(<<poly(1, a)>>)(<<poly(1, a)>>) = <<terms([1, 'x^2'], [a, 'x'], [a, 'x'], a * a)>> = <<poly(1, 2 * a, a * a)>>$.
  check: (<<poly(1, a)>>)^2
deux-carres:
  draw: { a: 2..9, b: 3..10 }
  where: gcd(a, b) == 1
  prompt: |
    Factorise $<<a * a>>x^2 - <<b * b>>$.
  right: $(<<a>>x - <<b>>)(<<a>>x + <<b>>)$
  wrong:
    - choice: $(<<a * a>>x - <<b>>)(<<a * a>>x + <<b>>)$
      mistake: |
        Tu as gardé <<a * a>> devant $x$. Or $<<a * a>>x^2$ est le carré de $<<a>>x$.
    - choice: $(<<a>>x - <<b>>)^2$
      mistake: |
        Tu as confondu une différence de carrés et le carré d'une différence : l'un des facteurs est une somme.
    - choice: $(<<a>>x - <<b * b>>)(<<a>>x + <<b * b>>)$
      mistake: |
        Tu as gardé <<b * b>>. Il faut le nombre dont il est le carré.
    - choice: $(<<a * a>>x - <<b * b>>)(<<a * a>>x + <<b * b>>)$
      mistake: |
        Tu as recopié <<a * a>> et <<b * b>>, sans chercher de quels nombres ils sont les carrés.
  explanation: |
    $<<a * a>>x^2 - <<b * b>> = (<<a>>x)^2 - <<b>>^2 = (<<a>>x - <<b>>)(<<a>>x + <<b>>)$.
  check: <<a * a>>x^2 - <<b * b>>
trois-pairs:
  cases:
    - { count: trois, k: 3, kind: nombres pairs, step: 2, end: grand, s: -1 }
    - { count: trois, k: 3, kind: multiples de 3, step: 3, end: petit, s: 1 }
    - { count: trois, k: 3, kind: multiples de 4, step: 4, end: grand, s: -1 }
    - { count: trois, k: 3, kind: multiples de 5, step: 5, end: petit, s: 1 }
    - { count: trois, k: 3, kind: multiples de 6, step: 6, end: grand, s: -1 }
    - { count: trois, k: 3, kind: multiples de 7, step: 7, end: petit, s: 1 }
    - { count: cinq, k: 5, kind: nombres pairs, step: 2, end: petit, s: 1 }
    - { count: cinq, k: 5, kind: multiples de 3, step: 3, end: grand, s: -1 }
    - { count: cinq, k: 5, kind: multiples de 4, step: 4, end: petit, s: 1 }
  let:
    m: k * step
    c: s * (k - 1) / 2
  prompt: |
    On additionne <<count>> <<kind>> consécutifs. Le plus <<end>> est $<<step>>n$, où $n$ est un entier. Quelle expression donne leur somme ?
  right: $<<m>>(n <<signed(c)>>)$
  wrong:
    - choice: $<<k>>(<<step>>n <<signed(c)>>)$
      mistake: |
        Tu as compté de 1 en 1. Les <<kind>> vont de <<step>> en <<step>>.
    - choice: $<<m>>(n <<signed(m * c)>>)$
      mistake: |
        En factorisant $<<poly(m, m * c, 'n')>>$, tu n'as pas divisé le second terme par <<m>>.
    - choice: $<<k>>(<<step>>n <<signed(k * c)>>)$
      when: k != step
      mistake: |
        Tu as compté de 1 en 1, puis factorisé par <<k>> sans diviser le second terme.
    - choice: $<<m>>(n <<signed(-c)>>)$
      mistake: |
        Tu as pris $<<step>>n$ pour le plus <<s > 0 ? 'grand' : 'petit'>> des <<count>> nombres.
    - choice: $<<m>>n$
      mistake: |
        Tu as additionné <<count>> fois le même nombre, $<<step>>n$.
  explanation: |
    $<<step>>n + (<<list(range(1, k - 1).map((i) => poly(step, s * step * i, 'n')), ') + (')>>) = <<poly(m, m * c, 'n')>> = <<m>>(n <<signed(c)>>)$. Cette somme est donc toujours un multiple de <<m>>.
  check: \sum_{j = 1}^{<<k>>} (<<step>>n + <<s>> \times <<step>> \times (j - 1))
