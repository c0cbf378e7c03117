ranger-pentes:
  cases:
    - { k: -1, xs: [ -3, 0, 2 ], low: -3, flat: 2, high: 0, sides: [ sw, se, n ] }
    - { k: 1, xs: [ -2, 1, 3 ], low: 1, flat: -2, high: 3, sides: [ n, sw, se ] }
  prompt: |
    Voici la courbe d'une fonction $f$, dérivable en $<<xs[0]>>$, en $<<xs[1]>>$ et en $<<xs[2]>>$. Quel rangement est correct ?
  drawing: pentes-a-ranger
  right: $f'(<<low>>) < f'(<<flat>>) < f'(<<high>>)$
  wrong:
    - choice: $f'(<<low>>) < f'(<<high>>) < f'(<<flat>>)$
      mistake: |
        Tu as rangé les ordonnées des trois points, donc les images. Il faut ranger les pentes.
    - choice: $f'(<<high>>) < f'(<<flat>>) < f'(<<low>>)$
      mistake: |
        Tu as inversé les signes : une pente est positive quand la tangente monte de gauche à droite.
    - choice: "$f'(<<flat>>) < f'(<<k > 0 ? low : high>>) < f'(<<k > 0 ? high : low>>)$"
      mistake: |
        Tu as mis la pente nulle en premier. Or une tangente qui descend a une pente négative, donc plus petite.
  explanation: |
    En $<<low>>$, la tangente descend, donc $f'(<<low>>) < 0$. En $<<flat>>$, elle est horizontale, donc $f'(<<flat>>) = 0$. En $<<high>>$, elle monte, donc $f'(<<high>>) > 0$.
  check:
    let:
      - f(x) = <<k>> \times \frac{x^3 - 12x}{8} + 1
    statement: true
derive-en-negatif:
  draw: { k: [ -3, -2, 2, 3 ], b: -5..5, c: -4..5, a: -3..-1 }
  let:
    m: 2 * k * a + b
    y: k * a * a + b * a + c
  where: m != 0
  prompt: |
    Soit $f(x) = <<poly(k, b, c)>>$. À l'aide d'un taux de variation, calcule $f'(<<a>>)$.
  right: $<<m>>$
  wrong:
    - choice: $<<y>>$
      mistake: |
        C'est l'image $f(<<a>>)$, qui n'est que la première étape du calcul.
    - choice: $<<b - 2 * k * a>>$
      mistake: |
        Tu as inversé le signe du double produit : $(<<a>> + h)^2 = <<a * a>> <<signed(2 * a)>>h + h^2$.
    - choice: $<<b>>$
      mistake: |
        Tu as remplacé $(<<a>> + h)^2$ par $<<a * a>> + h^2$, sans le double produit.
    - choice: $<<m + k>>$
      mistake: |
        Tu as pris $h = 1$ dans le taux, au lieu de faire tendre $h$ vers $0$.
  explanation: |
    On a $f(<<a>>) = <<y>>$ et $f(<<a>> + h) = <<terms(y, [m, 'h'], [k, 'h^2'])>>$. Le taux vaut $<<m>> <<signed(k)>>h$ et tend vers $<<m>>$ quand $h$ tend vers $0$.
  check:
    let:
      - f(x) = <<poly(k, b, c)>>
    value: f'(<<a>>)
derive-quotient:
  draw: { a: 2..5, y: -5..5 }
  let:
    k: a * y
  where: k != 6 && abs(y) > 1
  prompt: |
    Soit $f(x) = <<k < 0 ? '-' : ''>>\frac{<<abs(k)>>}{x}$ sur $]0 ; +\infty[$. À l'aide d'un taux de variation, calcule $f'(<<a>>)$.
  right: $<<frac(-y, a)>>$
  wrong:
    - choice: $<<frac(y, a)>>$
      mistake: |
        Tu as fait une erreur de signe au numérateur : $<<k>> <<signed(-y)>>(<<a>> + h) = <<-y>>h$.
    - choice: $<<y>>$
      mistake: |
        Tu as calculé $f(<<a>>)$, l'ordonnée du point, et non la pente de la tangente.
    - choice: $<<-y>>$
      mistake: |
        Tu as perdu le dénominateur $<<a>> + h$, qui tend vers $<<a>>$.
    - choice: $0$
      mistake: |
        Tu as fait tendre $h$ vers $0$ dans la différence des images, sans la diviser par $h$.
  explanation: |
    On a $f(<<a>> + h) - f(<<a>>) = \frac{<<-y>>h}{<<a>> + h}$. Le taux vaut donc $\frac{<<-y>>}{<<a>> + h}$, qui tend vers $<<frac(-y, a)>>$ quand $h$ tend vers $0$.
  check: \lim_{h \to 0} \frac{\frac{<<k>>}{<<a>> + h} - \frac{<<k>>}{<<a>>}}{h}
equation-lue:
  cases:
    - { a: 1, y: 20, b: 2, z: 50, side: nw }
    - { a: 1, y: 40, b: 3, z: 20, side: ne }
  let:
    m: (z - y) / (b - a)
  drawing: equations-echelles
  right: $y = <<poly(m, y - m * a)>>$
  wrong:
    - choice: $y = <<poly(m / 20, y - m * a / 20)>>$
      mistake: |
        Tu as calculé la pente en carreaux, sans tenir compte des graduations des axes.
    - choice: $y = <<poly(m, y)>>$
      mistake: |
        La pente est juste, mais tu as écrit $x$ au lieu de $x - <<a>>$ dans la formule.
    - choice: $y = <<poly(m / 2, y - m * a / 2)>>$
      mistake: |
        Tu as compté une unité par carreau horizontal. Il en faut deux pour faire une unité.
  explanation: |
    On lit $A(<<a>> ; <<y>>)$ et $B(<<b>> ; <<z>>)$. La pente vaut $\frac{<<z>> - <<y>>}{<<b>> - <<a>>} = <<m>>$. L'équation est $y = <<m>>(x - <<a>>) + <<y>>$, soit $y = <<poly(m, y - m * a)>>$.
  check:
    equation: y - <<y>> = \frac{<<z>> - <<y>>}{<<b>> - <<a>>} \times (x - <<a>>)
tangente-complete:
  draw: { b: -6..6, c: -5..5, a: -2..3 }
  let:
    m: 2 * a + b
    y: a * a + b * a + c
  where: y != 0 && abs(m) > 1
  prompt: |
    Soit $f(x) = <<poly(1, b, c)>>$. Quelle est l'équation de la tangente à la courbe de $f$ au point d'abscisse $<<a>>$ ?
  right: $y = <<poly(m, y - m * a)>>$
  wrong:
    - choice: $y = <<poly(m, y)>>$
      mistake: |
        Tu as pris $f(<<a>>)$ pour ordonnée à l'origine : la pente doit multiplier $<<poly(1, -a)>>$.
    - choice: $y = <<poly(y, m - y * a)>>$
      mistake: |
        Tu as échangé les rôles de $f(<<a>>) = <<y>>$ et de $f'(<<a>>) = <<m>>$.
    - choice: $y = <<poly(m, y + m * a)>>$
      mistake: |
        Tu as fait une erreur de signe : $<<m>>(<<poly(1, -a)>>) = <<poly(m, -m * a)>>$.
    - choice: $y = <<poly(b, y - b * a)>>$
      mistake: |
        Tu as oublié le double produit de $(<<a>> + h)^2$, d'où une pente de $<<b>>$.
  explanation: |
    On a $f(<<a>>) = <<y>>$ et $f(<<a>> + h) = <<y>> <<signed(m)>>h + h^2$. Le taux $<<m>> + h$ tend vers $f'(<<a>>) = <<m>>$.
    L'équation est $y = <<m>>(<<poly(1, -a)>>) <<signed(y)>>$, soit $y = <<poly(m, y - m * a)>>$.
  check:
    let:
      - f(x) = <<poly(1, b, c)>>
    equation: y = f'(<<a>>) \times (x - <<a>>) + f(<<a>>)
estimer-par-deux-points:
  draw: { a: [ 2, 4, 6 ], y: 2..9, m: [ -2, -0.5, 0.5, 2, 2.5 ], h: [ -0.2, -0.1, 0.2 ] }
  let:
    z: y - m * a
  prompt: |
    La tangente à la courbe de $f$ au point $A(<<a>> ; <<y>>)$ passe par $B(0 ; <<z>>)$. Quelle estimation de $f(<<a + h>>)$ l'approximation linéaire en $<<a>>$ donne-t-elle ?
  right: $<<y + m * h>>$
  wrong:
    - choice: $<<y - m * h>>$
      mistake: |
        Tu as inversé un signe, celui de la pente $<<m>>$ ou celui de l'écart $h = <<h>>$.
    - choice: $<<y + h / m>>$
      mistake: |
        Tu as trouvé une pente de $<<1 / m>>$ en divisant l'écart des abscisses par celui des ordonnées.
    - choice: $<<y + m * (a + h)>>$
      mistake: |
        Tu as multiplié la pente par $<<a + h>>$ au lieu de la multiplier par l'écart $<<a + h>> - <<a>>$.
    - choice: $<<z + m * h>>$
      mistake: |
        Tu as ajouté la correction à l'ordonnée de $B$. On part du point de contact $A$.
  explanation: |
    La pente est $f'(<<a>>) = \frac{<<y>> - <<z>>}{<<a>> - 0} = <<m>>$. Avec $h = <<h>>$, l'estimation vaut $<<y>> + <<m>> \times <<h>> = <<y + m * h>>$.
  check: <<y>> + \frac{<<y>> - <<z>>}{<<a>> - 0} \times (<<a + h>> - <<a>>)
cout-marginal:
  draw: { k: [ 0.1, 0.2, 0.5 ], b: 3..8, c: [ 200, 300, 400, 600 ], a: [ 10, 20, 30, 40 ] }
  let:
    m: 2 * k * a + b
    C: k * a * a + b * a + c
  where: whole(c / a)
  prompt: |
    Produire $q$ kilogrammes de chocolat coûte $C(q) = <<poly(k, b, c, 'q')>>$ euros. Quel est le coût marginal $C'(<<a>>)$, en euros par kilogramme ?
  right: $<<m>>$
  wrong:
    - choice: $<<C / a>>$
      mistake: |
        Tu as divisé le coût total par <<a>> : c'est le coût moyen d'un kilogramme.
    - choice: $<<C>>$
      mistake: |
        C'est $C(<<a>>)$, le coût total des <<a>> kg.
    - choice: $<<k * a + b>>$
      mistake: |
        C'est le taux de variation entre $0$ et $<<a>>$. Il faut le taux entre $<<a>>$ et $<<a>> + h$, puis sa limite.
    - choice: $<<2 * a + b>>$
      mistake: |
        Tu as oublié de multiplier le double produit par $<<k>>$.
    - choice: $<<b>>$
      mistake: |
        Tu as oublié le double produit en développant $(<<a>> + h)^2$.
  explanation: |
    On a $C(<<a>> + h) - C(<<a>>) = <<k>>(<<2 * a>>h + h^2) + <<b>>h = <<m>>h + <<k>>h^2$. Le taux vaut $<<m>> + <<k>>h$ et tend vers $<<m>>$. Un kilogramme de plus coûte environ <<m>> €.
  check:
    let:
      - f(x) = <<k>>x^2 + <<b>>x + <<c>>
    value: f'(<<a>>)
script-pentes:
  draw: { a: [ 1, 2, 3, 4, 5 ], k: [ -3, -2, 2, 3, 4 ] }
  let:
    m: 3 * k * a * a
  prompt: |
    Ce script affiche cinq nombres, de plus en plus proches d'un entier. Quel est cet entier ?
    ```python
    def f(x):
        return <<k>> * x**3

    h = 1
    for i in range(5):
        print((f(<<a>>+h) - f(<<a>>)) / h)
        h = h / 10
    ```
    On donne $(<<a>> + h)^3 = <<a ** 3>> + <<3 * a * a>>h + <<3 * a>>h^2 + h^3$.
  right: $<<m>>$
  wrong:
    - choice: $<<k * a ** 3>>$
      mistake: |
        C'est la limite de $f(<<a>> + h)$. Le script affiche des taux de variation, pas des images.
    - choice: $0$
      mistake: |
        Tu n'as regardé que le numérateur. Le dénominateur tend aussi vers $0$ : simplifie par $h$ avant de conclure.
    - choice: $<<k * (3 * a * a + 3 * a + 1)>>$
      mistake: |
        C'est seulement le premier nombre affiché, pour $h = 1$. Ensuite, $h$ diminue.
    - choice: $<<3 * a * a>>$
      mistake: |
        Tu as oublié le coefficient $<<k>>$ de la fonction.
  explanation: |
    Le script affiche le taux de variation de $f$ entre $<<a>>$ et $<<a>> + h$, pour $h$ de plus en plus petit. Ce taux vaut $<<k>>(<<3 * a * a>> + <<3 * a>>h + h^2)$ et tend vers $f'(<<a>>) = <<m>>$.
  check: \lim_{h \to 0} \frac{<<k>> \times ((<<a>> + h)^3 - <<a>>^3)}{h}
tangente-parallele:
  draw: { b: -7..7, a: -5..5, p: -7..7 }
  let:
    m: 2 * a + b
  where: m != 0 && (p - b) % 2 == 0 && p != -a * a
  prompt: |
    Soit $f(x) = <<poly(1, b, 0)>>$. En quelle abscisse $a$ la tangente à la courbe de $f$ est-elle parallèle à la droite d'équation $y = <<poly(m, p)>>$ ?
  right: $<<a>>$
  wrong:
    - choice: $<<m>>$
      mistake: |
        C'est la pente voulue, donc la valeur de $f'(a)$. On demande l'abscisse $a$.
    - choice: $<<(p - b) / 2>>$
      mistake: |
        Tu as résolu $f'(a) = <<p>>$, avec l'ordonnée à l'origine de la droite. Sa pente est $<<m>>$.
    - choice: $<<2 * a>>$
      mistake: |
        C'est la valeur de $2a$ : tu as perdu le facteur 2 de $f'(a) = <<poly(2, b, 'a')>>$.
    - choice: $<<a + b>>$
      mistake: |
        Tu as fait passer $<<b>>$ dans l'autre membre sans changer son signe.
  explanation: |
    On a $f(a + h) - f(a) = 2ah + h^2 <<signed(b, 'h')>>$. Le taux vaut $2a <<signed(b)>> + h$, donc $f'(a) = 2a <<signed(b)>>$.
    Les droites sont parallèles lorsqu'elles ont la même pente : $2a <<signed(b)>> = <<m>>$, soit $a = <<a>>$.
  check:
    let:
      - f(x) = <<poly(1, b, 0)>>
    test: f'(X) = <<m>>
retrouver-trinome:
  draw: { a: [ -2, -1, 1, 2, 3 ], m: -4..5, p: -6..6 }
  let:
    b: m - 2 * a
    y: m * a + p
    c: p + a * a
  where: b != 0 && c != 0
  prompt: |
    Soit $f(x) = x^2 + bx + c$, où $b$ et $c$ sont des réels. La tangente à sa courbe au point d'abscisse $<<a>>$ a pour équation $y = <<poly(m, p)>>$. Quelle est l'expression de $f(x)$ ?
  right: $<<poly(1, b, c)>>$
  wrong:
    - choice: $<<poly(1, m, p)>>$
      mistake: |
        Tu as recopié les coefficients de la droite. Cela ne conviendrait que pour une tangente à l'abscisse $0$.
    - choice: $<<poly(1, b, y)>>$
      mistake: |
        La valeur de $b$ est juste, mais tu as pris $f(<<a>>)$ pour $c$, qui est $f(0)$.
    - choice: $<<poly(1, m, p - a * a)>>$
      mistake: |
        Tu as pris la pente pour $b$. Or $f'(<<a>>) = <<2 * a>> + b$.
    - choice: $<<poly(1, b, m - a * a - a * b)>>$
      mistake: |
        Tu as écrit $f(<<a>>) = <<m>>$. Ce nombre est la pente ; le point de contact a pour ordonnée $<<y>>$.
  explanation: |
    La tangente donne $f'(<<a>>) = <<m>>$ et $f(<<a>>) = <<y>>$. Le taux entre $<<a>>$ et $<<a>> + h$ vaut $<<2 * a>> + b + h$, donc $<<2 * a>> + b = <<m>>$ et $b = <<b>>$.
    Enfin, $<<a * a>> <<signed(a * b)>> + c = <<y>>$ donne $c = <<c>>$.
  check:
    test: X(<<a>>) = <<m>> \times <<a>> + <<p>> \land X'(<<a>>) = <<m>>
