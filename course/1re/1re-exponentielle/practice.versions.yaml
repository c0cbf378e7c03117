produit:
  draw: { a: -7..9, b: -6..9 }
  where: abs(a) > 1 && abs(b) > 1 && abs(a + b) > 1 && abs(a - b) > 1
  prompt: |
    À quoi est égal $\e^<<a>> \times \e^<<b>>$ ?
  right: $\e^<<a + b>>$
  wrong:
    - choice: $\e^<<a * b>>$
      mistake: |
        Tu as multiplié les exposants. Dans un produit, ils s'ajoutent.
    - choice: $2\e^<<a + b>>$
      mistake: |
        Tu as compté les deux facteurs $\e$ comme dans une somme. Aucun coefficient $2$ n'apparaît.
    - choice: $2\e^<<a * b>>$
      mistake: |
        Tu as additionné les bases et multiplié les exposants. On garde la base et on ajoute les exposants.
    - choice: $\e^<<a - b>>$
      mistake: |
        Tu as soustrait les exposants, comme pour un quotient.
  explanation: |
    On ajoute les exposants : $<<a>> + <<b>> = <<a + b>>$. Le produit vaut $\e^<<a + b>>$.
  check: \e^<<a>> \times \e^<<b>>
pente-deux:
  - draw: { a: [ -6, -5, -4, -3, -2, 3, 4, 5, 6, 7 ] }
    prompt: |
      Quel est le coefficient directeur de la tangente à la courbe de l'exponentielle au point d'abscisse $<<a>>$ ?
    right: $\e^<<a>>$
    wrong:
      - choice: $<<a>>\e^<<a - 1>>$
        mistake: |
          Tu as appliqué la formule de dérivation de $x^n$, qui ne convient pas ici.
      - choice: $<<a>>$
        mistake: |
          Tu as donné l'abscisse du point. La pente est égale à son ordonnée.
      - choice: $1$
        mistake: |
          C'est la pente au point d'abscisse $0$ seulement.
      - choice: $<<a>>\e^<<a>>$
        mistake: |
          Tu as fait descendre l'exposant, comme pour dériver $\e^{<<a>>x}$. Ici, la fonction est $\e^x$.
      - choice: $0$
        mistake: |
          Tu as dérivé le nombre $\e^<<a>>$ comme une constante. On dérive avant de remplacer $x$.
    explanation: |
      L'exponentielle est sa propre dérivée : le nombre dérivé en $<<a>>$ est $\e^<<a>>$.
    check:
      let:
        - f(x) = \e^x
      value: f'(<<a>>)
  - draw: { a: 2..9 }
    prompt: |
      Quel est le coefficient directeur de la tangente à la courbe de l'exponentielle au point d'**ordonnée** $<<a>>$ ?
    right: $<<a>>$
    wrong:
      - choice: $\e^<<a>>$
        mistake: |
          Tu as pris $<<a>>$ pour l'abscisse du point. C'est son ordonnée.
      - choice: $1$
        mistake: |
          C'est la pente au point d'ordonnée $1$ seulement.
      - choice: $<<a>>\e^<<a>>$
        mistake: |
          Tu as pris $<<a>>$ pour exposant, puis tu l'as fait descendre. Ici, c'est $\e^x$ qui vaut $<<a>>$.
      - choice: $0$
        mistake: |
          Tu as dérivé l'ordonnée $<<a>>$ comme une constante.
    explanation: |
      En ce point, $\e^x = <<a>>$. L'exponentielle est sa propre dérivée : la pente vaut aussi $<<a>>$.
    check:
      let:
        - f(x) = \e^x
      value: f'(\ln(<<a>>))
encadrer:
  - draw: { a: [ -9, -8, -7, -6, -5, -3 ] }
    right: $0 < \e^<<a>> < 1$
    wrong:
      - choice: $-1 < \e^<<a>> < 0$
        mistake: |
          Tu as donné à l'exponentielle le signe de son exposant. Elle est toujours strictement positive.
      - choice: $0 < \e^<<-a>> < 1$
        mistake: |
          Tu as placé sous $1$ une exponentielle d'exposant positif. Elle dépasse $\e^0$.
      - choice: $\e^<<a>> > \e^<<a + 1>>$
        mistake: |
          Tu as comparé les exposants sans leurs signes. Or $<<a>> < <<a + 1>>$.
      - choice: $\e^<<a>> > 1$
        mistake: |
          Tu as oublié le signe de l'exposant : il faudrait qu'il soit strictement positif.
    explanation: |
      Une exponentielle est strictement positive. De plus $<<a>> < 0$, donc $\e^<<a>> < \e^0$.
    check:
      statement: true
  - draw: { a: -9..-3, b: -7..-2 }
    where: a < b
    right: $\e^<<a>> < \e^<<b>>$
    wrong:
      - choice: $\e^<<a>> < 0$
        mistake: |
          Tu as donné à l'exponentielle le signe de son exposant. Elle est toujours strictement positive.
      - choice: $\e^<<-a>> < \e^<<-b>>$
        mistake: |
          Tu as inversé l'ordre des exposants, alors que l'exponentielle le conserve.
      - choice: $\e^<<b>> > 1$
        mistake: |
          Tu as oublié le signe de l'exposant : $<<b>> < 0$, donc $\e^<<b>> < 1$.
      - choice: $\e^<<b>> = -\e^<<-b>>$
        mistake: |
          Tu as sorti le signe moins de l'exposant. Il donne un inverse, pas un opposé.
    explanation: |
      L'exponentielle est strictement croissante. Comme $<<a>> < <<b>>$, on a $\e^<<a>> < \e^<<b>>$.
    check:
      statement: true
deriver-simple:
  draw: { k: [ -6, -4, -3, 2, 3, 4, 7, 8 ], a: [ -5, -4, -3, -0.5, 0.5, 2, 3, 4 ] }
  prompt: |
    Quelle est la dérivée de $f(t) = <<k>>\e^{<<a>>t}$ ?
  right: $<<k * a>>\e^{<<a>>t}$
  wrong:
    - choice: $<<k>>\e^{<<a>>t}$
      mistake: |
        Tu as oublié le facteur $<<a>>$ venu de l'exposant.
    - choice: $<<-k * a>>\e^{<<a>>t}$
      when: a < 0
      mistake: |
        Tu as multiplié par $<<-a>>$. Le facteur est $<<a>>$, avec son signe.
    - choice: $<<k * a>>\e^{<<a>>t - 1}$
      mistake: |
        Tu as diminué l'exposant de $1$, comme pour une fonction puissance.
    - choice: $<<k>>\e^<<a>>$
      mistake: |
        Tu as dérivé l'exposant sur place. Il reste intact, et sa dérivée passe en facteur.
    - choice: $<<k * a>>\e^t$
      mistake: |
        Tu as retiré $<<a>>$ de l'exposant en le mettant en facteur. L'exposant ne change pas.
  explanation: |
    La dérivée de $\e^{<<a>>t}$ est $<<a>>\e^{<<a>>t}$. On multiplie ensuite par $<<k>>$.
  check: \frac{d}{dt}(<<k>>\e^{<<a>>t})
quotient:
  draw: { a: 2..8, b: -4..6, c: -6..6 }
  where: abs(b) != a
  prompt: |
    Pour tout réel $x$, à quoi est égal $\frac{\e^{<<a>>x}}{\e^{<<poly(b, c)>>}}$ ?
  right: $\e^{<<poly(a - b, -c)>>}$
  wrong:
    - choice: $\e^{<<poly(a - b, c)>>}$
      mistake: |
        Tu n'as soustrait que le terme en $x$. Il faut soustraire tout l'exposant $<<poly(b, c)>>$.
    - choice: $\e^{<<poly(a + b, c)>>}$
      mistake: |
        Tu as ajouté les exposants comme dans un produit.
    - choice: $\e^{<<poly(a + b, -c)>>}$
      mistake: |
        Tu as changé le signe de $<<c>>$, mais pas celui de $<<term(b, 'x')>>$.
  explanation: |
    L'exposant du quotient est $<<a>>x - (<<poly(b, c)>>) = <<poly(a - b, -c)>>$.
  check: \frac{\e^{<<a>>x}}{\e^{<<poly(b, c)>>}}
egal-un:
  cases:
    - { r: 0, R: '1' }
    - { r: 1, R: \e }
  draw: { a: [ -4, -3, -2, 2, 3, 4, 5 ], s: -6..6 }
  let:
    b: r - a * s
  prompt: |
    Résous dans $\R$ l'équation $\e^{<<poly(a, b)>>} = <<R>>$.
  right: $\{<<s>>\}$
  wrong:
    - choice: $\left\{<<frac(1 - r - b, a)>>\right\}$
      mistake: |
        Tu as égalé l'exposant à $<<1 - r>>$. Or $<<R>> = \e^<<r>>$.
    - choice: $\{<<-s>>\}$
      mistake: |
        Tu as perdu un signe en isolant $x$ : on obtient $<<a>>x = <<a * s>>$.
    - choice: $\{<<r>>\}$
      mistake: |
        Tu as donné la valeur de l'exposant tout entier, pas celle de $x$.
    - choice: $\{<<a * s>>\}$
      mistake: |
        C'est la valeur de $<<a>>x$ : il reste à diviser par $<<a>>$.
  explanation: |
    Comme $<<R>> = \e^<<r>>$, l'équation équivaut à $<<poly(a, b)>> = <<r>>$, soit $x = <<s>>$.
  check:
    solve: \e^{<<poly(a, b)>>} = <<R>>
reconnaitre-courbe:
  cases:
    - { k: 2, a: 0.5 }
    - { k: 4, a: -0.25 }
  drawing: allures
  right: $<<k>>\e^{<<a>>x}$
  wrong:
    - choice: $<<k>>\e^{<<-a>>x}$
      mistake: |
        Tu as inversé le rôle du signe dans l'exposant : cette courbe-là <<a > 0 ? 'descendrait' : 'monterait'>>.
    - choice: $\e^{<<sign(a) * k>>x}$
      mistake: |
        Tu as placé $<<k>>$ dans l'exposant. Cette fonction vaut $1$ en $0$, alors qu'on lit $<<k>>$.
    - choice: $\e^{<<-sign(a) * k>>x}$
      mistake: |
        Tu as placé $<<k>>$ dans l'exposant, avec un signe qui ferait <<a > 0 ? 'descendre' : 'monter'>> la courbe.
  explanation: |
    On lit $f(0) = <<k>>$, ce qui donne le facteur devant l'exponentielle. La courbe <<a > 0 ? 'monte' : 'descend'>> : le coefficient de $x$ est <<a > 0 ? 'positif' : 'négatif'>>.
  check:
    test: "X(0) = <<k>> \\land X(1) <<a > 0 ? '\\\\ge' : '\\\\le'>> <<k>>"
inequation:
  cases:
    - { op: '>', d: 1 }
    - { op: <, d: -1 }
  draw: { a: [ -5, -4, -3, -2, 2, 3 ], s: -5..5 }
  let:
    up: a * d > 0
  prompt: |
    Résous dans $\R$ l'inéquation $\e^{<<a>>x} <<op>> \e^<<a * s>>$.
  right: "$]<<up ? s : '-\\\\infty'>> ; <<up ? '+\\\\infty' : s>>[$"
  wrong:
    - choice: "$]<<up ? '-\\\\infty' : s>> ; <<up ? s : '+\\\\infty'>>[$"
      mistake: |
        Tu as <<a < 0 ? 'gardé' : 'changé'>> le sens de l'inégalité. Or diviser par $<<a>>$ le <<a < 0 ? 'change' : 'conserve'>>.
    - choice: "$]<<up ? -s : '-\\\\infty'>> ; <<up ? '+\\\\infty' : -s>>[$"
      mistake: |
        Tu as fait une erreur de signe : le quotient de $<<a * s>>$ par $<<a>>$ est $<<s>>$.
    - choice: "$]<<up ? '-\\\\infty' : -s>> ; <<up ? -s : '+\\\\infty'>>[$"
      mistake: |
        Tu as divisé par $<<-a>>$ au lieu de $<<a>>$ : la borne et le sens sont faux.
  explanation: |
    L'exponentielle est strictement croissante, donc l'inéquation équivaut à $<<a>>x <<op>> <<a * s>>$, soit $x <<up ? '>' : '<'>> <<s>>$.
  check:
    solve: \e^{<<a>>x} <<op>> \e^<<a * s>>
raison:
  draw: { k: 2..9, a: [ -4, -3, -2, -0.5, 0.5, 2, 4, 5 ] }
  prompt: |
    Pour tout $n \in \N$, $u_n = <<k>>\e^{<<a>>n}$. Quelle est la raison de cette suite géométrique ?
  right: $\e^<<a>>$
  wrong:
    - choice: $<<a>>$
      mistake: |
        Tu as donné ce qui s'ajoute à l'exposant. Le terme, lui, est multiplié par $\e^<<a>>$.
    - choice: $<<k>>$
      mistake: |
        C'est le premier terme, $u_0$.
    - choice: $<<k>>\e^<<a>>$
      mistake: |
        C'est $u_1$ : il reste à diviser par $u_0$.
    - choice: $\e^<<-a>>$
      mistake: |
        Tu as divisé $u_n$ par $u_{n+1}$, au lieu de l'inverse.
    - choice: $\e$
      mistake: |
        Tu as pris la base $\e$ sans tenir compte du coefficient de $n$.
  explanation: |
    On écrit $u_n = <<k>> \times (\e^<<a>>)^n$ : la raison est $\e^<<a>>$.
  check: \frac{<<k>>\e^{<<a>>(n+1)}}{<<k>>\e^{<<a>>n}}
deriver-produit:
  draw: { a: [ -4, -3, -2, 2, 3, 4, 5 ], b: -7..7 }
  where: abs(a) != abs(b)
  prompt: |
    Quelle est la dérivée de $f(x) = (<<poly(a, b)>>)\e^x$ ?
  right: $(<<poly(a, a + b)>>)\e^x$
  wrong:
    - choice: $<<a>>\e^x$
      mistake: |
        Tu as multiplié les deux dérivées. La formule est $u'v + uv'$.
    - choice: $(<<poly(a, b)>>)\e^x$
      mistake: |
        Tu as oublié le terme $u'v$, ici $<<a>>\e^x$.
    - choice: $(<<poly(-a, a - b)>>)\e^x$
      mistake: |
        Tu as calculé $u'v - uv'$. Pour un produit, on additionne.
    - choice: $(<<poly(a, b - a)>>)\e^x$
      mistake: |
        Tu as soustrait $u'v$ de $uv'$, au lieu de l'ajouter.
    - choice: $<<a + b>>\e^x$
      mistake: |
        En factorisant par $\e^x$, tu as perdu le terme $<<a>>x$.
  explanation: |
    On a $f'(x) = <<a>>\e^x + (<<poly(a, b)>>)\e^x = (<<poly(a, a + b)>>)\e^x$.
  check: \frac{d}{dx}((<<poly(a, b)>>)\e^x)
