encadrer-aire:
  draw: { a: 1..2, L: 3..5, m: 1..3, h: 1..2, up: [ 0, 1 ] }
  let:
    b: a + L
    M: m + h
  where: h <= m && m > 1 && L != 4 && M < m * L
  prompt: |
    Voici la courbe d'une fonction $f$. Quel encadrement de $I = \int_<<a>>^<<b>> f(x) \dd x$ est correct ?
  drawing: encadrements
  right: $<<m * L>> \le I \le <<M * L>>$
  wrong:
    - choice: $<<m>> \le I \le <<M>>$
      mistake: |
        Tu as encadré les valeurs de $f$. Il faut les multiplier par la largeur du domaine.
    - choice: $0 \le I \le <<h * L>>$
      mistake: |
        Tu n'as compté que la partie au-dessus de la hauteur <<m>>. Le domaine descend jusqu'à l'axe des abscisses.
    - choice: $<<m * (a + b)>> \le I \le <<M * (a + b)>>$
      when: m * (a + b) >= M * L
      mistake: |
        Tu as additionné les bornes. La largeur du domaine est $<<b>> - <<a>> = <<L>>$.
    - choice: $<<m * b>> \le I \le <<M * b>>$
      when: m * b >= M * L
      mistake: |
        Tu as pris <<b>> pour largeur, alors que le domaine commence à l'abscisse <<a>>.
  explanation: |
    Sur $[<<a>> ; <<b>>]$, $f$ reste entre <<m>> et <<M>>. Le domaine contient un rectangle d'aire $<<L>> \times <<m>> = <<L * m>>$ et tient dans un rectangle d'aire $<<L>> \times <<M>> = <<L * M>>$.

polynome:
  draw: { k: [ -1, 1, 2 ], c: -6..6, a: [ -2, -1, 1, 2 ], b: 1..3 }
  let:
    A: k * a ** 3 + c * a
    B: k * b ** 3 + c * b
  where: a < b && A != B && A != 0
  prompt: |
    Que vaut $\int_<<a>>^<<b>> (<<poly(3 * k, 0, c)>>) \dd x$ ?
  right: $<<B - A>>$
  wrong:
    - choice: $<<3 * k * (b * b - a * a)>>$
      mistake: |
        Tu as calculé $f(<<b>>) - f(<<a>>)$, sans passer par une primitive.
    - choice: $<<A - B>>$
      mistake: |
        Tu as calculé $F(<<a>>) - F(<<b>>)$. On commence par la borne du haut.
    - choice: $<<B>>$
      mistake: |
        C'est $F(<<b>>)$ seul : il reste à retrancher $F(<<a>>)$.
    - choice: $<<A + B>>$
      mistake: |
        Tu as ajouté $F(<<a>>)$, qui vaut <<A>>, au lieu de le retrancher.
    - choice: $<<k * (b ** 3 - a ** 3)>>$
      mistake: |
        Tu n'as pas intégré la constante : elle donne $<<term(c, 'x')>>$ dans la primitive.
  explanation: |
    Une primitive est $F(x) = <<poly(k, 0, c, 0)>>$. L'intégrale vaut $F(<<b>>) - F(<<a>>) = <<B>> - <<A>> = <<B - A>>$.
  check: \int_{<<a>>}^{<<b>>} (<<poly(3 * k, 0, c)>>) dx

bilan:
  draw: { z: 1..4, b: 4..6, m: [ -1, -0.5, 0.5, 1 ] }
  let:
    u: -m * z
    v: m * (b - z)
    A: u * z / 2
    B: v * (b - z) / 2
    I: A + B
  where: z < b && whole(u, 0) && whole(v, 0) && I != 0 && abs(I) != 3 && abs(v) < 5
  prompt: |
    La courbe de $f$ est le segment ci-dessous. Que vaut $\int_0^<<b>> f(x) \dd x$ ?
  drawing: bilans
  right: $<<I>>$
  wrong:
    - choice: $<<abs(A - B)>>$
      mistake: |
        C'est l'aire totale. Dans l'intégrale, la partie sous l'axe compte négativement.
    - choice: $<<-I>>$
      mistake: |
        Tu as soustrait les aires dans le mauvais sens : on retranche celle qui est sous l'axe.
    - choice: $<<2 * I>>$
      mistake: |
        Tu as oublié de diviser par 2 dans l'aire des triangles.
    - choice: $<<max(A, B)>>$
      mistake: |
        Tu n'as compté que le triangle au-dessus de l'axe.
  explanation: |
    Le triangle au-dessus de l'axe a pour aire <<max(A, B)>>, et celui du dessous <<-min(A, B)>>. L'intégrale vaut $<<max(A, B)>> - <<-min(A, B)>> = <<I>>$.
  check: \int_0^<<b>> (<<m>> \times (x - <<z>>)) dx

exponentielle:
  draw: { q: 2..5, k: [ -3, -2, 2, 3, 4 ], b: 1..2 }
  let:
    c: q * abs(k)
    s: c / k
    E: "'\\\\e^{' + k * b + '}'"
  prompt: |
    Que vaut $\int_0^<<b>> <<c>>\e^{<<k>>x} \dd x$ ?
  right: $<<terms([s, E], -s)>>$
  wrong:
    - choice: $<<terms([c, E], -c)>>$
      mistake: |
        Dans la primitive, tu as oublié de diviser par <<k>>.
    - choice: $<<term(s, E)>>$
      mistake: |
        Tu as oublié la borne 0. La primitive ne s'y annule pas, car $\e^0 = 1$.
    - choice: $<<term(c, E)>>$
      mistake: |
        Tu n'as pas divisé par <<k>> dans la primitive, et tu as oublié la borne 0.
    - choice: $<<terms([c * k, E], -c * k)>>$
      mistake: |
        Tu as utilisé la dérivée à la place d'une primitive.
    - choice: $<<terms([-s, E], s)>>$
      mistake: |
        Tu as calculé $F(0) - F(<<b>>)$. La fonction est positive, donc le résultat doit l'être.
  explanation: |
    Une primitive est $F(x) = <<s>>\e^{<<k>>x}$. On obtient $F(<<b>>) - F(0) = <<terms([s, E], -s)>>$.
  check: \int_0^<<b>> <<c>>\e^{<<k>>x} dx

linearite:
  draw: { a: 1..3, L: 2..4, I: -6..9, k: 2..4, c: -5..5 }
  let:
    b: a + L
  where: abs(c) > 1
  prompt: |
    La fonction $f$ est continue et $\int_<<a>>^<<b>> f(x) \dd x = <<I>>$. Que vaut $\int_<<a>>^<<b>> (<<k>>f(x) <<signed(c)>>) \dd x$ ?
  right: $<<k * I + c * L>>$
  wrong:
    - choice: $<<k * I + c>>$
      mistake: |
        Tu n'as pas intégré la constante : sur un intervalle de longueur <<L>>, elle donne <<c * L>>.
    - choice: $<<k * I + c * b>>$
      mistake: |
        Tu as multiplié la constante par <<b>>, alors que la longueur de $[<<a>> ; <<b>>]$ est <<L>>.
    - choice: $<<I + c * L>>$
      mistake: |
        Tu as oublié le facteur <<k>> devant $f(x)$.
    - choice: $<<k * I>>$
      mistake: |
        Tu as fait disparaître la constante, comme dans une dérivée.
  explanation: |
    Par linéarité, l'intégrale vaut $<<k>> \times <<I>> <<signed(c)>> \times (<<b>> - <<a>>) = <<k * I + c * L>>$.
  check: <<k>> \times <<I>> + \int_<<a>>^<<b>> (<<c>>) dx

chasles:
  draw: { a: 0..2, m: 3..5, b: 6..9, T: -9..12, P: -9..12, left: [ 0, 1 ] }
  let:
    u: 'left ? a : m'
    v: 'left ? m : b'
    s: 'left ? m : a'
    t: 'left ? b : m'
  prompt: |
    Une fonction continue $f$ vérifie $\int_<<a>>^<<b>> f(x) \dd x = <<T>>$ et $\int_<<u>>^<<v>> f(x) \dd x = <<P>>$. Que vaut $\int_<<s>>^<<t>> f(x) \dd x$ ?
  right: $<<T - P>>$
  wrong:
    - choice: $<<T + P>>$
      mistake: |
        Tu as additionné les deux intégrales. Elles ne se suivent pas : la seconde est un morceau de la première.
    - choice: $<<P - T>>$
      mistake: |
        Tu as soustrait à l'envers : on retire le morceau de <<u>> à <<v>> du total de <<a>> à <<b>>.
    - choice: $<<T * (t - s) / (b - a)>>$
      when: whole(T * (t - s) / (b - a), 0)
      mistake: |
        Tu as pris $<<frac(t - s, b - a)>>$ du total, comme si $f$ était constante.
    - choice: $<<(T - P) * (t - s)>>$
      when: t - s > 1
      mistake: |
        Tu as multiplié la différence par la longueur <<t - s>>. Les intégrales en tiennent déjà compte.
  explanation: |
    D'après la relation de Chasles, l'intégrale cherchée $J$ vérifie $<<P>> + J = <<T>>$. Donc $J = <<T - P>>$.
  check:
    solve: <<P>> + x = <<T>>

valeur-moyenne:
  draw: { a: [ -3, -2, -1, 0, 1, 2 ], L: [ 2, 4 ], k: [ -1, 1, 2 ] }
  let:
    b: a + L
    I: k * (b ** 3 - a ** 3)
  where: b < 6
  prompt: |
    Quelle est la valeur moyenne de $f(x) = <<3 * k>>x^2$ sur $[<<a>> ; <<b>>]$ ?
  right: $<<I / L>>$
  wrong:
    - choice: $<<I>>$
      mistake: |
        C'est l'intégrale. Il faut encore diviser par la longueur de l'intervalle.
    - choice: $<<3 * k * (a * a + b * b) / 2>>$
      mistake: |
        Tu as fait la moyenne de $f(<<a>>)$ et de $f(<<b>>)$, ce qui ignore toutes les autres valeurs.
    - choice: $<<3 * k * (a + L / 2) ** 2>>$
      mistake: |
        C'est $f(<<a + L / 2>>)$, l'image du milieu de l'intervalle. Ce raccourci convient à une fonction affine, pas ici.
    - choice: $<<3 * k * (a + b)>>$
      when: a + b != 0
      mistake: |
        Tu as divisé $f(<<b>>) - f(<<a>>)$ par <<L>> : c'est un taux d'accroissement. Il faut une primitive.
    - choice: $<<3 * I / L>>$
      mistake: |
        Tu as pris $<<3 * k>>x^3$ pour primitive, sans diviser par 3.
  explanation: |
    Une primitive est $F(x) = <<poly(k, 0, 0, 0)>>$, et l'intégrale vaut $F(<<b>>) - F(<<a>>) = <<I>>$. On divise par $<<b>> - <<a>> = <<L>>$ : la valeur moyenne est <<I / L>>.
  check: \frac{1}{<<b>> - <<a>>}\int_{<<a>>}^{<<b>>} (<<3 * k>>x^2) dx

deriver-integrale:
  draw: { a: 1..2, c: 2..7 }
  cases:
    - f: \ln(x^2 + <<c>>)
      t: \ln(t^2 + <<c>>)
      D: \frac{2x}{x^2 + <<c>>}
      A: \ln <<a * a + c>>
    - f: \frac{1}{x^2 + <<c>>}
      t: \frac{1}{t^2 + <<c>>}
      D: \frac{-2x}{(x^2 + <<c>>)^2}
      A: \frac{1}{<<a * a + c>>}
    - f: \e^{<<c>>x^2}
      t: \e^{<<c>>t^2}
      D: <<2 * c>>x\e^{<<c>>x^2}
      A: \e^{<<c * a * a>>}
  prompt: |
    Pour tout réel $x$, on pose $F(x) = \int_<<a>>^x <<t>> \dd t$. Que vaut $F'(x)$ ?
  right: $<<f>>$
  wrong:
    - choice: $<<D>>$
      mistake: |
        Tu as dérivé la fonction intégrée : cela donne $F''(x)$.
    - choice: $<<f>> - <<A>>$
      mistake: |
        Tu as retranché la valeur en <<a>>. La borne fixe n'apporte à $F$ qu'une constante, dont la dérivée est nulle.
    - choice: $<<A>>$
      mistake: |
        Tu as remplacé $t$ par la borne fixe : c'est seulement $F'(<<a>>)$.
    - choice: $0$
      mistake: |
        Tu as dérivé l'intégrale comme une constante, mais sa borne du haut dépend de $x$.
  explanation: |
    La fonction $t \mapsto <<t>>$ est continue, et $F$ est sa primitive qui s'annule en <<a>>. Donc $F'(x) = <<f>>$.

aire-entre:
  cases:
    - { k: 1, b: 3 }
    - { k: 2, b: 1 }
  let:
    m: k * b
    N: k * b ** 3
    P: poly(k, 0, 0)
  prompt: |
    Quelle est l'aire, en unités d'aire, du domaine colorié entre la droite d'équation $y = <<m>>x$ et la parabole d'équation $y = <<P>>$ ?
  drawing: droites-paraboles
  right: $<<frac(N, 6)>>$
  wrong:
    - choice: $<<frac(5 * N, 6)>>$
      mistake: |
        Tu as additionné les aires sous les deux courbes, au lieu de les soustraire.
    - choice: $<<frac(-N, 6)>>$
      mistake: |
        Tu as soustrait à l'envers. Sur $[0 ; <<b>>]$, c'est la droite qui est au-dessus.
    - choice: $<<frac(N, 3)>>$
      mistake: |
        C'est l'aire entre la parabole et l'axe des abscisses.
    - choice: $<<frac(N, 2)>>$
      mistake: |
        C'est l'aire du triangle sous la droite. Il reste à retirer l'aire sous la parabole.
  explanation: |
    Les courbes se coupent en 0 et en <<b>>, et $<<m>>x \ge <<P>>$ entre les deux. L'aire vaut $\int_0^<<b>> (<<m>>x - <<P>>) \dd x = <<frac(N, 2)>> - <<frac(N, 3)>> = <<frac(N, 6)>>$.
  check: \int_0^<<b>> (<<m>>x - <<P>>) dx

par-parties:
  draw: { c: -4..5, b: 1..3 }
  let:
    E: pow('\\e', b)
    s: b + c
  where: c != 1 && abs(s) > 1
  prompt: |
    À l'aide d'une intégration par parties, calcule $\int_0^<<b>> (<<poly(1, c)>>)\e^x \dd x$.
  right: $<<terms([s - 1, E], 1 - c)>>$
  wrong:
    - choice: $<<terms([s + 1, E], -1 - c)>>$
      mistake: |
        Tu as ajouté la seconde intégrale, alors que la formule la retranche.
    - choice: $<<terms([s - 1, E], -1 - c)>>$
      mistake: |
        Tu as oublié que le signe moins porte sur toute la différence : $-(<<E>> - 1) = -<<E>> + 1$.
    - choice: $<<terms([s, E], -c)>>$
      mistake: |
        C'est le crochet seul. Il reste à retrancher l'intégrale de $u'v$.
    - choice: $<<term(s - 1, E)>>$
      mistake: |
        Tu as oublié la borne 0, où l'exponentielle vaut 1.
  explanation: |
    Avec $u(x) = <<poly(1, c)>>$ et $v(x) = \e^x$, le crochet vaut $<<terms([s, E], -c)>>$. On retranche $\int_0^<<b>> \e^x \dd x = <<E>> - 1$ : il reste $<<terms([s - 1, E], 1 - c)>>$.
  check: \int_0^<<b>> (<<poly(1, c)>>)\e^x dx
