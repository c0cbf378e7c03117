terme-explicite:
  draw: { a: [ -3, -2, 2, 3, 4 ], b: -9..9, n: 3..6 }
  prompt: |
    Pour tout $n \in \N$, $u_n = <<poly(a, 0, b, 'n')>>$. Que vaut $u_<<n>>$ ?
  right: $<<a * n * n + b>>$
  wrong:
    - choice: $<<(a * n) ** 2 + b>>$
      mistake: |
        Tu as élevé $<<a>>n$ au carré. Le carré porte sur $n$ seulement.
    - choice: $<<2 * a * n + b>>$
      mistake: |
        Tu as doublé $<<n>>$ au lieu de l'élever au carré.
    - choice: $<<a * (n - 1) ** 2 + b>>$
      mistake: |
        C'est $u_<<n - 1>>$ : tu as compté <<n>> termes depuis $u_0$. On demande le terme de rang $<<n>>$.
    - choice: $<<a * (n * n + b)>>$
      mistake: |
        Tu as aussi multiplié $<<b>>$ par $<<a>>$. Ce coefficient ne porte que sur $n^2$.
  explanation: |
    On remplace $n$ par $<<n>>$ : $u_<<n>> = <<a>> \times <<n * n>> <<signed(b)>> = <<a * n * n + b>>$.
  check: <<a>> \times <<n>>^2 + <<b>>
lecture-terme:
  cases:
    - { n: 3, u: [ 6, 4, 2, 1, 6, 3 ] }
    - { n: 4, u: [ 2, 4, 5, 3, 6, 2 ] }
  prompt: |
    Voici les premiers termes d'une suite $(u_n)$. Que vaut $u_<<n>>$ ?
  drawing: lectures
  right: $<<u[n]>>$
  wrong:
    - choice: $<<u.indexOf(n)>>$
      mistake: |
        Tu as cherché le rang du terme égal à $<<n>>$. Le rang se lit en abscisse.
    - choice: $<<u[n - 1]>>$
      mistake: |
        Tu as compté <<n>> points, ce qui mène à $u_<<n - 1>>$ : les rangs commencent à $0$.
    - choice: $<<u[n + 1]>>$
      mistake: |
        Tu as lu un rang trop loin : c'est $u_<<n + 1>>$.
  explanation: |
    Le point d'abscisse $<<n>>$ a pour ordonnée $<<u[n]>>$, donc $u_<<n>> = <<u[n]>>$.
deux-pas:
  draw: { u: -3..5, a: [ -3, -2, 2, 3, 5 ], b: -7..7 }
  let:
    v: a * u + b
    w: a * v + b
  prompt: |
    On pose $u_0 = <<u>>$ et, pour tout $n \in \N$, $u_{n+1} = <<a>>u_n <<signed(b)>>$. Que vaut $u_2$ ?
  right: $<<w>>$
  wrong:
    - choice: $<<2 * a + b>>$
      mistake: |
        Tu as calculé $<<a>> \times 2 <<signed(b)>>$ : c'est le terme précédent qu'il faut multiplier, pas le rang.
    - choice: $<<v>>$
      mistake: |
        Tu as arrêté le calcul à $u_1$.
    - choice: $<<a * w + b>>$
      mistake: |
        Tu as appliqué la relation trois fois : c'est $u_3$.
    - choice: $<<a * v>>$
      mistake: |
        Tu as oublié le terme $<<b>>$ à la seconde étape.
  explanation: |
    On calcule $u_1 = <<a>> \times <<u>> <<signed(b)>> = <<v>>$, puis $u_2 = <<a>> \times <<v>> <<signed(b)>> = <<w>>$.
  check: <<a>>(<<a>> \times <<u>> + <<b>>) + <<b>>
rang-suivant:
  draw: { a: [ -6, -4, -3, -2, 2, 3, 4, 7, 8 ], b: -9..9 }
  where: a != -b
  prompt: |
    Pour tout $n \in \N$, $u_n = <<poly(a, b, 'n')>>$. Quelle est l'expression de $u_{n+1}$ ?
  right: $<<poly(a, a + b, 'n')>>$
  wrong:
    - choice: $<<poly(a, b + 1, 'n')>>$
      mistake: |
        C'est $u_n + 1$ : tu as ajouté $1$ au terme et non au rang.
    - choice: $<<poly(a, a, 'n')>>$
      mistake: |
        Tu as perdu le terme $<<b>>$ de la formule.
    - choice: $<<poly(a, b - a, 'n')>>$
      mistake: |
        C'est le terme précédent, $u_{n-1}$.
    - choice: $<<poly(a + 1, b, 'n')>>$
      mistake: |
        Tu as ajouté $1$ au coefficient, et non à $n$.
  explanation: |
    On remplace $n$ par $(n + 1)$ : $u_{n+1} = <<a>>(n + 1) <<signed(b)>> = <<poly(a, a + b, 'n')>>$.
  check: <<a>>(n+1) + <<b>>
boucle:
  draw: { s: 1..5, a: 2..3, b: -4..5, n: 3..4 }
  let:
    u: range(0, n).reduce((t) => [...t, a * t.at(-1) + b], [s])
  where: u[1] > s && u[n] < 130
  prompt: |
    Qu'affiche ce programme ?
    ```python
    u = <<s>>
    for k in range(<<n>>):
        u = <<a>> * u <<signed(b)>>
    print(u)
    ```
  right: $<<u[n]>>$
  wrong:
    - choice: $<<u[n - 1]>>$
      mistake: |
        Tu as fait <<n - 1>> tours. La boucle en fait <<n>>, car `k` part de 0.
    - choice: $<<u[n + 1]>>$
      mistake: |
        Tu as fait <<n + 1>> tours. Dans `range(<<n>>)`, la valeur <<n>> est exclue.
    - choice: $<<a * (n - 1) + b>>$
      mistake: |
        Tu as multiplié le compteur `k` au lieu du terme `u`.
    - choice: $<<u[1]>>$
      mistake: |
        Tu as repris la valeur initiale à chaque tour. Or `u` garde sa nouvelle valeur.
  explanation: |
    La boucle fait <<n>> tours. La variable `u` prend successivement les valeurs <<list(u.slice(1, n), ', ')>> et <<u[n]>>.
  check:
    python: ''
motif-croix:
  cases:
    - { arms: 3, n: 12 }
    - { arms: 2, n: 15 }
  prompt: |
    Le motif 1 compte <<arms + 1>> carreaux. À chaque étape, on allonge chaque branche d'un carreau. Combien de carreaux compte le motif <<n>> ?
  drawing: branches
  right: $<<arms * n + 1>>$
  wrong:
    - choice: $<<(arms + 1) * n>>$
      mistake: |
        Tu as multiplié le motif 1 par $<<n>>$, mais un seul carreau relie les branches.
    - choice: $<<arms * n>>$
      mistake: |
        Tu as oublié le carreau qui relie les branches.
    - choice: $<<arms * (n + 1) + 1>>$
      mistake: |
        Tu as compté <<n>> étapes. Du motif 1 au motif <<n>>, il y en a <<n - 1>>.
  explanation: |
    Le motif $n$ a <<arms>> branches de $n$ carreaux et un carreau qui les relie, soit $<<arms>>n + 1$ carreaux. Pour $n = <<n>>$, on trouve $<<arms * n + 1>>$.
  check:
    python: print(<<arms + 1>> + sum(<<arms>> for k in range(1, <<n>>)))
limite-simple:
  - draw: { a: -6..9, b: -7..7 }
    prompt: |
      Pour tout $n \ge 1$, $u_n = <<a>> <<b > 0 ? '+' : '-'>> \frac{<<abs(b)>>}{n}$. En calculant $u_{10}$, $u_{100}$ et $u_{1000}$, quelle limite conjectures-tu ?
    right: $<<a>>$
    wrong:
      - choice: $0$
        mistake: |
          C'est la limite de $\frac{<<abs(b)>>}{n}$ seul.
      - choice: $<<a + b>>$
        mistake: |
          C'est le premier terme. La limite concerne les grands rangs.
      - choice: "$<<b < 0 ? '+' : '-'>>\\infty$"
        mistake: |
          Tu as vu que la suite <<b < 0 ? 'croît' : 'décroît'>>, mais elle reste <<b < 0 ? 'inférieure' : 'supérieure'>> à $<<a>>$.
    explanation: |
      On trouve $<<a + b / 10>>$, puis $<<a + b / 100>>$, puis $<<a + b / 1000>>$. Les termes semblent tendre vers $<<a>>$.
    check: \lim_{x \to +\infty} (<<a>> + \frac{<<b>>}{x})
  - cases:
      - { s: +, o: '-', k: 1 }
      - { s: '-', o: +, k: -1 }
    draw: { a: 2..9, b: [ 2, 5 ] }
    prompt: |
      Pour tout $n \ge 1$, $u_n = <<-k * a>> <<s>> \frac{n}{<<b>>}$. En calculant $u_{10}$, $u_{100}$ et $u_{1000}$, quelle limite conjectures-tu ?
    right: $<<s>>\infty$
    wrong:
      - choice: $<<-k * a>>$
        mistake: |
          Tu as fait tendre la fraction vers $0$. Ici, $n$ est au numérateur : elle grandit sans fin.
      - choice: $<<o>>\infty$
        mistake: |
          Tu as gardé le signe des premiers termes. Il change quand $n$ dépasse <<a * b>>.
      - choice: $<<-k * a + k * 1000 / b>>$
        mistake: |
          C'est $u_{1000}$. La suite ne s'arrête pas à ce rang.
    explanation: |
      On trouve $<<k * (10 / b - a)>>$, puis $<<k * (100 / b - a)>>$, puis $<<k * (1000 / b - a)>>$. Les termes semblent tendre vers $<<s>>\infty$.
    check: \lim_{x \to +\infty} (<<-k * a>> <<s>> \frac{x}{<<b>>})
trois-termes:
  - prompt: |
      On sait seulement qu'une suite vérifie $u_0 = 9$, $u_1 = 4$ et $u_2 = 3$. Que peut-on affirmer ?
    right: Elle n'est pas croissante.
    wrong:
      - choice: Elle est décroissante.
        mistake: |
          Tu as conclu à partir de trois termes. Rien n'empêche $u_3$ de dépasser $u_2$.
      - choice: Elle n'est pas monotone.
        mistake: |
          Tu as regardé les écarts, qui sont inégaux. Elle pourrait pourtant continuer à descendre.
      - choice: Elle n'est jamais négative.
        mistake: |
          Tu as étendu le signe de trois termes à tous les suivants, qu'on ne connaît pas.
    explanation: |
      L'inégalité $u_1 < u_0$ suffit à exclure la croissance. Pour prouver la décroissance, il faudrait comparer $u_{n+1}$ et $u_n$ pour tout $n$.
  - prompt: |
      On sait seulement qu'une suite vérifie $u_0 = 5$, $u_1 = 1$ et $u_2 = 8$. Que peut-on affirmer ?
    right: Elle n'est pas monotone.
    wrong:
      - choice: Elle est croissante.
        mistake: |
          Tu n'as comparé que $u_0$ et $u_2$. Entre les deux, la suite descend à $1$.
      - choice: Elle est décroissante.
        mistake: |
          Tu n'as comparé que $u_0$ et $u_1$. Ensuite, la suite remonte.
      - choice: Elle est croissante dès le rang 1.
        mistake: |
          Tu as prolongé la hausse entre $u_1$ et $u_2$. On ne sait rien des termes suivants.
    explanation: |
      Comme $u_1 < u_0$, la suite n'est pas croissante. Comme $u_2 > u_1$, elle n'est pas décroissante. Ces deux contre-exemples suffisent.
calcul-difference:
  draw: { a: [ -1, 1, 2, 3 ], b: -7..7 }
  where: a + b != 0
  prompt: |
    Pour tout $n \in \N$, $u_n = <<poly(a, b, 0, 'n')>>$. Que vaut $u_{n+1} - u_n$ ?
  right: $<<poly(2 * a, a + b, 'n')>>$
  wrong:
    - choice: $<<a + b>>$
      mistake: |
        Tu as oublié le double produit en développant $(n + 1)^2$.
    - choice: $1$
      mistake: |
        Tu as remplacé $u_{n+1}$ par $u_n + 1$.
    - choice: $<<poly(2 * a + 2 * b, a + b, 'n')>>$
      mistake: |
        Tu n'as soustrait que le premier terme de $u_n$. Le signe moins porte aussi sur $<<term(b, 'n')>>$.
    - choice: $<<poly(2 * a, a, 'n')>>$
      mistake: |
        Tu n'as remplacé $n$ par $n + 1$ que dans le carré.
  explanation: |
    En remplaçant $n$ par $n + 1$ et en développant, on obtient $u_{n+1} = <<poly(a, 2 * a + b, a + b, 'n')>>$. En retirant $<<poly(a, b, 0, 'n')>>$, il reste $<<poly(2 * a, a + b, 'n')>>$.
  check: <<a>> \times (n+1)^2 + <<b>> \times (n+1) - (<<poly(a, b, 0, 'n')>>)
calcul-quotient:
  draw: { a: 2..9, b: 2..7 }
  where: gcd(a, b) == 1
  prompt: |
    Pour tout $n \in \N$, $u_n = \frac{<<a>>^n}{<<b>>^{n+1}}$. Que vaut $\frac{u_{n+1}}{u_n}$ ?
  right: $<<frac(a, b)>>$
  wrong:
    - choice: $<<frac(b, a)>>$
      mistake: |
        Tu as divisé $u_n$ par $u_{n+1}$.
    - choice: $<<a>>$
      mistake: |
        Tu n'as changé que le numérateur. L'exposant du dénominateur devient $n + 2$.
    - choice: $<<frac(a, b * b)>>$
      mistake: |
        C'est $u_1$ : il reste à le diviser par $u_0$.
    - choice: $<<frac(1, b)>>$
      mistake: |
        C'est le premier terme, $u_0$, et non le quotient de deux termes consécutifs.
  explanation: |
    D'un rang au suivant, le numérateur est multiplié par $<<a>>$ et le dénominateur par $<<b>>$. Le quotient vaut $<<frac(a, b)>>$ : cette suite à termes strictement positifs est <<a > b ? 'croissante' : 'décroissante'>>.
  check: \frac{<<a>>^{n+1}}{<<b>>^{n+2}} \times \frac{<<b>>^{n+1}}{<<a>>^n}
