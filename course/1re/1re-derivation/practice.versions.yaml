puissance-sept:
  draw: { n: [ 3, 4, 5, 6, 8, 9, 10, 11, 12, 15 ] }
  prompt: |
    Soit $f(x) = x^<<n>>$. Quelle est l'expression de $f'(x)$ ?
  right: $<<n>>x^<<n - 1>>$
  wrong:
    - choice: $<<n>>x^<<n>>$
      mistake: |
        Tu as fait passer l'exposant devant, sans le diminuer de 1.
    - choice: $<<n - 1>>x^<<n - 1>>$
      mistake: |
        Tu as mis le nouvel exposant en coefficient. C'est l'exposant de départ, <<n>>, qui passe devant.
    - choice: $x^<<n - 1>>$
      mistake: |
        Tu as diminué l'exposant, mais oublié le facteur <<n>>.
    - choice: $<<n - 1>>x^<<n>>$
      mistake: |
        Tu as échangé les places de $n$ et de $n - 1$ dans la formule.
    - choice: $<<n>>x^<<n + 1>>$
      mistake: |
        Tu as augmenté l'exposant de 1 au lieu de le diminuer.
  explanation: |
    La dérivée de $x \mapsto x^n$ est $x \mapsto nx^{n - 1}$. Avec $n = <<n>>$, on obtient $f'(x) = <<n>>x^<<n - 1>>$.
  check: \frac{d}{dx}(x^<<n>>)
polynome:
  draw: { a: -5..5, b: -7..7, c: -6..6, d: -9..9 }
  prompt: |
    Soit $f(x) = <<poly(a, b, c, d)>>$. Quelle est l'expression de $f'(x)$ ?
  right: $<<poly(3 * a, 2 * b, c)>>$
  wrong:
    - choice: $<<poly(3 * a, 2 * b, c + d)>>$
      mistake: |
        Tu as gardé la constante $<<d>>$, alors que sa dérivée est nulle.
    - choice: $<<poly(a, b, c)>>$
      mistake: |
        Tu as diminué les exposants sans multiplier les coefficients par 3 et par 2.
    - choice: $<<poly(a, b, c + d)>>$
      mistake: |
        Tu as oublié les facteurs 3 et 2 venus des exposants, et gardé la constante $<<d>>$.
    - choice: $<<poly(3 * a, 2 * b, 0)>>$
      mistake: |
        Tu as traité $<<term(c, 'x')>>$ comme une constante. Sa dérivée vaut $<<c>>$.
  explanation: |
    On dérive terme à terme : $x^3$ donne $3x^2$, $x^2$ donne $2x$, $x$ donne $1$ et la constante donne $0$. Avec les coefficients, $f'(x) = <<poly(3 * a, 2 * b, c)>>$.
  check: \frac{d}{dx}(<<poly(a, b, c, d)>>)
inverse-en-un-point:
  draw: { a: [ -10, -8, -7, -5, -3, -2, 2, 3, 5, 6, 9, 11 ] }
  prompt: |
    Soit $f$ la fonction inverse. Combien vaut $f'(<<a>>)$ ?
  right: $<<frac(-1, a * a)>>$
  wrong:
    - choice: $<<frac(1, a * a)>>$
      mistake: |
        Tu as perdu le signe moins de $-\frac{1}{x^2}$. Comme $<<a>>^2$ est positif, ce signe reste.
    - choice: $<<frac(1, a)>>$
      mistake: |
        Tu as calculé l'image $f(<<a>>)$, sans dériver.
    - choice: $<<frac(-1, a)>>$
      mistake: |
        Tu as oublié le carré au dénominateur de $-\frac{1}{x^2}$.
    - choice: $0$
      mistake: |
        Tu as dérivé le nombre $f(<<a>>)$ comme une constante. On dérive d'abord, puis on remplace $x$.
  explanation: |
    Pour $x \ne 0$, $f'(x) = -\frac{1}{x^2}$. Donc $f'(<<a>>) = -\frac{1}{<<a>>^2} = <<frac(-1, a * a)>>$.
  check:
    let:
      - f(x) = \frac{1}{x}
    value: f'(<<a>>)
racine-en-un-point:
  draw: { k: [ -12, -8, -6, -3, 3, 4, 5, 6, 8, 12, 18, 20 ], r: 2..7 }
  prompt: |
    Soit $f(x) = <<k>>\sqrt{x}$. Combien vaut $f'(<<r * r>>)$ ?
  right: $<<frac(k, 2 * r)>>$
  wrong:
    - choice: $<<frac(k, r)>>$
      mistake: |
        Tu as oublié le 2 du dénominateur dans $\frac{1}{2\sqrt{x}}$.
    - choice: $<<k * r>>$
      mistake: |
        C'est $f(<<r * r>>)$. Il faut remplacer $x$ dans la dérivée.
    - choice: $<<frac(1, 2 * r)>>$
      mistake: |
        Tu as perdu le coefficient $<<k>>$ : il multiplie aussi la dérivée.
    - choice: $<<frac(k, 2 * r * r)>>$
      mistake: |
        Tu as divisé par $2x$, en oubliant la racine carrée du dénominateur.
  explanation: |
    Pour $x > 0$, $f'(x) = <<k>> \times \frac{1}{2\sqrt{x}}$. Donc $f'(<<r * r>>) = \frac{<<k>>}{2 \times <<r>>} = <<frac(k, 2 * r)>>$.
  check:
    let:
      - f(x) = <<k>>\sqrt{x}
    value: f'(<<r * r>>)
valeur-absolue:
  - cases:
      - { a: 2, b: -1 }
    prompt: |
      Voici la courbe de la fonction $f$ définie par $f(x) = |<<poly(1, -a)>>| <<signed(b)>>$. En quel réel $f$ n'est-elle pas dérivable ?
    drawing: courbes-en-v
    right: En $<<a>>$
    wrong:
      - choice: En $0$
        mistake: |
          Tu as repris le résultat du cours sur $|x|$. Ici, la pointe du V est décalée.
      - choice: En $<<b>>$
        mistake: |
          Tu as lu l'ordonnée de la pointe. On cherche son abscisse.
      - choice: En $<<a + b>>$
        mistake: |
          Tu as choisi un réel où $f$ s'annule. La pente y vaut $-1$ des deux côtés.
    explanation: |
      La pente vaut $-1$ à gauche de $<<a>>$ et $1$ à droite. Le taux de variation n'a donc pas de limite en $<<a>>$, l'abscisse de la pointe.
    unchecked: read on the figure
  - prompt: |
      Pourquoi la fonction racine carrée n'est-elle pas dérivable en $0$ ?
    drawing: courbe-racine
    right: Sa tangente à l'origine est verticale
    wrong:
      - choice: Sa tangente à l'origine est horizontale
        mistake: |
          Tu as confondu les deux directions. Une tangente horizontale donnerait un nombre dérivé nul.
      - choice: Elle n'est pas définie en zéro
        mistake: |
          Tu as pensé à $\frac{1}{2\sqrt{x}}$. La racine carrée, elle, est définie en $0$.
      - choice: Elle prend la valeur zéro en zéro
        mistake: |
          Tu as regardé l'image. La fonction carré s'annule aussi en $0$, et elle y est dérivable.
    explanation: |
      Pour $h > 0$, le taux $\frac{\sqrt{h}}{h} = \frac{1}{\sqrt{h}}$ devient aussi grand qu'on veut quand $h$ tend vers $0$. La tangente est verticale : elle n'a pas de coefficient directeur.
puissance-negative:
  draw: { n: 3..9, k: [ -3, -2, -1, 1, 2, 3 ] }
  let:
    s: "k > 0 ? '-' : ''"
    t: "k > 0 ? '' : '-'"
    m: abs(k) * n
  where: n != 5
  prompt: |
    Soit $f(x) = <<t>>\frac{<<abs(k)>>}{x^<<n>>}$, pour $x \ne 0$. Quelle est l'expression de $f'(x)$ ?
  right: $<<s>>\frac{<<m>>}{x^<<n + 1>>}$
  wrong:
    - choice: $<<s>>\frac{<<m>>}{x^<<n - 1>>}$
      mistake: |
        Tu as remplacé l'exposant $<<-n>>$ par $<<1 - n>>$. En diminuant de 1, il devient $<<-n - 1>>$.
    - choice: $<<t>>\frac{<<m>>}{x^<<n + 1>>}$
      mistake: |
        Tu as multiplié par $<<n>>$. L'exposant qui passe devant est $<<-n>>$, avec son signe.
    - choice: $<<t>>\frac{<<m>>}{x^<<n - 1>>}$
      mistake: |
        Tu as raisonné avec l'exposant $<<n>>$. Écris d'abord $\frac{1}{x^<<n>>} = x^<<-n>>$.
  explanation: |
    On écrit $f(x) = <<t>><<abs(k) > 1 ? abs(k) : ''>>x^<<-n>>$. Alors $f'(x) = <<-k * n>>x^<<-n - 1>> = <<s>>\frac{<<m>>}{x^<<n + 1>>}$.
  check: \frac{d}{dx}(\frac{<<k>>}{x^<<n>>})
produit-valeurs:
  draw: { a: 1..4, u: -5..6, p: -5..5, v: 2..7, q: -5..5 }
  prompt: |
    On sait que $u(<<a>>) = <<u>>$, $u'(<<a>>) = <<p>>$, $v(<<a>>) = <<v>>$ et $v'(<<a>>) = <<q>>$. On pose $f = uv$. Combien vaut $f'(<<a>>)$ ?
  right: $<<p * v + u * q>>$
  wrong:
    - choice: $<<p * q>>$
      mistake: |
        Tu as multiplié les deux nombres dérivés. La formule est $u'v + uv'$.
    - choice: $<<p * v - u * q>>$
      mistake: |
        Tu as calculé $u'v - uv'$. La soustraction appartient à la formule du quotient.
    - choice: $<<u * p + v * q>>$
      mistake: |
        Tu as calculé $uu' + vv'$. Chaque dérivée doit multiplier l'autre fonction.
    - choice: $<<u * v>>$
      mistake: |
        Tu as calculé l'image $f(<<a>>)$, et non le nombre dérivé.
  explanation: |
    $f'(<<a>>) = u'(<<a>>)v(<<a>>) + u(<<a>>)v'(<<a>>)$, soit $<<p>> \times <<v>> + <<u>> \times <<q>> = <<p * v + u * q>>$.
  check:
    let:
      - f(x) = (<<u>> + <<p>> \times (x - <<a>>))(<<v>> + <<q>> \times (x - <<a>>))
    value: f'(<<a>>)
inverse-fonction:
  draw: { a: [ 1, 2, 4, 5, 6, 7 ], b: 1..9 }
  let:
    v: poly(a, 0, b)
  prompt: |
    Soit $f(x) = \frac{1}{<<v>>}$. Quelle est l'expression de $f'(x)$ ?
  right: $-\frac{<<2 * a>>x}{(<<v>>)^2}$
  wrong:
    - choice: $\frac{<<2 * a>>x}{(<<v>>)^2}$
      mistake: |
        Tu as oublié le signe moins de la formule $-\frac{v'}{v^2}$.
    - choice: $-\frac{1}{(<<v>>)^2}$
      mistake: |
        Tu as oublié $v'(x)$ au numérateur : le dénominateur n'a pas pour dérivée 1.
    - choice: $\frac{1}{(<<v>>)^2}$
      mistake: |
        Tu as seulement élevé le dénominateur au carré. Le numérateur doit être $-v'(x)$.
    - choice: $-\frac{<<poly(2 * a, b)>>}{(<<v>>)^2}$
      mistake: |
        En dérivant le dénominateur, tu as gardé la constante $<<b>>$.
  explanation: |
    On pose $v(x) = <<v>>$, qui ne s'annule pas. Comme $v'(x) = <<2 * a>>x$, la formule $-\frac{v'}{v^2}$ donne $f'(x) = -\frac{<<2 * a>>x}{(<<v>>)^2}$.
  check: \frac{d}{dx}(\frac{1}{<<v>>})
quotient-affines:
  draw: { a: 2..5, b: -7..7, c: -5..5 }
  let:
    u: poly(a, b)
    v: poly(1, c)
    k: a * c - b
  where: k != 0 && a * c + b != 0
  prompt: |
    Soit $f(x) = \frac{<<u>>}{<<v>>}$ sur $]<<-c>> ; +\infty[$. Quelle est l'expression de $f'(x)$ ?
  right: $\frac{<<k>>}{(<<v>>)^2}$
  wrong:
    - choice: $\frac{<<-k>>}{(<<v>>)^2}$
      mistake: |
        Tu as calculé $uv' - u'v$. Le numérateur commence par $u'v$.
    - choice: $\frac{<<a * c + b>>}{(<<v>>)^2}$
      mistake: |
        Tu n'as changé que le premier signe de la parenthèse. Or $-(<<u>>) = <<poly(-a, -b)>>$.
    - choice: $\frac{<<poly(2 * a, a * c + b)>>}{(<<v>>)^2}$
      mistake: |
        Tu as additionné $u'v$ et $uv'$, comme pour un produit.
    - choice: $<<a>>$
      mistake: |
        Tu as divisé $u'$ par $v'$. La dérivée d'un quotient n'est pas le quotient des dérivées.
  explanation: |
    Avec $u(x) = <<u>>$ et $v(x) = <<v>>$, le numérateur $u'v - uv'$ vaut $<<a>>(<<v>>) - (<<u>>) = <<k>>$. On le divise par $(<<v>>)^2$.
  check: \frac{d}{dx}(\frac{<<u>>}{<<v>>})
tangente-cubique:
  draw: { a: -2..2, b: -9..4 }
  let:
    m: 3 * a * a + b
    y: a ** 3 + b * a
  where: m != 0 && y != 0
  prompt: |
    Soit $f(x) = <<poly(1, 0, b, 0)>>$. Quelle est l'équation de la tangente à sa courbe au point d'abscisse $<<a>>$ ?
  right: $y = <<poly(m, y - m * a)>>$
  wrong:
    - choice: $y = <<poly(m, y + m * a)>>$
      mistake: |
        Tu as écrit $<<poly(1, a)>>$ dans la formule. Avec $a = <<a>>$, $x - a$ devient $<<poly(1, -a)>>$.
    - choice: $y = <<poly(y, m - y * a)>>$
      mistake: |
        Tu as pris l'image $f(<<a>>) = <<y>>$ pour pente, en l'échangeant avec $f'(<<a>>)$.
    - choice: $y = <<poly(m, y)>>$
      mistake: |
        Tu as multiplié la pente par $x$, au lieu de $<<poly(1, -a)>>$.
    - choice: $y = <<poly(y, m + y * a)>>$
      mistake: |
        Tu as échangé $f(<<a>>)$ et $f'(<<a>>)$, et écrit $x + a$ au lieu de $x - a$.
  explanation: |
    On a $f'(x) = <<poly(3, 0, b)>>$, donc $f'(<<a>>) = <<m>>$. De plus, $f(<<a>>) = <<y>>$. L'équation est $y = <<m>>(<<poly(1, -a)>>) <<signed(y)>>$, soit $y = <<poly(m, y - m * a)>>$.
  check:
    let:
      - f(x) = <<poly(1, 0, b, 0)>>
    equation: y = f'(<<a>>) \times (x - <<a>>) + f(<<a>>)
