forme-composee:
  draw: { a: 0..2, b: 2..5, c: 1..8, k: [ 1, 3, 4, 5, 6 ] }
  let:
    A: a * a + c
    B: b * b + c
    q: B / A
    h: frac(k, 2)
  where: a < b && A > 1 && whole(q, 0)
  prompt: |
    Que vaut $\int_<<a>>^<<b>> \frac{<<term(k, 'x')>>}{x^2 + <<c>>} \dd x$ ?
  right: $<<h>>\ln <<q>>$
  wrong:
    - choice: $<<term(k, '\\ln ' + q)>>$
      mistake: |
        Tu as oublié de diviser par 2 : la dérivée du dénominateur est $2x$.
    - choice: $<<h>>\ln <<B - A>>$
      mistake: |
        Tu as pris le logarithme de la différence. $\ln <<B>> - \ln <<A>>$ est celui du quotient.
    - choice: $<<term(k, '\\ln ' + (B - A))>>$
      mistake: |
        Tu as oublié de diviser par 2, puis remplacé $\ln <<B>> - \ln <<A>>$ par le logarithme de la différence.
    - choice: $<<h>>\ln <<B>>$
      mistake: |
        C'est $F(<<b>>)$ seul, alors que $F(<<a>>)$ n'est pas nul.
  explanation: |
    Une primitive est $F(x) = <<h>>\ln(x^2 + <<c>>)$. L'intégrale vaut $<<h>>(\ln <<B>> - \ln <<A>>) = <<h>>\ln <<q>>$.
  check: \int_<<a>>^<<b>> \frac{<<term(k, 'x')>>}{x^2 + <<c>>} dx

programme:
  draw: { a: 1..3, c: [ 6, 10, 15, 18, 24, 30 ], side: [ 0, 1 ] }
  let:
    b: a + 2
    xs: range(0, 3).map((k) => a + (k + side) / 2)
    S: sum(xs.map((x) => c / x)) / 2
    O: 'S + (side ? 1 : -1) * (c / a - c / b) / 2'
  where: '!whole(S * 10 + 0.5, 0)'
  prompt: |
    Ce programme approche $I = \int_<<a>>^<<b>> \frac{<<c>>}{x} \dd x$ par des rectangles. Qu'affiche-t-il ?
    ```python
    n = 4
    h = 2 / n
    s = 0
    for k in range(<<side ? '1, n + 1' : 'n'>>):
        x = <<a>> + k * h
        s = s + h * <<c>> / x
    print(round(s, 1))
    ```
  right: $<<fixed(S, 1)>>$
  wrong:
    - choice: $<<fixed(O, 1)>>$
      mistake: |
        Tu as pris les bords <<side ? 'gauches' : 'droits'>> des bandes. La boucle commence à $k = <<side>>$, donc à $x = <<xs[0]>>$.
    - choice: $<<fixed(2 * S, 1)>>$
      mistake: |
        Tu as additionné les hauteurs sans les multiplier par la largeur 0,5.
    - choice: $<<fixed(c * ln(b / a), 1)>>$
      mistake: |
        C'est l'arrondi de $I$. Quatre rectangles n'en donnent qu'une approximation grossière.
    - choice: '$<<fixed(S + c / (side ? a : b) / 2, 1)>>$'
      mistake: |
        Tu as compté cinq rectangles, de $k = 0$ à $k = 4$. La boucle ne fait que quatre tours.
  explanation: |
    $x$ prend les valeurs $<<list(xs)>>$. On additionne les quatre hauteurs $\frac{<<c>>}{x}$ et on multiplie par 0,5 : l'arrondi est $<<fixed(S, 1)>>$. La fonction étant décroissante, c'est un <<side ? 'minorant' : 'majorant'>> de $I$.
  check:
    python: ''

parties-logarithme:
  draw: { n: 2..4, q: 1..5 }
  let:
    c: q * n * n
    E: pow('\\e', n)
    X: pow('x', n - 1)
  where: c <= 48 && c != 8
  prompt: |
    Que vaut $\int_1^{\e} <<c>><<X>>\ln x \dd x$ ?
  right: $<<terms([q * (n - 1), E], q)>>$
  wrong:
    - choice: $<<terms([q * (n + 1), E], -q)>>$
      mistake: |
        Tu as ajouté la seconde intégrale. Dans la formule, elle est précédée d'un signe moins.
    - choice: $<<terms([q * (n - 1), E], -q)>>$
      mistake: |
        En retranchant $<<terms([q, E], -q)>>$, tu n'as changé que le signe du premier terme.
    - choice: $<<term(q * (n - 1), E)>>$
      mistake: |
        Dans la seconde intégrale, tu as oublié la borne 1, où $<<term(q, pow('x', n))>>$ ne s'annule pas.
    - choice: $<<terms([q * n, E], -1)>>$
      mistake: |
        Tu as intégré $u'(x) = \frac{1}{x}$ seul, sans le multiplier par $v(x) = <<q * n>>x^<<n>>$.
  explanation: |
    Avec $u(x) = \ln x$ et $v(x) = <<q * n>>x^<<n>>$, le crochet vaut $<<q * n>><<E>>$. On retranche $\int_1^{\e} <<q * n>><<X>> \dd x = <<terms([q, E], -q)>>$ : il reste $<<terms([q * (n - 1), E], q)>>$.
  check: \int_1^{\e} <<c>><<X>>\ln(x) dx

parties-sinus:
  - draw: { m: 2..4, c: 1..3 }
    let:
      B: piFrac(m, 2)
      U: term(c, 'x')
    where: m * c > 2
    prompt: |
      Que vaut $\int_0^{<<B>>} <<U>>\sin\left(\frac{x}{<<m>>}\right) \dd x$ ?
    right: $<<c * m * m>>$
    wrong:
      - choice: $<<c>>$
        mistake: |
          À chacune des deux primitives, il faut diviser par $\frac{1}{<<m>>}$. Tu as oublié ces deux facteurs <<m>>.
      - choice: $<<-c * m * m>>$
        mistake: |
          Le moins de la formule et celui de la primitive du sinus se compensent : tu en as perdu un.
      - choice: $<<c * m>>$
        mistake: |
          Tu n'as multiplié par <<m>> que dans l'une des deux primitives.
      - choice: $0$
        mistake: |
          C'est le crochet seul : il reste la seconde intégrale.
    explanation: |
      Avec $u(x) = <<U>>$ et $v(x) = -<<m>>\cos\left(\frac{x}{<<m>>}\right)$, le crochet s'annule aux deux bornes. Il reste $\int_0^{<<B>>} <<c * m>>\cos\left(\frac{x}{<<m>>}\right) \dd x$, soit $<<c * m * m>>\sin\left(\frac{\pi}{2}\right) = <<c * m * m>>$.
    check: \int_0^{<<B>>} <<U>>\sin(\frac{x}{<<m>>}) dx
  - draw: { m: 2..4, c: 1..3 }
    let:
      U: term(c, 'x')
      K: c * m * m
    prompt: |
      Que vaut $\int_0^{<<m>>\pi} <<U>>\cos\left(\frac{x}{<<m>>}\right) \dd x$ ?
    right: $<<-2 * K>>$
    wrong:
      - choice: $<<2 * K>>$
        mistake: |
          Tu as perdu un signe moins : celui de la formule, ou celui de la primitive du sinus.
      - choice: $<<-2 * c>>$
        mistake: |
          Tu as oublié le facteur <<m>> dans les deux primitives.
      - choice: $<<-2 * c * m>>$
        mistake: |
          Tu n'as multiplié par <<m>> que dans l'une des deux primitives.
      - choice: $0$
        mistake: |
          C'est le crochet seul : il reste la seconde intégrale.
    explanation: |
      Avec $u(x) = <<U>>$ et $v(x) = <<m>>\sin\left(\frac{x}{<<m>>}\right)$, le crochet s'annule aux deux bornes. Il reste $-\int_0^{<<m>>\pi} <<c * m>>\sin\left(\frac{x}{<<m>>}\right) \dd x$, soit $<<K>>(\cos(\pi) - \cos(0)) = <<-2 * K>>$.
    check: \int_0^{<<m>>\pi} <<U>>\cos(\frac{x}{<<m>>}) dx

logo:
  cases:
    - { r: 1, m: 2, k: 4 }
    - { r: 2, m: 2, k: 1 }
  draw: { u: 2..5, v: 2..5 }
  let:
    A: k * r ** 4 / 4
    C: poly(k, 0, m - k * r * r, 0)
  where: u != v && u * v != 6
  prompt: |
    Un logo est formé des deux domaines compris entre la courbe d'équation $y = <<C>>$ et la droite d'équation $y = <<m>>x$. L'unité vaut <<u>> cm en abscisse et <<v>> cm en ordonnée.
    Quelle est son aire ?
  drawing: logos
  right: <<2 * A * u * v>> cm²
  wrong:
    - choice: 0 cm²
      mistake: |
        Tu as intégré d'un seul coup de <<-r>> à <<r>>. Les courbes se croisent en 0, et les deux parties se compensent.
    - choice: <<A * u * v>> cm²
      mistake: |
        Tu n'as compté que l'un des deux domaines.
    - choice: <<2 * A>> cm²
      mistake: |
        C'est l'aire en unités d'aire, et chacune mesure <<u * v>> cm².
    - choice: <<2 * A * u * u>> cm²
      mistake: |
        Tu as pris <<u>> cm pour unité sur les deux axes.
  explanation: |
    Les courbes se coupent en <<-r>>, 0 et <<r>>. Sur $[0 ; <<r>>]$, la droite est au-dessus et $\int_0^<<r>> (<<terms([k * r * r, 'x'], [-k, 'x^3'])>>) \dd x = <<A>>$. Par symétrie, l'aire totale vaut <<2 * A>> u.a., soit $<<2 * A>> \times <<u * v>> = <<2 * A * u * v>>$ cm².
  check: <<u>> \times <<v>> \times (\int_{-<<r>>}^0 (<<C>> - <<m>>x) dx + \int_0^<<r>> (<<m>>x - (<<C>>)) dx)

pollution:
  draw: { c: 2..8, A: 20..60 by 10, k: [ 0.2, 0.25, 0.4, 0.5 ], a: 1..3, L: 5..9 }
  let:
    b: a + L
    D: exp(-k * a) - exp(-k * b)
    I: c * L + A / k * D
  prompt: |
    Après un incident, la concentration d'un polluant dans un bassin, en mg/L au bout de $t$ jours, est $f(t) = <<c>> + <<A>>\e^{-<<k>>t}$.
    Quelle est la concentration moyenne entre $t = <<a>>$ et $t = <<b>>$, arrondie au dixième ?
  right: <<fixed(I / L, 1)>> mg/L
  wrong:
    - choice: <<fixed(c + A * (exp(-k * a) + exp(-k * b)) / 2, 1)>> mg/L
      mistake: |
        C'est la moyenne de $f(<<a>>)$ et de $f(<<b>>)$, pas la valeur moyenne de la fonction.
    - choice: <<fixed(I / b, 1)>> mg/L
      mistake: |
        Tu as divisé l'intégrale par <<b>>, alors que l'intervalle a pour longueur <<L>>.
    - choice: <<fixed(c + A * k * D / L, 1)>> mg/L
      mistake: |
        Dans la primitive, tu as multiplié <<A>> par <<-k>>, au lieu de le diviser.
    - choice: <<fixed(I, 1)>> mg/L
      mistake: |
        C'est l'intégrale : il reste à la diviser par la durée.
    - choice: <<fixed(I / 2, 1)>> mg/L
      mistake: |
        Tu as divisé l'intégrale par 2, comme pour la moyenne de deux nombres. On divise par la durée.
  explanation: |
    Une primitive est $F(t) = <<c>>t - <<A / k>>\e^{-<<k>>t}$. L'intégrale vaut $F(<<b>>) - F(<<a>>) \approx <<fixed(I, 2)>>$. En divisant par <<L>>, on obtient environ <<fixed(I / L, 1)>> mg/L.
  check:
    value: \frac{1}{<<b>> - <<a>>}\int_<<a>>^<<b>> (<<c>> + <<A>>\e^{-<<k>>t}) dt
    round: 1

maximum-integrale:
  cases:
    - { s: 1, p: 4, best: maximum, first: décroît, then: croît }
    - { s: -1, p: 3, best: minimum, first: croît, then: décroît }
  let:
    z: p + 1
    A: 2 * p - 2
  prompt: |
    La courbe de $f$, formée de segments, est donnée sur $[0 ; 7]$. On pose $F(x) = \int_0^x f(t) \dd t$.
    Quel est le <<best>> de $F$ sur $[0 ; 7]$ ?
  drawing: accumulations
  right: $<<s * (A - 1)>>$
  wrong:
    - choice: $<<2 * s>>$
      mistake: |
        C'est le <<best>> de $f$. La fonction $F$ <<then>> tant que $f$ est <<s > 0 ? 'positive' : 'négative'>>.
    - choice: $<<s * (A + 1)>>$
      mistake: |
        Tu as compté le triangle entre 0 et 1 avec le même signe que le trapèze, alors qu'il est de l'autre côté de l'axe.
    - choice: $<<s * A>>$
      mistake: |
        Tu as oublié le triangle entre 0 et 1 : l'intégrale part de 0.
    - choice: $<<s * (A - 2 - 2 * (5 - p))>>$
      when: p == 3
      mistake: |
        Tu as calculé $F(7)$. Or $F$ <<first>> après <<z>>, puisque $f$ change de signe.
  explanation: |
    Comme $F' = f$, $F$ <<first>> sur $[0 ; 1]$, <<then>> sur $[1 ; <<z>>]$, puis <<first>>. Le triangle entre 0 et 1 compte pour <<-s>>, et le trapèze entre 1 et <<z>> pour <<s * A>>. Le <<best>> est $F(<<z>>) = <<s * (A - 1)>>$, <<s > 0 ? 'supérieur' : 'inférieur'>> à $F(0) = 0$.
  check: <<s>> \times (\int_0^2 (2t - 2) dt + \int_2^<<p>> 2 dt + \int_<<p>>^<<z>> 2(<<z>> - t) dt)

recurrence:
  draw: { k: -6..7 }
  let:
    K: abs(k)
    E: "'\\\\e^{' + k + '}'"
    S: "k > 0 ? '' : '-'"
    M: "k > 0 ? '-' : '+'"
    P: "k > 0 ? '+' : '-'"
  where: K > 1 && k != 2
  prompt: |
    Pour tout entier $n \ge 1$, on pose $I_n = \int_0^1 x^n\e^{<<k>>x} \dd x$. Une intégration par parties donne $I_{n+1}$ en fonction de $I_n$.
    À quoi est égal $<<K>>I_{n+1}$ ?
  right: $<<S>><<E>> <<M>> (n + 1)I_n$
  wrong:
    - choice: $<<S>><<E>> <<P>> (n + 1)I_n$
      mistake: |
        Tu as ajouté l'intégrale de $u'v$, alors que la formule la retranche.
    - choice: $<<S>><<E>> <<M>> nI_n$
      mistake: |
        Tu as dérivé $x^{n+1}$ en $nx^n$, au lieu de $(n + 1)x^n$.
    - choice: $<<S>><<E>> <<P>> nI_n$
      mistake: |
        Tu as dérivé $x^{n+1}$ en $nx^n$, puis ajouté l'intégrale de $u'v$ au lieu de la retrancher.
    - choice: $<<S>><<E>> <<M>> 1 <<M>> (n + 1)I_n$
      mistake: |
        Tu as gardé un terme pour la borne 0. Le crochet s'y annule, à cause du facteur $x^{n+1}$.
  explanation: |
    On pose $u(x) = x^{n+1}$ et $v(x) = <<frac(1, k)>>\e^{<<k>>x}$. Le crochet vaut $<<S>>\frac{<<E>>}{<<K>>}$ et l'intégrale de $u'v$ vaut $<<S>>\frac{n + 1}{<<K>>}I_n$. On soustrait, puis on multiplie par <<K>>.
  check:
    value: <<K>>\int_0^1 x^{n+1}\e^{<<k>>x} dx
    let:
      - I_n = \int_0^1 x^n\e^{<<k>>x} dx
    in: \N \cap [1 ; 5]

limite-suite:
  draw: { k: 2..4, c: -24..24 by 2 }
  let:
    q: c / (2 * k)
  where: whole(q, 1) && abs(q) > 1
  prompt: |
    Pour tout entier $n \ge 1$, on pose $u_n = \int_0^n <<c < 0 ? '(' : ''>><<c>>x\e^{-<<k>>x^2}<<c < 0 ? ')' : ''>> \dd x$. Quelle est la limite de la suite $(u_n)$ ?
  right: $<<q>>$
  wrong:
    - choice: $<<c>>$
      mistake: |
        Dans la primitive, tu n'as pas divisé par <<2 * k>> : la dérivée de $-<<k>>x^2$ est $<<-2 * k>>x$.
    - choice: $0$
      mistake: |
        C'est la limite de la fonction intégrée. Ce qui est déjà accumulé ne disparaît pas.
    - choice: "$<<c > 0 ? '+' : '-'>>\\infty$"
      mistake: |
        Tu as pensé qu'un intervalle de plus en plus long donne une limite infinie. Ici, la suite reste bornée.
    - choice: $<<2 * q>>$
      mistake: |
        Tu as dérivé $-<<k>>x^2$ en $-<<k>>x$ : il manque un facteur 2.
  explanation: |
    Une primitive est $x \mapsto <<-q>>\e^{-<<k>>x^2}$, donc $u_n = <<q>> <<signed(-q)>>\e^{-<<k>>n^2}$. Comme $\e^{-<<k>>n^2}$ tend vers 0, la limite est <<q>>.
  check:
    value: \int_0^{6} (<<c>>x\e^{-<<k>>x^2}) dx
    round: 6

integrer-encadrement:
  cases:
    - f: \sqrt{1 + x^2}
      p: 2
      q: 3
      d: 6
    - f: \e^{-x^2}
      p: -2
      q: -1
      d: 2
    - f: \cos(x)
      p: -3
      q: -2
      d: 6
    - f: \sqrt{1 + 8x^2}
      p: 2
      q: 4
      d: 1
    - f: \frac{1}{1 + 2x^2}
      p: -4
      q: -1
      d: 2
  draw: { a: [ -1, 0 ] }
  let:
    L: 1 - a
    D: 3 * d
    A: terms(1, [frac(p, d), 'x^2'])
    B: terms(1, [frac(q, d), 'x^2'])
  prompt: |
    On admet que, pour tout $x$ de $[-1 ; 1]$ :
    $$<<A>> \le <<f>> \le <<B>>$$
    Quel encadrement de $J = \int_<<a>>^1 <<f>> \dd x$ obtient-on en intégrant ces inégalités ?
  right: $<<frac(L * (D + p), D)>> \le J \le <<frac(L * (D + q), D)>>$
  wrong:
    - choice: $<<frac(L * p, D)>> \le J \le <<frac(L * q, D)>>$
      mistake: |
        Tu as fait disparaître la constante 1 : son intégrale de <<a>> à 1 vaut <<L>>.
    - choice: $<<frac(L * (d + p), d)>> \le J \le <<frac(L * (d + q), d)>>$
      mistake: |
        Tu as pris $x^3$ pour primitive de $x^2$, sans diviser par 3.
    - choice: $<<frac((3 - L) * (D + p), D)>> \le J \le <<frac((3 - L) * (D + q), D)>>$
      mistake: |
        Tu as intégré de <<-1 - a>> à 1, alors que $J$ part de <<a>>.
  explanation: |
    L'intégration de <<a>> à 1 conserve l'ordre. La constante 1 donne <<L>>, et $x^2$ donne $<<frac(L, 3)>>$. On obtient $<<frac(L * (D + p), D)>>$ à gauche et $<<frac(L * (D + q), D)>>$ à droite.
  check:
    test: X_1 = \int_{<<a>>}^1 (<<A>>) dx \land X_2 = \int_{<<a>>}^1 (<<B>>) dx
