produit-non-nul:
  draw: { p: [ -5, -3, -1, 1, 3 ], q: -4..4, r: -3..3 }
  let:
    k: (2 * r + p) * (r + q)
    b: 2 * q + p
    c: p * q - k
    d: abs(4 * r + b)
  where: k != 0 && abs(k) < 13 && d < 14
  prompt: |
    Quelles sont les solutions de l'équation $(<<poly(2, p)>>)(<<poly(1, q)>>) = <<k>>$ ?
  right: $<<frac(-b - d, 4)>>$ et $<<frac(d - b, 4)>>$
  wrong:
    - choice: $<<frac(min(k - p, 2 * (k - q)), 2)>>$ et $<<frac(max(k - p, 2 * (k - q)), 2)>>$
      when: k - p != 2 * (k - q)
      mistake: |
        Tu as égalé chaque facteur à $<<k>>$. Ce raisonnement ne vaut que pour un produit nul.
    - choice: $<<frac(min(-p, -2 * q), 2)>>$ et $<<frac(max(-p, -2 * q), 2)>>$
      mistake: |
        Tu as annulé chaque facteur, alors que le produit doit valoir $<<k>>$.
    - choice: $<<frac(-b - d, 2)>>$ et $<<frac(d - b, 2)>>$
      mistake: |
        Le discriminant est juste, mais tu as divisé par 2 au lieu de $2a = 4$.
    - choice: $<<frac(b - d, 4)>>$ et $<<frac(d + b, 4)>>$
      mistake: |
        Tu as commencé le numérateur par $b$, au lieu de $-b = <<-b>>$.
  explanation: |
    On développe et on regroupe : $<<poly(2, b, c)>> = 0$. Alors $\Delta = <<d * d>>$, et les solutions sont $\frac{<<-b>> - <<d>>}{4} = <<frac(-b - d, 4)>>$ et $\frac{<<-b>> + <<d>>}{4} = <<frac(d - b, 4)>>$.
  check:
    solve: (<<poly(2, p)>>)(<<poly(1, q)>>) = <<k>>
toujours-positif:
  cases:
    - { s: 1, word: positif }
    - { s: -1, word: négatif }
  draw: { a: 1..3, b: [ -7, -5, -3, 3, 5, 7 ], e: 1..2, h: -3..3 }
  let:
    c: floor(b * b / 4 / a) + e
    low: c - 2
  where: low != 0 && c < 10
  prompt: |
    Lequel de ces trinômes est strictement <<word>> pour tout réel $x$ ?
  right: $<<poly(s * a, b, s * c)>>$
  wrong:
    - choice: $<<poly(-s * a, b, -s * c)>>$
      mistake: |
        Tu n'as regardé que le discriminant. Le signe est bien constant, mais c'est celui de $a = <<-s * a>>$.
    - choice: $<<poly(s * a, b, s * low)>>$
      mistake: |
        Tu n'as regardé que le signe de $a$. Ici, $\Delta = <<b * b - 4 * a * low>>$ : le trinôme a deux racines et change de signe.
    - choice: $<<poly(s, 2 * h, s * h * h)>>$
      mistake: |
        Tu as accepté $\Delta = 0$. Ce trinôme s'annule en $<<-s * h>>$ : il n'est pas toujours strictement <<word>>.
    - choice: $<<poly(-s * a, b, -s * low)>>$
      when: s > 0
      mistake: |
        Tu as pris le signe de $\Delta = <<b * b - 4 * a * low>>$ pour celui du trinôme. Avec deux racines, il change de signe.
  explanation: |
    Il faut à la fois $\Delta < 0$ et $a$ <<word>>. Pour $<<poly(s * a, b, s * c)>>$, on a bien $\Delta = <<b * b>> - <<4 * a * c>> = <<b * b - 4 * a * c>>$ et $a = <<s * a>>$.
  check:
    test: <<s>> \times X(0) > 0 \land (\frac{X(1) - X(-1)}{2})^2 - 2 \times (X(1) + X(-1) - 2 \times X(0)) \times X(0) < 0
factoriser-entiers:
  draw: { m: 2..4, p: 1..3, n: 2..5, q: 1..4 }
  let:
    a: -m * n
    b: m * q - n * p
    c: p * q
    d: m * q + n * p
  where: gcd(m, p) == 1 && gcd(n, q) == 1 && b != 0 && d < 14
  prompt: |
    Quelle expression est égale à $<<poly(a, b, c)>>$ pour tout réel $x$ ?
  right: $(<<m>>x + <<p>>)(<<q>> - <<n>>x)$
  wrong:
    - choice: $(<<m>>x + <<p>>)(<<n>>x - <<q>>)$
      mistake: |
        Tu as distribué $<<-a>>$ au lieu de $<<a>>$ : ce produit est l'opposé du trinôme.
    - choice: $(<<p>> - <<m>>x)(<<n>>x + <<q>>)$
      mistake: |
        Tu as trouvé les opposés des racines. Vérifie $-b = <<-b>>$ et $2a = <<2 * a>>$.
    - choice: $(<<m>>x - <<p>>)(<<n>>x + <<q>>)$
      mistake: |
        Tu as oublié le signe de $a = <<a>>$, dans le dénominateur $2a$ puis devant le produit.
  explanation: |
    On a $\Delta = <<b * b>> + <<-4 * a * c>> = <<d * d>>$, d'où les racines $<<frac(-p, m)>>$ et $<<frac(q, n)>>$.
    Le trinôme vaut $<<a>>\left(x + <<frac(p, m)>>\right)\left(x - <<frac(q, n)>>\right)$. On distribue $<<m>>$ dans la première parenthèse et $<<-n>>$ dans la seconde.
  check: <<poly(a, b, c)>>
inequation-deux-membres:
  cases:
    - { op: <, i: 0 }
    - { op: '>', i: 1 }
  draw: { n: [ -5, -3, -1, 1, 3 ], r: -4..4, h: -2..2 }
  let:
    k: 2 * r + n
    c: n * r
    e: c + k * h
    d: abs(2 * r - n)
    sets: '[k, -k].map((s) => [frac(s - d, 4), frac(s + d, 4)]).map(([l, u]) => [`\\left]${l} ; ${u}\\right[`, `\\left]-\\infty ; ${l}\\right[ \\cup \\left]${u} ; +\\infty\\right[`])'
  where: abs(k) > 1 && e != 0 && abs(e) < 16
  prompt: |
    Quel est l'ensemble des solutions de l'inéquation $<<poly(2, 0, e)>> <<op>> <<k>>(<<poly(1, h)>>)$ ?
  right: $<<sets[0][i]>>$
  wrong:
    - choice: $<<sets[0][1 - i]>>$
      mistake: |
        Tu as inversé les signes. Avec $a = 2$, le trinôme est négatif entre ses racines et positif à l'extérieur.
    - choice: $<<sets[1][i]>>$
      mistake: |
        Tu as trouvé les opposés des racines. Une fois tout regroupé à gauche, $b = <<-k>>$ et $-b = <<k>>$.
    - choice: $<<sets[1][1 - i]>>$
      mistake: |
        Tu as pris les opposés des racines, et placé le signe de $a$ entre elles.
  explanation: |
    L'inéquation équivaut à $<<poly(2, -k, c)>> <<op>> 0$. On a $\Delta = <<d * d>>$, d'où les racines $<<frac(k - d, 4)>>$ et $<<frac(k + d, 4)>>$. Comme $a > 0$, le trinôme est strictement <<i ? "positif à l'extérieur des" : 'négatif entre les'>> racines.
  check:
    solve: <<poly(2, 0, e)>> <<op>> <<k>>(<<poly(1, h)>>)
bicarree:
  - draw: { r: 2..4, n: [ -7, -6, -5, -3, -2 ] }
    let:
      R: r * r
    where: R - n < 20
    prompt: |
      Quel est l'ensemble des solutions réelles de l'équation $<<poly(1, 0, -R - n, 0, R * n)>> = 0$ ?
    right: $\{<<-r>> ; <<r>>\}$
    wrong:
      - choice: $\{<<n>> ; <<R>>\}$
        mistake: |
          Ce sont les valeurs trouvées pour $X = x^2$. Il faut ensuite revenir à $x$.
      - choice: $\{<<r>>\}$
        mistake: |
          Tu as oublié la solution négative de $x^2 = <<R>>$.
      - choice: $\{<<R>>\}$
        mistake: |
          Tu as gardé la valeur positive de $X = x^2$, sans revenir à $x$.
      - choice: $\{-\sqrt{<<-n>>} ; \sqrt{<<-n>>}\}$
        mistake: |
          Tu as inversé les signes des deux valeurs de $X$. Les formules commencent par $-b$.
    explanation: |
      Avec $X = x^2$, on résout $<<terms([1, 'X^2'], [-R - n, 'X'], R * n)>> = 0$. On a $\Delta = <<(R - n) ** 2>>$, donc $X = <<n>>$ ou $X = <<R>>$. Seule l'équation $x^2 = <<R>>$ a des solutions : $<<-r>>$ et $<<r>>$.
    check:
      solve: <<poly(1, 0, -R - n, 0, R * n)>> = 0
  - draw: { p: 1..3, q: 2..4 }
    let:
      s: p * p + q * q
      c: (p * q) ** 2
    where: p < q && c < 100
    prompt: |
      Quel est l'ensemble des solutions réelles de l'équation $x^4 - <<s>>x^2 + <<c>> = 0$ ?
    right: $\{<<list([-q, -p, p, q])>>\}$
    wrong:
      - choice: $\{<<p * p>> ; <<q * q>>\}$
        mistake: |
          Ce sont les valeurs trouvées pour $X = x^2$. Il faut ensuite revenir à $x$.
      - choice: $\{<<p>> ; <<q>>\}$
        mistake: |
          Tu n'as gardé que les solutions positives. Leurs opposés ont les mêmes carrés.
      - choice: $\{<<list([-q * q, -p * p, p * p, q * q])>>\}$
        mistake: |
          Tu as pensé aux opposés, mais sans prendre la racine carrée des valeurs de $X$.
    explanation: |
      Avec $X = x^2$, on résout $X^2 - <<s>>X + <<c>> = 0$. On a $\Delta = <<s * s - 4 * c>>$, donc $X = <<p * p>>$ ou $X = <<q * q>>$. Chacune de ces valeurs, strictement positive, donne deux solutions opposées.
    check:
      solve: x^4 - <<s>>x^2 + <<c>> = 0
parabole-sous-droite:
  cases:
    - { b: -1, c: -2, m: 1, p: 2 }
    - { b: 2, c: -1, m: -2, p: -2 }
  let:
    h: (m - b) / 2
    n: h * h - c + p
  prompt: |
    La parabole $\mathcal{P}$ a pour équation $y = <<poly(1, b, c)>>$ et la droite $d$ a pour équation $y = <<poly(m, p)>>$. Quel est l'ensemble des abscisses des points de $\mathcal{P}$ situés strictement en dessous de $d$ ?
  drawing: sous-les-droites
  right: $]<<h>> - \sqrt{<<n>>} ; <<h>> + \sqrt{<<n>>}[$
  wrong:
    - choice: $]<<h>> - 2\sqrt{<<n>>} ; <<h>> + 2\sqrt{<<n>>}[$
      mistake: |
        Dans $\frac{<<2 * h>> + 2\sqrt{<<n>>}}{2}$, tu n'as divisé que le premier terme par 2.
    - choice: $]<<-h>> - \sqrt{<<n>>} ; <<-h>> + \sqrt{<<n>>}[$
      mistake: |
        Tu as commencé le numérateur des racines par $b$, au lieu de $-b = <<2 * h>>$.
    - choice: $]<<2 * h>> - 2\sqrt{<<n>>} ; <<2 * h>> + 2\sqrt{<<n>>}[$
      mistake: |
        Tu as oublié de diviser par $2a$ dans les formules des racines.
  explanation: |
    On résout $<<poly(1, b, c)>> < <<poly(m, p)>>$, soit $<<poly(1, b - m, c - p)>> < 0$. On a $\Delta = <<4 * n>>$, d'où les racines $<<h>> - \sqrt{<<n>>}$ et $<<h>> + \sqrt{<<n>>}$. Comme $a > 0$, le trinôme est strictement négatif entre elles.
  check:
    solve: <<poly(1, b, c)>> < <<poly(m, p)>>
quotient-positif:
  cases:
    - { op: \ge, i: 0 }
    - { op: \le, i: 1 }
  draw: { p: -5..-1, k: 1..4, q: 2..6 }
  let:
    N: poly(1, -p - q, p * q)
    sets: "[']', '['].map((b, closed) => [`]-\\\\infty ; ${p}] \\\\cup ${b}${k} ; ${q}]`, `[${p} ; ${k}${closed ? ']' : '['} \\\\cup [${q} ; +\\\\infty[`])"
  where: k < q && p != -q
  prompt: |
    Quel est l'ensemble des solutions de l'inéquation $\frac{<<N>>}{<<k>> - x} <<op>> 0$ ?
  right: $<<sets[0][i]>>$
  wrong:
    - choice: $<<sets[0][1 - i]>>$
      mistake: |
        Tu as pris le signe de $x - <<k>>$. Or $<<k>> - x$ est positif avant $<<k>>$ et négatif après.
    - choice: $<<sets[1][i]>>$
      mistake: |
        Tu as inclus $<<k>>$, qui annule le dénominateur : il ne peut pas être solution.
    - choice: $<<sets[1][1 - i]>>$
      mistake: |
        Tu as inversé le signe de $<<k>> - x$, et inclus la valeur interdite $<<k>>$.
    - choice: '$<<i ? `[${p} ; ${q}]` : `]-\\infty ; ${p}] \\cup [${q} ; +\\infty[`>>$'
      mistake: |
        Tu n'as étudié que le numérateur. Le dénominateur change de signe en $<<k>>$.
  explanation: |
    Le numérateur a pour racines $<<p>>$ et $<<q>>$ : il est négatif entre elles, positif ailleurs. Le dénominateur est strictement positif pour $x < <<k>>$ et strictement négatif pour $x > <<k>>$.
    Le quotient est <<i ? 'négatif quand les deux sont de signes contraires' : 'positif quand les deux ont le même signe'>>. On inclut les racines et on exclut $<<k>>$.
  check:
    solve: \frac{<<N>>}{<<k>> - x} <<op>> 0
margelle:
  cases:
    - { a: 7, b: 4, x: 1 }
    - { a: 5, b: 3, x: 3 }
  let:
    s: a + b
    A: 4 * x * x + 2 * s * x
  prompt: |
    Un bassin rectangulaire de <<a>> m sur <<b>> m est entouré d'une allée de largeur constante. L'allée seule a une aire de <<A>> m². Quelle est sa largeur ?
  drawing: bassins
  right: $<<x>>$ m
  wrong:
    - choice: $<<2 * x>>$ m
      mistake: |
        Tu as ajouté $x$ une seule fois à chaque dimension. L'allée borde le bassin des deux côtés.
    - choice: $<<frac(A, 2 * s)>>$ m
      mistake: |
        Tu as résolu $<<2 * s>>x = <<A>>$, en oubliant les quatre carrés des coins.
    - choice: $<<x + s / 2>>$ m
      mistake: |
        Tu as changé le signe de la racine $<<-x - s / 2>>$. Une racine négative s'écarte.
  explanation: |
    Avec une largeur $x$, l'aire de l'allée est $(<<a>> + 2x)(<<b>> + 2x) - <<a * b>> = 4x^2 + <<2 * s>>x$. Elle vaut $<<A>>$ lorsque $<<poly(2, s, -A / 2)>> = 0$.
    On a $\Delta = <<s * s + 4 * A>>$, d'où les racines $<<-x - s / 2>>$ et $<<x>>$. L'allée mesure <<x>> m de large.
  check:
    solve: (<<a>> + 2x)(<<b>> + 2x) - <<a>> \times <<b>> = <<A>>
    in: '[0 ; 100]'
parametre:
  cases:
    - { i: 0, op: <, asked: n'a-t-elle aucune solution réelle }
    - { i: 1, op: '>', asked: a-t-elle deux solutions réelles distinctes }
  draw: { u: -5..2, v: -2..5 }
  let:
    p: 2 * u
    q: 2 * v
    c: poly((u + v) / 2, -u * v, 'm')
    open: '[`]${p} ; ${q}[`, `]-\\infty ; ${p}[ \\cup ]${q} ; +\\infty[`]'
    closed: '[`[${p} ; ${q}]`, `]-\\infty ; ${p}] \\cup [${q} ; +\\infty[`]'
  where: u < v && u + v != 0 && (u + v) % 2 == 0 && abs(u + v) < 7 && v - u < 7
  prompt: |
    Pour quelles valeurs du réel $m$ l'équation $x^2 + mx <<signed((u + v) / 2, 'm')>> <<signed(-u * v)>> = 0$, d'inconnue $x$, <<asked>> ?
  right: $m \in <<open[i]>>$
  wrong:
    - choice: $m \in <<closed[i]>>$
      mistake: |
        Tu as inclus $<<p>>$ et $<<q>>$. Le discriminant y est nul : l'équation a alors exactement une solution.
    - choice: $m \in <<open[1 - i]>>$
      mistake: |
        Tu as résolu $\Delta <<i ? '<' : '>'>> 0$ : l'équation <<i ? "n'a alors aucune solution" : 'a alors deux solutions'>>.
    - choice: $m \in <<closed[1 - i]>>$
      mistake: |
        Tu as résolu $\Delta <<i ? '\\le' : '\\ge'>> 0$ : l'équation a alors au <<i ? 'plus' : 'moins'>> une solution.
  explanation: |
    Le discriminant est $\Delta = m^2 - 4(<<c>>) = <<poly(1, -2 * (u + v), 4 * u * v, 'm')>>$. Ce trinôme en $m$ a pour racines $<<p>>$ et $<<q>>$. Il est strictement <<i ? "positif à l'extérieur de ces racines" : 'négatif entre elles'>>.
  check:
    solve: m^2 - 4(0 <<signed((u + v) / 2, 'm')>> <<signed(-u * v)>>) <<op>> 0
course-nature:
  cases:
    - { v: 8, k: 2 }
    - { v: 10, k: 5 }
    - { v: 8, k: 4 }
    - { v: 6, k: 2 }
    - { v: 6, k: 3 }
    - { v: 12, k: 4 }
    - { v: 12, k: 3 }
    - { v: 15, k: 5 }
    - { v: 16, k: 4 }
    - { v: 20, k: 5 }
    - { v: 18, k: 6 }
  let:
    D: v * (v + k) / k
    r: 2 * v + k
  prompt: |
    Maëlle parcourt <<D>> km <<v > 10 ? 'à vélo' : 'en courant'>>, à vitesse constante. En allant <<k>> km/h plus vite, elle aurait mis une heure de moins. Quelle était sa vitesse ? On donne $<<r>>^2 = <<r * r>>$.
  right: <<v>> km/h
  wrong:
    - choice: <<v + k>> km/h
      mistake: |
        C'est la vitesse qui lui aurait fait gagner une heure. Elle allait <<k>> km/h moins vite.
    - choice: <<2 * v>> km/h
      mistake: |
        Tu as oublié de diviser le numérateur $<<-k>> + <<r>>$ par $2a = 2$.
    - choice: <<D / v>> km/h
      mistake: |
        C'est la durée de son trajet, en heures, et non sa vitesse.
    - choice: <<r>> km/h
      mistake: |
        C'est $\sqrt{\Delta}$ : il reste à appliquer la formule des racines.
  explanation: |
    À la vitesse $v$, la durée est $\frac{<<D>>}{v}$, donc $\frac{<<D>>}{v} - \frac{<<D>>}{v + <<k>>} = 1$. En multipliant par $v(v + <<k>>)$, on obtient $<<D * k>> = v^2 + <<k>>v$.
    Le trinôme $v^2 + <<k>>v - <<D * k>>$ a pour discriminant $<<r * r>>$ et pour racines $<<-v - k>>$ et $<<v>>$. Maëlle allait à <<v>> km/h.
  check:
    solve: \frac{<<D>>}{v} - \frac{<<D>>}{v + <<k>>} = 1
    in: '[1 ; 100]'
