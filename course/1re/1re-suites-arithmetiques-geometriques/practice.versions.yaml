rang-huit:
  draw: { u: -9..15, r: [ -6, -4, -3, -2, 3, 4, 6, 7 ], n: 6..12 }
  prompt: |
    Une suite arithmétique a pour premier terme $u_0 = <<u>>$ et pour raison $<<r>>$. Que vaut $u_<<n>>$ ?
  right: $<<u + n * r>>$
  wrong:
    - choice: $<<u + (n - 1) * r>>$
      mistake: |
        Tu as ajouté <<n - 1>> fois la raison. De $u_0$ à $u_<<n>>$, on l'ajoute <<n>> fois.
    - choice: $<<r + n * u>>$
      mistake: |
        Tu as échangé le premier terme et la raison.
    - choice: $<<n * r>>$
      mistake: |
        Tu as oublié le premier terme.
    - choice: $<<u + (n + 1) * r>>$
      mistake: |
        Tu as compté les <<n + 1>> termes, au lieu des <<n>> pas qui les séparent.
  explanation: |
    On applique $u_n = u_0 + nr$ : $u_<<n>> = <<u>> + <<n>> \times <<r>> = <<u + n * r>>$.
  check:
    python: print(<<u>> + sum(<<r>> for k in range(<<n>>)))
raison-hausse:
  cases:
    - { s: 1, verb: augmente }
    - { s: -1, verb: diminue }
  draw: { t: [ 1, 2, 3, 5, 6, 7, 8, 9 ] }
  prompt: |
    Une population <<verb>> de <<t>> % par an. Quelle est la raison de la suite géométrique qui la modélise ?
  right: $<<1 + s * t / 100>>$
  wrong:
    - choice: $<<s * t / 100>>$
      mistake: |
        C'est le taux d'évolution. Il faut lui ajouter $1$, qui représente la population déjà présente.
    - choice: $<<1 + s * t / 10>>$
      mistake: |
        Tu as divisé <<t>> par 10 au lieu de 100 : cela ferait <<10 * t>> %.
    - choice: $<<1 - s * t / 100>>$
      mistake: |
        Tu as pris le coefficient d'une <<s > 0 ? 'baisse' : 'hausse'>> de <<t>> %.
    - choice: $<<s * t>>$
      mistake: |
        Tu as repris le nombre de l'énoncé, sans le convertir en coefficient multiplicateur.
  explanation: |
    <<s > 0 ? 'Augmenter' : 'Diminuer'>> de <<t>> %, c'est multiplier par $1 <<s > 0 ? '+' : '-'>> \frac{<<t>>}{100} = <<1 + s * t / 100>>$.
  check: 1 + \frac{<<s>> \times <<t>>}{100}
rang-trois:
  draw: { u: [ -5, -3, -2, 2, 3, 4, 5 ], q: [ -3, -2, 2, 3, 4, 5 ], n: 3..5 }
  where: abs(q ** n) < 130 && abs(u * q) ** n < 11000
  prompt: |
    Une suite géométrique a pour premier terme $u_0 = <<u>>$ et pour raison $<<q>>$. Que vaut $u_<<n>>$ ?
  right: $<<u * q ** n>>$
  wrong:
    - choice: $<<u * q ** (n - 1)>>$
      mistake: |
        C'est $u_<<n - 1>>$ : il faut multiplier <<n>> fois par $<<q>>$.
    - choice: $<<(u * q) ** n>>$
      mistake: |
        Tu as élevé tout le produit à la puissance <<n>>. L'exposant porte sur la raison seule.
    - choice: $<<u + n * q>>$
      mistake: |
        Tu as ajouté la raison au lieu de multiplier par elle.
    - choice: $<<u * q * n>>$
      mistake: |
        Tu as calculé $<<q>> \times <<n>>$ à la place de $<<q>>^<<n>>$.
  explanation: |
    On applique $u_n = u_0 \times q^n$ : $u_<<n>> = <<u>> \times <<q ** n>> = <<u * q ** n>>$.
  check: <<u>> \times <<q>>^<<n>>
raison-graphique:
  cases:
    - { u: 1, r: 2 }
    - { u: 8, r: -1.5 }
  drawing: alignements
  right: $<<r>>$
  wrong:
    - choice: $<<-r>>$
      mistake: |
        Tu as soustrait dans le mauvais ordre. Les termes <<r > 0 ? 'augmentent' : 'diminuent'>> : la raison est <<r > 0 ? 'positive' : 'négative'>>.
    - choice: $<<u>>$
      mistake: |
        C'est le premier terme, $u_0$.
    - choice: $<<frac(1, r)>>$
      mistake: |
        Tu as divisé l'écart des rangs par l'écart des termes.
    - choice: $<<4 * r>>$
      mistake: |
        C'est l'écart entre le premier et le dernier terme : il contient quatre raisons.
  explanation: |
    On lit $u_0 = <<u>>$ et $u_2 = <<u + 2 * r>>$. Deux raisons les séparent, donc $r = \frac{<<u + 2 * r>> - <<u>>}{2} = <<r>>$.
depart-un:
  draw: { u: 2..15, r: [ -5, -4, -3, -2, 3, 4, 5, 6 ] }
  where: u != r
  prompt: |
    Une suite arithmétique a pour premier terme $u_1 = <<u>>$ et pour raison $<<r>>$. Quel est son terme général ?
  right: $<<poly(r, u - r, 'n')>>$
  wrong:
    - choice: $<<poly(r, u, 'n')>>$
      mistake: |
        Tu as ajouté $n$ raisons. La suite commence au rang $1$ : on en ajoute $n - 1$.
    - choice: $<<poly(r, u - 1, 'n')>>$
      mistake: |
        Dans $<<r>>(n - 1)$, tu as oublié de multiplier $-1$ par $<<r>>$.
    - choice: $<<poly(r, u + r, 'n')>>$
      mistake: |
        Tu as ajouté la raison à $u_1$ pour revenir au rang $0$. Il faut la soustraire.
    - choice: $<<poly(u, r - u, 'n')>>$
      mistake: |
        Tu as échangé le premier terme et la raison.
  explanation: |
    On a $u_n = <<u>> <<signed(r)>>(n - 1) = <<poly(r, u - r, 'n')>>$. Pour $n = 1$, on retrouve bien $<<u>>$.
  check: <<u>> + <<r>> \times (n - 1)
laquelle-geometrique:
  cases:
    - { T: 5 \times 2^n, first: 5, q: 2, a: 2, b: 5 }
    - { T: '3^{n+2}', first: 9, q: 3, a: 3, b: 2 }
    - { T: '\frac{5^n}{4}', first: '\frac{1}{4}', q: 5, a: 5, b: 4 }
  right: $<<T>>$
  wrong:
    - choice: $<<a>>^n + <<b>>$
      mistake: |
        Tu as vu $n$ en exposant, mais les termes $<<1 + b>>$, $<<a + b>>$ et $<<a * a + b>>$ n'ont pas un quotient constant.
    - choice: $<<a>>n + <<b>>$
      mistake: |
        Tu as choisi une suite arithmétique : on y ajoute $<<a>>$ à chaque rang.
    - choice: $<<b>> \times n^<<a>>$
      mistake: |
        Tu as confondu $n^<<a>>$ et $<<a>>^n$. Ici, $u_0 = 0$ et $u_1 = <<b>>$ : aucune raison ne convient.
  explanation: |
    Le terme $<<T>>$ s'écrit sous la forme $u_0 \times q^n$, avec $u_0 = <<first>>$ et $q = <<q>>$ : la suite est géométrique.
quarante-entiers:
  draw: { n: [ 20, 24, 30, 50, 60, 70, 80, 90, 120, 200 ] }
  prompt: |
    Que vaut la somme $1 + 2 + 3 + \dots + <<n>>$ ?
  right: $<<n * (n + 1) / 2>>$
  wrong:
    - choice: $<<n * (n - 1) / 2>>$
      mistake: |
        Tu as utilisé $n - 1$ à la place de $n + 1$.
    - choice: $<<n * (n + 1)>>$
      mistake: |
        Tu as oublié de diviser par $2$.
    - choice: $<<n * n / 2>>$
      mistake: |
        Tu as pris $<<n>>$ pour somme du premier et du dernier terme. Elle vaut $<<n + 1>>$.
    - choice: $<<n + 1>>$
      mistake: |
        Tu n'as additionné que le premier et le dernier terme. Il y a <<n / 2>> paires comme celle-là.
  explanation: |
    La somme vaut $\frac{<<n>> \times <<n + 1>>}{2} = <<n * (n + 1) / 2>>$.
  check:
    python: print(sum(range(1, <<n>> + 1)))
puissances-de-deux:
  draw: { q: 2..5, n: 4..11 }
  let:
    Q: q ** (n + 1)
    S: (Q - 1) / (q - 1)
  where: Q < 7000 && Q > 100 && !(q == 2 && n == 9)
  prompt: |
    Sachant que $<<q>>^<<n + 1>> = <<Q>>$, que vaut $1 + <<q>> + <<q>>^2 + \dots + <<q>>^<<n>>$ ?
  right: $<<S>>$
  wrong:
    - choice: $<<(q ** n - 1) / (q - 1)>>$
      mistake: |
        Tu as compté <<n>> termes. Il y en a <<n + 1>>, car le premier est $<<q>>^0$.
    - choice: $<<-S>>$
      mistake: |
        Tu as oublié que le dénominateur $1 - <<q>>$ est négatif, lui aussi.
    - choice: $<<Q - 1>>$
      when: q > 2
      mistake: |
        Tu as oublié de diviser par $q - 1 = <<q - 1>>$.
    - choice: $<<S + Q>>$
      mistake: |
        Tu as ajouté un terme de trop : la somme s'arrête à $<<q>>^<<n>>$.
    - choice: $<<q ** n>>$
      mistake: |
        C'est seulement le dernier terme.
  explanation: |
    La somme compte <<n + 1>> termes : elle vaut $\frac{1 - <<q>>^<<n + 1>>}{1 - <<q>>} = <<S>>$.
  check:
    python: print(sum(<<q>>**k for k in range(<<n>> + 1)))
somme-depuis-zero:
  draw: { a: [ -2, 2, 3, 4, 6 ], b: -5..9, n: [ 10, 20, 30 ] }
  let:
    z: a * n + b
    m: (b + z) / 2
  prompt: |
    Pour tout $n \in \N$, $u_n = <<poly(a, b, 'n')>>$. Que vaut $u_0 + u_1 + \dots + u_<<n>>$ ?
  right: $<<(n + 1) * m>>$
  wrong:
    - choice: $<<n * m>>$
      mistake: |
        Tu as compté <<n>> termes. De $u_0$ à $u_<<n>>$, il y en a <<n + 1>>.
    - choice: $<<2 * (n + 1) * m>>$
      mistake: |
        Tu as multiplié par la somme des termes extrêmes, au lieu de leur moyenne.
    - choice: $<<z>>$
      mistake: |
        C'est seulement le dernier terme.
    - choice: $<<a * n * (n + 1) / 2 + b>>$
      mistake: |
        Tu n'as compté la constante $<<b>>$ qu'une fois. Elle figure dans chaque terme.
  explanation: |
    La suite est arithmétique, avec $u_0 = <<b>>$ et $u_<<n>> = <<z>>$. La somme vaut $<<n + 1>> \times \frac{<<b>> + <<z>>}{2} = <<(n + 1) * m>>$.
  check:
    python: print(sum(<<a>>*n + <<b>> for n in range(<<n>> + 1)))
boucle-triple:
  draw: { s: 2..7, q: 2..5, S: [ 100, 150, 200, 250, 400, 500 ] }
  let:
    u: range(0, 9).map((k) => s * q ** k)
    n: u.findIndex((x) => x >= S)
  where: n > 2 && n < 8
  prompt: |
    Qu'affiche ce programme ?
    ```python
    u = <<s>>
    n = 0
    while u < <<S>>:
        u = <<q>> * u
        n = n + 1
    print(n)
    ```
  right: $<<n>>$
  wrong:
    - choice: $<<u[n]>>$
      mistake: |
        C'est le terme atteint, alors que le programme affiche son rang.
    - choice: $<<n - 1>>$
      mistake: |
        Tu as arrêté trop tôt. Après <<n - 1>> tours, `u` vaut <<u[n - 1]>> : la boucle continue.
    - choice: $<<n + 1>>$
      mistake: |
        Tu as compté la valeur initiale comme un tour. Elle a le rang $0$.
    - choice: $<<u[n - 1]>>$
      mistake: |
        C'est le dernier terme sous le seuil. Le programme affiche `n`, pas `u`.
  explanation: |
    Les termes calculés sont <<list(u.slice(1, n), ', ')>> et <<u[n]>>. La boucle s'arrête après <<n>> tours.
  check:
    python: ''
