reference-exponentielle:
  - draw: { a: -4..4, c: -7..8, s: [ 1, -1 ] }
    let:
      E: "s > 0 ? '\\\\e^x' : '\\\\e^{-x}'"
      F: terms([a, E], c)
    prompt: |
      Quelle est la limite de $<<F>>$ quand $x$ tend vers $<<-s > 0 ? '+' : '-'>>\infty$ ?
    right: $<<c>>$
    wrong:
      - choice: $<<a + c>>$
        mistake: |
          Tu as remplacé $<<E>>$ par 1, qui est sa valeur en 0.
      - choice: "$<<a > 0 ? '+' : '-'>>\\infty$"
        mistake: |
          C'est la limite en $<<s > 0 ? '+' : '-'>>\infty$. Ici, $x$ part de l'autre côté.
      - choice: "$<<-a > 0 ? '+' : '-'>>\\infty$"
        mistake: |
          Tu as fait tendre l'exponentielle vers $-\infty$, comme son exposant. Or elle reste positive.
      - choice: $0$
        mistake: |
          C'est la limite de l'exponentielle seule : il reste le terme constant.
    explanation: |
      L'exposant tend vers $-\infty$, donc $<<E>>$ tend vers 0. Il reste le terme constant : la limite est <<c>>.
    check: "\\lim_{x \\to <<-s > 0 ? '+' : '-'>>\\infty} (<<F>>)"
  - draw: { a: -5..3, c: -7..8, s: [ 1, -1 ] }
    let:
      E: "s > 0 ? '\\\\e^x' : '\\\\e^{-x}'"
      F: terms(c, [a, E])
    prompt: |
      Quelle est la limite de $<<F>>$ quand $x$ tend vers $<<s > 0 ? '+' : '-'>>\infty$ ?
    right: "$<<a > 0 ? '+' : '-'>>\\infty$"
    wrong:
      - choice: $<<c>>$
        mistake: |
          Tu as fait tendre $<<E>>$ vers 0 : c'est sa limite en $<<-s > 0 ? '+' : '-'>>\infty$.
      - choice: "$<<-a > 0 ? '+' : '-'>>\\infty$"
        mistake: |
          Tu as inversé un signe : l'exponentielle est positive, et son coefficient est <<a > 0 ? 'positif' : 'négatif'>>.
      - choice: $<<a + c>>$
        mistake: |
          Tu as remplacé $<<E>>$ par 1, qui est sa valeur en 0.
    explanation: |
      L'exposant tend vers $+\infty$, donc $<<E>>$ aussi. Son coefficient est <<a > 0 ? 'positif' : 'négatif'>> : la limite est $<<a > 0 ? '+' : '-'>>\infty$.
    check: "\\lim_{x \\to <<s > 0 ? '+' : '-'>>\\infty} (<<F>>)"

lire-a-droite:
  cases:
    - { a: 2, b: -3, k: -2, side: -1 }
    - { a: -3, b: 2, k: 2, side: -1 }
  prompt: |
    D'après la courbe et ses asymptotes, quelle est la limite de $f(x)$ quand $x$ tend vers <<a>> avec $x < <<a>>$ ?
  drawing: hyperboles
  right: "$<<k * side > 0 ? '+' : '-'>>\\infty$"
  wrong:
    - choice: "$<<-k * side > 0 ? '+' : '-'>>\\infty$"
      mistake: |
        Tu as suivi la branche de droite, celle où $x > <<a>>$.
    - choice: $<<b>>$
      mistake: |
        Tu as regardé tout à gauche du graphique : <<b>> est la limite en $-\infty$.
    - choice: $<<a>>$
      mistake: |
        C'est $x$ qui tend vers <<a>>. On demande ce que devient l'ordonnée.
  explanation: |
    On suit la branche de gauche en se rapprochant de la verticale d'équation $x = <<a>>$. Elle <<k < 0 ? 'monte' : 'descend'>> sans fin : la limite est $<<k * side > 0 ? '+' : '-'>>\infty$.

asymptotes-du-tableau:
  cases:
    - { a: 3, b: -1, m: -2, e: 6, s: 1 }
    - { a: -1, b: 4, m: -5, e: 2, s: -1 }
  drawing: tableaux-quiz
  right: $x = <<a>>$ et $y = <<b>>$
  wrong:
    - choice: $x = <<a>>$ et $y = <<e>>$
      mistake: |
        Tu as pris l'extremum local <<e>> pour une limite en l'infini.
    - choice: $x = <<m>>$ et $y = <<b>>$
      mistake: |
        Tu as placé une asymptote en <<m>>, où la limite est finie. Cherche la double barre.
    - choice: $x = <<m>>$ et $y = <<e>>$
      mistake: |
        Ce sont les coordonnées d'un sommet de la courbe. Les asymptotes se lisent aux bornes de l'ensemble de définition.
    - choice: $x = <<b>>$ et $y = <<a>>$
      mistake: |
        Tu as échangé les deux types : <<a>> est une valeur de $x$, et <<b>> une limite de $f(x)$.
  explanation: |
    En <<a>>, les limites sont infinies : la droite d'équation $x = <<a>>$ est asymptote verticale. En $+\infty$, la limite est <<b>> : la droite d'équation $y = <<b>>$ est asymptote horizontale.

polynome:
  draw: { a: -5..5, b: 2..9, c: -8..8, n: [ 3, 4, 5 ], s: [ -1, 1 ] }
  let:
    S: s ** n
    B: -sign(a) * s * b
    P: terms([a, pow('x', n)], [B, pow('x', n - 1)], c)
  prompt: |
    Détermine la limite en $<<s > 0 ? '+' : '-'>>\infty$ de $<<P>>$.
  right: "$<<a * S > 0 ? '+' : '-'>>\\infty$"
  wrong:
    - choice: "$<<-a * S > 0 ? '+' : '-'>>\\infty$"
      mistake: |
        Tu as suivi le deuxième terme, ou perdu un signe dans le premier. En $<<s > 0 ? '+' : '-'>>\infty$, $x^<<n>>$ est <<S > 0 ? 'positif' : 'négatif'>>.
    - choice: $<<c>>$
      mistake: |
        Tu as compensé les deux premiers termes. Deux limites infinies opposées donnent une forme indéterminée, qu'il faut lever.
    - choice: $<<a>>$
      mistake: |
        C'est le coefficient dominant. Il faut encore le multiplier par $x^<<n>>$.
  explanation: |
    Pour $x \ne 0$, l'expression vaut $x^<<n>>\left(<<a>> <<B > 0 ? '+' : '-'>> \frac{<<b>>}{x} <<c > 0 ? '+' : '-'>> \frac{<<abs(c)>>}{x^<<n>>}\right)$. Les facteurs tendent vers $<<S > 0 ? '+' : '-'>>\infty$ et <<a>>, donc le produit tend vers $<<a * S > 0 ? '+' : '-'>>\infty$.
  check: "\\lim_{x \\to <<s > 0 ? '+' : '-'>>\\infty} (<<P>>)"

degres-differents:
  cases:
    - { m: 1, n: 2 }
    - { m: 2, n: 1 }
    - { m: 3, n: 2 }
    - { m: 2, n: 3 }
  draw: { q: -4..4, d: 2..3, c: -7..7 }
  let:
    N: terms([q * d, pow('x', m)], c)
    D: terms([d, pow('x', n)], 1)
    I: "q > 0 ? '+\\\\infty' : '-\\\\infty'"
    K: 'm > n ? I : 0'
  where: abs(q) > 1
  prompt: |
    Vers quoi tend $\frac{<<N>>}{<<D>>}$ quand $x$ tend vers $+\infty$ ?
  right: $<<K>>$
  wrong:
    - choice: $<<q>>$
      mistake: |
        Tu as divisé les coefficients sans regarder les degrés : il reste un $x$ au <<m > n ? 'numérateur' : 'dénominateur'>>.
    - choice: '$<<m > n ? 0 : I>>$'
      mistake: |
        Tu n'as regardé que le <<m > n ? 'dénominateur' : 'numérateur'>>, alors qu'il a le plus petit degré.
    - choice: $<<c>>$
      mistake: |
        C'est la valeur en 0. En l'infini, les constantes deviennent négligeables.
    - choice: $+\infty$
      when: m > n && q < 0
      mistake: |
        Le numérateur l'emporte bien, mais tu as oublié son signe.
  explanation: |
    En factorisant par les termes dominants, on obtient $<<m > n ? 'x' : '\\frac{1}{x}'>>$ multiplié par un quotient qui tend vers $\frac{<<q * d>>}{<<d>>} = <<q>>$. La limite est donc $<<K>>$.
  check: \lim_{x \to +\infty} \frac{<<N>>}{<<D>>}

signe-du-zero:
  draw: { a: 1..6, b: -8..5, t: [ 1, -1 ], s: [ 1, -1 ] }
  let:
    D: "t > 0 ? poly(1, -a) : terms(a, [-1, 'x'])"
    N: a + b
    G: "s > 0 ? '>' : '<'"
  where: N != 0
  prompt: |
    Quelle est la limite de $\frac{<<poly(1, b)>>}{<<D>>}$ quand $x$ tend vers <<a>> avec $x <<G>> <<a>>$ ?
  right: "$<<N * s * t > 0 ? '+' : '-'>>\\infty$"
  wrong:
    - choice: "$<<-N * s * t > 0 ? '+' : '-'>>\\infty$"
      mistake: |
        Tu as inversé un signe : près de <<a>>, avec $x <<G>> <<a>>$, le numérateur est <<N > 0 ? 'positif' : 'négatif'>> et le dénominateur <<s * t > 0 ? 'positif' : 'négatif'>>.
    - choice: $0$
      mistake: |
        C'est la limite du dénominateur. Diviser par un nombre proche de 0 donne un résultat très éloigné de 0.
    - choice: $<<t>>$
      mistake: |
        Tu as divisé les termes dominants : cela donne la limite en l'infini, pas en <<a>>.
  explanation: |
    Le numérateur tend vers <<N>>. Le dénominateur tend vers 0 en restant <<s * t > 0 ? 'positif' : 'négatif'>>. Par quotient, la limite est $<<N * s * t > 0 ? '+' : '-'>>\infty$.
  check: \lim_{x \to 0^+} \frac{(<<a>> + <<s>> \times x) + <<b>>}{<<t>> \times ((<<a>> + <<s>> \times x) - <<a>>)}

enchainer:
  draw: { a: -5..6, k: -4..5, c: -4..5 }
  where: abs(a) > 1 && a + c != 0
  prompt: |
    Pour $x > 0$, on pose $f(x) = <<a>>\e^{<<k < 0 ? '-' : ''>>\frac{<<abs(k)>>}{x}} <<signed(c)>>$. Quelle est la limite de $f$ en $+\infty$ ?
  right: $<<a + c>>$
  wrong:
    - choice: $<<c>>$
      mistake: |
        Tu as fait tendre l'exponentielle vers 0. C'est l'exposant qui tend vers 0, et $\e^0 = 1$.
    - choice: "$<<a > 0 ? '+' : '-'>>\\infty$"
      mistake: |
        Tu as fait tendre l'exposant vers $+\infty$, alors que $x$ est au dénominateur.
    - choice: $<<1 + c>>$
      mistake: |
        L'exponentielle tend vers 1, mais tu as oublié le facteur <<a>>.
    - choice: $<<a>>$
      mistake: |
        C'est la limite du premier terme seul : il reste la constante.
  explanation: |
    $<<k < 0 ? '-' : ''>>\frac{<<abs(k)>>}{x}$ tend vers 0, et $\e^X$ tend vers 1 quand $X$ tend vers 0. La limite est $<<a>> \times 1 <<signed(c)>> = <<a + c>>$.
  check: \lim_{x \to +\infty} (<<a>>\e^{\frac{<<k>>}{x}} <<signed(c)>>)

qui-l-emporte:
  - draw: { c: -6..8, n: 2..7, a: -4..4 }
    let:
      F: "tex(c) + (a > 0 ? ' + ' : ' - ') + '\\\\frac{' + term(abs(a), pow('x', n)) + '}{\\\\e^x}'"
    prompt: |
      Détermine la limite en $+\infty$ de $<<F>>$.
    right: $<<c>>$
    wrong:
      - choice: "$<<a > 0 ? '+' : '-'>>\\infty$"
        mistake: |
          Tu as fait gagner $x^<<n>>$. L'exponentielle finit par l'emporter sur toute puissance.
      - choice: $<<c + a>>$
        mistake: |
          Tu as remplacé $\frac{x^<<n>>}{\e^x}$, quotient de deux infinis, par 1.
      - choice: $0$
        mistake: |
          C'est la limite de la fraction seule : il reste le terme <<c>>.
    explanation: |
      Par croissances comparées, $\frac{\e^x}{x^<<n>>}$ tend vers $+\infty$, donc son inverse tend vers 0. Par somme, la limite est <<c>>.
    check: \lim_{x \to +\infty} (<<F>>)
  - draw: { c: 2..8, n: 2..7, a: [ 1, -1 ] }
    let:
      F: "c + (a > 0 ? ' + ' : ' - ') + '\\\\frac{\\\\e^x}{' + pow('x', n) + '}'"
    prompt: |
      Détermine la limite en $+\infty$ de $<<F>>$.
    right: "$<<a > 0 ? '+' : '-'>>\\infty$"
    wrong:
      - choice: $<<c>>$
        mistake: |
          Tu as fait tendre la fraction vers 0. Ici, l'exponentielle est au numérateur.
      - choice: $<<c + a>>$
        mistake: |
          Tu as remplacé un quotient de deux infinis par 1.
      - choice: $+\infty$
        when: a < 0
        mistake: |
          C'est la limite de la fraction : tu as oublié le signe moins qui la précède.
      - choice: $0$
        when: a > 0
        mistake: |
          Tu as fait gagner le dénominateur, et oublié le terme <<c>>.
    explanation: |
      Par croissances comparées, $\frac{\e^x}{x^<<n>>}$ tend vers $+\infty$. Par <<a > 0 ? 'somme' : 'différence'>>, la limite est $<<a > 0 ? '+' : '-'>>\infty$.
    check: \lim_{x \to +\infty} (<<F>>)

entre-deux-fonctions:
  draw: { L: -6..8, d: 2..4, b: 1..9, k: 2..5 }
  prompt: |
    Pour tout $x \ge 1$, on a $\frac{<<poly(L * d, -b)>>}{<<d>>x} \le f(x) \le <<L>> + <<k>>\e^{-x}$. Quelle est la limite de $f$ en $+\infty$ ?
  right: $<<L>>$
  wrong:
    - choice: $<<L + k>>$
      mistake: |
        Tu as fait tendre $\e^{-x}$ vers 1, au lieu de 0.
    - choice: $<<frac(L * d - b, d)>>$
      mistake: |
        Tu as barré $x$ dans une somme. La borne de gauche vaut $<<L>> - \frac{<<b>>}{<<d>>x}$.
    - choice: $+\infty$
      mistake: |
        Tu as fait tendre $\e^{-x}$ vers $+\infty$. La borne de droite a une limite finie.
    - choice: On ne peut pas savoir
      mistake: |
        Tu as cherché l'expression de $f$. Les deux bornes ont la même limite : cela suffit.
  explanation: |
    La borne de gauche vaut $<<L>> - \frac{<<b>>}{<<d>>x}$ et tend vers <<L>>. Celle de droite tend aussi vers <<L>>. D'après le théorème des gendarmes, $f(x)$ tend vers <<L>>.
  check: \lim_{x \to +\infty} \frac{<<poly(L * d, -b)>>}{<<d>>x}

simplifier-d-abord:
  draw: { a: -9..9 }
  where: abs(a) > 1 && a != 4
  prompt: |
    Quelle est la limite de $\frac{x^2 - <<a * a>>}{<<poly(1, -a)>>}$ quand $x$ tend vers <<a>> ?
  right: $<<2 * a>>$
  wrong:
    - choice: $0$
      mistake: |
        Tu n'as regardé que le numérateur. Le dénominateur tend aussi vers 0 : la forme est indéterminée.
    - choice: $1$
      mistake: |
        Tu as simplifié « 0 sur 0 » en 1. Il faut d'abord factoriser.
    - choice: $+\infty$
      mistake: |
        Tu n'as regardé que le dénominateur. Le numérateur tend lui aussi vers 0.
    - choice: $<<a>>$
      mistake: |
        Tu as gardé seulement $\frac{x^2}{x}$. Les termes dominants ne servent qu'en l'infini.
  explanation: |
    Comme $x^2 - <<a * a>> = (<<poly(1, -a)>>)(<<poly(1, a)>>)$, le quotient vaut $<<poly(1, a)>>$ pour $x \ne <<a>>$. Il tend vers <<2 * a>>.
  check: \lim_{x \to <<a>>} \frac{x^2 - <<a * a>>}{<<poly(1, -a)>>}
