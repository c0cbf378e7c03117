developper:
  draw: { a: [ -4, -3, -2, 2, 3, 5 ], p: -5..5, q: -6..6 }
  let:
    s: p + q
    c: p * q
    F: '`(${poly(1, p)})(${poly(1, q)})`'
  where: abs(p) != abs(q)
  prompt: |
    Quelle est la forme développée de $<<a>><<F>>$ ?
  right: $<<poly(a, a * s, a * c)>>$
  wrong:
    - choice: $<<poly(a, s, c)>>$
      mistake: |
        Tu n'as multiplié que $x^2$ par $<<a>>$. Ce facteur porte sur les trois termes.
    - choice: $<<poly(1, s, c)>>$
      mistake: |
        Tu as bien développé les parenthèses, mais le facteur $<<a>>$ a disparu.
    - choice: $<<poly(a, 0, a * c)>>$
      mistake: |
        Tu as oublié les produits croisés $<<term(q, 'x')>>$ et $<<term(p, 'x')>>$.
    - choice: $<<poly(a * a, a * a * s, a * a * c)>>$
      mistake: |
        Tu as distribué $<<a>>$ dans chacune des deux parenthèses. Il ne multiplie le produit qu'une fois.
  explanation: |
    On a $<<F>> = <<poly(1, s, c)>>$. On multiplie chaque terme par $<<a>>$, ce qui donne $<<poly(a, a * s, a * c)>>$.
  check: <<a>><<F>>
lire-racines:
  draw: { a: [ -4, -3, -2, 2, 3, 4, 6 ], p: -9..8, q: -7..9 }
  where: p < q && distinct(abs(p), abs(q), abs(a))
  prompt: |
    Quelles sont les racines de la fonction $f$ définie sur $\R$ par $f(x) = <<a>>(<<poly(1, -p)>>)(<<poly(1, -q)>>)$ ?
  right: $<<p>>$ et $<<q>>$
  wrong:
    - choice: $<<-q>>$ et $<<-p>>$
      mistake: |
        Tu as recopié les nombres des parenthèses. Or $<<poly(1, -p)>>$ s'annule pour $x = <<p>>$.
    - choice: $<<min(p, a)>>$, $<<median([p, q, a])>>$ et $<<max(q, a)>>$
      mistake: |
        Tu as compté le facteur $<<a>>$. Il ne s'annule jamais : il ne donne pas de racine.
    - choice: $<<min(a * p, a * q)>>$ et $<<max(a * p, a * q)>>$
      mistake: |
        Tu as multiplié les racines par $<<a>>$. Ce facteur multiplie les images, sans déplacer les racines.
  explanation: |
    Le produit est nul si et seulement si $<<poly(1, -p)>> = 0$ ou $<<poly(1, -q)>> = 0$, c'est-à-dire $x = <<p>>$ ou $x = <<q>>$.
  check:
    solve: <<a>>(<<poly(1, -p)>>)(<<poly(1, -q)>>) = 0
lire-sommet:
  draw: { a: -3..3, s: -7..7, t: -9..9 }
  let:
    f: terms([a, `(${poly(1, -s)})^2`], t)
  where: abs(s) != abs(t)
  prompt: |
    Quelles sont les coordonnées du sommet de la parabole d'équation $y = <<f>>$ ?
  right: $(<<s>> ; <<t>>)$
  wrong:
    - choice: $(<<-s>> ; <<t>>)$
      mistake: |
        Tu as recopié le nombre de la parenthèse. Le carré s'annule pour $x = <<s>>$.
    - choice: $(<<s>> ; <<-t>>)$
      mistake: |
        Tu as aussi changé le signe de l'ordonnée. Le nombre $<<t>>$ se lit tel quel.
    - choice: $(<<-s>> ; <<-t>>)$
      mistake: |
        Tu as changé le signe du mauvais nombre. La forme canonique est $a(x - \alpha)^2 + \beta$.
  explanation: |
    On reconnaît $a(x - \alpha)^2 + \beta$, avec $\alpha = <<s>>$ et $\beta = <<t>>$ : le sommet a pour coordonnées $(<<s>> ; <<t>>)$.
  check:
    let:
      - f(x) = <<f>>
    test: f(X_1 - 1) = f(X_1 + 1) \land f(X_1) = X_2
nature-extremum:
  draw: { a: [ -5, -3, -2, 2, 3, 6 ], s: -7..7, t: -9..9 }
  let:
    Q: '`${a}(${poly(1, -s)})^2`'
    kind: "a > 0 ? 'minimum' : 'maximum'"
    other: "a > 0 ? 'maximum' : 'minimum'"
  where: abs(s) != abs(t)
  prompt: |
    Quel est l'extremum de la fonction $f$ définie sur $\R$ par $f(x) = <<Q>> <<signed(t)>>$ ?
  right: Un <<kind>> égal à $<<t>>$
  wrong:
    - choice: Un <<other>> égal à $<<t>>$
      mistake: |
        Tu as retourné la parabole. Avec $a = <<a>>$, elle est tournée vers le <<a > 0 ? 'haut' : 'bas'>>.
    - choice: Un <<kind>> égal à $<<s>>$
      mistake: |
        Tu as donné le réel où le <<kind>> est atteint. Sa valeur est $f(<<s>>)$.
    - choice: Un <<other>> égal à $<<s>>$
      mistake: |
        Tu as lu l'abscisse du sommet au lieu de son ordonnée, et inversé le rôle du signe de $a$.
  explanation: |
    Pour tout réel $x$, $<<Q>> <<a > 0 ? '\\ge' : '\\le'>> 0$, donc $f(x) <<a > 0 ? '\\ge' : '\\le'>> <<t>>$. Comme $f(<<s>>) = <<t>>$, le <<kind>> de $f$ est $<<t>>$.
  check:
    let:
      - f(x) = <<Q>> <<signed(t)>>
    claims:
      minimum: f(<<s>>) = X \land f(<<s>> + 1) > X
      maximum: f(<<s>>) = X \land f(<<s>> + 1) < X
somme-des-racines:
  draw: { a: [ -3, -2, 2, 3, 4, 5 ], b: -12..12, c: -7..7 }
  where: b * b > 4 * a * c
  prompt: |
    Le trinôme $<<poly(a, b, c)>>$ a deux racines. Quelle est leur somme ?
  right: $<<frac(-b, a)>>$
  wrong:
    - choice: $<<frac(b, a)>>$
      mistake: |
        Tu as calculé $\frac{b}{a}$. La somme est son opposé, $-\frac{b}{a}$.
    - choice: $<<-b>>$
      mistake: |
        Tu as oublié de diviser $-b$ par $a$, qui vaut $<<a>>$.
    - choice: $<<frac(c, a)>>$
      mistake: |
        Tu as calculé $\frac{c}{a}$ : c'est le produit des racines, pas leur somme.
    - choice: $<<frac(-b, 2 * a)>>$
      mistake: |
        Tu as calculé $-\frac{b}{2a}$ : c'est la moyenne des racines.
  explanation: |
    Avec $a = <<a>>$ et $b = <<b>>$, la somme des racines vaut $-\frac{b}{a} = <<frac(-b, a)>>$.
  check:
    let:
      - d = <<b>>^2 - 4 \times <<a>> \times <<c>>
    value: \frac{-<<b>> - \sqrt{d}}{2 \times <<a>>} + \frac{-<<b>> + \sqrt{d}}{2 \times <<a>>}
strictement-positif:
  cases:
    - { op: '>', d: 1 }
    - { op: <, d: -1 }
  draw: { a: [ -5, -4, -2, 2, 3, 4 ], p: -7..5, q: -3..8 }
  let:
    F: '`${a}(${poly(1, -p)})(${poly(1, -q)})`'
    between: a * d < 0
    sets: '[[p, q], [-q, -p]].map(([l, r]) => [`]${l} ; ${r}[`, `]-\\infty ; ${l}[ \\cup ]${r} ; +\\infty[`])'
  where: p < q && p != -q
  prompt: |
    Quel est l'ensemble des réels $x$ tels que $<<F>> <<op>> 0$ ?
  right: '$<<sets[0][between ? 0 : 1]>>$'
  wrong:
    - choice: '$<<sets[0][between ? 1 : 0]>>$'
      mistake: |
        Tu as inversé les signes. Le produit a le signe de $a = <<a>>$ à l'extérieur des racines.
    - choice: '$<<sets[1][between ? 0 : 1]>>$'
      mistake: |
        Tu as recopié les nombres des parenthèses. Les facteurs s'annulent en $<<p>>$ et en $<<q>>$.
    - choice: '$<<sets[1][between ? 1 : 0]>>$'
      mistake: |
        Tu as pris les opposés des racines, et placé le signe de $a$ entre elles au lieu de l'extérieur.
  explanation: |
    Les racines sont $<<p>>$ et $<<q>>$, et $a = <<a>>$. Le produit est strictement <<a > 0 ? 'positif' : 'négatif'>> à l'extérieur des racines et strictement <<a > 0 ? 'négatif' : 'positif'>> entre elles.
  check:
    solve: <<F>> <<op>> 0
autre-racine:
  draw: { r: [ -2, -1, 2 ], a: 2..5, n: -9..9 }
  let:
    b: -a * r - n
    c: r * n
  where: gcd(abs(n), a) == 1
  prompt: |
    Le nombre $<<r>>$ est une racine de $<<poly(a, b, c)>>$. Quelle est l'autre racine ?
  right: $<<frac(n, a)>>$
  wrong:
    - choice: $<<frac(c, a)>>$
      mistake: |
        C'est le produit des racines. Il faut encore le diviser par la racine connue, $<<r>>$.
    - choice: $<<n>>$
      mistake: |
        Le produit des racines est $\frac{c}{a}$, et non $c$ : tu as oublié de diviser par <<a>>.
    - choice: $<<frac(b - a * r, a)>>$
      mistake: |
        Tu as pris $<<frac(b, a)>>$ pour somme des racines. Elle vaut $-\frac{b}{a} = <<frac(-b, a)>>$.
    - choice: $<<frac(-b, a)>>$
      mistake: |
        C'est la somme des racines. Il reste à lui soustraire la racine connue.
  explanation: |
    Le produit des racines vaut $\frac{c}{a} = <<frac(c, a)>>$. Donc $<<r>> \times x_2 = <<frac(c, a)>>$ et $x_2 = <<frac(n, a)>>$.
  check:
    let:
      - f(x) = <<poly(a, b, c)>>
    test: f(X) = 0 \land X \ne <<r>>
canonique-simple:
  draw: { h: [ -7, -5, -4, -3, -2, 2, 3, 4, 5, 6 ], c: -12..30 }
  let:
    Q: '`(${poly(1, h)})^2`'
    O: '`(${poly(1, -h)})^2`'
    t: c - h * h
  where: t != 0 && c != -h * h
  prompt: |
    Quelle est la forme canonique de $<<poly(1, 2 * h, c)>>$ ?
  right: $<<Q>> <<signed(t)>>$
  wrong:
    - choice: $<<Q>> <<signed(c)>>$
      mistake: |
        Le carré $<<Q>>$ apporte <<h * h>> en trop : tu as oublié de le retirer.
    - choice: $<<O>> <<signed(t)>>$
      mistake: |
        Tu as changé le signe dans le carré : $<<O>>$ donne $<<-2 * h>>x$, alors qu'il faut $<<2 * h>>x$.
    - choice: $<<O>> <<signed(c)>>$
      mistake: |
        Tu as changé le signe dans le carré, et oublié de retirer <<h * h>>.
    - choice: $<<Q>> <<signed(c + h * h)>>$
      mistake: |
        Tu as ajouté <<h * h>> au lieu de le retirer.
  explanation: |
    La moitié de <<abs(2 * h)>> est <<abs(h)>>, et $<<poly(1, 2 * h, 0)>> = <<Q>> - <<h * h>>$. Comme $<<-h * h>> <<signed(c)>> = <<t>>$, la forme canonique est $<<Q>> <<signed(t)>>$.
  check: <<poly(1, 2 * h, c)>>
racines-et-image:
  draw: { a: [ -4, -3, -2, 2, 3, 4 ], p: -5..3, q: 1..6 }
  let:
    F: '`(${poly(1, -p)})(${poly(1, -q)})`'
    O: '`(${poly(1, p)})(${poly(1, q)})`'
    c: a * p * q
  where: p < q && p != -q && abs(c) < 50
  prompt: |
    Une fonction polynôme du second degré $f$ a pour racines $<<p>>$ et $<<q>>$, et $f(0) = <<c>>$. Quelle est l'expression de $f(x)$ ?
  right: $<<a>><<F>>$
  wrong:
    - choice: $<<c>><<F>>$
      mistake: |
        Tu as pris $f(0)$ pour $a$. Pour trouver $a$, on résout $<<p * q>>a = <<c>>$.
    - choice: $<<a>><<O>>$
      mistake: |
        Tu as ajouté les racines à $x$. La racine $<<p>>$ donne le facteur $<<poly(1, -p)>>$.
    - choice: $<<c>><<O>>$
      mistake: |
        Tu as pris $f(0)$ pour $a$, et ajouté les racines à $x$ au lieu de les soustraire.
    - choice: $<<F>>$
      mistake: |
        Tu as oublié le facteur $a$ : ce produit vaut $<<p * q>>$ en $0$.
  explanation: |
    On écrit $f(x) = a<<F>>$. Alors $f(0) = <<p * q>>a$, et $<<p * q>>a = <<c>>$ donne $a = <<a>>$.
  check:
    test: X(<<p>>) = 0 \land X(<<q>>) = 0 \land X(0) = <<c>>
expression-lue:
  cases:
    - { a: -2, s: 1, t: 4, frame: [ -2, 4, -2, 5 ] }
    - { a: 0.5, s: 2, t: -3, frame: [ -2, 6, -4, 3 ] }
  let:
    Q: '`(${poly(1, -s)})^2`'
    O: '`(${poly(1, s)})^2`'
    c: a * s * s + t
  drawing: paraboles-s-a
  right: $f(x) = <<terms([a, Q], t)>>$
  wrong:
    - choice: $f(x) = <<terms([a, O], t)>>$
      mistake: |
        Tu as ajouté l'abscisse du sommet à $x$. Le carré doit s'annuler en $<<s>>$.
    - choice: $f(x) = <<terms([sign(a), Q], t)>>$
      mistake: |
        Tu as supposé $a = <<sign(a)>>$. Le point $A$ sert à calculer $a$.
    - choice: $f(x) = <<terms([sign(a), O], t)>>$
      mistake: |
        Tu as supposé $a = <<sign(a)>>$, et écrit un carré qui s'annule en $<<-s>>$ au lieu de $<<s>>$.
  explanation: |
    Le sommet est $S(<<s>> ; <<t>>)$, donc $f(x) = a<<Q>> <<signed(t)>>$. Le point $A(0 ; <<c>>)$ donne $<<poly(s * s, t, 'a')>> = <<c>>$, d'où $a = <<a>>$.
  check:
    test: X(<<s>>) = <<t>> \land X(0) = <<c>> \land X(<<2 * s>>) = <<c>>
