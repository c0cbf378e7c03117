calcul-delta:
  draw: { a: [ -3, -2, 2, 3, 4 ], b: -7..7, c: -5..5 }
  where: abs(b) > 2
  prompt: |
    Quel est le discriminant du trinôme $<<poly(a, b, c)>>$ ?
  right: $<<b * b - 4 * a * c>>$
  wrong:
    - choice: $<<b * b + 4 * a * c>>$
      mistake: |
        Tu as perdu un signe dans $-4ac$ : $-4 \times <<a>> \times <<c>> = <<-4 * a * c>>$.
    - choice: $<<-b * b - 4 * a * c>>$
      when: b < 0
      mistake: |
        Tu as pris $<<-b * b>>$ pour $b^2$. Or $<<b>>^2 = <<b * b>>$ : un carré est positif.
    - choice: $<<b * b - a * c>>$
      mistake: |
        Tu as calculé $b^2 - ac$, sans le facteur 4 de la formule.
    - choice: $<<b - 4 * a * c>>$
      mistake: |
        Tu as oublié d'élever $b$ au carré.
  explanation: |
    Avec $a = <<a>>$, $b = <<b>>$ et $c = <<c>>$, on obtient $\Delta = <<b>>^2 - 4 \times <<a>> \times <<c>> = <<b * b>> <<signed(-4 * a * c)>> = <<b * b - 4 * a * c>>$.
  check: <<b>>^2 - 4 \times <<a>> \times <<c>>
facteur-commun:
  draw: { a: 2..7, s: -9..9 }
  where: abs(s) > 1
  prompt: |
    Quel est l'ensemble des solutions de l'équation $<<a>>x^2 = <<a * s>>x$ ?
  right: $\{<<list(sorted([0, s]))>>\}$
  wrong:
    - choice: $\{<<s>>\}$
      mistake: |
        En divisant par $x$, tu as perdu la solution $0$.
    - choice: $\{<<list(sorted([0, -s]))>>\}$
      mistake: |
        Tu as fait passer $<<a * s>>x$ à gauche sans changer son signe.
    - choice: $\{<<-s>>\}$
      mistake: |
        Tu as déplacé $<<a * s>>x$ sans changer son signe, puis perdu la solution $0$ en divisant par $x$.
  explanation: |
    L'équation s'écrit $<<poly(a, -a * s, 0)>> = 0$, soit $<<a>>x(<<poly(1, -s)>>) = 0$. Ce produit est nul pour $x = 0$ ou $x = <<s>>$.
  check:
    solve: <<a>>x^2 = <<a * s>>x
deux-solutions:
  draw: { a: 2..3, n: -5..5, r: -4..4 }
  let:
    b: -a * r - n
    c: n * r
    d: abs(a * r - n)
  where: n % a != 0 && d > 1 && d < 12
  prompt: |
    Quelles sont les solutions de l'équation $<<poly(a, b, c)>> = 0$ ?
  right: $<<frac(-b - d, 2 * a)>>$ et $<<frac(d - b, 2 * a)>>$
  wrong:
    - choice: $<<frac(b - d, 2 * a)>>$ et $<<frac(d + b, 2 * a)>>$
      mistake: |
        Tu as commencé le numérateur par $b$. Il commence par $-b = <<-b>>$.
    - choice: $<<frac(-b - d, 2)>>$ et $<<frac(d - b, 2)>>$
      mistake: |
        Tu as divisé par 2, alors que le dénominateur est $2a = <<2 * a>>$.
    - choice: $<<frac(-b - d * d, 2 * a)>>$ et $<<frac(d * d - b, 2 * a)>>$
      mistake: |
        Tu as mis $\Delta = <<d * d>>$ dans les formules à la place de $\sqrt{\Delta} = <<d>>$.
    - choice: $<<frac(-b - d, a)>>$ et $<<frac(d - b, a)>>$
      when: a != 2
      mistake: |
        Tu as divisé par $a$ au lieu de $2a$.
  explanation: |
    On a $\Delta = <<b * b>> <<signed(-4 * a * c)>> = <<d * d>>$. Les solutions sont $\frac{<<-b>> - <<d>>}{<<2 * a>>} = <<frac(-b - d, 2 * a)>>$ et $\frac{<<-b>> + <<d>>}{<<2 * a>>} = <<frac(d - b, 2 * a)>>$.
  check:
    solve: <<poly(a, b, c)>> = 0
delta-nul:
  draw: { q: 2..5, p: -5..5 }
  let:
    a: q * q
    b: -2 * p * q
  where: gcd(abs(p), q) == 1 && abs(b) <= 20
  prompt: |
    Quel est l'ensemble des solutions réelles de l'équation $<<poly(a, b, p * p)>> = 0$ ?
  right: $\left\{<<frac(p, q)>>\right\}$
  wrong:
    - choice: $\left\{<<frac(-p, q)>>\right\}$
      mistake: |
        Tu as calculé $\frac{b}{2a}$ : la racine double est son opposé.
    - choice: $\varnothing$
      mistake: |
        Tu as trouvé un discriminant négatif, ou cru que $\Delta = 0$ ne donne rien. Il est nul, et donne une solution.
    - choice: $\{<<p * q>>\}$
      mistake: |
        Tu as divisé $-b$ par 2, au lieu de $2a = <<2 * a>>$.
    - choice: $\left\{<<frac(2 * p, q)>>\right\}$
      mistake: |
        Tu as divisé $-b$ par $a$, au lieu de $2a$.
  explanation: |
    On a $\Delta = <<b>>^2 - 4 \times <<a>> \times <<p * p>> = 0$. L'unique solution est $\frac{<<-b>>}{<<2 * a>>} = <<frac(p, q)>>$. On peut aussi reconnaître $(<<poly(q, -p)>>)^2$.
  check:
    solve: <<poly(a, b, p * p)>> = 0
lire-a-delta:
  cases:
    - a: 0.6
      s: 2
      t: -2
      A: a > 0
      B: a < 0
      D: \Delta > 0
      O: \Delta < 0
      slip: donné au discriminant le signe de l'ordonnée du sommet
      seen: "Elle coupe deux fois l'axe des abscisses : le trinôme a deux racines"
    - a: -0.6
      s: 2
      t: 0
      A: a < 0
      B: a > 0
      D: \Delta = 0
      O: \Delta < 0
      slip: oublié le point de contact avec l'axe des abscisses, qui donne une racine
      seen: "Seul son sommet touche l'axe des abscisses : le trinôme a une racine double"
  drawing: paraboles-et-axe
  right: $<<A>>$ et $<<D>>$
  wrong:
    - choice: $<<B>>$ et $<<D>>$
      mistake: |
        Tu as inversé la règle : une parabole tournée vers le <<a > 0 ? 'haut' : 'bas'>> correspond à $<<A>>$.
    - choice: $<<A>>$ et $<<O>>$
      mistake: |
        Tu as <<slip>>.
    - choice: $<<B>>$ et $<<O>>$
      mistake: |
        Tu as inversé le signe de $a$, et <<slip>>.
  explanation: |
    La parabole est tournée vers le <<a > 0 ? 'haut' : 'bas'>>, donc $<<A>>$. <<seen>>, donc $<<D>>$.
factoriser-trinome:
  draw: { a: [ -3, -2, 2, 3 ], p: -5..3, q: -2..5 }
  let:
    b: -a * (p + q)
    c: a * p * q
    d: abs(a) * (q - p)
    F: '`(${poly(1, -p)})(${poly(1, -q)})`'
    O: '`(${poly(1, p)})(${poly(1, q)})`'
  where: p < q && b != 0 && d <= 15
  prompt: |
    Quelle est la forme factorisée de $<<poly(a, b, c)>>$ ?
  right: $<<a>><<F>>$
  wrong:
    - choice: $<<F>>$
      mistake: |
        Les racines sont justes, mais tu as oublié le facteur $a = <<a>>$.
    - choice: $<<a>><<O>>$
      mistake: |
        Tu as ajouté les racines à $x$. Chaque facteur s'écrit « $x$ moins la racine ».
    - choice: $<<O>>$
      mistake: |
        Tu as oublié le facteur $a = <<a>>$, et ajouté les racines à $x$ au lieu de les soustraire.
  explanation: |
    On a $\Delta = <<b * b>> <<signed(-4 * a * c)>> = <<d * d>>$, d'où les racines $<<p>>$ et $<<q>>$. Avec $a = <<a>>$, le trinôme s'écrit $<<a>><<F>>$.
  check: <<poly(a, b, c)>>
sans-racine:
  cases:
    - { op: '>', d: 1 }
    - { op: <, d: -1 }
  draw: { a: -2..2, s: -3..3, k: 1..5 }
  let:
    t: sign(a) * k
    b: -2 * a * s
    c: a * s * s + t
    all: a * d > 0
  prompt: |
    Quel est l'ensemble des solutions réelles de l'inéquation $<<poly(a, b, c)>> <<op>> 0$ ?
  right: "$<<all ? '\\\\R' : '\\\\varnothing'>>$"
  wrong:
    - choice: "$<<all ? '\\\\varnothing' : '\\\\R'>>$"
      mistake: |
        <<all ? 'Tu as confondu « aucune racine » et « aucune solution »' : 'Tu as vu que le signe est constant, sans vérifier lequel'>>. Le trinôme garde le signe de $a = <<a>>$.
    - choice: $]-\infty ; <<s>>[ \cup ]<<s>> ; +\infty[$
      mistake: |
        Tu as traité $-\frac{b}{2a} = <<s>>$ comme une racine. En $<<s>>$, le trinôme vaut $<<t>>$.
    - choice: '$<<all ? `]${s} ; +\\infty[` : `]-\\infty ; ${s}[`>>$'
      mistake: |
        C'est un intervalle où la fonction <<d > 0 ? 'croît' : 'décroît'>>. On cherche son signe, pas ses variations.
    - choice: $\{<<s>>\}$
      mistake: |
        Tu as donné l'abscisse du sommet, comme pour une équation dont le discriminant est nul.
  explanation: |
    On a $\Delta = <<b * b>> - <<4 * a * c>> = <<-4 * a * t>>$. Le trinôme ne s'annule jamais et a toujours le signe de $a = <<a>>$. <<all ? 'Tous les réels sont solutions' : "Aucun réel n'est solution">>.
  check:
    solve: <<poly(a, b, c)>> <<op>> 0
inequation-a-negatif:
  cases:
    - { op: \ge, i: 0 }
    - { op: \le, i: 1 }
  draw: { p: -6..3, q: -2..7 }
  let:
    f: poly(-1, p + q, -p * q)
    sets: '[[p, q], [-q, -p]].map(([l, r]) => [`[${l} ; ${r}]`, `]-\\infty ; ${l}] \\cup [${r} ; +\\infty[`])'
  where: p < q && p != -q && q - p < 12
  prompt: |
    Quel est l'ensemble des solutions de l'inéquation $<<f>> <<op>> 0$ ?
  right: $<<sets[0][i]>>$
  wrong:
    - choice: $<<sets[0][1 - i]>>$
      mistake: |
        Tu as placé les signes comme si $a$ était positif. Ici, $a = -1$.
    - choice: $<<sets[1][i]>>$
      mistake: |
        Tu as trouvé les opposés des racines. Vérifie $-b = <<-p - q>>$ et $2a = -2$.
    - choice: $<<sets[1][1 - i]>>$
      mistake: |
        Tu as oublié le signe de $a = -1$, dans le dénominateur $2a$ puis dans le tableau de signes.
  explanation: |
    On a $\Delta = <<(p + q) ** 2>> <<signed(-4 * p * q)>> = <<(q - p) ** 2>>$, d'où les racines $<<p>>$ et $<<q>>$. Comme $a < 0$, le trinôme est <<i ? "négatif à l'extérieur de" : 'positif entre'>> ses racines, incluses ici.
  check:
    solve: <<f>> <<op>> 0
valeurs-exactes:
  cases:
    - { which: grande, side: 1, s: + }
    - { which: petite, side: -1, s: '-' }
  draw: { h: -4..4, n: [ 2, 3, 5, 6, 7, 10, 11 ] }
  let:
    c: n - h * h
  prompt: |
    Quelle est la plus <<which>> solution de l'équation $<<poly(1, 2 * h, 0)>> = <<c>>$ ?
  right: $<<-h>> <<s>> \sqrt{<<n>>}$
  wrong:
    - choice: $<<h>> <<s>> \sqrt{<<n>>}$
      mistake: |
        Tu as commencé le numérateur par $b$. Il commence par $-b = <<-2 * h>>$.
    - choice: $<<-h>> <<s>> 2\sqrt{<<n>>}$
      mistake: |
        Tu n'as divisé que $<<-2 * h>>$ par 2. Le terme $2\sqrt{<<n>>}$ doit être divisé lui aussi.
    - choice: $<<h>> <<s>> 2\sqrt{<<n>>}$
      mistake: |
        Tu as pris $b$ au lieu de $-b$, et tu n'as divisé par 2 que le premier terme.
    - choice: $<<-2 * h>> <<s>> 2\sqrt{<<n>>}$
      mistake: |
        C'est le numérateur : il reste à le diviser par $2a = 2$.
  explanation: |
    L'équation s'écrit $<<poly(1, 2 * h, -c)>> = 0$. On a $\Delta = <<4 * n>>$ et $\sqrt{<<4 * n>>} = 2\sqrt{<<n>>}$. La plus <<which>> solution est $\frac{<<-2 * h>> <<s>> 2\sqrt{<<n>>}}{2} = <<-h>> <<s>> \sqrt{<<n>>}$.
  check:
    let:
      - f(x) = <<poly(1, 2 * h, 0)>>
    test: f(X) = <<c>> \land <<side>> \times f'(X) > 0
potager:
  cases:
    - { side: largeur, i: 0, op: + }
    - { side: longueur, i: 1, op: '-' }
  draw: { x: 3..7, d: 2..7 }
  let:
    A: x * (x + d)
    r: 2 * x + d
  where: r <= 16 && A != 36
  prompt: |
    Un potager rectangulaire a une aire de <<A>> m². Sa longueur dépasse sa largeur de <<d>> m. Quelle est sa <<side>> ?
  right: <<x + i * d>> m
  wrong:
    - choice: <<x + (1 - i) * d>> m
      mistake: |
        C'est la <<i ? 'largeur' : 'longueur'>> du potager : la <<side>> mesure <<d>> m de <<i ? 'plus' : 'moins'>>.
    - choice: <<(A - 2 * d) / 4 + i * d>> m
      mistake: |
        Tu as écrit que le périmètre vaut <<A>>. L'aire est le produit des deux dimensions.
    - choice: <<2 * x + i * d>> m
      mistake: |
        Pour la largeur, tu as calculé le numérateur $<<-d>> + <<r>>$, sans le diviser par $2a$.
    - choice: <<(A - d) / 2 + i * d>> m
      mistake: |
        Tu as additionné les deux dimensions au lieu de les multiplier.
  explanation: |
    La largeur $x$ vérifie $x(x + <<d>>) = <<A>>$, soit $<<poly(1, d, -A)>> = 0$. On a $\Delta = <<r * r>>$, d'où les racines $<<-x - d>>$ et $<<x>>$. La largeur, positive, vaut <<x>> m, et la longueur <<x + d>> m.
  check:
    solve: x(x <<op>> <<d>>) = <<A>>
    in: '[0 ; 100]'
