somme-fractions:
  cases:
    - { n: 4, d: 2 }
    - { n: 6, d: 2 }
    - { n: 6, d: 3 }
    - { n: 3, d: 3 }
    - { n: 8, d: 4 }
  draw: { k: [ -7, -5, -4, -2, 2, 4, 5, 6 ] }
  let:
    s: "k > 0 ? '+' : '-'"
    t: "k > 0 ? '-' : '+'"
    A: term(n / d, pow('x', n - 1))
    B: term(n, pow('x', n - 1))
  prompt: |
    Soit $f(x) = \frac{x^<<n>>}{<<d>>} <<s>> \frac{<<abs(k)>>}{x}$ sur $]0 ; +\infty[$. Quelle est l'expression de $f'(x)$ ?
  right: $<<A>> <<t>> \frac{<<abs(k)>>}{x^2}$
  wrong:
    - choice: $<<A>> <<s>> \frac{<<abs(k)>>}{x^2}$
      mistake: |
        Tu as gardé le signe du second terme. La dérivée de $\frac{1}{x}$ est $-\frac{1}{x^2}$ : il change.
    - choice: $<<B>> <<t>> \frac{<<abs(k)>>}{x^2}$
      mistake: |
        Tu as fait disparaître le dénominateur <<d>>. C'est un coefficient $\frac{1}{<<d>>}$, qui reste.
    - choice: $<<B>> <<s>> \frac{<<abs(k)>>}{x^2}$
      mistake: |
        Tu as perdu le dénominateur <<d>>, ainsi que le signe moins de la dérivée de $\frac{1}{x}$.
  explanation: |
    Les coefficients se conservent : $f'(x) = \frac{1}{<<d>>} \times <<B>> <<signed(k)>> \times \left(-\frac{1}{x^2}\right) = <<A>> <<t>> \frac{<<abs(k)>>}{x^2}$.
  check: \frac{d}{dx}(\frac{x^<<n>>}{<<d>>} + \frac{<<k>>}{x})
tangentes-horizontales:
  draw: { p: -5..3, q: -2..5, d: -5..7 }
  let:
    f: poly(2, -3 * (p + q), 6 * p * q, d)
  where: p < q && p + q != 0 && abs(p * q) < 13 && !(p == -3 && q == 2)
  prompt: |
    Soit $f(x) = <<f>>$. En quelles abscisses sa courbe a-t-elle une tangente horizontale ?
  right: $<<p>>$ et $<<q>>$
  wrong:
    - choice: $<<-q>>$ et $<<-p>>$
      mistake: |
        Tu as pris $b$ au lieu de $-b$ dans les formules des racines : les signes sont inversés.
    - choice: $<<min(0, p + q)>>$ et $<<max(0, p + q)>>$
      mistake: |
        Tu as dérivé $<<6 * p * q>>x$ en $0$. Sa dérivée est $<<6 * p * q>>$.
    - choice: $<<6 * p>>$ et $<<6 * q>>$
      mistake: |
        Pour résoudre $f'(x) = 0$, tu as divisé par 2 au lieu de $2a = 12$.
    - choice: $<<2 * p>>$ et $<<2 * q>>$
      mistake: |
        Dans les formules des racines, tu as divisé par $a$ au lieu de $2a$.
  explanation: |
    On a $f'(x) = <<poly(6, -6 * (p + q), 6 * p * q)>>$. La tangente est horizontale lorsque $<<poly(1, -p - q, p * q)>> = 0$. Avec $\Delta = <<(q - p) ** 2>>$, on trouve $<<p>>$ et $<<q>>$.
  check:
    let:
      - f(x) = <<f>>
    test: f'(X_1) = 0 \land f'(X_2) = 0
produit-racine:
  draw: { r: [ 1, 2 ], a: 1..3, b: -9..9 }
  let:
    x: r * r
    u: a * x * x + b
    T: 4 * a * x * x
  where: u != 0 && b % 2 != 0 && (r == 1 || a == 1 && b != 1)
  prompt: |
    Soit $f(x) = (<<poly(a, 0, b)>>)\sqrt{x}$. Combien vaut $f'(<<x>>)$ ?
  right: $<<frac(T + u, 2 * r)>>$
  wrong:
    - choice: $<<a * r>>$
      mistake: |
        Tu as multiplié $u'(<<x>>) = <<2 * a * x>>$ par $v'(<<x>>) = <<frac(1, 2 * r)>>$. La dérivée d'un produit est $u'v + uv'$.
    - choice: $<<frac(T - u, 2 * r)>>$
      mistake: |
        Tu as calculé $u'v - uv'$. Pour un produit, on additionne ces deux termes.
    - choice: $<<frac(T + 2 * u, 2 * r)>>$
      mistake: |
        Tu as dérivé $\sqrt{x}$ en $\frac{1}{\sqrt{x}}$, sans le facteur 2 au dénominateur.
    - choice: $<<u * r>>$
      mistake: |
        Tu as calculé $f(<<x>>)$, sans dériver.
  explanation: |
    Pour $x > 0$, $f'(x) = <<2 * a>>x\sqrt{x} + \frac{<<poly(a, 0, b)>>}{2\sqrt{x}}$. Donc $f'(<<x>>) = <<2 * a * x * r>> <<signed(frac(u, 2 * r))>> = <<frac(T + u, 2 * r)>>$.
  check:
    let:
      - f(x) = (<<poly(a, 0, b)>>)\sqrt{x}
    value: f'(<<x>>)
quotient-trinome:
  draw: { b: -8..8, c: -5..5 }
  let:
    u: poly(1, 0, b)
    v: poly(1, c)
  where: b != -c * c
  prompt: |
    Soit $f(x) = \frac{<<u>>}{<<v>>}$ sur $]<<-c>> ; +\infty[$. Quelle est l'expression de $f'(x)$ ?
  right: $\frac{<<poly(1, 2 * c, -b)>>}{(<<v>>)^2}$
  wrong:
    - choice: $\frac{<<poly(1, 2 * c, b)>>}{(<<v>>)^2}$
      mistake: |
        Tu as oublié des parenthèses : $-(<<u>>) = <<poly(-1, 0, -b)>>$.
    - choice: $\frac{<<poly(-1, -2 * c, b)>>}{(<<v>>)^2}$
      mistake: |
        Tu as inversé les deux produits du numérateur : on calcule $u'v - uv'$, dans cet ordre.
    - choice: $\frac{<<poly(3, 2 * c, b)>>}{(<<v>>)^2}$
      mistake: |
        Tu as additionné $u'v$ et $uv'$, comme pour un produit.
    - choice: $\frac{<<poly(1, 2 * c, -b)>>}{<<v>>}$
      mistake: |
        Tu as oublié d'élever le dénominateur au carré.
  explanation: |
    Avec $u(x) = <<u>>$ et $v(x) = <<v>>$, le numérateur vaut $2x(<<v>>) - (<<u>>) = <<poly(1, 2 * c, -b)>>$. Le dénominateur est $(<<v>>)^2$.
  check: \frac{d}{dx}(\frac{<<u>>}{<<v>>})
courbe-de-la-derivee:
  cases:
    - { k: -1, s: 2, t: 2, a: 4, y: 3 }
    - { k: 1, s: 1, t: -1, a: -1, y: 2 }
  let:
    m: k * (a - s) ** 2 + t
    w: 2 * k * (a - s)
  prompt: |
    Voici la courbe de la **dérivée** $f'$ d'une fonction $f$. On sait que $f(<<a>>) = <<y>>$. Quelle est l'équation de la tangente à la courbe de $f$ au point d'abscisse $<<a>>$ ?
  drawing: derivees-donnees
  right: $y = <<poly(m, y - m * a)>>$
  wrong:
    - choice: $y = <<poly(w, y - w * a)>>$
      mistake: |
        Tu as mesuré la pente de la courbe tracée. Or c'est celle de $f'$ : le nombre $f'(<<a>>)$ s'y lit en ordonnée.
    - choice: $y = <<poly(y, m - y * a)>>$
      mistake: |
        Tu as échangé $f(<<a>>)$ et $f'(<<a>>)$. La valeur lue sur cette courbe est la pente.
    - choice: $y = <<poly(m, y)>>$
      mistake: |
        Tu as multiplié la pente par $x$, au lieu de $<<poly(1, -a)>>$.
  explanation: |
    La courbe de $f'$ passe par le point $(<<a>> ; <<m>>)$, donc $f'(<<a>>) = <<m>>$. La tangente a pour équation $y = <<m>>(<<poly(1, -a)>>) <<signed(y)>>$, soit $y = <<poly(m, y - m * a)>>$.
  check:
    let:
      - g(x) = <<k>> \times (x - <<s>>)^2 + <<t>>
    equation: y = g(<<a>>) \times (x - <<a>>) + <<y>>
tangente-inverse:
  cases:
    - { a: 1, b: 1 }
    - { a: -1, b: 1 }
    - { a: -2, b: 1 }
    - { a: 1, b: 4 }
    - { a: -1, b: 3 }
    - { a: 3, b: 1 }
  draw: { y: 1..6 }
  let:
    v: a * a + b
    k: y * v
    m: -2 * a * y / v
  prompt: |
    Soit $f(x) = \frac{<<k>>}{x^2 + <<b>>}$. Quelle est l'équation de la tangente à sa courbe au point d'abscisse $<<a>>$ ?
  right: $y = <<poly(m, y - m * a)>>$
  wrong:
    - choice: $y = <<poly(-m, y + m * a)>>$
      mistake: |
        Tu as oublié le signe moins dans la dérivée de $\frac{1}{v}$.
    - choice: $y = <<poly(-y / v, y + a * y / v)>>$
      mistake: |
        Tu as dérivé en $-\frac{<<k>>}{(x^2 + <<b>>)^2}$, sans le facteur $v'(x) = 2x$.
    - choice: $y = <<poly(m * v, y - m * v * a)>>$
      mistake: |
        Dans $f'(<<a>>)$, tu as divisé par $<<v>>$ au lieu de $<<v>>^2$.
    - choice: $y = <<poly(m, y)>>$
      mistake: |
        Tu as multiplié la pente par $x$, au lieu de $<<poly(1, -a)>>$.
  explanation: |
    On a $f'(x) = -\frac{<<2 * k>>x}{(x^2 + <<b>>)^2}$, donc $f'(<<a>>) = <<m>>$. Comme $f(<<a>>) = <<y>>$, l'équation est $y = <<m>>(<<poly(1, -a)>>) + <<y>>$, soit $y = <<poly(m, y - m * a)>>$.
  check:
    let:
      - f(x) = \frac{<<k>>}{x^2 + <<b>>}
    equation: y = f'(<<a>>) \times (x - <<a>>) + f(<<a>>)
medicament:
  cases:
    - { a: 1, b: 4 }
    - { a: 2, b: 1 }
    - { a: 3, b: 1 }
    - { a: 1, b: 9 }
    - { a: 2, b: 16 }
  draw: { k: [ 10, 15, 25, 30, 40, 50 ] }
  let:
    v: a * a + b
    N: k * (b - a * a)
    m: N / v / v
  prompt: |
    La concentration d'un médicament dans le sang, en mg/L, est $c(t) = \frac{<<k>>t}{t^2 + <<b>>}$, où $t$ est le temps en heures depuis la prise. Combien vaut sa vitesse de variation $c'(<<a>>)$, en mg/L par heure ?
  right: $<<m>>$
  wrong:
    - choice: $<<-m>>$
      mistake: |
        Tu as calculé $uv' - u'v$ au numérateur, ce qui donne l'opposé.
    - choice: $<<k / 2 / a>>$
      mistake: |
        Tu as divisé $u'(<<a>>) = <<k>>$ par $v'(<<a>>) = <<2 * a>>$, au lieu d'appliquer la formule du quotient.
    - choice: $<<N / v>>$
      mistake: |
        Tu as divisé le numérateur $<<N>>$ par $<<v>>$, au lieu de $<<v>>^2$.
    - choice: $<<k * (b + 3 * a * a) / v / v>>$
      mistake: |
        Tu as additionné $u'v$ et $uv'$ au numérateur, comme pour un produit.
    - choice: $<<k * a / v>>$
      mistake: |
        C'est la concentration $c(<<a>>)$, pas sa vitesse de variation.
  explanation: |
    Le numérateur de $c'(t)$ est $<<k>>(t^2 + <<b>>) - <<k>>t \times 2t = <<k * b>> - <<k>>t^2$. Donc $c'(<<a>>) = \frac{<<N>>}{<<v>>^2} = <<m>>$. À cet instant, la concentration <<m > 0 ? 'monte' : 'baisse'>>.
  check:
    let:
      - f(x) = \frac{<<k>>x}{x^2 + <<b>>}
    value: f'(<<a>>)
derivable-en-zero:
  - draw: { a: 2..5, b: -7..7 }
    prompt: |
      Soit $f(x) = x(<<a>>\sqrt{x} <<signed(b)>>)$ sur $[0 ; +\infty[$. Que peut-on dire de $f$ en $0$ ?
    right: $f'(0) = <<b>>$
    wrong:
      - choice: Elle n'y est pas dérivable
        mistake: |
          Tu as conclu en voyant $\sqrt{x}$. La formule du produit ne s'applique pas en $0$, mais cela ne prouve rien.
      - choice: $f'(0) = 0$
        mistake: |
          C'est $f(0)$ qui vaut $0$. Le nombre dérivé est la limite de $\frac{f(h)}{h}$.
      - choice: $f'(0) = <<a + b>>$
        mistake: |
          Tu as pris $h = 1$ dans le taux, au lieu de faire tendre $h$ vers $0$.
    explanation: |
      On a $f(0) = 0$. Pour $h > 0$, le taux vaut $\frac{f(h)}{h} = <<a>>\sqrt{h} <<signed(b)>>$. Il tend vers $<<b>>$ quand $h$ tend vers $0$, donc $f'(0) = <<b>>$.
    check: \lim_{h \to 0^+} \frac{h(<<a>>\sqrt{h} <<signed(b)>>) - 0}{h}
  - draw: { a: 2..5, b: 2..9 }
    prompt: |
      Soit $f(x) = \sqrt{x}(<<poly(a, b)>>)$ sur $[0 ; +\infty[$. Que peut-on dire de $f$ en $0$ ?
    right: Elle n'y est pas dérivable
    wrong:
      - choice: $f'(0) = 0$
        mistake: |
          C'est $f(0)$ qui vaut $0$. Il faut étudier le taux $\frac{f(h)}{h}$.
      - choice: $f'(0) = <<b>>$
        mistake: |
          Tu as simplifié $\frac{\sqrt{h}}{h}$ en $1$. Ce quotient vaut $\frac{1}{\sqrt{h}}$.
      - choice: Elle n'y est pas définie
        mistake: |
          Tu as exclu $0$, dont la racine carrée existe pourtant : $f(0) = 0$.
    explanation: |
      Pour $h > 0$, le taux vaut $\frac{f(h)}{h} = \frac{<<poly(a, b, 'h')>>}{\sqrt{h}}$. Il devient aussi grand qu'on veut quand $h$ tend vers $0$ : $f$ n'est pas dérivable en $0$.
    check:
      let:
        - f(x) = \sqrt{x} \times (<<poly(a, b)>>)
      claims:
        pas dérivable: \lim_{h \to 0^+} \frac{f(h) - f(0)}{h} = +\infty
        f'(0): \lim_{h \to 0^+} \frac{f(h) - f(0)}{h} = X
        pas définie: f(0) \ne 0
quotient-graphique:
  cases:
    - { a: 2, y: 1, b: 3, z: 3 }
    - { a: 3, y: 3, b: 5, z: 1 }
  let:
    m: (z - y) / (b - a)
    N: m * a - y
  prompt: |
    La droite $(AB)$ est tangente en $A$ à la courbe d'une fonction $u$, dérivable sur $\R$. Pour $x > 0$, on pose $g(x) = \frac{u(x)}{x}$. Combien vaut $g'(<<a>>)$ ?
  drawing: courbes-u
  right: $<<frac(N, a * a)>>$
  wrong:
    - choice: $<<frac(-N, a * a)>>$
      mistake: |
        Tu as écrit le numérateur à l'envers : il commence par $u'(<<a>>) \times <<a>>$.
    - choice: $<<m>>$
      mistake: |
        C'est $u'(<<a>>)$ divisé par la dérivée de $x$. Un quotient ne se dérive pas étage par étage.
    - choice: $<<frac(N, a)>>$
      mistake: |
        Tu as divisé le numérateur $<<N>>$ par $<<a>>$, au lieu de $<<a>>^2$.
    - choice: $<<frac(m * a + y, a * a)>>$
      mistake: |
        Tu as additionné les deux termes du numérateur, comme pour un produit.
  explanation: |
    On lit $A(<<a>> ; <<y>>)$ et $B(<<b>> ; <<z>>)$, donc $u(<<a>>) = <<y>>$ et $u'(<<a>>) = <<m>>$.
    Or $g'(x) = \frac{u'(x) \times x - u(x)}{x^2}$, donc $g'(<<a>>) = \frac{<<m * a>> - <<y>>}{<<a * a>>} = <<frac(N, a * a)>>$.
  check:
    let:
      - g(x) = \frac{<<y>> + \frac{<<z>> - <<y>>}{<<b>> - <<a>>} \times (x - <<a>>)}{x}
    value: g'(<<a>>)
deux-coefficients:
  draw: { a: -4..5, b: -6..6 }
  let:
    y: a + b
    m: 2 * a - b
  where: m != 0 && a != b && !(a == 2 && b == 3)
  prompt: |
    Pour $x > 0$, on pose $f(x) = ax^2 + \frac{b}{x}$, où $a$ et $b$ sont des réels. La tangente à la courbe de $f$ au point d'abscisse $1$ a pour équation $y = <<poly(m, y - m)>>$. Quel est le couple $(a ; b)$ ?
  right: $(<<a>> ; <<b>>)$
  wrong:
    - choice: $(<<m - y>> ; <<2 * y - m>>)$
      mistake: |
        Tu as dérivé $\frac{b}{x}$ en $\frac{b}{x^2}$, sans le signe moins.
    - choice: $(<<(y + m) / 2>> ; <<(y - m) / 2>>)$
      when: a % 2 == 0
      mistake: |
        Tu as écrit $f'(1) = a - b$. Or $ax^2$ a pour dérivée $2ax$.
    - choice: $(<<a>> ; <<m - a>>)$
      mistake: |
        Tu as écrit $f(1) = <<m>>$ et $f'(1) = <<y>>$, en échangeant la pente et l'ordonnée du point de contact.
    - choice: $(<<b>> ; <<a>>)$
      mistake: |
        Tu as échangé $a$ et $b$ : le coefficient de $x^2$ vient en premier.
    - choice: $(<<y / 3>> ; <<2 * y / 3 - m>>)$
      when: y % 3 == 0
      mistake: |
        Tu as pris l'ordonnée à l'origine de la tangente pour $f(1)$.
  explanation: |
    La tangente donne $f(1) = <<y>>$ et $f'(1) = <<m>>$. Comme $f'(x) = 2ax - \frac{b}{x^2}$, on obtient $a + b = <<y>>$ et $2a - b = <<m>>$.
    En additionnant, $3a = <<3 * a>>$. Donc $a = <<a>>$ et $b = <<b>>$.
  check:
    test: X_1 + X_2 = <<m>> + <<y - m>> \land 2 \times X_1 - X_2 = <<m>>
