tout-simplifier:
  draw: { n: 2..3, a: -3..3, b: -5..4, c: -3..3, d: -4..4 }
  let:
    T: poly(n + b - c, n * a - d)
  where: n + b != c && n + b != -c && n * a != d && a != d && a != -d && n * a != -d
  prompt: |
    Pour tout réel $x$, à quoi est égal $\frac{(\e^{<<poly(1, a)>>})^<<n>> \times \e^{<<term(b, 'x')>>}}{\e^{<<poly(c, d)>>}}$ ?
  right: $\e^{<<T>>}$
  wrong:
    - choice: $\e^{<<poly(n + b - c, a - d)>>}$
      mistake: |
        Tu n'as multiplié que $x$ par <<n>>. La puissance donne l'exposant $<<poly(n, n * a)>>$.
    - choice: $\e^{<<poly(n + b + c, n * a + d)>>}$
      mistake: |
        Tu as ajouté l'exposant du dénominateur au lieu de le soustraire.
    - choice: $\e^{<<poly(n + b - c, n * a + d)>>}$
      mistake: |
        En soustrayant $<<poly(c, d)>>$, tu n'as changé que le signe du terme en $x$.
    - choice: $\e^{<<poly(n + b + c, a + d)>>}$
      mistake: |
        Tu n'as multiplié que $x$ par <<n>>, puis tu as ajouté l'exposant du dénominateur.
  explanation: |
    L'exposant final est $<<n>>(<<poly(1, a)>>) <<signed(b, 'x')>> - (<<poly(c, d)>>) = <<T>>$.
  check: \frac{(\e^{<<poly(1, a)>>})^<<n>> \times \e^{<<term(b, 'x')>>}}{\e^{<<poly(c, d)>>}}
carre-somme:
  draw: { a: 1..3, k: [ -4, -3, -2, 2, 3, 4, 5 ] }
  let:
    A: term(a, 'x')
    B: term(2 * a, 'x')
  prompt: |
    Pour tout réel $x$, à quoi est égal $(\e^{<<A>>} <<signed(k)>>\e^{-<<A>>})^2$ ?
  right: $\e^{<<B>>} + <<k * k>>\e^{-<<B>>} <<signed(2 * k)>>$
  wrong:
    - choice: $\e^{<<B>>} + <<k * k>>\e^{-<<B>>}$
      mistake: |
        Tu as perdu le double produit. Il n'est pas nul, car $\e^0 = 1$.
    - choice: $\e^{<<B>>} <<signed(k)>>\e^{-<<B>>} <<signed(2 * k)>>$
      mistake: |
        Tu as oublié d'élever le coefficient $<<k>>$ au carré.
    - choice: $\e^{<<B>>} <<signed(k)>>\e^{-<<B>>}$
      mistake: |
        Tu as seulement doublé les exposants. Il faut développer avec une identité remarquable.
    - choice: $\e^{<<poly(a * a, 0, 0)>>} + <<k * k>>\e^{<<poly(-a * a, 0, 0)>>} <<signed(2 * k)>>$
      mistake: |
        Tu as élevé $<<A>>$ au carré dans les exposants. Le carré d'une exponentielle double son exposant.
  explanation: |
    Les carrés sont $\e^{<<B>>}$ et $<<k * k>>\e^{-<<B>>}$. Avec son signe, le double produit est $<<2 * k>>\e^{<<A>>}\e^{-<<A>>} = <<2 * k>>$.
  check: (\e^{<<A>>} <<signed(k)>>\e^{-<<A>>})^2
equation-carre:
  draw: { p: -5..-1, q: 1..6 }
  let:
    s: p + q
    c: -p * q
  where: s != 0 && !(p == -2 && q == 3)
  prompt: |
    Résous dans $\R$ l'équation $\e^{x^2} = \e^<<c>> \times \e^{<<term(s, 'x')>>}$.
  right: $\{<<p>> ; <<q>>\}$
  wrong:
    - choice: $\{<<list(sorted([0, s * c]))>>\}$
      mistake: |
        Tu as multiplié les exposants du second membre.
    - choice: $\{<<q>>\}$
      mistake: |
        Tu as écarté la racine négative. L'exponentielle est positive, mais $x$ peut être négatif.
    - choice: $\{<<-q>> ; <<-p>>\}$
      mistake: |
        Tu as trouvé les opposés des racines de $<<poly(1, -s, -c)>>$. Dans les formules, le numérateur commence par $-b = <<s>>$.
    - choice: $\{<<2 * p>> ; <<2 * q>>\}$
      mistake: |
        Dans les formules des racines, tu as oublié de diviser par $2$.
  explanation: |
    L'équation équivaut à $x^2 = <<c>> <<signed(s, 'x')>>$, soit $<<poly(1, -s, -c)>> = 0$. Le discriminant vaut $<<(q - p) ** 2>>$ ; les racines sont $<<p>>$ et $<<q>>$.
  check:
    solve: \e^{x^2} = \e^<<c>> \times \e^{<<term(s, 'x')>>}
    in: '[-10 ; 10]'
signe-produit:
  cases:
    - { op: \ge, pos: 1 }
    - { op: \le, pos: 0 }
  draw: { a: 2..7, b: [ -3, -2, 0, 2, 3 ] }
  where: b < a
  let:
    B: "b == 0 ? '1' : pow('\\\\e', b)"
    inside: '`[${b} ; ${a}]`'
    outside: '`]-\\infty ; ${b}] \\cup [${a} ; +\\infty[`'
  prompt: |
    Résous dans $\R$ l'inéquation $(<<a>> - x)(\e^x - <<B>>) <<op>> 0$.
  right: '$<<pos ? inside : outside>>$'
  wrong:
    - choice: '$<<pos ? outside : inside>>$'
      mistake: |
        Tu as inversé le signe de $<<a>> - x$, qui est positif avant $<<a>>$.
    - choice: '$<<pos ? `]-\\infty ; ${a}]` : `[${a} ; +\\infty[`>>$'
      mistake: |
        Tu as cru $\e^x - <<B>>$ toujours positif. C'est une différence, qui change de signe en $<<b>>$.
    - choice: '$<<pos ? `[${b} ; +\\infty[` : `]-\\infty ; ${b}]`>>$'
      mistake: |
        Tu n'as étudié que le second facteur. Le premier change de signe en $<<a>>$.
    - choice: '$<<pos ? `[${b ? -b : 1} ; ${a}]` : `]-\\infty ; ${b ? -b : 1}] \\cup [${a} ; +\\infty[`>>$'
      when: -b < a
      mistake: |
        Tu as annulé le second facteur en $<<b ? -b : 1>>$. Or $\e^x = <<B>>$ pour $x = <<b>>$.
  explanation: |
    Le premier facteur est positif pour $x \le <<a>>$, le second pour $x \ge <<b>>$. Le produit est donc positif entre $<<b>>$ et $<<a>>$, nul en ces deux réels, et négatif ailleurs.
  check:
    solve: (<<a>> - x)(\e^x - <<B>>) <<op>> 0
tangente-origine:
  draw: { k: 2..5, a: [ -4, -3, -2, 2, 3 ], b: -5..5 }
  let:
    m: k * a + b
  where: m != 0
  prompt: |
    Soit $f(x) = <<k>>\e^{<<a>>x} <<signed(b, 'x')>>$. Quelle est l'équation de la tangente à sa courbe au point d'abscisse $0$ ?
  right: $y = <<poly(m, k)>>$
  wrong:
    - choice: $y = <<poly(k + b, k)>>$
      mistake: |
        Tu as oublié le facteur $<<a>>$ en dérivant l'exponentielle.
    - choice: $y = <<poly(k * a, k)>>$
      mistake: |
        Tu as oublié le terme $<<term(b, 'x')>>$, dont la dérivée vaut $<<b>>$.
    - choice: $y = <<poly(b, 0)>>$
      mistake: |
        Tu as remplacé $\e^0$ par $0$ au lieu de $1$.
    - choice: $y = <<poly(k, m)>>$
      mistake: |
        Tu as échangé $f(0)$ et $f'(0)$. La pente est le nombre dérivé.
  explanation: |
    On a $f'(x) = <<k * a>>\e^{<<a>>x} <<signed(b)>>$. Donc $f'(0) = <<m>>$ et $f(0) = <<k>>$.
  check:
    let:
      - f(x) = <<k>>\e^{<<a>>x} <<signed(b, 'x')>>
    equation: y = f'(0) \times x + f(0)
lire-coefficient:
  cases:
    - { k: 2, b: 2, z: 4 }
    - { k: 5, b: 4, z: 0 }
  let:
    m: (z - k) / b
    a: m / k
  drawing: tangentes-ab
  right: $<<a>>$
  wrong:
    - choice: $<<m>>$
      mistake: |
        C'est la pente $f'(0)$, qui vaut $C \times a$ et non $a$.
    - choice: $<<-a>>$
      mistake: |
        Tu as inversé le signe de la pente : la tangente <<a > 0 ? 'monte' : 'descend'>>.
    - choice: $<<k>>$
      mistake: |
        C'est $C$, la valeur de la fonction en $0$.
    - choice: $<<m * k>>$
      when: m != 1
      mistake: |
        Tu as multiplié la pente par $C$, au lieu de la diviser par $C$.
  explanation: |
    On lit $C = f(0) = <<k>>$. La droite $(AB)$ a pour pente $<<m>>$, et $f'(0) = Ca$. Donc $a = \frac{<<m>>}{<<k>>} = <<a>>$.
  check:
    solve: <<k>>x = \frac{<<z>> - <<k>>}{<<b>> - 0}
deriver-quotient:
  draw: { a: -6..7, b: 1..7 }
  where: abs(b - a) > 1 && abs(a + b) > 1
  prompt: |
    Quelle est la dérivée de $f(x) = \frac{\e^x <<signed(a)>>}{\e^x + <<b>>}$ sur $\R$ ?
  right: $\frac{<<b - a>>\e^x}{(\e^x + <<b>>)^2}$
  wrong:
    - choice: $\frac{<<a - b>>\e^x}{(\e^x + <<b>>)^2}$
      mistake: |
        Tu as calculé $uv' - u'v$. Le numérateur est $u'v - uv'$, dans cet ordre.
    - choice: $\frac{<<a + b>>\e^x}{(\e^x + <<b>>)^2}$
      mistake: |
        En soustrayant $uv'$, tu n'as changé que le signe de son premier terme.
    - choice: $\frac{2\e^{2x} <<signed(a + b)>>\e^x}{(\e^x + <<b>>)^2}$
      mistake: |
        Tu as additionné $u'v$ et $uv'$, comme pour un produit.
    - choice: $1$
      mistake: |
        Tu as divisé les dérivées l'une par l'autre.
  explanation: |
    Le numérateur de la dérivée est $\e^x(\e^x + <<b>>) - (\e^x <<signed(a)>>)\e^x = <<b - a>>\e^x$.
  check: \frac{d}{dx}(\frac{\e^x <<signed(a)>>}{\e^x + <<b>>})
pic-concentration:
  draw: { k: [ 3, 4, 6, 8, 12, 15, 20 ], T: [ 2, 2.5, 5, 10 ] }
  let:
    a: 1 / T
  where: whole(k * T)
  prompt: |
    La concentration d'un produit dans le sang, en mg/L, est $C(t) = <<k>>t\e^{<<-a>>t}$ après $t$ heures, avec $t \ge 0$. Quelle est sa valeur maximale, en mg/L ?
  right: $\frac{<<k * T>>}{\e}$
  wrong:
    - choice: $<<T>>$
      mistake: |
        C'est l'instant du maximum, et non la concentration.
    - choice: $<<k * T>>\e$
      mistake: |
        Tu as perdu le signe de l'exposant, qui vaut $-1$ : il faut diviser par $\e$.
    - choice: $<<k>>\e^<<-a>>$
      mistake: |
        Tu as dérivé avec le facteur $-1$ au lieu de $<<-a>>$, ce qui place le maximum en $1$.
    - choice: $\frac{<<k>>}{\e}$
      mistake: |
        En calculant $C(<<T>>)$, tu as oublié le facteur $t$.
  explanation: |
    On a $C'(t) = (<<k>> <<signed(-k * a, 't')>>)\e^{<<-a>>t}$, positif avant $<<T>>$ et négatif après. Le maximum est $C(<<T>>) = <<k * T>>\e^{-1}$.
  check: <<k>> \times \frac{1}{<<a>>} \times \e^{<<-a>> \times \frac{1}{<<a>>}}
levures:
  draw: { N: [ 50, 100, 300, 400, 500 ], q: 2..5, h: 2..5, n: 3..4 }
  where: q ** n < 130
  prompt: |
    Une population de levures suit le modèle $N(t) = <<N>>\e^{at}$, avec $t$ en heures. Elle compte <<N * q>> levures après <<h>> heures. Combien en compte-t-elle à l'instant $t = <<n * h>>$ ?
  right: $<<N * q ** n>>$
  wrong:
    - choice: $<<N + n * N * (q - 1)>>$
      mistake: |
        Tu as ajouté <<N * (q - 1)>> toutes les <<h>> heures : ce serait un modèle linéaire.
    - choice: $<<N * q ** (n - 1)>>$
      mistake: |
        C'est l'effectif à l'instant $t = <<(n - 1) * h>>$. Il manque une multiplication par <<q>>.
    - choice: $<<N * q ** (n + 1)>>$
      mistake: |
        Tu as multiplié <<n>> fois par <<q>> à partir de <<N * q>>, et non de <<N>>.
    - choice: $<<N * q * n>>$
      mistake: |
        Tu as multiplié <<N * q>> par <<n>>, comme si l'effectif était proportionnel au temps.
  explanation: |
    De $N(<<h>>) = <<N * q>>$, on tire $\e^{<<h>>a} = <<q>>$. Alors $N(<<n * h>>) = <<N>> \times (\e^{<<h>>a})^<<n>> = <<N>> \times <<q ** n>> = <<N * q ** n>>$.
  check: <<N>> \times (\frac{<<N * q>>}{<<N>>})^{<<n * h>>/<<h>>}
somme-exponentielles:
  draw: { a: [ -3, -2, 2, 3, 4 ], n: 3..7 }
  where: a * n < 21 && a * n > -13 && a * n != 8
  prompt: |
    Pour tout $n \in \N$, $u_n = \e^{<<a>>n}$. Que vaut $u_0 + u_1 + \dots + u_<<n>>$ ?
  right: $\frac{1 - \e^<<a * (n + 1)>>}{1 - \e^<<a>>}$
  wrong:
    - choice: $\frac{1 - \e^<<a * n>>}{1 - \e^<<a>>}$
      mistake: |
        Tu as compté <<n>> termes. Depuis $u_0$, il y en a <<n + 1>>.
    - choice: $\frac{1 - \e^<<n + 1>>}{1 - \e}$
      mistake: |
        Tu as pris $\e$ pour raison. D'un terme au suivant, on multiplie par $\e^<<a>>$.
    - choice: $\frac{1 - \e^<<n>>}{1 - \e}$
      mistake: |
        Tu as pris $\e$ pour raison, et compté <<n>> termes au lieu de <<n + 1>>.
    - choice: $\frac{<<n + 1>>(1 + \e^<<a * n>>)}{2}$
      mistake: |
        Tu as utilisé la formule d'une suite arithmétique.
  explanation: |
    La suite est géométrique, de raison $\e^<<a>>$ et de premier terme $1$. La somme des <<n + 1>> termes est $\frac{1 - (\e^<<a>>)^<<n + 1>>}{1 - \e^<<a>>} = \frac{1 - \e^<<a * (n + 1)>>}{1 - \e^<<a>>}$.
  check: \sum_{k=0}^<<n>> \e^{<<a>>k}
