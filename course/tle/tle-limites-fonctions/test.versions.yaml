asymptote-rationnelle:
  draw: { a: -6..6, b: 1..3, c: 2..4, e: -5..5, d: 2..4 }
  let:
    L: a * c / d
    F: "'\\\\frac{(' + terms(b, [a, 'x']) + ')(' + poly(c, e) + ')}{' + poly(d, 0, 1) + '}'"
  where: whole(L, 0) && abs(a) > 1 && c != d
  prompt: |
    Soit $f$ définie sur $\R$ par $f(x) = <<F>>$. Quelle est l'équation de l'asymptote à sa courbe en $+\infty$ ?
  right: $y = <<L>>$
  wrong:
    - choice: $y = <<b * e>>$
      mistake: |
        Tu as gardé les termes constants, ce qui donne $f(0)$.
    - choice: $x = <<L>>$
      mistake: |
        Tu as écrit une droite verticale. Une limite finie en l'infini donne une asymptote horizontale.
    - choice: $x = <<b * e>>$
      mistake: |
        Tu as calculé $f(0)$ au lieu de la limite, puis écrit une droite verticale.
    - choice: $y = 0$
      mistake: |
        Tu as cru le numérateur de degré 1. Une fois développé, il est de degré 2.
  explanation: |
    Le numérateur vaut $<<poly(a * c, a * e + b * c, b * e)>>$. En simplifiant par $x^2$, on trouve la limite $\frac{<<a * c>>}{<<d>>} = <<L>>$. L'asymptote a pour équation $y = <<L>>$.
  check:
    equation: y = \frac{<<a>> \times <<c>>}{<<d>>}

trinome-au-denominateur:
  draw: { p: 1..4, q: -4..5, a: [ -3, -2, 2 ], b: 1..5, s: [ 1, -1 ] }
  let:
    N: a * p + b
    D: poly(1, -p - q, p * q)
    U: terms(b, [a, 'x'])
    S: s * (p - q)
  where: p != q && N != 0
  prompt: |
    On pose $f(x) = \frac{<<U>>}{<<D>>}$. Quelle est la limite de $f(x)$ quand $x$ tend vers <<p>> avec $x <<s > 0 ? '>' : '<' >> <<p>>$ ?
  right: "$<<N * S > 0 ? '+' : '-'>>\\infty$"
  wrong:
    - choice: "$<<-N * S > 0 ? '+' : '-'>>\\infty$"
      mistake: |
        Tu as inversé l'un des deux signes : le numérateur est <<N > 0 ? 'positif' : 'négatif'>>, et le dénominateur <<S > 0 ? 'positif' : 'négatif'>>.
    - choice: $0$
      mistake: |
        Tu as comparé les degrés, ce qui ne vaut qu'en l'infini.
    - choice: $<<frac(N, p - q)>>$
      mistake: |
        Tu as laissé de côté le facteur $x - <<p>>$ du dénominateur. Il ne se simplifie pas.
  explanation: |
    Le numérateur tend vers <<N>>. Le dénominateur $(<<poly(1, -q)>>)(x - <<p>>)$ tend vers 0, et il est <<S > 0 ? "positif à l'extérieur de" : 'négatif entre'>> ses racines <<min(p, q)>> et <<max(p, q)>>. Par quotient, la limite est $<<N * S > 0 ? '+' : '-'>>\infty$.
  check: \lim_{x \to 0^+} \frac{<<b>> + <<a>> \times (<<p>> + <<s>> \times x)}{(<<p>> + <<s>> \times x)^2 - (<<p>> + <<q>>) \times (<<p>> + <<s>> \times x) + <<p>> \times <<q>>}

reconnaitre-la-fonction:
  cases:
    - { a: -2, b: 3, k: -3 }
    - { a: 4, b: 2, k: 2 }
  let:
    c: k - a * b
  drawing: hyperboles
  right: $\frac{<<poly(b, c)>>}{<<poly(1, -a)>>}$
  wrong:
    - choice: $\frac{<<poly(b, c)>>}{<<poly(1, a)>>}$
      mistake: |
        Tu as changé le signe de la valeur interdite : ce dénominateur s'annule en <<-a>>.
    - choice: $\frac{<<poly(a, c)>>}{<<poly(1, -b)>>}$
      mistake: |
        Tu as échangé les asymptotes : cette expression donne $x = <<b>>$ et $y = <<a>>$.
    - choice: $\frac{<<poly(a, c)>>}{<<poly(1, b)>>}$
      mistake: |
        Tu as échangé les asymptotes et changé un signe : cette expression donne $x = <<-b>>$ et $y = <<a>>$.
  explanation: |
    L'asymptote $x = <<a>>$ demande un dénominateur nul en <<a>>. L'asymptote $y = <<b>>$ demande une limite égale à <<b>> en l'infini. Seule $\frac{<<poly(b, c)>>}{<<poly(1, -a)>>}$ remplit les deux conditions.
  check:
    test: '|X(<<a>> + 0,000001)| > 1000 \land |X(1000000) - <<b>>| < 0,001'

deux-exponentielles:
  draw: { n: 2..5, a: -9..9, d: 2..4, b: 1..5, s: [ 1, -1 ] }
  let:
    X: pow('x', n)
    F: "'\\\\frac{' + terms([b, X], [a, '\\\\e^x']) + '}{' + terms([d, '\\\\e^x'], [1, X]) + '}'"
    Q: frac(a, d)
    K: 's > 0 ? Q : b'
  where: a != b * d
  prompt: |
    Détermine la limite en $<<s > 0 ? '+' : '-'>>\infty$ de $<<F>>$.
  right: $<<K>>$
  wrong:
    - choice: '$<<s > 0 ? b : Q>>$'
      mistake: |
        Tu as pris <<s > 0 ? 'la puissance' : "l'exponentielle">> pour terme dominant. En $<<s > 0 ? '+' : '-'>>\infty$, l'exponentielle <<s > 0 ? "l'emporte" : 'tend vers 0'>>.
    - choice: $<<frac(a + b, d + 1)>>$
      mistake: |
        Tu as additionné les coefficients, comme si $<<X>>$ et $\e^x$ avaient le même poids.
    - choice: "$<<(s > 0 ? a : s ** n) > 0 ? '+' : '-'>>\\infty$"
      mistake: |
        C'est la limite du numérateur. Le dénominateur a lui aussi une limite infinie.
    - choice: $0$
      mistake: |
        Tu n'as regardé que le dénominateur. Le numérateur a lui aussi une limite infinie.
  explanation: |
    On simplifie par $<<s > 0 ? '\\e^x' : X>>$. Par <<s > 0 ? 'croissances comparées' : 'quotient'>>, $<<s > 0 ? '\\frac{' + X + '}{\\e^x}' : '\\frac{\\e^x}{' + X + '}'>>$ tend vers 0 en $<<s > 0 ? '+' : '-'>>\infty$. Le numérateur tend alors vers <<s > 0 ? a : b>> et le dénominateur vers <<s > 0 ? d : 1>> : la limite est $<<K>>$.
  check: "\\lim_{x \\to <<s > 0 ? '+' : '-'>>\\infty} <<F>>"

aux-deux-bouts:
  draw: { a: -3..3, b: 1..6, c: -5..6 }
  let:
    U: terms(b, [a, 'x'])
  prompt: |
    Soit $f(x) = (<<U>>)\e^x <<signed(c)>>$. Quelles sont ses limites en $-\infty$ et en $+\infty$, dans cet ordre ?
  right: "$<<c>>$ et $<<a > 0 ? '+' : '-'>>\\infty$"
  wrong:
    - choice: "$0$ et $<<a > 0 ? '+' : '-'>>\\infty$"
      mistake: |
        En $-\infty$, le produit tend vers 0, mais tu as oublié le terme constant.
    - choice: "$<<c>>$ et $<<-a > 0 ? '+' : '-'>>\\infty$"
      mistake: |
        En $+\infty$, tu as inversé le signe de $<<U>>$, qui devient <<a > 0 ? 'positif' : 'négatif'>>.
    - choice: $0$ et $+\infty$
      when: a < 0
      mistake: |
        Ce sont les limites de $\e^x$ seul. Le signe de $<<U>>$ et la constante comptent aussi.
    - choice: "$<<-a > 0 ? '+' : '-'>>\\infty$ et $<<a > 0 ? '+' : '-'>>\\infty$"
      mistake: |
        En $-\infty$, tu as suivi le facteur $<<U>>$. C'est $\e^x$, qui tend vers 0, qui l'emporte.
    - choice: "$<<-a > 0 ? '+' : '-'>>\\infty$ et $<<c>>$"
      mistake: |
        Tu as échangé les limites de l'exponentielle : c'est en $-\infty$ qu'elle tend vers 0.
  explanation: |
    On a $f(x) = <<terms([b, '\\e^x'], [a, 'x\\e^x'], c)>>$. En $-\infty$, $\e^x$ tend vers 0, et $x\e^x$ aussi par croissances comparées : la limite est <<c>>.
    En $+\infty$, $<<U>>$ tend vers $<<a > 0 ? '+' : '-'>>\infty$ et $\e^x$ vers $+\infty$. Par produit et somme, la limite est $<<a > 0 ? '+' : '-'>>\infty$.

cuve-de-saumure:
  draw: { V: 100..500 by 100, i: 2..40 by 2, q: [ 2, 4, 5 ], c: 10..45 by 5 }
  where: abs(c - i) > 5
  prompt: |
    Une cuve contient <<V>> L d'eau et <<V * i>> g de sel. Chaque minute, on y verse <<q>> L d'eau contenant en tout <<q * c>> g de sel. En supposant la cuve illimitée, vers quelle valeur tend la concentration en sel quand le temps tend vers $+\infty$ ?
  right: <<c>> g/L
  wrong:
    - choice: <<q * c>> g/L
      mistake: |
        C'est la masse versée chaque minute. Elle arrive avec <<q>> L d'eau.
    - choice: <<c + i>> g/L
      mistake: |
        Tu as additionné les deux concentrations. Divise la masse totale par le volume total.
    - choice: <<(c + i) / 2>> g/L
      mistake: |
        C'est la moyenne des deux concentrations. Or l'eau versée finit par occuper presque tout le volume.
    - choice: <<i>> g/L
      mistake: |
        Tu as gardé les termes constants : c'est la concentration de départ.
  explanation: |
    Après $t$ minutes, la concentration, en g/L, vaut :
    $$C(t) = \frac{<<V * i>> + <<q * c>>t}{<<V>> + <<q>>t}$$
    En simplifiant par $t$, on trouve la limite $\frac{<<q * c>>}{<<q>>} = <<c>>$.
  check: \lim_{x \to +\infty} \frac{<<V * i>> + <<q * c>>x}{<<V>> + <<q>>x}

a-partir-du-tableau:
  cases:
    - { L: 3, m: -1, b: 5 }
    - { L: 1, m: -2, b: -4 }
  let:
    N: L + b
  prompt: |
    La fonction $f$ a ce tableau de variations, où les flèches indiquent une stricte monotonie. Pour $x \ge 0$, on pose $g(x) = \frac{f(x) <<signed(b)>>}{<<L>> - f(x)}$. Quelle est la limite de $g$ en $+\infty$ ?
  drawing: tableaux-controle
  right: "$<<N > 0 ? '+' : '-'>>\\infty$"
  wrong:
    - choice: "$<<-N > 0 ? '+' : '-'>>\\infty$"
      mistake: |
        Tu as inversé un signe. Le numérateur devient <<N > 0 ? 'positif' : 'négatif'>>, et le dénominateur est positif car $f(x)$ reste sous <<L>>.
    - choice: $-1$
      mistake: |
        Tu as raisonné comme si $f(x)$ tendait vers l'infini. Ici, $f(x)$ tend vers <<L>>.
    - choice: $<<frac(m + b, L - m)>>$
      mistake: |
        Tu as remplacé $f(x)$ par son minimum <<m>>, ce qui donne $g(0)$.
  explanation: |
    En $+\infty$, $f(x)$ tend vers <<L>> en croissant, donc $f(x) < <<L>>$. Le numérateur tend vers <<N>>, et $<<L>> - f(x)$ tend vers 0 en restant positif. Par quotient, la limite est $<<N > 0 ? '+' : '-'>>\infty$.
  check: \lim_{x \to <<L>>^-} \frac{x <<signed(b)>>}{<<L>> - x}

ressort-amorti:
  draw: { L: 10..24, a: -4..4, d: 2..3, q: 1..4, T: [ cos, sin ] }
  let:
    b: d * q
  where: abs(a) > 1
  prompt: |
    La longueur d'un ressort, en cm, après $t$ secondes est $L(t) = <<L>> <<signed(a)>>\e^{-t} + \frac{<<b>>\<<T>> t}{t + <<d>>}$. Quelle est sa limite en $+\infty$ ?
  right: <<L>> cm
  wrong:
    - choice: <<L + a>> cm
      mistake: |
        Tu as fait tendre $\e^{-t}$ vers 1, au lieu de 0.
    - choice: <<L + a + q>> cm
      when: T == 'cos' && a + q != 0
      mistake: |
        C'est $L(0)$, la longueur au départ.
    - choice: <<L + b>> cm
      mistake: |
        Tu as fait tendre $\frac{\<<T>> t}{t + <<d>>}$ vers 1. Son numérateur est borné, pas son dénominateur.
    - choice: Elle n'existe pas
      mistake: |
        Tu as vu que $\<<T>> t$ oscille, mais il est divisé par une quantité qui tend vers $+\infty$.
  explanation: |
    Pour $t \ge 0$, la fraction est comprise entre $-\frac{<<b>>}{t + <<d>>}$ et $\frac{<<b>>}{t + <<d>>}$. D'après le théorème des gendarmes, elle tend vers 0. Comme $\e^{-t}$ tend aussi vers 0, la limite est <<L>> cm.
  check: \lim_{x \to +\infty} (<<L>> <<signed(a)>>\e^{-x} + \frac{<<b>>}{x + <<d>>})

racine-commune:
  draw: { r: -4..4, a: 2..3, b: -5..5 }
  let:
    N: poly(a, b - a * r, -b * r)
    v: a * r + b
    R: poly(1, -r)
  where: v != 0 && b != a * r
  prompt: |
    Détermine la limite de $\frac{<<N>>}{x^2 - <<r * r>>}$ quand $x$ tend vers <<r>>.
  right: $<<frac(v, 2 * r)>>$
  wrong:
    - choice: $<<frac(v, 2 * r * a)>>$
      mistake: |
        En factorisant le numérateur avec ses racines, tu as oublié le coefficient <<a>>.
    - choice: $<<a>>$
      mistake: |
        C'est la limite en l'infini. En <<r>>, les termes en $x^2$ ne dominent pas.
    - choice: $0$
      mistake: |
        Tu n'as regardé que le numérateur. Le dénominateur s'annule aussi en <<r>>.
    - choice: $<<frac(a * r - b, 2 * r)>>$
      mistake: |
        Tu as factorisé avec $<<poly(a, -b)>>$, au lieu de $<<poly(a, b)>>$. Redéveloppe pour vérifier.
  explanation: |
    Pour $x$ proche de <<r>> et différent de <<r>> :
    $$\frac{(<<R>>)(<<poly(a, b)>>)}{(<<R>>)(<<poly(1, r)>>)} = \frac{<<poly(a, b)>>}{<<poly(1, r)>>}$$
    Ce quotient tend vers $<<frac(v, 2 * r)>>$.
  check: \lim_{x \to <<r>>} \frac{<<N>>}{x^2 - <<r * r>>}

racine-en-moins-l-infini:
  draw: { a: 2..8, c: 1..7, d: [ -3, -2, 1, 2, 3 ] }
  let:
    D: term(d, 'x')
  prompt: |
    Pour $x < 0$, on pose $f(x) = \frac{\sqrt{<<a * a>>x^2 + <<c>>}}{<<D>>}$. Quelle est la limite de $f$ en $-\infty$ ?
  right: $<<frac(-a, d)>>$
  wrong:
    - choice: $<<frac(a, d)>>$
      mistake: |
        Tu as remplacé $\sqrt{x^2}$ par $x$. Pour $x$ négatif, cette racine vaut $-x$.
    - choice: $<<frac(-a * a, d)>>$
      mistake: |
        Tu as oublié que la racine carrée porte aussi sur le coefficient <<a * a>>.
    - choice: $<<frac(a * a, d)>>$
      mistake: |
        Tu as remplacé $\sqrt{<<a * a>>x^2}$ par $<<a * a>>x$. Pour $x$ négatif, c'est $-<<a>>x$.
    - choice: "$<<-d > 0 ? '+' : '-'>>\\infty$"
      mistake: |
        Tu as comparé $x^2$ et $x$ en oubliant la racine carrée.
  explanation: |
    Pour $x < 0$, $\sqrt{x^2} = -x$. Le numérateur vaut donc $-x\sqrt{<<a * a>> + \frac{<<c>>}{x^2}}$, où la racine tend vers <<a>>. En simplifiant par $x$, on obtient la limite $<<frac(-a, d)>>$.
  check: \lim_{x \to -\infty} \frac{\sqrt{<<a * a>>x^2 + <<c>>}}{<<D>>}
