symetrie-centrale:
  cases:
    - { s: -1, about: l'origine du repère }
    - { s: 1, about: l'axe des ordonnées }
  draw: { k: [ -7, -5, -3, 2, 3, 6, 7 ], n: [ 1, 3 ] }
  let:
    N: poly(1, 0, k)
    odd: "`\\\\frac{${N}}{${pow('x', n)}}`"
    even: "`\\\\frac{${N}}{${pow('x', n + 1)}}`"
  prompt: |
    Ces quatre expressions définissent des fonctions sur $\R^*$. Laquelle a une courbe symétrique par rapport à <<about>> ?
  right: '$<<s > 0 ? even : odd>>$'
  wrong:
    - choice: '$<<s > 0 ? odd : even>>$'
      mistake: |
        Tu as échangé les deux symétries : cette fonction est <<s > 0 ? 'impaire' : 'paire'>>.
    - choice: "$\\frac{x <<signed(k)>>}{<<pow('x', s > 0 ? n + 1 : n)>>}$"
      mistake: |
        Tu n'as regardé que le dénominateur. Avec $x <<signed(k)>>$ au numérateur, la fonction n'est ni paire ni impaire.
    - choice: "$\\frac{<<poly(1, 0, -k, 0)>>}{<<pow('x', s > 0 ? n + 1 : n + 2)>>}$"
      mistake: |
        Tu as oublié que le numérateur change de signe avec $x$ : ce quotient est <<s > 0 ? 'impair' : 'pair'>>.
    - choice: "$\\frac{<<poly(1, 0, 0, k)>>}{<<pow('x', s > 0 ? n : n + 1)>>}$"
      mistake: |
        Tu as cru le numérateur impair. La constante $<<k>>$ ne change pas de signe avec $x$.
  explanation: |
    On cherche une fonction <<s > 0 ? 'paire' : 'impaire'>>. Dans $<<s > 0 ? even : odd>>$, remplacer $x$ par $-x$ ne change <<s > 0 ? 'ni le numérateur ni le dénominateur' : 'que le signe du dénominateur'>> : deux réels opposés ont des images <<s > 0 ? 'égales' : 'opposées'>>.
  check:
    test: X(-2) = <<s>> \times X(2) \land X(-3) = <<s>> \times X(3)
comparer-images:
  cases:
    - { k: 0.5, p: -1, lt: '>', gt: < }
    - { k: -0.5, p: -2, lt: <, gt: '>' }
  let:
    q: p + 4
    s: p + 2
  prompt: |
    Voici la courbe de la **dérivée** $f'$ d'une fonction $f$ définie sur $[<<p - 1>> ; <<q + 1>>]$. Quelle affirmation est vraie ?
  drawing: derivees-controle
  right: $f(<<q>>) <<gt>> f(<<q + 1>>)$
  wrong:
    - choice: $f(<<p - 1>>) <<lt>> f(<<p>>)$
      mistake: |
        Tu as suivi les variations de $f'$. Sur $[<<p - 1>> ; <<p>>]$, elle est <<k > 0 ? 'positive' : 'négative'>> : $f$ y est <<k > 0 ? 'croissante' : 'décroissante'>>.
    - choice: $f(<<p>>) = f(<<q>>)$
      mistake: |
        Tu as lu $f'(<<p>>) = f'(<<q>>)$. Entre ces deux réels, $f$ <<k > 0 ? 'décroît' : 'croît'>> strictement.
    - choice: $f(<<s>>) <<gt>> f(<<q>>)$
      mistake: |
        Tu as pris l'extremum de $f'$ pour celui de $f$, qui <<k > 0 ? 'décroît' : 'croît'>> jusqu'en $<<q>>$.
  explanation: |
    La dérivée est strictement <<k > 0 ? 'positive' : 'négative'>> sur $]<<q>> ; <<q + 1>>]$, donc $f$ est strictement <<k > 0 ? 'croissante' : 'décroissante'>> sur $[<<q>> ; <<q + 1>>]$. Ainsi, $f(<<q>>) <<gt>> f(<<q + 1>>)$.
  check:
    let:
      - f(x) = <<k>> \times (\frac{x^3}{3} - <<s>> \times x^2 + <<p * q>> \times x)
    statement: true
quotient-croissant:
  cases:
    - { s: 1, way: croissante, op: \ge }
    - { s: -1, way: décroissante, op: \le }
  draw: { p: -6..-1, q: 1..6 }
  let:
    a: 's * ((p + q) % 2 ? 2 : 1)'
    b: -a * (p + q) / 2
    c: -p * q
    u: poly(a, b)
  where: b != 0 && c < 13
  prompt: |
    Soit $f(x) = \frac{<<u>>}{x^2 + <<c>>}$. Quel est le plus grand intervalle sur lequel $f$ est <<way>> ?
  right: $[<<p>> ; <<q>>]$
  wrong:
    - choice: $\left[<<frac(-b, a)>> ; +\infty\right[$
      mistake: |
        C'est l'intervalle où $f$ est <<s > 0 ? 'positive' : 'négative'>>. Ses variations dépendent du signe de $f'$.
    - choice: $[<<q>> ; +\infty[$
      mistake: |
        Tu as inversé le signe de $f'$. Son numérateur est <<s > 0 ? 'négatif' : 'positif'>> à l'extérieur de ses racines.
    - choice: $[<<-q>> ; <<-p>>]$
      mistake: |
        Tu as trouvé les opposés des racines. Vérifie le terme $<<-2 * b>>x$, qui vient de $-2x(<<u>>)$.
    - choice: $[<<2 * p>> ; <<2 * q>>]$
      mistake: |
        Dans les formules des racines, tu as divisé par $a$ au lieu de $2a$.
  explanation: |
    Le dénominateur de $f'(x)$ est un carré non nul. Son numérateur est $<<term(a, `(x^2 + ${c})`)>> - 2x(<<u>>) = <<poly(-a, -2 * b, a * c)>>$.
    Ce trinôme a pour racines $<<p>>$ et $<<q>>$, et il est <<s > 0 ? 'positif' : 'négatif'>> entre elles. Donc $f$ est <<way>> sur $[<<p>> ; <<q>>]$.
  check:
    let:
      - f(x) = \frac{<<u>>}{x^2 + <<c>>}
    solve: f'(x) <<op>> 0
maximum-racine:
  draw: { b: 1..3, r: 2..5, c: -20..9 }
  let:
    k: 2 * b * r
    x: r * r
    M: b * x + c
  prompt: |
    Quel est le maximum de $f(x) = <<k>>\sqrt{x} <<signed(-b, 'x')>> <<signed(c)>>$ sur $]0 ; +\infty[$ ?
  right: $<<M>>$
  wrong:
    - choice: $<<x>>$
      mistake: |
        C'est le réel où la dérivée s'annule. Le maximum est l'image de ce nombre.
    - choice: $<<c>>$
      mistake: |
        Tu as calculé $f(<<4 * x>>)$, après avoir oublié le 2 dans la dérivée de $\sqrt{x}$.
    - choice: $<<k * r - b * r + c>>$
      mistake: |
        Tu as remplacé à la fois $\sqrt{x}$ et $x$ par $<<r>>$. Or $\sqrt{x} = <<r>>$ donne $x = <<x>>$.
    - choice: $0$
      mistake: |
        Tu as calculé $f'(<<x>>)$ au lieu de $f(<<x>>)$.
  explanation: |
    On a $f'(x) = \frac{<<b * r>>}{\sqrt{x}} - <<b>>$, qui a le signe de $<<r>> - \sqrt{x}$. Cette dérivée est positive pour $x < <<x>>$ et négative pour $x > <<x>>$. Le maximum est $f(<<x>>) = <<k * r>> - <<b * x>> <<signed(c)>> = <<M>>$.
  check:
    python: print(max(<<k>>*(k/10)**0.5 - <<b>>*k/10 + <<c>> for k in range(1, 2001)))
meilleure-borne:
  cases:
    - { s: 1, size: petit, op: \le, kind: maximum, extreme: max }
    - { s: -1, size: grand, op: \ge, kind: minimum, extreme: min }
  draw: { r: [ -2, -1, 1, 2 ], m: 1..2, c: -12..12 }
  let:
    A: 4 * m * r * s
    B: -3 * m * s
    f: terms([B, 'x^4'], [A, 'x^3'], c)
    M: s * m * r ** 4 + c
  where: m * abs(r) < 4
  prompt: |
    Quel est le plus <<size>> réel $k$ tel que $<<f>> <<op>> k$ pour tout réel $x$ ?
  right: $<<M>>$
  wrong:
    - choice: $<<c>>$
      mistake: |
        Tu as pris l'image de $0$. La dérivée s'y annule, mais sans changer de signe.
    - choice: $<<r>>$
      mistake: |
        C'est la valeur de $x$ où le <<kind>> est atteint. Le nombre $k$ est le <<kind>> lui-même.
    - choice: $0$
      mistake: |
        Tu as remplacé $x$ par $<<r>>$ dans la dérivée, au lieu de l'expression de départ.
    - choice: $<<A * r ** 3 - B * r ** 4 + c>>$
      mistake: |
        Dans l'image de $<<r>>$, tu as inversé le signe du terme $<<B>>x^4$, qui vaut $<<B * r ** 4>>$.
  explanation: |
    Le réel cherché est le <<kind>> de $f(x) = <<f>>$. La dérivée $f'(x) = <<12 * m>>x^2(<<poly(-s, s * r)>>)$ est <<s > 0 ? 'positive' : 'négative'>> avant $<<r>>$ et <<s > 0 ? 'négative' : 'positive'>> après. Donc $k = f(<<r>>) = <<terms(B * r ** 4, A * r ** 3, c)>> = <<M>>$.
  check:
    python: print(<<extreme>>(<<s>>*<<m>>*(4*<<r>>*(k/10)**3 - 3*(k/10)**4) + <<c>> for k in range(-200, 201)))
courbe-au-dessus:
  cases:
    - { i: 0, place: au-dessus, op: '>' }
    - { i: 1, place: en dessous, op: < }
  draw: { p: -5..-1, q: 1..5, c: -5..5 }
  let:
    g: poly(p + q, -p * q, c)
    T: poly(1, -p - q, p * q)
    sets: '[[p, q], [-q, -p]].map(([l, r]) => [`]${l} ; 0[ \\cup ]${r} ; +\\infty[`, `]-\\infty ; ${l}[ \\cup ]0 ; ${r}[`])'
  where: p != -q
  prompt: |
    Soit $f(x) = x^3 <<signed(c)>>$ et $g(x) = <<g>>$. Sur quel ensemble la courbe de $f$ est-elle strictement <<place>> de celle de $g$ ?
  right: $<<sets[0][i]>>$
  wrong:
    - choice: $<<sets[0][1 - i]>>$
      mistake: |
        Tu as inversé la position : sur cet ensemble, $f(x) - g(x)$ est <<i ? 'positif' : 'négatif'>>.
    - choice: '$<<i ? `]${p} ; ${q}[` : `]-\\infty ; ${p}[ \\cup ]${q} ; +\\infty[`>>$'
      mistake: |
        Tu as simplifié par $x$, dont le signe change en $0$. Ce facteur doit figurer dans le tableau de signes.
    - choice: $<<sets[1][i]>>$
      mistake: |
        Les racines de $<<T>>$ sont $<<p>>$ et $<<q>>$ : tu as pris leurs opposés.
    - choice: $<<sets[1][1 - i]>>$
      mistake: |
        Tu as pris les opposés des racines de $<<T>>$, puis inversé la position des courbes.
  explanation: |
    On a $f(x) - g(x) = x(<<T>>) = x(x + <<-p>>)(x - <<q>>)$. Ce produit est négatif avant $<<p>>$, positif entre $<<p>>$ et $0$, négatif entre $0$ et $<<q>>$, puis positif après $<<q>>$.
  check:
    solve: x^3 <<signed(c)>> <<op>> <<g>>
extremum-impose:
  draw: { r: [ -4, -2, 2, 4 ], c: -9..12 }
  let:
    a: -1.5 * r
    M: c - r ** 3 / 2
    bad: c - 2 * r ** 3
    kind: "r > 0 ? 'minimum' : 'maximum'"
    other: "r > 0 ? 'maximum' : 'minimum'"
    turn: "r > 0 ? 'du négatif au positif' : 'du positif au négatif'"
  prompt: |
    Soit $f(x) = x^3 + ax^2 <<signed(c)>>$, où $a$ est un réel. La fonction $f$ admet un extremum local en $<<r>>$. Lequel ?
  right: Un <<kind>> local égal à $<<M>>$
  wrong:
    - choice: Un <<other>> local égal à $<<M>>$
      mistake: |
        La valeur est juste, mais tu as inversé les variations : en $<<r>>$, $f'$ passe <<turn>>.
    - choice: Un <<kind>> local égal à $<<bad>>$
      mistake: |
        Tu as trouvé $a = <<2 * a>>$ en dérivant $ax^2$ en $ax$. Sa dérivée est $2ax$.
    - choice: Un <<other>> local égal à $<<bad>>$
      mistake: |
        Tu as dérivé $ax^2$ en $ax$ au lieu de $2ax$, puis inversé les variations.
  explanation: |
    On a $f'(x) = 3x^2 + 2ax$. La condition $f'(<<r>>) = 0$ donne $<<3 * r * r>> <<signed(2 * r)>>a = 0$, soit $a = <<a>>$.
    Alors $f'(x) = 3x(<<poly(1, -r)>>)$ passe <<turn>> en $<<r>>$. Il s'agit d'un <<kind>> local, égal à $f(<<r>>) = <<terms(r ** 3, a * r * r, c)>> = <<M>>$.
  check:
    let:
      - f(x) = x^3 - \frac{3 \times <<r>>^2}{2 \times <<r>>} \times x^2 + <<c>>
    claims:
      minimum: f(<<r>>) = X \land f(<<r>> - 0,1) > X \land f(<<r>> + 0,1) > X
      maximum: f(<<r>>) = X \land f(<<r>> - 0,1) < X \land f(<<r>> + 0,1) < X
benefice-farine:
  cases:
    - { p: 1, q: 3 }
    - { p: 2, q: 4 }
    - { p: 1, q: 5 }
    - { p: 3, q: 5 }
    - { p: 2, q: 6 }
  draw: { c: [ 5, 8, 12, 15, 20 ], e: 1..2 }
  let:
    s: (q - p) / 2
    b: 3 * s
    k: 3 * p * q
    B: '[q, q + e, s].map((x) => b * x * x + k * x - c - x ** 3)'
  where: B[1] > 0 && B[2] > 0
  prompt: |
    Un moulin produit chaque jour $x$ tonnes de farine, avec $x \in [0 ; <<q + e>>]$. Son bénéfice, en dizaines d'euros, est $B(x) = <<poly(-1, b, k, -c)>>$. Quel est son bénéfice maximal ?
  right: <<10 * B[0]>> €
  wrong:
    - choice: <<B[0]>> €
      mistake: |
        Tu as oublié l'unité : le maximum de $B$ vaut <<B[0]>> dizaines d'euros.
    - choice: <<10 * B[1]>> €
      mistake: |
        Tu as pris la production la plus grande, $x = <<q + e>>$. Or le bénéfice baisse après <<q>> tonnes.
    - choice: <<10 * B[2]>> €
      mistake: |
        Tu as calculé $B(<<s>>)$. En $<<s>>$, c'est la dérivée qui est maximale : le bénéfice continue d'augmenter.
    - choice: <<10 * (B[0] + c)>> €
      mistake: |
        Tu as oublié la constante $<<-c>>$. Elle disparaît dans $B'$, mais pas dans $B(<<q>>)$.
  explanation: |
    On a $B'(x) = <<poly(-3, 2 * b, k)>> = -3(x + <<p>>)(x - <<q>>)$. Sur $[0 ; <<q + e>>]$, $B$ croît jusqu'en $<<q>>$, puis décroît.
    Son maximum est $B(<<q>>) = <<terms(-(q ** 3), b * q * q, k * q, -c)>> = <<B[0]>>$, soit <<10 * B[0]>> €.
  check:
    python: print(10*max(-(k/10)**3 + <<b>>*(k/10)**2 + <<k>>*(k/10) - <<c>> for k in range(<<q + e>>*10 + 1)))
toujours-croissante:
  draw: { a: [ -3, -2, -1, 1, 2, 3 ], h: -3..3 }
  let:
    b: 3 * a * h
    m: 3 * a * h * h
    way: "a > 0 ? 'croissante' : 'décroissante'"
    i: 'a > 0 ? 0 : 1'
    sets: '[m, 3 * a * m * sign(a), 0].map((x) => [`[${x} ; +\\infty[`, `]-\\infty ; ${x}]`])'
  where: abs(b) < 10 && (a != 1 || h != 1)
  prompt: |
    Soit $f(x) = <<poly(a, b, 0, 0)>> + mx$. Quel est l'ensemble des réels $m$ pour lesquels $f$ est <<way>> sur $\R$ ?
  right: $<<sets[0][i]>>$
  wrong:
    - choice: $<<sets[0][1 - i]>>$
      mistake: |
        Tu as obtenu les valeurs pour lesquelles $\Delta \ge 0$. Avec deux racines, $f'$ changerait de signe.
    - choice: $<<sets[1][i]>>$
      mistake: |
        Tu as écrit $\Delta = <<4 * b * b>> <<signed(-4 * sign(a))>>m$, en oubliant le facteur <<3 * abs(a)>> du terme en $x^2$ de $f'(x)$.
    - choice: $<<sets[1][1 - i]>>$
      mistake: |
        Tu as oublié le facteur <<3 * abs(a)>> dans le discriminant, puis résolu $\Delta \ge 0$.
    - choice: $<<sets[2][i]>>$
      mistake: |
        Tu n'as imposé que le signe de $f'(0) = m$. Il faut celui de $f'(x)$ pour tout réel $x$.
  explanation: |
    Il faut et il suffit que $f'(x) = <<poly(3 * a, 2 * b, 0)>> + m$ soit <<a > 0 ? 'positif' : 'négatif'>> ou nul pour tout réel $x$. Comme $<<3 * a>> <<a > 0 ? '>' : '<'>> 0$, cela équivaut à $\Delta \le 0$, soit $<<4 * b * b>> <<signed(-12 * a)>>m \le 0$, c'est-à-dire $m <<a > 0 ? '\\ge' : '\\le'>> <<m>>$.
  check:
    solve: (2 \times 3 \times <<a>> \times <<h>>)^2 - 4 \times 3 \times <<a>> \times m \le 0
double-enclos:
  cases:
    - { n: 4, x: 10, pens: trois par deux grillages perpendiculaires }
    - { n: 3, x: 8, pens: deux par un grillage perpendiculaire }
  let:
    A: n * x * x
  prompt: |
    Une éleveuse clôture un terrain rectangulaire de <<A>> m² le long d'un mur, et le partage en <<pens>> au mur. Le côté du mur n'est pas grillagé. Quelle longueur minimale de grillage lui faut-il en tout ?
  drawing: enclos-partages
  right: $<<2 * n * x>>$ m
  wrong:
    - choice: $<<x>>$ m
      mistake: |
        C'est la meilleure valeur de $x$. Il reste à calculer la longueur totale de grillage.
    - choice: $<<n * x>>$ m
      mistake: |
        Tu n'as compté qu'un des deux termes de la longueur : $<<n>>x$ ou $\frac{<<A>>}{x}$.
    - choice: $<<3 * n * x>>$ m
      mistake: |
        Les dimensions sont justes, mais tu as aussi grillagé le côté du mur.
  explanation: |
    Le côté parallèle au mur mesure $\frac{<<A>>}{x}$. La longueur de grillage est $L(x) = <<n>>x + \frac{<<A>>}{x}$, pour $x > 0$.
    Sa dérivée $L'(x) = \frac{<<n>>(x^2 - <<x * x>>)}{x^2}$ est négative avant $<<x>>$ et positive après. Le minimum est $L(<<x>>) = <<n * x>> + <<n * x>> = <<2 * n * x>>$.
  check:
    python: print(min(<<n>>*(k/10) + <<A>>*10/k for k in range(1, 3001)))
