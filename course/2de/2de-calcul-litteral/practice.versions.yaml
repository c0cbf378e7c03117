exposant-negatif:
  draw: { a: [ -5, -3, -2, 2, 3, 4, 5, 6, 7, 8, 9 ], n: 2..4 }
  let:
    v: a ** n
  where: abs(v) < 130
  prompt: |
    Que vaut $<<a>>^<<-n>>$ ?
  right: $<<frac(1, v)>>$
  wrong:
    - choice: $<<-v>>$
      mistake: |
        Tu as pris l'opposé de $<<a>>^<<n>>$. Un exposant négatif indique un inverse.
    - choice: $<<-a * n>>$
      mistake: |
        Tu as multiplié <<a>> par l'exposant.
    - choice: $<<frac(1, a * n)>>$
      mistake: |
        L'inverse est bien vu, mais tu as remplacé $<<a>>^<<n>>$ par $<<a>> \times <<n>>$.
    - choice: $<<frac(-1, v)>>$
      mistake: |
        Tu as pris l'inverse, puis aussi l'opposé. L'exposant négatif ne change pas le signe.
    - choice: $<<v>>$
      mistake: |
        Tu as ignoré le signe de l'exposant.
  explanation: |
    C'est l'inverse de $<<a>>^<<n>>$ : $<<a>>^<<-n>> = \frac{1}{<<a>>^<<n>>} = <<frac(1, v)>>$.
  check: <<a>>^<<-n>>
quotient-puissances:
  draw: { m: -9..9, n: -7..7 }
  where: abs(m) > 1 && abs(n) > 1 && abs(m - n) > 1 && abs(m + n) > 1 && min(m, n) < 0
  prompt: |
    Simplifie $\frac{a^<<m>>}{a^<<n>>}$, où $a$ est un réel non nul.
  right: $a^<<m - n>>$
  wrong:
    - choice: $a^<<m + n>>$
      mistake: |
        Tu as ajouté les exposants. Pour un quotient, il faut soustraire <<n>>.
    - choice: $a^<<n - m>>$
      mistake: |
        Tu as soustrait l'exposant du haut à celui du bas.
    - choice: $a^<<m * n>>$
      mistake: |
        Tu as multiplié les exposants, comme pour une puissance de puissance.
    - choice: $a^<<m / n>>$
      when: m % n == 0
      mistake: |
        Tu as divisé les exposants au lieu de les soustraire.
  explanation: |
    L'exposant du quotient est $<<m>> - <<n>> = <<m - n>>$.
  check: \frac{a^<<m>>}{a^<<n>>}
racine-somme:
  draw: { a: [ 3, 4, 5, 8, 9, 12, 15, 16 ], b: [ 3, 4, 5, 6, 8, 9, 12, 15, 16 ] }
  let:
    c: sqrt(a * a + b * b)
  where: whole(c, 0)
  prompt: |
    Que vaut $\sqrt{<<-a>>^2 + <<b>>^2}$ ?
  right: $<<c>>$
  wrong:
    - choice: $<<b - a>>$
      mistake: |
        Tu as effacé la racine et les carrés pour calculer $<<-a>> + <<b>>$.
    - choice: $<<a + b>>$
      mistake: |
        Tu as calculé $\sqrt{<<a * a>>} + \sqrt{<<b * b>>}$. Une racine ne se coupe pas sur une somme.
    - choice: $\sqrt{<<b * b - a * a>>}$
      when: b > a
      mistake: |
        Tu as compté <<-a * a>> pour le carré de <<-a>>.
    - choice: $<<c * c>>$
      mistake: |
        C'est la somme des carrés : il reste à prendre sa racine.
    - choice: $<<c * c / 2>>$
      mistake: |
        Tu as pris la moitié de <<c * c>>, pas sa racine carrée.
  explanation: |
    On calcule d'abord sous la racine : $\sqrt{<<a * a>> + <<b * b>>} = \sqrt{<<c * c>>} = <<c>>$.
  check: \sqrt{<<-a>>^2 + <<b>>^2}
extraire:
  draw: { k: [ 2, 3, 4, 5, 6, 7, 10 ], r: [ 2, 3, 5, 6, 7 ] }
  let:
    n: k * k * r
    q: k * k
  where: n <= 300 && k != r
  prompt: |
    Quel nombre est égal à $\sqrt{<<n>>}$ ?
  right: $<<k>>\sqrt{<<r>>}$
  wrong:
    - choice: $<<q>>\sqrt{<<r>>}$
      mistake: |
        Tu as sorti <<q>> sans prendre sa racine carrée.
    - choice: $<<r>>\sqrt{<<k>>}$
      mistake: |
        Tu as échangé les nombres : c'est <<r>> qui reste sous la racine.
    - choice: $<<n / 2>>$
      mistake: |
        Tu as pris la moitié de <<n>>, pas sa racine carrée.
    - choice: $<<k * r>>$
      mistake: |
        Tu as pris la racine de <<q>>, mais oublié celle de <<r>>.
    - choice: $<<k>> + \sqrt{<<r>>}$
      mistake: |
        Tu as additionné les racines des deux facteurs au lieu de les multiplier.
  explanation: |
    Comme $<<n>> = <<q>> \times <<r>>$, on a $\sqrt{<<n>>} = \sqrt{<<q>>} \times \sqrt{<<r>>} = <<k>>\sqrt{<<r>>}$.
  check: \sqrt{<<n>>}
carre-difference:
  draw: { a: [ 3, 4, 5, 6, 8, 9, 10, 11, 12, 20 ] }
  prompt: |
    Développe $(x - <<a>>)^2$.
  right: $<<poly(1, -2 * a, a * a)>>$
  wrong:
    - choice: $<<poly(1, -a, a * a)>>$
      mistake: |
        Tu as oublié de doubler le produit $<<a>>x$.
    - choice: $x^2 - <<a * a>>$
      mistake: |
        C'est le développement de $(x - <<a>>)(x + <<a>>)$. Le carré contient un double produit.
    - choice: $<<poly(1, -2 * a, -a * a)>>$
      mistake: |
        Tu as mis un moins devant le dernier terme, qui est un carré.
    - choice: $<<poly(1, -a, -a * a)>>$
      mistake: |
        Tu as oublié de doubler $<<a>>x$, et soustrait le dernier carré.
  explanation: |
    La deuxième identité donne $x^2 - 2 \times x \times <<a>> + <<a>>^2$, soit $<<poly(1, -2 * a, a * a)>>$.
  check: (x - <<a>>)^2
carre-somme:
  draw: { a: 2..7, b: 2..9 }
  prompt: |
    Développe $(<<a>>x + <<b>>)^2$.
  right: $<<poly(a * a, 2 * a * b, b * b)>>$
  wrong:
    - choice: $<<poly(a, 2 * a * b, b * b)>>$
      mistake: |
        Dans $(<<a>>x)^2$, tu as oublié d'élever <<a>> au carré.
    - choice: $<<poly(a * a, 0, b * b)>>$
      mistake: |
        Tu as oublié le double produit.
    - choice: $<<poly(a * a, a * b, b * b)>>$
      mistake: |
        Tu as calculé $<<a>>x \times <<b>>$ sans le doubler.
    - choice: $<<poly(a, a * b, b * b)>>$
      mistake: |
        Tu n'as ni élevé <<a>> au carré, ni doublé le produit.
  explanation: |
    On additionne $(<<a>>x)^2 = <<a * a>>x^2$, le double produit $2 \times <<a>>x \times <<b>> = <<2 * a * b>>x$ et $<<b>>^2 = <<b * b>>$.
  check: (<<a>>x + <<b>>)^2
deux-carres:
  draw: { a: 2..9, b: 2..11 }
  let:
    q: a * a
  where: gcd(a, b) == 1
  prompt: |
    Factorise $<<q>>x^2 - <<b * b>>$.
  right: $(<<a>>x - <<b>>)(<<a>>x + <<b>>)$
  wrong:
    - choice: $(<<a>>x - <<b>>)^2$
      mistake: |
        Tu as confondu différence de carrés et carré d'une différence.
    - choice: $(<<q>>x - <<b>>)(<<q>>x + <<b>>)$
      mistake: |
        Tu as gardé <<q>>. Or $<<q>>x^2$ est le carré de $<<a>>x$.
    - choice: $(<<q>>x - <<b>>)^2$
      mistake: |
        Tu as gardé <<q>> au lieu de sa racine, et écrit le carré d'une différence.
    - choice: $(<<b>> - <<a>>x)(<<b>> + <<a>>x)$
      mistake: |
        Tu as inversé l'ordre : ce produit vaut $<<b * b>> - <<q>>x^2$.
  explanation: |
    On reconnaît $(<<a>>x)^2 - <<b>>^2$, une différence de deux carrés.
  check: <<q>>x^2 - <<b * b>>
simplifier:
  draw: { a: 1..5, b: -9..9 }
  where: abs(b) > 1 && a + b != 0
  prompt: |
    Pour $x \ne 0$, simplifie $\frac{<<poly(a, b, 0)>>}{x}$.
  right: $<<poly(a, b)>>$
  wrong:
    - choice: $<<poly(a, 0, b)>>$
      mistake: |
        Tu n'as divisé que le second terme par $x$.
    - choice: $<<poly(a + b, 0)>>$
      mistake: |
        Tu n'as divisé que le premier terme par $x$, puis tu as réduit.
    - choice: $<<2 * a + b>>$
      mistake: |
        Tu as confondu $x^2$ et $2x$.
  explanation: |
    Le numérateur s'écrit $x(<<poly(a, b)>>)$. On peut alors simplifier par le facteur $x$.
  check: \frac{<<poly(a, b, 0)>>}{x}
perimetre:
  cases:
    - { s: "-", t: + }
    - { s: +, t: "-" }
  draw: { k: 3..9 }
  prompt: |
    Trois grandeurs sont liées par $p = <<k>>(a <<s>> b)$. Exprime $a$ en fonction de $p$ et de $b$.
  right: $\frac{p}{<<k>>} <<t>> b$
  wrong:
    - choice: $\frac{p <<t>> b}{<<k>>}$
      mistake: |
        Tu as oublié que le facteur <<k>> multiplie aussi $b$.
    - choice: $<<k>>p <<t>> b$
      mistake: |
        Tu as multiplié par <<k>> au lieu de diviser.
    - choice: $\frac{p}{<<k>>} <<s>> b$
      mistake: |
        Tu as changé $b$ de membre sans changer son signe.
    - choice: $<<k>>p <<s>> b$
      mistake: |
        Tu as refait les deux opérations au lieu de les défaire.
  explanation: |
    On divise par <<k>> : $a <<s>> b = \frac{p}{<<k>>}$. Puis on <<s == '+' ? 'soustrait' : 'ajoute'>> $b$ aux deux membres.
  check:
    test: <<k>>(X <<s>> b) = p
plus-petite-valeur:
  draw: { h: -6..6, r: 1..5 }
  let:
    q: r * r
    c: h * h - q
  where: c != 0
  prompt: |
    Pour tout réel $x$, on pose $A = <<poly(1, -2 * h, c)>>$. On a aussi $A = (x <<signed(-h)>>)^2 - <<q>>$ et $A = (x <<signed(-h - r)>>)(x <<signed(r - h)>>)$. Quelle est la plus petite valeur de $A$ ?
  right: $<<-q>>$
  wrong:
    - choice: $<<h>>$
      mistake: |
        C'est la valeur de $x$ qui rend $A$ minimal, pas la valeur de $A$.
    - choice: $<<c>>$
      mistake: |
        C'est la valeur de $A$ pour $x = 0$, mais $A$ descend plus bas.
    - choice: $0$
      mistake: |
        C'est le minimum du carré, mais on lui retire ensuite <<q>>.
    - choice: $<<h - r>>$
      mistake: |
        C'est la plus petite valeur de $x$ qui annule $A$.
  explanation: |
    Comme $(x <<signed(-h)>>)^2 \ge 0$, on a $A \ge <<-q>>$. Cette valeur est atteinte pour $x = <<h>>$.
  check:
    python: print(min(x*x - 2*(<<h>>)*x + (<<c>>) for x in range(-20, 20)))
